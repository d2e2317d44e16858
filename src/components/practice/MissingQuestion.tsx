import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { FullPackNotice } from '../progress/FullPackNotice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';

/** Replaces the current question of a set while that question is not installed. */
export function MissingQuestion({
  title,
  onContinue,
}: {
  title: string;
  onContinue(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader kind="close" title={title} />}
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
