import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { isFailureToast } from '../../store/toastStore';
import { layout } from '../ui/Layout';
import { Notice, type NoticeProps } from '../ui/Notice';
import { SlideIn } from '../ui/SlideIn';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Confirmation({ message, action }: Pick<NoticeProps, 'message' | 'action'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.confirmation}>
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable {...action} style={[layout.centered, styles.action]}>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="bodyStrong" color="primaryText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Takes its own room in the focused `Screen`, so that a toast covers no control. */
export function ToastHost({ bottomMargin }: { bottomMargin: number }): ReactNode {
  const styles = useStyles();
  const { toasts } = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(toasts, (state) => (isFocused ? state.toast : null));
  useAnnouncement(toast?.message ?? null);

  if (!toast) return null;
  const action = toast.action && {
    label: toast.action.label,
    onPress(): void {
      toasts.hideToast();
      toast.action?.onPress();
    },
  };
  return (
    <View style={[layout.contentColumn, styles.host, { paddingBottom: bottomMargin }]}>
      <SlideIn>
        {isFailureToast(toast) ? (
          <Notice tone="error" isPinned message={toast.message} action={action} />
        ) : (
          <Confirmation message={toast.message} action={action} />
        )}
      </SlideIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { paddingTop: SPACING.sm },
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.lg },
}));
