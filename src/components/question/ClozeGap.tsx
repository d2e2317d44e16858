import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { setAnswerPart } from '../../domain/question/answerInput';
import { getGapContext } from '../../domain/question/cloze';
import { getExpectedNumber, hasInvalidNumber } from '../../domain/question/numberGap';
import { isGapCorrect } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import { useSurfaceStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { Touchable } from '../ui/Touchable';
import { ChoiceOption } from './ChoiceOption';
import type { WidgetProps } from './widgetProps';

const MAX_GAP_LENGTH = 60;

interface DropdownGapProps {
  label: string;
  value: string;
  choices: string[];
  /** Repeated in the sheet, which covers the text. */
  context: string;
  onChange(value: string): void;
}

function DropdownGap({ label, value, choices, context, onChange }: DropdownGapProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = value || t('question.choose');
  return (
    <>
      <Touchable
        label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[useSurfaceStyle('primary'), styles.gap, !value && styles.emptyDropdown]}
      >
        <Text variant="proseStrong" color={value ? 'text' : 'primaryText'}>
          {text}
        </Text>
        <Icon name="chevron-down" color="primaryText" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Text color="textSubdued">{context}</Text>
          <Column gap="sm">
            {choices.map((choice) => (
              <ChoiceOption
                key={choice}
                option={{ key: choice, text: choice, rationale: null }}
                shape="radio"
                isChosen={choice === value}
                onSelect={() => {
                  onChange(choice);
                  setIsOpen(false);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const REVEALED_GAP_VARIANTS = {
  correctGap: { tone: 'success', icon: 'checkmark-circle' },
  wrongGap: { tone: 'error', icon: 'close-circle' },
  gapSolution: { tone: 'success', icon: 'arrow-forward' },
} as const;

export function RevealedGap({
  kind,
  text,
}: {
  kind: keyof typeof REVEALED_GAP_VARIANTS;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = REVEALED_GAP_VARIANTS[kind];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`question.${kind}`, { text })}
      style={[
        useSurfaceStyle(tone),
        styles.gap,
        styles.revealed,
        kind === 'gapSolution' && styles.dashed,
      ]}
    >
      <Icon name={icon} color={tone} size={16} />
      <Text variant="bodyStrong">{text}</Text>
    </View>
  );
}

export function ClozeGap({
  question,
  answer,
  onAnswerChange,
  gapIndex,
}: WidgetProps & { gapIndex: number }): ReactNode {
  const { t } = useTranslation();
  const value = answer[gapIndex] ?? '';

  if (!onAnswerChange) {
    const solution = question.correct[gapIndex] ?? '';
    if (isGapCorrect(question, answer, gapIndex))
      return <RevealedGap kind="correctGap" text={solution} />;
    return <RevealedGap kind="wrongGap" text={value.trim() || t('question.emptyGap')} />;
  }

  const label = t('question.gap', { number: gapIndex + 1 });
  const changeValue = (text: string): void => onAnswerChange(setAnswerPart(answer, gapIndex, text));
  const gap = question.gaps[gapIndex];
  if (gap?.choices) {
    return (
      <DropdownGap
        label={label}
        value={value}
        choices={gap.choices}
        context={getGapContext(question, gap.id)}
        onChange={changeValue}
      />
    );
  }

  const isNumber = getExpectedNumber(question, gapIndex) !== null;
  const filledTone = hasInvalidNumber(question, answer, gapIndex) ? 'warning' : 'primary';
  return (
    <TextBox
      label={label}
      value={value}
      tone={value ? filledTone : 'neutral'}
      placeholder={t(isNumber ? 'question.numberPlaceholder' : 'question.termPlaceholder')}
      inputMode={isNumber ? 'numeric' : 'text'}
      maxLength={MAX_GAP_LENGTH}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      onChangeText={changeValue}
      style={isNumber ? styles.numberInput : styles.termInput}
    />
  );
}

const styles = StyleSheet.create({
  gap: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.option,
  },
  emptyDropdown: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  revealed: { minHeight: 32, paddingHorizontal: SPACING.sm },
  dashed: { borderStyle: 'dashed' },
  numberInput: { width: 80, paddingHorizontal: SPACING.xs, textAlign: 'center' },
  termInput: { flexShrink: 1, width: 220, minWidth: 0 },
});
