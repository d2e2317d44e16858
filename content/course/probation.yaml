chapter: probation
lessons:
  - id: probation-onboarding
    title: 'Gut ankommen im Betrieb'
    pages:
      - title: 'Der Start beginnt vor dem Start'
        legalRefs: ['§ 12 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Montag, kurz vor acht. Deine neue Auszubildende Emma steht am Empfang, und niemand weiß, wer sie ist. So ein Morgen bleibt hängen. Wer sich dagegen erwartet fühlt, lernt leichter und bleibt eher. Plane den Einstieg deshalb in drei Phasen.'
          - kind: timeline
            items:
              - label: 'Bis zum Vertrag'
                text: '**Recruiting:** Du wirbst um Bewerber und wählst aus.'
              - label: 'Vom Vertrag bis zum Start'
                text: '**Preboarding:** Du hältst Kontakt, etwa mit einer Einladung ins Team oder Infos zum ersten Tag.'
              - label: 'Ab dem ersten Tag'
                text: '**Onboarding:** Du führst über Wochen in Aufgaben, Team und Regeln ein.'
          - kind: callout
            tone: trap
            text: 'Gegen das Abspringen vor dem Start hilft Kontakt, kein Zwang. Wer nicht antritt, soll zahlen? Eine solche **Vertragsstrafe** ist im Ausbildungsvertrag nichtig, sie gilt also nicht.'
      - title: 'Der erste Tag'
        blocks:
          - kind: paragraph
            text: 'Emma ist aufgeregt und kann sich nur wenig merken. Gib ihr heute einen **Überblick**. Einzelheiten dürfen warten, auch die des Ausbildungsplans. Er legt fest, was sie wann im Betrieb lernt.'
          - kind: steps
            title: 'So kann der Tag ablaufen'
            items:
              - label: 'Begrüßen'
                text: 'Du nimmst dir Zeit. Arbeitsplatz und Kleidung liegen bereit.'
              - label: 'Orientierung geben'
                text: 'Beim Rundgang stellst du das Team vor und nennst Arbeitszeiten und Pausen.'
              - label: 'Über Gefahren unterweisen'
                text: 'Du zeigst Gefahrenstellen, Schutzausrüstung und Fluchtwege.'
              - label: 'Eine kleine Aufgabe stellen'
                text: 'Emma tut etwas Echtes aus ihrem Beruf und geht mit einem Erfolg nach Hause.'
      - title: 'Sicherheit kann nicht warten'
        legalRefs: ['§ 12 Abs. 1 ArbSchG', '§ 29 Abs. 1 JArbSchG', '§ 29 Abs. 2 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'In der Sicherheitsunterweisung erklärst du, welche Gefahren drohen und wie man sich schützt. Alle Neuen erhalten sie, **bevor sie zu arbeiten beginnen**. Das gilt in jedem Alter und auch für Arbeit unter Aufsicht.'
          - kind: paragraph
            text: 'Jugendliche unterschätzen Gefahren leicht. Das Jugendarbeitsschutzgesetz verlangt für sie deshalb ausdrücklich weitere Unterweisungen:'
          - kind: list
            items:
              - 'vor der ersten Arbeit an Maschinen, an gefährlichen Stellen oder mit gesundheitsgefährdenden Stoffen'
              - 'wenn sich die Arbeitsbedingungen wesentlich ändern'
              - 'zur Wiederholung **mindestens halbjährlich**'
          - kind: callout
            tone: trap
            text: 'Die Halbjahresfrist hängt am Alter. Für volljährige Auszubildende gilt sie nicht. Auch ihre Unterweisung wird aber regelmäßig wiederholt, außerdem vor neuen Aufgaben oder an neuen Maschinen.'
      - title: 'Paten: Hilfe auf Augenhöhe'
        blocks:
          - kind: paragraph
            text: 'Manches fragt Emma lieber nicht die Person, die sie beurteilt. Stell ihr deshalb einen **Paten** oder eine Patin zur Seite, meist aus einem höheren Ausbildungsjahr. Eure Aufgaben bleiben klar getrennt.'
          - kind: table
            columns: ['Paten', 'Du']
            rows:
              - [
                  'geben Tipps und zeigen, wie sie selbst arbeiten',
                  'planst Inhalte und verteilst Aufgaben',
                ]
              - ['erinnern kollegial an Regeln, auch an ungeschriebene', 'gibst Anweisungen']
              - ['behalten Alltagsärger für sich', 'beurteilst Stärken und Schwächen']
          - kind: callout
            tone: remember
            text: 'Vor dem Start hältst du Kontakt. Am ersten Tag gibst du Überblick statt Einzelheiten. Und immer gilt: **erst unterweisen, dann arbeiten**.'
    advanced:
      legalRefs:
        [
          '§ 11 Abs. 1 BBiG',
          '§ 32 Abs. 1 JArbSchG',
          '§ 28a JArbSchG',
          '§ 29 Abs. 1 JArbSchG',
          '§ 29 Abs. 3 JArbSchG',
        ]
      blocks:
        - kind: paragraph
          text: 'Drei Dinge müssen **vor dem ersten Tag** erledigt sein:'
        - kind: list
          items:
            - 'Der wesentliche Inhalt des Vertrags ist in Textform abgefasst, etwa auf Papier oder als PDF.'
            - 'Bei Jugendlichen liegt dem Betrieb die ärztliche Bescheinigung über die Erstuntersuchung vor. Der Arztbesuch allein genügt nicht.'
            - 'Der Betrieb hat beurteilt, welche Gefahren Jugendlichen an ihrem Arbeitsplatz drohen.'
        - kind: paragraph
          text: 'Die Unterweisung für eine bestimmte Maschine hat dagegen Zeit, bis die erste Arbeit daran ansteht.'
        - kind: paragraph
          text: 'Für Unterweisungen ist der **Arbeitgeber** verantwortlich. Er kann sie dir übertragen. Die Fachkraft für Arbeitssicherheit, die ihn beim Arbeitsschutz berät, wird beteiligt. Selbst unterweisen muss sie nicht. Auch eine Unterschrift der Eltern ist nicht nötig.'

  - id: probation-duration-and-notice
    title: 'Dauer und Kündigung'
    pages:
      - title: 'Wie lang ist die Probezeit?'
        legalRefs: ['§ 20 BBiG', '§ 11 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin bereitet Emmas Ausbildungsvertrag vor. „Sechs Monate Probezeit, wie bei allen anderen?“, fragt sie. Hier musst du widersprechen, denn für Auszubildende hat das Berufsbildungsgesetz (BBiG) eine eigene Regel.'
          - kind: paragraph
            text: 'Die Probezeit dauert **mindestens einen und höchstens vier Monate**. So bleibt genug Zeit zum Kennenlernen, und Emma hat trotzdem bald Sicherheit. Dazwischen darf der Vertrag jede Dauer festlegen, auch in Wochen oder Tagen.'
          - kind: callout
            tone: trap
            text: 'Die Probezeit ist **Pflicht**. Ihre Grenzen gelten auch, wenn beide Seiten etwas anderes wollen. Alter, Teilzeit und Ausbildungsdauer ändern daran nichts. Und vier Wochen sind fast immer kürzer als ein Monat.'
      - title: 'Wann ist sie vorbei?'
        legalRefs: ['§ 20 BBiG', '§ 187 Abs. 2 BGB', '§ 188 Abs. 2 BGB']
        blocks:
          - kind: paragraph
            text: 'Der erste Ausbildungstag **zählt mit**. Wer an einem 10. beginnt, hat deshalb am 9. des nächsten Monats einen Monat hinter sich.'
          - kind: timeline
            title: 'Beispiel: Emmas Probezeit'
            items:
              - label: '10. September'
                text: 'Ausbildung und Probezeit beginnen.'
              - label: '9. Oktober'
                text: 'Ein Monat ist um: Die kürzeste Probezeit endet.'
              - label: '9. Januar'
                text: 'Vier Monate sind um: Die längste Probezeit endet.'
                highlight: true
          - kind: paragraph
            text: 'Berufsschultage und eine kurze Krankheit verschieben das Ende nicht. Ein **Praktikum** vor der Ausbildung verkürzt die Probezeit nach der Rechtsprechung auch nicht. Dort galten nämlich andere Rechte und Pflichten.'
      - title: 'Kündigen ist jetzt leicht'
        legalRefs: ['§ 22 Abs. 1 BBiG', '§ 22 Abs. 2 BBiG', '§ 22 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Passt es nicht, können **beide Seiten jederzeit** kündigen, sogar am letzten Tag der Probezeit. Eine Abmahnung, also eine förmliche Warnung, ist vorher nicht nötig.'
          - kind: table
            columns: ['', 'In der Probezeit', 'Danach']
            rows:
              - ['Betrieb', '**ohne Frist, ohne Grund**', 'nur aus wichtigem Grund']
              - [
                  'Azubi',
                  '**ohne Frist, ohne Grund**',
                  'wichtiger Grund, Ausstieg oder Berufswechsel',
                ]
              - ['Form', 'schriftlich', 'schriftlich mit Gründen']
          - kind: paragraph
            text: 'Ein wichtiger Grund macht das Weitermachen unzumutbar. Wer nach der Probezeit die Ausbildung aufgibt oder den Beruf wechselt, kündigt mit vier Wochen Frist.'
          - kind: callout
            tone: trap
            text: 'Bis zu sechs Monate Probezeit mit zwei Wochen Kündigungsfrist: Das gilt im **Arbeitsverhältnis**, nicht in der Ausbildung.'
      - title: 'So wird die Kündigung wirksam'
        legalRefs:
          ['§ 102 Abs. 1 BetrVG', '§ 22 Abs. 3 BBiG', '§ 130 Abs. 1 BGB', '§ 131 Abs. 2 BGB']
        blocks:
          - kind: steps
            title: 'Wenn der Betrieb kündigt'
            items:
              - label: 'Betriebsrat anhören'
                text: 'Gibt es einen Betriebsrat, erfährt er **vorher** die Gründe und darf sich äußern. Sonst ist die Kündigung unwirksam, auch wenn er sie später billigt. Zustimmen muss er nicht.'
              - label: 'Auf Papier unterschreiben'
                text: 'Nötig ist das eigenhändig unterschriebene Original. Gespräch, E-Mail oder Scan genügen nicht, auch wenn Auszubildende kündigen.'
              - label: 'Richtig adressieren'
                text: 'Bei Minderjährigen geht der Brief an die gesetzlichen Vertreter, meist die Eltern.'
              - label: 'Rechtzeitig zustellen'
                text: 'Der Brief muss **in der Probezeit ankommen**. Das nennt man Zugang. Der Poststempel zählt nicht.'
          - kind: callout
            tone: remember
            text: 'Die Probezeit dauert **1 bis 4 Monate**. Beide Seiten können ohne Frist und ohne Grund kündigen, aber **nur schriftlich**.'
    advanced:
      legalRefs:
        [
          '§ 130 Abs. 1 BGB',
          '§ 131 Abs. 2 BGB',
          '§ 1629 Abs. 1 BGB',
          '§ 111 BGB',
          '§ 22 Abs. 1 BBiG',
          '§ 23 Abs. 1 BBiG',
          '§ 20 BBiG',
          '§ 17 Abs. 1 MuSchG',
        ]
      blocks:
        - kind: paragraph
          text: '**Zugang:** Ein Brief geht zu, wenn er übergeben wird. Im Briefkasten geht er zu, sobald mit der Leerung zu rechnen ist. Lesen oder quittieren muss ihn niemand. Verspätet sich die Post, trägt der Absender das Risiko.'
        - kind: paragraph
          text: '**Minderjährige:** Auch bei gemeinsamem Sorgerecht genügt es, wenn **ein Elternteil** den Brief erhält. Ein Anruf reicht nicht, ebenso wenig ein Brief an den Jugendlichen oder die Kammer. Wollen Minderjährige selbst kündigen, brauchen sie vorher die Einwilligung der Eltern.'
        - kind: paragraph
          text: '**Schwangerschaft:** Einer schwangeren Auszubildenden darf der Betrieb grundsätzlich auch in der Probezeit nicht kündigen.'
        - kind: paragraph
          text: '**Vor dem Start:** Nach der Rechtsprechung kann schon vor Ausbildungsbeginn ohne Frist gekündigt werden, wenn nichts anderes vereinbart ist. Der Vertrag endet dann mit dem Zugang. Schadensersatz, etwa für die Nachbesetzung, sieht das BBiG erst nach der Probezeit vor.'
        - kind: paragraph
          text: '**Lange Unterbrechung:** Fällt die Ausbildung für **mehr als ein Drittel** der Probezeit aus, darf diese Zeit nach der Rechtsprechung angehängt werden. Das muss aber vereinbart sein. Von selbst verlängert sich nichts.'

  - id: probation-planning-and-decision
    title: 'Die Probezeit richtig nutzen'
    pages:
      - title: 'Eine Probe für beide Seiten'
        legalRefs: ['§ 20 BBiG']
        blocks:
          - kind: paragraph
            text: 'Emmas Probezeit ist fast um. „Und, passt sie zu uns?“, fragt deine Chefin. Hat Emma bisher nur zugeschaut und aufgeräumt, weißt du es nicht. Und Emma weiß es auch nicht. Dabei soll die Probezeit euch beiden eine Antwort geben.'
          - kind: table
            columns: ['Der Betrieb prüft', 'Auszubildende prüfen']
            rows:
              - [
                  'die **Eignung**: Kann sie den Beruf erlernen?',
                  'ihre **Berufswahl**: Liegt mir diese Arbeit?',
                ]
              - ['Fügt sie sich ins Team ein?', 'Fühle ich mich in diesem Betrieb wohl?']
          - kind: paragraph
            text: 'Die Probezeit zählt **voll als Ausbildungszeit**. Eine Prüfung gibt es am Ende nicht, Kammer und Berufsschule entscheiden nichts. Auch um die spätere Übernahme geht es noch nicht.'
      - title: 'In fünf Schritten zur Entscheidung'
        blocks:
          - kind: steps
            items:
              - label: 'Kriterien festlegen'
                text: 'Es zählen Lernfortschritt, Interesse, Zuverlässigkeit und der Umgang mit anderen.'
              - label: 'Bei der Arbeit beobachten'
                text: 'Emma übernimmt früh und unter Anleitung **berufstypische Aufgaben**. Du machst Notizen und gibst laufend Rückmeldung, nicht erst am Schluss.'
              - label: 'Bewerten'
                text: 'Du betrachtest die ganze Zeit. Der erste Eindruck, die Noten aus der Bewerbung und die Leistung von Fachkräften sind kein Maßstab.'
              - label: 'Besprechen'
                text: 'Im **Probezeitgespräch** zieht ihr gemeinsam Bilanz. Du erklärst deine Bewertung und hörst Emmas Sicht.'
              - label: 'Entscheiden'
                text: 'Wird Emma das Ausbildungsziel voraussichtlich erreichen? Kläre das so früh, dass eine Kündigung noch rechtzeitig ankäme.'
      - title: 'Was wirklich etwas aussagt'
        blocks:
          - kind: callout
            tone: example
            text: 'Emma lernt Tischlerin. Ihre erste Holzverbindung wackelt. Du zeigst ihr den Fehler, und beim dritten Versuch sitzt alles. Dieser **Fortschritt nach einer Korrektur** verrät mehr als das erste Ergebnis.'
          - kind: paragraph
            text: 'Lass **mehrere Fachkräfte** nach denselben Kriterien beobachten, denn eine allein kann sich irren. Auch die Leistungen in der Berufsschule darfst du einbeziehen. Wenig erfährst du dagegen durch:'
          - kind: list
            items:
              - 'bloßes Zuschauen oder berufsfremde Hilfsarbeit'
              - 'einen schnellen Rundlauf durch möglichst viele Abteilungen'
              - 'selbst gewählte Lieblingsaufgaben'
              - 'weitere Eignungstests wie bei der Bewerbung'
      - title: 'Wenn es nicht rundläuft'
        legalRefs: ['§ 22 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Nicht jede Schwäche spricht gegen die Ausbildung. Frage zuerst, woran es fehlt.'
          - kind: table
            columns: ['Es fehlt an', 'So erkennst du es']
            rows:
              - [
                  '**Eingewöhnung**',
                  'Lange Tage und neue Menschen strengen an. Das legt sich meist.',
                ]
              - ['**Neigung**', 'Die Arbeit gelingt, aber Interesse und Freude fehlen.']
              - ['**Eignung**', 'Trotz Mühe und Anleitung bleiben Fortschritte aus.']
          - kind: paragraph
            text: 'Kündigt niemand, endet die Probezeit am vereinbarten Tag. Die Ausbildung **läuft von selbst weiter**, auch nach einer schlechten Beurteilung. Der Betrieb kann dann nur noch aus wichtigem Grund kündigen.'
          - kind: callout
            tone: remember
            text: 'Die Probezeit dient **beiden Seiten**. Gib berufstypische Aufgaben, achte auf den Lernfortschritt und entscheide vor dem letzten Tag.'
    advanced:
      legalRefs: ['§ 20 BBiG', '§ 25 BBiG', '§ 15 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: '**Mehr Zeit gewinnen:** Sind weniger als vier Monate vereinbart, lässt sich die laufende Probezeit **einvernehmlich auf bis zu vier Monate** verlängern. Einseitig geht das nicht. Über vier Monate hinaus hilft das bloße Einverständnis nicht.'
        - kind: paragraph
          text: '**Kein Vorbehalt:** Eine Abrede, nach der die Ausbildung bei verfehlten Lernzielen später von selbst endet, ist nichtig. Sie würde den Kündigungsschutz umgehen.'
        - kind: paragraph
          text: '**Blockunterricht:** Auch mehrere Wochen Berufsschule am Stück unterbrechen die Ausbildung nicht. Eine Vertragsklausel für Unterbrechungen greift deshalb nicht. Du musst mit den übrigen Wochen auskommen.'
        - kind: paragraph
          text: 'Für den Unterricht musst du freistellen, selbst wenn Auszubildende darauf verzichten wollen. In Blockwochen mit mindestens 25 Stunden an fünf Tagen sind zusätzlich höchstens **zwei Stunden** betriebliche Ausbildung pro Woche erlaubt.'
glossary:
  - id: preboarding
    term: 'Preboarding'
    aliases: ['Pre-Boarding']
    definition: 'Die Betreuung zwischen Vertragsschluss und erstem Ausbildungstag. Einladungen und Informationen halten den Kontakt, damit niemand abspringt.'
    lesson: probation-onboarding
  - id: onboarding
    term: 'Onboarding'
    aliases: ['Einführungsphase']
    definition: 'Die geplante Einführung ab dem ersten Ausbildungstag. Neue lernen dabei ihre Aufgaben, das Team und die Regeln des Betriebs kennen.'
    lesson: probation-onboarding
  - id: pate
    term: 'Pate'
    aliases: ['Patin', 'Patenschaft', 'Buddy', 'Azubi-Pate']
    definition: 'Ansprechperson auf Augenhöhe für neue Auszubildende, meist aus einem höheren Ausbildungsjahr. Sie hilft im Alltag, plant und beurteilt aber nicht.'
    lesson: probation-onboarding
  - id: probezeit
    term: 'Probezeit'
    aliases: ['Probemonate']
    definition: 'Der vorgeschriebene erste Abschnitt der Ausbildung von einem bis vier Monaten. Beide Seiten können darin schriftlich ohne Frist und ohne Grund kündigen.'
    lesson: probation-duration-and-notice
  - id: zugang
    term: 'Zugang'
    aliases: ['Zustellung']
    definition: 'Der Zeitpunkt, zu dem ein Schreiben übergeben wird oder so ankommt, dass mit dem Lesen zu rechnen ist. Erst dann wirkt eine Kündigung.'
    lesson: probation-duration-and-notice
    linked: false
  - id: probezeitgespraech
    term: 'Probezeitgespräch'
    aliases: ['Probezeitbeurteilung']
    definition: 'Gemeinsame Bilanz der ersten Monate, solange die erleichterte Kündigung noch möglich ist. Beide Seiten schildern ihre Sicht, bevor über die Fortsetzung entschieden wird.'
    lesson: probation-planning-and-decision
  - id: neigung
    term: 'Neigung'
    aliases: ['Berufsneigung']
    definition: 'Das Interesse an den typischen Tätigkeiten eines Berufs. Eignung meint dagegen die Fähigkeit, sie zu erlernen.'
    lesson: probation-planning-and-decision
    linked: false
keyFigures:
  - id: probation-length
    group: deadlines
    label: 'Probezeit'
    question: 'Wie lange dauert die Probezeit in der Ausbildung?'
    answer: '1 bis 4 Monate'
    note: 'Sechs Monate gibt es nur im Arbeitsverhältnis.'
    legalRef: '§ 20 BBiG'
    lesson: probation-duration-and-notice
  - id: probation-notice-period
    group: deadlines
    label: 'Kündigungsfrist in der Probezeit'
    question: 'Welche Kündigungsfrist gilt in der Probezeit der Ausbildung?'
    answer: 'Keine'
    note: 'Die schriftliche Kündigung muss spätestens am letzten Tag der Probezeit zugehen.'
    legalRef: '§ 22 Abs. 1 BBiG'
    lesson: probation-duration-and-notice
