chapter: assessment
lessons:
  - id: assessment-record-and-results
    title: 'Berichtsheft und Zwischenstände'
    pages:
      - title: 'Das Tagebuch der Ausbildung'
        legalRefs: ['§ 13 Satz 2 Nr. 7 BBiG', '§ 43 Abs. 1 Nr. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Freitagmittag fragt dein Azubi Paul: „Muss das Berichtsheft wirklich sein?“ Ja. Im Gesetz heißt es Ausbildungsnachweis. Paul muss ihn vorlegen, um **zur Abschlussprüfung zugelassen** zu werden. Vergütung und Zeugnisse hängen nicht davon ab.'
          - kind: paragraph
            text: 'Hinein gehören Tätigkeiten im Betrieb, Unterweisungen und die Themen der Berufsschule. Stichworte genügen. Ob täglich oder wöchentlich geschrieben wird, lässt das Gesetz offen.'
          - kind: paragraph
            text: 'Der Nachweis zeigt, was Paul getan hat, aber nicht, wie gut er es kann. Er wird nicht benotet. Im Streit kann er belegen, dass der Betrieb Inhalte versäumt hat.'
      - title: 'Wer muss was tun?'
        legalRefs: ['§ 13 Satz 2 Nr. 7 BBiG', '§ 14 Abs. 2 BBiG', '§ 11 Abs. 1 Satz 2 Nr. 12 BBiG']
        blocks:
          - kind: table
            columns: ['Wer?', 'Pflicht']
            rows:
              - [
                  'Auszubildende',
                  'Den Nachweis **führen**: in jedem Alter und während der ganzen Ausbildung',
                ]
              - ['Betrieb', 'Zum Führen **anhalten**, also auch zum Nachtragen auffordern']
              - ['Betrieb', 'Die Einträge regelmäßig **durchsehen**']
              - [
                  'Betrieb',
                  'Gelegenheit zum Schreiben **am Arbeitsplatz** geben; eine Mindestdauer gibt es nicht',
                ]
              - ['Beide', 'Im Vertrag die Form festlegen: **schriftlich oder elektronisch**']
          - kind: callout
            tone: trap
            text: 'Abzeichnen ist üblich, doch das BBiG verlangt keine Unterschrift. Der Betrieb muss auch keine Lücken melden, keine Kopie aufbewahren und niemanden schriftlich belehren.'
      - title: 'Die Zwischenprüfung auswerten'
        legalRefs: ['§ 48 Abs. 1 BBiG', '§ 43 Abs. 1 Nr. 2 BBiG', '§ 8 Abs. 2 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die Zwischenprüfung der Kammer ermittelt etwa zur Halbzeit den Ausbildungsstand. Für die Zulassung zählt nur die **Teilnahme**. Sie muss nicht wiederholt werden und geht nicht in die Abschlussnote ein. Schneidet Paul schwach ab, gehst du so vor:'
          - kind: steps
            items:
              - label: 'Abgleichen'
                text: 'Kamen die schwachen Themen laut Ausbildungsnachweis schon vor?'
              - label: 'Ursachen klären'
                text: 'Sprich mit Paul: Fehlte Übung, Verständnis oder Ruhe?'
              - label: 'Nacharbeiten'
                text: 'Plane dafür Zeit im betrieblichen Ausbildungsplan ein.'
          - kind: callout
            tone: trap
            text: 'Den Ausbildungsrahmenplan kann der Betrieb nicht ändern. Eine Verlängerung der Ausbildung kann nur der Azubi beantragen.'
      - title: 'Gruppenwerte und Schulnoten'
        legalRefs: ['§ 38 BBiG', '§ 43 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Liegt deine ganze Gruppe bei einem Thema deutlich **unter dem Kammerschnitt**, prüfe deine Planung anhand des Ausbildungsrahmenplans. Der Abstand sagt mehr als die Punktzahl. Der Rahmenlehrplan gilt dagegen für die Schule.'
          - kind: paragraph
            text: 'Schulnoten und betriebliche Beurteilungen zählen weder für die reguläre Zulassung noch für das Prüfungsergebnis. Der wesentliche Schulstoff wird aber geprüft. Weichen Schule und Betrieb voneinander ab, können beide recht haben: Sie bewerten Verschiedenes.'
          - kind: callout
            tone: remember
            text: 'Der Azubi führt den Nachweis, du siehst ihn durch. Nachweis, Zwischenprüfung und Schulnoten zeigen dir früh, wo du nachsteuern musst.'
    advanced:
      legalRefs: ['§ 48 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Viele Berufe haben eine Abschlussprüfung in zwei Teilen, die gestreckte Abschlussprüfung. Dann entfällt die Zwischenprüfung. Anders als sie zählt **Teil 1** schon zum Endergebnis.'

  - id: assessment-learning-checks
    title: 'Lernerfolg kontrollieren'
    pages:
      - title: 'Sitzt es wirklich?'
        blocks:
          - kind: paragraph
            text: '„Alles verstanden“, sagt deine Auszubildende Nele nach der Unterweisung an der Kasse. Ob das stimmt, zeigt eine Lernerfolgskontrolle. Mit ihr stellst du den **Lernstand** fest und erkennst **Förderbedarf**. Du siehst auch, ob deine Anleitung gewirkt hat.'
          - kind: table
            columns: ['Lernziel', 'Passende Kontrolle']
            rows:
              - ['Wissen (kognitiv)', 'Schriftlicher Test oder Fachgespräch']
              - [
                  'Handgriffe (psychomotorisch)',
                  'Arbeitsprobe: eine typische Aufgabe selbst ausführen',
                ]
              - ['Haltung (affektiv)', 'Beobachtung über längere Zeit']
          - kind: paragraph
            text: 'Selbsteinschätzung und Ausbildungsnachweis ergänzen das Bild, beweisen aber kein Können. Die Ergebnisse deiner Kontrollen meldest du nicht der Kammer. Sie sind keine Vornote und ändern nichts an der Vergütung.'
      - title: 'Drei Gütekriterien'
        blocks:
          - kind: table
            columns: ['Kriterium', 'Bedeutung']
            rows:
              - ['**Objektivität**', 'Das Ergebnis hängt nicht von der prüfenden Person ab.']
              - ['**Reliabilität**', 'Zuverlässigkeit: Eine Wiederholung ergibt etwa dasselbe.']
              - [
                  '**Validität**',
                  'Gültigkeit: Gemessen wird, was gemessen werden soll, also das Lernziel.',
                ]
          - kind: paragraph
            text: 'Objektiver wird eine Kontrolle durch ein gemeinsames Punkteschema und gleiche Bedingungen, etwa keine Tipps der Aufsicht. Richtet sich jeder Prüfer nach den Vorkenntnissen oder dem Schnitt seiner Gruppe, bekommt dieselbe Leistung verschiedene Noten.'
          - kind: paragraph
            text: 'Anderes ist sinnvoll, macht den Test aber nicht objektiver. Praxisnahe Fragen dienen der Validität. Angekündigte Themen schaffen Transparenz: Nele weiß, was sie erwartet.'
          - kind: callout
            tone: example
            text: 'Ein Quiz über Kassentasten kann objektiv und reliabel sein. Für das Lernziel „Kunden abkassieren“ ist es trotzdem nicht valide.'
      - title: 'Offene und gebundene Aufgaben'
        blocks:
          - kind: paragraph
            text: 'Bei gebundenen Aufgaben sind die Antworten vorgegeben, etwa zum Ankreuzen. Bei offenen formuliert Nele selbst.'
          - kind: table
            columns: ['', 'Gebunden', 'Offen']
            rows:
              - ['Erstellen', 'Aufwendig', 'Schnell']
              - ['Korrektur', 'Schnell, nach Schlüssel', 'Braucht Zeit und Fachwissen']
              - ['Stoff je Test', 'Viel', 'Wenig']
              - ['Denkweg', 'Bleibt verborgen', 'Wird sichtbar']
              - ['Ausdruck, Fachsprache', 'Zählen kaum', 'Werden erfasst']
      - title: 'Womit vergleichst du?'
        blocks:
          - kind: paragraph
            text: 'Nele erreicht 70 Punkte. Ist das gut? Das hängt von der Bezugsnorm ab, also vom Vergleichsmaßstab.'
          - kind: list
            items:
              - '**Sachlich:** Du vergleichst mit einer festen Anforderung, etwa Lernziel oder Bestehensgrenze. So entstehen Noten.'
              - '**Sozial:** Du vergleichst mit der Gruppe.'
              - '**Individuell:** Du vergleichst mit Neles früheren Leistungen. Das macht Fortschritte sichtbar.'
      - title: 'Von Punkten zu Noten'
        blocks:
          - kind: paragraph
            text: 'Viele Betriebe nutzen den 100-Punkte-Schlüssel der Kammern.'
          - kind: table
            columns: ['Punkte', 'Note']
            rows:
              - ['**92** bis 100', 'sehr gut']
              - ['**81** bis 91', 'gut']
              - ['**67** bis 80', 'befriedigend']
              - ['**50** bis 66', 'ausreichend']
              - ['**30** bis 49', 'mangelhaft']
              - ['0 bis 29', 'ungenügend']
          - kind: callout
            tone: remember
            text: 'Wähle die Kontrolle nach dem Lernziel. Sie soll objektiv, reliabel und valide sein.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Für eine bewertete **Arbeitsprobe** gilt:'
        - kind: list
          items:
            - 'Alle bekommen eine gleich schwere Aufgabe, und zwar nur zu Inhalten, die vermittelt wurden.'
            - 'Die Kriterien sind vorher bekannt. Maßstab ist das Lernziel, nicht die beste Arbeit.'
            - 'Du notierst Fehler und gibst keine Tipps. Nur bei Gefahr oder drohendem größerem Schaden greifst du ein.'
        - kind: paragraph
          text: 'Eine Arbeitsprobe zeigt neben Handgriffen auch Wissen und Haltungen wie Sorgfalt. Ein Ankreuztest erfasst nur Wissen, ist aber objektiver auszuwerten. Bei der Arbeitsprobe überstrahlt leichter ein Eindruck die übrigen (Halo-Effekt).'
        - kind: callout
          tone: example
          text: 'So gewichtest du: Rechne jeden Teil auf 100 Punkte um, nimm ihn mit seinem Gewicht mal und addiere. Vorgehen: 6 von 10, Gewicht 40 Prozent, ergibt 24. Ergebnis: 16 von 20, Gewicht 60 Prozent, ergibt 48. Zusammen sind das 72 Punkte.'
        - kind: paragraph
          text: '**Formativ** heißt eine Kontrolle, die das weitere Lernen steuert. **Summativ** heißt sie, wenn sie einen Abschnitt mit einer Bewertung abschließt.'

  - id: assessment-appraisal
    title: 'Beurteilen und besprechen'
    pages:
      - title: 'Wozu und wann beurteilen?'
        blocks:
          - kind: paragraph
            text: 'Samira verlässt nach drei Monaten deine Abteilung und fragt: „Wie war ich?“ Eine Beurteilung beantwortet das. Sie soll fördern und nennt deshalb Stärken und Schwächen. Bewertet werden Leistung und Verhalten in der Ausbildung, nie das Privatleben.'
          - kind: paragraph
            text: 'Maßstab sind die **Lernziele des Abschnitts**, nicht andere Azubis oder Fachkräfte. Üblich ist eine Beurteilung vor dem Ende der Probezeit und am Ende jedes Einsatzes.'
      - title: 'Erst beobachten, dann bewerten'
        blocks:
          - kind: steps
            items:
              - label: 'Merkmale festlegen'
                text: 'Wähle und gewichte sie vorab, etwa Sorgfalt und Zusammenarbeit.'
              - label: 'Beobachten'
                text: 'Über den ganzen Zeitraum, in verschiedenen Situationen.'
              - label: 'Beschreiben'
                text: 'Notiere ohne Wertung, was du gesehen oder gehört hast.'
              - label: 'Bewerten'
                text: 'Stufe jedes Merkmal ein. Bilde danach das Gesamturteil.'
              - label: 'Besprechen'
                text: 'Jede Beurteilung wird besprochen, auch eine gute.'
          - kind: callout
            tone: example
            text: '„Samira prüfte zwölf Lieferscheine“ ist eine Beobachtung. Wörter wie „motiviert“, „vorbildlich“, „teamfähig“ oder „uninteressiert“ sind schon Deutungen und Wertungen.'
      - title: 'Frei oder mit Bogen?'
        blocks:
          - kind: table
            columns: ['', 'Freie Beurteilung', 'Gebundene Beurteilung']
            rows:
              - ['Form', 'Eigener Text', 'Bogen mit festen Merkmalen und Stufen']
              - ['Stärke', 'Wird dem Einzelfall gerecht', 'Vergleichbar, zeigt Entwicklungen']
              - ['Schwäche', 'Hängt vom Formulieren ab', 'Besonderes geht unter']
          - kind: paragraph
            text: 'Ein **Verhaltensanker** erklärt eine Stufe im Bogen durch eine beobachtbare Handlung: „Räumt den Arbeitsplatz unaufgefordert auf.“ Wertungen, innere Haltungen und Gruppenvergleiche taugen dafür nicht.'
      - title: 'Das Beurteilungsgespräch'
        blocks:
          - kind: steps
            items:
              - label: 'Einsteigen'
                text: 'Erkläre ungestört und freundlich Zweck und Ablauf.'
              - label: 'Stärken und Schwächen besprechen'
                text: 'Samira schätzt sich selbst ein. Du belegst deine Sicht mit Beispielen.'
              - label: 'Ursachen klären'
                text: 'Woran liegen die Schwächen?'
              - label: 'Ziele und Förderung vereinbaren'
                text: 'Was soll sich bis wann ändern?'
              - label: 'Abschließen'
                text: 'Fasse die Absprachen zusammen und mach Mut.'
          - kind: paragraph
            text: 'Vereinbart **wenige Ziele** zu konkretem Verhalten, der Rest wartet. Dazu gehören deine eigene Unterstützung mit Termin und ein festes Folgegespräch. Zielnoten und Drohungen helfen nicht.'
      - title: 'Die Rechte der Auszubildenden'
        legalRefs: ['§ 82 Abs. 2 BetrVG', '§ 83 Abs. 1 BetrVG', '§ 83 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Samira kann verlangen, dass die Beurteilung mit ihr besprochen wird. Sie darf ihre **gesamte Personalakte** einsehen, auch interne Vermerke, und eine Erklärung beifügen lassen. Zu Gespräch und Einsicht darf sie ein **Betriebsratsmitglied** mitnehmen. Auf eine beliebige Begleitung hat sie keinen Anspruch.'
          - kind: callout
            tone: remember
            text: 'Beobachten, beschreiben, bewerten, besprechen: Halte diese Reihenfolge ein und miss an den Lernzielen.'
    advanced:
      legalRefs: ['§ 16 BBiG', '§ 43 Abs. 1 BBiG', '§ 17 Abs. 1 BBiG', '§ 94 Abs. 2 BetrVG']
      blocks:
        - kind: paragraph
          text: '**Systematisch beobachten** heißt: Du planst Termine, statt zu warten, bis dir etwas auffällt. Wechsle Uhrzeit und Tätigkeit. Achte je Termin auf ein oder zwei Merkmale und notiere auch unauffällige Routine.'
        - kind: paragraph
          text: '**Vor dem Gespräch** bewertest du alle Merkmale und sammelst Beispiele, statt die Persönlichkeit zu deuten. Der Azubi schätzt sich auf einem leeren Bogen ein, ohne deine Werte zu kennen. Noten werden nicht ausgehandelt.'
        - kind: paragraph
          text: 'Das BBiG verlangt ein Zeugnis am Ende, aber **keine laufenden Beurteilungen**, auch nicht in der Probezeit. Der Betrieb darf trotzdem beurteilen, selbst gegen den Wunsch des Azubis. Allgemeinen Beurteilungsgrundsätzen muss der Betriebsrat zustimmen.'
        - kind: paragraph
          text: 'Eine **Regelbeurteilung** folgt einem festen Rhythmus. Eine **Anlassbeurteilung** hat einen besonderen Grund, etwa einen Antrag auf vorzeitige Prüfungszulassung. Die Bögen bleiben im Betrieb. Sie binden ihn nicht bei der Übernahme, und die Vergütung steigt unabhängig davon.'
        - kind: callout
          tone: trap
          text: 'Zahlen im Bogen wirken genauer, als sie sind. Jeder Beurteiler legt die Stufen etwas anders aus.'

  - id: assessment-rating-errors
    title: 'Beurteilungsfehler vermeiden'
    pages:
      - title: 'Wenn der Eindruck täuscht'
        blocks:
          - kind: paragraph
            text: 'Dein Azubi Leon grüßt jeden, lacht viel und ist immer gut gekleidet. Im Bogen kreuzt du überall „sehr gut“ an. Dann fragt eine Kollegin: „Hast du seine Abrechnungen mal angesehen?“ Hast du nicht.'
          - kind: paragraph
            text: 'Das ist der **Halo-Effekt**: Ein auffälliges Merkmal überstrahlt die anderen wie ein Heiligenschein. Das geht auch zum Nachteil, etwa wenn jemand mürrisch wirkt oder nachlässig gekleidet ist.'
          - kind: paragraph
            text: 'Solche Beurteilungsfehler passieren unbewusst und jedem. Entweder ist deine Wahrnehmung verzerrt, oder dein Maßstab ist verschoben.'
      - title: 'Verzerrte Wahrnehmung'
        blocks:
          - kind: paragraph
            text: 'Frag dich bei jedem Fall: Was tritt an die Stelle der beobachteten Leistung?'
          - kind: table
            columns: ['Fehler', 'Was das Urteil bestimmt']
            rows:
              - ['Primäreffekt', 'Der **erste Eindruck**. Späteres wird passend gedeutet.']
              - [
                  'Nikolaus-Effekt',
                  'Die **letzten Tage**, wie bei Kindern, die kurz vor Nikolaus brav werden',
                ]
              - ['Klebeeffekt', '**Frühere Noten**, die fortgeschrieben werden']
              - [
                  'Kontrastfehler',
                  'Der Vergleich mit einer **anderen Person**, etwa der Jahrgangsbesten',
                ]
              - ['Sympathiefehler', 'Ob du jemanden **magst** oder nicht']
              - [
                  'Projektionsfehler',
                  '**Eigene Eigenschaften**, die du in den anderen hineinsiehst',
                ]
              - ['Hierarchie-Effekt', 'Der **Rang**: Höhergestellte werden besser bewertet.']
      - title: 'Verschobener Maßstab'
        blocks:
          - kind: paragraph
            text: 'Diese Fehler treffen alle, die du beurteilst. Du nutzt dann nur einen Teil der Notenskala.'
          - kind: matrix
            items:
              - label: 'Mildefehler'
                text: 'Alle schneiden zu gut ab, etwa weil du niemanden enttäuschen willst.'
              - label: 'Strengefehler'
                text: 'Alle schneiden zu schlecht ab, weil du zu viel verlangst.'
              - label: 'Tendenz zur Mitte'
                text: 'Fast alle bekommen eine Drei, weil du klare Urteile scheust.'
              - label: 'Tendenz zu Extremen'
                text: 'Du kennst nur sehr gut oder sehr schlecht.'
          - kind: callout
            tone: trap
            text: 'Geschenkte Noten sind ein Mildefehler und kein Nikolaus-Effekt. Wer immer an der Drei „klebt“, zeigt die Tendenz zur Mitte.'
      - title: 'Was dagegen hilft'
        blocks:
          - kind: table
            columns: ['Gegen', 'Das hilft']
            rows:
              - ['Halo-Effekt', 'Jedes Merkmal getrennt bewerten und einzeln belegen']
              - [
                  'Primäreffekt, Nikolaus-Effekt',
                  'Über den ganzen Zeitraum laufend Gutes und Schlechtes notieren',
                ]
              - ['Klebeeffekt', 'Alte Bögen erst nach der eigenen Bewertung lesen']
              - ['Kontrast, Sympathie', 'An den Lernzielen messen und eine zweite Meinung einholen']
              - [
                  'Milde, Strenge, Mitte',
                  'Musterbeispiele für jede Note nutzen und Noten gegenlesen lassen',
                ]
          - kind: callout
            tone: remember
            text: 'Stütze jede Note auf Notizen aus dem ganzen Zeitraum. Bewerte Merkmal für Merkmal und miss an den Anforderungen.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Beurteilst du mehrere Azubis, bewerte erst **ein Merkmal bei allen** und dann das nächste. Wer Person für Person vorgeht oder mit dem Gesamturteil beginnt, fördert den Halo-Effekt. Der Blick auf den Notenschnitt deckt dagegen Milde oder Strenge auf.'
        - kind: paragraph
          text: 'Liegen zwei Beurteiler bei denselben Leistungen stets eine Note auseinander, fehlt **Objektivität**. Ein Kontrastfehler ist das nicht. Wer richtig liegt, bleibt offen. Mehr Fälle gleichen den Abstand nicht aus, gemeinsame Musterbeispiele können es. Auch eine gleiche Rangfolge beweist keine Validität: Beide könnten auf das Falsche achten.'
        - kind: paragraph
          text: 'Die Lehrbücher benennen die Fehler nicht ganz einheitlich. Manche nennen auch den Vergleich mit sich selbst Kontrastfehler und den Klebeeffekt Korrekturfehler.'
glossary:
  - id: ausbildungsnachweis
    term: 'Ausbildungsnachweis'
    aliases: ['Berichtsheft']
    definition: 'Laufende Aufzeichnung der Auszubildenden über Tätigkeiten, Unterweisungen und Schulthemen, schriftlich oder elektronisch. Der Betrieb sieht sie regelmäßig durch. Sie ist Voraussetzung für die Zulassung zur Abschlussprüfung.'
    lesson: assessment-record-and-results
  - id: lernerfolgskontrolle
    term: 'Lernerfolgskontrolle'
    aliases: ['Erfolgskontrolle', 'Lernzielkontrolle', 'Ausbildungserfolgskontrolle']
    definition: 'Überprüfung, ob ein Lernziel erreicht ist, etwa durch Test, Gespräch oder Arbeitsprobe. Sie zeigt Lernstand und Förderbedarf.'
    lesson: assessment-learning-checks
  - id: objektivitaet
    term: 'Objektivität'
    definition: 'Gütekriterium: Das Ergebnis einer Kontrolle hängt nicht davon ab, wer sie durchführt und auswertet.'
    lesson: assessment-learning-checks
  - id: reliabilitaet
    term: 'Reliabilität'
    aliases: ['reliabel']
    definition: 'Gütekriterium der Zuverlässigkeit: Bei gleichem Können liefert eine Wiederholung etwa dasselbe Ergebnis.'
    lesson: assessment-learning-checks
  - id: validitaet
    term: 'Validität'
    aliases: ['valide']
    definition: 'Gütekriterium der Gültigkeit: Eine Kontrolle misst wirklich das, was sie messen soll.'
    lesson: assessment-learning-checks
  - id: bezugsnorm
    term: 'Bezugsnorm'
    definition: 'Das, womit eine Leistung verglichen wird: eine feste Anforderung (sachlich), die Gruppe (sozial) oder frühere Leistungen derselben Person (individuell).'
    lesson: assessment-learning-checks
  - id: gebundene-aufgaben
    term: 'Gebundene Aufgaben'
    aliases: ['Programmierte Aufgaben', 'Multiple Choice']
    definition: 'Testfragen mit vorgegebenen Antworten zum Auswählen, Zuordnen oder Sortieren. Sie sind schnell auszuwerten, zeigen aber keinen Denkweg.'
    lesson: assessment-learning-checks
  - id: gebundene-beurteilung
    term: 'Gebundene Beurteilung'
    aliases: ['Beurteilungsbogen', 'Standardisierte Beurteilung']
    definition: 'Bewertung anhand fester Merkmale und Stufen. Sie ist besser vergleichbar als ein freier Text, erfasst aber Besonderheiten schlechter.'
    lesson: assessment-appraisal
  - id: verhaltensanker
    term: 'Verhaltensanker'
    definition: 'Beobachtbare Handlung, die als Beispiel eine Stufe der Bewertungsskala beschreibt.'
    lesson: assessment-appraisal
  - id: beurteilungsgespraech
    term: 'Beurteilungsgespräch'
    definition: 'Vertraulicher Austausch über Leistung und Verhalten in einem Abschnitt. Selbst- und Fremdeinschätzung werden verglichen, Ursachen geklärt und Ziele vereinbart.'
    lesson: assessment-appraisal
  - id: beurteilungsfehler
    term: 'Beurteilungsfehler'
    aliases: ['Wahrnehmungsfehler', 'Beobachtungsfehler']
    definition: 'Meist unbewusste Verzerrung eines Urteils, weil ein Eindruck täuscht oder der eigene Maßstab verschoben ist.'
    lesson: assessment-rating-errors
  - id: halo-effekt
    term: 'Halo-Effekt'
    aliases: ['Überstrahlungseffekt', 'Überstrahlungsfehler', 'Hofeffekt', 'Heiligenschein-Effekt']
    definition: 'Beurteilungsfehler: Ein auffälliges Merkmal färbt auf die Bewertung anderer Merkmale ab, zum Vorteil oder zum Nachteil.'
    lesson: assessment-rating-errors
  - id: primaereffekt
    term: 'Primäreffekt'
    aliases: ['Primacy-Effekt', 'Fehler des ersten Eindrucks']
    definition: 'Beurteilungsfehler: Der erste Eindruck legt das Urteil fest. Spätere Beobachtungen werden passend gedeutet.'
    lesson: assessment-rating-errors
  - id: nikolaus-effekt
    term: 'Nikolaus-Effekt'
    aliases: ['Recency-Effekt', 'Rezenzeffekt']
    definition: 'Beurteilungsfehler: Ereignisse kurz vor der Beurteilung zählen zu stark, weil sie am besten im Gedächtnis sind.'
    lesson: assessment-rating-errors
  - id: klebeeffekt
    term: 'Klebeeffekt'
    aliases: ['Kleber-Effekt', 'Korrekturfehler']
    definition: 'Beurteilungsfehler: Frühere Bewertungen werden fortgeschrieben, obwohl sich die Leistung verändert hat.'
    lesson: assessment-rating-errors
  - id: kontrastfehler
    term: 'Kontrastfehler'
    aliases: ['Kontrasteffekt']
    definition: 'Beurteilungsfehler: Jemand wird an einer anderen Person gemessen statt an den Anforderungen. Manche Lehrbücher meinen damit auch den Vergleich mit dem Beurteiler selbst.'
    lesson: assessment-rating-errors
  - id: sympathiefehler
    term: 'Sympathiefehler'
    aliases: ['Sympathieeffekt', 'Antipathiefehler']
    definition: 'Beurteilungsfehler: Wen man mag, den bewertet man zu gut, wen man nicht mag, zu schlecht.'
    lesson: assessment-rating-errors
  - id: projektionsfehler
    term: 'Projektionsfehler'
    definition: 'Beurteilungsfehler: Man sieht eigene Stärken oder Schwächen in die beurteilte Person hinein.'
    lesson: assessment-rating-errors
  - id: mildefehler
    term: 'Mildefehler'
    aliases: ['Tendenz zur Milde', 'Milde-Effekt', 'Nachsichtsfehler', 'Großzügigkeitsfehler']
    definition: 'Beurteilungsfehler: Alle werden besser bewertet, als es ihrer Leistung entspricht.'
    lesson: assessment-rating-errors
  - id: strengefehler
    term: 'Strengefehler'
    aliases: ['Tendenz zur Strenge', 'Strenge-Effekt', 'Härtefehler']
    definition: 'Beurteilungsfehler: Der Maßstab ist zu hoch, sodass alle zu schlecht abschneiden.'
    lesson: assessment-rating-errors
  - id: tendenz-zur-mitte
    term: 'Tendenz zur Mitte'
    aliases: ['Zentraltendenz', 'Fehler der zentralen Tendenz']
    definition: 'Beurteilungsfehler: Starke wie Schwache erhalten mittlere Noten, weil klare Urteile gemieden werden.'
    lesson: assessment-rating-errors
keyFigures: []
