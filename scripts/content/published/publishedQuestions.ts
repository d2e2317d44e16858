import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createError, type Finding } from '../finding';
import { createAnswerFields } from '../pack/createQuestion';
import { type Content, listQuestions, type QuestionContext } from '../source/content';
import { createSignature } from './manifest';
import type { Manifest, QuestionSignature } from './manifestSchema';

/** Returns null if stored answers keep their meaning, as they do when an option is reworded. */
function describeChange(published: QuestionSignature, current: QuestionSignature): string | null {
  if (current.type !== published.type) {
    return `Type changed from ${published.type} to ${current.type}`;
  }
  if (current.options.length !== published.options.length) {
    return `Option count changed from ${published.options.length} to ${current.options.length}`;
  }
  for (const [index, hash] of current.options.entries()) {
    if (hash !== published.options[index] && published.options.includes(hash)) {
      return `Option ${published.options.indexOf(hash) + 1} moved to position ${index + 1}`;
    }
  }
  if (!isEqual(current.key, published.key)) {
    return `Key changed from [${published.key.join(', ')}] to [${current.key.join(', ')}]`;
  }
  return null;
}

function checkQuestion({ question, location }: QuestionContext, manifests: Manifest[]): Finding[] {
  const manifest = manifests.findLast(({ questions }) => Object.hasOwn(questions, question.id));
  const published = manifest?.questions[question.id];
  if (!manifest || !published) return [];

  if (manifest !== manifests.at(-1)) {
    const message = `ID was withdrawn after version ${manifest.version}; use a new ID`;
    return [createError('withdrawn-id', location, message)];
  }
  const current = createSignature({ type: question.type, ...createAnswerFields(question) });
  const change = describeChange(published, current);
  if (change === null) return [];
  const message = `${change} since version ${manifest.version}; revert this or use a new ID`;
  return [createError('published-question', location, message)];
}

export function checkPublishedQuestions(content: Content): Finding[] {
  return listQuestions(content).flatMap((context) => checkQuestion(context, content.manifests));
}
