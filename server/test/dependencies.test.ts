import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { preProcessFile } from 'typescript';

import { dependencies } from '../package.json';

/** A generated module, such as `schemas/zod.js`, is built from its declaration file. */
function resolveSourcePath(modulePath: string): string {
  return existsSync(`${modulePath}.ts`) ? `${modulePath}.ts` : `${modulePath}.d.ts`;
}

/** Returns the packages that `entryPath` imports, directly or through other source files. */
function listImportedPackages(entryPath: string): string[] {
  const filePaths = new Set([entryPath]);
  const packageNames = new Set<string>();
  for (const filePath of filePaths) {
    for (const { fileName } of preProcessFile(readFileSync(filePath, 'utf8')).importedFiles) {
      if (fileName.startsWith('.'))
        filePaths.add(resolveSourcePath(path.join(filePath, '..', fileName)));
      else if (!fileName.startsWith('node:')) packageNames.add(/^(@.+?\/)?[^/]+/.exec(fileName)[0]);
    }
  }
  return [...packageNames];
}

test.each(['main.ts', 'importPlayRefunds.ts'])(
  "%s needs only the server's own dependencies, also in the app's shared modules",
  (fileName) => {
    const packageNames = listImportedPackages(path.join(__dirname, '../src', fileName));

    expect(packageNames.filter((name) => !(name in dependencies))).toEqual([]);
  },
);
