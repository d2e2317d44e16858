import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OfferView } from '../../components/purchase/OfferView';
import { UnlockedView } from '../../components/purchase/UnlockedView';
import { useStores } from '../../hooks/useStores';

export function UnlockScreen(): ReactNode {
  const { entitlements, purchase } = useStores();
  const { entitlement } = useStore(entitlements);
  useEffect(() => {
    void purchase.loadOffer();
  }, [purchase]);
  return entitlement ? <UnlockedView entitlement={entitlement} /> : <OfferView />;
}
