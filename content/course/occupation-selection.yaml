chapter: occupation-selection
lessons:
  - id: occupation-selection-recognized
    title: 'Anerkannte Ausbildungsberufe'
    pages:
      - title: 'Ein Beruf nach Maß?'
        legalRefs: ['§ 4 Abs. 1 BBiG', '§ 5 Abs. 1 BBiG', '§ 37 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Chef hat eine Idee: „Wir bilden unsere eigene Social-Media-Fachkraft aus. Eine 16-Jährige hätte schon Interesse.“ Geht das?'
          - kind: paragraph
            text: 'Der Bund hat über 300 Ausbildungsberufe **staatlich anerkannt** und dafür Ausbildungsordnungen erlassen. Ihre Mindestinhalte sind **bundesweit gleich**, und am Ende steht die **Prüfung vor der Kammer**. So weiß jeder Arbeitgeber, was der Abschluss wert ist.'
          - kind: paragraph
            text: 'Vergütung und Ausbilder bleiben dabei Sache des Betriebs. Ein höherer Schulabschluss ist nicht automatisch enthalten.'
      - title: 'Zwei feste Regeln'
        legalRefs: ['§ 4 Abs. 3 BBiG', '§ 4 Abs. 4 BBiG', '§ 34 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: '**Erstens:** In einem anerkannten Beruf bildest du **nur nach der Ausbildungsordnung** aus. Du darfst Inhalte ergänzen und an euren eigenen Produkten üben. Du darfst aber nichts streichen, keinen eigenen Zweig des Berufs (Fachrichtung) erfinden und keine Prüfungsanforderung ändern.'
          - kind: paragraph
            text: '**Zweitens:** Wer **unter 18** ist, darf grundsätzlich nur in einem anerkannten Beruf ausgebildet werden. Die Zustimmung der Eltern oder der Besuch der Berufsschule ändern daran nichts. Beide Regeln zusammen heißen **Ausschließlichkeitsgrundsatz**.'
          - kind: callout
            tone: example
            text: 'Die 16-Jährige darf dein Chef so nicht ausbilden. Bei Volljährigen wäre es ohne Erlaubnis der Kammer möglich, gleich welche Vorbildung sie haben. Eine Eintragung und einen anerkannten Abschluss gäbe es aber nicht.'
      - title: 'Wo du dich informierst'
        legalRefs: ['§ 90 Abs. 3 Nr. 3 BBiG', '§ 76 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Nicht jeder Titel aus einer Stellenanzeige ist ein Ausbildungsberuf. Schlag deshalb nach, bevor du einen Platz ausschreibst. Für die Idee deines Chefs findest du zum Beispiel die Kaufleute für Marketingkommunikation.'
          - kind: table
            columns: ['Von wem?', 'Was du bekommst']
            rows:
              - [
                  'BIBB',
                  'Das **Verzeichnis der anerkannten Ausbildungsberufe** mit Dauer und Rechtsgrundlage',
                ]
              - ['BIBB', 'Die Reihe „Ausbildung gestalten“ mit Hilfen zur Ausbildungsordnung']
              - [
                  'Bundesagentur für Arbeit',
                  'Die Datenbank **BERUFENET**; sie beschreibt auch schulische und andere Berufe',
                ]
              - ['Länder', 'Den Rahmenlehrplan der Kultusministerkonferenz für die Berufsschule']
              - ['Kammer', 'Beratung, welcher Beruf zu deinem Betrieb passt']
          - kind: callout
            tone: remember
            text: 'Ein anerkannter Beruf hat eine **Ausbildungsordnung**, und die ist verbindlich. **Minderjährige** bildest du nur in solchen Berufen aus.'
    advanced:
      legalRefs: ['§ 4 Abs. 4 BBiG', '§ 66 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Für Minderjährige gibt es zwei Sonderfälle:'
        - kind: list
          items:
            - 'Erlaubt ist eine andere Ausbildung, die auf einen weiterführenden Bildungsgang vorbereitet.'
            - 'Für Menschen mit Behinderung gibt es Kammerregelungen mit weniger Theorie, die Fachpraktiker-Berufe. Schwache Noten allein genügen dafür nicht.'
        - kind: callout
          tone: trap
          text: 'Ein IHK-Zertifikat, ein Tarifvertrag oder ein mit der Kammer abgestimmter Plan machen keinen anerkannten Ausbildungsberuf. Auch Berufe mit eigenem Berufsgesetz, etwa in der Pflege, sind keine Berufe nach dem BBiG.'

  - id: occupation-selection-choice
    title: 'Den passenden Beruf wählen'
    pages:
      - title: 'In vier Schritten zum Beruf'
        legalRefs: ['§ 3 Abs. 1 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'In eurem Versand gehen bald zwei Kollegen in Rente. Du sollst einen Ausbildungsberuf vorschlagen und deine Wahl begründen. So gehst du vor:'
          - kind: steps
            items:
              - label: 'Bedarf klären'
                text: 'Welche Fachkräfte braucht ihr in einigen Jahren?'
              - label: 'Inhalte vergleichen'
                text: 'Welcher Beruf passt zu den Arbeiten, die bei euch anfallen?'
              - label: 'Eignung prüfen'
                text: 'Habt ihr dafür Ausstattung, Fachkräfte und einen Ausbilder?'
              - label: 'Kammer fragen'
                text: 'Die Ausbildungsberatung sieht sich deinen Vorschlag an.'
          - kind: paragraph
            text: 'Niedrige Kosten, die Beliebtheit eines Berufs oder ein kurzfristiger Engpass sollten nicht den Ausschlag geben.'
      - title: 'Passt der Beruf zu euch?'
        legalRefs: ['§ 5 Abs. 1 BBiG', '§ 27 Abs. 1 BBiG', '§ 28 Abs. 2 BBiG', '§ 47 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Schlag die Ausbildungsordnung auf. Das **Ausbildungsberufsbild** nennt die Inhalte nur als Überschriften. Erst der **Ausbildungsrahmenplan** zeigt, wie tief und wie lange du sie vermitteln musst. Die Prüfungsordnung der Kammer hilft hier nicht: Sie regelt das Prüfungsverfahren.'
          - kind: paragraph
            text: 'Gesetzlich nötig sind **für jeden Beruf** passende Aufgaben, genug Fachkräfte und ein geeigneter Ausbilder. Der Inhaber muss den Beruf nicht selbst gelernt haben. Auch die Branche ist egal: Eine Molkerei darf Fachinformatiker ausbilden.'
          - kind: callout
            tone: trap
            text: 'Das Gesetz verlangt keinen eigenen Bedarf und keinen Schulabschluss der Bewerber. Auch eine ganz neue Abteilung darf ausbilden. Weder Berufsschule noch Agentur für Arbeit müssen zustimmen.'
      - title: 'Wie Berufe aufgebaut sind'
        legalRefs: ['§ 11 Abs. 1 BBiG', '§ 34 Abs. 2 Nr. 4 BBiG']
        blocks:
          - kind: table
            columns: ['Modell', 'Kennzeichen']
            rows:
              - ['Monoberuf', 'Keine Spezialisierung: Alle lernen dieselben Pflichtinhalte.']
              - ['Einsatzgebiet', 'Gleiche Lernziele, geübt in einem Aufgabenfeld des Betriebs']
              - ['Schwerpunkt', 'In der Regel ein Berufsbild für alle, aber teils andere Lernziele']
              - ['Fachrichtung', 'Fester Zweig mit eigenen Teilen in Berufsbild und Prüfung']
              - ['Wahlqualifikation', 'Bausteine, von denen eine feste Zahl gewählt wird']
          - kind: paragraph
            text: 'Die Fachrichtung legt ihr **schon im Ausbildungsvertrag** fest, auch wenn ihre Inhalte erst später beginnen.'
          - kind: paragraph
            text: 'Keine Spezialisierung sind Lernfelder (Themenblöcke der Berufsschule) und Schlüsselqualifikationen (Fähigkeiten für jeden Beruf, etwa Teamfähigkeit).'
      - title: 'Zwei oder drei Jahre?'
        legalRefs: ['§ 5 Abs. 2 BBiG', '§ 17 Abs. 2 BBiG', '§ 20 BBiG']
        blocks:
          - kind: paragraph
            text: 'Zweijährige Berufe passen oft zu praktisch begabten Bewerbern. Sie führen zu einem **vollwertigen Abschluss**. Für Mindestvergütung und Probezeit gelten dieselben Regeln wie sonst.'
          - kind: callout
            tone: example
            text: 'Du schlägst den zweijährigen Fachlageristen vor. Läuft es gut, kann ein drittes Jahr zur Fachkraft für Lagerlogistik folgen. Das müssen beide Seiten wollen. Einen Anspruch darauf oder auf Vermittlung an einen anderen Betrieb gibt es nicht.'
          - kind: callout
            tone: remember
            text: 'Wähle den Beruf, den ihr **künftig braucht** und **heute vermitteln** könnt.'
    advanced:
      legalRefs: ['§ 5 Abs. 2 Nr. 6 BBiG']
      blocks:
        - kind: list
          items:
            - '**Fachrichtungen** sind keine eigenen Berufe. Sie unterscheiden sich aber gerade in den betrieblichen Inhalten.'
            - '**Schwerpunkte** gibt die Ausbildungsordnung vor. Der gewählte ist Pflichtstoff und zählt in der Prüfung.'
            - '**Wahlqualifikationen** vereinbaren Betrieb und Azubi aus der festen Liste der Ausbildungsordnung, unabhängig vom Angebot der Schule. Sie sind Stoff der Abschlussprüfung. Der Betrieb muss nicht alle anbieten.'
            - '**Zusatzqualifikationen** sind dagegen freiwillig und werden gesondert geprüft. Auch ein Monoberuf kann sie haben.'
glossary:
  - id: anerkannter-ausbildungsberuf
    term: 'Anerkannter Ausbildungsberuf'
    aliases: ['staatlich anerkannter Ausbildungsberuf', 'Lehrberuf']
    definition: 'Beruf, den der Bund durch Rechtsverordnung geregelt hat. Er hat bundesweit gleiche Mindestinhalte und endet mit einer Prüfung vor der zuständigen Stelle.'
    lesson: occupation-selection-recognized
  - id: berufenet
    term: 'BERUFENET'
    definition: 'Online-Datenbank der Bundesagentur für Arbeit mit Beschreibungen von dualen, schulischen und anderen Berufen.'
    lesson: occupation-selection-recognized
  - id: monoberuf
    term: 'Monoberuf'
    definition: 'Ausbildungsberuf ohne Spezialisierung: Für alle Auszubildenden gelten dieselben Inhalte und Prüfungsanforderungen.'
    lesson: occupation-selection-choice
  - id: fachrichtung
    term: 'Fachrichtung'
    definition: 'Fester Zweig eines Ausbildungsberufs mit eigenen Teilen in Berufsbild und Prüfung. Er wird schon im Ausbildungsvertrag festgelegt.'
    lesson: occupation-selection-choice
    linked: false
  - id: wahlqualifikation
    term: 'Wahlqualifikation'
    aliases: ['Wahlqualifikationseinheit', 'Wahlbaustein']
    definition: 'Baustein aus einer Liste der Ausbildungsordnung. Einmal vereinbart, ist er Pflichtinhalt der Ausbildung und Stoff der Abschlussprüfung.'
    lesson: occupation-selection-choice
