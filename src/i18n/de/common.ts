export const commonTexts = {
  common: {
    acknowledge: 'Verstanden',
    all: 'Alle',
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    copy: 'Kopieren',
    home: 'Startseite',
    next: 'Weiter',
    previous: 'Vorherige',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    start: 'Starten',
    undo: 'Rückgängig',
    number: '{{value, number}}',
    answeredOf: '{{answeredCount}} von {{totalCount}} beantwortet',
    correctRatio: '{{ratio}} richtig',
    locked: '{{count}} gesperrt',
    points_one: '{{count}} Punkt',
    points_other: '{{count}} Punkte',
    questions_one: '{{count}} Frage',
    questions_other: '{{count, number}} Fragen',
    unavailable: {
      title: 'Inhalt nicht verfügbar',
      message: 'Die Inhalte auf diesem Gerät haben sich geändert. Dein Lernstand bleibt erhalten.',
    },
  },
  fields: {
    title: 'Handlungsfelder',
    HF1: {
      title: 'Ausbildung planen',
      short: 'HF 1',
    },
    HF2: {
      title: 'Ausbildung vorbereiten',
      short: 'HF 2',
    },
    HF3: {
      title: 'Ausbildung durchführen',
      short: 'HF 3',
    },
    HF4: {
      title: 'Ausbildung abschließen',
      short: 'HF 4',
    },
    CROSS: {
      title: 'Übergreifende Fälle',
      short: 'Fälle',
    },
  },
  grades: {
    '1': 'sehr gut',
    '2': 'gut',
    '3': 'befriedigend',
    '4': 'ausreichend',
    '5': 'mangelhaft',
    '6': 'ungenügend',
  },
  input: {
    done: 'Fertig',
    characterCount: '{{length}} von {{maxLength}} Zeichen',
  },
  stepper: {
    range: '{{min}} bis {{max}}',
    outOfRange: 'Nur {{min}} bis {{max}} möglich',
    decrease: '{{label}} verringern',
    increase: '{{label}} erhöhen',
  },
  storage: {
    writeFailed: {
      title: 'Nicht gespeichert',
      message: 'Gib Speicher frei und lass die App geöffnet, dann geht nichts verloren.',
    },
    unreadable: {
      title: 'Ein Teil deiner Daten ist beschädigt',
      message: 'Er wurde beiseitegelegt. Alles andere ist erhalten.',
    },
    skipUnreadable: 'Ohne diesen Teil weiter',
  },
  recovery: {
    renderError: {
      title: 'Da ist etwas schiefgelaufen',
      message:
        'Dein gespeicherter Lernstand ist nicht betroffen. Passiert es wieder, starte die App neu.',
    },
    loadFailed: {
      title: 'Start nicht möglich',
      message: 'Deine Daten ließen sich gerade nicht lesen. Sie wurden nicht verändert.',
    },
    stillUnreadable: {
      title: 'Ein Teil deiner Daten bleibt unlesbar',
      message:
        'Schließe die App ganz und öffne sie neu. Hilft das nicht, kannst du ohne diesen Teil weiterlernen.',
    },
    newerStorage: {
      title: 'Bitte aktualisiere Vierfeld',
      message: 'Dein Lernstand stammt aus einer neueren Version der App. Er bleibt unverändert.',
    },
  },
};
