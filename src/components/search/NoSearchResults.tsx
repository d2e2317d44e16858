import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentAccess } from '../../hooks/useContentAccess';
import { MissingContentNotice } from '../purchase/MissingContentNotice';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';

export function NoSearchResults(): ReactNode {
  const { t } = useTranslation();
  const isComplete = useContentAccess() === 'complete';
  return (
    <ScrollArea>
      <EmptyState
        icon="search-outline"
        title={t('search.noResults.title')}
        message={t(isComplete ? 'search.noResults.message' : 'search.noResults.incompleteMessage')}
      />
      <MissingContentNotice />
    </ScrollArea>
  );
}
