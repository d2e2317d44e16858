import type { ReactNode } from 'react';

import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';
import { MissingContentNotice } from '../purchase/MissingContentNotice';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { ScrollArea } from '../ui/ScrollArea';

/** The `Column` keeps the message at the top, where the keyboard does not cover it. */
export function NoSearchResults(): ReactNode {
  const { t } = useTranslation();
  const isComplete = useContentAccess() === 'complete';
  return (
    <ScrollArea>
      <Column>
        <EmptyState
          icon="search-outline"
          title={t('search.noResults.title')}
          message={t(
            isComplete ? 'search.noResults.message' : 'search.noResults.incompleteMessage',
          )}
        />
      </Column>
      <MissingContentNotice />
    </ScrollArea>
  );
}
