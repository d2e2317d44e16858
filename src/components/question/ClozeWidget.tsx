import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { parseClozeLines } from '../../domain/cloze';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ClozeGap } from './ClozeGap';
import type { WidgetProps } from './widgetProps';

/** One view per word, so that lines wrap around the gaps. The screen reader gets one sentence. */
function Words({ text }: { text: string }): ReactNode {
  return text.split(' ').map((word, index) => (
    <Text
      key={index}
      variant="cloze"
      {...(index === 0 ? { 'aria-label': text } : { 'aria-hidden': true })}
    >
      {word}
    </Text>
  ));
}

function Affix({ text }: { text: string }): ReactNode {
  return (
    text !== '' && (
      <Text variant="cloze" style={styles.affix}>
        {text}
      </Text>
    )
  );
}

export function ClozeWidget(props: WidgetProps): ReactNode {
  return (
    <Card>
      {parseClozeLines(props.question).map((segments, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {segments.map((segment, index) =>
            segment.kind === 'text' ? (
              <Words key={index} text={segment.text} />
            ) : (
              <View key={index} style={styles.gapWithAffixes}>
                <Affix text={segment.prefix} />
                <ClozeGap {...props} gapIndex={segment.gapIndex} />
                <Affix text={segment.suffix} />
              </View>
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  gapWithAffixes: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs / 2,
  },
  affix: { flexShrink: 0 },
});
