import { useStore } from 'zustand';

import { getContentAccess, type ContentAccess } from '../domain/purchase/contentAccess';
import { useCatalog, useServices, useStores } from './useStores';

export function useContentAccess(): ContentAccess {
  const isUnlocked = useStore(useStores().entitlements, ({ entitlement }) => entitlement !== null);
  const activePack = useCatalog();
  const bundledVersion = useServices().freePack.version;
  return getContentAccess({ isUnlocked, activePack, bundledVersion });
}
