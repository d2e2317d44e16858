import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/Layout';
import type { StartupFailure } from './useAppStartup';

interface RecoveryViewProps {
  reason: StartupFailure | 'renderError';
  onRetry(): void;
  /** Continues without the data that cannot be read. */
  onSkip?(): void;
}

/** Replaces the whole app when it cannot continue. It depends on no store. */
export function RecoveryView({ reason, onRetry, onSkip }: RecoveryViewProps): ReactNode {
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
        {onSkip && (
          <Button variant="secondary" label={t('storage.skipUnreadable')} onPress={onSkip} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.xl, paddingVertical: SPACING.xl },
}));
