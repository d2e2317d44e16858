chapter: school-cooperation
lessons:
  - id: school-cooperation-vocational-school
    title: 'So arbeitet die Berufsschule'
    pages:
      - title: 'Ein eigenständiger Lernort'
        legalRefs: ['§ 2 Abs. 1 BBiG', '§ 14 Abs. 1 Nr. 1 BBiG', '§ 46 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: '„Wozu hat unser Azubi Politik und Sport?“, fragt dich ein Geselle. Weil die Berufsschule einen eigenen Auftrag hat. Sie vermittelt berufliches Wissen, erweitert die **Allgemeinbildung** und führt zum **Berufsschulabschluss**.'
          - kind: paragraph
            text: 'Sie füllt aber keine Lücken deines Betriebs. Die Inhalte des Ausbildungsrahmenplans bleiben deine Aufgabe. Die Abschlussprüfung und die Zulassung dazu liegen bei der Kammer.'
      - title: 'Schule ist Ländersache'
        legalRefs: ['§ 3 Abs. 1 BBiG', 'Art. 70 Abs. 1 GG']
        blocks:
          - kind: paragraph
            text: 'Der Bund regelt die betriebliche Seite, etwa Ausbildungsordnung, Mindestvergütung und Freistellung. Jedes Land regelt selbst die Lehrpläne und die **Berufsschulpflicht**, also wer wie lange zur Schule muss. Eine bundesweite Altersgrenze gibt es deshalb nicht. Über Befreiungen entscheidet die Schule oder die Schulbehörde.'
          - kind: paragraph
            text: 'Damit der Unterricht überall ähnlich ist, beschließen die Länder in der Kultusministerkonferenz (KMK) einen **Rahmenlehrplan**.'
          - kind: table
            columns: ['', 'Betrieb', 'Berufsschule']
            rows:
              - ['Plan', 'Ausbildungsrahmenplan', 'Rahmenlehrplan']
              - ['Von wem?', 'Bund', 'KMK']
              - ['Teil der Ausbildungsordnung?', 'Ja', 'Nein']
      - title: 'Lernfelder statt Fächer'
        blocks:
          - kind: paragraph
            text: 'Der berufsbezogene Unterricht folgt echten Aufgaben. Er entsteht in drei Schritten:'
          - kind: steps
            items:
              - label: 'Handlungsfeld'
                text: 'Zusammengehörige Aufgaben im Berufsalltag, etwa Fahrzeuge warten.'
              - label: 'Lernfeld'
                text: 'Der Rahmenlehrplan bündelt die Kompetenzen dazu und nennt einen Zeitrichtwert.'
              - label: 'Lernsituation'
                text: 'Die Klasse bearbeitet einen konkreten Fall, etwa die Inspektion vor einer Urlaubsfahrt.'
          - kind: paragraph
            text: 'Rechnen und Fachkunde fallen dabei nicht weg. Die Klasse lernt sie dort, wo der Fall sie verlangt. Frage deine Auszubildenden nach dem aktuellen Lernfeld: Oft findest du im Betrieb eine passende Aufgabe dazu. Eine Lerninsel ist dagegen ein Lernplatz im Betrieb.'
      - title: 'Einzelne Tage oder Block'
        blocks:
          - kind: table
            columns: ['', 'Teilzeitunterricht', 'Blockunterricht']
            rows:
              - ['Rhythmus', '1 bis 2 Tage pro Woche', 'Mehrere Wochen am Stück']
              - [
                  'Vorteil',
                  'Stoff gleich anwenden, jede Woche im Team',
                  'Lange Phasen für Schulstoff und Aufträge',
                ]
              - ['Nachteil', 'Aufträge werden unterbrochen', 'Stoff wird erst später angewendet']
          - kind: paragraph
            text: 'Schulferien sind in beiden Formen Ausbildungszeit. Gibt es am Ort zu wenige Auszubildende eines Berufs, bildet die Schulverwaltung **überregionale Fachklassen**, oft im Block.'
          - kind: callout
            tone: remember
            text: 'Die Berufsschule ist **Ländersache**. Ihr Rahmenlehrplan besteht aus **Lernfeldern** und bindet deinen Betrieb nicht.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Der Rahmenlehrplan gilt nur für den berufsbezogenen Unterricht, nicht für allgemeinbildende Fächer. Als Vorwissen setzt er grundsätzlich das Niveau des Hauptschulabschlusses voraus. Jedes Land kann ihn unverändert anwenden oder daraus einen eigenen Lehrplan machen.'
        - kind: paragraph
          text: 'Stellt die Schule auf Blöcke um, passt du deine betriebliche Planung an. Der Ausbildungsrahmenplan bleibt, wie er ist. Der Ausbildungsnachweis läuft im Block weiter und hält die Unterrichtsthemen fest.'

  - id: school-cooperation-release
    title: 'Freistellen und anrechnen'
    pages:
      - title: 'Der Unterricht geht vor'
        legalRefs:
          ['§ 15 Abs. 1 BBiG', '§ 19 Abs. 1 Nr. 1 BBiG', '§ 14 Abs. 1 Nr. 4 BBiG', '§ 25 BBiG']
        blocks:
          - kind: paragraph
            text: 'Zwei Kollegen sind krank, und der Meister fragt: „Kann die Auszubildende morgen die Schule ausfallen lassen?“ Deine Antwort lautet Nein. Du musst sie für den gesamten Unterricht **bezahlt freistellen**, auch für Sport oder Politik.'
          - kind: paragraph
            text: 'Das gilt für **jedes Alter** und auch, wenn jemand ohne Schulpflicht wie vereinbart teilnimmt. Ein Verzicht ist unwirksam. Auch Nachlernen oder eine Meldung an die Kammer ändern nichts. Du musst Auszubildende sogar zum Schulbesuch **anhalten**, also darauf hinwirken.'
      - title: 'Vor der Schule'
        legalRefs: ['§ 15 Abs. 1 Satz 1 BBiG', '§ 9 Abs. 1 JArbSchG', '§ 14 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Beginnt der Unterricht **vor 9 Uhr**, darfst du Auszubildende vorher nicht beschäftigen. Sie sollen ausgeruht ankommen. Alter, Schulpflicht oder ein Ja der Eltern spielen keine Rolle.'
          - kind: callout
            tone: trap
            text: 'Punkt 9 Uhr ist nicht „vor 9 Uhr“. An einem kurzen Schultag mit Beginn um 9 Uhr ist Ausbildung davor also möglich, bei Jugendlichen in der Regel ab 6 Uhr.'
      - title: 'Drei Fälle der Anrechnung'
        legalRefs: ['§ 15 Abs. 1 BBiG', '§ 15 Abs. 2 BBiG', '§ 9 Abs. 2 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Anrechnen heißt: Die Schulzeit zählt als Ausbildungszeit. Welcher Fall gilt, hängt vom Umfang des Unterrichts ab, nicht von Thema, Form oder Uhrzeit.'
          - kind: table
            columns: ['Fall', 'Folge']
            rows:
              - [
                  '**Langer Tag:** mehr als 5 Stunden zu mindestens 45 Minuten, einmal pro Woche',
                  'Kein Einsatz im Betrieb. Es zählt die durchschnittliche tägliche Ausbildungszeit.',
                ]
              - [
                  '**Kurzer Tag** oder zweiter langer Tag',
                  'Es zählen nur Unterricht, Pausen und der Weg zwischen Schule und Betrieb. Danach darfst du ausbilden.',
                ]
              - [
                  '**Blockwoche:** planmäßig mindestens 25 Stunden an 5 Tagen',
                  'Freigestellt. Es zählt die durchschnittliche wöchentliche Ausbildungszeit.',
                ]
          - kind: paragraph
            text: 'In der Blockwoche sind zusätzlich bis zu **zwei Stunden** betriebliche Ausbildungsveranstaltungen erlaubt, etwa eine Unterweisung. Gewöhnliche Mitarbeit gehört nicht dazu.'
          - kind: callout
            tone: example
            text: 'Ein kurzer Schultag dauert von 8 bis 11:30 Uhr, der Weg zum Betrieb 30 Minuten. Von acht Stunden bleiben vier.'
      - title: 'Was nicht dazugehört'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 14 Abs. 2 BBiG']
        blocks:
          - kind: list
            items:
              - 'Schulferien sind normale Ausbildungstage.'
              - 'Hausaufgaben gehören in die Freizeit. Den Ausbildungsnachweis dürfen Auszubildende dagegen am Arbeitsplatz führen.'
              - 'Schulbücher und Fahrten von zu Hause zur Schule muss der Betrieb nach dem Gesetz nicht zahlen. Auch Berichte an die Eltern schreibt es nicht vor.'
          - kind: callout
            tone: remember
            text: 'Drei Zahlen für jedes Alter: Beginn **vor 9 Uhr**, **mehr als 5** Stunden einmal pro Woche, **25 Stunden** an fünf Tagen.'
    advanced:
      legalRefs: ['§ 15 Abs. 1 BBiG', '§ 13 Satz 2 Nr. 2 BBiG', '§ 19 Abs. 1 Nr. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Am langen Schultag gilt die Freistellung für den ganzen Tag. Du darfst Auszubildende also auch vor dem Unterricht nicht einplanen, selbst wenn er erst mittags beginnt.'
        - kind: paragraph
          text: 'Wer unentschuldigt fehlt, verletzt eine Pflicht gegenüber dem Betrieb. Du darfst die Vergütung für diese Tage kürzen und unabhängig von der Schule abmahnen, also förmlich verwarnen. Urlaub abziehen oder die Ausbildung verlängern darfst du nicht. Eine Meldung an die Kammer verlangt das BBiG nicht.'

  - id: school-cooperation-partners
    title: 'Mit Partnern zusammenarbeiten'
    pages:
      - title: 'Zwei Lernorte, ein Ziel'
        legalRefs: ['§ 2 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Erst aus dem Zeugnis erfährst du, dass dein Auszubildender in der Schule seit Monaten nicht mitkommt. Ein Anruf im Herbst hätte viel erspart.'
          - kind: paragraph
            text: 'Das BBiG verlangt deshalb, dass Betrieb und Berufsschule zusammenwirken. Es nennt das **Lernortkooperation**. Wie ihr das macht, bleibt euch überlassen.'
          - kind: paragraph
            text: 'Ihr seid gleichberechtigt: Keiner kann dem anderen Vorgaben machen oder seine Pflichtinhalte an ihn abgeben. Auch die Kammer kann keinen Lehrplan ändern.'
          - kind: callout
            tone: trap
            text: 'Verwechsle die Lernortkooperation nicht mit Verbund oder überbetrieblicher Ausbildung. Diese beiden ergänzen nur den betrieblichen Teil. Mit dem Unterricht der Berufsschule haben sie nichts zu tun.'
      - title: 'So gelingt die Zusammenarbeit'
        blocks:
          - kind: steps
            items:
              - label: 'Informieren'
                text: 'Du besuchst den Sprechtag und fragst nach Themenfolge, Leistungen und Fehlzeiten.'
              - label: 'Abstimmen'
                text: 'Ihr klärt, wer was wann vermittelt. Du legst Einsätze nahe an den passenden Unterricht.'
              - label: 'Zusammenwirken'
                text: 'Ihr plant und betreut ein gemeinsames Projekt.'
          - kind: paragraph
            text: 'In einer Klasse sitzen meist Auszubildende vieler Betriebe. Dafür eignet sich ein **Ausbilderarbeitskreis**: Die Betriebe eines Berufs treffen sich freiwillig und regelmäßig mit den Lehrkräften. Förmliche Ausschüsse der Kammer oder der Kultusministerkonferenz kümmern sich dagegen nicht um einzelne Klassen.'
          - kind: callout
            tone: example
            text: 'Im Arbeitskreis hörst du, dass im März Hydraulik unterrichtet wird. Du planst deine Auszubildende für April in der Instandhaltung ein.'
      - title: 'Wer hilft wobei?'
        legalRefs: ['§ 76 Abs. 1 BBiG', '§ 8 Abs. 1 BBiG', '§ 74 Abs. 1 SGB III']
        blocks:
          - kind: table
            columns: ['Partner', 'Dein Anliegen']
            rows:
              - [
                  'Kammer mit ihren Ausbildungsberatern',
                  'Vertrag, Verkürzung, Prüfungen, Rat bei Streit',
                ]
              - [
                  'Agentur für Arbeit',
                  'Bewerber finden, geförderte Nachhilfe bei einem Bildungsträger',
                ]
              - [
                  'Berufsgenossenschaft',
                  'Unfälle verhüten; sie ist die gesetzliche Unfallversicherung',
                ]
              - ['Lehrkräfte', 'Noten, Fehlzeiten, Themen des Unterrichts']
              - ['Eltern', 'Probleme und wichtige Entscheidungen bei Minderjährigen']
          - kind: paragraph
            text: 'Sprich bei Schulproblemen zuerst mit dem Auszubildenden selbst. Hole dann die Lehrkraft dazu, bei Minderjährigen auch die Eltern. Warte damit nicht bis zum Zeugnis. Volljährige entscheiden selbst, ob ihre Eltern dabei sind.'
          - kind: callout
            tone: remember
            text: 'Lernortkooperation heißt **informieren, abstimmen, zusammenwirken**. Suche den Kontakt, bevor es Probleme gibt.'
    advanced:
      legalRefs: ['§ 76 Abs. 1 BBiG', '§ 76 Abs. 2 BBiG', '§ 76 Abs. 4 BBiG']
      blocks:
        - kind: paragraph
          text: 'Ausbildungsberater der Kammer beraten neutral und überwachen die betriebliche Ausbildung, nicht die Schule. Bußgelder wegen der Arbeitszeit verhängen sie nicht.'
        - kind: paragraph
          text: 'Auf Verlangen muss der Betrieb Auskunft geben, Unterlagen vorlegen und die Ausbildungsstätte zeigen. Eine Einwilligung der Auszubildenden braucht er dafür nicht. Verweigern darf man Antworten, mit denen man ein Straf- oder Bußgeldverfahren gegen sich oder Angehörige riskiert.'
glossary:
  - id: rahmenlehrplan
    term: 'Rahmenlehrplan'
    definition: 'Beschluss der Kultusministerkonferenz für den berufsbezogenen Unterricht der Berufsschule. Er ist in Lernfelder gegliedert und bindet den Betrieb nicht.'
    lesson: school-cooperation-vocational-school
  - id: lernfeld
    term: 'Lernfeld'
    aliases: ['Lernfelder']
    definition: 'Einheit des Rahmenlehrplans, die sich an einer beruflichen Aufgabe statt an einem Schulfach ausrichtet.'
    lesson: school-cooperation-vocational-school
  - id: blockunterricht
    term: 'Blockunterricht'
    aliases: ['Blockwoche', 'Blockbeschulung']
    definition: 'Berufsschule in ganzen Wochen am Stück statt an einzelnen Tagen pro Woche.'
    lesson: school-cooperation-vocational-school
  - id: berufsschulpflicht
    term: 'Berufsschulpflicht'
    definition: 'Gesetzliche Verpflichtung, den schulischen Teil der Ausbildung zu besuchen. Für wen und wie lange sie gilt, regelt jedes Bundesland selbst.'
    lesson: school-cooperation-vocational-school
  - id: freistellung
    term: 'Freistellung'
    definition: 'Bezahlte Befreiung von der Ausbildung im Betrieb, vor allem für Berufsschule, Prüfungen und vorgeschriebene Lehrgänge außerhalb.'
    lesson: school-cooperation-release
    linked: false
  - id: lernortkooperation
    term: 'Lernortkooperation'
    definition: 'Gesetzlich verlangtes Zusammenwirken von Betrieb, Berufsschule und anderen Bildungseinrichtungen, etwa durch Austausch, abgestimmte Themen und gemeinsame Projekte.'
    lesson: school-cooperation-partners
  - id: ausbilderarbeitskreis
    term: 'Ausbilderarbeitskreis'
    definition: 'Freiwillige, regelmäßige Runde, in der sich die Betriebe eines Berufs untereinander und mit den Lehrkräften abstimmen.'
    lesson: school-cooperation-partners
  - id: ausbildungsberater
    term: 'Ausbildungsberater'
    aliases: ['Ausbildungsberaterin']
    definition: 'Von der zuständigen Stelle bestellte Person, die Betriebe und Auszubildende berät und die betriebliche Ausbildung überwacht.'
    lesson: school-cooperation-partners
keyFigures:
  - id: school-morning-ban
    group: working-time
    label: 'Keine Beschäftigung vor der Berufsschule'
    question: 'Bei welchem Unterrichtsbeginn ist eine Beschäftigung vorher stets verboten?'
    answer: 'Bei Beginn vor 9 Uhr'
    legalRef: '§ 15 Abs. 1 Satz 1 BBiG'
    lesson: school-cooperation-release
  - id: school-long-day
    group: working-time
    label: 'Freistellung für den ganzen Berufsschultag'
    question: 'Bei wie viel Unterricht müssen Auszubildende an einem Schultag nicht mehr in den Betrieb?'
    answer: 'Mehr als 5 Unterrichtsstunden'
    note: 'Einmal pro Woche, bei mindestens 45 Minuten je Stunde. Der Tag zählt mit der durchschnittlichen täglichen Ausbildungszeit.'
    legalRef: '§ 15 Abs. 1 Satz 2 Nr. 2 BBiG'
    lesson: school-cooperation-release
  - id: school-block-week
    group: working-time
    label: 'Freistellung für die ganze Blockwoche'
    question: 'Ab welchem Umfang ist für eine ganze Woche Blockunterricht freizustellen?'
    answer: 'Ab 25 Stunden an 5 Tagen'
    legalRef: '§ 15 Abs. 1 Satz 2 Nr. 3 BBiG'
    lesson: school-cooperation-release
  - id: school-block-week-extra
    group: working-time
    label: 'Betriebliche Veranstaltungen in der Blockwoche'
    question: 'Wie lange dürfen betriebliche Ausbildungsveranstaltungen in einer vollen Blockwoche dauern?'
    answer: 'Bis zu 2 Stunden'
    legalRef: '§ 15 Abs. 1 BBiG'
    lesson: school-cooperation-release
