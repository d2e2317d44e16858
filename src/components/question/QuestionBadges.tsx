import type { ReactNode } from 'react';

import { findTopic } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

interface QuestionBadgesProps {
  question: Question;
  /** A simulation hides the topic and the difficulty, as the exam does. */
  isExamMode?: boolean;
  children?: ReactNode;
}

export function QuestionBadges({ question, isExamMode, children }: QuestionBadgesProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const topic = findTopic(useCatalog(), question.topic);
  const isCrossField = question.field === 'CROSS';
  const fieldLabel = t(`fields.${question.field}.${isCrossField ? 'title' : 'short'}`);
  const showsTopic = topic && !isExamMode && !isCrossField;
  return (
    <Row gap="xs" isWrapping>
      <Badge
        color={question.field}
        label={showsTopic ? `${fieldLabel} · ${topic.title}` : fieldLabel}
      />
      <Badge label={t('common.points', { count: question.points })} />
      {!isExamMode && question.difficulty === 'HARD' && (
        <Badge icon="flame-outline" label={t('question.hard')} />
      )}
      {children}
    </Row>
  );
}
