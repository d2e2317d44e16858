import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { GRADE_SCALE } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import { getScoreTone } from '../simulation/scoreTone';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { RowContent, useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';

export function GradeTable(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsRowStacked();
  return (
    <Column gap={isStacked ? 'xl' : 'sm'}>
      {GRADE_SCALE.map(({ grade, minScore }, index) => {
        const limit = GRADE_SCALE[index - 1]?.minScore;
        return (
          <Row key={grade} accessible gap="md">
            <RowContent
              leading={
                <Badge
                  isTabular
                  tone={getScoreTone(minScore)}
                  label={t('result.grade', { grade })}
                />
              }
            >
              <View style={!isStacked && styles.texts}>
                <Text variant="smallStrong">{t(`grades.${grade}`)}</Text>
                <Text variant="small" color="textSubdued">
                  {limit === undefined
                    ? t('info.topRange', { minScore })
                    : t('info.range', { minScore, limit })}
                </Text>
              </View>
            </RowContent>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
