import { createHash } from 'node:crypto';

import { Document, visit } from 'yaml';

import type { Question } from '../../../src/schemas/question';
import type { Packs } from '../pack/createPacks';
import { serializePack } from '../pack/serializePack';
import type { Manifest, QuestionSignature } from './manifestSchema';

const OPTION_HASH_LENGTH = 6;

function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function createSignature({
  type,
  correct,
  options,
  gaps,
}: Pick<Question, 'type' | 'correct' | 'options' | 'gaps'>): QuestionSignature {
  const texts = type === 'CLOZE' ? gaps.map(({ id }) => id) : options.map(({ text }) => text);
  const hashes = texts.map((text) => calculateSha256(text).slice(0, OPTION_HASH_LENGTH));
  return { type, key: correct, options: hashes };
}

export function calculateChecksums({ free, full }: Packs): Manifest['checksums'] {
  return { free: calculateSha256(serializePack(free)), full: calculateSha256(serializePack(full)) };
}

export function createManifest(packs: Packs): Manifest {
  const { version, questions } = packs.full;
  return {
    version,
    checksums: calculateChecksums(packs),
    freeQuestionIds: packs.free.questions.map(({ id }) => id),
    questions: Object.fromEntries(
      questions.map((question) => [question.id, createSignature(question)]),
    ),
  };
}

/** Writes one line per question, so that the diff of two manifests is readable. */
export function serializeManifest(manifest: Manifest): string {
  const document = new Document(manifest, { schema: 'failsafe', customTags: ['int'] });
  document.commentBefore = ' Written by `npm run content:publish`. Never edit this file.';
  visit(document, {
    Map(_key, node) {
      node.flow = node.has('key');
    },
  });
  return document.toString({ lineWidth: 0, flowCollectionPadding: false });
}
