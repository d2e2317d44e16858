import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GRADE_SCALE } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import { getScoreTone } from '../simulation/scoreTone';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { RowContent, useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';

export function GradeTable(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={useIsRowStacked() ? 'xl' : 'sm'}>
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
              <Row isWrapping isSpread style={styles.texts}>
                <Text variant="smallStrong">{t(`grades.${grade}`)}</Text>
                <Text variant="small" color="textSubdued">
                  {limit === undefined
                    ? t('info.topRange', { minScore })
                    : t('info.range', { minScore, limit })}
                </Text>
              </Row>
            </RowContent>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ texts: { rowGap: 0 } });
