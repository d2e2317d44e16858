import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { isFailureToast } from '../../store/toastStore';

const TOAST_DURATION_MS = 3500;
/** For a toast with an action, or one that reports an error. */
const LONG_TOAST_DURATION_MS = 7000;

/** Hides each toast after its duration, whichever screens have shown it. */
export function useToastTimeout(): void {
  const { toasts } = useStores();
  const { toast } = useStore(toasts);
  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(
      toasts.hideToast,
      toast.action || isFailureToast(toast) ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, toasts]);
}
