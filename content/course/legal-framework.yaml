chapter: legal-framework
lessons:
  - id: legal-framework-legal-sources
    title: 'Rechtsquellen und ihr Rang'
    pages:
      - title: 'Was gilt denn nun?'
        legalRefs: ['Art. 12 Abs. 1 GG', '§ 4 Abs. 1 BBiG', '§ 30 Abs. 5 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Auszubildender Emre zeigt dir zwei Papiere. In seinem Vertrag steht eine andere Vergütung als im Tarifvertrag. Was gilt? Dafür gibt es eine Rangfolge der **Rechtsquellen**. Keine Stufe darf zwingende Regeln einer höheren verletzen.'
          - kind: pyramid
            items:
              - label: 'Grundgesetz'
                text: 'sichert die freie Wahl von Beruf und Ausbildungsstätte'
              - label: 'Gesetze'
                text: 'vom Parlament beschlossen, etwa BBiG und JArbSchG'
              - label: 'Rechtsverordnungen'
                text: 'von Ministerien erlassen: die AEVO und die Ausbildungsordnung, die Inhalte und Prüfung eines Berufs festlegt'
              - label: 'Tarifvertrag'
                text: 'für eine Branche oder ein Unternehmen'
              - label: 'Betriebsvereinbarung'
                text: 'für einen Betrieb'
              - label: 'Ausbildungsvertrag'
                text: 'für eine Person'
      - title: 'Zwei Verträge für viele'
        legalRefs: ['§ 2 Abs. 1 TVG', '§ 3 Abs. 1 TVG', '§ 4 Abs. 1 TVG', '§ 77 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Tarifvertrag und Betriebsvereinbarung stammen nicht vom Staat, ebenso wenig wie eine Hausordnung. Die beiden werden oft verwechselt.'
          - kind: table
            columns: ['', 'Tarifvertrag', 'Betriebsvereinbarung']
            rows:
              - ['Eine Seite', 'Arbeitgeber oder Arbeitgeberverband', 'Arbeitgeber']
              - ['Andere Seite', '**Gewerkschaft**', '**Betriebsrat**']
              - ['Typischer Inhalt', 'Vergütung, Urlaub, Wochenstunden', 'Gleitzeit, Pausenzeiten']
          - kind: paragraph
            text: 'Ein Tarifvertrag gilt zwingend, wenn **beide Seiten tarifgebunden** sind: der Betrieb als Verbandsmitglied oder Vertragspartei, die Auszubildenden als Gewerkschaftsmitglieder. Die Kammer ist keine Tarifpartei.'
          - kind: paragraph
            text: 'Eine Betriebsvereinbarung gilt **unmittelbar**, auch für Auszubildende. Sie müssen nichts unterschreiben, und die Kammer muss nichts genehmigen.'
      - title: 'So gehst du vor'
        legalRefs: ['§ 4 Abs. 1 TVG', '§ 77 Abs. 4 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Bei einer Frage wie der von Emre reicht der Blick in den Vertrag nicht. Arbeite dich von oben nach unten durch:'
          - kind: list
            items:
              - 'Was schreiben **Gesetze und Verordnungen** mindestens vor?'
              - 'Gilt für beide Seiten ein **Tarifvertrag**? Die Vergütung steht meist im Entgelttarifvertrag, Urlaub und Arbeitszeit im Manteltarifvertrag.'
              - 'Gibt es eine **Betriebsvereinbarung**? Frag die Personalabteilung oder den Betriebsrat.'
              - 'Was steht im **Ausbildungsvertrag**, und bietet er mehr?'
      - title: 'Besser geht, schlechter nicht'
        legalRefs: ['§ 4 Abs. 3 TVG', '§ 25 BBiG']
        blocks:
          - kind: paragraph
            text: 'Gesetze und Tarifverträge sollen Auszubildende schützen. Meist legen sie deshalb nur ein Minimum fest. Bietet der Ausbildungsvertrag mehr, gilt er trotz seines niedrigen Rangs. Das ist das **Günstigkeitsprinzip**.'
          - kind: callout
            tone: example
            text: 'Emre und sein Betrieb sind tarifgebunden. Der Tarif sieht 1.100 € vor. Stehen im Vertrag 1.150 €, bekommt er **1.150 €**. Stehen dort 1.000 €, bekommt er trotzdem **1.100 €**.'
          - kind: callout
            tone: remember
            text: 'Die **höhere** Rechtsquelle geht vor. Ist der Ausbildungsvertrag aber **günstiger**, etwa bei Vergütung oder Urlaub, gilt der Vertrag.'
    advanced:
      legalRefs: ['§ 3 Abs. 3 TVG', '§ 5 Abs. 4 TVG', '§ 77 Abs. 3 BetrVG']
      blocks:
        - kind: list
          items:
            - 'Ein Tarifvertrag kann für **allgemeinverbindlich** erklärt werden. Dann gilt er in seinem Bereich auch für alle, die nicht organisiert sind.'
            - 'Tritt ein Betrieb aus dem Verband aus, bleibt er gebunden, **bis der Tarifvertrag endet**.'
            - 'Ein Betriebsrat oder die Mitgliedschaft in der IHK schafft keine Tarifbindung. Es genügt auch nicht, dass die meisten Betriebe nach Tarif zahlen.'
            - 'Was ein Tarifvertrag regelt, darf eine Betriebsvereinbarung grundsätzlich nur ändern, wenn er das ausdrücklich zulässt.'

  - id: legal-framework-laws-and-working-time
    title: 'Gesetze und Arbeitszeit ab 18'
    pages:
      - title: 'Wo steht das?'
        legalRefs: ['§ 10 Abs. 2 BBiG', '§ 17 BBiG', '§ 2 BUrlG', '§ 1 Abs. 2 EntgFG']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende Lea (20) fragt nach Pausen, Urlaub und Überstunden. Wo schlägst du nach? Schau **zuerst ins BBiG**. Regelt es die Frage nicht, gilt das allgemeine Arbeitsrecht wie für alle Beschäftigten.'
          - kind: table
            columns: ['Frage', 'Gesetz']
            rows:
              - [
                  'Mindestvergütung, Bezahlung oder Freizeit für Überstunden, Probezeit, Kündigung',
                  'Berufsbildungsgesetz',
                ]
              - ['Arbeitszeit und Pausen ab 18', 'Arbeitszeitgesetz']
              - ['Mindesturlaub Erwachsener', 'Bundesurlaubsgesetz']
              - ['Arbeitszeit, Pausen und Urlaub Jugendlicher', 'Jugendarbeitsschutzgesetz']
              - ['Bezahlung bei Krankheit', 'Entgeltfortzahlungsgesetz']
      - title: 'Wofür das BBiG gilt'
        legalRefs: ['§ 3 BBiG', '§ 20 BBiG', '§ 22 BBiG', '§ 22 Abs. 3 MiLoG']
        blocks:
          - kind: paragraph
            text: 'Das BBiG regelt die Berufsbildung außerhalb der Schulen, vor allem Ausbildung, Fortbildung und Umschulung. Für den Unterricht an Berufsschulen und Berufsfachschulen gilt dagegen das **Schulrecht der Länder**. Auch Studiengänge und die Ausbildung von Beamten fallen nicht darunter.'
          - kind: callout
            tone: trap
            text: 'Drei Regeln für Arbeitnehmer gelten in der Ausbildung **nicht**: der Mindestlohn, die Probezeit von sechs Monaten und die Kündigungsfristen des Bürgerlichen Gesetzbuchs (BGB). Dafür hat das BBiG eigene Vorschriften.'
      - title: 'Arbeitszeit ab 18'
        legalRefs: ['§ 2 ArbZG', '§ 3 ArbZG', '§ 4 ArbZG', '§ 5 Abs. 1 ArbZG']
        blocks:
          - kind: paragraph
            text: 'Ab dem **18. Geburtstag** gilt das Arbeitszeitgesetz (ArbZG). Pausen zählen nicht zur Arbeitszeit. Werktage sind Montag bis Samstag.'
          - kind: table
            columns: ['Was?', 'Grenze']
            rows:
              - ['Arbeit je Werktag', '**8 Stunden**, also 48 in der Woche']
              - ['Mit Ausgleich', 'bis **10 Stunden** am Tag']
              - ['Pause bei mehr als 6 bis 9 Stunden', '**30 Minuten**']
              - ['Pause bei mehr als 9 Stunden', '**45 Minuten**']
              - ['Ruhezeit zwischen zwei Arbeitstagen', '**11 Stunden**']
          - kind: paragraph
            text: 'Ausgleich heißt: Andere Tage sind dafür kürzer oder frei. Volljährige dürfen auch nach 20 Uhr arbeiten. Die Höchstgrenzen gelten aber selbst dann, wenn jemand freiwillig länger bleiben will.'
      - title: 'Ein langer Tag'
        legalRefs: ['§ 3 ArbZG', '§ 4 ArbZG', '§ 5 Abs. 1 ArbZG', '§ 17 Abs. 7 BBiG']
        blocks:
          - kind: callout
            tone: example
            text: 'Bei der Inventur arbeitet Lea 9,5 Stunden, bis 21 Uhr. Mit Ausgleich ist das erlaubt. Sie braucht 45 Minuten Pause und darf am nächsten Tag frühestens um 8 Uhr anfangen. Für die Überstunden bekommt sie Geld oder Freizeit.'
          - kind: callout
            tone: remember
            text: 'Für Volljährige gilt **8, 10, 11**: acht Stunden als Regel, zehn mit Ausgleich, danach elf Stunden Ruhe.'
    advanced:
      legalRefs: ['§ 3 ArbZG', '§ 4 ArbZG', '§ 5 Abs. 2 ArbZG', '§ 3 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Für den **Ausgleich** gilt: Binnen sechs Kalendermonaten oder 24 Wochen bleibt es im Schnitt bei acht Stunden je Werktag. Die Grenze von zehn Stunden gilt auch im Gastgewerbe. Dort darf die Ruhezeit aber mit Ausgleich eine Stunde kürzer sein.'
        - kind: paragraph
          text: 'Achte bei Pausen auf „mehr als“: Bei **genau sechs** Stunden ist keine Pause vorgeschrieben. Bei **genau neun** Stunden reichen 30 Minuten.'
        - kind: paragraph
          text: 'Das BBiG gilt auch im Betrieb der eigenen Eltern und für Verwaltungsfachangestellte im öffentlichen Dienst. Beamtenanwärter stehen dagegen in einem öffentlich-rechtlichen Dienstverhältnis und sind ausgenommen.'

  - id: legal-framework-health-and-data
    title: 'Gesundheit und Daten schützen'
    pages:
      - title: 'Erst sicher, dann an die Arbeit'
        legalRefs: ['§ 3 ArbSchG', '§ 5 Abs. 1 ArbSchG', '§ 12 Abs. 1 ArbSchG']
        blocks:
          - kind: paragraph
            text: 'In der Küche steht eine neue Aufschnittmaschine. Dein Auszubildender will sofort loslegen. Doch vorher verlangt das **Arbeitsschutzgesetz** drei Dinge vom Arbeitgeber.'
          - kind: steps
            items:
              - label: 'Gefährdungen beurteilen'
                text: 'Was kann bei dieser Arbeit passieren? Diese Prüfung heißt Gefährdungsbeurteilung.'
              - label: 'Schutzmaßnahmen treffen'
                text: 'Die Kosten trägt der Betrieb, auch für Schutzausrüstung wie Handschuhe oder Gehörschutz.'
              - label: 'Unterweisen'
                text: 'Du erklärst Gefahren und richtiges Verhalten: **vor** der Tätigkeit und **während der Arbeitszeit**.'
          - kind: paragraph
            text: 'Eine Einverständniserklärung oder eine Meldung an die Kammer verlangt das Gesetz nicht.'
      - title: 'Die Berufsgenossenschaft'
        legalRefs:
          [
            '§ 15 Abs. 1 SGB VII',
            '§ 150 Abs. 1 SGB VII',
            '§ 8 Abs. 2 Nr. 1 SGB VII',
            '§ 193 SGB VII',
          ]
        blocks:
          - kind: paragraph
            text: 'Die **Berufsgenossenschaft** ist die gesetzliche Unfallversicherung deines Betriebs. Die Beiträge zahlt er allein. Sie erlässt die **Unfallverhütungsvorschriften**. Verwechsle sie nicht mit der Gewerbeaufsicht: Diese Behörde kontrolliert die staatlichen Schutzgesetze.'
          - kind: paragraph
            text: 'Versichert ist auch der direkte Weg zur Arbeit. Ist jemand nach einem Unfall **mehr als drei Tage** arbeitsunfähig oder stirbt, zeigt der Betrieb das der Berufsgenossenschaft an. Dafür hat er **drei Tage** Zeit, sobald er davon weiß.'
      - title: 'Wenn eine Auszubildende schwanger ist'
        legalRefs:
          ['§ 10 Abs. 2 MuSchG', '§ 27 Abs. 1 MuSchG', '§ 7 Abs. 1 MuSchG', '§ 23 Abs. 1 MuSchG']
        blocks:
          - kind: paragraph
            text: 'Das **Mutterschutzgesetz** gilt auch in der Ausbildung. Der Vertrag läuft weiter. Sobald die Auszubildende ihre Schwangerschaft mitteilt, muss der Betrieb handeln:'
          - kind: list
            items:
              - 'Er legt unverzüglich die nötigen **Schutzmaßnahmen** fest.'
              - 'Er benachrichtigt unverzüglich die staatliche **Aufsichtsbehörde**, nicht die Berufsgenossenschaft.'
              - 'Er gibt die Nachricht nicht unbefugt weiter, auch nicht an das ganze Team.'
              - 'Er stellt sie für nötige Vorsorgetermine **bezahlt frei**. Nacharbeiten muss sie nicht.'
      - title: 'Zeiten im Mutterschutz'
        legalRefs: ['§ 3 MuSchG', '§ 4 Abs. 1 MuSchG', '§ 5 Abs. 1 MuSchG']
        blocks:
          - kind: table
            columns: ['Was?', 'Regel']
            rows:
              - ['Arbeit am Tag', 'höchstens **8,5 Stunden**, unter 18 Jahren 8 Stunden']
              - ['Nachtarbeit', 'von **20 bis 6 Uhr** grundsätzlich verboten']
              - [
                  'Schutzfrist vor der Geburt',
                  '**6 Wochen**; Arbeit nur auf ihren ausdrücklichen Wunsch',
                ]
              - [
                  'Schutzfrist nach der Geburt',
                  'im Regelfall **8 Wochen** ohne Arbeit; 12 bei Früh- und Mehrlingsgeburten',
                ]
      - title: 'Daten schützen'
        legalRefs: ['§ 26 Abs. 1 BDSG', '§ 26 Abs. 2 BDSG']
        blocks:
          - kind: paragraph
            text: 'Du weißt viel über deine Auszubildenden. Frag dich bei jeder Angabe: Ist sie für die Ausbildung **erforderlich**? Dass sie nützlich sein könnte, genügt nicht.'
          - kind: table
            columns: ['Ohne Einwilligung', 'Nur mit freiwilliger Einwilligung']
            rows:
              - ['Bankverbindung speichern, auch bei Minderjährigen', 'Fotos im Internet zeigen']
              - [
                  'Fehltage und Beurteilungen in der Personalakte führen',
                  'Eltern Volljähriger Auskunft geben',
                ]
              - ['Vertragsdaten an die Kammer melden', 'Geburtstagsliste aushängen']
          - kind: callout
            tone: remember
            text: 'Für den Schutz sorgt der **Betrieb**: Er unterweist vorher, hält die Schutzfristen von **6 und 8 Wochen** ein und sammelt keine Daten auf Vorrat.'
    advanced:
      legalRefs: ['§ 4 ArbSchG', '§ 26 Abs. 7 BDSG', '§ 26 Abs. 8 BDSG']
      blocks:
        - kind: paragraph
          text: 'Schutzmaßnahmen haben eine Rangfolge, das **STOP-Prinzip**. Am besten verschwindet die Gefahr an ihrer Quelle.'
        - kind: steps
          items:
            - label: 'Substitution'
              text: 'Das Gefährliche ersetzen, etwa durch einen harmloseren Stoff'
            - label: 'Technische Maßnahmen'
              text: 'Schutzgitter oder Absaugung einbauen'
            - label: 'Organisatorische Maßnahmen'
              text: 'Die Zeit der Belastung begrenzen'
            - label: 'Persönliche Maßnahmen'
              text: 'Maske, Brille oder Gehörschutz tragen'
        - kind: paragraph
          text: 'Im Datenschutz gelten schon **Bewerber** als Beschäftigte. Die Regeln erfassen außerdem nicht nur Dateien, sondern auch lose handschriftliche Notizen.'
glossary:
  - id: rechtsquellen
    term: 'Rechtsquellen'
    aliases: ['Normenpyramide', 'Normenhierarchie', 'Rangprinzip']
    definition: 'Regelungen, aus denen Rechte und Pflichten folgen. Ihre Rangfolge lautet: Grundgesetz, Gesetz, Rechtsverordnung, Tarifvertrag, Betriebsvereinbarung, Ausbildungsvertrag.'
    lesson: legal-framework-legal-sources

  - id: rechtsverordnung
    term: 'Rechtsverordnung'
    definition: 'Verbindliches Recht, das zum Beispiel ein Ministerium auf Grundlage eines Gesetzes erlässt. Dazu gehören die AEVO und jede Ausbildungsordnung.'
    lesson: legal-framework-legal-sources

  - id: tarifvertrag
    term: 'Tarifvertrag'
    aliases: ['Flächentarifvertrag', 'Manteltarifvertrag', 'Haustarifvertrag']
    definition: 'Vereinbarung einer Gewerkschaft mit einem Arbeitgeber oder Arbeitgeberverband über Mindestbedingungen wie Vergütung, Urlaub und Arbeitszeit.'
    lesson: legal-framework-legal-sources

  - id: betriebsvereinbarung
    term: 'Betriebsvereinbarung'
    definition: 'Schriftliche Regelung zwischen Arbeitgeber und Betriebsrat. Sie gilt im Betrieb unmittelbar und zwingend, auch für Auszubildende.'
    lesson: legal-framework-legal-sources

  - id: guenstigkeitsprinzip
    term: 'Günstigkeitsprinzip'
    definition: 'Eine rangniedrigere Abrede gilt, wenn sie für Beschäftigte besser ist, etwa mehr Urlaub im Ausbildungsvertrag als im Tarifvertrag.'
    lesson: legal-framework-legal-sources

  - id: arbeitszeitgesetz
    term: 'Arbeitszeitgesetz'
    aliases: ['ArbZG']
    definition: 'Es regelt Höchstarbeitszeit, Pausen und Ruhezeit für Beschäftigte ab 18 Jahren, also auch für volljährige Auszubildende.'
    lesson: legal-framework-laws-and-working-time

  - id: ruhezeit
    term: 'Ruhezeit'
    definition: 'Ununterbrochene freie Zeit zwischen zwei Arbeitstagen. Volljährigen stehen im Regelfall mindestens elf Stunden zu, Jugendlichen zwölf.'
    lesson: legal-framework-laws-and-working-time

  - id: gefaehrdungsbeurteilung
    term: 'Gefährdungsbeurteilung'
    definition: 'Der Arbeitgeber ermittelt, welche Gefahren mit einer Arbeit verbunden sind und welche Schutzmaßnahmen sie erfordert.'
    lesson: legal-framework-health-and-data

  - id: berufsgenossenschaft
    term: 'Berufsgenossenschaft'
    aliases: ['BG', 'Unfallversicherungsträger']
    definition: 'Trägerin der gesetzlichen Unfallversicherung. Sie erlässt Unfallverhütungsvorschriften und zahlt nach Arbeitsunfällen, Wegeunfällen und bei Berufskrankheiten. Die Beiträge trägt der Betrieb.'
    lesson: legal-framework-health-and-data

  - id: mutterschutzgesetz
    term: 'Mutterschutzgesetz'
    aliases: ['MuSchG', 'Mutterschutz']
    definition: 'Es schützt schwangere und stillende Frauen, auch Auszubildende: durch Schutzfristen rund um die Geburt, Grenzen der Arbeitszeit und ein Kündigungsverbot.'
    lesson: legal-framework-health-and-data

  - id: stop-prinzip
    term: 'STOP-Prinzip'
    definition: 'Rangfolge im Arbeitsschutz: zuerst Substitution, also Ersatz des Gefährlichen, dann technische, organisatorische und zuletzt persönliche Schutzmaßnahmen.'
    lesson: legal-framework-health-and-data
keyFigures:
  - id: adult-daily-hours
    group: working-time
    label: 'Volljährige: Arbeitszeit am Tag'
    question: 'Wie lange dürfen volljährige Auszubildende je Werktag arbeiten?'
    answer: '8 Stunden, mit Ausgleich 10'
    note: 'Werktage sind Montag bis Samstag; das ergibt im Schnitt 48 Wochenstunden.'
    legalRef: '§ 3 ArbZG'
    lesson: legal-framework-laws-and-working-time

  - id: adult-averaging-period
    group: working-time
    label: 'Volljährige: Ausgleich für Tage über 8 Stunden'
    question: 'In welchem Zeitraum sind Arbeitstage Volljähriger von über acht Stunden auszugleichen?'
    answer: 'In 6 Monaten oder 24 Wochen'
    legalRef: '§ 3 ArbZG'
    lesson: legal-framework-laws-and-working-time

  - id: adult-short-break
    group: working-time
    label: 'Volljährige: Pause bei über 6 bis 9 Stunden'
    question: 'Wie viel Pause brauchen Volljährige bei mehr als sechs bis neun Stunden Arbeit?'
    answer: '30 Minuten'
    legalRef: '§ 4 ArbZG'
    lesson: legal-framework-laws-and-working-time

  - id: adult-long-break
    group: working-time
    label: 'Volljährige: Pause bei über 9 Stunden'
    question: 'Wie viel Pause brauchen Volljährige bei mehr als neun Stunden Arbeit?'
    answer: '45 Minuten'
    legalRef: '§ 4 ArbZG'
    lesson: legal-framework-laws-and-working-time

  - id: adult-rest-period
    group: working-time
    label: 'Volljährige: Ruhezeit zwischen zwei Arbeitstagen'
    question: 'Wie lang ist die Ruhezeit Volljähriger zwischen zwei Arbeitstagen?'
    answer: 'Mindestens 11 Stunden'
    note: 'Einige Branchen dürfen sie mit Ausgleich um eine Stunde kürzen.'
    legalRef: '§ 5 ArbZG'
    lesson: legal-framework-laws-and-working-time

  - id: pregnancy-daily-hours
    group: working-time
    label: 'Schwangere ab 18: Arbeitszeit am Tag'
    question: 'Wie lange darf eine volljährige Schwangere täglich arbeiten?'
    answer: 'Höchstens 8,5 Stunden'
    note: 'Unter 18 Jahren sind es 8 Stunden.'
    legalRef: '§ 4 Abs. 1 MuSchG'
    lesson: legal-framework-health-and-data

  - id: maternity-period-before-birth
    group: deadlines
    label: 'Mutterschutzfrist vor der Geburt'
    question: 'Wie lang ist die Schutzfrist vor der Entbindung?'
    answer: '6 Wochen'
    note: 'Auf ausdrücklichen Wunsch darf die Schwangere weiterarbeiten.'
    legalRef: '§ 3 Abs. 1 MuSchG'
    lesson: legal-framework-health-and-data

  - id: maternity-period-after-birth
    group: deadlines
    label: 'Mutterschutzfrist nach der Geburt'
    question: 'Wie lang ist die Schutzfrist nach der Entbindung im Regelfall?'
    answer: '8 Wochen'
    note: 'Bei Früh- und Mehrlingsgeburten sind es 12 Wochen.'
    legalRef: '§ 3 Abs. 2 MuSchG'
    lesson: legal-framework-health-and-data

  - id: accident-report-deadline
    group: deadlines
    label: 'Unfallanzeige an die Berufsgenossenschaft'
    question: 'Wie schnell muss der Betrieb einen anzeigepflichtigen Unfall melden?'
    answer: 'Binnen 3 Tagen ab Kenntnis'
    note: 'Anzuzeigen sind Unfälle mit Todesfolge oder mehr als drei Tagen Arbeitsunfähigkeit.'
    legalRef: '§ 193 SGB VII'
    lesson: legal-framework-health-and-data
