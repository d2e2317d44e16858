chapter: motivation-and-feedback
lessons:
  - id: motivation-and-feedback-motives
    title: 'Was Auszubildende antreibt'
    pages:
      - title: 'Wie Motivation entsteht'
        blocks:
          - kind: paragraph
            text: 'Am Schaufenster arbeitet deine Auszubildende Sina voller Eifer. Beim Prüfen der Lieferscheine wirkt sie unmotiviert und schaut ständig auf die Uhr. Motivation ist also keine feste Eigenschaft. Sie entsteht, wenn Person und Situation zusammenpassen.'
          - kind: steps
            items:
              - label: 'Motiv'
                text: 'Ein dauerhafter Beweggrund **in der Person**: Sina will gestalten.'
              - label: 'Anreiz'
                text: 'Etwas **in der Situation** spricht das Motiv an: Das Schaufenster soll neu werden.'
              - label: 'Motivation'
                text: 'Daraus entsteht die **aktuelle Bereitschaft**, sich anzustrengen: Sina legt los.'
          - kind: paragraph
            text: 'Motive kannst du kaum ändern. Aber du kannst passende Anreize wählen. Verwechsle das Motiv nicht mit einem Instinkt, also einem angeborenen Verhaltensmuster. Auch Attribution meint etwas anderes: wie sich jemand Erfolg oder Misserfolg erklärt.'
      - title: 'Von innen oder von außen?'
        blocks:
          - kind: table
            columns: ['', 'Intrinsisch', 'Extrinsisch']
            rows:
              - ['Antrieb', 'die **Tätigkeit selbst**', 'ihre **Folgen**']
              - ['Beispiele', 'Neugier, Interesse, Freude am Tun', 'Geld, Noten, Lob, Aufstieg']
              - ['Auch genannt', 'primäre Motivation', 'sekundäre Motivation']
              - ['Wirkung', 'hält meist lange', 'endet oft mit dem Anreiz']
          - kind: paragraph
            text: 'Extrinsisch sind materielle Anreize wie Prämien, aber auch Auszeichnungen oder die Erwartungen der Eltern.'
          - kind: callout
            tone: trap
            text: 'Freiwillig heißt nicht intrinsisch. Wer freiwillig für ein gutes Zeugnis übt, ist extrinsisch motiviert. Und auch eine Pflichtaufgabe kann von sich aus fesseln.'
      - title: 'So motivierst du im Alltag'
        blocks:
          - kind: list
            items:
              - '**Nutzen zeigen:** Nenne das Ziel und zeige, wozu man das Thema im Beruf braucht.'
              - '**Neugier wecken:** Beginne mit einem Problem oder einer echten Frage.'
              - '**Erfolge ermöglichen:** Stelle Aufgaben, die mit Anstrengung zu schaffen sind. So wächst das Vertrauen ins eigene Können, die Selbstwirksamkeit.'
              - '**Verantwortung geben:** Lass mitentscheiden und erkenne Fortschritte an.'
          - kind: callout
            tone: example
            text: 'Du fragst Sina: „Uns fehlt jeden Monat Ware. Findest du heraus, bei welchen Lieferungen?“ Jetzt will sie selbst wissen, was in den Lieferscheinen steht.'
          - kind: paragraph
            text: 'Die Lust nimmst du ihr dagegen mit einer Flut von Einzelheiten, mit bloßem Abschreiben oder mit Warnungen vor dem Scheitern.'
      - title: 'Liegt es wirklich am Wollen?'
        blocks:
          - kind: paragraph
            text: 'Bleibt Arbeit liegen, fehlt nicht immer die Motivation. Leistung hat drei Bedingungen.'
          - kind: table
            columns: ['Bedingung', 'Sie fehlt, wenn …']
            rows:
              - ['**Können** (Fähigkeit)', 'Wissen oder Übung nicht reichen.']
              - [
                  '**Wollen** (Bereitschaft)',
                  'anderes mehr lockt oder sich die Mühe nicht zu lohnen scheint.',
                ]
              - [
                  '**Dürfen** (Möglichkeit)',
                  'Befugnisse oder Mittel fehlen oder das Team es nicht gern sieht.',
                ]
          - kind: callout
            tone: remember
            text: '**Intrinsische** Motivation kommt aus der Sache, **extrinsische** aus ihren Folgen. Am längsten tragen Sinn, Neugier und eigene Erfolge.'
    advanced:
      blocks:
        - kind: paragraph
          text: '**Verdrängungseffekt:** Eine Belohnung kann vorhandene Freude verdrängen. Das droht vor allem, wenn jemand die Arbeit **ohnehin gern** tut und die Belohnung **vorher angekündigt** wird. Überraschende Belohnungen und Anreize für ungeliebte Aufgaben sind weniger riskant.'
        - kind: paragraph
          text: '**Selbstwirksamkeit** ist das Vertrauen, Schwieriges aus eigener Kraft zu schaffen. Am stärksten wächst es durch eigene Erfolge, die Mühe gekostet haben. Zuspruch und Vorbilder wirken schwächer. Mühelose Erfolge oder Erfolge nach deinen Ansagen bringen wenig.'

  - id: motivation-and-feedback-maslow-and-herzberg
    title: 'Maslow und Herzberg'
    pages:
      - title: 'Die Bedürfnispyramide'
        blocks:
          - kind: paragraph
            text: 'Du bietest Sina ein eigenes Projekt an, doch sie winkt ab. Später erfährst du: Sie hat Angst, ihre Wohnung zu verlieren. Der Psychologe Abraham Maslow erklärt das mit fünf Stufen von Bedürfnissen. Lies sie von unten nach oben.'
          - kind: pyramid
            items:
              - label: 'Selbstverwirklichung'
                text: 'Eigene Ideen umsetzen, kreativ sein, aus Neugier lernen'
              - label: 'Wertschätzung'
                text: 'Lob, Auszeichnung, Ansehen'
              - label: 'Soziale Bedürfnisse'
                text: 'Kontakt haben, zum Team gehören'
              - label: 'Sicherheit'
                text: 'Sicherer Ausbildungs- oder Arbeitsplatz, Schutz'
              - label: 'Körperliche Bedürfnisse'
                text: 'Essen, Trinken, Schlaf'
      - title: 'Unten anfangen'
        blocks:
          - kind: paragraph
            text: 'Nach Maslow hat die **unterste unerfüllte Stufe** Vorrang. Solange Sina um ihre Wohnung fürchtet, lockt sie kein Projekt. Hilf ihr also zuerst, eine Beratung zu finden.'
          - kind: paragraph
            text: 'Die unteren vier Stufen heißen **Defizitbedürfnisse**. Sind sie gestillt, treiben sie nicht mehr an. Selbstverwirklichung ist ein **Wachstumsbedürfnis**: Der Wunsch, sich zu entfalten, ist nie ganz erfüllt.'
          - kind: paragraph
            text: 'Das Modell vereinfacht. Im Alltag wirken oft mehrere Bedürfnisse zugleich. Manche Bücher zählen außerdem schon die Wertschätzung zum Wachstum.'
      - title: 'Zwei Faktoren nach Herzberg'
        blocks:
          - kind: paragraph
            text: 'Frederick Herzberg fragte, was bei der Arbeit zufrieden macht und was unzufrieden. Seine **Zwei-Faktoren-Theorie** sagt: Es sind verschiedene Dinge.'
          - kind: table
            columns: ['Hygienefaktoren', 'Motivatoren']
            rows:
              - ['betreffen das **Umfeld**', 'betreffen die **Arbeit selbst**']
              - ['Vergütung, sicherer Arbeitsplatz', 'Erfolg, Anerkennung']
              - ['Arbeitszeiten, Ausstattung', 'reizvolle, fordernde Aufgaben']
              - ['Verhältnis zu Vorgesetzten und Kollegen', 'Verantwortung, Entwicklung']
              - ['**verhindern Unzufriedenheit**', '**schaffen Zufriedenheit**']
      - title: 'Kein Ärger ist noch kein Ansporn'
        blocks:
          - kind: callout
            tone: example
            text: 'Sina ärgert sich über den kalten Pausenraum. Die Heizung wird repariert, der Ärger ist weg. Zufrieden mit ihrer Arbeit ist sie deshalb noch nicht. Das ändert sich, als sie ein eigenes Regal betreuen darf.'
          - kind: callout
            tone: trap
            text: '**Geld** ist bei Herzberg ein Hygienefaktor, kein Motivator. Mit Sauberkeit hat das Wort hier nichts zu tun.'
          - kind: callout
            tone: remember
            text: 'Maslow: Kümmere dich zuerst um die **unterste offene Stufe**. Herzberg: Ein gutes Umfeld verhindert Frust, doch Ansporn kommt aus der **Arbeit selbst**.'

  - id: motivation-and-feedback-praise-and-criticism
    title: 'Feedback, Lob und Kritik'
    pages:
      - title: 'Feedback, das ankommt'
        blocks:
          - kind: paragraph
            text: 'Sina hat eine Kundin warten lassen. „Du bist unaufmerksam“, liegt dir auf der Zunge. Das würde sie nur kränken. Gutes **Feedback**, also eine Rückmeldung, zeigt ihr, wie ihr Verhalten wirkt. Dafür gelten Regeln:'
          - kind: list
            items:
              - '**Zeitnah** und ungestört sprechen.'
              - '**Konkret** werden statt allgemein bleiben.'
              - '**Verhalten beschreiben**, nicht den Charakter bewerten oder Gründe vermuten.'
              - 'In der **Ich-Form** den eigenen Eindruck schildern, nicht für „man“ oder die Gruppe sprechen.'
              - '**Zwei oder drei Punkte** wählen, die sich ändern lassen.'
      - title: 'Geben und annehmen'
        blocks:
          - kind: steps
            title: 'Die WWW-Regel'
            items:
              - label: 'Wahrnehmung'
                text: 'Ohne Wertung: „Ich habe gesehen, dass die Kundin fünf Minuten an der Kasse stand.“'
              - label: 'Wirkung'
                text: 'Die Folge für dich: „Das war mir unangenehm.“'
              - label: 'Wunsch'
                text: 'Für die Zukunft: „Bitte unterbrich das Einräumen, wenn jemand wartet.“'
          - kind: paragraph
            text: 'Bekommst du selbst Feedback, gilt: **zuhören, nachfragen, danken**. Rechtfertige dich nicht, rede den Eindruck nicht weg und gib die Kritik nicht zurück. Ob du etwas änderst, entscheidest du später.'
      - title: 'Richtig loben'
        blocks:
          - kind: paragraph
            text: 'Lobe **bald, konkret und ehrlich**, ohne zu übertreiben. Auch kleine Fortschritte zählen. Hebe **Einsatz und Vorgehen** hervor, denn beides kann Sina nach einem Rückschlag wiederholen. Lob für Begabung oder Wesenszüge leistet das nicht. Vergleiche mit anderen lässt du weg.'
          - kind: callout
            tone: trap
            text: 'Die **Sandwich-Methode** packt Kritik zwischen ein Lob am Anfang und eines am Ende. Das klingt freundlich. Doch die Kritik geht leicht unter, und bald wartet Sina bei jedem Lob auf das Aber.'
      - title: 'Das Kritikgespräch'
        blocks:
          - kind: paragraph
            text: 'Ein Kritikgespräch soll **ein bestimmtes Verhalten ändern**. Es geht nicht um Schuld, Kündigung oder eine Gesamtbeurteilung. Führe es **unter vier Augen**.'
          - kind: steps
            items:
              - label: 'Vorfall benennen'
                text: 'Nach der Begrüßung sagst du genau, was geschehen ist. Die Person bewertest du nicht.'
              - label: 'Zuhören'
                text: 'Sina schildert ihre Sicht. Ihr klärt die Ursachen, statt bekannte Regeln zu wiederholen.'
              - label: 'Änderung vereinbaren'
                text: 'Ihr legt fest, was künftig gilt. Du schließt ermutigend.'
              - label: 'Überprüfen'
                text: 'Du kündigst eine Kontrolle an und erkennst Besserung an.'
          - kind: callout
            tone: remember
            text: 'Lob und Kritik sind **zeitnah, konkret** und gelten dem **Verhalten**, nicht der Person.'
    advanced:
      blocks:
        - kind: paragraph
          text: '**Beschreiben oder deuten?** Beschreibend ist, was eine Kamera aufzeichnen könnte. Gefühle und Absichten anderer kannst du nur deuten, auch wenn du mit „Ich habe gesehen“ beginnst. Wörter wie „freundlich“ oder „zu viel“ sind schon Wertungen.'
        - kind: paragraph
          text: 'Das **Johari-Fenster** ordnet, wer was über eine Person weiß. Dein Feedback verkleinert Sinas blinden Fleck. Was sie dir anvertraut oder von dir erfährt, ist zwischen euch öffentlich.'
        - kind: matrix
          columns: ['Sina bekannt', 'Sina unbekannt']
          rows: ['Dir bekannt', 'Dir unbekannt']
          items:
            - label: 'Öffentlicher Bereich'
              text: 'Ihr wisst es beide.'
            - label: 'Blinder Fleck'
              text: 'Du bemerkst es, Sina nicht. Das gilt auch für Stärken.'
            - label: 'Privater Bereich'
              text: 'Sina weiß es und verbirgt es.'
            - label: 'Unbekannter Bereich'
              text: 'Keiner von euch weiß es.'
glossary:
  - id: motiv
    term: 'Motiv'
    definition: 'Ein dauerhafter Beweggrund in der Person, etwa das Streben nach Leistung. Spricht ein Anreiz ihn an, entsteht die Bereitschaft zu handeln.'
    lesson: motivation-and-feedback-motives
    linked: false
  - id: intrinsische-motivation
    term: 'Intrinsische Motivation'
    aliases: ['intrinsisch', 'primäre Motivation', 'Primärmotivation']
    definition: 'Antrieb aus der Tätigkeit selbst: aus Interesse, Neugier oder Freude am Tun.'
    lesson: motivation-and-feedback-motives
  - id: extrinsische-motivation
    term: 'Extrinsische Motivation'
    aliases: ['extrinsisch', 'sekundäre Motivation', 'Sekundärmotivation']
    definition: 'Antrieb durch die äußeren Folgen einer Tätigkeit, etwa Geld, Noten, Lob oder Aufstieg.'
    lesson: motivation-and-feedback-motives
  - id: selbstwirksamkeit
    term: 'Selbstwirksamkeit'
    aliases: ['Selbstwirksamkeitserwartung']
    definition: 'Das Vertrauen, schwierige Aufgaben aus eigener Kraft zu schaffen. Es wächst vor allem durch selbst errungene Erfolge.'
    lesson: motivation-and-feedback-motives
  - id: beduerfnispyramide
    term: 'Bedürfnispyramide'
    aliases: ['Maslow', 'Maslow-Pyramide', 'Bedürfnishierarchie']
    definition: 'Modell mit fünf Stufen, von unten: körperliche Bedürfnisse, Sicherheit, soziale Bedürfnisse, Wertschätzung, Selbstverwirklichung. Die unterste unerfüllte Stufe hat Vorrang.'
    lesson: motivation-and-feedback-maslow-and-herzberg
  - id: zwei-faktoren-theorie
    term: 'Zwei-Faktoren-Theorie'
    aliases: ['Herzberg', '2-Faktoren-Theorie']
    definition: 'Modell, nach dem Hygienefaktoren nur Unzufriedenheit verhindern und erst Motivatoren zufrieden machen.'
    lesson: motivation-and-feedback-maslow-and-herzberg
  - id: hygienefaktoren
    term: 'Hygienefaktoren'
    aliases: ['Hygienefaktor']
    definition: 'Nach Herzberg das Umfeld der Arbeit, etwa Vergütung, Sicherheit und Betriebsklima. Stimmt es, verhindert das Unzufriedenheit, spornt aber nicht an.'
    lesson: motivation-and-feedback-maslow-and-herzberg
  - id: motivatoren
    term: 'Motivatoren'
    aliases: ['Motivator']
    definition: 'Nach Herzberg das, was zufrieden macht und anspornt: reizvolle Aufgaben, Verantwortung, Erfolg, Anerkennung und Entwicklung.'
    lesson: motivation-and-feedback-maslow-and-herzberg
  - id: feedback
    term: 'Feedback'
    aliases: ['Rückmeldung', 'Feedbackregeln']
    definition: 'Mitteilung darüber, wie ein Verhalten wahrgenommen wird und wirkt. Sie soll zeitnah, konkret, beschreibend und in der Ich-Form erfolgen.'
    lesson: motivation-and-feedback-praise-and-criticism
    linked: false
  - id: www-regel
    term: 'WWW-Regel'
    aliases: ['3-W-Regel', 'WWW-Methode']
    definition: 'Aufbau einer Rückmeldung in drei Schritten: Wahrnehmung, Wirkung, Wunsch.'
    lesson: motivation-and-feedback-praise-and-criticism
  - id: kritikgespraech
    term: 'Kritikgespräch'
    definition: 'Gespräch unter vier Augen, das ein bestimmtes Verhalten ändern soll: Vorfall benennen, zuhören, Änderung vereinbaren und später überprüfen.'
    lesson: motivation-and-feedback-praise-and-criticism
  - id: sandwich-methode
    term: 'Sandwich-Methode'
    aliases: ['Sandwich-Feedback']
    definition: 'Kritik wird zwischen zwei lobende Aussagen gepackt. Sie geht dabei leicht unter, und das Lob verliert an Glaubwürdigkeit.'
    lesson: motivation-and-feedback-praise-and-criticism
  - id: johari-fenster
    term: 'Johari-Fenster'
    aliases: ['blinder Fleck']
    definition: 'Modell mit vier Bereichen, geordnet danach, was eine Person über sich weiß und was andere wissen. Feedback zeigt ihr, was bisher nur andere bemerkt haben.'
    lesson: motivation-and-feedback-praise-and-criticism
