import type { ReactNode } from 'react';

import {
  FREE_MINUTES_RANGE,
  FREE_TASK_COUNT_RANGE,
  type FreeSimulationOptions,
} from '../../domain/simulation/simulationDraw';
import { useTranslation } from '../../hooks/useTranslation';
import { FieldPicker } from '../content/FieldPicker';
import { ListCard } from '../ui/Card';
import { NumberStepper } from '../ui/NumberStepper';
import { Section } from '../ui/Section';

interface FreeSimulationFormProps {
  options: FreeSimulationOptions;
  onChange(options: FreeSimulationOptions): void;
}

export function FreeSimulationForm({ options, onChange }: FreeSimulationFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <NumberStepper
          label={t('simulation.taskCount')}
          value={options.taskCount}
          range={FREE_TASK_COUNT_RANGE}
          step={5}
          onChange={(taskCount) => onChange({ ...options, taskCount })}
        />
        <NumberStepper
          label={t('simulation.minutes')}
          value={options.minutes}
          range={FREE_MINUTES_RANGE}
          step={5}
          onChange={(minutes) => onChange({ ...options, minutes })}
        />
      </ListCard>
      <Section title={t('fields.title')}>
        <FieldPicker
          selectedFields={options.fields}
          onChange={(fields) => onChange({ ...options, fields })}
        />
      </Section>
    </>
  );
}
