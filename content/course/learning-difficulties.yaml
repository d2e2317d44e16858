chapter: learning-difficulties
lessons:
  - id: learning-difficulties-causes-and-support
    title: 'Ursachen finden und fördern'
    pages:
      - title: 'Wenn es nicht vorangeht'
        blocks:
          - kind: paragraph
            text: 'Du hast Tom die Bestellung schon dreimal erklärt, und wieder stimmt sie nicht. Auch seine Noten rutschen ab. Solche **Lernschwierigkeiten** sind häufig. Schau zuerst, wo genau es hakt.'
          - kind: table
            columns: ['Bereich', 'So zeigt es sich']
            rows:
              - [
                  '**Kognitiv** (Kopf)',
                  'Tom vergisst oder verwechselt Dinge, versteht Zusammenhänge nicht, schätzt Zahlen falsch ein.',
                ]
              - ['**Psychomotorisch** (Hand)', 'Handgriffe sind ungeschickt oder falsch eingeübt.']
              - [
                  '**Affektiv** (Haltung)',
                  'Interesse oder Sorgfalt fehlen. Tom verlässt sich darauf, dass andere seine Fehler finden.',
                ]
      - title: 'Woran liegt es?'
        blocks:
          - kind: paragraph
            text: 'Derselbe Fehler kann viele Ursachen haben. Man teilt sie in zwei Gruppen:'
          - kind: list
            items:
              - '**Endogene** Ursachen liegen **in der Person**: Begabung, Entwicklungsstand oder Gesundheit, etwa schlechtes Sehen.'
              - '**Exogene** Ursachen wirken **von außen**: Streit in der Familie, Freunde oder die Schule. Auch der Betrieb gehört dazu, etwa mit Lärm oder wechselnden Anleitern.'
          - kind: callout
            tone: trap
            text: 'Nachhilfe, leichtere Aufgaben oder ein Übungsplan sind nicht der erste Schritt. Frage **zuerst unter vier Augen nach den Gründen**. Sprich mit dem Azubi selbst. Die Eltern von Minderjährigen beziehst du bei Bedarf danach ein.'
      - title: 'Schritt für Schritt fördern'
        blocks:
          - kind: cycle
            items:
              - label: 'Beobachten'
                text: 'Notiere, welche Fehler wann auftreten.'
              - label: 'Ursache klären'
                text: 'Schildere im Gespräch, was du siehst, und höre zu.'
              - label: 'Planen'
                text: 'Vereinbart einen Förderplan.'
              - label: 'Fördern'
                text: 'Erkläre anschaulich und lass üben.'
              - label: 'Überprüfen'
                text: 'Ist das Ziel erreicht? Wenn nicht, beginnt die Runde neu.'
          - kind: paragraph
            text: 'Der **Förderplan** nennt die Ausgangslage, **überprüfbare Ziele**, **Maßnahmen** und **Termine**. Er ist eure eigene Absprache. Dafür braucht ihr keine Diagnose, keinen Vergleich mit anderen und keine Genehmigung der Kammer.'
          - kind: callout
            tone: example
            text: 'Tom verwechselt Mengeneinheiten. Sein Ziel: In vier Wochen erfasst er zehn Bestellungen fehlerfrei. Dafür übt er täglich 15 Minuten.'
      - title: 'Was hilft und wo deine Rolle endet'
        blocks:
          - kind: paragraph
            text: 'Beginne leicht und steigere in **kleinen Schritten**. Lass **oft und kurz** üben statt selten und lang. So entstehen Erfolge. Zu schwere Aufgaben entmutigen. Nimmst du Tom die Aufgabe ab, bleibt die Lücke.'
          - kind: paragraph
            text: 'Manchmal steckt eine seelische Belastung dahinter. Dann hörst du zu, vereinbarst eine Entlastung auf Zeit und rätst zu **ärztlicher Hilfe**. Du stellst keine Diagnose und arbeitest keine seelischen Ursachen auf. Das Team erfährt davon nur, wenn Tom es möchte. Bei akuter Gefahr holst du sofort Hilfe.'
          - kind: callout
            tone: remember
            text: '**Erst die Ursache, dann die Maßnahme.** Du förderst das Lernen. Diagnose und Therapie überlässt du Fachleuten.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Bei **innerer Differenzierung** bleibt die Gruppe zusammen, und du stufst Aufgaben oder Hilfen ab. Bei **äußerer Differenzierung** bildest du getrennte Gruppen, etwa Förder- und Aufbaukurse. Der Ort ist egal. Lernen alle dasselbe, wird gar nicht differenziert.'
        - kind: paragraph
          text: '**Lernhemmungen** stören das Behalten. Oft hilft eine Pause zwischen zwei Themen.'
        - kind: table
          columns: ['Hemmung', 'Was stört?']
          rows:
            - ['Proaktiv', 'Der Stoff davor blockiert den folgenden.']
            - ['Retroaktiv', 'Der Stoff danach verdrängt das eben Gelernte.']
            - ['Affektiv', 'Starke Gefühle, etwa nach einem Streit']
            - ['Assoziativ', 'Eine alte Verknüpfung erschwert das Umlernen.']
            - ['Ähnlichkeit', 'Ähnliche Inhalte geraten durcheinander.']
        - kind: paragraph
          text: 'Wer überfordert ist, sagt das selten offen. Oft schützt er sein Selbstwertgefühl mit einem **Abwehrmechanismus**:'
        - kind: table
          columns: ['Reaktion', 'Was geschieht?']
          rows:
            - ['Rationalisierung', 'Er schiebt einen vernünftig klingenden Grund vor.']
            - [
                'Regression',
                'Er fällt in kindliches Verhalten zurück, schmollt oder wirkt hilflos.',
              ]
            - ['Kompensation', 'Er sucht Erfolg auf einem anderen Gebiet.']
            - ['Projektion', 'Er schreibt die eigene Schwäche anderen zu.']
            - ['Verdrängung', 'Er schiebt das Problem aus dem Bewusstsein.']
            - ['Identifikation', 'Er erlebt die Erfolge eines Vorbilds wie eigene.']

  - id: learning-difficulties-external-help-and-extension
    title: 'Hilfe von außen und mehr Zeit'
    pages:
      - title: 'Die Assistierte Ausbildung'
        legalRefs: ['§ 74 SGB III']
        blocks:
          - kind: paragraph
            text: 'Du übst seit Wochen mit Tom. Trotzdem bringt er die nächste Fünf aus der Berufsschule mit. Allein schafft ihr es nicht. Für solche Fälle gibt es die **Assistierte Ausbildung**.'
          - kind: paragraph
            text: 'Die **Agentur für Arbeit** bewilligt und bezahlt sie und beauftragt einen Bildungsträger. Für Tom und den Betrieb ist sie **kostenlos**.'
          - kind: paragraph
            text: 'Tom kann mitten in der Ausbildung einsteigen. Es genügt, dass sein Abschluss ohne Hilfe gefährdet ist. Durch eine Prüfung gefallen sein muss er nicht. Sein Vertrag und sein Abschluss bleiben dieselben.'
      - title: 'Wer macht dabei was?'
        legalRefs: ['§ 75 Abs. 2 SGB III', '§ 75 Abs. 6 SGB III', '§ 75 Abs. 7 SGB III']
        blocks:
          - kind: paragraph
            text: 'Der Bildungsträger bietet vor allem drei Arten von Hilfe:'
          - kind: list
            items:
              - '**Stützunterricht**, also Nachhilfe, etwa in Fachtheorie und Deutsch'
              - '**Sozialpädagogische Begleitung**, etwa bei Problemen in der Familie'
              - '**Hilfe für den Betrieb** bei Verwaltung und Organisation'
          - kind: paragraph
            text: 'Die praktische Ausbildung und die Verantwortung bleiben beim Betrieb. Ein Zuschuss oder mehr Prüfungszeit gehören nicht zu dieser Förderung.'
          - kind: callout
            tone: trap
            text: 'Ältere Bücher nennen ausbildungsbegleitende Hilfen (abH). Sie sind in der Assistierten Ausbildung aufgegangen.'
      - title: 'Weitere Anlaufstellen'
        legalRefs: ['§ 56 Abs. 1 SGB III', '§ 60 SGB III', '§ 8 Abs. 2 BBiG', '§ 185 Abs. 1 SGB IX']
        blocks:
          - kind: table
            columns: ['Stelle', 'Hilfe']
            rows:
              - [
                  '**Agentur für Arbeit**',
                  'Berufsausbildungsbeihilfe, wenn Azubis nicht bei den Eltern wohnen und das Geld nicht reicht',
                ]
              - [
                  '**Senior Expert Service**',
                  'Fachleute im Ruhestand begleiten Azubis ehrenamtlich (Programm VerAplus, früher VerA)',
                ]
              - ['**Berufsschule**', 'Auskunft zum Lernstand, oft auch Förderunterricht']
              - [
                  '**Kammer**',
                  'Beratung und Entscheidung über eine Verlängerung, auch bei Behinderung',
                ]
          - kind: paragraph
            text: '**Minderjährige** erhalten die Beihilfe in der Regel nur, wenn der Betrieb von der Wohnung der Eltern aus nicht in angemessener Zeit erreichbar ist. Bei Volljährigen spielt die Entfernung keine Rolle.'
          - kind: paragraph
            text: 'Das Integrationsamt hat eine andere Aufgabe: Es unterstützt schwerbehinderte Menschen im Arbeitsleben.'
      - title: 'Die Ausbildung verlängern'
        legalRefs: ['§ 8 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Manchmal reicht die Zeit nicht, etwa nach langer Krankheit. Von selbst verlängert sich dann nichts, und Fehltage sind nicht einzeln nachzuholen. Eine feste Grenze für Fehlzeiten nennt das Gesetz nicht. Der Weg geht so:'
          - kind: steps
            items:
              - label: 'Der Azubi beantragt'
                text: 'Betrieb und Berufsschule können das nicht.'
              - label: 'Der Betrieb wird angehört'
                text: 'Zustimmen muss er nicht.'
              - label: 'Die Kammer entscheidet'
                text: 'Sie kann ausnahmsweise verlängern, wenn das **Ausbildungsziel sonst nicht erreicht** wird.'
          - kind: paragraph
            text: 'Der Wunsch nach einer besseren Note oder eine fehlende Anschlussstelle genügt nicht.'
          - kind: callout
            tone: remember
            text: 'Die **Agentur für Arbeit** fördert mit Assistierter Ausbildung. Die **Kammer** verlängert, und zwar nur auf **Antrag des Azubis**.'
    advanced:
      legalRefs:
        [
          '§ 8 Abs. 2 BBiG',
          '§ 14 Abs. 1 Nr. 1 BBiG',
          '§ 17 Abs. 1 BBiG',
          '§ 20 BBiG',
          '§ 21 Abs. 3 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: '**Die Verlängerung ist die Ausnahme.** Lassen sich die Lücken mit Förderung noch in der regulären Zeit schließen, ist sie nicht erforderlich. Ein sehr früher Antrag hat deshalb meist wenig Aussicht.'
        - kind: paragraph
          text: 'Die Kammer entscheidet nach **Ermessen**, sie wägt also ab. Weder ein Attest noch eine schlechte Note gibt einen Anspruch. Fehlzeiten oder einen Prüfungsversuch setzt das Gesetz nicht voraus. Es verlangt auch keine Anhörung der Berufsschule und keine Schlichtung.'
        - kind: paragraph
          text: 'In der Zusatzzeit läuft dieselbe Ausbildung weiter. Der Betrieb zahlt die Vergütung und vermittelt alle versäumten Pflichtinhalte. Prüfungstraining ersetzt sie nicht. Eine neue Probezeit gibt es nicht.'
        - kind: callout
          tone: trap
          text: 'Wer die Abschlussprüfung nicht besteht, kann eine Verlängerung bis zur nächstmöglichen Wiederholung **verlangen**, höchstens um ein Jahr. Das ist ein eigener Anspruch ohne Ermessen. Er besteht auch, wenn die Kammer zuvor schon verlängert hat.'

  - id: learning-difficulties-disability
    title: 'Ausbilden mit Behinderung'
    pages:
      - title: 'Lücke, Störung oder Behinderung?'
        blocks:
          - kind: paragraph
            text: 'Mia packt im Praktikum geschickt an. Ihre Mutter sagt dir: „Mit dem Lernen hatte sie es immer schwer.“ Dahinter kann Verschiedenes stecken. Feststellen können das nur Fachleute.'
          - kind: table
            columns: ['Begriff', 'Kennzeichen']
            rows:
              - ['**Lernlücke**', 'Hat einen Anlass wie Krankheit und lässt sich aufholen']
              - [
                  '**Teilleistungsstörung**',
                  'Betrifft bei normaler Begabung nur Lesen und Schreiben oder nur Rechnen',
                ]
              - [
                  '**Lernbehinderung**',
                  'Alles Neue braucht dauerhaft viel länger. Geübtes kann gut gelingen.',
                ]
          - kind: paragraph
            text: 'Auch Prüfungsangst oder kurze Konzentration allein sind keine Lernbehinderung.'
      - title: 'So hilfst du im Alltag'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 13 Satz 2 Nr. 7 BBiG', '§ 65 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Bei einer **Lese-Rechtschreib-Störung** erlaubst du dauerhaft Hilfsmittel wie eine Vorlesefunktion. In deinen Fachtests gibst du mehr Zeit und wertest Schreibfehler nicht. Lernziele und Ausbildungsnachweis bleiben Pflicht. Mehr Zeit in der Abschlussprüfung, einen Nachteilsausgleich, gibt es nur auf Antrag bei der Kammer.'
          - kind: paragraph
            text: 'Bei einer **Lernbehinderung** bewährt sich das:'
          - kind: list
            items:
              - 'Beginne am echten Gegenstand statt mit Theorie.'
              - 'Zeige einen einzigen Weg und nutze immer dieselben Wörter.'
              - 'Korrigiere Fehler sofort und zeige den Schritt neu.'
              - 'Lass vormachen, statt einem „Verstanden“ zu vertrauen.'
              - 'Wiederhole oft, auch nach dem ersten Erfolg.'
      - title: 'Der anerkannte Beruf geht vor'
        legalRefs: ['§ 64 BBiG', '§ 65 Abs. 1 BBiG', '§ 66 Abs. 1 BBiG', '§ 20 BBiG']
        blocks:
          - kind: paragraph
            text: 'Menschen mit Behinderung sollen einen **anerkannten Ausbildungsberuf** lernen. Man nennt das Regelausbildung. Einen Schulabschluss verlangt das BBiG dafür nicht. Prüfe in dieser Reihenfolge:'
          - kind: steps
            items:
              - label: 'Regelausbildung'
                text: 'Sie hat Vorrang, auch nach der Förderschule.'
              - label: 'Regelausbildung mit Hilfen'
                text: 'Möglich sind technische Hilfsmittel, eine angepasste zeitliche Gliederung und längere Prüfungszeiten.'
              - label: 'Fachpraktikerausbildung'
                text: 'Erst wenn der anerkannte Beruf wegen **Art und Schwere der Behinderung** ausscheidet.'
          - kind: callout
            tone: trap
            text: 'Angepasst wird der Weg. Pflichtinhalte und Bewertungsmaßstab bleiben gleich. Auch die Probezeit dauert höchstens vier Monate.'
      - title: 'Fachpraktiker und Ansprechpartner'
        legalRefs: ['§ 66 BBiG', '§ 185 Abs. 1 SGB IX', '§ 187 Abs. 1 SGB IX']
        blocks:
          - kind: paragraph
            text: '**Fachpraktiker** machen eine echte Ausbildung mit eingetragenem Vertrag. Die Inhalte legt die **Kammer** in einer **Ausbildungsregelung** fest. Sie werden aus einem anerkannten Beruf entwickelt, meist mit weniger Theorie. Schwache Noten allein öffnen diesen Weg nicht.'
          - kind: paragraph
            text: 'Beratung und Zuschüsse bekommst du bei der **Agentur für Arbeit**. Bei schwerbehinderten Menschen hilft außerdem das **Integrationsamt**, mancherorts Inklusionsamt genannt.'
          - kind: callout
            tone: remember
            text: '**Vorrang hat der anerkannte Beruf**, wenn nötig mit Hilfen. Die Fachpraktikerausbildung ist die Ausnahme.'
    advanced:
      legalRefs:
        [
          '§ 66 Abs. 1 BBiG',
          '§ 2 Abs. 2 SGB IX',
          '§ 65 Abs. 1 BBiG',
          '§ 8 Abs. 1 BBiG',
          '§ 11 Abs. 1 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: '**Schwerbehindert** ist ein Mensch ab einem Grad der Behinderung von 50. Für die Fachpraktikerausbildung ist das weder nötig noch ausreichend. Wer die Regelausbildung mit Hilfen schafft, bleibt dort. Geringe Deutschkenntnisse oder soziale Benachteiligung sind keine Behinderung.'
        - kind: paragraph
          text: 'Ein **Wechsel in den anerkannten Beruf** ist auch ohne Fachpraktikerprüfung möglich. Dafür gilt:'
        - kind: list
          items:
            - 'Das neue Ausbildungsziel wird im Vertrag vereinbart. Das Integrationsamt muss nicht zustimmen.'
            - 'Die bisherige Zeit zählt nicht automatisch. Die Kammer kann auf gemeinsamen Antrag verkürzen.'
            - 'In der Prüfung gelten die vollen Anforderungen. Hilfen wegen der Behinderung lassen sich weiter beantragen.'
glossary:
  - id: foerderplan
    term: 'Förderplan'
    aliases: ['individueller Förderplan']
    definition: 'Absprache mit einem Auszubildenden, die Ausgangslage, überprüfbare Ziele, Maßnahmen und Termine der Unterstützung festhält.'
    lesson: learning-difficulties-causes-and-support
  - id: lernhemmung
    term: 'Lernhemmung'
    aliases: ['Lernhemmungen', 'Gedächtnishemmung']
    definition: 'Störung des Behaltens, etwa durch Stoff unmittelbar davor (proaktiv) oder danach (retroaktiv), durch ähnliche Inhalte oder durch starke Gefühle.'
    lesson: learning-difficulties-causes-and-support
  - id: aeussere-differenzierung
    term: 'Äußere Differenzierung'
    definition: 'Aufteilung der Lernenden in getrennte Gruppen, etwa in einen Förderkurs und einen Aufbaukurs.'
    lesson: learning-difficulties-causes-and-support
  - id: abwehrmechanismus
    term: 'Abwehrmechanismus'
    aliases: ['Abwehrmechanismen', 'Abwehrreaktion']
    definition: 'Meist unbewusste Reaktion, die nach Misserfolgen das Selbstwertgefühl schützt, etwa Rationalisierung, Regression oder Kompensation.'
    lesson: learning-difficulties-causes-and-support
  - id: assistierte-ausbildung
    term: 'Assistierte Ausbildung'
    aliases: ['AsA', 'AsA flex', 'abH', 'ausbildungsbegleitende Hilfen']
    definition: 'Kostenlose Förderung der Agentur für Arbeit mit Stützunterricht, sozialpädagogischer Begleitung und Hilfe für den Betrieb. Die früheren abH sind darin aufgegangen.'
    lesson: learning-difficulties-external-help-and-extension
  - id: berufsausbildungsbeihilfe
    term: 'Berufsausbildungsbeihilfe'
    aliases: ['BAB']
    definition: 'Zuschuss der Agentur für Arbeit zum Lebensunterhalt, vor allem für Auszubildende, die nicht bei den Eltern wohnen und deren Geld nicht reicht.'
    lesson: learning-difficulties-external-help-and-extension
  - id: verlaengerung-der-ausbildungsdauer
    term: 'Verlängerung der Ausbildungsdauer'
    aliases: ['Ausbildungsverlängerung', 'Verlängerungsantrag']
    definition: 'Zusätzliche Zeit, die die Kammer ausnahmsweise auf Antrag der Auszubildenden gewährt, wenn das Ausbildungsziel sonst nicht erreicht wird. Der Betrieb wird angehört.'
    lesson: learning-difficulties-external-help-and-extension
  - id: teilleistungsstoerung
    term: 'Teilleistungsstörung'
    aliases: ['Lese-Rechtschreib-Störung', 'LRS', 'Legasthenie', 'Dyskalkulie']
    definition: 'Anhaltende Schwäche in einem einzelnen Bereich bei sonst normaler Begabung, etwa beim Lesen und Schreiben (Legasthenie) oder beim Rechnen (Dyskalkulie).'
    lesson: learning-difficulties-disability
  - id: lernbehinderung
    term: 'Lernbehinderung'
    definition: 'Umfassende, erhebliche und dauerhafte Beeinträchtigung des Lernens. Es helfen kleine Schritte, feste Abläufe und viel Wiederholung.'
    lesson: learning-difficulties-disability
  - id: fachpraktikerausbildung
    term: 'Fachpraktikerausbildung'
    aliases: ['Fachpraktiker', 'Fachpraktikerin', 'Werkerausbildung']
    definition: 'Ausbildung nach einer Regelung der Kammer, meist mit weniger Theorie. Sie ist für Menschen gedacht, die wegen Art und Schwere ihrer Behinderung keinen anerkannten Beruf erlernen können.'
    lesson: learning-difficulties-disability
  - id: integrationsamt
    term: 'Integrationsamt'
    aliases: ['Inklusionsamt']
    definition: 'Behörde, die schwerbehinderte Menschen im Arbeitsleben und ihre Betriebe mit Beratung und Zuschüssen unterstützt. Sie ist auch für den besonderen Kündigungsschutz zuständig.'
    lesson: learning-difficulties-disability
keyFigures: []
