chapter: personal-development
lessons:
  - id: personal-development-adolescence
    title: 'Erwachsen werden'
    pages:
      - title: 'Was einen Menschen prägt'
        blocks:
          - kind: paragraph
            text: 'Gestern war Ben voller Eifer, heute knallt er wegen einer Kleinigkeit die Tür. Er ist 16 und steckt mitten in seiner Entwicklung. Drei Faktoren wirken dabei zusammen:'
          - kind: table
            columns: ['Faktor', 'Was dazugehört']
            rows:
              - ['**Anlage** (endogen)', 'Erbgut, angeborene Begabung, körperliche Reifung']
              - ['**Umwelt** (exogen)', 'Familie, Freunde, Schule, Betrieb und damit auch du']
              - ['**Selbststeuerung** (autogen)', 'Eigene Ziele und Entschlüsse']
      - title: 'Das Jugendalter'
        blocks:
          - kind: paragraph
            text: 'In der **Pubertät** wird der Körper geschlechtsreif. Die ganze Zeit des Erwachsenwerdens, auch seelisch und sozial, heißt **Adoleszenz**. Alle stehen dann vor denselben **Entwicklungsaufgaben**:'
          - kind: list
            items:
              - 'herausfinden, wer man ist, etwa mit wechselndem Aussehen'
              - 'eigene Werte finden und dafür streiten'
              - 'sich von den Eltern lösen'
              - 'in einen Beruf hineinfinden'
          - kind: paragraph
            text: 'Halt gibt dabei die **Peergroup**, die Gruppe der gleichaltrigen Freunde.'
          - kind: paragraph
            text: 'Von dir braucht Ben **klare, begründete Regeln**, sachliche Kritik und **schrittweise mehr Verantwortung**. Alltägliches klärst du mit ihm selbst statt mit seinen Eltern.'
      - title: 'Jeder hat sein eigenes Tempo'
        blocks:
          - kind: paragraph
            text: 'Manche sind Gleichaltrigen voraus. Eine beschleunigte Entwicklung heißt **Akzeleration**. Andere sind später dran. Eine verzögerte Entwicklung heißt **Retardierung**.'
          - kind: callout
            tone: example
            text: 'Mara ist 15 und einen Kopf größer als ihre Freundinnen. Die Kollegen lassen sie deshalb mit einem wütenden Kunden allein. Das überfordert sie. Nur ihr Körper ist voraus, sozial verhält sie sich altersgemäß. Sie braucht keine besondere Förderung, sondern passende Aufgaben.'
      - title: 'Wenn du eine Sucht vermutest'
        legalRefs: ['§ 14 Abs. 1 Nr. 5 BBiG']
        blocks:
          - kind: steps
            items:
              - label: 'Beobachtungen ansprechen'
                text: 'Nenne unter vier Augen notierte Fehltage und Fehler. Ob jemand abhängig ist, klären Fachleute. Einen Atem- oder Bluttest kannst du nicht anordnen.'
              - label: 'Hilfe anbieten'
                text: 'Nenne eine Suchtberatung, auch wenn der Azubi alles bestreitet. Bei Minderjährigen beziehst du die Eltern ein.'
              - label: 'Dranbleiben'
                text: 'Vereinbare einen Folgetermin. Versprich nicht, bei neuen Vorfällen zu schweigen.'
          - kind: callout
            tone: trap
            text: 'Wer Fehler vertuscht, Ausreden liefert, die Arbeit übernimmt oder Fehltage als Urlaub verbucht, handelt **co-abhängig**. Das verlängert die Sucht. Offenheit und Grenzen helfen.'
          - kind: callout
            tone: remember
            text: 'Jugendliche brauchen **Verständnis und Grenzen**. Bei ernsten Problemen sprichst du an, was du siehst, und vermittelst Hilfe.'
    advanced:
      legalRefs: ['§ 14 Abs. 1 Nr. 5 BBiG', '§ 7 ArbSchG']
      blocks:
        - kind: paragraph
          text: '**Betrunken im Betrieb:** Wer schwankt und nach Alkohol riecht, darf nicht arbeiten, auch nicht in Begleitung. Dein Eindruck genügt. Schicke ihn nicht allein heim. Lass ihn unter Aufsicht warten, bis er abgeholt wird. Über die Gründe sprecht ihr, wenn er nüchtern ist.'
        - kind: paragraph
          text: '**Sozialisation** ist das Hineinwachsen in die Werte und Regeln der Gesellschaft. Meist unterscheidet man drei Stufen. Manche Bücher fassen die letzten beiden zusammen.'
        - kind: timeline
          items:
            - label: 'Frühe Kindheit'
              text: '**Primär:** Eltern, Großeltern, Geschwister'
            - label: 'Schulzeit und Jugend'
              text: '**Sekundär:** Schule, Verein, Gleichaltrige'
            - label: 'Erwachsenenleben'
              text: '**Tertiär:** Beruf, Partnerschaft, neue Familie'
        - kind: paragraph
          text: '**Individuelle Akzeleration** ist ein Vorsprung vor Gleichaltrigen. **Säkulare Akzeleration** heißt: Eine ganze Generation reift früher als die vorigen. Albernheit und Empfindlichkeit sind mit 16 normal. Sie sind weder Retardierung noch Regression, also kein Rückfall auf eine frühere Stufe.'
        - kind: paragraph
          text: 'Keine Entwicklungsaufgaben sind bloßes Wachstum, Umstellungen im Alltag, Verletzungen oder Schicksalsschläge.'
        - kind: paragraph
          text: 'Der **pädagogische Pessimismus** meint: Die Anlagen entscheiden, Erziehung ändert wenig. Der **Optimismus** hält fast alles für erziehbar. Der **Realismus** sieht alle Faktoren zusammenwirken.'

  - id: personal-development-groups
    title: 'Aus Azubis wird ein Team'
    pages:
      - title: 'Zwei Arten von Gruppen'
        blocks:
          - kind: paragraph
            text: 'Du teilst sechs Azubis für den Tag der offenen Tür ein. Bald sitzen drei von ihnen in jeder Pause zusammen, und einer bleibt allein.'
          - kind: paragraph
            text: 'Dein Projektteam ist eine **formelle Gruppe**: Der Betrieb hat sie gebildet, wie eine Abteilung oder einen Jahrgang. Die Pausenrunde ist eine **informelle Gruppe**. Sie entsteht von selbst, aus Sympathie oder gemeinsamem Interesse.'
          - kind: paragraph
            text: 'In beiden wachsen ungeschriebene Regeln, die informellen **Gruppennormen**: „Bei uns petzt keiner“ oder „Bloß kein Streber sein“. Anders als gesetzliche Pflichten oder Sicherheitsregeln hat sie niemand vorgeschrieben.'
      - title: 'Die Teamphasen nach Tuckman'
        blocks:
          - kind: steps
            items:
              - label: 'Forming: kennenlernen'
                text: 'Alle sind höflich und unsicher, tasten sich ab und schauen auf dich. Du leitest und gibst Ziel, Ablauf und erste Schritte vor.'
              - label: 'Storming: streiten'
                text: 'Die Mitglieder ringen um Führung, bilden Lager und zweifeln an der Aufgabe. Du moderierst den Konflikt.'
              - label: 'Norming: sich einigen'
                text: 'Rollen, Zuständigkeiten und Spielregeln werden verabredet. Du trittst etwas zurück.'
              - label: 'Performing: leisten'
                text: 'Das Team entwickelt Ideen, arbeitet flexibel und löst Probleme selbst. Du lässt Freiraum.'
              - label: 'Adjourning: auseinandergehen'
                text: 'Das Team blickt zurück und wendet sich Neuem zu.'
      - title: 'Wer spielt welche Rolle?'
        blocks:
          - kind: paragraph
            text: 'Eine formelle Führung setzt du ein. Andere Rollen bilden sich von selbst:'
          - kind: table
            columns: ['Rolle', 'Kennzeichen']
            rows:
              - ['**Informelle Führung**', 'Hat kein Amt, aber alle hören auf sie']
              - ['**Mitläufer**', 'Schließt sich der Mehrheit an']
              - ['**Vermittler**', 'Gleicht bei Streit aus']
              - ['**Gruppenclown**', 'Sucht Beachtung durch Späße']
              - ['**Sündenbock**', 'Bekommt die Schuld für Pannen']
              - ['**Außenseiter**', 'Steht am Rand, abgelehnt oder übersehen']
      - title: 'Außenseiter hereinholen'
        blocks:
          - kind: paragraph
            text: 'Gib dem Außenseiter eine **gemeinsame Aufgabe mit einem beliebten Mitglied**. Wähle sie so, dass seine Stärke gebraucht wird.'
          - kind: callout
            tone: example
            text: 'Der stille Noah fotografiert gut. Du lässt ihn mit der beliebten Lena das Plakat gestalten.'
          - kind: paragraph
            text: 'Appelle an die Gruppe und ständiges Sonderlob stempeln ihn dagegen ab. Bei freier Partnerwahl bleibt er übrig. Und zwei Außenseiter zusammen bleiben beide am Rand.'
          - kind: callout
            tone: remember
            text: '**Forming, Storming, Norming, Performing, Adjourning:** Am Anfang gibst du Struktur, im Streit moderierst du, danach lässt du los.'
    advanced:
      legalRefs:
        [
          '§ 14 Abs. 1 Nr. 5 BBiG',
          '§ 14 Abs. 3 BBiG',
          '§ 13 Satz 2 Nr. 3 BBiG',
          '§ 17 Abs. 7 BBiG',
          '§ 2 Abs. 1 SGB VII',
        ]
      blocks:
        - kind: paragraph
          text: 'Ein **Soziogramm** zeichnet auf, wer wen wählt oder ablehnt. Es zeigt Beliebte, Paare und zwei verschiedene Randpositionen: Abgelehnte und Unbeachtete. Es gilt nur für die gestellte Frage. Wer in der Pause beliebt ist, führt nicht unbedingt bei der Arbeit.'
        - kind: paragraph
          text: 'Gegenseitige Wahlen zeigen den Zusammenhalt, die **Kohäsion**. Über die Anpassung an Normen, die **Konformität**, oder über die Teamphase sagen sie nichts. Auch ein 360-Grad-Feedback ist etwas anderes: Dort schätzen Vorgesetzte, Kollegen und Kunden das Arbeitsverhalten einer Person ein.'
        - kind: paragraph
          text: '**Soziale Projekte** dienen dem gesetzlichen Erziehungsauftrag, Azubis charakterlich zu fördern. Stehen die Arbeiten im Ausbildungsplan, darfst du die Teilnahme anordnen. Du brauchst weder eine Einwilligung noch eine Anzeige bei der Kammer.'
        - kind: paragraph
          text: 'Ein solches Projekt ist Ausbildung und kein Ehrenamt. Zusätzliche Stunden werden vergütet oder durch Freizeit ausgeglichen. Die Azubis bleiben über den Betrieb unfallversichert.'
glossary:
  - id: adoleszenz
    term: 'Adoleszenz'
    aliases: ['Jugendalter']
    definition: 'Die Lebensphase zwischen Kindheit und Erwachsensein. Sie umfasst die körperliche, seelische und soziale Reifung.'
    lesson: personal-development-adolescence
  - id: akzeleration
    term: 'Akzeleration'
    aliases: ['Frühentwicklung']
    definition: 'Beschleunigte Entwicklung im Vergleich zu Gleichaltrigen, oft nur körperlich. In der Begabtenförderung meint das Wort ein schnelleres Durchlaufen des Lernwegs.'
    lesson: personal-development-adolescence
  - id: retardierung
    term: 'Retardierung'
    aliases: ['Retardation', 'Spätentwicklung']
    definition: 'Verzögerte körperliche, geistige oder seelische Entwicklung im Vergleich zu Gleichaltrigen.'
    lesson: personal-development-adolescence
  - id: peergroup
    term: 'Peergroup'
    aliases: ['Peer-Group', 'Gleichaltrigengruppe']
    definition: 'Die Gruppe der Gleichaltrigen, an der sich Jugendliche orientieren und in der sie Halt finden.'
    lesson: personal-development-adolescence
  - id: sozialisation
    term: 'Sozialisation'
    definition: 'Das Hineinwachsen in die Werte, Normen und Rollen einer Gesellschaft: zuerst in der Familie, dann in Schule und Freundeskreis, später im Beruf.'
    lesson: personal-development-adolescence
  - id: co-abhaengigkeit
    term: 'Co-Abhängigkeit'
    aliases: ['co-abhängig']
    definition: 'Verhalten von Angehörigen oder Kollegen, das die Folgen einer Sucht abfängt oder vertuscht und sie dadurch verlängert.'
    lesson: personal-development-adolescence
  - id: formelle-gruppe
    term: 'Formelle Gruppe'
    definition: 'Personen, die der Betrieb für eine Aufgabe zusammengestellt hat, etwa eine Abteilung oder ein Projektteam.'
    lesson: personal-development-groups
  - id: informelle-gruppe
    term: 'Informelle Gruppe'
    definition: 'Personen, die sich von selbst zusammenfinden, aus Sympathie oder gemeinsamem Interesse.'
    lesson: personal-development-groups
  - id: teamphasen
    term: 'Teamphasen'
    aliases: ['Gruppenphasen', 'Tuckman', 'Teamuhr', 'Forming', 'Storming', 'Norming', 'Performing']
    definition: 'Modell der Gruppendynamik nach Tuckman: kennenlernen (Forming), streiten (Storming), sich einigen (Norming), leisten (Performing) und auseinandergehen (Adjourning).'
    lesson: personal-development-groups
  - id: soziogramm
    term: 'Soziogramm'
    aliases: ['Soziometrie']
    definition: 'Schaubild der Beziehungen in einer Gruppe. Es zeigt, wer wen wählt, ablehnt oder nicht beachtet.'
    lesson: personal-development-groups
keyFigures: []
