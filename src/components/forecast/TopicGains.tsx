import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getTopicQuestions } from '../../domain/content/catalog';
import { findTopicLesson, type TopicGain } from '../../domain/forecast/forecast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FieldTile } from '../content/FieldTile';
import { Button, ButtonRow } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Shows the two causes of the gain, which is itself often less than one point. */
function TopicGainRow({ topic, examPoints }: TopicGain): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startUnsolvedFirst } = usePracticeLauncher();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const lesson = findTopicLesson(catalog, topic.id, finishedLessons);
  const questions = getTopicQuestions(catalog, topic.id);
  const answeredStates = questions.flatMap(({ id }) => questionStates[id] ?? []);
  const details = [
    t('forecast.gains.weight', { count: Math.round(examPoints) }),
    t('forecast.gains.firstAttempts', {
      count: answeredStates.length,
      correctCount: answeredStates.filter(({ firstCorrect }) => firstCorrect).length,
    }),
  ];
  return (
    <Column>
      <ListRow
        title={topic.title}
        subtitle={details.join('\n')}
        lockLabel={catalog.tier === 'FREE' && !lesson ? t('forecast.gains.locked') : undefined}
        leading={<FieldTile field={topic.field} />}
        onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      />
      {questions.length > 0 && (
        <Column style={styles.actions}>
          <ButtonRow>
            {lesson && (
              <Button
                variant="secondary"
                icon="book-outline"
                label={t('agenda.lesson')}
                onPress={() => navigation.push('Lesson', { lessonId: lesson.id })}
              />
            )}
            <Button
              variant="secondary"
              icon="play"
              label={t('forecast.gains.practise')}
              onPress={() => startUnsolvedFirst(questions)}
            />
          </ButtonRow>
        </Column>
      )}
    </Column>
  );
}

export function TopicGains({ title, gains }: { title: string; gains: TopicGain[] }): ReactNode {
  if (gains.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {gains.map((gain) => (
          <TopicGainRow key={gain.topic.id} {...gain} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.lg } });
