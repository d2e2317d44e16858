import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import {
  countLockedQuestions,
  findTopic,
  getFieldQuestions,
  getFieldTopics,
} from '../../domain/content/catalog';
import { TREND_LENGTH } from '../../domain/progress/progressSummary';
import { ACCURACY_GOAL } from '../../domain/progress/readiness';
import { findWeakTopics, calculateAnswerStatistics } from '../../domain/progress/statistics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Topic } from '../../schemas/pack';
import type { Field } from '../../schemas/question';
import { FieldTile } from '../content/FieldTile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BarChart } from './BarChart';

function WeakestTopicLink({ topic: { id, title } }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const description = t('statistics.weakestTopic', { title });
  return (
    <Touchable
      label={description}
      onPress={() => navigation.navigate('Topic', { topicId: id })}
      style={styles.link}
    >
      <Text variant="smallStrong" color="primaryText" style={layout.flexible}>
        {description}
      </Text>
      <Icon name="chevron-forward" color="textHint" size={18} />
    </Touchable>
  );
}

export function FieldTrendCard({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatter();
  const catalog = useCatalog();
  const isRowStacked = useIsRowStacked();
  const { questionStates, trends } = useProgress((progress) => progress.summary);

  const questions = getFieldQuestions(catalog, field);
  const { answeredCount, totalCount, correctRatio } = calculateAnswerStatistics(
    questions,
    questionStates,
  );
  const ratios = trends[field].map((entry) => entry.correctCount / entry.answeredCount);
  const [weakest] = findWeakTopics(questions, questionStates);
  const weakestTopic = weakest && findTopic(catalog, weakest.topicId);
  const title = t(`fields.${field}.title`);
  const subtitle = t('common.answeredOf', { answeredCount, totalCount });
  const ratio = formatPercent(correctRatio);
  const ratioLabel = correctRatio !== null && t('common.correctRatio', { ratio });
  const lockedCount = countLockedQuestions(catalog, getFieldTopics(catalog, field));
  const lockLabel = lockedCount > 0 ? t('common.locked', { count: lockedCount }) : undefined;

  return (
    <Card style={[styles.card, ratios.length > 0 && styles.cardWithChart]}>
      <ListRow
        title={title}
        subtitle={subtitle}
        lockLabel={lockLabel}
        label={[title, subtitle, ratioLabel, lockLabel].filter(Boolean).join(', ')}
        leading={<FieldTile field={field} />}
        trailing={
          <Text variant="heading" allowFontScaling={isRowStacked}>
            {ratio}
          </Text>
        }
        onPress={() => navigation.navigate('Field', { field })}
      />
      {ratios.length > 0 && (
        <BarChart
          label={t('statistics.trend', { values: ratios.map(formatPercent).join(', ') })}
          height={56}
          slotCount={TREND_LENGTH}
          bars={ratios.map((fraction) => ({ fraction, color: field }))}
          guides={[{ fraction: ACCURACY_GOAL, label: formatPercent(ACCURACY_GOAL) }]}
        />
      )}
      {weakestTopic && <WeakestTopicLink topic={weakestTopic} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  cardWithChart: { paddingBottom: SPACING.lg },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
