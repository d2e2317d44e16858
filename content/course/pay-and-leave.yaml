chapter: pay-and-leave
lessons:
  - id: pay-and-leave-amount-and-due-date
    title: 'Die Ausbildungsvergütung'
    pages:
      - title: '„Was verdiene ich bei Ihnen?“'
        legalRefs: ['§ 17 Abs. 1 BBiG', '§ 22 Abs. 3 MiLoG']
        blocks:
          - kind: paragraph
            text: 'Auf der Messe fragt dich eine Schülerin als Erstes nach dem Geld. Frei aussuchen kann dein Betrieb den Betrag nicht. Die Vergütung muss **angemessen** sein und **mindestens jährlich steigen**.'
          - kind: paragraph
            text: 'Häufigere Erhöhungen sind erlaubt. Ein hoher Betrag, der immer gleich bleibt, genügt dagegen nicht. Der Anstieg darf auch nicht von Noten abhängen.'
          - kind: callout
            tone: trap
            text: 'Der gesetzliche Mindestlohn gilt für Auszubildende nicht. Das Lebensalter spielt keine Rolle, und Weihnachtsgeld verlangt das BBiG nicht.'
      - title: 'Die Mindestvergütung'
        legalRefs: ['§ 17 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Das BBiG hat eine eigene Untergrenze, die jedes Jahr neu bekannt gegeben wird. Es zählt das Kalenderjahr, in dem die **Ausbildung beginnt**, nicht der Vertragsschluss. Dieser Startbetrag bleibt die Basis. Nach jeweils zwölf Ausbildungsmonaten folgt die nächste Stufe.'
          - kind: table
            columns: ['Jahr', 'Mindestens', 'Bei Beginn 2027']
            rows:
              - ['1.', 'Startbetrag', '764 €']
              - ['2.', 'Startbetrag **+ 18 %**', '902 €']
              - ['3.', 'Startbetrag **+ 35 %**', '1.031 €']
              - ['4.', 'Startbetrag **+ 40 %**', '1.070 €']
      - title: 'Was der Tarif ändert'
        legalRefs: ['§ 17 Abs. 3 BBiG', '§ 17 Abs. 4 BBiG', '§ 3 Abs. 1 TVG']
        blocks:
          - kind: paragraph
            text: 'In vielen Branchen regelt ein Tarifvertrag die Vergütung. Tarifgebunden ist dein Betrieb, wenn er ihn selbst geschlossen hat oder dem beteiligten Arbeitgeberverband angehört.'
          - kind: table
            columns: ['Dein Betrieb', 'Untergrenze']
            rows:
              - ['Ist tarifgebunden', 'Der Tarif, selbst wenn er unter der Mindestvergütung liegt']
              - [
                  'Ist ungebunden, es gibt einen passenden Tarif',
                  'In der Regel höchstens **20 % unter Tarif**, nie unter der Mindestvergütung',
                ]
              - ['Hat keinen passenden Tarif', 'Die Mindestvergütung']
          - kind: callout
            tone: example
            text: 'Der Tarif deiner Branche und Region sieht 1.100 € vor. Dein Betrieb ist ungebunden. Er muss mindestens 80 % davon zahlen, also 880 €.'
      - title: 'Zahltag und Sachleistungen'
        legalRefs: ['§ 18 Abs. 2 BBiG', '§ 17 Abs. 6 BBiG']
        blocks:
          - kind: paragraph
            text: 'Gezahlt wird spätestens am **letzten Arbeitstag des laufenden Monats**. Das gilt auch, wenn die Angestellten ihr Gehalt später bekommen.'
          - kind: paragraph
            text: 'Sachleistungen wie Unterkunft und Essen lassen sich mit amtlich festgelegten Werten anrechnen. Sie dürfen höchstens **75 %** der Bruttovergütung ersetzen.'
          - kind: callout
            tone: remember
            text: 'Die Vergütung ist angemessen, steigt jedes Ausbildungsjahr und kommt spätestens am letzten Arbeitstag des Monats.'
    advanced:
      legalRefs: ['§ 17 Abs. 3 BBiG', '§ 18 Abs. 3 BBiG']
      blocks:
        - kind: paragraph
          text: 'Für einen Tarif unter der Mindestvergütung braucht ein tarifgebundener Betrieb keine Genehmigung. Ein ungebundener Betrieb kann sich darauf nicht berufen, auch nicht durch einen Verweis im Ausbildungsvertrag.'

  - id: pay-and-leave-overtime-and-absence
    title: 'Überstunden und Fehlzeiten'
    pages:
      - title: 'Heute wird es später'
        legalRefs: ['§ 17 Abs. 7 BBiG', '§ 11 Abs. 1 BBiG', '§ 25 BBiG']
        blocks:
          - kind: paragraph
            text: 'Kurz vor Feierabend kommt noch eine Lieferung. Deine volljährige Auszubildende Carla bleibt auf deine Bitte länger und prüft mit dir die Ware. Am nächsten Tag fragt sie: „Was bekomme ich dafür?“'
          - kind: paragraph
            text: 'Alles über der **vereinbarten täglichen Ausbildungszeit** sind Überstunden. Der Betrieb muss sie **besonders vergüten oder durch Freizeit ausgleichen**, schon beim ersten Mal. Welcher Weg gilt, steht im Vertrag.'
          - kind: callout
            tone: trap
            text: 'Überstunden sind nicht mit der Monatsvergütung abgegolten, auch wenn man dabei etwas lernt. Mit Krankheitstagen darfst du sie nicht verrechnen. Eine Abrede, dass sie nicht zählen, ist nichtig.'
          - kind: callout
            tone: example
            text: 'In Carlas Vertrag stehen acht Stunden am Tag. Gestern waren es achteinhalb. Dafür geht sie am Freitag eine halbe Stunde früher nach Hause.'
      - title: 'Bezahlt, obwohl nicht im Betrieb'
        legalRefs: ['§ 19 Abs. 1 BBiG', '§ 15 Abs. 1 BBiG', '§ 3 Abs. 1 EntgFG']
        blocks:
          - kind: paragraph
            text: 'Auszubildende sollen sich auf ihr Geld verlassen können. In vier Fällen läuft die Vergütung deshalb weiter, obwohl sie fehlen. Der bezahlte Urlaub kommt noch hinzu.'
          - kind: matrix
            items:
              - label: 'Freistellung'
                text: 'Berufsschule, Prüfungen und vorgeschriebene Lehrgänge: für die ganze Zeit'
              - label: 'Krankheit'
                text: 'Unverschuldet arbeitsunfähig: bis zu **6 Wochen**'
              - label: 'Ausbildung fällt aus'
                text: 'Auszubildende halten sich bereit: bis zu **6 Wochen**'
              - label: 'Persönlicher Grund'
                text: 'Unverschuldet verhindert: bis zu **6 Wochen**'
      - title: 'Krank oder unentschuldigt?'
        legalRefs: ['§ 3 Abs. 1 EntgFG', '§ 3 Abs. 3 EntgFG', '§ 18 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Zahlung bei Krankheit heißt **Entgeltfortzahlung**. Sie gilt auch nach einem Unfall in der Freizeit. Der Anspruch entsteht, sobald die Ausbildung vier Wochen besteht. Nach sechs Wochen Krankheit übernimmt die Krankenkasse mit Krankengeld.'
          - kind: paragraph
            text: 'Anders ist es, wenn jemand aus eigener Schuld fehlt, also schwänzt oder verschläft. Auch für Hausaufgaben, Lerntage oder freiwillige Kurse darf sich niemand selbst freigeben. Diese Zeit muss der Betrieb nicht bezahlen. Ein Tag zählt als ein Dreißigstel des Monats.'
          - kind: callout
            tone: example
            text: 'Carla erhält 900 € im Monat und fehlt einen Tag unentschuldigt. Der Betrieb darf 30 € abziehen.'
          - kind: callout
            tone: remember
            text: 'Für Überstunden gibt es Geld oder Freizeit. Schule und Prüfung sind bezahlt, Krankheit bis zu sechs Wochen.'
    advanced:
      legalRefs: ['§ 17 Abs. 7 BBiG', '§ 19 Abs. 1 Nr. 2 BBiG', '§ 3 ArbZG']
      blocks:
        - kind: paragraph
          text: 'Einen festen Zuschlag für Überstunden nennt das BBiG nicht. Volljährige dürfen bis zu zehn Stunden am Tag arbeiten, wenn es im Durchschnitt bei acht bleibt.'
        - kind: table
          columns: ['Anlass', 'Weiterzahlen?']
          rows:
            - [
                'Der Betrieb steht still, etwa durch Wetter oder Kurzarbeit',
                'Ja, wenn sich Auszubildende bereithalten',
              ]
            - [
                'Todesfall und Beerdigung in der engsten Familie',
                'Ja, unverschuldeter persönlicher Grund',
              ]
            - ['Busse und Bahnen fallen für alle aus', 'Nein, kein Grund in der Person']
            - ['Fahrstunde, Feier bei Freunden', 'Nein, das gehört in Freizeit oder Urlaub']

  - id: pay-and-leave-annual-leave
    title: 'Der Urlaub'
    pages:
      - title: 'Wie viele Tage?'
        legalRefs: ['§ 19 Abs. 2 JArbSchG', '§ 3 Abs. 1 BUrlG', '§ 3 Abs. 2 BUrlG']
        blocks:
          - kind: paragraph
            text: 'Du hängst den Urlaubsplan aus, und schon fragt Paul: „Warum hat Esra mehr Tage als ich?“ Der Grund ist ihr Alter. Es zählt der **Beginn des Kalenderjahres**, ein späterer Geburtstag ändert nichts. Vertrag oder Tarif dürfen mehr geben.'
          - kind: table
            columns: ['Alter zu Jahresbeginn', 'Mindesturlaub']
            rows:
              - ['Unter 16', '**30 Werktage**']
              - ['16 Jahre', '**27 Werktage**']
              - ['17 Jahre', '**25 Werktage**']
              - ['Ab 18', '**24 Werktage**']
          - kind: callout
            tone: trap
            text: 'Werktage sind **Montag bis Samstag** ohne Feiertage. 24 Werktage ergeben vier Wochen, bei einer Fünftagewoche also 20 Arbeitstage.'
      - title: 'Im ersten Jahr'
        legalRefs: ['§ 4 BUrlG', '§ 5 Abs. 1 BUrlG', '§ 5 Abs. 2 BUrlG', '§ 19 Abs. 4 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Den vollen Urlaub gibt es erstmals nach einer Wartezeit von **6 Monaten**. Wer sie im Kalenderjahr nicht mehr schafft, erhält Teilurlaub: **ein Zwölftel je vollen Monat**. Die Probezeit zählt mit. Ab einem halben Tag wird aufgerundet.'
          - kind: callout
            tone: example
            text: 'Paul ist 19 und beginnt am 1. August. Bis Jahresende sind es fünf volle Monate. Er erhält fünf Zwölftel von 24, also 10 Werktage.'
      - title: 'Wann Urlaub genommen wird'
        legalRefs:
          ['§ 7 Abs. 1 BUrlG', '§ 7 Abs. 3 BUrlG', '§ 7 Abs. 4 BUrlG', '§ 19 Abs. 3 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Der Betrieb legt den Urlaub nach den Wünschen der Auszubildenden fest. Ablehnen darf er nur wegen **dringender betrieblicher Belange** oder **sozial vorrangiger Wünsche** anderer. Jugendliche sollen ihren Urlaub in den Berufsschulferien bekommen.'
          - kind: timeline
            items:
              - label: 'Bis 31. Dezember'
                text: 'Urlaub gehört ins laufende Jahr. Bei dringenden betrieblichen oder bei persönlichen Gründen wird er übertragen.'
              - label: 'Bis 31. März'
                text: 'Übertragener Urlaub muss genommen sein.'
              - label: 'Am Ende der Ausbildung'
                text: 'Nur Urlaub, der jetzt nicht mehr möglich ist, wird ausgezahlt.'
      - title: 'Während des Urlaubs'
        legalRefs: ['§ 11 Abs. 1 BUrlG', '§ 8 BUrlG', '§ 9 BUrlG']
        blocks:
          - kind: list
            items:
              - 'Die Vergütung läuft als Urlaubsentgelt weiter. Zusätzliches Urlaubsgeld verlangt das Gesetz nicht.'
              - 'Niemand muss für einen Rückruf bereitstehen.'
              - 'Erwerbsarbeit, die der Erholung widerspricht, ist verboten, etwa ein Vollzeitjob.'
              - '**Ärztlich bescheinigte** Krankheitstage zählen nicht als Urlaub. Er endet trotzdem wie geplant; die Tage werden neu beantragt.'
          - kind: callout
            tone: remember
            text: '30, 27, 25, 24: So viele Werktage gibt es mit 15, 16, 17 und ab 18 Jahren. Stichtag ist der Jahresbeginn.'
    advanced:
      legalRefs: ['§ 19 Abs. 3 JArbSchG', '§ 5 Abs. 1 BUrlG', '§ 3 Abs. 2 BUrlG']
      blocks:
        - kind: paragraph
          text: 'Auf Wunsch darf der Betrieb Urlaub auch außerhalb der Ferien geben, ohne die Schule zu fragen. Vom Unterricht befreien kann er nicht. Für **jeden besuchten Schultag** erhalten Jugendliche einen weiteren Urlaubstag, gleich wie lang der Unterricht war.'
        - kind: paragraph
          text: 'So rechnest du in Arbeitstage um: Werktage geteilt durch sechs, mal Ausbildungstage pro Woche.'
        - kind: paragraph
          text: 'Wer nach der Wartezeit **bis zum 30. Juni** ausscheidet, erhält ein Zwölftel je vollen Monat. Wer später ausscheidet, behält den vollen gesetzlichen Jahresurlaub.'
glossary:
  - id: ausbildungsverguetung
    term: 'Ausbildungsvergütung'
    aliases: ['Azubi-Gehalt', 'Lehrlingslohn', 'Gehalt', 'Lohn']
    definition: 'Monatliche Zahlung des Betriebs an Auszubildende. Sie muss angemessen sein und mindestens jährlich steigen.'
    lesson: pay-and-leave-amount-and-due-date
    linked: false
  - id: mindestverguetung
    term: 'Mindestvergütung'
    aliases: ['Mindestausbildungsvergütung', 'Azubi-Mindestlohn']
    definition: 'Gesetzliche Untergrenze für die Bezahlung von Auszubildenden. Sie richtet sich nach dem Jahr des Ausbildungsbeginns und steigt mit jedem Ausbildungsjahr.'
    lesson: pay-and-leave-amount-and-due-date
  - id: sachleistungen
    term: 'Sachleistungen'
    aliases: ['Sachbezüge']
    definition: 'Unterkunft oder Verpflegung vom Betrieb. Ihr amtlicher Wert darf bis zu 75 % der Bruttovergütung ersetzen.'
    lesson: pay-and-leave-amount-and-due-date
  - id: ueberstunden
    term: 'Überstunden'
    definition: 'Beschäftigung über die vereinbarte tägliche Ausbildungszeit hinaus. Sie wird besonders vergütet oder durch Freizeit ausgeglichen.'
    lesson: pay-and-leave-overtime-and-absence
    linked: false
  - id: entgeltfortzahlung
    term: 'Entgeltfortzahlung'
    aliases: ['Lohnfortzahlung']
    definition: 'Der Betrieb zahlt die Vergütung bei unverschuldeter Arbeitsunfähigkeit bis zu sechs Wochen weiter.'
    lesson: pay-and-leave-overtime-and-absence
  - id: werktag
    term: 'Werktag'
    aliases: ['Werktage']
    definition: 'Jeder Tag von Montag bis Samstag, der kein gesetzlicher Feiertag ist. Ob im Betrieb an diesem Tag gearbeitet wird, ist gleichgültig.'
    lesson: pay-and-leave-annual-leave
  - id: teilurlaub
    term: 'Teilurlaub'
    aliases: ['Anteiliger Urlaub']
    definition: 'Ein Zwölftel des Jahresurlaubs je vollen Monat, etwa wenn die Wartezeit von sechs Monaten im Kalenderjahr nicht erfüllt wird.'
    lesson: pay-and-leave-annual-leave
  - id: urlaubsentgelt
    term: 'Urlaubsentgelt'
    definition: 'Die Vergütung, die während des Urlaubs weiterläuft. Anders als ein zusätzliches Urlaubsgeld ist sie gesetzlich vorgeschrieben.'
    lesson: pay-and-leave-annual-leave
keyFigures:
  - id: pay-increase-interval
    group: pay
    label: 'Anstieg der Vergütung'
    question: 'Wie oft muss die Ausbildungsvergütung steigen?'
    answer: 'Mindestens jährlich'
    legalRef: '§ 17 Abs. 1 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: minimum-pay-first-year
    group: pay
    label: 'Mindestvergütung im 1. Jahr (Beginn 2027)'
    question: 'Wie hoch ist die Mindestvergütung im ersten Jahr, wenn die Ausbildung 2027 beginnt?'
    answer: '764 € im Monat'
    note: 'Der Betrag wird für jeden Jahrgang neu bekannt gemacht.'
    legalRef: '§ 17 Abs. 2 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: minimum-pay-increases
    group: pay
    label: 'Mindestvergütung im 2., 3. und 4. Jahr'
    question: 'Um wie viel liegt die Mindestvergütung im zweiten, dritten und vierten Jahr über dem Startbetrag?'
    answer: '18 %, 35 % und 40 % mehr'
    note: 'Jeweils gemessen am Betrag für das erste Ausbildungsjahr.'
    legalRef: '§ 17 Abs. 2 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: collective-pay-margin
    group: pay
    label: 'Vergütung ohne Tarifbindung'
    question: 'Wie weit darf ein ungebundener Betrieb in der Regel unter dem einschlägigen Tarif bleiben?'
    answer: 'Höchstens 20 % unter Tarif'
    note: 'Die Mindestvergütung muss er trotzdem erreichen.'
    legalRef: '§ 17 Abs. 4 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: benefits-in-kind-limit
    group: pay
    label: 'Anrechnung von Sachleistungen'
    question: 'Welchen Anteil der Bruttovergütung dürfen Sachleistungen ersetzen?'
    answer: 'Höchstens 75 % vom Brutto'
    legalRef: '§ 17 Abs. 6 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: pay-due-date
    group: pay
    label: 'Spätester Zahltag der Vergütung'
    question: 'Wann ist die Ausbildungsvergütung spätestens zu zahlen?'
    answer: 'Am letzten Arbeitstag des Monats'
    legalRef: '§ 18 Abs. 2 BBiG'
    lesson: pay-and-leave-amount-and-due-date
  - id: pay-per-day
    group: pay
    label: 'Vergütung für einen einzelnen Tag'
    question: 'Welcher Teil der Monatsvergütung entfällt auf einen einzelnen Tag?'
    answer: '1/30 der Monatsvergütung'
    legalRef: '§ 18 Abs. 1 BBiG'
    lesson: pay-and-leave-overtime-and-absence
  - id: sick-pay-duration
    group: pay
    label: 'Fortzahlung bei Krankheit'
    question: 'Wie lange zahlt der Betrieb die Vergütung bei Krankheit weiter?'
    answer: 'Bis zu 6 Wochen'
    note: 'Der Anspruch entsteht nach vier Wochen Ausbildung.'
    legalRef: '§ 3 Abs. 1 EntgFG'
    lesson: pay-and-leave-overtime-and-absence
  - id: cancelled-training-pay-duration
    group: pay
    label: 'Fortzahlung bei Ausfall der Ausbildung'
    question: 'Wie lange läuft die Vergütung weiter, wenn die Ausbildung ausfällt und Auszubildende sich bereithalten?'
    answer: 'Bis zu 6 Wochen'
    legalRef: '§ 19 Abs. 1 Nr. 2 BBiG'
    lesson: pay-and-leave-overtime-and-absence
  - id: leave-under-16
    group: leave
    label: 'Urlaub: zu Jahresbeginn unter 16'
    question: 'Wie viel Urlaub erhält mindestens, wer zu Jahresbeginn noch nicht 16 ist?'
    answer: '30 Werktage'
    legalRef: '§ 19 Abs. 2 JArbSchG'
    lesson: pay-and-leave-annual-leave
  - id: leave-at-16
    group: leave
    label: 'Urlaub: zu Jahresbeginn 16'
    question: 'Wie viel Urlaub erhält mindestens, wer zu Jahresbeginn 16 ist?'
    answer: '27 Werktage'
    legalRef: '§ 19 Abs. 2 JArbSchG'
    lesson: pay-and-leave-annual-leave
  - id: leave-at-17
    group: leave
    label: 'Urlaub: zu Jahresbeginn 17'
    question: 'Wie viel Urlaub erhält mindestens, wer zu Jahresbeginn 17 ist?'
    answer: '25 Werktage'
    legalRef: '§ 19 Abs. 2 JArbSchG'
    lesson: pay-and-leave-annual-leave
  - id: leave-adults
    group: leave
    label: 'Urlaub: zu Jahresbeginn volljährig'
    question: 'Wie viel Urlaub erhält mindestens, wer zu Jahresbeginn volljährig ist?'
    answer: '24 Werktage'
    note: 'Bei einer Fünftagewoche sind das 20 Arbeitstage.'
    legalRef: '§ 3 Abs. 1 BUrlG'
    lesson: pay-and-leave-annual-leave
  - id: leave-waiting-period
    group: leave
    label: 'Wartezeit für den vollen Urlaub'
    question: 'Nach welcher Zeit entsteht erstmals der volle Urlaubsanspruch?'
    answer: 'Nach 6 Monaten'
    legalRef: '§ 4 BUrlG'
    lesson: pay-and-leave-annual-leave
  - id: partial-leave-per-month
    group: leave
    label: 'Teilurlaub je vollen Monat'
    question: 'Wie viel Teilurlaub gibt es für jeden vollen Monat?'
    answer: 'Ein Zwölftel des Jahresurlaubs'
    note: 'Ab einem halben Tag wird aufgerundet.'
    legalRef: '§ 5 Abs. 1 BUrlG'
    lesson: pay-and-leave-annual-leave
  - id: leave-carry-over-deadline
    group: leave
    label: 'Übertragenen Urlaub aus dem Vorjahr nehmen'
    question: 'Bis wann ist Urlaub zu nehmen, der ins nächste Jahr übertragen wurde?'
    answer: 'Bis zum 31. März'
    legalRef: '§ 7 Abs. 3 BUrlG'
    lesson: pay-and-leave-annual-leave
