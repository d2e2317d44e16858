chapter: high-achievers
lessons:
  - id: high-achievers-extra-challenges
    title: 'Fordern statt langweilen'
    pages:
      - title: 'Schon wieder fertig'
        blocks:
          - kind: paragraph
            text: 'Du hast für die Aufgabe eine Stunde eingeplant. Nach 20 Minuten ist Aylin fertig und lenkt ihren Nachbarn ab. Ist sie undiszipliniert? Vielleicht ist sie einfach **unterfordert**. Dafür muss sie nicht hochbegabt sein.'
          - kind: paragraph
            text: 'Lustlos wirken Überforderte und Unterforderte gleichermaßen. Den Unterschied siehst du an den Aufgaben:'
          - kind: table
            columns: ['', 'Unterfordert', 'Überfordert']
            rows:
              - ['Tempo', 'früh fertig', 'braucht weitere Erklärungen']
              - ['Routine', 'gelangweilt, oft flüchtig', 'erleichtert']
              - ['Neues, Kniffliges', 'ganz bei der Sache', 'weicht aus']
      - title: 'Mehr Anspruch, nicht mehr Menge'
        blocks:
          - kind: paragraph
            text: 'Gib Aylin **schwierigere Aufgaben** und **mehr Verantwortung**. Weitere Routine wirkt wie eine Strafe. Eine Prämie oder ein früher Feierabend freut sie, bringt ihr aber nichts bei.'
          - kind: paragraph
            text: 'Gut passen die **Leittextmethode** und die **Projektmethode**, denn dort plant sie selbst. Bei der Vier-Stufen-Methode und im fragend-entwickelnden Gespräch steuerst dagegen du. Beim programmierten Lernen steuert das Programm, bei der Beistellmethode die Fachkraft, der sie zuschaut.'
          - kind: callout
            tone: example
            text: 'Aylin erfasst nicht noch 20 Lieferscheine. Sie untersucht, warum so viele Pakete zurückkommen, und stellt dem Team ihre Lösung vor.'
      - title: 'Die Zusatzqualifikation'
        legalRefs: ['§ 5 Abs. 2 Satz 1 Nr. 6 BBiG', '§ 49 BBiG', '§ 37 Abs. 4 BBiG']
        blocks:
          - kind: paragraph
            text: 'Manche Ausbildungsordnungen bieten Inhalte an, die **über das Berufsbild hinausgehen**. Eine solche **Zusatzqualifikation** erwirbt Aylin während der Ausbildung. Sie ist kein zweiter Beruf und keine Fortbildung.'
          - kind: steps
            items:
              - label: 'Vereinbaren'
                text: 'Sie ist **für beide Seiten freiwillig**. Aylin kann sie nicht verlangen, der Betrieb sie nicht anordnen.'
              - label: 'Vermitteln'
                text: 'Das geschieht neben den Pflichtinhalten, in der regulären Ausbildungsdauer.'
              - label: 'Gesondert prüfen'
                text: 'Die Kammer prüft und bescheinigt sie eigens. Für Auszubildende ist das gebührenfrei.'
          - kind: paragraph
            text: 'Auch Sprachkurse, Berufswettbewerbe oder ein Auslandsaufenthalt sind gute Angebote.'
      - title: 'Auch Starke haben Grenzen'
        legalRefs: ['§ 14 Abs. 1 BBiG', '§ 14 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer nie Nein sagt, hat bald zu viel zu tun. Wirkt Aylin erschöpft, nimmst du Sonderaufgaben zurück, notfalls gegen ihren Wunsch. Du darfst auch Übungen streichen, deren Inhalt sie schon beherrscht.'
          - kind: paragraph
            text: 'Berufsschule und Ausbildungsnachweis kannst du ihr nicht erlassen. Offene Pflichtinhalte musst du vermitteln, statt sie ihr zum Selbststudium mitzugeben.'
          - kind: callout
            tone: remember
            text: 'Leistungsstarke brauchen **Anspruch und Verantwortung**. Zusatzqualifikationen sind **freiwillig** und werden **gesondert geprüft**.'
    advanced:
      legalRefs: ['§ 49 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG', '§ 12 Abs. 1 BBiG', '§ 8 Abs. 2 BBiG']
      blocks:
        - kind: table
          columns: ['Förderansatz', 'Bedeutung']
          rows:
            - [
                '**Enrichment**',
                'Anreichern: neue oder tiefere Inhalte, etwa eine Fremdsprache oder ein Untersuchungsauftrag',
              ]
            - [
                '**Akzeleration**',
                'Beschleunigen: Pflichtinhalte vorziehen, beim höheren Jahrgang mitlernen, früher abschließen',
              ]
        - kind: paragraph
          text: '**Zwei getrennte Prüfungen:** Die Zusatzprüfung verbessert oder verschlechtert die Abschlussnote nicht. Auch eine sehr gute Abschlussprüfung ersetzt sie nicht. Wer nur in der Zusatzprüfung scheitert, kann keine weitere Ausbildung verlangen.'
        - kind: paragraph
          text: 'Für die Zusatzqualifikation gibt es keine Notengrenze, und die Berufsschule muss nicht zustimmen. Ihr könnt dafür keine längere Ausbildung vereinbaren. Eine Bleibepflicht als Gegenleistung ist nichtig, wenn sie vor den letzten sechs Monaten der Ausbildung vereinbart wird.'

  - id: high-achievers-finishing-early
    title: 'Früher zum Abschluss'
    pages:
      - title: 'Geht das auch schneller?'
        legalRefs: ['§ 8 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Aylin steht in deiner Tür: „Muss ich wirklich die vollen drei Jahre machen?“ Nicht unbedingt. Es gibt zwei Wege, und die Prüfung fragt gern nach dem Unterschied.'
          - kind: paragraph
            text: 'Der erste ist die **Verkürzung**. Aylin und der Betrieb beantragen sie **gemeinsam** bei der Kammer. Keiner kann das allein, und eine bloße Mitteilung genügt nicht. Die Berufsschule muss nicht zustimmen.'
          - kind: paragraph
            text: 'Ist zu erwarten, dass Aylin das Ausbildungsziel in der kürzeren Zeit erreicht, **muss** die Kammer kürzen. Das Vertragsende rückt dann nach vorn. Du vermittelst trotzdem **alle Inhalte**.'
      - title: 'Wie viel ist möglich?'
        legalRefs: ['§ 8 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Kammern folgen meist einer Empfehlung des Hauptausschusses des Bundesinstituts für Berufsbildung. Das sind Richtwerte, im Gesetz stehen sie nicht.'
          - kind: table
            columns: ['Grund', 'Verkürzung']
            rows:
              - ['Mittlerer Schulabschluss, etwa Realschule', 'bis zu **6 Monate**']
              - ['Fachhochschulreife oder Abitur', 'bis zu **12 Monate**']
              - ['Abgeschlossene Ausbildung, auch in einem anderen Beruf', 'bis zu **12 Monate**']
          - kind: paragraph
            text: 'Der Grund muss schnelleres Lernen erwarten lassen. Eine Übernahmezusage, ein Lehrgangstermin, Überstunden oder ein Jahr ohne Fehltage zählen deshalb nicht.'
      - title: 'Die vorzeitige Zulassung'
        legalRefs: ['§ 45 Abs. 1 BBiG', '§ 21 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Der zweite Weg ist die **vorzeitige Zulassung** zur Abschlussprüfung. Aylin beantragt sie selbst. Es zählen ihre **Leistungen in Betrieb und Berufsschule**, nicht Schulabschluss, Alter oder Personalbedarf. Üblich ist mindestens „gut“, also besser als 2,5. Einzelne Kammern verlangen mehr.'
          - kind: paragraph
            text: 'Die Kammer **hört Betrieb und Berufsschule an**. Zustimmen muss keiner von beiden.'
          - kind: callout
            tone: example
            text: 'Aylins Vertrag läuft bis Ende August. Sie darf schon im Winter zur Prüfung. Besteht sie, endet die Ausbildung mit der Bekanntgabe des Ergebnisses. Fällt sie durch, läuft der Vertrag wie vereinbart weiter.'
      - title: 'Beide Wege im Vergleich'
        legalRefs: ['§ 8 Abs. 1 BBiG', '§ 45 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['', 'Verkürzung', 'Vorzeitige Zulassung']
            rows:
              - ['Antrag', 'Azubi und Betrieb', 'Azubi']
              - ['Grund', 'meist die Vorbildung', 'Leistung in der Ausbildung']
              - ['Früher ist', 'das Vertragsende', 'die Prüfung']
          - kind: callout
            tone: remember
            text: '**Verkürzung:** gemeinsamer Antrag, neues Vertragsende. **Vorzeitige Zulassung:** gute Leistungen, Betrieb und Berufsschule werden nur angehört.'
    advanced:
      legalRefs: ['§ 8 BBiG', '§ 43 Abs. 1 BBiG', '§ 45 Abs. 1 BBiG', '§ 21 Abs. 3 BBiG']
      blocks:
        - kind: paragraph
          text: '**Zeitpunkt:** Verkürzen könnt ihr zu Beginn oder später, auch nach der Probezeit und auch um ein ganzes Jahr. Empfohlen wird, dass danach noch mindestens ein Jahr Ausbildung bleibt. Bei Minderjährigen müssen die gesetzlichen Vertreter dem Antrag zustimmen.'
        - kind: paragraph
          text: '**Nach der Verkürzung** wird Aylin ganz normal zur Prüfung zugelassen: ohne Notengrenze und ohne Anhörung der Berufsschule. Die Zwischenprüfung, etwa zur Hälfte der Ausbildung, entfällt nicht. Fällt Aylin am Ende durch, lebt das alte Vertragsende nicht wieder auf. Sie muss die Verlängerung dann verlangen.'
        - kind: paragraph
          text: '**Beide Wege lassen sich verbinden.** Die Richtwerte für den Schulabschluss begrenzen die vorzeitige Zulassung nicht. Von 42, 36 oder 24 Monaten sollen aber mindestens 24, 18 oder 12 bleiben.'
        - kind: paragraph
          text: 'Für die vorzeitige Zulassung braucht Aylin weder ein berechtigtes Interesse noch eine sehr gute Zwischenprüfung. Sie muss aber den Stoff der **gesamten Ausbildung** beherrschen.'
glossary:
  - id: unterforderung
    term: 'Unterforderung'
    definition: 'Zustand, in dem Aufgaben zu leicht oder zu wenige sind. Typische Folgen sind Langeweile, Flüchtigkeitsfehler und Störungen.'
    lesson: high-achievers-extra-challenges
    linked: false
  - id: zusatzqualifikation
    term: 'Zusatzqualifikation'
    aliases: ['Zusatzqualifikationen', 'ZQ']
    definition: 'Freiwillige Inhalte über das Berufsbild hinaus, die eine Ausbildungsordnung vorsehen kann. Die Kammer prüft und bescheinigt sie gesondert.'
    lesson: high-achievers-extra-challenges
  - id: enrichment
    term: 'Enrichment'
    definition: 'Förderung von Leistungsstarken durch zusätzliche oder vertiefte Inhalte, ohne die Ausbildung zu beschleunigen.'
    lesson: high-achievers-extra-challenges
    linked: false
  - id: verkuerzung-der-ausbildungsdauer
    term: 'Verkürzung der Ausbildungsdauer'
    aliases:
      ['Ausbildungsverkürzung', 'Lehrzeitverkürzung', 'Abkürzung der Ausbildungszeit', 'Verkürzung']
    definition: 'Vorverlegung des Vertragsendes durch die Kammer auf gemeinsamen Antrag von Auszubildenden und Betrieb. Das Ausbildungsziel muss in der kürzeren Zeit voraussichtlich erreicht werden.'
    lesson: high-achievers-finishing-early
  - id: vorzeitige-zulassung
    term: 'Vorzeitige Zulassung'
    aliases: ['vorgezogene Abschlussprüfung', 'Prüfung vorziehen']
    definition: 'Erlaubnis, die Abschlussprüfung vor Ablauf der Ausbildungszeit abzulegen, wenn die Leistungen es rechtfertigen. Betrieb und Berufsschule werden angehört.'
    lesson: high-achievers-finishing-early
keyFigures:
  - id: shortening-intermediate-certificate
    group: deadlines
    label: 'Verkürzung mit mittlerem Schulabschluss'
    question: 'Um wie viel lässt sich die Ausbildung wegen eines mittleren Schulabschlusses verkürzen?'
    answer: 'Bis zu 6 Monate'
    note: 'Richtwert aus der Empfehlung des BIBB-Hauptausschusses. Im Gesetz steht er nicht.'
    legalRef: '§ 8 Abs. 3 BBiG'
    lesson: high-achievers-finishing-early
  - id: shortening-university-entrance
    group: deadlines
    label: 'Verkürzung mit Abitur oder Fachhochschulreife'
    question: 'Um wie viel lässt sich die Ausbildung wegen Abitur oder Fachhochschulreife verkürzen?'
    answer: 'Bis zu 12 Monate'
    note: 'Empfohlener Richtwert. Er gilt auch nach einer abgeschlossenen Berufsausbildung.'
    legalRef: '§ 8 Abs. 3 BBiG'
    lesson: high-achievers-finishing-early
  - id: shortening-minimum-duration
    group: deadlines
    label: 'Mindestdauer nach Verkürzung (3-jähriger Beruf)'
    question: 'Wie lange soll eine dreijährige Ausbildung trotz Verkürzung mindestens dauern?'
    answer: '18 Monate'
    note: 'Empfohlener Richtwert. Bei dreieinhalb Jahren sind es 24 Monate, bei zwei Jahren 12.'
    legalRef: '§ 8 Abs. 3 BBiG'
    lesson: high-achievers-finishing-early
  - id: early-admission-grade
    group: exam
    label: 'Übliche Note für die vorzeitige Zulassung'
    question: 'Welche Leistungen verlangen die Kammern üblicherweise für eine vorzeitige Zulassung?'
    answer: 'Besser als 2,5'
    note: 'Gilt für Betrieb und Berufsschule. Das Gesetz nennt keine Note, einzelne Kammern verlangen mehr.'
    legalRef: '§ 45 Abs. 1 BBiG'
    lesson: high-achievers-finishing-early
