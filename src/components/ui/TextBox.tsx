import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { ColorSchemeContext, useColors } from '../../hooks/useTheme';
import { useSurfaceStyle } from './Card';

export interface TextBoxProps extends TextInputProps {
  /** What the screen reader says. */
  label: string;
  tone?: 'neutral' | 'primary' | 'error';
  ref?: Ref<TextInput>;
}

/** A themed single-line input with autocorrection and suggestions off. */
export function TextBox({
  label,
  tone = 'neutral',
  style,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="none"
      spellCheck={false}
      // Also gives iOS's number pad a Done button.
      enterKeyHint="done"
      maxFontSizeMultiplier={2}
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.primaryText}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        useSurfaceStyle(tone),
        styles.input,
        { color: colors.text, outlineColor: colors.primaryText },
        tone === 'neutral' && {
          borderColor: isFocused ? colors.primaryText : colors.controlBorder,
        },
        isFocused && styles.focused,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.option,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
});
