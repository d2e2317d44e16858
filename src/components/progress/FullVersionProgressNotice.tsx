import type { ReactNode } from 'react';

import { isFullPackMissing } from '../../domain/progress/statistics';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FullPackNotice } from './FullPackNotice';

export function FullVersionProgressNotice(): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  if (!isFullPackMissing(catalog, questionStates)) return null;
  return <FullPackNotice title={t('fullPackNotice.progressTitle')} />;
}
