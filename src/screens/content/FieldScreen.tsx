import type { ReactNode } from 'react';

import { FieldTile } from '../../components/content/FieldTile';
import { LockedQuestionsNotice } from '../../components/content/LockedQuestionsNotice';
import { StatisticsRow } from '../../components/content/StatisticsRow';
import { TopicRow } from '../../components/content/TopicRow';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { getFieldQuestions, getFieldTopics } from '../../domain/content/catalog';
import { countSetQuestions, DEFAULT_PRACTICE_FILTER } from '../../domain/practice/practiceFilter';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function FieldScreen({ route }: ScreenProps<'Field'>): ReactNode {
  const { t } = useTranslation();
  const { startFiltered } = usePracticeLauncher();
  const catalog = useCatalog();
  const { field } = route.params;
  const topics = getFieldTopics(catalog, field);
  const questions = getFieldQuestions(catalog, field);
  return (
    <Screen
      header={<ScreenHeader title={t(`fields.${field}.title`)} />}
      footer={
        <Button
          label={t('topics.practiseMixed', { count: countSetQuestions(null, questions.length) })}
          onPress={() => startFiltered(questions, DEFAULT_PRACTICE_FILTER)}
        />
      }
    >
      <ScrollArea>
        <ListCard>
          <StatisticsRow
            title={t('topics.progress')}
            field={field}
            questions={questions}
            leading={<FieldTile field={field} />}
          />
        </ListCard>
        <Section title={t('topics.title')}>
          <ListCard>
            {topics.map((topic) => (
              <TopicRow key={topic.id} topic={topic} />
            ))}
          </ListCard>
        </Section>
        <LockedQuestionsNotice topics={topics} />
      </ScrollArea>
    </Screen>
  );
}
