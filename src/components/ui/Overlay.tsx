import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { DoubleTapShield, ignoreSecondTap } from './DoubleTapShield';
import { layout } from './Layout';
import { SlideIn } from './SlideIn';

function Backdrop({ onClose }: { onClose(): void }): ReactNode {
  const colors = useColors();
  return (
    <SlideIn distance={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={ignoreSecondTap(onClose)}
        style={layout.flexible}
      />
    </SlideIn>
  );
}

interface OverlayProps {
  label: string;
  onClose(): void;
  /** A `SheetPanel` or a `DialogPanel`. */
  children: ReactNode;
}

/**
 * A modal backdrop that is open while mounted. iOS cannot present a modal while another one
 * closes, so a flow with two panels swaps the children of one `Overlay`.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Backdrop onClose={onClose} />
        {children}
        <DoubleTapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});
