chapter: primer
lessons:
  - id: primer-dual-system
    title: 'So funktioniert Ausbildung'
    pages:
      - title: 'Ab August bildest du aus'
        blocks:
          - kind: paragraph
            text: 'Deine Chefin bleibt an deinem Platz stehen: „Im August fängt Lena bei uns an, unsere erste Auszubildende. Ich möchte, dass du sie ausbildest.“ Deinen Beruf beherrschst du. Aber wie läuft eine Ausbildung ab, wenn du selbst dafür verantwortlich bist?'
          - kind: paragraph
            text: 'Genau das lernst du in diesem Kurs. Du brauchst kein Vorwissen. Wir beginnen mit der einfachsten Frage: Wo lernt Lena ihren Beruf?'
      - title: 'Ein Beruf, zwei Lernorte'
        legalRefs:
          ['§ 2 Abs. 1 BBiG', '§ 3 Abs. 1 BBiG', '§ 8 Abs. 1 JArbSchG', '§ 9 Abs. 2 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Lena lernt im **Betrieb** und in der **Berufsschule**. Wegen dieser zwei Lernorte spricht man vom **dualen System**. „Dual“ heißt: aus zwei Teilen.'
          - kind: table
            columns: ['', 'Betrieb', 'Berufsschule']
            rows:
              - ['Was?', 'Praxis und das Fachwissen dazu', 'Theorie und allgemeine Fächer']
              - ['Wie oft?', 'meist 3 bis 4 Tage pro Woche', '1 bis 2 Tage oder ganze Wochen']
              - ['Regeln', 'vom **Bund**', 'vom **Bundesland**']
          - kind: paragraph
            text: 'Für den Betrieb gelten also in ganz Deutschland dieselben Regeln. Schule ist dagegen Sache der 16 Bundesländer, kurz: der Länder.'
          - kind: callout
            tone: example
            text: 'Lena hat montags Schule und ist von Dienstag bis Freitag bei dir. Sie ist 17. Jugendliche arbeiten in der Regel höchstens **8 Stunden** am Tag und **40 Stunden** in der Woche. Der Schultag zählt dabei mit.'
      - title: 'Die Kammer wacht und prüft'
        legalRefs: ['§ 71 BBiG', '§ 76 Abs. 1 BBiG', '§ 39 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Lenas Abschluss soll überall gleich viel wert sein. Darum gibt es eine neutrale Stelle: die **Kammer**. Meist ist das die Industrie- und Handelskammer (IHK) oder die Handwerkskammer (HWK). Das Gesetz nennt sie **zuständige Stelle**.'
          - kind: paragraph
            text: 'Die Kammer berät dich und **überwacht die Ausbildung im Betrieb**. Sie organisiert auch die **Abschlussprüfung**.'
          - kind: callout
            tone: trap
            text: 'Die Kammer ist keiner der beiden Lernorte. Auch die Agentur für Arbeit ist keiner: Sie berät bei der Berufswahl und vermittelt Ausbildungsplätze.'
      - title: 'Lenas Weg zum Abschluss'
        legalRefs: ['§ 10 Abs. 1 BBiG', '§ 17 Abs. 1 BBiG', '§ 20 BBiG', '§ 34 Abs. 1 BBiG']
        blocks:
          - kind: timeline
            title: 'Eine dreijährige Ausbildung'
            items:
              - label: 'Vor dem Start'
                text: 'Der **Betrieb** schließt mit Lena den Ausbildungsvertrag. Die Kammer trägt ihn in ihr Verzeichnis ein.'
              - label: 'Die ersten Monate'
                text: 'In der Probezeit sehen beide Seiten, ob es passt. Von Anfang an zahlt der Betrieb Lena Geld: die Vergütung.'
              - label: 'Etwa zur Hälfte'
                text: 'Eine erste Prüfung zeigt, wo Lena steht.'
              - label: 'Am Ende'
                text: 'Lena besteht die Abschlussprüfung, im Handwerk Gesellenprüfung genannt. Jetzt ist sie Fachkraft.'
          - kind: callout
            tone: remember
            text: 'Der **Betrieb** bildet aus. Die **Berufsschule** unterrichtet. Die **Kammer** berät, überwacht und prüft.'

  - id: primer-who-is-who
    title: 'Wer ist wer?'
    pages:
      - title: 'Drei Wörter, die sich ähneln'
        blocks:
          - kind: paragraph
            text: 'Lenas Vertrag liegt auf deinem Tisch. Oben steht „Ausbildende“, darunter „Auszubildende“. Und die Kammer möchte wissen, wer der „Ausbilder“ ist. Wo gehört dein Name hin?'
          - kind: paragraph
            text: 'Die drei Wörter klingen fast gleich, meinen aber drei verschiedene Rollen. In der Prüfung hängt die richtige Antwort oft an diesen wenigen Buchstaben. Es lohnt sich also, sie einmal in Ruhe zu sortieren.'
      - title: 'Die drei Hauptrollen'
        legalRefs: ['§ 10 Abs. 1 BBiG', '§ 14 Abs. 1 BBiG', '§ 28 BBiG']
        blocks:
          - kind: table
            columns: ['Rolle', 'Wer ist das?']
            rows:
              - [
                  '**Ausbildende**',
                  'Sie stellen ein und schließen den Vertrag. Das ist dein Unternehmen.',
                ]
              - [
                  '**Ausbilder**',
                  'Sie vermitteln den Beruf im Alltag und verantworten das. Das bist du.',
                ]
              - [
                  '**Auszubildende**',
                  'Sie lernen den Beruf. Das ist Lena. Kurz sagt man Azubi, im Handwerk auch Lehrling.',
                ]
          - kind: paragraph
            text: 'Ausbilder wirst du nicht automatisch. Dein Unternehmen muss dich ausdrücklich beauftragen. Das Gesetz sagt dazu: Es **bestellt** dich.'
          - kind: callout
            tone: example
            text: 'Eine Floristin führt ihren Laden allein und bildet selbst aus. Sie hat zwei Rollen zugleich: Sie ist Ausbildende und Ausbilderin.'
      - title: 'Wer noch dazugehört'
        legalRefs: ['§ 28 Abs. 3 BBiG', '§ 76 Abs. 1 BBiG', '§ 39 Abs. 1 BBiG', '§ 107 BGB']
        blocks:
          - kind: paragraph
            text: 'Du bist mit der Aufgabe nicht allein. Diesen Beteiligten begegnest du immer wieder:'
          - kind: list
            items:
              - '**Fachkräfte** sind deine ausgelernten Kollegen. Sie dürfen Lena unter deiner Verantwortung anleiten. Dann heißen sie oft Ausbildungsbeauftragte.'
              - '**Gesetzliche Vertreter** sind meist die Eltern. Ist Lena noch nicht 18, müssen sie dem Vertrag zustimmen.'
              - '**Lehrkräfte** unterrichten Lena in der Berufsschule.'
              - '**Ausbildungsberater** kommen von der Kammer. Sie überwachen die Ausbildung und helfen dir und Lena bei Problemen.'
              - 'Der **Prüfungsausschuss** der Kammer nimmt die Abschlussprüfung ab.'
              - 'Der **Betriebsrat** ist die gewählte Vertretung der Beschäftigten. Wo es ihn gibt, redet er bei der Ausbildung mit.'
      - title: 'Wer darf ausbilden?'
        legalRefs: ['§ 28 Abs. 1 BBiG', '§ 28 Abs. 3 BBiG', '§ 29 BBiG', '§ 30 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Als Ausbilder musst du auf zwei Arten geeignet sein:'
          - kind: list
            items:
              - '**Persönliche Eignung:** Man kann dir junge Menschen anvertrauen. Dagegen sprechen etwa bestimmte Vorstrafen.'
              - '**Fachliche Eignung:** Du hast das Wissen und Können deines Berufs. Und du kannst es vermitteln. Dieses Vermitteln nennt man berufs- und arbeitspädagogisches Können.'
          - kind: paragraph
            text: 'Von **Ausbildungsbeauftragten** verlangt das Gesetz weniger. Sie müssen persönlich geeignet sein und beherrschen, was sie Lena zeigen. Eine Ausbilderprüfung, eine Zulassung der Kammer oder bestimmte Berufsjahre brauchen sie nicht.'
      - title: 'Wer ist gemeint?'
        legalRefs: ['§ 17 Abs. 1 BBiG', '§ 10 Abs. 1 BBiG']
        blocks:
          - kind: callout
            tone: example
            text: 'Lenas Vergütung ist nicht auf dem Konto. Wer schuldet ihr das Geld? Laut Gesetz zahlen die „Ausbildenden“. Gemeint ist also dein Unternehmen. Du als Ausbilder hilfst ihr beim Nachfragen, bist aber nicht ihr Vertragspartner.'
          - kind: callout
            tone: remember
            text: '**Ausbildende** stellen ein. **Ausbilder** bringen bei. **Auszubildende** lernen. Der Vertrag besteht zwischen Ausbildenden und Auszubildenden.'

  - id: primer-laws
    title: 'Gesetze und Handlungsfelder'
    pages:
      - title: 'Wo steht das eigentlich?'
        blocks:
          - kind: paragraph
            text: 'Lena ist 17 und hat viele Fragen: „Wie lang ist meine Probezeit? Darf ich abends länger bleiben? Was lerne ich im ersten Jahr?“'
          - kind: paragraph
            text: 'Dafür musst du kein Jurist sein. Die meisten Antworten stehen in vier Regelwerken. Wenn du weißt, welches wofür da ist, findest du dich schnell zurecht.'
      - title: 'Vier Regelwerke für den Anfang'
        legalRefs: ['§ 5 Abs. 1 BBiG', '§ 2 Abs. 2 JArbSchG', '§ 8 Abs. 1 JArbSchG', '§ 1 AEVO']
        blocks:
          - kind: list
            items:
              - 'Das **Berufsbildungsgesetz (BBiG)** ist die Grundlage der Ausbildung im Betrieb. Es regelt Vertrag, Pflichten, Probezeit und Prüfungen, für Azubis jeden Alters.'
              - 'Das **Jugendarbeitsschutzgesetz (JArbSchG)** schützt alle unter 18. Jugendliche sind **15 bis 17 Jahre** alt. Sie dürfen in der Regel höchstens 8 Stunden am Tag und 40 in der Woche arbeiten.'
              - 'Die **Ausbildungsordnung** gilt für einen bestimmten Beruf. Sie legt fest, was der Betrieb mindestens vermitteln muss.'
              - 'Die **Ausbilder-Eignungsverordnung (AEVO)** betrifft dich. Sie bestimmt, was Ausbilder können müssen, und regelt deine Prüfung, den „Ausbilderschein“.'
          - kind: paragraph
            text: 'Im Handwerk kommt die Handwerksordnung (HwO) hinzu.'
          - kind: callout
            tone: example
            text: 'Lenas Probezeit? Die Grenzen stehen im BBiG. Arbeit am Abend? JArbSchG, denn sie ist 17. Die Inhalte des ersten Jahres? Ausbildungsordnung.'
      - title: 'Welche Regel geht vor?'
        legalRefs: ['§ 4 Abs. 1 BBiG', '§ 4 Abs. 3 TVG', '§ 77 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Neben den Gesetzen gibt es Verträge. Alle Regeln haben eine Rangfolge: Die höhere geht vor. Lenas Vertrag darf ihr aber mehr bieten, etwa mehr Urlaub.'
          - kind: pyramid
            items:
              - label: 'Grundgesetz'
                text: 'die Verfassung Deutschlands'
              - label: 'Gesetze'
                text: 'etwa BBiG und JArbSchG'
              - label: 'Verordnungen'
                text: 'etwa Ausbildungsordnung und AEVO'
              - label: 'Tarifvertrag'
                text: 'zwischen Gewerkschaft und Arbeitgeberseite'
              - label: 'Betriebsvereinbarung'
                text: 'zwischen Betriebsrat und Arbeitgeber'
              - label: 'Ausbildungsvertrag'
                text: 'zwischen Lena und deinem Unternehmen'
      - title: 'So liest du eine Fundstelle'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Das Zeichen § heißt Paragraf. „§ 14 Abs. 1 Nr. 3 BBiG“ ist eine Art Adresse: Berufsbildungsgesetz, Paragraf 14, Absatz 1, Nummer 3. Dort steht, dass der Betrieb Lena das nötige Werkzeug kostenlos stellt.'
          - kind: paragraph
            text: 'Lerne vor allem die Regel. Die Nummer hilft dir nur beim Nachschlagen.'
      - title: 'Wozu der Ausbilderschein?'
        legalRefs: ['§ 30 Abs. 1 BBiG', '§ 30 Abs. 2 BBiG', '§ 4 Abs. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Bei dir greifen BBiG und AEVO ineinander. Das BBiG verlangt die **fachliche Eignung**, und die hat genau zwei Teile. Die AEVO regelt, wie du den zweiten nachweist.'
          - kind: table
            columns: ['Teil', 'Üblicher Nachweis']
            rows:
              - ['Berufliches Wissen und Können', 'Passender Abschluss und Berufspraxis']
              - ['Berufs- und arbeitspädagogisches Können', '**Ausbilderprüfung** nach der AEVO']
      - title: 'Die vier Handlungsfelder'
        legalRefs: ['§ 2 AEVO', '§ 3 AEVO', '§ 4 Abs. 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Die AEVO teilt deine Aufgaben in **vier Handlungsfelder** (HF). Sie folgen dem Ablauf einer Ausbildung. Deine schriftliche Prüfung enthält Fälle aus allen vier, und auch dieser Kurs ist so aufgebaut.'
          - kind: steps
            items:
              - label: 'Voraussetzungen prüfen und planen'
                text: 'Lohnt sich Ausbildung für uns? Dürfen wir ausbilden, und in welchem Beruf?'
              - label: 'Vorbereiten und beim Einstellen helfen'
                text: 'Du erstellst den Ausbildungsplan, wählst Bewerber mit aus und bereitest den Vertrag vor.'
              - label: 'Ausbildung durchführen'
                text: 'Du leitest an, motivierst, löst Konflikte und beurteilst Leistungen.'
              - label: 'Ausbildung abschließen'
                text: 'Du bereitest auf die Prüfung vor, wirkst am Zeugnis mit und zeigst Wege zur Weiterbildung.'
          - kind: callout
            tone: remember
            text: 'Das **BBiG** regelt die Ausbildung, die **Ausbildungsordnung** den einzelnen Beruf. Das **JArbSchG** schützt alle unter 18. Die **AEVO** sagt, was du können musst.'
glossary:
  - id: duales-system
    term: 'Duales System'
    aliases: ['duale Ausbildung', 'duale Berufsausbildung', 'duales Ausbildungssystem']
    definition: 'Berufsausbildung an zwei Lernorten: Der Betrieb bildet nach Bundesrecht aus, die Berufsschule unterrichtet nach Landesrecht.'
    lesson: primer-dual-system
  - id: berufsschule
    term: 'Berufsschule'
    definition: 'Der schulische Lernort der dualen Ausbildung. Dort gibt es Fachtheorie und allgemeine Fächer, an einzelnen Wochentagen oder in Blöcken. Es gilt das Schulrecht des Bundeslandes.'
    lesson: primer-dual-system
    linked: false
  - id: zustaendige-stelle
    term: 'Zuständige Stelle'
    aliases: ['Kammer', 'IHK', 'HWK', 'Industrie- und Handelskammer', 'Handwerkskammer']
    definition: 'Die Einrichtung, die Betriebe und Auszubildende berät, die betriebliche Ausbildung überwacht, Verträge einträgt und Prüfungen organisiert. Meist ist das die IHK oder die Handwerkskammer.'
    lesson: primer-dual-system
    linked: false
  - id: ausbildende
    term: 'Ausbildende'
    aliases: ['Ausbildender', 'Ausbildungsbetrieb']
    definition: 'Wer andere zur Berufsausbildung einstellt und mit ihnen den Vertrag schließt: das Unternehmen, etwa eine GmbH oder eine Einzelunternehmerin.'
    lesson: primer-who-is-who
  - id: ausbilder
    term: 'Ausbilder'
    aliases: ['Ausbilderin']
    definition: 'Die persönlich und fachlich geeignete Person, die im Betrieb die Inhalte des Berufs unmittelbar, verantwortlich und in wesentlichem Umfang vermittelt.'
    lesson: primer-who-is-who
    linked: false
  - id: auszubildende
    term: 'Auszubildende'
    aliases: ['Azubi', 'Lehrling', 'Auszubildender']
    definition: 'Personen, die auf Grundlage eines Ausbildungsvertrags einen Beruf erlernen.'
    lesson: primer-who-is-who
    linked: false
  - id: bbig
    term: 'BBiG'
    aliases: ['Berufsbildungsgesetz']
    definition: 'Das grundlegende Bundesgesetz für die betriebliche Ausbildung. Es regelt unter anderem Vertrag, Pflichten, Vergütung, Eignung und Prüfungen. Für den Unterricht der Berufsschule gilt es nicht.'
    lesson: primer-laws
    linked: false
  - id: jarbschg
    term: 'JArbSchG'
    aliases: ['Jugendarbeitsschutzgesetz']
    definition: 'Das Bundesgesetz, das Menschen unter 18 Jahren bei der Arbeit und in der Ausbildung schützt, etwa durch Regeln zu Arbeitszeit, Pausen und Urlaub.'
    lesson: primer-laws
  - id: aevo
    term: 'AEVO'
    aliases:
      [
        'Ausbilder-Eignungsverordnung',
        'Ausbildereignungsverordnung',
        'Ausbilderschein',
        'AdA',
        'AdA-Schein',
        'Ausbildung der Ausbilder',
      ]
    definition: 'Die Verordnung, die festlegt, was Ausbilder pädagogisch können müssen und wie sie es nachweisen: in der Regel durch eine Prüfung mit schriftlichem und praktischem Teil. Das Zeugnis darüber wird oft Ausbilderschein genannt.'
    lesson: primer-laws
  - id: jugendliche
    term: 'Jugendliche'
    aliases: ['Jugendlicher']
    definition: 'Im Arbeitsschutz alle, die mindestens 15, aber noch keine 18 Jahre alt sind. Jüngere Minderjährige gelten als Kinder.'
    lesson: primer-laws
    linked: false
  - id: handlungsfeld
    term: 'Handlungsfeld'
    aliases: ['Handlungsfelder', 'HF']
    definition: 'Einer der vier Aufgabenbereiche von Ausbildern nach der AEVO: Ausbildung planen, vorbereiten, durchführen und abschließen.'
    lesson: primer-laws
