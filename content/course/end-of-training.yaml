chapter: end-of-training
lessons:
  - id: end-of-training-end-date
    title: 'Wann die Ausbildung endet'
    pages:
      - title: 'Bestanden! Und jetzt?'
        legalRefs: ['§ 21 Abs. 1 BBiG', '§ 21 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Am 3. Juli ruft dich Amira an: „Der Ausschuss hat es mir gerade gesagt, ich habe bestanden!“ Ihr Vertrag läuft noch bis Ende August. Ist sie morgen noch deine Auszubildende?'
          - kind: paragraph
            text: 'Nein. Normalerweise endet die Ausbildung zwar mit dem **Ablauf der Ausbildungsdauer**, ganz ohne Kündigung. Wer aber vorher besteht, hat das Ziel erreicht. Dann endet sie mit der **Bekanntgabe des Ergebnisses** durch den Prüfungsausschuss.'
          - kind: callout
            tone: trap
            text: 'Es zählt der Tag der Bekanntgabe. Die letzte Prüfungsleistung, das Monatsende und das Prüfungszeugnis entscheiden nicht.'
      - title: 'Vier Fälle, vier Antworten'
        legalRefs: ['§ 21 BBiG']
        blocks:
          - kind: table
            columns: ['Fall', 'Die Ausbildung endet …']
            rows:
              - ['Vor dem Vertragsende bestanden', 'mit der **Bekanntgabe** des Ergebnisses']
              - ['Prüfung erst nach dem Vertragsende', 'am **vereinbarten** Tag']
              - ['Durchgefallen, Azubi verlangt nichts', 'am **vereinbarten** Tag']
              - [
                  'Durchgefallen, Azubi verlangt die Fortsetzung',
                  'mit der nächsten **Wiederholungsprüfung**, bei weiterer Verlängerung spätestens nach einem Jahr',
                ]
          - kind: paragraph
            text: 'Der zweite Fall überrascht viele. Nach der Rechtsprechung verlängert ein später Prüfungstermin den Vertrag nicht von selbst. Die Prüfung findet trotzdem statt.'
      - title: 'Durchgefallen: Der Azubi entscheidet'
        legalRefs: ['§ 21 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer nicht besteht, kann vom Betrieb die Fortsetzung **verlangen**. Die Ausbildung verlängert sich dann bis zur nächstmöglichen Wiederholungsprüfung, **höchstens um ein Jahr**.'
          - kind: paragraph
            text: 'Die Erklärung des Azubis genügt. Die Kammer muss nichts genehmigen. Der Betrieb kann nicht ablehnen, auch nicht aus dringenden betrieblichen Gründen.'
          - kind: callout
            tone: example
            text: 'Paul fällt im Januar durch, sein Vertrag endet im Februar. Er sagt dir: „Ich will bis zur Sommerprüfung bleiben.“ Damit ist die Ausbildung verlängert. Du planst mit ihm, wie er die Lücken schließt.'
      - title: 'Wie viele Versuche bleiben?'
        legalRefs: ['§ 37 Abs. 1 BBiG', '§ 21 BBiG']
        blocks:
          - kind: paragraph
            text: 'Paul darf zweimal wiederholen, hat also insgesamt **drei Versuche**. Auch eine Prüfung nach vorzeitiger Zulassung zählt als Versuch. Eine bestandene Prüfung lässt sich nicht wiederholen, auch nicht für eine bessere Note. Teil 1 einer gestreckten Prüfung kann man nicht für sich allein wiederholen.'
          - kind: paragraph
            text: 'Fällt Paul auch in der ersten Wiederholung durch, kann er nach der Rechtsprechung **erneut** die Fortsetzung verlangen. Die zweite Wiederholung muss dafür noch in das eine Verlängerungsjahr fallen.'
          - kind: callout
            tone: remember
            text: '**Bestanden:** Schluss mit der Bekanntgabe, spätestens am Vertragsende. **Durchgefallen:** auf Verlangen weiter bis zur nächsten Wiederholung, höchstens ein Jahr.'
    advanced:
      legalRefs:
        [
          '§ 21 Abs. 3 BBiG',
          '§ 22 Abs. 2 BBiG',
          '§ 22 Abs. 3 BBiG',
          '§ 37 Abs. 4 BBiG',
          '§ 22 Abs. 3 MiLoG',
          '§ 15 Abs. 1 BBiG',
          '§ 13 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: 'Das Jahr zählt ab dem **vereinbarten Vertragsende**, nicht ab einer Prüfung. In der Verlängerung bleibt alles wie zuvor:'
        - kind: list
          items:
            - 'Paul erhält Ausbildungsvergütung, keinen Mindestlohn.'
            - 'Er führt seinen Ausbildungsnachweis weiter.'
            - 'Die Prüfung ist für ihn gebührenfrei. Einen freien Vortag hat er nur vor der schriftlichen Prüfung.'
            - 'Der Betrieb kann nicht ordentlich kündigen, nur aus wichtigem Grund.'
            - 'Paul kann mit vier Wochen Frist nur kündigen, wenn er die Ausbildung aufgibt oder den Beruf wechselt. Den Grund muss er angeben.'

  - id: end-of-training-staying-or-leaving
    title: 'Übernahme oder Abschied'
    pages:
      - title: 'Einfach weiterarbeiten?'
        legalRefs: ['§ 24 BBiG', '§ 612 Abs. 2 BGB']
        blocks:
          - kind: paragraph
            text: 'Am Morgen nach der bestandenen Prüfung steht Amira wie immer in der Werkstatt. Die Chefin gratuliert und gibt ihr den nächsten Auftrag. Über einen Vertrag spricht niemand.'
          - kind: paragraph
            text: 'Damit ist Amira eingestellt. **Weiterarbeit** direkt nach der Ausbildung ohne ausdrückliche Vereinbarung begründet ein **unbefristetes Arbeitsverhältnis**. Dafür kann schon ein Tag genügen, etwa für eine Übergabe.'
          - kind: paragraph
            text: 'Amira bekommt jetzt das tarifliche oder **übliche Entgelt einer Fachkraft**, nicht bloß den Mindestlohn. Enddatum und Vergütung des Ausbildungsvertrags gelten nicht mehr. Eine Probezeit gibt es nur, wenn sie vereinbart wird.'
      - title: 'Die Übernahme planen'
        legalRefs: ['§ 12 Abs. 1 BBiG', '§ 14 Abs. 4 TzBfG', '§ 24 BBiG']
        blocks:
          - kind: paragraph
            text: 'Besser ist es, die **Übernahme** rechtzeitig zu regeln. Zu früh darf sich ein Azubi aber nicht binden. Er soll seinen Arbeitsplatz frei wählen können.'
          - kind: timeline
            items:
              - label: 'Früher in der Ausbildung'
                text: 'Verpflichtet sich der Azubi zum Bleiben, ist das nichtig.'
              - label: 'Die letzten 6 Monate'
                text: 'Jetzt kann er sich wirksam zur Arbeit im Betrieb verpflichten.'
              - label: 'Vor der Arbeitsaufnahme'
                text: 'Eine Befristung muss jetzt **schriftlich** vereinbart sein.'
              - label: 'Erster Tag als Fachkraft'
                text: 'Wer ohne Vereinbarung beschäftigt wird, ist unbefristet eingestellt.'
          - kind: paragraph
            text: 'Die Befristung steht im neuen Arbeitsvertrag, nicht im Ausbildungsvertrag. Sie braucht weder eine Genehmigung der Kammer noch eine Probezeit.'
      - title: 'Muss der Betrieb übernehmen?'
        legalRefs: ['§ 21 BBiG', '§ 78a BetrVG']
        blocks:
          - kind: paragraph
            text: 'Nein, einen allgemeinen Anspruch gibt es nicht, auch keinen Vorrang bei freien Stellen. Nach dem BBiG muss der Betrieb das Ende weder ankündigen noch begründen. Er darf die Frage bis zuletzt offenlassen. Fair ist trotzdem ein frühes Gespräch.'
          - kind: paragraph
            text: 'Anderes kann in einem Tarifvertrag stehen. Besonders geschützt sind außerdem Mitglieder der JAV und des Betriebsrats.'
      - title: 'Ein guter Abschied'
        legalRefs: ['§ 16 Abs. 1 BBiG', '§ 18 Abs. 1 BBiG', '§ 7 Abs. 4 BUrlG', '§ 24 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer geht, hat keinen gesetzlichen Anspruch auf eine Abfindung oder Prämie. Der Betrieb schuldet aber:'
          - kind: list
            items:
              - 'das **Ausbildungszeugnis**, auch ohne Aufforderung'
              - 'die **Vergütung** bis zum letzten Tag der Ausbildung, nicht darüber hinaus'
              - 'Geld für Resturlaub, der nicht mehr genommen werden kann: die **Urlaubsabgeltung**'
          - kind: callout
            tone: remember
            text: 'Weiterarbeit ohne Absprache heißt **unbefristet** eingestellt. Kläre die Übernahme deshalb vor der Prüfung, in den **letzten sechs Monaten**.'
    advanced:
      legalRefs: ['§ 10 Abs. 2 BBiG', '§ 623 BGB', '§ 107 BGB', '§ 12 Abs. 2 Nr. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Mit einem **Aufhebungsvertrag** beenden beide Seiten die Ausbildung zum vereinbarten Termin, auf Wunsch sofort. Jede Seite darf das ohne Begründung ablehnen. Ein Grund muss weder vorliegen noch im Vertrag stehen. Die Kammer wird informiert, muss aber nicht zustimmen.'
        - kind: paragraph
          text: 'Nötig sind Unterschriften auf Papier, bei Minderjährigen auch die Zustimmung der gesetzlichen Vertreter. Eine Abrede, dass der Azubi Ausbildungskosten erstattet, ist nichtig.'
glossary:
  - id: bekanntgabe-des-ergebnisses
    term: 'Bekanntgabe des Ergebnisses'
    aliases: ['Ergebnisbekanntgabe']
    definition: 'Die Mitteilung des Prüfungsausschusses, ob die Abschlussprüfung bestanden ist. Bei Bestehen vor dem Vertragsende endet damit die Ausbildung.'
    lesson: end-of-training-end-date
  - id: wiederholungspruefung
    term: 'Wiederholungsprüfung'
    aliases: ['Zweitversuch']
    definition: 'Neuer Versuch für alle, die in der Abschlussprüfung durchgefallen sind; zweimal möglich. Bis zum nächstmöglichen Termin verlängert sich die Ausbildung auf Verlangen, höchstens um ein Jahr.'
    lesson: end-of-training-end-date
  - id: weiterarbeit
    term: 'Weiterarbeit'
    aliases: ['Stillschweigende Übernahme']
    definition: 'Beschäftigung direkt nach dem Ende der Ausbildung. Ist nichts ausdrücklich vereinbart, entsteht dadurch ein unbefristetes Arbeitsverhältnis.'
    lesson: end-of-training-staying-or-leaving
    linked: false
  - id: uebernahme
    term: 'Übernahme'
    aliases: ['Anschlussbeschäftigung']
    definition: 'Einstellung als Fachkraft im Ausbildungsbetrieb nach dem Abschluss, befristet oder unbefristet. Einen allgemeinen gesetzlichen Anspruch darauf gibt es nicht.'
    lesson: end-of-training-staying-or-leaving
    linked: false
  - id: aufhebungsvertrag
    term: 'Aufhebungsvertrag'
    aliases: ['Auflösungsvertrag']
    definition: 'Schriftliche Vereinbarung, mit der beide Seiten die Ausbildung einvernehmlich beenden. Sie braucht weder Frist noch Grund. Bei Minderjährigen müssen die gesetzlichen Vertreter zustimmen.'
    lesson: end-of-training-staying-or-leaving
  - id: urlaubsabgeltung
    term: 'Urlaubsabgeltung'
    aliases: ['Resturlaub auszahlen']
    definition: 'Geld für Urlaub, der wegen des Ausscheidens aus dem Betrieb nicht mehr genommen werden kann.'
    lesson: end-of-training-staying-or-leaving
keyFigures:
  - id: extension-after-failed-exam
    group: deadlines
    label: 'Verlängerung nach nicht bestandener Prüfung'
    question: 'Um wie viel verlängert sich die Ausbildung nach nicht bestandener Abschlussprüfung höchstens?'
    answer: 'Höchstens 1 Jahr'
    note: 'Nur auf Verlangen und bis zur nächstmöglichen Wiederholungsprüfung.'
    legalRef: '§ 21 Abs. 3 BBiG'
    lesson: end-of-training-end-date
