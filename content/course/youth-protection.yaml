chapter: youth-protection
lessons:
  - id: youth-protection-hours-and-breaks
    title: 'Arbeitszeit und Pausen'
    pages:
      - title: 'Wen das Gesetz schützt'
        legalRefs: ['§ 1 Abs. 1 JArbSchG', '§ 2 JArbSchG', '§ 5 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Kurz vor Feierabend kommt ein Eilauftrag. Deine Auszubildende Nele (16) will nach acht Stunden noch bleiben: „Meine Eltern haben nichts dagegen!“ Du schickst sie trotzdem heim. Auf den Schutz des JArbSchG kann niemand verzichten.'
          - kind: table
            columns: ['Alter', 'Das gilt']
            rows:
              - ['Unter **15**', 'Kind: Arbeit ist grundsätzlich verboten.']
              - [
                  '15 bis unter **18**',
                  'Jugendlicher: Arbeit ist in den Grenzen des JArbSchG erlaubt.',
                ]
              - ['Ab 18', 'Erwachsener: Es gilt das Arbeitszeitgesetz.']
          - kind: paragraph
            text: 'Es zählt das **heutige Alter**. Ausbildungsjahr, Probezeit und Berufsschulpflicht spielen keine Rolle. Auch Aushilfen sind geschützt. Wer noch vollzeitschulpflichtig ist, also täglich zur Schule muss, wird wie ein Kind behandelt.'
      - title: 'Acht Stunden, vierzig Stunden'
        legalRefs: ['§ 8 Abs. 1 JArbSchG', '§ 4 JArbSchG', '§ 12 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Jugendliche arbeiten in der Regel höchstens **8 Stunden am Tag** und **40 Stunden in der Woche**. Zur Arbeitszeit gehören auch Vorbereiten und Aufräumen. Ruhepausen zählen nicht dazu.'
          - kind: paragraph
            text: 'Arbeitszeit plus Ruhepausen ergibt die **Schichtzeit**. Sie darf höchstens **10 Stunden** betragen. In Gaststätten, Landwirtschaft und Tierhaltung sowie auf Bau- und Montagestellen sind es 11. Der Weg von zu Hause zum Betrieb zählt nicht mit.'
          - kind: callout
            tone: trap
            text: 'Schichtzeit hat nichts mit Schichtarbeit zu tun. Sie ist in jedem Betrieb begrenzt, auch im Büro.'
      - title: 'Wie viel Pause?'
        legalRefs: ['§ 11 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Jugendliche brauchen mehr Erholung als Erwachsene. Ihre Pausen müssen im Voraus feststehen.'
          - kind: table
            columns: ['Arbeitszeit', 'Pause mindestens']
            rows:
              - ['Bis einschließlich 4,5 Stunden', 'keine']
              - ['Mehr als 4,5 bis einschließlich 6 Stunden', '**30 Minuten**']
              - ['Mehr als 6 Stunden', '**60 Minuten**']
          - kind: paragraph
            text: 'Du darfst die Zeit aufteilen. Jeder Teil muss aber mindestens **15 Minuten** dauern. Kürzere Unterbrechungen zählen nicht.'
      - title: 'Neles Arbeitstag'
        legalRefs: ['§ 11 Abs. 2 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Eine Pause liegt frühestens **eine Stunde** nach Beginn und spätestens eine Stunde vor Ende der Arbeit. Am Stück arbeiten Jugendliche höchstens **4,5 Stunden**.'
          - kind: timeline
            title: '8 Stunden Arbeit, 9 Stunden Schichtzeit'
            items:
              - label: '7:30 bis 9:30'
                text: '2 Stunden Arbeit'
                minutes: 120
              - label: '9:30 bis 9:45'
                text: '15 Minuten Frühstück'
                minutes: 15
                highlight: true
              - label: '9:45 bis 12:45'
                text: '3 Stunden Arbeit'
                minutes: 180
              - label: '12:45 bis 13:30'
                text: '45 Minuten Mittag'
                minutes: 45
                highlight: true
              - label: '13:30 bis 16:30'
                text: '3 Stunden Arbeit'
                minutes: 180
          - kind: callout
            tone: remember
            text: 'Unter 18 gilt: **8 Stunden** am Tag, **40** in der Woche und an einem vollen Arbeitstag **60 Minuten** Pause.'
    advanced:
      legalRefs:
        [
          '§ 8 Abs. 2a JArbSchG',
          '§ 8 Abs. 2 JArbSchG',
          '§ 8 Abs. 3 JArbSchG',
          '§ 21a Abs. 1 JArbSchG',
        ]
      blocks:
        - kind: paragraph
          text: 'Ist ein Werktag kürzer als acht Stunden, sind an den übrigen Werktagen **derselben Woche** bis zu **8,5 Stunden** erlaubt. Die Woche darf trotzdem nicht über 40 Stunden liegen. Neun Stunden oder ein Ausgleich in der Folgewoche sind so nicht möglich.'
        - kind: callout
          tone: example
          text: 'Nele geht am Mittwoch nach vier Stunden. An den anderen vier Tagen darf sie je 8,5 Stunden arbeiten. Das ergibt 38 Stunden.'
        - kind: paragraph
          text: 'Eigene Regeln gibt es für Brückentage, für die Ernte und in manchen Tarifverträgen.'

  - id: youth-protection-nights-and-weekends
    title: 'Feierabend, Nacht, Wochenende'
    pages:
      - title: 'Zwölf Stunden frei'
        legalRefs: ['§ 13 JArbSchG', '§ 14 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Du schreibst den Dienstplan im Supermarkt. Tim (17) soll bis 20 Uhr kassieren und am nächsten Morgen um 6 Uhr Ware annehmen. Geht das? Dafür prüfst du zwei Regeln.'
          - kind: list
            items:
              - '**Nachtruhe:** Jugendliche arbeiten nur zwischen **6 und 20 Uhr**.'
              - '**Tägliche Freizeit:** Zwischen Feierabend und Arbeitsbeginn liegen mindestens **12 Stunden** ohne Unterbrechung.'
          - kind: callout
            tone: example
            text: 'Jeder der beiden Dienste hält die Nachtruhe ein. Dazwischen liegen aber nur zehn Stunden. Tim darf erst um **8 Uhr** anfangen. Oder er geht am Vorabend um 18 Uhr.'
      - title: 'Früher oder später ab 16'
        legalRefs: ['§ 14 Abs. 2 JArbSchG', '§ 14 Abs. 3 JArbSchG', '§ 13 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Manche Berufe lernt man nicht allein am Tag. Für sie lockert das Gesetz die Nachtruhe, aber erst **ab 16 Jahren**. Für Einzelhandel und Büro gibt es keine eigene Ausnahme.'
          - kind: table
            columns: ['Betrieb', 'Erlaubt']
            rows:
              - ['Gaststätten, Schausteller', 'bis **22 Uhr**']
              - ['Mehrschichtige Betriebe', 'bis **23 Uhr**']
              - ['Landwirtschaft', 'ab 5 Uhr oder bis 21 Uhr']
              - ['Bäckereien, Konditoreien', 'ab **5 Uhr**']
              - ['Bäckereien, mit 17 Jahren', 'ab **4 Uhr**']
          - kind: paragraph
            text: 'Die zwölf Stunden Freizeit gelten auch in diesen Betrieben.'
      - title: 'Fünf Tage in der Woche'
        legalRefs: ['§ 15 JArbSchG', '§ 16 JArbSchG', '§ 17 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Jugendliche arbeiten nur an **5 Tagen** pro Woche, auch wenn die Tage kurz sind. Samstag und Sonntag sind grundsätzlich frei. Für einige Branchen macht das Gesetz Ausnahmen. Eine Genehmigung brauchst du dann nicht.'
          - kind: table
            columns: ['Zum Beispiel', 'Samstag', 'Sonntag']
            rows:
              - ['Gaststätte, Krankenhaus, Pflegeheim', 'erlaubt', 'erlaubt']
              - ['Laden, Bäckerei, Friseur, Kfz-Werkstatt', 'erlaubt', '**verboten**']
              - ['Industrie, Büro', '**verboten**', '**verboten**']
          - kind: callout
            tone: trap
            text: 'Auch an einem verkaufsoffenen Sonntag dürfen Jugendliche nicht im Laden arbeiten.'
      - title: 'Der Ersatzruhetag'
        legalRefs: ['§ 16 Abs. 3 JArbSchG', '§ 17 Abs. 3 JArbSchG', '§ 4 Abs. 4 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Wer samstags oder sonntags arbeitet, bekommt dafür einen anderen Arbeitstag frei. Dieser Ersatzruhetag liegt **in derselben Woche**, gerechnet von Montag bis Sonntag. An ihm darf **keine Berufsschule** sein. Geld kann ihn nicht ersetzen.'
          - kind: callout
            tone: example
            text: 'Tim hat montags Schule und soll am Samstag arbeiten. Du gibst ihm den Mittwoch davor frei.'
          - kind: callout
            tone: remember
            text: 'Jugendliche arbeiten von **6 bis 20 Uhr**, haben danach **12 Stunden** frei und kommen auf höchstens **5 Tage** pro Woche.'
    advanced:
      legalRefs:
        [
          '§ 14 Abs. 4 JArbSchG',
          '§ 15 JArbSchG',
          '§ 16 Abs. 2 JArbSchG',
          '§ 17 Abs. 2 JArbSchG',
          '§ 18 JArbSchG',
        ]
      blocks:
        - kind: paragraph
          text: 'Achte auf die Wortwahl des Gesetzes. Ein **Muss** ist zwingend. Von einem **Soll** darfst du in begründeten Fällen abweichen.'
        - kind: table
          columns: ['Muss', 'Soll']
          rows:
            - ['Höchstens fünf Arbeitstage', 'Beide Ruhetage hintereinander']
            - ['Sonntagsruhe außerhalb der Ausnahmebranchen', 'Zwei freie Samstage im Monat']
            - ['Zwei freie Sonntage im Monat', 'Jeder zweite Sonntag frei']
        - kind: paragraph
          text: 'Beginnt die Berufsschule **vor 9 Uhr**, ist am Vorabend um 20 Uhr Schluss. Das gilt auch in Gaststätten und Schichtbetrieben.'
        - kind: paragraph
          text: 'Gesetzliche Feiertage sind frei, Heiligabend und Silvester ab 14 Uhr. Branchen mit erlaubter Sonntagsarbeit dürfen Jugendliche an Feiertagen einsetzen, außer am 25. Dezember, an Neujahr, am Ostersonntag und am 1. Mai.'

  - id: youth-protection-hazards-and-supervision
    title: 'Gefahren, Verbote, Aufsicht'
    pages:
      - title: 'Darf sie an die Säge?'
        legalRefs: ['§ 22 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende Ida (16) will endlich an die Kreissäge. **Gefährliche Arbeiten** sind Jugendlichen aber grundsätzlich verboten. Dazu zählen Arbeiten mit Unfallgefahren, die sie noch nicht erkennen, mit schädlichem Lärm oder mit Gefahrstoffen.'
          - kind: paragraph
            text: 'Ohne Säge kann Ida jedoch nicht Tischlerin werden. Deshalb gibt es für solche Arbeiten eine Ausnahme mit zwei Bedingungen, die **beide** erfüllt sein müssen:'
          - kind: list
            items:
              - 'Die Arbeit ist für das **Ausbildungsziel erforderlich**.'
              - 'Die **Aufsicht eines Fachkundigen** sichert ihren Schutz.'
          - kind: paragraph
            text: 'Bei Gefahrstoffen muss zudem der Luftgrenzwert unterschritten sein. Auf die Probezeit, eine Einwilligung der Eltern oder eine Genehmigung kommt es nicht an.'
      - title: 'Kein Akkord'
        legalRefs: ['§ 23 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Wer hetzt, macht Fehler und verletzt sich leichter. Darum dürfen Jugendliche nicht im **Akkord** arbeiten, also nicht nach Menge bezahlt werden.'
          - kind: table
            columns: ['Verboten', 'Erlaubt']
            rows:
              - [
                  'Akkord oder Stückprämie: Mehr Tempo bringt mehr Geld.',
                  'Mitarbeit an Kundenaufträgen bei fester Vergütung',
                ]
              - [
                  'Ein Band gibt mehr als gelegentlich den Takt vor.',
                  'Ungefährliche Arbeit im eigenen Tempo, auch selbstständig',
                ]
      - title: 'Über Gefahren unterweisen'
        legalRefs: ['§ 29 Abs. 1 JArbSchG', '§ 29 Abs. 2 JArbSchG', '§ 28a JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Der Betrieb muss Jugendlichen die Gefahren ihrer Arbeit und den Schutz davor erklären. Der Unterricht der Berufsschule ersetzt das nicht.'
          - kind: timeline
            items:
              - label: 'Vor Beginn'
                text: 'Noch vor der Beschäftigung beurteilt der Betrieb die Gefährdungen und unterweist zum ersten Mal: Er erklärt die Gefahren und den Schutz davor.'
              - label: 'Vor neuen Gefahren'
                text: 'Du unterweist vor der ersten Arbeit an Maschinen, an gefährlichen Stellen oder mit schädlichen Stoffen.'
              - label: 'Mindestens halbjährlich'
                text: 'Du wiederholst die Unterweisung. Einmal im Jahr ist zu wenig.'
                highlight: true
      - title: 'Wer kontrolliert das?'
        legalRefs: ['§ 51 Abs. 1 JArbSchG', '§ 47 JArbSchG', '§ 49 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Die Aufsicht führt eine Behörde des Landes. Sie heißt meist **Gewerbeaufsicht** oder **Amt für Arbeitsschutz**. Jugendamt, Kammer, Berufsgenossenschaft und Agentur für Arbeit sind nicht diese Aufsichtsbehörde.'
          - kind: paragraph
            text: 'Schon ab einem regelmäßig beschäftigten Jugendlichen machst du den **Gesetzestext** und die **Anschrift der Behörde** zugänglich, etwa per Aushang oder Intranet. Außerdem führt der Betrieb ein **Verzeichnis** seiner Jugendlichen.'
          - kind: paragraph
            text: 'Einen eigenen Beauftragten braucht er nicht. Dienstpläne und Arbeitszeiten muss er weder den Eltern noch der Kammer laufend melden.'
          - kind: callout
            tone: remember
            text: 'Gefährliches nur für das **Ausbildungsziel** und unter **fachkundiger Aufsicht**. Kein Akkord. Unterweise vorher und dann **halbjährlich**.'
    advanced:
      legalRefs:
        [
          '§ 22 Abs. 1 JArbSchG',
          '§ 22 Abs. 2 JArbSchG',
          '§ 48 JArbSchG',
          '§ 53 JArbSchG',
          '§ 58 Abs. 4 JArbSchG',
        ]
      blocks:
        - kind: table
          columns: ['Für die Ausbildung unter Aufsicht möglich', 'Immer verboten']
          rows:
            - [
                'Unfallgefahren, Hitze, Kälte, Nässe',
                'Arbeiten, die körperlich oder psychisch überfordern',
              ]
            - [
                'Lärm, Erschütterungen, Strahlen, Gefahrstoffe unter dem Luftgrenzwert',
                'Arbeiten mit sittlichen Gefahren',
              ]
        - kind: paragraph
          text: 'Ab regelmäßig **drei** Jugendlichen gibt der Betrieb auch ihre Arbeitszeiten und Pausen im Betrieb bekannt.'
        - kind: paragraph
          text: 'Verstöße können bis zu **30.000 €** Bußgeld kosten. Schwerwiegende Verstöße teilt die Aufsichtsbehörde der **Kammer** mit. Die Agentur für Arbeit erhält eine Kopie, Berufsschule und Jugendamt nicht.'

  - id: youth-protection-medical-examinations
    title: 'Ärztliche Untersuchungen'
    pages:
      - title: 'Ohne Bescheinigung kein Start'
        legalRefs: ['§ 32 Abs. 1 JArbSchG', '§ 40 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'In vier Wochen fängt Samira (16) bei dir an. Du gehst ihre Unterlagen durch und vermisst ein Papier: die Bescheinigung über die **Erstuntersuchung**. Ruf sie am besten gleich an.'
          - kind: paragraph
            text: 'Bevor Jugendliche ins Berufsleben starten, prüft ein Arzt ihre Gesundheit und Entwicklung. Hält er bestimmte Arbeiten für gefährlich, vermerkt er das. Solche Arbeiten darfst du Samira dann nicht geben. Anfangen darf sie nur, wenn beides stimmt:'
          - kind: list
            items:
              - 'Die Untersuchung liegt höchstens **14 Monate** zurück.'
              - 'Die Bescheinigung **liegt dem Betrieb vor**.'
          - kind: callout
            tone: trap
            text: 'Nachreichen gilt nicht, auch nicht mit festem Arzttermin oder Zustimmung der Eltern. Der Vertrag bleibt zwar wirksam, aber du darfst Samira noch nicht beschäftigen.'
      - title: 'Nach einem Jahr noch einmal'
        legalRefs: ['§ 33 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Verträgt Samira die Arbeit? Das klärt die **erste Nachuntersuchung**. Alle Fristen dafür laufen ab dem Beginn ihrer ersten Beschäftigung, nicht ab der Erstuntersuchung.'
          - kind: timeline
            items:
              - label: 'Vor dem Start'
                text: 'Die Bescheinigung über die Erstuntersuchung liegt vor.'
              - label: 'Nach 9 Monaten'
                text: 'Du sollst an die Nachuntersuchung erinnern.'
              - label: 'Nach 12 Monaten'
                text: 'Die neue Bescheinigung ist fällig. Die Untersuchung darf höchstens drei Monate zurückliegen.'
                highlight: true
              - label: 'Nach 14 Monaten'
                text: 'Ohne Bescheinigung gilt ein Beschäftigungsverbot.'
                highlight: true
          - kind: paragraph
            text: 'Das Verbot erfasst auch leichte Arbeiten. Es endet, sobald die ärztliche Bescheinigung vorliegt. Eine Erklärung der Eltern genügt nicht. Der Ausbildungsvertrag besteht in dieser Zeit weiter.'
      - title: 'Wer zahlt?'
        legalRefs: ['§ 43 JArbSchG', '§ 44 JArbSchG', '§ 41 Abs. 1 JArbSchG']
        blocks:
          - kind: table
            columns: ['Was?', 'Wer?']
            rows:
              - [
                  'Kosten der Untersuchung',
                  'das **Bundesland**, nicht der Betrieb oder die Krankenkasse',
                ]
              - ['Vergütung für die Ausfallzeit', 'der **Betrieb**, ohne Erstattung']
          - kind: paragraph
            text: 'Du stellst Samira für den Termin frei. Sie muss weder Urlaub nehmen noch nacharbeiten. Die Bescheinigungen bewahrst du auf, längstens bis zu Samiras 18. Geburtstag. Volljährige brauchen diese Untersuchungen nicht.'
          - kind: callout
            tone: remember
            text: '**Zweimal 14 Monate:** So alt darf die Erstuntersuchung beim Start sein. Und so lange nach dem Start darfst du Jugendliche ohne Nachweis der Nachuntersuchung beschäftigen.'
    advanced:
      legalRefs: ['§ 33 Abs. 2 JArbSchG', '§ 29 Abs. 2 JArbSchG', '§ 20 BBiG']
      blocks:
        - kind: paragraph
          text: 'Fehlt die Bescheinigung nach einem Jahr, forderst du sie **binnen eines Monats** an und weist auf das drohende Verbot hin. Die Sorgeberechtigten und der Betriebsrat erhalten eine Kopie.'
        - kind: paragraph
          text: 'Trag zwei frühere Termine gleich mit in den Kalender ein: Die Probezeit endet spätestens nach **4 Monaten**. Die Gefahrenunterweisung wiederholst du spätestens nach **6 Monaten**.'
glossary:
  - id: schichtzeit
    term: 'Schichtzeit'
    definition: 'Tägliche Arbeitszeit plus Ruhepausen. Bei Jugendlichen sind im Regelfall höchstens zehn Stunden erlaubt, in einigen Branchen elf.'
    lesson: youth-protection-hours-and-breaks

  - id: ruhepause
    term: 'Ruhepause'
    aliases: ['Pausenzeit', 'Pausenregelung']
    definition: 'Im Voraus feststehende Unterbrechung der Arbeit von mindestens 15 Minuten. Sie zählt nicht zur Arbeitszeit.'
    lesson: youth-protection-hours-and-breaks

  - id: vollzeitschulpflicht
    term: 'Vollzeitschulpflicht'
    aliases: ['vollzeitschulpflichtig']
    definition: 'Pflicht zum Besuch einer allgemeinbildenden Schule, je nach Bundesland neun oder zehn Jahre. Solange sie besteht, gelten im Jugendarbeitsschutz die Regeln für Kinder.'
    lesson: youth-protection-hours-and-breaks

  - id: nachtruhe
    term: 'Nachtruhe'
    aliases: ['Nachtarbeitsverbot']
    definition: 'Zeit von 20 bis 6 Uhr, in der Jugendliche nicht arbeiten dürfen. Ab 16 gibt es Ausnahmen, etwa für Gaststätten, Bäckereien und Schichtbetriebe.'
    lesson: youth-protection-nights-and-weekends

  - id: fuenf-tage-woche
    term: 'Fünf-Tage-Woche'
    aliases: ['5-Tage-Woche']
    definition: 'Jugendliche dürfen wöchentlich an höchstens fünf Tagen beschäftigt werden. Die beiden Ruhetage sollen möglichst aufeinanderfolgen.'
    lesson: youth-protection-nights-and-weekends
    linked: false

  - id: ersatzruhetag
    term: 'Ersatzruhetag'
    aliases: ['Ausgleichstag']
    definition: 'Freier Tag für Arbeit am Samstag oder Sonntag. Bei Jugendlichen liegt er in derselben Woche und darf kein Berufsschultag sein.'
    lesson: youth-protection-nights-and-weekends

  - id: akkordarbeit
    term: 'Akkordarbeit'
    aliases: ['Akkord', 'tempoabhängige Arbeit']
    definition: 'Arbeit, bei der ein höheres Tempo mehr Geld bringt. Für Jugendliche ist sie verboten.'
    lesson: youth-protection-hazards-and-supervision

  - id: gewerbeaufsicht
    term: 'Gewerbeaufsicht'
    aliases: ['Gewerbeaufsichtsamt', 'Amt für Arbeitsschutz']
    definition: 'Behörde des Landes, die staatliche Schutzgesetze wie das Jugendarbeitsschutzgesetz in den Betrieben überwacht. Ihr Name ist je nach Bundesland verschieden.'
    lesson: youth-protection-hazards-and-supervision

  - id: gefahrenunterweisung
    term: 'Gefahrenunterweisung'
    aliases: ['Sicherheitsunterweisung', 'Sicherheitsbelehrung']
    definition: 'Der Betrieb erklärt die Unfall- und Gesundheitsgefahren einer Arbeit und den Schutz davor. Bei Jugendlichen geschieht das vor Beginn und mindestens halbjährlich.'
    lesson: youth-protection-hazards-and-supervision

  - id: erstuntersuchung
    term: 'Erstuntersuchung'
    aliases: ['Jugendarbeitsschutzuntersuchung']
    definition: 'Ärztliche Untersuchung Jugendlicher vor dem Einstieg ins Berufsleben. Sie darf höchstens 14 Monate zurückliegen; ohne Bescheinigung ist die Beschäftigung verboten.'
    lesson: youth-protection-medical-examinations

  - id: nachuntersuchung
    term: 'Nachuntersuchung'
    aliases: ['erste Nachuntersuchung']
    definition: 'Erneute ärztliche Untersuchung Jugendlicher. Die Bescheinigung ist ein Jahr nach Beginn der ersten Beschäftigung fällig; nach 14 Monaten gilt ohne sie ein Beschäftigungsverbot.'
    lesson: youth-protection-medical-examinations

  - id: beschaeftigungsverbot
    term: 'Beschäftigungsverbot'
    definition: 'Der Betrieb darf eine Person zu ihrem Schutz gar nicht oder nicht mit bestimmten Arbeiten einsetzen. Der Vertrag besteht weiter.'
    lesson: youth-protection-medical-examinations
keyFigures:
  - id: minor-daily-hours
    group: working-time
    label: 'Jugendliche: Arbeitszeit am Tag'
    question: 'Wie lange dürfen Jugendliche in der Regel täglich arbeiten?'
    answer: 'Höchstens 8 Stunden'
    note: 'Ist ein Werktag kürzer, sind in derselben Woche 8,5 Stunden möglich.'
    legalRef: '§ 8 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-weekly-hours
    group: working-time
    label: 'Jugendliche: Arbeitszeit in der Woche'
    question: 'Wie viele Wochenstunden dürfen Jugendliche arbeiten?'
    answer: 'Höchstens 40 Stunden'
    legalRef: '§ 8 Abs. 1 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-age-range
    group: working-time
    label: 'Jugendliche: Alter nach dem JArbSchG'
    question: 'In welchem Alter ist man Jugendlicher nach dem JArbSchG?'
    answer: '15 bis unter 18 Jahre'
    legalRef: '§ 2 Abs. 2 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-shift-length
    group: working-time
    label: 'Jugendliche: Schichtzeit (Arbeit plus Pausen)'
    question: 'Wie lang darf die Schichtzeit Jugendlicher im Regelfall sein?'
    answer: 'Höchstens 10 Stunden'
    note: 'In Gaststätten, Landwirtschaft, Tierhaltung und auf Bau- und Montagestellen sind es 11.'
    legalRef: '§ 12 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-short-break
    group: working-time
    label: 'Jugendliche: Pause bei über 4,5 bis 6 Stunden'
    question: 'Wie viel Pause brauchen Jugendliche bei mehr als 4,5 bis 6 Stunden Arbeit?'
    answer: '30 Minuten'
    legalRef: '§ 11 Abs. 1 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-long-break
    group: working-time
    label: 'Jugendliche: Pause bei über 6 Stunden'
    question: 'Wie viel Pause brauchen Jugendliche bei mehr als 6 Stunden Arbeit?'
    answer: '60 Minuten'
    legalRef: '§ 11 Abs. 1 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-minimum-break
    group: working-time
    label: 'Mindestdauer einer einzelnen Pause'
    question: 'Ab welcher Dauer zählt eine Unterbrechung als Ruhepause?'
    answer: '15 Minuten'
    note: 'Für Volljährige gilt nach dem Arbeitszeitgesetz dasselbe.'
    legalRef: '§ 11 Abs. 1 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-continuous-work
    group: working-time
    label: 'Jugendliche: Arbeit ohne Pause'
    question: 'Wie lange dürfen Jugendliche am Stück arbeiten?'
    answer: 'Höchstens 4,5 Stunden'
    note: 'Bei Volljährigen sind es 6 Stunden.'
    legalRef: '§ 11 Abs. 2 JArbSchG'
    lesson: youth-protection-hours-and-breaks

  - id: minor-daily-rest
    group: working-time
    label: 'Jugendliche: Freizeit zwischen zwei Arbeitstagen'
    question: 'Wie viel Freizeit haben Jugendliche zwischen zwei Arbeitstagen?'
    answer: 'Mindestens 12 Stunden'
    legalRef: '§ 13 JArbSchG'
    lesson: youth-protection-nights-and-weekends

  - id: minor-night-rest
    group: working-time
    label: 'Jugendliche: Nachtruhe'
    question: 'Von wann bis wann dauert die Nachtruhe Jugendlicher?'
    answer: '20 bis 6 Uhr'
    note: 'Ab 16: Gaststätten bis 22, Schichtbetriebe bis 23, Bäckereien ab 5 Uhr (mit 17 ab 4).'
    legalRef: '§ 14 JArbSchG'
    lesson: youth-protection-nights-and-weekends

  - id: minor-working-days
    group: working-time
    label: 'Jugendliche: Arbeitstage pro Woche'
    question: 'An wie vielen Tagen pro Woche dürfen Jugendliche arbeiten?'
    answer: 'Höchstens 5 Tage'
    legalRef: '§ 15 JArbSchG'
    lesson: youth-protection-nights-and-weekends

  - id: minor-free-sundays
    group: working-time
    label: 'Jugendliche: freie Sonntage'
    question: 'Wie viele Sonntage müssen Jugendlichen auch in Ausnahmebranchen frei bleiben?'
    answer: 'Mindestens 2 im Monat'
    legalRef: '§ 17 Abs. 2 JArbSchG'
    lesson: youth-protection-nights-and-weekends

  - id: minor-safety-briefing-interval
    group: deadlines
    label: 'Gefahrenunterweisung Jugendlicher'
    question: 'Wie oft ist die Gefahrenunterweisung bei Jugendlichen zu wiederholen?'
    answer: 'Mindestens halbjährlich'
    legalRef: '§ 29 Abs. 2 JArbSchG'
    lesson: youth-protection-hazards-and-supervision

  - id: initial-examination-validity
    group: deadlines
    label: 'Erstuntersuchung: Abstand zum Arbeitsbeginn'
    question: 'Wie lange darf die Erstuntersuchung bei Beschäftigungsbeginn zurückliegen?'
    answer: 'Höchstens 14 Monate'
    legalRef: '§ 32 Abs. 1 JArbSchG'
    lesson: youth-protection-medical-examinations

  - id: follow-up-examination-due
    group: deadlines
    label: 'Nachweis der ersten Nachuntersuchung'
    question: 'Wann ist die Bescheinigung über die erste Nachuntersuchung fällig?'
    answer: '1 Jahr nach Beginn'
    note: 'Die Untersuchung darf dann höchstens drei Monate zurückliegen.'
    legalRef: '§ 33 Abs. 1 JArbSchG'
    lesson: youth-protection-medical-examinations

  - id: follow-up-examination-ban
    group: deadlines
    label: 'Beschäftigungsverbot ohne Nachuntersuchung'
    question: 'Ab wann dürfen Jugendliche ohne Nachweis der Nachuntersuchung nicht mehr arbeiten?'
    answer: '14 Monate nach Beginn'
    legalRef: '§ 33 Abs. 3 JArbSchG'
    lesson: youth-protection-medical-examinations
