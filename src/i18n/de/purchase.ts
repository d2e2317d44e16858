export const purchaseTexts = {
  unlock: {
    action: 'Vollversion freischalten',
    fullVersion: 'Vollversion',
    moreQuestions_one: 'Eine weitere Frage',
    moreQuestions_other: '{{count}} weitere Fragen',
    offer: {
      title: 'Alles für deine Prüfung',
      message: 'Einmal zahlen.\nKein Abo, kein Konto, keine Werbung.',
    },
    features: {
      questions: {
        title: '{{fullCount, number}} Fragen',
        subtitle: 'Mit Erklärung und Rechtsgrundlage',
      },
      standard: {
        title: 'Standard-Simulation',
        subtitle: '80 Aufgaben in 180 Minuten',
      },
      custom: {
        title: 'Eigene Simulationen',
        subtitle: 'Felder, Anzahl und Zeit frei wählbar',
      },
      offline: {
        title: 'Offline lernen',
        subtitle: 'Einmal laden, überall üben',
      },
    },
    oneTime: 'einmalig',
    buy: 'Vollversion kaufen',
    loadingPrice: 'Preis wird geladen …',
    verifying: 'Kauf wird geprüft …',
    checkAgain: 'Jetzt erneut prüfen',
    openStorePage: 'Store-Seite öffnen',
    startLearning: 'Jetzt lernen',
    offline: {
      title: 'Für den Kauf brauchst du eine Verbindung',
      message: 'Üben kannst du auch offline.',
    },
    offlineWhenUnlocked: 'Das betrifft auch Updates. Deine Vollversion funktioniert offline.',
    unavailable: {
      title: 'In-App-Käufe sind nicht verfügbar',
      message: 'Prüfe, ob du im Store angemeldet bist und Käufe auf diesem Gerät erlaubt sind.',
    },
    unlocked: {
      title: 'Vollversion freigeschaltet',
      message: 'Danke für deinen Kauf und viel Erfolg!',
    },
    status: {
      cancelled: {
        title: 'Kauf abgebrochen',
        message: 'Es wurde nichts berechnet.',
      },
      storeFailed: {
        title: 'Der Store hat den Vorgang nicht abgeschlossen',
        message: 'Prüfe deine Verbindung und versuche es noch einmal. Du zahlst nie doppelt.',
      },
      paymentPending: {
        title: 'Zahlung ausstehend',
        message: 'Sobald der Store die Zahlung bestätigt, schaltet sich die Vollversion frei.',
      },
      verificationPending: {
        title: 'Bestätigung ausstehend',
        message:
          'Dein Kauf ließ sich noch nicht prüfen. Er geht nicht verloren: Die App versucht es bei jedem Start erneut.',
      },
      nothingToRestore: {
        title: 'Kein Kauf gefunden',
        message: 'Mit diesem Store-Konto wurde die Vollversion nicht gekauft.',
      },
      refunded: {
        title: 'Kauf nicht mehr gültig',
        message: 'Dieser Kauf wurde erstattet oder widerrufen.',
      },
    },
  },
  missingContent: {
    locked: { title: 'Mehr in der Vollversion', action: 'Vollversion freischalten' },
    downloadNeeded: { title: 'Deine Vollversion ist noch nicht geladen', action: 'Inhalte laden' },
    updateNeeded: {
      title: 'Neue Inhalte für deine Vollversion',
      action: 'Kostenloses Update laden',
    },
  },
  download: {
    start: 'Fragen laden',
    running: 'Fragen werden geladen',
    installed: '{{fullCount, number}} Fragen sind bereit',
    installedNote: 'Ab jetzt brauchst du zum Lernen keine Verbindung mehr.',
    missing: {
      title: 'Fragen müssen geladen werden',
      message: 'Die Fragendatei fehlt oder ist beschädigt. Dein Lernstand bleibt erhalten.',
    },
    failed: 'Download fehlgeschlagen, versuche es erneut',
    reasons: {
      network: 'Die Verbindung wurde unterbrochen. Es geht an derselben Stelle weiter.',
      refused: 'Der Server erkennt deinen Kauf nicht. Schreib uns an die Adresse im Impressum.',
      server: 'Der Server liefert die Fragen gerade nicht aus.',
      corrupt: 'Die Datei kam beschädigt an und wurde verworfen.',
      storage: 'Die Datei ließ sich nicht speichern. Gib etwas Speicher frei.',
      tooLarge: 'Die Datei ist größer als 20 MB. Bitte aktualisiere die App.',
    },
  },
  restore: {
    title: 'Kauf wiederherstellen',
    storeExplanation: 'Am schnellsten geht es mit dem Store-Konto, mit dem du gekauft hast.',
    withStore: 'Mit Store-Konto wiederherstellen',
    formTitle: 'Oder mit Code',
    formExplanation: 'Beide Angaben stehen auf deinem bisherigen Gerät unter Mehr › Vollversion.',
    orderId: 'Bestellnummer',
    code: 'Wieder\u00adherstellungs\u00adcode',
    orderIdMissing: 'Gib deine Bestellnummer ein.',
    codeMissing: 'Gib deinen Code ein.',
    withCode: 'Mit Code wiederherstellen',
    detailsTitle: 'Deine Kaufdaten',
    detailsNote:
      'Bewahre beide Angaben auf. Mit ihnen oder deinem Store-Konto holst du die Vollversion auf ein neues Gerät.',
    copied: '{{name}} kopiert',
    failures: {
      refused: {
        title: 'Wiederherstellung fehlgeschlagen',
        message: 'Bestellnummer oder Code stimmen nicht.',
      },
      refunded: {
        title: 'Kauf nicht mehr gültig',
        message: 'Dieser Kauf wurde erstattet oder widerrufen.',
      },
      retry: {
        title: 'Server nicht erreichbar',
        message: 'Prüfe deine Verbindung oder versuche es in einigen Minuten erneut.',
      },
    },
  },
};
