import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useTranslation } from '../../../hooks/useTranslation';
import type { conceptTexts } from '../../../i18n/de/concept';
import { CONCEPT_LIMITS } from '../../../schemas/practicalExam';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ShortenSheet } from './ShortenSheet';

type FieldName = keyof typeof conceptTexts.concept.placeholders;

/** A longer paste is a whole document, and would make the input slow. */
const MAX_SHORTENABLE_LENGTH = 5000;

interface ConceptFieldProps extends Pick<TextInputProps, 'autoCapitalize'> {
  name: FieldName;
  value: string;
  lengthLimit?: number;
  /** Starts with the height of one line, and the return key closes the keyboard. */
  isShort?: boolean;
  /** Never receives a text above `lengthLimit`. */
  onChange(text: string): void;
}

function LengthCounter({
  length,
  lengthLimit,
}: {
  length: number;
  lengthLimit: number;
}): ReactNode {
  return (
    <Text
      aria-hidden
      variant="small"
      color={length < lengthLimit ? 'textHint' : 'warning'}
      isTabular
      style={styles.counter}
    >
      {length}/{lengthLimit}
    </Text>
  );
}

/**
 * A text of the Konzept. A native `maxLength` would cut a paste silently, so the field refuses an
 * edit past its limit, says so, and offers the refused text for shortening.
 */
export function ConceptField({
  name,
  value,
  lengthLimit = CONCEPT_LIMITS.textLength,
  isShort,
  autoCapitalize = 'sentences',
  onChange,
}: ConceptFieldProps): ReactNode {
  const { t } = useTranslation();
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const [isShortening, setIsShortening] = useState(false);
  const label = t(`concept.fields.${name}`);
  const isPasteRefused = refusedText !== null && refusedText.length > value.length + 1;

  function changeText(text: string): void {
    const isWithinLimit = text.length <= lengthLimit;
    setRefusedText(isWithinLimit ? null : text);
    if (isWithinLimit) onChange(text);
  }

  function finishShortening(text: string): void {
    setIsShortening(false);
    changeText(text);
  }

  function getError(): string | null {
    if (refusedText === null) return null;
    if (!isPasteRefused) return t('concept.length.reached', { lengthLimit });
    return t('concept.length.refused', { length: refusedText.length, lengthLimit });
  }

  return (
    <Column gap="sm">
      <FormField
        label={label}
        labelAccessory={<LengthCounter length={value.length} lengthLimit={lengthLimit} />}
        accessibilityHint={t('concept.length.limit', { lengthLimit })}
        placeholder={t(`concept.placeholders.${name}`)}
        value={value}
        error={getError()}
        multiline
        autoCapitalize={autoCapitalize}
        submitBehavior={isShort ? 'blurAndSubmit' : 'newline'}
        enterKeyHint={isShort ? 'done' : 'enter'}
        onChangeText={changeText}
        style={isShort && styles.shortInput}
      />
      {isPasteRefused && refusedText.length <= MAX_SHORTENABLE_LENGTH && (
        <Button
          label={t('concept.length.shorten')}
          icon="cut-outline"
          variant="secondary"
          onPress={() => setIsShortening(true)}
        />
      )}
      {isShortening && refusedText !== null && (
        <ShortenSheet
          label={label}
          initialText={refusedText}
          lengthLimit={lengthLimit}
          onClose={finishShortening}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  shortInput: { minHeight: MIN_TOUCH_SIZE },
});
