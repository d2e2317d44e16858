import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getVerdict, type ScoreRange } from '../../domain/forecast/forecast';
import { PASS_SCORE } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RangeBar } from './RangeBar';
import { VERDICT_TONES } from './verdictTones';

const SCALE_TEXT = {
  variant: 'small',
  color: 'textSubdued',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

interface ForecastSummaryProps {
  title: string;
  range: ScoreRange;
  /** Opens the details. Without it, the range is the screen's headline. */
  onPress?(): void;
}

export function ForecastSummary({ title, range, onPress }: ForecastSummaryProps): ReactNode {
  const { t } = useTranslation();
  const verdict = getVerdict(range);
  const rangeText = t('forecast.range', { ...range });
  const verdictText = t(`forecast.verdicts.${verdict}.label`);
  const summary = (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <Column style={styles.headline}>
          <Row gap="xs">
            <Text variant="label" color="textHint">
              {title}
            </Text>
            {onPress && <Icon name="chevron-forward" color="textHint" size={12} />}
          </Row>
          <Text variant={onPress ? 'stem' : 'heading'}>{rangeText}</Text>
        </Column>
        <Badge tone={VERDICT_TONES[verdict]} label={verdictText} />
      </Row>
      <Column>
        <RangeBar range={range} />
        <Row aria-hidden isSpread>
          <Text {...SCALE_TEXT} style={styles.scaleStart}>
            0
          </Text>
          <Text {...SCALE_TEXT}>{t('forecast.passMark', { score: PASS_SCORE })}</Text>
          <Text {...SCALE_TEXT} style={styles.scaleEnd}>
            100
          </Text>
        </Row>
      </Column>
    </Column>
  );
  if (!onPress) return summary;
  return (
    <Touchable label={`${title}, ${rangeText}, ${verdictText}`} onPress={onPress}>
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%' },
  scaleStart: { width: 36 },
  scaleEnd: { width: 36, textAlign: 'right' },
});
