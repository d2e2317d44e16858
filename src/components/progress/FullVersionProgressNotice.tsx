import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFullPackMissing } from '../../domain/progress/statistics';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { FullPackNotice } from './FullPackNotice';

export function FullVersionProgressNotice(): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  if (!isFullPackMissing(catalog, questionStates)) return null;
  return <FullPackNotice title={t('fullPackNotice.progressTitle')} />;
}
