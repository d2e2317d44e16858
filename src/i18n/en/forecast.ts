import type { forecastTexts as germanTexts } from '../de/forecast';

export const forecastTexts: typeof germanTexts = {
  forecast: {
    title: 'Forecast',
    firstTitle: 'First forecast',
    range: '{{low}} to {{high}} points',
    passMark: 'pass mark {{score}}',
    verdicts: {
      pass: {
        label: 'likely to pass',
        explanation: 'If the exam were today, you would probably pass.',
      },
      uncertain: {
        label: 'too close to call',
        explanation: 'If the exam were today, it could go either way.',
      },
      fail: {
        label: 'not enough yet',
        explanation: 'If the exam were today, you would probably not pass yet.',
      },
    },
    disclaimer:
      'An estimate from {{observationCount}} answers. It has not been compared with real exam results.',
    answersNeeded_one: 'A forecast needs the answer to one more new question.',
    answersNeeded_other: 'A forecast needs answers to {{count}} more new questions.',
    needsNewQuestions: 'More new questions make the forecast more precise',
    gains: {
      title: 'Where study pays most',
      weight_one: 'Worth about one point in the exam.',
      weight_other: 'Worth about {{count}}\u00a0points in the exam.',
      firstAttempts_zero: 'Not practised yet.',
      firstAttempts_one: 'Only one question answered.',
      firstAttempts_other: '{{correctCount}} of {{count}} right at the first attempt.',
      locked: 'Lessons in the full version',
      practise: 'Practise',
    },
    fields: {
      title: 'By field of action',
      range_one: '{{low}} to {{high}}% · one answer',
      range_other: '{{low}} to {{high}}% · {{count}}\u00a0answers',
      untested: 'Not tested yet',
    },
    history: { title: 'Over time', legend: 'The line marks {{score}} points.' },
    method: {
      title: 'How the forecast works',
      points: [
        'What counts: Your first attempt at each question, and repeats after at least three weeks. Recent answers weigh more. The easy opening questions do not count.',
        'Weighting: Fields of action and difficulty as in the exam. So the forecast can differ from your accuracy and your simulations.',
        'Recent learning: An answer shows what you knew before its explanation. Where you have lately practised a lot and with success, the forecast adds a little.',
        'Unstudied topics: They are estimated cautiously, and inherit nothing from those you have studied.',
        'The range: Your level today probably lies within it. A single exam can turn out higher or lower, depending on its tasks and your form.',
      ],
    },
  },
  placement: {
    title: 'Placement test',
    question: 'Where do you stand?',
    summary: 'Placement test · {{questionCount}}\u00a0questions · {{minutes}}\u00a0min',
    description:
      'The placement test asks {{questionCount}} exam-level questions and takes about {{minutes}} minutes. Then you see a first forecast and the best topics to start with.',
    start: 'Start the test',
    startingTopics: 'Your starting topics',
  },
};
