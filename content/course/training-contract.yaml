chapter: training-contract
lessons:
  - id: training-contract-conclusion
    title: 'Den Vertrag schließen'
    pages:
      - title: 'Ein Ja genügt'
        legalRefs: ['§ 10 Abs. 1 BBiG', '§ 10 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Chef bietet Jonas nach dem Praktikum einen Ausbildungsplatz an und nennt alle Bedingungen. Jonas strahlt und sagt Ja. Damit ist der Vertrag geschlossen. **Angebot und Annahme** genügen, auch mündlich. Eine Unterschrift oder die Eintragung bei der Kammer ist dafür nicht nötig.'
          - kind: paragraph
            text: 'Vertragspartner sind der **Ausbildende**, also der Inhaber oder zum Beispiel die GmbH, und der **Auszubildende**. Geschäftsführer und Ausbilder handeln nur für den Betrieb. Kammer und Berufsschule sind keine Vertragspartner.'
      - title: 'Wenn jemand noch nicht 18 ist'
        legalRefs: ['§ 107 BGB', '§ 1629 Abs. 1 BGB']
        blocks:
          - kind: paragraph
            text: 'Wäre Jonas erst 17, reichte sein Ja nicht. Minderjährige brauchen die Zustimmung ihrer **gesetzlichen Vertreter**. Bei gemeinsamem Sorgerecht sind das **beide Eltern**. Hat ein Elternteil die Sorge allein, genügt dessen Zustimmung. Das Jugendamt muss nicht zusätzlich gefragt werden.'
          - kind: callout
            tone: trap
            text: 'Die Eltern stimmen zu, werden aber nicht selbst Vertragspartner. Rechte und Pflichten hat ihr Kind.'
      - title: 'Den Inhalt festhalten'
        legalRefs: ['§ 11 Abs. 1 BBiG', '§ 11 Abs. 2 BBiG', '§ 126b BGB']
        blocks:
          - kind: paragraph
            text: 'Damit es später keinen Streit gibt, muss der **Ausbildende** den Inhalt festhalten. Dieser Text heißt Vertragsabfassung. Vorgeschrieben ist die **Textform**: ein lesbarer, dauerhaft gespeicherter Text mit Absender, etwa auf Papier oder als PDF. Unterschrift oder Signatur braucht er nicht.'
          - kind: steps
            items:
              - label: 'Abfassen'
                text: 'Unverzüglich nach der Einigung, also ohne schuldhaftes Zögern, **spätestens vor Beginn** der Ausbildung'
              - label: 'Weitergeben'
                text: 'An den Auszubildenden und bei Minderjährigen auch an die gesetzlichen Vertreter'
              - label: 'Empfang nachweisen'
                text: 'Etwa mit einer Quittung oder Antwortmail'
              - label: 'Aufbewahren'
                text: 'Text und Nachweis **3 Jahre**, gerechnet ab dem Ende des Jahres, in dem die Ausbildung endet'
      - title: 'Was hineingehört'
        legalRefs: ['§ 11 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['Frage', 'Pflichtangaben']
            rows:
              - [
                  'Wer?',
                  'Namen und Anschriften der Vertragspartner, bei Minderjährigen auch der gesetzlichen Vertreter',
                ]
              - ['Was?', 'Beruf, Art und Ziel, sachliche und zeitliche Gliederung']
              - ['Wo?', 'Ausbildungsstätte und Maßnahmen außerhalb']
              - ['Wie lange?', 'Beginn und Dauer, Probezeit, **tägliche** Ausbildungszeit, Urlaub']
              - [
                  'Wie viel?',
                  'Zahlung, Höhe und Bestandteile der Vergütung; Bezahlung oder Ausgleich von Überstunden',
                ]
              - [
                  'Welche Regeln?',
                  'Kündigungsvoraussetzungen; Hinweis auf Tarifverträge, Betriebs- oder Dienstvereinbarungen',
                ]
              - [
                  'Welcher Nachweis?',
                  'Ob der Ausbildungsnachweis, das Berichtsheft, schriftlich oder elektronisch geführt wird',
                ]
          - kind: callout
            tone: trap
            text: 'Keine Pflichtangaben sind Ausbilder, Berufsschule, Prüfungstermine, Krankenkasse, Regeln zur Krankmeldung und die Übernahme.'
          - kind: callout
            tone: remember
            text: 'Der Vertrag gilt schon mündlich. Trotzdem muss der Betrieb ihn vor dem Start in Textform festhalten.'
    advanced:
      legalRefs: ['§ 108 Abs. 1 BGB', '§ 108 Abs. 3 BGB', '§ 11 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Es zählt das Alter beim Vertragsschluss. Fehlt die Einwilligung der Eltern, ist der Vertrag **schwebend unwirksam**: Er gilt erst, wenn er genehmigt wird. Am 18. Geburtstag wird er nicht von selbst wirksam. Ab dann genehmigt der junge Mensch anstelle der Eltern.'
        - kind: paragraph
          text: 'Eine elektronische Vertragsabfassung müssen die Empfänger **speichern und ausdrucken** können. Eine reine Bildschirmansicht oder eine mündliche Erläuterung reicht nicht. Deine gesendete E-Mail belegt nur den Versand, nicht den Empfang.'

  - id: training-contract-void-clauses
    title: 'Was nicht im Vertrag stehen darf'
    pages:
      - title: 'Zehn Euro fürs Schwänzen?'
        legalRefs: ['§ 12 Abs. 2 BBiG', '§ 25 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin ärgert sich über Fehltage in der Berufsschule. „Ab jetzt schreiben wir in jeden Vertrag: Schwänzen kostet zehn Euro.“ Davon rätst du ab. Die Klausel wäre **nichtig**, also von Anfang an unwirksam.'
          - kind: paragraph
            text: 'Wer einen Platz sucht, stimmt fast allem zu. Deshalb schützt das BBiG auch Volljährige, die einverstanden sind. Selbst die Kammer kann eine nichtige Klausel nicht genehmigen. Der **übrige Vertrag bleibt gültig**, sonst wäre der Ausbildungsplatz verloren.'
      - title: 'Vier Verbote rund ums Geld'
        legalRefs: ['§ 12 Abs. 2 BBiG', '§ 11 Abs. 1 BBiG', '§ 13 BBiG']
        blocks:
          - kind: matrix
            items:
              - label: 'Lehrgeld'
                text: 'Auszubildende sollen für ihre Ausbildung bezahlen.'
              - label: 'Vertragsstrafe'
                text: 'Ein Verstoß oder der Nichtantritt soll einen festen Betrag kosten.'
              - label: 'Haftungsausschluss'
                text: 'Schadensersatz wird ausgeschlossen oder nach oben begrenzt.'
              - label: 'Schadenspauschale'
                text: 'Für einen Schaden wird vorab eine feste Summe bestimmt.'
          - kind: paragraph
            text: 'Das gilt auch bei kleinen Beträgen. Erlaubt ist dagegen, was das Gesetz selbst vorsieht: die Schweigepflicht über Geschäftsgeheimnisse, auswärtige Lehrgänge auf Kosten des Betriebs oder ein elektronischer Ausbildungsnachweis.'
      - title: 'Keine frühe Bindung'
        legalRefs: ['§ 12 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Nach dem Abschluss sollen junge Fachkräfte frei wählen, wo sie arbeiten. Ein Verbot, später zur Konkurrenz zu gehen (Wettbewerbsverbot), ist deshalb nichtig. Für die Pflicht zum Bleiben kommt es auf den Zeitpunkt an.'
          - kind: timeline
            items:
              - label: 'Beim Vertragsschluss'
                text: 'Eine Pflicht, nach der Prüfung zu bleiben, ist nichtig.'
              - label: 'Bis zum letzten Halbjahr'
                text: 'Auch nach der Probezeit können sich Auszubildende noch nicht binden.'
              - label: 'In den letzten 6 Monaten'
                text: 'Jetzt dürfen sie sich zu einem anschließenden Arbeitsverhältnis verpflichten.'
          - kind: callout
            tone: example
            text: 'Aylins Ausbildung endet am 31. Juli. Verspricht sie im November davor zu bleiben, bindet sie das nicht. Ein Arbeitsvertrag aus dem März gilt.'
      - title: 'Besser geht immer'
        legalRefs: ['§ 25 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Schutzregeln des BBiG sind eine Untergrenze. Dein Betrieb darf mehr bieten, etwa einen zweiten freien Tag vor der Prüfung. Eine Abweichung **zum Nachteil** der Auszubildenden ist nichtig. Sie lässt sich auch nicht mit einem Vorteil an anderer Stelle erkaufen.'
          - kind: callout
            tone: remember
            text: 'Kein Lehrgeld, keine Strafen, keine Pauschalen, keine frühe Bindung. Die Klausel fällt weg, der Vertrag bleibt.'
    advanced:
      legalRefs:
        [
          '§ 12 BBiG',
          '§ 15 Abs. 1 BBiG',
          '§ 18 Abs. 2 BBiG',
          '§ 20 BBiG',
          '§ 22 BBiG',
          '§ 23 Abs. 1 BBiG',
          '§ 25 BBiG',
          '§ 5 Abs. 1 EntgFG',
        ]
      blocks:
        - kind: table
          columns: ['Nichtig', 'Möglich']
          rows:
            - [
                'Anteil an vorgeschriebenen Lehrgängen; Rückzahlung von Ausbildungskosten bei Abbruch',
                'Eigene Kosten für Schulweg, Wohnheim der Berufsschule und private Vorhaben',
              ]
            - [
                'Feste Summe je Schaden',
                'Ersatz des echten Schadens, etwa bei Vorsatz oder verschuldeter Auflösung nach der Probezeit',
              ]
            - [
                'Frühe Bleibepflicht, auch kurz oder gegenseitig; bezahltes Wettbewerbsverbot',
                'Einseitige Übernahmezusage des Betriebs zu jeder Zeit',
              ]
            - [
                'Ordentliche Kündigung (mit Frist, ohne wichtigen Grund) durch den Betrieb nach der Probezeit',
                'Weniger als die gesetzlichen vier Wochen Frist, wenn Auszubildende den Beruf aufgeben',
              ]
            - [
                'Mehr als vier Monate Probezeit',
                'Eine Kündigungsfrist allein für den Betrieb in der Probezeit',
              ]
            - [
                'Zahlung erst im Folgemonat; Geld statt des freien Tages vor der Prüfung',
                'Ärztliche Feststellung ab dem ersten Krankheitstag',
              ]
        - kind: paragraph
          text: 'Eine nichtige Bleibepflicht lebt im letzten Halbjahr nicht von selbst auf. Sie müsste neu vereinbart werden.'

  - id: training-contract-registration
    title: 'Die Eintragung bei der Kammer'
    pages:
      - title: 'Noch nicht abheften'
        legalRefs: ['§ 34 Abs. 1 BBiG', '§ 36 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Es ist Februar, der Vertrag mit Samira steht, und im September geht es los. Dein Kollege will ihn bis dahin abheften. Doch ein Schritt fehlt noch.'
          - kind: paragraph
            text: 'Die **zuständige Stelle**, meist IHK oder Handwerkskammer, führt das Verzeichnis der Berufsausbildungsverhältnisse. Im Handwerk heißt es Lehrlingsrolle. So weiß die Kammer, wer wo ausbildet, und kann beraten und überwachen.'
          - kind: paragraph
            text: 'Der **Ausbildende** beantragt die Eintragung **unverzüglich nach dem Vertragsschluss**. Er darf weder den Start noch die Probezeit abwarten. Auszubildende zahlen keine Gebühr.'
      - title: 'Der Weg ins Verzeichnis'
        legalRefs: ['§ 11 BBiG', '§ 36 Abs. 1 BBiG', '§ 35 Abs. 1 BBiG']
        blocks:
          - kind: steps
            items:
              - label: 'Einigen'
                text: 'Beide Seiten schließen den Vertrag.'
              - label: 'Abfassen'
                text: 'Der Betrieb hält den Inhalt fest.'
              - label: 'Weitergeben'
                text: 'Die Auszubildenden erhalten ihr Exemplar.'
              - label: 'Beantragen'
                text: 'Der Betrieb reicht Kopien von **Vertragsabfassung** und **Empfangsnachweis** ein. Dazu gehört die **sachliche und zeitliche Gliederung**, wenn die Kammer sie noch nicht hat.'
              - label: 'Prüfen'
                text: 'Die Kammer kontrolliert die Voraussetzungen.'
              - label: 'Eintragen'
                text: 'Stimmt alles, nimmt sie den Vertrag auf.'
          - kind: paragraph
            text: 'Bewerbung und Führungszeugnis der Auszubildenden verlangt das BBiG nicht, bei Volljährigen auch keine Erklärung der Eltern.'
      - title: 'Was die Kammer prüft'
        legalRefs: ['§ 35 Abs. 1 BBiG', '§ 35 Abs. 2 BBiG']
        blocks:
          - kind: table
            columns: ['Prüfpunkt', 'Voraussetzung']
            rows:
              - ['Vertrag', 'Er entspricht dem BBiG und der Ausbildungsordnung.']
              - ['Eignung', 'Ausbildungsstätte und Ausbildungspersonal sind geeignet.']
              - [
                  'Nur unter 18',
                  'Die Bescheinigung über die ärztliche **Erstuntersuchung** wird vorgelegt.',
                ]
          - kind: paragraph
            text: 'Wird ein Mangel nicht behoben, lehnt die Kammer die Eintragung ab oder löscht sie.'
          - kind: callout
            tone: trap
            text: 'Schulabschluss, Noten und die Chance auf Übernahme sind keine Voraussetzungen. Du brauchst auch keine Genehmigung der Gewerbeaufsicht und kein Gutachten der Agentur für Arbeit.'
      - title: 'Wenn sich etwas ändert'
        legalRefs: ['§ 11 Abs. 3 BBiG', '§ 36 Abs. 1 BBiG', '§ 20 BBiG']
        blocks:
          - kind: paragraph
            text: 'Auch **wesentliche Änderungen** hältst du fest und lässt sie eintragen, etwa einen anderen Beruf oder Teilzeit. Urlaubstermine, geplante Abteilungswechsel oder ein neues Konto meldest du nicht.'
          - kind: paragraph
            text: 'Setzt jemand seine Ausbildung bei einem anderen Ausbildenden fort, entsteht ein neuer Vertrag. Er braucht wieder eine Probezeit und einen eigenen Antrag.'
          - kind: callout
            tone: remember
            text: 'Der Betrieb beantragt die Eintragung sofort. Die Kammer prüft Vertrag, Eignung und bei Jugendlichen die Erstuntersuchung.'
    advanced:
      legalRefs: ['§ 20 BBiG', '§ 35 Abs. 1 BBiG', '§ 101 Abs. 1 Nr. 9 BBiG', '§ 101 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Zwei Fehler verhindern die Eintragung häufig: Die Probezeit liegt nicht zwischen **einem und vier Monaten**. Oder der Betrieb setzt nach eigenem Wunsch eine längere Dauer an als die Ausbildungsordnung.'
        - kind: paragraph
          text: 'Ein verspäteter Antrag kann nach dem BBiG bis zu 1.000 € Bußgeld kosten.'

  - id: training-contract-part-time-and-credit
    title: 'Teilzeit und Anrechnung'
    pages:
      - title: 'Zwei besondere Wünsche'
        legalRefs: ['§ 7a Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Auf deinem Tisch liegen zwei Bewerbungen. Marek trainiert nachmittags für den Leistungssport und kann nicht acht Stunden bleiben. Ida war schon ein Jahr auf der Berufsfachschule und will nicht von vorn anfangen. Für beide hat das BBiG eine Lösung.'
          - kind: paragraph
            text: 'Marek kann in **Teilzeit** lernen. Das steht **allen Auszubildenden** offen, ein besonderer Grund ist nicht nötig. Beide Seiten müssen es aber vereinbaren, für die ganze Ausbildung oder einen Abschnitt.'
      - title: 'So funktioniert Teilzeit'
        legalRefs: ['§ 7a Abs. 1 BBiG', '§ 7a Abs. 2 BBiG', '§ 17 Abs. 5 BBiG', '§ 20 BBiG']
        blocks:
          - kind: list
            items:
              - 'Die tägliche oder wöchentliche Zeit sinkt um **höchstens 50 %**.'
              - 'Die Ausbildung **dauert entsprechend länger**, höchstens das **Eineinhalbfache** der regulären Dauer.'
              - 'Die Vergütung darf im selben Verhältnis sinken wie die Stunden.'
              - 'Inhalte, Prüfung und die Höchstdauer der Probezeit von vier Monaten bleiben gleich.'
          - kind: callout
            tone: example
            text: 'Marek lernt sechs statt acht Stunden am Tag, also drei Viertel der Zeit. Aus 36 Monaten werden dadurch 48. Die Obergrenze von 54 Monaten ist eingehalten.'
      - title: 'So funktioniert die Anrechnung'
        legalRefs: ['§ 7 Abs. 1 BBiG', '§ 7 Abs. 2 BBiG', '§ 7 Abs. 3 BBiG', '§ 7 Abs. 4 BBiG']
        blocks:
          - kind: paragraph
            text: 'Idas berufliche Vorbildung kann angerechnet werden. Die Zeit gilt dann als **schon zurückgelegt**. Wochenstunden, Probezeit und Prüfung ändern sich nicht.'
          - kind: steps
            items:
              - label: 'Grundlage klären'
                text: 'Eine Verordnung des Landes bestimmt, was höchstens anrechenbar ist. Fehlt sie, entscheidet die Kammer im Einzelfall.'
              - label: 'Umfang wählen'
                text: 'Möglich sind Schritte von **6 Monaten**, auch unterhalb der Höchstgrenze.'
              - label: 'Gemeinsam beantragen'
                text: 'Ida und der Betrieb stellen den Antrag **zusammen bei der Kammer**. Ohne Antrag geht es nie. Berufsschule und Schulbehörde entscheiden nicht mit.'
      - title: 'Nicht verwechseln'
        legalRefs: ['§ 7 Abs. 1 BBiG', '§ 7a Abs. 2 BBiG', '§ 8 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Daneben gibt es die Verkürzung. Bei ihr lernt jemand den ganzen Stoff in weniger Zeit.'
          - kind: table
            columns: ['Weg', 'Anlass', 'Wirkung']
            rows:
              - ['Teilzeit', 'Wunsch beider Seiten', 'Weniger Stunden, mehr Monate']
              - ['Anrechnung', 'Berufliche Vorbildung', 'Ein Teil gilt als erledigt']
              - ['Verkürzung', 'Etwa Abitur oder gute Leistungen', 'Alles in weniger Monaten']
          - kind: callout
            tone: remember
            text: 'Teilzeit: höchstens die Hälfte weniger, höchstens die Hälfte länger. Anrechnung: gemeinsamer Antrag, ganze Halbjahre.'
    advanced:
      legalRefs: ['§ 7a BBiG', '§ 7 Abs. 1 BBiG', '§ 8 Abs. 1 BBiG']
      blocks:
        - kind: list
          items:
            - 'Der Betrieb darf den Teilzeitwunsch eines Bewerbers ohne betrieblichen Grund ablehnen. Die Kammer kann Teilzeit nicht anordnen.'
            - 'Die 50 % gelten in jedem Abschnitt, nicht nur im Durchschnitt. Eine Mindestkürzung gibt es nicht.'
            - 'Der Berufsschulunterricht sinkt nicht von selbst mit.'
            - 'Teilzeit lässt sich mit einer Verkürzung verbinden.'
            - 'Auf Verlangen der Auszubildenden läuft die Teilzeitausbildung bis zur nächsten Abschlussprüfung, auch über die Höchstdauer hinaus.'
        - kind: paragraph
          text: 'Anrechenbar sind Bildungsgänge berufsbildender Schulen, etwa ein Berufsgrundbildungsjahr, und die Ausbildung in einer sonstigen Einrichtung, etwa der Jugendhilfe. Abitur, Studium und Berufserfahrung können dagegen eine Verkürzung begründen.'
glossary:
  - id: berufsausbildungsvertrag
    term: 'Berufsausbildungsvertrag'
    aliases: ['Ausbildungsvertrag', 'Lehrvertrag']
    definition: 'Vereinbarung zwischen Ausbildenden und Auszubildenden über eine Berufsausbildung. Sie kommt auch mündlich zustande; ihr wesentlicher Inhalt ist in Textform festzuhalten.'
    lesson: training-contract-conclusion
    linked: false
  - id: vertragsabfassung
    term: 'Vertragsabfassung'
    aliases: ['Vertragsniederschrift']
    definition: 'Der Text mit dem wesentlichen Inhalt des Ausbildungsvertrags. Ausbildende erstellen ihn unverzüglich nach der Einigung, spätestens vor Beginn der Ausbildung.'
    lesson: training-contract-conclusion
  - id: textform
    term: 'Textform'
    definition: 'Lesbare Erklärung auf einem dauerhaften Datenträger, die den Erklärenden nennt, etwa eine E-Mail oder ein PDF. Eine Unterschrift ist nicht nötig.'
    lesson: training-contract-conclusion
  - id: gesetzliche-vertreter
    term: 'Gesetzliche Vertreter'
    aliases: ['Gesetzlicher Vertreter', 'Sorgeberechtigte']
    definition: 'Personen, die rechtlich für Minderjährige handeln, meist beide Eltern gemeinsam. Sie müssen dem Ausbildungsvertrag zustimmen.'
    lesson: training-contract-conclusion
  - id: nichtige-vereinbarung
    term: 'Nichtige Vereinbarung'
    aliases: ['Nichtige Vereinbarungen', 'Nichtige Klausel']
    definition: 'Abrede, die von Anfang an unwirksam ist, im Ausbildungsvertrag etwa ein Lehrgeld. Der übrige Vertrag bleibt gültig.'
    lesson: training-contract-void-clauses
  - id: vertragsstrafe
    term: 'Vertragsstrafe'
    aliases: ['Konventionalstrafe']
    definition: 'Vorab vereinbarte Geldzahlung für den Fall eines Verstoßes. Im Ausbildungsvertrag ist sie nichtig.'
    lesson: training-contract-void-clauses
  - id: bleibeklausel
    term: 'Bleibeklausel'
    aliases: ['Weiterarbeitsklausel', 'Bleibepflicht']
    definition: 'Verpflichtung von Auszubildenden, nach dem Abschluss im Betrieb zu arbeiten. Sie lässt sich erst in den letzten sechs Monaten der Ausbildung wirksam vereinbaren.'
    lesson: training-contract-void-clauses
  - id: verzeichnis-der-berufsausbildungsverhaeltnisse
    term: 'Verzeichnis der Berufsausbildungsverhältnisse'
    aliases: ['Lehrlingsrolle', 'Ausbildungsverzeichnis']
    definition: 'Register der zuständigen Stelle, in das sie Ausbildungsverträge und deren wesentliche Änderungen nach einer Prüfung einträgt.'
    lesson: training-contract-registration
  - id: empfangsnachweis
    term: 'Empfangsnachweis'
    aliases: ['Empfangsbestätigung']
    definition: 'Beleg dafür, dass Auszubildende und gesetzliche Vertreter die Vertragsabfassung erhalten haben. Eine Kopie gehört zum Eintragungsantrag.'
    lesson: training-contract-registration
  - id: teilzeitberufsausbildung
    term: 'Teilzeitberufsausbildung'
    aliases: ['Teilzeitausbildung']
    definition: 'Ausbildung, bei der die tägliche oder wöchentliche Zeit nach Vereinbarung um höchstens die Hälfte sinkt. Die Gesamtdauer verlängert sich dadurch.'
    lesson: training-contract-part-time-and-credit
  - id: anrechnung-beruflicher-vorbildung
    term: 'Anrechnung beruflicher Vorbildung'
    aliases: ['Anrechnung der Berufsfachschule']
    definition: 'Ein früherer beruflicher Bildungsgang zählt auf gemeinsamen Antrag als schon zurückgelegte Ausbildungszeit, in Schritten von sechs Monaten.'
    lesson: training-contract-part-time-and-credit
keyFigures:
  - id: contract-text-deadline
    group: deadlines
    label: 'Vertrag in Textform abfassen'
    question: 'Bis wann muss der Inhalt des Ausbildungsvertrags spätestens in Textform vorliegen?'
    answer: 'Vor Beginn der Ausbildung'
    note: 'Abzufassen ist er schon unverzüglich nach dem Vertragsschluss.'
    legalRef: '§ 11 Abs. 1 BBiG'
    lesson: training-contract-conclusion
  - id: contract-retention-period
    group: deadlines
    label: 'Vertragsabfassung aufbewahren'
    question: 'Wie lange muss der Betrieb Vertragsabfassung und Empfangsnachweis aufbewahren?'
    answer: '3 Jahre'
    note: 'Gerechnet ab dem Ende des Jahres, in dem die Ausbildung endet.'
    legalRef: '§ 11 Abs. 2 BBiG'
    lesson: training-contract-conclusion
  - id: stay-agreement-period
    group: deadlines
    label: 'Weiterarbeit nach der Ausbildung vereinbaren'
    question: 'Wann können sich Auszubildende verpflichten, nach der Ausbildung im Betrieb zu bleiben?'
    answer: 'In den letzten 6 Monaten'
    legalRef: '§ 12 Abs. 1 BBiG'
    lesson: training-contract-void-clauses
  - id: contract-registration-deadline
    group: deadlines
    label: 'Eintragung des Vertrags beantragen'
    question: 'Wann muss der Betrieb nach dem Vertragsschluss die Eintragung beantragen?'
    answer: 'Unverzüglich'
    legalRef: '§ 36 Abs. 1 BBiG'
    lesson: training-contract-registration
  - id: part-time-maximum-reduction
    group: working-time
    label: 'Kürzung der Ausbildungszeit in Teilzeit'
    question: 'Um wie viel darf die tägliche oder wöchentliche Ausbildungszeit in Teilzeit sinken?'
    answer: 'Höchstens 50 %'
    legalRef: '§ 7a Abs. 1 BBiG'
    lesson: training-contract-part-time-and-credit
  - id: part-time-maximum-duration
    group: deadlines
    label: 'Höchstdauer der Teilzeitausbildung'
    question: 'Auf welche Dauer verlängert sich eine Ausbildung durch Teilzeit höchstens?'
    answer: 'Das 1,5-Fache der Regeldauer'
    note: 'Auf Verlangen der Auszubildenden läuft sie bis zur nächsten Abschlussprüfung weiter.'
    legalRef: '§ 7a Abs. 2 BBiG'
    lesson: training-contract-part-time-and-credit
  - id: prior-learning-credit-step
    group: deadlines
    label: 'Anrechnung beruflicher Vorbildung'
    question: 'In welchen Schritten wird berufliche Vorbildung auf die Ausbildungsdauer angerechnet?'
    answer: 'In Schritten von 6 Monaten'
    legalRef: '§ 7 Abs. 4 BBiG'
    lesson: training-contract-part-time-and-credit
