chapter: learner-led-methods
lessons:
  - id: learner-led-methods-complete-action
    title: 'Die vollständige Handlung'
    pages:
      - title: '„Und was soll ich jetzt machen?“'
        blocks:
          - kind: paragraph
            text: 'Finn lernt im zweiten Jahr Landschaftsgärtner. Er arbeitet sauber, aber nach jedem Schritt steht er wieder vor dir und wartet. Kein Wunder: Bisher hast du geplant und geprüft, er hat ausgeführt.'
          - kind: paragraph
            text: 'Bei Vortrag, Demonstration und Vier-Stufen-Methode gibst du den Weg vor. **Aktivierende Methoden** wie Leittext und Projekt drehen das um. Finn sucht den Weg selbst, und du berätst als Lernbegleiter. Dahinter steht das **Modell der vollständigen Handlung**.'
      - title: 'Sechs Phasen im Kreis'
        blocks:
          - kind: cycle
            items:
              - label: 'Informieren'
                text: 'Was soll getan werden? Finn klärt den Auftrag und beschafft sich das nötige Wissen.'
              - label: 'Planen'
                text: 'Wie gehe ich vor? Finn stellt Arbeitsschritte, Material, Werkzeug und Zeit selbst zusammen.'
              - label: 'Entscheiden'
                text: 'Welcher Weg gilt? Ihr wägt den Plan im Fachgespräch ab und legt das Vorgehen fest.'
              - label: 'Ausführen'
                text: 'Finn erledigt die Arbeit selbstständig nach seinem Plan.'
              - label: 'Kontrollieren'
                text: 'Stimmt das Ergebnis? Finn vergleicht es selbst mit den Vorgaben.'
              - label: 'Bewerten'
                text: 'Was lerne ich daraus? Im Fachgespräch klärt ihr, was Finn künftig anders macht.'
          - kind: paragraph
            text: 'Die Phasen bilden einen Kreis, weil die Erfahrung in den nächsten Auftrag einfließt. Genau so arbeitet später eine Fachkraft. Finn übt also neben dem Fachlichen, selbst zu denken und für sein Ergebnis einzustehen.'
      - title: 'Finn legt ein Beet an'
        blocks:
          - kind: callout
            tone: example
            text: 'Finn liest nach, welche Stauden Schatten vertragen. Er zeichnet einen Pflanzplan und stimmt ihn mit dir ab. Dann pflanzt er und misst die Abstände nach. Zum Schluss besprecht ihr, warum die Erde nicht gereicht hat.'
          - kind: paragraph
            text: 'Du trittst vor allem zweimal auf: beim **Entscheiden** und beim **Bewerten**. Beide Male führt ihr ein Fachgespräch, in dem Finn seine Überlegungen begründet. Dazwischen hältst du dich zurück und bleibst ansprechbar. Bei Gefahr greifst du natürlich sofort ein.'
          - kind: callout
            tone: remember
            text: '**Informieren, Planen, Entscheiden, Ausführen, Kontrollieren, Bewerten.** Drei Phasen liegen vor der Ausführung, zwei danach.'
    advanced:
      blocks:
        - kind: table
          columns: ['Phase', 'Typische Fragen']
          rows:
            - ['**Kontrollieren**', 'Soll und Ist: Stimmen die Werte? Ist alles vollständig?']
            - [
                '**Bewerten**',
                'Woran lag es? Warum urteilen wir verschieden? Was muss ich noch lernen?',
              ]
        - kind: paragraph
          text: 'Vollständig ist die Handlung nur, wenn Finn in jeder Phase selbst tätig wird. Wählt er bloß zwischen fertigen Abläufen, fehlt das Planen.'
        - kind: callout
          tone: trap
          text: 'Den Auftrag selbst aussuchen, präsentieren, üben oder auf einen neuen Fall übertragen: Das alles kann nützen, ist aber keine der sechs Phasen.'

  - id: learner-led-methods-guide-text-and-project
    title: 'Leittext und Projekt'
    pages:
      - title: 'Eine Mappe statt einer Erklärung'
        blocks:
          - kind: paragraph
            text: 'Zum dritten Mal in diesem Jahr erklärst du, wie man eine Dienstreise organisiert. Bei Hanna machst du es anders: Sie bekommt den Auftrag und eine Mappe mit Fragen.'
          - kind: paragraph
            text: 'Das ist die **Leittextmethode**. Schriftliche Unterlagen führen Hanna durch die vollständige Handlung. Du besprichst mit ihr den Plan, gibst ihn frei und wertest am Ende mit ihr aus.'
          - kind: callout
            tone: example
            text: 'Eine Frage in der Mappe lautet: „Welche Reisekosten übernimmt unser Betrieb?“ Hanna findet die Antwort in der Reiserichtlinie. Nebenbei lernt sie, wo sie künftig nachsehen kann.'
      - title: 'Die vier Teile eines Leittexts'
        blocks:
          - kind: table
            columns: ['Teil', 'Aufgabe']
            rows:
              - [
                  '**Leitfragen**',
                  'Offene Fragen am Anfang. Hanna schlägt die Antworten selbst nach.',
                ]
              - ['**Leitsatz**', 'Knappe Fachinformation, auch über mehrere Seiten']
              - [
                  '**Arbeitsplan**',
                  'Leeres Formular, in das Hanna Schritte, Hilfsmittel und Zeiten einträgt',
                ]
              - [
                  '**Kontrollbogen**',
                  'Prüfmerkmale mit zwei Spalten: für ihre Selbstkontrolle und deine Fremdkontrolle',
                ]
          - kind: paragraph
            text: 'Hanna muss dafür **Fachtexte auswerten** können, und du brauchst **Zeit für Gespräche**. Nicht nötig sind vorab gelernte Theorie, eine Vorführung, ein gleicher Leistungsstand oder ein einziger Lösungsweg.'
          - kind: callout
            tone: trap
            text: 'Arbeitszergliederung und Sachanalyse, also deine eigene fachliche Vorbereitung, gehören nicht in die Mappe. Auch der Ausbildungsnachweis ist kein Teil des Leittexts.'
      - title: 'Was Leittexte bringen und kosten'
        blocks:
          - kind: table
            columns: ['Vorteile', 'Nachteile']
            rows:
              - ['Mehr Selbstständigkeit', 'Anfangs viel Vorbereitung']
              - ['Eigenes Tempo und eigene Wege', 'Es dauert länger bis zum ersten Ergebnis']
              - ['Du hast mehr Zeit für Einzelne', 'Leseschwächere brauchen mehr Hilfe']
          - kind: callout
            tone: trap
            text: 'Die Selbstkontrolle ersetzt deine Kontrolle nicht. Und gefährliche Handgriffe machst du weiterhin persönlich vor.'
      - title: 'Noch freier: das Projekt'
        blocks:
          - kind: paragraph
            text: 'Nun soll Hanna mit drei anderen euren Stand auf der Ausbildungsmesse gestalten. Leitfragen gibt es nicht mehr. Bei der **Projektmethode** plant, erledigt und kontrolliert die Gruppe alles selbst.'
          - kind: list
            items:
              - 'Die Aufgabe ist **echt, einmalig und befristet**.'
              - 'Sie verbindet mehrere Lerngebiete.'
              - 'Der **Lösungsweg ist offen**, oft auch für dich.'
              - 'Am Ende steht ein **verwertbares Ergebnis**.'
          - kind: paragraph
            text: 'Ein Projekt fördert alle Kompetenzen. Es kostet aber viel Zeit und setzt Grundfertigkeiten voraus.'
          - kind: callout
            tone: remember
            text: 'Der **Leittext** lenkt mit schriftlichen Fragen. Im **Projekt** stehen nur Ziel und Rahmen fest.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Gute Leitfragen zielen auf das, was Hanna **noch nicht weiß** und **für den Auftrag braucht**. Anderes Fachwissen lässt du weg. Sie sind kein Test ohne Hilfsmittel und liefern weder Antworten noch die Arbeitsfolge mit.'
        - kind: paragraph
          text: 'Erfüllt Hannas Plan den Auftrag, gibst du ihn frei, auch wenn du Besseres kennst. Droht ein teurer oder gefährlicher Fehler, überarbeitet **sie selbst** den Plan vor dem Start.'
        - kind: paragraph
          text: 'Ein ungelöstes Problem im Betrieb ist ein gutes Projektthema. Keine Projekte sind Routine in großer Menge, Daueraufgaben, Zuarbeit für andere und abgeschlossene Fälle.'
        - kind: table
          columns: ['Steht im Projektauftrag', 'Plant die Gruppe danach']
          rows:
            - ['Ziel und Kriterien für die Abnahme', 'Fachliches oder technisches Konzept']
            - ['Was nicht zum Projekt gehört', 'Arbeitspakete (Projektstrukturplan)']
            - ['Termin, Budget und nötige Freigaben', 'Wer welche Teilaufgabe übernimmt']
        - kind: paragraph
          text: '**Meilensteine** sind Zwischenziele mit Termin. Verfehlt die Gruppe sie wiederholt, wartest du nicht ab. Du unterbrichst für eine Aussprache und verlangst einen neuen Plan. Du verteilst aber keine Arbeit, setzt keine Tagesziele und arbeitest nicht selbst mit.'

  - id: learner-led-methods-simulations
    title: 'Fall, Planspiel und Rollenspiel'
    pages:
      - title: 'Üben, bevor es ernst wird'
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildenden im Möbelhaus sollen bald Reklamationen annehmen und Ware einkaufen. Ein Fehler kostet dort Kunden oder viel Geld. Drei Methoden holen den Ernstfall deshalb in einen geschützten Raum.'
          - kind: table
            columns: ['Methode', 'Was wird geübt?']
            rows:
              - [
                  '**Fallmethode**',
                  'Ein Problem aus der Praxis analysieren und einmal begründet entscheiden',
                ]
              - [
                  '**Planspiel**',
                  'Über mehrere Runden entscheiden und die simulierten Folgen erleben',
                ]
              - ['**Rollenspiel**', 'Sich in einem Gespräch passend verhalten']
      - title: 'Fallmethode und Planspiel'
        blocks:
          - kind: paragraph
            text: 'Bei der **Fallmethode** bekommt die Gruppe etwa die Unterlagen einer geplatzten Küchenlieferung. Sie klärt das Problem, sucht fehlende Angaben, entwirft mehrere Lösungen und entscheidet. Die echte Lösung hältst du zurück. Dient der Fall nur als Muster, Vortragsbeispiel oder Übung nach Schema, ist es keine Fallmethode.'
          - kind: paragraph
            text: 'Im **Planspiel** führen Teams ein erfundenes Möbelhaus. Ein **Modell** berechnet die Folgen jeder Entscheidung, und darauf baut die **nächste Runde** auf. Der Ausgang ist offen. Rollenkarten, Beobachter oder einen freigegebenen Arbeitsplan braucht es nicht.'
      - title: 'Das Rollenspiel'
        blocks:
          - kind: paragraph
            text: 'Das Rollenspiel schult Verhalten und Haltung, also auch **affektive** Ziele. Wer den Kunden spielt, lernt durch den Wechsel der Sicht mit.'
          - kind: steps
            items:
              - label: 'Vorbereiten'
                text: 'Rollenkarten nennen **Ausgangslage und Ziel**, aber keinen Wortlaut. Jeder Zuschauer erhält einen eng gefassten Beobachtungsauftrag.'
              - label: 'Spielen'
                text: '**Freiwillige** beginnen. Du verbesserst nicht zwischendurch. Danach entlässt du die Spieler aus ihren Rollen.'
              - label: 'Auswerten'
                text: 'Erst sprechen die **Spieler**, dann die **Beobachter**, zuletzt **du**.'
          - kind: callout
            tone: trap
            text: 'Für neues Fachwissen taugt das Rollenspiel kaum. Es aktiviert, statt fertigen Stoff darzubieten, bleibt aber eine Simulation außerhalb der echten Arbeit. Wie jemand im Ernstfall handelt, zeigt es nicht sicher.'
      - title: 'Übungsfirma und Juniorfirma'
        blocks:
          - kind: paragraph
            text: 'In beiden führen Auszubildende während der Ausbildungszeit selbst ein kleines Unternehmen, und du berätst. Keine ist die Vorstufe der anderen.'
          - kind: table
            columns: ['', 'Übungsfirma', 'Juniorfirma']
            rows:
              - ['Waren und Geld', 'nur auf Belegen', '**echt**']
              - ['Partner', 'andere Übungsfirmen', 'echte Kunden und Lieferanten']
              - ['Verluste', 'simuliert', 'trägt der Betrieb']
          - kind: callout
            tone: remember
            text: '**Fall**: einmal entscheiden. **Planspiel**: Folgen erleben. **Rollenspiel**: Verhalten üben. Um echtes Geld geht es nur in der **Juniorfirma**.'
    advanced:
      blocks:
        - kind: steps
          title: 'Der klassische Ablauf der Fallmethode'
          items:
            - label: 'Den Fall kennenlernen'
              text: 'Worin liegt das Problem?'
            - label: 'Informationen auswerten'
              text: 'Was wissen wir, was fehlt?'
            - label: 'Lösungen sammeln'
              text: 'Welche Wege gibt es?'
            - label: 'Entscheiden'
              text: 'Jede Gruppe legt sich fest.'
            - label: 'Verteidigen'
              text: 'Die Gruppen vertreten ihre Lösung gegen Einwände.'
            - label: 'Vergleichen'
              text: 'Wie wurde der Fall in Wirklichkeit gelöst?'
        - kind: paragraph
          text: 'Ausgeführt wird die Lösung nicht. Auch ein Kompromiss oder ein Seitentausch gehört nicht zum Ablauf.'

  - id: learner-led-methods-groups
    title: 'Gruppenarbeit und Moderation'
    pages:
      - title: 'Neun Köpfe, ein Thema'
        blocks:
          - kind: paragraph
            text: 'Neun Auszubildende sollen überlegen, wie der nächste Jahrgang besser starten kann. Fragst du in die Runde, reden zwei. Also bildest du drei kleine Gruppen.'
          - kind: paragraph
            text: '**Gruppenarbeit** fördert Sozial- und Methodenkompetenz. Du legst **Auftrag und Zeit** fest und wertest die Ergebnisse mit allen aus. Dazwischen bleibst du ansprechbar. Gespräch, Arbeitsteilung und Lösungsweg steuern die Gruppen selbst, Umwege eingeschlossen.'
          - kind: paragraph
            text: '**Arbeitsgleich** heißt: Alle Gruppen lösen dieselbe Aufgabe. **Arbeitsteilig** heißt: Jede übernimmt einen anderen Teil.'
      - title: 'Ideen finden: Brainstorming'
        blocks:
          - kind: paragraph
            text: 'Zuerst brauchen die neun möglichst viele Ideen. Doch wer einmal „Das klappt nie“ gehört hat, behält den nächsten Einfall für sich. Deshalb trennst du das Sammeln vom Bewerten.'
          - kind: paragraph
            text: 'Beim **Brainstorming** ruft jeder seine Einfälle in den Raum. In der Sammelphase gelten vier Regeln, die du auch durchsetzt:'
          - kind: list
            items:
              - '**Keine Bewertung**, sie folgt erst später.'
              - '**Menge** geht vor Güte.'
              - 'Verrückte Ideen sind willkommen.'
              - 'Jeder darf fremde Ideen aufgreifen und abwandeln.'
          - kind: callout
            tone: trap
            text: 'Auch ein Lob für die beste Idee oder die Frage nach den Kosten ist schon eine Bewertung.'
      - title: 'Eine Gruppe moderieren'
        blocks:
          - kind: paragraph
            text: 'Als **Moderator** steuerst du den Ablauf und bleibst **inhaltlich neutral**. Jede Karte kommt ohne dein Urteil an die Wand, auch doppelte.'
          - kind: table
            columns: ['Technik', 'Wozu?']
            rows:
              - ['**Kartenabfrage**', 'Beiträge schriftlich sammeln, unbeeinflusst und ohne Namen']
              - ['**Zurufabfrage**', 'Beiträge schnell und offen sammeln']
              - ['**Themenspeicher**', 'Themen festhalten, noch ohne Rangfolge']
              - ['**Einpunktabfrage**', 'Mit einem Klebepunkt die Stimmung auf einer Skala zeigen']
              - ['**Mehrpunktabfrage**', 'Mit mehreren Punkten eine Rangfolge bilden']
              - ['**Blitzlicht**', 'Jeder sagt reihum einen Satz, niemand kommentiert']
      - title: 'So passt es zusammen'
        blocks:
          - kind: callout
            tone: example
            text: 'Du fragst: „Was hat euch in der ersten Woche gefehlt?“ Alle schreiben Karten. Auf vier davon steht „ein Ansprechpartner“. Du hängst alle vier nebeneinander, denn die Häufung zeigt, was vielen wichtig ist.'
          - kind: paragraph
            text: 'Mit Klebepunkten wählen die neun drei Themen aus. Jede Gruppe bearbeitet eines davon, also arbeitsteilig. Am Ende stellen alle ihre Vorschläge vor, und ein Blitzlicht schließt das Treffen ab.'
          - kind: callout
            tone: remember
            text: 'Du sorgst für den **Rahmen**, die Gruppe für den **Inhalt**. Erst wird gesammelt, dann bewertet.'
    advanced:
      blocks:
        - kind: steps
          title: 'Der Moderationszyklus'
          items:
            - label: 'Einsteigen'
              text: 'Ziel und Ablauf klären'
            - label: 'Sammeln'
              text: 'Kartenabfrage'
            - label: 'Auswählen'
              text: 'Mehrpunktabfrage'
            - label: 'Bearbeiten'
              text: 'Etwa mit einem Ursache-Wirkungs-Diagramm, das die Gründe eines Problems ordnet'
            - label: 'Planen'
              text: 'Maßnahmenplan: Wer tut was bis wann?'
            - label: 'Abschließen'
              text: 'Blitzlicht'
        - kind: table
          columns: ['Arbeitsgleich', 'Arbeitsteilig']
          rows:
            - ['Jeder erarbeitet den ganzen Stoff selbst', 'Mehr Stoff in derselben Zeit']
            - [
                'Die Gruppen können einander sachkundig prüfen',
                'Die Teile ergänzen sich zu einem Ganzen',
              ]
            - ['Es entsteht leicht Wettstreit', 'Fremde Teile kennt man nur aus der Präsentation']
        - kind: paragraph
          text: 'Dass innerhalb einer Gruppe alle gleich viel beitragen, sichert keine der beiden Formen.'
        - kind: paragraph
          text: 'Beim **Stationenlernen** liegen an mehreren Plätzen Aufgaben zu einem Thema aus. Jeder durchläuft sie selbstständig im eigenen Tempo und prüft sich mit ausliegenden Lösungen. Pflichtstationen gelten für alle, Wahlstationen darf man auslassen. Vorgeführt wird dort nichts, und mit dem Wechsel durch die Abteilungen hat das nichts zu tun.'
        - kind: paragraph
          text: 'Beim **agilen Lernen** arbeitet ein Team in kurzen Etappen, den Sprints. Das Kick-off eröffnet einmalig das ganze Vorhaben.'
        - kind: table
          columns: ['Treffen', 'Thema']
          rows:
            - ['Sprint-Planung', 'Aufgaben für die nächste Etappe']
            - ['Stand-up', 'Täglich kurz: Stand und Hindernisse']
            - ['Review', 'Erfüllt das Ergebnis die Kriterien?']
            - ['Retrospektive', 'Wie liefen Zusammenarbeit und Absprachen?']
glossary:
  - id: vollstaendige-handlung
    term: 'Vollständige Handlung'
    aliases: ['Modell der vollständigen Handlung', 'Sechs-Stufen-Modell']
    definition: 'Ablauf in sechs Phasen, die Auszubildende selbst durchlaufen: Informieren, Planen, Entscheiden, Ausführen, Kontrollieren und Bewerten.'
    lesson: learner-led-methods-complete-action
  - id: aktivierende-methoden
    term: 'Aktivierende Methoden'
    aliases: ['Lernerzentrierte Methoden']
    definition: 'Vorgehensweisen, bei denen Auszubildende den Lösungsweg selbst suchen und der Ausbilder berät, etwa Leittext und Projekt.'
    lesson: learner-led-methods-complete-action
  - id: leittextmethode
    term: 'Leittextmethode'
    aliases: ['Leittext']
    definition: 'Auszubildende bearbeiten einen Auftrag selbstständig mit schriftlichen Unterlagen: Leitfragen, Leitsatz, Arbeitsplan und Kontrollbogen.'
    lesson: learner-led-methods-guide-text-and-project
  - id: projektmethode
    term: 'Projektmethode'
    aliases: ['Projektarbeit']
    definition: 'Eine Gruppe plant, erledigt und kontrolliert eine echte, einmalige und befristete Aufgabe selbst. Am Ende steht ein verwertbares Ergebnis.'
    lesson: learner-led-methods-guide-text-and-project
  - id: fallmethode
    term: 'Fallmethode'
    aliases: ['Fallstudie']
    definition: 'Auszubildende analysieren ein aufbereitetes Problem aus der Praxis, entwickeln Lösungen und entscheiden begründet, ohne die Lösung auszuführen.'
    lesson: learner-led-methods-simulations
  - id: planspiel
    term: 'Planspiel'
    aliases: ['Unternehmensplanspiel']
    definition: 'Simulation eines Betriebs, in der Teams über mehrere Runden entscheiden und jeweils die Folgen erleben.'
    lesson: learner-led-methods-simulations
  - id: rollenspiel
    term: 'Rollenspiel'
    definition: 'Auszubildende erproben Verhalten in einem gespielten Gespräch, etwa mit einem Kunden, und werten es gemeinsam aus.'
    lesson: learner-led-methods-simulations
  - id: juniorfirma
    term: 'Juniorfirma'
    aliases: ['Juniorenfirma']
    definition: 'Kleines Unternehmen unter dem Dach des Ausbildungsbetriebs, das Auszubildende mit echten Waren und echtem Geld führen.'
    lesson: learner-led-methods-simulations
  - id: uebungsfirma
    term: 'Übungsfirma'
    aliases: ['Scheinfirma']
    definition: 'Nachgebildetes Unternehmen zum Lernen kaufmännischer Abläufe. Waren und Geld gibt es nur auf Belegen.'
    lesson: learner-led-methods-simulations
  - id: brainstorming
    term: 'Brainstorming'
    definition: 'Ideensuche in der Gruppe: Zuerst werden möglichst viele Einfälle ohne Kritik gesammelt, bewertet wird später.'
    lesson: learner-led-methods-groups
  - id: moderation
    term: 'Moderation'
    aliases: ['Moderationsmethode']
    definition: 'Eine Gruppe zu einem eigenen Ergebnis führen: Die Leitung steuert den Ablauf und bleibt inhaltlich neutral.'
    lesson: learner-led-methods-groups
  - id: kartenabfrage
    term: 'Kartenabfrage'
    aliases: ['Metaplantechnik']
    definition: 'Jeder schreibt seine Beiträge für sich auf Karten. Alle werden aufgehängt und gemeinsam nach Themen geordnet.'
    lesson: learner-led-methods-groups
  - id: blitzlicht
    term: 'Blitzlicht'
    aliases: ['Blitzlichtrunde']
    definition: 'Kurze Runde, in der jeder einen Satz zu seinem Eindruck sagt. Niemand kommentiert.'
    lesson: learner-led-methods-groups
