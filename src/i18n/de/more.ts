export const moreTexts = {
  more: {
    title: 'Mehr',
    sections: {
      learning: 'Deine Vorbereitung',
      app: 'App',
      legal: 'Rechtliches',
    },
    version: 'Vierfeld {{appVersion}} · Inhaltsversion\u00a0{{packVersion}}',
  },
  settings: {
    title: 'Einstellungen',
    description: 'Design, Sprache und Erinnerung',
    theme: 'Design',
    themes: {
      dark: 'Dunkel',
      light: 'Hell',
      system: 'System',
    },
    language: 'Sprache',
    languages: {
      system: 'System',
      de: 'Deutsch',
      en: 'English',
    },
    languageNote: 'Fragen und Lektionen bleiben deutsch, wie in der Prüfung.',
    studying: 'Beim Lernen',
    haptics: 'Vibration',
    hapticsDescription: 'Kurze Rückmeldung beim Prüfen',
  },
  backup: {
    title: 'Datensicherung',
    description: 'Lernstand sichern oder übertragen',
    export: 'Sicherung exportieren',
    pickFile: 'Datei auswählen',
    exportCard: {
      title: 'Lernstand sichern',
      subtitle: 'Er liegt sonst nur auf diesem Gerät',
      points: [
        'Enthalten: Antworten, Lektionen, Karten, Simulationen, Merkliste, Lernplan, Probeläufe und deine Konzepte.',
        'Nicht enthalten: Dein Kauf, die Lerninhalte und deine Einstellungen.',
      ],
    },
    importTitle: 'Sicherung importieren',
    importExplanation:
      'Der Import ergänzt den Lernstand auf diesem Gerät und löscht nichts. Vorher siehst du, was die Datei enthält.',
    steps: {
      exporting: 'Sicherung wird erstellt …',
      reading: 'Datei wird geprüft …',
      importing: 'Import läuft …',
    },
    preview: {
      title: 'Sicherung importieren?',
      message: 'Die Sicherung vom {{date}} enthält:',
      answers_one: '{{count}} Antwort',
      answers_other: '{{count, number}} Antworten',
      simulations_one: '{{count}} Simulation',
      simulations_other: '{{count, number}} Simulationen',
      bookmarks_one: '{{count}} gemerkte Frage',
      bookmarks_other: '{{count, number}} gemerkte Fragen',
      merge_one: 'Deine bisherige Antwort bleibt erhalten. Nichts zählt doppelt.',
      merge_other:
        'Deine bisherigen {{count, number}} Antworten bleiben erhalten. Nichts zählt doppelt.',
      deletedItems: 'Was du hier gelöscht hast, kommt zurück, wenn die Sicherung es enthält.',
      confirm: 'Importieren',
    },
    imported: {
      title: 'Sicherung importiert',
      message: 'Sie gehört jetzt zu deinem Lernstand.',
    },
    unreadable: {
      title: 'Ein Teil deines Lernstands ließ sich nicht lesen',
      message:
        'Schließe die App ganz und öffne sie neu, bevor du weiterlernst. Machst du ohne diesen Teil weiter, fehlt er in der Sicherung, und ein Import verwirft ihn.',
    },
    unchanged: 'Dein Lernstand ist unverändert.',
    failures: {
      tooLarge: 'Die Datei ist größer als 50 MB.',
      mergeTooLarge: 'Zusammen mit deinem Lernstand wäre die Sicherung größer als 50 MB.',
      truncated: 'Die Datei ist unvollständig. Übertrage sie noch einmal.',
      unknownFormat: 'Die Datei ist keine Vierfeld-Sicherung.',
      newer: 'Die Sicherung stammt aus einer neueren Version. Aktualisiere die App.',
      damaged: 'Die Sicherung enthält beschädigte Einträge.',
      readFailed: 'Die Datei ließ sich nicht öffnen.',
      writeFailed: 'Der Import ließ sich nicht speichern. Gib Speicher frei.',
      exportFailed: 'Die Sicherung ließ sich nicht erstellen. Prüfe den freien Speicher.',
    },
  },
  imprint: {
    title: 'Impressum',
    description: 'Anbieter und Kontakt',
    provider: 'Anbieter',
    email: 'E-Mail',
  },
  licenses: {
    title: 'Lizenzen',
    description: 'Verwendete Open-Source-Software',
  },
  privacy: {
    title: 'Datenschutz',
    description: 'Kein Konto, kein Tracking',
    controller: 'Verantwortlich',
    cards: {
      device: {
        title: 'Auf deinem Gerät',
        subtitle: 'Kein Konto, keine Werbung, keine Analyse',
        points: [
          'Lernstand: Antworten, Simulationen, Merkliste, Lernplan, Konzepte und Einstellungen speichert die App nur auf deinem Gerät. Wir erhalten sie nicht.',
          'Erinnerungen: Sie entstehen auf dem Gerät, ohne Push-Dienst.',
          'Gratisversion: Beim Öffnen fragt die App den Store deines Geräts nach einem Kauf. Mit unserem Server verbindet sie sich erst, wenn es einen gibt oder du die Kaufseite öffnest.',
        ],
      },
      purchase: {
        title: 'Beim Kauf',
        subtitle: 'Zur Vertragserfüllung, Art. 6 Abs. 1 lit. b DSGVO',
        points: [
          'Zahlung: Sie läuft über den Store deines Geräts nach dessen Bedingungen. Namen und Zahlungsdaten sehen wir nicht.',
          'Kaufprüfung: Unser Server erhält Bestellnummer und Kaufbeleg und prüft sie, je nach Store durch eine Anfrage an dessen Betreiber. Für Wiederherstellung, Downloads und den Kaufstatus erhält er deinen Code.',
          'Speicherung: Bestellnummer, Store, Kaufstatus und die zugehörigen Zeitpunkte speichern wir im Klartext, Kaufbeleg und Code nur als Hashwert. Der Eintrag bleibt ohne feste Frist bestehen, auch nach einer Erstattung.',
          'IP-Adresse: Sie dient der Übertragung und wird nicht protokolliert. Gegen Missbrauch hält der Server nur einen Hashwert davon im Arbeitsspeicher.',
          'Danach: Die Vollversion fragt einmal pro Woche nach neuen Inhalten und dem Kaufstatus. Steht diese Abfrage, ein Download oder ein Update aus, versucht sie es bei jedem Öffnen der App.',
          'Kaufseite: Bei jedem Aufruf prüft sie, ob unser Server erreichbar ist, auch nach dem Kauf. Dabei sendet sie keine Kaufdaten.',
        ],
      },
      sharing: {
        title: 'Wenn du etwas teilst',
        subtitle: 'Nur auf deinen Wunsch',
        points: [
          'Sicherung: Du bestimmst, wohin die Datei geht. Auf iPhone und iPad kann auch deine Gerätesicherung App-Daten enthalten.',
          'Konzept: Das PDF entsteht auf deinem Gerät und enthält deinen Namen und deine Texte. Du bestimmst, wohin es geht.',
          'E-Mail: Wenn du eine Frage meldest oder uns zu einem Kauf schreibst, nutzen wir deine Nachricht nur für dieses Anliegen.',
        ],
      },
      rights: {
        title: 'Deine Rechte',
        subtitle: 'Art. 15 bis 21 und 77 DSGVO',
        points: [
          'Du kannst Auskunft, Berichtigung, Löschung, Einschränkung und Übertragung verlangen und der Verarbeitung widersprechen. Nenne dazu deine Bestellnummer.',
          'Du kannst dich bei einer Datenschutzaufsichtsbehörde beschweren.',
        ],
      },
    },
  },
};
