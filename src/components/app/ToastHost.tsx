import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { layout } from '../ui/Layout';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const { toast } = useStore(toasts);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(
      toasts.hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[layout.contentColumn, styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <SlideIn style={styles.toast}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              toasts.hideToast();
              action.onPress();
            }}
            style={[layout.centered, styles.action]}
          >
            <Text variant="bodyStrong" color="primaryText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </SlideIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.lg },
}));
