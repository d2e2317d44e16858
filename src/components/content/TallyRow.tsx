import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { tallyQuestions } from '../../domain/progress/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { useProgress } from '../../hooks/useStores';
import type { Field, Question } from '../../schemas/question';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TallyRowProps {
  title: string;
  field: Field;
  questions: Question[];
  leading?: ReactNode;
  onPress?(): void;
}

/** The answered and correct shares of a field or a topic. */
export function TallyRow({ title, field, questions, leading, onPress }: TallyRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const { answeredCount, totalCount, correctShare } = tallyQuestions(questions, questionStates);
  const answeredText = t('common.answeredOf', { answeredCount, totalCount });
  const share = formatPercent(correctShare);
  const correctText = correctShare === null ? share : t('common.shareCorrect', { share });
  return (
    <ListRow
      title={title}
      label={`${title}, ${answeredText}, ${correctText}`}
      leading={leading}
      trailing={null}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.details}>
        <ProgressBar fraction={answeredCount / Math.max(1, totalCount)} color={field} />
        <Row isSpread isWrapping style={styles.figures}>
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

const styles = StyleSheet.create({ details: { paddingTop: SPACING.xs }, figures: { rowGap: 0 } });
