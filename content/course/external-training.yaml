chapter: external-training
lessons:
  - id: external-training-network
    title: 'Ausbilden im Verbund'
    pages:
      - title: 'Wenn ein Stück fehlt'
        legalRefs: ['§ 27 Abs. 2 BBiG', '§ 4 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Du gehst den Ausbildungsrahmenplan für Industriekaufleute durch und stockst: Buchhaltung. Die erledigt bei euch seit Jahren ein Dienstleister. Dürft ihr trotzdem ausbilden?'
          - kind: paragraph
            text: 'Ja. Dein Betrieb **gilt als geeignet**, wenn die fehlenden Inhalte **außerhalb** vermittelt werden: in einem anderen Unternehmen oder in Lehrgängen einer Bildungsstätte. Das ist eine Dauerlösung. Nachrüsten müsst ihr nichts.'
          - kind: callout
            tone: trap
            text: 'Pflichtinhalte darfst du nicht weglassen, gegen andere tauschen oder der Berufsschule überlassen. Auch die Kammer kann nicht davon befreien.'
      - title: 'Vier Modelle'
        legalRefs: ['§ 10 Abs. 5 BBiG']
        blocks:
          - kind: paragraph
            text: 'Bilden mehrere Betriebe gemeinsam aus, heißt das **Verbundausbildung**. Die Modelle unterscheidest du mit zwei Fragen: Wer schließt den Ausbildungsvertrag? Und was tun die anderen?'
          - kind: matrix
            items:
              - label: 'Leitbetrieb'
                text: 'Ein Betrieb stellt ein und steuert. Partnerbetriebe übernehmen einzelne Abschnitte.'
              - label: 'Auftragsausbildung'
                text: 'Ein Betrieb stellt ein und kauft einzelne Abschnitte gegen Bezahlung ein.'
              - label: 'Konsortium'
                text: 'Jeder Betrieb stellt selbst ein und bleibt Vertragspartner. Die Azubis wechseln reihum.'
              - label: 'Ausbildungsverein'
                text: 'Der Verein schließt die Verträge. Seine Mitgliedsbetriebe bilden praktisch aus.'
          - kind: paragraph
            text: 'So können auch kleine und spezialisierte Betriebe ausbilden, ohne alle Anlagen zu besitzen. Azubis lernen die Abläufe mehrerer Betriebe kennen. Dafür steigt der Aufwand für Absprachen.'
      - title: 'Wer trägt die Verantwortung?'
        legalRefs:
          [
            '§ 10 Abs. 5 BBiG',
            '§ 11 Abs. 1 Satz 2 Nr. 4 BBiG',
            '§ 15 Abs. 1 BBiG',
            '§ 19 Abs. 1 BBiG',
          ]
        blocks:
          - kind: list
            items:
              - 'Die Verantwortung muss **für jeden Abschnitt und für die ganze Ausbildung** feststehen. Aufgaben und Kosten regeln die Betriebe untereinander im Kooperationsvertrag.'
              - 'Externe Abschnitte gehören **vor Beginn in den Ausbildungsvertrag**. Einen zweiten Vertrag braucht der Azubi nicht. Eine Höchstdauer im Inland nennt das Gesetz nicht.'
              - 'Der Ausbildende stellt frei und **zahlt die Vergütung weiter**.'
              - 'Ihr braucht weiterhin einen Ausbilder, und die Berufsschule läuft weiter.'
          - kind: callout
            tone: example
            text: 'Dein Azubi lernt die Buchhaltung acht Wochen bei eurem Dienstleister. Sein Vertragspartner bleibt dein Betrieb. Ihr schuldet ihm also die Vergütung und alle Inhalte, nicht der Dienstleister oder die Kammer. Was offenbleibt, holt ihr nach. Das Vertragsende verschiebt sich dadurch nicht.'
          - kind: callout
            tone: remember
            text: 'Abschnitte kannst du abgeben. Die **Verantwortung** bleibt beim **Ausbildenden**.'

  - id: external-training-courses
    title: 'Über- oder außerbetrieblich?'
    pages:
      - title: 'Eine Woche im Bildungszentrum'
        legalRefs: ['§ 5 Abs. 2 Nr. 7 BBiG', '§ 26 Abs. 2 Nr. 7 HwO']
        blocks:
          - kind: paragraph
            text: 'Deine angehende Tischlerin bringt eine Einladung mit: eine Woche Maschinenlehrgang im Bildungszentrum. Ein Geselle brummt: „Schon wieder Schule?“'
          - kind: paragraph
            text: 'Schule ist das nicht. In der **überbetrieblichen Ausbildung** besuchen Azubis vieler Betriebe gemeinsame Lehrgänge, oft in Werkstätten der Kammer oder Innung. Sie gehört zum **betrieblichen Teil** der Ausbildung. Im Handwerk heißt sie überbetriebliche Lehrlingsunterweisung (ÜLU).'
          - kind: list
            items:
              - 'Azubis üben Grundfertigkeiten ohne Auftragsdruck.'
              - 'Sie lernen neue Technik kennen.'
              - 'Alle erreichen ein einheitliches Niveau, auch wenn ihr Betrieb spezialisiert ist.'
      - title: 'Was dein Betrieb tun muss'
        legalRefs:
          [
            '§ 15 Abs. 1 Satz 2 Nr. 4 BBiG',
            '§ 19 Abs. 1 Nr. 1 BBiG',
            '§ 12 Abs. 2 Nr. 1 BBiG',
            '§ 13 Satz 2 Nr. 2 BBiG',
          ]
        blocks:
          - kind: paragraph
            text: 'Verbindlich werden Lehrgänge durch die Ausbildungsordnung, eine Vorschrift der Kammer oder den Vertrag. Dann müssen Azubis jeden Alters teilnehmen. Für den Betrieb heißt das:'
          - kind: list
            items:
              - 'Er **stellt frei**, auch bei vollen Auftragsbüchern. Urlaub zieht er dafür nicht ab.'
              - 'Er **zahlt die Vergütung** weiter.'
              - 'Er **trägt die Kosten**, die nach Zuschüssen bleiben. Der Azubi zahlt nichts.'
          - kind: callout
            tone: trap
            text: 'Die Lehrgänge liefern keine Vornoten für die Prüfung. Sie sind auch keine Fortbildung und keine Kontrolle des Betriebs.'
      - title: 'Wenn es keinen Betrieb gibt'
        legalRefs: ['§ 2 Abs. 1 Nr. 3 BBiG', '§ 76 SGB III']
        blocks:
          - kind: paragraph
            text: 'Manche junge Menschen finden trotz Hilfe keinen Ausbildungsplatz. Für sie gibt es die **außerbetriebliche Ausbildung**. Ein **Bildungsträger**, also ein Anbieter von Kursen und Ausbildungen, schließt den Vertrag und zahlt die Vergütung. Meist fördert das die Agentur für Arbeit.'
          - kind: paragraph
            text: 'Inhalte und Abschlussprüfung sind dieselben wie im Betrieb. Der Azubi soll möglichst noch vor dem Abschluss in einen Betrieb wechseln.'
          - kind: paragraph
            text: 'Verwechsle das nicht mit zwei anderen Begriffen: Die Assistierte Ausbildung ist Nachhilfe und Begleitung für Azubis im Betrieb. Mobiles Ausbilden meint digitales Anleiten auf Distanz.'
      - title: 'Der Unterschied auf einen Blick'
        blocks:
          - kind: table
            columns: ['', 'Überbetrieblich', 'Außerbetrieblich']
            rows:
              - ['Vertrag mit', 'Betrieb', 'Bildungsträger']
              - ['Umfang', 'einzelne Lehrgänge', 'ganze Ausbildung']
              - ['Geld', 'Betrieb, oft mit Zuschüssen', 'meist öffentliche Mittel']
          - kind: callout
            tone: remember
            text: 'Überbetriebliche Ausbildung **ergänzt** den Betrieb. Außerbetriebliche Ausbildung **ersetzt** ihn.'
glossary:
  - id: verbundausbildung
    term: 'Verbundausbildung'
    aliases: ['Ausbildungsverbund', 'Ausbildung im Verbund']
    definition: 'Mehrere Betriebe oder Einrichtungen führen eine Ausbildung gemeinsam durch. Die Verantwortung für jeden Abschnitt und für die gesamte Zeit muss feststehen.'
    lesson: external-training-network
  - id: auftragsausbildung
    term: 'Auftragsausbildung'
    definition: 'Verbundmodell, bei dem ein Betrieb einzelne Abschnitte gegen Bezahlung von einem anderen Betrieb oder einem Bildungsträger durchführen lässt.'
    lesson: external-training-network
  - id: leitbetrieb
    term: 'Leitbetrieb'
    aliases: ['Leitbetrieb mit Partnerbetrieben']
    definition: 'Das Unternehmen, das in einem Verbund die Ausbildungsverträge schließt und die Ausbildung steuert, während Partner einzelne Abschnitte übernehmen.'
    lesson: external-training-network
  - id: ausbildungskonsortium
    term: 'Ausbildungskonsortium'
    aliases: ['Konsortium']
    definition: 'Verbundmodell, bei dem jeder Betrieb eigene Auszubildende einstellt und sie phasenweise mit den anderen Betrieben austauscht.'
    lesson: external-training-network
  - id: ueberbetriebliche-ausbildung
    term: 'Überbetriebliche Ausbildung'
    aliases: ['ÜBA', 'ÜLU', 'überbetriebliche Lehrlingsunterweisung']
    definition: 'Lehrgänge in einer Bildungsstätte, die den betrieblichen Teil der Lehre für Auszubildende vieler Betriebe ergänzen.'
    lesson: external-training-courses
  - id: ausserbetriebliche-ausbildung
    term: 'Außerbetriebliche Ausbildung'
    aliases: ['BaE', 'außerbetriebliche Berufsausbildung']
    definition: 'Ein Bildungsträger tritt als Ausbildender an die Stelle des Betriebs. Das Angebot ist meist öffentlich finanziert und hilft jungen Menschen ohne betrieblichen Platz.'
    lesson: external-training-courses
  - id: bildungstraeger
    term: 'Bildungsträger'
    aliases: ['Maßnahmeträger']
    definition: 'Einrichtung, die Kurse, Fördermaßnahmen oder ganze Ausbildungen durchführt, oft im Auftrag der Agentur für Arbeit.'
    lesson: external-training-courses
