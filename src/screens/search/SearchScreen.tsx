import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResults } from '../../components/search/SearchResults';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { BackButton } from '../../components/ui/ScreenHeader';
import { TextBox } from '../../components/ui/TextBox';
import { MAX_QUERY_LENGTH, parseQuery, searchEntries } from '../../domain/search/search';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useSearchIndex } from '../../components/search/useSearchIndex';
import { useCatalog } from '../../hooks/useStores';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { startQuestions } = usePracticeLauncher();
  const { entries, fraction } = useSearchIndex(useCatalog());
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const results = useMemo(() => searchEntries(entries, query), [entries, query]);
  const questions = results.flatMap((result) =>
    result.kind === 'question' ? result.question : [],
  );

  const header = (
    <>
      <Row gap="md">
        <BackButton />
        <Column isFlexible>
          <TextBox
            label={t('search.title')}
            placeholder={t('search.placeholder')}
            value={typedQuery}
            onChangeText={setTypedQuery}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            enterKeyHint="search"
            clearButtonMode="while-editing"
          />
        </Column>
      </Row>
      {fraction < 1 && <ProgressBar fraction={fraction} />}
    </>
  );
  const footer = questions.length > 0 && (
    <Button
      label={t('practice.practiseCount', { count: questions.length })}
      onPress={() => startQuestions(questions)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SearchResults
        key={query}
        results={results}
        isFinal={fraction === 1 && parseQuery(query).length > 0}
      />
    </Screen>
  );
}
