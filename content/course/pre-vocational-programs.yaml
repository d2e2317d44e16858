chapter: pre-vocational-programs
lessons:
  - id: pre-vocational-programs-basics
    title: 'Noch nicht reif für die Lehre'
    pages:
      - title: 'Geschickt, aber noch nicht so weit'
        blocks:
          - kind: paragraph
            text: 'Dein Praktikant Deniz hat geschickte Hände. Aber er kommt oft zu spät, und einfache Rechnungen überfordern ihn. Eine Ausbildung würde er jetzt kaum schaffen. Bevor du absagst, frag dich: Was genau fehlt?'
          - kind: table
            columns: ['Begriff', 'Worum es geht']
            rows:
              - [
                  'Ausbildungsreife',
                  'Was **jede** Ausbildung verlangt: Lesen, Schreiben, Rechnen, Zuverlässigkeit, Ausdauer',
                ]
              - [
                  'Berufseignung',
                  'Was **ein bestimmter** Beruf verlangt, etwa Farbensehen, Höhentauglichkeit oder robuste Gesundheit',
                ]
              - [
                  'Vermittelbarkeit',
                  'Ob äußere Hürden bestehen: zu wenige Plätze, verlangte Zeugnisse, schlechte Verkehrsanbindung',
                ]
          - kind: paragraph
            text: 'Zur Ausbildungsreife gehört auch, die eigenen Stärken und Interessen zu kennen. Fachkenntnisse, ein bestimmter Schulabschluss oder Volljährigkeit gehören nicht dazu.'
      - title: 'Eine Brücke in die Ausbildung'
        legalRefs: ['§ 1 Abs. 2 BBiG', '§ 68 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Reife kann wachsen. Dafür gibt es die **Berufsausbildungsvorbereitung**. Sie vermittelt Grundlagen und **führt an eine Ausbildung in einem anerkannten Beruf heran**. Ein Berufsabschluss oder ein Helferjob ist nicht ihr Ziel.'
          - kind: paragraph
            text: 'Sie richtet sich an **lernbeeinträchtigte oder sozial benachteiligte** Menschen, die eine Ausbildung **noch nicht** schaffen würden. Gründe können eine Lernschwäche oder sehr schwierige Lebensumstände sein.'
          - kind: callout
            tone: trap
            text: 'Nicht gemeint ist, wer ausbildungsreif ist und nur auf einen Platz wartet. Auch wer schon in Ausbildung ist, gehört nicht zur Zielgruppe.'
      - title: 'So muss sie aussehen'
        legalRefs: ['§ 68 Abs. 1 BBiG', '§ 69 BBiG']
        blocks:
          - kind: list
            items:
              - 'Inhalt, Art, Ziel und Dauer müssen **zu den Teilnehmenden passen**. Ein festes Pensum gibt es nicht.'
              - 'Eine umfassende **sozialpädagogische Betreuung** ist Pflicht, also Hilfe im Alltag und bei persönlichen Problemen.'
              - 'Der Anbieter, etwa dein Betrieb, **bescheinigt** das Gelernte selbst.'
          - kind: paragraph
            text: 'Einen Schulabschluss oder einen Ausbildungsplatz musst du nicht bieten.'
          - kind: paragraph
            text: 'Den Stoff kannst du in **Qualifizierungsbausteine** gliedern. Das sind abgegrenzte Lerneinheiten aus anerkannten Ausbildungsberufen, kein Schulstoff. Eine Kammerprüfung gibt es dafür nicht, auch keine Pflicht zur Anrechnung auf die Ausbildung.'
      - title: 'Und Deniz?'
        blocks:
          - kind: callout
            tone: example
            text: 'Deniz übt bei euch den Baustein „Waren annehmen“ aus dem Beruf Fachlagerist. Beim Zählen der Lieferungen lernt er nebenbei rechnen. Eine Sozialpädagogin arbeitet mit ihm an seiner Pünktlichkeit. Im nächsten Sommer beginnt er seine Ausbildung.'
          - kind: callout
            tone: remember
            text: 'Die Vorbereitung liegt **vor** der Ausbildung. Sie hilft **lernbeeinträchtigten oder sozial benachteiligten** Menschen und wird **sozialpädagogisch** begleitet.'

  - id: pre-vocational-programs-offers
    title: 'EQ, BvB und BVJ'
    pages:
      - title: 'Drei Wege, drei Orte'
        legalRefs: ['§ 54a SGB III', '§ 51 SGB III', '§ 3 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Es ist Oktober, und dein Ausbildungsplatz ist noch frei. Die Berufsberaterin ruft an: „Ich hätte zwei Bewerber, einen aus dem BVJ und einen aus der BvB. Wie wäre es mit einer EQ?“ Hinter den Kürzeln stecken drei Wege in die Ausbildung.'
          - kind: table
            columns: ['Kürzel', 'Was und wo?']
            rows:
              - ['**EQ**', 'Einstiegsqualifizierung: in einem **Betrieb**']
              - ['**BvB**', 'Berufsvorbereitende Bildungsmaßnahme: bei einem **Bildungsträger**']
              - ['**BVJ**', 'Berufsvorbereitungsjahr: an einer beruflichen **Schule**']
          - kind: paragraph
            text: 'Alle drei liegen vor der Ausbildung und führen zu keinem Berufsabschluss. Eine Umschulung ist etwas anderes: Mit ihr wechselt man den Beruf.'
      - title: 'Die Einstiegsqualifizierung'
        legalRefs: ['§ 54a SGB III', '§ 26 BBiG', '§ 8 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die EQ ist ein Langzeitpraktikum von **4 bis 12 Monaten** in einem bestimmten Beruf. Sie passt etwa für Ausbildungsuchende, die noch nicht ganz ausbildungsreif sind. In Teilzeit umfasst sie mindestens **20 Wochenstunden**.'
          - kind: paragraph
            text: 'Du erlebst mögliche Azubis lange im Alltag. So entdeckst du Talente, die sonst am Zeugnis scheitern würden.'
          - kind: callout
            tone: trap
            text: 'Nach der EQ ist keine Seite zu einer Ausbildung verpflichtet. Eine spätere Lehre wird auch nicht automatisch kürzer. Das müssten beide gemeinsam beantragen.'
      - title: 'So läuft eine EQ ab'
        legalRefs:
          ['§ 54a SGB III', '§ 26 BBiG', '§ 14 Abs. 1 Nr. 3 BBiG', '§ 12 Abs. 2 Nr. 1 BBiG']
        blocks:
          - kind: timeline
            items:
              - label: 'Vor dem Start'
                text: 'Ihr schließt einen EQ-Vertrag, keinen Arbeits- oder Ausbildungsvertrag. Ihr zeigt ihn der Kammer an, meldet ihn also dort.'
              - label: 'Jeden Monat'
                text: 'Der **Betrieb** zahlt die Vergütung. Einen Zuschuss kann die **Agentur für Arbeit** geben, nicht die Kammer.'
              - label: 'Am Ende'
                text: 'Der Betrieb bescheinigt das Gelernte. Die **Kammer** erteilt ein Zertifikat, ohne Prüfung.'
          - kind: paragraph
            text: 'Die Teilnehmenden zahlen nichts, auch nicht für Werkzeug.'
      - title: 'BvB und BVJ'
        legalRefs: ['§ 51 SGB III', '§ 3 Abs. 1 BBiG', '§ 7 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die **BvB** ist ein Angebot der Agentur für Arbeit. Junge Menschen erproben mehrere Berufsfelder und können sich auf den **Hauptschulabschluss** vorbereiten.'
          - kind: paragraph
            text: 'Das **BVJ** ist Schule. Name, Inhalt und Dauer regelt das **Bundesland**; BBiG und Kammeraufsicht gelten dort nicht. Anrechnen musst du das Jahr nicht: Ihr dürft danach die volle Ausbildungsdauer vereinbaren.'
          - kind: callout
            tone: remember
            text: '**EQ** im Betrieb, **BvB** beim Bildungsträger, **BVJ** in der Schule. Die EQ dauert **4 bis 12 Monate**.'
    advanced:
      legalRefs: ['§ 48a SGB III', '§ 75a SGB III']
      blocks:
        - kind: paragraph
          text: 'Die Agentur für Arbeit fördert zwei weitere Angebote. Auf einen Schulabschluss bereiten beide nicht vor:'
        - kind: list
          items:
            - 'Das **Berufsorientierungspraktikum** dauert wenige Wochen und hilft bei der Berufswahl.'
            - 'In der **Vorphase der Assistierten Ausbildung** hilft ein Bildungsträger bei der Suche nach einem Ausbildungsbetrieb.'
glossary:
  - id: ausbildungsreife
    term: 'Ausbildungsreife'
    aliases: ['ausbildungsreif']
    definition: 'Die Grundlagen, die jede Ausbildung voraussetzt: schulische Basiskenntnisse, verlässliches Arbeits- und Sozialverhalten und das Wissen um eigene Stärken und Interessen.'
    lesson: pre-vocational-programs-basics
  - id: berufsausbildungsvorbereitung
    term: 'Berufsausbildungsvorbereitung'
    aliases: ['Berufsvorbereitung', 'Ausbildungsvorbereitung']
    definition: 'Teil der Berufsbildung, der lernbeeinträchtigte oder sozial benachteiligte Menschen mit sozialpädagogischer Betreuung an eine anerkannte Ausbildung heranführt.'
    lesson: pre-vocational-programs-basics
  - id: qualifizierungsbaustein
    term: 'Qualifizierungsbaustein'
    definition: 'Inhaltlich und zeitlich abgegrenzte Lerneinheit der Berufsausbildungsvorbereitung, die aus einem anerkannten Ausbildungsberuf entwickelt wird.'
    lesson: pre-vocational-programs-basics
  - id: einstiegsqualifizierung
    term: 'Einstiegsqualifizierung'
    aliases: ['EQ', 'EQJ', 'Langzeitpraktikum']
    definition: 'Vergütetes betriebliches Praktikum von vier bis zwölf Monaten als Brücke in die Ausbildung. Die Agentur für Arbeit kann es bezuschussen.'
    lesson: pre-vocational-programs-offers
  - id: berufsvorbereitende-bildungsmassnahme
    term: 'Berufsvorbereitende Bildungsmaßnahme'
    aliases: ['BvB']
    definition: 'Angebot der Agentur für Arbeit bei einem Bildungsträger. Junge Menschen erproben Berufsfelder und können sich auf den Hauptschulabschluss vorbereiten.'
    lesson: pre-vocational-programs-offers
  - id: berufsvorbereitungsjahr
    term: 'Berufsvorbereitungsjahr'
    aliases: ['BVJ']
    definition: 'Bildungsgang beruflicher Schulen für Jugendliche ohne Ausbildungsplatz. Name, Inhalt und Dauer regelt das Bundesland.'
    lesson: pre-vocational-programs-offers
keyFigures:
  - id: entry-qualification-length
    group: deadlines
    label: 'Dauer der Einstiegsqualifizierung'
    question: 'Für welche Dauer kann eine Einstiegsqualifizierung gefördert werden?'
    answer: '4 bis 12 Monate'
    note: 'Ältere Bücher nennen noch sechs Monate als Untergrenze.'
    legalRef: '§ 54a Abs. 2 SGB III'
    lesson: pre-vocational-programs-offers
  - id: entry-qualification-part-time
    group: working-time
    label: 'Einstiegsqualifizierung in Teilzeit'
    question: 'Wie viele Wochenstunden muss eine geförderte Einstiegsqualifizierung mindestens umfassen?'
    answer: 'Mindestens 20 Wochenstunden'
    legalRef: '§ 54a Abs. 2 SGB III'
    lesson: pre-vocational-programs-offers
