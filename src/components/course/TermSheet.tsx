import { createContext, useContext, type ReactNode } from 'react';

import { findGlossaryTerm } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { LockedSheet } from '../content/LockedContent';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ChapterBadge } from './ChapterBadge';
import { LessonButton } from './LessonButton';

/** The lesson that is being read. A term's sheet does not link to it. */
export const OpenLessonIdContext = createContext<string | null>(null);

interface TermSheetProps {
  termId: string;
  /** The title if the term is locked, since the pack then lacks its name. */
  linkText?: string;
  onClose(): void;
}

export function TermSheet({ termId, linkText, onClose }: TermSheetProps): ReactNode {
  const { t } = useTranslation();
  const openLessonId = useContext(OpenLessonIdContext);
  const entry = findGlossaryTerm(useCatalog(), termId);
  if (!entry) {
    return <LockedSheet title={linkText ?? t('common.unavailable.title')} onClose={onClose} />;
  }
  const { term, definition, aliases, lessonId } = entry;
  return (
    <Sheet
      title={term}
      onClose={onClose}
      footer={lessonId !== openLessonId && <LessonButton lessonId={lessonId} onLeave={onClose} />}
    >
      <Text accessibilityLanguage="de">{definition}</Text>
      {aliases.length > 0 && (
        <Text variant="small" color="textSubdued">
          {`${t('glossary.aliases')} ${aliases.join(', ')}`}
        </Text>
      )}
      <Row>
        <ChapterBadge lessonId={lessonId} />
      </Row>
    </Sheet>
  );
}
