import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** Returns the scale of body text: the system's font scale, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
}

/** Returns the window width that would fit as much text at the normal font size. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(MAX_FONT_SCALE, fontScale);
}
