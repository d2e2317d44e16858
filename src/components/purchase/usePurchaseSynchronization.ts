import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { getRetryDelayMs } from '../../domain/purchase/purchaseState';
import { useServices, useStores } from '../../hooks/useStores';

/** Continues the purchase at launch, on each return to the app, and while it is pending. */
export function usePurchaseSynchronization(): void {
  const { billing } = useServices();
  const { purchase } = useStores();
  const retryDelayMs = useStore(purchase, getRetryDelayMs);

  useEffect(() => {
    void purchase.synchronizePurchase();
    return billing.addPurchaseListener(purchase.synchronizePurchase);
  }, [billing, purchase]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void purchase.synchronizePurchase();
    });
    return () => subscription.remove();
  }, [purchase]);

  useEffect(() => {
    if (retryDelayMs === null) return;
    const intervalId = setInterval(purchase.synchronizePurchase, retryDelayMs);
    return () => clearInterval(intervalId);
  }, [purchase, retryDelayMs]);
}
