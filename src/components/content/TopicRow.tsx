import type { ReactNode } from 'react';

import { getTopicQuestions } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Topic } from '../../schemas/pack';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StatisticsRow } from './StatisticsRow';

interface TopicRowProps {
  topic: Topic;
  /** Shown in place of the topic's overall progress. */
  subtitle?: string;
}

/** Opens the topic; its button starts practising it. */
export function TopicRow({ topic, subtitle }: TopicRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startUnsolvedFirst } = usePracticeLauncher();
  const { id, field, title, fullQuestionCount } = topic;
  const questions = getTopicQuestions(useCatalog(), id);
  const openTopic = (): void => navigation.navigate('Topic', { topicId: id });

  if (questions.length === 0) {
    const lockLabel = t('lockedContent.questions', { count: fullQuestionCount });
    return <ListRow title={title} lockLabel={lockLabel} onPress={openTopic} />;
  }
  return (
    <Row gap="lg">
      <Column isFlexible>
        {subtitle === undefined ? (
          <StatisticsRow
            title={title}
            field={field}
            topic={topic}
            questions={questions}
            onPress={openTopic}
          />
        ) : (
          <ListRow title={title} subtitle={subtitle} trailing={null} onPress={openTopic} />
        )}
      </Column>
      <IconButton
        icon="play"
        color={field}
        label={t('topics.practiseTopic', { title })}
        onPress={() => startUnsolvedFirst(questions)}
      />
    </Row>
  );
}
