chapter: learning-objectives
lessons:
  - id: learning-objectives-wording
    title: 'Lernziele formulieren'
    pages:
      - title: 'Was soll Mia danach können?'
        blocks:
          - kind: paragraph
            text: 'Morgen willst du Mia im Versand „das Verpacken zeigen“. Aber woran merkst du am Abend, ob es geklappt hat? Dafür brauchst du ein **Lernziel**. Es beschreibt, was Mia nach dem Lernen kann, und nicht, was du tust.'
          - kind: paragraph
            text: 'Kläre zuerst Ziel und Inhalt, also Wozu und Was. Diese Entscheidungen nennt man **Didaktik** im engeren Sinn. Danach folgt die **Methodik**, das Wie und Womit: Lehrmethode, Einstieg, Medien und wer mit wem arbeitet.'
      - title: 'Drei Ebenen, immer genauer'
        legalRefs: ['§ 5 Abs. 1 BBiG']
        blocks:
          - kind: steps
            items:
              - label: 'Richtlernziel'
                text: 'Ein ganzes Lerngebiet aus dem **Ausbildungsberufsbild**, verbindlich für jeden Betrieb: „Versand von Gütern“.'
              - label: 'Groblernziel'
                text: 'Eine Tätigkeit daraus, noch ohne Maßstab. Sie steht im **Ausbildungsrahmenplan**: „Sendungen versandfertig machen“.'
              - label: 'Feinlernziel'
                text: 'Das überprüfbare Ergebnis **einer Lerneinheit**: „Mia verpackt ohne Hilfe sechs Gläser so, dass keines wackelt.“'
          - kind: paragraph
            text: 'Feinlernziele samt Maßstab formulierst **du selbst**, passend zu jedem Auszubildenden. Die Kammer musst du nicht fragen. Der Rahmenlehrplan ist keine Quelle dafür: Er gilt für die Berufsschule.'
      - title: 'So wird ein Ziel überprüfbar'
        blocks:
          - kind: paragraph
            text: 'Ein Ziel messbar zu formulieren heißt **operationalisieren**. Dazu gehören drei Angaben.'
          - kind: table
            columns: ['Bestandteil', 'Frage und Beispiel']
            rows:
              - ['**Endverhalten**', 'Was tut Mia sichtbar? Sie verpackt sechs Gläser.']
              - ['**Bedingung**', 'Womit und woran? Ohne Hilfe, nach Packliste, mit Polsterpapier.']
              - [
                  '**Beurteilungsmaßstab**',
                  'Wie gut? Fehlerfrei in fünf Minuten, oder mit einer erlaubten Abweichung.',
                ]
          - kind: paragraph
            text: 'Lernmethode, Lernzeit, Lernvoraussetzungen und Zweck gehören nicht dazu. „Mia übt eine Stunde“ beschreibt den Weg und ist kein Ziel. Außerdem muss das Feinlernziel zu seinem Groblernziel passen.'
      - title: 'Auf das Verb kommt es an'
        blocks:
          - kind: paragraph
            text: 'In Mias Kopf kannst du nicht schauen. Wähle deshalb ein Verb, dessen Ergebnis du siehst oder hörst.'
          - kind: table
            columns: ['Beobachtbar', 'Nicht beobachtbar']
            rows:
              - ['nennen, aufzählen', 'wissen, kennen, sich einprägen']
              - ['erklären, begründen', 'verstehen, überblicken']
              - ['berechnen, skizzieren, messen', 'beherrschen']
          - kind: callout
            tone: trap
            text: 'Eine Zahl rettet kein schwaches Verb. Auch „Mia kennt drei Kartongrößen“ ist nicht operationalisiert.'
      - title: 'Ziele gemeinsam vereinbaren'
        blocks:
          - kind: paragraph
            text: 'Vereinbarst du mit Mia ein Ziel für die nächsten Wochen, hilft die **SMART-Regel** mit ihren fünf Kriterien:'
          - kind: list
            items:
              - '**Spezifisch**: Die Tätigkeit ist genau benannt.'
              - '**Messbar**: Der Erfolg lässt sich prüfen.'
              - '**Attraktiv** oder akzeptiert: Mia will das Ziel selbst.'
              - '**Realistisch**: Sie kann es schaffen.'
              - '**Terminiert**: Es steht fest, bis wann.'
          - kind: callout
            tone: remember
            text: 'Vom **Richtlernziel** über das **Groblernziel** zum **Feinlernziel**. Überprüfbar wird es durch Endverhalten, Bedingung und Maßstab.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Ein Maßstab braucht keine Zahl. „Ohne Kratzer“ oder „unbeschädigt“ ist eindeutig prüfbar. Umgekehrt ist nicht jede Zahl ein Maßstab: Die Größe des Kartons ist bloß eine Bedingung.'
        - kind: paragraph
          text: 'Das Lernziel legt die Erfolgskontrolle fest. Du verlangst dasselbe Verhalten unter denselben Bedingungen.'
        - kind: table
          columns: ['Ziel', 'Passende Kontrolle']
          rows:
            - ['Frei nennen', 'Ungebundene (offene) Aufgabe: Mia formuliert die Antwort selbst.']
            - [
                'Wiedererkennen',
                'Gebundene (programmierte) Aufgabe: Mia kreuzt an oder bringt Vorgegebenes in eine Reihenfolge.',
              ]
            - ['Ausführen', 'Arbeitsprobe oder Beobachtung am Arbeitsplatz']

  - id: learning-objectives-domains
    title: 'Die drei Lernbereiche'
    pages:
      - title: 'Er weiß es und tut es nicht'
        blocks:
          - kind: paragraph
            text: 'Jonas lernt Maler. Er kann dir genau erklären, warum man Kanten abklebt. Das Band zieht er schnurgerade. Doch sobald du den Raum verlässt, streicht er ohne Abkleben los.'
          - kind: paragraph
            text: 'Noch eine Erklärung hilft hier nicht, noch eine Übung auch nicht. Jonas fehlt weder Wissen noch Geschick, sondern die Einstellung. Deshalb unterscheidet man drei **Lernbereiche**.'
      - title: 'Kopf, Hand und Herz'
        blocks:
          - kind: table
            columns: ['Bereich', 'Worum geht es?']
            rows:
              - [
                  '**Kognitiv** (Kopf)',
                  'Wissen und Denken: nennen, beschreiben, berechnen, auswählen, begründen, entscheiden, entwickeln',
                ]
              - [
                  '**Psychomotorisch** (Hand)',
                  'Bewegung und Geschick: schneiden, zerlegen, ein Werkzeug führen, blind tippen',
                ]
              - [
                  '**Affektiv** (Herz)',
                  'Einstellung: bereit sein, Wert legen, ernst nehmen, akzeptieren, sich interessieren oder verantwortlich fühlen',
                ]
          - kind: callout
            tone: example
            text: 'Jonas berechnet den Farbbedarf: kognitiv. Er rollt die Wand streifenfrei: psychomotorisch. Er legt Wert auf eine saubere Baustelle: affektiv. Eine gute Lerneinheit spricht möglichst alle drei Bereiche an.'
      - title: 'Was muss er wirklich lernen?'
        blocks:
          - kind: paragraph
            text: 'Oft sind Kopf und Hand zugleich beteiligt. Frage dann: Woran würde ein Anfänger scheitern? Dort liegt der Schwerpunkt.'
          - kind: paragraph
            text: 'Jonas soll die passende Grundierung aus dem Regal nehmen. Greifen kann er längst, neu ist die Auswahl. Das Ziel ist also kognitiv. Das gilt immer, wenn der Handgriff leicht ist und das Wissen entscheidet, etwa beim Sortieren oder Ablesen.'
          - kind: callout
            tone: trap
            text: 'Wer einen Handgriff **beschreibt**, führt ihn noch nicht aus. Wer **begründet**, warum Sorgfalt wichtig ist, ist noch nicht sorgfältig. Beides ist kognitiv.'
      - title: 'Woran du den Erfolg erkennst'
        blocks:
          - kind: paragraph
            text: 'Wissen kannst du abfragen. Geschick siehst du, wenn Jonas etwas vorführt, etwa in einer Arbeitsprobe. Beides zeigt, was er kann, aber nicht, was er will. Auch Spaß an einer Übung beweist noch keine Haltung.'
          - kind: paragraph
            text: 'Einstellungen erkennst du am **Verhalten im Alltag**, über längere Zeit. Klebt Jonas auch unter Zeitdruck ab? Räumt er auf, ohne dass es jemand verlangt? Dann ist das affektive Ziel erreicht.'
          - kind: callout
            tone: remember
            text: '**Kognitiv** ist der Kopf, **psychomotorisch** die Hand, **affektiv** das Herz. Es zählt, was neu gelernt werden muss.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Ein größeres Ziel zerlegst du in **Teilziele**. Frage dazu rückwärts: Was muss Jonas schon können, damit die Aufgabe gelingt? Danach ordnest du jedes Teilziel seinem Lernbereich zu.'
        - kind: callout
          tone: example
          text: 'Jonas soll prüfen, ob eine Wand trocken genug ist. Er muss das Messgerät ansetzen (psychomotorisch), den Wert ablesen und den Grenzwert bestimmen (kognitiv). Ursachen zu erklären oder Abhilfe zu wählen, ist dafür nicht nötig. Das sind Folgeziele.'

  - id: learning-objectives-levels
    title: 'Die vier Lernzielstufen'
    pages:
      - title: 'Aufsagen ist noch nicht Können'
        blocks:
          - kind: paragraph
            text: 'Samira lernt im Schuhgeschäft. Die Pflegeregeln für Lederschuhe sagt sie fehlerfrei auf. Dann fragt eine Kundin, wie sie ihre Ledertasche pflegen soll. Samira schaut dich ratlos an.'
          - kind: paragraph
            text: 'Man kann denselben Stoff verschieden tief beherrschen. Die **Lernzielstufen** ordnen Ziele nach ihrem Anspruch. Eine solche Rangordnung heißt auch **Taxonomie**. Sie hilft dir, Samira weder zu unterfordern noch zu überfordern.'
      - title: 'Von unten nach oben'
        blocks:
          - kind: paragraph
            text: 'Lies die Pyramide von unten. Jede Stufe baut auf der darunter auf.'
          - kind: pyramid
            items:
              - label: 'Problemlösung'
                text: 'Für ein offenes Problem einen **neuen Weg** entwickeln, weil keine gelernte Regel ausreicht'
              - label: 'Transfer'
                text: 'Gelerntes auf einen **neuen, ähnlichen Fall** anwenden'
              - label: 'Reorganisation'
                text: 'Bekanntes **mit eigenen Worten** erklären, selbst gliedern oder anders darstellen'
              - label: 'Reproduktion'
                text: 'Gelerntes **unverändert wiedergeben**: nennen, aufsagen, nachzeichnen, wiederholen'
      - title: 'Ein Thema, vier Aufgaben'
        blocks:
          - kind: paragraph
            text: 'So führst du Samira bei der Lederpflege Stufe für Stufe nach oben:'
          - kind: table
            columns: ['Stufe', 'Deine Aufgabe für Samira']
            rows:
              - ['Reproduktion', '„Nenne die vier Pflegeschritte für Lederschuhe.“']
              - [
                  'Reorganisation',
                  '„Mach daraus ein eigenes Schaubild und erkläre es dem Praktikanten.“',
                ]
              - ['Transfer', '„Leite daraus ab, wie man eine Ledertasche pflegt.“']
              - [
                  'Problemlösung',
                  '„Viele Kunden reklamieren Flecken. Finde heraus, was wir dagegen tun können.“',
                ]
          - kind: paragraph
            text: 'Bisher stand Samira auf der untersten Stufe, die Kundin verlangte aber die dritte. Lass sie deshalb zuerst mit eigenen Worten erklären, was die Pflege im Leder bewirkt. Danach gelingt auch der Schritt zur Tasche.'
      - title: 'So bestimmst du die Stufe'
        blocks:
          - kind: paragraph
            text: 'Frage dich, was von Samira selbst kommt. Nichts? Dann ist es Reproduktion. Die Form? Reorganisation. Die Anwendung auf einen anderen Fall? Transfer. Der ganze Lösungsweg? Problemlösung.'
          - kind: callout
            tone: trap
            text: 'Ein anderer Ort, Zuhörer oder mehr Stoff heben die Stufe nicht. Und wer Wissen an andere weitergibt oder Werte in eine Tabelle „überträgt“, leistet keinen Transfer. Dafür braucht es einen neuen Anwendungsfall.'
          - kind: callout
            tone: remember
            text: '**Reproduktion, Reorganisation, Transfer, Problemlösung**: wiedergeben, selbst ordnen, übertragen, Neues entwickeln.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Der Psychologe Benjamin **Bloom** teilt kognitive Ziele feiner ein, in sechs Stufen. Die erste ist die niedrigste.'
        - kind: steps
          items:
            - label: 'Wissen'
              text: 'Fakten oder Kriterien aufzählen'
            - label: 'Verstehen'
              text: 'Mit eigenen Worten erklären oder zusammenfassen'
            - label: 'Anwenden'
              text: 'Ein gelerntes Verfahren ausführen, auch in eigener Verantwortung'
            - label: 'Analyse'
              text: 'Etwas zerlegen, Muster und Zusammenhänge herausarbeiten'
            - label: 'Synthese'
              text: 'Aus Teilen etwas Neues entwerfen'
            - label: 'Bewertung'
              text: 'Lösungen nach Kriterien beurteilen'

  - id: learning-objectives-competence
    title: 'Handlungskompetenz'
    pages:
      - title: 'Gute Noten reichen nicht'
        blocks:
          - kind: paragraph
            text: 'Tarek ist der beste Elektroniker seiner Klasse. Beim ersten eigenen Kundentermin fehlt ihm aber das halbe Werkzeug, und auf eine Nachfrage reagiert er patzig. Fachwissen macht also noch keine Fachkraft.'
          - kind: paragraph
            text: 'Am Ende der Ausbildung soll Tarek seine Arbeit **selbstständig planen, durchführen und kontrollieren**. Was braucht er dafür?'
      - title: 'Das Ziel laut Gesetz'
        legalRefs: ['§ 1 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Das BBiG nennt als Ziel die **berufliche Handlungsfähigkeit**. Außerdem muss die Ausbildung die nötige **Berufserfahrung** ermöglichen. Die Handlungsfähigkeit hat drei Teile:'
          - kind: list
            items:
              - '**Fertigkeiten** sind eingeübte Abläufe, etwa ein Kabel abisolieren.'
              - '**Kenntnisse** sind Wissen, etwa über Schutzklassen.'
              - '**Fähigkeiten** sind persönliche Voraussetzungen für viele Situationen, etwa logisches Denken oder Einfühlungsvermögen.'
      - title: 'Vier Kompetenzen'
        blocks:
          - kind: paragraph
            text: 'Die Pädagogik spricht von **Handlungskompetenz** und teilt sie meist in diese vier Bereiche:'
          - kind: matrix
            items:
              - label: 'Fachkompetenz'
                text: 'Wissen und Können des Berufs: Regeln, Preise, Programme, Arbeitstechniken'
              - label: 'Methodenkompetenz'
                text: 'Informationen beschaffen, planen, Prioritäten setzen, entscheiden, Probleme systematisch lösen, Lerntechniken nutzen'
              - label: 'Sozialkompetenz'
                text: 'Zuhören, sich in andere einfühlen, im Team arbeiten, Konflikte fair austragen'
              - label: 'Selbstkompetenz'
                text: 'Sich richtig einschätzen, eigene Werte klären, Rückschläge verkraften, Verantwortung übernehmen'
          - kind: paragraph
            text: 'Die Selbstkompetenz heißt auch **Individualkompetenz** oder Persönlichkeitskompetenz. Mitarbeiter zu führen oder Weisungen geben zu dürfen, ist kein eigener Bereich dieses Modells.'
      - title: 'Suche die Ursache'
        blocks:
          - kind: paragraph
            text: 'Ordne eine Beobachtung nach ihrer Ursache ein, nicht nach ihrer Folge. Tareks Kunde ist verärgert. Das fehlende Werkzeug geht auf schlechte Planung zurück, also auf die Methodenkompetenz. Die patzige Antwort betrifft die Sozialkompetenz. Eine falsche Auskunft wäre eine fachliche Lücke.'
          - kind: callout
            tone: trap
            text: 'Methodenkompetenz meint nicht die Arbeitstechniken des Berufs. Eine Lötmethode gehört zur Fachkompetenz. Auch deine wechselnden Lehrmethoden sind nicht gemeint.'
      - title: 'Was in jedem Beruf hilft'
        blocks:
          - kind: paragraph
            text: 'Fachwissen veraltet, und Fachnachweise gelten für bestimmte Tätigkeiten. **Schlüsselqualifikationen** sind dagegen **berufsübergreifend** und bleiben lange nützlich: Teamfähigkeit, Flexibilität, Konzentration, Lernbereitschaft. Mach die Probe: Könnte Tarek das auch als Koch oder Verkäufer brauchen?'
          - kind: callout
            tone: remember
            text: 'Ziel der Ausbildung ist die **berufliche Handlungsfähigkeit**. Dafür förderst du **Fach-, Methoden-, Sozial- und Selbstkompetenz** gemeinsam.'
    advanced:
      legalRefs: ['§ 1 Abs. 3 BBiG', '§ 1 Abs. 4 BBiG', '§ 14 Abs. 1 Nr. 1 BBiG', '§ 38 BBiG']
      blocks:
        - kind: paragraph
          text: 'Die vier Kompetenzen und die Allgemeinbildung stehen nicht im Ausbildungsziel des BBiG. Den beruflichen **Aufstieg** ordnet es der Fortbildung zu.'
        - kind: paragraph
          text: 'Der Betrieb muss für die ganze Handlungsfähigkeit sorgen, also auch für Kenntnisse. Eine Grundbildung genügt nicht: Die Abschlussprüfung stellt fest, ob die Handlungsfähigkeit erworben ist.'
glossary:
  - id: lernziel
    term: 'Lernziel'
    definition: 'Beschreibung dessen, was Auszubildende nach dem Lernen können sollen. Je nach Genauigkeit unterscheidet man Richt-, Grob- und Feinlernziele.'
    lesson: learning-objectives-wording
    linked: false
  - id: richtlernziel
    term: 'Richtlernziel'
    aliases: ['Richtziel']
    definition: 'Allgemeinste Ebene der Lernziele. Sie steckt ein ganzes Lerngebiet ab und ergibt sich aus dem Ausbildungsberufsbild.'
    lesson: learning-objectives-wording
  - id: groblernziel
    term: 'Groblernziel'
    aliases: ['Grobziel']
    definition: 'Mittlere Ebene der Lernziele: eine Tätigkeit aus dem Ausbildungsrahmenplan, noch ohne Bedingungen und Maßstab.'
    lesson: learning-objectives-wording
  - id: feinlernziel
    term: 'Feinlernziel'
    aliases: ['Feinziel']
    definition: 'Genaue, überprüfbare Beschreibung dessen, was Auszubildende nach einer einzelnen Lerneinheit können. Der Ausbilder formuliert sie selbst.'
    lesson: learning-objectives-wording
  - id: operationalisierung
    term: 'Operationalisierung'
    aliases: ['operationalisieren', 'operationalisiert']
    definition: 'Ein Lernziel überprüfbar formulieren: mit beobachtbarem Endverhalten, Bedingungen und Beurteilungsmaßstab.'
    lesson: learning-objectives-wording
  - id: smart-regel
    term: 'SMART-Regel'
    aliases: ['SMART-Formel', 'SMART-Ziele']
    definition: 'Merkhilfe für vereinbarte Ziele: spezifisch, messbar, attraktiv oder akzeptiert, realistisch und terminiert.'
    lesson: learning-objectives-wording
  - id: didaktik
    term: 'Didaktik'
    definition: 'Lehre vom Lehren und Lernen. Im engeren Sinn klärt sie Ziele und Inhalte, also das Wozu und das Was.'
    lesson: learning-objectives-wording
  - id: methodik
    term: 'Methodik'
    definition: 'Lehre vom Weg zum Lernziel: Wie und womit wird ein Inhalt vermittelt?'
    lesson: learning-objectives-wording
  - id: kognitiver-lernbereich
    term: 'Kognitiver Lernbereich'
    aliases: ['kognitiv', 'Kognitives Lernziel']
    definition: 'Alles, was mit Wissen und Denken zu tun hat, etwa nennen, erklären, berechnen und entscheiden. Merkwort: Kopf.'
    lesson: learning-objectives-domains
  - id: psychomotorischer-lernbereich
    term: 'Psychomotorischer Lernbereich'
    aliases: ['psychomotorisch', 'Psychomotorisches Lernziel']
    definition: 'Alles, was mit Bewegung und Geschick zu tun hat, etwa feilen, schneiden oder tippen. Merkwort: Hand.'
    lesson: learning-objectives-domains
  - id: affektiver-lernbereich
    term: 'Affektiver Lernbereich'
    aliases: ['affektiv', 'Affektives Lernziel']
    definition: 'Alles, was mit Einstellungen, Werten und Interessen zu tun hat, etwa Sorgfalt oder Hilfsbereitschaft. Merkwort: Herz.'
    lesson: learning-objectives-domains
  - id: lernzielstufen
    term: 'Lernzielstufen'
    aliases: ['Lernzieltaxonomie', 'Taxonomie', 'Lernzielniveau']
    definition: 'Rangordnung von Lernzielen nach ihrem Anspruch: Reproduktion, Reorganisation, Transfer und Problemlösung.'
    lesson: learning-objectives-levels
  - id: reproduktion
    term: 'Reproduktion'
    definition: 'Unterste Lernzielstufe: Gelerntes unverändert aus dem Gedächtnis wiedergeben.'
    lesson: learning-objectives-levels
  - id: reorganisation
    term: 'Reorganisation'
    definition: 'Zweite Lernzielstufe: bekannten Stoff mit eigenen Worten erklären, selbst gliedern oder anders darstellen.'
    lesson: learning-objectives-levels
  - id: berufliche-handlungsfaehigkeit
    term: 'Berufliche Handlungsfähigkeit'
    aliases: ['Handlungsfähigkeit']
    definition: 'Ziel der Ausbildung nach dem BBiG: die Fertigkeiten, Kenntnisse und Fähigkeiten, die qualifizierte Arbeit im Beruf verlangt.'
    lesson: learning-objectives-competence
  - id: handlungskompetenz
    term: 'Handlungskompetenz'
    aliases: ['Berufliche Handlungskompetenz']
    definition: 'Fähigkeit und Bereitschaft, berufliche Aufgaben selbstständig zu bewältigen. Sie verbindet Fach-, Methoden-, Sozial- und Selbstkompetenz.'
    lesson: learning-objectives-competence
  - id: fachkompetenz
    term: 'Fachkompetenz'
    definition: 'Das Wissen und Können des eigenen Berufs, einschließlich seiner Arbeitstechniken.'
    lesson: learning-objectives-competence
  - id: methodenkompetenz
    term: 'Methodenkompetenz'
    definition: 'Fähigkeit, planvoll an beliebige Aufgaben heranzugehen: Informationen beschaffen, planen, entscheiden und Probleme lösen.'
    lesson: learning-objectives-competence
  - id: sozialkompetenz
    term: 'Sozialkompetenz'
    aliases: ['Soziale Kompetenz']
    definition: 'Fähigkeit, mit anderen umzugehen: zuhören, sich einfühlen, zusammenarbeiten und Konflikte fair austragen.'
    lesson: learning-objectives-competence
  - id: selbstkompetenz
    term: 'Selbstkompetenz'
    aliases: ['Individualkompetenz', 'Persönlichkeitskompetenz', 'Personalkompetenz']
    definition: 'Fähigkeit, mit der eigenen Person umzugehen: sich einschätzen, sich motivieren, Rückschläge verkraften und Verantwortung übernehmen.'
    lesson: learning-objectives-competence
  - id: schluesselqualifikationen
    term: 'Schlüsselqualifikationen'
    aliases: ['Schlüsselkompetenzen', 'Soft Skills']
    definition: 'Berufsübergreifende Fähigkeiten, die kaum veralten, etwa Teamfähigkeit, Flexibilität und Lernbereitschaft.'
    lesson: learning-objectives-competence
