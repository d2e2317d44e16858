chapter: recruiting
lessons:
  - id: recruiting-profile-and-advertisement
    title: 'Anforderungsprofil und Anzeige'
    pages:
      - title: 'Wen suchst du eigentlich?'
        legalRefs: ['§ 3 Abs. 2 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin steht in der Tür: „Wir brauchen im Sommer zwei Azubis für die Küche. Machst du eine Anzeige?“ Bevor du schreibst, klärst du, wen ihr sucht. Sonst entscheidet später das Bauchgefühl.'
          - kind: steps
            items:
              - label: 'Bedarf klären'
                text: 'Du legst den Beruf und die Zahl der Plätze fest.'
              - label: 'Anforderungsprofil erstellen'
                text: 'Du notierst, was Bewerber mitbringen sollen.'
              - label: 'Anzeige schreiben'
                text: 'Das Profil liefert dir den Inhalt.'
              - label: 'Ausschreiben'
                text: 'Du veröffentlichst das Angebot.'
              - label: 'Vorauswahl treffen'
                text: 'Du vergleichst das Soll mit dem Eignungsprofil, also mit dem, was eine Person wirklich mitbringt.'
      - title: 'Das Anforderungsprofil'
        blocks:
          - kind: paragraph
            text: 'Ausbildungsberufsbild und Ausbildungsrahmenplan sagen dir, was im Beruf gelernt wird. Aus diesen **Tätigkeiten** und den Bedingungen in deinem Betrieb leitest du die Anforderungen ab. Vier Bereiche helfen beim Sortieren.'
          - kind: matrix
            items:
              - label: 'Geistig'
                text: 'Rechnen, Sprache, logisches Denken, Konzentration'
              - label: 'Körperlich'
                text: 'Geschick mit den Händen, Belastbarkeit'
              - label: 'Persönlich'
                text: 'Sorgfalt, Zuverlässigkeit, Lernbereitschaft'
              - label: 'Sozial'
                text: 'Umgang mit anderen: Teamfähigkeit, Kommunikationsfähigkeit'
          - kind: callout
            tone: trap
            text: 'Weder BBiG noch Ausbildungsordnung verlangen einen **Schulabschluss**. Darüber entscheidet dein Betrieb. Die „persönliche und fachliche Eignung“ im BBiG betrifft Ausbildende und Ausbilder, nicht Bewerber.'
      - title: 'Muss oder Kann?'
        blocks:
          - kind: paragraph
            text: 'Jede Hürde verkleinert den Kreis der Bewerber. Prüfe deshalb bei jedem Merkmal, ob es am ersten Tag wirklich nötig ist.'
          - kind: table
            columns: ['Art', 'Bedeutung']
            rows:
              - ['Muss-Kriterium', 'Von Anfang an unverzichtbar, im Handwerk etwa geschickte Hände']
              - ['Kann-Kriterium', 'Ein Pluspunkt, etwa ein Praktikum oder Erfahrung mit Kunden']
              - [
                  'Kein Kriterium',
                  'Was erst gelernt wird: Fachwissen, Arbeit an Maschinen, Prüfungsanforderungen',
                ]
      - title: 'Die Anzeige'
        blocks:
          - kind: paragraph
            text: 'Eine gute Anzeige nennt Betrieb, Beruf und Beginn, deine **Erwartungen**, euer Angebot und den **Bewerbungsweg** mit Ansprechperson. Ausbildungsplan und Kündigungsregeln sind erst für den Vertrag wichtig. Beim Aufbau hilft die AIDA-Formel.'
          - kind: steps
            items:
              - label: 'Attention: Aufmerksamkeit'
                text: 'Ein Bild oder eine Überschrift fällt auf.'
              - label: 'Interest: Interesse'
                text: 'Du machst neugierig auf den Beruf.'
              - label: 'Desire: Wunsch'
                text: 'Du zeigst persönliche Vorteile.'
              - label: 'Action: Handlung'
                text: 'Du führst direkt zur Bewerbung.'
      - title: 'Fair ausschreiben'
        legalRefs: ['§ 11 AGG', '§ 1 AGG']
        blocks:
          - kind: paragraph
            text: 'Das Allgemeine Gleichbehandlungsgesetz (AGG) gilt schon für die Anzeige. Es verbietet rassistische Benachteiligung und Nachteile wegen ethnischer Herkunft, Geschlecht, Religion, Weltanschauung, Behinderung, Alter oder sexueller Identität.'
          - kind: paragraph
            text: 'Sprich alle Geschlechter an, etwa mit **„m/w/d“** für männlich, weiblich, divers. Der Zusatz rettet aber keinen Text, der andere Gruppen ausschließt. Sachliches wie Noten, Schulabschluss oder ein Praktikum darfst du verlangen. Fordere kein Foto: Es sagt nichts über die Eignung.'
          - kind: callout
            tone: remember
            text: 'Erst das Profil, dann die Anzeige. Verlange, was der Beruf braucht, und schließe niemanden wegen eines geschützten Merkmals aus.'
    advanced:
      legalRefs:
        [
          '§ 3 Abs. 2 AGG',
          '§ 5 AGG',
          '§ 14 Abs. 1 Nr. 3 BBiG',
          '§ 15 Abs. 1 BBiG',
          '§ 15 Abs. 2 Nr. 1 BBiG',
          '§ 19 Abs. 1 Nr. 1 BBiG',
        ]
      blocks:
        - kind: table
          columns: ['In der Anzeige', 'Bewertung']
          rows:
            - ['Eine bestimmte Generation', 'Unzulässig: Das grenzt nach dem Alter ab.']
            - ['Deutsch als Muttersprache', 'Unzulässig: Das hängt an der Herkunft.']
            - ['Sicheres Deutsch', 'Zulässig, wenn die Tätigkeit es erfordert']
            - [
                'Vorzug für schwerbehinderte Menschen',
                'Bei gleicher Eignung zulässig, weil das Nachteile ausgleicht',
              ]
        - kind: paragraph
          text: 'Wirb nicht mit Pflichten. Fachliteratur für den Betrieb und Technik für mobiles Ausbilden sind ohnehin kostenlos. Der Arbeitstag unmittelbar vor der schriftlichen Abschlussprüfung ist bezahlt frei. Der Weg zwischen Schule und Betrieb zählt als Ausbildungszeit.'
        - kind: paragraph
          text: 'Echte Extras sind dagegen Schulbücher und die Fahrkarte zur Berufsschule.'

  - id: recruiting-channels
    title: 'Wege zu Bewerbern'
    pages:
      - title: 'Wenn sich niemand meldet'
        legalRefs: ['§ 3 Abs. 2 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Seit sechs Wochen steht deine Anzeige in der Zeitung, und es kam eine einzige Bewerbung. Vielleicht suchst du am falschen Ort. Wähle den Weg nach deinem Ziel und kombiniere mehrere.'
          - kind: table
            columns: ['Dein Ziel', 'Passender Weg']
            rows:
              - [
                  'Viele erreichen',
                  'Anzeigen, Werbebriefe, Videos in sozialen Medien, Karriereseite, Online-Lehrstellenbörse',
                ]
              - [
                  'Persönlich reden, auch mit Eltern',
                  'Ausbildungsmesse, Tag der offenen Tür, Besuch in Schulen',
                ]
              - ['Sich im Alltag kennenlernen', 'Praktikum']
              - ['Vorschläge erhalten', 'Agentur für Arbeit']
              - [
                  'Einzelne gewinnen',
                  'Active Sourcing: Du schreibst passende Personen an, bevor sie sich bewerben.',
                ]
      - title: 'Agentur und Schulen'
        legalRefs: ['§ 35 Abs. 1 SGB III', '§ 42 Abs. 1 SGB III']
        blocks:
          - kind: paragraph
            text: 'Du kannst freie Plätze **freiwillig** der Agentur für Arbeit melden. Sie veröffentlicht das Angebot und schlägt dir **kostenlos** Bewerber vor. Du wählst selbst aus und darfst daneben weitersuchen. Den Vertrag trägt später die Kammer ein, nicht die Agentur.'
          - kind: paragraph
            text: 'In Schulen überzeugen fast Gleichaltrige am meisten. **Ausbildungsbotschafter** sind deshalb Auszubildende, keine Ausbilder oder Berater. Sie erzählen von ihrem Weg in den Beruf und ihrem Alltag. Firmenwerbung und die Beratung über Stärken einzelner Schüler sind nicht ihre Aufgabe.'
      - title: 'Das Praktikum'
        legalRefs: ['§ 20 BBiG']
        blocks:
          - kind: paragraph
            text: 'Im Schülerpraktikum siehst du, wie sich jemand bei der Arbeit verhält. Die Jugendlichen prüfen zugleich ihren Berufswunsch. Das schützt beide Seiten vor einem späteren Abbruch.'
          - kind: callout
            tone: example
            text: 'Mia schnuppert eine Woche in deiner Küche. Sie hat eine feste Ansprechperson und richtet ein eigenes Dessert an. Am Freitag besprecht ihr, wie es war.'
          - kind: callout
            tone: trap
            text: 'Das Praktikum gibt keinen Anspruch auf einen Platz und zählt nicht als Ausbildungszeit. Nach der Rechtsprechung verkürzt es auch nicht die Probezeit, also die Erprobung am Anfang der Ausbildung. Sie bleibt Pflicht.'
      - title: 'Neue Gruppen, guter Ruf'
        blocks:
          - kind: paragraph
            text: 'Höhere Hürden und zusätzliche Tests bringen keine neuen Bewerber. Sprich lieber weitere Gruppen an: Studienaussteiger, Zugewanderte, junge Eltern oder Menschen mit Behinderung. Der **Girls’Day** zeigt Mädchen Berufe mit wenigen Frauen, etwa in der Technik. Der **Boys’Day** zeigt Jungen Berufe mit wenigen Männern.'
          - kind: paragraph
            text: 'Langfristig hilft **Employer Branding**, der Aufbau einer Arbeitgebermarke. Dabei wirbst du nicht für Produkte. Du zeigst, warum man gerade bei euch gut lernt und arbeitet.'
          - kind: callout
            tone: remember
            text: 'Wirb dort, wo deine Zielgruppe ist. Versprich nur, was der Alltag hält.'
    advanced:
      legalRefs:
        [
          '§ 2 Abs. 3 JArbSchG',
          '§ 5 Abs. 2 JArbSchG',
          '§ 7 JArbSchG',
          '§ 11 Abs. 2 BBiG',
          '§ 12 Abs. 2 BBiG',
          '§ 25 BBiG',
          '§ 107 BGB',
        ]
      blocks:
        - kind: paragraph
          text: 'Für Jugendliche, die noch in Vollzeit zur Schule müssen, gelten die Vorschriften für **Kinder**. Im Betriebspraktikum der Schule sind leichte Tätigkeiten bis zu **7 Stunden** täglich und **35 Stunden** wöchentlich erlaubt.'
        - kind: paragraph
          text: '**Selbstselektion** heißt: Interessierte erkennen selbst, ob der Beruf passt. Dabei helfen Einblicke in unbeliebte Aufgaben und anonyme Selbsttests. Wählt dagegen der Betrieb oder eine Plattform aus, ist das keine Selbstselektion. Auch was nur anlockt oder das Bewerben erleichtert, gehört nicht dazu.'
        - kind: paragraph
          text: 'Gegen Absprünge hilft Tempo. Den Vertrag darfst du viele Monate vor dem Start schließen. Für den Text genügt ein PDF ohne Unterschrift, wenn du den Empfang nachweisen kannst. Bei Minderjährigen müssen die Eltern zustimmen. Pauschalen für den Nichtantritt und ein Kündigungsverzicht der Auszubildenden sind unwirksam.'
glossary:
  - id: anforderungsprofil
    term: 'Anforderungsprofil'
    aliases: ['Sollprofil']
    definition: 'Übersicht der Voraussetzungen, die Bewerber für einen Ausbildungsplatz mitbringen sollen. Der Betrieb leitet sie aus den Tätigkeiten des Berufs ab und nutzt sie als Maßstab der Auswahl.'
    lesson: recruiting-profile-and-advertisement
  - id: muss-kriterium
    term: 'Muss-Kriterium'
    aliases: ['Muss-Kriterien', 'K.-o.-Kriterium']
    definition: 'Anforderung, die schon zu Beginn der Ausbildung unverzichtbar ist. Wer sie nicht erfüllt, scheidet aus der Auswahl aus.'
    lesson: recruiting-profile-and-advertisement
  - id: aida-formel
    term: 'AIDA-Formel'
    aliases: ['AIDA', 'AIDA-Modell']
    definition: 'Aufbau von Werbung in vier Stufen: Aufmerksamkeit erregen, Interesse wecken, einen Wunsch auslösen und zum Handeln auffordern.'
    lesson: recruiting-profile-and-advertisement
  - id: allgemeines-gleichbehandlungsgesetz
    term: 'Allgemeines Gleichbehandlungsgesetz'
    aliases: ['AGG', 'Antidiskriminierungsgesetz']
    definition: 'Es verbietet rassistische Benachteiligung und Nachteile wegen ethnischer Herkunft, Geschlecht, Religion, Weltanschauung, Behinderung, Alter oder sexueller Identität, und zwar schon bei Anzeige und Auswahl.'
    lesson: recruiting-profile-and-advertisement
  - id: employer-branding
    term: 'Employer Branding'
    aliases: ['Arbeitgebermarke']
    definition: 'Langfristige Arbeit am Ruf eines Betriebs als guter Ort zum Lernen und Arbeiten.'
    lesson: recruiting-channels
  - id: ausbildungsmarketing
    term: 'Ausbildungsmarketing'
    aliases: ['Azubi-Marketing', 'Nachwuchswerbung']
    definition: 'Alle Maßnahmen, mit denen ein Betrieb Bewerber für seine Ausbildungsplätze gewinnt, etwa Anzeigen, Messen, Schulbesuche und Praktika.'
    lesson: recruiting-channels
    linked: false
  - id: ausbildungsbotschafter
    term: 'Ausbildungsbotschafter'
    definition: 'Auszubildende, die in Schulen von ihrem Weg in den Beruf und ihrem Arbeitsalltag berichten.'
    lesson: recruiting-channels
  - id: active-sourcing
    term: 'Active Sourcing'
    aliases: ['Direktansprache']
    definition: 'Der Betrieb sucht selbst nach passenden Personen und spricht sie an, bevor sie sich beworben haben.'
    lesson: recruiting-channels
keyFigures:
  - id: school-internship-hours
    group: working-time
    label: 'Arbeitszeit im Schulpraktikum'
    question: 'Wie lange dürfen Vollzeitschulpflichtige im Betriebspraktikum der Schule höchstens beschäftigt werden?'
    answer: '7 Stunden am Tag, 35 pro Woche'
    note: 'Erlaubt sind nur leichte, geeignete Tätigkeiten.'
    legalRef: '§ 5 Abs. 2 JArbSchG'
    lesson: recruiting-channels
