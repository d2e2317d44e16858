chapter: training-roles
lessons:
  - id: training-roles-responsibilities
    title: 'Wer trägt die Verantwortung?'
    pages:
      - title: 'Ausbilden ist Teamarbeit'
        legalRefs: ['§ 10 Abs. 1 BBiG', '§ 14 Abs. 1 BBiG', '§ 28 BBiG', '§ 76 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Auszubildender wechselt für sechs Wochen ins Lager. Dort fragt dich Kollegin Aylin: „Darf ich ihn überhaupt anleiten? Ich habe keinen Ausbilderschein.“ Sie darf. Im Betrieb gibt es drei Rollen.'
          - kind: pyramid
            items:
              - label: 'Ausbildende'
                text: 'Vertragspartner, der die ganze Ausbildung schuldet: bei einer GmbH die Gesellschaft, nicht ihr Geschäftsführer'
              - label: 'Ausbilder'
                text: 'vom Betrieb bestellt, verantwortet die Durchführung'
              - label: 'Ausbildungsbeauftragte'
                text: 'Fachkräfte, die unter seiner Verantwortung in ihrer Abteilung anleiten'
          - kind: callout
            tone: trap
            text: '**Ausbildungsberater** gehören nicht zum Betrieb. Sie überwachen und fördern die Ausbildung im Auftrag der Kammer, bilden aber nicht selbst aus.'
      - title: 'So wirst du Ausbilder'
        legalRefs: ['§ 14 Abs. 1 Nr. 2 BBiG', '§ 28 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die bestandene Prüfung macht dich noch nicht zum Ausbilder. Dein Betrieb muss dich **ausdrücklich beauftragen**. Das heißt Bestellung. Bloßes Dulden genügt nicht. Die Kammer prüft deine Eignung und trägt dich ein, bestellt dich aber nicht.'
          - kind: paragraph
            text: 'Du musst die Inhalte **in wesentlichem Umfang selbst** vermitteln. Gelegentliche Kontrollen reichen nicht. Deinen Urlaub können Fachkräfte überbrücken. Fällst du viele Monate aus, muss der Betrieb einen anderen geeigneten Ausbilder bestellen.'
      - title: 'Was Aylin mitbringen muss'
        legalRefs: ['§ 28 Abs. 3 BBiG', '§ 29 BBiG', '§ 30 BBiG']
        blocks:
          - kind: paragraph
            text: 'Bei der persönlichen Eignung gilt für alle derselbe Maßstab. Wer etwa keine Jugendlichen beschäftigen darf, darf auch nicht anleiten. Fachlich verlangt das Gesetz von Aylin weniger als von dir.'
          - kind: table
            columns: ['', 'Ausbilder', 'Beauftragte']
            rows:
              - ['Persönliche Eignung', 'ja', '**ja**']
              - ['Fachliches Können', 'für den ganzen Beruf', '**für ihre Inhalte**']
              - ['Abschluss', 'in der Regel ja', 'nein']
              - ['Nachweis nach AEVO', 'in der Regel ja', 'nein']
          - kind: paragraph
            text: 'Ausbildungsbeauftragte brauchen also keine Ausbilderprüfung. Auch eine Schulung, bestimmte Berufsjahre, eine Zulassung der Kammer oder eine behördliche Zuerkennung der Eignung sind nicht vorgeschrieben.'
      - title: 'Aufgaben abgeben'
        legalRefs: ['§ 28 Abs. 3 BBiG', '§ 13 Satz 2 Nr. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Aylin darf anleiten und schriftlich beurteilen. Der Betrieb kann ihr auch erlauben, Weisungen zu geben. Du musst nicht danebenstehen. Vereinbare aber mit ihr die Lernziele, also was die Azubis danach können sollen, und prüfe den Stand.'
          - kind: paragraph
            text: 'Ein festes Zeitbudget oder eine Schulung sichern ihr weder BBiG noch AEVO zu. Setz dich trotzdem für beides ein.'
          - kind: callout
            tone: remember
            text: 'Aufgaben kannst du abgeben, die **Ausbilderverantwortung** nicht. Sie bleibt beim bestellten Ausbilder, selbst wenn die Fachkraft die Ausbilderprüfung hat.'
    advanced:
      legalRefs:
        [
          '§ 14 Abs. 1 Nr. 1 BBiG',
          '§ 16 Abs. 1 BBiG',
          '§ 34 Abs. 2 Nr. 11 BBiG',
          '§ 26 Abs. 1 BDSG',
        ]
      blocks:
        - kind: paragraph
          text: 'Wechseln Auszubildende die Abteilung, sorgst du für eine gute Übergabe:'
        - kind: list
          items:
            - 'Die nächste Fachkraft darf den Lernstand ohne Einwilligung erfahren, soweit sie ihn braucht.'
            - 'Offene Pflichtinhalte holt der Betrieb nach. Weder der Unterricht noch eine freiwillige Vertiefung ersetzt sie.'
            - 'Die Fachkraft darf den Ausbildungsnachweis, das Berichtsheft, laufend durchsehen.'
            - 'Der Kammer meldest du nichts. Sie trägt Ausbilder ein, keine Ausbildungsbeauftragten.'
            - 'Ein Zeugnis nach dem BBiG gibt es erst am Ende der Ausbildung, und zwar vom Betrieb.'

  - id: training-roles-organization
    title: 'Aufgaben und Organisation'
    pages:
      - title: 'Was macht ein Ausbilder?'
        legalRefs: ['§ 3 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin will deine Aufgaben aufschreiben und fragt: „Was machst du eigentlich alles?“ Die AEVO ordnet deine Arbeit in vier **Handlungsfelder**.'
          - kind: steps
            items:
              - label: 'Voraussetzungen prüfen und planen'
                text: 'Du klärst Nutzen, Bedarf und Eignung des Betriebs und stimmst ab, wer wofür zuständig ist.'
              - label: 'Vorbereiten und einstellen'
                text: 'Du erstellst den Ausbildungsplan mit den Einsätzen, hältst Kontakt zur Berufsschule, wählst Bewerber aus und prüfst, ob Teile der Ausbildung im Ausland möglich sind.'
              - label: 'Durchführen'
                text: 'Du gestaltest die Probezeit, leitest an und beurteilst Lernfortschritte.'
              - label: 'Abschließen'
                text: 'Du bereitest auf die Prüfung vor und wirkst am Zeugnis mit.'
      - title: 'Haupt- oder nebenberuflich?'
        legalRefs: ['§ 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Die meisten Ausbilder haben im Betrieb noch andere Aufgaben. Sie heißen **nebenberuflich**, auch wenn sie in Vollzeit angestellt sind. Sie sollen höchstens **drei** Auszubildende selbst ausbilden.'
          - kind: paragraph
            text: '**Hauptberufliche** Ausbilder kümmern sich ganz um die Ausbildung. Für sie gelten bis zu **16** Auszubildende. Beide Zahlen sind Richtwerte aus einer Empfehlung und stehen nicht im Gesetz.'
          - kind: callout
            tone: trap
            text: 'Den Nachweis nach der AEVO brauchen **beide**. Wer nur Bewerber auswählt oder Verträge unterschreibt, braucht ihn nicht.'
      - title: 'Zentral oder dezentral?'
        blocks:
          - kind: paragraph
            text: 'Ein Betrieb kann getrennt vom Tagesgeschäft ausbilden oder mittendrin. Viele verbinden beides.'
          - kind: table
            columns: ['', 'Zentral', 'Dezentral']
            rows:
              - ['Ort', 'Lehrwerkstatt, Schulungsraum', 'Fachabteilung, echte Aufträge']
              - ['Personal', 'eher hauptberuflich', 'eher nebenberuflich']
              - ['Reihenfolge, Tempo', 'frei planbar', 'von Aufträgen abhängig']
              - ['Feste Kosten', 'hoch', 'niedrig']
              - ['Erträge', 'gering', 'höher']
      - title: 'Was andere übernehmen'
        legalRefs: ['§ 8 Abs. 1 BBiG', '§ 34 Abs. 1 BBiG', '§ 46 Abs. 1 BBiG', '§ 4 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Nicht alles liegt bei dir. Manches entscheidet der Betrieb als Vertragspartner. Anderes ist Sache von Stellen außerhalb, und diese Aufgaben kann deine Chefin niemandem übertragen.'
          - kind: table
            columns: ['Wer?', 'Aufgabe']
            rows:
              - [
                  'Geschäftsleitung oder, mit Vollmacht, Personalabteilung',
                  'einstellen, abmahnen, kündigen; dafür ist keine Ausbilderprüfung nötig',
                ]
              - [
                  'Kammer',
                  'Verzeichnis der Verträge führen, Verkürzung bewilligen, zur Prüfung zulassen, Prüfungstermine festlegen',
                ]
              - ['Bund', 'Ausbildungsordnung erlassen und ändern']
              - ['Land', 'Lehrplan der Berufsschule festlegen']
          - kind: callout
            tone: remember
            text: 'Du **planst, bereitest vor, führst durch und schließt ab**. Kläre früh, wer dich dabei unterstützt und wer was entscheidet.'
    advanced:
      legalRefs:
        ['§ 29 JArbSchG', '§ 22 Abs. 2 JArbSchG', '§ 32 Abs. 1 JArbSchG', '§ 33 Abs. 1 JArbSchG']
      blocks:
        - kind: paragraph
          text: 'Große Betriebe haben eine Ausbildungsleitung. Ist sie eine **Stabsstelle**, entwirft sie Konzepte, wertet Ergebnisse aus und berät die Geschäftsleitung. Vorgaben machen, Streit entscheiden oder Personal freistellen darf sie nicht. Das bleibt Sache der Vorgesetzten, der sogenannten Linie.'
        - kind: paragraph
          text: '**Betriebsarzt** und **Fachkraft für Arbeitssicherheit** beraten im Arbeitsschutz. Der Arbeitgeber beteiligt sie, wenn er den Schutz Jugendlicher plant, umsetzt und überwacht. Für die Unterweisung über Gefahren bleibt er selbst verantwortlich. Die Aufsicht an Maschinen kann jeder Fachkundige führen.'
        - kind: paragraph
          text: 'Erstuntersuchung und Nachuntersuchung sind nicht an den Betriebsarzt gebunden. Halbjährlich wiederholt wird die Unterweisung, nicht die Untersuchung.'
glossary:
  - id: ausbildungsbeauftragte
    term: 'Ausbildungsbeauftragte'
    aliases: ['Ausbildungsbeauftragter', 'ausbildende Fachkraft']
    definition: 'Fachkräfte, die unter der Verantwortung des Ausbilders anleiten. Sie müssen persönlich geeignet sein und ihre Inhalte beherrschen, brauchen aber keine Ausbilderprüfung.'
    lesson: training-roles-responsibilities

  - id: nebenberuflicher-ausbilder
    term: 'Nebenberuflicher Ausbilder'
    aliases: ['nebenamtlicher Ausbilder']
    definition: 'Bestellte Person, die neben dem Ausbilden weitere Aufgaben im Betrieb hat. Als Richtwert gelten höchstens drei Auszubildende.'
    lesson: training-roles-organization

  - id: hauptberuflicher-ausbilder
    term: 'Hauptberuflicher Ausbilder'
    aliases: ['hauptamtlicher Ausbilder']
    definition: 'Bestellte Person, die sich im Betrieb ganz der Ausbildung widmet. Als Richtwert gelten höchstens 16 Auszubildende.'
    lesson: training-roles-organization

  - id: dezentrale-ausbildung
    term: 'Dezentrale Ausbildung'
    definition: 'Lernen in den Fachabteilungen an echten Aufträgen statt in einer Lehrwerkstatt. Das ist praxisnah, hängt aber von der Auftragslage ab.'
    lesson: training-roles-organization

  - id: stabsstelle
    term: 'Stabsstelle'
    definition: 'Stelle, die der Leitung zuarbeitet. Sie plant, wertet aus und berät, darf anderen Abteilungen aber keine Weisungen erteilen.'
    lesson: training-roles-organization
keyFigures: []
