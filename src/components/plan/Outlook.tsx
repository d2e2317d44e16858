import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { PlanDay } from '../../domain/plan/outlook';
import { getWeekday } from '../../domain/plan/studyGoal';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { toDayNumber } from '../../utils/localDate';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, layout, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import type { AgendaTile } from './AgendaRow';

/** Only the days that differ from the routine have a tile. */
const TILES: Partial<Record<PlanDay['kind'], AgendaTile>> = {
  simulation: { icon: 'stopwatch-outline' },
  final: { icon: 'locate-outline', color: 'warning' },
  writtenExam: { icon: 'flag', color: 'success' },
  practicalExam: { icon: 'flag', color: 'success' },
};

function describeDay(
  { kind, lessons }: PlanDay,
  t: TFunction,
): { title: string; subtitle?: string } {
  if (lessons.length > 0) return { title: t('agenda.openLessons', { count: lessons.length }) };
  return t(`plan.days.${kind}`, { returnObjects: true });
}

function DayRow({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay, formatWeekday } = useFormatter();
  const tile = TILES[day.kind];
  const dateProps = { isCentered: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <ListRow
      {...describeDay(day, t)}
      leading={
        <Column style={styles.date}>
          <Text
            {...dateProps}
            variant="bodyStrong"
            color={day.kind === 'rest' ? 'textHint' : 'primaryText'}
          >
            {formatWeekday(getWeekday(toDayNumber(day.date)), 'short')}
          </Text>
          <Text {...dateProps} variant="caption" color="textHint">
            {formatShortDay(day.date)}
          </Text>
        </Column>
      }
      trailing={tile ? <IconTile {...tile} size={32} /> : null}
    >
      {day.lessons.map(({ id, title }) => (
        <Row key={id} gap="xs" isTopAligned>
          <Text aria-hidden variant="smallStrong" color="primaryText">
            ·
          </Text>
          <Text variant="small" color="textSubdued" style={layout.flexible}>
            {title}
          </Text>
        </Row>
      ))}
    </ListRow>
  );
}

export function Outlook({ days }: { days: PlanDay[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {days.flatMap((day) => [
        day.skippedDayCount > 0 && (
          <Text
            key={`gap-${day.date}`}
            variant="small"
            color="textHint"
            isCentered
            style={styles.gap}
          >
            {t('plan.skippedDays', { count: day.skippedDayCount })}
          </Text>
        ),
        <DayRow key={day.date} day={day} />,
      ])}
    </ListCard>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 44 }, gap: { paddingVertical: SPACING.md } });
