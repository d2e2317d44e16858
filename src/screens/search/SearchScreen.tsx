import { useDeferredValue, useState, type ReactNode } from 'react';

import { IndexingNotice } from '../../components/search/IndexingNotice';
import { NoSearchResults } from '../../components/search/NoSearchResults';
import { SearchBox } from '../../components/search/SearchBox';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { useSearch } from '../../components/search/useSearch';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { BackButton } from '../../components/ui/ScreenHeader';
import { findQuestions } from '../../domain/content/catalog';
import { isSearchable, MAX_QUERY_LENGTH } from '../../domain/search/search';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { startQuestions } = usePracticeLauncher();
  const [typedQuery, setTypedQuery] = useState(route.params?.query ?? '');
  const query = useDeferredValue(typedQuery);
  const outcome = useSearch(query);

  function renderContent(): ReactNode {
    if (!isSearchable(query)) return <SearchSuggestions onSelect={setTypedQuery} />;
    if (!outcome) return <IndexingNotice />;
    if (outcome.results.length === 0) return <NoSearchResults />;
    return <SearchResults query={query} outcome={outcome} />;
  }

  const header = (
    <>
      <Row gap="md">
        <BackButton />
        <SearchBox
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          autoFocus
          query={typedQuery}
          onChange={setTypedQuery}
        />
      </Row>
      {typedQuery.length >= MAX_QUERY_LENGTH && (
        <Notice
          message={t('search.lengthLimit', { limit: MAX_QUERY_LENGTH })}
          isAnnounced
          isPinned
        />
      )}
    </>
  );
  const questionIds = (outcome?.results ?? [])
    .filter(({ kind }) => kind === 'question')
    .map(({ id }) => id);
  const footer = questionIds.length > 0 && (
    <Button
      label={t('practice.practiseCount', { count: questionIds.length })}
      onPress={() => startQuestions(findQuestions(catalog, questionIds))}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
