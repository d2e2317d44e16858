export const planTexts = {
  plan: {
    title: 'Lernplan',
    description: 'Deine Tage bis zur Prüfung',
    adjust: 'Lernplan anpassen',
    openSimulation: 'Zur Simulation',
    minutes: '{{minutes}}\u00a0Min.',
    studyTime_one: '{{minutes}} Minuten an einem Tag pro Woche',
    studyTime_other: '{{minutes}} Minuten an {{count}} Tagen pro Woche',
    daysToExam: 'Bis zur Prüfung',
    nextDays: 'Die nächsten Tage',
    installedContentOnly: 'Dein Plan umfasst noch nicht alle Inhalte',
    skippedDays: '{{count}} weitere Tage',
    days: {
      learning: { title: 'Neue Fragen und Wiederholung' },
      repetition: { title: 'Wiederholen, was fällig ist' },
      simulation: { title: 'Standard-Simulation', subtitle: 'Halte dir drei Stunden frei' },
      final: { title: 'Endspurt', subtitle: 'Fehler, schwache Kernthemen und Zahlen' },
      rest: { title: 'Frei' },
      practical: { title: 'Praxisteil üben' },
      writtenExam: { title: 'Schriftliche Prüfung' },
      practicalExam: { title: 'Praktische Prüfung' },
    },
    reasons: {
      mistake: { badge: 'Zuletzt falsch' },
      review: { badge: 'Wiederholung' },
      new: { badge: 'Neu' },
    },
  },
  agenda: {
    title: 'Heute',
    minutesLeft_one: 'noch etwa eine Minute',
    minutesLeft_other: 'noch etwa {{count}} Minuten',
    hoursLeft: 'noch etwa {{hours, number}} Stunden',
    start: 'Weiterlernen',
    startStarterSet: 'Einstiegsfragen starten',
    startExtraStep: 'Zusätzlich lernen',
    openPracticalExam: 'Zum Praxisteil',
    stepDone: 'Erledigt',
    lesson: 'Lektion',
    openLessons_one: 'Lektion mit Fragen',
    openLessons_other: '{{count}} Lektionen mit Fragen',
    furtherLessons_zero: 'Lektion mit Fragen',
    furtherLessons_one: 'und eine weitere Lektion',
    furtherLessons_other: 'und {{count}} weitere Lektionen',
    doneLessons: '{{doneCount}} Lektionen',
    steps: {
      starter: {
        title_one: 'Eine Frage zum Einstieg',
        title_other: '{{count}} Fragen zum Einstieg',
        detail: 'Mit Erklärungen',
      },
      mistakes: {
        title_one: '{{count}} Fehler wiederholen',
        title_other: '{{count}} Fehler wiederholen',
        detail: 'Von früheren Tagen',
      },
      newQuestions: {
        title_one: '{{count}} neue Frage',
        title_other: '{{count}} neue Fragen',
        detail: 'Wo Punkte zu holen sind',
      },
      weakTopics: {
        title_one: '{{count}} Frage zu Kernthemen',
        title_other: '{{count}} Fragen zu Kernthemen',
        detail: 'Wo dir Punkte fehlen',
      },
      reviews: {
        title_one: '{{count}} Frage auffrischen',
        title_other: '{{count}} Fragen auffrischen',
        detail: 'Gegen das Vergessen',
      },
      cards: { title_one: '{{count}} Karte', title_other: '{{count}} Karten', detail: 'Fällig' },
      keyFigures: {
        title_one: '{{count}} Zahl oder Frist',
        title_other: '{{count}} Zahlen und Fristen',
        detail: 'Als Karten',
      },
      simulation: { title: 'Standard-Simulation', detail: 'Wie in der Prüfung' },
    },
    finished: { title: 'Tagesziel geschafft', subtitle: 'Mehr sieht dein Plan heute nicht vor.' },
    nothingDue: {
      title: 'Heute ist nichts fällig',
      subtitle: 'Wiederholungen kommen, wenn sie sich lohnen.',
    },
    rest: { title: 'Heute hast du frei', subtitle: 'Dein Plan rechnet mit dieser Pause.' },
  },
  advice: {
    setup: {
      title: 'Wann ist deine Prüfung?',
      message: 'Vier Angaben, und dein Plan passt zu dir.',
      action: 'Lernplan einrichten',
    },
    omission: {
      title: 'Das Wichtigste zuerst',
      lessons:
        'In deine Zeit passen etwa {{plannedCount}} von {{openCount}} offenen Lektionen. Der Plan lässt die weg, die am wenigsten Punkte bringen.',
      questions:
        'In deine Zeit passen etwa {{plannedCount}} von {{openCount}} offenen Fragen auf Prüfungsniveau. Der Plan wählt die, die am meisten Punkte bringen.',
      finalDays:
        'In die letzten Tage passt nicht mehr alles. Vorrang haben deine Fehler, die Kernthemen und die Zahlen.',
      sufficientMinutes: 'Mit {{minutes}} Minuten am Tag schaffst du alle.',
    },
    freeContentUsed: {
      title: 'Alle Gratisfragen bearbeitet',
      message: 'Wiederholen hält sie frisch. Ob du besser wirst, zeigen aber nur neue Fragen.',
    },
    simulationDue: {
      title: 'Plane eine Simulation ein',
      message:
        'Ohne Prüfungstermin setzt dein Plan keine an. Such dir einen Tag mit drei freien Stunden.',
    },
    simulationBelowForecast: {
      title: 'Warum die Prognose höher liegt',
      message:
        'Deine Simulation ({{score}} Punkte) hatte mehr schwere Aufgaben, als die Prognose für die Prüfung annimmt. Die Prognose lässt außerdem leere Aufgaben weg und rechnet damit, dass du die Erklärungen liest.',
    },
    eve: {
      written: {
        title: 'Für morgen einpacken',
        message:
          'Ausweis, Einladung und die Hilfsmittel, die sie erlaubt: meist Gesetzestexte ohne Kommentar. Plane die Anfahrt und geh früh schlafen.',
      },
      practical: {
        title: 'Für morgen einpacken',
        message:
          'Ausweis, Einladung, dein Material und dein Konzept, so oft ausgedruckt, wie deine Kammer es verlangt.',
      },
      both: {
        title: 'Für morgen einpacken',
        message:
          'Ausweis, Einladung und die Hilfsmittel, die sie erlaubt. Für die praktische Prüfung dein Material und dein ausgedrucktes Konzept.',
      },
    },
    examDay: {
      written: {
        title: 'Viel Erfolg heute!',
        message:
          'Heute gibt es kein Tagesziel. Denk an Ausweis und Einladung, und lass keine Aufgabe leer.',
      },
      practical: {
        title: 'Viel Erfolg heute!',
        message: 'Heute gibt es kein Tagesziel. Denk an Ausweis, Einladung, Konzept und Material.',
      },
      both: {
        title: 'Viel Erfolg heute!',
        message:
          'Heute gibt es kein Tagesziel. Denk an Ausweis, Einladung, Konzept und Material, und lass keine Aufgabe leer.',
      },
    },
    writtenExamOver: {
      title: 'Die schriftliche Prüfung liegt hinter dir',
      message:
        'Trage den Termin der praktischen Prüfung ein, dann führt dein Plan dorthin. Bis dahin ruhen Plan und Erinnerung.',
      action: 'Termin eintragen',
    },
    examsOver: {
      title: 'Deine Prüfung liegt hinter dir',
      message: 'Plan und Erinnerung ruhen. Mit einem neuen Termin geht es weiter.',
      action: 'Termine ändern',
    },
  },
  studyGoal: {
    dates: 'Wann ist deine Prüfung?',
    course: 'Hast du einen Lehrgang besucht?',
    beginner: { title: 'Nein, ich fange neu an', subtitle: 'Erst die Lektion, dann Fragen dazu' },
    graduate: {
      title: 'Ja, ich kenne den Stoff',
      subtitle: 'Erst Fragen, Lektionen nur bei Lücken',
    },
    minutes: 'Minuten pro Lerntag',
    weekdays: 'Deine Lerntage',
    finish: 'Fertig',
  },
  examDates: {
    written: {
      title: 'Schriftliche Prüfung',
      set: 'Termin eintragen',
      remove: 'Termin der schriftlichen Prüfung entfernen',
    },
    practical: {
      title: 'Praktische Prüfung',
      set: 'Termin eintragen, wenn er feststeht',
      remove: 'Termin der praktischen Prüfung entfernen',
    },
  },
  reminder: {
    title: 'Lernerinnerung',
    description: 'An deinen Lerntagen, solange das Tagesziel offen ist',
    paused: 'Ruht, bis du einen neuen Prüfungstermin einträgst',
    time: 'Uhrzeit',
    openSystemSettings: 'Systemeinstellungen öffnen',
    schedulingFailed: 'Die Erinnerung ließ sich nicht einrichten.',
    denied: {
      title: 'Mitteilungen sind nicht erlaubt',
      message: 'Erlaube sie in den Systemeinstellungen und schalte die Erinnerung dann ein.',
    },
    notification: {
      channelName: 'Lernerinnerung',
      title: 'Zeit für deine AEVO-Vorbereitung',
      body: 'Heute ist einer deiner Lerntage.',
    },
  },
};
