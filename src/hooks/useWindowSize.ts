import { createContext, useContext } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

export const WindowSizeContext = createContext(Dimensions.get('window'));

/** Unlike `useWindowDimensions`, it adds no state and no subscription to each row and option. */
export function useWindowSize(): ScaledSize {
  return useContext(WindowSizeContext);
}
