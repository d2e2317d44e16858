import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useColors } from '../../hooks/useTheme';
import { layout } from './Layout';
import { SlideIn } from './SlideIn';

/** Remounted for each panel, so that the double tap that opened a panel does not close it. */
function Backdrop({ onClose }: { onClose(): void }): ReactNode {
  const colors = useColors();
  const isGuarded = useDoubleTapGuard();
  return (
    <SlideIn distance={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isGuarded}
        onPress={onClose}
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
      <View
        onAccessibilityEscape={onClose}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Backdrop key={label} onClose={onClose} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});
