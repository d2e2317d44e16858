import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OfferView } from '../../components/purchase/OfferView';
import { UnlockedView } from '../../components/purchase/UnlockedView';
import { useDismissOutcomeOnBlur } from '../../components/purchase/useDismissOutcomeOnBlur';
import { useStores } from '../../hooks/useStores';

export function UnlockScreen(): ReactNode {
  const { entitlements, offer } = useStores();
  const { entitlement } = useStore(entitlements);
  useEffect(() => {
    void offer.loadOffer();
  }, [offer]);
  useDismissOutcomeOnBlur();
  return entitlement ? <UnlockedView entitlement={entitlement} /> : <OfferView />;
}
