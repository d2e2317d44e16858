import type { purchaseTexts as germanTexts } from '../de/purchase';

export const purchaseTexts: typeof germanTexts = {
  unlock: {
    fullVersion: 'Full version',
    moreQuestions_one: 'One more question',
    moreQuestions_other: '{{count}} more questions',
    offer: {
      title: 'Everything for your exam',
      message: 'Pay once.\nNo subscription, no account, no ads.',
    },
    features: {
      questions: {
        title: '{{questions, number}} questions in German',
        subtitle: 'With explanations and legal references',
      },
      course: {
        title: 'A course of {{lessons}} lessons',
        subtitle: 'In German, for all four fields of action',
      },
      simulations: {
        title: 'All simulations',
        subtitle: '80 tasks in 3 hours, or as you choose',
      },
      cards: {
        title: 'Cards and glossary',
        subtitle: '{{glossaryTerms}} terms and {{keyFigures}} key figures',
      },
      practicalExam: {
        title: 'Practical exam: Konzept, rehearsal',
        subtitle:
          '{{practicalExamLessons}} lessons, {{exampleConcepts}} example Konzepte and {{examinerQuestions}}\u00a0examiner questions',
      },
      law: { title: '{{legalSummaries}} sections of law', subtitle: 'Summarised in plain words' },
      offline: {
        title: 'Study offline',
        subtitle: 'Download once, practise anywhere',
      },
    },
    oneTime: 'one-time',
    buy: 'Buy',
    loadingPrice: 'Loading the price',
    verifying: 'Verifying purchase',
    checkAgain: 'Check again now',
    openMarketplace: 'Open the store page',
    startLearning: 'Start studying',
    offerFailures: {
      network: {
        title: 'Connection needed for purchase',
        message: 'Practice keeps working offline.',
      },
      server: {
        title: 'Buying is not possible right now',
        message: 'Our server is not answering properly. Try again in a few minutes.',
      },
      marketplace: {
        title: 'The store is not answering',
        message: 'The price could not be loaded. Try again in a moment.',
      },
      billingUnavailable: {
        title: 'In-app purchases are unavailable',
        message:
          'Check that you are signed in to the store and that purchases are allowed on this device.',
      },
    },
    offlineWhenUnlocked: 'Updates need one too. Your full version works offline.',
    pendingNote: 'You do not need to buy again.',
    verificationPending: {
      title: 'Verification pending',
      refusedTitle: 'Verification failed',
      reasons: {
        network: 'Verifying your purchase needs a connection. The app tries again by itself.',
        server: 'Our server cannot verify your purchase right now. The app tries again by itself.',
        rateLimited:
          'Too many requests came from your network. The app tries again by itself. Another network is quicker.',
        refused: 'Our server does not accept the receipt. Please write to us.',
      },
    },
    revoked: {
      title: 'Your full version has ended',
      message:
        'Purchase {{orderId}} was refunded or revoked. Your progress is kept. If this is a mistake, write to {{email}}.',
    },
    contact: { action: 'Write an email', subject: 'Vierfeld: problem with my purchase' },
    unlocked: {
      title: 'Full version unlocked',
      message: 'Thank you for your purchase, and good luck!',
    },
    status: {
      cancelled: {
        title: 'Purchase cancelled',
        message: 'You have not been charged.',
      },
      marketplaceFailed: {
        title: 'The store did not complete the request',
        message: 'Check your connection and try again. You never pay twice.',
      },
      approvalPending: {
        title: 'Approval pending',
        message:
          'The full version unlocks once your request is approved in the store. If it is declined, you can ask again here.',
      },
      paymentPending: {
        title: 'Payment pending',
        message:
          'Open the app while online within three days of paying, and the full version unlocks. Otherwise the store refunds the payment.',
      },
      nothingToRestore: {
        title: 'No purchase found',
        message:
          'This store account has not bought the full version. Switch accounts, or use your code.',
      },
      refunded: {
        title: 'Purchase no longer valid',
        message: 'It was refunded or revoked. Is that a mistake?',
      },
    },
  },
  missingContent: {
    locked: { title: 'More in the full version', action: 'Unlock the full version' },
    downloadNeeded: {
      title: 'Your full version is not downloaded yet',
      action: 'Download the content',
    },
    updateNeeded: { title: 'New content for your full version', action: 'Get the free update' },
  },
  ownership: {
    locked: {
      title: 'Free version · {{availableCount}}\u00a0questions',
      subtitle: 'Unlock the course and {{fullCount, number}} questions',
    },
    pending: { title: 'Purchase pending', subtitle: 'The app checks it again automatically' },
    downloading: { title: 'Full version unlocked', subtitle: 'Downloading the content …' },
    downloadNeeded: {
      title: 'Full version unlocked',
      subtitle: 'Download all {{fullCount, number}} questions now',
    },
    updateNeeded: {
      title: 'Full version · update available',
      subtitle: 'Get the new content for free',
    },
    complete: {
      title: 'Full version · {{availableCount, number}} questions',
      subtitle: 'View purchase details',
    },
  },
  download: {
    start: 'Download the content',
    startUpdate: 'Download update',
    openSimulation: 'Go to the simulation',
    running: 'Downloading the content',
    busy: 'Downloading',
    installed: '{{fullCount, number}} questions are ready',
    installedNote:
      'So are the course and the practical exam. You no longer need a connection to study.',
    downloadNeeded: {
      title: 'The content needs downloading',
      message: 'It is missing on this device, or unreadable. Your progress is kept.',
    },
    updateNeeded: {
      title: 'Free update available',
      message: 'It adds new content to your full version. Your progress is kept.',
    },
    updateBlocked: {
      title: 'The update waits for your simulation',
      message: 'Submit or discard it first, so that no task changes halfway.',
    },
    noNewerPack: {
      title: 'The update is not ready yet',
      message: 'The app fetches it later by itself.',
    },
    failed: 'Download failed, try again',
    reasons: {
      network: 'The connection was interrupted. The download resumes where it stopped.',
      refused: 'The server does not recognise your purchase. Please write to us.',
      rateLimited: 'Too many requests came from your network. Wait a few minutes.',
      server: 'The server is not delivering the content right now.',
      corrupt: 'The file arrived damaged and was discarded.',
      storage: 'The file could not be saved. Free up some storage.',
      tooLarge: 'The file is larger than 20 MB. Please update the app.',
    },
  },
  restore: {
    title: 'Restore purchase',
    marketplaceExplanation: 'The quickest way is the store account that you bought with.',
    withMarketplace: 'Restore with store account',
    formTitle: 'Or with a code',
    formExplanation: 'You find both on your previous device under More\u00a0› Full version.',
    orderId: 'Order ID',
    code: 'Restore code',
    orderIdMissing: 'Enter your order ID.',
    codeMissing: 'Enter your restore code.',
    withCode: 'Restore with code',
    detailsTitle: 'Your purchase details',
    detailsNote: 'Keep both. They, or your store account, bring the full version to a new device.',
    copied: '{{name}} copied',
    failures: {
      refused: {
        title: 'Restore failed',
        message: 'The order ID or the code is not right.',
      },
      network: {
        title: 'Server not reachable',
        message: 'Check your connection and try again.',
      },
      rateLimited: {
        title: 'Too many requests',
        message: 'Wait a few minutes, or switch to another network.',
      },
      server: {
        title: 'The server is not answering properly',
        message: 'Your code was not checked. Try again later, or on another network.',
      },
    },
  },
};
