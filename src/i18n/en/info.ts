import type { infoTexts as germanTexts } from '../de/info';

export const infoTexts: typeof germanTexts = {
  info: {
    title: 'Exam info',
    description: 'Format, grades and retakes',
    fixedByAevo: 'Fixed by the AEVO',
    chamberPractice: 'Common chamber practice',
    thisApp: 'How Vierfeld does it',
    topRange: '{{minScore}} to 100',
    range: '{{minScore}} to below {{limit}}',
    cards: {
      structure: {
        title: 'Structure and duration',
        subtitle: '§ 4 (1) and (2) AEVO',
        points: [
          'Two parts: you take a written and a practical exam.',
          'Written: you solve case-based tasks from all four fields of action. Three hours are set aside for it.',
          'Passing: you need at least “sufficient” in both parts. One part cannot make up for the other.',
        ],
      },
      fields: {
        title: 'The four fields of action',
        subtitle: '§§ 2 and 3 AEVO',
        points: [
          'HF 1: you establish whether and how your company can train, and plan the training.',
          'HF 2: you draw up the training plan, help select applicants and prepare the contract.',
          'HF 3: you instruct, motivate, support, resolve conflicts and assess.',
          'HF 4: you lead up to the final exam, contribute to the reference and point out further training.',
        ],
      },
      practicalPart: {
        title: 'The practical (oral) exam',
        subtitle: '§ 4 (3) and (4) AEVO',
        points: [
          'Your choice: you pick a training situation typical of your occupation, and present it or carry it out.',
          'Fachgespräch: you then explain to the board why you chose and designed it that way.',
          'Duration: both together take at most 30 minutes; the presentation should be done in 15.',
          'Agriculture and home economics: here you always carry the situation out, and agree it with the board. Up to 60 minutes are set aside.',
        ],
      },
      retakes: {
        title: 'Retakes',
        subtitle: '§ 4 (1) AEVO',
        points: [
          'Attempts: after failing, you have two more within the same exam procedure.',
          'Credit: a part that you have already passed can be credited.',
        ],
      },
      procedure: {
        title: 'Tasks and permitted aids',
        subtitle: 'Your invitation is what counts',
        points: [
          'Scope: about 80 tasks are usual, mostly on a tablet. One scenario often serves three to five.',
          'Task types: you mostly choose two or three of five or six answers, and the task says how many. Matching tasks occur too.',
          'Scoring: a task counts only if it is entirely correct.',
          'Aids: statute texts without commentary are usually permitted.',
        ],
      },
      grades: {
        title: 'Grading scale',
        subtitle: 'Points out of 100',
        points: ['Pass mark: 50 points or more pass the written part.'],
      },
      weighting: {
        title: 'Weighting',
        subtitle: 'Standard simulation with 80 tasks',
        points: [
          'Distribution: it is our approximation of the exam. The AEVO prescribes none.',
          'Points: a task is worth 1 to 4 points depending on its demands, with no partial credit. The sum is scaled to 100.',
          'Difficulty: many questions are deliberately harder than the exam.',
        ],
      },
      questionTypes: {
        title: 'Five question types',
        subtitle: 'In practice and in simulations',
        points: [
          'Single choice: exactly one answer is right.',
          'Multiple choice: several answers are right, and the task says how many.',
          'Ordering: you sort steps or levels.',
          'Numbers: you enter the numbers of the correct statements.',
          'Cloze: you fill in or match numbers and terms.',
        ],
      },
      studying: {
        title: 'Your way to the exam',
        subtitle: 'The study plan spreads it over your days',
        points: [
          'Learn: short lessons explain the material. Cards keep terms and key figures fresh.',
          'Practice: each question ends with its solution and an explanation. Mistakes come back.',
          'Forecast: it estimates your points in the written exam. It is no guarantee.',
          'Practical exam: you write your Konzept, rehearse against the clock and practise the Fachgespräch.',
        ],
      },
      readiness: {
        title: 'Readiness',
        subtitle: 'Three goals on the way to “Ready”',
        points: [
          'Covered: you have answered 60% of the questions at least once.',
          'Accuracy: 70% of your last 200 answers are right.',
          'Simulation: your latest standard simulation has at least 67 points.',
          'Gauge: each of the three goals counts for a third.',
        ],
      },
    },
    disclaimer: {
      title: 'Independent of the chambers',
      message:
        'Vierfeld is not offered by a chamber of commerce or crafts or a public authority, and holds no original exam items. Questions, lessons and all other study content were written and checked by AI models, not by lawyers or examiners. They are not legal advice.',
    },
  },
};
