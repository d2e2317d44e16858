import type { searchTexts as germanTexts } from '../de/search';

export const searchTexts: typeof germanTexts = {
  search: {
    title: 'Search',
    placeholder: 'Term or section',
    clear: 'Clear the text',
    lengthLimit: 'The search takes at most {{limit}} characters.',
    indexing: 'Preparing the search …',
    results_one: '{{count}} result',
    results_other: '{{count, number}} results',
    prompt: {
      title: 'What are you looking for?',
      message: 'Search the glossary, key figures, lessons, laws and questions in German.',
    },
    suggestions: { terms: 'A term', sections: 'A section', questions: 'A whole question' },
    kinds: {
      term: 'Glossary',
      keyFigure: 'Key figure',
      lesson: 'Lesson',
      topic: 'In brief',
      question: 'Question',
    },
    lessonPage: '{{lesson}} · page\u00a0{{number}}',
    locked: 'Locked',
    corrected: {
      title: 'Results for “{{query}}”',
      message: 'Nothing was found for “{{query}}”.',
    },
    noResults: {
      title: 'No results',
      message: 'Try another German word, or part of a word.',
      incompleteMessage:
        'Try another German word. It may also be in the content that you do not have yet.',
    },
  },
};
