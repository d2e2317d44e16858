chapter: exam-technique
lessons:
  - id: exam-technique-reading-a-case
    title: 'Einen Fall richtig lesen'
    pages:
      - title: 'Erst der Fall, dann die Regel'
        legalRefs: ['§ 4 Abs. 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Ein Kollege fragt dich: „Darf der Azubi heute bis 21 Uhr bleiben?“ Du fragst sofort zurück: „Wie alt ist er?“ Genau so liest du auch eine Prüfungsaufgabe. Du suchst die Angabe, von der die Antwort abhängt.'
          - kind: list
            items:
              - '**Das legt die AEVO fest:** Du bearbeitest schriftlich Aufgaben zu Fällen aus allen vier Handlungsfeldern.'
              - '**Das ist bei der IHK üblich:** Ein kurzer Text, die Ausgangssituation, gilt für drei bis fünf Aufgaben. Du wirst mit „Sie“ angesprochen und bist meist der Ausbilder.'
      - title: 'Unser Rat: vier Schritte'
        blocks:
          - kind: steps
            items:
              - label: 'Die Frage lesen'
                text: 'Was ist gesucht: das Erlaubte, das Sinnvolle oder der erste Schritt? Wie viele Antworten sollst du wählen?'
              - label: 'Die Angaben suchen'
                text: 'Lies jetzt den Fall. Nicht jeder Satz darin ist für diese Aufgabe wichtig.'
              - label: 'Selbst antworten'
                text: 'Überlege kurz, welche Regel passt. Dann lockt dich eine gut klingende falsche Antwort weniger.'
              - label: 'Jede Antwort prüfen'
                text: 'Stimmt sie ganz, und passt sie zu diesem Fall? Lies auch die letzte noch.'
      - title: 'Diese Angaben entscheiden oft'
        blocks:
          - kind: table
            columns: ['Im Fall steht', 'Denke an']
            rows:
              - ['Alter oder Geburtsdatum', 'Jugendarbeitsschutz, Urlaub, Eltern']
              - ['Beginn, Ausbildungsjahr', 'Probezeit, Kündigung, Prüfung']
              - ['Vorwissen und Lernziel', 'die passende Methode']
              - ['Betriebsrat, Tarifvertrag', 'Beteiligung, Vergütung, Urlaub']
          - kind: paragraph
            text: 'Achte in der Frage auf kleine Wörter: **nicht, mindestens, höchstens, zuerst**. Auch „muss“ und „darf“ führen zu verschiedenen Antworten.'
          - kind: callout
            tone: trap
            text: 'Erfinde nichts dazu. Wie es dein eigener Betrieb macht, spielt keine Rolle. Nennt der Fall keine Besonderheit, gilt die Grundregel.'
      - title: 'Einmal durchgespielt'
        legalRefs: ['§ 14 Abs. 1 JArbSchG']
        blocks:
          - kind: callout
            tone: example
            text: '„Paul (17) lernt im zweiten Jahr in einem kleinen Modegeschäft. Er ist sehr zuverlässig. Bei einer Abendaktion möchte er bis 21 Uhr verkaufen, seine Eltern sind einverstanden. Bis wann dürfen Sie ihn einsetzen?“'
          - kind: paragraph
            text: '„Dürfen“ fragt nach dem Recht. Dafür zählen zwei Angaben: **17 Jahre** und **Modegeschäft**. Jugendliche dürfen grundsätzlich nur bis 20 Uhr arbeiten, und der Handel hat keine eigene Ausnahme. Pauls Eifer und das Ja der Eltern ändern daran nichts.'
          - kind: callout
            tone: remember
            text: 'Lies **zuerst die Frage**, dann den Fall. Eine Antwort kann freundlich klingen oder allgemein stimmen und für diesen Fall trotzdem falsch sein.'

  - id: exam-technique-marking-and-task-types
    title: 'Wertung und Aufgabenarten'
    pages:
      - title: 'Was zum Bestehen nötig ist'
        legalRefs: ['§ 4 Abs. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Eine Kollegin übt für die Ausbilderprüfung und ärgert sich: „Zwei von drei Kreuzen waren richtig, und ich bekomme nichts dafür!“ Gut, dass sie es vorher merkt.'
          - kind: list
            items:
              - '**Das legt die AEVO fest:** Du brauchst im schriftlichen und im praktischen Teil jeweils mindestens „ausreichend“. Zu Punkten und Aufgabenarten sagt sie nichts Näheres.'
              - '**Das ist bei den Kammern üblich:** „Ausreichend“ beginnt bei **50 von 100 Punkten**. Bei der IHK wählst du meist aus vorgegebenen Antworten, und jede Aufgabe zählt gleich viel.'
          - kind: paragraph
            text: 'Deine Kammer kann anders prüfen, etwa mit offenen Fragen. Erkundige dich dort, besonders im Handwerk.'
      - title: 'Üblich: alles oder nichts'
        blocks:
          - kind: paragraph
            text: 'Meist zählt eine Aufgabe nur, wenn sie **ganz richtig** ist. Teilpunkte gibt es dann nicht. Wie viele Antworten stimmen, steht in der Regel dabei. Angenommen, zwei von fünf sind richtig:'
          - kind: table
            columns: ['Du wählst', 'Ergebnis']
            rows:
              - ['beide richtigen', '**volle Punkte**']
              - ['eine richtige und eine falsche', 'keine Punkte']
              - ['nur eine richtige', 'keine Punkte']
              - ['gar nichts', 'keine Punkte']
          - kind: paragraph
            text: 'Eine leere Aufgabe bringt also nicht mehr als eine falsche. Solange deine Kammer keine Punkte abzieht, lohnt sich in der Prüfung jeder Versuch.'
      - title: 'Unser Rat für jede Aufgabenart'
        blocks:
          - kind: paragraph
            text: 'In der Prüfung überwiegt meist die Auswahl, auch Zuordnungen kommen vor. In dieser App übst du fünf Arten:'
          - kind: table
            columns: ['Art', 'So gehst du vor']
            rows:
              - [
                  'Einfachauswahl',
                  'Lies alle Antworten. Hat eine zwei Teile, müssen beide stimmen.',
                ]
              - ['Mehrfachauswahl', 'Prüfe jede Antwort für sich. Zähle am Ende deine Kreuze.']
              - [
                  'Ziffern',
                  'Entscheide bei jeder Aussage: richtig oder falsch? Trage dann die Nummern der richtigen ein.',
                ]
              - [
                  'Reihenfolge',
                  'Lege den ersten und den letzten Schritt fest. Ordne danach die Mitte.',
                ]
              - [
                  'Lückentext, Zuordnung',
                  'Beginne mit der sichersten Lücke. Lies zum Schluss alles im Zusammenhang.',
                ]
      - title: 'Unser Rat: streichen statt raten'
        blocks:
          - kind: paragraph
            text: 'Bist du unsicher, nutze das **Ausschlussverfahren**: Streiche zuerst, was sicher falsch ist. Widersprechen sich zwei Antworten, kann höchstens eine stimmen.'
          - kind: callout
            tone: example
            text: 'Zwei von fünf Antworten sind gesucht. Blind triffst du in einem von zehn Fällen. Kennst du eine richtige und streichst zwei falsche, bleiben zwei übrig. Jetzt triffst du in jedem zweiten Fall.'
          - kind: callout
            tone: trap
            text: 'Verlass dich nicht auf Tricks wie „Die längste Antwort stimmt“. Auch ein Satz mit „nur“ oder „immer“ kann richtig sein.'
          - kind: callout
            tone: remember
            text: 'Wähle **genau so viele Antworten wie verlangt**, und lass in der Prüfung keine Aufgabe leer.'

  - id: exam-technique-time
    title: '80 Aufgaben in 180 Minuten'
    pages:
      - title: 'Wie viel Zeit hast du?'
        legalRefs: ['§ 4 Abs. 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deinen Azubis rätst du vor jeder Prüfung: „Beißt euch nicht fest.“ Nun sitzt du selbst seit zehn Minuten an Aufgabe 7 und blätterst im Gesetz. Dagegen hilft ein Plan, den du vorher gemacht hast.'
          - kind: list
            items:
              - '**Das legt die AEVO fest:** Der schriftliche Teil soll **drei Stunden** dauern. Eine Zahl von Aufgaben nennt sie nicht.'
              - '**Das ist bei der IHK üblich:** Du bekommst etwa **80 Aufgaben**, meist am Tablet. Was für dich gilt, sagt dir deine Kammer.'
          - kind: paragraph
            text: 'Im Schnitt sind das **2 Minuten und 15 Sekunden** je Aufgabe. Viele löst du schneller. So sparst du Zeit für die schweren.'
      - title: 'Unser Rat: zwei Runden'
        blocks:
          - kind: timeline
            items:
              - label: 'Minute 0 bis 5'
                text: 'Überblick: Lies die Hinweise und mach dich mit der Bedienung vertraut.'
                minutes: 5
              - label: 'Minute 5 bis 115'
                text: 'Erste Runde: Beantworte alle Aufgaben ohne Nachschlagen. Markiere oder notiere die unsicheren.'
                minutes: 110
                highlight: true
              - label: 'Minute 115 bis 165'
                text: 'Zweite Runde: Geh zu den unsicheren Aufgaben zurück. Schlag nach, falls Gesetzestexte erlaubt sind.'
                minutes: 50
              - label: 'Minute 165 bis 180'
                text: 'Kontrolle: Ist alles beantwortet? Stimmt überall die Zahl der Kreuze?'
                minutes: 15
          - kind: paragraph
            text: 'Merke dir einen Kontrollpunkt: Nach **einer Stunde** solltest du etwa bei **Aufgabe 40** sein. Prüfe gleich zu Beginn, ob und wie du zu früheren Aufgaben zurückkommst.'
      - title: 'Unser Rat, wenn es hakt'
        blocks:
          - kind: list
            items:
              - 'Bearbeite die Aufgaben eines Falls am Stück. So liest du dich nur einmal ein.'
              - 'Kommst du nach zwei Minuten nicht weiter, wähle vorläufig und geh zur nächsten Aufgabe.'
              - 'Ändere eine Antwort, wenn du einen Grund hast, etwa eine überlesene Angabe.'
              - 'Liest du denselben Satz zum dritten Mal, schau kurz auf und atme durch.'
          - kind: callout
            tone: example
            text: 'Bei Aufgabe 7 schwankst du zwischen zwei Fristen. Du wählst eine und markierst die Aufgabe. In der zweiten Runde findest du die Frist in Ruhe im Gesetz. Die leichten Punkte hast du da schon gesammelt.'
      - title: 'Unser Rat: vorher ausprobieren'
        blocks:
          - kind: paragraph
            text: 'Drei Stunden Konzentration kannst du üben. Mach vor der Prüfung mindestens eine ganze Simulation ohne Unterbrechung. Liest du eher langsam, gib der ersten Runde mehr Zeit und schlage weniger nach.'
          - kind: paragraph
            text: 'Probiere das Tempo gleich an den Fragen zu dieser Lektion aus: Nimm dir für jede höchstens zwei Minuten.'
          - kind: callout
            tone: remember
            text: '**Erst alles beantworten, dann nachschlagen, zuletzt kontrollieren.** In der Prüfung bringt eine schwere Aufgabe meist nicht mehr Punkte als eine leichte.'

  - id: exam-technique-statute-book
    title: 'Im Gesetz nachschlagen'
    pages:
      - title: 'Was darfst du mitbringen?'
        legalRefs: ['§ 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende (16) fragt nach ihrem Urlaub, und dir fehlt die Zahl. Gut, wenn du weißt, wo sie steht.'
          - kind: list
            items:
              - '**Die AEVO** sagt nichts zu Hilfsmitteln in der Prüfung.'
              - '**Bei den Kammern üblich** sind unkommentierte Gesetzestexte, also Ausgaben ohne Erläuterungen.'
              - '**Verbindlich ist deine Einladung.** Ob Bücher, Markierungen und Klebezettel erlaubt sind, bestimmt die Kammer.'
          - kind: callout
            tone: trap
            text: 'Lies die Einladung, bevor du etwas markierst, und frag im Zweifel nach. Unerlaubte Notizen können als Täuschung gelten.'
      - title: 'Unser Rat: vom Thema zur Regel'
        legalRefs: ['§ 19 Abs. 2 JArbSchG']
        blocks:
          - kind: steps
            items:
              - label: 'Gesetz wählen'
                text: 'Vertrag und Prüfung: BBiG. Schutz unter 18: JArbSchG. Betriebsrat und JAV: Betriebsverfassungsgesetz (BetrVG).'
              - label: 'Überschrift suchen'
                text: 'Nutze die Inhaltsübersicht oder das Stichwortverzeichnis einer aktuellen Ausgabe.'
              - label: 'Bis zum Ende lesen'
                text: 'Ausnahmen stehen oft im nächsten Absatz.'
              - label: 'Auf das Verb achten'
                text: '„Muss“ ist zwingend. „Soll“ lässt begründete Ausnahmen zu. „Kann“ erlaubt etwas.'
          - kind: callout
            tone: example
            text: 'Urlaub mit 16 führt dich zum JArbSchG, Überschrift „Urlaub“, § 19. War sie schon zu Jahresbeginn 16, sind es mindestens 27 Werktage.'
      - title: 'BBiG: rund um den Vertrag'
        legalRefs: ['§ 11 BBiG', '§ 14 BBiG', '§ 17 BBiG', '§ 22 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wenn du markieren darfst, lohnen sich die Stellen in den folgenden Tabellen.'
          - kind: table
            columns: ['Stelle', 'Thema']
            rows:
              - ['§§ 10 bis 12', 'Vertrag, Pflichtangaben, nichtige Vereinbarungen']
              - ['§§ 13, 14', 'Pflichten beider Seiten, Ausbildungsmittel']
              - ['§ 15', 'Freistellung für Schule und Prüfung']
              - ['§ 16', 'Zeugnis']
              - ['§§ 17 bis 19', 'Vergütung, Überstunden, Fortzahlung']
              - ['§§ 20 bis 22', 'Probezeit, Ende, Kündigung']
              - ['§ 24', 'Weiterarbeit']
      - title: 'BBiG: Eignung und Prüfung'
        legalRefs: ['§ 8 BBiG', '§ 28 BBiG', '§ 37 BBiG', '§ 43 BBiG']
        blocks:
          - kind: table
            columns: ['Stelle', 'Thema']
            rows:
              - ['§§ 4, 5', 'Anerkannte Berufe, Ausbildungsordnung']
              - ['§§ 7, 7a, 8', 'Anrechnung, Teilzeit, Verkürzung, Verlängerung']
              - ['§§ 27 bis 30', 'Eignung von Betrieb und Personen']
              - ['§§ 34 bis 36', 'Verzeichnis und Eintragung']
              - ['§§ 37 bis 40', 'Abschlussprüfung, Wiederholung, Prüfungsausschuss']
              - ['§§ 43 bis 46', 'Zulassung']
              - ['§ 48', 'Zwischenprüfung']
          - kind: paragraph
            text: 'Für Handwerksberufe findest du diese Themen in der Handwerksordnung.'
      - title: 'JArbSchG: alle unter 18'
        legalRefs: ['§ 8 JArbSchG', '§ 11 JArbSchG', '§ 19 JArbSchG', '§ 32 JArbSchG']
        blocks:
          - kind: table
            columns: ['Stelle', 'Thema']
            rows:
              - ['§ 8', 'Arbeitszeit']
              - ['§§ 9, 10', 'Berufsschule, Prüfungen']
              - ['§§ 11 bis 14', 'Pausen, Schichtzeit, Freizeit, Nachtruhe']
              - ['§§ 15 bis 18', 'Fünf-Tage-Woche, Wochenende, Feiertage']
              - ['§ 19', 'Urlaub']
              - ['§§ 22, 23, 29', 'Gefährliche Arbeiten, Akkord, Unterweisung']
              - ['§§ 32, 33', 'Erstuntersuchung, erste Nachuntersuchung']
      - title: 'Mitbestimmung und Volljährige'
        legalRefs: ['§ 70 BetrVG', '§ 98 BetrVG', '§ 3 ArbZG', '§ 3 BUrlG']
        blocks:
          - kind: table
            columns: ['Stelle', 'Thema']
            rows:
              - ['§§ 60 bis 71, 78a BetrVG', 'JAV: Wahl, Aufgaben, Übernahme']
              - ['§§ 96 bis 98 BetrVG', 'Betriebsrat und Berufsbildung']
              - ['§§ 99, 102 BetrVG', 'Einstellung, Kündigung']
              - ['§§ 3 bis 5 Arbeitszeitgesetz', 'Arbeitszeit, Pausen und Ruhezeit ab 18']
              - ['§ 3 Bundesurlaubsgesetz', 'Mindesturlaub Erwachsener']
          - kind: paragraph
            text: 'Methoden, Lernzielstufen und Führungsstile erklärt dir kein Gesetz. Die musst du im Kopf haben.'
          - kind: callout
            tone: remember
            text: '**Thema, Alter, Gesetz, Paragraf:** Übe diesen Weg mit dem Buch, das du mitnehmen darfst.'
glossary:
  - id: ausgangssituation
    term: 'Ausgangssituation'
    aliases: ['Situationsbeschreibung', 'Fallbeschreibung']
    definition: 'Der kurze Text, der in der schriftlichen Prüfung Betrieb, Personen und Lage eines Falls schildert. Meist gehören drei bis fünf Aufgaben dazu.'
    lesson: exam-technique-reading-a-case
    linked: false
  - id: fallbezogene-aufgabe
    term: 'Fallbezogene Aufgabe'
    aliases: ['Fallaufgabe']
    definition: 'Eine Prüfungsfrage, bei der du dein Wissen auf eine geschilderte Lage im Betrieb anwendest. Die AEVO schreibt diese Form für den schriftlichen Teil vor.'
    lesson: exam-technique-reading-a-case
  - id: alles-oder-nichts-wertung
    term: 'Alles-oder-nichts-Wertung'
    aliases: ['Alles-oder-nichts-Prinzip']
    definition: 'Eine Aufgabe zählt nur, wenn sie vollständig richtig gelöst ist; Teilpunkte gibt es nicht. Das ist bei vielen Kammern üblich, steht aber nicht in der AEVO.'
    lesson: exam-technique-marking-and-task-types
  - id: ausschlussverfahren
    term: 'Ausschlussverfahren'
    definition: 'Eine Technik für Auswahlaufgaben: Du streichst zuerst die sicher falschen Antworten und entscheidest dann nur noch zwischen den übrigen.'
    lesson: exam-technique-marking-and-task-types
  - id: unkommentierter-gesetzestext
    term: 'Unkommentierter Gesetzestext'
    aliases: ['unkommentierte Gesetzestexte', 'Gesetzessammlung']
    definition: 'Eine Ausgabe, die nur den Wortlaut der Vorschriften enthält, ohne Erläuterungen. Ob du sie in der Prüfung nutzen und vorher markieren darfst, bestimmt deine Kammer.'
    lesson: exam-technique-statute-book
  - id: soll-vorschrift
    term: 'Soll-Vorschrift'
    aliases: ['Sollvorschrift', 'Soll-Bestimmung']
    definition: 'Eine Regel, die im Normalfall einzuhalten ist, aber begründete Ausnahmen zulässt. Sie steht zwischen dem zwingenden „muss“ und dem erlaubenden „kann“.'
    lesson: exam-technique-statute-book
keyFigures:
  - id: trainer-exam-written-duration
    group: exam
    label: 'Ausbilderprüfung: schriftlicher Teil'
    question: 'Wie lange soll der schriftliche Teil der Ausbilderprüfung dauern?'
    answer: '3 Stunden'
    note: 'Etwa 80 Aufgaben sind üblich; diese Zahl steht nicht in der AEVO.'
    legalRef: '§ 4 Abs. 2 AEVO'
    lesson: exam-technique-time
  - id: trainer-exam-pass-grade
    group: exam
    label: 'Bestehen der Ausbilderprüfung'
    question: 'Welche Note brauchst du mindestens, um die Ausbilderprüfung zu bestehen?'
    answer: '„ausreichend“ in beiden Teilen'
    note: 'Nach dem üblichen Schlüssel der Kammern sind das je 50 von 100 Punkten.'
    legalRef: '§ 4 Abs. 1 AEVO'
    lesson: exam-technique-marking-and-task-types
