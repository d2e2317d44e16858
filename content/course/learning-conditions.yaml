chapter: learning-conditions
lessons:
  - id: learning-conditions-how-people-learn
    title: 'Wie Menschen lernen'
    pages:
      - title: 'Was ist Lernen?'
        blocks:
          - kind: paragraph
            text: 'Dein Auszubildender Leon meldet sich am Telefon plötzlich genau wie du. Beigebracht hast du ihm das nie. Gelernt hat er es trotzdem.'
          - kind: paragraph
            text: 'Lernen ist eine **dauerhafte Änderung von Verhalten, Wissen oder Einstellungen durch Erfahrung**. Auch schlechte Gewohnheiten, Ängste und Vorurteile werden gelernt. Körperliche Reifung und die Tagesform zählen nicht dazu. Und Wissen weiterzugeben ist erst Lehren, noch kein Lernen.'
          - kind: paragraph
            text: 'Dein Ziel ist der **Lerntransfer**: Leon überträgt Gelerntes auf eine neue Situation. Aufsagen, Aufschreiben oder das Wiederholen derselben Übung ist noch kein Transfer.'
      - title: 'Fünf Lernarten'
        blocks:
          - kind: table
            columns: ['Lernart', 'So läuft sie ab']
            rows:
              - ['**Lernen am Modell**', 'Leon beobachtet eine Person und ahmt sie nach.']
              - [
                  '**Lernen durch Verstärkung**',
                  'Auf sein Verhalten folgt etwas Angenehmes, etwa Lob. Er zeigt es nun öfter.',
                ]
              - [
                  '**Versuch und Irrtum**',
                  'Er probiert herum und behält, was zufällig klappt. Die Fehler nehmen langsam ab.',
                ]
              - [
                  '**Lernen durch Einsicht**',
                  'Er denkt nach und versteht plötzlich den Zusammenhang. Das hilft auch bei anderen Fällen.',
                ]
              - [
                  '**Klassische Konditionierung**',
                  'Ein Reiz löst nach einem Erlebnis eine unwillkürliche Reaktion aus, etwa Herzklopfen beim Klingelton.',
                ]
          - kind: callout
            tone: trap
            text: 'Das „Modell“ ist ein **Mensch**, kein Übungsgerät. Und „Einsicht“ meint Verstehen, nicht Reue.'
      - title: 'Gute Bedingungen schaffen'
        legalRefs: ['§ 3 Abs. 3 Nr. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Lernen kannst du nicht anordnen. Aber du kannst dafür sorgen, dass es leichtfällt.'
          - kind: table
            columns: ['Das fördert', 'Das bremst']
            rows:
              - ['ungestörte Lernzeit', 'Hektik, Lärm, ständige Unterbrechungen']
              - [
                  'lösbare Aufgaben knapp über dem Können',
                  'zu viel Stoff auf einmal oder nur Bekanntes',
                ]
              - ['Fragen und Üben ohne Angst', 'Notendruck bei jedem Versuch']
              - ['zeitnahe Rückmeldung', 'Ungewissheit über den eigenen Stand']
      - title: 'Aus Fehlern lernen'
        blocks:
          - kind: paragraph
            text: 'Leon hat ein Paket falsch adressiert. In einer guten **Fehlerkultur** wird das weder verschwiegen noch bestraft. Auch du sprichst offen über eigene Fehler. Harmlose Fehler dürfen passieren. Bei Gefahr greifst du dagegen sofort ein.'
          - kind: steps
            items:
              - label: 'Sachlich benennen'
                text: 'Du sagst klar, was passiert ist und welche Folgen es hat. Ein Dank für die Meldung allein reicht nicht.'
              - label: 'Ursache suchen'
                text: 'Leon geht seinen Arbeitsweg noch einmal durch. Nach Schuld fragt niemand.'
              - label: 'Selbst verbessern lassen'
                text: 'Leon korrigiert den Fehler selbst und ändert seinen Ablauf. „Besser aufpassen“ genügt nicht.'
          - kind: callout
            tone: remember
            text: 'Menschen lernen durch Vorbilder, Folgen, Ausprobieren und Verstehen. Dafür brauchen sie Ruhe, passende Aufgaben und **keine Angst vor Fehlern**.'
    advanced:
      legalRefs: ['§ 22 Abs. 2 JArbSchG', '§ 29 Abs. 1 JArbSchG', '§ 12 Abs. 1 ArbSchG']
      blocks:
        - kind: paragraph
          text: '**Mehr zum Modell:** Nach Albert Bandura lernen wir schon beim Beobachten, also vor dem ersten eigenen Versuch. Das gilt für Handgriffe wie für Einstellungen. Wird das Vorbild gelobt, wirkt das auch beim Beobachter als Verstärkung. Vertraute und angesehene Vorbilder wirken am stärksten.'
        - kind: paragraph
          text: '**Grenzen des Ausprobierens:** Einen harmlosen Fehler am Übungsstück darfst du geschehen lassen. Vor der ersten Arbeit an einer Maschine musst du aber Jugendliche wie Erwachsene eigens unterweisen. Die allgemeine Sicherheitsunterweisung reicht dafür nicht.'
        - kind: paragraph
          text: 'Unfallträchtige Arbeiten dürfen Jugendliche nur ausführen, wenn das Ausbildungsziel sie erfordert und eine fachkundige Person Aufsicht führt. Auf eine Einwilligung der Eltern kommt es nicht an. Für Volljährige gilt diese besondere Schranke nicht.'

  - id: learning-conditions-memory-and-practice
    title: 'Behalten und üben'
    pages:
      - title: 'Drei Speicher im Kopf'
        blocks:
          - kind: paragraph
            text: 'Am Freitag hast du Leon die Lagerzonen erklärt. Am Montag weiß er kaum noch etwas davon. Faul ist er nicht: Neues muss erst durch drei Speicher wandern.'
          - kind: steps
            items:
              - label: 'Ultrakurzzeitgedächtnis'
                text: 'Sinneseindrücke klingen einen Moment nach. Was Leon nicht beachtet, ist gleich wieder weg.'
              - label: 'Kurzzeit- oder Arbeitsgedächtnis'
                text: 'Hier hält er wenige Dinge kurz und bewusst fest, etwa eine Zahl beim Rechnen.'
              - label: 'Langzeitgedächtnis'
                text: 'Hier liegt alles, was er nach Tagen oder Wochen noch weiß. Ohne Gebrauch kann es trotzdem verblassen.'
      - title: 'So bleibt mehr hängen'
        blocks:
          - kind: paragraph
            text: 'Die **Vergessenskurve** fällt direkt nach dem Lernen am steilsten. Wiederhole deshalb **früh und dann in wachsenden Abständen**: am nächsten Tag, nach einigen Tagen, nach Wochen. Nutze außerdem mehrere Sinne, die Lernkanäle.'
          - kind: table
            columns: ['Lernkanal', 'Beispiel']
            rows:
              - ['**Hören** (auditiv)', 'Erklärung, Vortrag, Tonaufnahme']
              - ['**Sehen** (visuell)', 'Foto, Skizze, Vorführung']
              - [
                  '**Anfassen und Tun** (haptisch, motorisch)',
                  'Material befühlen, selbst ausführen',
                ]
          - kind: callout
            tone: trap
            text: 'Viele Lehrbücher nennen danach **Lerntypen**, oft auch einen kommunikativen Typ, der im Gespräch lernt. Die Namen solltest du kennen. Feste Typen sind aber nicht belegt: Die Mischung hilft allen.'
      - title: 'Hochs, Tiefs und Stillstand'
        blocks:
          - kind: timeline
            title: 'Die Tagesleistungskurve im Schnitt'
            items:
              - label: 'Etwa 9 bis 11 Uhr'
                text: 'Das größte Hoch: Zeit für Neues und Schwieriges.'
                highlight: true
              - label: 'Etwa 13 bis 15 Uhr'
                text: 'Das Mittagstief: Zeit für einfache Routine.'
              - label: 'Später Nachmittag'
                text: 'Ein zweites, kleineres Hoch: Zeit zum Üben.'
          - kind: paragraph
            text: 'Auch über Wochen geht es nicht gleichmäßig bergauf. Nach schnellen Erfolgen steht die Leistung oft trotz Übung still. Auf diesem **Lernplateau** festigt und ordnet sich das Gelernte. Es zeigt weder eine Lücke noch die persönliche Grenze. Wer normal weiterübt, kommt meist wieder voran.'
      - title: 'Das Lernen selbst steuern'
        blocks:
          - kind: paragraph
            text: 'Beim **selbstgesteuerten Lernen** wählt Leon Weg und Material selbst und prüft seinen Fortschritt. Du berätst ihn, gibst aber keine Schritte vor. Diese Lerntechniken helfen ihm:'
          - kind: table
            columns: ['Technik', 'Wofür?']
            rows:
              - ['Lernkartei', 'Viele Fakten abfragen. Schwierige Karten kommen öfter dran.']
              - ['Mindmap', 'Ober- und Unterbegriffe als verzweigtes Bild überblicken']
              - ['Eselsbrücke', 'Einzelnes mit einem Reim oder Merksatz behalten']
              - [
                  'Fünf-Schritt-Lesemethode (SQ3R)',
                  'Fachtexte: überfliegen, Fragen stellen, lesen, wiedergeben, das Ganze wiederholen',
                ]
          - kind: callout
            tone: remember
            text: 'Neues gehört in den **Vormittag**. Es bleibt hängen, wenn du **mehrere Sinne** ansprichst und **früh wiederholst**.'

  - id: learning-conditions-teaching-principles
    title: 'Verständlich ausbilden'
    pages:
      - title: 'Sechs didaktische Prinzipien'
        blocks:
          - kind: paragraph
            text: 'Du erklärst Leon eine halbe Stunde lang die Inventur. Alles stimmt, doch er schaut dich ratlos an. Hier hilft die Didaktik, die Lehre vom Lehren. Ihre Grundsätze heißen **didaktische Prinzipien**. Jedes Lehrbuch zählt sie etwas anders auf. Diese sechs solltest du kennen:'
          - kind: table
            columns: ['Prinzip', 'Das tust du']
            rows:
              - ['**Zielklarheit**', 'Du sagst vorab, was Leon am Ende können soll.']
              - ['**Fasslichkeit**', 'Du stufst den Stoff: Leichtes zuerst, Schweres zuletzt.']
              - [
                  '**Anschaulichkeit**',
                  'Du machst den Inhalt vorstellbar: zeigen, fühlen lassen, bildhaft vergleichen.',
                ]
              - ['**Praxisnähe**', 'Du nutzt echte Fälle und Aufträge.']
              - ['**Aktivität**', 'Du lässt Leon selbst suchen und handeln.']
              - [
                  '**Erfolgssicherung**',
                  'Du festigst Gelerntes: üben, zusammenfassen, Lösungen kontrollieren.',
                ]
      - title: 'Die richtige Reihenfolge'
        blocks:
          - kind: paragraph
            text: 'Fasslich wird dein Stoff, wenn du dort beginnst, wo Leon steht. Der Normalfall kommt vor der Ausnahme. Außerdem gelten vier Regeln:'
          - kind: list
            items:
              - 'vom **Bekannten** zum Unbekannten'
              - 'vom **Leichten** zum Schweren'
              - 'vom **Einfachen** zum Zusammengesetzten'
              - 'vom **Konkreten** zum Abstrakten'
          - kind: callout
            tone: example
            text: 'Leon kennt den Blick in den Kühlschrank vor dem Einkauf. Daran knüpfst du an. Dann zählt er ein Regal und vergleicht mit der Liste. Erst danach sprecht ihr über Soll- und Istbestand.'
          - kind: paragraph
            text: 'In einer Gruppe steht nicht jeder am selben Punkt. Gibst du Aufgaben auf verschiedenen Niveaus, heißt das **Differenzierung**.'
      - title: 'Erst Beispiel oder erst Regel?'
        blocks:
          - kind: table
            columns: ['', 'Induktiv', 'Deduktiv']
            rows:
              - ['Weg', 'vom **Einzelfall** zur Regel', 'von der **Regel** zum Einzelfall']
              - [
                  'Beispiel',
                  'Rechnungen vergleichen, Regel finden',
                  'Regel lesen, Rechnungen prüfen',
                ]
              - ['Stärke', 'gut für Anfänger', 'spart Zeit']
          - kind: callout
            tone: trap
            text: 'Es zählt nur, was am Anfang steht, und nicht, wer aktiv ist. Auch ein Vortrag kann induktiv sein. Bloßes Nachmachen ist keines von beiden, denn dabei geht es um keine Regel.'
      - title: 'Weniger ist mehr'
        blocks:
          - kind: paragraph
            text: 'Du weißt mehr, als Leon heute aufnehmen kann. Also beschränkst du den Stoff auf das Wesentliche und vereinfachst ihn. Das heißt **didaktische Reduktion**. Mit milderen Noten, kleineren Gruppen oder kürzerer Ausbildung hat sie nichts zu tun.'
          - kind: table
            columns: ['Reduktion', 'Das tust du']
            rows:
              - ['**quantitativ**: weniger', 'Du wählst Inhalte aus und lässt andere weg.']
              - [
                  '**qualitativ**: einfacher',
                  'Du nutzt Alltagssprache oder erklärst eine Formel in Worten.',
                ]
          - kind: callout
            tone: remember
            text: 'Geh vom Bekannten zum Unbekannten und vom Leichten zum Schweren. Kürze und vereinfache den Stoff, aber er muss **fachlich richtig** bleiben.'
glossary:
  - id: lernen-am-modell
    term: 'Lernen am Modell'
    aliases: ['Modelllernen', 'Imitationslernen', 'Beobachtungslernen']
    definition: 'Lernart nach Bandura: Jemand beobachtet ein Vorbild und übernimmt dessen Verhalten oder Einstellungen.'
    lesson: learning-conditions-how-people-learn
  - id: lernen-durch-verstaerkung
    term: 'Lernen durch Verstärkung'
    aliases: ['operante Konditionierung', 'Verstärkungslernen', 'Lernen am Erfolg']
    definition: 'Lernart, bei der ein Verhalten häufiger wird, weil es angenehme Folgen hat, etwa ein Lob.'
    lesson: learning-conditions-how-people-learn
  - id: lernen-durch-einsicht
    term: 'Lernen durch Einsicht'
    aliases: ['Einsichtslernen', 'Aha-Erlebnis']
    definition: 'Lernart, bei der jemand ein Problem durchdenkt und den Zusammenhang versteht. Die Lösung lässt sich auf andere Fälle übertragen.'
    lesson: learning-conditions-how-people-learn
  - id: lerntransfer
    term: 'Lerntransfer'
    definition: 'Die Übertragung von Gelerntem auf eine neue Aufgabe oder Situation.'
    lesson: learning-conditions-how-people-learn
  - id: fehlerkultur
    term: 'Fehlerkultur'
    definition: 'Der Umgang eines Betriebs mit Fehlern. Lernförderlich ist er, wenn sie offen angesprochen und ihre Ursachen ohne Schuldzuweisung gesucht werden.'
    lesson: learning-conditions-how-people-learn
  - id: vergessenskurve
    term: 'Vergessenskurve'
    aliases: ['Ebbinghaus']
    definition: 'Sie zeigt, dass direkt nach dem Lernen am meisten verloren geht. Dagegen helfen frühe Wiederholungen in wachsenden Abständen.'
    lesson: learning-conditions-memory-and-practice
  - id: lerntypen
    term: 'Lerntypen'
    aliases: ['Lerntyp', 'Lernkanäle']
    definition: 'Einteilung nach dem bevorzugten Lernweg, etwa auditiv, visuell, motorisch und kommunikativ. Als feste Eigenschaft nicht belegt; mehrere Sinne anzusprechen hilft allen.'
    lesson: learning-conditions-memory-and-practice
  - id: tagesleistungskurve
    term: 'Tagesleistungskurve'
    aliases: ['Leistungskurve', 'Biorhythmus']
    definition: 'Der durchschnittliche Verlauf der Leistungsfähigkeit: ein Hoch am Vormittag, ein Tief nach dem Mittag und ein kleineres Hoch am späten Nachmittag.'
    lesson: learning-conditions-memory-and-practice
  - id: lernplateau
    term: 'Lernplateau'
    definition: 'Vorübergehender Stillstand trotz Übung. Das Gelernte festigt sich, danach geht es meist wieder aufwärts.'
    lesson: learning-conditions-memory-and-practice
  - id: selbstgesteuertes-lernen
    term: 'Selbstgesteuertes Lernen'
    aliases: ['selbstorganisiertes Lernen']
    definition: 'Auszubildende wählen Weg und Material selbst und prüfen ihren Fortschritt. Ausbilder beraten sie dabei.'
    lesson: learning-conditions-memory-and-practice
  - id: didaktische-prinzipien
    term: 'Didaktische Prinzipien'
    aliases: ['didaktische Grundsätze']
    definition: 'Grundsätze für verständliches Ausbilden: Zielklarheit, Fasslichkeit, Anschaulichkeit, Praxisnähe, Aktivität und Erfolgssicherung.'
    lesson: learning-conditions-teaching-principles
  - id: didaktische-reduktion
    term: 'Didaktische Reduktion'
    aliases: ['Stoffreduktion']
    definition: 'Stoff wird für die Lernenden gekürzt (quantitativ) oder vereinfacht (qualitativ), bleibt aber fachlich richtig.'
    lesson: learning-conditions-teaching-principles
  - id: induktives-vorgehen
    term: 'Induktives Vorgehen'
    aliases: ['induktiv']
    definition: 'Der Lernweg vom Einzelfall zur allgemeinen Regel.'
    lesson: learning-conditions-teaching-principles
  - id: deduktives-vorgehen
    term: 'Deduktives Vorgehen'
    aliases: ['deduktiv']
    definition: 'Der Lernweg von der allgemeinen Regel zum Einzelfall.'
    lesson: learning-conditions-teaching-principles
