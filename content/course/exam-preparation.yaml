chapter: exam-preparation
lessons:
  - id: exam-preparation-exams-and-duties
    title: 'Prüfungen und deine Pflichten'
    pages:
      - title: 'Was wird geprüft?'
        legalRefs: ['§ 38 BBiG', '§ 5 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Azubi Jonas legt dir einen Brief der Kammer hin: „Was kommt da dran? Und bekomme ich frei?“'
          - kind: paragraph
            text: 'Die **Abschlussprüfung** stellt fest, ob Jonas die **berufliche Handlungsfähigkeit** erworben hat. Er soll seinen Beruf selbstständig ausüben können, in jedem Betrieb. Prüfungsbereiche, Anforderungen, Zeiten und Gewichtung stehen in der **Ausbildungsordnung**.'
          - kind: paragraph
            text: 'Stoff sind ihr Berufsbild und ihr Ausbildungsrahmenplan. Dazu kommt der beruflich wesentliche Stoff aus dem Lehrplan der Berufsschule.'
          - kind: callout
            tone: trap
            text: 'Es zählt, was vorgesehen ist, nicht was tatsächlich behandelt wurde. Ausgefallener Unterricht kann drankommen. Extras aus deinem betrieblichen Plan kommen nicht dran. Auch Ausbildungsnachweis und Schulzeugnis bestimmen den Stoff nicht.'
      - title: 'Zwischenprüfung oder Teil 1?'
        legalRefs: ['§ 48 BBiG', '§ 5 Abs. 2 BBiG', '§ 43 Abs. 1 BBiG', '§ 44 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Etwa zur Halbzeit wird Jonas zum ersten Mal geprüft. Manche Berufe haben eine **Zwischenprüfung**. Andere haben eine **gestreckte Abschlussprüfung** aus zwei zeitlich getrennten Teilen. Dann entfällt die Zwischenprüfung.'
          - kind: table
            columns: ['', 'Zwischenprüfung', 'Teil 1']
            rows:
              - ['Zweck', 'zeigt den **Ausbildungsstand**', 'gehört zur Abschlussprüfung']
              - ['Endnote', 'zählt **nie** mit', 'zählt **immer** mit']
              - ['Teilnahme', 'nötig für die Abschlussprüfung', 'in der Regel nötig für Teil 2']
          - kind: paragraph
            text: 'In der Zwischenprüfung kann niemand durchfallen, und niemand muss sie wiederholen. Ein sehr gutes Ergebnis gibt auch keinen Anspruch auf eine kürzere Ausbildung. Ob der Beruf zu Jonas passt, hat schon die Probezeit geklärt.'
      - title: 'Wann hat Jonas frei?'
        legalRefs: ['§ 15 Abs. 1 BBiG', '§ 19 Abs. 1 Nr. 1 BBiG', '§ 10 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Der Betrieb stellt Azubis **jeden Alters** frei. Die Vergütung läuft weiter, und es kostet keinen Urlaub. Das gilt:'
          - kind: list
            items:
              - 'für die **Teilnahme** an der Zwischen- und der Abschlussprüfung'
              - 'für den **Arbeitstag unmittelbar vor der schriftlichen Abschlussprüfung**'
          - kind: callout
            tone: example
            text: 'Jonas schreibt seine Abschlussprüfung am Freitag. Der Donnerstag ist frei. Am Mittwoch kommt er wie immer.'
          - kind: callout
            tone: trap
            text: 'Vor der Zwischenprüfung und vor mündlichen oder praktischen Prüfungen gibt es keinen freien Tag.'
      - title: 'Wer zahlt das Material?'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Werkzeuge und Werkstoffe für die Prüfung stellt der Betrieb **kostenlos**. Alter, Prüfungsort und Ergebnis spielen dafür keine Rolle. So scheitert kein Abschluss am Geld.'
          - kind: paragraph
            text: 'Anders ist es bei einem freiwilligen Vorbereitungskurs. Ohne Vereinbarung schuldet der Betrieb dafür weder Freistellung noch Gebühr. Das gilt auch, wenn Kammer oder Schule den Kurs empfehlen.'
          - kind: callout
            tone: remember
            text: 'Die Zwischenprüfung zeigt den Stand, Teil 1 zählt mit. Der Betrieb stellt das Material und gibt frei: für Prüfungen und am Arbeitstag direkt vor der schriftlichen Abschlussprüfung.'
    advanced:
      legalRefs: ['§ 15 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Der freie Vortag zählt mit der **durchschnittlichen** täglichen Ausbildungszeit. Wie viele Stunden an diesem Wochentag geplant waren, ist gleichgültig.'
        - kind: paragraph
          text: 'Am Prüfungstag zählt die Teilnahme samt Pausen. Dazu kommt der notwendige Weg zwischen Prüfungsort und Betrieb.'

  - id: exam-preparation-practice-and-anxiety
    title: 'Fit für den Prüfungstag'
    pages:
      - title: 'Mit Plan zur Prüfung'
        legalRefs: ['§ 3 Abs. 4 Nr. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Noch ein halbes Jahr bis zur Prüfung. Mira sitzt vor drei Ordnern und seufzt: „Wo soll ich bloß anfangen?“ Du gehst mit ihr fünf Schritte.'
          - kind: steps
            items:
              - label: 'Anforderungen nachlesen'
                text: 'Was verlangt die Ausbildungsordnung?'
              - label: 'Lernstand vergleichen'
                text: 'Was davon kann Mira schon, wo sind Lücken?'
              - label: 'Lernplan aufstellen'
                text: 'Ihr verteilt die offenen Themen auf die Wochen.'
              - label: 'Üben'
                text: 'Mira löst Aufgaben ohne Vorlage, in kleinen Portionen.'
              - label: 'Erfolg kontrollieren'
                text: 'Sind die Lücken geschlossen?'
          - kind: paragraph
            text: 'Genauso nutzt du schon die Zwischenprüfung: Kläre im Gespräch die **Ursachen** der Fehler und plane **gezielte Übung** ein. Wegen einer einzelnen Lücke muss niemand alles wiederholen oder die Ausbildung verlängern.'
      - title: 'Üben, wie geprüft wird'
        blocks:
          - kind: paragraph
            text: 'Die Ausbildungsordnung nennt auch die Formen der Prüfung, die **Prüfungsinstrumente**. Jede Form braucht ihre eigene Übung.'
          - kind: table
            columns: ['Instrument', 'Darauf kommt es an']
            rows:
              - ['Schriftliche Aufgaben', 'Fälle aus dem Beruf in fester Zeit lösen']
              - ['Prüfungsstück', 'Ein Produkt herstellen; bewertet wird das **Ergebnis**']
              - ['Arbeitsprobe', 'Vor den Prüfenden arbeiten; bewertet wird auch das **Vorgehen**']
              - ['Präsentation', 'Frei und in der vorgegebenen Zeit vortragen']
              - ['Fachgespräch', 'Das eigene Vorgehen in Fachsprache **begründen**']
          - kind: paragraph
            text: 'Für Klausuren braucht Mira außerdem Technik. Sie teilt die Zeit nach den Punkten auf und löst **leichte Aufgaben zuerst**. Schweres stellt sie zurück, kontrolliert wird am Schluss. Gegen Zeitnot hilft das mehr als erneutes Lesen im Lehrbuch.'
      - title: 'Die Probeprüfung'
        blocks:
          - kind: paragraph
            text: 'Einige Wochen vorher spielst du die Prüfung mit Mira durch. Es gelten **echte Bedingungen**: dieselbe Zeit, nur die zugelassenen Hilfsmittel und keine Tipps. Die Aufgaben folgen den Prüfungsanforderungen, nicht Miras Lernstand. Die Lösungen besprecht ihr erst danach.'
          - kind: callout
            tone: example
            text: 'Mira soll in 90 Minuten eine Schaltung aufbauen. Sie sucht lange nach Werkzeug, und du schweigst. Hinterher erkennt sie selbst: Beim nächsten Mal richtet sie zuerst ihren Platz ein.'
      - title: 'Wenn die Angst mitkommt'
        blocks:
          - kind: paragraph
            text: 'Etwas Anspannung ist normal und macht wach. Ganz ohne Anspannung anzutreten, ist also kein gutes Ziel. Starke **Prüfungsangst** blockiert dagegen.'
          - kind: table
            columns: ['Hilft auf Dauer', 'Beruhigt nur kurz']
            rows:
              - ['Schritt für Schritt an Zuschauer gewöhnen', 'Wegsehen oder allein üben lassen']
              - [
                  'Den schlimmsten Fall nüchtern durchsprechen',
                  'Versprechen, dass nichts schiefgeht',
                ]
          - kind: paragraph
            text: 'Hält starke Angst an, vermittelst du fachliche Hilfe.'
          - kind: callout
            tone: remember
            text: 'Erst die Lücken finden, dann gezielt üben, und zwar unter echten Bedingungen. Was vertraut ist, macht weniger Angst.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Eine Arbeitsprobe ist kein eingereichtes Muster. Sie kann auch eine Dienstleistung oder Instandsetzung sein. Beim Prüfungsstück muss der Ausschuss nicht ständig zusehen. Beide Formen können in Zwischen- und Abschlussprüfungen vorkommen.'
        - kind: paragraph
          text: 'Ein Fachgespräch zum eigenen Projekt fragt nach Gründen, verworfenen Lösungswegen und Hintergründen, auch über die Dokumentation hinaus. Es ist keine Abfrage des gesamten Stoffs. Ein Rollenspiel mit einem gespielten Kunden heißt dagegen Gesprächssimulation.'
glossary:
  - id: abschlusspruefung
    term: 'Abschlussprüfung'
    aliases: ['Gesellenprüfung', 'Kammerprüfung']
    definition: 'Sie stellt am Ende der Ausbildung fest, ob jemand die berufliche Handlungsfähigkeit erworben hat. Grundlage ist die Ausbildungsordnung.'
    lesson: exam-preparation-exams-and-duties
    linked: false
  - id: zwischenpruefung
    term: 'Zwischenprüfung'
    definition: 'Sie ermittelt etwa zur Hälfte der Ausbildung den Ausbildungsstand. Die Teilnahme ist für die Zulassung zur Abschlussprüfung nötig, das Ergebnis zählt nicht für die Endnote.'
    lesson: exam-preparation-exams-and-duties
  - id: gestreckte-abschlusspruefung
    term: 'Gestreckte Abschlussprüfung'
    aliases: ['Gestreckte Prüfung', 'Gestreckte Gesellenprüfung', 'GAP']
    definition: 'Prüfung in zwei zeitlich getrennten Teilen, die beide für die Endnote zählen. Eine Zwischenprüfung gibt es dann nicht.'
    lesson: exam-preparation-exams-and-duties
  - id: pruefungsinstrument
    term: 'Prüfungsinstrument'
    aliases: ['Prüfungsform']
    definition: 'Die Form, in der eine Leistung geprüft wird, etwa schriftliche Aufgaben, Arbeitsprobe oder Fachgespräch. Die Ausbildungsordnung legt sie fest.'
    lesson: exam-preparation-practice-and-anxiety
  - id: pruefungsstueck
    term: 'Prüfungsstück'
    aliases: ['Gesellenstück', 'Prüfungsprodukt']
    definition: 'Ein berufstypisches Produkt, das der Prüfling herstellt. Bewertet wird das Ergebnis.'
    lesson: exam-preparation-practice-and-anxiety
  - id: probepruefung
    term: 'Probeprüfung'
    aliases: ['Prüfungssimulation']
    definition: 'Übungsdurchlauf mit denselben Aufgabenformen, Zeiten und Hilfsmitteln wie im Ernstfall. Er zeigt Lücken und macht den Ablauf vertraut.'
    lesson: exam-preparation-practice-and-anxiety
keyFigures:
  - id: release-before-written-exam
    group: exam
    label: 'Freistellung vor der Abschlussprüfung'
    question: 'Wie lange sind Auszubildende vor der schriftlichen Abschlussprüfung freizustellen?'
    answer: '1 Arbeitstag, unmittelbar davor'
    note: 'Gilt in jedem Alter, aber nicht vor Zwischenprüfungen oder mündlichen und praktischen Prüfungen.'
    legalRef: '§ 15 Abs. 1 Satz 2 Nr. 5 BBiG'
    lesson: exam-preparation-exams-and-duties
