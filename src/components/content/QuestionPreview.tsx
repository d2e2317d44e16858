import type { ReactNode } from 'react';

import { findTopic } from '../../domain/content/catalog';
import { getStemPreview } from '../../domain/question/presentation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import type { Question } from '../../schemas/question';
import { PreviewCard } from './PreviewCard';

export function QuestionPreview({
  question,
  action,
  onPress,
}: {
  question: Question;
  action?: ReactNode;
  /** Replaces the default, which opens the question unanswered. */
  onPress?(): void;
}): ReactNode {
  const { openQuestion } = usePracticeLauncher();
  return (
    <PreviewCard
      caption={findTopic(useCatalog(), question.topic)?.title ?? ''}
      captionColor={question.field}
      text={getStemPreview(question)}
      action={action}
      onPress={onPress ?? (() => openQuestion(question.id))}
    />
  );
}
