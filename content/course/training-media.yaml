chapter: training-media
lessons:
  - id: training-media-choosing-media
    title: 'Das passende Medium'
    pages:
      - title: 'Erst das Ziel, dann das Medium'
        blocks:
          - kind: paragraph
            text: 'Du erklärst Lena, wie ein Getriebe arbeitet. Nach fünf Minuten schaut sie ratlos. Dann drehst du an einem Modell mit zwei Zahnrädern, und sie versteht sofort.'
          - kind: paragraph
            text: 'Solche Hilfsmittel heißen **Medien**. Du wählst sie nach dem **Lernziel** und nach der **Zielgruppe**, also nach Alter und Vorkenntnissen. Danach prüfst du Raum, Zeit und Kosten. Die Kammer macht dir dazu keine Vorgaben.'
          - kind: callout
            tone: trap
            text: 'Ein Medium ist nicht deshalb gut, weil es neu oder unterhaltsam ist. Es muss zum Ziel führen.'
      - title: 'Was passt zu welchem Ziel?'
        blocks:
          - kind: table
            columns: ['Lernziel', 'Passende Medien']
            rows:
              - ['**Wissen** (kognitiv)', 'Modell, Schaubild, Animation, Arbeitsblatt, Quiz']
              - [
                  '**Handgriffe** (psychomotorisch)',
                  'Originalgegenstand zum Üben, vorab ein Video des Handgriffs',
                ]
              - [
                  '**Haltung** (affektiv)',
                  'Persönlicher Bericht eines Betroffenen, etwa nach einem Unfall',
                ]
          - kind: paragraph
            text: 'Ein **Modell** zeigt Verborgenes und lässt Unwichtiges weg. Diese didaktische Reduktion hilft beim Verstehen. Das **Original** ist dafür praxisnäher: Maße und Material stimmen. Lena muss weniger in den Alltag übertragen, braucht also weniger Transfer.'
          - kind: paragraph
            text: 'Kein Medium macht eine Einheit von selbst handlungsorientiert. Das schafft erst eine Aufgabe, die Lena selbst löst.'
      - title: 'Vor der Gruppe'
        blocks:
          - kind: table
            columns: ['Medium', 'So nutzt du es']
            rows:
              - ['**Flipchart**', 'Großer Papierblock: mitschreiben, skizzieren, Bogen aufhängen']
              - ['**Pinnwand**', 'Ideen auf Karten sammeln und umsortieren']
              - ['**Folien**', 'Vorbereitete Bilder und Stichworte mit dem Beamer zeigen']
              - ['**Video**', 'Bewegte Abläufe zeigen, auch in Zeitlupe']
          - kind: paragraph
            text: 'Für Folien gilt: **eine Kernaussage**, große Schrift, **Stichworte** statt ganzer Sätze. Wer mitliest, hört dir nicht zu. Viele Farben und Animationen lenken ab.'
      - title: 'Ein Video richtig einsetzen'
        blocks:
          - kind: paragraph
            text: 'Du willst zeigen, wie man eine Ladung sichert. Startest du das Video ohne Hinweis, rauscht es an der Gruppe vorbei. Geh deshalb so vor:'
          - kind: steps
            items:
              - label: 'Beobachtungsauftrag geben'
                text: '„Achtet darauf, wo die Gurte sitzen.“'
              - label: 'Zeigen'
                text: 'Alle schauen hin. Tipps nebenbei oder ständiges Mitschreiben lenken ab.'
              - label: 'Auswerten'
                text: 'Die Gruppe trägt zusammen, was sie gesehen hat.'
              - label: 'Selbst üben'
                text: 'Zusehen ersetzt die praktische Übung nicht.'
          - kind: callout
            tone: remember
            text: '**Lernziel und Zielgruppe** bestimmen das Medium. Es unterstützt deine Erklärung und das eigene Tun.'
    advanced:
      legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG']
      blocks:
        - kind: paragraph
          text: 'Hilfsmittel lassen sich danach einteilen, wer sie wozu verwendet:'
        - kind: table
          columns: ['Art', 'Verwendung']
          rows:
            - ['**Lehrmittel**', 'Du erklärst damit: Schautafel, Folie, Modell.']
            - ['**Lernmittel**', 'Auszubildende lernen damit selbst: Fachbuch, Lernprogramm.']
            - [
                '**Arbeitsmittel**',
                'Damit wird die berufliche Aufgabe erledigt: Werkzeug, Vorrichtung, Maschine.',
              ]
        - kind: paragraph
          text: 'Das BBiG spricht von **Ausbildungsmitteln**. Was erforderlich ist, stellt der Betrieb kostenlos. Als Beispiele nennt es **Werkzeuge, Werkstoffe und Fachliteratur**. Lehrmodelle und Schutzkleidung stehen nicht in dieser Aufzählung.'
        - kind: paragraph
          text: '**Dauermedien** bleiben während der Einheit sichtbar: Flipchartbogen, Pinnwand, Plakat. **Kurzzeitmedien** zeigen etwas nur vorübergehend: Folien, Videos, wechselnde Bilder unter der Dokumentenkamera. Ob du das Material aufhebst oder wegwirfst, spielt dafür keine Rolle.'

  - id: training-media-digital-formats
    title: 'Digital lernen'
    pages:
      - title: 'Was E-Learning kann'
        blocks:
          - kind: paragraph
            text: 'Du erklärst zum dritten Mal die Prozentrechnung. Zwei Azubis langweilen sich, einer kommt nicht mit. Hier hilft **E-Learning**, das Lernen mit digitalen Medien. Ein Lernprogramm hat aber auch Grenzen.'
          - kind: table
            columns: ['Stärken', 'Grenzen']
            rows:
              - ['Eigenes Tempo', 'Mehr Selbstdisziplin nötig']
              - ['Beliebig oft wiederholbar', 'Wenig Kontakt, fördert Sozialkompetenz kaum']
              - ['Ort und Zeit sind flexibel', 'Kein Gespräch, in dem du Unsicherheit bemerkst']
              - ['Sofortige Rückmeldung', 'Kein Üben am echten Material']
      - title: 'Gleichzeitig oder zeitversetzt?'
        blocks:
          - kind: paragraph
            text: '**Synchron** heißt: Alle sind zur selben Zeit dabei. **Asynchron** heißt: Jeder lernt zu seiner Zeit. Eine Abgabefrist oder eine automatische Rückmeldung ändert daran nichts.'
          - kind: matrix
            columns: ['Synchron', 'Asynchron']
            rows: ['Stoff aufnehmen', 'Sich austauschen']
            items:
              - label: 'Webinar'
                text: 'Live-Schulung im Internet, etwa in einem virtuellen Klassenzimmer'
              - label: 'Lernprogramm'
                text: 'Im Netz als Web Based Training, lokal installiert als Computer Based Training'
              - label: 'Live-Gespräch'
                text: 'Videokonferenz oder Sprechstunde im Chat'
              - label: 'Forum und Wiki'
                text: 'Im Forum diskutieren, im Wiki gemeinsam ein Nachschlagewerk schreiben'
      - title: 'Online und vor Ort verbinden'
        blocks:
          - kind: paragraph
            text: '**Blended Learning** heißt „gemischtes Lernen“. Onlinephasen und Präsenz, also Treffen vor Ort, wechseln sich ab und **bauen aufeinander auf**.'
          - kind: callout
            tone: trap
            text: 'Kein Blended Learning sind ein reiner Onlinemix, zwei unverbundene Kurse oder die Wahl zwischen online und Präsenz. Auch wer Teilnehmer nur per Video zuschaltet, mischt keine Phasen.'
          - kind: paragraph
            text: 'Eine Variante ist der **Flipped Classroom**, der umgedrehte Unterricht. Die Azubis erarbeiten neuen Stoff **vorab allein**. Ziele und Material kommen von dir. Beim Treffen hält niemand einen Vortrag: Ihr **übt gemeinsam**.'
          - kind: callout
            tone: example
            text: 'Am Montag sieht Lena ein Video zur Prozentrechnung. Am Mittwoch kalkuliert sie mit dir echte Rabatte.'
      - title: 'Neue Technik, wacher Kopf'
        blocks:
          - kind: paragraph
            text: '**Augmented Reality** blendet Digitales in die echte Umgebung ein, per Brille oder im Kamerabild eines Tablets. **Virtual Reality** ersetzt die Umgebung ganz, etwa durch eine künstliche Halle oder Rundumaufnahmen. Ein Video oder 3D-Modell am Bildschirm ist keins von beiden.'
          - kind: paragraph
            text: 'Azubis brauchen außerdem **Medienkompetenz**: Sie sollen Medien sinnvoll und kritisch nutzen. Künstliche Intelligenz (KI) kann überzeugend klingen und trotzdem irren. Lass Antworten deshalb an **unabhängigen Quellen** prüfen. So ein Prüfverfahren ist Methodenkompetenz. Dieselbe KI noch einmal zu fragen, genügt nicht.'
          - kind: callout
            tone: remember
            text: 'E-Learning ergänzt die Praxis. **Blended Learning** verzahnt Online- und Präsenzphasen zu einem Lernweg.'
    advanced:
      blocks:
        - kind: table
          columns: ['Werkzeug', 'Wofür?']
          rows:
            - ['**Lernplattform**', 'Kurse zuweisen, Material bereitstellen, Abgaben verfolgen']
            - ['**E-Portfolio**', 'Den eigenen Lernweg festhalten und darüber nachdenken']
            - ['**Autorentool**', 'Eigene Lernprogramme erstellen']
            - ['**Simulation**', 'Teures oder Gefährliches am digitalen Modell üben']
        - kind: paragraph
          text: 'Aus einem KI-Fehler lässt sich Verschiedenes lernen. Den richtigen Rechenweg zu erklären, übt Fachkompetenz. Über die eigene Gutgläubigkeit nachzudenken, übt Selbstkompetenz. Ärger im Team zu klären, übt Sozialkompetenz.'

  - id: training-media-mobile-training
    title: 'Ausbilden auf Distanz'
    pages:
      - title: 'Homeoffice für Azubis?'
        legalRefs: ['§ 28 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Freitags arbeitet deine halbe Abteilung zu Hause. Lena fragt: „Darf ich das auch?“ Eigentlich sollst du sie unmittelbar im Betrieb anleiten. Das BBiG kennt aber einen zweiten Weg.'
          - kind: paragraph
            text: 'Beim **digitalen mobilen Ausbilden** seid ihr an **verschiedenen Orten**. Du leitest Lena mit **Informationstechnik** an, etwa per Videokonferenz. Wer von euch außerhalb des Betriebs sitzt, ist egal.'
          - kind: callout
            tone: trap
            text: 'Nicht gemeint sind das Tablet in der Werkstatt, der elektronische Ausbildungsnachweis, Onlineunterricht der Berufsschule oder privates Lernen mit einer App.'
      - title: 'Drei Bedingungen'
        legalRefs: ['§ 28 Abs. 2 Satz 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Erlaubt ist das mobile Ausbilden in **angemessenem Umfang**. Es ergänzt also die Ausbildung vor Ort. Prüfe vorher drei Punkte:'
          - kind: steps
            items:
              - label: 'Informationstechnik'
                text: 'Ihr seid digital verbunden. Nur Unterlagen auf Papier mitzugeben, genügt nicht.'
              - label: 'Geeignete Inhalte und Orte'
                text: 'Arbeit am Bildschirm passt. Gefährliche Arbeiten, bei denen du eingreifen können musst, passen nicht. Auch dein eigener Aufenthaltsort muss geeignet sein.'
              - label: 'Gleichwertige Qualität'
                text: 'Du betreust Lena so gut wie im Betrieb.'
          - kind: paragraph
            text: 'Eine Abstimmung mit der Berufsschule, zertifizierte Software oder eine Medienschulung verlangt das Gesetz dafür nicht.'
      - title: 'So sieht ein guter Tag aus'
        legalRefs: ['§ 28 Abs. 2 Satz 2 Nr. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Gleichwertig ist die Qualität vor allem dann: Du bist zu den betriebsüblichen Zeiten **jederzeit erreichbar**. Du **steuerst und begleitest** das Lernen. Und du **kontrollierst die Fortschritte**.'
          - kind: timeline
            title: 'Lenas mobiler Freitag'
            items:
              - label: '8:00 Uhr'
                text: 'Ihr besprecht per Video den Auftrag: drei Angebote vergleichen.'
              - label: 'Zwischendurch'
                text: 'Lena kommt nicht weiter und ruft an. Du hilfst per Bildschirmfreigabe.'
              - label: '15:00 Uhr'
                text: 'Lena stellt ihr Ergebnis vor. Du prüfst es und gibst Rückmeldung.'
      - title: 'Wer zahlt die Technik?'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 28 Abs. 2 Satz 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Zusätzlich nötige **Hard- und Software** stellt der Betrieb **kostenlos**, vom ersten mobilen Tag an. Er darf Lena nicht auf ihr Privatgerät verweisen. Sie muss nichts dazuzahlen und nichts bis zur Prüfung vorstrecken.'
          - kind: paragraph
            text: 'Schenken muss der Betrieb nichts. Ein gebrauchtes Leihgerät oder das Notebook aus dem Büro genügt. Die private Nutzung darf er ausschließen.'
          - kind: callout
            tone: remember
            text: 'Mobil ausbilden darfst du in angemessenem Umfang: mit **Technik**, **geeigneten Inhalten und Orten** und **gleichwertiger Qualität**. Die Ausstattung zahlt der Betrieb.'
    advanced:
      legalRefs: ['§ 28 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Prüfungsaufgaben erfinden gern weitere Regeln. Das alles steht **nicht** in der Vorschrift:'
        - kind: list
          items:
            - 'eine Genehmigung der Kammer'
            - 'eine feste Höchstzahl mobiler Tage'
            - 'eine Sperre in der Probezeit'
            - 'eine Aufsicht vor Ort für Minderjährige'
            - 'ein Anspruch der Auszubildenden auf mobile Tage'
            - 'eine besondere Fortbildung für dich'
            - 'eine Nachbereitung im Betrieb'
        - kind: paragraph
          text: 'Umgekehrt ist eine tägliche Sprechstunde weniger als die Erreichbarkeit, die das Gesetz nennt. Die Steuerung des Lernens kannst du weder Lena allein noch einem Chatbot überlassen.'
glossary:
  - id: lehrmittel
    term: 'Lehrmittel'
    definition: 'Hilfsmittel, mit denen Ausbilder etwas erklären oder veranschaulichen, etwa Schautafel, Folie oder Modell.'
    lesson: training-media-choosing-media
  - id: lernmittel
    term: 'Lernmittel'
    definition: 'Hilfsmittel, mit denen sich Auszubildende Inhalte selbst aneignen, etwa Fachbuch, Arbeitsblatt oder Lernprogramm.'
    lesson: training-media-choosing-media
  - id: dauermedien
    term: 'Dauermedien'
    aliases: ['Dauermedium']
    definition: 'Hilfsmittel, die während einer ganzen Lerneinheit sichtbar bleiben, etwa Flipchartbogen oder Pinnwand. Folien und Videos sind dagegen Kurzzeitmedien.'
    lesson: training-media-choosing-media
  - id: e-learning
    term: 'E-Learning'
    aliases: ['Elearning', 'Onlinelernen', 'digitales Lernen']
    definition: 'Lernen mit digitalen Medien, etwa mit Lernprogrammen, Videos oder Webinaren.'
    lesson: training-media-digital-formats
  - id: blended-learning
    term: 'Blended Learning'
    aliases: ['integriertes Lernen']
    definition: 'Lernform, bei der sich Onlinephasen und Treffen vor Ort abwechseln und inhaltlich aufeinander aufbauen.'
    lesson: training-media-digital-formats
  - id: flipped-classroom
    term: 'Flipped Classroom'
    aliases: ['Inverted Classroom', 'umgedrehter Unterricht']
    definition: 'Lernform, bei der Auszubildende neuen Stoff vorab allein erarbeiten. Die gemeinsame Zeit dient dem Üben und den Fragen.'
    lesson: training-media-digital-formats
  - id: web-based-training
    term: 'Web Based Training'
    aliases: ['WBT']
    definition: 'Selbstlernprogramm, das über das Internet oder Firmennetz läuft. Das lokal installierte Gegenstück heißt Computer Based Training (CBT).'
    lesson: training-media-digital-formats
  - id: lernplattform
    term: 'Lernplattform'
    aliases: ['LMS', 'Lernmanagementsystem']
    definition: 'Software, mit der Ausbilder Kurse zuweisen, Material bereitstellen und Bearbeitungsstände verfolgen.'
    lesson: training-media-digital-formats
  - id: augmented-reality
    term: 'Augmented Reality'
    aliases: ['erweiterte Realität']
    definition: 'Technik, die digitale Hinweise in die echte Umgebung einblendet. Virtual Reality ersetzt die Umgebung dagegen ganz.'
    lesson: training-media-digital-formats
  - id: medienkompetenz
    term: 'Medienkompetenz'
    definition: 'Die Fähigkeit, Medien sinnvoll auszuwählen, verantwortlich zu nutzen und ihre Inhalte kritisch zu prüfen.'
    lesson: training-media-digital-formats
  - id: digitales-mobiles-ausbilden
    term: 'Digitales mobiles Ausbilden'
    aliases: ['mobiles Ausbilden', 'mobile Ausbildung', 'Ausbildung im Homeoffice']
    definition: 'Anleiten auf Distanz mit Informationstechnik. Es ist in angemessenem Umfang erlaubt, wenn Inhalte und Orte geeignet sind und die Qualität gleichwertig ist.'
    lesson: training-media-mobile-training
keyFigures: []
