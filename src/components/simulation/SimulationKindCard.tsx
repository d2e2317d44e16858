import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { sumFieldCounts } from '../../domain/content/fieldCounts';
import { PRESET_SIMULATIONS } from '../../domain/simulation/simulationDraw';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import type { SimulationKind } from '../../schemas/progress';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';
import { WeightingBar } from './WeightingBar';

const ICONS = {
  STANDARD: 'school-outline',
  SHORT: 'flash-outline',
  FREE: 'options-outline',
} as const;

interface SimulationKindCardProps {
  kind: SimulationKind;
  isSelected: boolean;
  /** A locked card leads to Unlock. */
  isLocked: boolean;
  onSelect(): void;
}

export function SimulationKindCard({
  kind,
  isSelected,
  isLocked,
  onSelect,
}: SimulationKindCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const preset = kind === 'FREE' ? null : PRESET_SIMULATIONS[kind];
  const row = {
    title: t(`simulation.kinds.${kind}`),
    subtitle: preset
      ? t('simulation.presetSize', {
          taskCount: sumFieldCounts(preset.taskCounts),
          minutes: preset.minutes,
        })
      : t('simulation.freeDescription'),
    leading: <IconTile icon={ICONS[kind]} />,
  };
  return (
    <Card tone={isSelected ? 'primary' : 'neutral'} style={styles.card}>
      {isLocked ? (
        <ListRow
          {...row}
          lockLabel={t('unlock.fullVersion')}
          onPress={() => navigation.navigate('Unlock')}
        />
      ) : (
        <ListRow
          {...row}
          role="radio"
          aria-checked={isSelected}
          trailing={<SelectionMark shape="radio" isChecked={isSelected} />}
          onPress={onSelect}
        />
      )}
      {isSelected && preset && (
        <View style={styles.weighting}>
          <WeightingBar taskCounts={preset.taskCounts} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  weighting: { paddingBottom: SPACING.md },
});
