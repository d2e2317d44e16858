import { Children, Fragment, isValidElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Divider } from './Layout';

interface CardProps extends ViewProps {
  tone?: Tone;
  ref?: Ref<View>;
}

/** Returns the fill and border of a surface in `tone`. */
export function useSurfaceStyle(tone: Tone = 'neutral'): ViewStyle {
  const colors = useColors();
  const isNeutral = tone === 'neutral';
  return {
    borderWidth: 1,
    borderColor: isNeutral ? colors.border : colors[TONES[tone].foreground],
    backgroundColor: isNeutral ? colors.surface : colors[TONES[tone].background],
  };
}

export function Card({ tone, style, ...props }: CardProps): ReactNode {
  return <View {...props} style={[useSurfaceStyle(tone), styles.card, style]} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children, ...props }: CardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  list: { gap: 0, paddingVertical: 0 },
});
