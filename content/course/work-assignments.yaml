chapter: work-assignments
lessons:
  - id: work-assignments-design
    title: 'Aus Arbeit wird Lernen'
    pages:
      - title: 'Erledigt ist nicht gelernt'
        blocks:
          - kind: paragraph
            text: 'Ein Café bestellt in deiner Konditorei eine Jubiläumstorte. Du könntest Nele jeden Griff ansagen oder sie zusehen lassen. Die Torte würde fertig, aber Nele lernte wenig.'
          - kind: paragraph
            text: 'Beim **Arbeitsauftrag** zählt das Ergebnis, beim **Lernauftrag** der Zuwachs an Kompetenz. Eine **Lern- und Arbeitsaufgabe** verbindet beides: Der Auftrag bleibt echt, doch Nele erarbeitet sich das Vorgehen selbst und wertet es aus. Eine Note leistet das nicht.'
      - title: 'Die passende Aufgabe finden'
        legalRefs: ['§ 3 Abs. 3 Nr. 3 AEVO', '§ 14 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Die AEVO nennt zwei Quellen: den **betrieblichen Ausbildungsplan** und die **berufstypischen Arbeits- und Geschäftsprozesse**, also eure Abläufe. Wähle **exemplarisch** aus: einen typischen Fall, der für viele ähnliche steht. An einer Torte lernt Nele, was für viele gilt.'
          - kind: callout
            tone: trap
            text: 'Der Rahmenlehrplan ist keine dieser Quellen, denn er gilt für die Berufsschule. Auch Neles spätere Stelle zählt nicht: Du bildest für den ganzen Beruf aus.'
          - kind: paragraph
            text: 'Das BBiG zieht zwei Grenzen. Jede Aufgabe muss dem **Ausbildungszweck** dienen und zu den **körperlichen Kräften** passen. Sie muss nicht selbst im Plan stehen und darf neues Wissen verlangen.'
      - title: 'Ganze Aufgaben statt Häppchen'
        blocks:
          - kind: paragraph
            text: '**Handlungsorientiert** bildest du aus, wenn Nele selbst **plant, durchführt und kontrolliert**. Viel Handarbeit, Nachahmen oder das Ausführen von Anweisungen genügt dafür nicht.'
          - kind: paragraph
            text: '**Geschäftsprozessorientiert** heißt: Nele verfolgt einen Vorgang von der Bestellung bis zur Zahlung oder untersucht die Übergaben zwischen Abteilungen. Unverbundene Einzeltätigkeiten sind dagegen **funktionsorientiert**, selbst wenn sie dabei jede Abteilung sieht. Auch ein Organigramm zeigt keinen Ablauf.'
      - title: 'So läuft der Auftrag ab'
        legalRefs: ['§ 145 BGB']
        blocks:
          - kind: steps
            items:
              - label: 'Auftrag stellen'
                text: 'Du nennst Situation, **Lernziele, Termin und Beurteilungsmaßstäbe**. Einen Arbeitsplan, eine Zergliederung in einzelne Handgriffe oder eine Musterlösung gibst du nicht vor.'
              - label: 'Planen lassen'
                text: 'Nele informiert sich, schreibt ihren Arbeitsplan und prüft ihn selbst.'
              - label: 'Freigeben'
                text: 'Du prüfst **nach ihrer Selbstkontrolle** und **vor dem ersten unumkehrbaren Schritt**. Das kann der Versand eines Angebots sein, denn es bindet den Betrieb.'
              - label: 'Arbeiten lassen'
                text: 'Nele führt aus und kontrolliert ihr Ergebnis.'
              - label: 'Zeitnah auswerten'
                text: 'Nele schätzt sich **zuerst selbst** ein. Dann besprecht ihr Ergebnis, Vorgehen und Fehler.'
          - kind: callout
            tone: remember
            text: 'Du bestimmst **Ziel und Rahmen**. Den **Weg** finden die Auszubildenden selbst.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Für Anfänger verkleinerst du den **Umfang** oder die **Auswahl**: ein Törtchen, zwei mögliche Cremes. Planung und Selbstkontrolle nimmst du ihnen nicht ab. Sonst ist der Auftrag nicht mehr handlungsorientiert.'
        - kind: paragraph
          text: '**Scaffolding** heißt Gerüstbau. Die Aufgabe liegt etwas über dem, was Nele allein schafft. Eine Hilfe, etwa ein Schema, macht sie lösbar. Mit jedem Erfolg baust du die Hilfe ab. Den schweren Teil übernimmt kein anderer.'
        - kind: steps
          title: 'Die vier Phasen eines Kundenauftrags'
          items:
            - label: 'Analyse'
              text: 'Wünsche erfragen, Bedingungen vor Ort aufnehmen'
            - label: 'Planung'
              text: 'Lösung wählen, Material ermitteln, Schritte und Termine festlegen'
            - label: 'Durchführung'
              text: 'Ausführen, prüfen und übergeben'
            - label: 'Auswertung'
              text: 'Aufwand und Ergebnis mit dem Plan vergleichen'

  - id: work-assignments-learning-forms
    title: 'Lernformen im Betrieb'
    pages:
      - title: 'Ernstfall oder Schonraum?'
        blocks:
          - kind: paragraph
            text: 'Vier Auszubildende kommen neu in deine Fahrradfertigung. Sollen sie gleich an Kundenrädern arbeiten oder erst an einem alten Rahmen üben?'
          - kind: paragraph
            text: 'Echte Aufträge haben **Ernstcharakter**: Die vier erleben die betrieblichen Abläufe und tragen Verantwortung. Das motiviert. Im **Schonraum**, etwa am Übungsstück, bleiben Fehler dagegen ohne Folgen. Dort können sie ohne Zeitdruck beliebig oft üben. Eine gute Ausbildung nutzt beides.'
      - title: 'Erkundung und Lerninsel'
        blocks:
          - kind: paragraph
            text: 'Bei einer **Erkundung** beschaffen Auszubildende selbst Informationen vor Ort, etwa in der Lackiererei. Das Thema ist begrenzt. Vorher steht fest, worauf sie achten und wen sie befragen. Danach stellen sie ihre Ergebnisse selbst vor. Sie werden nicht herumgeführt und üben keine Handgriffe.'
          - kind: paragraph
            text: 'Eine **Lerninsel** ist ein Lernplatz **mitten in der Abteilung**. Ein Team bearbeitet dort **echte Aufträge** und verteilt die Arbeit selbst. Eine Fachkraft begleitet es. Das Team bekommt mehr Zeit, muss aber dieselbe Qualität liefern. Eine eigene Firma mit Buchhaltung führt es nicht.'
      - title: 'Wer arbeitet mit wem?'
        blocks:
          - kind: paragraph
            text: 'Das legt die **Sozialform** fest. Es gibt vier:'
          - kind: table
            columns: ['Sozialform', 'Stärke']
            rows:
              - ['**Einzelarbeit**', 'Eigenes Tempo, der Lernstand wird sichtbar']
              - ['**Partnerarbeit**', 'Zu zweit kommen auch Stille zu Wort']
              - ['**Gruppenarbeit**', 'Große Aufgaben teilen, Zusammenarbeit üben']
              - [
                  '**Plenum** (oft: Frontalunterricht)',
                  'Alle gemeinsam mit dir: informieren und Ergebnisse sichern',
                ]
          - kind: callout
            tone: trap
            text: 'Methoden wie Projekt oder Erkundung sind keine Sozialformen. Auch neue Gesprächsregeln, Medien oder ein anderer Führungsstil ändern die Sozialform nicht.'
      - title: 'Aufgaben wachsen lassen'
        blocks:
          - kind: paragraph
            text: 'Ole montiert seit Wochen Bremsen und langweilt sich. Du hast drei Möglichkeiten:'
          - kind: table
            columns: ['Begriff', 'Was ändert sich?']
            rows:
              - [
                  '**Job-Enlargement**',
                  'Mehr Tätigkeiten auf gleichem Niveau: Ole montiert auch Lampen.',
                ]
              - [
                  '**Job-Enrichment**',
                  'Mehr Planung, Entscheidung und Kontrolle: Ole übernimmt die Endprüfung.',
                ]
              - [
                  '**Job-Rotation**',
                  'Planmäßiger Wechsel: Ole tauscht regelmäßig den Arbeitsplatz.',
                ]
          - kind: paragraph
            text: 'Ähnlich klingen Job-Shadowing (eine Fachkraft beobachtend begleiten) und Job-Sharing (sich eine Stelle teilen).'
          - kind: callout
            tone: remember
            text: '**Enlargement** macht die Arbeit breiter, **Enrichment** anspruchsvoller, **Rotation** wechselt den Platz. Die **Sozialform** sagt, wer mit wem lernt.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Auch Methoden lassen sich nach Schonraum und Ernstfall sortieren. Die meisten lernst du in den nächsten Kapiteln genauer kennen.'
        - kind: table
          columns: ['Methode', 'Gelernt wird …', 'Art']
          rows:
            - ['Lehrgang', 'Schritt für Schritt an Übungsstücken', 'Schonraum']
            - ['Fallmethode', 'an einem aufbereiteten Fall', 'Schonraum']
            - ['Planspiel', 'in einem simulierten Betrieb', 'Schonraum']
            - ['Lerninsel', 'im Team an echten Aufträgen', 'Ernstfall']
            - ['Juniorfirma', 'mit echten Waren und echtem Geld', 'Ernstfall']
            - ['Beistellmethode', 'im Tagesgeschäft einer Fachkraft', 'Ernstfall']

  - id: work-assignments-sustainability
    title: 'Nachhaltig ausbilden'
    pages:
      - title: 'Der volle Abfalleimer'
        blocks:
          - kind: paragraph
            text: 'Nach dem Frühstück im Hotel kippt Luis drei Platten Aufschnitt in den Müll. „Machen wir doch jeden Tag so“, sagt er. Dabei war er erst letzte Woche beim Umwelttag eures Hauses.'
          - kind: paragraph
            text: '**Nachhaltig** handelt, wer so arbeitet, dass auch andere Menschen und spätere Generationen gut leben können. Luis kennt das Wort. Mit seiner eigenen Arbeit hat er es noch nicht verbunden.'
      - title: 'Drei Dimensionen'
        blocks:
          - kind: paragraph
            text: 'Nachhaltigkeit hat drei Seiten. Man nennt sie Dimensionen oder Säulen.'
          - kind: table
            columns: ['Dimension', 'Beispiele']
            rows:
              - [
                  '**Ökologisch** (Umwelt)',
                  'Energie und Material sparen, Abfall, Schadstoffe und Treibhausgase vermeiden, Wertstoffe trennen und recyceln',
                ]
              - [
                  '**Ökonomisch** (Wirtschaft)',
                  'Preise, Arbeitszeit, laufende Kosten und Restwert beachten, dauerhaft die Kosten decken',
                ]
              - [
                  '**Sozial** (Menschen)',
                  'Faire Löhne und Arbeitsbedingungen, Gesundheit, Barrierefreiheit',
                ]
          - kind: paragraph
            text: 'Manches dient zwei Seiten: Langlebige Geräte mit Ersatzteilen sparen Rohstoffe und Geld. Manchmal widersprechen sich die Ziele, etwa wenn fair gehandelter Kaffee mehr kostet. Dann soll Luis abwägen und seine Wahl begründen.'
      - title: 'Im Auftrag statt nebenher'
        blocks:
          - kind: paragraph
            text: 'Vermittle Nachhaltigkeit **integrativ**. Das heißt: zusammen mit den Fachinhalten, in den gewöhnlichen Aufträgen und während der ganzen Ausbildung.'
          - kind: callout
            tone: example
            text: 'Luis wiegt eine Woche lang die Reste vom Buffet und rechnet ihren Wert aus. Dann plant er kleinere Platten, die er öfter nachfüllt. So lernt er Mengenplanung, Kostenbewusstsein und Umweltschutz an einer einzigen Aufgabe.'
          - kind: paragraph
            text: 'Solche Aufträge findest du in jedem Beruf. Stelle zu einer gewöhnlichen Arbeit drei Fragen: Was verbraucht sie? Was kostet sie auf Dauer? Welche Menschen sind betroffen?'
      - title: 'Der Alltag entscheidet'
        blocks:
          - kind: paragraph
            text: 'Luis achtet darauf, was du selbst tust. Wirfst du volle Platten weg, nützt der beste Auftrag nichts. Sei also Vorbild und setze seine guten Vorschläge auch um.'
          - kind: callout
            tone: trap
            text: 'Aktionswochen, Zusatzkurse, berufsfremde Umweltprojekte oder ein Block am Ausbildungsende können nützen. Integrativ sind sie nicht, denn sie stehen neben der Facharbeit.'
          - kind: callout
            tone: remember
            text: 'Nachhaltigkeit ist **ökologisch, ökonomisch und sozial**. Gelernt wird sie in den täglichen Aufträgen.'
    advanced:
      legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 12 Abs. 2 Nr. 4 BBiG', '§ 23 Abs. 1 JArbSchG']
      blocks:
        - kind: paragraph
          text: 'Für Verbesserungen wie die von Luis gibt es einen festen Ablauf, den **PDCA-Zyklus**.'
        - kind: cycle
          items:
            - label: 'Plan'
              text: 'Den Ist-Zustand und die Ursachen untersuchen, Ziel und Maßnahme festlegen'
            - label: 'Do'
              text: 'Die Maßnahme im Kleinen erproben'
            - label: 'Check'
              text: 'Die Wirkung mit dem Ziel vergleichen'
            - label: 'Act'
              text: 'Bewährtes als Standard festschreiben oder nachbessern'
        - kind: paragraph
          text: '**Kostenbewusstsein** darfst du einfordern: Fehlerkosten ausrechnen lassen, Material abzählen, Mehrbedarf begründen lassen. Auch eine Prämie für Sparideen ist erlaubt. Es gibt aber Grenzen:'
        - kind: list
          items:
            - 'Werkstoffe für die Ausbildung sind **kostenlos**, auch wenn die Eltern zahlen würden.'
            - 'Eine vereinbarte **Pauschale** für Schäden oder Verluste ist nichtig.'
            - 'Jugendliche dürfen nicht so arbeiten, dass höheres **Tempo** mehr Geld bringt.'
            - 'Ihr Arbeitstempo darfst du Jugendlichen höchstens gelegentlich vorgeben.'
glossary:
  - id: lern-und-arbeitsaufgabe
    term: 'Lern- und Arbeitsaufgabe'
    aliases: ['Lern- und Arbeitsauftrag']
    definition: 'Echter betrieblicher Auftrag, der zum Lernen aufbereitet ist: Auszubildende erarbeiten das Vorgehen selbst und werten es danach aus.'
    lesson: work-assignments-design
  - id: lernauftrag
    term: 'Lernauftrag'
    aliases: ['Lernaufgabe']
    definition: 'Aufgabe, bei der der Zuwachs an Kompetenz im Vordergrund steht. Ziel, Termin und Maßstäbe sind vorgegeben, der Weg bleibt offen.'
    lesson: work-assignments-design
  - id: handlungsorientierung
    term: 'Handlungsorientierung'
    aliases: ['handlungsorientiert']
    definition: 'Grundsatz, nach dem Auszubildende berufliche Aufgaben selbst planen, durchführen und kontrollieren.'
    lesson: work-assignments-design
  - id: scaffolding
    term: 'Scaffolding'
    aliases: ['Lerngerüst']
    definition: 'Hilfen auf Zeit, die eine etwas zu schwere Aufgabe lösbar machen und mit wachsendem Können abgebaut werden.'
    lesson: work-assignments-design
  - id: sozialform
    term: 'Sozialform'
    definition: 'Sie legt fest, wer mit wem lernt: Einzelarbeit, Partnerarbeit, Gruppenarbeit oder Plenum.'
    lesson: work-assignments-learning-forms
  - id: erkundung
    term: 'Erkundung'
    aliases: ['Erkundungsauftrag', 'Betriebserkundung']
    definition: 'Methode, bei der Auszubildende mit vorbereiteten Fragen selbst vor Ort Informationen beschaffen und die Ergebnisse vorstellen.'
    lesson: work-assignments-learning-forms
  - id: lerninsel
    term: 'Lerninsel'
    definition: 'Lernplatz mitten im Arbeitsbereich, an dem ein Team von Auszubildenden echte Aufträge selbstständig bearbeitet, begleitet von einer Fachkraft.'
    lesson: work-assignments-learning-forms
  - id: job-enlargement
    term: 'Job-Enlargement'
    aliases: ['Aufgabenerweiterung']
    definition: 'Zu einer Aufgabe kommen weitere Tätigkeiten auf demselben Niveau hinzu.'
    lesson: work-assignments-learning-forms
  - id: job-enrichment
    term: 'Job-Enrichment'
    aliases: ['Aufgabenbereicherung']
    definition: 'Eine Aufgabe wird anspruchsvoller, weil Planung, Entscheidung oder Kontrolle hinzukommen.'
    lesson: work-assignments-learning-forms
  - id: job-rotation
    term: 'Job-Rotation'
    definition: 'Planmäßiger Wechsel zwischen verschiedenen Arbeitsplätzen.'
    lesson: work-assignments-learning-forms
  - id: nachhaltigkeit
    term: 'Nachhaltigkeit'
    aliases: ['Nachhaltige Entwicklung', 'Drei-Säulen-Modell']
    definition: 'So handeln, dass auch andere Menschen und spätere Generationen gut leben können. Dazu gehören eine ökologische, eine ökonomische und eine soziale Dimension.'
    lesson: work-assignments-sustainability
  - id: pdca-zyklus
    term: 'PDCA-Zyklus'
    aliases: ['Deming-Kreis', 'PDCA']
    definition: 'Kreislauf für Verbesserungen: planen (Plan), erproben (Do), die Wirkung prüfen (Check) und Bewährtes zum Standard machen (Act).'
    lesson: work-assignments-sustainability
