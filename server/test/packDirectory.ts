import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFreePack, createFullPack } from '../../test/packFixture';
import { getPackFileName } from '../src/packs/packCatalog';

/** Creates a temporary directory that holds the fixture packs of version 1. */
export function createPackDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'vierfeld-packs-'));

  function writeFile(fileName: string, content: string | Buffer): void {
    writeFileSync(path.join(directoryPath, fileName), content);
  }

  function publishVersion(version: number): void {
    writeFile(getPackFileName('free', version), JSON.stringify(createFreePack(version)));
    writeFile(getPackFileName('full', version), JSON.stringify(createFullPack(version)));
  }

  function removeDirectory(): void {
    rmSync(directoryPath, { recursive: true, force: true });
  }

  publishVersion(1);
  return { path: directoryPath, writeFile, publishVersion, removeDirectory };
}
