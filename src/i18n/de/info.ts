export const infoTexts = {
  info: {
    title: 'Infos zur Prüfung',
    description: 'Ablauf, Noten und Wiederholung',
    fixedByAevo: 'Das legt die AEVO fest',
    chamberPractice: 'So ist es bei den Kammern üblich',
    thisApp: 'So macht es Vierfeld',
    topRange: '{{minScore}} bis 100',
    range: '{{minScore}} bis unter {{limit}}',
    cards: {
      structure: {
        title: 'Aufbau und Dauer',
        subtitle: '§ 4 Abs. 1 und 2 AEVO',
        points: [
          'Zwei Teile: Du wirst schriftlich und praktisch geprüft.',
          'Schriftlich: Du löst Aufgaben zu Fällen aus allen vier Handlungsfeldern. Dafür sind drei Stunden vorgesehen.',
          'Bestehen: Du brauchst in beiden Teilen mindestens die Note „ausreichend“. Ein Teil gleicht den anderen nicht aus.',
        ],
      },
      fields: {
        title: 'Die vier Handlungsfelder',
        subtitle: '§§ 2 und 3 AEVO',
        points: [
          'HF 1: Du klärst, ob und wie dein Betrieb ausbilden kann, und planst die Ausbildung.',
          'HF 2: Du erstellst den Ausbildungsplan, wählst Bewerber mit aus und bereitest den Vertrag vor.',
          'HF 3: Du leitest an, motivierst, förderst, löst Konflikte und beurteilst.',
          'HF 4: Du führst zur Abschlussprüfung, wirkst am Zeugnis mit und zeigst Wege der Weiterbildung.',
        ],
      },
      practicalPart: {
        title: 'Die praktische Prüfung',
        subtitle: '§ 4 Abs. 3 und 4 AEVO',
        points: [
          'Deine Wahl: Du suchst eine typische Ausbildungssituation deines Berufs aus und präsentierst sie oder führst sie praktisch durch.',
          'Fachgespräch: Danach begründest du vor dem Ausschuss, warum du sie so gewählt und gestaltet hast.',
          'Dauer: Beides zusammen dauert höchstens 30 Minuten, die Präsentation soll in 15 Minuten fertig sein.',
          'Land- und Hauswirtschaft: Hier führst du die Situation immer durch und stimmst sie mit dem Ausschuss ab. Vorgesehen sind bis zu 60 Minuten.',
        ],
      },
      retakes: {
        title: 'Wiederholung',
        subtitle: '§ 4 Abs. 1 AEVO',
        points: [
          'Versuche: Nach einem Fehlversuch hast du im selben Prüfungsverfahren noch zwei weitere.',
          'Anrechnung: Einen Teil, den du schon bestanden hast, kannst du dir dabei anrechnen lassen.',
        ],
      },
      procedure: {
        title: 'Aufgaben und Hilfsmittel',
        subtitle: 'Verbindlich ist deine Einladung',
        points: [
          'Umfang: Üblich sind etwa 80 Aufgaben, meist am Tablet. Zu einer Ausgangssituation gehören oft drei bis fünf.',
          'Aufgabenarten: Meist wählst du zwei oder drei aus fünf oder sechs Antworten; die Anzahl steht dabei. Auch Zuordnungen kommen vor.',
          'Wertung: Eine Aufgabe zählt nur, wenn sie ganz richtig ist.',
          'Hilfsmittel: Gesetzestexte ohne Kommentar sind in der Regel erlaubt.',
        ],
      },
      grades: {
        title: 'Notenschlüssel',
        subtitle: 'Punkte von 100',
        points: ['Bestanden: Ab 50 Punkten hast du den schriftlichen Teil geschafft.'],
      },
      weighting: {
        title: 'Gewichtung',
        subtitle: 'Standard-Simulation mit 80 Aufgaben',
        points: [
          'Verteilung: Sie ist unsere Annäherung an die Prüfung. Die AEVO schreibt keine vor.',
          'Punkte: Eine Aufgabe bringt je nach Anspruch 1 bis 4 Punkte, ohne Teilpunkte. Die Summe wird auf 100 umgerechnet.',
          'Anspruch: Viele Fragen sind bewusst schwerer als in der Prüfung.',
        ],
      },
      questionTypes: {
        title: 'Fünf Fragetypen',
        subtitle: 'Beim Üben und in der Simulation',
        points: [
          'Einfachauswahl: Genau eine Antwort stimmt.',
          'Mehrfachauswahl: Mehrere Antworten stimmen. Wie viele, steht dabei.',
          'Reihenfolge: Du sortierst Schritte oder Stufen.',
          'Ziffern: Du trägst die Nummern der richtigen Aussagen ein.',
          'Lückentext: Du ergänzt Zahlen und Begriffe oder ordnest sie zu.',
        ],
      },
      studying: {
        title: 'Dein Weg zur Prüfung',
        subtitle: 'Der Lernplan verteilt alles auf deine Tage',
        points: [
          'Lernen: Kurze Lektionen erklären den Stoff. Karten halten Begriffe und Zahlen frisch.',
          'Üben: Nach jeder Frage siehst du die Lösung mit Erklärung. Fehler kommen wieder dran.',
          'Prognose: Sie schätzt deine Punkte im schriftlichen Teil. Eine Garantie ist sie nicht.',
          'Praxisteil: Du schreibst dein Konzept, probst mit der Uhr und übst das Fachgespräch.',
        ],
      },
      readiness: {
        title: 'Prüfungsreife',
        subtitle: 'Drei Ziele bis „Bereit“',
        points: [
          'Bearbeitet: Du hast 60 % der Fragen mindestens einmal beantwortet.',
          'Zuletzt richtig: 70 % deiner letzten 200 Antworten stimmen.',
          'Simulation: Deine letzte Standard-Simulation hat mindestens 67 Punkte.',
          'Anzeige: Jedes der drei Ziele zählt ein Drittel.',
        ],
      },
    },
    disclaimer: {
      title: 'Unabhängig von den Kammern',
      message:
        'Vierfeld ist kein Angebot einer IHK, Handwerkskammer oder Behörde und enthält keine Originalaufgaben. Fragen, Lektionen und alle weiteren Lerninhalte wurden von KI-Modellen geschrieben und geprüft, nicht von Juristen oder Prüfern. Sie sind keine Rechtsberatung.',
    },
  },
};
