import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSectionCitation } from '../../domain/content/legalReference';
import type { SearchResult } from '../../domain/search/search';
import { LockedContentNotice } from '../content/LockedContentNotice';
import { EmptyState } from '../ui/EmptyState';
import { ItemList } from '../ui/ItemList';
import { ScrollArea } from '../ui/ScrollArea';
import { SectionLabel } from '../ui/Section';
import { SearchResultPreview } from './SearchResultPreview';

function getResultKey(result: SearchResult): string {
  if (result.kind === 'law') return formatSectionCitation(result.legalSummary);
  return result.kind === 'topic' ? result.topic.id : result.question.id;
}

interface SearchResultsProps {
  results: SearchResult[];
  /** False without a query and while indexing, when an empty list does not mean "no match". */
  isFinal: boolean;
}

export function SearchResults({ results, isFinal }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  if (results.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon="search-outline"
          {...t(isFinal ? 'search.noResults' : 'search.prompt', { returnObjects: true })}
        />
        {isFinal && <LockedContentNotice />}
      </ScrollArea>
    );
  }
  return (
    <ItemList
      items={results}
      getKey={getResultKey}
      getItemType={(result) => result.kind}
      header={<SectionLabel>{t('search.results', { count: results.length })}</SectionLabel>}
      footer={<LockedContentNotice />}
      renderItem={(result) => <SearchResultPreview result={result} />}
    />
  );
}
