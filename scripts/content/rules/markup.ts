import { createError, type Finding } from '../finding';
import type { Content } from '../source/content';
import { listTexts, type SourceText } from '../source/listTexts';
import { hasBalancedEmphasis, stripEmphasis } from '../text/emphasis';

/** Markdown emphasis, code or links, or an HTML tag. */
const MARKUP = /\*\*|(?<!\S)\*\p{L}[^*]*\*|`|\]\(|<\/?[a-z]+\/?>/u;

function checkText({ kind, text, location }: SourceText): Finding[] {
  const allowsEmphasis = kind === 'lesson';
  if (allowsEmphasis && !hasBalancedEmphasis(text)) {
    const message = 'Expected pairs of "**" with no whitespace directly inside them';
    return [createError('unbalanced-emphasis', location, message)];
  }
  const markup = MARKUP.exec(allowsEmphasis ? stripEmphasis(text) : text)?.[0];
  if (markup === undefined) return [];
  const message = `The ${kind} contains "${markup}", which the app would show literally`;
  return [createError('unsupported-markup', location, message)];
}

export function checkMarkup(content: Content): Finding[] {
  return listTexts(content).flatMap(checkText);
}
