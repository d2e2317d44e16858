import { useState, type ReactNode } from 'react';

import { ContinueSimulationCard } from '../../components/simulation/ContinueSimulationCard';
import { FreeSimulationForm } from '../../components/simulation/FreeSimulationForm';
import { FreeSimulationNotice } from '../../components/simulation/FreeSimulationNotice';
import { HistoryRow } from '../../components/simulation/HistoryRow';
import { SimulationKindCard } from '../../components/simulation/SimulationKindCard';
import { StartSimulationButton } from '../../components/simulation/StartSimulationButton';
import { ListCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { isSimulationAvailable } from '../../domain/purchase/contentAccess';
import type { FreeSimulationOptions } from '../../domain/simulation/simulationDraw';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { SimulationKind } from '../../schemas/progress';
import { FIELDS } from '../../schemas/question';

const KINDS: SimulationKind[] = ['STANDARD', 'SHORT', 'FREE'];
const DEFAULT_FREE_OPTIONS: FreeSimulationOptions = {
  fields: [...FIELDS],
  taskCount: 20,
  minutes: 45,
};
const RECENT_ENTRY_COUNT = 3;

export function SimulationSetupScreen(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const access = useContentAccess();
  const history = useProgress((progress) => progress.history);
  const [chosenKind, setChosenKind] = useState<SimulationKind>('STANDARD');
  const [freeOptions, setFreeOptions] = useState(DEFAULT_FREE_OPTIONS);
  const kind = isSimulationAvailable(chosenKind, access) ? chosenKind : 'SHORT';

  const footer = (
    <>
      {kind === 'FREE' && <FreeSimulationNotice options={freeOptions} />}
      <StartSimulationButton request={kind === 'FREE' ? { kind, ...freeOptions } : { kind }} />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('simulation.title')} subtitle={t('simulation.subtitle')} />}
      footer={footer}
    >
      <ScrollArea>
        <ContinueSimulationCard />
        {KINDS.map((cardKind) => (
          <SimulationKindCard
            key={cardKind}
            kind={cardKind}
            isSelected={cardKind === kind}
            isLocked={!isSimulationAvailable(cardKind, access)}
            onSelect={() => setChosenKind(cardKind)}
          />
        ))}
        {kind === 'FREE' && <FreeSimulationForm options={freeOptions} onChange={setFreeOptions} />}
        {history.length > 0 && (
          <Section title={t('simulation.recent')}>
            <ListCard>
              {history.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
                <HistoryRow key={entry.id} entry={entry} hasChevron />
              ))}
            </ListCard>
          </Section>
        )}
        <Notice icon="library-outline" {...t('simulation.statuteBook', { returnObjects: true })} />
      </ScrollArea>
    </Screen>
  );
}
