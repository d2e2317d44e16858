import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ResumeSetRow } from './ResumeSetRow';

/** Offers to resume or end the stored set, if there is one. */
export function ContinuePracticeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { practice } = useStores();
  const set = useProgress((progress) => progress.practiceSet);
  // Without focus, the set is the one that is just opening.
  if (!set || !isFocused) return null;

  function endAndShowSummary(setId: string): void {
    const endedSet = practice.endSet(setId);
    if (endedSet && endedSet.outcomes.length > 0)
      navigation.navigate('SetSummary', { set: endedSet });
  }

  return (
    <ListCard tone="primary">
      <Row>
        <Column isFlexible>
          <ResumeSetRow
            set={set}
            onPress={() => navigation.navigate('Question', { setId: set.id })}
          />
        </Column>
        <IconButton
          icon="stop"
          color="textSubdued"
          label={t('openSet.end')}
          onPress={() => endAndShowSummary(set.id)}
        />
      </Row>
    </ListCard>
  );
}
