import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TYPOGRAPHY } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { layout } from './Layout';
import { COMPACT_FONT_SCALE, Text } from './Text';

const LINE_HEIGHT = TYPOGRAPHY.body.lineHeight;

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isChecked: boolean;
  verdict?: 'success' | 'error';
  /** Shown in place of the check mark. */
  digit?: string;
}

export function SelectionMark({ shape, isChecked, verdict, digit }: SelectionMarkProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const markScale = Math.min(fontScale, COMPACT_FONT_SCALE);
  const size = LINE_HEIGHT * markScale;
  // Centres the mark on the first line of its label.
  const marginVertical = (LINE_HEIGHT * fontScale - size) / 2;
  const borderColor = colors[verdict ?? (isChecked ? 'primary' : 'controlBorder')];
  const checkedColor = verdict ? 'surface' : 'onPrimary';
  return (
    <View
      style={[
        layout.centered,
        styles.mark,
        styles[shape],
        { width: size, height: size, marginVertical, borderColor },
        isChecked && { backgroundColor: borderColor },
      ]}
    >
      {digit ? (
        <Text
          variant="caption"
          color={isChecked ? checkedColor : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {digit}
        </Text>
      ) : (
        isChecked && (
          <Icon
            name={verdict === 'error' ? 'close' : 'checkmark-sharp'}
            color={checkedColor}
            size={16 * markScale}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 1.5 },
  checkbox: { borderRadius: RADIUS.mark },
  radio: { borderRadius: RADIUS.full },
});
