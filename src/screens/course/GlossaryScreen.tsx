import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { TermRow } from '../../components/course/TermRow';
import { TermSheet } from '../../components/course/TermSheet';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { SearchBox } from '../../components/search/SearchBox';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { createGlossaryFilter, getInitial } from '../../domain/course/glossary';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { GlossaryTerm } from '../../schemas/course';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { glossary, fullCounts } = useCatalog();
  const filterTerms = useMemo(() => createGlossaryFilter(glossary), [glossary]);
  const [typedQuery, setTypedQuery] = useState('');
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const query = useDeferredValue(typedQuery);
  const terms = filterTerms(query);
  const lockedCount = fullCounts.glossaryTerms - glossary.length;

  function renderTerm(term: GlossaryTerm, index: number): ReactNode {
    const row = (
      <TermRow
        term={term}
        onPress={() => {
          Keyboard.dismiss();
          setOpenTermId(term.id);
        }}
      />
    );
    const previousTerm = terms[index - 1];
    const initial = getInitial(term);
    if (previousTerm && getInitial(previousTerm) === initial) return row;
    return <Section title={initial}>{row}</Section>;
  }

  const header = (
    <>
      <ScreenHeader title={t('glossary.title')} />
      <Row>
        <SearchBox
          label={t('glossary.filter')}
          placeholder={t('glossary.filter')}
          query={typedQuery}
          onChange={setTypedQuery}
        />
      </Row>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('glossary.noMatch.title')}
      message={t(lockedCount > 0 ? 'glossary.noMatch.lockedMessage' : 'glossary.noMatch.message')}
      action={{
        label: t('glossary.noMatch.action'),
        onPress: () => navigation.navigate('Search', { query }),
      }}
    />
  );
  return (
    <Screen header={header}>
      <ItemList
        // Another query starts scrolled to the top.
        key={query}
        items={terms}
        getKey={({ id }) => id}
        renderItem={renderTerm}
        header={
          lockedCount > 0 && (
            <MissingContentNotice title={t('glossary.more', { count: lockedCount })} />
          )
        }
        footer={terms.length === 0 && emptyState}
      />
      {openTermId !== null && <TermSheet termId={openTermId} onClose={() => setOpenTermId(null)} />}
    </Screen>
  );
}
