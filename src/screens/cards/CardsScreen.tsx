import type { ReactNode } from 'react';

import { DrillList } from '../../components/cards/DrillList';
import { DueCardsSummary } from '../../components/cards/DueCardsSummary';
import { useCardLauncher } from '../../components/cards/useCardLauncher';
import { useDueCards } from '../../components/cards/useDueCards';
import { getChapterColor } from '../../components/course/ChapterBadge';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Button } from '../../components/ui/Button';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import {
  countLockedCards,
  getGroupCards,
  groupCardsByChapter,
  MAX_SESSION_CARDS,
} from '../../domain/cards/cards';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { KEY_FIGURE_GROUPS } from '../../schemas/course';
import { FIELDS } from '../../schemas/question';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const startReview = useCardLauncher();
  const catalog = useCatalog();
  const dueCards = useDueCards();
  const lockedCount = countLockedCards(catalog);
  const cardsByChapter = groupCardsByChapter(catalog);

  const figureSection = {
    title: t('keyFigures.title'),
    color: 'primaryText' as const,
    drills: KEY_FIGURE_GROUPS.map((group) => ({
      title: t(`keyFigures.groups.${group}`),
      cards: getGroupCards(catalog, group),
    })),
  };
  const chapters = [
    ...catalog.chapters,
    { id: 'practical-exam', title: t('practicalExam.title'), field: null },
  ];
  const chapterSections = [null, ...FIELDS].map((field) => ({
    title: t(field ? `fields.${field}.title` : 'cards.generalChapters'),
    color: getChapterColor({ field }),
    drills: chapters
      .filter((chapter) => chapter.field === field)
      .map(({ id, title }) => ({ title, cards: cardsByChapter[id] ?? [] })),
  }));
  const sections = [figureSection, ...chapterSections]
    .map((section) => ({
      ...section,
      drills: section.drills.filter(({ cards }) => cards.length > 0 || lockedCount > 0),
    }))
    .filter(({ drills }) => drills.length > 0);

  const footer = dueCards.length > 0 && (
    <Button
      label={t('cards.review', { count: Math.min(dueCards.length, MAX_SESSION_CARDS) })}
      onPress={() => startReview(dueCards)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('cards.title')} />} footer={footer}>
      <ItemList
        items={sections}
        getKey={({ title }) => title}
        header={
          <>
            <DueCardsSummary dueCount={dueCards.length} />
            {lockedCount > 0 && (
              <MissingContentNotice title={t('cards.more', { count: lockedCount })} />
            )}
          </>
        }
        renderItem={({ title, color, drills }) => (
          <Section title={title}>
            <DrillList drills={drills} color={color} />
          </Section>
        )}
      />
    </Screen>
  );
}
