chapter: training-abroad
lessons:
  - id: training-abroad-rules
    title: 'Die Regeln fürs Ausland'
    pages:
      - title: 'Ausbildung jenseits der Grenze'
        legalRefs: ['§ 2 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: '„Darf ich ein paar Wochen in unser Werk nach Polen?“, fragt dein Auszubildender. Das BBiG erlaubt es, wenn der Aufenthalt **dem Ausbildungsziel dient**. Ein Mindestalter, bestimmte Länder oder ein bestimmtes Ausbildungsjahr verlangt es nicht.'
          - kind: paragraph
            text: 'Einen Anspruch hat er aber nicht. **Beide Seiten** müssen einverstanden sein, bei Minderjährigen auch die Eltern. Der Betrieb darf ohne besonderen Grund ablehnen.'
      - title: 'Zwei Grenzen'
        legalRefs: ['§ 2 Abs. 3 BBiG', '§ 76 Abs. 3 BBiG']
        blocks:
          - kind: table
            columns: ['Grenze', 'Bedeutung']
            rows:
              - [
                  '**Ein Viertel**',
                  'So viel der Dauer laut Ausbildungsordnung sollen alle Aufenthalte zusammen höchstens ausmachen.',
                ]
              - [
                  '**Mehr als 8 Wochen**',
                  'Für einen so langen Abschnitt brauchst du einen mit der Kammer abgestimmten Plan, egal in welchem Land.',
                ]
          - kind: callout
            tone: example
            text: 'Der Beruf dauert 36 Monate. Bis zu neun Monate davon passen ins Ausland. Geht dein Auszubildender elf Wochen nach Polen, stimmst du vorher einen Plan mit der Kammer ab.'
          - kind: callout
            tone: trap
            text: 'Ältere Bücher nennen für den Plan noch vier Wochen. Heute sind es mehr als acht.'
      - title: 'Der Vertrag läuft weiter'
        legalRefs: ['§ 2 Abs. 3 BBiG', '§ 17 Abs. 1 BBiG', '§ 25 BBiG', '§ 13 Abs. 1 BUrlG']
        blocks:
          - kind: paragraph
            text: 'Der Aufenthalt ist **Teil der Ausbildung**. Der Vertrag ruht nicht, und die Ausbildung wird weder länger noch kürzer.'
          - kind: list
            items:
              - 'Dein Betrieb bleibt Ausbildender. Der Gastbetrieb ist nur der Lernort.'
              - 'Die **Vergütung** läuft weiter, auch wenn Dritte einen Zuschuss zahlen. Ein Verzicht ist unwirksam.'
              - 'Die Lernwochen sind **kein Urlaub**, auch nicht auf eigenen Wunsch.'
              - 'Der Ausbildungsnachweis wird weitergeführt.'
      - title: 'Die Rolle der Kammer'
        legalRefs: ['§ 11 Abs. 1 BBiG', '§ 11 Abs. 3 BBiG', '§ 36 Abs. 1 BBiG', '§ 76 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Der Abschnitt gehört in den Vertrag. Kommt er später hinzu, hältst du die Änderung in Textform fest, etwa als PDF. Unterschriften sind nicht nötig. Dann reichst du sie bei der Kammer zur Eintragung ein.'
          - kind: paragraph
            text: 'Die Kammer **überwacht und fördert** die Ausbildung auch im Ausland. Sie muss dafür weder den Gastbetrieb anerkennen noch dort Ausbilder eintragen. Die Zeit zählt ohne besondere Anrechnung.'
          - kind: callout
            tone: remember
            text: 'Insgesamt soll es höchstens **ein Viertel** sein. Bei **mehr als acht Wochen** braucht es einen abgestimmten Plan. Vertrag und Vergütung laufen weiter.'
    advanced:
      legalRefs: ['§ 12 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Du darfst den Aufenthalt nicht daran knüpfen, dass jemand nach der Ausbildung im Betrieb bleibt. Eine solche Bindung ist nichtig. Erst in den letzten sechs Monaten können sich Auszubildende zu einem anschließenden Arbeitsverhältnis verpflichten.'

  - id: training-abroad-organization
    title: 'Einen Aufenthalt organisieren'
    pages:
      - title: 'Lohnt sich das?'
        blocks:
          - kind: paragraph
            text: 'Deine Chefin zögert: „Vier Wochen Irland? Da fehlt uns die Auszubildende doch nur.“ Jetzt brauchst du gute Argumente.'
          - kind: table
            columns: ['Für Auszubildende', 'Für den Betrieb']
            rows:
              - [
                  'Fremdsprache im Beruf anwenden',
                  'Fachkräfte, die mit ausländischen Partnern arbeiten können',
                ]
              - ['Andere Kulturen und Arbeitsweisen verstehen', 'Neue Ideen und Kontakte']
              - ['Selbstständiger werden', 'Eine attraktive Ausbildung für Bewerber']
          - kind: paragraph
            text: 'Versprich aber nicht zu viel. Einen zweiten Berufsabschluss oder Zusatzpunkte in der Prüfung bringt der Aufenthalt nicht.'
      - title: 'Schritt für Schritt'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 14 Abs. 2 BBiG']
        blocks:
          - kind: steps
            items:
              - label: 'Gastbetrieb suchen'
                text: 'Frage Niederlassungen, Kunden oder Lieferanten. Auch Kammer und Berufsschule haben Kontakte.'
              - label: 'Lernvereinbarung schließen'
                text: 'Darin legst du mit Gastbetrieb und Auszubildender Lernziele, Aufgaben und Betreuung fest.'
              - label: 'Abreise vorbereiten'
                text: 'Kläre Versicherungsschutz, Unterkunft und die Beurlaubung vom Unterricht. Vertrag und Vergütung laufen weiter, das Ausbildungsende bleibt.'
              - label: 'Entsenden und begleiten'
                text: 'Halte Kontakt, etwa mit einem Videoanruf pro Woche.'
              - label: 'Auswerten'
                text: 'Sieh den Ausbildungsnachweis durch und vergleiche ihn mit den Lernzielen.'
          - kind: paragraph
            text: 'Ist ein Pflichtinhalt ausgefallen, holt **dein Betrieb** ihn in der verbleibenden Zeit nach. Weder anderes Gelerntes noch die Berufsschule ersetzen ihn.'
      - title: 'An die Berufsschule denken'
        legalRefs: ['§ 3 Abs. 1 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Schulpflicht endet nicht an der Grenze. Die **Beurlaubung** wird vorher bei der Berufsschule beantragt und richtet sich nach Landesrecht. Weder das BBiG noch die Kammer befreien vom Unterricht.'
          - kind: paragraph
            text: 'Eine Schule im Gastland muss deine Auszubildende nicht besuchen. Den versäumten Stoff arbeitet sie selbst nach. Lernzeit dafür kannst du freiwillig geben.'
      - title: 'Geld und Nachweis'
        blocks:
          - kind: paragraph
            text: 'Das EU-Programm **Erasmus+** zahlt Zuschüsse zu Reise und Aufenthalt. Den Antrag stellt eine Einrichtung, etwa Betrieb, Schule oder Kammer. Das Aufstiegs-BAföG fördert dagegen Fortbildungen wie den Meister.'
          - kind: paragraph
            text: 'Der **Europass Mobilität** hält fest, was im Ausland gelernt wurde. Die entsendende Einrichtung und der Gastbetrieb bestätigen es. Den Europass-Lebenslauf schreibt man dagegen selbst.'
          - kind: callout
            tone: remember
            text: 'Vorher **Lernziele** vereinbaren, hinterher auswerten. **Erasmus+** gibt Geld, der **Europass Mobilität** belegt das Gelernte.'
glossary:
  - id: auslandsabschnitt
    term: 'Auslandsabschnitt'
    aliases: ['Auslandsaufenthalt', 'Auslandspraktikum']
    definition: 'Teil der Ausbildung in einem anderen Land. Er muss dem Ausbildungsziel dienen; Vertrag und Vergütung laufen weiter.'
    lesson: training-abroad-rules
    linked: false
  - id: erasmus
    term: 'Erasmus+'
    aliases: ['Erasmus', 'Erasmus plus']
    definition: 'Förderprogramm der EU, das auch Auszubildenden Zuschüsse zu Reise und Aufenthalt für das Lernen im Ausland zahlt.'
    lesson: training-abroad-organization
  - id: europass-mobilitaet
    term: 'Europass Mobilität'
    aliases: ['Mobilitätsnachweis']
    definition: 'Europaweit einheitliches Dokument, in dem entsendende und aufnehmende Einrichtung bestätigen, was jemand bei einem Aufenthalt im Ausland gelernt hat.'
    lesson: training-abroad-organization
  - id: lernvereinbarung
    term: 'Lernvereinbarung'
    aliases: ['Learning Agreement']
    definition: 'Absprache zwischen Betrieb, Gastbetrieb und Auszubildenden über Lernziele, Aufgaben und Betreuung während eines Auslandsabschnitts.'
    lesson: training-abroad-organization
    linked: false
keyFigures:
  - id: abroad-maximum-share
    group: deadlines
    label: 'Höchstanteil der Ausbildung im Ausland'
    question: 'Welchen Teil der Ausbildungsdauer sollen Auslandsabschnitte zusammen nicht überschreiten?'
    answer: 'Ein Viertel'
    note: 'Maßstab ist die Dauer laut Ausbildungsordnung: bei drei Jahren neun Monate.'
    legalRef: '§ 2 Abs. 3 BBiG'
    lesson: training-abroad-rules
  - id: abroad-agreed-plan
    group: deadlines
    label: 'Ausland: Plan mit der Kammer abstimmen'
    question: 'Bei welcher Dauer braucht ein Auslandsabschnitt einen mit der Kammer abgestimmten Plan?'
    answer: 'Bei mehr als 8 Wochen'
    legalRef: '§ 76 Abs. 3 BBiG'
    lesson: training-abroad-rules
