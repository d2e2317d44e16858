import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createError, type Finding } from '../finding';
import type { Packs } from '../pack/createPacks';
import type { Content } from '../source/content';
import { calculateChecksums } from './manifest';

/** Devices download a version once, so other bytes under its number would never reach them. */
export function checkPublishedBytes({ settings, manifests }: Content, packs: Packs): Finding[] {
  const manifest = manifests.find(({ version }) => version === settings.version);
  if (!manifest || isEqual(manifest.checksums, calculateChecksums(packs))) return [];
  const nextVersion = Math.max(...manifests.map(({ version }) => version)) + 1;
  const message = `The sources build other bytes than the published version ${settings.version}; set \`version\` to ${nextVersion}`;
  return [createError('published-bytes', settings.locate('version'), message)];
}
