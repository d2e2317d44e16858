chapter: intercultural-skills
lessons:
  - id: intercultural-skills-culture-and-prejudice
    title: 'Vielfalt verstehen'
    pages:
      - title: 'Was ist schon normal?'
        legalRefs: ['§ 3 Abs. 3 Nr. 9 AEVO']
        blocks:
          - kind: paragraph
            text: 'Du kritisierst eine Arbeit von Minh, und er lächelt. Nimmt er dich nicht ernst? Später erfährst du: Es war ihm peinlich, und er wollte höflich bleiben.'
          - kind: paragraph
            text: 'Hier hilft **interkulturelle Kompetenz**: Du kennst deine **eigene Prägung** und kannst die **Perspektive wechseln**. Deine Werte gibst du dafür nicht auf. Fördere diese Kompetenz bei allen Azubis. Sie hat drei Dimensionen:'
          - kind: table
            columns: ['Dimension', 'Beispiele']
            rows:
              - [
                  '**Wissen** (kognitiv)',
                  'Gesten und Bräuche kennen; verstehen, wie Ängste und Vorurteile entstehen',
                ]
              - [
                  '**Haltung** (affektiv)',
                  'Offen und neugierig sein; unklare Situationen aushalten',
                ]
              - ['**Verhalten**', 'Passend begrüßen; in schwierigen Gesprächen beruhigen']
      - title: 'Missverständnisse klären'
        blocks:
          - kind: paragraph
            text: 'Lächeln, Blickkontakt oder ein offenes Nein bedeuten nicht überall dasselbe. Wenn dich etwas irritiert, geh so vor:'
          - kind: steps
            items:
              - label: 'Beobachten'
                text: 'Was ist genau geschehen? Handle nicht nach deiner ersten Deutung.'
              - label: 'Nachfragen'
                text: 'Frage unter vier Augen, was das Verhalten bedeutet. Vor der Gruppe stellst du den Azubi bloß.'
              - label: 'Erklären'
                text: 'Sage, wie es hier wirken kann und was im Betrieb üblich ist.'
          - kind: paragraph
            text: 'Höfliches Schweigen hilft niemandem, denn dann bleibt das Missverständnis bestehen.'
      - title: 'Vom Bild im Kopf zum Nachteil'
        legalRefs: ['§ 3 Abs. 1 AGG', '§ 3 Abs. 2 AGG', '§ 5 AGG']
        blocks:
          - kind: paragraph
            text: 'Die Herkunft verrät dir nicht, wie ein einzelner Mensch ist. Halte drei Begriffe auseinander:'
          - kind: table
            columns: ['Begriff', 'Kennzeichen']
            rows:
              - ['**Stereotyp**', 'Ein verallgemeinerndes Bild: „Alle Deutschen essen Kartoffeln.“']
              - [
                  '**Vorurteil**',
                  'Eine feste, meist ablehnende Wertung: „Mit denen will ich nichts zu tun haben.“',
                ]
              - [
                  '**Diskriminierung**',
                  'Ein Verhalten: Jemand wird etwa wegen der Herkunft schlechter behandelt, auch in guter Absicht.',
                ]
          - kind: paragraph
            text: 'Trifft eine scheinbar neutrale Regel ohne sachlichen Grund vor allem Zugewanderte, ist das eine **mittelbare Benachteiligung**. Erlaubt ist dagegen eine **positive Maßnahme**, die bestehende Nachteile ausgleicht, etwa ein Sprachkurs.'
          - kind: paragraph
            text: 'Wer die eigene Kultur für normal hält und alle anderen daran misst, zeigt **Ethnozentrismus**.'
      - title: 'Vielfalt als Stärke'
        blocks:
          - kind: paragraph
            text: 'Verschiedene Sprachen und Erfahrungen bringen Ideen und öffnen Türen zu Kunden. Nutzt ein Betrieb diese Vielfalt gezielt, heißt das **Diversity Management**.'
          - kind: paragraph
            text: 'Dein Ziel ist **Integration**: Minh gehört gleichberechtigt dazu und behält seine eigene Kultur. Würde er sie ganz ablegen, wäre das **Assimilation**. Am besten wächst die Gruppe in **gemischten Teams** mit einem gemeinsamen Ergebnis zusammen.'
          - kind: callout
            tone: remember
            text: '**Erst nachfragen, dann urteilen.** Stereotype verallgemeinern, Vorurteile werten, Diskriminierung benachteiligt.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Begegnung baut Vorurteile vor allem unter vier Bedingungen ab: **gleicher Status**, **gemeinsames Ziel**, **Zusammenarbeit** und **klarer Rückhalt der Leitung**. Feste Helferrollen, Wettkämpfe nach Herkunft und bloßes Nebeneinandersitzen leisten das nicht. Bei freier Partnerwahl bleiben die Gruppen meist unter sich.'
        - kind: paragraph
          text: '**Kulturalisierung** erklärt ein Verhalten vorschnell mit der Herkunft. Das passiert auch gut gemeint, etwa mit Nachsicht („Dort ist das eben so“) oder einem Kulturseminar. Regeln für alle sind keine Kulturalisierung. Ein voreiliges Urteil ohne Bezug zur Herkunft ist es auch nicht.'
        - kind: paragraph
          text: 'Nicht ethnozentrisch ist, wer an der eigenen Herkunft hängt oder gern die eigene Sprache spricht. Die Gegenposition zum Ethnozentrismus heißt Kulturrelativismus: Eine Kultur lasse sich von außen gar nicht beurteilen.'

  - id: intercultural-skills-language-and-religion
    title: 'Sprache, Religion und Schutz'
    pages:
      - title: 'Einfach und richtig sprechen'
        blocks:
          - kind: paragraph
            text: '„Mach mal klar Schiff“, sagst du zu Samira. Sie nickt und bleibt ratlos stehen. Deutsch ist ihre zweite Sprache, wie bei vielen Zugewanderten und Flüchtlingen. Du hilfst ihr, wenn du **sprachsensibel** ausbildest, also Fach und Sprache zusammen vermittelst.'
          - kind: table
            columns: ['Das hilft', 'Das erschwert']
            rows:
              - ['Kurze, vollständige Sätze', 'Gebrochenes Deutsch ohne Artikel']
              - ['Direkt und im Aktiv: „Schließe das Ventil.“', 'Passiv und Redewendungen']
              - ['Jeden Schritt am Gegenstand zeigen', 'Alles am Stück erklären']
              - ['Ein Ding, ein Wort', 'Wechselnde Bezeichnungen']
      - title: 'Zur Fachsprache hinführen'
        blocks:
          - kind: paragraph
            text: 'Samira braucht die **Fachwörter** im Beruf und in der Prüfung. Ersetze sie deshalb nicht durch Alltagswörter. Führe sie ein, verwende sie und fordere sie ein.'
          - kind: paragraph
            text: 'Für Berichte gibst du anfangs **Satzanfänge** vor: „Zuerst habe ich …“. Fotos stützen das Schreiben, ersetzen es aber nicht.'
          - kind: callout
            tone: trap
            text: 'Ein Nicken, ein Ja oder ausbleibende Fragen beweisen nichts. Auch Mimik und bloßes Nachsprechen täuschen. Lass Samira ihr Vorgehen **in eigenen Worten beschreiben** oder vormachen.'
      - title: 'Religion im Alltag'
        legalRefs: ['§ 106 GewO', '§ 7 ArbSchG', '§ 7 Abs. 1 BUrlG', '§ 2 Abs. 1 EntgFG']
        blocks:
          - kind: paragraph
            text: 'Auf den Glauben nimmst du Rücksicht. Ausbildungspflichten und Sicherheit gelten aber weiter.'
          - kind: list
            items:
              - '**Gebet:** In der Pause darf jeder beten. Wer dafür die Arbeit unterbrechen will, spricht das ab.'
              - '**Fasten:** Verbieten kannst du es nicht. Wird jemandem schwindlig, untersagst du gefährliche Arbeiten.'
              - '**Feste:** Feiertagsvergütung gibt es nur an gesetzlichen Feiertagen. Für andere Feste können Azubis beim Betrieb **Urlaub** beantragen. Zusatzurlaub oder einen Tausch von Feiertagen können sie nicht verlangen. Einfach wegbleiben dürfen sie auch nicht.'
          - kind: callout
            tone: example
            text: 'Ana feiert das orthodoxe Weihnachtsfest am 7. Januar. Du gibst ihr dafür einen ihrer Urlaubstage. Das benachteiligt niemanden.'
      - title: 'Wenn jemand angefeindet wird'
        legalRefs: ['§ 1 AGG', '§ 7 Abs. 1 AGG', '§ 13 Abs. 1 AGG', '§ 12 Abs. 3 AGG']
        blocks:
          - kind: paragraph
            text: 'Das **Allgemeine Gleichbehandlungsgesetz (AGG)** verbietet Benachteiligungen wegen ethnischer Herkunft oder Religion. Wird Samira deshalb beleidigt, ist das keine Privatsache. Der Betrieb muss handeln, auch ohne Strafanzeige.'
          - kind: paragraph
            text: 'Verwechsle das AGG nicht mit dem Bundesgleichstellungsgesetz: Es betrifft Frauen und Männer im Dienst des Bundes. Das Aufenthaltsgesetz regelt, wer einreisen und bleiben darf.'
          - kind: steps
            items:
              - label: 'Beschwerde prüfen'
                text: 'Sie braucht keine Form, mündlich genügt.'
              - label: 'Ergebnis mitteilen'
                text: 'Samira erfährt, was die Prüfung ergeben hat.'
              - label: 'Verstoß unterbinden'
                text: 'Je nach Schwere drohen dem Verursacher Abmahnung, Versetzung oder Kündigung.'
          - kind: callout
            tone: remember
            text: 'Sprich **einfach, aber richtig**. Nimm **Rücksicht auf den Glauben**. Bei Anfeindungen **muss der Betrieb eingreifen**.'
    advanced:
      legalRefs:
        [
          '§ 8 Abs. 2 BBiG',
          '§ 27c Abs. 2 HwO',
          '§ 65 Abs. 1 BBiG',
          '§ 42q Abs. 1 HwO',
          '§ 66 Abs. 1 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: '**Geringe Deutschkenntnisse sind keine Behinderung.** Deshalb gibt es dafür keinen gesetzlichen Nachteilsausgleich wie mehr Prüfungszeit. Auch eine Fachpraktikerausbildung scheidet aus.'
        - kind: paragraph
          text: 'Reicht die Sprache trotz Förderung nicht, kann die Kammer die Ausbildung ausnahmsweise **verlängern**. Den Antrag stellt der Azubi selbst, der Betrieb wird angehört. Das gilt auch im Handwerk.'
glossary:
  - id: interkulturelle-kompetenz
    term: 'Interkulturelle Kompetenz'
    definition: 'Die Fähigkeit, mit Menschen anderer Prägung angemessen umzugehen. Sie verbindet Wissen, eine offene Haltung und passendes Verhalten.'
    lesson: intercultural-skills-culture-and-prejudice
  - id: stereotyp
    term: 'Stereotyp'
    aliases: ['Klischee', 'Stereotype']
    definition: 'Ein vereinfachtes, verallgemeinerndes Bild von einer Gruppe. Es muss keine Wertung enthalten.'
    lesson: intercultural-skills-culture-and-prejudice
  - id: vorurteil
    term: 'Vorurteil'
    definition: 'Eine feste, meist ablehnende Wertung von Menschen, nur weil sie zu einer bestimmten Gruppe gehören.'
    lesson: intercultural-skills-culture-and-prejudice
    linked: false
  - id: ethnozentrismus
    term: 'Ethnozentrismus'
    definition: 'Die Haltung, die eigene Kultur für normal und richtig zu halten und andere an ihr zu messen.'
    lesson: intercultural-skills-culture-and-prejudice
  - id: diversity-management
    term: 'Diversity Management'
    aliases: ['Diversity', 'Diversität']
    definition: 'Ein Betrieb erkennt die Vielfalt seiner Beschäftigten an und nutzt sie gezielt als Stärke.'
    lesson: intercultural-skills-culture-and-prejudice
  - id: sprachsensibles-ausbilden
    term: 'Sprachsensibles Ausbilden'
    aliases: ['sprachsensibel']
    definition: 'Fach und Sprache zusammen vermitteln: mit einfachem Satzbau, einheitlichen Fachwörtern und Hilfen wie Bildern oder Satzanfängen.'
    lesson: intercultural-skills-language-and-religion
keyFigures: []
