import { useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { FONTS } from '../../constants/theme';
import { setAnswerPart } from '../../domain/question/answerInput';
import { findRepeatedDigit } from '../../domain/question/feedback';
import { useTranslation } from '../../hooks/useTranslation';
import type { Answer } from '../../schemas/progress';
import { Column, layout, Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { InputHint } from './InputHint';
import { useQuestion } from './useQuestion';
import { AnswerContext } from './widgetProps';

/** The inputs of a NUMBERS question, below its statements. */
export function DigitBoxes({
  onAnswerChange,
}: {
  onAnswerChange(answer: Answer): void;
}): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion();
  const answer = useContext(AnswerContext);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [isRejected, setIsRejected] = useState(false);
  const repeatedDigit = findRepeatedDigit(answer);

  function enterDigit(index: number, text: string): void {
    // Typing into a filled box replaces its digit, on whichever side the cursor is.
    const digit = text.length > 1 ? text.replace(answer[index] ?? '', '').trim() : text;
    const isValid = digit === '' || question.options.some((option) => option.key === digit);
    setIsRejected(!isValid);
    if (!isValid) return;
    onAnswerChange(setAnswerPart(answer, index, digit));
    if (digit === '') return;
    const nextInput = inputs.current[index + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  return (
    <Column gap="sm" style={layout.centered}>
      <Row isWrapping style={layout.centered}>
        {Array.from({ length: Math.max(question.correct.length, answer.length) }, (_, index) => (
          <TextBox
            key={index}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={t('question.digit', { number: index + 1 })}
            value={answer[index] ?? ''}
            tone={answer[index] ? 'primary' : 'neutral'}
            inputMode="numeric"
            onChangeText={(text) => enterDigit(index, text)}
            onBlur={() => setIsRejected(false)}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.box}
          />
        ))}
      </Row>
      {isRejected && (
        <InputHint text={t('question.invalidDigit', { max: question.options.length })} />
      )}
      {repeatedDigit !== undefined && (
        <InputHint text={t('question.repeatedDigit', { digit: repeatedDigit })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 50,
    minHeight: 58,
    paddingHorizontal: 0,
    fontFamily: FONTS.extraBold,
    fontSize: 22,
    textAlign: 'center',
  },
});
