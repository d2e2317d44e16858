import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Pack } from '../src/schemas/pack';

function readPackText(fileName: string) {
  return readFileSync(path.join(__dirname, '../content/dist', fileName), 'utf8');
}

export const freePack: Pack = JSON.parse(readPackText('bundled.json'));
export const fullPackText = readPackText(`full-${freePack.version}.json`);
export const fullPack: Pack = JSON.parse(fullPackText);
