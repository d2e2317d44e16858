import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { countLockedQuestions, getFieldTopics } from '../../domain/content/catalog';
import { calculateAnswerStatistics } from '../../domain/progress/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Topic } from '../../schemas/pack';
import type { Field, Question } from '../../schemas/question';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface StatisticsRowProps {
  title: string;
  field: Field;
  /** Omitted if the row stands for the whole field. */
  topic?: Topic;
  questions: Question[];
  leading?: ReactNode;
  onPress?(): void;
}

/** The answered and correct ratios of a field or a topic. The bar includes locked questions. */
export function StatisticsRow({
  title,
  field,
  topic,
  questions,
  leading,
  onPress,
}: StatisticsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const { answeredCount, totalCount, correctRatio } = calculateAnswerStatistics(
    questions,
    questionStates,
  );
  const catalog = useCatalog();
  const lockedCount = countLockedQuestions(
    catalog,
    topic ? [topic] : getFieldTopics(catalog, field),
  );
  const lockLabel =
    lockedCount > 0 ? t('lockedContent.questions', { count: lockedCount }) : undefined;
  const answeredText = t('common.answeredOf', { answeredCount, totalCount });
  const ratio = formatPercent(correctRatio);
  const correctText = correctRatio === null ? ratio : t('common.correctRatio', { ratio });
  return (
    <ListRow
      title={title}
      label={[title, answeredText, correctText, lockLabel].filter(Boolean).join(', ')}
      lockLabel={lockLabel}
      leading={leading}
      trailing={null}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.details}>
        <ProgressBar
          fraction={answeredCount / Math.max(1, totalCount + lockedCount)}
          color={field}
        />
        <Row isSpread isWrapping style={styles.metrics}>
          <Text variant="small" color="textSubdued">
            {answeredText}
          </Text>
          <Text variant="small" color="textSubdued">
            {correctText}
          </Text>
        </Row>
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { paddingTop: SPACING.xs }, metrics: { rowGap: 0 } });
