chapter: cross-field-cases
lessons:
  - id: cross-field-cases-training-timeline
    title: 'Von der Planung bis zum Zeugnis'
    pages:
      - title: 'Eine Ausbildung, vier Felder'
        legalRefs: ['§ 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin im Baustoffhandel will zum ersten Mal ausbilden: „Zeig mir auf einem Blatt, was da auf uns zukommt.“ Die Einzelteile kennst du schon. Jetzt setzt du sie zusammen, denn auch ein Prüfungsfall kann durch mehrere Handlungsfelder führen.'
          - kind: timeline
            items:
              - label: 'Etwa ein Jahr vorher'
                text: '**Planen:** Ihr klärt Bedarf, Beruf und Eignung.'
              - label: 'Die Monate vor dem Start'
                text: '**Vorbereiten:** Ausbildungsplan, Auswahl, Vertrag und danach die Eintragung.'
              - label: 'Ab dem ersten Tag'
                text: '**Durchführen:** Du wertest die Probezeit aus, leitest an und beurteilst.'
              - label: 'Das letzte Halbjahr'
                text: '**Abschließen:** Ihr meldet zur Prüfung an. Ganz am Ende steht das Zeugnis.'
      - title: 'Vor dem Start'
        legalRefs: ['§ 27 Abs. 1 BBiG', '§ 28 BBiG', '§ 11 Abs. 1 BBiG', '§ 36 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Bevor ihr jemanden einstellt, muss die **Eignung** stimmen: die des Betriebs und die der Menschen. Deine Chefin braucht nur die persönliche Eignung, wenn sie einen geeigneten Ausbilder bestellt. Das bist du.'
          - kind: paragraph
            text: 'Aus dem Ausbildungsrahmenplan machst du euren betrieblichen Plan. Dann wählt ihr aus und einigt euch mit Ronja. Der Betrieb hält den Vertrag vor dem Start in **Textform** fest. Die **Eintragung** beantragt er unverzüglich nach dem Vertragsschluss, nicht erst nach der Probezeit.'
      - title: 'Was früh beginnt, zählt am Ende'
        legalRefs: ['§ 22 BBiG', '§ 43 Abs. 1 BBiG', '§ 3 Abs. 4 Nr. 3 AEVO']
        blocks:
          - kind: paragraph
            text: 'Ronja ist da, und der Alltag beginnt. Vieles, was jetzt wie Papierkram aussieht, brauchst du später wieder.'
          - kind: table
            columns: ['Das tust du früh', 'Darum zählt es später']
            rows:
              - [
                  'Vertrag eintragen lassen',
                  'Die Eintragung gehört zu den Voraussetzungen der Prüfungszulassung.',
                ]
              - [
                  'Probezeit auswerten',
                  'Danach kann der Betrieb nur noch aus wichtigem Grund kündigen.',
                ]
              - ['Ausbildungsnachweis durchsehen', 'Ronja muss ihn für die Zulassung vorlegen.']
              - [
                  'Zur Zwischenprüfung anmelden',
                  'Für die Zulassung zählt die Teilnahme, nicht das Ergebnis.',
                ]
              - [
                  'Regelmäßig beurteilen',
                  'Daraus entsteht das Zeugnis. Für die reguläre Zulassung zählen Beurteilungen und Schulnoten nicht.',
                ]
      - title: 'Der Abschluss'
        legalRefs: ['§ 12 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG', '§ 16 BBiG', '§ 24 BBiG']
        blocks:
          - kind: paragraph
            text: 'Ronjas Vertrag läuft bis zum 31. Juli. So sieht ihr letztes Halbjahr aus:'
          - kind: timeline
            items:
              - label: 'Ab Februar'
                text: 'Erst in den letzten **sechs Monaten** kann sie sich zum Bleiben verpflichten. Eine frühere Zusage wäre nichtig.'
              - label: '8. Juli'
                text: 'Der Prüfungsausschuss gibt bekannt, dass sie bestanden hat. Damit endet die Ausbildung.'
              - label: 'Zum Ende'
                text: 'Der Betrieb stellt sein eigenes Zeugnis aus. Verhalten und Leistung bewertet er darin auf Ronjas Verlangen.'
              - label: '9. Juli'
                text: 'Lässt die Chefin sie ohne Absprache weiterarbeiten, entsteht ein **unbefristetes** Arbeitsverhältnis.'
      - title: 'Wo steht dein Fall?'
        legalRefs: ['§ 22 BBiG', '§ 16 Abs. 1 BBiG', '§ 7 Abs. 4 BUrlG']
        blocks:
          - kind: callout
            tone: example
            text: 'Angenommen, Ronja will die Ausbildung aufgeben. In der dritten Woche kann sie ohne Frist kündigen, im zweiten Jahr mit vier Wochen Frist. Beide Male bekommt sie ein Zeugnis.'
          - kind: paragraph
            text: 'Auch für den Urlaub gilt bei jedem Ausscheiden dasselbe: Offene Tage, die sie nicht mehr nehmen kann, verfallen nicht. Der Betrieb zahlt sie aus.'
          - kind: callout
            tone: remember
            text: 'Ordne jeden Fall zuerst auf der Zeitachse ein: **vor dem Start, in der Probezeit, danach oder am Ende**. Oft steht damit schon fest, welche Regel gilt.'

  - id: cross-field-cases-who-decides
    title: 'Wer entscheidet, wer redet mit?'
    pages:
      - title: 'Vier Arten, beteiligt zu sein'
        blocks:
          - kind: paragraph
            text: 'Ronja war lange krank und möchte ihre Ausbildung verlängern. Deine Chefin ist skeptisch, die Lehrerin dafür, und auch Ronjas Vater hat eine Meinung. Wessen Wort zählt? Halte vier Dinge auseinander:'
          - kind: list
            items:
              - 'Wer **entscheidet**, hat das letzte Wort.'
              - 'Wer **zustimmen** muss, kann die Sache aufhalten.'
              - 'Wer **angehört** wird, sagt vorher seine Meinung.'
              - 'Wer **informiert** wird, erfährt nur davon.'
      - title: 'Hier entscheidet der Betrieb'
        legalRefs:
          ['§ 92 Abs. 1 BetrVG', '§ 99 Abs. 1 BetrVG', '§ 102 Abs. 1 BetrVG', '§ 70 Abs. 1 BetrVG']
        blocks:
          - kind: table
            columns: ['Der Betrieb will …', 'Ein Betriebsrat …']
            rows:
              - [
                  'Plätze planen',
                  'wird informiert und berät mit, kann aber keine Plätze erzwingen.',
                ]
              - [
                  'einstellen',
                  'muss **zustimmen**, wenn das Unternehmen in der Regel über 20 Wahlberechtigte hat.',
                ]
              - ['abmahnen', 'muss weder angehört werden noch zustimmen.']
              - ['kündigen', 'muss vorher **angehört** werden.']
          - kind: paragraph
            text: 'Die JAV bringt ihre Anliegen über den Betriebsrat ein. Die Berufsschule genehmigt weder Verträge noch Kündigungen.'
      - title: 'Hier entscheidet die Kammer'
        legalRefs: ['§ 32 Abs. 1 BBiG', '§ 8 BBiG', '§ 45 Abs. 1 BBiG', '§ 46 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Über die Eignung von Betrieb und Ausbildern wacht die Kammer, nicht die Agentur für Arbeit. An die Kammer gehen auch diese Anträge:'
          - kind: table
            columns: ['Anliegen', 'Wer beantragt?', 'Wer wird angehört?']
            rows:
              - ['Verkürzung', 'Azubi und Betrieb **gemeinsam**', 'keine Anhörung vorgeschrieben']
              - ['Verlängerung im Ausnahmefall', 'Azubi', 'Betrieb']
              - ['Vorzeitige Zulassung', 'Azubi', 'Betrieb und Berufsschule']
          - kind: paragraph
            text: 'Hält die Kammer die Voraussetzungen einer Zulassung nicht für erfüllt, entscheidet der Prüfungsausschuss.'
          - kind: callout
            tone: example
            text: 'Ronja stellt ihren Antrag also selbst. Deine Chefin darf ihre Bedenken nennen, doch das letzte Wort hat die Kammer.'
      - title: 'Und die Eltern?'
        legalRefs: ['§ 107 BGB', '§ 131 Abs. 2 BGB', '§ 26 BDSG']
        blocks:
          - kind: table
            columns: ['', 'Unter 18', 'Ab 18']
            rows:
              - ['Vertrag', 'Gesetzliche Vertreter müssen zustimmen.', 'Azubi entscheidet allein.']
              - [
                  'Kündigung des Betriebs',
                  'geht an die gesetzlichen Vertreter',
                  'geht an den Azubi',
                ]
              - [
                  'Auskunft an die Eltern',
                  'ja, als gesetzliche Vertreter',
                  'nur mit Einwilligung des Azubis',
                ]
          - kind: paragraph
            text: 'Ronja ist inzwischen 19, also volljährig. Für den Antrag braucht sie ihren Vater nicht. Ohne ihr Ja erfährt er auch nichts von dir, selbst wenn ihr Abschluss in Gefahr ist.'
      - title: 'Was sich mit 18 noch ändert'
        legalRefs: ['§ 8 Abs. 1 JArbSchG', '§ 11 Abs. 1 JArbSchG', '§ 3 ArbZG', '§ 4 ArbZG']
        blocks:
          - kind: paragraph
            text: 'Am 18. Geburtstag wechselt das Gesetz für die Arbeitszeit, mitten in der Ausbildung.'
          - kind: table
            columns: ['', 'Unter 18', 'Ab 18']
            rows:
              - ['Gesetz', 'JArbSchG', 'Arbeitszeitgesetz']
              - ['Woche, in der Regel', 'höchstens **40 Stunden**', 'höchstens 48 Stunden']
              - ['Pause bei 8 Stunden Arbeit', '**60 Minuten**', '30 Minuten']
      - title: 'Was für alle gilt'
        legalRefs: ['§ 32 Abs. 1 JArbSchG', '§ 36 Abs. 1 BBiG', '§ 20 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: callout
            tone: trap
            text: 'Die ärztliche Erstuntersuchung brauchen nur Jugendliche. Aber nicht alles hängt am Alter: Eintragung, Probezeit und die Freistellung für Berufsschule und Prüfungen gelten auch für Volljährige.'
          - kind: callout
            tone: remember
            text: 'Frage bei jedem Fall: **Wer entscheidet? Wer redet nur mit? Wie alt ist der Azubi?** Angehört werden heißt nicht zustimmen müssen.'
glossary:
  - id: unverzueglich
    term: 'Unverzüglich'
    aliases: ['ohne schuldhaftes Zögern']
    definition: 'So bald, wie es ohne vorwerfbare Verzögerung möglich ist. Eine feste Zahl von Tagen ist damit nicht gemeint. So schnell muss der Betrieb etwa die Eintragung des Vertrags beantragen.'
    lesson: cross-field-cases-training-timeline
  - id: anhoerung
    term: 'Anhörung'
    definition: 'Jemand darf vor einer Entscheidung Stellung nehmen, muss aber nicht einverstanden sein. Beispiele: der Betriebsrat vor einer Kündigung, Betrieb und Berufsschule vor einer vorzeitigen Zulassung.'
    lesson: cross-field-cases-who-decides
  - id: zustimmung
    term: 'Zustimmung'
    definition: 'Das Ja eines anderen, das für eine Entscheidung nötig ist. Minderjährige brauchen es zum Beispiel von ihren gesetzlichen Vertretern, um einen Ausbildungsvertrag zu schließen.'
    lesson: cross-field-cases-who-decides
    linked: false
  - id: volljaehrigkeit
    term: 'Volljährigkeit'
    aliases: ['volljährig', 'Volljährige']
    definition: 'Sie beginnt am 18. Geburtstag. Ab dann schließen Auszubildende ihre Verträge allein, und für ihre Arbeitszeit gilt das Arbeitszeitgesetz statt des Jugendarbeitsschutzgesetzes.'
    lesson: cross-field-cases-who-decides
    linked: false
keyFigures: []
