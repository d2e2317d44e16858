import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, type ColorName } from '../../constants/theme';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { StorageAlerts } from '../app/StorageAlerts';
import { layout } from './Layout';

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollArea`, an `ItemList` or another view that fills the space. */
  children: ReactNode;
  /** The main action, fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
}

/** Owns the safe areas and the keyboard for every screen. */
export function Screen({
  header,
  children,
  footer,
  footerColor = 'background',
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the bottom inset, which holds no content.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[layout.contentColumn, styles.header]}>
        <StorageAlerts />
        {header}
      </View>
      <View style={layout.flexible}>{children}</View>
      <View style={{ paddingBottom: bottomInset, backgroundColor: colors[footerColor] }}>
        {footer && (
          <View style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}>
            <View style={[layout.contentColumn, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  footer: { paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  // Leaves room for the raised centre tab.
  footerAboveTabBar: { paddingBottom: SPACING.xxl },
  footerContent: { gap: SPACING.sm },
}));
