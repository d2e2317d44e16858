import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, SPACING, type ColorName } from '../../constants/theme';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { StorageAlerts } from '../app/StorageAlerts';
import { ToastHost } from '../app/ToastHost';
import { layout, MAX_TWO_COLUMN_WIDTH } from './Layout';

/** Room for the raised centre tab. */
const RAISED_TAB_MARGIN = SPACING.xxl;
/** With one row of buttons, so that measuring the usual footer causes no second render. */
const DEFAULT_FOOTER_HEIGHT = BUTTON_HEIGHT + 2 * SPACING.md + 1;

/** How much the footer covers above an open keyboard. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollArea`, an `ItemList` or another view that fills the space. */
  children: ReactNode;
  /** The main action, fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** On a tablet, the header spans two columns. */
  isWide?: boolean;
}

/** Owns the safe areas, the keyboard and the toast for every screen. */
export function Screen({
  header,
  children,
  footer,
  footerColor = 'background',
  isWide,
}: ScreenProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // The keyboard may cover what lies below the footer's buttons.
  const coverableHeight = isAboveTabBar ? tabBarHeight + SPACING.xl : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[layout.contentColumn, isWide && styles.wide, styles.header]}>
        <StorageAlerts />
        {header}
      </View>
      <View style={layout.flexible}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      <KeyboardStickyView offset={{ opened: coverableHeight }}>
        <ToastHost bottomMargin={isAboveTabBar && !footer ? RAISED_TAB_MARGIN : SPACING.sm} />
        <View style={{ paddingBottom: bottomInset, backgroundColor: colors[footerColor] }}>
          {footer && (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(Math.round(nativeEvent.layout.height))}
              style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}
            >
              <View style={[layout.contentColumn, styles.footerContent]}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  wide: { maxWidth: MAX_TWO_COLUMN_WIDTH },
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  footer: { paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  footerAboveTabBar: { paddingBottom: RAISED_TAB_MARGIN },
  footerContent: { gap: SPACING.sm },
}));
