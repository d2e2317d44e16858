import type { ReactNode } from 'react';

import { countFinishedLessons } from '../../domain/course/lessonProgress';
import { sumActualSec } from '../../domain/practicalExam/rehearsal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { formatDuration, formatVerdict } from './rehearsal/rehearsalTexts';
import { TASK_TILES } from './taskTiles';

export function TrainingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fullCounts } = useCatalog();
  const isLocked = useContentAccess() === 'locked';
  const lastPhases = useProgress(({ rehearsals }) => rehearsals.at(-1)?.phases);
  const lockLabel = isLocked ? t('unlock.fullVersion') : undefined;
  const lastRun =
    lastPhases &&
    t('rehearsal.last', {
      time: formatDuration(sumActualSec(lastPhases)),
      verdict: formatVerdict(lastPhases, t),
    });
  return (
    <Section title={t('practicalExam.train')}>
      <ListCard>
        <ListRow
          title={t('rehearsal.title')}
          subtitle={lastRun ?? t('rehearsal.description')}
          lockLabel={lockLabel}
          leading={<IconTile {...TASK_TILES.rehearsal} />}
          onPress={() => navigation.navigate('Rehearsals')}
        />
        <ListRow
          title={t('conversation.title')}
          subtitle={
            isLocked
              ? t('conversation.questionCount', { count: fullCounts.examinerQuestions })
              : t('conversation.description')
          }
          lockLabel={lockLabel}
          leading={<IconTile {...TASK_TILES.conversation} />}
          onPress={() => navigation.navigate('ExaminerQuestions')}
        />
      </ListCard>
    </Section>
  );
}

export function ReadingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lessons = useCatalog().practicalExamLessons;
  const isLocked = useContentAccess() === 'locked';
  const finishedCount = useProgress(({ finishedLessons }) =>
    countFinishedLessons(lessons, finishedLessons),
  );

  function getLessonsSubtitle(): string {
    const totalCount = lessons.length;
    if (totalCount === 0) return t('practicalExam.lessons.description');
    if (isLocked && finishedCount === 0)
      return t('practicalExam.lessons.firstIsFree', { totalCount });
    return t('practicalExam.lessons.progress', { finishedCount, totalCount });
  }

  return (
    <Section title={t('practicalExam.understand')}>
      <ListCard>
        <ListRow
          title={t('practicalExam.lessons.title')}
          subtitle={getLessonsSubtitle()}
          leading={<IconTile {...TASK_TILES.lesson} />}
          onPress={() => navigation.navigate('PracticalExamLessons')}
        />
        <ListRow
          title={t('practicalExam.examples.title')}
          subtitle={t('practicalExam.examples.description')}
          lockLabel={isLocked ? t('unlock.fullVersion') : undefined}
          leading={<IconTile icon="documents-outline" />}
          onPress={() => navigation.navigate('ExampleConcepts')}
        />
      </ListCard>
    </Section>
  );
}
