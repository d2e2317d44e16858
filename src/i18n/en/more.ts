import type { moreTexts as germanTexts } from '../de/more';

export const moreTexts: typeof germanTexts = {
  more: {
    title: 'More',
    sections: {
      learning: 'Your preparation',
      app: 'App',
      legal: 'Legal',
    },
    version: 'Vierfeld {{appVersion}} · content version\u00a0{{packVersion}}',
  },
  settings: {
    title: 'Settings',
    description: 'Theme, language and reminder',
    theme: 'Theme',
    themes: {
      dark: 'Dark',
      light: 'Light',
      system: 'System',
    },
    language: 'Language',
    languages: {
      system: 'System',
      de: 'Deutsch',
      en: 'English',
    },
    languageNote: 'Questions and lessons stay in German, as in the exam.',
    studying: 'While studying',
    haptics: 'Haptics',
    hapticsDescription: 'Light feedback on Check',
  },
  backup: {
    title: 'Backup',
    description: 'Save or transfer your progress',
    export: 'Export backup',
    pickFile: 'Choose a file',
    exportCard: {
      title: 'Save your progress',
      subtitle: 'It otherwise exists only on this device',
      points: [
        'Included: answers, lessons, cards, simulations, bookmarks, study plan, rehearsals and your Konzepte.',
        'Not included: your purchase, the study content and your settings.',
      ],
    },
    importTitle: 'Import a backup',
    importExplanation:
      'Importing adds to the progress on this device and deletes nothing. You see what the file holds first.',
    steps: {
      exporting: 'Creating the backup …',
      reading: 'Checking the file …',
      importing: 'Importing …',
    },
    preview: {
      title: 'Import this backup?',
      message: 'The backup from {{date}} holds:',
      answers_one: '{{count}} answer',
      answers_other: '{{count, number}} answers',
      simulations_one: '{{count}} simulation',
      simulations_other: '{{count, number}} simulations',
      bookmarks_one: '{{count}} bookmark',
      bookmarks_other: '{{count, number}} bookmarks',
      merge_one: 'Your one answer so far is kept. Nothing counts twice.',
      merge_other: 'Your {{count, number}} answers so far are kept. Nothing counts twice.',
      deletedItems: 'What you have deleted here comes back if the backup holds it.',
      confirm: 'Merge progress',
    },
    imported: {
      title: 'Backup imported',
      message: 'It is now part of your progress.',
    },
    unreadable: {
      title: 'Part of your progress could not be read',
      message:
        'Close the app completely and open it again before you continue studying. If you continue without this part, the backup lacks it, and an import discards it.',
    },
    unchanged: 'Your progress is unchanged.',
    failures: {
      tooLarge: 'The file is larger than 50 MB.',
      mergeTooLarge: 'Together with your progress, the backup would be larger than 50 MB.',
      truncated: 'The file is incomplete. Transfer it again.',
      unknownFormat: 'The file is not a Vierfeld backup.',
      newer: 'The backup comes from a newer version. Update the app.',
      damaged: 'The backup holds damaged entries.',
      readFailed: 'The file could not be opened.',
      writeFailed: 'The import could not be saved. Free up storage.',
      exportFailed: 'The backup could not be created. Check your free storage.',
    },
  },
  imprint: {
    title: 'Imprint',
    description: 'Provider and contact',
    provider: 'Provider',
    email: 'Email',
  },
  licenses: {
    title: 'Licences',
    description: 'Open-source software in this app',
  },
  privacy: {
    title: 'Privacy',
    description: 'No account, no tracking',
    controller: 'Controller',
    cards: {
      device: {
        title: 'On your device',
        subtitle: 'No account, no ads, no analytics',
        points: [
          'Progress: the app stores answers, simulations, bookmarks, your study plan, your Konzepte and settings only on your device. We do not receive them.',
          'Reminders: they are created on the device, without a push service.',
          'Free version: when opened, the app asks the store on your device for a purchase. It contacts our server only if there is one, or once you open the purchase page.',
        ],
      },
      purchase: {
        title: 'When you buy',
        subtitle: 'To perform the contract, Art. 6(1)(b) GDPR',
        points: [
          'Payment: your device’s store handles it under its terms. We see neither your name nor your payment details.',
          'Verification: our server receives the order ID and the receipt and verifies them, for some stores by asking their operator. For restores, downloads and the purchase status, it receives your restore code.',
          'Retention: we keep the order ID, the store, the purchase status and their dates in plain text, and the receipt and the restore code only as hashes. The record has no fixed time limit, and stays after a refund.',
          'IP address: it serves the transfer and is not logged. To prevent abuse, the server holds only a hash of it in memory.',
          'Afterwards: the full version asks for new content and the purchase status once a week. While that check, a download or an update is outstanding, it tries each time you open the app.',
          'Purchase page: each time you open it, also after buying, it checks that our server is reachable. That sends no purchase details.',
        ],
      },
      sharing: {
        title: 'When you share something',
        subtitle: 'Only at your request',
        points: [
          'Backup: you decide where the file goes. On iPhone and iPad, your device backup may also hold app data.',
          'Konzept: the PDF is created on your device and holds your name and your texts. You decide where it goes.',
          'Email: if you report a question or write to us about a purchase, we use your message only for that matter.',
        ],
      },
      rights: {
        title: 'Your rights',
        subtitle: 'Art. 15 to 21 and 77 GDPR',
        points: [
          'You can request access, rectification, erasure, restriction and portability, and object to processing. Please state your order ID.',
          'You can complain to a data protection authority.',
        ],
      },
    },
  },
};
