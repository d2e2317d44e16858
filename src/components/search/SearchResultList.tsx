import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { SearchDocument } from '../../domain/search/documents';
import { createHighlights } from '../../domain/search/highlight';
import type { SearchOutcome } from '../../domain/search/search';
import { useTranslation } from '../../hooks/useTranslation';
import { MissingContentNotice } from '../purchase/MissingContentNotice';
import { Column, layout } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/Section';
import { SearchResultCard } from './SearchResultCard';

/** Fills a phone without its keyboard. */
const INITIAL_RESULT_COUNT = 6;
/** The visible results, and one screen of them above and below. */
const WINDOW_SIZE = 3;

interface SearchResultListProps {
  query: string;
  outcome: SearchOutcome;
  onOpen(result: SearchDocument): void;
}

/** Unlike an `ItemList`, it returns to its top without a remount, so a keystroke reuses its rows. */
export function SearchResultList({ query, outcome, onOpen }: SearchResultListProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const listRef = useRef<FlatList<SearchDocument>>(null);
  const { results, correctedQuery } = outcome;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header = (
    <Column gap="md" style={styles.header}>
      {correctedQuery !== null && (
        <Notice
          title={t('search.corrected.title', { query: correctedQuery })}
          message={t('search.corrected.message', { query: query.trim() })}
          isAnnounced
        />
      )}
      <SectionLabel>{t('search.results', { count: results.length })}</SectionLabel>
    </Column>
  );
  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={({ kind, id }) => `${kind}:${id}`}
      renderItem={({ item }) => (
        <SearchResultCard
          result={item}
          highlights={createHighlights(item, outcome)}
          onOpen={onOpen}
        />
      )}
      initialNumToRender={INITIAL_RESULT_COUNT}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      ListFooterComponent={<MissingContentNotice />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={layout.contentColumn}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
  footer: { paddingTop: SPACING.md, paddingBottom: SPACING.xxl },
});
