import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, type ColorName } from '../../constants/theme';
import { findWrongQuestions } from '../../domain/practice/practice';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useSurfaceStyle } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Below this window width at normal text size, the shortcuts form two rows. */
const FOUR_COLUMN_WIDTH = 360;

interface ShortcutProps {
  icon: IconName;
  color?: ColorName;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, color, label, onPress }: ShortcutProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= FOUR_COLUMN_WIDTH ? '22%' : '45%';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[useSurfaceStyle(), styles.shortcut, { minWidth }]}
    >
      <IconTile icon={icon} color={color} />
      <Text variant="caption" color="textSubdued" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const catalog = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const mistakeCount = findWrongQuestions(catalog.questions, questionStates).length;
  return (
    <Row isWrapping>
      <Shortcut
        icon="albums-outline"
        label={t('practice.title')}
        onPress={() => openTab('PracticeSetup')}
      />
      <Shortcut
        icon="stopwatch-outline"
        label={t('simulation.title')}
        onPress={() => openTab('SimulationSetup')}
      />
      <Shortcut
        icon="refresh"
        color="error"
        label={t('home.mistakes', { count: mistakeCount })}
        onPress={() => navigation.navigate('Mistakes')}
      />
      <Shortcut
        icon="bar-chart-outline"
        label={t('statistics.title')}
        onPress={() => navigation.navigate('Statistics')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
