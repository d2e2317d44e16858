examples:
  - id: metal-caliper
    trade: 'Metall'
    format: performance
    title: 'Außenmaße mit dem digitalen Messschieber messen'
    occupation: 'Industriemechaniker/in'
    learner: 'Jannik ist 17 Jahre alt, hat den mittleren Schulabschluss und ist im zweiten Monat der Ausbildung. Er liest einfache Zeichnungen, entgratet Werkstücke und misst mit dem Stahlmaßstab. Einen Messschieber hat er noch nicht benutzt. Er packt gern an, arbeitet aber oft mit zu viel Kraft.'
    setting: 'Einzelunterweisung am Messplatz der Lehrwerkstatt, um 9:30 Uhr, 14 Minuten. Vorausgegangen ist das Sägen und Entgraten. Als Nächstes folgen Innen- und Tiefenmaße, danach das Feilen auf Maß.'
    broadObjective: 'Bauteile herstellen und ihre Qualität prüfen.'
    intermediateObjective: 'Werkstücke mit geeigneten Messzeugen auf Maßhaltigkeit prüfen.'
    objective:
      condition: 'ohne Hilfe mit dem digitalen Messschieber'
      standard: 'in zwei Minuten auf 0,05 mm genau'
      behavior: 'drei Außenmaße eines Stahlquaders messen und notieren'
    learningDomain: psychomotor
    motivation: 'Ich gebe Jannik zwei Quader, die gleich aussehen. Nur einer passt in die Nut des Gegenstücks. Mit dem Stahlmaßstab findet er den Unterschied von 0,2 mm nicht. So erlebt er, wozu er ein genaueres Messzeug braucht. Künftig kann er seine Werkstücke selbst prüfen.'
    method: four-step
    methodReason: 'Die Anzeige abzulesen ist leicht. Neu ist, den Messschieber gerade und mit wenig Kraft anzulegen. Dieser Handgriff hat einen festen Ablauf, den Jannik sehen und üben muss. Beim Nachmachen korrigiere ich, bevor sich Fehler festsetzen. Ein Lehrgespräch würde kein Gefühl für die Messkraft vermitteln. Das Begründen der Schritte spricht zusätzlich den Kopf an, der Umgang mit dem Messzeug die Sorgfalt.'
    workSteps:
      - what: 'Werkstück und Messflächen säubern'
        how: 'Erst nachsehen, ob die Kanten gratfrei sind. Dann mit einem fusselfreien Tuch abwischen.'
        why: 'Schmutz und Grat werden mitgemessen und vergrößern den Wert.'
      - what: 'Nullstellung prüfen'
        how: 'Einschalten, Einheit mm wählen, Messschenkel sanft schließen und die Anzeige auf 0,00 setzen.'
        why: 'Ein falscher Nullpunkt verfälscht jede folgende Messung.'
      - what: 'Messschieber ansetzen'
        how: 'Etwas über das Maß öffnen. Den festen Schenkel flach anlegen, das Werkstück nahe an der Schiene halten.'
        why: 'Beim Messen an den Spitzen kippt der Schieber leichter.'
      - what: 'Schieber heranführen'
        how: 'Mit leichtem Daumendruck schließen, bis beide Messflächen ganz anliegen. Nicht verkanten.'
        why: 'Schräges Anlegen und zu viel Kraft führen zu falschen Werten.'
      - what: 'Ablesen und notieren'
        how: 'Am Werkstück ablesen, dann öffnen und abnehmen. Den Wert mit Einheit ins Protokoll schreiben.'
        why: 'Beim Abziehen kann sich der Schieber verstellen, und die Messflächen verschleißen.'
      - what: 'Messschieber ablegen'
        how: 'Abwischen und leicht geöffnet ins Etui legen.'
        why: 'Stöße und Späne machen das Messzeug ungenau.'
    materials: 'Digitaler Messschieber mit Etui und Ersatzbatterie, Stahlmaßstab, zwei Quader und ein Gegenstück mit Nut für den Einstieg, drei verschiedene gefräste und entgratete Stahlquader mit vorher ermittelten Vergleichswerten, Tuch, rutschfeste Unterlage, Messprotokoll, Stift und Uhr.'
    safety: 'Die Spitzen für die Innenmessung sind scharf. Darauf weise ich hin, bevor Jannik den Messschieber nimmt. Grat wird mit den Augen gesucht, nicht mit dem Finger. Wir messen über dem Tisch, damit nichts herunterfällt, und tragen Sicherheitsschuhe. Für später gilt: nie an einer laufenden Maschine messen.'
    phases:
      - title: 'Vorbereiten'
        minutes: 3
        notes: 'Ich begrüße Jannik, lasse ihn die zwei Quader ausprobieren und frage, womit er bisher gemessen hat. Ich nenne das Lernziel, benenne die Teile des Messschiebers und die Gefahren. Jannik steht neben mir.'
      - title: 'Vormachen und erklären'
        minutes: 3
        notes: 'Ich messe am ersten Quader einmal im Ganzen, dann langsam in Schritten. Dabei sage ich, was ich tue, wie und warum. Zum Schluss fasse ich die Kernpunkte zusammen.'
      - title: 'Nachmachen und erklären lassen'
        minutes: 4
        notes: 'Jannik misst den zweiten Quader und begründet jeden Schritt. Ich achte auf Messkraft und geraden Sitz, korrigiere falsche Griffe sofort und lobe, was gelingt.'
      - title: 'Üben, kontrollieren, abschließen'
        minutes: 4
        notes: 'Jannik übt kurz allein und misst dann zur Kontrolle den dritten Quader. Er schätzt sich ein, ich gebe Feedback. Ich nenne den Übungsauftrag und das nächste Thema und erinnere an den Ausbildungsnachweis.'
    assessment: 'Jannik misst ohne Hilfe Länge, Breite und Höhe eines Quaders, den er noch nicht kennt, und notiert die Werte. Dann vergleicht er sie selbst mit meinen Vergleichswerten. Das Ziel ist erreicht, wenn er höchstens zwei Minuten braucht und kein Wert um mehr als 0,05 mm abweicht. Sonst suchen wir die Ursache, und ich zeige den Schritt erneut. Zur Festigung misst er am Nachmittag fünf eigene Werkstücke.'

  - id: office-invoice-check
    trade: 'Büro'
    format: performance
    title: 'Eine Eingangsrechnung sachlich und rechnerisch prüfen'
    occupation: 'Kaufmann/Kauffrau für Büromanagement'
    learner: 'Aylin ist 19 Jahre alt, hat die Fachhochschulreife und ist im ersten Ausbildungsjahr. Aus dem Einkauf kennt sie Bestellung und Lieferschein. Rabatt und Umsatzsteuer berechnet sie sicher. Rechnungen hat sie noch nicht geprüft. Sie denkt gut mit, antwortet aber zögernd und braucht Zeit zum Überlegen.'
    setting: 'Einzelunterweisung am Besprechungstisch des Einkaufs, um 10 Uhr, 14 Minuten. Das Telefon ist umgestellt. Letzte Woche hat Aylin Büromaterial bestellt. In der nächsten Einheit geht es um die Pflichtangaben einer Rechnung.'
    broadObjective: 'Material beschaffen und Beschaffungsvorgänge abwickeln.'
    intermediateObjective: 'Bestellungen mit Lieferscheinen und Rechnungen vergleichen und Abweichungen klären.'
    objective:
      condition: 'selbstständig mit Bestellung, Lieferschein, Prüfliste und Taschenrechner'
      standard: 'in drei Minuten fehlerfrei'
      behavior: 'eine Rechnung mit zwei Positionen prüfen, alle Abweichungen markieren und die Entscheidung über die Weitergabe begründen'
    learningDomain: cognitive
    motivation: 'Ich frage: „Du bestellst privat zwei Pullover, bekommst einen und sollst zwei bezahlen. Woran merkst du das?“ Dann zeige ich die Rechnung zu einer Bestellung, wie Aylin sie selbst geschrieben hat. Jeder übersehene Fehler kann den Betrieb Geld kosten. Ab morgen darf sie die Rechnungen für Büromaterial vorprüfen.'
    method: teaching-dialogue
    methodReason: 'Aylin soll vergleichen und entscheiden, das Ziel ist also kognitiv. Sie kennt die Belege und hat Erfahrung als Kundin. Daraus kann sie die Prüfschritte durch offene Fragen selbst ableiten. Ich höre dabei, wie sie denkt. Bei einem Kurzvortrag bliebe sie passiv, und für die Vier-Stufen-Methode fehlt ein Handgriff. Nebenbei erlebt sie, warum sich Sorgfalt lohnt.'
    workSteps:
      - what: 'Belege zuordnen'
        how: 'Lieferant und Bestellnummer auf Rechnung, Bestellung und Lieferschein vergleichen.'
        why: 'Wir bezahlen nur Rechnungen, zu denen es eine Bestellung und eine Lieferung gibt.'
      - what: 'Artikel und Mengen prüfen'
        how: 'Jede Position mit dem Lieferschein vergleichen, den der Wareneingang bestätigt hat.'
        why: 'Nur dort steht, was wirklich angekommen ist.'
      - what: 'Preise und Bedingungen prüfen'
        how: 'Einzelpreise, Rabatt, Versandkosten und Zahlungsbedingungen mit der Bestellung vergleichen.'
        why: 'Es gilt, was mit dem Lieferanten vereinbart wurde.'
      - what: 'Nachrechnen'
        how: 'Menge mal Einzelpreis rechnen, Positionen addieren, Rabatt abziehen. Danach Umsatzsteuer und Bruttobetrag prüfen.'
        why: 'Auch bei richtigen Mengen und Preisen kann die Summe falsch sein.'
      - what: 'Entscheiden und vermerken'
        how: 'Stimmt alles: mit Datum und Kürzel zur Freigabe weitergeben. Sonst die Abweichung markieren und eine berichtigte Rechnung anfordern.'
        why: 'So wird nichts Falsches bezahlt, und die Prüfung bleibt nachvollziehbar.'
    materials: 'Zwei Belegsätze aus Bestellung, bestätigtem Lieferschein und Rechnung mit je zwei Positionen. Im ersten ist ein Einzelpreis zu hoch. Im zweiten stimmt eine Menge nicht, und der vereinbarte Rabatt fehlt. Dazu Lösungsblatt, fünf leere Karten für die Prüfliste, Stift, Textmarker, Taschenrechner und Uhr.'
    safety: 'Besondere Unfallgefahren gibt es nicht. Der Tisch ist gut beleuchtet und frei von fremden Unterlagen. Alle Firmen und Bankdaten auf den Belegen sind erfunden. Ich weise darauf hin, dass echte Einkaufspreise vertraulich sind und Rechnungen nicht offen liegen bleiben.'
    phases:
      - title: 'Einstieg'
        minutes: 2
        notes: 'Ich begrüße Aylin, stelle die Pullover-Frage und lasse sie erklären, wozu Bestellung und Lieferschein dienen. Dann nenne ich das Lernziel.'
      - title: 'Mit Fragen entwickeln'
        minutes: 6
        notes: 'Am ersten Belegsatz frage ich nacheinander: „Was kann an einer Rechnung falsch sein?“ „Woher weißt du, was ankam?“ „Wo steht der vereinbarte Preis?“ „Wie prüfst du die Summe?“ „Was tust du bei einem Fehler?“ Aylin schreibt jeden Schritt auf eine Karte.'
      - title: 'Zusammenfassen und kontrollieren'
        minutes: 4
        notes: 'Aylin ordnet die Karten zu ihrer Prüfliste und fasst sie mit eigenen Worten zusammen. Dann prüft sie den zweiten Belegsatz allein. Ich beobachte und gebe keine Tipps.'
      - title: 'Abschluss'
        minutes: 2
        notes: 'Aylin vergleicht mit dem Lösungsblatt und schätzt sich ein. Ich gebe Feedback, übertrage ihr die Vorprüfung, kündige die Pflichtangaben an und erinnere an den Ausbildungsnachweis.'
    assessment: 'Aylin prüft den zweiten Belegsatz allein mit Prüfliste und Taschenrechner. Wie viele Fehler er enthält, weiß sie nicht. Das Ziel ist erreicht, wenn sie in drei Minuten die falsche Menge und den fehlenden Rabatt markiert, nichts Richtiges beanstandet und begründet, warum die Rechnung nicht zur Freigabe geht. Übersieht sie etwas, führe ich sie mit einer Frage zum passenden Beleg zurück. Ihre ersten echten Rechnungen sehen wir gemeinsam durch.'

  - id: retail-cold-chain
    trade: 'Einzelhandel'
    format: presentation
    title: 'Kritikgespräch: Kühlware nicht im Gang stehen lassen'
    occupation: 'Kaufmann/Kauffrau im Einzelhandel'
    learner: 'Marco ist 18 Jahre alt und im achten Monat seiner Ausbildung in einem Supermarkt. Er ist hilfsbereit und bei Kunden beliebt. Die Kühlkette kann er richtig erklären. Trotzdem hat er am Montag und heute früh einen Wagen mit Frischmilch über eine halbe Stunde im Gang stehen lassen, um an der Kasse zu helfen. Mein kurzer Hinweis am Montag hat nichts geändert. Bei Kritik rechtfertigt er sich schnell.'
    setting: 'Ich präsentiere ein Gespräch von etwa 15 Minuten und die Beobachtung danach. Es findet noch am Tag des zweiten Vorfalls statt, unter vier Augen im Marktbüro. Marco ist seit sechs Wochen in der Molkereiabteilung, die dreimal pro Woche beliefert wird. Nach zwei Wochen folgt ein zweites Gespräch.'
    broadObjective: 'Waren sachgerecht lagern und ihre Qualität erhalten.'
    intermediateObjective: 'Kühlpflichtige Waren nach den rechtlichen und betrieblichen Vorgaben lagern und pflegen.'
    objective:
      condition: 'auch bei Kundenandrang und ohne Erinnerung'
      standard: 'bei allen sechs Lieferungen der nächsten zwei Wochen'
      behavior: 'die Kühlware vor dem Verlassen der Abteilung von sich aus in die Kühlung zurückbringen'
    learningDomain: affective
    motivation: 'Marco liegen die Kunden am Herzen. Daran knüpfe ich an: „Worauf verlässt sich eine Kundin, wenn sie bei uns Milch kauft?“ Er soll selbst erkennen, dass sichere Ware genauso Dienst am Kunden ist wie eine kurze Schlange. Hält die Vereinbarung, darf er das Milchregal eigenständig betreuen.'
    method: criticism-meeting
    methodReason: 'Marco fehlt weder Wissen noch Geschick. Unter Druck nimmt er die Kühlung nicht wichtig genug. Eine weitere Unterweisung ginge deshalb an der Ursache vorbei. Eine Abmahnung wäre verfrüht, denn seine Gründe habe ich noch nicht gehört. Im Kritikgespräch schildert er seine Sicht und entwickelt die Lösung selbst. An eine eigene Lösung hält er sich eher als an eine Anordnung.'
    workSteps:
      - what: 'Vorfall benennen'
        how: 'Nach der Begrüßung in der Ich-Form: „Ich habe die Milch am Montag und heute im Gang gefunden. Du warst da seit über 30 Minuten an der Kasse. Das macht mir Sorgen.“'
        why: 'Eine genaue Beobachtung lässt sich besprechen, ohne die Person anzugreifen.'
      - what: 'Zuhören und Ursachen klären'
        how: 'Offen fragen: „Wie kam es dazu?“ Marco ausreden lassen und seine Sicht zusammenfassen.'
        why: 'Vielleicht glaubt er, beim Kassenruf sofort loslaufen zu müssen. Dann liegt es auch an unserem Ablauf.'
      - what: 'Folgen erkennen lassen'
        how: 'Marco beschreibt selbst, was zu warme Ware für Kunden und Markt bedeutet.'
        why: 'Eine Einstellung ändert sich eher durch Einsicht als durch Belehrung.'
      - what: 'Änderung vereinbaren'
        how: 'Marco schlägt eine Lösung vor, etwa: Ruf bestätigen, Wagen in den Kühlraum, dann zur Kasse. Wir notieren sie. Ich informiere das Kassenteam.'
        why: 'Beide wissen, was gilt, und Marco gerät nicht mehr zwischen zwei Erwartungen.'
      - what: 'Ermutigen und überprüfen'
        how: 'Ich spreche ihm mein Vertrauen aus, kündige die Beobachtung an und lege das Folgegespräch fest.'
        why: 'Erst der Alltag zeigt, ob sich das Verhalten geändert hat.'
    materials: 'Für das Gespräch: meine Notizen mit Tag und Uhrzeit, die betriebliche Anweisung zur Kühlware, ein Blatt für die Vereinbarung und ein Beobachtungsbogen. Für die Präsentation: ein Flipchart mit Gliederung und Lernziel, eine Skizze der Wege im Markt sowie Karten für die drei Lösungswege und die fünf Gesprächsschritte.'
    safety: 'In zu warmer Ware vermehren sich Keime schneller. Die betroffene Milch habe ich sofort aus dem Verkauf genommen und ihre Temperatur gemessen. Zu warme Ware wurde nach unserem Hygienekonzept entsorgt. Ein verlassener Wagen ist außerdem ein Hindernis im Gang. Das Gespräch bleibt vertraulich: Das Kassenteam erfährt nur den neuen Ablauf.'
    phases:
      - title: 'Einstieg'
        minutes: 1
        notes: 'Ich stelle mich vor und beginne mit der Durchsage „Zweite Kasse, bitte!“. Dann nenne ich Thema und Gliederung.'
      - title: 'Situation und Auszubildender'
        minutes: 2
        notes: 'An der Skizze zeige ich Kühlraum, Regal und Kasse. Ich beschreibe Marco, seine Stärken und die zwei Vorfälle.'
      - title: 'Problem und Lernziel'
        minutes: 2
        notes: 'Marco kennt die Regel und handelt anders. Daraus leite ich das affektive Feinlernziel ab und decke es am Flipchart auf.'
      - title: 'Mögliche Wege und meine Wahl'
        minutes: 3
        notes: 'Auf drei Karten vergleiche ich erneute Unterweisung, Abmahnung und Kritikgespräch. Ich begründe meine Wahl mit Ursache und Lernziel.'
      - title: 'Umsetzung'
        minutes: 4
        notes: 'Ich hefte die fünf Gesprächsschritte an und nenne zu jedem einen Beispielsatz. Ich zeige auch, wie ich auf „Ich wollte doch nur helfen“ reagiere: die Absicht anerkennen und beim Vorfall bleiben.'
      - title: 'Kontrolle und Fazit'
        minutes: 2
        notes: 'Ich zeige den Beobachtungsbogen, erkläre das Folgegespräch und mein Vorgehen bei einem Rückfall. Zum Schluss greife ich die Durchsage vom Anfang wieder auf.'
    assessment: 'Am Ende des Gesprächs fasst Marco die Vereinbarung selbst zusammen. Das zeigt noch keine Haltung. Deshalb beobachten die Abteilungsleiterin und ich ihn bei den nächsten sechs Lieferungen, auch zu Stoßzeiten. Das Ziel ist erreicht, wenn er die Ware jedes Mal ohne Erinnerung in die Kühlung bringt, bevor er die Abteilung verlässt. Im Folgegespräch schätzt er sich zuerst selbst ein. Besserung erkenne ich an, bei einem Rückfall klären wir sofort die Ursache. Spätere Stichproben zeigen, ob es so bleibt.'

  - id: it-network-diagnosis
    trade: 'IT'
    format: presentation
    title: 'Eine Netzwerkstörung am Arbeitsplatz-PC eingrenzen'
    occupation: 'Fachinformatiker/in, Fachrichtung Systemintegration'
    learner: 'Daria ist 20 Jahre alt, hat Abitur und steht am Ende des ersten Ausbildungsjahres. Sie kann IPv4-Adresse, Gateway, DHCP und DNS erklären und die Kommandozeile bedienen. Sie arbeitet gern selbstständig. Bei Störungen ändert sie bisher mehrere Einstellungen auf einmal und kann die Ursache hinterher nicht nennen.'
    setting: 'Ich präsentiere eine Lerneinheit von 60 Minuten, vormittags im Testnetz der IT-Abteilung: Auftrag 5, Informieren und Planen 15, Plan besprechen 5, Übungsstörung mit Selbstkontrolle 15, Lernerfolgskontrolle 10 und Auswertung 10 Minuten. Zuvor hat Daria Arbeitsplatz-PCs eingerichtet. Nächste Woche beginnt ihr Einsatz im Support.'
    broadObjective: 'IT-Systeme betreiben und Störungen bearbeiten.'
    intermediateObjective: 'Störungsmeldungen analysieren, Fehler systematisch eingrenzen und die Ergebnisse dokumentieren.'
    objective:
      condition: 'ohne Hilfe mit dem eigenen Prüfplan an einem Windows-PC im Testnetz'
      standard: 'in zehn Minuten zutreffend und mit mindestens zwei Prüfergebnissen als Beleg'
      behavior: 'die Ursache einer Netzwerkstörung ermitteln und im Ticket dokumentieren'
    learningDomain: cognitive
    motivation: 'Daria erhält ein Übungsticket: „Ich komme nicht ins Intranet und brauche in einer Viertelstunde die Preisliste.“ Solche Meldungen bearbeitet sie ab nächster Woche selbst. Den Prüfplan, den sie heute entwickelt, nimmt sie als eigenes Werkzeug in den Support mit.'
    method: guided-discovery
    methodReason: 'Jede Störung ist anders. Daria muss deshalb aus Befunden Schlüsse ziehen und ihr Wissen auf neue Fälle übertragen. Die Grundlagen hat sie, und im Testnetz richten Irrwege keinen Schaden an. Mit der erarbeitenden Methode durchläuft sie eine vollständige Handlung und stärkt ihre Methodenkompetenz. Beim Vormachen würde sie nur Befehle nachtippen. Im Lehrgespräch gäben meine Fragen den Suchweg vor.'
    workSteps:
      - what: 'Störung nachvollziehen'
        how: 'Die Seite selbst aufrufen, die Meldung notieren und an einem zweiten PC gegenprüfen.'
        why: 'So zeigt sich, ob nur dieser Arbeitsplatz betroffen ist.'
      - what: 'Verbindung prüfen'
        how: 'Kabel, Link-Anzeige und Status des Netzwerkadapters ansehen.'
        why: 'Ohne physische Verbindung scheitern alle weiteren Tests.'
      - what: 'IP-Konfiguration prüfen'
        how: 'Mit „ipconfig /all“ Adresse, Subnetzmaske, Gateway und DNS-Server anzeigen und mit dem Netzplan vergleichen.'
        why: 'Falsche Einträge fallen auf. Beginnt die Adresse mit 169.254, hat der PC keine vom DHCP-Server erhalten.'
      - what: 'Erreichbarkeit testen'
        how: 'Mit „ping“ erst das Gateway, dann die IP-Adresse des Servers im zweiten Subnetz ansprechen. Im Testnetz ist Ping freigegeben.'
        why: 'Das trennt Fehler im eigenen Subnetz von Fehlern auf dem weiteren Weg.'
      - what: 'Namensauflösung testen'
        how: 'Mit „nslookup“ den Namen des Servers abfragen und die Antwort mit dem Netzplan vergleichen.'
        why: 'Ist der Server über seine Adresse erreichbar, aber nicht über den Namen, spricht das für einen DNS-Fehler.'
      - what: 'Ergebnis dokumentieren'
        how: 'Fehlerbild, Prüfergebnisse, Ursache und einen Lösungsvorschlag ins Ticket schreiben.'
        why: 'Andere können den Schluss nachvollziehen und müssen nichts doppelt prüfen.'
    materials: 'Für die Lerneinheit: zwei Windows-PCs, ein Testnetz mit Switch, Router, DHCP, DNS und einem Webserver im zweiten Subnetz, Netzplan, Befehlsübersicht, Leitfragen, zwei Übungstickets und Kontrollbogen. Für die Präsentation: Laptop mit sechs Folien, Adapter, ein Muster des Prüfplans und Ausdrucke als Ersatz.'
    safety: 'Das Testnetz ist vom Firmennetz getrennt und enthält nur erfundene Daten. Daria nutzt ein Übungskonto und ändert während der Suche keine Einstellungen. Geräte bleiben geschlossen, Kabel liegen außerhalb der Laufwege. Stuhl und Bildschirm stellt sie vor Beginn auf sich ein.'
    phases:
      - title: 'Einstieg'
        minutes: 1
        notes: 'Ich stelle mich vor, lese das Übungsticket vor und gebe einen Überblick. Fachwörter erkläre ich so, dass auch Fachfremde folgen können.'
      - title: 'Situation und Auszubildende'
        minutes: 2
        notes: 'Ich beschreibe den Betrieb, Darias Vorwissen und die Stelle der Einheit im betrieblichen Ausbildungsplan.'
      - title: 'Problem und Lernziel'
        minutes: 2
        notes: 'Daria probiert, statt planvoll zu suchen. Ich leite das Feinlernziel ab und ordne es ein: kognitiv, Stufe Transfer.'
      - title: 'Mögliche Wege und meine Wahl'
        minutes: 3
        notes: 'Eine Tabelle vergleicht Vier-Stufen-Methode, Lehrgespräch und erarbeitende Methode nach Selbstständigkeit, Transfer und Zeitbedarf. Ich begründe, warum sich der höhere Zeitbedarf lohnt.'
      - title: 'Umsetzung'
        minutes: 4
        notes: 'Ich zeige Leitfragen wie „Was muss funktionieren, bevor ein Name aufgelöst wird?“. Daria entwirft ihren Prüfplan, bespricht ihn mit mir und erprobt ihn an einem PC mit falschem DNS-Server. Sie kontrolliert sich mit dem Bogen. Ich helfe nur mit Fragen.'
      - title: 'Kontrolle und Fazit'
        minutes: 2
        notes: 'Ich stelle die zweite Störung und den Maßstab vor, danach Auswertung, Ausbildungsnachweis und den Einsatz im Support. Zum Schluss fasse ich meine Entscheidung in einem Satz zusammen.'
    assessment: 'Daria erhält ein zweites Ticket mit einer neuen Ursache: Am PC ist ein falsches Gateway eingetragen. Sie arbeitet allein nach ihrem Prüfplan. Das Ziel ist erreicht, wenn nach zehn Minuten die richtige Ursache mit zwei Belegen im Ticket steht, etwa der Abweichung vom Netzplan und dem gescheiterten Ping ins zweite Subnetz. Danach bewertet sie ihr Vorgehen, erhält mein Feedback und verbessert den Plan. Verfehlt sie das Ziel, klären wir den Denkfehler, und sie löst am Folgetag einen weiteren Fall.'

  - id: kitchen-leek-julienne
    trade: 'Küche'
    format: performance
    title: 'Lauch im Krallengriff in Julienne schneiden'
    occupation: 'Koch/Köchin'
    learner: 'Noah ist 16 Jahre alt, hat den Hauptschulabschluss und ist in der dritten Woche der Ausbildung. Er ist Rechtshänder. Er kann Gemüse waschen und putzen und ist in Hygiene und in den Gefahren der Küche unterwiesen. Die Belehrung nach dem Infektionsschutzgesetz liegt vor. Mit dem großen Kochmesser hat er noch nicht gearbeitet. Er ist eifrig und möchte so schnell schneiden wie die Köche.'
    setting: 'Einzelunterweisung am Gemüseposten, um 9:30 Uhr vor dem Mittagsgeschäft, 14 Minuten. Den Lauch hat Noah vorher gewaschen, ich habe ihn in 5 cm lange Blattstücke geteilt. In der nächsten Einheit schneidet er aus Streifen feine Würfel (Brunoise).'
    broadObjective: 'Grundlegende Arbeitstechniken in der Küche anwenden.'
    intermediateObjective: 'Lebensmittel mit Messern sicher und hygienisch in verschiedene Schnittformen bringen.'
    objective:
      condition: 'ohne Hilfe mit dem Kochmesser im Krallengriff'
      standard: 'bei stets eingezogenen Fingerkuppen und höchstens 2 mm Schnittbreite'
      behavior: 'zwei vorbereitete Lauchblätter in Julienne schneiden'
    learningDomain: psychomotor
    motivation: 'Ich zeige zwei Schalen, eine mit feinen, gleichmäßigen Streifen und eine mit groben Stücken: „Welche möchtest du als Gast in deiner Suppe?“ Gleichmäßige Streifen sehen besser aus und sind gleichzeitig gar. Noahs Julienne kommt heute Mittag in die Brühe. Den Griff, der seine Finger schützt, braucht er jeden Tag.'
    method: four-step
    methodReason: 'Schneiden ist eine Fertigkeit mit festem Bewegungsablauf. Noah ist Anfänger, und Ausprobieren wäre mit dem scharfen Messer gefährlich. Die erarbeitende Methode scheidet deshalb aus. In vier Stufen sieht er den sicheren Griff zuerst und führt ihn dann unter meiner Aufsicht aus. Weil er jeden Schritt begründet, lernt er auch den Sinn und nimmt Sicherheit wichtiger als Tempo.'
    workSteps:
      - what: 'Arbeitsplatz einrichten'
        how: 'Mit gewaschenen Händen das Brett auf die rutschfeste Matte legen. Lauch und Schale bereitstellen, gerade vor dem Brett stehen.'
        why: 'Saubere Hände schützen den Gast. Auf einem rutschenden Brett gleitet das Messer ab.'
      - what: 'Blätter auflegen'
        how: 'Zwei Blattstücke aufeinanderlegen und flach drücken. Die Fasern verlaufen in Richtung der Klinge.'
        why: 'Ein flacher Stapel verrutscht nicht. Längs geschnitten werden die Streifen gerade und gleich lang.'
      - what: 'Messer fassen'
        how: 'Daumen und Zeigefinger halten die Klinge seitlich direkt vor dem Griff. Die übrigen Finger umschließen den Griff.'
        why: 'So kippt das Messer nicht und lässt sich genau führen.'
      - what: 'Krallengriff einnehmen'
        how: 'Die Fingerkuppen der Haltehand nach innen krümmen, den Daumen dahinter halten. Die Klinge liegt seitlich an den mittleren Fingergliedern.'
        why: 'Die Finger führen die Klinge, und die Kuppen bleiben von der Schneide fern.'
      - what: 'Streifen schneiden'
        how: 'Die Spitze bleibt auf dem Brett. Die Schneide nie über die führenden Fingerglieder heben. Die Klinge nach vorn unten schieben. Die Haltehand rückt je 1 bis 2 mm zurück.'
        why: 'Die gleitende Klinge quetscht den Lauch nicht. Gleiche Abstände ergeben gleiche Streifen.'
      - what: 'Ablegen und abräumen'
        how: 'Das Messer hinter das Brett legen, die Schneide vom Körper weg. Die Streifen mit der Teigkarte in die Schale heben.'
        why: 'Niemand greift in die Klinge, und sie wird nicht durch Schaben stumpf.'
    materials: 'Zwei scharfe Kochmesser mit Klingenschutz, zwei Bretter mit rutschfesten Matten, zwölf gewaschene Lauchblätter von etwa 5 × 3 cm, Teigkarte, Schalen, zwei Schnittmuster, abwaschbares Lineal, Schürzen, Kopfbedeckungen, lebensmittelechte Schnittschutzhandschuhe, Tücher, Abfallbehälter und blaue Pflaster. Ob ich Messer mitbringen darf, kläre ich vorher mit der Kammer.'
    safety: 'Noah ist minderjährig. Ich erkläre die Schnittgefahr vor dem ersten Griff und beaufsichtige ihn auch beim Üben aus der Nähe. Wir tragen Schürze, Kopfbedeckung, rutschfeste Schuhe und an der Haltehand einen Schnittschutzhandschuh. Schmuck ist abgelegt, die Hände sind gewaschen. Ein fallendes Messer wird nie aufgefangen. Beim Erklären ruht das Messer. Streckt Noah einen Finger vor, stoppe ich sofort.'
    phases:
      - title: 'Vorbereiten'
        minutes: 3
        notes: 'Ich begrüße Noah, zeige die zwei Schalen und frage nach seinen Erfahrungen. Ich erkläre das Wort Julienne, nenne das Lernziel und bespreche Hygiene und Schnittgefahr. Noah steht mit Abstand neben mir.'
      - title: 'Vormachen und erklären'
        minutes: 3
        notes: 'Ich schneide einen Stapel in ruhigem Tempo und einen zweiten Schritt für Schritt mit Was, Wie und Warum. Dann wiederhole ich die Kernpunkte: Kuppen nach innen, Daumen nach hinten, Spitze auf dem Brett.'
      - title: 'Nachmachen und erklären lassen'
        minutes: 4
        notes: 'Noah zeigt den Krallengriff zuerst ohne Messer. Dann erklärt und begründet er jeden Schritt, bevor er ihn ausführt. Ich korrigiere die Haltung sofort und lobe ruhiges Arbeiten.'
      - title: 'Üben, kontrollieren, abschließen'
        minutes: 4
        notes: 'Noah übt kurz ohne Hilfe und schneidet dann den Stapel für die Kontrolle. Er prüft sein Ergebnis, ich gebe Feedback. Die Suppeneinlage schneidet er später unter meiner Aufsicht. Ich kündige die Würfel an und erinnere an den Ausbildungsnachweis.'
    assessment: 'Noah schneidet ohne Hilfe zwei vorbereitete Lauchblätter. Ich beobachte die Haltehand. Eine Zeit gebe ich bewusst nicht vor, damit er nicht hetzt. Dann sucht er die drei breitesten Streifen heraus und misst sie nach. Das Ziel ist erreicht, wenn er durchgehend im Krallengriff gearbeitet hat und kein Streifen breiter als 2 mm ist. Sonst mache ich den unsicheren Schritt noch einmal vor, und er übt weiter.'

  - id: logistics-delivery-check
    trade: 'Logistik'
    format: performance
    title: 'Eine Lieferung bei der Annahme von außen prüfen'
    occupation: 'Fachkraft für Lagerlogistik'
    learner: 'Selina ist 18 Jahre alt, hat den mittleren Schulabschluss und ist im fünften Monat der Ausbildung. Aus dem Versand kennt sie Begleitpapiere und Paketaufkleber. Eine Lieferung hat sie noch nicht angenommen. Sie liest Anweisungen genau und löst Aufgaben gern allein. Bei langen Erklärungen schaltet sie ab.'
    setting: 'Einzelunterweisung am Prüftisch im Wareneingang, abseits der Fahrwege, um 10:30 Uhr nach den Anlieferungen, 14 Minuten. Ich übernehme bei Bedarf die Rolle des Fahrers. In der nächsten Einheit packt Selina Ware aus und prüft Art, Menge und Zustand des Inhalts.'
    broadObjective: 'Güter annehmen.'
    intermediateObjective: 'Eingehende Sendungen anhand der Begleitpapiere kontrollieren und Abweichungen dokumentieren.'
    objective:
      condition: 'ohne Hilfe mit Frachtbrief, Liste der erwarteten Lieferungen und eigener Checkliste'
      standard: 'in zwei Minuten vollständig und richtig'
      behavior: 'eine Lieferung aus drei Paketen von außen prüfen und die Abweichungen vor dem Quittieren vermerken'
    learningDomain: cognitive
    motivation: 'Ich halte Selina als eiliger Fahrer den Frachtbrief hin: „Nur schnell hier unterschreiben!“ Dann frage ich, was sie damit bestätigen würde. Ohne Vermerk lässt sich später schwer beweisen, dass ein Paket schon bei der Ankunft fehlte oder beschädigt war. Morgen darf sie in meinem Beisein eine echte Lieferung annehmen.'
    method: guided-discovery
    methodReason: 'Pakete drehen und zählen kann Selina längst. Neu ist, zu vergleichen und richtig zu entscheiden. Das Ziel ist daher kognitiv. Sie kennt die Papiere, die Aufgabe ist ungefährlich, und Fehler kosten an Übungspaketen nichts. So kann sie den Ablauf aus der Arbeitsanweisung selbst erarbeiten und übt zugleich das Planen und Kontrollieren. Ein Lehrgespräch wäre möglich, ließe ihr aber weniger Selbstständigkeit.'
    workSteps:
      - what: 'Empfänger prüfen'
        how: 'Die Anschrift auf dem Frachtbrief und auf jedem Paket lesen. Fremde Pakete dem Fahrer zurückgeben.'
        why: 'Ein Irrläufer gehört nicht in unseren Bestand und fehlt dem richtigen Empfänger.'
      - what: 'Lieferung zuordnen'
        how: 'Absender und Bestellnummer in der Liste der erwarteten Lieferungen suchen.'
        why: 'Wir nehmen nicht ungeprüft an, was niemand bestellt hat.'
      - what: 'Pakete zählen'
        how: 'Die Zahl der für uns bestimmten Pakete mit dem Frachtbrief vergleichen.'
        why: 'Mit der Unterschrift bestätigen wir, dass wir diese Anzahl erhalten haben.'
      - what: 'Verpackung ansehen'
        how: 'Im Beisein des Fahrers alle sechs Seiten auf Dellen, Risse, Nässe und geöffnetes Klebeband prüfen. Pakete mit Ausrichtungspfeilen dazu nur anheben, nicht kippen.'
        why: 'Sichtbare Schäden müssen bei der Ablieferung angezeigt werden. Sonst wird vermutet, dass alles in Ordnung war.'
      - what: 'Vermerken, dann quittieren'
        how: 'Fehlmenge und Schaden mit Paketnummer genau auf den Frachtbrief schreiben. Den Fahrer gegenzeichnen lassen, erst dann unterschreiben.'
        why: 'Ein genauer Vermerk sichert den Beweis. „Unter Vorbehalt“ allein beschreibt keinen Schaden.'
    materials: 'Zwei Übungslieferungen aus je drei leichten, nummerierten Paketen mit erfundenen Anschriften. Die erste enthält einen Irrläufer und einen eingerissenen Karton. Bei der zweiten nennt der Frachtbrief vier Pakete, und eines ist unten eingedrückt. Dazu zwei Frachtbriefe, Liste der erwarteten Lieferungen, eine halbseitige Arbeitsanweisung, leere Checkliste, zwei Lösungsblätter, Stift, Handschuhe und Uhr.'
    safety: 'Wir tragen Sicherheitsschuhe, Warnweste und beim Anfassen beschädigter Kartons Handschuhe. Die Pakete wiegen unter 2 kg und stehen auf Tischhöhe. Zwei Regeln gebe ich zu Beginn vor, statt sie entdecken zu lassen: Fahrwege bleiben frei. Ein Paket, aus dem etwas ausläuft, fasst Selina nicht an, sondern meldet es sofort.'
    phases:
      - title: 'Auftrag klären'
        minutes: 2
        notes: 'Ich begrüße Selina, spiele den eiligen Fahrer und frage nach ihrem Wissen aus dem Versand. Ich nenne Lernziel und Sicherheitsregeln. Sie wiederholt den Auftrag mit eigenen Worten.'
      - title: 'Informieren und planen'
        minutes: 4
        notes: 'Selina liest die Arbeitsanweisung mit der Leitfrage: „Was musst du klären, solange der Fahrer noch da ist?“ Sie schreibt ihre Checkliste in Stichworten und begründet die Reihenfolge. Wir legen das Vorgehen fest.'
      - title: 'Ausführen und selbst prüfen'
        minutes: 3
        notes: 'Selina prüft die erste Lieferung, vergleicht mit dem Lösungsblatt und ergänzt ihre Checkliste. Ich halte mich zurück und helfe höchstens mit einer Frage.'
      - title: 'Lernerfolg kontrollieren'
        minutes: 3
        notes: 'Selina nimmt die zweite Lieferung ohne Hilfe an. Ich zeichne als Fahrer gegen, wenn sie mich darum bittet. Danach kontrolliert sie ihre Vermerke selbst.'
      - title: 'Auswerten und abschließen'
        minutes: 2
        notes: 'Selina sagt, was gelungen ist und was sie ändern will. Ich gebe Feedback und frage, was sie einem drängelnden Fahrer antwortet. Dann nenne ich das nächste Thema und erinnere an den Ausbildungsnachweis.'
    assessment: 'Selina prüft die zweite Lieferung allein mit ihren Unterlagen. Das Ziel ist erreicht, wenn sie in zwei Minuten Anschrift und Bestellung abgleicht, das fehlende vierte Paket und die eingedrückte Unterseite findet und beides genau auf dem Frachtbrief vermerkt, bevor sie unterschreibt. Sie vergleicht zuerst selbst mit dem Lösungsblatt. Fehlt etwas, ergänzt sie ihre Checkliste und wiederholt die Prüfung vor der ersten echten Annahme.'
