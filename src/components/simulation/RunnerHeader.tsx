import type { ReactNode } from 'react';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/Layout';
import { ProgressFill, ProgressTrack } from '../ui/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { CountdownClock } from './CountdownClock';
import { useRunnerState } from './useRunnerState';

function TaskPosition(): string {
  const { t } = useTranslation();
  const { session, tasks } = useRunnerState();
  return t('runner.progress', { number: session.taskIndex + 1, totalCount: tasks.length });
}

function TaskProgressFill(): ReactNode {
  'use memo';
  const { session, tasks } = useRunnerState();
  return <ProgressFill fraction={(session.taskIndex + 1) / tasks.length} />;
}

function FlagButton(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const { session, task } = useRunnerState();
  const isFlagged = session.flagged.includes(task.id);
  return (
    <IconButton
      icon={isFlagged ? 'flag' : 'flag-outline'}
      color={isFlagged ? 'warning' : 'text'}
      label={t(isFlagged ? 'runner.unflag' : 'runner.flag')}
      onPress={() => simulation.toggleFlag(task.id)}
    />
  );
}

export function RunnerHeader({ onPause }: { onPause(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <IconButton icon="pause" label={t('runner.pause')} onPress={onPause} />
        <Column isFlexible style={layout.centered}>
          <CountdownClock />
          <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            <TaskPosition />
          </Text>
        </Column>
        <FlagButton />
      </Row>
      <ProgressTrack>
        <TaskProgressFill />
      </ProgressTrack>
    </>
  );
}
