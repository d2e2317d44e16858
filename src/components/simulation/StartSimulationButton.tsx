import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { SimulationRequest } from '../../domain/simulation/simulationDraw';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Starts `request`, after asking whether to discard an unsubmitted simulation. */
export function StartSimulationButton({ request }: { request: SimulationRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress, simulation } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function startSimulation(): void {
    setIsConfirming(false);
    simulation.startSimulation(request);
    navigation.navigate('SimulationRunner');
  }

  function requestStart(): void {
    Keyboard.dismiss();
    if (progress.getState().openSimulation) setIsConfirming(true);
    else startSimulation();
  }

  return (
    <>
      <Button
        label={t('common.start')}
        isDisabled={request.kind === 'FREE' && request.fields.length === 0}
        onPress={requestStart}
      />
      {isConfirming && (
        <Dialog
          {...t('simulation.discard', { returnObjects: true })}
          isDestructive
          onConfirm={startSimulation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
