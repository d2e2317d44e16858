import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { ColorSchemeContext, useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useSurfaceStyle } from './Card';

export interface TextBoxProps extends TextInputProps {
  /** What the screen reader says. */
  label: string;
  tone?: 'neutral' | 'primary' | 'warning' | 'error';
  ref?: Ref<TextInput>;
}

/**
 * A themed input. With `multiline` it takes prose: it uses autocorrection and grows with its text,
 * and the screen does the scrolling.
 */
export function TextBox({
  label,
  tone = 'neutral',
  multiline = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      scrollEnabled={!multiline}
      autoCorrect={multiline}
      autoComplete="off"
      autoCapitalize={multiline ? 'sentences' : 'none'}
      spellCheck={multiline}
      enterKeyHint={multiline ? 'enter' : 'done'}
      // The button above iOS's number pad, which React Native otherwise labels in English.
      inputAccessoryViewButtonLabel={t('input.done')}
      maxFontSizeMultiplier={2}
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.primaryText}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        useSurfaceStyle(tone),
        styles.input,
        multiline && styles.multiline,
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
  multiline: {
    minHeight: 96,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    textAlignVertical: 'top',
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
});
