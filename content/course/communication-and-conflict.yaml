chapter: communication-and-conflict
lessons:
  - id: communication-and-conflict-messages
    title: 'Verstehen und verstanden werden'
    pages:
      - title: 'Gesagt ist nicht verstanden'
        blocks:
          - kind: paragraph
            text: '„Die Werkbank ist noch voll“, sagst du im Vorbeigehen. Dein Azubi Noah ist den ganzen Nachmittag beleidigt. Was ist passiert? Das Sender-Empfänger-Modell zeigt drei Stellen, an denen etwas schiefgehen kann.'
          - kind: steps
            items:
              - label: 'Der Sender codiert'
                text: 'Er verschlüsselt seinen Gedanken in Worte oder Zeichen. Störung: Er verspricht oder vertippt sich.'
              - label: 'Der Kanal überträgt'
                text: 'Störung: Lärm, ein Funkloch, ein beschädigter Zettel.'
              - label: 'Der Empfänger decodiert'
                text: 'Er entschlüsselt die Zeichen. Störung: Er deutet sie anders, als sie gemeint sind.'
      - title: 'Mehr als Worte'
        blocks:
          - kind: paragraph
            text: 'Noah hat auch deinen knappen Ton gehört und deine gerunzelte Stirn gesehen. Du sendest auf drei Wegen zugleich:'
          - kind: list
            items:
              - '**Verbal** sind alle Wörter, gesprochen oder geschrieben.'
              - '**Paraverbal** ist die Sprechweise: Tempo, Tonfall, Lautstärke.'
              - '**Nonverbal** ist die Körpersprache: Blick, Mimik, Gestik, Haltung.'
          - kind: paragraph
            text: 'Der Forscher Paul Watzlawick sagt: **Man kann nicht nicht kommunizieren.** Jedes Verhalten teilt etwas mit, auch Schweigen. Das gilt selbst ohne Absicht oder bei falscher Deutung.'
      - title: 'Vier Seiten, vier Ohren'
        blocks:
          - kind: paragraph
            text: 'Nach dem Vier-Seiten-Modell von Friedemann Schulz von Thun enthält jeder Satz vier Botschaften.'
          - kind: matrix
            title: '„Die Werkbank ist noch voll.“'
            items:
              - label: 'Sachinhalt'
                text: 'Worüber ich informiere: „Dort liegt Werkzeug.“'
              - label: 'Selbstkundgabe'
                text: 'Was ich von mir zeige: „Unordnung stört mich.“'
              - label: 'Beziehung'
                text: 'Was ich von dir halte: „Du bist schlampig.“'
              - label: 'Appell'
                text: 'Was du tun sollst: „Räum auf!“'
          - kind: paragraph
            text: 'Der Empfänger hat dafür vier Ohren. Das Sachohr prüft die Angaben, das Appellohr hört einen Auftrag. Das Selbstkundgabe-Ohr fragt: Wie geht es dem Sender? Das Beziehungsohr fragt: Wie behandelt er mich? Mit diesem Ohr hat Noah gehört.'
      - title: 'Was unter der Oberfläche liegt'
        blocks:
          - kind: paragraph
            text: 'Warum trifft Noah ein so harmloser Satz? Im **Eisbergmodell** ragt nur die Sachebene aus dem Wasser: Tatsachen, Zahlen, Regeln. Darunter liegt die größere Beziehungsebene mit Gefühlen, Werten und Erwartungen. Sie bestimmt, wie der Inhalt ankommt.'
          - kind: callout
            tone: example
            text: 'Noah hat den ganzen Vormittag einem Kollegen geholfen und auf ein Dankeschön gehofft. Um die Werkbank geht es ihm gar nicht.'
          - kind: callout
            tone: remember
            text: 'Jede Nachricht hat vier Seiten: **Sachinhalt, Selbstkundgabe, Beziehung und Appell**. Frag nach, welche angekommen ist.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Passen Worte, Sprechweise und Körpersprache zusammen, ist eine Botschaft **kongruent**. Widersprechen sie sich, ist sie **inkongruent**. Ein gebrülltes „Ich bin ganz ruhig!“ ist ein paraverbaler Widerspruch, ein „Gern“ mit Augenrollen ein nonverbaler. Manche Lehrbücher zählen auch die Sprechweise zum Nonverbalen.'
        - kind: paragraph
          text: 'Watzlawick hat fünf Grundsätze aufgestellt, die Axiome. Das erste kennst du schon. Die übrigen:'
        - kind: table
          columns: ['Axiom', 'Bedeutung']
          rows:
            - [
                'Inhalt und Beziehung',
                'Der Beziehungsaspekt bestimmt den Inhaltsaspekt, nicht umgekehrt.',
              ]
            - [
                'Interpunktion',
                'Jeder sieht die Ursache beim anderen. Der Ablauf ist ein Kreis, die Suche nach dem Auslöser hilft nicht.',
              ]
            - ['Digital und analog', 'Digital sind Worte, analog sind Körpersprache und Tonfall.']
            - [
                'Symmetrisch oder komplementär',
                'Symmetrisch: Beide sind gleichrangig. Komplementär: Einer führt, der andere folgt.',
              ]
        - kind: paragraph
          text: 'Steckt ein Gespräch fest, hilft **Metakommunikation**: Ihr redet darüber, wie ihr gerade miteinander redet. Wie Feedback ist sie ein Werkzeug und keine Seite der Nachricht.'

  - id: communication-and-conflict-listening-and-speaking
    title: 'Zuhören und Klartext reden'
    pages:
      - title: 'Erst verstehen, dann antworten'
        blocks:
          - kind: paragraph
            text: 'Du fragst Noah, warum er so still ist. Er sagt: „Immer bin ich schuld, wenn etwas herumliegt.“ Am liebsten würdest du sofort widersprechen. Doch dann erfährst du nicht, was los ist.'
          - kind: paragraph
            text: 'Jetzt hilft **aktives Zuhören**. Du stellst deine eigene Sicht zurück und sagst Noah, was du verstanden hast. So kann er zustimmen oder dich berichtigen.'
      - title: 'Drei Techniken zum Zuhören'
        blocks:
          - kind: paragraph
            text: 'Leg deine Arbeit beiseite, schau Noah an und lass ihn ausreden. Dann hast du drei Möglichkeiten:'
          - kind: table
            columns: ['Technik', 'So geht sie']
            rows:
              - ['Nachfragen', 'Unklares klären: „Wann war das noch so?“']
              - [
                  'Paraphrasieren',
                  'Den **Inhalt** mit eigenen Worten wiedergeben: „Du meinst, ich spreche nur dich darauf an.“',
                ]
              - ['Verbalisieren', 'Sein **Gefühl** aussprechen: „Das kränkt dich wohl.“']
          - kind: callout
            tone: trap
            text: 'Ratschläge, Trost, Lob, eigene Gefühle und eigene Geschichten klingen freundlich. Aktives Zuhören sind sie nicht.'
      - title: 'Von dir selbst sprechen'
        blocks:
          - kind: paragraph
            text: 'Danach bist du an der Reihe. Eine Du-Botschaft urteilt oder belehrt: „Du bist unordentlich.“ Dagegen wird Noah sich wehren.'
          - kind: paragraph
            text: 'Eine vollständige **Ich-Botschaft** nennt nach Thomas Gordon drei Dinge: das Verhalten, die Folge für dich und dein Gefühl. Viele Lehrbücher ergänzen noch einen Wunsch.'
          - kind: callout
            tone: example
            text: '„Wenn das Werkzeug liegen bleibt, muss ich morgens suchen. Das stresst mich.“'
          - kind: callout
            tone: trap
            text: 'Der Satzanfang ist egal. „Ich finde, du bist faul“ bleibt eine Du-Botschaft.'
      - title: 'In vier Schritten zur Bitte'
        blocks:
          - kind: paragraph
            text: 'Ähnlich arbeitet die **Gewaltfreie Kommunikation** nach Marshall Rosenberg. Gemeint ist ein Gespräch ohne Vorwürfe.'
          - kind: steps
            items:
              - label: 'Beobachtung'
                text: 'Was ist geschehen? „Heute früh lagen drei Feilen auf der Werkbank.“'
              - label: 'Gefühl'
                text: 'Wie geht es dir damit? „Ich bin verärgert.“'
              - label: 'Bedürfnis'
                text: 'Was ist dir wichtig? „Ich brauche Ordnung.“'
              - label: 'Bitte'
                text: 'Was wünschst du dir? „Räumst du sie bitte vor Feierabend ein?“'
          - kind: callout
            tone: remember
            text: 'Höre **aktiv** zu, bevor du antwortest. Sprich dann **von dir**, statt über den anderen zu urteilen.'

  - id: communication-and-conflict-resolving
    title: 'Konflikte erkennen und lösen'
    pages:
      - title: 'Wenn es knirscht'
        blocks:
          - kind: paragraph
            text: 'Lea und Tarek wollen beide am Brückentag freihaben. Einer muss aber ins Lager. Seit gestern reden sie kaum noch miteinander. Das ist ein Konflikt: Wünsche oder Ziele scheinen unvereinbar.'
          - kind: list
            items:
              - '**Intrapersonell** ist ein Konflikt in einer Person. Sie schwankt zwischen zwei Wünschen.'
              - '**Interpersonell** ist ein Konflikt zwischen Personen. Stehen verschiedene kulturelle Prägungen dahinter, heißt er auch interkulturell.'
              - '**Latent** ist ein Konflikt, der noch verborgen ist. Ein offener Konflikt wird sichtbar ausgetragen.'
      - title: 'Worum wird gestritten?'
        blocks:
          - kind: paragraph
            text: 'Bestimme zuerst die Konfliktart. Bei Lea und Tarek geht es um Verteilung.'
          - kind: table
            columns: ['Konfliktart', 'Daran erkennst du sie']
            rows:
              - ['Zielkonflikt', 'Beide wollen Verschiedenes erreichen.']
              - [
                  'Beurteilungskonflikt',
                  'Das Ziel ist gleich, der Weg dorthin strittig (auch Wegekonflikt genannt).',
                ]
              - ['Verteilungskonflikt', 'Beide wollen dasselbe knappe Gut.']
              - ['Beziehungskonflikt', 'Es geht um Abneigung oder Kränkung.']
              - ['Rollenkonflikt', 'An eine Person richten sich widersprüchliche Erwartungen.']
      - title: 'Warten macht es schlimmer'
        blocks:
          - kind: paragraph
            text: 'Ungelöste Konflikte eskalieren oft, sie verschärfen sich also. Friedrich Glasl beschreibt neun Eskalationsstufen in drei Phasen.'
          - kind: steps
            items:
              - label: 'Beide können gewinnen'
                text: 'Standpunkte verhärten sich. Es folgen Wortgefechte, dann Taten statt Worte. Ein Gespräch hilft noch.'
              - label: 'Einer gewinnt, einer verliert'
                text: 'Man sucht Verbündete, stellt den anderen bloß und droht schließlich. Jetzt braucht es Vermittlung von außen.'
              - label: 'Beide verlieren'
                text: 'Man will dem anderen schaden, zuletzt um jeden Preis. Meist hilft nur noch ein Machtwort.'
      - title: 'Das Konfliktgespräch'
        blocks:
          - kind: steps
            items:
              - label: 'Eröffnen'
                text: 'Du nennst den Anlass und legst Gesprächsregeln fest.'
              - label: 'Sichtweisen und Interessen klären'
                text: 'Beide sagen, was sie wollen und warum.'
              - label: 'Lösungen sammeln'
                text: 'Die Vorschläge kommen von den Beteiligten.'
              - label: 'Vereinbaren'
                text: 'Beide wählen selbst eine Lösung.'
              - label: 'Überprüfen'
                text: 'Später fragst du, ob die Umsetzung klappt.'
          - kind: paragraph
            text: 'Du moderierst: Du leitest das Gespräch und bleibst **neutral**. Du ergreifst für niemanden Partei und fragst nicht, wer angefangen hat. Gefühle dürfen zur Sprache kommen. Persönliche Angriffe unterbrichst du sofort.'
      - title: 'Kompromiss oder Konsens?'
        blocks:
          - kind: table
            columns: ['Ausgang', 'Was geschieht']
            rows:
              - ['Nachgeben', 'Einer verzichtet ganz, wenn auch freiwillig.']
              - ['Delegation', 'Ein Dritter entscheidet.']
              - [
                  'Kompromiss',
                  'Beide machen Abstriche: Sie teilen, oder ein Verzicht wird entschädigt.',
                ]
              - ['Konsens', 'Die Anliegen beider werden voll erfüllt (Win-win-Lösung).']
          - kind: callout
            tone: example
            text: 'Du fragst nach dem Warum. Lea braucht nur den Vormittag für die Fahrprüfung. Tarek will erst nachmittags verreisen. Sie legen ihre Dienste passend, und keiner verliert etwas: ein Konsens.'
          - kind: callout
            tone: remember
            text: 'Sprich Konflikte früh an. Kläre erst die Interessen und lass dann die Beteiligten die Lösung finden.'
    advanced:
      legalRefs: ['§ 14 Abs. 1 Nr. 5 BBiG', '§ 241 Abs. 2 BGB', '§ 1 AGG', '§ 22 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: '**Mobbing** ist mehr als ein Konflikt: Eine Person wird systematisch und über längere Zeit angegriffen oder ausgegrenzt. Eine gesetzliche Definition mit Mindestdauer gibt es nicht. Hier bleibst du nicht neutral, sondern schützt.'
        - kind: list
          items:
            - 'Bleibt der Betrieb untätig, verletzt er seine Fürsorgepflicht und damit den Ausbildungsvertrag.'
            - 'Er darf die Angreifer ohne Vermittlungsversuch abmahnen, also rügen und ihnen die Kündigung androhen.'
            - 'Der zuständigen Stelle muss er den Fall nicht melden.'
            - 'Das Allgemeine Gleichbehandlungsgesetz greift nur bei rassistischen Angriffen oder solchen wegen ethnischer Herkunft, Geschlecht, Religion, Weltanschauung, Behinderung, Alter oder sexueller Identität.'
            - 'Die Kündigung mit vier Wochen Frist gilt nicht für einen Betriebswechsel im selben Beruf. Betroffenen bleibt die einvernehmliche Aufhebung oder, in schweren Fällen, die fristlose Kündigung.'

  - id: communication-and-conflict-dropout-and-conciliation
    title: 'Abbruch verhindern und schlichten'
    pages:
      - title: 'Ein Abbruch kündigt sich an'
        blocks:
          - kind: paragraph
            text: 'Mara war immer die Erste in der Backstube. Jetzt fehlt sie öfter und verbringt die Pausen allein. Denkt sie ans Aufhören? Bundesweit wird mehr als jeder vierte Ausbildungsvertrag vorzeitig gelöst. Viele lernen danach anderswo weiter.'
          - kind: paragraph
            text: 'Typische **Warnzeichen** sind häufige Fehlzeiten, Rückzug, Gleichgültigkeit und nachlassende Leistungen. Viele Fragen, Nervosität vor Prüfungen oder Ärger über eigene Fehler zeigen dagegen Interesse.'
          - kind: paragraph
            text: 'Häufige **Ursachen** sind falsche Vorstellungen vom Beruf, Konflikte, Über- oder Unterforderung und private Sorgen.'
      - title: 'Vorbeugen und ansprechen'
        blocks:
          - kind: list
            items:
              - 'Zeige den Beruf ehrlich, auch seine harten Seiten. Am besten geht das im Praktikum.'
              - 'Benenne eine feste Ansprechperson.'
              - 'Führe regelmäßig Gespräche, auch ohne Anlass. Äußere Kritik zeitnah.'
              - 'Gib echte Aufgaben statt ständiger Hilfsarbeiten.'
          - kind: paragraph
            text: 'Zweifelt jemand schon, klärst du **zuerst die Ursache**. Lass Mara unter vier Augen erzählen. Die Entscheidung bleibt offen, und ihr vereinbart einen zweiten Termin.'
          - kind: callout
            tone: trap
            text: 'Überreden zum Bleiben kommt im ersten Gespräch zu früh. Das gilt auch für einen Aufhebungsvertrag, also die einvernehmliche Trennung. Volljährige entscheiden selbst, ob ihre Eltern dazukommen.'
      - title: 'Wer hilft bei Streit?'
        legalRefs: ['§ 76 Abs. 1 BBiG', '§ 111 Abs. 2 ArbGG']
        blocks:
          - kind: paragraph
            text: 'Manchmal streitet der Azubi mit dem Betrieb selbst. Dann geht es Stufe für Stufe weiter.'
          - kind: steps
            items:
              - label: 'Gespräch im Betrieb'
                text: 'Auf Wunsch unterstützen Betriebsrat oder JAV.'
              - label: 'Ausbildungsberater der Kammer'
                text: 'Er berät beide Seiten und vermittelt ohne förmliches Verfahren. Das ist freiwillig.'
              - label: 'Schlichtungsausschuss'
                text: 'Er verhandelt förmlich. Wo er besteht, ist das **vor einer Klage Pflicht**.'
              - label: 'Arbeitsgericht'
                text: 'Es entscheidet, wenn die Schlichtung scheitert oder kein Ausschuss besteht.'
          - kind: callout
            tone: trap
            text: 'Nicht zuständig sind Berufsbildungsausschuss, Prüfungsausschuss und Vollversammlung der Kammer oder die Vermittler der Arbeitsagentur. Die Einigungsstelle klärt Streit zwischen Arbeitgeber und Betriebsrat, das Verwaltungsgericht Streit mit der Kammer.'
      - title: 'So läuft die Schlichtung'
        legalRefs: ['§ 111 Abs. 2 ArbGG']
        blocks:
          - kind: paragraph
            text: 'Die zuständige Stelle kann einen Schlichtungsausschuss bilden, im Handwerk die Innung. Darin sitzen gleich viele Arbeitgeber und Arbeitnehmer. Er behandelt nur Streit zwischen Ausbildenden und Auszubildenden aus einer bestehenden Ausbildung.'
          - kind: timeline
            items:
              - label: 'Verhandlung'
                text: 'Der Ausschuss hört beide Seiten mündlich an. Einigen sie sich nicht, fällt er einen Spruch.'
              - label: '1 Woche ab dem Spruch'
                text: 'Der Spruch bindet nur, wenn **beide** ihn bis dahin anerkennen.'
              - label: '2 Wochen ab dem Spruch'
                text: 'Sonst ist bis dahin die Klage beim Arbeitsgericht möglich.'
          - kind: callout
            tone: remember
            text: 'Erst die Ursache klären, dann helfen. Im Rechtsstreit kommt ein bestehender Schlichtungsausschuss vor dem Arbeitsgericht.'
    advanced:
      legalRefs:
        [
          '§ 111 Abs. 2 ArbGG',
          '§ 56 Abs. 1 SGB III',
          '§ 60 Abs. 1 SGB III',
          '§ 75 Abs. 2 SGB III',
          '§ 7a Abs. 1 BBiG',
          '§ 54a SGB III',
        ]
      blocks:
        - kind: paragraph
          text: 'Die Schlichtung ist auch Pflicht, wenn der Betrieb etwas fordert oder eine Einigung aussichtslos erscheint. Sie entfällt, wenn die Ausbildung unstreitig beendet ist. Für Streit unter Auszubildenden, aus einem Praktikum oder mit der Kammer über die Prüfungszulassung gilt sie nicht.'
        - kind: table
          columns: ['Abbruchrisiko', 'Passende Hilfe']
          rows:
            - [
                'Zu wenig Geld für die eigene Wohnung',
                'Berufsausbildungsbeihilfe, ein Zuschuss der Arbeitsagentur',
              ]
            - [
                'Lernprobleme oder private Krisen',
                'Assistierte Ausbildung: Stützunterricht und sozialpädagogische Begleitung',
              ]
            - [
                'Zu wenig Zeit, gleich aus welchem Grund',
                'Teilzeitberufsausbildung, wenn beide Seiten sie vereinbaren',
              ]
        - kind: callout
          tone: trap
          text: 'Die Einstiegsqualifizierung liegt vor einer Ausbildung. Das Aufstiegs-BAföG fördert Fortbildungen wie den Meister. Während der Erstausbildung helfen beide nicht.'
glossary:
  - id: sender-empfaenger-modell
    term: 'Sender-Empfänger-Modell'
    definition: 'Eine Person verschlüsselt (codiert) ihren Gedanken in Zeichen, ein Kanal überträgt sie, die andere entschlüsselt (decodiert) sie. An jeder Stelle sind Störungen möglich.'
    lesson: communication-and-conflict-messages
  - id: vier-seiten-modell
    term: 'Vier-Seiten-Modell'
    aliases:
      [
        'Vier-Ohren-Modell',
        'Vier Seiten einer Nachricht',
        'Kommunikationsquadrat',
        'Nachrichtenquadrat',
      ]
    definition: 'Nach Schulz von Thun enthält jede Nachricht Sachinhalt, Selbstkundgabe, Beziehungshinweis und Appell. Der Empfänger kann jede dieser Botschaften heraushören.'
    lesson: communication-and-conflict-messages
  - id: selbstkundgabe
    term: 'Selbstkundgabe'
    aliases: ['Selbstoffenbarung']
    definition: 'Die Seite einer Nachricht, mit der der Sender etwas von sich zeigt, etwa Stimmung, Werte oder Sorgen.'
    lesson: communication-and-conflict-messages
  - id: beziehungsebene
    term: 'Beziehungsebene'
    aliases: ['Beziehungsseite', 'Beziehungsaspekt', 'Beziehungsohr']
    definition: 'Der Teil der Kommunikation, der zeigt, wie zwei Menschen zueinander stehen und was sie voneinander halten. Er bestimmt, wie der Inhalt ankommt.'
    lesson: communication-and-conflict-messages
  - id: sachebene
    term: 'Sachebene'
    aliases: ['Sachinhalt', 'Inhaltsaspekt', 'Inhaltsebene']
    definition: 'Der Teil der Kommunikation, in dem es um Tatsachen, Zahlen und Regeln geht.'
    lesson: communication-and-conflict-messages
  - id: eisbergmodell
    term: 'Eisbergmodell'
    definition: 'Bild für Gespräche und Konflikte: Sichtbar sind nur die Tatsachen. Der größere Teil aus Gefühlen, Werten und Erwartungen bleibt verborgen.'
    lesson: communication-and-conflict-messages
  - id: nonverbale-kommunikation
    term: 'Nonverbale Kommunikation'
    aliases: ['Körpersprache']
    definition: 'Mitteilungen ohne Worte, vor allem durch Blick, Mimik, Gestik und Haltung.'
    lesson: communication-and-conflict-messages
  - id: aktives-zuhoeren
    term: 'Aktives Zuhören'
    aliases: ['Paraphrasieren', 'Verbalisieren']
    definition: 'Gesprächstechnik: nachfragen, den Inhalt mit eigenen Worten wiedergeben und Gefühle des Gegenübers ansprechen, ohne zu bewerten oder Ratschläge zu geben.'
    lesson: communication-and-conflict-listening-and-speaking
  - id: ich-botschaft
    term: 'Ich-Botschaft'
    aliases: ['Ich-Aussage']
    definition: 'Äußerung, die ein Verhalten, seine Folge für den Sprecher und dessen Gefühl nennt, statt über den anderen zu urteilen.'
    lesson: communication-and-conflict-listening-and-speaking
  - id: eskalationsstufen
    term: 'Eskalationsstufen'
    aliases: ['Konflikteskalation', 'Glasl-Modell']
    definition: 'Neun Schritte, in denen sich ein Konflikt nach Glasl verschärft. Anfangs können beide gewinnen, dann nur einer, zuletzt verlieren beide.'
    lesson: communication-and-conflict-resolving
  - id: konsens
    term: 'Konsens'
    aliases: ['Win-win-Lösung']
    definition: 'Lösung eines Konflikts, die die Anliegen beider Seiten voll erfüllt. Beim Kompromiss machen dagegen beide Abstriche.'
    lesson: communication-and-conflict-resolving
    linked: false
  - id: mobbing
    term: 'Mobbing'
    definition: 'Systematisches Angreifen oder Ausgrenzen einer Person über längere Zeit. Der Betrieb muss wegen seiner Fürsorgepflicht einschreiten.'
    lesson: communication-and-conflict-resolving
  - id: ausbildungsabbruch
    term: 'Ausbildungsabbruch'
    aliases: ['Lehrabbruch']
    definition: 'Vorzeitiges Ende einer Ausbildung ohne Abschluss. Nicht jede Vertragslösung ist ein endgültiger Ausstieg: Viele wechseln nur Betrieb oder Beruf.'
    lesson: communication-and-conflict-dropout-and-conciliation
  - id: schlichtungsausschuss
    term: 'Schlichtungsausschuss'
    aliases: ['Schlichtungsverfahren', 'Schlichtungsstelle']
    definition: 'Gremium der Kammer oder Innung für Streit zwischen Ausbildenden und Auszubildenden aus einer bestehenden Ausbildung. Wo es eingerichtet ist, muss es vor einer Klage verhandeln.'
    lesson: communication-and-conflict-dropout-and-conciliation
keyFigures:
  - id: conciliation-acceptance-period
    group: deadlines
    label: 'Schlichtungsspruch anerkennen'
    question: 'Wie lange haben beide Seiten Zeit, den Spruch des Schlichtungsausschusses anzuerkennen?'
    answer: '1 Woche'
    note: 'Schweigen gilt nicht als Anerkennung.'
    legalRef: '§ 111 Abs. 2 ArbGG'
    lesson: communication-and-conflict-dropout-and-conciliation
  - id: conciliation-filing-period
    group: deadlines
    label: 'Klage nach einem Schlichtungsspruch'
    question: 'Wie lange kann nach einem nicht anerkannten Schlichtungsspruch geklagt werden?'
    answer: '2 Wochen ab dem Spruch'
    note: 'Die Woche für die Anerkennung kommt nicht hinzu.'
    legalRef: '§ 111 Abs. 2 ArbGG'
    lesson: communication-and-conflict-dropout-and-conciliation
