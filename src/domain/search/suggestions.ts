/** Example queries for the empty search. They are German in every language, like the content. */
export const SUGGESTIONS = [
  { group: 'terms', queries: ['Probezeit', 'Duales System', 'IHK'] },
  { group: 'sections', queries: ['§ 22 BBiG', '§ 4 AEVO'] },
  { group: 'questions', queries: ['Wie lange dauert die Probezeit?', 'Was macht ein Ausbilder?'] },
] as const;
