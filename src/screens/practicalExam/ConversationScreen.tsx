import { keyBy } from 'es-toolkit/array/keyBy';
import type { ReactNode } from 'react';

import { CardSession } from '../../components/cards/CardSession';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { ExaminerQuestionView } from '../../components/practicalExam/conversation/ExaminerQuestionView';
import { getExaminerCardId } from '../../domain/practicalExam/conversation';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const questionsByCardId = keyBy(useCatalog().examinerQuestions, getExaminerCardId);
  const { cardIds } = route.params;
  if (!cardIds.every((cardId) => questionsByCardId[cardId])) return <UnavailableContent />;
  return (
    <CardSession
      cardIds={cardIds}
      getTitle={(number, totalCount) => t('conversation.position', { number, totalCount })}
      revealLabel={t('conversation.reveal')}
      endTitle={t('conversation.endTitle', { count: cardIds.length })}
      renderCard={(cardId, { isRevealed }) => {
        const question = questionsByCardId[cardId];
        return question && <ExaminerQuestionView question={question} isRevealed={isRevealed} />;
      }}
    />
  );
}
