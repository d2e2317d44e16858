import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { ResumeSetRow } from './ResumeSetRow';

/** Asks before a new set replaces the stored one. It is mounted once, outside the screens. */
export function ReplaceSetDialog(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice, progress } = useStores();
  const pendingStart = useStore(practice, (state) => state.pendingStart);
  const set = useStore(progress, (state) => pendingStart && state.practiceSet);
  if (!pendingStart || !set) return null;

  function openSet(setId: string): void {
    practice.setPendingStart(null);
    navigation.dispatch(StackActions.push('Question', { setId }));
  }

  return (
    <Dialog
      {...t('openSet.replaceDialog', { returnObjects: true })}
      onConfirm={() => {
        practice.endSet(set.id);
        openSet(pendingStart());
      }}
      onCancel={() => practice.setPendingStart(null)}
    >
      <ListCard tone="primary">
        <ResumeSetRow set={set} onPress={() => openSet(set.id)} />
      </ListCard>
    </Dialog>
  );
}
