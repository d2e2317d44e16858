import { createError, type Finding } from '../finding';
import type { Content } from '../source/content';
import { listTexts, type SourceText } from '../source/listTexts';
import { listNgrams } from '../text/words';
import type { Statutes } from './loadStatutes';

const COPIED_WORD_COUNT = 15;

function indexByNgram(texts: SourceText[]): Map<string, SourceText[]> {
  const textsByNgram = new Map<string, SourceText[]>();
  for (const sourceText of texts) {
    for (const ngram of listNgrams(sourceText.text, COPIED_WORD_COUNT)) {
      textsByNgram.set(ngram, [...(textsByNgram.get(ngram) ?? []), sourceText]);
    }
  }
  return textsByNgram;
}

/** Reports each text once that shares a run of words with any statute, cited or not. */
export function checkCopiedText(content: Content, statutes: Statutes): Finding[] {
  const textsByNgram = indexByNgram(listTexts(content));
  const statuteTexts = [...statutes].flatMap(([law, sections]) =>
    sections.map(({ label, text }) => ({ provision: `${label} ${law}`.trim(), text })),
  );

  const findings = new Map<SourceText, Finding>();
  for (const { provision, text } of statuteTexts) {
    for (const ngram of listNgrams(text, COPIED_WORD_COUNT)) {
      for (const sourceText of textsByNgram.get(ngram) ?? []) {
        if (findings.has(sourceText)) continue;
        const message = `The ${sourceText.kind} shares ${COPIED_WORD_COUNT} consecutive words with ${provision}: "${ngram}"`;
        findings.set(sourceText, createError('copied-text', sourceText.location, message));
      }
    }
  }
  return [...findings.values()];
}
