chapter: training-regulation
lessons:
  - id: training-regulation-contents
    title: 'Was die Ausbildungsordnung regelt'
    pages:
      - title: 'Ein Beruf, ein Standard'
        legalRefs: ['§ 4 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin sagt: „Ab Herbst bilden wir Fachkräfte für Lagerlogistik aus. Was müssen wir denen eigentlich beibringen?“ Die Antwort steht in der **Ausbildungsordnung** des Berufs.'
          - kind: paragraph
            text: 'Das zuständige Bundesministerium erlässt sie als **Rechtsverordnung** und erkennt den Beruf damit staatlich an. Sie bindet jeden Ausbildungsbetrieb unmittelbar, auch ohne Hinweis im Vertrag. Den Unterricht der Berufsschule regelt sie nicht: Er ist Sache der Länder.'
          - kind: paragraph
            text: 'So sind Mindestinhalte und Prüfungsanforderungen in ganz Deutschland gleich. Den Ablauf im eigenen Haus plant jeder Betrieb selbst, etwa die Abteilungswechsel im Versetzungsplan. Auch was bei einem Betriebswechsel angerechnet wird, regelt die Verordnung nicht.'
      - title: 'Die fünf Pflichtteile'
        legalRefs: ['§ 5 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['Teil', 'Das steht darin']
            rows:
              - ['**Bezeichnung**', 'Der Name des Berufs']
              - [
                  '**Dauer**',
                  'Sie soll **2 bis 3 Jahre** betragen, also 24 bis 36 Monate. Der Bund kann begründet mehr festlegen.',
                ]
              - [
                  '**Ausbildungsberufsbild**',
                  'Fertigkeiten, Kenntnisse und Fähigkeiten, die du mindestens vermittelst: eine Liste ohne Zeiten',
                ]
              - [
                  '**Ausbildungsrahmenplan**',
                  'Anleitung zur sachlichen und zeitlichen Gliederung: Lernziele mit Wochen oder Monaten',
                ]
              - ['**Prüfungsanforderungen**', 'Prüfungsbereiche, ihre Inhalte und ihre Gewichtung']
          - kind: paragraph
            text: 'Nicht darin stehen Probezeit, Urlaub, Vergütung, ein nötiger Schulabschluss oder die Eignung der Ausbilder. Um Prüfungstermine, Prüfende und Gebühren kümmert sich die Kammer. Das Verfahren regelt sie in ihrer Prüfungsordnung.'
      - title: 'Pflicht und Spielraum'
        legalRefs: ['§ 5 Abs. 1 BBiG', '§ 4 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Das Berufsbild ist das Minimum. Du darfst **mehr** vermitteln, aber nichts streichen oder austauschen. Die Methoden wählst du frei. Was Auszubildende tatsächlich gelernt haben, notieren sie im Ausbildungsnachweis.'
          - kind: callout
            tone: example
            text: 'Im Berufsbild steht knapp, dass Güter versandt werden. Der Ausbildungsrahmenplan nennt dazu einzelne Lernziele und einen Zeitraum. Wo und wie du sie vermittelst, entscheidest du: etwa an der Rampe oder in einem Projekt. Einen Englischkurs darfst du zusätzlich anbieten.'
          - kind: callout
            tone: trap
            text: 'Der **Ausbildungsrahmenplan** gilt für den Betrieb. Der **Rahmenlehrplan** gilt für die Berufsschule und gehört nicht zur Ausbildungsordnung. Du erkennst ihn an Themenblöcken (Lernfeldern) mit Zeitrichtwerten in Unterrichtsstunden.'
      - title: 'Der Ausschließlichkeitsgrundsatz'
        legalRefs: ['§ 4 Abs. 3 BBiG', '§ 4 Abs. 4 BBiG']
        blocks:
          - kind: paragraph
            text: 'Ein Abschluss soll auch in anderen Betrieben etwas wert sein. Dafür sorgen zwei Regeln:'
          - kind: list
            items:
              - 'In einem anerkannten Beruf bildest du **nur nach der Ausbildungsordnung** aus. Das gilt für jedes Alter.'
              - '**Jugendliche** darfst du grundsätzlich nur in anerkannten Berufen ausbilden, selbst wenn die Eltern anderes erlauben. Erwachsene dürfen ohne Weiteres auch einen nicht anerkannten Beruf lernen.'
          - kind: callout
            tone: remember
            text: 'Fünf Teile hat jede Ausbildungsordnung: **Bezeichnung, Dauer, Berufsbild, Rahmenplan und Prüfungsanforderungen**. Mehr ausbilden darfst du, weniger nicht.'
    advanced:
      legalRefs:
        [
          '§ 5 Abs. 2 BBiG',
          '§ 27 Abs. 2 BBiG',
          '§ 35 Abs. 1 BBiG',
          '§ 20 BBiG',
          '§ 37 Abs. 1 BBiG',
          '§ 4 Abs. 4 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: '**Kann-Inhalte:** Die Verordnung kann etwa eine Abschlussprüfung in zwei zeitlich getrennten Teilen, überbetriebliche Abschnitte, Zusatzqualifikationen oder die Anrechnung eines anderen Berufs vorsehen.'
        - kind: paragraph
          text: 'Das Gesetz ändern kann sie nicht. Es bleibt bei höchstens vier Monaten Probezeit und zwei Wiederholungen der Prüfung. Sie kann auch keinen Schulabschluss verlangen und keine Schulnote in das Prüfungsergebnis einrechnen.'
        - kind: paragraph
          text: '**Lücken im Betrieb:** Fällt ein Pflichtinhalt bei dir nicht an, darf ihn ein anderes Unternehmen vermitteln. Der Berufsschule darfst du ihn nicht überlassen. Einen Vertrag, der ihn streicht oder ersetzt, trägt die Kammer nicht ein, auch nicht bei Volljährigen.'
        - kind: paragraph
          text: '**Den Rahmenplan lesen:** Die Nummern der Positionen geben keine Reihenfolge vor. Wochen aus mehreren Spalten zählst du zusammen. Sie schließen Berufsschule und Urlaub ein und sagen nichts über das Gewicht in der Prüfung. Als Richtwerte darfst du sie aufteilen und etwa bei Vorkenntnissen unterschreiten.'
        - kind: paragraph
          text: '**Ausnahme für Jugendliche:** Ein nicht anerkannter Beruf ist erlaubt, soweit die Ausbildung auf weiterführende Bildungsgänge vorbereitet.'

  - id: training-regulation-standards-and-revision
    title: 'Standards und neue Berufe'
    pages:
      - title: 'Das Ziel: selbstständig arbeiten'
        legalRefs: ['§ 1 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Auszubildender montiert ein Regal fehlerfrei, solange du jeden Schritt ansagst. Reicht das? Nein, denn als Fachkraft steht er später allein beim Kunden.'
          - kind: paragraph
            text: 'Die Ausbildungsordnungen verlangen berufliche Handlungsfähigkeit. Dazu gehört, dass er drei Dinge **selbstständig** kann:'
          - kind: steps
            items:
              - label: 'Planen'
                text: 'Er legt Arbeitsschritte, Material und Zeit fest.'
              - label: 'Durchführen'
                text: 'Er erledigt die Arbeit fachgerecht.'
              - label: 'Kontrollieren'
                text: 'Er prüft, ob das Ergebnis den Vorgaben entspricht.'
      - title: 'Vier Themen für alle Berufe'
        blocks:
          - kind: paragraph
            text: 'Manches braucht jede Fachkraft, ob in der Backstube oder in der Bank. Diese Inhalte heißen **Standardberufsbildpositionen**. In Berufen, die seit August 2021 neu geordnet wurden, sind es genau diese vier:'
          - kind: matrix
            items:
              - label: 'Betrieb und Recht'
                text: 'Organisation des Ausbildungsbetriebes, Berufsbildung sowie Arbeits- und Tarifrecht'
              - label: 'Sicherheit'
                text: 'Sicherheit und Gesundheit bei der Arbeit, etwa Gefahren erkennen'
              - label: 'Umwelt'
                text: 'Umweltschutz und Nachhaltigkeit, etwa Energie sparen und Abfall vermeiden'
              - label: 'Digitales'
                text: 'Digitalisierte Arbeitswelt, etwa Daten schützen und Informationen prüfen'
      - title: 'So vermittelst du sie'
        blocks:
          - kind: paragraph
            text: 'Die vier Positionen sind Pflicht für alle Auszubildenden und Aufgabe des Betriebs. Ein einmaliger Kurs genügt nicht. Du vermittelst sie **während der gesamten Ausbildung** und **integrativ**, also zusammen mit den Fachaufgaben.'
          - kind: callout
            tone: example
            text: 'Deine Auszubildende lackiert eine Tür. Dabei wählt sie den Atemschutz, entsorgt die Lackreste richtig und speichert die Kundenfotos sicher. In einem Auftrag stecken so drei Standardpositionen.'
      - title: 'Wie ein Beruf neu geordnet wird'
        legalRefs: ['§ 4 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Technik und Arbeit ändern sich. Dann bekommt ein Beruf eine neue Ausbildungsordnung. Das heißt **Neuordnung**.'
          - kind: steps
            items:
              - label: 'Vorschlag'
                text: 'Die Sozialpartner, also Arbeitgeberverbände und Gewerkschaften, schlagen Eckpunkte wie Name und Dauer vor.'
              - label: 'Entwurf'
                text: 'Ihre Sachverständigen erarbeiten ihn mit dem Bundesinstitut für Berufsbildung (BIBB). Die Länder entwerfen dazu passend den Rahmenlehrplan.'
              - label: 'Erlass'
                text: 'Das zuständige Bundesministerium erlässt die Verordnung.'
          - kind: callout
            tone: remember
            text: 'Auszubildende lernen, selbstständig zu **planen, durchzuführen und zu kontrollieren**. Die vier Standardpositionen begleiten sie dabei vom ersten bis zum letzten Tag.'
    advanced:
      legalRefs: ['§ 4 Abs. 5 BBiG', '§ 5 Abs. 2 Satz 1 Nr. 4 BBiG', '§ 38 BBiG']
      blocks:
        - kind: paragraph
          text: '**Konsensprinzip:** Üblicherweise wartet der Bund, bis sich die Sozialpartner einig sind. Das ist Praxis, kein Gesetz. Es gibt weder ein Vetorecht noch eine Schlichtung oder einen Stichentscheid der Kammern.'
        - kind: paragraph
          text: '**Laufende Verträge:** Für sie gilt die alte Ordnung weiter, sofern die neue nichts anderes bestimmt. Lässt sie einen Wechsel zu, müssen Betrieb und Auszubildende ihn vereinbaren. Weder Kammer noch Schule können ihn erzwingen.'
        - kind: paragraph
          text: '**Zwei Arten von Inhalten:** Berufsprofilgebend sind die Fachinhalte eines Berufs. Sie gelten in jeder Branche und vom ersten Jahr an. Integrative Inhalte werden an ihnen mitgelernt; über die Lerngruppe sagt das Wort nichts. Beide muss der Betrieb vermitteln, und beide können geprüft werden.'
glossary:
  - id: ausbildungsordnung
    term: 'Ausbildungsordnung'
    aliases: ['Ausbildungsverordnung']
    definition: 'Rechtsverordnung des Bundes für einen anerkannten Beruf. Sie legt Bezeichnung, Dauer, Berufsbild, Rahmenplan und Prüfungsanforderungen fest und bindet jeden Ausbildungsbetrieb.'
    lesson: training-regulation-contents
  - id: ausbildungsberufsbild
    term: 'Ausbildungsberufsbild'
    aliases: ['Berufsbild']
    definition: 'Teil der Ausbildungsordnung, der aufzählt, welche Fertigkeiten, Kenntnisse und Fähigkeiten der Betrieb mindestens vermitteln muss.'
    lesson: training-regulation-contents
  - id: ausbildungsrahmenplan
    term: 'Ausbildungsrahmenplan'
    definition: 'Teil der Ausbildungsordnung, der die Inhalte sachlich und zeitlich gliedert. Er ist die Anleitung für den betrieblichen Ausbildungsplan.'
    lesson: training-regulation-contents
  - id: ausschliesslichkeitsgrundsatz
    term: 'Ausschließlichkeitsgrundsatz'
    definition: 'In einem anerkannten Beruf darf nur nach der Ausbildungsordnung ausgebildet werden. Jugendliche dürfen grundsätzlich nur anerkannte Berufe lernen.'
    lesson: training-regulation-contents
  - id: standardberufsbildpositionen
    term: 'Standardberufsbildpositionen'
    aliases: ['Standardberufsbildposition', 'Standardpositionen']
    definition: 'Vier Pflichtthemen aller neu geordneten Berufe: Betrieb und Recht, Sicherheit und Gesundheit, Umweltschutz und Nachhaltigkeit, digitalisierte Arbeitswelt. Sie begleiten die gesamte Ausbildung.'
    lesson: training-regulation-standards-and-revision
  - id: neuordnung
    term: 'Neuordnung'
    aliases: ['Neuordnungsverfahren']
    definition: 'Verfahren, in dem ein Beruf eine neue oder modernisierte Ausbildungsordnung erhält. Beteiligt sind Sozialpartner, Bundesinstitut für Berufsbildung, Bund und Länder.'
    lesson: training-regulation-standards-and-revision
  - id: konsensprinzip
    term: 'Konsensprinzip'
    definition: 'Übliche Praxis, eine Ausbildungsordnung erst zu erlassen, wenn Arbeitgeber und Gewerkschaften sie gemeinsam tragen.'
    lesson: training-regulation-standards-and-revision
keyFigures:
  - id: training-regulation-duration
    group: deadlines
    label: 'Ausbildungsdauer laut Ausbildungsordnung'
    question: 'Welche Ausbildungsdauer soll eine Ausbildungsordnung vorsehen?'
    answer: '2 bis 3 Jahre'
    note: 'Eine Soll-Vorschrift: Manche Berufe dauern dreieinhalb Jahre.'
    legalRef: '§ 5 Abs. 1 Satz 1 Nr. 2 BBiG'
    lesson: training-regulation-contents
