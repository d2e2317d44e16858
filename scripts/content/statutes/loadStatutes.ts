import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseStatute, type Section } from './parseStatute';

/** The sections of each statute by the base name of its file, for example `SGB-III`. */
export type Statutes = Map<string, Section[]>;

function loadStatute(file: string): Section[] {
  try {
    const sections = parseStatute(readFileSync(file, 'utf8'));
    if (sections.length === 0) throw new Error('No <norm> element found');
    return sections;
  } catch (error) {
    throw new Error(`Cannot load statute ${file}: ${String(error)}`, { cause: error });
  }
}

export function loadStatutes(xmlDirectory: string): Statutes {
  const fileNames = readdirSync(xmlDirectory)
    .filter((name) => name.endsWith('.xml'))
    .sort();
  if (fileNames.length === 0) throw new Error(`Directory ${xmlDirectory} contains no .xml file`);
  return new Map(
    fileNames.map((name) => [
      path.basename(name, '.xml'),
      loadStatute(path.join(xmlDirectory, name)),
    ]),
  );
}
