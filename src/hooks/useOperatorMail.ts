import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { useServices, useStores } from './useStores';
import { useTranslation } from './useTranslation';

/** Returns a function that opens the user's mail app with a draft to the operator. */
export function useOperatorMail(): (subject: string, body: string) => void {
  const { t } = useTranslation();
  const { email } = useServices().configuration.operator;
  const { toasts } = useStores();
  return (subject, body) => {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    Linking.openURL(`mailto:${email}?${query}`).catch((cause) =>
      toasts.showToast({
        message: t('report.noMailApp', { email }),
        cause,
        action: {
          label: t('common.copy'),
          onPress: () => void setStringAsync(`${email}\n${subject}`),
        },
      }),
    );
  };
}
