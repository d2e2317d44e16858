chapter: suitability
lessons:
  - id: suitability-training-site
    title: 'Ist dein Betrieb geeignet?'
    pages:
      - title: 'Die Kammer kommt vorbei'
        legalRefs: ['§ 27 Abs. 1 BBiG', '§ 32 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Ihr wollt zum ersten Mal ausbilden, und die Ausbildungsberaterin der Kammer hat sich angemeldet. Dein Chef wird nervös: „Brauchen wir jetzt eine Lehrwerkstatt?“'
          - kind: paragraph
            text: 'Nein. Sie will wissen, ob man den Beruf bei euch wirklich lernen kann. Dafür schaut sie auf die Menschen und auf den Betrieb, im Gesetz **Ausbildungsstätte** genannt. Hier geht es zuerst um den Betrieb.'
      - title: 'Art und Einrichtung'
        legalRefs: ['§ 27 Abs. 1 Nr. 1 BBiG', '§ 27 Abs. 2 BBiG']
        blocks:
          - kind: list
            items:
              - '**Art:** Bei euch fallen die Arbeiten an, die zum Beruf gehören. Maßstab ist die Ausbildungsordnung, nicht der Unterricht.'
              - '**Einrichtung:** Räume, Geräte und Werkzeuge sind da. Jeder Azubi hat verlässlich einen ausgestatteten Platz.'
          - kind: paragraph
            text: 'Fehlen einzelne Inhalte, kann ein Partnerbetrieb oder ein Lehrgang sie vermitteln. Die Berufsschule schließt solche Lücken nicht.'
          - kind: callout
            tone: trap
            text: 'Größe, Alter, Rechtsform, Umsatz und Gewinn des Betriebs spielen in der Regel keine Rolle. Ihr braucht auch keinen Schulungsraum, keinen Betriebsrat, keine Jugendvertretung, keine nahe Berufsschule und keine freie Stelle für später.'
      - title: 'Genug Fachkräfte'
        legalRefs: ['§ 27 Abs. 1 Nr. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Zahl der Azubis muss in einem **angemessenen Verhältnis** zu den Ausbildungsplätzen oder Fachkräften stehen. Das BBiG nennt keine Zahl. Die Kammern nutzen diese Richtwerte:'
          - kind: table
            columns: ['Fachkräfte', 'Azubis']
            rows:
              - ['1 bis 2', '**1**']
              - ['3 bis 5', '**2**']
              - ['6 bis 8', '**3**']
              - ['je 3 weitere', '1 mehr']
          - kind: paragraph
            text: 'Es zählen die Fachkräfte des jeweiligen Berufs, keine Hilfskräfte. Bei den Azubis zählen alle Jahrgänge, auch Volljährige. Mehr sind erlaubt, wenn die Ausbildung nicht gefährdet wird.'
          - kind: callout
            tone: example
            text: 'Im Lager arbeiten fünf Fachkräfte. Das reicht für zwei Azubis. Einen habt ihr schon, also ist ein Platz frei.'
      - title: 'Wenn etwas fehlt'
        legalRefs: ['§ 32 BBiG', '§ 33 BBiG', '§ 76 Abs. 2 BBiG', '§ 101 Abs. 1 Nr. 11 BBiG']
        blocks:
          - kind: paragraph
            text: 'Über die Eignung von Betrieb und Personen wacht die **Kammer**, nicht Schule, Arbeitsagentur oder Berufsgenossenschaft (die Unfallversicherung). Sie tut das laufend: ohne festen Turnus, besonderen Anlass oder Ankündigungsfrist. Wer die Besichtigung verweigert, riskiert ein Bußgeld.'
          - kind: steps
            items:
              - label: 'Mangel festgestellt'
                text: 'Zum Beispiel fehlt eine Maschine.'
              - label: 'Frist'
                text: 'Die Kammer verlangt Abhilfe.'
              - label: 'Meldung'
                text: 'Geschieht nichts, informiert sie die Landesbehörde.'
              - label: 'Anhörung'
                text: 'Die Behörde hört die Beteiligten an.'
              - label: 'Untersagung'
                text: 'Sie kann das Einstellen und Ausbilden verbieten.'
          - kind: callout
            tone: remember
            text: 'Dein Betrieb muss nach **Art und Einrichtung** geeignet sein und **genug Plätze oder Fachkräfte** haben. Darüber wacht die Kammer.'
    advanced:
      legalRefs: ['§ 32 Abs. 2 BBiG', '§ 33 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Eine Frist gibt es nur, wenn der Mangel behebbar ist und keine Azubis gefährdet. Sonst meldet die Kammer ihn sofort. Fehlt einer Person die Eignung, **muss** die Behörde das Einstellen und Ausbilden untersagen.'
        - kind: paragraph
          text: 'Eine jährliche Pflichtfortbildung für Ausbilder schreiben weder BBiG noch AEVO vor.'

  - id: suitability-personal
    title: 'Persönliche Eignung'
    pages:
      - title: 'Einstellen oder ausbilden?'
        legalRefs: ['§ 28 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Chefin ist Kauffrau und will Mechatroniker ausbilden lassen. Sie fragt dich: „Darf ich den Vertrag überhaupt unterschreiben? Ich kann doch keinen Schaltplan lesen.“ Das Gesetz trennt hier zwei Dinge:'
          - kind: table
            columns: ['Wer …', 'muss geeignet sein']
            rows:
              - ['Azubis **einstellt**', 'nur persönlich']
              - ['Azubis **ausbildet**', 'persönlich **und** fachlich']
          - kind: paragraph
            text: 'Persönlich geeignet heißt: Man kann dir junge Menschen anvertrauen. Fachlich geeignet heißt: Du beherrschst den Beruf und kannst ihn vermitteln.'
      - title: 'Wann die persönliche Eignung fehlt'
        legalRefs: ['§ 29 BBiG', '§ 25 Abs. 1 JArbSchG']
        blocks:
          - kind: paragraph
            text: 'Für die persönliche Eignung brauchst du keine Prüfung, keinen Abschluss, keine Praxis und kein bestimmtes Alter. Du hast sie, solange nichts gegen dich spricht. Sie fehlt vor allem in zwei Fällen:'
          - kind: list
            items:
              - 'Jemand darf **Kinder und Jugendliche nicht beschäftigen**. Dieses Verbot folgt aus bestimmten Verurteilungen, etwa wegen Sexual- oder Drogendelikten. Es gilt **fünf Jahre** ab Rechtskraft; Haftzeiten zählen dabei nicht mit. Nicht jede Vorstrafe führt dazu.'
              - 'Jemand hat **wiederholt oder schwer gegen das BBiG** verstoßen. Ein einziger schwerer Verstoß genügt.'
          - kind: callout
            tone: trap
            text: 'Wer persönlich ungeeignet ist, darf Azubis weder einstellen noch ausbilden, auch keine volljährigen. Daran ändern ein bestellter Ausbilder, eine Aufsicht oder die Zustimmung der Eltern nichts.'
      - title: 'Einen Ausbilder bestellen'
        legalRefs: ['§ 28 Abs. 2 BBiG', '§ 14 Abs. 1 Nr. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer **fachlich nicht geeignet** ist oder **nicht selbst ausbildet**, muss einen geeigneten Ausbilder bestellen, also ausdrücklich beauftragen. Eine Leitungsstelle allein macht niemanden zum Ausbilder. Auch die Berufsschule ersetzt ihn nicht.'
          - kind: paragraph
            text: 'Als Ausbilder vermittelst du die Inhalte **unmittelbar, verantwortlich und in wesentlichem Umfang**. Das geht neben deiner eigentlichen Arbeit. Nur zu planen oder selten vorbeizukommen reicht nicht. Ausbilden per Video darf die Zeit vor Ort ergänzen, aber nicht ganz ersetzen.'
          - kind: callout
            tone: example
            text: 'Deine Chefin ist persönlich geeignet und unterschreibt als Ausbildende. Dich bestellt sie zum Ausbilder. Damit ist alles in Ordnung.'
      - title: 'Und wenn die Eignung fehlt?'
        legalRefs:
          ['§ 33 Abs. 2 BBiG', '§ 101 Abs. 1 Nr. 7 BBiG', '§ 101 Abs. 2 BBiG', '§ 10 Abs. 4 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer ohne die nötige Eignung einstellt oder ausbildet, begeht keine Straftat, aber eine Ordnungswidrigkeit. Es drohen bis zu **5.000 €** Geldbuße. Die Behörde untersagt das Einstellen und Ausbilden; den Betrieb schließt sie nicht.'
          - kind: paragraph
            text: 'Der Vertrag bleibt als Ausbildungsvertrag **wirksam**. So behält der Azubi seine Ansprüche.'
          - kind: callout
            tone: remember
            text: 'Fehlende **fachliche** Eignung gleicht ein Ausbilder aus. Fehlende **persönliche** Eignung gleicht niemand aus.'
    advanced:
      legalRefs: ['§ 29 BBiG', '§ 25 Abs. 1 JArbSchG', '§ 15 Abs. 1 BBiG', '§ 17 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Ein **Verstoß** ist die Verletzung einer Pflicht aus dem BBiG. Dazu zählen die Freistellung für die Berufsschule und die angemessene Vergütung. Ein Urteil ist nicht nötig, und die Zustimmung der Azubis entschuldigt nichts. Schlechte Prüfungsergebnisse sind dagegen kein Verstoß.'
        - kind: paragraph
          text: 'Das **Verbot, Jugendliche zu beschäftigen**, folgt vor allem aus diesen Verurteilungen:'
        - kind: list
          items:
            - 'Verbrechen mit mindestens zwei Jahren Freiheitsstrafe'
            - 'Sexual- und Drogenstraftaten, unabhängig von der Höhe der Strafe'
            - 'Vorsätzliche Straftaten als Arbeitgeber oder Ausbilder zum Nachteil Minderjähriger, bei mehr als drei Monaten Freiheitsstrafe'
        - kind: paragraph
          text: 'Geldstrafen oder kurze Bewährungsstrafen wegen Verkehrs- oder Steuerdelikten gehören nicht dazu.'

  - id: suitability-professional
    title: 'Fachliche Eignung'
    pages:
      - title: 'Können allein reicht nicht'
        legalRefs: ['§ 30 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Dein Kollege Jens ist der beste Industriemechaniker der Halle. „Dann kann ich doch Ausbilder werden“, sagt er. Noch nicht, denn die fachliche Eignung besteht aus **zwei Teilen**:'
          - kind: list
            items:
              - '**Beruflicher Teil:** Du hast das Wissen und Können des Berufs, in dem du ausbildest.'
              - '**Berufs- und arbeitspädagogischer Teil:** Du kannst eine Ausbildung planen, durchführen und kontrollieren.'
          - kind: callout
            tone: trap
            text: 'Die Pädagogik gehört zur **fachlichen** Eignung, nicht zur persönlichen. Führungszeugnis, Führungserfahrung und Betriebswirtschaft sind dagegen keine Teile der fachlichen Eignung.'
      - title: 'So weist du sie nach'
        legalRefs: ['§ 30 Abs. 2 BBiG', '§ 4 Abs. 1 AEVO', '§ 6 Abs. 2 AEVO']
        blocks:
          - kind: steps
            title: 'Drei Bausteine'
            items:
              - label: 'Passender Abschluss'
                text: 'Eine Ausbildung, eine staatliche Fachschule oder ein Studium in der Fachrichtung des Berufs. Ein Lehrgangszertifikat genügt nicht.'
              - label: 'Angemessene Berufspraxis'
                text: 'Das Gesetz nennt keine Zahl von Jahren. Auch Zeiten bei früheren Arbeitgebern zählen.'
              - label: 'Pädagogischer Nachweis'
                text: 'Die Ausbilderprüfung nach der AEVO oder eine Meisterprüfung, die diesen Stoff enthält. Gute Noten oder Berufsjahre ersetzen ihn nicht.'
          - kind: paragraph
            text: 'Die ersten beiden Bausteine bilden den beruflichen Teil. Nicht verlangt werden eine bestimmte Note, eine Wartezeit im Betrieb oder das frühere Mindestalter von 24 Jahren.'
          - kind: callout
            tone: example
            text: 'Jens hat den Abschluss und acht Jahre Praxis. Ihm fehlt nur die Ausbilderprüfung.'
      - title: 'Handwerk und freie Berufe'
        legalRefs: ['§ 22b Abs. 2 HwO', '§ 45 Abs. 3 HwO', '§ 1 AEVO', '§ 30 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Im **zulassungspflichtigen Handwerk**, etwa bei Dachdeckern, bildet in der Regel ein **Meister** desselben oder eines verwandten Handwerks aus. Teil IV jeder Handwerksmeisterprüfung enthält die Pädagogik schon. Gesellenbrief und Praxis allein genügen hier nicht.'
          - kind: paragraph
            text: 'Für die Ausbildung in den **freien Berufen** gilt die AEVO nicht, etwa bei Ärzten, Apothekern und Anwälten. Sie brauchen weder Prüfung noch Befreiung, auch bei minderjährigen Azubis. Pädagogisches Können verlangt das BBiG trotzdem. In anderen Branchen gilt diese Ausnahme nicht.'
      - title: 'Deine Ausbilderprüfung'
        legalRefs: ['§ 4 Abs. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Die Prüfung hat einen schriftlichen und einen praktischen Teil. In **jedem** brauchst du mindestens „ausreichend“. Du darfst **zweimal** wiederholen; ein bestandener Teil kann angerechnet werden. Das Zeugnis gehört dir und gilt bei jedem Arbeitgeber.'
          - kind: callout
            tone: remember
            text: 'Fachliche Eignung heißt: **Abschluss + Praxis + pädagogischer Nachweis**. Der Ausbilderschein allein genügt nicht.'
    advanced:
      legalRefs: ['§ 30 Abs. 6 BBiG', '§ 104 BBiG', '§ 30 Abs. 2 BBiG', '§ 6 Abs. 4 AEVO']
      blocks:
        - kind: paragraph
          text: 'Erfahrenen Praktikern ohne Abschluss kann die fachliche Eignung **widerruflich zuerkannt** werden. Das entscheidet die Landesbehörde nach Anhörung der Kammer. Die Länder dürfen diese Aufgabe auch den Kammern übertragen.'
        - kind: paragraph
          text: 'Wie ein Abschluss zählt außerdem ein als gleichwertig anerkannter ausländischer Abschluss. Dasselbe gilt, wenn die Kammer in einem Feststellungsverfahren bescheinigt hat, dass das Können vollständig mit dem Beruf vergleichbar ist.'
        - kind: paragraph
          text: 'Vom pädagogischen Nachweis kann die Kammer auf Antrag **befreien**. Dafür musst du deine Eignung auf andere Weise glaubhaft machen, und die ordnungsgemäße Ausbildung muss gesichert sein.'
glossary:
  - id: ausbildungsstaette
    term: 'Ausbildungsstätte'
    aliases: ['Eignung der Ausbildungsstätte', 'betriebliche Eignung']
    definition: 'Der Betrieb oder Betriebsteil, in dem ausgebildet wird. Er muss nach Art und Einrichtung geeignet sein und genug Plätze oder Fachkräfte haben.'
    lesson: suitability-training-site
  - id: angemessenes-verhaeltnis
    term: 'Angemessenes Verhältnis'
    aliases: ['Fachkräfteverhältnis', 'Fachkräfteschlüssel']
    definition: 'Die Zahl der Auszubildenden muss zu den Plätzen oder Fachkräften passen. Richtwert: einer bei ein bis zwei Fachkräften, zwei bei drei bis fünf, drei bei sechs bis acht.'
    lesson: suitability-training-site
  - id: untersagung
    term: 'Untersagung'
    aliases: ['Ausbildungsverbot']
    definition: 'Behördliches Verbot, Auszubildende einzustellen und auszubilden, weil der Betrieb oder eine Person nicht geeignet ist.'
    lesson: suitability-training-site
  - id: persoenliche-eignung
    term: 'Persönliche Eignung'
    aliases: ['persönlich geeignet']
    definition: 'Voraussetzung für das Einstellen und Ausbilden. Sie fehlt vor allem bei einem Verbot, Kinder und Jugendliche zu beschäftigen, und nach wiederholten oder schweren Verstößen gegen das BBiG.'
    lesson: suitability-personal
  - id: bestellung-zum-ausbilder
    term: 'Bestellung zum Ausbilder'
    aliases: ['Ausbilderbestellung']
    definition: 'Der ausdrückliche Auftrag an eine geeignete Person, verantwortlich auszubilden. Er ist nötig, wenn Ausbildende fachlich nicht geeignet sind oder nicht selbst ausbilden.'
    lesson: suitability-personal
  - id: fachliche-eignung
    term: 'Fachliche Eignung'
    aliases: ['fachlich geeignet']
    definition: 'Voraussetzung für das Ausbilden mit zwei Teilen: berufliches Können (passender Abschluss und angemessene Praxis) sowie berufs- und arbeitspädagogisches Können.'
    lesson: suitability-professional
  - id: berufs-und-arbeitspaedagogische-eignung
    term: 'Berufs- und arbeitspädagogische Eignung'
    aliases: ['pädagogische Eignung', 'Ausbildereignung']
    definition: 'Die Fähigkeit, eine Ausbildung selbstständig zu planen, durchzuführen und zu kontrollieren. Nachgewiesen wird sie meist durch die Ausbilderprüfung oder die Meisterprüfung.'
    lesson: suitability-professional
  - id: zuerkennung
    term: 'Zuerkennung'
    aliases: ['widerrufliche Zuerkennung']
    definition: 'Widerrufliche Entscheidung der Landesbehörde, dass jemand auch ohne die üblichen Nachweise fachlich zum Ausbilden geeignet ist.'
    lesson: suitability-professional
keyFigures:
  - id: employment-ban-after-conviction
    group: deadlines
    label: 'Nach Verurteilung: Verbot, Jugendliche auszubilden'
    question: 'Wie lange darf jemand nach einer einschlägigen Verurteilung keine Jugendlichen beschäftigen oder ausbilden?'
    answer: '5 Jahre ab Rechtskraft'
    note: 'Haftzeiten zählen nicht mit. So lange fehlt auch die persönliche Eignung.'
    legalRef: '§ 25 Abs. 1 JArbSchG'
    lesson: suitability-personal
  - id: trainer-exam-retakes
    group: exam
    label: 'Wiederholung der Ausbilderprüfung'
    question: 'Wie oft darf die Ausbilderprüfung in einem Prüfungsverfahren wiederholt werden?'
    answer: 'Zweimal'
    note: 'Ein bestandener Teil kann angerechnet werden.'
    legalRef: '§ 4 Abs. 1 AEVO'
    lesson: suitability-professional
