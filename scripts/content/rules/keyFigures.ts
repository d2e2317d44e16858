import type { Finding } from '../finding';
import type { Content } from '../source/content';
import { listKeyFigures } from '../source/course';
import { checkCharacterCount, checkWordCount } from './checkRange';
import { checkEqualQuestions } from './duplicates';

const MAX_LABEL_LENGTH = 50;
const MAX_ANSWER_LENGTH = 32;
const MAX_NOTE_WORD_COUNT = 20;

export function checkKeyFigures(content: Content): Finding[] {
  const keyFigures = listKeyFigures(content);
  return [
    ...keyFigures.flatMap(({ label, answer, note = '', locate }) => [
      ...checkCharacterCount('key-figure-label-length', locate('label'), label, MAX_LABEL_LENGTH),
      ...checkCharacterCount(
        'key-figure-answer-length',
        locate('answer'),
        answer,
        MAX_ANSWER_LENGTH,
      ),
      ...checkWordCount('key-figure-note-length', locate('note'), note, MAX_NOTE_WORD_COUNT),
    ]),
    ...checkEqualQuestions(keyFigures),
  ];
}
