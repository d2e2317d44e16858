import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TodayPlan } from './useDailyPlan';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

export function PlanProgressRow({
  plan,
  onPress,
}: {
  plan: TodayPlan;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { doneCount, remainingCount, estimatedMinutes } = plan;
  const totalCount = doneCount + remainingCount;
  if (remainingCount === 0) {
    return (
      <ListRow
        title={t(doneCount > 0 ? 'plan.finished' : 'plan.nothingDue')}
        subtitle={t('plan.answeredToday', { count: doneCount })}
        leading={<IconTile icon="checkmark-done" color="success" />}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={t('plan.progress', { doneCount, totalCount })}
      subtitle={t('plan.minutesLeft', { minutes: estimatedMinutes })}
      leading={<IconTile icon="today-outline" />}
      onPress={onPress}
    >
      <View style={styles.bar}>
        <ProgressBar fraction={doneCount / totalCount} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 6 } });
