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

/** Passes the content around the screen's frame, so that a change re-renders none of its views. */
const ContentContext = createContext<ScreenProps>({ children: null });

function Content({ name }: { name: 'header' | 'children' | 'footer' }): ReactNode {
  return useContext(ContentContext)[name];
}

function FooterBackground(props: { bottomInset: number; children: ReactNode }): ReactNode {
  const { footerColor = 'background' } = useContext(ContentContext);
  const backgroundColor = useColors()[footerColor];
  return (
    <View style={{ paddingBottom: props.bottomInset, backgroundColor }}>{props.children}</View>
  );
}

/** Owns the safe areas, the keyboard and the toast for every screen. */
export function Screen(props: ScreenProps): ReactNode {
  'use memo';
  const { isWide, footer } = props;
  const hasFooter = Boolean(footer);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // The keyboard may cover what lies below the footer's buttons.
  const coverableHeight = isAboveTabBar ? tabBarHeight + SPACING.xl : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  return (
    <ContentContext value={props}>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={[layout.contentColumn, isWide && styles.wide, styles.header]}>
          <StorageAlerts />
          <Content name="header" />
        </View>
        <View style={layout.flexible}>
          <FooterHeightContext value={hasFooter ? footerHeight : 0}>
            <Content name="children" />
          </FooterHeightContext>
        </View>
        <KeyboardStickyView offset={{ opened: coverableHeight }}>
          <ToastHost bottomMargin={isAboveTabBar && !hasFooter ? RAISED_TAB_MARGIN : SPACING.sm} />
          <FooterBackground bottomInset={bottomInset}>
            {hasFooter && (
              <View
                onLayout={({ nativeEvent }) =>
                  setFooterHeight(Math.round(nativeEvent.layout.height))
                }
                style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}
              >
                <View style={[layout.contentColumn, styles.footerContent]}>
                  <Content name="footer" />
                </View>
              </View>
            )}
          </FooterBackground>
        </KeyboardStickyView>
      </View>
    </ContentContext>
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
