import type { ReactNode } from 'react';

import { findTopic } from '../../domain/content/catalog';
import type { WeakTopic } from '../../domain/progress/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { TopicRow } from './TopicRow';

export function WeakTopicList({ weakTopics }: { weakTopics: WeakTopic[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const catalog = useCatalog();
  if (weakTopics.length === 0) return null;
  return (
    <Section title={t('topics.weakest')}>
      <ListCard>
        {weakTopics.map(({ topicId, correctRatio }) => {
          const topic = findTopic(catalog, topicId);
          const subtitle = t('common.correctRatio', { ratio: formatPercent(correctRatio) });
          return topic && <TopicRow key={topicId} topic={topic} subtitle={subtitle} />;
        })}
      </ListCard>
    </Section>
  );
}
