import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { getVerdict, type ScoreRange } from '../../domain/forecast/forecast';
import { PASS_SCORE } from '../../domain/question/scoring';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { VERDICT_TONES } from './verdictTones';

/** Draws `range` on the scale from 0 to 100, with a line at the pass mark. */
export function RangeBar({ range }: { range: ScoreRange | null }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        {range && (
          <View
            style={[
              styles.track,
              {
                left: `${range.low}%`,
                width: `${range.high - range.low}%`,
                backgroundColor: colors[VERDICT_TONES[getVerdict(range)]],
              },
            ]}
          />
        )}
      </View>
      <View style={styles.passMark} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scale: { height: 22, marginTop: 2, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADIUS.full, backgroundColor: colors.border },
  passMark: {
    position: 'absolute',
    left: `${PASS_SCORE}%`,
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: colors.textSubdued,
  },
}));
