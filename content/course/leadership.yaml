chapter: leadership
lessons:
  - id: leadership-styles
    title: 'Führungsstile'
    pages:
      - title: 'Drei klassische Stile'
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildenden sollen einen Messestand vorbereiten. Gibst du alles vor? Plant ihr gemeinsam? Oder lässt du sie einfach machen? Deine Antwort zeigt deinen **Führungsstil**. Nach Kurt Lewin unterscheidet man drei Stile.'
          - kind: table
            columns: ['Stil', 'So führst du']
            rows:
              - [
                  '**Autoritär**',
                  'Du bestimmst Aufgaben, Teams und Schritte allein und kontrollierst eng.',
                ]
              - [
                  '**Kooperativ** (demokratisch)',
                  'Du beteiligst die Gruppe an Entscheidungen, machst Vorschläge und sprichst Mängel an.',
                ]
              - [
                  '**Laissez-faire** („machen lassen“)',
                  'Du wartest ab. Ziele, Kontrolle und Rückmeldung kommen von dir nicht.',
                ]
          - kind: callout
            tone: trap
            text: 'Freundlich heißt nicht kooperativ. Es zählt, **wer entscheidet**, und nicht der Ton.'
      - title: 'Was die Stile bewirken'
        blocks:
          - kind: table
            columns: ['Stil', 'Vorteil', 'Nachteil']
            rows:
              - [
                  'Autoritär',
                  'schnelle Entscheidung, klare Aufgaben',
                  'macht unselbstständig, bremst Ideen',
                ]
              - ['Kooperativ', 'fördert Mitdenken und Motivation', 'Absprachen kosten Zeit']
              - ['Laissez-faire', 'viel Freiraum', 'keine Orientierung, verfehlte Ziele']
          - kind: paragraph
            text: 'Ausbildung soll selbstständig machen. Deshalb ist der **kooperative Stil** meist die beste Grundlage. Du gibst die Leitung dabei nicht ab: Regeln und Kontrolle bleiben, und die Gesamtverantwortung trägst du.'
      - title: 'Situativ führen'
        blocks:
          - kind: paragraph
            text: 'Kein Stil passt immer. **Situativ** führst du, wenn du deinen Stil an **Person, Aufgabe und Lage** anpasst. Das Reifegradmodell von Hersey und Blanchard fragt dazu bei jeder Aufgabe: Was kann die Person, und was will oder wagt sie?'
          - kind: steps
            title: 'Vier Reifegrade, vier Stile'
            items:
              - label: 'Anweisen'
                text: 'Können und Zutrauen fehlen. Du gibst die Schritte vor und kontrollierst.'
              - label: 'Überzeugen'
                text: 'Der Wille ist da, das Können noch nicht. Du entscheidest, erklärst die Gründe und ermutigst.'
              - label: 'Beteiligen'
                text: 'Das Können ist da, Zutrauen oder Wille fehlen. Ihr entscheidet gemeinsam.'
              - label: 'Delegieren'
                text: 'Beides ist da. Du überträgst die Aufgabe mit Ziel und Termin und besprichst das Ergebnis.'
      - title: 'Ein Tag, mehrere Stile'
        blocks:
          - kind: callout
            tone: example
            text: 'Paul gestaltet sicher und gern Plakate. Diese Aufgabe delegierst du. Den Aufbau des Stands kennt er nicht, hier leitest du ihn an. Als er auf eine kippelnde Leiter steigen will, rufst du: „Stopp!“'
          - kind: paragraph
            text: 'Bei **akuter Gefahr** ist eine knappe, autoritäre Anweisung richtig. Erklärungen folgen danach. Situativ führst du aber den ganzen Tag, nicht erst im Notfall. Maßstab ist, was Paul braucht, und nicht, was er sich wünscht.'
          - kind: callout
            tone: remember
            text: 'Autoritär heißt allein entscheiden, kooperativ heißt beteiligen, laissez-faire heißt laufen lassen. Je mehr jemand **kann und will**, desto mehr Freiraum gibst du.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Im Reifegradmodell heißt Lenkung **Aufgabenorientierung**. Austausch und Rückhalt heißen **Beziehungsorientierung**. Du lernst hier die klassische Fassung. In einer späteren sind Anfänger erst begeistert und auf Stufe 2 ernüchtert. Die Folge der Stile bleibt gleich.'
        - kind: matrix
          columns: ['Wenig Lenkung', 'Viel Lenkung']
          rows: ['Viel Rückhalt', 'Wenig Rückhalt']
          items:
            - label: 'Beteiligen'
              text: 'Reifegrad 3'
            - label: 'Überzeugen'
              text: 'Reifegrad 2'
            - label: 'Delegieren'
              text: 'Reifegrad 4'
            - label: 'Anweisen'
              text: 'Reifegrad 1'
        - kind: paragraph
          text: '**Management by Delegation:** Du überträgst Aufgabe, Befugnis und Handlungsverantwortung. Für ihre Fehler stehen die Auszubildenden dir gegenüber ein. Du setzt Grenzen und Kriterien, nimmst Stichproben und prüfst das Ergebnis. Übertragene Entscheidungen nimmst du nicht zurück, und brauchbare Lösungen besserst du nicht nach.'
        - kind: paragraph
          text: '**Management by Objectives:** Ihr vereinbart ein messbares Ziel mit Termin. Den Weg wählen die Auszubildenden. Am Ende zählt das Ergebnis, nicht die Mühe oder der Vergleich mit anderen. Das Ziel wird nicht nachträglich an die Leistung angepasst.'

  - id: leadership-trainer-role
    title: 'Deine Rollen als Ausbilder'
    pages:
      - title: 'Ein Mensch, viele Rollen'
        blocks:
          - kind: paragraph
            text: 'Um acht erklärst du Paul ein Messgerät. Um zehn planst du seinen nächsten Einsatz, mittags erzählt er dir von seinen Sorgen. Jedes Mal wird etwas anderes von dir erwartet. Ein solches Bündel von Erwartungen heißt **Rolle**.'
          - kind: table
            columns: ['Rolle', 'Deine Aufgabe']
            rows:
              - ['Fachkraft', 'Wissen und Können vermitteln']
              - ['Organisator', 'Termine, Orte und Mittel planen']
              - ['Erzieher', 'Haltungen wie Pünktlichkeit und Rücksicht fördern']
              - ['Berater', 'bei Sorgen und Entscheidungen helfen']
              - ['Beurteiler', 'Leistung und Verhalten bewerten']
      - title: 'Begleiten statt vorsagen'
        blocks:
          - kind: paragraph
            text: 'Heute sollst du vor allem **Lernbegleiter** sein. Du trägst wenig vor und nimmst Paul nichts ab. Er findet den Lösungsweg selbst, denn später muss er das auch.'
          - kind: cycle
            title: 'Lernprozessbegleitung'
            items:
              - label: 'Bedarf klären'
                text: 'Was verlangt der Beruf, und was kann Paul schon?'
              - label: 'Aufgabe geben'
                text: 'Sie ist lösbar, obwohl ihm noch Wissen fehlt. Etappen oder eine Musterlösung gibst du nicht vor.'
              - label: 'Beobachten'
                text: 'Paul plant, arbeitet und prüft selbst. Du machst Notizen und nennst bei Fragen Quellen statt Lösungen.'
              - label: 'Auswerten'
                text: 'Ihr besprecht gemeinsam das Ergebnis und den Lernweg.'
      - title: 'Vorbild und Erzieher'
        legalRefs: ['§ 14 Abs. 1 Nr. 5 BBiG']
        blocks:
          - kind: paragraph
            text: '**Vorbild** bist du immer, auch ungewollt und auch für Erwachsene. Dein Verhalten wirkt stärker als jede Erklärung. Trägst du keine Schutzbrille, wird deine Regel unglaubwürdig, und Paul lässt seine auch liegen.'
          - kind: paragraph
            text: 'Das BBiG gibt dem Betrieb außerdem einen **Erziehungsauftrag**. Er muss Auszubildende **charakterlich fördern** und vor **sittlichen und körperlichen Gefahren** schützen, etwa vor Belästigung oder Unfällen.'
          - kind: callout
            tone: trap
            text: 'Der Auftrag gilt auch bei Volljährigen. Freizeit und Geld bleiben aber Privatsache, und Berichte an ihre Eltern gehören nicht dazu.'
      - title: 'Warum Paul auf dich hört'
        legalRefs: ['§ 13 Satz 2 Nr. 3 BBiG', '§ 13 Satz 2 Nr. 4 BBiG', '§ 14 Abs. 3 BBiG']
        blocks:
          - kind: table
            columns: ['Autorität', 'Sie beruht auf']
            rows:
              - ['Amtsautorität', 'der Funktion, die dir der Betrieb gibt']
              - ['Fachautorität', 'deinem Wissen und Können']
              - ['Persönliche Autorität', 'Glaubwürdigkeit, etwa wenn du Irrtümer zugibst']
          - kind: paragraph
            text: 'Paul muss im Rahmen der Ausbildung den **Weisungen** aller Weisungsberechtigten folgen. Eine Ausbilderprüfung brauchen diese nicht. Die Ordnung des Betriebs bindet ihn schon per Gesetz.'
          - kind: paragraph
            text: 'Jede Aufgabe muss aber dem **Ausbildungszweck** dienen. Den eigenen Platz zu säubern gehört dazu. Ausbildungsfremde Arbeit bleibt verboten, selbst wenn Volljährige zustimmen.'
          - kind: callout
            tone: remember
            text: 'Als Lernbegleiter lässt du Lösungen selbst finden. Als Vorbild wirkst du durch das, was du **tust**.'
    advanced:
      legalRefs: ['§ 29 BBiG']
      blocks:
        - kind: paragraph
          text: 'Beim **Intrarollenkonflikt** widersprechen sich Erwartungen an **eine** deiner Rollen: Die Chefin will einen strengen Ausbilder, Paul einen nachsichtigen. Beide Erwartungen können auch von derselben Person kommen.'
        - kind: paragraph
          text: 'Beim **Interrollenkonflikt** konkurrieren **zwei** deiner Rollen, etwa Ausbilder und Projektleiter oder Ausbilder und Elternteil. Ein Streit zwischen anderen oder ein Zweifel am eigenen Wissen ist kein Rollenkonflikt.'
        - kind: callout
          tone: trap
          text: 'Die **persönliche Eignung** nach dem BBiG setzt keine Form der Autorität voraus. Sie liegt vor, solange kein Ausschlussgrund besteht, etwa ein Verbot, Jugendliche zu beschäftigen.'
glossary:
  - id: fuehrungsstil
    term: 'Führungsstil'
    definition: 'Die Art, wie jemand andere leitet und an Entscheidungen beteiligt. Nach Kurt Lewin gibt es drei Formen: autoritär, kooperativ und laissez-faire.'
    lesson: leadership-styles
    linked: false
  - id: autoritaerer-fuehrungsstil
    term: 'Autoritärer Führungsstil'
    aliases: ['autoritär', 'autokratischer Führungsstil']
    definition: 'Die Führungskraft entscheidet allein und kontrolliert eng. Das geht schnell, hält Auszubildende aber unselbstständig.'
    lesson: leadership-styles
  - id: kooperativer-fuehrungsstil
    term: 'Kooperativer Führungsstil'
    aliases: ['demokratischer Führungsstil', 'partnerschaftlicher Führungsstil']
    definition: 'Die Führungskraft beteiligt die Auszubildenden an Entscheidungen und behält die Leitung. Das fördert Selbstständigkeit und Motivation, kostet aber Zeit.'
    lesson: leadership-styles
  - id: laissez-faire
    term: 'Laissez-faire'
    aliases: ['Laisser-faire', 'Laissez-faire-Stil']
    definition: 'Führungsstil des Laufenlassens: Die Führungskraft setzt keine Ziele, kontrolliert nicht und gibt keine Rückmeldung.'
    lesson: leadership-styles
  - id: situatives-fuehren
    term: 'Situatives Führen'
    aliases: ['situativer Führungsstil', 'Reifegradmodell']
    definition: 'Der Stil richtet sich nach Person, Aufgabe und Lage. Mit wachsendem Können und Wollen folgen Anweisen, Überzeugen, Beteiligen und Delegieren aufeinander.'
    lesson: leadership-styles
  - id: management-by-objectives
    term: 'Management by Objectives'
    aliases: ['Führen mit Zielen', 'MbO']
    definition: 'Führungstechnik, bei der ein messbares Ziel vereinbart wird. Den Weg wählen die Auszubildenden, am Ende werden Soll und Ist verglichen.'
    lesson: leadership-styles
  - id: lernbegleiter
    term: 'Lernbegleiter'
    aliases: ['Lernprozessbegleiter', 'Lernprozessbegleitung', 'Lernbegleitung', 'Lerncoach']
    definition: 'Rolle von Ausbildern, die passende Aufgaben stellen, beobachten, beraten und gemeinsam auswerten. Den Lösungsweg finden die Auszubildenden selbst.'
    lesson: leadership-trainer-role
  - id: erziehungsauftrag
    term: 'Erziehungsauftrag'
    aliases: ['charakterliche Förderung', 'Erziehungspflicht']
    definition: 'Ausbildende müssen Auszubildende charakterlich fördern, etwa in Zuverlässigkeit und Verantwortung. Das gilt auch bei Volljährigen. Das BBiG verbindet damit den Schutz vor sittlichen und körperlichen Gefahren.'
    lesson: leadership-trainer-role
  - id: autoritaet
    term: 'Autorität'
    aliases: ['Amtsautorität', 'Fachautorität', 'persönliche Autorität']
    definition: 'Ansehen und Einfluss einer Person. Grundlage ist ihre Funktion im Betrieb, ihr Fachkönnen oder ihre Glaubwürdigkeit.'
    lesson: leadership-trainer-role
  - id: intrarollenkonflikt
    term: 'Intrarollenkonflikt'
    definition: 'Widersprüchliche Erwartungen an ein und dieselbe Rolle, etwa wenn ein Ausbilder zugleich streng und nachsichtig sein soll.'
    lesson: leadership-trainer-role
  - id: interrollenkonflikt
    term: 'Interrollenkonflikt'
    definition: 'Widerspruch zwischen zwei Rollen derselben Person, etwa als Ausbilderin und als Abteilungsleiterin.'
    lesson: leadership-trainer-role
