import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { SlideIn } from '../ui/SlideIn';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Takes its own room in the focused `Screen`, so that a toast covers no control. */
export function ToastHost({ bottomMargin }: { bottomMargin: number }): ReactNode {
  const styles = useStyles();
  const { toasts } = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(toasts, (state) => (isFocused ? state.toast : null));
  useAnnouncement(toast?.message ?? null);

  if (!toast) return null;
  const { message, action } = toast;
  const isError = 'cause' in toast;
  return (
    <View style={[layout.contentColumn, styles.host, { paddingBottom: bottomMargin }]}>
      <SlideIn style={[styles.toast, isError && styles.error]}>
        {isError && <Icon name="alert-circle" color="error" />}
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              toasts.hideToast();
              action.onPress();
            }}
            style={[layout.centered, styles.action]}
          >
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="bodyStrong"
              color="primaryText"
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </SlideIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { paddingTop: SPACING.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  error: {
    paddingLeft: SPACING.lg,
    borderColor: colors.error,
    backgroundColor: colors.errorBackground,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.lg },
}));
