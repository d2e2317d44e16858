chapter: vocational-system
lessons:
  - id: vocational-system-responsibilities
    title: 'Das duale System im Detail'
    pages:
      - title: 'Was soll Ausbildung leisten?'
        legalRefs: ['§ 1 Abs. 3 BBiG', '§ 43 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Beim Elternabend fragt dich eine Mutter: „Lernt mein Sohn bei Ihnen nur Ihre Maschinen kennen? Und geht das überhaupt ohne Schulabschluss?“'
          - kind: paragraph
            text: 'Eine Ausbildung befähigt für einen ganzen Beruf, nicht für einen einzelnen Arbeitsplatz. Ihr Ziel ist die **berufliche Handlungsfähigkeit**: alle Fertigkeiten, Kenntnisse und Fähigkeiten, die der Beruf verlangt. Außerdem muss sie **Berufserfahrung** ermöglichen. Einen höheren Schulabschluss oder die Übernahme verspricht das BBiG nicht.'
          - kind: paragraph
            text: 'Vorgeschrieben ist **kein Schulabschluss** und auch kein Kurs zur Berufsvorbereitung. Selbst für die Abschlussprüfung braucht niemand den Abschluss der Berufsschule.'
      - title: 'Zwei Lernorte, zwei Regelwerke'
        legalRefs: ['§ 2 Abs. 2 BBiG', '§ 3 Abs. 1 BBiG', '§ 5 Abs. 1 BBiG', '§ 40 Abs. 2 BBiG']
        blocks:
          - kind: table
            columns: ['', 'Betrieb', 'Berufsschule']
            rows:
              - ['Gesetz', '**Bund:** BBiG', '**Land:** Schulgesetz']
              - ['Inhalte', 'Ausbildungsordnung', 'Rahmenlehrplan']
              - ['Aufsicht', 'Kammer', 'Schulaufsicht']
          - kind: paragraph
            text: 'Die Ausbildungsordnung enthält den **Ausbildungsrahmenplan** mit Praxis und Fachwissen für den Betrieb. Den **Rahmenlehrplan** beschließen die Länder gemeinsam in der Kultusministerkonferenz. Dass Schule und Berufsschulpflicht Ländersache sind, heißt **Kulturhoheit**.'
          - kind: paragraph
            text: 'Beide Lernorte arbeiten zusammen (Lernortkooperation). Am Ausbildungsvertrag ist die Schule aber nicht beteiligt.'
          - kind: callout
            tone: trap
            text: 'Weder Betrieb noch Schule nehmen die Abschlussprüfung ab. Das tut ein Ausschuss der Kammer aus Arbeitgebern, Arbeitnehmern und mindestens einer Lehrkraft. Schulnoten zählen für das Ergebnis nicht.'
      - title: 'Wer bezahlt was?'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 19 Abs. 1 Nr. 1 BBiG', '§ 37 Abs. 4 BBiG']
        blocks:
          - kind: table
            columns: ['Wer?', 'Zahlt in der Regel']
            rows:
              - [
                  'Betrieb',
                  'Vergütung (auch für Schultage), Ausbilder, Werkzeug und Prüfungsgebühren',
                ]
              - ['Land', 'Lehrkräfte der Berufsschule']
              - ['Stadt oder Landkreis', 'Gebäude und Ausstattung der Berufsschule']
          - kind: paragraph
            text: 'Zuschüsse der Agentur für Arbeit sind die Ausnahme.'
          - kind: callout
            tone: example
            text: 'Dein Azubi hat dienstags Schule. Den Tag bezahlt dein Betrieb, ohne etwas erstattet zu bekommen. Die Fahrkarte zur Schule muss der Betrieb nach dem BBiG nicht übernehmen.'
      - title: 'Stärken und Schwächen'
        blocks:
          - kind: table
            columns: ['Stärken', 'Schwächen']
            rows:
              - [
                  'Azubis lernen an echten Aufgaben.',
                  'Die Qualität ist von Betrieb zu Betrieb verschieden.',
                ]
              - [
                  'Berufsbilder und Mindestinhalte sind bundesweit gleich.',
                  'Ohne gemeinsame Leitung sind die Lernorte schwer abzustimmen.',
                ]
              - [
                  'Der Staat zahlt weniger als für rein schulische Plätze.',
                  'Die Zahl der Plätze folgt der Wirtschaftslage.',
                ]
          - kind: paragraph
            text: 'Arbeitgeber und Gewerkschaften erarbeiten die Inhalte mit. Die Ausbildungsordnungen schreiben keine bestimmten Geräte vor. So bleiben sie lange aktuell.'
          - kind: callout
            tone: remember
            text: '**Betrieb:** Bundesrecht, Ausbildungsordnung, Kammer. **Berufsschule:** Landesrecht, Rahmenlehrplan, Schulaufsicht.'
    advanced:
      legalRefs: ['§ 15 Abs. 2 BBiG', '§ 33 Abs. 1 BBiG', '§ 37 Abs. 3 BBiG', '§ 5 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Nicht alles, was nach Schule klingt, ist Ländersache.'
        - kind: table
          columns: ['Der Bund regelt', 'Das Land regelt']
          rows:
            - [
                'wie Schulzeit auf die Ausbildungszeit angerechnet wird',
                'wer bis zu welchem Alter berufsschulpflichtig ist',
              ]
            - [
                'dass die Schulnote auf Antrag im Prüfungszeugnis steht',
                'welchen Schulabschluss man mit der Ausbildung erwirbt',
              ]
            - [
                'aus welchen Bereichen die Abschlussprüfung besteht',
                'welche Behörde einem Betrieb das Ausbilden untersagt',
              ]

  - id: vocational-system-chambers
    title: 'Kammern, Handwerk und BIBB'
    pages:
      - title: 'Wen rufst du an?'
        legalRefs: ['§ 76 Abs. 1 BBiG', '§ 34 Abs. 1 BBiG', '§ 8 BBiG', '§ 40 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Deine Auszubildende möchte ihre Ausbildung verkürzen. Wer entscheidet das? Wie so oft: die zuständige Stelle, also deine Kammer. Das sind ihre Aufgaben:'
          - kind: list
            items:
              - 'Sie **berät** Betriebe und Azubis.'
              - 'Sie **überwacht** Ausbildung und Umschulung im Betrieb.'
              - 'Sie **trägt Verträge** in ihr Verzeichnis ein.'
              - 'Sie entscheidet über **Verkürzung** und Verlängerung.'
              - 'Sie organisiert **Prüfungen** und beruft die Prüfungsausschüsse, die die Leistungen bewerten.'
          - kind: callout
            tone: trap
            text: 'Ausbildungsordnung, Ausbildungsrahmenplan und Mindestvergütung kommen vom Bund, auch im Handwerk. Den Jugendarbeitsschutz beaufsichtigt eine Landesbehörde, oft die Gewerbeaufsicht.'
      - title: 'Welche Kammer ist zuständig?'
        legalRefs: ['§ 71 BBiG']
        blocks:
          - kind: paragraph
            text: 'Grundsätzlich entscheidet der **Ausbildungsberuf**. Wählen kannst du die Kammer nicht.'
          - kind: table
            columns: ['Berufe', 'Zuständige Stelle']
            rows:
              - ['Industrie, Handel, Banken, Gastgewerbe', 'IHK']
              - ['Handwerk, etwa Tischler oder Friseur', 'Handwerkskammer']
              - ['Landwirtschaft', 'Landwirtschaftskammer oder eine Stelle des Landes']
              - [
                  'Fachangestellte der freien Berufe',
                  'eigene Kammer, etwa der Ärzte, Apotheker oder Steuerberater',
                ]
          - kind: callout
            tone: trap
            text: 'Eine Ausnahme: In einem **Handwerksbetrieb** ist die Handwerkskammer auch für kaufmännische Berufe zuständig.'
      - title: 'Das Handwerk'
        legalRefs: ['§ 3 Abs. 3 BBiG', '§ 28 Abs. 1 HwO', '§ 52 Abs. 1 HwO', '§ 90 Abs. 2 HwO']
        blocks:
          - kind: paragraph
            text: 'Im Handwerk gelten zwingend **zwei Gesetze nebeneinander**. Das BBiG regelt den Vertrag mit Pflichten, Vergütung und Kündigung. Die **Handwerksordnung (HwO)** regelt Eignung, Eintragung und Gesellenprüfung. Das Verzeichnis der Verträge heißt hier **Lehrlingsrolle**.'
          - kind: paragraph
            text: 'Zur Handwerkskammer gehört jeder Handwerksbetrieb kraft Gesetzes. Die **Innung** ist dagegen **freiwillig**. In ihr schließen sich Inhaber gleicher oder ähnlicher Handwerke zusammen, also Arbeitgeber. Zuständige Stelle ist sie nicht.'
      - title: 'Wer im Hintergrund arbeitet'
        legalRefs: ['§ 77 Abs. 1 BBiG', '§ 79 BBiG', '§ 90 BBiG', '§ 4 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Jede Kammer hat einen **Berufsbildungsausschuss**. Arbeitgeber, Arbeitnehmer und Lehrkräfte berufsbildender Schulen stellen **je sechs** Mitglieder. Die Lehrkräfte haben in der Regel nur eine beratende Stimme.'
          - kind: paragraph
            text: 'Der Ausschuss wird zu allen wichtigen Ausbildungsfragen angehört. Bei der IHK beschließt er auch die Rechtsvorschriften dazu, etwa die Prüfungsordnung mit den Regeln für das Prüfungsverfahren. Tarife und Lehrpläne gehören nicht zu seinen Aufgaben.'
          - kind: paragraph
            text: 'Das **Bundesinstitut für Berufsbildung (BIBB)** forscht und bereitet Ausbildungsordnungen mit vor. Erlassen werden sie von einem Bundesministerium.'
          - kind: callout
            tone: remember
            text: 'Der **Bund** legt die Berufe fest, das **BIBB** arbeitet ihm zu. Die **Kammer** berät, überwacht, trägt ein und prüft.'
    advanced:
      legalRefs:
        [
          '§ 6 Abs. 1 HwO',
          '§ 28 Abs. 1 HwO',
          '§ 30 Abs. 1 HwO',
          '§ 90 Abs. 3 BBiG',
          '§ 44 Abs. 4 HwO',
        ]
      blocks:
        - kind: paragraph
          text: 'Die Handwerkskammer führt zwei Verzeichnisse mit ähnlichem Namen:'
        - kind: list
          items:
            - 'In der **Handwerksrolle** stehen die Inhaber zulassungspflichtiger Handwerksbetriebe, nicht ihre Gesellen. Zulassungspflichtig heißt: Der Betrieb braucht in der Regel einen Meister. Die Eignung zum Ausbilden belegt der Eintrag nicht.'
            - 'In der **Lehrlingsrolle** stehen die Ausbildungsverhältnisse. Der Betrieb beantragt den Eintrag unverzüglich nach Vertragsschluss. Wirksam ist der Vertrag schon vorher.'
        - kind: paragraph
          text: 'Im Handwerk beschließt die Vollversammlung der Kammer die Vorschriften zur Berufsbildung. Der Berufsbildungsausschuss nimmt vorher Stellung.'
        - kind: paragraph
          text: 'Das BIBB wirkt auch am jährlichen Berufsbildungsbericht mit und fördert überbetriebliche Berufsbildungsstätten, also Lehrwerkstätten für viele Betriebe. Prüfungsaufgaben erstellt es nicht; sie kommen von den Kammern. Rahmenlehrpläne beschließt die Kultusministerkonferenz.'

  - id: vocational-system-pathways
    title: 'Bildungswege im Überblick'
    pages:
      - title: 'Vier Bereiche der Berufsbildung'
        legalRefs: ['§ 1 BBiG', '§ 3 Abs. 2 Nr. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'An deinem Messestand fragt ein Schüler nach einer Lehre, eine Gesellin nach dem Meister und ein Dachdecker nach einem Neustart im Büro. Für das BBiG ist all das **Berufsbildung**.'
          - kind: table
            columns: ['Bereich', 'Ziel']
            rows:
              - [
                  'Vorbereitung',
                  'Die Berufsausbildungsvorbereitung führt mit Grundlagen an eine Ausbildung heran.',
                ]
              - ['Ausbildung', 'Die Berufsausbildung vermittelt einen ganzen Beruf.']
              - [
                  'Fortbildung',
                  'Sie hält das Können im Beruf aktuell oder ermöglicht den Aufstieg, etwa zum Meister.',
                ]
              - ['Umschulung', 'Sie befähigt zu einer **anderen** beruflichen Tätigkeit.']
          - kind: callout
            tone: trap
            text: 'Ein Hochschulstudium und die Berufsberatung gehören nicht dazu.'
      - title: 'Umschulung und Schulberufe'
        legalRefs: ['§ 62 BBiG', '§ 76 Abs. 1 BBiG', '§ 3 Abs. 1 BBiG']
        blocks:
          - kind: callout
            tone: example
            text: 'Dein Betrieb schult den Dachdecker um und schließt mit ihm den Vertrag. Ihr zeigt das der Kammer **vor Beginn** an. Sie überwacht die Umschulung, ihr Prüfungsausschuss prüft. Geld erhält er vom Betrieb oder von einem Kostenträger wie der Rentenversicherung.'
          - kind: paragraph
            text: 'Manche Berufe lernt man in Vollzeit an einer **Berufsfachschule**, etwa als chemisch-technischer Assistent. Wie die duale Ausbildung führt das zu einem staatlich anerkannten Berufsabschluss. Statt des BBiG gilt aber meist Landesrecht, und geprüft wird an der Schule. Praktika machen diesen Weg nicht dual.'
      - title: 'Der Platz im Bildungssystem'
        blocks:
          - kind: steps
            title: 'Die Bereiche nach dem Kindergarten'
            items:
              - label: 'Primarbereich'
                text: 'Grundschule'
              - label: 'Sekundarbereich I'
                text: 'Weiterführende Schule bis Klasse 9 oder 10'
              - label: 'Sekundarbereich II'
                text: '**Duale Ausbildung**, Berufsfachschule, gymnasiale Oberstufe'
              - label: 'Tertiärbereich'
                text: 'Vor allem das Studium'
              - label: 'Quartärbereich'
                text: 'Weiterbildung, etwa Abendkurse'
          - kind: paragraph
            text: 'Kein Weg soll eine Sackgasse sein. Nach der Ausbildung sind Fortbildung, höhere Schulabschlüsse und ein Studium erreichbar. Das nennt man **Durchlässigkeit**.'
      - title: 'Was ist ein Abschluss wert?'
        blocks:
          - kind: paragraph
            text: 'Der **Deutsche Qualifikationsrahmen (DQR)** ordnet Abschlüsse **acht Niveaus** zu. Er hilft beim Vergleichen, auch in Europa. Rechte oder eine Anerkennung im Ausland verleiht er nicht.'
          - kind: table
            columns: ['Niveau', 'Beispiele']
            rows:
              - ['3', 'zweijährige duale Ausbildung']
              - ['4', 'drei- und dreieinhalbjährige Ausbildung, Abitur']
              - ['6', 'Meister, Fachwirt, Bachelor']
          - kind: callout
            tone: remember
            text: 'Berufsbildung heißt **vorbereiten, ausbilden, fortbilden, umschulen**. Die duale Ausbildung gehört zum **Sekundarbereich II** und führt auf DQR-Niveau **3 oder 4**.'
    advanced:
      legalRefs: ['§ 60 BBiG', '§ 62 Abs. 1 BBiG']
      blocks:
        - kind: paragraph
          text: 'Eine Umschulung in einen anerkannten Beruf ist meist kürzer als die Ausbildung. Trotzdem gelten der ganze Ausbildungsrahmenplan und dieselben Prüfungsanforderungen. Betrieb und Ausbilder brauchen dieselbe Eignung wie für Azubis, aber keinen Zusatznachweis. Die Maßnahme muss auf Erwachsene zugeschnitten sein.'
        - kind: paragraph
          text: 'Diese Namen werden leicht verwechselt. Einzelne Länder verwenden andere.'
        - kind: table
          columns: ['Einrichtung', 'Wofür?']
          rows:
            - ['Berufsschule', 'begleitet die duale Ausbildung']
            - ['Berufsfachschule', 'Grundbildung oder erster Berufsabschluss in Vollzeit']
            - [
                'Fachoberschule',
                'nach Klasse 10 in zwei Jahren mit Praktikum zur Fachhochschulreife',
              ]
            - ['Berufsoberschule', 'nach einer Ausbildung zur Studienberechtigung']
            - ['Fachschule', 'Weiterbildung nach Ausbildung und Praxis, etwa zum Techniker']
            - ['Fachhochschule', 'Studium']
glossary:
  - id: kulturhoheit
    term: 'Kulturhoheit'
    aliases: ['Kulturhoheit der Länder', 'Bildungsföderalismus']
    definition: 'Die Zuständigkeit der Bundesländer für Schule und Bildung. Deshalb regelt jedes Land seine Berufsschulen selbst.'
    lesson: vocational-system-responsibilities
  - id: kultusministerkonferenz
    term: 'Kultusministerkonferenz'
    aliases: ['KMK']
    definition: 'Das Gremium, in dem die Länder ihre Schulpolitik abstimmen. Es beschließt die Rahmenlehrpläne für den berufsbezogenen Unterricht.'
    lesson: vocational-system-responsibilities
  - id: berufsbildungsausschuss
    term: 'Berufsbildungsausschuss'
    aliases: ['BBA']
    definition: 'Gremium der Kammer, das zu wichtigen Ausbildungsfragen gehört wird und bei der IHK die Rechtsvorschriften dazu beschließt. Arbeitgeber, Arbeitnehmer und beratende Lehrkräfte stellen je sechs Mitglieder.'
    lesson: vocational-system-chambers
  - id: bundesinstitut-fuer-berufsbildung
    term: 'Bundesinstitut für Berufsbildung'
    aliases: ['BIBB']
    definition: 'Facheinrichtung des Bundes, die forscht, Ausbildungsordnungen mit vorbereitet und das Verzeichnis der anerkannten Ausbildungsberufe führt.'
    lesson: vocational-system-chambers
  - id: handwerksordnung
    term: 'Handwerksordnung'
    aliases: ['HwO']
    definition: 'Bundesgesetz, das für Handwerksberufe unter anderem Eignung, Eintragung, Gesellen- und Meisterprüfung regelt. Für den Ausbildungsvertrag gilt daneben das BBiG.'
    lesson: vocational-system-chambers
  - id: innung
    term: 'Innung'
    aliases: ['Handwerksinnung']
    definition: 'Freiwilliger regionaler Zusammenschluss von Betriebsinhabern gleicher oder ähnlicher Handwerke. Er wirkt an der Ausbildung mit, ist aber keine zuständige Stelle.'
    lesson: vocational-system-chambers
  - id: handwerksrolle
    term: 'Handwerksrolle'
    definition: 'Verzeichnis der Handwerkskammer, in dem die Inhaber zulassungspflichtiger Handwerksbetriebe stehen. Ausbildungsverträge stehen dagegen in der Lehrlingsrolle.'
    lesson: vocational-system-chambers
  - id: berufsbildung
    term: 'Berufsbildung'
    aliases: ['berufliche Bildung']
    definition: 'Oberbegriff des BBiG für Berufsausbildungsvorbereitung, Berufsausbildung, berufliche Fortbildung und berufliche Umschulung.'
    lesson: vocational-system-pathways
    linked: false
  - id: umschulung
    term: 'Umschulung'
    aliases: ['berufliche Umschulung', 'Umschüler']
    definition: 'Bildungsmaßnahme für Erwachsene, die zu einer anderen beruflichen Tätigkeit befähigt. Sie wird der Kammer vor Beginn angezeigt.'
    lesson: vocational-system-pathways
  - id: deutscher-qualifikationsrahmen
    term: 'Deutscher Qualifikationsrahmen'
    aliases: ['DQR']
    definition: 'Übersicht, die Abschlüsse acht Niveaus zuordnet und so vergleichbar macht. Zweijährige duale Ausbildungen stehen auf Niveau 3, längere auf 4, Meister und Bachelor auf 6.'
    lesson: vocational-system-pathways
  - id: durchlaessigkeit
    term: 'Durchlässigkeit'
    definition: 'Merkmal eines Bildungssystems, in dem ein Abschluss Übergänge in weitere Bildungswege öffnet, etwa von der Ausbildung zum Studium.'
    lesson: vocational-system-pathways
  - id: berufsfachschule
    term: 'Berufsfachschule'
    aliases: ['vollzeitschulische Ausbildung']
    definition: 'Berufliche Vollzeitschule, die eine Grundbildung oder einen ersten Berufsabschluss vermittelt, etwa in Assistentenberufen.'
    lesson: vocational-system-pathways
keyFigures:
  - id: vocational-training-committee-members
    group: co-determination
    label: 'Mitglieder im Berufsbildungsausschuss der Kammer'
    question: 'Wie viele Mitglieder hat der Berufsbildungsausschuss der Kammer?'
    answer: '18 (3 Gruppen mit je 6)'
    note: 'Arbeitgeber, Arbeitnehmer und Lehrkräfte; die Lehrkräfte beraten in der Regel nur.'
    legalRef: '§ 77 Abs. 1 BBiG'
    lesson: vocational-system-chambers
