export const searchTexts = {
  search: {
    title: 'Suche',
    placeholder: 'Begriff oder §',
    clear: 'Eingabe löschen',
    lengthLimit: 'Die Suche nimmt höchstens {{limit}} Zeichen an.',
    indexing: 'Die Suche wird vorbereitet …',
    results_one: '{{count}} Treffer',
    results_other: '{{count, number}} Treffer',
    prompt: {
      title: 'Wonach suchst du?',
      message: 'Durchsuche Begriffe, Zahlen und Fristen, Lektionen, Gesetze und Fragen.',
    },
    suggestions: { terms: 'Ein Begriff', sections: 'Ein Paragraf', questions: 'Eine ganze Frage' },
    kinds: {
      term: 'Begriff',
      keyFigure: 'Zahlen und Fristen',
      lesson: 'Lektion',
      topic: 'Kurz erklärt',
      question: 'Frage',
    },
    lessonPage: '{{lesson}} · Seite\u00a0{{number}}',
    locked: 'Gesperrt',
    corrected: {
      title: 'Treffer für „{{query}}“',
      message: 'Zu „{{query}}“ wurde nichts gefunden.',
    },
    noResults: {
      title: 'Keine Treffer',
      message: 'Versuche es mit einem anderen Wort oder einem Wortteil.',
      incompleteMessage:
        'Versuche es mit einem anderen Wort. Vielleicht steht es auch in den Inhalten, die dir noch fehlen.',
    },
  },
};
