import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { NoSearchResults } from '../../components/search/NoSearchResults';
import { SearchBox } from '../../components/search/SearchBox';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { useSearchIndex } from '../../components/search/useSearchIndex';
import { Button } from '../../components/ui/Button';
import { Column, layout, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { BackButton } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { findQuestions } from '../../domain/content/catalog';
import { isSearchable, MAX_QUERY_LENGTH, searchDocuments } from '../../domain/search/search';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const catalog = useCatalog();
  const { startQuestions } = usePracticeLauncher();
  const index = useSearchIndex();
  const [typedQuery, setTypedQuery] = useState(route.params?.query ?? '');
  const query = useDeferredValue(typedQuery);
  const outcome = useMemo(
    () => (index && isSearchable(query) ? searchDocuments(index, query) : null),
    [index, query],
  );
  const questionIds = (outcome?.results ?? [])
    .filter(({ kind }) => kind === 'question')
    .map(({ id }) => id);

  function renderContent(): ReactNode {
    if (!isSearchable(query)) return <SearchSuggestions onSelect={setTypedQuery} />;
    if (!outcome) {
      return (
        <Column gap="md" isFlexible style={layout.centered}>
          <ActivityIndicator aria-hidden color={colors.primaryText} />
          <Text color="textSubdued" isCentered>
            {t('search.indexing')}
          </Text>
        </Column>
      );
    }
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
