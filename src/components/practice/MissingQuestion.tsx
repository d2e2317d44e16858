import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { FullPackNotice } from '../progress/FullPackNotice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';

/** Replaces the current question of the stored set while that question is not installed. */
export function MissingQuestion({
  header,
  onContinue,
}: {
  header: ReactNode;
  onContinue(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      footer={
        <Button variant="secondary" label={t('openSet.continueWithout')} onPress={onContinue} />
      }
    >
      <ScrollArea>
        <FullPackNotice title={t('openSet.notInstalled')} />
        <EmptyState icon="pause" {...t('openSet.waiting', { returnObjects: true })} />
      </ScrollArea>
    </Screen>
  );
}
