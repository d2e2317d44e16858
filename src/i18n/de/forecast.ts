export const forecastTexts = {
  forecast: {
    title: 'Prognose',
    firstTitle: 'Erste Prognose',
    range: '{{low}} bis {{high}} Punkte',
    passMark: 'bestanden ab {{score}}',
    verdicts: {
      pass: {
        label: 'reicht voraussichtlich',
        explanation: 'Wäre die Prüfung heute, würdest du sie voraussichtlich bestehen.',
      },
      uncertain: {
        label: 'Ausgang offen',
        explanation: 'Wäre die Prüfung heute, könnte es reichen oder auch nicht.',
      },
      fail: {
        label: 'reicht noch nicht',
        explanation: 'Wäre die Prüfung heute, würde es voraussichtlich noch nicht reichen.',
      },
    },
    disclaimer:
      'Eine Schätzung aus {{observationCount}} Antworten. Sie wurde nicht mit echten Prüfungsergebnissen verglichen.',
    answersNeeded_one: 'Für eine Prognose fehlt noch die Antwort auf eine neue Frage.',
    answersNeeded_other: 'Für eine Prognose fehlen noch Antworten auf {{count}} neue Fragen.',
    needsNewQuestions: 'Mit mehr neuen Fragen wird die Prognose genauer',
    gains: {
      title: 'Hier lohnt sich Lernen am meisten',
      weight_one: 'Zählt in der Prüfung etwa einen Punkt.',
      weight_other: 'Zählt in der Prüfung etwa {{count}}\u00a0Punkte.',
      firstAttempts_zero: 'Noch nicht geübt.',
      firstAttempts_one: 'Erst eine Frage beantwortet.',
      firstAttempts_other: '{{correctCount}} von {{count}} auf Anhieb richtig.',
      locked: 'Lektionen in der Vollversion',
      practise: 'Üben',
    },
    fields: {
      title: 'Je Handlungsfeld',
      range_one: '{{low}} bis {{high}}\u00a0% · eine Antwort',
      range_other: '{{low}} bis {{high}}\u00a0% · {{count}}\u00a0Antworten',
      untested: 'Noch nicht getestet',
    },
    history: { title: 'Verlauf', legend: 'Die Linie markiert {{score}} Punkte.' },
    method: {
      title: 'So entsteht die Prognose',
      points: [
        'Was zählt: Dein erster Versuch bei jeder Frage und Wiederholungen nach mindestens drei Wochen. Neuere Antworten wiegen mehr. Die leichten Einstiegsfragen zählen nicht.',
        'Gewichtung: Handlungsfelder und Schwierigkeit wie in der Prüfung. Darum kann die Prognose von deiner Trefferquote und deinen Simulationen abweichen.',
        'Dazugelernt: Eine Antwort zeigt, was du vor der Erklärung wusstest. Wo du zuletzt viel und mit Erfolg geübt hast, rechnet die Prognose etwas hinzu.',
        'Ungeübte Themen: Sie werden vorsichtig geschätzt und erben nichts von deinen geübten.',
        'Die Spanne: In ihr liegt wahrscheinlich dein heutiger Stand. Eine einzelne Prüfung kann je nach Aufgaben und Tagesform darüber oder darunter liegen.',
      ],
    },
  },
  placement: {
    title: 'Einstufungstest',
    question: 'Wo stehst du?',
    summary: 'Einstufungstest · {{questionCount}}\u00a0Fragen · {{minutes}}\u00a0Min.',
    description:
      'Der Einstufungstest stellt dir {{questionCount}} Fragen auf Prüfungsniveau und dauert etwa {{minutes}} Minuten. Danach siehst du eine erste Prognose und die Themen, mit denen du am besten anfängst.',
    start: 'Test starten',
    startingTopics: 'Deine Startthemen',
  },
};
