import type { planTexts as germanTexts } from '../de/plan';

export const planTexts: typeof germanTexts = {
  plan: {
    title: 'Study plan',
    description: 'Your days until the exam',
    adjust: 'Adjust the plan',
    openSimulation: 'Go to simulations',
    minutes: '{{minutes}}\u00a0min',
    studyTime_one: '{{minutes}} minutes, one day a week',
    studyTime_other: '{{minutes}} minutes, {{count}} days a week',
    daysToExam: 'Until the exam',
    nextDays: 'The next days',
    installedContentOnly: 'Your plan does not cover all content yet',
    skippedDays: '{{count}} more days',
    days: {
      learning: { title: 'New questions and reviews' },
      repetition: { title: 'Review what is due' },
      simulation: { title: 'Standard simulation', subtitle: 'Keep three hours free' },
      final: { title: 'Final stretch', subtitle: 'Mistakes, weak core topics and key figures' },
      rest: { title: 'Day off' },
      practical: { title: 'Prepare for the practical exam' },
      writtenExam: { title: 'Written exam' },
      practicalExam: { title: 'Practical exam' },
    },
    reasons: {
      mistake: { badge: 'Wrong last time' },
      review: { badge: 'Review' },
      new: { badge: 'New' },
    },
  },
  agenda: {
    title: 'Today',
    minutesLeft_one: 'about one minute left',
    minutesLeft_other: 'about {{count}} minutes left',
    hoursLeft: 'about {{hours, number}} hours left',
    start: 'Keep studying',
    startStarterSet: 'Start the opening questions',
    startExtraStep: 'Study more',
    openPracticalExam: 'Prepare for the practical exam',
    stepDone: 'Done',
    lesson: 'Lesson',
    openLessons_one: 'Lesson with questions',
    openLessons_other: '{{count}} lessons with questions',
    furtherLessons_zero: 'Lesson with questions',
    furtherLessons_one: 'and one more lesson',
    furtherLessons_other: 'and {{count}} more lessons',
    doneLessons: '{{doneCount}} lessons',
    steps: {
      starter: {
        title_one: 'One question to begin with',
        title_other: '{{count}} questions to begin with',
        detail: 'With explanations',
      },
      mistakes: {
        title_one: 'Repeat {{count}} mistake',
        title_other: 'Repeat {{count}} mistakes',
        detail: 'From earlier days',
      },
      newQuestions: {
        title_one: '{{count}} new question',
        title_other: '{{count}} new questions',
        detail: 'Where you can gain points',
      },
      weakTopics: {
        title_one: '{{count}} question on core topics',
        title_other: '{{count}} questions on core topics',
        detail: 'Where you lack points',
      },
      reviews: {
        title_one: 'Review {{count}} question',
        title_other: 'Review {{count}} questions',
        detail: 'Before you forget',
      },
      cards: { title_one: '{{count}} card', title_other: '{{count}} cards', detail: 'Due' },
      keyFigures: {
        title_one: '{{count}} key figure',
        title_other: '{{count}} key figures',
        detail: 'As cards',
      },
      simulation: { title: 'Standard simulation', detail: 'As in the exam' },
    },
    finished: { title: 'Done for today', subtitle: 'Your plan asks for nothing more today.' },
    nothingDue: {
      title: 'Nothing is due today',
      subtitle: 'Reviews come when they are worth your time.',
    },
    rest: { title: 'Today is your day off', subtitle: 'Your plan allows for this break.' },
  },
  advice: {
    setup: {
      title: 'When is your exam?',
      message: 'Four quick answers, and your plan will fit you.',
      action: 'Set up your plan',
    },
    omission: {
      title: 'What matters most comes first',
      lessons:
        'About {{plannedCount}} of {{openCount}} remaining lessons fit into your time. The plan leaves out those that bring the fewest points.',
      questions:
        'About {{plannedCount}} of {{openCount}} remaining exam-level questions fit into your time. The plan picks those that bring the most points.',
      finalDays:
        'Not everything fits into the last days. Your mistakes, the core topics and the key figures have priority.',
      sufficientMinutes: '{{minutes}} minutes a day would cover all.',
    },
    freeContentUsed: {
      title: 'All free questions answered',
      message: 'Repeating keeps them fresh, but only new questions show whether you improve.',
    },
    simulationDue: {
      title: 'Make time for a simulation',
      message: 'Without an exam date, your plan schedules none. Pick a day with three free hours.',
    },
    simulationBelowForecast: {
      title: 'Why the forecast is higher',
      message:
        'Your simulation ({{score}} points) had more hard tasks than the forecast assumes for the exam. The forecast also leaves out empty tasks, and expects you to read the explanations.',
    },
    eve: {
      written: {
        title: 'Pack for tomorrow',
        message:
          'Your ID, your invitation and the aids that it allows: usually statutes without commentary. Plan your journey and go to bed early.',
      },
      practical: {
        title: 'Pack for tomorrow',
        message:
          'Your ID, your invitation, your materials, and as many copies of your Konzept as your chamber asks for.',
      },
      both: {
        title: 'Pack for tomorrow',
        message:
          'Your ID, your invitation and the aids that it allows. For the practical exam, your materials and your printed Konzept.',
      },
    },
    examDay: {
      written: {
        title: 'Good luck today!',
        message:
          'There is no study goal today. Remember your ID and invitation, and leave no task empty.',
      },
      practical: {
        title: 'Good luck today!',
        message:
          'There is no study goal today. Remember your ID, invitation, Konzept and materials.',
      },
      both: {
        title: 'Good luck today!',
        message:
          'There is no study goal today. Remember your ID, invitation, Konzept and materials, and leave no task empty.',
      },
    },
    writtenExamOver: {
      title: 'The written exam is behind you',
      message:
        'Set the date of the practical exam, and your plan will lead there. Until then, the plan and the reminder are paused.',
      action: 'Set a date',
    },
    examsOver: {
      title: 'Your exam is behind you',
      message: 'The plan and the reminder are paused. A new date starts them again.',
      action: 'Change dates',
    },
  },
  studyGoal: {
    dates: 'When is your exam?',
    course: 'Have you attended a class?',
    beginner: { title: 'No, I am new to this', subtitle: 'First the lesson, then its questions' },
    graduate: {
      title: 'Yes, I know the material',
      subtitle: 'Questions first, lessons only for gaps',
    },
    minutes: 'Minutes per study day',
    weekdays: 'Your study days',
    finish: 'Done',
  },
  examDates: {
    written: {
      title: 'Written exam',
      set: 'Set your exam date',
      remove: 'Remove the date of the written exam',
    },
    practical: {
      title: 'Practical exam',
      set: 'Set the date once you know it',
      remove: 'Remove the date of the practical exam',
    },
  },
  reminder: {
    title: 'Study reminder',
    description: 'On your study days, while the day’s goal is open',
    paused: 'Paused until you set a new exam date',
    time: 'Time',
    openSystemSettings: 'Open system settings',
    schedulingFailed: 'The reminder could not be scheduled.',
    denied: {
      title: 'Notifications are not allowed',
      message: 'Allow them in the system settings, then switch the reminder on.',
    },
    notification: {
      channelName: 'Study reminder',
      title: 'Time to study for the AEVO',
      body: 'Today is one of your study days.',
    },
  },
};
