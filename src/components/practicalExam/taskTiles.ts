import type { ColorName } from '../../constants/theme';
import type { PracticalExamTask } from '../../domain/practicalExam/practicalExamTasks';
import type { IconName } from '../ui/Icon';

export const TASK_TILES: Record<PracticalExamTask['kind'], { icon: IconName; color: ColorName }> = {
  lesson: { icon: 'book-outline', color: 'HF1' },
  concept: { icon: 'document-text-outline', color: 'HF3' },
  rehearsal: { icon: 'stopwatch-outline', color: 'HF2' },
  conversation: { icon: 'chatbubbles-outline', color: 'HF4' },
};
