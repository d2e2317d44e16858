chapter: trainer-led-methods
lessons:
  - id: trainer-led-methods-planning
    title: 'Eine Unterweisung planen'
    pages:
      - title: 'Zeigen, erzählen oder fragen?'
        legalRefs: ['§ 3 Abs. 3 Nr. 4 AEVO', '§ 5 Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Paula fängt in deiner Fahrradwerkstatt an. Sie soll Schläuche flicken und verstehen, warum Bremsen quietschen. Für beides planst du eine **Unterweisung**, also eine kurze, angeleitete Lerneinheit.'
          - kind: paragraph
            text: 'Die Methode wählst **du**, passend zu Lernziel, Vorwissen und Situation. AEVO und Ausbildungsrahmenplan nennen keine bestimmte. Auch Kammer und Vertrag legen sie nicht fest. Der Rahmenlehrplan richtet sich nur an die Berufsschule.'
      - title: 'Vier anleitende Methoden'
        blocks:
          - kind: paragraph
            text: 'Bei diesen Methoden lenkst du den Weg. Die ersten drei heißen deshalb **ausbilderzentriert**. Das Lehrgespräch ordnen Lehrbücher verschieden ein, weil die Auszubildenden dabei viel selbst beitragen.'
          - kind: table
            columns: ['Methode', 'Wofür?']
            rows:
              - ['**Kurzvortrag**', 'Viele schnell informieren, auch ohne Vorwissen']
              - ['**Demonstration**', 'Einen Vorgang vorführen, damit alle ihn sehen']
              - ['**Vier-Stufen-Methode**', 'Anfängern Handgriffe beibringen, auch gefährliche']
              - ['**Lehrgespräch**', 'Mit Fragen von Erfahrungen zu Regeln und Gründen führen']
          - kind: paragraph
            text: 'Beim Vortrag bleiben die Zuhörer **passiv**. Sie arbeiten nicht zusammen, und du siehst nicht, was ankommt. Auch Praxisbeispiele machen ihn nicht handlungsorientiert.'
          - kind: paragraph
            text: 'Eine Demonstration fördert Verständnis (kognitiv) und kann Einstellungen prägen (affektiv). Anders als beim Vormachen übt danach niemand. Sie ist weder psychomotorisch noch handlungsorientiert.'
      - title: 'Die Arbeit zerlegen'
        blocks:
          - kind: paragraph
            text: 'Was du im Schlaf kannst, vergisst du beim Erklären leicht. Dagegen hilft die **Arbeitszergliederung** mit ihren drei Spalten.'
          - kind: table
            columns: ['Was?', 'Wie?', 'Warum?']
            rows:
              - ['**Lernabschnitt**', '**Kernpunkt**', '**Begründung**']
              - ['Stelle aufrauen', 'Größer als der Flicken', 'Sonst löst sich der Rand']
              - ['Flicken aufsetzen', 'Mittig und mit festem Druck', 'Nur so wird er dicht']
          - kind: paragraph
            text: 'Der Lernabschnitt ist ein Arbeitsschritt. Kernpunkte sagen, wie er richtig und sicher gelingt. Die Begründung nennt den Sinn oder die Folge eines Fehlers. Das Feinlernziel hat keine eigene Spalte. Leitsätze, also kurze Fachtexte, gehören zu einer anderen Methode.'
      - title: 'Der Unterweisungsentwurf'
        legalRefs: ['§ 3 Abs. 3 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deinen ganzen Plan hältst du im Entwurf fest:'
          - kind: list
            items:
              - '**Adressatenanalyse:** Paulas Alter, Vorwissen und Besonderheiten'
              - '**Thema:** die Position im Ausbildungsrahmenplan, kein Lernfeld der Schule'
              - '**Feinlernziel:** was Paula danach kann, nicht was du tust'
              - '**Lernbereich:** kognitiv, psychomotorisch oder affektiv'
              - '**Rahmen:** Lernort, Zeit, Methode und Medien'
              - '**Sozialform:** einzeln, zu zweit oder in der Gruppe'
              - '**Lernerfolgskontrolle:** Paula zeigt die Tätigkeit ohne Hilfe'
      - title: 'Mitlaufen genügt nicht'
        legalRefs: ['§ 14 Abs. 1 Nr. 1 BBiG', '§ 28 Abs. 3 BBiG']
        blocks:
          - kind: paragraph
            text: 'Bei der **Beistellmethode** sieht Paula einer Fachkraft zu und hilft mit. Eine vollständige Handlung, vom eigenen Planen bis zum Bewerten, fehlt. Sie löst auch kein aufbereitetes Problem wie bei der Fallmethode. So lernt sie, was zufällig anfällt. Das BBiG verlangt aber eine **planmäßige** Ausbildung.'
          - kind: paragraph
            text: 'Eine geeignete Fachkraft darf ohne Ausbilderprüfung mitwirken. Du musst ihr jedoch vorgeben, was sie wann vermittelt. Hinterher das Berichtsheft zu lesen, reicht nicht.'
          - kind: callout
            tone: remember
            text: 'Erst das **Lernziel**, dann die **Methode**. Jeden Arbeitsschritt bereitest du nach **Was, Wie und Warum** vor.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Lernabschnitte folgen dem **Arbeitsablauf**, nicht der Schwierigkeit, der Uhr oder den Stufen der Methode. Du trennst, wo ein Teilvorgang endet. Anfänger brauchen kleinere und damit mehr Abschnitte. Sicherheitshinweise stehen bei dem Griff, bei dem die Gefahr auftritt.'
        - kind: paragraph
          text: 'Bleib beweglich. Beherrscht Paula die Griffe schon, kennt aber die Gründe nicht, wechselst du zum Lehrgespräch. Weiteres Üben hilft ihr nicht, und andere anleiten kann sie noch nicht.'
        - kind: table
          columns: ['Lehrform', 'Wie entsteht das Wissen?']
          rows:
            - ['**Darbietend**', 'Du gibst es fertig vor: Vortrag, Demonstration.']
            - ['**Erarbeitend**', 'Ihr entwickelt es in Frage und Antwort: Lehrgespräch.']
            - ['**Entdecken lassend**', 'Die Auszubildenden finden auch den Weg selbst: Projekt.']

  - id: trainer-led-methods-four-steps
    title: 'Die Vier-Stufen-Methode'
    pages:
      - title: 'Der erste eigene Handgriff'
        blocks:
          - kind: paragraph
            text: 'Yusuf soll heute zum ersten Mal ein Netzwerkkabel mit einem Stecker versehen. Lässt du ihn herumprobieren, gewöhnt er sich vielleicht falsche Griffe an. Und Umlernen ist mühsamer als Neulernen.'
          - kind: paragraph
            text: 'Dafür gibt es die **Vier-Stufen-Methode**. Sie passt zu **psychomotorischen Lernzielen**, also zu Fertigkeiten mit festem Ablauf. Für reines Wissen, Einstellungen, Planungsaufgaben oder unbekannte Probleme wählst du andere Methoden.'
      - title: 'Die vier Stufen'
        blocks:
          - kind: steps
            items:
              - label: 'Vorbereiten'
                text: 'Du nimmst die Anspannung, nennst das Lernziel, fragst nach Erfahrungen, weckst Interesse am Nutzen und weist den Platz zu. Handgriffe zeigst du noch nicht.'
              - label: 'Vormachen und erklären'
                text: 'Du führst die Arbeit vor: im Ganzen, in Schritten, dann zusammenfassend. Du sagst, **was** du tust, **wie** und **warum**. Yusuf sieht zu.'
              - label: 'Nachmachen und erklären lassen'
                text: 'Yusuf führt die Arbeit aus. Spätestens im zweiten Durchgang **begründet er** die Griffe selbst. Du bleibst dabei und korrigierst.'
              - label: 'Üben und festigen'
                text: 'Yusuf übt den gezeigten Ablauf **selbstständig**. Am Ende prüft ihr das Ergebnis und blickt auf das nächste Ziel.'
      - title: 'Darauf kommt es an'
        blocks:
          - kind: list
            items:
              - 'Beim Vormachen steht Yusuf **neben dir**. Von gegenüber sähe er alles seitenverkehrt.'
              - 'Falsche Griffe berichtigst du **beim Nachmachen**, bevor sie sich festsetzen. Hilft kein Hinweis, gehst du zurück zur zweiten Stufe.'
              - 'Beim Üben ziehst du dich zurück. Du nennst einen Ansprechpartner und schaust immer seltener vorbei.'
              - 'Den Erfolg prüfst du an der Arbeit selbst, nicht mit einem schriftlichen Test.'
              - 'Eigene Techniken und abgewandelte Aufgaben kommen erst, wenn der Ablauf sitzt.'
      - title: 'Stärken und Grenzen'
        blocks:
          - kind: table
            columns: ['Stärken', 'Grenzen']
            rows:
              - ['Fehler fallen sofort auf', 'Ausbilderzentriert: Du gibst den Weg vor']
              - [
                  'Kleine Schritte helfen Anfängern und Lernschwächeren',
                  'Kaum Methodenkompetenz und Teamarbeit',
                ]
              - [
                  'Das Begründen schult auch den Kopf',
                  'Keine vollständige Handlung, denn eigenes Planen und Entscheiden fehlen',
                ]
          - kind: paragraph
            text: 'Hat Yusuf Vorkenntnisse, nutze die **modifizierte** Form: Er schlägt die Arbeitsschritte selbst vor. Das ist handlungsorientiert. Ein Video, eine fertige Liste, gleichzeitiges Mitmachen oder längeres Üben bleiben dagegen Nachahmung.'
          - kind: callout
            tone: remember
            text: '**Vorbereiten, Vormachen, Nachmachen, Üben.** In Stufe 2 erklärst du, in Stufe 3 erklärt der Auszubildende.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Du kannst auch eine kleine Gruppe so unterweisen. Dann ändert sich nur die Sozialform. Das Vorgehen bleibt ausbilderzentriert, das Lernziel psychomotorisch.'
        - kind: paragraph
          text: 'Zeit sparst du in der zweiten Stufe, weil alle gemeinsam zusehen. Eigenes Werkzeug brauchen sie erst in der dritten. Dort muss **jeder Einzelne** vor deinen Augen nachmachen und begründen.'

  - id: trainer-led-methods-dialogue
    title: 'Lehrgespräch und Fragetechnik'
    pages:
      - title: 'Selbst darauf kommen'
        blocks:
          - kind: paragraph
            text: 'Im Supermarkt räumt Ida frische Milch nach vorn ins Regal. Du könntest ihr die Regel einfach sagen. Stattdessen fragst du: „Wohin greifen die Kunden zuerst?“ Und dann: „Was passiert also mit den älteren Packungen?“ Ida stutzt und räumt um.'
          - kind: paragraph
            text: 'Das ist ein **Lehrgespräch**. Du führst mit Fragen vom Bekannten zum Neuen. Man nennt das **fragend-entwickelnd**. Die Regel steht am Ende, und Ida findet sie selbst.'
      - title: 'Wann es passt'
        blocks:
          - kind: list
            items:
              - 'Das Ziel ist **kognitiv**: Es geht um Wissen und Zusammenhänge. Handgriffe und Verhalten brauchen dagegen Übung.'
              - 'Die Auszubildenden haben **Vorwissen** oder Erfahrungen. Bei fremden Themen und festgelegten Zahlen könnten sie nur raten.'
              - 'Du hast **Zeit**. Ein Vortrag schafft in derselben Zeit mehr Stoff.'
          - kind: callout
            tone: trap
            text: 'Das Lehrgespräch ist keine Fragestunde und keine offene Diskussion. Das Ergebnis legst du vorher fest. Du stellst die Fragen und bist nicht neutral: Du sagst, was richtig ist.'
      - title: 'Die Fragearten'
        blocks:
          - kind: table
            columns: ['Frageart', 'Woran du sie erkennst']
            rows:
              - ['**Offene Frage**', 'Verlangt eigene Worte: „Woran erkennst du frischen Salat?“']
              - ['**Geschlossene Frage**', 'Ja oder Nein genügt: „Hast du das Obst schon geprüft?“']
              - ['**Alternativfrage**', 'Stellt zwei Antworten zur Wahl: „Kühlhaus oder Regal?“']
              - ['**Rhetorische Frage**', 'Erwartet keine Antwort: „Wer mag schon saure Milch?“']
              - [
                  '**Suggestivfrage**',
                  'Legt die Antwort in den Mund: „Das siehst du doch sicher auch so?“, „Wäre Kühlen nicht besser?“',
                ]
              - [
                  '**Kettenfrage**',
                  'Mehrere Fragen auf einmal: „Was fehlt, wer bestellt es und wann?“',
                ]
      - title: 'Gut fragen'
        blocks:
          - kind: paragraph
            text: '**Offene Fragen** tragen das Gespräch, denn sie zeigen dir, wie Ida denkt. Auch Wissensfragen, Warum-Fragen und eine Frage zu einem kurzen Fall sind gut. **Suggestivfragen und Kettenfragen** vermeidest du.'
          - kind: paragraph
            text: 'In der Gruppe fragst du erst alle, wartest einige Sekunden und rufst dann jemanden auf, auch ohne Meldung. Lass auch richtige Antworten begründen.'
          - kind: callout
            tone: remember
            text: 'Das Lehrgespräch braucht **Vorwissen** und ein **festes Ziel**. Stelle offene Fragen, immer eine nach der anderen.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Eine entwickelnde Frage lässt aus Bekanntem auf die Regel schließen. Wer die Regel vorgibt, nachlesen oder erraten lässt, entwickelt nichts.'
        - kind: paragraph
          text: 'Der Weg von Beispielen zur Regel heißt **induktiv**, der umgekehrte **deduktiv**. Dialektisch wäre das Abwägen von These und Gegenthese. Läuft jeder Beitrag über dich, ist die Sozialform das **Plenum** und keine Gruppenarbeit.'
        - kind: callout
          tone: trap
          text: 'Wiederhole nicht jede Antwort. Durch dieses **Ausbilderecho** hören die Auszubildenden einander nicht mehr zu.'
        - kind: paragraph
          text: 'Ein gemeinsames Ergebnis zeigt nicht, ob alle es verstanden haben. Prüfe am Ende **jeden einzeln**, und zwar mit dem Verb des Lernziels. Wer begründen soll, erklärt die Sache etwa einem Kunden. Rechnen oder Aufsagen genügt dann nicht.'
glossary:
  - id: unterweisung
    term: 'Unterweisung'
    definition: 'Kurze, geplante Lerneinheit im Betrieb, in der der Ausbilder zu einem bestimmten Lernziel anleitet.'
    lesson: trainer-led-methods-planning
    linked: false
  - id: arbeitszergliederung
    term: 'Arbeitszergliederung'
    aliases: ['Was-Wie-Warum']
    definition: 'Tabelle, die eine Tätigkeit in Lernabschnitte (Was?), Kernpunkte (Wie?) und Begründungen (Warum?) zerlegt.'
    lesson: trainer-led-methods-planning
  - id: adressatenanalyse
    term: 'Adressatenanalyse'
    aliases: ['Zielgruppenanalyse']
    definition: 'Beschreibung der Lernenden vor einer Lerneinheit: Alter, Ausbildungsstand, Vorwissen und Besonderheiten.'
    lesson: trainer-led-methods-planning
  - id: kurzvortrag
    term: 'Kurzvortrag'
    aliases: ['Lehrvortrag']
    definition: 'Darbietende Methode, die viele in wenig Zeit mündlich informiert. Sie braucht kein Vorwissen, lässt die Zuhörer aber passiv.'
    lesson: trainer-led-methods-planning
  - id: demonstration
    term: 'Demonstration'
    definition: 'Der Ausbilder zeigt einen Vorgang, damit die Auszubildenden ihn verstehen. Nachgemacht und geübt wird nicht.'
    lesson: trainer-led-methods-planning
  - id: beistellmethode
    term: 'Beistellmethode'
    aliases: ['Beistelllehre']
    definition: 'Auszubildende sehen einer Fachkraft im Tagesgeschäft zu und helfen mit. Sie lernen, was zufällig anfällt.'
    lesson: trainer-led-methods-planning
  - id: vier-stufen-methode
    term: 'Vier-Stufen-Methode'
    aliases: ['4-Stufen-Methode', 'Vierstufenmethode', 'Vier-Stufen-Modell']
    definition: 'Unterweisung für Fertigkeiten mit festem Ablauf: vorbereiten, vormachen und erklären, nachmachen und erklären lassen, selbstständig üben.'
    lesson: trainer-led-methods-four-steps
  - id: lehrgespraech
    term: 'Lehrgespräch'
    aliases: ['Fragend-entwickelnde Methode']
    definition: 'Der Ausbilder führt mit Fragen vom Vorwissen der Auszubildenden zu einer neuen Einsicht. Das Ziel steht vorher fest.'
    lesson: trainer-led-methods-dialogue
  - id: offene-frage
    term: 'Offene Frage'
    aliases: ['W-Frage']
    definition: 'Sie beginnt meist mit einem Fragewort und verlangt eine Antwort in eigenen Worten statt Ja oder Nein.'
    lesson: trainer-led-methods-dialogue
    linked: false
  - id: suggestivfrage
    term: 'Suggestivfrage'
    definition: 'Frage, die die erwünschte Antwort schon nahelegt. Sie erzeugt Zustimmung ohne Nachdenken.'
    lesson: trainer-led-methods-dialogue
  - id: kettenfrage
    term: 'Kettenfrage'
    aliases: ['Mehrfachfrage']
    definition: 'Mehrere Fragen auf einmal. Beantwortet wird meist nur eine davon.'
    lesson: trainer-led-methods-dialogue
