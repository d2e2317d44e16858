import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import { type Document, isNode, LineCounter, parseDocument, visit } from 'yaml';
import * as z from 'zod/mini';

import { createError, type Finding } from '../finding';

z.config(z.locales.en());

/** `data` is null if and only if there are findings. */
export interface ParseResult<Data> {
  data: Data | null;
  findings: Finding[];
}

/** Returns the offset of the node at `path` or, for a missing key, of its nearest ancestor. */
function findOffset(document: Document, path: PropertyKey[]): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length > 0 ? findOffset(document, path.slice(0, -1)) : 0;
}

function findQuestionId(document: Document, [key, index]: PropertyKey[]): string | undefined {
  const id = key === 'questions' ? document.getIn([key, index, 'id']) : undefined;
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

/** Parses and validates `text`. `file` only labels the findings. */
function parseYaml<Data>(
  text: string,
  file: string,
  schema: z.ZodMiniType<Data>,
): ParseResult<Data> {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps scalars as written: an unquoted `1.000` does not become 1.
  const document = parseDocument(text.normalize('NFC').replaceAll('\r\n', '\n'), {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });

  // Later syntax errors are usually consequences of the first.
  const [syntaxError] = listSyntaxErrors(document);
  if (syntaxError) {
    const { line } = lineCounter.linePos(syntaxError.offset);
    return {
      data: null,
      findings: [createError('yaml-syntax', { file, line }, syntaxError.message)],
    };
  }

  const result = schema.safeParse(document.toJS());
  if (result.success) return { data: result.data, findings: [] };

  const findings = result.error.issues.map((issue) => {
    const path = getIssuePath(issue);
    const { line } = lineCounter.linePos(findOffset(document, path));
    const location = { file, line, entry: findQuestionId(document, path) };
    return createError('schema', location, `${z.core.toDotPath(path) || 'root'}: ${issue.message}`);
  });
  return { data: null, findings };
}

export function readYamlFile<Data>(file: string, schema: z.ZodMiniType<Data>): ParseResult<Data> {
  if (!existsSync(file)) {
    return { data: null, findings: [createError('missing-file', { file }, 'File does not exist')] };
  }
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) {
    return { data: null, findings: [createError('encoding', { file }, 'File is not valid UTF-8')] };
  }
  // Unlike `Buffer.toString`, `TextDecoder` removes a byte order mark.
  return parseYaml(new TextDecoder().decode(bytes), file, schema);
}
