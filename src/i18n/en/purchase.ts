import type { purchaseTexts as germanTexts } from '../de/purchase';

export const purchaseTexts: typeof germanTexts = {
  unlock: {
    action: 'Unlock the full version',
    fullVersion: 'Full version',
    moreQuestions_one: 'One more question',
    moreQuestions_other: '{{count}} more questions',
    offer: {
      title: 'Everything for your exam',
      message: 'Pay once.\nNo subscription, no account, no ads.',
    },
    features: {
      questions: {
        title: '{{fullCount, number}} questions',
        subtitle: 'With explanations and legal references',
      },
      standard: {
        title: 'Standard simulation',
        subtitle: '80 tasks in 180 minutes',
      },
      custom: {
        title: 'Free simulation',
        subtitle: 'Your choice of fields, tasks and time',
      },
      offline: {
        title: 'Study offline',
        subtitle: 'Download once, practise anywhere',
      },
    },
    oneTime: 'one-time',
    buy: 'Buy',
    loadingPrice: 'Loading the price …',
    verifying: 'Verifying your purchase …',
    checkAgain: 'Check again now',
    openStorePage: 'Open the store page',
    startLearning: 'Start studying',
    offline: {
      title: 'Connection needed for purchase',
      message: 'Practice keeps working offline.',
    },
    offlineWhenUnlocked: 'Updates need one too. Your full version works offline.',
    unavailable: {
      title: 'In-app purchases are unavailable',
      message:
        'Check that you are signed in to the store and that purchases are allowed on this device.',
    },
    unlocked: {
      title: 'Full version unlocked',
      message: 'Thank you for your purchase, and good luck!',
    },
    status: {
      cancelled: {
        title: 'Purchase cancelled',
        message: 'You have not been charged.',
      },
      storeFailed: {
        title: 'The store did not complete the request',
        message: 'Check your connection and try again. You never pay twice.',
      },
      paymentPending: {
        title: 'Payment pending',
        message: 'The full version unlocks as soon as the store confirms the payment.',
      },
      verificationPending: {
        title: 'Verification pending',
        message:
          'Your purchase could not be verified yet. It is not lost: the app tries again at every launch.',
      },
      nothingToRestore: {
        title: 'No purchase found',
        message: 'This store account has not bought the full version.',
      },
      refunded: {
        title: 'Purchase no longer valid',
        message: 'This purchase was refunded or revoked.',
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
  download: {
    start: 'Download questions',
    running: 'Downloading questions',
    installed: '{{fullCount, number}} questions are ready',
    installedNote: 'You no longer need a connection to study.',
    missing: {
      title: 'The questions need downloading',
      message: 'The question file is missing or damaged. Your progress is kept.',
    },
    failed: 'Download failed, try again',
    reasons: {
      network: 'The connection was interrupted. The download resumes where it stopped.',
      refused: 'The server does not recognise your purchase. Write to the address in the imprint.',
      server: 'The server is not delivering the questions right now.',
      corrupt: 'The file arrived damaged and was discarded.',
      storage: 'The file could not be saved. Free up some storage.',
      tooLarge: 'The file is larger than 20 MB. Please update the app.',
    },
  },
  restore: {
    title: 'Restore purchase',
    storeExplanation: 'The quickest way is the store account that you bought with.',
    withStore: 'Restore with store account',
    formTitle: 'Or with a code',
    formExplanation: 'You find both on your previous device under More › Full version.',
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
      refunded: {
        title: 'Purchase no longer valid',
        message: 'This purchase was refunded or revoked.',
      },
      retry: {
        title: 'Server not reachable',
        message: 'Check your connection, or try again in a few minutes.',
      },
    },
  },
};
