import type { homeTexts as germanTexts } from '../de/home';

export const homeTexts: typeof germanTexts = {
  home: {
    title: 'Home',
    tagline: 'Your AEVO exam trainer',
    greeting: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
    },
    daysLeft_one: '{{count}} day',
    daysLeft_other: '{{count}} days',
    untilExam: { written: 'until your exam', practical: 'until the practical exam' },
    examToday: { written: 'Your exam is today', practical: 'Your practical exam is today' },
    startFirstQuestion: 'Start your first question',
    continuePractice: 'Resume practice set',
    mistakes_zero: 'Mistakes',
    mistakes_one: '{{count}} mistake',
    mistakes_other: '{{count}} mistakes',
    bookmarks_zero: 'No bookmarks yet',
    bookmarks_one: '{{count}} bookmarked',
    bookmarks_other: '{{count}} bookmarked',
  },
  readiness: {
    question: 'Are you exam-ready?',
    ringCaption: 'of goals',
    levels: {
      notEnoughData: 'Not enough data',
      notYet: 'Not yet',
      almost: 'Almost',
      ready: 'Ready',
    },
    answersNeeded_one: 'One more answer, and your readiness is rated.',
    answersNeeded_other: '{{count}} more answers, and your readiness is rated.',
    allGoalsMet: 'You have met all three goals. Keep it up until the exam.',
    missing: 'Still missing: {{list}}.',
    missingQuestions_one: 'one new question',
    missingQuestions_other: '{{count}}\u00a0new questions',
    missingAccuracy: '70% correct',
    missingSimulation: 'standard simulation with 67\u00a0points',
    missingLockedSimulation: 'standard simulation (full version)',
    finalStatus: 'Your progress for the written part',
    fullPackNeeded: '“Ready” needs the full version on this device.',
    goalsTitle: 'Three goals to “Ready”',
    coverage: 'Covered',
    accuracy: 'Accuracy',
    simulation: 'Latest standard simulation',
    goals: {
      coverage:
        'Goal: 60% of the {{availableCount, number}} available questions answered at least once.',
      accuracy: 'Goal: 70% of your last 200 answers. Unlike in the forecast, every repeat counts.',
      earlyAccuracy:
        'Goal: 70% correct in at least 50 answers. You need {{missingAttemptCount}} more.',
      simulation: 'Goal: 67 points. That leaves a margin, as the pass mark is 50.',
    },
  },
};
