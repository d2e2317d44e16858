import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';

import { calculatePhaseTimes } from '../../../domain/practicalExam/rehearsal';
import { useBackOverride } from '../../../hooks/useAppNavigation';
import { useEffectiveWidth } from '../../../hooks/useFontScale';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Phase } from '../../../schemas/practicalExam';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { Button, ButtonRow } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollArea } from '../../ui/ScrollArea';
import { CurrentPhaseCard } from './CurrentPhaseCard';
import { PhaseTimeList } from './PhaseTimeList';
import { RehearsalClock } from './RehearsalClock';
import { useStopwatch } from './useStopwatch';

/** Below this effective width, two labelled buttons would take two rows. */
const MIN_WIDTH_FOR_PAUSE_LABEL = 320;

interface RunningRehearsalProps {
  phases: Phase[];
  onFinish(phaseTimes: PhaseTime[]): void;
  onDiscard(): void;
}

export function RunningRehearsal({
  phases,
  onFinish,
  onDiscard,
}: RunningRehearsalProps): ReactNode {
  const { t } = useTranslation();
  const { elapsedSec, isPaused, pauseTimer, resumeTimer } = useStopwatch();
  const [endOffsetsSec, setEndOffsetsSec] = useState<number[]>([]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isNarrow = useEffectiveWidth() < MIN_WIDTH_FOR_PAUSE_LABEL;
  const phaseIndex = endOffsetsSec.length;
  const phase = phases[phaseIndex];
  const phaseTimes = calculatePhaseTimes(phases, [...endOffsetsSec, elapsedSec]);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackOverride(true, () => setIsConfirmingDiscard(true));

  function startNextPhase(): void {
    setEndOffsetsSec([...endOffsetsSec, elapsedSec]);
    resumeTimer();
  }

  function discardRun(): void {
    setIsConfirmingDiscard(false);
    onDiscard();
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t(isPaused ? 'rehearsal.resume' : 'rehearsal.pause')}
        icon={isPaused ? 'play' : 'pause'}
        isIconOnly={isNarrow}
        variant="secondary"
        onPress={isPaused ? resumeTimer : pauseTimer}
      />
      {phaseIndex < phases.length - 1 ? (
        <Button label={t('rehearsal.nextPhase')} onPress={startNextPhase} />
      ) : (
        <Button label={t('rehearsal.finish')} onPress={() => onFinish(phaseTimes)} />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={<ScreenHeader kind="close" title={t('rehearsal.title')} />} footer={footer}>
      <ScrollArea>
        <RehearsalClock phases={phaseTimes} currentIndex={phaseIndex} isPaused={isPaused} />
        {phase && (
          <CurrentPhaseCard
            phase={phase}
            phaseIndex={phaseIndex}
            elapsedSec={elapsedSec - (endOffsetsSec.at(-1) ?? 0)}
          />
        )}
        {phases.length > 1 && <PhaseTimeList phases={phaseTimes} currentIndex={phaseIndex} />}
      </ScrollArea>
      {isConfirmingDiscard && (
        <Dialog
          {...t('rehearsal.discard', { returnObjects: true })}
          isDestructive
          onConfirm={discardRun}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
