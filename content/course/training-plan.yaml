chapter: training-plan
lessons:
  - id: training-plan-basics
    title: 'Vom Rahmenplan zum eigenen Plan'
    pages:
      - title: 'Ohne Plan keine Ausbildung'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 11 Abs. 1 BBiG', '§ 36 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: '„Der Neue läuft erst mal mit“, schlägt dein Kollege vor. Doch dann lernt der Neue nur, was zufällig anfällt. Das Gesetz verlangt deshalb eine **planmäßige** Ausbildung, auch im kleinsten Betrieb.'
          - kind: paragraph
            text: 'Dein Werkzeug dafür ist der **betriebliche Ausbildungsplan**. Er muss **vor Beginn** für die ganze Ausbildung stehen. Er gehört zum Vertrag und geht mit ihm an die Kammer. Der Berufsschule musst du ihn nicht vorlegen.'
          - kind: paragraph
            text: 'Rechtlich verantwortlich ist der Ausbildende. Die Arbeit übernimmst meist du als Ausbilder.'
      - title: 'Von grob zu fein'
        legalRefs: ['§ 5 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Du fängst nicht bei null an. Deine Grundlage ist der **Ausbildungsrahmenplan** aus der Ausbildungsordnung. Jede Ebene macht die vorige genauer:'
          - kind: pyramid
            items:
              - label: 'Ausbildungsberufsbild'
                text: 'Zählt die Mindestinhalte knapp auf.'
              - label: 'Ausbildungsrahmenplan'
                text: 'Nennt grobe Lernziele und zeitliche Richtwerte für alle Betriebe.'
              - label: 'Betrieblicher Plan'
                text: 'Die sachliche und zeitliche Gliederung deines Betriebs. Erst sie nennt die Lernplätze.'
              - label: 'Versetzungsplan'
                text: 'Verteilt die Auszubildenden mit Namen und Terminen.'
              - label: 'Arbeitszergliederung'
                text: 'Zerlegt eine einzelne Tätigkeit in Schritte, für eine kurze Lerneinheit (Unterweisung).'
      - title: 'So gehst du vor'
        blocks:
          - kind: steps
            items:
              - label: 'Was?'
                text: 'Entnimm dem Rahmenplan die Lernziele, also das, was Auszubildende können sollen. Bündle sie zu Einheiten: Das ist die **sachliche Gliederung**.'
              - label: 'Wo?'
                text: 'Ordne jeder Einheit einen Lernplatz zu, etwa eine Abteilung.'
              - label: 'Wann und wie lange?'
                text: 'Lege Abfolge und Dauer der Abschnitte fest: Das ist die **zeitliche Gliederung**.'
              - label: 'Ausbilden'
                text: 'Setze den Plan um.'
              - label: 'Prüfen'
                text: 'Vergleiche das Erreichte mit dem Plan.'
          - kind: callout
            tone: example
            text: 'Eine Zeile im Plan eines Hotels: Gäste empfangen und einchecken, Rezeption, zehn Wochen im ersten Jahr. Vergütung, Schulnoten und erledigte Tagesarbeiten gehören nicht in den Plan.'
      - title: 'Was dich bindet'
        legalRefs: ['§ 4 Abs. 3 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['Verbindlich', 'Nur eine Hilfe']
            rows:
              - ['Pflichtpositionen des Berufsbilds', 'Musterpläne der Kammer']
              - [
                  'Im Vertrag gewählte Bausteine des Berufs (Wahlqualifikationen)',
                  'Erläuterungen des Bundesinstituts für Berufsbildung',
                ]
              - ['Unterrichtszeiten der Berufsschule', 'Themenfolge im Rahmenlehrplan']
          - kind: callout
            tone: remember
            text: 'Der betriebliche Ausbildungsplan sagt, **was, wo, wann und wie lange** gelernt wird. Du leitest ihn vor dem Start aus dem Ausbildungsrahmenplan ab.'
    advanced:
      legalRefs: ['§ 11 Abs. 1 Satz 2 Nr. 2 BBiG', '§ 14 Abs. 1 Nr. 1 BBiG', '§ 36 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Rechtlich muss der Plan alle Pflichtinhalte als Aufgabe des Betriebs erfassen und die ganze Dauer gliedern. Die Berufsschule als einziger Lernort einer Pflichtposition genügt nicht. Auch ein inhaltlich offenes Jahr ist ein Mangel.'
        - kind: paragraph
          text: 'Methoden, Kalenderdaten, Namen der Fachkräfte und Termine für Beurteilungen oder Lernkontrollen sind nützlich, aber nicht vorgeschrieben. Liegt der Kammer dein Plan schon vor, darfst du beim nächsten Antrag auf ihn verweisen.'

  - id: training-plan-places-and-sequence
    title: 'Lernplätze und Reihenfolge'
    pages:
      - title: 'An ganzen Abläufen lernen'
        legalRefs: ['§ 3 Abs. 2 Nr. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende im Autohaus schreibt saubere Rechnungen. Was vorher in der Werkstatt passiert, weiß sie aber nicht. Ihr fehlt der Zusammenhang.'
          - kind: paragraph
            text: 'Nach der AEVO orientiert sich dein Plan deshalb an **Arbeits- und Geschäftsprozessen**. Das sind ganze, berufstypische Abläufe von der Anfrage bis zur fertigen Leistung. Wer nur Kapitel, Übungen oder Geräte aneinanderreiht, zeigt noch keinen solchen Ablauf.'
          - kind: callout
            tone: example
            text: 'Sie begleitet eine Reparatur: Termin vereinbaren, Auto annehmen, Teile bestellen, abrechnen. Jetzt versteht sie jede Zeile ihrer Rechnung.'
      - title: 'Den Lernplatz wählen'
        legalRefs: ['§ 28 Abs. 3 BBiG', '§ 1 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wähle den Platz, an dem die Tätigkeit **wirklich anfällt**. Der Name der Abteilung ist egal. Anleiten darf unter deiner Verantwortung auch eine geeignete Fachkraft. Sie braucht weder Ausbilderprüfung noch Befreiung.'
          - kind: table
            columns: ['', 'Arbeitsplatz', 'Lehrwerkstatt']
            rows:
              - ['Lernen', 'An echten Aufträgen', 'Systematisch an Übungsstücken']
              - ['Stärke', 'Betriebsalltag, Kunden, Erträge', 'Grundfertigkeiten ohne Termindruck']
              - ['Schwäche', 'Zeitdruck, Fehler haben Folgen', 'Hohe Kosten, kaum Erträge']
          - kind: paragraph
            text: 'Eine Lehrwerkstatt ist ein eigener Übungsbereich abseits der Produktion. Sie allein reicht nicht: Das Gesetz verlangt, dass Auszubildende **Berufserfahrung** sammeln können.'
      - title: 'Die Reihenfolge festlegen'
        legalRefs: ['§ 37 Abs. 1 BBiG', '§ 44 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Plane **vom Einfachen zum Schwierigen** und **vom Allgemeinen zum Speziellen**. Theorie und Praxis wechseln sich dabei ab. Der Personalbedarf ist kein Maßstab.'
          - kind: timeline
            items:
              - label: 'Am Anfang'
                text: 'Berufliche Grundbildung: fachliche Grundlagen verwandter Berufe, im Metallbereich etwa Zeichnungen, Messen und Werkstoffbearbeitung. Nicht gemeint sind Schulwissen, Firmenwissen oder angelernte Handgriffe.'
              - label: 'In der Mitte'
                text: 'Fachbildung: die typischen Aufgaben des Berufs.'
              - label: 'Zum Ende'
                text: 'Spezialisierung und schwierige Sonderfälle.'
          - kind: callout
            tone: trap
            text: 'Prüfungsstoff gehört **vor** die Prüfung, denn die Prüfer richten sich nicht nach deinem Plan. Ist die Abschlussprüfung gestreckt, also zweigeteilt, zählt schon Teil 1 für die Endnote. Er wird nicht für sich bestanden und ist nicht gesondert wiederholbar.'
      - title: 'Wie lange an einer Station?'
        blocks:
          - kind: paragraph
            text: 'Die Verweildauer folgt den **Zeitangaben des Ausbildungsrahmenplans** und dem **Anspruch der Lernziele**. Schulstunden, Personalstärke oder der Nutzen für die Abteilung entscheiden nicht.'
          - kind: callout
            tone: remember
            text: 'Plane an echten Abläufen entlang. Grundlagen kommen vor Spezialwissen, und Prüfungsstoff kommt vor der Prüfung.'
    advanced:
      legalRefs: ['§ 2 Abs. 1 BBiG', '§ 3 Abs. 2 Nr. 1 AEVO']
      blocks:
        - kind: paragraph
          text: '**Empfehlungen der Kammern:** Ein Abschnitt soll höchstens sechs Monate dauern, und der Urlaub wird von Anfang an eingerechnet. Abschnitte dürfen verschieden lang sein und später fortgesetzt werden. Berufstypische Aufgaben gehören schon in die Probezeit.'
        - kind: paragraph
          text: '**Prozesse:** Du ermittelst sie selbst, ohne Vorgabe der Verordnung und ohne Antrag bei der Kammer. Sie überschreiten Abteilungsgrenzen. Eine Position des Berufsbilds verteilt sich daher oft auf mehrere Abschnitte. Lernziele, die in keinem Prozess vorkommen, bleiben Pflicht.'
        - kind: paragraph
          text: '**Lehrwerkstatt:** Die eigene Werkstatt zählt rechtlich zum Lernort Betrieb. Eine feste Höchstquote gibt es nicht. Ihre Themen lassen sich besonders leicht mit der Berufsschule abstimmen.'

  - id: training-plan-rotation-and-review
    title: 'Einsätze planen und anpassen'
    pages:
      - title: 'Wer ist wann wo?'
        blocks:
          - kind: paragraph
            text: 'Montagmorgen stehen drei Auszubildende in der Buchhaltung, aber nur ein Schreibtisch ist frei. Das verhinderst du mit einem **Versetzungsplan**. Er zeigt, wer wann in welcher Abteilung ist.'
          - kind: table
            columns: ['', 'Ausbildungsplan', 'Versetzungsplan']
            rows:
              - ['Frage', 'Was, wo, wie lange?', 'Wer ist wann wo?']
              - ['Enthält', 'Inhalte, Lernplätze, Zeitanteile', 'Namen und Kalenderwochen']
              - [
                  'Ändern bei',
                  'Neuen Inhalten, Stationen, Zeitanteilen',
                  'Neuen Terminen oder Gruppen',
                ]
          - kind: paragraph
            text: 'Trage zuerst Berufsschule, Urlaub, Prüfungen und Saisonarbeiten ein. Beachte dann die Zahl der Lernplätze je Station. Vergütung, Übernahmechancen und der Bedarf an Aushilfen spielen keine Rolle.'
          - kind: callout
            tone: example
            text: 'Die Buchhaltung hat einen Lernplatz. Ali kommt im März, Berit im Mai und Carlo im Juni. Im April sind alle drei in der Berufsschule.'
      - title: 'Der Plan darf sich ändern'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 8 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Erfordern es betriebliche Besonderheiten, darfst du vom Rahmenplan abweichen. Das erlaubt die **Flexibilitätsklausel** der Ausbildungsordnung, ohne Antrag bei der Kammer. Du darfst Inhalte vorziehen, straffen oder auf andere Stationen verteilen. Prüfungsstoff bleibt dabei vor der Prüfung.'
          - kind: paragraph
            text: 'Auch Vorkenntnisse oder eine längere Krankheit verlangen Änderungen. So entsteht ein **individueller Ausbildungsplan**. Versäumte Pflichtinhalte planst du neu ein, und zwar in der Ausbildungszeit, nicht in der Freizeit.'
          - kind: callout
            tone: trap
            text: 'Du darfst Pflichtinhalte weder streichen noch austauschen noch der Berufsschule überlassen. Auch die Gesamtdauer kannst du nicht selbst verlängern.'
      - title: 'Soll und Ist vergleichen'
        legalRefs: ['§ 14 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Ob dein Plan aufgeht, zeigt der **Soll-Ist-Vergleich**. Das Soll steht im betrieblichen Ausbildungsplan. Das Ist steht im Ausbildungsnachweis: Dort notieren Auszubildende, was sie tatsächlich gelernt haben.'
          - kind: cycle
            items:
              - label: 'Planen'
                text: 'Du siehst für März das Mahnwesen vor.'
              - label: 'Ausbilden'
                text: 'Dein Auszubildender verbringt den März in der Buchhaltung.'
              - label: 'Prüfen'
                text: 'In seinem Nachweis steht nur Ablage. Du fragst nach dem Grund.'
              - label: 'Anpassen'
                text: 'Er holt das Mahnwesen im Mai nach. Dafür hattest du eine Reserve frei gelassen.'
          - kind: callout
            tone: remember
            text: 'Der Versetzungsplan regelt, **wer wann wo** lernt. Reihenfolge und Zeiten darfst du anpassen, die Pflichtinhalte bleiben.'
    advanced:
      legalRefs: ['§ 3 Abs. 2 BUrlG', '§ 15 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG', '§ 8 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: '**Nettoausbildungszeit:** Ziehe von 52 Wochen Berufsschule, Urlaub und Feiertage ab. Sechs Werktage Urlaub sind eine Woche. Die eigene Lehrwerkstatt und Schulferien ohne Urlaub zählen als Zeit im Betrieb.'
        - kind: paragraph
          text: '**Keine Reserve** sind volle Schulwochen (Blockunterricht): Dort sind höchstens zwei Stunden betriebliche Ausbildungsveranstaltungen erlaubt. Frei ist auch der Arbeitstag unmittelbar vor der schriftlichen Abschlussprüfung. Mit dem Bestehen endet die Ausbildung, oft vor dem Vertragsende. Krankheit verlängert den Vertrag nicht von selbst.'
        - kind: paragraph
          text: '**Verkürzung:** Die Kammer kürzt nur die Gesamtdauer. Alle Positionen bleiben im Plan, auch schon beherrschte. Welche Abschnitte du wie stark kürzt, entscheidest du nach den Vorkenntnissen. Eine feste Quote gibt es nicht.'
        - kind: table
          columns: ['Qualität', 'Was du misst']
          rows:
            - ['Input', 'Voraussetzungen, etwa Ausstattung und qualifiziertes Personal']
            - ['Prozess', 'Durchführung, etwa Methoden und Rückmeldungen']
            - ['Output', 'Ergebnis am Ende, etwa bestandene Prüfungen']
            - ['Outcome', 'Spätere Wirkung, etwa Bewährung im Beruf']
glossary:
  - id: betrieblicher-ausbildungsplan
    term: 'Betrieblicher Ausbildungsplan'
    aliases: ['Ausbildungsplan', 'sachliche und zeitliche Gliederung']
    definition: 'Überträgt den Ausbildungsrahmenplan auf den eigenen Betrieb: Was wird wo, wann und wie lange gelernt? Er gehört zum Ausbildungsvertrag.'
    lesson: training-plan-basics
  - id: sachliche-gliederung
    term: 'Sachliche Gliederung'
    definition: 'Ordnung der Ausbildungsinhalte zu zusammengehörigen Einheiten, die sich einem Lernplatz zuordnen lassen.'
    lesson: training-plan-basics
  - id: zeitliche-gliederung
    term: 'Zeitliche Gliederung'
    definition: 'Festlegung, in welcher Reihenfolge und wie lange die Abschnitte der Ausbildung stattfinden.'
    lesson: training-plan-basics
  - id: prozessorientierung
    term: 'Prozessorientierung'
    aliases: ['Geschäftsprozessorientierung', 'Arbeits- und Geschäftsprozesse']
    definition: 'Ausrichtung der Ausbildung an vollständigen, berufstypischen Abläufen, etwa von der Anfrage eines Kunden bis zur Rechnung.'
    lesson: training-plan-places-and-sequence
  - id: lehrwerkstatt
    term: 'Lehrwerkstatt'
    aliases: ['Ausbildungswerkstatt']
    definition: 'Übungsbereich des Betriebs abseits der Produktion, in dem Auszubildende Grundfertigkeiten systematisch und ohne Termindruck lernen.'
    lesson: training-plan-places-and-sequence
  - id: berufliche-grundbildung
    term: 'Berufliche Grundbildung'
    definition: 'Fachliche Grundlagen, die verwandte Berufe teilen. Sie stehen am Anfang der Ausbildung, vor Fachbildung und Spezialisierung.'
    lesson: training-plan-places-and-sequence
  - id: versetzungsplan
    term: 'Versetzungsplan'
    aliases: ['Durchlaufplan', 'Umlaufplan', 'Rotationsplan']
    definition: 'Übersicht, wer von den Auszubildenden wann in welcher Abteilung lernt. Sie berücksichtigt Berufsschule, Urlaub und freie Lernplätze.'
    lesson: training-plan-rotation-and-review
  - id: flexibilitaetsklausel
    term: 'Flexibilitätsklausel'
    definition: 'Regel der Ausbildungsordnung, die bei betrieblichen Besonderheiten eine andere Gliederung als im Rahmenplan erlaubt. Pflichtinhalte dürfen dabei nicht entfallen.'
    lesson: training-plan-rotation-and-review
  - id: nettoausbildungszeit
    term: 'Nettoausbildungszeit'
    definition: 'Zeit, die nach Abzug von Berufsschule, Urlaub und Feiertagen für die Ausbildung im Betrieb bleibt.'
    lesson: training-plan-rotation-and-review
keyFigures: []
