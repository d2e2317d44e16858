chapter: practical-exam
lessons:
  - id: practical-exam-procedure
    title: 'So läuft der praktische Teil'
    pages:
      - title: 'Die Einladung ist da'
        blocks:
          - kind: paragraph
            text: 'Die Kammer lädt dich zur praktischen Prüfung ein. Ein Kollege sagt: „Du musst ein langes Konzept abgeben.“ Eine Freundin aus einer anderen Stadt brauchte gar keines. Beide können recht haben. Halte deshalb drei Dinge auseinander:'
          - kind: table
            columns: ['Quelle', 'Wie verbindlich?']
            rows:
              - ['**Die AEVO**', 'Sie gilt bundesweit, regelt aber nur den Rahmen.']
              - [
                  '**Die Kammern**',
                  'Sie regeln die Einzelheiten, jede etwas anders. Für dich gilt deine Einladung.',
                ]
              - ['**Unser Rat**', 'Er hilft beim Vorbereiten und ist keine Vorschrift.']
      - title: 'Das legt die AEVO fest'
        legalRefs: ['§ 4 Abs. 1 AEVO', '§ 4 Abs. 3 AEVO', '§ 4 Abs. 5 AEVO', '§ 40 Abs. 1 BBiG']
        blocks:
          - kind: list
            items:
              - 'Du wählst eine **berufstypische Ausbildungssituation**, also eine Aufgabe aus dem Ausbilderalltag deines Berufs.'
              - 'Du **präsentierst** sie oder **führst sie praktisch durch**.'
              - 'Im Fachgespräch erläuterst du, warum du sie so gewählt und gestaltet hast.'
              - 'Beides zusammen dauert **höchstens 30 Minuten**. Die Präsentation soll **15 Minuten** nicht überschreiten.'
              - 'Der Prüfungsausschuss hat mindestens **drei Mitglieder**.'
              - 'Du brauchst mindestens **„ausreichend“**. Ein guter schriftlicher Teil gleicht nichts aus.'
              - 'Fällst du durch, darfst du **zweimal** wiederholen. Ein bestandener Teil kann dabei angerechnet werden.'
      - title: 'Das regelt deine Kammer'
        legalRefs: ['§ 4 Abs. 3 AEVO']
        blocks:
          - kind: paragraph
            text: 'Üblich sind zwei Hälften von etwa 15 Minuten. Für die Präsentation sind 15 Minuten zugleich die **Soll-Grenze** der AEVO. In diesem Rahmen teilt deine Kammer die Zeit ein. Dozenten schildern den Termin meist so:'
          - kind: timeline
            items:
              - label: 'Vor dem Start'
                text: 'Du zeigst deinen Ausweis, bestätigst, dass du gesund bist, und baust auf.'
              - label: 'Etwa 15 Minuten'
                text: 'Du präsentierst deine Situation oder führst sie durch.'
              - label: 'Weitere etwa 15 Minuten'
                text: 'Der Ausschuss stellt dir im Fachgespräch Fragen.'
              - label: 'Danach'
                text: 'Der Ausschuss berät sich und teilt dir das Ergebnis mit.'
          - kind: paragraph
            text: 'Das **Konzept** ist dein schriftlicher Plan, auch Unterweisungsentwurf genannt. Die AEVO verlangt keines. Bei manchen Kammern ist es Pflicht, bei anderen freiwillig. Bei der IHK wird es üblicherweise nicht benotet.'
      - title: 'Unser Rat: Kläre fünf Fragen'
        legalRefs: ['§ 4 Abs. 3 AEVO', '§ 4 Abs. 4 AEVO']
        blocks:
          - kind: list
            items:
              - 'Brauchst du ein Konzept? Bis wann, wie lang und in wie vielen Exemplaren?'
              - 'Wie viele Minuten hast du für deine Situation?'
              - 'Wer spielt bei einer Durchführung den Azubi?'
              - 'Welche Medien stehen im Raum?'
              - 'Welches Material und Werkzeug darfst du mitbringen?'
          - kind: paragraph
            text: 'Frag bei der Kammer nach, wenn die Einladung etwas offenlässt. Für **Landwirtschaft und Hauswirtschaft** hat die AEVO eigene Regeln. Du findest sie unter „Für Fortgeschrittene“.'
          - kind: callout
            tone: remember
            text: 'Erst **Präsentation oder Durchführung**, dann das **Fachgespräch**, zusammen höchstens 30 Minuten. Bei den Einzelheiten geht deine **Einladung** jedem Tipp vor.'
    advanced:
      legalRefs: ['§ 4 Abs. 4 AEVO']
      blocks:
        - kind: paragraph
          text: '**Das legt die AEVO fest:** In der Landwirtschaft und der Hauswirtschaft gibt es nur die Durchführung. Du wählst die Situation in Abstimmung mit dem Prüfungsausschuss und begründest Auswahl und Gestaltung im Fachgespräch. Der praktische Teil soll dort **höchstens 60 Minuten** dauern.'

  - id: practical-exam-format
    title: 'Präsentation oder Durchführung?'
    pages:
      - title: 'Die AEVO lässt dir die Wahl'
        legalRefs: ['§ 4 Abs. 3 AEVO', '§ 4 Abs. 4 AEVO']
        blocks:
          - kind: paragraph
            text: 'Am Vormittag bringst du Lena bei, wie man eine Rechnung prüft. Am Nachmittag erklärst du deiner Chefin, wie du das geplant hast. Damit hast du beide Formen der Prüfung erlebt: erst eine **Durchführung**, dann eine **Präsentation**.'
          - kind: paragraph
            text: '**Das legt die AEVO fest:** Statt zu präsentieren, darfst du deine Situation praktisch durchführen. Das Fachgespräch folgt in beiden Fällen. Nur in Landwirtschaft und Hauswirtschaft ist die Durchführung vorgeschrieben.'
      - title: 'Das ist bei den Kammern üblich'
        blocks:
          - kind: table
            columns: ['', 'Durchführung', 'Präsentation']
            rows:
              - ['Was?', 'Du bildest im Rollenspiel aus', 'Du stellst deinen Plan vor']
              - ['Zu wem?', 'Du sprichst mit dem Azubi', 'Du sprichst zum Ausschuss']
              - ['Womit?', 'Werkzeug, Ware, Belege', 'Flipchart, Karten, Folien']
          - kind: paragraph
            text: 'Den Azubi spielt je nach Kammer ein Mitglied des Ausschusses, ein echter Auszubildender oder eine Begleitperson. Bei der Präsentation gibt es keinen.'
          - kind: paragraph
            text: 'Laut Dozenten darf eine Präsentation auch eine längere Einheit beschreiben, etwa eine ganze Stunde. Nur dein Vortrag muss in die Prüfungszeit passen.'
      - title: 'Unser Rat: So wählst du'
        blocks:
          - kind: list
            items:
              - 'Nimm die **Durchführung**, wenn du gern anleitest und eine kleine Aufgabe hast, die auf einen Tisch passt. Du musst dabei auf Fehler und Fragen reagieren.'
              - 'Nimm die **Präsentation**, wenn du gern frei sprichst oder deine Situation mehr Zeit, eine Gruppe oder große Maschinen braucht.'
          - kind: callout
            tone: trap
            text: 'Eine Präsentation ist kein Fachvortrag. Erkläre dem Ausschuss nicht, wie man Rechnungen prüft. Erkläre ihm, **wie Lena es bei dir lernt** und warum du diesen Weg wählst.'
      - title: 'Unser Rat: Plane 14 Minuten'
        blocks:
          - kind: paragraph
            text: 'Bei den üblichen 15 Minuten bleibt so eine Minute Reserve. Gibt deine Kammer weniger Zeit, kürze den Plan. Eine Durchführung gliederst du nach den Phasen deiner Methode. Für eine Präsentation schlagen wir vor:'
          - kind: timeline
            items:
              - { label: 'Minute 1', minutes: 1, text: 'Begrüßung, Thema und Überblick' }
              - { label: 'Minute 2 und 3', minutes: 2, text: 'Betrieb, Situation und Azubi' }
              - { label: 'Minute 4 und 5', minutes: 2, text: 'Problem und Lernziel' }
              - { label: 'Minute 6 bis 8', minutes: 3, text: 'Mögliche Wege und deine Wahl' }
              - { label: 'Minute 9 bis 12', minutes: 4, text: 'Die Umsetzung, Schritt für Schritt' }
              - {
                  label: 'Minute 13 und 14',
                  minutes: 2,
                  text: 'Kontrolle des Lernerfolgs und Fazit',
                }
          - kind: callout
            tone: remember
            text: 'In der Durchführung sprichst du **mit** dem Azubi. In der Präsentation sprichst du **über** seine Ausbildung.'

  - id: practical-exam-topic
    title: 'Das passende Thema finden'
    pages:
      - title: 'Es muss kein Meisterstück sein'
        legalRefs: ['§ 4 Abs. 3 AEVO', '§ 4 Abs. 1 AEVO', '§ 2 AEVO']
        blocks:
          - kind: paragraph
            text: 'Koch Murat will den Ausschuss beeindrucken und plant ein ganzes Gericht. Bei der Probe ist die Zeit um, bevor sein Azubi ein Messer in der Hand hatte. Das Thema war zu groß.'
          - kind: paragraph
            text: '**Das legt die AEVO fest:** Du wählst die Situation selbst, und sie muss **berufstypisch** sein. Eine Themenliste oder eine bestimmte Methode gibt sie nicht vor. Geprüft wird, ob du ausbilden kannst.'
          - kind: paragraph
            text: '**Das regelt deine Kammer:** Sie bestimmt Raum und Ausstattung. Rechne nicht mit einer Werkstatt oder Küche, wenn die Einladung keine nennt.'
      - title: 'Unser Rat: Fünf Prüffragen'
        blocks:
          - kind: steps
            items:
              - label: 'Gehört es zum Beruf?'
                text: 'Suche die Tätigkeit im aktuellen Ausbildungsrahmenplan. Inhalte des ersten Jahres brauchen wenig Vorwissen.'
              - label: 'Ist es klein und vollständig?'
                text: 'Gut sind etwa vier bis sechs Arbeitsschritte mit einem fertigen Ergebnis.'
              - label: 'Gibt es etwas zu lernen?'
                text: 'Man muss dabei etwas falsch machen können. Jeder Schritt hat einen Grund.'
              - label: 'Schafft es ein Laie?'
                text: 'Wer deinen Azubi spielt, kennt den Beruf vielleicht nicht.'
              - label: 'Kannst du alles mitbringen?'
                text: 'Denke an Schutzausrüstung und an Material für mehrere Versuche.'
      - title: 'Unser Rat: Schneide es zu'
        blocks:
          - kind: table
            columns: ['Zu groß', 'Passt in eine Durchführung']
            rows:
              - ['Eine Suppe kochen', 'Lauch in feine Streifen schneiden']
              - ['Prüftechnik', 'Drei Außenmaße mit dem Messschieber messen']
              - ['Buchhaltung', 'Eine Eingangsrechnung prüfen']
              - ['Wareneingang', 'Eine Lieferung von außen prüfen']
          - kind: paragraph
            text: 'Probiere dein Thema mit jemandem aus, der es nicht kennt, und stoppe die Zeit. Wird es knapp, verkleinere die Aufgabe. Schneller zu sprechen hilft deinem Azubi nicht.'
      - title: 'Unser Rat: Die Methode dazu'
        blocks:
          - kind: table
            columns: ['Der Azubi soll …', 'Methode']
            rows:
              - ['einen Handgriff lernen', 'Vier-Stufen-Methode']
              - ['aus Vorwissen eine Regel ableiten', 'Lehrgespräch']
              - ['mit Unterlagen selbst den Weg finden', 'Erarbeitende Methode']
              - ['ein Verhalten ändern', 'Kritikgespräch']
              - ['seinen Stand und neue Ziele klären', 'Beurteilungsgespräch']
          - kind: paragraph
            text: 'Planst du ein Kritik- oder Beurteilungsgespräch, frag vorher deine Kammer, was sie dabei erwartet. Sein Verlauf hängt stark von deinem Gegenüber ab.'
          - kind: callout
            tone: remember
            text: 'Wähle eine **kleine, vollständige Aufgabe** aus deinem Beruf. Die Methode folgt aus dem, was der Azubi lernen soll.'
    advanced:
      blocks:
        - kind: paragraph
          text: 'Das Wort „erarbeitend“ wird verschieden gebraucht. Als Lehrform meint es vor allem das Lehrgespräch. Mit der **erarbeitenden Methode** ist hier mehr Selbstständigkeit gemeint: Der Azubi informiert sich, plant, führt aus und kontrolliert. Sag dem Ausschuss deshalb kurz, was du darunter verstehst.'

  - id: practical-exam-objective
    title: 'Dein Feinlernziel'
    pages:
      - title: 'Ein Satz trägt alles'
        legalRefs: ['§ 4 Abs. 3 AEVO']
        blocks:
          - kind: paragraph
            text: 'In Sandras Konzept steht: „Ich erkläre den Messschieber.“ Nach der Probe fragt ein Kollege: „Hat dein Azubi das Ziel erreicht?“ Sandra kann es nicht sagen. Ihr Satz beschreibt nur, was sie selbst tut.'
          - kind: paragraph
            text: '**Das legt die AEVO fest:** Du musst die Gestaltung deiner Situation erläutern. Wie ein Lernziel zu formulieren ist, schreibt sie nicht vor.'
          - kind: paragraph
            text: '**Das regelt deine Kammer:** Sie kann verlangen, dass das Lernziel im Konzept steht. Dozenten nennen ein unpassendes Ziel als besonders schweren Fehler.'
      - title: 'Unser Rat: Leite es ab'
        blocks:
          - kind: steps
            items:
              - label: 'Richtlernziel'
                text: 'Suche das Lerngebiet im Ausbildungsberufsbild, sinngemäß etwa: Bauteile herstellen und prüfen.'
              - label: 'Groblernziel'
                text: 'Suche die Tätigkeit im Ausbildungsrahmenplan, sinngemäß etwa: Werkstücke mit Messzeugen prüfen.'
              - label: 'Feinlernziel'
                text: 'Schreibe selbst auf, was dein Azubi nach dieser einen Einheit kann.'
          - kind: paragraph
            text: 'Bestimme dann den wichtigsten Lernbereich: Kopf, Hand oder Herz? Beim digitalen Messschieber ist das Ablesen leicht. Neu ist das gerade, gefühlvolle Anlegen. Sandras Ziel ist also vor allem psychomotorisch.'
      - title: 'Unser Rat: Drei Bausteine'
        blocks:
          - kind: paragraph
            text: 'Beginne mit „Die oder der Auszubildende kann …“ und ergänze:'
          - kind: table
            columns: ['Baustein', 'Sandras neues Ziel']
            rows:
              - ['**Bedingung**', 'ohne Hilfe mit dem digitalen Messschieber']
              - ['**Maßstab**', 'in zwei Minuten auf 0,05 mm genau']
              - ['**Endverhalten**', 'drei Außenmaße messen']
          - kind: callout
            tone: trap
            text: 'Mach aus deinem Verb einen Auftrag. „Miss diese drei Maße!“ kann der Azubi ausführen. „Kenne den Messschieber!“ kann er nicht ausführen. Streiche deshalb **kennen, wissen, verstehen und lernen**.'
      - title: 'Unser Rat: Halte dein Versprechen'
        blocks:
          - kind: paragraph
            text: 'Alles, was im Ziel steht, muss in der Lernerfolgskontrolle vorkommen. Sandra lässt also wirklich drei Maße messen. Sie hilft nicht, schaut auf die Uhr und vergleicht die Werte mit ihren eigenen.'
          - kind: paragraph
            text: 'Geht es um eine Einstellung, beschreibe das Verhalten, an dem du sie erkennst. Im Gespräch erreichst du nur eine Vereinbarung. Ob sie hält, beobachtest du in den Wochen danach.'
          - kind: callout
            tone: remember
            text: '**Ziel, Methode und Kontrolle** müssen zusammenpassen. Am Ende prüfst du genau das, was dein Feinlernziel verspricht.'

  - id: practical-exam-criteria
    title: 'Worauf der Ausschuss achtet'
    pages:
      - title: 'Kein einheitlicher Bogen'
        legalRefs: ['§ 2 AEVO', '§ 4 Abs. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Bei Toms Probe sitzt jeder Handgriff. Er redet 14 Minuten, sein Azubi nickt. Fachlich war alles richtig. Aber hat der Azubi etwas gelernt? Das konnte niemand sehen.'
          - kind: paragraph
            text: '**Das legt die AEVO fest:** Du weist nach, dass du Ausbildung selbstständig planen, durchführen und kontrollieren kannst. Einen Bewertungsbogen oder Gewichte enthält sie nicht.'
          - kind: paragraph
            text: '**Das ist bei den Kammern üblich:** „Ausreichend“ beginnt bei 50 von 100 Punkten. Laut Dozenten unterscheiden sich die Bögen, und das Fachgespräch zählt oft etwa die Hälfte. Verlässlich sagt dir das nur deine Kammer.'
      - title: 'Unser Rat für die Durchführung'
        blocks:
          - kind: paragraph
            text: 'Diese Punkte nennen Dozenten immer wieder. Nutze sie als Checkliste, ein amtlicher Bogen sind sie nicht.'
          - kind: steps
            items:
              - label: 'Einstieg'
                text: 'Du stellst Kontakt her, nennst das Ziel, zeigst den Nutzen und fragst nach Vorwissen.'
              - label: 'Hauptteil'
                text: 'Methode und Medien passen zum Ziel. Der Azubi ist aktiv. Du achtest auf Sicherheit und gehst auf Fehler ein.'
              - label: 'Kontrolle'
                text: 'Der Azubi zeigt ohne Hilfe, was er kann, und schätzt sich ein. Du gibst konkretes Feedback.'
              - label: 'Abschluss'
                text: 'Ihr klärt, wo er das Gelernte anwendet. Du erinnerst an den Ausbildungsnachweis und nennst das nächste Thema.'
      - title: 'Unser Rat für die Präsentation'
        blocks:
          - kind: table
            columns: ['Bereich', 'Das solltest du zeigen']
            rows:
              - ['Ausgangslage', 'Wer lernt, was kann er schon, und wo liegt das Problem?']
              - ['Lösung', 'Ein klares Ziel, eine begründete Methode und eine passende Kontrolle']
              - ['Aufbau', 'Einstieg, erkennbare Gliederung und Zusammenfassung']
              - ['Medien', 'Wenige, gut lesbare Bilder und Stichworte']
              - ['Auftreten', 'Freies Sprechen mit Blick zum Ausschuss']
      - title: 'Unser Rat: Vermeide diese Fehler'
        blocks:
          - kind: list
            items:
              - 'Das Lernziel passt nicht zu dem, was du zeigst.'
              - 'Du redest, und der Azubi schaut nur zu.'
              - 'Material oder Schutzausrüstung fehlen.'
              - 'Du überziehst. Bricht der Ausschuss ab, fehlt ausgerechnet die Kontrolle.'
          - kind: paragraph
            text: 'Ein Fehler deines Azubis ist dagegen kein Unglück. Bleib ruhig und lass ihn die Ursache finden. Gerade dann sieht man, dass du ausbilden kannst.'
          - kind: callout
            tone: remember
            text: 'Mach das Lernen sichtbar: mit einem **klaren Ziel**, einem **aktiven Azubi** und einer **Kontrolle** am Ende.'

  - id: practical-exam-conversation
    title: 'Das Fachgespräch'
    pages:
      - title: '„Warum gerade so?“'
        legalRefs: ['§ 4 Abs. 3 AEVO', '§ 4 Abs. 1 AEVO']
        blocks:
          - kind: paragraph
            text: 'Deine Durchführung ist vorbei. Eine Prüferin fragt: „Warum haben Sie diese Methode gewählt?“ Das klingt wie Kritik, ist aber eine ganz normale Frage. Jetzt zeigst du, dass du dir etwas dabei gedacht hast.'
          - kind: paragraph
            text: '**Das legt die AEVO fest:** Im Fachgespräch erläuterst du **Auswahl und Gestaltung** deiner Ausbildungssituation. Es gehört zu den höchstens 30 Minuten. Eine eigene Bestehensgrenze nennt die AEVO dafür nicht: Der praktische Teil muss insgesamt „ausreichend“ sein.'
      - title: 'Was aus den Kammern berichtet wird'
        blocks:
          - kind: paragraph
            text: 'Üblich sind etwa 15 Minuten. Dozenten beschreiben oft diesen Verlauf:'
          - kind: steps
            items:
              - { label: 'Selbsteinschätzung', text: 'Was ist dir gelungen, was noch nicht?' }
              - { label: 'Abweichungen', text: 'Wo hast du deinen Plan verlassen, und warum?' }
              - { label: 'Gründe', text: 'Warum dieses Thema, dieses Ziel, diese Methode?' }
              - { label: 'Alternativen', text: 'Wie wäre es auch anders gegangen?' }
          - kind: paragraph
            text: 'Nach Berichten bleiben manche Ausschüsse eng am Konzept oder bei Handlungsfeld 3. Andere fragen quer durch alle vier Handlungsfelder. Bereite dich auf beides vor.'
      - title: 'Unser Rat: Antworte in drei Schritten'
        blocks:
          - kind: table
            columns: ['Schritt', 'So kann es klingen']
            rows:
              - ['**Aussage**', '„Ich habe die Vier-Stufen-Methode gewählt.“']
              - [
                  '**Grund**',
                  '„Mein Ziel ist ein Handgriff, und Ausprobieren wäre mit dem Messer gefährlich.“',
                ]
              - [
                  '**Beispiel**',
                  '„Beim Nachmachen konnte ich die Haltung des Daumens sofort korrigieren.“',
                ]
          - kind: callout
            tone: trap
            text: 'Jedes Fachwort kann eine Nachfrage auslösen. Benutze nur Begriffe, die du erklären und an deiner Situation zeigen kannst.'
      - title: 'Unser Rat: Wenn es hakt'
        blocks:
          - kind: list
            items:
              - '**Du verstehst die Frage nicht:** Bitte darum, sie anders zu stellen.'
              - '**Dir fehlt ein Begriff:** Beschreibe die Sache mit eigenen Worten.'
              - '**Du weißt es nicht:** Sag das offen und erkläre, wo du nachsehen würdest.'
              - '**Dir ist ein Fehler passiert:** Nenne ihn selbst und sag, was du nächstes Mal änderst.'
          - kind: paragraph
            text: 'Übe die Antworten **laut**. Erst beim Sprechen merkst du, wo dir die Worte fehlen.'
          - kind: callout
            tone: remember
            text: 'Halte zu jeder Entscheidung in deinem Konzept einen **Grund** und eine **Alternative** bereit.'
glossary:
  - id: ausbildungssituation
    term: 'Ausbildungssituation'
    aliases: ['berufstypische Ausbildungssituation']
    definition: 'Ein Ausschnitt aus dem Ausbilderalltag, etwa eine Unterweisung. Für den praktischen Teil der Ausbilderprüfung wählst du einen, der für deinen Beruf typisch ist.'
    lesson: practical-exam-procedure
    linked: false
  - id: konzept
    term: 'Konzept'
    aliases: ['Unterweisungsentwurf', 'Unterweisungskonzept', 'Prüfungskonzept']
    definition: 'Schriftlicher Plan einer Ausbildungssituation mit Azubi, Lernzielen, Methode, Ablauf und Kontrolle. Ob du ihn zur Ausbilderprüfung abgeben musst, bestimmt deine Kammer.'
    lesson: practical-exam-procedure
    linked: false
  - id: praesentation
    term: 'Präsentation'
    definition: 'Form der praktischen Ausbilderprüfung, bei der du dem Ausschuss deine Ausbildungssituation in einem Vortrag vorstellst. Sie soll 15 Minuten nicht überschreiten.'
    lesson: practical-exam-format
    linked: false
  - id: praktische-durchfuehrung
    term: 'Praktische Durchführung'
    aliases: ['Unterweisungsprobe', 'Lehrprobe']
    definition: 'Form der Ausbilderprüfung, bei der du vor dem Ausschuss ausbildest, statt zu präsentieren. Üblich ist ein Rollenspiel, in dem jemand den Azubi übernimmt.'
    lesson: practical-exam-format
    linked: false
  - id: erarbeitende-methode
    term: 'Erarbeitende Methode'
    aliases: ['Erarbeitende Unterweisung']
    definition: 'Auszubildende finden den Lösungsweg mit Unterlagen selbst, führen die Aufgabe aus und kontrollieren das Ergebnis. Der Ausbilder stellt den Auftrag, begleitet und wertet mit ihnen aus.'
    lesson: practical-exam-topic
  - id: bewertungsbogen
    term: 'Bewertungsbogen'
    definition: 'Liste der Kriterien, nach denen ein Prüfungsausschuss Punkte vergibt. Die AEVO gibt für die Ausbilderprüfung keine solche Liste vor.'
    lesson: practical-exam-criteria
    linked: false
  - id: fachgespraech
    term: 'Fachgespräch'
    aliases: ['Prüfungsgespräch']
    definition: 'Gespräch, in dem jemand sein Vorgehen fachlich begründet, beim Lernen oder in einer Prüfung. In der Ausbilderprüfung erläuterst du darin Auswahl und Gestaltung deiner Ausbildungssituation.'
    lesson: practical-exam-conversation
keyFigures:
  - id: trainer-exam-practical-duration
    group: exam
    label: 'Ausbilderprüfung: praktischer Teil'
    question: 'Wie lange dauert der praktische Teil der Ausbilderprüfung samt Fachgespräch höchstens?'
    answer: 'Höchstens 30 Minuten'
    note: 'Für Landwirtschaft und Hauswirtschaft gilt eine eigene Regel.'
    legalRef: '§ 4 Abs. 3 AEVO'
    lesson: practical-exam-procedure
  - id: trainer-exam-presentation-duration
    group: exam
    label: 'Ausbilderprüfung: Präsentation'
    question: 'Wie lange soll die Präsentation in der Ausbilderprüfung dauern?'
    answer: 'Bis zu 15 Minuten'
    note: 'Sie zählt zu den höchstens 30 Minuten des praktischen Teils.'
    legalRef: '§ 4 Abs. 3 AEVO'
    lesson: practical-exam-procedure
  - id: trainer-exam-agriculture-duration
    group: exam
    label: 'AEVO-Praxisteil in Land- und Hauswirtschaft'
    question: 'Wie lange soll der praktische Teil der Ausbilderprüfung in Landwirtschaft und Hauswirtschaft höchstens dauern?'
    answer: 'Bis zu 60 Minuten'
    note: 'Dort gibt es nur die Durchführung mit Fachgespräch, keine Präsentation.'
    legalRef: '§ 4 Abs. 4 AEVO'
    lesson: practical-exam-procedure
