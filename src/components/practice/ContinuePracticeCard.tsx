import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasAllQuestions } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Appears when the app was closed during a practice set. */
export function ContinuePracticeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const set = useProgress((progress) => progress.practiceSet);
  const catalog = useCatalog();
  // Without focus, the set is the one that is just opening.
  if (!set || !isFocused) return null;
  const remainingIds = set.items.slice(set.outcomes.length).map((item) => item.questionId);
  if (!hasAllQuestions(catalog, remainingIds)) return null;
  return (
    <ListCard tone="primary">
      <ListRow
        title={t('home.continuePractice')}
        subtitle={t('question.progress', {
          number: set.outcomes.length + 1,
          totalCount: set.items.length,
        })}
        leading={<IconTile icon="play" />}
        onPress={() => navigation.navigate('Question', { setId: set.id })}
      />
    </ListCard>
  );
}
