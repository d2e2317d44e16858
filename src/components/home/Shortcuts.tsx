import type { ReactNode } from 'react';

import { findWrongQuestions } from '../../domain/practice/practice';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Row } from '../ui/Layout';
import { ShortcutTile } from '../ui/ShortcutTile';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const catalog = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const mistakeCount = findWrongQuestions(catalog.questions, questionStates).length;
  return (
    <Row isWrapping>
      <ShortcutTile
        icon="albums-outline"
        label={t('practice.title')}
        onPress={() => openTab('PracticeSetup')}
      />
      <ShortcutTile
        icon="stopwatch-outline"
        label={t('simulation.title')}
        onPress={() => openTab('SimulationSetup')}
      />
      <ShortcutTile
        icon="refresh"
        color="error"
        label={t('home.mistakes', { count: mistakeCount })}
        onPress={() => navigation.navigate('Mistakes')}
      />
      <ShortcutTile
        icon="bar-chart-outline"
        label={t('statistics.title')}
        onPress={() => navigation.navigate('Statistics')}
      />
    </Row>
  );
}
