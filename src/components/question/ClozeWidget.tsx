import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { parseClozeLines } from '../../domain/question/cloze';
import { hasInvalidNumber } from '../../domain/question/numberGap';
import { isGapCorrect } from '../../domain/question/scoring';
import { useFontScale } from '../../hooks/useFontScale';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ClozeGap, RevealedGap } from './ClozeGap';
import { InputHint } from './InputHint';
import { useWidgetProps, type MistakeRefProps, type SolutionWidgetProps } from './widgetProps';

const WORD_SPACING = 5;

/** One view per word, so that lines wrap around the gaps. The screen reader gets one sentence. */
const Words = memo(function Words({ text }: { text: string }): ReactNode {
  return text.split(' ').map((word, index) => (
    <Text
      key={index}
      variant="cloze"
      {...(index === 0 ? { 'aria-label': text } : { 'aria-hidden': true })}
    >
      {word}
    </Text>
  ));
});

function Affix({ text }: { text: string }): ReactNode {
  return (
    text !== '' && (
      <Text variant="cloze" style={styles.affix}>
        {text}
      </Text>
    )
  );
}

interface GapWithAffixesProps extends SolutionWidgetProps {
  segment: { gapIndex: number; prefix: string; suffix: string };
}

/**
 * A wrong answer and its solution are separate items of the line. In a nested wrapping row,
 * Yoga's floating-point error would stack them although they fit.
 */
function GapWithAffixes({ segment, firstMistake, ...props }: GapWithAffixesProps): ReactNode {
  const { gapIndex, prefix, suffix } = segment;
  const { question, answer, onAnswerChange } = props;
  const isSolutionShown = !onAnswerChange && !isGapCorrect(question, answer, gapIndex);
  return (
    <>
      <View
        ref={gapIndex === firstMistake?.index ? firstMistake.ref : undefined}
        style={styles.gapWithAffixes}
      >
        <Affix text={prefix} />
        <ClozeGap {...props} gapIndex={gapIndex} />
        {!isSolutionShown && <Affix text={suffix} />}
      </View>
      {isSolutionShown && (
        <View style={styles.gapWithAffixes}>
          <RevealedGap kind="gapSolution" text={question.correct[gapIndex] ?? ''} />
          <Affix text={suffix} />
        </View>
      )}
    </>
  );
}

export function ClozeWidget({ mistakeRef }: MistakeRefProps): ReactNode {
  const { t } = useTranslation();
  const props = useWidgetProps(mistakeRef);
  const { question, answer, onAnswerChange } = props;
  const columnGap = WORD_SPACING * useFontScale();
  return (
    <Card>
      {parseClozeLines(question).map((segments, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { columnGap }]}>
          {segments.map((segment, index) =>
            segment.kind === 'text' ? (
              <Words key={index} text={segment.text} />
            ) : (
              <GapWithAffixes key={index} {...props} segment={segment} />
            ),
          )}
          {onAnswerChange &&
            segments.map(
              (segment, index) =>
                segment.kind === 'gap' &&
                hasInvalidNumber(question, answer, segment.gapIndex) && (
                  <View key={index} style={styles.hint}>
                    <InputHint
                      text={t('question.invalidNumber', { text: answer[segment.gapIndex]?.trim() })}
                    />
                  </View>
                ),
            )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  gapWithAffixes: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs / 2,
  },
  hint: { width: '100%', paddingTop: SPACING.xs },
  affix: { flexShrink: 0 },
});
