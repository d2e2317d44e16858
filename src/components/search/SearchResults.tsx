import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { findKeyFigure } from '../../domain/content/catalog';
import type { SearchDocument } from '../../domain/search/documents';
import type { SearchOutcome } from '../../domain/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useCatalog } from '../../hooks/useStores';
import type { KeyFigure } from '../../schemas/course';
import { KeyFigureSheet } from '../course/KeyFigureSheet';
import { TermSheet } from '../course/TermSheet';
import { SearchResultList } from './SearchResultList';

/** Lists the results, and opens each in a sheet or on its own screen. */
export function SearchResults({
  query,
  outcome,
}: {
  query: string;
  outcome: SearchOutcome;
}): ReactNode {
  const navigation = useAppNavigation();
  const { openQuestion } = usePracticeLauncher();
  const catalog = useCatalog();
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const [openKeyFigure, setOpenKeyFigure] = useState<KeyFigure>();

  const openResult = useStableCallback(({ kind, id, page }: SearchDocument) => {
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
  });

  return (
    <>
      <SearchResultList query={query} outcome={outcome} onOpen={openResult} />
      {openTermId !== null && <TermSheet termId={openTermId} onClose={() => setOpenTermId(null)} />}
      {openKeyFigure && (
        <KeyFigureSheet keyFigure={openKeyFigure} onClose={() => setOpenKeyFigure(undefined)} />
      )}
    </>
  );
}
