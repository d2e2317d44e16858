chapter: training-benefits
lessons:
  - id: training-benefits-reasons
    title: 'Warum sich Ausbildung lohnt'
    pages:
      - title: 'Die Stelle bleibt leer'
        blocks:
          - kind: paragraph
            text: 'Seit Monaten sucht dein Betrieb eine Elektronikerin. Niemand bewirbt sich. Du schlägst vor, selbst auszubilden. Dein Chef fragt: „Und was haben wir davon?“ Diese Gründe kannst du ihm nennen:'
          - kind: list
            items:
              - '**Passender Nachwuchs:** Er kennt eure Kunden und Abläufe.'
              - '**Unabhängigkeit:** Ihr müsst seltener am Arbeitsmarkt suchen.'
              - '**Weniger Fehlbesetzungen:** Ihr kennt die Leute seit Jahren.'
              - '**Bindung:** Selbst Ausgebildete bleiben meist länger. Der Personalwechsel, die Fluktuation, sinkt.'
              - '**Mitarbeit:** Auszubildende packen mit an, sind aber noch keine vollen Arbeitskräfte.'
              - '**Image:** Wer ausbildet, gewinnt Ansehen bei Kunden und Bewerbern.'
          - kind: paragraph
            text: 'Mitarbeit und Image nützen schon während der Ausbildung. Alle anderen Vorteile setzen die **Übernahme** voraus, also eine Stelle im Betrieb nach der Prüfung.'
      - title: 'Ausbilden oder einstellen?'
        blocks:
          - kind: paragraph
            text: 'Dein Chef wendet ein: „Eine fertige Fachkraft wäre mir lieber.“ Vergleiche ehrlich, denn beide Wege haben Stärken.'
          - kind: table
            columns: ['', 'Eigener Nachwuchs', 'Fachkraft von außen']
            rows:
              - ['Verfügbar', 'erst nach Jahren', '**schneller**']
              - ['Suche, Einarbeitung', '**entfallen weitgehend**', 'kosten Zeit und Geld']
              - ['Eignung', '**lange beobachtet**', 'schwer einzuschätzen']
              - ['Gehalt', '**passt ins Gehaltsgefüge**', 'oft Aufschlag fürs Abwerben']
              - ['Blick', 'Betriebsblindheit droht', '**frische Ideen**']
          - kind: paragraph
            text: 'Betriebsblindheit heißt: Wer nur einen Betrieb kennt, bemerkt dessen Schwächen kaum noch. Das Gehaltsgefüge ist das Verhältnis der Gehälter zueinander. Verdient die Neue deutlich mehr als die anderen, gibt es Unruhe.'
      - title: 'Auch andere gewinnen'
        blocks:
          - kind: paragraph
            text: 'Ausbildung nützt nicht nur dem Betrieb. In der Prüfung sollst du Vorteile oft der richtigen Seite zuordnen.'
          - kind: table
            columns: ['Wer?', 'Nutzen']
            rows:
              - ['Betrieb', 'Fachkräfte, geringere Fluktuation, guter Ruf']
              - [
                  'Auszubildende',
                  'Vergütung, anerkannter Abschluss, Zugang zur Aufstiegsfortbildung, etwa zum Meister',
                ]
              - [
                  'Gesellschaft',
                  'weniger Jugendarbeitslosigkeit, weniger Ausgaben für Sozialleistungen, mehr Steuern und Beiträge',
                ]
      - title: 'Versprich nicht zu viel'
        legalRefs: ['§ 20 BBiG', '§ 12 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Manche Argumente klingen gut und sind trotzdem falsch. Ausbildung befreit nicht vom Kammerbeitrag. Der Betrieb hat auch keinen Anspruch darauf, dass die Ausgebildeten bleiben.'
          - kind: callout
            tone: trap
            text: 'Das Auswahlrisiko sinkt durch das lange Kennenlernen, nicht durch eine längere Probezeit. Diese Testphase am Anfang dauert in der Ausbildung höchstens vier Monate. Bei Fachkräften sind sechs üblich.'
          - kind: callout
            tone: remember
            text: 'Ausbildung wirkt **langfristig**: Sie bringt passende Fachkräfte, Bindung und Ansehen. Wer schnell jemanden braucht, stellt von außen ein.'
    advanced:
      legalRefs: ['§ 17 Abs. 1 BBiG', '§ 22 Abs. 2 BBiG', '§ 25 Abs. 1 SGB III', '§ 40 Abs. 6 BBiG']
      blocks:
        - kind: table
          columns: ['Motiv', 'Der Betrieb bildet aus, weil …']
          rows:
            - ['Investitionsmotiv', 'er für heutige Kosten später passende Fachkräfte bekommt']
            - ['Produktionsmotiv', 'sich schon die Mitarbeit während der Ausbildung lohnt']
            - ['Screeningmotiv', 'er lange beobachten und dann die Besten behalten will']
            - ['Reputationsmotiv', 'es seinem Ruf nützt']
            - ['Soziale Verantwortung', 'er jungen Menschen eine Chance geben will']
        - kind: paragraph
          text: '**Für Auszubildende:** Die Vergütung steigt mindestens jährlich, unabhängig von der Leistung. Sie sind vom ersten Tag an sozialversichert, auch gegen Arbeitslosigkeit, und zahlen dafür Beiträge. Ist die Probezeit vorbei, braucht der Betrieb für eine Kündigung einen wichtigen Grund: Weitermachen muss unzumutbar sein. Das schützt sie stärker als gewöhnliche Arbeitnehmer.'
        - kind: paragraph
          text: 'Einen allgemeinen gesetzlichen Anspruch auf Weiterbeschäftigung gibt es aber nicht. Das Mindestlohngesetz kennt auch keinen höheren Satz für Fachkräfte.'
        - kind: paragraph
          text: '**Für den Staat:** Ein dualer Platz kostet ihn weniger als ein rein schulischer. Die Betriebe zahlen die Praxis, die Prüfer arbeiten ehrenamtlich. Öffentliche Berufsschulen finanzieren Länder und Schulträger, nicht die Kammern. Ein Schulabschluss ist für die duale Ausbildung nicht vorgeschrieben.'
        - kind: paragraph
          text: 'Welche Plätze entstehen, entscheiden die Betriebe, nicht die Kammern. Auch die Ausbildungsgarantie gibt keinen Anspruch auf einen betrieblichen Platz. Sie bündelt staatliche Förderangebote.'

  - id: training-benefits-costs-and-returns
    title: 'Kosten und Erträge'
    pages:
      - title: 'Was kostet ein Platz?'
        blocks:
          - kind: paragraph
            text: 'Die Buchhalterin legt dir eine Liste hin: „So teuer ist eure Ausbildung!“ Auf der Liste steht alles, was der Betrieb dafür aufwendet. Das sind die **Bruttokosten**. Sie bestehen aus drei Kostenarten.'
          - kind: table
            columns: ['Kostenart', 'Beispiele']
            rows:
              - [
                  'Personalkosten',
                  'Vergütung und Sozialleistungen der Auszubildenden, Gehaltsanteile der Ausbilder',
                ]
              - ['Anlage- und Sachkosten', 'Arbeitsplatz, Lehrwerkstatt, Werkzeug, Übungsmaterial']
              - ['Sonstige Kosten', 'Kammer- und Prüfungsgebühren, externe Lehrgänge, Verwaltung']
          - kind: paragraph
            text: 'Der größte Block sind die Personalkosten der **Auszubildenden**.'
      - title: 'Von brutto zu netto'
        blocks:
          - kind: paragraph
            text: 'Auf der Liste fehlt etwas. Auszubildende erledigen Arbeit, für die der Betrieb sonst jemanden bezahlen müsste: Sie bedienen Kunden, reparieren oder nehmen Ware an. Das sind die **Erträge**. Übungsstücke, Schulungen und Berufsschule bringen keinen Ertrag.'
          - kind: steps
            title: 'Ein Platz, ein Jahr'
            items:
              - label: 'Bruttokosten zusammenzählen'
                text: 'Personal, Sachen und Sonstiges kosten zum Beispiel **26.000 €**.'
              - label: 'Erträge abziehen'
                text: 'Die Mitarbeit während der Ausbildung ist **18.000 €** wert.'
              - label: 'Nettokosten ablesen'
                text: 'Unter dem Strich kostet der Platz **8.000 €**.'
          - kind: paragraph
            text: 'Meist bleiben dem Betrieb Nettokosten. Übernimmt er die Ausgebildeten, spart er später Personalsuche und Einarbeitung. Diese Ersparnis geht **nicht** in die Nettokosten ein.'
      - title: 'Wo der Betrieb sparen darf'
        legalRefs: ['§ 14 BBiG', '§ 37 Abs. 4 BBiG', '§ 19 Abs. 1 Nr. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Lass Auszubildende an echten Aufträgen lernen. Das ist von Anfang an erlaubt, wenn die Aufgabe der Ausbildung dient, und steigert die Erträge. Teure Einrichtungen wie eine Lehrwerkstatt können sich mehrere Betriebe teilen.'
          - kind: paragraph
            text: 'Auf die Auszubildenden abwälzen darf der Betrieb seine Kosten nicht:'
          - kind: list
            items:
              - 'Nötiges Werkzeug und Material stellt er **kostenlos**.'
              - 'Die Abschlussprüfung ist für Auszubildende **gebührenfrei**, egal wie sie ausgeht.'
              - 'Für die Zeit in der Berufsschule zahlt er die **volle Vergütung** weiter. Das Land erstattet sie nicht.'
      - title: 'Und wenn sie danach gehen?'
        legalRefs: ['§ 12 Abs. 1 BBiG', '§ 12 Abs. 2 Nr. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Ohne Anschlussvertrag dürfen Ausgebildete sofort wechseln. Der Betrieb trägt seine Kosten dann trotzdem allein. Der neue Arbeitgeber schuldet ihm nichts. Halte gute Leute deshalb mit einem frühen Übernahmeangebot.'
          - kind: callout
            tone: trap
            text: 'Eine Klausel zur Rückzahlung der Ausbildungskosten ist nichtig, also ungültig. Das gilt auch für eine Bleibepflicht, die zu Beginn vereinbart wird. Für die Zeit danach binden können sich Auszubildende erst in den letzten sechs Monaten.'
          - kind: callout
            tone: remember
            text: '**Bruttokosten minus Erträge ergibt die Nettokosten.** Richtig bezahlt macht sich Ausbildung meist erst durch die Übernahme.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Was der Betrieb durch eine Übernahme spart, heißt **Opportunitätserträge**: Stellenanzeigen, Auswahlverfahren, Einarbeitung und Fehlbesetzungen. Erlöse aus der Arbeit der Auszubildenden gehören nicht dazu, auch keine zufälligen. Fördergeld ist eine echte Einnahme und zählt ebenfalls nicht dazu.'
        - kind: paragraph
          text: 'Das Bundesinstitut für Berufsbildung (BIBB) befragt Betriebe regelmäßig zu ihren Kosten. Im Durchschnitt zeigt sich:'
        - kind: list
          items:
            - 'Rund **drei Fünftel** der Bruttokosten entfallen auf die Auszubildenden, etwa ein Viertel auf das Ausbildungspersonal.'
            - 'Die Erträge decken ungefähr **zwei Drittel** der Bruttokosten.'
            - 'Nennenswerte Erträge gibt es schon im ersten Jahr.'
            - 'Die Bruttokosten sinken mit den Jahren nicht, denn die Vergütung steigt. Die Nettokosten sinken, weil die Erträge stärker wachsen.'
glossary:
  - id: fluktuation
    term: 'Fluktuation'
    aliases: ['Personalwechsel', 'Mitarbeiterfluktuation']
    definition: 'Beschäftigte verlassen den Betrieb, etwa durch Kündigung, und müssen ersetzt werden. Eigene Ausbildung senkt diesen Wechsel meist.'
    lesson: training-benefits-reasons

  - id: betriebsblindheit
    term: 'Betriebsblindheit'
    definition: 'Wer lange nur einen Betrieb kennt, hält dessen Abläufe für selbstverständlich und übersieht Schwächen.'
    lesson: training-benefits-reasons

  - id: investitionsmotiv
    term: 'Investitionsmotiv'
    definition: 'Grund für die Ausbildung: Der Betrieb trägt heute Kosten, um nach der Prüfung passende Fachkräfte zu haben.'
    lesson: training-benefits-reasons

  - id: bruttokosten
    term: 'Bruttokosten'
    aliases: ['Bruttoausbildungskosten']
    definition: 'Alles, was ein Betrieb für die Ausbildung aufwendet: Personalkosten, Anlage- und Sachkosten sowie sonstige Kosten. Erträge sind noch nicht abgezogen.'
    lesson: training-benefits-costs-and-returns

  - id: nettokosten
    term: 'Nettokosten'
    aliases: ['Nettoausbildungskosten']
    definition: 'Was die Ausbildung den Betrieb unter dem Strich kostet: die Bruttokosten abzüglich der Erträge aus der Mitarbeit der Auszubildenden.'
    lesson: training-benefits-costs-and-returns

  - id: opportunitaetsertraege
    term: 'Opportunitätserträge'
    aliases: ['Opportunitätsertrag', 'Opportunitätsnutzen']
    definition: 'Kosten, die ein Betrieb spart, weil er eigene Auszubildende übernimmt, etwa für Stellenanzeigen, Auswahl und Einarbeitung.'
    lesson: training-benefits-costs-and-returns
keyFigures: []
