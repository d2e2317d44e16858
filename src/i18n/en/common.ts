import type { commonTexts as germanTexts } from '../de/common';

export const commonTexts: typeof germanTexts = {
  common: {
    acknowledge: 'Got it',
    all: 'All',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    copy: 'Copy',
    home: 'Home',
    next: 'Next',
    previous: 'Previous',
    retry: 'Try again',
    save: 'Save',
    start: 'Start',
    undo: 'Undo',
    number: '{{value, number}}',
    answeredOf: '{{answeredCount}} of {{totalCount}} answered',
    correctRatio: '{{ratio}} correct',
    locked: '{{count}} locked',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    questions_one: '{{count}} question',
    questions_other: '{{count, number}} questions',
    unavailable: {
      title: 'Content unavailable',
      message: 'The content on this device has changed. Your progress is kept.',
    },
  },
  fields: {
    title: 'Fields of action',
    HF1: {
      title: 'Planning training',
      short: 'HF 1',
    },
    HF2: {
      title: 'Preparing training',
      short: 'HF 2',
    },
    HF3: {
      title: 'Conducting training',
      short: 'HF 3',
    },
    HF4: {
      title: 'Concluding training',
      short: 'HF 4',
    },
    CROSS: {
      title: 'Cross-field cases',
      short: 'Cases',
    },
  },
  grades: {
    '1': 'very good',
    '2': 'good',
    '3': 'satisfactory',
    '4': 'sufficient',
    '5': 'poor',
    '6': 'insufficient',
  },
  input: {
    done: 'Done',
    characterCount: '{{length}} of {{maxLength}} characters',
  },
  stepper: {
    range: '{{min}} to {{max}}',
    outOfRange: 'Only {{min}} to {{max}} allowed',
    decrease: 'Decrease {{label}}',
    increase: 'Increase {{label}}',
  },
  storage: {
    writeFailed: {
      title: 'Not saved',
      message: 'Free up storage and keep the app open, and nothing will be lost.',
    },
    unreadable: {
      title: 'Some of your data is damaged',
      message: 'It has been set aside. Everything else is intact.',
    },
    skipUnreadable: 'Continue without this part',
  },
  recovery: {
    renderError: {
      title: 'Something went wrong',
      message: 'Your saved progress is not affected. If it happens again, restart the app.',
    },
    loadFailed: {
      title: 'Could not start',
      message: 'Your data could not be read just now. It has not been changed.',
    },
    stillUnreadable: {
      title: 'Part of your data is still unreadable',
      message:
        'Close the app completely and open it again. If that does not help, you can keep studying without this part.',
    },
    newerStorage: {
      title: 'Please update Vierfeld',
      message: 'Your progress comes from a newer version of the app. It stays unchanged.',
    },
  },
};
