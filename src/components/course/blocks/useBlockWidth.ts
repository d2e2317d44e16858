import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useWindowSize } from '../../../hooks/useWindowSize';

const CARD_BORDER_WIDTH = 1;

/** Returns the width inside a card with `padding`. It is known before layout, so no diagram jumps. */
export function useBlockWidth(padding: number): { width: number; fontScale: number } {
  const { width, fontScale } = useWindowSize();
  const inset = SPACING.lg + CARD_BORDER_WIDTH + padding;
  return { width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * inset, fontScale };
}
