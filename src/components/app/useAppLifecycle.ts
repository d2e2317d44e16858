import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../hooks/useStores';

const WRITE_RETRY_INTERVAL_MS = 5000;

/** Runs the work that belongs to launching, leaving and returning to the app. */
export function useAppLifecycle(): void {
  const { billing } = useServices();
  const { progress, purchase, simulation, storageStatus, flushWrites } = useStores();
  const hasFailedWrite = useStore(storageStatus, (status) => status.writeError !== null);

  useEffect(() => {
    void purchase.synchronizePurchase();
    return billing.addPurchaseListener(() => void purchase.synchronizePurchase());
  }, [billing, purchase]);

  useEffect(() => {
    void progress.saveSnapshot();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void purchase.synchronizePurchase();
      if (appState === 'background') {
        simulation.pauseSimulation();
        void progress.saveSnapshot();
      }
    });
    return () => subscription.remove();
  }, [progress, purchase, simulation]);

  useEffect(() => {
    if (!hasFailedWrite) return;
    const intervalId = setInterval(flushWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasFailedWrite, flushWrites]);
}
