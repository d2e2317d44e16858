import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import {
  calculateForecastHistory,
  getVerdict,
  type ScoreRange,
} from '../../domain/forecast/forecast';
import { PASS_SCORE } from '../../domain/question/scoring';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { useStudyDate } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { VERDICT_TONES } from './verdictTones';

const AXIS_TEXT = { variant: 'tab', isCentered: true, allowFontScaling: false } as const;

function RangeColumn({ label, range }: { label: string; range: ScoreRange }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useColors()[VERDICT_TONES[getVerdict(range)]];
  const { low, high } = range;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${t('forecast.range', { low, high })}`}
      gap="xs"
      isFlexible
    >
      <Text {...AXIS_TEXT}>{`${low}–${high}`}</Text>
      <View style={styles.plot}>
        <View style={[styles.bar, styles.track]} />
        <View style={styles.passMark} />
        <View
          style={[styles.bar, { bottom: `${low}%`, height: `${high - low}%`, backgroundColor }]}
        />
      </View>
      <Text {...AXIS_TEXT} color="textHint">
        {label}
      </Text>
    </Column>
  );
}

export function ForecastHistory({ currentRange }: { currentRange: ScoreRange }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatter();
  const styles = useStyles();
  const catalog = useCatalog();
  // The earlier forecasts are calculated after the screen's first frame.
  const observations = useDeferredValue(
    useProgress(({ summary }) => summary.observations),
    [],
  );
  const today = useStudyDate();
  const history = useMemo(
    () => calculateForecastHistory(catalog, observations, today),
    [catalog, observations, today],
  );
  if (history.length === 0) return null;
  return (
    <Section title={t('forecast.history.title')}>
      <Card>
        <View style={styles.chart}>
          {history.map(({ date, range }) => (
            <RangeColumn key={date} label={formatShortDay(date)} range={range} />
          ))}
          <RangeColumn label={t('agenda.title')} range={currentRange} />
        </View>
        <Text variant="small" color="textSubdued">
          {t('forecast.history.legend', { score: PASS_SCORE })}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row' },
  plot: { height: 140, alignItems: 'center' },
  bar: { position: 'absolute', width: 12, borderRadius: RADIUS.full },
  track: { height: '100%', backgroundColor: colors.surfaceRaised },
  passMark: {
    position: 'absolute',
    bottom: `${PASS_SCORE}%`,
    width: '100%',
    height: 1,
    backgroundColor: colors.controlBorder,
  },
}));
