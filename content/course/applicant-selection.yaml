chapter: applicant-selection
lessons:
  - id: applicant-selection-documents-and-tests
    title: 'Unterlagen, Tests und Übungen'
    pages:
      - title: 'Vierzig Mappen, zwei Plätze'
        legalRefs: ['§ 3 Abs. 2 Nr. 4 AEVO', '§ 99 Abs. 1 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Vor dir liegen vierzig Bewerbungen. Wer passt? Du sammelst, was jede Person mitbringt: ihr **Eignungsprofil**. Das vergleichst du mit dem **Anforderungsprofil**, nicht mit künftigem Lernstoff oder dem Können von Fachkräften. Beginne mit dem günstigsten Schritt.'
          - kind: steps
            items:
              - label: 'Unterlagen sichten'
                text: 'Wer erfüllt die Muss-Kriterien?'
              - label: 'Testen'
                text: 'Das geht in Gruppen.'
              - label: 'Gespräche führen'
                text: 'Du lädst die Besten einzeln ein.'
              - label: 'Entscheiden'
                text: 'Der Betrieb wählt aus.'
              - label: 'Betriebsrat beteiligen'
                text: 'Bei über 20 Wahlberechtigten im Unternehmen brauchst du seine Zustimmung.'
              - label: 'Verträge schließen'
                text: 'Jetzt bindet sich der Betrieb.'
              - label: 'Der Reserve absagen'
                text: 'Bis dahin kann jemand nachrücken.'
      - title: 'Was die Unterlagen verraten'
        blocks:
          - kind: table
            columns: ['Unterlage', 'Das zeigt sie']
            rows:
              - ['Anschreiben', 'Gründe für die Wahl von Beruf und Betrieb']
              - ['Lebenslauf', 'Die bisherigen Stationen und mögliche Lücken']
              - ['Schulzeugnisse', 'Stärken in Fächern und die Entwicklung der Leistungen']
              - ['Praktikumsbeurteilung', 'Wie ein Betrieb das Verhalten erlebt hat']
          - kind: paragraph
            text: 'Noten sagen vor allem den Erfolg in der Berufsschule voraus. Über Berufswunsch, Belastbarkeit oder den Umgang mit Kunden verraten sie wenig. Außerdem benotet jede Schule etwas anders. Einen Schulabschluss verlangt das BBiG für keinen Beruf.'
      - title: 'Tests'
        blocks:
          - kind: paragraph
            text: 'Ein Eignungstest prüft viele Bewerber gleichzeitig unter **gleichen Bedingungen**. Er hängt aber von der Tagesform ab, zeigt kein Teamverhalten und ersetzt kein Gespräch.'
          - kind: matrix
            items:
              - label: 'Kenntnistest'
                text: 'Gelerntes, etwa Rechnen und Rechtschreibung'
              - label: 'Intelligenztest'
                text: 'Logisches und räumliches Denken'
              - label: 'Konzentrationstest'
                text: 'Tempo und Genauigkeit bei gleichförmigen Aufgaben'
              - label: 'Persönlichkeitstest'
                text: 'Eigenschaften, meist als Selbstauskunft im Fragebogen'
          - kind: paragraph
            text: 'Einen guten Test erkennst du an drei Gütekriterien:'
          - kind: list
            items:
              - '**Objektiv:** Das Ergebnis hängt nicht davon ab, wer auswertet.'
              - '**Reliabel** (zuverlässig): Eine Wiederholung ergibt fast dieselben Werte.'
              - '**Valide** (gültig): Der Test misst das Richtige und sagt so den Ausbildungserfolg voraus.'
      - title: 'Verhalten beobachten'
        blocks:
          - kind: paragraph
            text: 'Eine **Arbeitsprobe** ist eine praktische Aufgabe, kein Fragebogen. Standardisiert ist sie, wenn Vorlage, Material, Zeit und Bewertung für alle gleich sind. Sie darf nichts voraussetzen, was erst die Ausbildung vermittelt.'
          - kind: paragraph
            text: 'Im **Assessment-Center** sehen mehrere geschulte Beobachter mehrere Bewerber in verschiedenen Übungen. Der Aufwand lohnt sich für die Endrunde. Ein standardisiertes Interview ist dagegen ein Gespräch mit festen Fragen.'
          - kind: table
            columns: ['Übung', 'Das zeigt sie']
            rows:
              - ['Gruppendiskussion', 'Zuhören und Argumentieren']
              - ['Rollenspiel', 'Umgang mit Kunden']
              - ['Präsentation', 'Ausdruck und Auftreten']
              - ['Postkorbübung', 'Viele Vorgänge unter Zeitdruck ordnen, also Prioritäten setzen']
          - kind: callout
            tone: remember
            text: 'Kein Verfahren zeigt alles. Wähle es nach der Anforderung, die du prüfen willst, und kombiniere mehrere.'
    advanced:
      legalRefs: ['§ 20 BBiG', '§ 35 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: '**Noten** sagen den Ausbildungserfolg besser voraus als Anschreiben, Hobbys oder der Eindruck im freien Gespräch. So vergleichbar wie Testwerte sind sie nicht.'
        - kind: paragraph
          text: 'Misst ein Techniktest vor allem das Lesen, fehlt ihm die **Validität**. Dann helfen Bildaufgaben für alle und ein eigener Sprachtest. Ein Ersatzgespräch oder ein zweiter Auswerter löst das Problem nicht.'
        - kind: list
          items:
            - 'Im Assessment-Center wird jede Anforderung in mehreren Übungen erfasst, je Übung aber nur wenige.'
            - 'Die Beobachter wechseln und kennen Zeugnisse und Testwerte möglichst nicht.'
            - 'Sie schreiben erst mit, bewerten dann einzeln und sprechen sich zuletzt ab.'
        - kind: paragraph
          text: 'Ein Stressinterview prüft mit Provokationen die Gelassenheit, nicht die Arbeitsorganisation.'
        - kind: paragraph
          text: 'Ohne verbindliche Auswahlrichtlinie muss ein privater Betrieb nicht die Punktbesten nehmen. Für jemanden ohne Abschluss braucht er keine Bestätigung der Agentur für Arbeit. Der Vertrag läuft auch dann über die ganze Ausbildung, mit höchstens vier Monaten Probezeit.'

  - id: applicant-selection-interview
    title: 'Das Vorstellungsgespräch'
    pages:
      - title: 'Gut vorbereitet'
        legalRefs: ['§ 3 Abs. 2 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Um zehn Uhr kommt Deniz, 16 Jahre alt, zum ersten Vorstellungsgespräch seines Lebens. Du hast eine halbe Stunde, um ihn kennenzulernen. Auch er entscheidet danach, ob er zu euch will.'
          - kind: list
            items:
              - 'Lies die Unterlagen und notiere offene Punkte.'
              - 'Lege in einem **Leitfaden** gleiche Kernfragen für alle fest. Ohne ihn kannst du schlecht vergleichen.'
              - 'Sorge für einen ungestörten Raum.'
              - 'Plane so, dass überwiegend der Bewerber spricht.'
      - title: 'Der Ablauf'
        blocks:
          - kind: steps
            items:
              - label: 'Aufwärmen'
                text: 'Du begrüßt den Bewerber und nimmst ihm die Anspannung.'
              - label: 'Kennenlernen'
                text: 'Du fragst nach Schule, Werdegang und Berufswahl.'
              - label: 'Informieren'
                text: 'Du stellst die Ausbildung vor und klärst Vergütung und Vertragsfragen.'
              - label: 'Abschließen'
                text: 'Ihr vereinbart, wie es weitergeht.'
              - label: 'Auswerten'
                text: 'Gleich nach dem Abschied füllst du den Bewertungsbogen aus.'
          - kind: paragraph
            text: 'Der erste Eindruck und die Erinnerung nach Tagen hängen stark an Sympathie, auch bei viel Menschenkenntnis. Bewerte deshalb sofort und nach **festen Kriterien**, die für alle gleich sind. Am besten urteilt eine zweite Person unabhängig von dir.'
      - title: 'So fragst du'
        blocks:
          - kind: paragraph
            text: 'Mit offenen Fragen erfährst du am meisten. Sie beginnen oft mit „wie“, „was“ oder „warum“.'
          - kind: table
            columns: ['Frageart', 'Beispiel', 'Wirkung']
            rows:
              - ['Offen', '„Was reizt Sie am Kochen?“', 'Lädt zum Erzählen ein']
              - ['Geschlossen', '„Kochen Sie zu Hause?“', 'Ja oder Nein genügt']
              - ['Alternativ', '„Früh oder spät?“', 'Gibt zwei Antworten vor']
              - ['Suggestiv', '„Sie kochen doch gern?“', 'Legt die Antwort nahe']
      - title: 'Was du fragen darfst'
        legalRefs: ['§ 26 Abs. 1 BDSG', '§ 7 Abs. 1 AGG', '§ 3 Abs. 1 AGG']
        blocks:
          - kind: table
            columns: ['Thema', 'Darfst du fragen?']
            rows:
              - ['Noten, Werdegang, Stärken und Schwächen', 'Ja, auch wenn es unangenehm ist']
              - [
                  'Gesundheit',
                  'Nur ob etwas wichtige Tätigkeiten ausschließt; nicht allgemein nach Krankheiten',
                ]
              - [
                  'Vorstrafen',
                  'Nur mit Bezug zur Tätigkeit, etwa Diebstahl bei Kassenarbeit; nicht allgemein nach Polizeikontakten',
                ]
              - ['Religion, Partei, Gewerkschaft', 'Grundsätzlich nein, auch nicht auf Umwegen']
              - ['Schwangerschaft, Familienplanung', 'Nein']
          - kind: paragraph
            text: 'Eine unzulässige Frage dürfen Bewerber nach der Rechtsprechung **falsch beantworten**. Man nennt das „Recht zur Lüge“.'
          - kind: callout
            tone: remember
            text: 'Frage offen, höre viel zu und bleibe bei dem, was für die Ausbildung wichtig ist.'
    advanced:
      legalRefs: ['§ 123 Abs. 1 BGB', '§ 17 Abs. 1 MuSchG']
      blocks:
        - kind: table
          columns: ['Gesprächsform', 'Merkmal']
          rows:
            - [
                'Frei',
                'Ohne Leitfaden; das unsicherste Urteil über Persönlichkeit und späteren Erfolg',
              ]
            - ['Teilstrukturiert', 'Feste Kernfragen und Maßstäbe, freie Nachfragen']
            - ['Standardisiert', 'Wortlaut und Reihenfolge stehen fest; am besten vergleichbar']
        - kind: paragraph
          text: 'Das AGG schreibt keine dieser Formen vor.'
        - kind: paragraph
          text: '**Situative Fragen** schildern einen gedachten Fall aus dem Beruf: „Ein Gast beschwert sich. Was tun Sie?“ **Biografische Fragen** gelten früher Erlebtem. Allgemeine Selbsteinschätzungen und spontane Nachfragen sind nicht situativ.'
        - kind: paragraph
          text: 'Wer auf eine zulässige Frage lügt, riskiert die **Anfechtung**: Der Betrieb löst den Vertrag wegen Täuschung auf. Die Frage nach einer Schwangerschaft bleibt aber selbst bei gefährlicher Arbeit unzulässig. Eine Kündigung verbietet der Mutterschutz grundsätzlich auch in der Probezeit.'

  - id: applicant-selection-equal-treatment
    title: 'Fair auswählen und absagen'
    pages:
      - title: '„Die passt nicht zu uns“'
        legalRefs: ['§ 1 AGG', '§ 6 Abs. 1 AGG', '§ 7 Abs. 1 AGG']
        blocks:
          - kind: paragraph
            text: 'Dein Werkstattleiter legt eine Bewerbung zur Seite: „Gute Noten, aber eine Frau passt nicht in unsere Truppe.“ Hier musst du widersprechen. Das Allgemeine Gleichbehandlungsgesetz (AGG) schützt **schon Bewerber**. Es verbietet Benachteiligungen aus diesen Gründen:'
          - kind: list
            items:
              - 'Ethnische Herkunft oder rassistische Gründe'
              - 'Geschlecht'
              - 'Religion oder Weltanschauung'
              - 'Behinderung'
              - 'Alter'
              - 'Sexuelle Identität'
          - kind: paragraph
            text: 'Die Liste ist abschließend. Schulabschluss, Bildungsweg, Wohnort und die soziale Lage der Eltern stehen nicht darin. Nach Leistung und Vorbildung darfst du also auswählen.'
      - title: 'Was ein Verstoß kostet'
        legalRefs: ['§ 15 Abs. 1 AGG', '§ 15 Abs. 2 AGG', '§ 15 Abs. 6 AGG']
        blocks:
          - kind: paragraph
            text: 'Wer benachteiligt wurde, kann Schadensersatz und eine **Entschädigung in Geld** verlangen. Einen Ausbildungsplatz kann nach dem AGG niemand erzwingen, auch nicht für das nächste Jahr. Die Auswahl wird nicht wiederholt.'
          - kind: callout
            tone: example
            text: 'Der Betrieb sagt der Bewerberin ab, weil sie eine Frau ist, und stellt einen Mann ein. Sein Vertrag bleibt gültig. Ihr schuldet der Betrieb eine Entschädigung.'
          - kind: paragraph
            text: 'Du schützt deinen Betrieb am besten mit festen Kriterien und Notizen. So kannst du später zeigen, warum du dich für jemanden entschieden hast.'
      - title: 'Richtig absagen'
        legalRefs: ['§ 7 Abs. 1 AGG', '§ 3 Abs. 1 AGG', '§ 22 AGG']
        blocks:
          - kind: paragraph
            text: 'Sage zeitnah und freundlich ab. Eine **Begründung** ist in der Regel nicht nötig. Auch auf Fristen oder eine Beschwerdestelle musst du nicht hinweisen. Einen sachlichen Grund wie ein Testergebnis darfst du nennen.'
          - kind: callout
            tone: trap
            text: 'Auch gut gemeinte Gründe können benachteiligen, etwa die Rücksicht auf eine Mutterschaft. Und was du später am Telefon sagst, zählt ebenso als Indiz, also als Anzeichen für den wahren Grund.'
      - title: 'Nach der Absage'
        legalRefs: ['§ 15 Abs. 4 AGG', '§ 26 Abs. 1 BDSG', '§ 26 Abs. 2 BDSG']
        blocks:
          - kind: timeline
            items:
              - label: 'Zugang der Absage'
                text: 'Die Absage kommt an, die Frist beginnt. Solange Ansprüche drohen, darfst du die Unterlagen ohne Einwilligung behalten.'
              - label: 'Binnen 2 Monaten'
                text: 'Ansprüche nach dem AGG müssen schriftlich erhoben werden.'
              - label: 'Nach etwa 6 Monaten'
                text: 'In der Praxis löschst du spätestens jetzt die Daten. Bei einer Klage wartest du deren Ende ab.'
          - kind: paragraph
            text: 'Du willst Unterlagen oder Testergebnisse für das nächste Jahr aufheben oder weitergeben? Dafür brauchst du eine **Einwilligung**. Schweigen genügt nicht. Für die Kammer musst du Unterlagen von Abgelehnten nicht aufbewahren.'
          - kind: callout
            tone: remember
            text: 'Entscheide nach Eignung und halte die Gründe fest. Ein Verstoß gegen das AGG kostet Geld, verschafft aber keinen Ausbildungsplatz.'
    advanced:
      legalRefs: ['§ 3 Abs. 1 AGG', '§ 3 Abs. 2 AGG', '§ 7 Abs. 1 AGG', '§ 22 AGG']
      blocks:
        - kind: paragraph
          text: '**Unmittelbar** ist eine Benachteiligung, wenn das Merkmal selbst entscheidet. Das gilt auch hinter einem Vorwand, über beauftragte Dritte und bei Nachteilen wegen einer Schwangerschaft.'
        - kind: paragraph
          text: '**Mittelbar** benachteiligt eine neutral klingende Regel, die eine Gruppe ohne sachlichen Grund besonders trifft. Eine unnötige Mindestgröße schließt etwa vor allem Frauen aus. Sprachkenntnisse, die der Beruf braucht, sind dagegen gerechtfertigt.'
        - kind: paragraph
          text: 'Geschützt sind auch das junge Alter und jede Behinderung, unabhängig von ihrem Grad. Es genügt, dass der Betrieb ein Merkmal nur vermutet. Aussehen, Tätowierungen und Gewicht sind als solche nicht geschützt.'
        - kind: paragraph
          text: 'Vor Gericht muss zuerst die abgelehnte Person **Indizien beweisen**, etwa eine Bemerkung. Merkmal und Absage allein reichen nicht. Gelingt ihr das, muss der Betrieb beweisen, dass kein Verstoß vorlag. Einen Grund bloß zu nennen genügt dann nicht.'
glossary:
  - id: eignungsprofil
    term: 'Eignungsprofil'
    aliases: ['Bewerberprofil', 'Fähigkeitsprofil']
    definition: 'Übersicht dessen, was eine Person tatsächlich mitbringt. Sie entsteht aus Unterlagen, Tests und Gespräch und wird mit dem Anforderungsprofil verglichen.'
    lesson: applicant-selection-documents-and-tests
  - id: eignungstest
    term: 'Eignungstest'
    aliases: ['Einstellungstest', 'Auswahltest']
    definition: 'Verfahren, das Kenntnisse, Denkvermögen, Konzentration oder Eigenschaften von Bewerbern unter gleichen Bedingungen erfasst.'
    lesson: applicant-selection-documents-and-tests
  - id: assessment-center
    term: 'Assessment-Center'
    aliases: ['Assessmentcenter', 'Gruppenauswahlverfahren']
    definition: 'Auswahlverfahren, bei dem mehrere geschulte Beobachter mehrere Bewerber in Übungen wie Gruppendiskussion, Rollenspiel und Präsentation beurteilen.'
    lesson: applicant-selection-documents-and-tests
  - id: postkorbuebung
    term: 'Postkorbübung'
    aliases: ['Postkorb']
    definition: 'Auswahlaufgabe, bei der Bewerber viele Nachrichten und Aufträge unter Zeitdruck nach Wichtigkeit ordnen.'
    lesson: applicant-selection-documents-and-tests
  - id: arbeitsprobe
    term: 'Arbeitsprobe'
    definition: 'Praktische, berufsnahe Aufgabe, an der sich Geschick und Arbeitsweise unmittelbar beobachten lassen.'
    lesson: applicant-selection-documents-and-tests
  - id: vorstellungsgespraech
    term: 'Vorstellungsgespräch'
    aliases: ['Bewerbungsgespräch', 'Einstellungsgespräch']
    definition: 'Persönliches Treffen, bei dem der Betrieb Beweggründe und Auftreten eines Bewerbers kennenlernt und über die Ausbildung informiert.'
    lesson: applicant-selection-interview
    linked: false
  - id: teilstrukturiertes-interview
    term: 'Teilstrukturiertes Interview'
    aliases: ['Halbstandardisiertes Interview', 'Leitfadeninterview']
    definition: 'Auswahlgespräch mit festen Kernfragen und Maßstäben, das freie Nachfragen erlaubt.'
    lesson: applicant-selection-interview
  - id: recht-zur-luege
    term: 'Recht zur Lüge'
    aliases: ['Unzulässige Fragen']
    definition: 'Nach der Rechtsprechung dürfen Bewerber falsch antworten, wenn der Betrieb etwas Unerlaubtes wissen will, etwa ob eine Schwangerschaft besteht.'
    lesson: applicant-selection-interview
  - id: mittelbare-benachteiligung
    term: 'Mittelbare Benachteiligung'
    aliases: ['Mittelbare Diskriminierung']
    definition: 'Eine neutral klingende Regel trifft eine vom AGG geschützte Gruppe besonders, ohne sachlich gerechtfertigt zu sein.'
    lesson: applicant-selection-equal-treatment
keyFigures:
  - id: discrimination-claim-deadline
    group: deadlines
    label: 'Entschädigung nach dem AGG verlangen'
    question: 'Wie lange haben abgelehnte Bewerber Zeit, eine Entschädigung nach dem AGG schriftlich zu verlangen?'
    answer: '2 Monate ab Zugang der Absage'
    note: 'Ein Tarifvertrag kann etwas anderes bestimmen.'
    legalRef: '§ 15 Abs. 4 AGG'
    lesson: applicant-selection-equal-treatment
