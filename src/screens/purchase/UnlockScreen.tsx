import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OfferView } from '../../components/purchase/OfferView';
import { PendingPurchaseView } from '../../components/purchase/PendingPurchaseView';
import { UnlockedView } from '../../components/purchase/UnlockedView';
import { useDismissOutcomeOnBlur } from '../../components/purchase/useDismissOutcomeOnBlur';
import { isAwaitingConfirmation } from '../../domain/purchase/purchaseState';
import { useStores } from '../../hooks/useStores';

export function UnlockScreen(): ReactNode {
  const { entitlements, offer, purchase } = useStores();
  const { entitlement } = useStore(entitlements);
  const isPending = useStore(purchase, isAwaitingConfirmation);
  useEffect(() => {
    void offer.loadOffer();
  }, [offer]);
  useDismissOutcomeOnBlur();
  if (entitlement) return <UnlockedView entitlement={entitlement} />;
  return isPending ? <PendingPurchaseView /> : <OfferView />;
}
