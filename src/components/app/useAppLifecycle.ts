import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { usePurchaseSynchronization } from '../purchase/usePurchaseSynchronization';

const WRITE_RETRY_INTERVAL_MS = 5000;

/** Runs the work that belongs to launching, leaving and returning to the app. */
export function useAppLifecycle(): void {
  const { progress, simulation, storageStatus, flushWrites } = useStores();
  const hasFailedWrite = useStore(storageStatus, (status) => status.writeError !== null);
  usePurchaseSynchronization();

  useEffect(() => {
    void progress.saveSnapshot();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        simulation.pauseSimulation();
        void progress.saveSnapshot();
      }
    });
    return () => subscription.remove();
  }, [progress, simulation]);

  useEffect(() => {
    if (!hasFailedWrite) return;
    const intervalId = setInterval(flushWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasFailedWrite, flushWrites]);
}
