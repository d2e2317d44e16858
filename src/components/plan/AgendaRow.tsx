import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../constants/theme';
import { roundMinutes } from '../../domain/plan/durations';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export interface AgendaTile {
  icon: IconName;
  color?: ColorName;
}

interface AgendaRowProps {
  tile: AgendaTile;
  title: string;
  detail?: string;
  minutes: number;
  isDone: boolean;
  onPress(): void;
}

export function AgendaRow({
  tile,
  title,
  detail,
  minutes,
  isDone,
  onPress,
}: AgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const row = { title, leading: <IconTile {...tile} />, style: styles.row };
  if (isDone) {
    const checkmark = <Icon name="checkmark-circle" color="success" size={24} />;
    return <ListRow {...row} subtitle={t('agenda.stepDone')} trailing={checkmark} />;
  }
  const duration = t('plan.minutes', { minutes: roundMinutes(minutes) });
  return (
    <ListRow {...row} subtitle={detail ? `${detail} · ${duration}` : duration} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 1 } });
