chapter: training-demand
lessons:
  - id: training-demand-staff-planning
    title: 'Den Personalbedarf ermitteln'
    pages:
      - title: 'Wie viele und wofür?'
        blocks:
          - kind: paragraph
            text: 'Deine Chefin im Autohaus fragt: „Wie viele Auszubildende nehmen wir nächstes Jahr?“ Aus dem Bauch heraus solltest du nicht antworten. Der Ausbildungsbedarf folgt aus der **Personalplanung**. Sie stellt zwei Fragen.'
          - kind: table
            columns: ['', 'Quantitativ', 'Qualitativ']
            rows:
              - ['Frage', '**Wie viele** Kräfte brauchen wir?', 'Was müssen sie **können**?']
              - ['Es geht um', 'Stellen, Schichtstärken, Abgänge', 'Kenntnisse, Abschlüsse']
              - ['Daraus folgt', 'die Zahl der Plätze', 'die Wahl der Berufe']
      - title: 'Woher der Bedarf kommt'
        blocks:
          - kind: paragraph
            text: 'Schau immer auf die Stelle, nicht auf die Person. Bleibt die Stelle, kommt sie hinzu oder fällt sie weg?'
          - kind: table
            columns: ['Bedarf', 'Ursache']
            rows:
              - [
                  'Ersatzbedarf',
                  'Eine Stelle bleibt und wird frei: durch Rente, Kündigung oder Aufstieg.',
                ]
              - ['Neubedarf', 'Zusätzliche Stellen entstehen, etwa in einer neuen Filiale.']
              - ['Minderbedarf', 'Stellen fallen weg, etwa durch neue Technik.']
              - ['Reservebedarf', 'Ein Zuschlag fängt Urlaub und Krankheit auf.']
      - title: 'Deine Hilfsmittel'
        blocks:
          - kind: paragraph
            text: 'Die meisten Angaben bekommst du von der Personalabteilung:'
          - kind: list
            items:
              - 'Der **Stellenplan** zeigt, welche Stellen es geben soll.'
              - 'Die **Stellenbeschreibung** nennt Aufgaben und Anforderungen einer Stelle.'
              - 'Die **Altersstrukturanalyse** ordnet die Belegschaft nach Alter. Sie zeigt, wann wie viele in Rente gehen.'
          - kind: paragraph
            text: 'Die Arbeitsmarktstatistik beschreibt dagegen die Lage außerhalb des Betriebs. Sie verrät dir, wie schwer Fachkräfte zu finden sind.'
      - title: 'Die Lücke berechnen'
        blocks:
          - kind: steps
            title: 'Die Werkstatt in vier Jahren'
            items:
              - label: 'Bruttopersonalbedarf festlegen'
                text: 'Das sind alle künftig benötigten Kräfte. Zu 20 besetzten Stellen kommen 2 neue: **22**.'
              - label: 'Künftigen Bestand ermitteln'
                text: 'Heutiger Bestand minus Abgänge plus feste Zugänge. Von 20 gehen 4, eine Auszubildende wird übernommen: **17**.'
              - label: 'Nettopersonalbedarf berechnen'
                text: 'Bruttobedarf minus künftiger Bestand ergibt die Lücke. Es fehlen **5** Fachkräfte.'
          - kind: paragraph
            text: 'Abgänge vergrößern die Lücke, auch Wechsel in eine andere Abteilung. Fest vereinbarte Übernahmen verkleinern sie.'
          - kind: callout
            tone: remember
            text: '**Brutto** ist das ganze Soll, **netto** ist die Lücke. Aus der Lücke leitest du die Zahl der Ausbildungsplätze ab.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Größere Betriebe berechnen auch den Bruttopersonalbedarf genauer. Jede Größe geht dabei in die nächste ein.'
        - kind: steps
          items:
            - label: 'Arbeitsmenge'
              text: 'Wie viel Arbeit ist geplant?'
            - label: 'Einsatzbedarf'
              text: 'So viele Kräfte müssen dafür tatsächlich arbeiten.'
            - label: 'Reservebedarf'
              text: 'Er wird als Zuschlag auf den Einsatzbedarf berechnet.'
            - label: 'Bruttopersonalbedarf'
              text: 'Einsatzbedarf plus Reservebedarf'
            - label: 'Nettopersonalbedarf'
              text: 'Bruttobedarf minus künftiger Bestand'
            - label: 'Ausbildungsplätze'
              text: 'Sie decken den Teil der Lücke, den eigener Nachwuchs schließen soll.'

  - id: training-demand-training-places
    title: 'Ausbildungsplätze planen'
    pages:
      - title: 'Ausbildung braucht Vorlauf'
        blocks:
          - kind: paragraph
            text: 'Im Lager türmt sich die Arbeit. Der Lagerleiter ruft dich an: „Stell schnell zwei Azubis ein!“ Das hilft ihm nicht. Wer heute anfängt, ist erst in etwa drei Jahren Fachkraft.'
          - kind: timeline
            items:
              - label: 'Ein Jahr vorher'
                text: 'Du planst die Plätze und suchst Bewerber.'
              - label: 'Start'
                text: 'Die Neuen lernen und brauchen viel Anleitung.'
              - label: 'Nach etwa drei Jahren'
                text: 'Jetzt können sie eine Stelle übernehmen.'
                highlight: true
          - kind: paragraph
            text: 'Richte die Platzzahl deshalb am **Bedarf nach dem Ende der Ausbildung** aus. Heutige Lücken, laufende Aufträge, die Zahl der Bewerbungen oder die Plätze des Vorjahres sind kein guter Maßstab.'
      - title: 'Der passende Weg'
        blocks:
          - kind: table
            columns: ['Bedarf', 'Das passt']
            rows:
              - ['Sofort und vorübergehend', 'Zeitarbeit, befristete Verträge, Überstunden']
              - ['Sofort und dauerhaft', 'Fachkräfte unbefristet einstellen']
              - [
                  'In einigen Jahren und dauerhaft',
                  '**Ausbilden** oder Erwachsene für einen neuen Beruf umschulen',
                ]
          - kind: paragraph
            text: 'Plane mit Verlusten. Manche Verträge werden vorzeitig gelöst, manche Absolventen studieren oder wechseln den Betrieb. Dann brauchst du **mehr Plätze** als spätere Fachkräfte. Schultage oder eine verkürzte Ausbildung kosten dich dagegen keinen Absolventen.'
          - kind: paragraph
            text: 'Die **Übernahmequote** ist der Anteil der Absolventen, die im Betrieb bleiben. Je höher sie ist, desto weniger Plätze brauchst du.'
      - title: 'Was die Planung beeinflusst'
        blocks:
          - kind: paragraph
            text: 'Manche Einflüsse entstehen im Betrieb selbst. Auf andere muss er sich einstellen.'
          - kind: table
            columns: ['Intern: von innen', 'Extern: von außen']
            rows:
              - ['Altersaufbau, Fluktuation', 'Demografie, etwa die Zahl der Schulabgänger']
              - [
                  'Neue Geschäftsfelder, eigene Entscheidungen',
                  'Konjunktur, also die Wirtschaftslage, und Wettbewerb',
                ]
              - ['Anschaffung neuer Technik', 'Gesetze, Verordnungen, Flächentarifverträge']
          - kind: paragraph
            text: 'Einen Flächentarifvertrag handeln Gewerkschaft und Arbeitgeberverband für eine ganze Branche aus. Er regelt zum Beispiel Vergütung und Arbeitszeit.'
      - title: 'Wer entscheidet?'
        legalRefs: ['§ 92 Abs. 1 BetrVG', '§ 4 Abs. 1 TVG']
        blocks:
          - kind: paragraph
            text: 'Ob und wie viel er ausbildet, entscheidet der Unternehmer. Den Betriebsrat, die gewählte Vertretung der Belegschaft, muss er von sich aus mit Unterlagen über die Planung unterrichten. Der Betriebsrat berät mit, kann aber keine Plätze erzwingen.'
          - kind: paragraph
            text: 'Der Betrieb darf auch über seinen Bedarf hinaus ausbilden. Das BBiG verlangt **keine Übernahme**, auch nicht befristet oder bei Bestnoten. Die Kammer kann sie nicht anordnen. Ein **Tarifvertrag** kann aber dazu verpflichten.'
          - kind: callout
            tone: remember
            text: 'Ausbildung deckt den **dauerhaften Bedarf von morgen**. Rechne Ausbildungsdauer und Verluste ein.'
    advanced:
      legalRefs: ['§ 27 Abs. 1 Nr. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Nicht jeder Einfluss verändert den Bruttopersonalbedarf. Er steigt, wenn **mehr Arbeit** anfällt oder jede Kraft **weniger Stunden** leistet. Frühere Renten und Abwerbung senken dagegen den Bestand und erhöhen nur den Nettobedarf. Kleinere Schuljahrgänge erschweren die Suche, schaffen aber keine Stellen.'
        - kind: paragraph
          text: 'Das BBiG kennt weder eine Ausbildungspflicht noch eine Abgabe für Betriebe, die nicht ausbilden. Es nennt auch keinen Höchstanteil an der Belegschaft. Die Zahl der Auszubildenden muss aber in einem angemessenen Verhältnis zu den Fachkräften oder Ausbildungsplätzen stehen.'
        - kind: paragraph
          text: 'Die zuständige Stelle prüft, ob der Betrieb geeignet ist. Seinen Personalbedarf muss er ihr nicht nachweisen.'
glossary:
  - id: ersatzbedarf
    term: 'Ersatzbedarf'
    definition: 'Personalbedarf, der entsteht, wenn eine fortbestehende Stelle frei wird, etwa durch Rente, Kündigung oder Aufstieg.'
    lesson: training-demand-staff-planning

  - id: neubedarf
    term: 'Neubedarf'
    aliases: ['Zusatzbedarf', 'Erweiterungsbedarf']
    definition: 'Personalbedarf durch zusätzliche Stellen, etwa weil der Betrieb wächst oder ein neues Geschäftsfeld eröffnet.'
    lesson: training-demand-staff-planning

  - id: bruttopersonalbedarf
    term: 'Bruttopersonalbedarf'
    aliases: ['Bruttobedarf', 'Soll-Bestand']
    definition: 'Alle Kräfte, die ein Betrieb zu einem künftigen Zeitpunkt insgesamt braucht, einschließlich einer Reserve für Urlaub und Krankheit.'
    lesson: training-demand-staff-planning

  - id: nettopersonalbedarf
    term: 'Nettopersonalbedarf'
    aliases: ['Nettobedarf']
    definition: 'Die Lücke zwischen den künftig benötigten Kräften und dem Bestand, der nach Abgängen und feststehenden Zugängen bleibt.'
    lesson: training-demand-staff-planning

  - id: altersstrukturanalyse
    term: 'Altersstrukturanalyse'
    definition: 'Auswertung der Belegschaft nach Jahrgängen. Sie zeigt, wann und wo Fachkräfte in Rente gehen.'
    lesson: training-demand-staff-planning

  - id: ausbildungsbedarf
    term: 'Ausbildungsbedarf'
    definition: 'Zahl und Berufe der Ausbildungsplätze, die ein Betrieb braucht, um künftige Stellen mit eigenem Nachwuchs zu besetzen.'
    lesson: training-demand-training-places

  - id: uebernahmequote
    term: 'Übernahmequote'
    definition: 'Anteil der erfolgreichen Absolventen, die nach der Ausbildung in ihrem Betrieb weiterarbeiten.'
    lesson: training-demand-training-places
keyFigures: []
