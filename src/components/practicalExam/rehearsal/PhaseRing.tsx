import type { ReactNode } from 'react';

import type { ColorName } from '../../../constants/theme';
import { getPhaseVerdict } from '../../../domain/practicalExam/rehearsal';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { SegmentedRing } from '../../ui/SegmentedRing';

interface PhaseRingProps {
  phases: PhaseTime[];
  currentIndex?: number;
  size: number;
  strokeWidth?: number;
  children: ReactNode;
}

/** One arc per phase, as long as its planned time and filled by its actual time. */
export function PhaseRing({ phases, currentIndex, ...props }: PhaseRingProps): ReactNode {
  function getColor(phase: PhaseTime, index: number): ColorName {
    const verdict = getPhaseVerdict(phase);
    if (index === currentIndex && verdict !== 'tooLong') return 'primaryText';
    return verdict === 'inTime' ? 'success' : 'warning';
  }

  const segments = phases.map((phase, index) => ({
    weight: phase.plannedSec,
    fraction: Math.min(1, phase.actualSec / phase.plannedSec),
    color: getColor(phase, index),
  }));
  return <SegmentedRing {...props} segments={segments} />;
}
