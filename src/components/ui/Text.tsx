import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '../../constants/theme';
import type { Hyphenator } from '../../domain/content/hyphenation';
import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { useColors } from '../../hooks/useTheme';
import { ignoreSecondTap } from './DoubleTapShield';

/** The font scale limit for text that cannot scroll or grow, as in a header, footer or tile. */
export const COMPACT_FONT_SCALE = 1.3;

/** Large variants scale less than body text. So do buttons, which are often in a fixed footer. */
const FONT_SCALE_LIMITS: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  title: 1.4,
  heading: 1.4,
  metric: 1.7,
  button: 1.5,
};

export const HyphenatorContext = createContext<Hyphenator>((text) => text);

/** Unlike `Children.map`, it clones no elements. */
function hyphenateNode(node: ReactNode, hyphenateText: Hyphenator): ReactNode {
  if (typeof node === 'string') return hyphenateText(node);
  return Array.isArray(node) ? node.map((child) => hyphenateNode(child, hyphenateText)) : node;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  onPress,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const hyphenateText = useContext(HyphenatorContext);
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      {...props}
      onPress={onPress && ignoreSecondTap(onPress)}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {hyphenateNode(children, hyphenateText)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
