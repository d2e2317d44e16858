import type { ReactNode } from 'react';

import type { FreeSimulationOptions } from '../../domain/simulation/simulationDraw';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

/** Says why a simulation with `options` cannot start, or will have fewer tasks. */
export function FreeSimulationNotice({ options }: { options: FreeSimulationOptions }): ReactNode {
  const { t } = useTranslation();
  const { questions } = useCatalog();
  const availableCount = questions.filter(({ field }) => options.fields.includes(field)).length;
  if (availableCount >= options.taskCount) return null;
  const message =
    availableCount === 0 ? t('simulation.noField') : t('simulation.capped', { availableCount });
  return <Notice tone="warning" message={message} isAnnounced isPinned />;
}
