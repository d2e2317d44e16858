chapter: training-reference
lessons:
  - id: training-reference-duty-and-contents
    title: 'Was ins Zeugnis gehört'
    pages:
      - title: 'Drei Zeugnisse zum Abschluss'
        legalRefs: ['§ 16 Abs. 1 BBiG', '§ 37 Abs. 2 BBiG', '§ 3 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: '„Nina bekommt doch ein Zeugnis von der Kammer“, sagt dein Chef. „Müssen wir auch noch eins schreiben?“ Ja, denn jedes Zeugnis zeigt etwas anderes.'
          - kind: table
            columns: ['Von wem?', 'Welches Zeugnis?']
            rows:
              - [
                  'Betrieb',
                  'Das **Ausbildungszeugnis** zeigt, was Nina dort gelernt hat. Streit darüber klärt das Arbeitsgericht.',
                ]
              - [
                  'Kammer',
                  'Das **Prüfungszeugnis** belegt den Berufsabschluss und nennt die Prüfungsnote.',
                ]
              - [
                  'Schule',
                  'Das **Berufsschulzeugnis** bewertet die Schulleistungen nach dem Recht des Bundeslandes.',
                ]
      - title: 'Immer und ohne Aufforderung'
        legalRefs: ['§ 16 Abs. 1 BBiG', '§ 25 BBiG', '§ 126a Abs. 1 BGB']
        blocks:
          - kind: paragraph
            text: 'Der Betrieb stellt das Zeugnis **bei jedem Ende** der Ausbildung unaufgefordert aus. Das gilt auch bei einer Übernahme oder einem Abbruch. Eine Vereinbarung, die den Anspruch beschneidet, ist nichtig.'
          - kind: paragraph
            text: 'Das Zeugnis ist **schriftlich**. Der Ausbildende **muss** unterschreiben. Du als Ausbilder **sollst** mit unterschreiben; wirksam ist es auch ohne dich. Nina zeichnet nicht gegen. Kammer und Schule wirken nicht mit.'
          - kind: paragraph
            text: 'Eine Datei genügt nur mit Ninas **Einwilligung** und einer **qualifizierten elektronischen Signatur**. Das ist eine geprüfte digitale Unterschrift. Eine eingescannte Unterschrift reicht nicht.'
      - title: 'Einfach oder qualifiziert?'
        legalRefs: ['§ 16 Abs. 2 BBiG']
        blocks:
          - kind: table
            columns: ['Inhalt', 'Einfach', 'Qualifiziert']
            rows:
              - ['**Art, Dauer, Ziel** der Ausbildung', 'ja', 'ja']
              - ['Fertigkeiten, Kenntnisse, Fähigkeiten', 'ja', 'ja']
              - ['**Verhalten und Leistung** im Betrieb', 'nein', 'ja']
          - kind: paragraph
            text: 'Das Ziel ist der angestrebte Beruf. Prüfungsnote, Schulleistungen, Fehltage, fehlende Inhalte und die Umstände des Ausscheidens gehören nicht zum vorgeschriebenen Inhalt.'
          - kind: paragraph
            text: 'Das qualifizierte Zeugnis gibt es nur **auf Verlangen**. Dafür genügt ein mündlicher Wunsch. Der Betrieb darf ihn nicht ablehnen, auch nicht bei schwachen Leistungen. Ein Gespräch über den Entwurf ist sinnvoll, aber keine Pflicht.'
      - title: 'Beschreiben, ohne zu bewerten'
        legalRefs: ['§ 16 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Im einfachen Zeugnis nennst du konkret, was Nina gelernt hat. Eine Liste der Abteilungen genügt nicht. Auch „sie hatte Gelegenheit“ belegt kein Können.'
          - kind: callout
            tone: example
            text: '„Sie lernte, Angebote zu kalkulieren“ beschreibt nur. „Sie kalkulierte schnell und sorgfältig“ bewertet schon und gehört ins qualifizierte Zeugnis.'
          - kind: callout
            tone: remember
            text: 'Das **einfache** Zeugnis gibt es immer. **Verhalten und Leistung** kommen nur auf Verlangen dazu.'

  - id: training-reference-wording
    title: 'Zeugnisse richtig formulieren'
    pages:
      - title: 'Wahr und wohlwollend'
        legalRefs: ['§ 16 Abs. 2 BBiG', '§ 3 Abs. 4 Nr. 3 AEVO']
        blocks:
          - kind: paragraph
            text: 'Du sitzt vor dem qualifizierten Zeugnis für Leon. Er war freundlich, aber fachlich nur Mittelmaß. Wie schreibst du das, ohne ihm zu schaden?'
          - kind: paragraph
            text: 'Nach der Rechtsprechung muss ein Zeugnis **wahr und wohlwollend** sein. Die Wahrheit bestimmt die Note. Du darfst nichts schönen, auch wenn das Urteil Bewerbungen erschwert. Eine Mindestnote gibt es nicht.'
          - kind: paragraph
            text: 'Das Wohlwollen bestimmt den Ton. Du nennst Stärken, zählst nicht jede Schwäche auf und führst keine Beispiele für Fehler an. Grundlage sind die Beurteilungen der **gesamten Ausbildung**, nicht die Prüfungsnote.'
      - title: 'Die Leistung in Worten'
        blocks:
          - kind: paragraph
            text: 'Zur **Leistung** gehören Lernbereitschaft, Können, Ausdauer, Belastbarkeit, Arbeitsweise und Erfolg. Was Leon bloß getan oder gelernt hat, steht davor in der Beschreibung. Die Gesamtnote steckt in der **Zufriedenheitsformel**:'
          - kind: table
            columns: ['Note', '„Er arbeitete …“']
            rows:
              - ['1', '**stets** zu unserer **vollsten** Zufriedenheit']
              - ['2', '**stets** zu unserer **vollen** Zufriedenheit']
              - [
                  '3',
                  'zu unserer **vollen** Zufriedenheit, oder: **stets** zu unserer Zufriedenheit',
                ]
              - ['4', 'zu unserer Zufriedenheit']
              - ['5', '**im Großen und Ganzen** zu unserer Zufriedenheit']
          - kind: callout
            tone: trap
            text: '„Er war bemüht“ oder „bestrebt“ klingt nett, ist aber das schlechteste Urteil: Der Erfolg blieb aus.'
      - title: 'Das Verhalten in Worten'
        blocks:
          - kind: paragraph
            text: '**Verhalten** meint den Umgang mit Vorgesetzten, Kollegen und Kunden. „Stets vorbildlich“ steht für sehr gut, „stets einwandfrei“ für gut. „Insgesamt einwandfrei“ wertet deutlich ab.'
          - kind: callout
            tone: example
            text: 'Du lobst Leons Umgang mit Vorgesetzten und Kunden und vergisst die Kollegen. Leser vermuten dann Streit im Team. Denn wo eine Gruppe fehlt, denken sie an Probleme mit ihr.'
      - title: 'Was draußen bleibt'
        legalRefs: ['§ 16 Abs. 2 BBiG', '§ 109 Abs. 2 GewO', '§ 10 Abs. 2 BBiG']
        blocks:
          - kind: list
            items:
              - 'einmalige Vorfälle und einzelne Abmahnungen'
              - 'gewöhnliche Krankheitszeiten'
              - 'Schulnoten und ein Amt in der JAV, außer auf Wunsch'
              - '**Geheimcodes**, also Sätze, die etwas anderes meinen, als sie sagen'
          - kind: paragraph
            text: '„Verständnis für die Arbeit“ deutet etwa auf wenig Leistung hin. „Einsatz für die Interessen der Kollegen“ meint Gewerkschaft oder Interessenvertretung.'
          - kind: paragraph
            text: 'Erlaubt sind dagegen echtes Lob, Bedauern über den Abschied und eine offene, zutreffende Bewertung. Auch die tatsächliche Dauer steht immer im Zeugnis.'
          - kind: callout
            tone: remember
            text: 'Schreibe **wahr, wohlwollend und klar**. Ins Zeugnis gehört, was für die ganze Ausbildung typisch war.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Auch der Satzbau sendet Signale. Gehäufte Passivsätze wie „wurde eingesetzt“ lassen auf wenig Eigeninitiative schließen. Aktive Sätze mit „stets“ und konkreten Stärken gelten als Lob ohne Hintersinn.'
glossary:
  - id: ausbildungszeugnis
    term: 'Ausbildungszeugnis'
    aliases: ['Betriebliches Zeugnis', 'Lehrzeugnis', 'Arbeitszeugnis', 'Zeugnis']
    definition: 'Dokument des Betriebs über die Ausbildung. Es ist bei jeder Beendigung unaufgefordert auszustellen, auch bei Abbruch oder Übernahme.'
    lesson: training-reference-duty-and-contents
    linked: false
  - id: einfaches-zeugnis
    term: 'Einfaches Zeugnis'
    aliases: ['Einfaches Ausbildungszeugnis']
    definition: 'Es nennt Art, Dauer und Ziel der Ausbildung sowie die erworbenen Fertigkeiten, Kenntnisse und Fähigkeiten, ohne zu bewerten.'
    lesson: training-reference-duty-and-contents
  - id: qualifiziertes-zeugnis
    term: 'Qualifiziertes Zeugnis'
    aliases: ['Qualifiziertes Ausbildungszeugnis']
    definition: 'Es enthält neben den Pflichtangaben auch eine Bewertung von Verhalten und Leistung. Auszubildende erhalten es auf Verlangen.'
    lesson: training-reference-duty-and-contents
  - id: wohlwollenspflicht
    term: 'Wohlwollenspflicht'
    aliases: ['Wahr und wohlwollend']
    definition: 'Grundsatz der Rechtsprechung: Ein Zeugnis darf den weiteren Berufsweg nicht unnötig erschweren. Die Grenze ist die Wahrheit.'
    lesson: training-reference-wording
  - id: zufriedenheitsformel
    term: 'Zufriedenheitsformel'
    aliases: ['Zeugnissprache']
    definition: 'Üblicher Satz für die Gesamtnote der Leistung im Zeugnis. Zusätze wie „stets“, „voll“ und „vollst“ heben die Note.'
    lesson: training-reference-wording
  - id: geheimcode
    term: 'Geheimcode'
    aliases: ['Zeugniscode', 'Verdeckte Botschaft']
    definition: 'Formulierung oder Merkmal im Zeugnis, das etwas anderes mitteilen soll, als der Wortlaut sagt. Das ist verboten.'
    lesson: training-reference-wording
keyFigures: []
