import { useWindowSize } from './useWindowSize';

export const MAX_FONT_SCALE = 2;

/** Returns the scale of body text: the system's font scale, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowSize().fontScale);
}

/** Returns the window width that would fit as much text at the normal font size. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowSize();
  return width / Math.min(MAX_FONT_SCALE, fontScale);
}
