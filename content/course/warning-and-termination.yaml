chapter: warning-and-termination
lessons:
  - id: warning-and-termination-warning-and-cause
    title: 'Abmahnung und wichtiger Grund'
    pages:
      - title: 'Vom Gespräch zur Kündigung'
        legalRefs: ['§ 22 Abs. 2 BBiG', '§ 314 Abs. 2 BGB']
        blocks:
          - kind: paragraph
            text: 'Die Berufsschule ruft an: Dein Azubi Ben hat wieder geschwänzt. Deine Chefin will ihn sofort entlassen. Doch nach der Probezeit ist die Kündigung das letzte Mittel. Üblich ist dieser Weg:'
          - kind: steps
            items:
              - label: 'Gespräch'
                text: 'Du klärst die Ursache und sagst, was du erwartest.'
              - label: 'Ermahnung'
                text: 'Du rügst das Verhalten, drohst aber nicht mit Kündigung. Auch schriftlich oder vor Zeugen bleibt das eine Ermahnung.'
              - label: 'Abmahnung'
                text: 'Der Betrieb rügt das Verhalten und **droht die Kündigung an**.'
              - label: 'Kündigung'
                text: 'Sie kommt in Betracht, wenn Ben trotzdem weiter schwänzt.'
      - title: 'Was in die Abmahnung gehört'
        legalRefs: ['§ 314 Abs. 2 BGB', '§ 13 BBiG']
        blocks:
          - kind: list
            items:
              - '**Hinweisfunktion:** Sie beschreibt genau, was wann geschehen ist, und verlangt Besserung. Wertungen wie „frech“ oder Sammelvorwürfe wie „mehrfach“ genügen nicht.'
              - '**Warnfunktion:** Sie droht für den Wiederholungsfall die Kündigung an.'
              - '**Beweisfunktion:** Sie gilt auch mündlich. Schriftlich lässt sie sich aber besser beweisen.'
          - kind: callout
            tone: example
            text: '„Am 6. Mai fehlten Sie unentschuldigt in der Berufsschule. Nehmen Sie künftig am Unterricht teil. Im Wiederholungsfall müssen Sie mit der Kündigung rechnen.“'
          - kind: callout
            tone: trap
            text: 'Abmahnen kannst du nur Pflichtverletzungen, etwa Verspätungen oder nicht geführte Ausbildungsnachweise. Krankheit und schlechte Noten trotz Bemühens sind keine.'
      - title: 'Nach der Abmahnung'
        legalRefs: ['§ 83 Abs. 1 BetrVG', '§ 83 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Ben muss die Abmahnung nicht unterschreiben. Kammer und Betriebsrat müssen sie nicht genehmigen und können sie nicht aufheben. Eine feste Geltungsdauer oder Löschfrist gibt es nicht.'
          - kind: paragraph
            text: 'Die Abmahnung kommt in die Personalakte, also zu den Unterlagen des Betriebs über Ben. Er darf die ganze Akte **einsehen**. Auf sein Verlangen muss der Betrieb eine **Gegendarstellung** mit Bens Sicht dazulegen.'
      - title: 'Der wichtige Grund'
        legalRefs: ['§ 22 Abs. 2 Nr. 1 BBiG', '§ 314 Abs. 2 BGB']
        blocks:
          - kind: paragraph
            text: 'Nach der Probezeit kann der Betrieb nur **fristlos aus wichtigem Grund** kündigen. Die Fortsetzung muss nach Abwägung aller Umstände unzumutbar sein. Die Kammer muss nie zustimmen.'
          - kind: table
            columns: ['Vorfall', 'Wichtiger Grund?']
            rows:
              - ['Gewalt, Diebstahl', 'Möglich, auch ohne Abmahnung']
              - ['Ständiges Fehlen trotz Abmahnung', 'Möglich']
              - ['Erster Fehltag, einmaliges Versehen', 'In aller Regel nicht']
              - ['Schwache Leistungen, Umsatzrückgang', 'In aller Regel nicht']
          - kind: callout
            tone: remember
            text: 'Nach der Rechtsprechung braucht Fehlverhalten normalerweise zuerst eine Abmahnung. Und je näher die Abschlussprüfung rückt, desto schwerer muss der Grund wiegen.'
    advanced:
      legalRefs: ['§ 22 Abs. 2 BBiG', '§ 25 BBiG', '§ 314 Abs. 2 BGB', '§ 623 BGB']
      blocks:
        - kind: list
          items:
            - 'Eine Abmahnung warnt nur vor **gleichartigen** Verstößen. Wer wegen Schwänzens abgemahnt wurde, ist damit nicht wegen des Rauchverbots gewarnt.'
            - 'Eine Mindestzahl von Abmahnungen nennt das Gesetz nicht.'
            - 'Auch nach einer Wiederholung steht der wichtige Grund nicht automatisch fest. Es wird immer abgewogen.'
        - kind: paragraph
          text: 'Auch ein Kleinbetrieb kann nach der Probezeit nicht ordentlich kündigen, also nicht einfach mit einer Frist. Eine Vereinbarung, die ihm das erlaubt, ist nichtig. Liegt ein wichtiger Grund vor, muss er keinen Ersatzplatz vermitteln.'
        - kind: paragraph
          text: 'Sind sich beide einig, können sie die Ausbildung jederzeit mit einem schriftlichen Aufhebungsvertrag beenden. Dafür brauchen sie weder eine Frist noch die Kammer.'

  - id: warning-and-termination-form-and-deadlines
    title: 'Kündigen: Form und Fristen'
    pages:
      - title: 'Wer kann wie kündigen?'
        legalRefs: ['§ 22 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende Jule ist im zweiten Jahr und will lieber Tischlerin werden. Darf sie einfach gehen? Nach der Probezeit gibt es nur zwei Arten der Kündigung.'
          - kind: table
            columns: ['', 'Außerordentlich', 'Ordentlich']
            rows:
              - ['Wer?', 'Beide Seiten', 'Nur Auszubildende']
              - ['Warum?', 'Wichtiger Grund', 'Ausbildung aufgeben oder Beruf wechseln']
              - ['Frist', '**Fristlos**', '**4 Wochen**']
          - kind: paragraph
            text: 'Jule kann also mit vier Wochen Frist kündigen. Das dürfte sie auch, um zu studieren, zu jobben oder ganz ohne Plan aufzuhören.'
          - kind: callout
            tone: trap
            text: 'Wer denselben Beruf in einem anderen Betrieb weiterlernen oder nur pausieren will, kann nicht ordentlich kündigen.'
      - title: 'Schriftlich und mit Gründen'
        legalRefs: ['§ 22 Abs. 3 BBiG', '§ 125 BGB']
        blocks:
          - kind: paragraph
            text: 'Jede Kündigung muss **schriftlich** sein: auf Papier und eigenhändig unterschrieben. Eine E-Mail oder ein Gespräch genügt nicht.'
          - kind: paragraph
            text: 'Nach der Probezeit müssen außerdem die **Gründe im Schreiben** stehen, also die konkreten Tatsachen. Die Formel „aus wichtigem Grund“ reicht nicht. Sonst ist die Kündigung nichtig, und die Ausbildung läuft weiter.'
      - title: 'Zwei Wochen Zeit'
        legalRefs:
          ['§ 22 Abs. 4 BBiG', '§ 102 Abs. 1 BetrVG', '§ 102 Abs. 2 BetrVG', '§ 111 Abs. 2 ArbGG']
        blocks:
          - kind: paragraph
            text: 'Ein Azubi fehlt trotz Abmahnung erneut tagelang. Will der Betrieb fristlos kündigen, muss es schnell gehen.'
          - kind: timeline
            items:
              - label: 'Kenntnis'
                text: 'Wer kündigen darf, erfährt vom neuen Vorfall. Jetzt beginnt die Zweiwochenfrist, nicht schon mit der Tat.'
              - label: 'Vor der Kündigung'
                text: 'Der Betriebsrat erfährt die Gründe und wird angehört. Für Bedenken hat er höchstens **3 Tage**.'
              - label: 'Spätestens nach 2 Wochen'
                text: 'Das Schreiben muss angekommen sein.'
              - label: 'Bei Streit'
                text: 'Erst verhandelt ein bestehender Schlichtungsausschuss, dann das Arbeitsgericht.'
          - kind: paragraph
            text: 'Ohne vorherige Anhörung ist die Kündigung unwirksam. Zustimmen muss der Betriebsrat aber nicht: Der Betrieb darf trotz seiner Ablehnung kündigen.'
      - title: 'Besonderer Kündigungsschutz'
        legalRefs: ['§ 17 MuSchG', '§ 168 SGB IX', '§ 173 Abs. 1 SGB IX', '§ 103 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Manche Auszubildende sind zusätzlich geschützt. Kammer und Arbeitsagentur entscheiden dabei nicht mit.'
          - kind: table
            columns: ['Wer?', 'Was gilt?']
            rows:
              - [
                  'Schwangere',
                  'Kündigungsverbot, auch in der Probezeit. Ausnahmen muss die Arbeitsschutzbehörde des Landes vorher zulassen.',
                ]
              - [
                  'Schwerbehinderte',
                  'Nach mehr als 6 Monaten muss das **Integrationsamt** vorher zustimmen, die Behörde für ihren Schutz im Beruf.',
                ]
              - [
                  'JAV-Mitglieder',
                  'Der **Betriebsrat** muss vorher zustimmen. Das Arbeitsgericht kann seine Zustimmung ersetzen.',
                ]
      - title: 'Wer zahlt den Schaden?'
        legalRefs: ['§ 23 Abs. 1 BBiG', '§ 23 Abs. 2 BBiG', '§ 22 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer das vorzeitige Ende verschuldet, muss der anderen Seite den Schaden ersetzen. Das gilt für Betrieb und Azubi. Der Anspruch ist binnen **3 Monaten** nach dem Ende geltend zu machen.'
          - kind: paragraph
            text: 'Keinen Ersatz gibt es in der Probezeit und bei der Kündigung wegen Berufsaufgabe oder Berufswechsels.'
          - kind: callout
            tone: remember
            text: 'Fristlos: wichtiger Grund, binnen zwei Wochen ab Kenntnis. Mit vier Wochen Frist: nur Auszubildende, die aufhören oder den Beruf wechseln. Beides schriftlich und mit Gründen.'
    advanced:
      legalRefs:
        [
          '§ 22 Abs. 3 BBiG',
          '§ 22 Abs. 4 BBiG',
          '§ 102 Abs. 1 BetrVG',
          '§ 102 Abs. 2 BetrVG',
          '§ 17 Abs. 1 MuSchG',
          '§ 131 Abs. 2 BGB',
        ]
      blocks:
        - kind: paragraph
          text: '**Fehlende Gründe** lassen sich nicht nachreichen. Auch eine mündliche Erklärung vor Zeugen oder ein Geständnis rettet die Kündigung nicht. Solange die zwei Wochen laufen, kann der Betrieb aber wegen desselben Vorfalls neu kündigen.'
        - kind: paragraph
          text: 'Der **Betriebsrat** ist auch bei klarer Beweislage vorher anzuhören. Eine Einwilligung des Azubis ist dafür nicht nötig. Bei einer ordentlichen Kündigung, etwa in der Probezeit, hat er **eine Woche** für Bedenken. Schweigt er so lange, gilt das als Zustimmung.'
        - kind: paragraph
          text: 'Wusste der Betrieb nichts von einer **Schwangerschaft**, genügt die Mitteilung binnen **zwei Wochen** nach Zugang der Kündigung. Dann ist diese unwirksam, obwohl in der Probezeit sonst kein Grund nötig ist. Das Verbot gilt für jeden Kündigungsgrund.'
        - kind: paragraph
          text: 'Bei **Minderjährigen** muss die Kündigung den gesetzlichen Vertretern zugehen. Läuft ein vorgesehenes Güteverfahren, etwa vor dem Schlichtungsausschuss, steht die Zweiwochenfrist so lange still.'
glossary:
  - id: abmahnung
    term: 'Abmahnung'
    definition: 'Rüge einer genau bezeichneten Pflichtverletzung, verbunden mit der Androhung der Kündigung für den Wiederholungsfall. Eine Form ist nicht vorgeschrieben.'
    lesson: warning-and-termination-warning-and-cause
  - id: ermahnung
    term: 'Ermahnung'
    definition: 'Rüge eines Fehlverhaltens ohne Androhung der Kündigung. Sie ist milder als eine Abmahnung und bereitet keine Kündigung vor.'
    lesson: warning-and-termination-warning-and-cause
  - id: gegendarstellung
    term: 'Gegendarstellung'
    definition: 'Eigene Erklärung zu einer Abmahnung oder Beurteilung. Der Betrieb muss sie auf Verlangen in die Personalakte aufnehmen.'
    lesson: warning-and-termination-warning-and-cause
  - id: wichtiger-grund
    term: 'Wichtiger Grund'
    definition: 'Bei einer Kündigung: Tatsachen, die es nach Abwägung aller Umstände unzumutbar machen, die Ausbildung fortzusetzen, etwa Gewalt oder ständiges Fehlen trotz Abmahnung. Bei einer versäumten Prüfung: eine anerkannte Entschuldigung, etwa Krankheit.'
    lesson: warning-and-termination-warning-and-cause
  - id: ausserordentliche-kuendigung
    term: 'Außerordentliche Kündigung'
    aliases: ['Fristlose Kündigung']
    definition: 'Einseitige Beendigung aus wichtigem Grund ohne Frist. Sie muss schriftlich, mit Gründen und binnen zwei Wochen ab Kenntnis erfolgen. Kündigt der Betrieb, ist im Alltag oft von Rauswurf die Rede.'
    lesson: warning-and-termination-form-and-deadlines
  - id: ordentliche-kuendigung
    term: 'Ordentliche Kündigung'
    aliases: ['Berufsaufgabekündigung', 'Fristgerechte Kündigung']
    definition: 'Einseitige Beendigung ohne wichtigen Grund. Nach der Probezeit steht sie nur Auszubildenden zu, die aufhören oder den Beruf wechseln. Die Frist beträgt dann vier Wochen.'
    lesson: warning-and-termination-form-and-deadlines
  - id: besonderer-kuendigungsschutz
    term: 'Besonderer Kündigungsschutz'
    aliases: ['Sonderkündigungsschutz']
    definition: 'Zusätzliche Hürde vor einer Entlassung, etwa bei Schwangeren, Schwerbehinderten und JAV-Mitgliedern. Eine Behörde oder der Betriebsrat muss vorher zustimmen.'
    lesson: warning-and-termination-form-and-deadlines
keyFigures:
  - id: termination-for-cause-period
    group: deadlines
    label: 'Zeit für die Kündigung aus wichtigem Grund'
    question: 'Wie lange kann aus einem wichtigen Grund gekündigt werden?'
    answer: '2 Wochen ab Kenntnis'
    note: 'Es zählt das Wissen der kündigungsberechtigten Person, nicht der Tag der Tat.'
    legalRef: '§ 22 Abs. 4 BBiG'
    lesson: warning-and-termination-form-and-deadlines
  - id: trainee-notice-period
    group: deadlines
    label: 'Kündigungsfrist bei Berufsaufgabe oder -wechsel'
    question: 'Mit welcher Frist kündigen Auszubildende nach der Probezeit, wenn sie aufhören oder den Beruf wechseln?'
    answer: '4 Wochen'
    note: 'Ein Betriebswechsel im selben Beruf genügt nicht.'
    legalRef: '§ 22 Abs. 2 Nr. 2 BBiG'
    lesson: warning-and-termination-form-and-deadlines
  - id: early-termination-damages-period
    group: deadlines
    label: 'Schadensersatz nach vorzeitigem Ende fordern'
    question: 'Wie lange kann Schadensersatz wegen vorzeitiger Beendigung der Ausbildung geltend gemacht werden?'
    answer: '3 Monate nach Beendigung'
    legalRef: '§ 23 Abs. 2 BBiG'
    lesson: warning-and-termination-form-and-deadlines
  - id: council-objection-extraordinary-notice
    group: co-determination
    label: 'Betriebsrat: Bedenken bei fristloser Kündigung'
    question: 'Wie lange hat der Betriebsrat Zeit für Bedenken gegen eine außerordentliche Kündigung?'
    answer: 'Höchstens 3 Tage'
    legalRef: '§ 102 Abs. 2 BetrVG'
    lesson: warning-and-termination-form-and-deadlines
  - id: council-objection-ordinary-notice
    group: co-determination
    label: 'Betriebsrat: Bedenken bei ordentlicher Kündigung'
    question: 'Wie lange hat der Betriebsrat Zeit für Bedenken gegen eine ordentliche Kündigung?'
    answer: '1 Woche'
    note: 'Sein Schweigen gilt danach als Zustimmung.'
    legalRef: '§ 102 Abs. 2 BetrVG'
    lesson: warning-and-termination-form-and-deadlines
  - id: pregnancy-notification-after-notice
    group: deadlines
    label: 'Schwangerschaft nach Kündigung mitteilen'
    question: 'Wie lange kann eine Schwangerschaft nach einer Kündigung noch mitgeteilt werden?'
    answer: '2 Wochen ab Zugang'
    note: 'Wer die Frist unverschuldet versäumt, kann die Mitteilung unverzüglich nachholen.'
    legalRef: '§ 17 Abs. 1 MuSchG'
    lesson: warning-and-termination-form-and-deadlines
  - id: severe-disability-protection-start
    group: deadlines
    label: 'Kündigungsschutz bei Schwerbehinderung'
    question: 'Ab wann muss das Integrationsamt der Kündigung schwerbehinderter Auszubildender zustimmen?'
    answer: 'Nach mehr als 6 Monaten'
    legalRef: '§ 173 Abs. 1 SGB IX'
    lesson: warning-and-termination-form-and-deadlines
