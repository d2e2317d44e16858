import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedContentNotice } from '../../components/content/LockedContentNotice';
import { StatisticsCard } from '../../components/content/StatisticsCard';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PointList } from '../../components/ui/PointList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { findTopic, getTopicQuestions } from '../../domain/content/catalog';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { t } = useTranslation();
  const { startUnsolvedFirst } = usePracticeLauncher();
  const catalog = useCatalog();
  const topic = findTopic(catalog, route.params.topicId);
  const questions = getTopicQuestions(catalog, route.params.topicId);
  if (!topic || questions.length === 0) return <UnavailableContent />;
  const { field } = topic;
  return (
    <Screen
      header={<ScreenHeader title={topic.title} subtitle={t(`fields.${field}.title`)} />}
      footer={
        <Button
          label={t('practice.practiseCount', { count: questions.length })}
          onPress={() => startUnsolvedFirst(questions)}
        />
      }
    >
      <ScrollArea>
        <StatisticsCard field={field} questions={questions} />
        <Section title={t('topics.summary')}>
          <Card>
            <PointList points={topic.summary} color={field} />
          </Card>
        </Section>
        <LockedContentNotice topics={[topic]} />
      </ScrollArea>
    </Screen>
  );
}
