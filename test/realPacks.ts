import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Pack } from '../src/schemas/pack';

function readPack(fileName: string): Pack {
  return JSON.parse(readFileSync(path.join(__dirname, '../content/dist', fileName), 'utf8'));
}

export const freePack = readPack('bundled.json');
export const fullPack = readPack(`full-${freePack.version}.json`);
