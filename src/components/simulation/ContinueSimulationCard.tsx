import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePausedSimulation } from './usePausedSimulation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ContinueSimulationCard(): ReactNode {
  const { t } = useTranslation();
  const pausedSimulation = usePausedSimulation();
  if (!pausedSimulation) return null;
  return (
    <ListCard tone="warning">
      <ListRow
        title={t('home.continueSimulation')}
        subtitle={pausedSimulation.statusText}
        leading={<IconTile icon="pause" color="warning" />}
        onPress={pausedSimulation.continueSimulation}
      />
    </ListCard>
  );
}
