import type { ReactNode } from 'react';

import { useCardDrill } from '../../components/cards/useCardLauncher';
import { FieldTile } from '../../components/content/FieldTile';
import { LockedQuestionsNotice } from '../../components/content/LockedQuestionsNotice';
import { StatisticsRow } from '../../components/content/StatisticsRow';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { LessonList } from '../../components/course/LessonList';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { PointList } from '../../components/ui/PointList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { groupCardsByChapter } from '../../domain/cards/cards';
import { findChapter, findTopic, getTopicQuestions } from '../../domain/content/catalog';
import { findUnfinishedLessons } from '../../domain/course/lessonProgress';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function TopicScreen({ navigation, route }: ScreenProps<'Topic'>): ReactNode {
  const { t } = useTranslation();
  const { startUnsolvedFirst } = usePracticeLauncher();
  const startDrill = useCardDrill();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const topic = findTopic(catalog, route.params.topicId);
  if (!topic) return <UnavailableContent />;

  const { id, field, title, summary } = topic;
  const questions = getTopicQuestions(catalog, id);
  const lessons = findChapter(catalog, id)?.lessons ?? [];
  const cards = groupCardsByChapter(catalog)[id];
  const nextLesson = findUnfinishedLessons(catalog, finishedLessons).find(
    ({ chapterId }) => chapterId === id,
  );

  const footer = (nextLesson !== undefined || questions.length > 0) && (
    <ButtonRow>
      {questions.length > 0 && (
        <Button
          variant={nextLesson ? 'secondary' : 'primary'}
          label={t('practice.practiseCount', { count: questions.length })}
          onPress={() => startUnsolvedFirst(questions)}
        />
      )}
      {nextLesson && (
        <Button
          label={t('course.read')}
          onPress={() => navigation.push('Lesson', { lessonId: nextLesson.id })}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={t(`fields.${field}.title`)} />}
      footer={footer}
    >
      <ScrollArea>
        {lessons.length > 0 && (
          <Section title={t('course.lessonsTitle')}>
            <LessonList lessons={lessons} nextLessonId={nextLesson?.id} />
          </Section>
        )}
        {questions.length > 0 && (
          <ListCard>
            <StatisticsRow
              title={t('topics.progress')}
              field={field}
              topic={topic}
              questions={questions}
              leading={<FieldTile field={field} />}
            />
            {cards && (
              <ListRow
                title={t('cards.drill', { count: cards.length })}
                subtitle={t('cards.topicDescription')}
                leading={<IconTile icon="copy-outline" color={field} />}
                onPress={() => startDrill(cards)}
              />
            )}
          </ListCard>
        )}
        {questions.length > 0 ? (
          <LockedQuestionsNotice topics={[topic]} />
        ) : (
          <MissingContentNotice
            title={t('lockedContent.topic', {
              lessonCount: lessons.length,
              questionCount: topic.fullQuestionCount,
            })}
          />
        )}
        {summary.length > 0 && (
          <Section title={t('topics.summary')}>
            <Card>
              <PointList points={summary} color={field} />
            </Card>
          </Section>
        )}
      </ScrollArea>
    </Screen>
  );
}
