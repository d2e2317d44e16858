import type { ReactNode } from 'react';

import { SubjectRow } from '../../components/practicalExam/conversation/SubjectRow';
import { LockedFeature } from '../../components/practicalExam/LockedFeature';
import { TASK_TILES } from '../../components/practicalExam/taskTiles';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { PointSection } from '../../components/ui/PointSection';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import {
  CONVERSATION_MINUTES,
  CONVERSATION_QUESTION_COUNT,
  countKnownQuestions,
  drawConversation,
  getExaminerCardId,
  sortExaminerQuestions,
  type DrawContext,
} from '../../domain/practicalExam/conversation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { EXAMINER_SUBJECTS, type ExaminerQuestion } from '../../schemas/practicalExam';

export function ExaminerQuestionsScreen({
  navigation,
}: ScreenProps<'ExaminerQuestions'>): ReactNode {
  const { t } = useTranslation();
  const { examinerQuestions } = useCatalog();
  const concept = useProgress(({ concepts }) => concepts[0]);
  const cardStates = useProgress(({ cardSummary }) => cardSummary.cardStates);
  const context: DrawContext = { concept, cardStates, today: useStudyDate(), random: Math.random };
  const title = t('conversation.title');
  if (examinerQuestions.length === 0) {
    return (
      <LockedFeature
        {...TASK_TILES.conversation}
        title={title}
        {...t('conversation.locked', { returnObjects: true })}
      />
    );
  }

  function startConversation(questions: ExaminerQuestion[]): void {
    navigation.navigate('Conversation', { cardIds: questions.map(getExaminerCardId) });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={t('conversation.questionCount', { count: examinerQuestions.length })}
        />
      }
      footer={
        <Button
          label={t('conversation.mock.start')}
          onPress={() => startConversation(drawConversation(examinerQuestions, context))}
        />
      }
    >
      <ScrollArea>
        <PointSection
          {...TASK_TILES.conversation}
          title={t('conversation.mock.title')}
          subtitle={t('conversation.mock.size', {
            questionCount: CONVERSATION_QUESTION_COUNT,
            minutes: CONVERSATION_MINUTES,
          })}
          points={t('conversation.mock.points', { returnObjects: true })}
        />
        {!(concept?.method && concept.learningDomain) && (
          <Notice tone="primary" message={t('conversation.mock.general')} />
        )}
        <Section title={t('conversation.bySubject')}>
          <ListCard>
            {EXAMINER_SUBJECTS.map((subject) => {
              const questions = examinerQuestions.filter(
                (question) => question.subject === subject,
              );
              return (
                questions.length > 0 && (
                  <SubjectRow
                    key={subject}
                    subject={subject}
                    knownCount={countKnownQuestions(questions, cardStates)}
                    totalCount={questions.length}
                    onPress={() => startConversation(sortExaminerQuestions(questions, context))}
                  />
                )
              );
            })}
          </ListCard>
        </Section>
      </ScrollArea>
    </Screen>
  );
}
