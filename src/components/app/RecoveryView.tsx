import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/useTheme';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/Layout';

export type RecoveryReason = 'renderError' | 'loadFailed' | 'newerStorage';

/** Replaces the whole app when it cannot continue. It depends on no store. */
export function RecoveryView({
  reason,
  onRetry,
}: {
  reason: RecoveryReason;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[layout.contentColumn, styles.content]}>
        <EmptyState
          icon={reason === 'newerStorage' ? 'arrow-up-circle-outline' : 'construct-outline'}
          color="warning"
          {...t(`recovery.${reason}`, { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
