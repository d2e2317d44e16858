import type { Pack } from '../../schemas/pack';
import type { SimulationKind } from '../../schemas/progress';

/** Why content of the full version is missing on the device, or `complete` if none is. */
export type ContentAccess = 'locked' | 'downloadNeeded' | 'updateNeeded' | 'complete';

interface DeviceContent {
  isUnlocked: boolean;
  /** The pack that the screens show. */
  activePack: Pick<Pack, 'tier' | 'version'>;
  /** The version of the free pack in the app's bundle. */
  bundledVersion: number;
}

export function getContentAccess(device: DeviceContent): ContentAccess {
  const { isUnlocked, activePack, bundledVersion } = device;
  if (activePack.tier === 'FREE') return isUnlocked ? 'downloadNeeded' : 'locked';
  return activePack.version < bundledVersion ? 'updateNeeded' : 'complete';
}

/** An outdated full pack stays in use until its update is installed. */
export function hasFullPack(access: ContentAccess): boolean {
  return access === 'complete' || access === 'updateNeeded';
}

export function isSimulationAvailable(kind: SimulationKind, access: ContentAccess): boolean {
  return kind === 'SHORT' || hasFullPack(access);
}
