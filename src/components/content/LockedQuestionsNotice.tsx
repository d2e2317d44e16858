import type { ReactNode } from 'react';

import { countLockedQuestions } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Topic } from '../../schemas/pack';
import { MissingContentNotice } from '../purchase/MissingContentNotice';

/** Leads to Unlock if `topics` (by default all) have questions that are not on the device. */
export function LockedQuestionsNotice({ topics }: { topics?: Topic[] }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const lockedCount = countLockedQuestions(catalog, topics ?? catalog.topics);
  if (lockedCount === 0) return null;
  return <MissingContentNotice title={t('unlock.moreQuestions', { count: lockedCount })} />;
}
