import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEffectiveWidth } from '../../hooks/useFontScale';
import { Column, Row } from './Layout';

/** Below this effective width, a word without hyphenation may not fit between two accessories. */
const MIN_INLINE_WIDTH = 220;

export function useIsRowStacked(): boolean {
  return useEffectiveWidth() < MIN_INLINE_WIDTH;
}

interface RowContentProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  /** Applies to the column of `children`. */
  style?: StyleProp<ViewStyle>;
}

/** Fills a row with `children` between two accessories, or below them if the text is large. */
export function RowContent({ leading, trailing, ...column }: RowContentProps): ReactNode {
  const isStacked = useIsRowStacked();
  if (isStacked && leading) {
    return (
      <Column gap="sm" isFlexible>
        <Row isSpread>
          {leading}
          {trailing}
        </Row>
        <Column {...column} />
      </Column>
    );
  }
  return (
    <>
      {leading}
      <Column {...column} isFlexible />
      {trailing}
    </>
  );
}
