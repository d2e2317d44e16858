import type { ReactNode } from 'react';

import { findChapter } from '../../domain/content/catalog';
import type { AgendaStep } from '../../domain/plan/agenda';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { AgendaRow, type AgendaTile } from './AgendaRow';

const TILES: Record<Exclude<AgendaStep['kind'], 'lessons'>, AgendaTile> = {
  starter: { icon: 'sparkles-outline' },
  mistakes: { icon: 'refresh', color: 'error' },
  newQuestions: { icon: 'sparkles-outline' },
  weakTopics: { icon: 'locate-outline', color: 'warning' },
  reviews: { icon: 'repeat' },
  cards: { icon: 'copy-outline' },
  keyFigures: { icon: 'calculator-outline' },
  simulation: { icon: 'stopwatch-outline' },
};

export function StepRow({ step, onPress }: { step: AgendaStep; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { doneCount, openCount, minutes } = step;
  const isDone = openCount === 0;
  const row = { minutes, isDone, onPress };

  if (step.kind !== 'lessons') {
    return (
      <AgendaRow
        {...row}
        tile={TILES[step.kind]}
        title={t(`agenda.steps.${step.kind}.title`, { count: isDone ? doneCount : openCount })}
        detail={t(`agenda.steps.${step.kind}.detail`)}
      />
    );
  }
  const { title, chapterId } = step.currentLesson;
  return (
    <AgendaRow
      {...row}
      tile={{ icon: 'book-outline', color: findChapter(catalog, chapterId)?.field ?? undefined }}
      title={isDone && doneCount > 1 ? t('agenda.doneLessons', { doneCount }) : title}
      detail={t('agenda.furtherLessons', { count: openCount - 1 })}
    />
  );
}
