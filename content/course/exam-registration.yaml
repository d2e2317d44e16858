chapter: exam-registration
lessons:
  - id: exam-registration-admission
    title: 'Anmelden und zulassen'
    pages:
      - title: 'Der Anmeldeschluss naht'
        legalRefs: ['§ 3 Abs. 4 Nr. 2 AEVO', '§ 8 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Im Postfach liegt eine Erinnerung der Kammer: Bald endet die Anmeldung zur Abschlussprüfung. Dein Chef zögert: „Muss Kevin wirklich schon hin, bei seinen Noten?“'
          - kind: paragraph
            text: 'Ja, wenn Kevin antreten will. Der Betrieb sorgt für die **Anmeldung** bei der Kammer. Du achtest auf den **Anmeldeschluss** und prüfst, ob die **Unterlagen vollständig** sind. Die Berufsschule muss nicht zustimmen.'
          - kind: paragraph
            text: 'Die Pflicht zur Anmeldung steht nicht ausdrücklich im BBiG, sondern üblicherweise im **Ausbildungsvertrag**. Die AEVO zählt es zu deinen Aufgaben, dich darum zu kümmern.'
          - kind: callout
            tone: trap
            text: 'Schwache Leistungen erlauben keinen Aufschub, auch nicht zusammen mit der Schule. Eine Verlängerung kann nur Kevin selbst beantragen.'
      - title: 'Vier Voraussetzungen'
        legalRefs: ['§ 43 Abs. 1 BBiG', '§ 13 BBiG']
        blocks:
          - kind: paragraph
            text: 'Auf die Anmeldung folgt die **Zulassung**, also die Erlaubnis anzutreten. Kevin hat darauf Anspruch, wenn vier Dinge stimmen:'
          - kind: table
            columns: ['Punkt', 'Verlangt ist']
            rows:
              - [
                  'Dauer',
                  'Die Ausbildung ist durchlaufen oder endet spätestens **zwei Monate** nach dem Prüfungstermin.',
                ]
              - ['Zwischenprüfung', 'Er hat **teilgenommen**, gleich mit welchem Ergebnis.']
              - [
                  'Nachweis',
                  'Er hat den Ausbildungsnachweis über den Betrieb **vorgelegt**, schriftlich oder elektronisch.',
                ]
              - ['Eintragung', 'Sein Vertrag steht im **Verzeichnis** der zuständigen Stelle.']
          - kind: paragraph
            text: 'Noten, Schulzeugnisse oder eine Bestätigung der Prüfungsreife gehören nicht dazu. Ob Kevin seinen Beruf beherrscht, soll ja erst die Prüfung selbst zeigen.'
      - title: 'Wenn etwas fehlt'
        legalRefs: ['§ 43 Abs. 1 BBiG', '§ 46 Abs. 1 BBiG', '§ 14 Abs. 2 BBiG']
        blocks:
          - kind: callout
            tone: example
            text: 'Kevin hat die Zwischenprüfung verschlafen. Wer fehlt, hat nicht teilgenommen, also muss er sie nachholen. Auch die Lücken im Ausbildungsnachweis füllt er selbst. Kein Schulzeugnis und kein Ausbildungsplan ersetzt das. Benotet wird der Nachweis nicht, und das Gesetz verlangt darauf keine Unterschriften.'
          - kind: paragraph
            text: 'Über die Zulassung entscheidet die **zuständige Stelle**. Ablehnen darf sie aber nicht allein. Hält sie eine Voraussetzung für nicht erfüllt, entscheidet der **Prüfungsausschuss**. Der Berufsbildungsausschuss ist nicht beteiligt.'
      - title: 'Wer zahlt die Gebühr?'
        legalRefs: ['§ 37 Abs. 4 BBiG', '§ 12 Abs. 2 Nr. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Für Auszubildende jeden Alters ist die Abschlussprüfung **gebührenfrei**. Die Prüfungsgebühr zahlt allein der Betrieb. Eine Abrede, dass Kevin sie erstattet, ist nichtig. Daran ändert auch seine Unterschrift nichts.'
          - kind: callout
            tone: remember
            text: 'Zur Zulassung gehören **Dauer, Zwischenprüfung, Ausbildungsnachweis und Eintragung**. Noten zählen nicht. Der Betrieb meldet an und zahlt.'
    advanced:
      legalRefs: ['§ 44 BBiG', '§ 37 Abs. 1 BBiG', '§ 43 Abs. 1 Nr. 3 BBiG', '§ 37a Abs. 1 HwO']
      blocks:
        - kind: paragraph
          text: 'Bei der **gestreckten Prüfung** wird vor jedem Teil gesondert über die Zulassung entschieden:'
        - kind: list
          items:
            - 'Ausbildungsnachweis und Eintragung sind für beide Teile nötig.'
            - 'Welche Ausbildungsdauer vor Teil 1 liegen muss, bestimmt die Ausbildungsordnung.'
            - 'Für Teil 2 zählt die Teilnahme an Teil 1. Ein schwaches Ergebnis bleibt stehen, denn Teil 1 ist nicht eigenständig wiederholbar.'
            - 'Wer in Teil 1 unverschuldet fehlte, wird trotzdem zugelassen und legt beide Teile zusammen ab.'
        - kind: paragraph
          text: 'Hat allein der Betrieb die **Eintragung** versäumt, bleibt der Anspruch auf Zulassung bestehen, auch solange sie fehlt. Die Kammer hat dabei kein Ermessen.'
        - kind: paragraph
          text: 'Bei der Gesellenprüfung entscheidet zuerst der Vorsitz des Prüfungsausschusses über die Zulassung.'

  - id: exam-registration-special-cases
    title: 'Externe und Nachteilsausgleich'
    pages:
      - title: 'Zur Prüfung ohne Ausbildung'
        legalRefs: ['§ 45 Abs. 2 BBiG', '§ 38 BBiG']
        blocks:
          - kind: paragraph
            text: 'Marta arbeitet seit sechs Jahren in eurem Lager, ohne Berufsabschluss. Sie sieht die Anmeldungen auf deinem Tisch: „Könnte ich die Prüfung auch machen?“'
          - kind: paragraph
            text: 'Ja, über die **Externenprüfung**. Zugelassen wird, wer mindestens das **Eineinhalbfache der Ausbildungsdauer** in dem Beruf tätig war. Bei einem dreijährigen Beruf sind das viereinhalb Jahre.'
          - kind: paragraph
            text: 'Marta braucht dafür weder Ausbildungsvertrag noch Berufsschule oder Ausbildungsnachweis. Sie legt **dieselbe Prüfung** ab wie deine Azubis und erwirbt denselben vollen Berufsabschluss.'
      - title: 'Faire Bedingungen bei Behinderung'
        legalRefs: ['§ 65 Abs. 1 BBiG', '§ 42q Abs. 1 HwO']
        blocks:
          - kind: paragraph
            text: 'Dein Azubi Noah ist stark sehbehindert. Er beherrscht seinen Beruf, liest aber langsamer. Ein **Nachteilsausgleich** passt die **Bedingungen** der Prüfung an. Die fachlichen **Anforderungen** bleiben gleich.'
          - kind: table
            columns: ['Möglich', 'Nicht möglich']
            rows:
              - ['Mehr Zeit und Pausen', 'Fachlich leichtere Aufgaben']
              - ['Technische Hilfsmittel', 'Notenbonus oder mildere Bewertung']
              - [
                  'Hilfspersonen, etwa zum Heben oder für Gebärdensprache',
                  'Prüfungsinhalte weglassen',
                ]
              - ['Prüfung am gewohnten Arbeitsplatz', 'Ein zusätzlicher Versuch']
      - title: 'So kommt Noah zum Ausgleich'
        legalRefs: ['§ 3 Abs. 4 Nr. 2 AEVO', '§ 65 Abs. 1 BBiG']
        blocks:
          - kind: steps
            items:
              - label: 'Bedarf besprechen'
                text: 'Du klärst früh mit Noah, was ihn in der Prüfung behindern würde.'
              - label: 'Nachweis besorgen'
                text: 'Meist beschreibt ein ärztliches Attest die Behinderung und ihre Folgen.'
              - label: 'Mit der Anmeldung beantragen'
                text: 'Antrag und Nachweis gehen an die Kammer. Am Prüfungstag ist es zu spät. Die Berufsschule entscheidet darüber nicht.'
          - kind: callout
            tone: example
            text: 'Noah bekommt die Aufgaben in großer Schrift und mehr Zeit zum Lesen. Er bleibt in seinem anerkannten Beruf und muss nicht in eine Fachpraktiker-Ausbildung wechseln.'
      - title: 'Viele Fehltage'
        legalRefs: ['§ 43 Abs. 1 Nr. 1 BBiG', '§ 46 Abs. 2 BBiG', '§ 3 Abs. 4 Nr. 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Bei der Anmeldung nennst du auch die **Fehlzeiten**, entschuldigte wie unentschuldigte. Ist viel Ausbildung ausgefallen, kann die Zulassung scheitern, selbst mit Attest. Von allein verlängert sich die Ausbildung durch Krankheit nicht.'
          - kind: paragraph
            text: 'Das Gesetz nennt weder eine Obergrenze noch eine erlaubte Zahl von Krankheitswochen. Viele Kammern prüfen ab etwa zehn Prozent den Einzelfall. Aus Elternzeit darf kein Nachteil entstehen.'
          - kind: callout
            tone: remember
            text: 'Externe brauchen das **Eineinhalbfache** der Ausbildungsdauer als Praxis. Ein Nachteilsausgleich ändert die **Bedingungen**, nie die Anforderungen.'
    advanced:
      legalRefs: ['§ 2 Abs. 1 SGB IX', '§ 65 BBiG', '§ 45 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Eine **Behinderung** ist eine gesundheitliche Beeinträchtigung, die die Teilhabe voraussichtlich länger als sechs Monate erschwert. Dazu können Diabetes oder starkes Stottern gehören. Kurze Verletzungen, Nervosität und geringe Deutschkenntnisse zählen nicht.'
        - kind: paragraph
          text: 'Der Ausgleich muss zur konkreten Einschränkung passen. Sprachlich vereinfachte („textoptimierte“) Aufgaben helfen etwa bei einer Hörbehinderung, nicht bei eingeschränkter Beweglichkeit. Zusatzzeit wird im Einzelfall bemessen, nicht nach dem Grad der Behinderung.'
        - kind: paragraph
          text: 'Bei Menschen mit Behinderung scheitert die Zulassung nicht an Zwischenprüfung, Ausbildungsnachweis oder Eintragung.'
        - kind: paragraph
          text: 'Machen Externe ihre berufliche Handlungsfähigkeit anders glaubhaft, kann die Kammer von der Mindestzeit absehen.'
glossary:
  - id: pruefungsanmeldung
    term: 'Prüfungsanmeldung'
    aliases: ['Anmeldung zur Prüfung', 'Anmeldeschluss']
    definition: 'Das fristgerechte Einreichen der Unterlagen bei der zuständigen Stelle vor einer Prüfung. Bei Auszubildenden sorgt der Betrieb dafür.'
    lesson: exam-registration-admission
    linked: false
  - id: zulassung-zur-abschlusspruefung
    term: 'Zulassung zur Abschlussprüfung'
    aliases: ['Prüfungszulassung', 'Zulassungsvoraussetzungen']
    definition: 'Die Erlaubnis, zur Prüfung anzutreten. Regulär muss die Ausbildungsdauer fast oder ganz zurückgelegt, die Zwischenprüfung abgelegt, der Ausbildungsnachweis vorgelegt und der Vertrag eingetragen sein.'
    lesson: exam-registration-admission
  - id: pruefungsgebuehr
    term: 'Prüfungsgebühr'
    aliases: ['Prüfungskosten']
    definition: 'Betrag, den die zuständige Stelle für eine Prüfung erhebt. Bei Auszubildenden zahlt ihn der Betrieb.'
    lesson: exam-registration-admission
    linked: false
  - id: externenpruefung
    term: 'Externenprüfung'
    aliases: ['Externenzulassung', 'Externe Prüfung']
    definition: 'Teilnahme an der Abschlussprüfung ohne Ausbildung. Nötig ist grundsätzlich Berufspraxis vom Eineinhalbfachen der Ausbildungsdauer.'
    lesson: exam-registration-special-cases
  - id: nachteilsausgleich
    term: 'Nachteilsausgleich'
    aliases: ['Prüfungserleichterung']
    definition: 'Anpassung der Prüfungsbedingungen an eine Behinderung, etwa durch mehr Zeit, Hilfsmittel oder Hilfspersonen. Die fachlichen Anforderungen bleiben gleich.'
    lesson: exam-registration-special-cases
keyFigures:
  - id: admission-remaining-time
    group: exam
    label: 'Zulassung: Vertragsende nach dem Prüfungstermin'
    question: 'Wie lange darf die Ausbildung bei regulärer Zulassung nach dem Prüfungstermin noch dauern?'
    answer: 'Höchstens 2 Monate'
    legalRef: '§ 43 Abs. 1 Nr. 1 BBiG'
    lesson: exam-registration-admission
  - id: external-candidate-experience
    group: exam
    label: 'Berufspraxis für die Externenprüfung'
    question: 'Wie viel Berufspraxis brauchen Externe grundsätzlich für die Zulassung zur Abschlussprüfung?'
    answer: '1,5-fache Ausbildungsdauer'
    note: 'Bei einem dreijährigen Beruf sind das viereinhalb Jahre.'
    legalRef: '§ 45 Abs. 2 BBiG'
    lesson: exam-registration-special-cases
