import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findKeyFigure } from '../../domain/content/catalog';
import type { SearchDocument } from '../../domain/search/documents';
import type { SearchOutcome } from '../../domain/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import type { KeyFigure } from '../../schemas/course';
import { KeyFigureSheet } from '../course/KeyFigureSheet';
import { TermSheet } from '../course/TermSheet';
import { MissingContentNotice } from '../purchase/MissingContentNotice';
import { ItemList } from '../ui/ItemList';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/Section';
import { SearchResultCard } from './SearchResultCard';

export function SearchResults({
  query,
  outcome,
}: {
  query: string;
  outcome: SearchOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openQuestion } = usePracticeLauncher();
  const catalog = useCatalog();
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const [openKeyFigure, setOpenKeyFigure] = useState<KeyFigure>();
  const { results, correctedQuery } = outcome;

  function openResult({ kind, id, page }: SearchDocument): void {
    Keyboard.dismiss();
    switch (kind) {
      case 'term':
        return setOpenTermId(id);
      case 'keyFigure':
        return setOpenKeyFigure(findKeyFigure(catalog, id));
      case 'lesson':
        return navigation.push('Lesson', { lessonId: id, isLookup: true, ...page });
      case 'topic':
        return navigation.push('Topic', { topicId: id });
      case 'section':
        return navigation.push('LegalSection', { citation: id });
      case 'question':
        return openQuestion(id);
    }
  }

  const header = (
    <>
      {correctedQuery !== null && (
        <Notice
          title={t('search.corrected.title', { query: correctedQuery })}
          message={t('search.corrected.message', { query: query.trim() })}
          isAnnounced
        />
      )}
      <SectionLabel>{t('search.results', { count: results.length })}</SectionLabel>
    </>
  );
  return (
    <>
      <ItemList
        key={query}
        items={results}
        getKey={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        header={header}
        footer={<MissingContentNotice />}
        renderItem={(result) => (
          <SearchResultCard result={result} outcome={outcome} onPress={() => openResult(result)} />
        )}
      />
      {openTermId !== null && <TermSheet termId={openTermId} onClose={() => setOpenTermId(null)} />}
      {openKeyFigure && (
        <KeyFigureSheet keyFigure={openKeyFigure} onClose={() => setOpenKeyFigure(undefined)} />
      )}
    </>
  );
}
