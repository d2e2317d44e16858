chapter: rights-and-duties
lessons:
  - id: rights-and-duties-employer
    title: 'Was der Betrieb schuldet'
    pages:
      - title: 'Azubis sind zum Lernen da'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 14 Abs. 1 Nr. 2 BBiG']
        blocks:
          - kind: paragraph
            text: '„Der Azubi hat doch Zeit“, sagt dein Chef. „Er kann heute bei mir zu Hause den Rasen mähen.“ Du schüttelst den Kopf. Mit dem Vertrag hat der Betrieb keine Hilfskraft eingestellt. Er hat versprochen, einen Beruf zu vermitteln.'
          - kind: paragraph
            text: 'Diese **Ausbildungspflicht** heißt: planmäßig, gegliedert und mit allen Inhalten, die zum Ziel führen. Was gerade anfällt, genügt nicht. Der Ausbildende bildet selbst aus oder beauftragt ausdrücklich einen Ausbilder. Zusatzkurse oder den Prüfungserfolg schuldet er nicht, und den Rahmenlehrplan unterrichtet die Berufsschule.'
      - title: 'Die weiteren Pflichten'
        legalRefs: ['§ 14 BBiG', '§ 15 Abs. 1 BBiG', '§ 16 Abs. 1 BBiG', '§ 17 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['Pflicht', 'Das heißt']
            rows:
              - [
                  'Anhalten',
                  'Auf Schulbesuch und Ausbildungsnachweis achten; den Nachweis regelmäßig durchsehen',
                ]
              - [
                  'Freistellen',
                  'Für Unterricht, Prüfungen und vorgeschriebene oder vereinbarte Lehrgänge',
                ]
              - [
                  'Fürsorge',
                  'Charakterlich fördern, vor sittlicher und körperlicher Gefahr schützen',
                ]
              - ['Vergüten', 'Jeden Monat angemessen bezahlen']
              - ['Zeugnis', 'Am Ende unaufgefordert ausstellen']
          - kind: paragraph
            text: 'Frei ist auch der Arbeitstag direkt vor der schriftlichen Abschlussprüfung. Für Hausaufgaben, das Lernen auf Klassenarbeiten oder eine Lernwoche gibt es keinen Anspruch.'
          - kind: callout
            tone: trap
            text: 'Nach dem BBiG muss der Betrieb niemanden übernehmen und den täglichen Arbeitsweg nicht bezahlen. Die Prüfung nimmt ein Ausschuss der Kammer ab.'
      - title: 'Wer zahlt was?'
        legalRefs: ['§ 14 Abs. 1 Nr. 3 BBiG', '§ 3 Abs. 3 ArbSchG']
        blocks:
          - kind: paragraph
            text: '**Ausbildungsmittel** stellt der Betrieb kostenlos und ohne Eigenanteil. Leihen genügt. Das gilt sogar für eine Prüfung, die erst nach dem Vertragsende stattfindet.'
          - kind: table
            columns: ['Muss er stellen', 'Muss er nicht bezahlen']
            rows:
              - ['Werkzeug und Werkstoffe', 'Hefte und Stifte für die Schule']
              - ['Fachliteratur für den Betrieb', 'Bücher für die Berufsschule']
              - ['Material für die Prüfungen', 'Fahrt zur Prüfung']
              - ['Nötige Schutzausrüstung', 'Freiwillige Vorbereitungskurse']
      - title: 'Welche Aufgaben erlaubt sind'
        legalRefs: ['§ 14 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Jede Aufgabe muss dem **Ausbildungszweck** dienen und zu den **körperlichen Kräften** passen, auch bei Volljährigen. Den eigenen Platz und das Werkzeug zu reinigen gehört dazu, ebenso das Vorbereiten eines Auftrags.'
          - kind: callout
            tone: example
            text: 'Eine angehende Köchin putzt ihren Posten und räumt Ware ein. Das ist Ausbildung. Private Einkäufe für den Chef, das Verteilen von Prospekten oder der Ersatz der Putzkraft sind **ausbildungsfremd**.'
          - kind: callout
            tone: remember
            text: 'Der Betrieb bildet planmäßig aus, stellt die Mittel, gibt für Schule und Prüfung frei und schützt seine Auszubildenden.'
    advanced:
      legalRefs:
        [
          '§ 14 Abs. 1 Nr. 5 BBiG',
          '§ 14 Abs. 3 BBiG',
          '§ 25 BBiG',
          '§ 101 Abs. 1 Nr. 4 BBiG',
          '§ 101 Abs. 2 BBiG',
          '§ 3 Abs. 3 ArbSchG',
        ]
      blocks:
        - kind: paragraph
          text: 'Für ausbildungsfremde Arbeiten gibt es keinen erlaubten Anteil. Zustimmung oder ein Zuschlag ändern nichts, und es drohen bis zu **5.000 €** Bußgeld. Weitere Techniken des Berufs darfst du dagegen vermitteln, auch wenn der Ausbildungsrahmenplan sie nicht nennt.'
        - kind: paragraph
          text: 'Förderung und Schutz schuldet der Betrieb auch **Volljährigen**. Das Gesetz richtet diese Pflicht an den Ausbildenden. Ausbilder und Aufsichtführende handeln in seinem Auftrag.'
        - kind: paragraph
          text: 'Schutzausrüstung zahlt der Betrieb ganz, auch jeden nötigen Ersatz. Eigenanteile und eine Erstattung nach einer Kündigung sind unzulässig. Er darf die Ausrüstung aber zurückverlangen. Wer statt des geeigneten Modells ein teureres wünscht, kann den Aufpreis selbst tragen.'

  - id: rights-and-duties-trainee
    title: 'Was Auszubildende schulden'
    pages:
      - title: 'Bemühen, nicht Erfolg'
        legalRefs: ['§ 13 BBiG']
        blocks:
          - kind: paragraph
            text: 'Zwei Azubis bringen eine Fünf aus der Berufsschule mit. Emre hat tagelang gelernt. Lisa hat den Unterricht geschwänzt. Die Note ist gleich, doch nur Lisa hat eine Pflicht verletzt. Emre braucht keine Ermahnung, sondern deine Hilfe.'
          - kind: paragraph
            text: 'Die **Lernpflicht** verlangt, dass sich Auszubildende ernsthaft bemühen, ihren Beruf zu erlernen. Gute Noten, ein bestimmtes Tempo oder eine bestandene Prüfung schulden sie nicht. Auch Nachhilfe an freien Tagen dürfen sie ablehnen.'
      - title: 'Die Pflichten im Alltag'
        legalRefs: ['§ 13 BBiG', '§ 15 Abs. 1 BBiG']
        blocks:
          - kind: table
            columns: ['Pflicht', 'Das heißt']
            rows:
              - [
                  'Sorgfalt',
                  'Aufgetragene Aufgaben gewissenhaft erledigen und nicht eigenmächtig tauschen',
                ]
              - [
                  'Teilnahme',
                  'Unterricht in allen Fächern, Prüfungen und vorgeschriebene oder vereinbarte Lehrgänge besuchen',
                ]
              - ['Weisungen', 'Anordnungen im Rahmen der Ausbildung befolgen']
              - ['Ordnung', 'Die Betriebsordnung beachten, etwa ein Rauchverbot']
              - ['Pflegliche Behandlung', 'Werkzeug, Maschinen und Geräte schonen']
              - ['Schweigen', 'Betriebs- und Geschäftsgeheimnisse wahren']
              - ['Nachweis', 'Den Ausbildungsnachweis, das Berichtsheft, führen']
          - kind: paragraph
            text: 'Freiwillig sind dagegen Betriebsversammlungen, Jugend- und Auszubildendenversammlungen und Informationstage der Kammer. Eigenes Werkzeug muss niemand mitbringen, und um die Eintragung des Vertrags kümmert sich der Betrieb.'
      - title: 'Weisungen und Geheimnisse'
        legalRefs: ['§ 13 Satz 2 Nr. 3 BBiG', '§ 13 Satz 2 Nr. 6 BBiG']
        blocks:
          - kind: paragraph
            text: 'Weisungen geben der Ausbildende, du als Ausbilder und alle, die der Betrieb dazu ermächtigt hat. Ausbildungsfremde Arbeiten dürfen Auszubildende verweigern.'
          - kind: paragraph
            text: 'Die **Schweigepflicht** gilt auch ohne Vertragsklausel, selbst gegenüber Familie und Berufsschule. Geheim sind etwa Kalkulationen, geplante Preise, Rezepturen und neue Konstruktionen. Nicht geheim sind allgemeines Fachwissen und Veröffentlichtes, etwa Tarifsätze oder Angaben aus der Werbung.'
      - title: 'Wenn jemand krank ist'
        legalRefs: ['§ 5 Abs. 1 EntgFG', '§ 5 Abs. 1a EntgFG']
        blocks:
          - kind: timeline
            items:
              - label: 'Unverzüglich'
                text: 'Dem Betrieb Ausfall und geschätzte Dauer melden, noch vor dem Arztbesuch und auch an Schultagen. Die Art der Krankheit bleibt privat.'
              - label: 'Länger als 3 Kalendertage'
                text: 'Spätestens am nächsten Arbeitstag muss die Arbeitsunfähigkeit ärztlich festgestellt sein. Der Betrieb darf das früher verlangen.'
              - label: 'Länger als bescheinigt'
                text: 'Wieder Bescheid geben und die Fortdauer ärztlich feststellen lassen.'
          - kind: callout
            tone: remember
            text: 'Auszubildende müssen sich bemühen, sorgfältig arbeiten und die Regeln einhalten. Einen Erfolg schulden sie nicht.'
    advanced:
      legalRefs:
        [
          '§ 13 BBiG',
          '§ 106 GewO',
          '§ 14 BBiG',
          '§ 15 Abs. 1 BBiG',
          '§ 12 Abs. 2 BBiG',
          '§ 11 Abs. 2 BBiG',
          '§ 32 Abs. 1 BBiG',
          '§ 22 Abs. 2 BBiG',
        ]
      blocks:
        - kind: paragraph
          text: 'Auch ein fachfremder Inhaber darf Weisungen geben. Er kann jede Fachkraft formlos dazu ermächtigen; im Vertrag muss sie nicht stehen. Sicherheitsbeauftragte und der Lehrlingswart, ein Ansprechpartner der Innung, beraten nur.'
        - kind: paragraph
          text: 'Legt der Vertrag die Ausbildungsstätte fest, braucht ein dauerhafter Wechsel die freiwillige Zustimmung. Weder eine Weisung noch die Kammer ersetzt sie. Für eine Änderungskündigung, also eine Kündigung mit neuem Vertragsangebot, wäre nach der Probezeit ein wichtiger Grund nötig.'
        - kind: paragraph
          text: 'Die Betriebsordnung bindet auch ohne Zustimmung, etwa bei Firmenkleidung oder einem Handyverbot in der Halle, selbst während der Pause. Das BBiG geht aber vor:'
        - kind: list
          items:
            - 'Der Ausbildungsnachweis darf am Arbeitsplatz geführt werden.'
            - 'Schadenspauschalen und eine Pflicht zu eigenem Werkzeug sind unwirksam.'
            - 'Vor einem Unterricht, der vor 9 Uhr beginnt, arbeiten auch Volljährige nicht.'
        - kind: paragraph
          text: 'Den Empfang der Vertragsabfassung bestätigen die Auszubildenden; nachweisen muss ihn der Ausbildende. Über die Eignung des Ausbildungspersonals wacht die zuständige Stelle.'
glossary:
  - id: ausbildungsmittel
    term: 'Ausbildungsmittel'
    definition: 'Werkzeuge, Werkstoffe und Fachliteratur, die für die betriebliche Ausbildung und die Prüfungen nötig sind. Der Betrieb stellt sie kostenlos.'
    lesson: rights-and-duties-employer
  - id: ausbildungsfremde-taetigkeiten
    term: 'Ausbildungsfremde Tätigkeiten'
    aliases: ['Ausbildungsfremde Arbeiten', 'Ausbildungsfremde Aufgaben']
    definition: 'Arbeiten, die nicht dem Erlernen des Berufs dienen, etwa private Besorgungen. Sie dürfen Auszubildenden nicht übertragen werden.'
    lesson: rights-and-duties-employer
  - id: fuersorgepflicht
    term: 'Fürsorgepflicht'
    definition: 'Ausbildende müssen Auszubildende vor körperlichen und sittlichen Gefahren schützen, etwa vor Unfällen oder Mobbing. Im weiteren Sinn gehört auch die charakterliche Förderung dazu.'
    lesson: rights-and-duties-employer
  - id: lernpflicht
    term: 'Lernpflicht'
    definition: 'Auszubildende müssen sich ernsthaft bemühen, ihren Beruf zu erlernen. Einen bestimmten Erfolg schulden sie nicht.'
    lesson: rights-and-duties-trainee
  - id: weisungsrecht
    term: 'Weisungsrecht'
    aliases: ['Direktionsrecht', 'Weisungsbefugnis']
    definition: 'Befugnis, Auszubildenden im Rahmen der Ausbildung Anordnungen zu geben. Gesetz und Vertrag setzen ihr Grenzen.'
    lesson: rights-and-duties-trainee
  - id: schweigepflicht
    term: 'Schweigepflicht'
    aliases: ['Verschwiegenheitspflicht', 'Geheimhaltungspflicht']
    definition: 'Auszubildende müssen Betriebs- und Geschäftsgeheimnisse für sich behalten, auch ohne eine Klausel im Vertrag.'
    lesson: rights-and-duties-trainee
    linked: false
keyFigures:
  - id: sick-notice-deadline
    group: deadlines
    label: 'Krankmeldung im Betrieb'
    question: 'Wann müssen Auszubildende dem Betrieb mitteilen, dass sie arbeitsunfähig sind?'
    answer: 'Unverzüglich'
    legalRef: '§ 5 Abs. 1 EntgFG'
    lesson: rights-and-duties-trainee
  - id: sick-certificate-threshold
    group: deadlines
    label: 'Ärztliche Feststellung bei Krankheit'
    question: 'Ab welcher Dauer muss eine Arbeitsunfähigkeit ärztlich festgestellt werden?'
    answer: 'Bei mehr als 3 Kalendertagen'
    note: 'Der Betrieb darf die Feststellung früher verlangen.'
    legalRef: '§ 5 Abs. 1 EntgFG'
    lesson: rights-and-duties-trainee
