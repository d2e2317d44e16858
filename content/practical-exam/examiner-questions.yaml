questions:
  - id: examiner-001
    subject: reflection
    question: 'Wie schätzen Sie Ihre Leistung von eben selbst ein?'
    answerPoints:
      - 'Du nennst zwei Stärken und belegst jede mit einer konkreten Stelle.'
      - 'Du nennst einen Schwachpunkt, ohne alles schlechtzureden.'
      - 'Du sagst, was du an dieser Stelle nächstes Mal anders machst.'
    followUp:
      question: 'Wozu braucht ein Ausbilder diesen Blick auf sich selbst?'
      answer: 'Bleibt der Lernerfolg aus, kann es an deiner Planung oder Erklärung liegen. Nur wer das prüft, wird besser. Außerdem lebst du vor, wie man offen mit Fehlern umgeht.'

  - id: examiner-002
    subject: reflection
    question: 'Weshalb haben Sie gerade diese Ausbildungssituation ausgewählt?'
    answerPoints:
      - 'Sie ist berufstypisch: Du sagst, wo und wie oft sie im Betrieb vorkommt.'
      - 'Sie passt zum Ausbildungsstand und zum Bedarf deines Azubis.'
      - 'Sie ist in sich abgeschlossen und hat ein überprüfbares Ergebnis.'
    followUp:
      question: 'Was hat Ihr Betrieb davon?'
      answer: 'Nenne einen greifbaren Nutzen, etwa weniger Ausschuss, weniger Reklamationen oder eine Aufgabe, die der Azubi danach zuverlässig allein übernimmt.'
    legalRefs: ['§ 4 Abs. 3 AEVO']

  - id: examiner-003
    subject: reflection
    question: 'Welche Stelle Ihrer Ausbildungssituation ist für den Auszubildenden am schwierigsten?'
    answerPoints:
      - 'Du benennst genau einen Schritt und den typischen Fehler oder Widerstand dabei.'
      - 'Du erklärst, ob es dort an Wissen, Geschick oder Einstellung hängt.'
      - 'Du zeigst, welche Hilfe du eingeplant hast, etwa mehr Zeit oder ein Beispiel.'
    followUp:
      question: 'Warum übersehen gerade erfahrene Fachleute solche Stellen?'
      answer: 'Sie handeln aus Routine und bemerken Zwischenschritte nicht mehr. Dagegen helfen eine Arbeitszergliederung und eine Probe mit jemandem, der das Thema nicht kennt.'

  - id: examiner-004
    subject: reflection
    question: 'Was liefe im echten Betriebsalltag anders als hier im Prüfungsraum?'
    answerPoints:
      - 'Dort gibt es echte Aufträge, aber auch Störungen und Termindruck.'
      - 'Du könntest dir mehr Zeit nehmen und das Tempo ganz dem Azubi anpassen.'
      - 'Du begleitest ihn weiter und siehst, ob das Ergebnis nach Wochen noch hält.'
    followUp:
      question: 'Wie schützen Sie Ausbildungszeit vor dem Tagesgeschäft?'
      answer: 'Du trägst feste Termine außerhalb der Stoßzeiten ein, regelst deine Vertretung und stellst das Telefon um. Fällt ein Termin aus, legst du gleich einen neuen fest.'

  - id: examiner-005
    subject: reflection
    question: 'Wie finden Sie heraus, ob Ihre Art auszubilden bei den Auszubildenden ankommt?'
    answerPoints:
      - 'Du fragst konkret nach, etwa: „Was hat dir geholfen, was war unklar?“'
      - 'Du nutzt feste Gespräche oder anonyme Bögen am Ende eines Abschnitts.'
      - 'Du wertest Lernergebnisse aus und lässt Kollegen zuschauen.'
    followUp:
      question: 'Ein Auszubildender sagt, Sie erklärten zu schnell. Was antworten Sie?'
      answer: 'Du hörst zu, fragst nach einem Beispiel und bedankst dich. Du rechtfertigst dich nicht. Danach entscheidest du, was du änderst, etwa eine Pause nach jedem Schritt.'

  - id: examiner-006
    subject: reflection
    formats: [performance]
    question: 'An welcher Stelle sind Sie von Ihrer Planung abgewichen, und warum?'
    answerPoints:
      - 'Du benennst die Abweichung ehrlich oder belegst, dass der Plan gepasst hat.'
      - 'Du begründest sie mit dem Verhalten des Azubis oder mit der Zeit.'
      - 'Du sagst, ob das Lernziel trotzdem erreicht wurde.'
    followUp:
      question: 'Ist eine Abweichung ein Zeichen schlechter Planung?'
      answer: 'Nicht unbedingt. Der Plan beruht auf Annahmen über den Azubi. Stimmen sie nicht, passt du den Weg an und behältst das Ziel im Blick.'

  - id: examiner-007
    subject: reflection
    formats: [performance]
    question: 'Wer war in den letzten Minuten aktiver: Sie oder Ihr Auszubildender?'
    answerPoints:
      - 'Du schätzt die Anteile am Reden und Handeln realistisch ein.'
      - 'Du nennst Stellen, an denen der Azubi selbst gedacht, gesprochen oder gearbeitet hat.'
      - 'Du beurteilst, ob diese Verteilung zu deiner Methode passt.'
    followUp:
      question: 'Wo hätten Sie ihm mehr überlassen können?'
      answer: 'Nenne eine konkrete Stelle. Oft kann der Azubi selbst den Nutzen finden, das Ergebnis prüfen oder am Ende zusammenfassen.'

  - id: examiner-008
    subject: reflection
    formats: [presentation]
    question: 'Ihr Plan klingt gut. Woran könnte er in der Praxis scheitern?'
    answerPoints:
      - 'Du nennst ein echtes Risiko, etwa fehlendes Vorwissen, Zeitdruck oder Widerstand.'
      - 'Du sagst, woran du es früh erkennst.'
      - 'Du hast einen Ersatzweg, etwa eine kleinere Aufgabe oder einen zweiten Termin.'
    followUp:
      question: 'Haben Sie den Plan schon einmal erprobt?'
      answer: 'Antworte ehrlich. Wenn ja, nenne eine Erfahrung und was du daraufhin geändert hast. Wenn nein, sag, worauf deine Annahmen beruhen und wie du sie testen würdest.'

  - id: examiner-009
    subject: objectives
    question: 'Nennen Sie Ihr Feinlernziel. Was macht es überprüfbar?'
    answerPoints:
      - 'Du sagst in einem Satz, was der Azubi danach kann.'
      - 'Du zeigst das beobachtbare Endverhalten an deinem Verb.'
      - 'Du nennst die Bedingungen, etwa Hilfsmittel oder „ohne Hilfe“.'
      - 'Du nennst den Maßstab, etwa Genauigkeit, Fehlerzahl oder Zeit.'
    followUp:
      question: 'Was stört an dem Ziel „Der Auszubildende kennt den Ablauf“?'
      answer: 'Kennen lässt sich nicht beobachten. Außerdem fehlen Bedingung und Maßstab. Besser: Er nennt ohne Unterlagen alle fünf Schritte in der richtigen Reihenfolge.'

  - id: examiner-010
    subject: objectives
    question: 'Wie hängen Richt-, Grob- und Feinlernziel bei Ihrem Thema zusammen?'
    answerPoints:
      - 'Das Richtlernziel ist das Lerngebiet aus dem Ausbildungsberufsbild.'
      - 'Das Groblernziel ist eine Tätigkeit aus dem Ausbildungsrahmenplan, noch ohne Maßstab.'
      - 'Das Feinlernziel ist das überprüfbare Ergebnis dieser einen Einheit.'
      - 'Du nennst alle drei für dein Thema.'
    followUp:
      question: 'Welches davon bestimmen Sie selbst?'
      answer: 'Das Feinlernziel samt Maßstab. Du passt es an den Azubi an. Richt- und Groblernziel ergeben sich aus der Ausbildungsordnung.'
    legalRefs: ['§ 5 Abs. 1 BBiG']

  - id: examiner-011
    subject: objectives
    question: 'Welche Lernbereiche sprechen Sie an, und wo liegt der Schwerpunkt?'
    answerPoints:
      - 'Du unterscheidest kognitiv (Wissen und Denken), psychomotorisch (Geschick) und affektiv (Einstellung).'
      - 'Du gibst für jeden beteiligten Bereich ein Beispiel aus deiner Situation.'
      - 'Du begründest den Schwerpunkt damit, was der Azubi neu lernen muss.'
    followUp:
      question: 'Jemand sortiert Belege nach Kostenarten. Ist das psychomotorisch?'
      answer: 'Nein. Die Hände sind zwar beteiligt, aber greifen kann er schon. Neu ist die richtige Zuordnung. Das Ziel ist kognitiv.'

  - id: examiner-012
    subject: objectives
    question: 'Welche Kompetenzen fördern Sie über das Fachliche hinaus?'
    answerPoints:
      - 'Methodenkompetenz: Der Azubi plant, beschafft Informationen oder löst ein Problem.'
      - 'Sozialkompetenz: Er hört zu, stimmt sich ab oder geht auf andere ein.'
      - 'Selbstkompetenz: Er schätzt sich ein und übernimmt Verantwortung.'
      - 'Du belegst mindestens eine davon mit einer Stelle deiner Situation.'
    followUp:
      question: 'Was sind Schlüsselqualifikationen?'
      answer: 'Fähigkeiten, die in jedem Beruf nützen und kaum veralten, etwa Teamfähigkeit und Lernbereitschaft. Sie helfen, wenn sich Technik und Aufgaben ändern.'

  - id: examiner-013
    subject: objectives
    question: 'Was trägt Ihre Einheit zur beruflichen Handlungsfähigkeit bei?'
    answerPoints:
      - 'Du erklärst den Begriff: Fertigkeiten, Kenntnisse und Fähigkeiten für qualifizierte Arbeit im Beruf.'
      - 'Am Ende der Ausbildung soll der Azubi selbstständig planen, durchführen und kontrollieren.'
      - 'Du nennst den Teil einer echten Aufgabe, den er nun besser allein bewältigt.'
    followUp:
      question: 'Reicht es dafür, nur an Übungsaufgaben zu lernen?'
      answer: 'Nein. Die Ausbildung muss auch die nötige Berufserfahrung ermöglichen. Deshalb setzt du den Azubi Schritt für Schritt in echten Aufträgen ein.'
    legalRefs: ['§ 1 Abs. 3 BBiG']

  - id: examiner-014
    subject: objectives
    question: 'Warum sollte der Auszubildende das Ziel schon zu Beginn erfahren?'
    answerPoints:
      - 'Er weiß, worauf er achten muss und was am Ende von ihm erwartet wird.'
      - 'Ein erreichbares Ziel spornt an und nimmt Unsicherheit.'
      - 'Er kann sein Ergebnis selbst am Ziel messen.'
    followUp:
      question: 'Lesen Sie ihm dazu den Satz aus Ihrem Konzept vor?'
      answer: 'Besser sagst du es in seiner Sprache und lässt den Maßstab trotzdem nicht weg. Gibt er das Ziel mit eigenen Worten wieder, weißt du, ob es angekommen ist.'

  - id: examiner-015
    subject: objectives
    question: 'Wie sind Sie auf den Maßstab in Ihrem Lernziel gekommen?'
    answerPoints:
      - 'Du gehst von einer fachlichen Anforderung aus, etwa einer Toleranz oder einer betrieblichen Regel.'
      - 'Du passt Menge und Zeit an den Ausbildungsstand an.'
      - 'Du erklärst, warum der Maßstab fordert und trotzdem erreichbar ist.'
    followUp:
      question: 'Braucht jeder Maßstab eine Zahl?'
      answer: 'Nein. Auch „ohne Kratzer“ oder „in der richtigen Reihenfolge“ ist eindeutig prüfbar. Wörter wie „ordentlich“ oder „zügig“ genügen dagegen nicht.'

  - id: examiner-016
    subject: objectives
    learningDomains: [cognitive]
    question: 'Auf welcher Lernzielstufe liegt Ihr Ziel?'
    answerPoints:
      - 'Du nennst die Stufen: Reproduktion, Reorganisation, Transfer und Problemlösung.'
      - 'Du ordnest dein Ziel einer Stufe zu.'
      - 'Du begründest das mit der Leistung des Azubis: wiedergeben, selbst ordnen, übertragen oder Neues entwickeln.'
    followUp:
      question: 'Wie sähe eine Transferaufgabe zu Ihrem Thema aus?'
      answer: 'Der Azubi wendet die gelernte Regel auf einen neuen, ähnlichen Fall an. Nenne einen aus deinem Beruf. Mehr vom Gleichen oder ein anderer Ort ist noch kein Transfer.'

  - id: examiner-017
    subject: objectives
    learningDomains: [affective]
    question: 'Woher wissen Sie, dass es um die Einstellung geht und nicht um fehlendes Können?'
    answerPoints:
      - 'Du prüfst zuerst, ob der Azubi die Regel erklären und die Tätigkeit ausführen kann.'
      - 'Kann er beides und handelt im Alltag anders, spricht das für die Einstellung.'
      - 'Du schließt äußere Gründe aus, etwa Zeitmangel oder widersprüchliche Anweisungen.'
    followUp:
      question: 'Er erklärt Ihnen überzeugend, warum Sorgfalt wichtig ist. Genügt das?'
      answer: 'Nein. Eine Begründung ist eine kognitive Leistung. Die Haltung zeigt sich erst, wenn er von sich aus sorgfältig arbeitet.'

  - id: examiner-018
    subject: planning
    question: 'Wie kommt Ihr Thema vom Ausbildungsrahmenplan in den betrieblichen Ausbildungsplan?'
    answerPoints:
      - 'Du nennst den Inhalt des Rahmenplans, zu dem deine Situation gehört.'
      - 'Der Rahmenplan gliedert die Mindestinhalte sachlich und zeitlich für alle Betriebe.'
      - 'Der betriebliche Plan legt fest, wann, wo und bei wem dein Azubi sie lernt.'
    followUp:
      question: 'Dürfen Sie von der Reihenfolge des Rahmenplans abweichen?'
      answer: 'Ja, vor allem wenn betriebliche Besonderheiten es erfordern. Pflichtinhalte dürfen dabei nicht entfallen, und der Stoff einer Prüfung muss rechtzeitig vermittelt sein.'
    legalRefs: ['§ 5 Abs. 1 BBiG', '§ 14 Abs. 1 Nr. 1 BBiG']

  - id: examiner-019
    subject: planning
    question: 'Was ging Ihrer Ausbildungssituation voraus, und was folgt als Nächstes?'
    answerPoints:
      - 'Du nennst den vorigen Schritt und was du daraus voraussetzt.'
      - 'Du nennst den nächsten Schritt mit einem konkreten Ziel.'
      - 'Du begründest die Reihenfolge, etwa vom Einfachen zum Schwierigen oder entlang des Arbeitsablaufs.'
    followUp:
      question: 'Wann gehen Sie noch nicht zum nächsten Schritt über?'
      answer: 'Wenn die Kontrolle zeigt, dass die Grundlage fehlt. Dann klärst du die Ursache und planst erst weitere Übung oder einen anderen Zugang ein.'

  - id: examiner-020
    subject: planning
    question: 'Begründen Sie die Wahl Ihres Lernorts.'
    answerPoints:
      - 'Du nennst den Ort und verbindest ihn mit deinem Ziel.'
      - 'Der Arbeitsplatz ist praxisnah, bringt aber Störungen und Zeitdruck mit sich.'
      - 'Lehrwerkstatt oder Besprechungsraum bieten Ruhe und Schutz, sind aber weiter vom Alltag entfernt.'
    followUp:
      question: 'Wie bereiten Sie diesen Ort vor?'
      answer: 'Du legst Material und Unterlagen bereit, prüfst Licht und Sicherheit und räumst Ablenkendes weg. Kollegen wissen, dass ihr nicht gestört werden wollt.'

  - id: examiner-021
    subject: planning
    question: 'Zu welcher Tageszeit setzen Sie so eine Einheit an?'
    answerPoints:
      - 'Die Leistung ist im Durchschnitt am Vormittag hoch und nach dem Mittagessen niedrig.'
      - 'Neues und Schwieriges legst du ins Hoch, Routine ins Tief.'
      - 'Du beachtest auch Stoßzeiten im Betrieb und den Rhythmus deines Azubis.'
    followUp:
      question: 'Es geht nur direkt nach der Mittagspause. Was ändern Sie?'
      answer: 'Du hältst Erklärungen kurz, beteiligst den Azubi früh und planst kleinere Abschnitte. Das Wichtigste greifst du am nächsten Vormittag noch einmal auf.'

  - id: examiner-022
    subject: planning
    question: 'Was haben Sie bei Ihrem Thema bewusst weggelassen?'
    answerPoints:
      - 'Du nennst konkret einen Sonderfall oder Nebenpunkt, der erst später drankommt.'
      - 'Du begründest die Auswahl mit Lernziel, Vorwissen und Zeit.'
      - 'Du kennst den Begriff dafür: didaktische Reduktion.'
    followUp:
      question: 'Wo liegt die Grenze des Vereinfachens?'
      answer: 'Es muss fachlich richtig bleiben, damit der Azubi später nicht umlernen muss. Hinweise, die für die Sicherheit nötig sind, lässt du nie weg.'

  - id: examiner-023
    subject: planning
    question: 'Wie stimmen Sie Ihre Ausbildung mit der Berufsschule ab?'
    answerPoints:
      - 'Du siehst im Ausbildungsnachweis nach und fragst, was die Schule gerade behandelt.'
      - 'Du hältst Kontakt zu den Lehrkräften, etwa bei Sprechtagen oder im Arbeitskreis.'
      - 'Du legst passende Aufgaben im Betrieb zeitlich nahe an den Unterricht.'
    followUp:
      question: 'Ist der Rahmenlehrplan für Ihren Betrieb verbindlich?'
      answer: 'Nein, er richtet sich an die Berufsschule. Für den Betrieb gilt die Ausbildungsordnung mit dem Ausbildungsrahmenplan. Die beiden Pläne sind aufeinander abgestimmt.'

  - id: examiner-024
    subject: planning
    question: 'Wo lässt sich Ihr Thema mit Nachhaltigkeit verbinden?'
    answerPoints:
      - 'Du nennst einen konkreten Ansatz, etwa weniger Abfall, Energie, Nacharbeit oder gesundheitliche Belastung.'
      - 'Du unterscheidest die ökologische, die ökonomische und die soziale Seite.'
      - 'Du lässt den Azubi selbst nach einer Verbesserung suchen.'
    followUp:
      question: 'Genügt dazu ein Projekttag im ersten Jahr?'
      answer: 'Nein. Umweltschutz und Nachhaltigkeit gehören in neu geordneten Berufen zu den Standardberufsbildpositionen. Sie werden während der ganzen Ausbildung zusammen mit den Fachinhalten vermittelt.'

  - id: examiner-025
    subject: planning
    formats: [presentation]
    question: 'Nach welchem Gedanken haben Sie Ihre Präsentation gegliedert?'
    answerPoints:
      - 'Du nennst den roten Faden: Ausgangslage, Ziel, mögliche Wege, Umsetzung und Kontrolle.'
      - 'Du erklärst, welcher Teil die meiste Zeit bekam und warum.'
      - 'Du sagst, was Einstieg und Schluss bei den Zuhörern bewirken sollten.'
    followUp:
      question: 'Fassen Sie Ihre Kernaussage in einem Satz zusammen.'
      answer: 'Verbinde Ausgangslage, Weg und Ziel, etwa so: Weil meine Auszubildende die Grundlagen hat, erarbeitet sie den Ablauf selbst und kann ihn danach auf neue Fälle anwenden.'

  - id: examiner-026
    subject: planning
    formats: [presentation]
    question: 'Wie viel Zeit und welche Mitwirkenden braucht Ihr vorgestellter Plan im Betrieb?'
    answerPoints:
      - 'Du trennst die Dauer der echten Einheit von der Dauer deines Vortrags.'
      - 'Du rechnest Vorbereitung, Auswertung und spätere Kontrolle mit.'
      - 'Du sagst, mit wem du was absprichst, etwa mit Abteilungsleitung oder Fachkräften.'
    followUp:
      question: 'Ihre Chefin findet den Aufwand zu hoch. Wie überzeugen Sie sie?'
      answer: 'Du stellst dem Aufwand den Nutzen gegenüber: weniger Fehler, weniger Rückfragen und frühere Selbstständigkeit. Die Unterlagen lassen sich außerdem für weitere Azubis verwenden.'

  - id: examiner-027
    subject: planning
    methods: [four-step]
    question: 'Wie haben Sie die Tätigkeit in Lernabschnitte zerlegt?'
    answerPoints:
      - 'Du hast eine Arbeitszergliederung erstellt: Was, Wie und Warum.'
      - 'Die Abschnitte folgen dem Arbeitsablauf und enden jeweils mit einem Teilvorgang.'
      - 'Du nennst für einen deiner Schritte Kernpunkt und Begründung.'
    followUp:
      question: 'Wozu dient die Spalte „Warum“?'
      answer: 'Wer den Grund kennt, behält den Griff besser und kürzt ihn später nicht ab. Der Azubi versteht, welche Folgen ein Fehler für Qualität und Sicherheit hat.'

  - id: examiner-028
    subject: planning
    methods: [appraisal-meeting]
    question: 'Auf welche Grundlage stützen Sie Ihre Beurteilung?'
    answerPoints:
      - 'Die Merkmale standen vorher fest und waren dem Azubi bekannt.'
      - 'Du hast über den ganzen Zeitraum in verschiedenen Situationen beobachtet.'
      - 'Du hast erst ohne Wertung notiert und danach an den Lernzielen gemessen.'
      - 'Zu jeder Einstufung hast du ein Beispiel.'
    followUp:
      question: 'Ist „Er ist unmotiviert“ eine Beobachtung?'
      answer: 'Nein, das ist eine Deutung. Eine Beobachtung wäre: Er hat an drei Tagen nach einer erledigten Aufgabe gewartet, ohne sich zu melden.'

  - id: examiner-029
    subject: planning
    methods: [criticism-meeting]
    question: 'Wann und in welchem Rahmen führen Sie ein Kritikgespräch?'
    answerPoints:
      - 'Bald nach dem Vorfall, aber erst, wenn dein Ärger abgeklungen ist.'
      - 'Unter vier Augen, ungestört und mit genug Zeit.'
      - 'Vorher prüfst du die Tatsachen und legst fest, welches Verhalten sich ändern soll.'
    followUp:
      question: 'Sie kennen den Vorfall nur vom Hörensagen. Was bedeutet das?'
      answer: 'Du behandelst ihn nicht als erwiesen. Frage nach, wer was selbst gesehen hat. Im Gespräch legst du offen, dass du nicht dabei warst, und hörst den Azubi an.'

  - id: examiner-030
    subject: learner
    question: 'Beschreiben Sie Ihren Auszubildenden. Was folgt daraus für Ihr Vorgehen?'
    answerPoints:
      - 'Du nennst Alter, Vorbildung, Ausbildungsstand und eine Besonderheit.'
      - 'Du leitest daraus mindestens zwei Entscheidungen ab, etwa Tempo, Einstieg oder Methode.'
      - 'Du kennst den Begriff dafür: Adressatenanalyse.'
    followUp:
      question: 'Woher haben Sie diese Informationen?'
      answer: 'Aus Gesprächen, eigener Beobachtung, bisherigen Arbeitsergebnissen und dem Ausbildungsnachweis. Rückmeldungen von Fachkräften und Berufsschule ergänzen das Bild.'

  - id: examiner-031
    subject: learner
    question: 'Wie stellen Sie fest, was Ihr Auszubildender schon mitbringt?'
    answerPoints:
      - 'Du fragst offen nach Erfahrungen aus Betrieb, Schule und Alltag.'
      - 'Du lässt ihn etwas erklären oder zeigen, statt nur „Kennst du das?“ zu fragen.'
      - 'Du knüpfst an die Antwort an und vermeidest so Über- und Unterforderung.'
    followUp:
      question: 'Er kann schon deutlich mehr als erwartet. Was nun?'
      answer: 'Du lässt es dir kurz zeigen. Stimmt es, überspringst du Bekanntes und erhöhst den Anspruch, etwa mit einem schwierigeren Fall oder mehr eigener Planung.'

  - id: examiner-032
    subject: learner
    question: 'Was ändern Sie, wenn Ihre Auszubildende noch wenig Deutsch spricht?'
    answerPoints:
      - 'Du sprichst in kurzen, vollständigen Sätzen und vermeidest Redewendungen.'
      - 'Du zeigst Gegenstände oder Bilder und benutzt für eine Sache immer dasselbe Wort.'
      - 'Du lässt sie zeigen oder wiedergeben, was sie verstanden hat.'
      - 'Das fachliche Ziel bleibt gleich.'
    followUp:
      question: 'Lassen Sie die Fachbegriffe dann weg?'
      answer: 'Nein, sie braucht sie im Beruf und in der Prüfung. Du führst wenige auf einmal ein, schreibst sie auf und lässt sie eine eigene Wortliste anlegen.'

  - id: examiner-033
    subject: learner
    question: 'Vor Ihnen sitzt einmal ein 16-Jähriger und einmal eine 35-Jährige mit Berufserfahrung. Was machen Sie unterschiedlich?'
    answerPoints:
      - 'Der Jugendliche braucht oft mehr Struktur, kürzere Abschnitte und häufigere Rückmeldung.'
      - 'Bei der Erwachsenen nutzt du ihre Erfahrung und lässt sie mehr mitentscheiden.'
      - 'Du richtest dich am Ende nach der Person, nicht allein nach dem Alter.'
    followUp:
      question: 'Kann Berufserfahrung beim Lernen auch stören?'
      answer: 'Ja. Eingeübte Gewohnheiten können dem neuen Ablauf widersprechen. Du würdigst die Erfahrung, stellst den Unterschied klar heraus und gibst Zeit zum Umlernen.'

  - id: examiner-034
    subject: learner
    question: 'Wie fördern Sie eine Auszubildende, die dauerhaft mehr leisten kann als verlangt?'
    answerPoints:
      - 'Du gibst ihr anspruchsvollere Aufgaben oder ein eigenes Projekt statt mehr vom Gleichen.'
      - 'Du bietest eine Zusatzqualifikation oder einen Auslandsabschnitt an.'
      - 'Du besprichst mit ihr eine Verkürzung oder die vorzeitige Zulassung zur Prüfung.'
    followUp:
      question: 'Wer beantragt eine Verkürzung, und wer entscheidet?'
      answer: 'Auszubildende und Betrieb stellen den Antrag gemeinsam. Die Kammer kürzt, wenn zu erwarten ist, dass das Ausbildungsziel in der kürzeren Zeit erreicht wird.'
    legalRefs: ['§ 8 Abs. 1 BBiG', '§ 45 Abs. 1 BBiG']

  - id: examiner-035
    subject: learner
    question: 'Richten Sie sich nach dem Lerntyp Ihres Auszubildenden?'
    answerPoints:
      - 'Du kennst die übliche Einteilung, etwa auditiv, visuell, motorisch und kommunikativ.'
      - 'Als feste Eigenschaft sind Lerntypen nicht belegt. Du legst niemanden darauf fest.'
      - 'Du verbindest mehrere Zugänge, die zum Inhalt passen, und nennst ein Beispiel.'
    followUp:
      question: 'Worin unterscheiden sich Lernende dann vor allem?'
      answer: 'In Vorwissen, Tempo, Sprache, Interesse und Selbstvertrauen. Danach richtest du Schrittgröße, Hilfen und Beispiele aus.'

  - id: examiner-036
    subject: learner
    formats: [performance]
    question: 'Woran haben Sie eben erkannt, ob Ihr Gegenüber Ihnen folgt?'
    answerPoints:
      - 'Du nennst ein beobachtetes Signal, etwa Blick, Zögern oder eine Rückfrage.'
      - 'Du sagst, wie du darauf reagiert hast.'
      - 'Du hast den Eindruck durch eine offene Frage oder eine Aufgabe überprüft.'
    followUp:
      question: 'Warum reicht die Frage „Alles verstanden?“ nicht?'
      answer: 'Viele sagen aus Höflichkeit oder Scham Ja. Andere bemerken ihre Lücke selbst nicht. Erst eigene Worte oder eigenes Tun zeigen, was angekommen ist.'

  - id: examiner-037
    subject: learner
    learningDomains: [psychomotor]
    question: 'Ihre Auszubildende ist Linkshänderin, Sie arbeiten mit rechts. Wie gehen Sie damit um?'
    answerPoints:
      - 'Du fragst vorher nach der Händigkeit und gewöhnst sie nicht um.'
      - 'Du richtest den Platz seitenverkehrt ein und besorgst bei Bedarf passendes Werkzeug.'
      - 'Du zeigst den Griff für links, notfalls mit einer linkshändigen Fachkraft oder einem Video.'
    followUp:
      question: 'Ändert sich dadurch Ihr Lernziel?'
      answer: 'Nein. Ergebnis und Sicherheit müssen genauso stimmen. Du passt nur den Weg und die Arbeitsmittel an.'

  - id: examiner-038
    subject: learner
    methods: [guided-discovery]
    question: 'Was muss ein Auszubildender mitbringen, um sich eine Aufgabe selbst zu erarbeiten?'
    answerPoints:
      - 'Er braucht genug Grundwissen, um Auftrag und Unterlagen zu verstehen.'
      - 'Er muss bereit sein, selbst zu planen und bei Bedarf nachzufragen.'
      - 'Du belegst mit einer Beobachtung, dass dein Azubi so weit ist.'
    followUp:
      question: 'Wie führen Sie jemanden heran, der bisher nur Anweisungen kennt?'
      answer: 'Du beginnst mit einer kleinen Aufgabe, engen Leitfragen und kurzen Zwischengesprächen. Mit jedem Erfolg baust du diese Hilfen weiter ab.'

  - id: examiner-039
    subject: methods
    question: 'Warum passt Ihre Methode zu dieser Situation?'
    answerPoints:
      - 'Du begründest sie mit dem Lernziel und seinem Lernbereich.'
      - 'Du beziehst Vorwissen und Selbstständigkeit deines Azubis ein.'
      - 'Du nennst eine Rahmenbedingung, etwa Zeit, Gefahr oder Lernort.'
    followUp:
      question: 'Welchen anderen Weg haben Sie erwogen und verworfen?'
      answer: 'Nenne eine ernsthafte Alternative mit einem Vorteil. Sag dann, warum sie bei diesem Ziel oder diesem Azubi schlechter passt und wann du sie wählen würdest.'

  - id: examiner-040
    subject: methods
    question: 'Erklären Sie das Modell der vollständigen Handlung an einer Aufgabe aus Ihrem Beruf.'
    answerPoints:
      - 'Du nennst die Phasen: Informieren, Planen, Entscheiden, Ausführen, Kontrollieren und Bewerten.'
      - 'Du sagst zu jeder Phase, was der Azubi in deinem Beispiel selbst tut.'
      - 'Du trittst vor allem beim Entscheiden und beim Bewerten auf.'
    followUp:
      question: 'Worin unterscheiden sich Kontrollieren und Bewerten?'
      answer: 'Beim Kontrollieren vergleicht der Azubi sein Ergebnis mit den Vorgaben. Beim Bewerten blickt ihr gemeinsam auf den Weg und klärt, was er künftig anders macht.'

  - id: examiner-041
    subject: methods
    question: 'Welche didaktischen Prinzipien stecken in Ihrem Vorgehen?'
    answerPoints:
      - 'Du nennst mindestens drei, etwa Zielklarheit, Anschaulichkeit, Praxisnähe, Aktivität oder Erfolgssicherung.'
      - 'Du zeigst zu jedem eine Stelle in deiner Situation.'
      - 'Du erklärst bei einem, wie es das Lernen erleichtert.'
    followUp:
      question: 'Was bedeutet Fasslichkeit?'
      answer: 'Der Stoff passt zum Stand des Azubis. Du gehst in überschaubaren Schritten vor: vom Bekannten zum Unbekannten, vom Leichten zum Schweren und vom Konkreten zum Abstrakten.'

  - id: examiner-042
    subject: methods
    question: 'Ließe sich Ihre Situation auch mit vier Auszubildenden zugleich gestalten?'
    answerPoints:
      - 'Du entscheidest begründet: Fachinhalte eignen sich oft, persönliche Kritik und Beurteilung nicht.'
      - 'Eine Gruppe spart Erklärzeit und lernt voneinander, doch Einzelne können sich verstecken.'
      - 'In der Gruppe braucht jeder eine eigene Aufgabe und eine eigene Kontrolle.'
    followUp:
      question: 'Wie gehen Sie in einer Gruppe mit sehr verschiedenem Vorwissen um?'
      answer: 'Du staffelst Aufgaben und Hilfen nach Schwierigkeit. Stärkere können zeitweise erklären, brauchen aber auch eigene Herausforderungen. Das Mindestziel gilt für alle.'

  - id: examiner-043
    subject: methods
    question: 'Wie sorgen Sie dafür, dass das Ergebnis auch in vier Wochen noch sitzt?'
    answerPoints:
      - 'Du greifst es bald wieder auf, denn am Anfang wird am meisten vergessen.'
      - 'Du planst mehrere kurze Wiederholungen mit wachsendem Abstand.'
      - 'Du nennst eine echte Aufgabe, bei der der Azubi das Gelernte anwendet.'
    followUp:
      question: 'Was unterscheidet Sichern und Kontrollieren des Lernerfolgs?'
      answer: 'Die Kontrolle stellt fest, ob das Ziel erreicht ist. Die Sicherung sorgt durch Üben, Wiederholen und Anwenden dafür, dass es so bleibt.'

  - id: examiner-044
    subject: methods
    question: 'Wann würden Sie in Ihrem Beruf ein Projekt als Methode einsetzen?'
    answerPoints:
      - 'Wenn die Azubis Grundlagen haben und eine größere, echte Aufgabe selbst lösen können.'
      - 'Du nennst ein Beispiel mit Ergebnis, Termin und offenem Lösungsweg.'
      - 'Ein Projekt fördert Planung und Teamarbeit, braucht aber viel Zeit.'
    followUp:
      question: 'Was ist bei der Leittextmethode anders?'
      answer: 'Dort führen schriftliche Unterlagen durch den Auftrag, etwa Leitfragen, Arbeitsplan und Kontrollbogen. Die Azubis arbeiten selbstständig, haben aber mehr Struktur als in einem offenen Projekt.'

  - id: examiner-045
    subject: methods
    formats: [presentation]
    question: 'Sie haben uns Ihr Vorgehen beschrieben. Mit welchen Worten würden Sie beim Auszubildenden tatsächlich beginnen?'
    answerPoints:
      - 'Du sprichst zwei bis drei Sätze in direkter Rede, als säße er vor dir.'
      - 'Darin kommen Begrüßung, Anlass und Ziel vor, ohne pädagogische Fachwörter.'
      - 'Du endest mit einer offenen Frage, die ihn beteiligt.'
    followUp:
      question: 'Warum haben Sie diese Situation präsentiert und nicht durchgeführt?'
      answer: 'Nenne einen sachlichen Grund: Die Einheit dauert länger, braucht eine Gruppe oder feste Anlagen, oder ihr Erfolg zeigt sich erst über mehrere Wochen.'

  - id: examiner-046
    subject: methods
    methods: [four-step]
    question: 'Beschreiben Sie die vier Stufen und den Zweck jeder einzelnen.'
    answerPoints:
      - 'Vorbereiten: Anspannung nehmen, Ziel nennen, Vorwissen klären und Interesse wecken.'
      - 'Vormachen und erklären: Der Azubi bekommt ein richtiges Vorbild mit Was, Wie und Warum.'
      - 'Nachmachen und erklären lassen: Er führt aus und begründet, du korrigierst.'
      - 'Üben und festigen: Er arbeitet selbstständig, am Ende prüft ihr das Ergebnis.'
    followUp:
      question: 'Wann wechseln Sie von der dritten in die vierte Stufe?'
      answer: 'Wenn der Azubi den Ablauf sicher und richtig ausführt und die Kernpunkte begründen kann. Sonst würde er beim Üben Fehler festigen.'

  - id: examiner-047
    subject: methods
    methods: [four-step]
    question: 'Worauf achten Sie beim Vormachen, damit der Auszubildende alles mitbekommt?'
    answerPoints:
      - 'Er steht neben dir, denn von gegenüber sähe er alles seitenverkehrt.'
      - 'Du zeigst den Ablauf im Ganzen, dann langsam in Schritten und fasst zusammen.'
      - 'Deine Hände verdecken nichts, und du erklärst genau den Griff, den du gerade zeigst.'
    followUp:
      question: 'Warum lassen Sie ihn nicht gleichzeitig mitmachen?'
      answer: 'Er müsste zugleich zusehen, zuhören und arbeiten. Dabei entgehen ihm Kernpunkte. Und du könntest seine Griffe nicht beobachten, während du selbst arbeitest.'

  - id: examiner-048
    subject: methods
    methods: [four-step]
    question: 'Weshalb soll der Auszubildende beim Nachmachen auch noch sprechen?'
    answerPoints:
      - 'Du hörst, ob er die Gründe verstanden hat oder nur nachahmt.'
      - 'Eigene Worte helfen ihm, den Ablauf zu behalten.'
      - 'Er übt die Fachbegriffe, und Denkfehler fallen früh auf.'
    followUp:
      question: 'Tun und Reden zugleich überfordert ihn. Was machen Sie?'
      answer: 'Im ersten Durchgang darf er sich auf die Griffe konzentrieren. Spätestens im zweiten begründet er sie. Bei gefährlichen Schritten erklärt er zuerst und arbeitet danach.'

  - id: examiner-049
    subject: methods
    methods: [four-step]
    question: 'Manche halten die Vier-Stufen-Methode für überholt. Was entgegnen Sie?'
    answerPoints:
      - 'Für Anfänger und feste oder gefährliche Handgriffe passt sie gut, weil Fehler sofort auffallen.'
      - 'Du räumst ein: Sie ist ausbilderzentriert, eigenes Planen und Entscheiden fehlen.'
      - 'Deshalb folgen auf die Grundfertigkeit offenere Aufträge.'
    followUp:
      question: 'Wie sieht die modifizierte Form aus?'
      answer: 'Der Azubi schlägt die Arbeitsschritte selbst vor, statt sie nur nachzuahmen. Das setzt Vorkenntnisse voraus und fördert sein eigenes Denken.'

  - id: examiner-050
    subject: methods
    methods: [teaching-dialogue]
    question: 'Was unterscheidet Ihr Lehrgespräch von einem Vortrag und von einer Abfrage?'
    answerPoints:
      - 'Beim Vortrag gibst du Wissen fertig vor, bei der Abfrage prüfst du Gelerntes.'
      - 'Im Lehrgespräch führen deine Fragen vom Vorwissen zu einer neuen Einsicht.'
      - 'Das Ziel steht fest. Du nennst die Regel, die dein Azubi selbst finden soll.'
    followUp:
      question: 'Wann wäre ein Kurzvortrag besser?'
      answer: 'Wenn Vorwissen fehlt, die Zeit knapp ist oder es um festgelegte Zahlen und Vorschriften geht. Die lassen sich nicht herleiten, der Azubi könnte nur raten.'

  - id: examiner-051
    subject: methods
    methods: [teaching-dialogue]
    question: 'Welche Fragearten setzen Sie ein, und welche vermeiden Sie?'
    answerPoints:
      - 'Offene Fragen tragen das Gespräch. Du nennst eine aus deiner Einheit.'
      - 'Geschlossene Fragen nutzt du sparsam, etwa für eine kurze Klärung.'
      - 'Suggestivfragen legen die Antwort in den Mund, Kettenfragen überfordern. Beide vermeidest du.'
    followUp:
      question: 'Verbessern Sie die Frage „Das muss man doch vorher prüfen, oder?“'
      answer: 'Zum Beispiel: „Was kann passieren, wenn du ohne Prüfung weitermachst?“ Jetzt muss der Azubi selbst nachdenken und begründen, statt nur zuzustimmen.'

  - id: examiner-052
    subject: methods
    methods: [teaching-dialogue]
    question: 'Führen Ihre Fragen vom Beispiel zur Regel oder umgekehrt?'
    answerPoints:
      - 'Vom Beispiel zur Regel heißt induktiv, von der Regel zum Fall deduktiv.'
      - 'Du ordnest dein Gespräch zu und belegst das mit deiner Fragenfolge.'
      - 'Der induktive Weg knüpft an Erfahrungen an und lässt den Azubi die Regel selbst finden.'
    followUp:
      question: 'Welche Gefahr besteht, wenn Sie nur ein einziges Beispiel nutzen?'
      answer: 'Der Azubi hält vielleicht eine Besonderheit für die Regel. Ein zweiter Fall oder ein Gegenbeispiel zeigt ihm, worauf es wirklich ankommt.'

  - id: examiner-053
    subject: methods
    methods: [guided-discovery]
    question: 'Was gehört in einen Auftrag, den der Auszubildende selbstständig bearbeiten soll?'
    answerPoints:
      - 'Das erwartete Ergebnis und die Kriterien, an denen es gemessen wird.'
      - 'Zeit, Hilfsmittel, Sicherheitsregeln und der Punkt, an dem er Rücksprache hält.'
      - 'Der Lösungsweg bleibt offen.'
    followUp:
      question: 'Woran erkennen Sie eine gute Leitfrage?'
      answer: 'Sie lenkt den Blick auf eine wichtige Entscheidung, ohne die Antwort zu verraten. Der Azubi kann sie mit seinen Unterlagen und eigenem Nachdenken lösen.'

  - id: examiner-054
    subject: methods
    methods: [guided-discovery]
    question: 'Vormachen ginge doch schneller. Wozu der Aufwand mit dem Selbsterarbeiten?'
    answerPoints:
      - 'Der Azubi durchdenkt die Gründe und kann sie leichter auf neue Fälle übertragen.'
      - 'Er übt, sich zu informieren, zu planen und sich selbst zu kontrollieren.'
      - 'Du räumst den höheren Zeitbedarf ein. Dafür braucht er später weniger Hilfe.'
    followUp:
      question: 'Bei welchen Aufgaben verzichten Sie darauf?'
      answer: 'Wenn Ausprobieren gefährlich oder teuer wäre, Grundlagen fehlen oder sich falsche Handgriffe einschleifen könnten. Dann leitest du direkt an.'

  - id: examiner-055
    subject: methods
    methods: [criticism-meeting]
    question: 'Wie ist Ihr Kritikgespräch aufgebaut?'
    answerPoints:
      - 'Nach der Begrüßung benennst du den Vorfall genau und ohne Urteil über die Person.'
      - 'Du hörst die Sicht des Azubis an, und ihr klärt die Ursachen.'
      - 'Ihr vereinbart eine konkrete Änderung, und du schließt ermutigend.'
      - 'Du kündigst an, wann du das Ergebnis überprüfst.'
    followUp:
      question: 'Warum verpacken Sie die Kritik nicht zwischen zwei Lobsätzen?'
      answer: 'Bei dieser Sandwich-Methode geht die Kritik leicht unter. Außerdem verliert dein Lob an Wert, weil der Azubi künftig auf das Aber wartet.'

  - id: examiner-056
    subject: methods
    methods: [appraisal-meeting]
    question: 'Warum lassen Sie die Auszubildende sich selbst einschätzen, bevor Sie Ihr Urteil nennen?'
    answerPoints:
      - 'Ihre Sicht ist dann noch nicht von deiner beeinflusst.'
      - 'Sie übt, die eigene Leistung realistisch zu sehen. Das stärkt die Selbstkompetenz.'
      - 'Unterschiede zwischen beiden Bildern zeigen, worüber ihr sprechen müsst.'
    followUp:
      question: 'Sie sieht sich viel schlechter, als sie ist. Wie reagieren Sie?'
      answer: 'Du fragst, woran sie das festmacht, und stellst konkrete gelungene Arbeiten daneben. Mach deutlich, dass diese Erfolge auf ihr eigenes Vorgehen zurückgehen.'

  - id: examiner-057
    subject: methods
    methods: [appraisal-meeting]
    question: 'Was unterscheidet ein Beurteilungsgespräch von einem Kritikgespräch?'
    answerPoints:
      - 'Die Beurteilung betrachtet einen ganzen Abschnitt mit Stärken und Schwächen.'
      - 'Das Kritikgespräch gilt einem bestimmten Verhalten und folgt bald auf den Vorfall.'
      - 'Ein Beurteilungsgespräch findet auch bei guten Leistungen statt und plant die weitere Förderung.'
    followUp:
      question: 'Zu welchen Zeitpunkten beurteilen Sie?'
      answer: 'Üblich ist es vor dem Ende der Probezeit und am Ende jedes Einsatzes. Kritik sparst du nicht bis dahin auf, damit der Azubi sich rechtzeitig verbessern kann.'

  - id: examiner-058
    subject: methods
    learningDomains: [psychomotor]
    question: 'Wie gestalten Sie das Üben, bis der Handgriff sicher sitzt?'
    answerPoints:
      - 'Erst kommt die richtige, sichere Ausführung, danach das Tempo.'
      - 'Mehrere kurze Übungen an verschiedenen Tagen wirken besser als eine lange.'
      - 'Anfangs gibst du oft Rückmeldung, später immer seltener.'
    followUp:
      question: 'Trotz Übung geht es tagelang nicht voran. Was ist da los?'
      answer: 'Das kann ein Lernplateau sein: Das Gelernte festigt sich gerade. Du prüfst, ob ein falscher Griff dahintersteckt, erklärst den Stillstand und machst Mut.'

  - id: examiner-059
    subject: methods
    learningDomains: [affective]
    question: 'Eine Haltung kann man nicht anordnen. Wie wollen Sie sie trotzdem verändern?'
    answerPoints:
      - 'Du lässt den Azubi die Folgen für Kunden, Kollegen oder sich selbst erkennen.'
      - 'Du beteiligst ihn an der Lösung und überträgst ihm Verantwortung.'
      - 'Du lebst die Haltung vor und erkennst erwünschtes Verhalten zeitnah an.'
    followUp:
      question: 'Warum setzen Sie nicht einfach auf Druck?'
      answer: 'Druck führt oft nur zu Anpassung, solange jemand zusieht. Dein Ziel ist, dass der Azubi aus Überzeugung handelt, auch wenn er allein ist.'

  - id: examiner-060
    subject: methods
    learningDomains: [cognitive]
    question: 'Ihr Stoff ist ziemlich abstrakt. Wie machen Sie ihn begreifbar?'
    answerPoints:
      - 'Du beginnst mit einem echten Fall oder einem Vergleich aus dem Alltag des Azubis.'
      - 'Du machst Zusammenhänge sichtbar, etwa mit einer Skizze oder mit Karten.'
      - 'Fachbegriffe führst du einzeln am Beispiel ein.'
    followUp:
      question: 'Wann hilft eine Eselsbrücke, und wann nicht?'
      answer: 'Sie hilft, Reihenfolgen und Begriffe zu behalten. Verständnis ersetzt sie nicht. Dafür muss der Azubi Gründe erklären und Fälle lösen.'

  - id: examiner-061
    subject: media
    question: 'Nach welchen Gesichtspunkten haben Sie Ihre Medien und Unterlagen ausgewählt?'
    answerPoints:
      - 'Du nennst zu jedem Mittel, was es zum Lernziel beiträgt.'
      - 'Es passt zu Vorwissen und Sprache des Azubis und zum Lernort.'
      - 'Es ist fachlich richtig, gut lesbar und den Aufwand wert.'
    followUp:
      question: 'Was unterscheidet Lehrmittel von Lernmitteln?'
      answer: 'Mit Lehrmitteln erklärst du etwas, etwa mit einem Modell oder einer Folie. Mit Lernmitteln arbeitet der Azubi selbst, etwa mit Fachbuch oder Arbeitsblatt.'

  - id: examiner-062
    subject: media
    question: 'Wie könnten digitale Medien Ihre Einheit sinnvoll ergänzen?'
    answerPoints:
      - 'Du nennst ein konkretes Mittel, etwa Lernvideo, Quiz oder digitales Lerntagebuch.'
      - 'Du sagst, ob es der Vorbereitung, der Übung oder der Auswertung dient.'
      - 'Du nennst eine Grenze: Eigenes Tun und persönliches Gespräch ersetzt es nicht.'
    followUp:
      question: 'Was versteht man unter Blended Learning?'
      answer: 'Digitales Lernen und Lernen vor Ort werden geplant verbunden. Der Azubi erarbeitet zum Beispiel Grundlagen am Bildschirm und wendet sie danach mit dir im Betrieb an.'

  - id: examiner-063
    subject: media
    question: 'Was nimmt Ihr Auszubildender schriftlich mit, und wozu?'
    answerPoints:
      - 'Du nennst eine kurze Unterlage, etwa Checkliste, Merkblatt oder Vereinbarung.'
      - 'Sie enthält die Kernpunkte so, dass er sie im Alltag allein nutzen kann.'
      - 'Möglichst hat er sie selbst geschrieben oder ergänzt.'
    followUp:
      question: 'Wann geben Sie eine fertige Zusammenfassung aus?'
      answer: 'Am Ende. Vorher lenkt sie ab und verrät, was er selbst finden soll. Unterlagen, mit denen er arbeiten muss, bekommt er dagegen zur jeweiligen Aufgabe.'

  - id: examiner-064
    subject: media
    question: 'Ihre Auszubildende lässt sich Aufgaben von einer KI lösen. Wie gehen Sie damit um?'
    answerPoints:
      - 'Du klärst, welche Werkzeuge im Betrieb wofür erlaubt sind.'
      - 'Personenbezogene Daten und Geschäftsgeheimnisse gehören nicht in frei zugängliche Dienste.'
      - 'Sie prüft Ergebnisse an verlässlichen Quellen, denn sie können überzeugend klingen und falsch sein.'
      - 'Du lässt sie die Lösung selbst erklären und anwenden.'
    followUp:
      question: 'Welche Kompetenz fördern Sie damit?'
      answer: 'Medienkompetenz: Sie wählt digitale Werkzeuge passend aus, beurteilt Ergebnisse kritisch und geht verantwortlich mit Daten um.'
    legalRefs: ['§ 13 Satz 2 Nr. 6 BBiG']

  - id: examiner-065
    subject: media
    question: 'Dürften Sie Ihr Thema auch per Video vermitteln, während der Auszubildende zu Hause ist?'
    answerPoints:
      - 'Digitales mobiles Ausbilden mit Informationstechnik ist in angemessenem Umfang erlaubt.'
      - 'Inhalt und Aufenthaltsorte müssen sich dafür eignen. Du beurteilst das für dein Thema.'
      - 'Die Qualität muss gleichwertig sein: Du bist erreichbar, steuerst das Lernen und kontrollierst Fortschritte.'
    followUp:
      question: 'Wer bezahlt den Laptop, den er dafür zusätzlich braucht?'
      answer: 'Der Betrieb. Er muss die Hard- und Software, die für das digitale mobile Ausbilden zusätzlich nötig ist, kostenlos zur Verfügung stellen.'
    legalRefs: ['§ 28 Abs. 2 BBiG', '§ 14 Abs. 1 Nr. 3 BBiG']

  - id: examiner-066
    subject: media
    formats: [presentation]
    question: 'Worauf haben Sie bei der Gestaltung Ihrer Folien oder Plakate geachtet?'
    answerPoints:
      - 'Jede Darstellung hat eine Kernaussage und wenige Stichworte.'
      - 'Die Schrift ist von hinten lesbar, und Farben haben eine feste Bedeutung.'
      - 'Du zeigst an einem Bild, was es besser vermittelt als gesprochene Worte.'
    followUp:
      question: 'Was hätten Sie getan, wenn Ihr wichtigstes Medium ausgefallen wäre?'
      answer: 'Du hast Ersatz dabei, etwa Ausdrucke oder Karten. Gliederung und Lernziel kannst du auch von Hand anschreiben und frei weitersprechen.'

  - id: examiner-067
    subject: media
    methods: [teaching-dialogue]
    question: 'Gesprochenes ist schnell vergessen. Wie halten Sie die Ergebnisse des Lehrgesprächs fest?'
    answerPoints:
      - 'Zwischenergebnisse werden sofort sichtbar, etwa auf Karten oder einem Arbeitsblatt.'
      - 'Der Azubi formuliert und schreibt möglichst selbst.'
      - 'Am Ende ordnet er die Punkte und fasst sie mit eigenen Worten zusammen.'
    followUp:
      question: 'Seine Formulierung stimmt, weicht aber von Ihrer vorbereiteten Karte ab. Welche gilt?'
      answer: 'Seine. Sonst lernt er, deine Wörter zu erraten, statt selbst zu denken. Fehlt ein nötiger Fachbegriff, ergänzt du ihn.'

  - id: examiner-068
    subject: media
    learningDomains: [psychomotor]
    question: 'Lassen Sie am Original üben oder an Übungsmaterial?'
    answerPoints:
      - 'Echtes Werkzeug und Material vermitteln Gewicht, Widerstand und das nötige Gefühl.'
      - 'Übungsmaterial ist besser, solange Fehler teuer oder gefährlich wären.'
      - 'Du begründest deine Wahl und hast genug Material für mehrere Versuche.'
    followUp:
      question: 'Könnte ein Video das Üben ersetzen?'
      answer: 'Nein. Es kann Bewegungen groß, langsam und wiederholt zeigen. Geschick entsteht aber erst durch eigenes Tun mit Rückmeldung.'

  - id: examiner-069
    subject: motivation
    question: 'Womit gewinnen Sie Ihren Auszubildenden für dieses Thema?'
    answerPoints:
      - 'Du beschreibst deinen Einstieg, etwa ein echtes Problem, einen Vergleich oder eine Frage.'
      - 'Du nennst den Nutzen für ihn persönlich, nicht nur für den Betrieb.'
      - 'Du knüpfst an seine Interessen an und stellst einen erreichbaren Erfolg in Aussicht.'
    followUp:
      question: 'Reicht der Hinweis, dass es für die Abschlussprüfung wichtig ist?'
      answer: 'Selten. Das ist ein äußerer Anreiz, und die Prüfung ist oft weit weg. Stärker wirkt, wenn er den Sinn sieht und das Gelernte bald braucht.'

  - id: examiner-070
    subject: motivation
    question: 'Erklären Sie intrinsische und extrinsische Motivation an Ihrem Beispiel.'
    answerPoints:
      - 'Intrinsisch: Der Antrieb kommt aus der Sache, etwa aus Neugier oder Freude am Können.'
      - 'Extrinsisch: Der Antrieb kommt von außen, etwa durch Note, Prämie oder Lob.'
      - 'Du nennst je ein Beispiel und weißt, dass innerer Antrieb meist länger trägt.'
    followUp:
      question: 'Würde eine höhere Vergütung dauerhaft anspornen?'
      answer: 'Nach Herzberg kaum. Die Vergütung ist ein Hygienefaktor: Stimmt sie, verhindert sie Unzufriedenheit. Ansporn entsteht durch Erfolg, Anerkennung, Verantwortung und die Arbeit selbst.'

  - id: examiner-071
    subject: motivation
    question: 'Wie loben Sie so, dass es etwas bewirkt?'
    answerPoints:
      - 'Du lobst bald, ehrlich und ohne Übertreibung.'
      - 'Du benennst Einsatz oder Vorgehen statt Begabung und vergleichst nicht mit anderen.'
      - 'Du formulierst ein konkretes Lob zu deiner Situation.'
    followUp:
      question: 'Was loben Sie, wenn das Ergebnis misslungen ist?'
      answer: 'Nur das, was wirklich gut war, etwa einen richtigen Teilschritt oder den selbst entdeckten Fehler. Den Mangel benennst du trotzdem klar.'

  - id: examiner-072
    subject: motivation
    question: 'Was nützt Ihnen die Bedürfnispyramide von Maslow im Ausbildungsalltag?'
    answerPoints:
      - 'Du nennst die Stufen: körperliche Bedürfnisse, Sicherheit, soziale Bedürfnisse, Wertschätzung und Selbstverwirklichung.'
      - 'Nach dem Modell kümmerst du dich zuerst um die unterste offene Stufe.'
      - 'Du gibst ein Beispiel: Wer sich ausgeschlossen fühlt, braucht erst Anschluss im Team.'
    followUp:
      question: 'Gilt diese Reihenfolge bei jedem Menschen?'
      answer: 'Nein, das Modell vereinfacht. Mehrere Bedürfnisse können zugleich wirken. Es hilft dir beim Suchen, ersetzt aber nicht das Gespräch mit dem Azubi.'

  - id: examiner-073
    subject: motivation
    question: 'Ihr Auszubildender findet Routineaufgaben langweilig und lässt es alle spüren. Was tun Sie?'
    answerPoints:
      - 'Du fragst nach und prüfst, ob er unterfordert ist oder den Sinn nicht sieht.'
      - 'Du zeigst, wer auf sein Ergebnis angewiesen ist.'
      - 'Du gibst ihm mehr Verantwortung, etwa für Planung, Kontrolle oder eine Verbesserung.'
    followUp:
      question: 'Muss Ausbildung immer Spaß machen?'
      answer: 'Nein. Routine gehört zum Beruf, und Übung braucht Wiederholung. Das sagst du ehrlich. Du achtest aber darauf, dass er weiter Neues lernt.'

  - id: examiner-074
    subject: motivation
    question: 'Eine Auszubildende sagt schon vorher: „Das schaffe ich sowieso nicht.“ Wie bauen Sie sie auf?'
    answerPoints:
      - 'Du nimmst die Sorge ernst und fragst, was genau sie sich nicht zutraut.'
      - 'Du beginnst mit einem Teilschritt, den sie aus eigener Kraft schafft.'
      - 'Du machst Fortschritte sichtbar und führst sie auf ihr Vorgehen zurück.'
    followUp:
      question: 'Warum nehmen Sie ihr den schweren Teil nicht einfach ab?'
      answer: 'Das würde ihr Bild bestätigen. Selbstwirksamkeit, also das Vertrauen ins eigene Können, wächst vor allem durch Schwierigkeiten, die man selbst bewältigt hat.'

  - id: examiner-075
    subject: motivation
    methods: [appraisal-meeting]
    question: 'Mit welchen Vereinbarungen soll die Auszubildende aus dem Beurteilungsgespräch gehen?'
    answerPoints:
      - 'Mit wenigen Zielen zu konkretem Verhalten, die sie mitformuliert hat.'
      - 'Du nennst ein Ziel, das spezifisch, messbar, attraktiv, realistisch und terminiert ist.'
      - 'Auch deine Unterstützung und ein Folgegespräch sind fest verabredet.'
    followUp:
      question: 'Wäre „nächstes Mal eine Zwei“ ein gutes Ziel?'
      answer: 'Nein. Eine Note sagt ihr nicht, was sie anders machen soll. Besser ist ein Verhalten, etwa jede Arbeit vor der Abgabe mit der Checkliste zu prüfen.'

  - id: examiner-076
    subject: leadership
    question: 'Welcher Führungsstil prägt Ihre Ausbildungssituation?'
    answerPoints:
      - 'Du benennst deinen Stil und belegst ihn mit einem konkreten Verhalten.'
      - 'Du grenzt ab: Autoritär heißt allein entscheiden, kooperativ beteiligen, Laissez-faire laufen lassen.'
      - 'Du begründest, warum dein Stil zu Person, Aufgabe und Lage passt.'
    followUp:
      question: 'Wann ist eine knappe Anweisung ohne Diskussion richtig?'
      answer: 'Bei Gefahr oder wenn sofort gehandelt werden muss. Den Grund erklärst du hinterher, damit der Azubi daraus lernt.'

  - id: examiner-077
    subject: leadership
    question: 'Wie verändert sich Ihre Führung vom ersten bis zum letzten Ausbildungsjahr?'
    answerPoints:
      - 'Mit wachsendem Können und Wollen lenkst du weniger.'
      - 'Du nennst die Folge im Reifegradmodell: Anweisen, Überzeugen, Beteiligen und Delegieren.'
      - 'Der Reifegrad gilt je Aufgabe. Bei Neuem braucht auch ein erfahrener Azubi Anleitung.'
    followUp:
      question: 'Was bleibt Ihre Sache, wenn Sie delegieren?'
      answer: 'Du wählst eine passende Aufgabe, klärst Ziel und Grenzen, bleibst erreichbar und besprichst das Ergebnis. Die Verantwortung für die Ausbildung gibst du nicht ab.'

  - id: examiner-078
    subject: leadership
    question: 'Ausbilder sollen heute Lernbegleiter sein. Was heißt das für Sie?'
    answerPoints:
      - 'Du stellst passende Aufgaben, statt jede Lösung vorzugeben.'
      - 'Du beobachtest, berätst und wertest gemeinsam mit dem Azubi aus.'
      - 'Du sagst ehrlich, wo du in deiner Situation begleitest und wo du lenkst.'
    followUp:
      question: 'Ihr Auszubildender fragt etwas, das Sie selbst nicht wissen. Was tun Sie?'
      answer: 'Du gibst es offen zu und rätst nicht. Ihr klärt, wo die Antwort zu finden ist, und besprecht sie zu einem festen Termin.'

  - id: examiner-079
    subject: leadership
    question: 'Wie viel Nähe zu Auszubildenden ist richtig, etwa beim Duzen oder in sozialen Netzwerken?'
    answerPoints:
      - 'Die Anrede passt zum Betrieb, ist abgesprochen und bleibt respektvoll.'
      - 'Du bist ansprechbar, aber kein Kumpel, denn du musst auch kritisieren und beurteilen.'
      - 'Du behandelst alle gleich und nutzt für Dienstliches die Kanäle des Betriebs.'
    followUp:
      question: 'Worauf beruht Ihre Autorität, wenn nicht auf Abstand?'
      answer: 'Auf Fachkönnen und Glaubwürdigkeit: Du hältst Zusagen, bist gerecht und stehst zu Fehlern. Deine Funktion allein verschafft dir noch kein Vertrauen.'

  - id: examiner-080
    subject: leadership
    question: 'Zwei Ihrer Auszubildenden streiten ständig. Wie greifen Sie ein?'
    answerPoints:
      - 'Du sprichst den Konflikt früh an und hörst beide Seiten, ohne Partei zu ergreifen.'
      - 'Du trennst die Sache von der Beziehung und fragst nach den Interessen.'
      - 'Beide entwickeln eine Lösung, die ihr festhaltet und später überprüft.'
    followUp:
      question: 'Und wenn einer den anderen über Wochen gezielt herabsetzt?'
      answer: 'Das spricht für Mobbing. Dann vermittelst du nicht neutral, sondern stoppst das Verhalten, schützt den Betroffenen, dokumentierst die Vorfälle und schaltest die Leitung ein.'

  - id: examiner-081
    subject: leadership
    question: 'Ein Auszubildender beichtet Ihnen einen teuren Fehler. Wie reagieren Sie?'
    answerPoints:
      - 'Du bleibst ruhig und erkennst an, dass er den Fehler meldet.'
      - 'Ihr begrenzt zuerst den Schaden und sucht dann die Ursache statt eines Schuldigen.'
      - 'Ihr legt eine Vorbeugung fest. Du prüfst dabei auch deine eigene Anleitung.'
    followUp:
      question: 'Heißt gute Fehlerkultur, dass Fehler egal sind?'
      answer: 'Nein. Fehler werden offen angesprochen, damit sie sich nicht wiederholen. Wer bewusst gegen Regeln verstößt, muss weiterhin mit Kritik und Folgen rechnen.'

  - id: examiner-082
    subject: leadership
    formats: [performance]
    question: 'Was haben Sie in der ersten Minute für eine gute Atmosphäre getan?'
    answerPoints:
      - 'Du nennst dein Verhalten, etwa Begrüßung mit Namen, Blickkontakt und eine persönliche Frage.'
      - 'Du begründest, wie ihr gesessen oder gestanden habt.'
      - 'Du erklärst den Zweck: Wer angespannt ist, nimmt weniger auf und fragt seltener nach.'
    followUp:
      question: 'Was passiert, wenn Worte und Körpersprache nicht zusammenpassen?'
      answer: 'Die Botschaft wird unglaubwürdig. Sagst du „Lass dir Zeit“ und schaust dabei auf die Uhr, spürt der Azubi vor allem den Druck.'

  - id: examiner-083
    subject: leadership
    methods: [guided-discovery]
    question: 'Was tun Sie eigentlich, während Ihr Auszubildender allein arbeitet?'
    answerPoints:
      - 'Du beobachtest sein Vorgehen und machst Notizen für die Auswertung.'
      - 'Du bleibst ansprechbar, ohne ungefragt Lösungen zu liefern.'
      - 'Bei Gefahr oder drohendem größerem Schaden greifst du sofort ein.'
    followUp:
      question: 'Sie sehen einen harmlosen Fehler kommen. Lassen Sie ihn zu?'
      answer: 'Ja, wenn er ihn selbst entdecken kann und Zeit zum Verbessern bleibt. In der Auswertung klärt ihr, wie es dazu kam.'

  - id: examiner-084
    subject: leadership
    methods: [criticism-meeting]
    question: 'Formulieren Sie Ihre Kritik bitte einmal als Ich-Botschaft.'
    answerPoints:
      - 'Verhalten: Du beschreibst ohne Wertung, was du wann gesehen hast.'
      - 'Folge und Gefühl: Du sagst, was das für dich bedeutet und was es bei dir auslöst.'
      - 'Oft ergänzt du einen Wunsch: das Verhalten, das du künftig erwartest.'
      - 'Du verzichtest auf „immer“, „nie“ und Urteile über den Charakter.'
    followUp:
      question: 'Ist „Ich finde, du bist unzuverlässig“ eine Ich-Botschaft?'
      answer: 'Nein. Der Satz beginnt zwar mit „Ich“, bewertet aber die Person. Es fehlt das beobachtete Verhalten, das der Azubi ändern könnte.'

  - id: examiner-085
    subject: leadership
    learningDomains: [affective]
    question: 'Die Kollegen leben das Gegenteil von dem vor, was Sie vermitteln wollen. Was nun?'
    answerPoints:
      - 'Du erkennst das Problem: Azubis lernen am Modell und übernehmen, was sie täglich sehen.'
      - 'Du gibst den Widerspruch offen zu und begründest, warum die Regel trotzdem gilt.'
      - 'Du sprichst mit den Kollegen, wenn nötig auch mit deren Vorgesetzten.'
    followUp:
      question: 'Und wenn der Auszubildende Sie selbst bei einem Verstoß ertappt?'
      answer: 'Du stehst dazu, bedankst dich und korrigierst dein Verhalten sofort. Eine Ausrede würde ihm zeigen, dass die Regel nur für Azubis gilt.'

  - id: examiner-086
    subject: assessment
    question: 'Woran machen Sie fest, ob Ihr Lernziel erreicht ist?'
    answerPoints:
      - 'Du beschreibst die Aufgabe oder Beobachtung, mit der du kontrollierst.'
      - 'Sie verlangt dasselbe Verhalten unter denselben Bedingungen wie dein Feinlernziel.'
      - 'Du vergleichst das Ergebnis mit dem Maßstab, den der Azubi vorher kannte.'
    followUp:
      question: 'Was folgt, wenn das Ziel verfehlt wird?'
      answer: 'Du klärst mit dem Azubi die Ursache und prüfst auch Ziel und Methode. Dann arbeitet ihr gezielt an der Lücke, und du kontrollierst erneut.'

  - id: examiner-087
    subject: assessment
    question: 'Welche Rolle spielen Selbstkontrolle und Fremdkontrolle bei Ihnen?'
    answerPoints:
      - 'Zuerst prüft der Azubi sich selbst, denn als Fachkraft muss er das auch.'
      - 'Dafür braucht er klare Kriterien, etwa ein Muster oder eine Checkliste.'
      - 'Deine Kontrolle danach deckt auf, was er noch übersieht.'
    followUp:
      question: 'Er hält ein mangelhaftes Ergebnis für gut. Was tun Sie?'
      answer: 'Du lässt ihn Punkt für Punkt mit den Kriterien vergleichen. So findet er die Abweichung selbst, und du siehst, ob ihm der Maßstab klar war.'

  - id: examiner-088
    subject: assessment
    question: 'Welche Anforderungen muss eine aussagekräftige Lernerfolgskontrolle erfüllen?'
    answerPoints:
      - 'Objektivität: Das Ergebnis hängt nicht davon ab, wer prüft.'
      - 'Reliabilität: Eine Wiederholung ergibt etwa dasselbe.'
      - 'Validität: Geprüft wird wirklich das Lernziel.'
      - 'Du beurteilst deine eigene Kontrolle an mindestens einem dieser Kriterien.'
    followUp:
      question: 'Wie erreichen Sie, dass eine Kollegin genauso bewertet wie Sie?'
      answer: 'Ihr nutzt dieselben beobachtbaren Kriterien, ein gemeinsames Punkteschema und gleiche Bedingungen. Zur Probe bewertet ihr eine Arbeit unabhängig voneinander und vergleicht.'

  - id: examiner-089
    subject: assessment
    question: 'Welche Beurteilungsfehler könnten Ihnen bei diesem Auszubildenden unterlaufen?'
    answerPoints:
      - 'Du erklärst einen Fehler der Wahrnehmung, etwa den Halo-Effekt: Ein Merkmal überstrahlt die anderen.'
      - 'Du erklärst einen Fehler des Maßstabs, etwa Milde, Strenge oder die Tendenz zur Mitte.'
      - 'Du sagst, welcher bei deinem Azubi naheliegt und warum.'
    followUp:
      question: 'Wie beugen Sie vor?'
      answer: 'Du beobachtest über den ganzen Zeitraum, notierst ohne Wertung und stufst jedes Merkmal einzeln ein. Zusätzlich holst du eine zweite Meinung ein.'

  - id: examiner-090
    subject: assessment
    question: 'Nach welchen Regeln geben Sie am Ende Rückmeldung?'
    answerPoints:
      - 'Du sprichst zeitnah, ungestört und in der Ich-Form.'
      - 'Du beschreibst konkretes Verhalten, nicht den Charakter.'
      - 'Du beschränkst dich auf zwei oder drei Punkte und nennst einen nächsten Schritt.'
    followUp:
      question: 'Was fehlt bei „Das war schon ganz ordentlich“?'
      answer: 'Der Azubi erfährt weder, was gut war, noch, was fehlt. Sag ihm, welchen Schritt er beibehalten und welchen er wie ändern soll.'

  - id: examiner-091
    subject: assessment
    question: 'Ein schwacher Auszubildender hat sich stark verbessert, erfüllt die Anforderung aber noch nicht. Wie bewerten Sie das?'
    answerPoints:
      - 'Die Bewertung richtet sich nach dem Lernziel, also nach der sachlichen Bezugsnorm.'
      - 'Den persönlichen Fortschritt erkennst du im Gespräch ausdrücklich an.'
      - 'Du sagst ehrlich, was noch fehlt, und ihr plant den nächsten Schritt.'
    followUp:
      question: 'Warum vergleichen Sie ihn nicht einfach mit den anderen?'
      answer: 'Dann hinge sein Ergebnis von der Stärke der Gruppe ab. Ob er die Anforderungen des Berufs erfüllt, wüsstest du immer noch nicht.'

  - id: examiner-092
    subject: assessment
    learningDomains: [cognitive]
    question: 'Wie unterscheiden Sie, ob jemand etwas verstanden oder nur auswendig gelernt hat?'
    answerPoints:
      - 'Du lässt ihn mit eigenen Worten erklären und begründen.'
      - 'Du gibst einen neuen Fall oder ein Beispiel mit eingebautem Fehler.'
      - 'Du nennst eine solche Aufgabe zu deinem Thema.'
    followUp:
      question: 'Das Ergebnis stimmt, die Begründung ist falsch. Sind Sie zufrieden?'
      answer: 'Nein, der Treffer kann Zufall sein. Du lässt ihn seinen Denkweg schildern, klärst den Irrtum und gibst einen weiteren Fall.'

  - id: examiner-093
    subject: assessment
    learningDomains: [cognitive]
    question: 'Würden Sie dieses Wissen mit Ankreuzaufgaben oder mit offenen Aufgaben prüfen?'
    answerPoints:
      - 'Ankreuzaufgaben sind schnell und objektiv auszuwerten, erlauben aber Raten.'
      - 'Offene Aufgaben zeigen Denkweg und Fachsprache, brauchen aber mehr Zeit bei der Korrektur.'
      - 'Du entscheidest nach dem Verb deines Lernziels: Wer begründen soll, muss selbst formulieren.'
    followUp:
      question: 'Darf der Auszubildende dabei Unterlagen benutzen?'
      answer: 'Das richtet sich nach der Bedingung im Feinlernziel. Steht dort eine Checkliste, darf er sie nutzen. Soll er es frei können, bleibt sie weg.'

  - id: examiner-094
    subject: assessment
    learningDomains: [psychomotor]
    question: 'Genügt es, bei einer Fertigkeit das fertige Ergebnis anzusehen?'
    answerPoints:
      - 'Nein. Ein gutes Ergebnis kann mit falschen oder gefährlichen Griffen entstanden sein.'
      - 'Du beobachtest in einer Arbeitsprobe auch Reihenfolge, Handhabung und Sicherheit.'
      - 'Du nennst für dein Thema je ein Kriterium für Ablauf und Ergebnis.'
    followUp:
      question: 'Geben Sie während dieser Arbeitsprobe Tipps?'
      answer: 'Nein, sonst siehst du nicht, was er allein kann. Du notierst Fehler für das Gespräch danach. Nur bei Gefahr oder drohendem größerem Schaden greifst du ein.'

  - id: examiner-095
    subject: assessment
    methods: [guided-discovery]
    question: 'Ihr Auszubildender kommt auf einem anderen Weg zum Ziel, als Sie vorgesehen hatten. Wie werten Sie das aus?'
    answerPoints:
      - 'Du lässt ihn seinen Weg erklären und begründen.'
      - 'Ihr prüft ihn an den Kriterien: Qualität, Sicherheit, Aufwand und betriebliche Vorgaben.'
      - 'Erfüllt er sie, erkennst du ihn als gleichwertig an.'
    followUp:
      question: 'Sein Weg ist sogar besser als der im Betrieb übliche. Was dann?'
      answer: 'Du sagst ihm das und hilfst ihm, den Vorschlag bei den Verantwortlichen einzubringen. Verbindliche Anweisungen gelten weiter, bis sie geändert sind.'

  - id: examiner-096
    subject: assessment
    learningDomains: [affective]
    question: 'In den Kopf können Sie nicht schauen. Wie stellen Sie fest, ob sich eine Einstellung geändert hat?'
    answerPoints:
      - 'Du legst ein sichtbares Verhalten fest, an dem sich die Einstellung zeigt.'
      - 'Du beobachtest über längere Zeit im Alltag, auch unter Zeitdruck.'
      - 'Entscheidend ist, ob der Azubi von sich aus so handelt.'
    followUp:
      question: 'Nach drei guten Wochen gibt es einen Rückfall. War alles umsonst?'
      answer: 'Nein, Gewohnheiten ändern sich langsam. Du sprichst den Vorfall gleich an, würdigst die guten Wochen und klärst, was diesmal anders war.'

  - id: examiner-097
    subject: difficulties
    question: 'Die Leistungen Ihres Auszubildenden fallen plötzlich ab. Wie gehen Sie vor?'
    answerPoints:
      - 'Du sammelst Beobachtungen und sprichst sie unter vier Augen an.'
      - 'Du suchst die Ursache offen: bei ihm, im Betrieb, in der Schule oder im Umfeld.'
      - 'Ihr vereinbart passende Schritte und einen Termin zur Überprüfung.'
    followUp:
      question: 'Er erzählt von schweren privaten Problemen. Wo endet Ihre Rolle?'
      answer: 'Du hörst zu, entlastest ihn im Betrieb, soweit es geht, und vermittelst eine Beratungsstelle oder ärztliche Hilfe. Diagnosen und Therapie sind nicht deine Aufgabe.'

  - id: examiner-098
    subject: difficulties
    question: 'Ihre eigene Förderung reicht nicht, der Abschluss ist gefährdet. Welche Hilfen kennen Sie?'
    answerPoints:
      - 'Du stimmst einen Förderplan mit dem Azubi und der Berufsschule ab.'
      - 'Die Assistierte Ausbildung der Agentur für Arbeit bietet Stützunterricht und sozialpädagogische Begleitung.'
      - 'Die Ausbildungsberater der Kammer helfen. Im Ausnahmefall lässt sich die Ausbildung verlängern.'
    followUp:
      question: 'Kann Ihr Betrieb diese Verlängerung beantragen?'
      answer: 'Nein, den Antrag stellt der Azubi. Die Kammer hört den Betrieb an und kann verlängern, wenn das nötig ist, um das Ausbildungsziel zu erreichen.'
    legalRefs: ['§ 74 SGB III', '§ 8 Abs. 2 BBiG']

  - id: examiner-099
    subject: difficulties
    question: 'Ihre Auszubildende schaut immer wieder aufs Handy, während Sie mit ihr sprechen. Was tun Sie?'
    answerPoints:
      - 'Du unterbrichst und beschreibst ruhig, was du siehst.'
      - 'Du fragst nach dem Grund, statt Desinteresse zu unterstellen.'
      - 'Ihr vereinbart eine klare Regel, und du beteiligst sie wieder aktiv.'
    followUp:
      question: 'Was könnte die Unaufmerksamkeit mit Ihnen zu tun haben?'
      answer: 'Vielleicht redest du zu lange, überforderst oder unterforderst sie. Dann helfen kürzere Abschnitte, eine eigene Aufgabe oder eine Pause.'

  - id: examiner-100
    subject: difficulties
    question: 'Wie helfen Sie jemandem, der alles kann, aber in Prüfungen vor Angst blockiert?'
    answerPoints:
      - 'Du nimmst die Angst ernst und fragst, was genau sie auslöst.'
      - 'Ihr übt schrittweise unter immer echteren Prüfungsbedingungen.'
      - 'Ihr plant, was er bei einer Blockade tut, etwa ruhig atmen und mit Leichtem beginnen.'
      - 'Bei starker Angst vermittelst du fachliche Hilfe.'
    followUp:
      question: 'Hilft es, ihm noch mehr Stoff zum Lernen zu geben?'
      answer: 'Kaum, denn Wissen fehlt ihm nicht. Mehr Stoff kann den Druck erhöhen. Er braucht die Erfahrung, dass er die Prüfungssituation bewältigt.'

  - id: examiner-101
    subject: difficulties
    question: 'Ihre Auszubildende möchte die Ausbildung abbrechen. Wie reagieren Sie?'
    answerPoints:
      - 'Du hörst ohne Vorwurf zu und klärst, ob es an Beruf, Betrieb, Schule oder Privatem liegt.'
      - 'Ihr prüft Auswege, etwa Förderung, einen Abteilungswechsel oder Teilzeit.'
      - 'Du beziehst die Ausbildungsberatung ein, bei Minderjährigen auch die Eltern.'
    followUp:
      question: 'Sie will nach der Probezeit endgültig den Beruf wechseln. Wie geht das?'
      answer: 'Sie kann mit vier Wochen Frist kündigen, schriftlich und mit Angabe des Grundes. Möglich ist auch ein Aufhebungsvertrag. Minderjährige brauchen dafür ihre gesetzlichen Vertreter.'
    legalRefs: ['§ 22 Abs. 2 Nr. 2 BBiG', '§ 22 Abs. 3 BBiG']

  - id: examiner-102
    subject: difficulties
    question: 'Wie passen Sie Ihre Ausbildung an jemanden mit einer Lese-Rechtschreib-Störung an?'
    answerPoints:
      - 'Du nutzt kurze, klar gegliederte Texte, Bilder und mündliche Erklärungen.'
      - 'Du gibst mehr Lesezeit und erlaubst Hilfen wie eine Vorlesefunktion.'
      - 'Du trennst die fachliche Leistung vom Schreiben und stellst niemanden bloß.'
    followUp:
      question: 'Was ist in der Abschlussprüfung möglich?'
      answer: 'Er kann bei der Kammer rechtzeitig mit einem Nachweis Nachteilsausgleich beantragen, etwa mehr Zeit. Die fachlichen Anforderungen bleiben gleich.'
    legalRefs: ['§ 65 Abs. 1 BBiG']

  - id: examiner-103
    subject: difficulties
    question: 'Ein Auszubildender weicht Ihrem Blick aus und widerspricht nie. Ein Kollege meint, das liege an seiner Herkunft. Was meinen Sie?'
    answerPoints:
      - 'Du trennst die Beobachtung von der Deutung.'
      - 'Es kann Höflichkeit, Unsicherheit oder Gewohnheit sein. Aus der Herkunft allein folgt nichts.'
      - 'Du fragst ihn unter vier Augen und erklärst, dass Rückfragen bei euch erwünscht sind.'
    followUp:
      question: 'Wie fördern Sie das Verständnis in einem gemischten Team?'
      answer: 'Durch gemeinsame Aufgaben in wechselnden Gruppen, Gespräche über Erwartungen und Regeln, die für alle gelten. Abwertende Sprüche stoppst du sofort.'

  - id: examiner-104
    subject: difficulties
    formats: [performance]
    question: 'Angenommen, Ihnen wären eben fünf Minuten weniger geblieben. Worauf hätten Sie verzichtet?'
    answerPoints:
      - 'Du verkleinerst den Inhalt, statt schneller zu sprechen, und nennst die Stelle.'
      - 'Ziel, nötige Sicherheitshinweise und die Beteiligung des Azubis bleiben.'
      - 'Du sicherst ein Teilergebnis und vereinbarst einen Termin für den Rest.'
    followUp:
      question: 'Warum streichen Sie nicht einfach den Schluss?'
      answer: 'Ohne Kontrolle oder Vereinbarung weiß keiner von euch, was erreicht wurde. Missverständnisse blieben unentdeckt, und der Azubi ginge ohne Rückmeldung.'

  - id: examiner-105
    subject: difficulties
    methods: [four-step]
    question: 'Beim Nachmachen passiert zum dritten Mal derselbe Fehler. Wie geht es weiter?'
    answerPoints:
      - 'Du unterbrichst ruhig, damit sich der falsche Griff nicht festsetzt.'
      - 'Du lässt den Schritt erklären und erkennst so, ob Verständnis oder Geschick fehlt.'
      - 'Du gehst zur zweiten Stufe zurück und zeigst die Stelle langsamer und in kleineren Schritten.'
    followUp:
      question: 'Wäre es nicht einfacher, den Schritt selbst zu erledigen?'
      answer: 'Dann wäre die Arbeit fertig, aber nichts gelernt. Der Azubi soll den Griff einzeln üben und danach den ganzen Ablauf selbst schaffen.'

  - id: examiner-106
    subject: difficulties
    methods: [teaching-dialogue]
    question: 'Sie stellen eine Frage, und es kommt nur Schweigen. Was machen Sie?'
    answerPoints:
      - 'Du wartest einige Sekunden, denn Nachdenken braucht Zeit.'
      - 'Dann fragst du einfacher oder gibst einen Impuls, etwa ein Beispiel oder einen Gegenstand.'
      - 'Fehlt das Vorwissen, erklärst du kurz und fragst von dort aus weiter.'
    followUp:
      question: 'Was passiert, wenn Sie Ihre Fragen oft selbst beantworten?'
      answer: 'Der Azubi lernt, dass Abwarten genügt. Aus dem Lehrgespräch wird ein Vortrag, und du erfährst nicht mehr, wie er denkt.'

  - id: examiner-107
    subject: difficulties
    methods: [teaching-dialogue]
    question: 'Wie gehen Sie im Lehrgespräch mit einer falschen Antwort um?'
    answerPoints:
      - 'Du bleibst wertschätzend und fragst, wie der Azubi darauf kommt.'
      - 'Du greifst den richtigen Teil auf und lässt ihn die Folgen seines Vorschlags durchdenken.'
      - 'Am Ende ist eindeutig geklärt, was stimmt.'
    followUp:
      question: 'Warum sagen Sie nicht sofort die Lösung?'
      answer: 'Dann bliebe der Denkfehler verborgen und käme beim nächsten Fall wieder. Findet er den Widerspruch selbst, versteht er auch den Grund.'

  - id: examiner-108
    subject: difficulties
    methods: [guided-discovery]
    question: 'Ihre Auszubildende steckt fest und bittet: „Sagen Sie mir doch einfach die Lösung.“ Was antworten Sie?'
    answerPoints:
      - 'Du lässt sie schildern, was sie versucht hat und wo es hakt.'
      - 'Du hilfst in Stufen: erst eine Frage, dann ein Hinweis auf die Quelle, dann ein Teilschritt.'
      - 'Den Rest löst sie selbst, damit es ihr Erfolg bleibt.'
    followUp:
      question: 'Wann brechen Sie das Selbsterarbeiten ab?'
      answer: 'Wenn trotz Hilfen Grundlagen fehlen oder der Frust das Lernen verhindert. Dann erklärst du das Fehlende und gibst ihr danach eine kleinere eigene Aufgabe.'

  - id: examiner-109
    subject: difficulties
    methods: [criticism-meeting]
    question: 'Der Auszubildende streitet alles ab und schiebt die Schuld auf andere. Wie führen Sie das Gespräch weiter?'
    answerPoints:
      - 'Du bleibst ruhig und bei deinen konkreten Beobachtungen.'
      - 'Du hörst seine Sicht an und prüfst, was daran berechtigt ist.'
      - 'Du lenkst auf seinen Anteil zurück und fragst, was er selbst ändern kann.'
    followUp:
      question: 'Es stellt sich heraus, dass er recht hat. Was tun Sie?'
      answer: 'Du nimmst die Kritik ausdrücklich zurück und entschuldigst dich. Danach kümmerst du dich um die wirkliche Ursache.'

  - id: examiner-110
    subject: difficulties
    methods: [criticism-meeting]
    question: 'Mitten im Kritikgespräch bricht Ihr Gegenüber in Tränen aus. Was tun Sie?'
    answerPoints:
      - 'Du hältst inne, gibst Zeit und sprichst das Gefühl ruhig an.'
      - 'Du machst klar, dass es um ein Verhalten geht und nicht um die Person.'
      - 'Du bietest eine Pause oder einen baldigen neuen Termin an, lässt das Anliegen aber nicht fallen.'
    followUp:
      question: 'Was heißt in dieser Lage aktives Zuhören?'
      answer: 'Du wendest dich zu, lässt ausreden und gibst Inhalt und Gefühl mit eigenen Worten wieder. Dabei bewertest du nicht und gibst noch keinen Rat.'

  - id: examiner-111
    subject: safety
    question: 'Welche Gefährdungen gibt es am Arbeitsplatz Ihres Auszubildenden, und woher wissen Sie das?'
    answerPoints:
      - 'Du nennst zwei konkrete Gefährdungen, im Büro etwa Stolperstellen und einseitige Haltung.'
      - 'Du nennst zu jeder eine Schutzmaßnahme.'
      - 'Du stützt dich auf die Gefährdungsbeurteilung des Betriebs. Sie umfasst auch psychische Belastungen.'
    followUp:
      question: 'Wann muss diese Beurteilung bei Jugendlichen erfolgen?'
      answer: 'Vor Beginn der Beschäftigung und erneut, wenn sich die Arbeitsbedingungen wesentlich ändern. Verantwortlich ist der Arbeitgeber.'
    legalRefs: ['§ 5 ArbSchG', '§ 28a JArbSchG']

  - id: examiner-112
    subject: safety
    question: 'Wann müssen Jugendliche über Gefahren unterwiesen werden?'
    answerPoints:
      - 'Vor Beginn der Beschäftigung und bei wesentlich geänderten Arbeitsbedingungen.'
      - 'Vor der ersten Arbeit an Maschinen, an gefährlichen Stellen oder mit gesundheitsgefährdenden Stoffen.'
      - 'Danach in angemessenen Abständen, mindestens jedes halbe Jahr.'
    followUp:
      question: 'Entfällt die Unterweisung bei Volljährigen?'
      answer: 'Nein. Nach dem Arbeitsschutzgesetz werden auch sie unterwiesen: bei der Einstellung, bei neuen Aufgaben oder Arbeitsmitteln und, soweit erforderlich, regelmäßig wieder. Die Unfallverhütungsvorschrift der Berufsgenossenschaft verlangt das mindestens einmal im Jahr.'
    legalRefs: ['§ 29 JArbSchG', '§ 12 Abs. 1 ArbSchG']

  - id: examiner-113
    subject: safety
    question: 'Darf eine 17-Jährige in der Ausbildung Arbeiten mit besonderer Unfallgefahr ausführen?'
    answerPoints:
      - 'Grundsätzlich sind gefährliche Arbeiten für Jugendliche verboten.'
      - 'Eine Ausnahme gilt, soweit die Arbeit für das Ausbildungsziel erforderlich ist.'
      - 'Zusätzlich muss die Aufsicht einer fachkundigen Person ihren Schutz gewährleisten.'
    followUp:
      question: 'Gilt die Ausnahme auch für Arbeiten, die ihre Kräfte übersteigen?'
      answer: 'Nein. Arbeiten, die Jugendliche körperlich oder psychisch überfordern oder sittlich gefährden, bleiben auch in der Ausbildung verboten.'
    legalRefs: ['§ 22 JArbSchG']

  - id: examiner-114
    subject: safety
    question: 'Ein Auszubildender will die vorgeschriebene Schutzausrüstung nicht tragen. Was tun Sie?'
    answerPoints:
      - 'Du stoppst die Arbeit sofort. Ohne Schutz geht es nicht weiter.'
      - 'Du fragst nach dem Grund, prüfst die Passform und machst die Gefahr deutlich.'
      - 'Er muss die Weisung befolgen. Weigert er sich weiter, kommt eine Abmahnung in Betracht.'
    followUp:
      question: 'Darf der Betrieb ihm die Ausrüstung in Rechnung stellen?'
      answer: 'Nein. Die Kosten für Maßnahmen des Arbeitsschutzes darf der Arbeitgeber nicht den Beschäftigten auferlegen. Das gilt auch für Auszubildende.'
    legalRefs: ['§ 13 Satz 2 Nr. 3 BBiG', '§ 3 Abs. 3 ArbSchG']

  - id: examiner-115
    subject: safety
    question: 'Ihre Auszubildende verletzt sich bei der Arbeit. Was ist zu tun?'
    answerPoints:
      - 'Du sicherst die Gefahrenstelle, leistest Erste Hilfe und holst bei Bedarf Rettungsdienst oder Arzt.'
      - 'Du dokumentierst auch kleine Verletzungen und informierst die Leitung, bei Minderjährigen auch die Eltern.'
      - 'Danach klärst du die Ursache und verbesserst Schutz und Unterweisung.'
    followUp:
      question: 'Wann muss der Betrieb den Unfall der Berufsgenossenschaft anzeigen?'
      answer: 'Wenn jemand getötet wird oder mehr als drei Tage arbeitsunfähig ist. Die Anzeige ist binnen drei Tagen fällig, nachdem der Betrieb davon erfahren hat.'
    legalRefs: ['§ 193 SGB VII']

  - id: examiner-116
    subject: safety
    question: 'In welcher Rangfolge wählen Sie Schutzmaßnahmen aus?'
    answerPoints:
      - 'Zuerst wird das Gefährliche ersetzt oder beseitigt (Substitution).'
      - 'Dann folgen technische, danach organisatorische und zuletzt persönliche Maßnahmen.'
      - 'Du nennst das STOP-Prinzip und ein Beispiel aus deinem Betrieb.'
    followUp:
      question: 'Warum steht die persönliche Schutzausrüstung an letzter Stelle?'
      answer: 'Sie beseitigt die Gefahr nicht. Sie schützt nur eine Person und nur dann, wenn diese sie richtig benutzt.'
    legalRefs: ['§ 4 ArbSchG']

  - id: examiner-117
    subject: safety
    learningDomains: [psychomotor]
    question: 'An welcher Stelle sprechen Sie bei einem Handgriff über Sicherheit und Körperhaltung?'
    answerPoints:
      - 'Grundregeln und Schutzausrüstung klärst du, bevor der Azubi etwas anfasst.'
      - 'Den einzelnen Hinweis gibst du genau bei dem Griff, bei dem die Gefahr auftritt.'
      - 'Du machst es selbst richtig vor und lässt ihn den Grund erklären.'
    followUp:
      question: 'Zeigen Sie zur Abschreckung auch den falschen Griff?'
      answer: 'Einen gefährlichen Griff nie. Du würdest dich gefährden, und das falsche Bild kann sich einprägen. Die Folgen erklärst du mit Worten oder an einem beschädigten Teil.'

  - id: examiner-118
    subject: law
    question: 'Wer hat beim Ausbildungsnachweis welche Pflichten?'
    answerPoints:
      - 'Der Azubi führt ihn, schriftlich oder elektronisch.'
      - 'Der Betrieb hält ihn dazu an und sieht den Nachweis regelmäßig durch.'
      - 'Der Azubi muss Gelegenheit bekommen, den Nachweis am Arbeitsplatz zu führen.'
    followUp:
      question: 'Was droht, wenn der Nachweis am Ende fehlt?'
      answer: 'Die Zulassung zur Abschlussprüfung ist gefährdet, denn dafür muss er über den Betrieb vorgelegt werden. Unterschriften verlangt das BBiG nicht mehr.'
    legalRefs: ['§ 13 Satz 2 Nr. 7 BBiG', '§ 14 Abs. 2 BBiG', '§ 43 Abs. 1 Nr. 2 BBiG']

  - id: examiner-119
    subject: law
    question: 'Was legt die Ausbildungsordnung Ihres Berufs mindestens fest?'
    answerPoints:
      - 'Die Bezeichnung des Berufs und die Dauer der Ausbildung.'
      - 'Das Ausbildungsberufsbild mit den Mindestinhalten.'
      - 'Den Ausbildungsrahmenplan als Anleitung zur sachlichen und zeitlichen Gliederung.'
      - 'Die Prüfungsanforderungen.'
    followUp:
      question: 'Ihr Betrieb kann einen vorgeschriebenen Inhalt nicht vermitteln. Was nun?'
      answer: 'Weglassen darfst du ihn nicht. Er wird außerhalb des Betriebs vermittelt, etwa bei einem Partnerbetrieb oder überbetrieblich. Diese Maßnahme gehört in den Ausbildungsvertrag.'
    legalRefs: ['§ 5 Abs. 1 BBiG', '§ 27 Abs. 2 BBiG', '§ 11 Abs. 1 BBiG']

  - id: examiner-120
    subject: law
    question: 'Dürfen Sie mit dem Zeugnis dieser Prüfung automatisch ausbilden?'
    answerPoints:
      - 'Nein. Es belegt nur die berufs- und arbeitspädagogische Eignung.'
      - 'Zur fachlichen Eignung gehören in der Regel auch ein passender Abschluss und angemessene Berufspraxis.'
      - 'Du musst persönlich geeignet sein und als angestellter Ausbilder vom Betrieb bestellt werden.'
    followUp:
      question: 'Darf eine Kollegin ohne Ausbilderprüfung einzelne Inhalte vermitteln?'
      answer: 'Ja, unter deiner Verantwortung. Sie muss persönlich geeignet sein und die beruflichen Fertigkeiten, Kenntnisse und Fähigkeiten für diese Inhalte besitzen.'
    legalRefs: ['§ 28 BBiG', '§ 29 BBiG', '§ 30 BBiG']

  - id: examiner-121
    subject: law
    question: 'Eine Abteilung lässt Ihren Auszubildenden wochenlang nur aufräumen und Botengänge machen. Ist das zulässig?'
    answerPoints:
      - 'Nein. Aufgaben müssen dem Ausbildungszweck dienen und seinen körperlichen Kräften angemessen sein.'
      - 'Den eigenen Arbeitsplatz zu pflegen gehört dazu, dauernde Hilfsarbeit nicht.'
      - 'Du sprichst mit der Abteilung und sorgst dafür, dass versäumte Inhalte nachgeholt werden.'
    followUp:
      question: 'Wie hätten Sie das früher bemerken können?'
      answer: 'Indem du den Ausbildungsnachweis regelmäßig mit dem Ausbildungsplan vergleichst, den Azubi am Einsatzort besuchst und mit der Abteilung vorher Lernziele vereinbarst.'
    legalRefs: ['§ 14 Abs. 3 BBiG']

  - id: examiner-122
    subject: law
    question: 'Welche Grenzen gelten bei Arbeitszeit und Pausen, wenn Ihr Auszubildender 17 ist?'
    answerPoints:
      - 'Grundsätzlich höchstens acht Stunden am Tag und 40 Stunden in der Woche.'
      - '30 Minuten Pause bei mehr als viereinhalb Stunden, 60 Minuten bei mehr als sechs Stunden.'
      - 'Eine Pause dauert mindestens 15 Minuten und kommt spätestens nach viereinhalb Stunden.'
    followUp:
      question: 'Was ändert sich an den Pausen, sobald er 18 ist?'
      answer: 'Dann gilt das Arbeitszeitgesetz: mindestens 30 Minuten bei mehr als sechs Stunden Arbeit und 45 Minuten bei mehr als neun Stunden.'
    legalRefs: ['§ 8 JArbSchG', '§ 11 JArbSchG', '§ 4 ArbZG']

  - id: examiner-123
    subject: law
    question: 'Sie zweifeln in der Probezeit an der Eignung Ihres Auszubildenden. Welche Möglichkeiten haben Sie?'
    answerPoints:
      - 'Du sprichst die Zweifel früh an, förderst gezielt und beobachtest bei verschiedenen Aufgaben.'
      - 'Du behältst das Ende im Blick: Die Probezeit dauert einen bis vier Monate.'
      - 'Bis dahin kann der Betrieb schriftlich kündigen, ohne Frist und ohne Angabe von Gründen. Einen Betriebsrat muss er vorher anhören.'
    followUp:
      question: 'Und nach der Probezeit?'
      answer: 'Dann kann der Betrieb nur noch aus wichtigem Grund fristlos kündigen, schriftlich und mit Gründen. Die Tatsachen dürfen ihm nicht länger als zwei Wochen bekannt sein.'
    legalRefs: ['§ 20 BBiG', '§ 22 BBiG', '§ 102 Abs. 1 BetrVG']

  - id: examiner-124
    subject: law
    question: 'Im Betrieb ist viel los. Darf Ihre Auszubildende deshalb einmal die Berufsschule ausfallen lassen?'
    answerPoints:
      - 'Nein. Der Betrieb muss sie für den Unterricht freistellen, auch wenn sie volljährig ist.'
      - 'Er muss sie sogar zum Schulbesuch anhalten.'
      - 'Engpässe löst du über die Personalplanung.'
    followUp:
      question: 'Wofür müssen Sie sie außerdem freistellen?'
      answer: 'Für Prüfungen, für vorgeschriebene oder vereinbarte Ausbildungsmaßnahmen außerhalb des Betriebs und am Arbeitstag unmittelbar vor der schriftlichen Abschlussprüfung.'
    legalRefs: ['§ 15 BBiG', '§ 14 Abs. 1 Nr. 4 BBiG']

  - id: examiner-125
    subject: law
    question: 'Was dürfen Sie nach dem Gesetz von Ihrem Auszubildenden erwarten?'
    answerPoints:
      - 'Er bemüht sich zu lernen und erledigt seine Aufgaben sorgfältig.'
      - 'Er folgt Weisungen im Rahmen der Ausbildung und beachtet die Ordnung des Betriebs.'
      - 'Er nimmt an Unterricht und Prüfungen teil und führt den Ausbildungsnachweis.'
      - 'Er behandelt Arbeitsmittel pfleglich und wahrt Geschäftsgeheimnisse.'
    followUp:
      question: 'Und was schuldet ihm der Betrieb beim Ausbilden?'
      answer: 'Eine planmäßige Ausbildung, mit der er das Ziel in der vorgesehenen Zeit erreichen kann, und kostenlose Ausbildungsmittel. Außerdem muss er ihn charakterlich fördern und vor Gefahren schützen.'
    legalRefs: ['§ 13 BBiG', '§ 14 Abs. 1 BBiG']

  - id: examiner-126
    subject: law
    question: 'Was von Ihren Eindrücken darf später im Ausbildungszeugnis stehen?'
    answerPoints:
      - 'Jedes Zeugnis nennt Art, Dauer und Ziel der Ausbildung sowie die erworbenen Fertigkeiten, Kenntnisse und Fähigkeiten.'
      - 'Verhalten und Leistung kommen nur auf Verlangen des Azubis hinein.'
      - 'Nach der Rechtsprechung muss es wahr und wohlwollend sein. Es zählt das Gesamtbild.'
    followUp:
      question: 'Muss der Auszubildende das Zeugnis überhaupt anfordern?'
      answer: 'Nein. Das einfache Zeugnis muss der Betrieb bei Beendigung von sich aus ausstellen, auch nach einem Abbruch.'
    legalRefs: ['§ 16 BBiG']

  - id: examiner-127
    subject: law
    question: 'Ihr Auszubildender fällt durch die Abschlussprüfung. Wie geht es mit ihm weiter?'
    answerPoints:
      - 'Auf sein Verlangen verlängert sich die Ausbildung bis zur nächstmöglichen Wiederholungsprüfung, höchstens um ein Jahr.'
      - 'Verlangt er das nicht, endet sie mit Ablauf der Ausbildungsdauer.'
      - 'Du wertest mit ihm das Ergebnis aus und planst die Vorbereitung gezielt neu.'
    followUp:
      question: 'Wann endet die Ausbildung, wenn er vor dem Vertragsende besteht?'
      answer: 'Sobald der Prüfungsausschuss ihm das Ergebnis bekannt gibt. Das spätere Datum im Vertrag spielt dann keine Rolle mehr.'
    legalRefs: ['§ 21 BBiG']

  - id: examiner-128
    subject: law
    methods: [criticism-meeting]
    question: 'Trotz Ihres Gesprächs ändert sich nichts. Welche Schritte folgen?'
    answerPoints:
      - 'In einem zweiten Gespräch klärst du, warum die Vereinbarung nicht gehalten hat, und dokumentierst das.'
      - 'Du holst Unterstützung, etwa von der Ausbildungsberatung oder bei Minderjährigen von den Eltern.'
      - 'Bei weiteren Pflichtverletzungen kann der Betrieb ermahnen und abmahnen.'
      - 'Die Kündigung ist das letzte Mittel und braucht nach der Probezeit einen wichtigen Grund.'
    followUp:
      question: 'War Ihr Kritikgespräch schon eine Abmahnung?'
      answer: 'Nein. Eine Abmahnung rügt eine genau bezeichnete Pflichtverletzung und droht für den Wiederholungsfall die Kündigung an. Dein Gespräch zielt ohne diese Drohung auf Einsicht.'
    legalRefs: ['§ 22 Abs. 2 Nr. 1 BBiG']

  - id: examiner-129
    subject: law
    methods: [appraisal-meeting]
    question: 'Die Auszubildende hält Ihre Beurteilung für ungerecht. Welche Rechte hat sie?'
    answerPoints:
      - 'Sie kann verlangen, dass die Beurteilung mit ihr erörtert wird.'
      - 'Gibt es einen Betriebsrat, darf sie ein Mitglied hinzuziehen.'
      - 'Sie darf ihre Personalakte einsehen und eine eigene Erklärung beifügen lassen.'
    followUp:
      question: 'Ändern Sie die Beurteilung, um den Streit zu beenden?'
      answer: 'Nein, Noten werden nicht ausgehandelt. Bringt sie aber Tatsachen vor, die du übersehen hast, prüfst du sie und korrigierst dein Urteil.'
    legalRefs: ['§ 82 Abs. 2 BetrVG', '§ 83 BetrVG']

  - id: examiner-130
    subject: law
    methods: [appraisal-meeting]
    question: 'Müssen Sie überhaupt regelmäßig beurteilen, und dürfen Sie den Bogen dafür allein festlegen?'
    answerPoints:
      - 'Das BBiG verlangt ein Zeugnis am Ende, aber keine laufenden Beurteilungen.'
      - 'Sinnvoll sind sie trotzdem: Sie zeigen Förderbedarf und liefern die Grundlage für das Zeugnis.'
      - 'Gibt es einen Betriebsrat, muss er allgemeinen Beurteilungsgrundsätzen zustimmen.'
    followUp:
      question: 'Zählt Ihre Beurteilung für die Abschlussprüfung?'
      answer: 'Nein, weder für die reguläre Zulassung noch für das Ergebnis. Wichtig werden kann sie, wenn der Azubi vorzeitig zugelassen werden möchte.'
    legalRefs: ['§ 16 BBiG', '§ 94 Abs. 2 BetrVG', '§ 43 Abs. 1 BBiG']
