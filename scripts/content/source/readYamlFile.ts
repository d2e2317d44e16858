import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import { type Document, isNode, LineCounter, parseDocument, Scalar, visit } from 'yaml';
import * as z from 'zod/mini';

import { createError, type Finding, type SourceLocation } from '../finding';
import type { Located, Locator } from './located';

z.config(z.locales.en());

/** `data` is null if and only if there are findings. */
export interface ParseResult<Data> {
  data: Data | null;
  findings: Finding[];
}

export function createFailure(
  rule: string,
  location: SourceLocation,
  message: string,
): ParseResult<never> {
  return { data: null, findings: [createError(rule, location, message)] };
}

/** Returns the offset of the node at `path` or, for a missing key, of its nearest ancestor. */
function findOffset(document: Document, path: PropertyKey[]): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length > 0 ? findOffset(document, path.slice(0, -1)) : 0;
}

/** Returns the ID of the top-level list item, such as a question or a lesson, that holds a path. */
function findEntryId(document: Document, [key, index]: PropertyKey[]): string | undefined {
  const id = document.getIn([key, index, 'id']);
  return typeof id === 'string' ? id : undefined;
}

function getIssuePath(issue: z.core.$ZodIssue): PropertyKey[] {
  return issue.code === 'unrecognized_keys'
    ? [...issue.path, ...issue.keys.slice(0, 1)]
    : issue.path;
}

/** Includes unresolved aliases, on which `toJS` would throw without a position. */
function listSyntaxErrors(document: Document): { offset: number; message: string }[] {
  const errors = document.errors.map(({ pos, message }) => ({ offset: pos[0], message }));
  visit(document, {
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      errors.push({ offset: alias.range?.[0] ?? 0, message: `Unresolved alias *${alias.source}` });
    },
  });
  return errors;
}

/**
 * Finds the unquoted texts that a ` #` ends. A value counts as a text if `schema` also accepts it
 * with ` #`, so a comment may follow an identifier, a number or a keyword.
 */
function listTruncatedTexts(document: Document, source: string, schema: z.ZodMiniType): Scalar[] {
  const scalars: Scalar[] = [];
  visit(document, {
    Scalar(_key, scalar) {
      const { type, range, value } = scalar;
      if (type !== Scalar.PLAIN || !range || !/^[ \t]+#/.test(source.slice(range[1]))) return;
      scalar.value = `${String(value)} #`;
      if (schema.safeParse(document.toJS()).success) scalars.push(scalar);
      scalar.value = value;
    },
  });
  return scalars;
}

/** Parses and validates `text`. `file` only labels the locations. */
function parseYaml<Data extends object>(
  text: string,
  file: string,
  schema: z.ZodMiniType<Data>,
): ParseResult<Located<Data>> {
  const source = text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
  const lineCounter = new LineCounter();
  // The failsafe schema keeps scalars as written: an unquoted `1.000` does not become 1.
  const document = parseDocument(source, { schema: 'failsafe', prettyErrors: false, lineCounter });
  const locateOffset = (offset = 0): SourceLocation => ({
    file,
    line: Math.max(1, lineCounter.linePos(offset).line),
  });
  const locate: Locator = (...path) => ({
    ...locateOffset(findOffset(document, path)),
    entry: findEntryId(document, path),
  });

  // Later syntax errors are usually consequences of the first.
  const [syntaxError] = listSyntaxErrors(document);
  if (syntaxError) {
    return createFailure('yaml-syntax', locateOffset(syntaxError.offset), syntaxError.message);
  }

  const result = schema.safeParse(document.toJS());
  if (!result.success) {
    const findings = result.error.issues.map((issue) => {
      const path = getIssuePath(issue);
      const message = `${z.core.toDotPath(path) || 'root'}: ${issue.message}`;
      return createError('schema', locate(...path), message);
    });
    return { data: null, findings };
  }

  const findings = listTruncatedTexts(document, source, schema).map(({ range, value }) => {
    const message = `" #" starts a comment after the unquoted text "${String(value)}"; quote the text`;
    return createError('truncated-text', locateOffset(range?.[1]), message);
  });
  return { data: findings.length > 0 ? null : { ...result.data, locate }, findings };
}

export function readYamlFile<Data extends object>(
  file: string,
  schema: z.ZodMiniType<Data>,
): ParseResult<Located<Data>> {
  const location = { file, line: 1 };
  if (!existsSync(file)) return createFailure('missing-file', location, 'File does not exist');
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) return createFailure('encoding', location, 'File is not valid UTF-8');
  // Unlike `Buffer.toString`, `TextDecoder` removes a byte order mark.
  return parseYaml(new TextDecoder().decode(bytes), file, schema);
}
