import type { Tone } from '../../constants/theme';
import { SIMULATION_GOAL } from '../../domain/progress/readiness';
import { isPassingScore } from '../../domain/question/scoring';

export function getScoreTone(score: number): Tone {
  if (score >= SIMULATION_GOAL) return 'success';
  return isPassingScore(score) ? 'warning' : 'error';
}
