import type { ReactNode } from 'react';

import { findTopic } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { useQuestion } from './useQuestion';

interface QuestionBadgesProps {
  /** A simulation hides the topic and the difficulty, as the exam does. */
  isExamMode?: boolean;
  children?: ReactNode;
}

function FieldBadge({ isExamMode }: Pick<QuestionBadgesProps, 'isExamMode'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { field, topic: topicId } = useQuestion();
  const isCrossField = field === 'CROSS';
  const fieldLabel = t(`fields.${field}.${isCrossField ? 'title' : 'short'}`);
  const topic = isExamMode || isCrossField ? undefined : findTopic(catalog, topicId);
  return <Badge color={field} label={topic ? `${fieldLabel} · ${topic.title}` : fieldLabel} />;
}

function PointsLabel(): string {
  const { t } = useTranslation();
  return t('common.points', { count: useQuestion().points });
}

function DifficultyBadge(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const isHard = useQuestion().difficulty === 'HARD';
  return isHard && <Badge icon="flame-outline" label={t('question.hard')} />;
}

export function QuestionBadges({ isExamMode, children }: QuestionBadgesProps): ReactNode {
  return (
    <Row gap="xs" isWrapping>
      <FieldBadge isExamMode={isExamMode} />
      <Badge label={<PointsLabel />} />
      {!isExamMode && <DifficultyBadge />}
      {children}
    </Row>
  );
}
