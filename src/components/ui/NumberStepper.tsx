import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { TextBox } from './TextBox';

interface NumberStepperProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  step: number;
  /** Always receives a value within `range`. */
  onChange(value: number): void;
}

export function NumberStepper({
  label,
  value,
  range,
  step,
  onChange,
}: NumberStepperProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isOutOfRange = typedText !== null && Number(typedText) !== value;

  function changeValue(nextValue: number, text: string | null = null): void {
    setTypedText(text);
    onChange(clamp(nextValue, range.min, range.max));
  }

  function changeText(text: string): void {
    if (/^\d*$/.test(text.trim())) changeValue(Number(text), text.trim());
  }

  return (
    <Row isWrapping isSpread style={styles.row}>
      <Column style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="small" color={isOutOfRange ? 'warning' : 'textSubdued'}>
          {t(isOutOfRange ? 'stepper.outOfRange' : 'stepper.range', { ...range })}
        </Text>
      </Column>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={t('stepper.decrease', { label })}
          isRepeatable
          isDisabled={value <= range.min}
          onPress={() => changeValue(value - step)}
        />
        <TextBox
          label={label}
          value={typedText ?? String(value)}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          onChangeText={changeText}
          onBlur={() => setTypedText(null)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('stepper.increase', { label })}
          isRepeatable
          isDisabled={value >= range.max}
          onPress={() => changeValue(value + step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  labels: { maxWidth: '100%' },
  input: { width: 60, paddingHorizontal: 0, textAlign: 'center' },
});
