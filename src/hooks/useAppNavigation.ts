import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams, TabParams } from '../navigation/types';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that closes every covering screen and shows a tab. */
export function useOpenTab(): (tab: keyof TabParams) => void {
  'use memo';
  const navigation = useAppNavigation();
  return (tab) => navigation.popTo('Tabs', { screen: tab });
}

/** Returns a function that closes the calling screen. */
export function useCloseScreen(): () => void {
  'use memo';
  const navigation = useAppNavigation();
  return () => navigation.goBack();
}

/** Makes Android's back button and iOS's back gesture call `onBack` instead of leaving. */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
