import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '../../hooks/useStores';

/** Keeps the outcome of a purchase or a restore on the screen where it happened. */
export function useDismissOutcomeOnBlur(): void {
  const { dismissOutcome } = useStores().purchase;
  useFocusEffect(useCallback(() => dismissOutcome, [dismissOutcome]));
}
