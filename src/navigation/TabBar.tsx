import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { layout } from '../components/ui/Layout';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import type { TabParams } from './types';

const TABS = [
  { name: 'Home', icon: 'home-outline', selectedIcon: 'home', labelKey: 'home.title' },
  { name: 'Course', icon: 'book-outline', selectedIcon: 'book', labelKey: 'course.title' },
  {
    name: 'SimulationSetup',
    icon: 'stopwatch-outline',
    selectedIcon: 'stopwatch',
    labelKey: 'simulation.title',
  },
  {
    name: 'PracticeSetup',
    icon: 'albums-outline',
    selectedIcon: 'albums',
    labelKey: 'practice.title',
  },
  { name: 'More', icon: 'menu-outline', selectedIcon: 'menu', labelKey: 'more.title' },
] as const;

const RAISED_TAB: keyof TabParams = 'SimulationSetup';
/** VoiceOver has no trait for the role `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const ICON_SIZE = 24;
const RAISED_SIZE = 58;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(name: keyof TabParams): void;
}

function TabButton({ tab, isSelected, onSelect }: TabButtonProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const styles = useStyles();
  const iconName = isSelected ? tab.selectedIcon : tab.icon;
  const color = isSelected ? 'primaryText' : 'textHint';
  return (
    <Touchable
      role={TAB_ROLE}
      label={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={() => onSelect(tab.name)}
      style={styles.tab}
    >
      {tab.name === RAISED_TAB ? (
        <View style={[layout.centered, styles.raised, isSelected && styles.raisedSelected]}>
          <Icon name={iconName} color={isSelected ? 'onPrimary' : 'primaryText'} size={ICON_SIZE} />
        </View>
      ) : (
        <Icon name={iconName} color={color} size={ICON_SIZE} />
      )}
      <Text variant="tab" color={color} allowFontScaling={false} style={styles.label}>
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const selectedName = state.routeNames[state.index];
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" testID="tab-bar" style={[layout.contentColumn, styles.tabs]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: SPACING.sm,
  },
  label: { flexShrink: 0 },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginBottom: -3,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primaryBackground,
  },
  raisedSelected: { backgroundColor: colors.primary },
}));
