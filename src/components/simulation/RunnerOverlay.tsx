import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import {
  countTasks,
  findNextOpenTask,
  getTaskOverviews,
  type TaskCounts,
} from '../../domain/simulation/simulationTasks';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { Button, ButtonRow } from '../ui/Button';
import { DialogPanel } from '../ui/Dialog';
import { Row } from '../ui/Layout';
import { Overlay } from '../ui/Overlay';
import { SheetPanel } from '../ui/Sheet';
import { CountdownClock } from './CountdownClock';
import { TaskGrid } from './TaskGrid';
import { useRunnerState } from './useRunnerState';

export type RunnerPanel = 'grid' | 'submit';

function TaskCountBadges({ counts }: { counts: TaskCounts }): ReactNode {
  const { t } = useTranslation();
  const getLabel = (status: keyof TaskCounts): string =>
    `${counts[status]} ${t(`runner.status.${status}`)}`;
  return (
    <Row gap="xs" isWrapping>
      <Badge tone="primary" label={getLabel('complete')} />
      {counts.incomplete > 0 && (
        <Badge tone="primary" icon="contrast" label={getLabel('incomplete')} />
      )}
      {counts.excess > 0 && <Badge tone="error" icon="alert-circle" label={getLabel('excess')} />}
      <Badge label={getLabel('empty')} />
      <Badge tone="warning" icon="flag" label={getLabel('flagged')} />
    </Row>
  );
}

interface RunnerOverlayProps {
  initialPanel: RunnerPanel;
  onClose(): void;
}

/** The task grid and the submit dialog, which share one modal. */
export function RunnerOverlay({ initialPanel, onClose }: RunnerOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { simulation } = useStores();
  const { session, tasks } = useRunnerState();
  const [panel, setPanel] = useState(initialPanel);
  const scrollRef = useRef<ScrollView>(null);
  const overviews = getTaskOverviews(session, tasks);
  const nextOpenIndex = findNextOpenTask(overviews, session.taskIndex);
  const badges = <TaskCountBadges counts={countTasks(overviews)} />;
  const title = t(panel === 'grid' ? 'runner.overview' : 'runner.submitTitle');

  function openTask(taskIndex: number): void {
    simulation.goToTask(taskIndex);
    onClose();
  }

  const gridFooter = (
    <ButtonRow>
      <Button
        label={t('runner.submit')}
        variant={nextOpenIndex === null ? 'primary' : 'secondary'}
        onPress={() => setPanel('submit')}
      />
      {nextOpenIndex !== null && (
        <Button label={t('runner.nextOpenTask')} onPress={() => openTask(nextOpenIndex)} />
      )}
    </ButtonRow>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      {panel === 'grid' ? (
        <SheetPanel
          title={title}
          accessory={<CountdownClock isCompact />}
          footer={gridFooter}
          scrollRef={scrollRef}
          onClose={onClose}
        >
          {badges}
          <TaskGrid
            overviews={overviews}
            currentIndex={session.taskIndex}
            onSelect={openTask}
            onScrollRequest={(y) => scrollRef.current?.scrollTo({ y, animated: false })}
          />
        </SheetPanel>
      ) : (
        <DialogPanel
          title={title}
          summary={badges}
          message={t('runner.submitMessage')}
          confirmLabel={t('runner.confirmSubmit')}
          cancelLabel={t('runner.keepWorking')}
          onConfirm={simulation.submitSimulation}
          onCancel={onClose}
        />
      )}
    </Overlay>
  );
}
