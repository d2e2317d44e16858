import type { ReactNode } from 'react';

import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { DiscardSimulationButton } from './DiscardSimulationButton';
import { usePausedSimulation } from './usePausedSimulation';

export function ContinueSimulationCard(): ReactNode {
  const pausedSimulation = usePausedSimulation();
  if (!pausedSimulation) return null;
  return (
    <ListCard tone="warning">
      <Row>
        <Column isFlexible>
          <ListRow
            title={pausedSimulation.actionLabel}
            subtitle={pausedSimulation.statusText}
            leading={<IconTile icon="pause" color="warning" />}
            trailing={null}
            onPress={pausedSimulation.continueSimulation}
          />
        </Column>
        <DiscardSimulationButton onDiscard={pausedSimulation.discardSimulation} />
      </Row>
    </ListCard>
  );
}
