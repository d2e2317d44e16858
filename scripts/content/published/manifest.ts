import { createHash } from 'node:crypto';

import { Document, visit } from 'yaml';

import type { Question } from '../../../src/schemas/question';
import type { Manifest, QuestionSignature } from './manifestSchema';

const OPTION_HASH_LENGTH = 6;

/** The serialized packs of one version. */
export type PackTexts = Record<'free' | 'full', string>;

export function calculateSha256(text: string): string {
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

export function createManifest({ free, full }: PackTexts): Manifest {
  const { version, questions }: { version: number; questions: Question[] } = JSON.parse(full);
  return {
    version,
    checksums: { free: calculateSha256(free), full: calculateSha256(full) },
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
