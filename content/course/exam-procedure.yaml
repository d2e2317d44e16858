chapter: exam-procedure
lessons:
  - id: exam-procedure-exam-board
    title: 'Der Prüfungsausschuss'
    pages:
      - title: 'Wer sitzt da vorn?'
        legalRefs: ['§ 39 Abs. 1 BBiG', '§ 33 Abs. 1 HwO']
        blocks:
          - kind: paragraph
            text: '„Prüfen Sie mich eigentlich selbst?“, fragt dich Elif in der Pause. Du schüttelst den Kopf. Ihr Abschluss soll überall gelten. Darum urteilt nicht der eigene Betrieb, sondern ein unabhängiger **Prüfungsausschuss**.'
          - kind: paragraph
            text: 'Die **zuständige Stelle** errichtet ihn, also die Kammer. Für die Gesellenprüfung ist das die Handwerkskammer. Sie kann auch eine **Innung** ermächtigen, eigene Ausschüsse zu errichten. Ein einzelner Betrieb oder eine Schule darf das nicht.'
      - title: 'Drei Gruppen an einem Tisch'
        legalRefs: ['§ 40 Abs. 1 BBiG', '§ 40 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Der Ausschuss hat **mindestens drei Mitglieder**. Sie kommen aus drei Gruppen, damit keine Seite allein entscheidet.'
          - kind: table
            columns: ['Gruppe', 'Wie viele?']
            rows:
              - ['Beauftragte der **Arbeitgeber**', 'mindestens eine Person']
              - ['Beauftragte der **Arbeitnehmer**', 'genauso viele wie die Arbeitgeber']
              - ['**Lehrkraft** einer berufsbildenden Schule', 'mindestens eine Person']
          - kind: paragraph
            text: 'Die gleiche Stärke beider Seiten heißt **paritätische Besetzung**. Zusammen stellen sie mindestens **zwei Drittel** der Mitglieder.'
          - kind: callout
            tone: trap
            text: 'Die Kammer selbst hat keinen Sitz, auch nicht ihre Ausbildungsberater. Ebenso wenig gehört die Agentur für Arbeit dazu.'
      - title: 'Wie wird man Prüfer?'
        legalRefs: ['§ 40 Abs. 1 BBiG', '§ 40 Abs. 3 BBiG', '§ 40 Abs. 6 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Mitglieder werden nicht gewählt. Die Kammer **beruft** sie für **längstens fünf Jahre**. Sie müssen sachkundig und für das Prüfen geeignet sein. Den Ausbilderschein verlangt das Gesetz dafür nicht.'
          - kind: paragraph
            text: 'Prüfen ist ein **Ehrenamt**. Es gibt kein Honorar, aber eine Entschädigung für Auslagen und versäumte Zeit.'
      - title: 'Was der Ausschuss entscheidet'
        legalRefs: ['§ 41 BBiG', '§ 42 Abs. 1 BBiG', '§ 47 Abs. 1 BBiG', '§ 76 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Der Ausschuss nimmt die Prüfung ab, **bewertet** die Leistungen und beschließt über das **Bestehen**. Die Kammer dagegen erlässt die Prüfungsordnung, also die Regeln des Verfahrens, und überwacht die Betriebe. Das Ausbildungszeugnis schreibt der Betrieb.'
          - kind: paragraph
            text: 'Der Ausschuss wählt ein Mitglied zum Vorsitz. Er beschließt mit **einfacher Mehrheit** der abgegebenen Stimmen. Bei Gleichstand gibt die Stimme des **Vorsitzes** den Ausschlag.'
          - kind: callout
            tone: example
            text: 'Zwei Mitglieder bewerten Elifs Fachgespräch mit „gut“, die Vorsitzende mit „befriedigend“. Es bleibt bei „gut“, denn es gibt eine Mehrheit.'
          - kind: callout
            tone: remember
            text: 'Mindestens **drei** prüfen: Arbeitgeberseite, Arbeitnehmerseite und Lehrkraft. Die Kammer organisiert, der Ausschuss bewertet.'
    advanced:
      legalRefs: ['§ 40 Abs. 2 BBiG', '§ 40 Abs. 3 BBiG', '§ 41 Abs. 2 BBiG', '§ 42 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Lehrkräfte dürfen höchstens ein Drittel der Sitze haben. Zwei Lehrkräfte passen also erst in einen Ausschuss mit sechs Mitgliedern, drei erst in einen mit neun.'
        - kind: paragraph
          text: 'Die Beauftragten der Arbeitnehmer werden von Gewerkschaften und ähnlichen Vereinigungen im Kammerbezirk vorgeschlagen. Nur bei der Lehrkraft muss die Schulaufsicht einverstanden sein.'
        - kind: paragraph
          text: 'Beschlussfähig ist der Ausschuss, wenn zwei Drittel der Mitglieder mitwirken, mindestens aber drei.'
        - kind: paragraph
          text: 'Eine **Prüferdelegation** kann ihn entlasten. Sie ist genauso zusammengesetzt und bewertet einzelne Leistungen abschließend. Gesamtnote und Bestehen beschließt weiter der Ausschuss.'

  - id: exam-procedure-rules-and-results
    title: 'Regeln, Noten, Wiederholung'
    pages:
      - title: 'Die Regeln der Prüfung'
        legalRefs: ['§ 47 Abs. 1 BBiG', '§ 47 Abs. 2 BBiG', '§ 5 Abs. 1 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Kurz vor der Prüfung will Ben alles wissen: „Wie viele Punkte brauche ich? Und was, wenn es schiefgeht?“ Ihr schaut in die **Prüfungsordnung** der Kammer.'
          - kind: paragraph
            text: 'Sie regelt das **Verfahren**: Zulassung, Gliederung, Bewertungsmaßstäbe, Zeugnisse, Folgen von Verstößen und Wiederholung. Zulassung heißt: Ben darf antreten.'
          - kind: callout
            tone: example
            text: 'Die Aufsicht erwischt jemanden beim Abschreiben. Nach den üblichen Prüfungsordnungen protokolliert sie das, und der Prüfling schreibt **unter Vorbehalt** weiter. Über die Folgen entscheidet der **Prüfungsausschuss**. Eine Täuschung bringt null Punkte.'
          - kind: callout
            tone: trap
            text: 'Die Prüfungsanforderungen des Berufs stehen in der Ausbildungsordnung, die Lernfelder im Rahmenlehrplan. Den freien Vortag regelt das Gesetz.'
      - title: 'Von Punkten zu Noten'
        legalRefs: ['§ 47 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Kammern bewerten nach dem **100-Punkte-Schlüssel**. Welche Bereiche Ben zum Bestehen mindestens ausreichend schaffen muss, sagt seine Ausbildungsordnung.'
          - kind: table
            columns: ['Punkte', 'Note']
            rows:
              - ['92 bis 100', 'sehr gut']
              - ['81 bis 91', 'gut']
              - ['67 bis 80', 'befriedigend']
              - ['**50** bis 66', '**ausreichend**']
              - ['30 bis 49', 'mangelhaft']
              - ['0 bis 29', 'ungenügend']
          - kind: paragraph
            text: 'Fällt Ben durch, darf er die Prüfung **zweimal wiederholen**. Er hat also insgesamt drei Versuche.'
      - title: 'Der Weg zum Zeugnis'
        legalRefs: ['§ 44 Abs. 1 BBiG', '§ 37 Abs. 2 BBiG', '§ 42 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'So läuft Bens gestreckte Abschlussprüfung ab:'
          - kind: timeline
            items:
              - label: 'Vor Teil 1'
                text: 'Ben wird zu Teil 1 zugelassen.'
              - label: 'Nach Teil 1'
                text: 'Sein Ergebnis wird ihm mitgeteilt.'
              - label: 'Vor Teil 2'
                text: 'Er wird gesondert zu Teil 2 zugelassen.'
              - label: 'Nach Teil 2'
                text: 'Der Ausschuss beschließt Gesamtnote und Bestehen.'
              - label: 'Bei der Bekanntgabe'
                text: 'Ben hat vor dem Vertragsende bestanden. Damit endet seine Ausbildung.'
              - label: 'Wochen später'
                text: 'Die Kammer schickt das Prüfungszeugnis.'
      - title: 'Wer erfährt das Ergebnis?'
        legalRefs: ['§ 37 Abs. 1 BBiG', '§ 37 Abs. 2 BBiG', '§ 37 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Das **Prüfungszeugnis** bekommt Ben. Dein Betrieb erhält die Ergebnisse **auf Verlangen**. Er braucht dafür weder eine Begründung noch Bens Einverständnis.'
          - kind: paragraph
            text: 'Auf Bens Antrag legt die Kammer eine **englische und eine französische** Übersetzung bei. Ebenso weist sie auf Antrag seine **Berufsschulnote** aus. In die Gesamtnote geht diese nicht ein. Andere Sprachen, einen Rang oder die Beurteilung des Betriebs kann er nicht verlangen.'
          - kind: callout
            tone: remember
            text: 'Die Ausbildungsordnung sagt, **was** geprüft wird, die Prüfungsordnung regelt das **Verfahren**. Ausreichend beginnt bei **50 Punkten**. Wer durchfällt, darf **zweimal** wiederholen.'
    advanced:
      legalRefs: ['§ 47 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Die Prüfungsordnungen folgen einem bundesweiten Muster. Danach gilt:'
        - kind: list
          items:
            - 'Selbstständig bewertete Bereiche ab 50 Punkten bleiben auf Antrag stehen. Dafür muss man sich innerhalb von **zwei Jahren** zur Wiederholung anmelden.'
            - 'In einem wiederholten Bereich zählt allein das neue Ergebnis, auch wenn es schlechter ist.'
            - 'Vor Beginn der Prüfung kann man ohne Grund schriftlich zurücktreten. Das kostet keinen Versuch.'
            - 'Wer nach dem Beginn abbricht oder einfach fehlt, erhält ohne wichtigen Grund null Punkte.'
            - 'Ein wichtiger Grund ist unverzüglich mitzuteilen und nachzuweisen, bei Krankheit mit ärztlichem Attest. Schon erbrachte selbstständige Leistungen bleiben dann erhalten.'
        - kind: paragraph
          text: 'Viele Ausbildungsordnungen erlauben auf Antrag eine **mündliche Ergänzungsprüfung**. Mit ihr lässt sich ein schriftlicher Bereich verbessern, der schlechter als „ausreichend“ war. Das geht nur, wenn sie über das Bestehen entscheiden kann.'
glossary:
  - id: pruefungsausschuss
    term: 'Prüfungsausschuss'
    aliases: ['Prüfungskommission', 'Gesellenprüfungsausschuss']
    definition: 'Ehrenamtliches Gremium aus mindestens drei Personen: Beauftragte der Arbeitgeber und der Arbeitnehmer sowie mindestens eine Lehrkraft. Es bewertet die Leistungen und beschließt über das Bestehen.'
    lesson: exam-procedure-exam-board
  - id: paritaetische-besetzung
    term: 'Paritätische Besetzung'
    aliases: ['Parität']
    definition: 'Arbeitgeber und Arbeitnehmer sind in einem Gremium mit gleich vielen Personen vertreten.'
    lesson: exam-procedure-exam-board
  - id: prueferdelegation
    term: 'Prüferdelegation'
    definition: 'Gruppe von Prüfenden, die einzelne Leistungen abnimmt und abschließend bewertet. Sie ist wie ein Prüfungsausschuss zusammengesetzt, beschließt aber nicht über das Bestehen.'
    lesson: exam-procedure-exam-board
  - id: pruefungsordnung
    term: 'Prüfungsordnung'
    aliases: ['Musterprüfungsordnung']
    definition: 'Regelwerk der zuständigen Stelle für das Verfahren: Zulassung, Gliederung, Bewertungsmaßstäbe, Zeugnisse, Verstöße und Wiederholung.'
    lesson: exam-procedure-rules-and-results
  - id: 100-punkte-schluessel
    term: '100-Punkte-Schlüssel'
    aliases: ['Notenschlüssel', 'IHK-Notenschlüssel']
    definition: 'Bewertungsmaßstab der Kammern: sehr gut ab 92, gut ab 81, befriedigend ab 67, ausreichend ab 50, mangelhaft ab 30 Punkten, darunter ungenügend.'
    lesson: exam-procedure-rules-and-results
  - id: muendliche-ergaenzungspruefung
    term: 'Mündliche Ergänzungsprüfung'
    aliases: ['Ergänzungsprüfung']
    definition: 'Zusätzliches Gespräch zu einem schwachen schriftlichen Bereich der Abschlussprüfung, wenn es über das Bestehen entscheiden kann. Die Voraussetzungen stehen in der Ausbildungsordnung.'
    lesson: exam-procedure-rules-and-results
  - id: pruefungszeugnis
    term: 'Prüfungszeugnis'
    aliases: ['Kammerzeugnis', 'IHK-Zeugnis']
    definition: 'Urkunde der zuständigen Stelle über die bestandene Abschlussprüfung. Sie belegt den Berufsabschluss.'
    lesson: exam-procedure-rules-and-results
keyFigures:
  - id: exam-board-size
    group: exam
    label: 'Größe des Prüfungsausschusses'
    question: 'Wie viele Mitglieder hat ein Prüfungsausschuss mindestens?'
    answer: 'Mindestens 3 Mitglieder'
    note: 'Arbeitgeberseite, Arbeitnehmerseite und Lehrkraft.'
    legalRef: '§ 40 Abs. 1 BBiG'
    lesson: exam-procedure-exam-board
  - id: exam-board-delegate-share
    group: exam
    label: 'Arbeitgeber und Arbeitnehmer im Prüfungsausschuss'
    question: 'Welchen Anteil des Prüfungsausschusses stellen die Beauftragten der Arbeitgeber und Arbeitnehmer zusammen?'
    answer: 'Mindestens zwei Drittel'
    note: 'Beide Seiten sind gleich stark.'
    legalRef: '§ 40 Abs. 2 BBiG'
    lesson: exam-procedure-exam-board
  - id: exam-board-term
    group: exam
    label: 'Amtszeit im Prüfungsausschuss'
    question: 'Für wie lange werden Mitglieder des Prüfungsausschusses berufen?'
    answer: 'Längstens 5 Jahre'
    legalRef: '§ 40 Abs. 3 BBiG'
    lesson: exam-procedure-exam-board
  - id: exam-board-quorum
    group: exam
    label: 'Beschlussfähigkeit des Prüfungsausschusses'
    question: 'Wie viele Mitglieder müssen mitwirken, damit der Prüfungsausschuss beschlussfähig ist?'
    answer: 'Zwei Drittel, mindestens 3'
    legalRef: '§ 41 Abs. 2 BBiG'
    lesson: exam-procedure-exam-board
  - id: final-exam-retakes
    group: exam
    label: 'Wiederholung der Abschlussprüfung'
    question: 'Wie oft kann eine nicht bestandene Abschlussprüfung wiederholt werden?'
    answer: 'Zweimal'
    note: 'Das sind insgesamt drei Versuche.'
    legalRef: '§ 37 Abs. 1 Satz 2 BBiG'
    lesson: exam-procedure-rules-and-results
