export const purchaseTexts = {
  unlock: {
    fullVersion: 'Vollversion',
    moreQuestions_one: 'Eine weitere Frage',
    moreQuestions_other: '{{count}} weitere Fragen',
    offer: {
      title: 'Alles für deine Prüfung',
      message: 'Einmal zahlen.\nKein Abo, kein Konto, keine Werbung.',
    },
    features: {
      questions: {
        title: '{{questions, number}} Fragen',
        subtitle: 'Mit Erklärung und Rechtsgrundlage',
      },
      course: {
        title: 'Kurs mit {{lessons}} Lektionen',
        subtitle: 'Alle vier Handlungsfelder, von Anfang an',
      },
      simulations: {
        title: 'Alle Simulationen',
        subtitle: '80 Aufgaben in 3 Stunden oder eigene',
      },
      cards: {
        title: 'Karten zum Einprägen',
        subtitle: '{{glossaryTerms}} Begriffe, {{keyFigures}} Zahlen und Fristen',
      },
      practicalExam: {
        title: 'Praxisteil: Konzept und Probelauf',
        subtitle:
          '{{practicalExamLessons}} Lektionen, {{exampleConcepts}} Beispielkonzepte und {{examinerQuestions}}\u00a0Prüferfragen',
      },
      law: { title: '{{legalSummaries}} Paragrafen', subtitle: 'Verständlich zusammengefasst' },
      offline: {
        title: 'Offline lernen',
        subtitle: 'Einmal laden, überall üben',
      },
    },
    oneTime: 'einmalig',
    buy: 'Vollversion kaufen',
    loadingPrice: 'Preis wird geladen',
    verifying: 'Kauf wird geprüft',
    checkAgain: 'Jetzt erneut prüfen',
    openMarketplace: 'Store-Seite öffnen',
    startLearning: 'Jetzt lernen',
    offerFailures: {
      network: {
        title: 'Für den Kauf brauchst du eine Verbindung',
        message: 'Üben kannst du auch offline.',
      },
      server: {
        title: 'Kauf gerade nicht möglich',
        message: 'Unser Server antwortet nicht richtig. Versuche es in einigen Minuten erneut.',
      },
      marketplace: {
        title: 'Der Store antwortet nicht',
        message: 'Der Preis ließ sich nicht laden. Versuche es gleich noch einmal.',
      },
      billingUnavailable: {
        title: 'In-App-Käufe sind nicht verfügbar',
        message: 'Prüfe, ob du im Store angemeldet bist und Käufe auf diesem Gerät erlaubt sind.',
      },
    },
    offlineWhenUnlocked: 'Das betrifft auch Updates. Deine Vollversion funktioniert offline.',
    pendingNote: 'Du musst nicht noch einmal kaufen.',
    verificationPending: {
      title: 'Bestätigung ausstehend',
      refusedTitle: 'Bestätigung fehlgeschlagen',
      reasons: {
        network:
          'Ohne Verbindung lässt sich dein Kauf nicht prüfen. Die App versucht es von selbst erneut.',
        server:
          'Unser Server kann deinen Kauf gerade nicht prüfen. Die App versucht es von selbst erneut.',
        rateLimited:
          'Aus deinem Netz kamen zu viele Anfragen. Die App versucht es von selbst erneut. In einem anderen Netz geht es schneller.',
        refused: 'Unser Server erkennt den Kaufbeleg nicht an. Bitte schreib uns.',
      },
    },
    revoked: {
      title: 'Vollversion beendet',
      message:
        'Der Kauf {{orderId}} wurde erstattet oder widerrufen. Dein Lernstand bleibt erhalten. Ein Irrtum? Schreib an {{email}}.',
    },
    contact: { action: 'E-Mail schreiben', subject: 'Vierfeld: Problem mit meinem Kauf' },
    unlocked: {
      title: 'Vollversion freigeschaltet',
      message: 'Danke für deinen Kauf und viel Erfolg!',
    },
    status: {
      cancelled: {
        title: 'Kauf abgebrochen',
        message: 'Es wurde nichts berechnet.',
      },
      marketplaceFailed: {
        title: 'Der Store hat den Vorgang nicht abgeschlossen',
        message: 'Prüfe deine Verbindung und versuche es noch einmal. Du zahlst nie doppelt.',
      },
      approvalPending: {
        title: 'Freigabe ausstehend',
        message:
          'Sobald der Kauf im Store freigegeben ist, schaltet sich die Vollversion frei. Wird er abgelehnt, kannst du hier neu anfragen.',
      },
      paymentPending: {
        title: 'Zahlung ausstehend',
        message:
          'Öffne die App spätestens drei Tage nach der Zahlung, während du online bist. Dann schaltet sich die Vollversion frei. Sonst erstattet der Store den Betrag.',
      },
      nothingToRestore: {
        title: 'Kein Kauf gefunden',
        message:
          'Mit diesem Store-Konto wurde die Vollversion nicht gekauft. Wechsle das Konto oder nutze deinen Code.',
      },
      refunded: {
        title: 'Kauf nicht mehr gültig',
        message: 'Er wurde erstattet oder widerrufen. Ein Irrtum?',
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
  ownership: {
    locked: {
      title: 'Gratisversion · {{availableCount}}\u00a0Fragen',
      subtitle: 'Kurs und {{fullCount, number}} Fragen freischalten',
    },
    pending: { title: 'Kauf in Bearbeitung', subtitle: 'Die App prüft ihn automatisch erneut' },
    downloading: { title: 'Vollversion freigeschaltet', subtitle: 'Inhalte werden geladen …' },
    downloadNeeded: {
      title: 'Vollversion freigeschaltet',
      subtitle: 'Lade jetzt alle {{fullCount, number}} Fragen',
    },
    updateNeeded: {
      title: 'Vollversion · Update verfügbar',
      subtitle: 'Neue Inhalte kostenlos laden',
    },
    complete: {
      title: 'Vollversion · {{availableCount, number}} Fragen',
      subtitle: 'Kaufdaten ansehen',
    },
  },
  download: {
    start: 'Inhalte laden',
    startUpdate: 'Update laden',
    openSimulation: 'Zur Simulation',
    running: 'Inhalte werden geladen',
    busy: 'Wird geladen',
    installed: '{{fullCount, number}} Fragen sind bereit',
    installedNote: 'Kurs und Praxisteil auch. Zum Lernen brauchst du keine Verbindung mehr.',
    downloadNeeded: {
      title: 'Inhalte müssen geladen werden',
      message:
        'Sie fehlen auf diesem Gerät oder sind nicht lesbar. Dein Lernstand bleibt erhalten.',
    },
    updateNeeded: {
      title: 'Kostenloses Update verfügbar',
      message: 'Es bringt neue Inhalte in deine Vollversion. Dein Lernstand bleibt erhalten.',
    },
    updateBlocked: {
      title: 'Das Update wartet auf deine Simulation',
      message: 'Gib sie ab oder verwirf sie. So ändert sich keine Aufgabe mittendrin.',
    },
    noNewerPack: {
      title: 'Das Update steht noch nicht bereit',
      message: 'Die App lädt es später von selbst.',
    },
    failed: 'Download fehlgeschlagen, versuche es erneut',
    reasons: {
      network: 'Die Verbindung wurde unterbrochen. Es geht an derselben Stelle weiter.',
      refused: 'Der Server erkennt deinen Kauf nicht. Bitte schreib uns.',
      rateLimited: 'Aus deinem Netz kamen zu viele Anfragen. Warte einige Minuten.',
      server: 'Der Server liefert die Inhalte gerade nicht aus.',
      corrupt: 'Die Datei kam beschädigt an und wurde verworfen.',
      storage: 'Die Datei ließ sich nicht speichern. Gib etwas Speicher frei.',
      tooLarge: 'Die Datei ist größer als 20 MB. Bitte aktualisiere die App.',
    },
  },
  restore: {
    title: 'Kauf wiederherstellen',
    marketplaceExplanation: 'Am schnellsten geht es mit dem Store-Konto, mit dem du gekauft hast.',
    withMarketplace: 'Mit Store-Konto wiederherstellen',
    formTitle: 'Oder mit Code',
    formExplanation:
      'Beide Angaben stehen auf deinem bisherigen Gerät unter Mehr\u00a0› Vollversion.',
    orderId: 'Bestellnummer',
    code: 'Wiederherstellungscode',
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
      network: {
        title: 'Server nicht erreichbar',
        message: 'Prüfe deine Verbindung und versuche es erneut.',
      },
      rateLimited: {
        title: 'Zu viele Anfragen',
        message: 'Warte einige Minuten oder wechsle das Netz.',
      },
      server: {
        title: 'Der Server antwortet nicht richtig',
        message: 'Dein Code wurde nicht geprüft. Versuche es später oder in einem anderen Netz.',
      },
    },
  },
};
