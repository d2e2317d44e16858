import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { splitSegments, type TextSegment } from '../../domain/course/richText';
import type { RichText } from '../../schemas/richText';
import { Text } from '../ui/Text';
import { TermSheet } from './TermSheet';

const EMPHASIS_VARIANTS = {
  prose: 'proseStrong',
  body: 'bodyStrong',
  bodyStrong: 'bodyStrong',
  small: 'smallStrong',
} as const;

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  richText: RichText;
  variant?: keyof typeof EMPHASIS_VARIANTS;
}

/** German text with emphasis and glossary links. A link opens its term in a sheet. */
export function LinkedText({ richText, variant = 'body', ...props }: LinkedTextProps): ReactNode {
  const [openLink, setOpenLink] = useState<{ termId: string; linkText: string } | null>(null);

  function renderSegment({ text, mark }: TextSegment): ReactNode {
    if (!mark) return text;
    const { start, termId } = mark;
    if (termId === undefined) {
      return (
        <Text key={start} variant={EMPHASIS_VARIANTS[variant]}>
          {text}
        </Text>
      );
    }
    return (
      <Text
        key={start}
        role="link"
        variant={variant}
        color="primaryText"
        onPress={() => setOpenLink({ termId, linkText: text })}
        style={styles.link}
      >
        {text}
      </Text>
    );
  }

  return (
    <>
      <Text accessibilityLanguage="de" variant={variant} {...props}>
        {splitSegments(richText).map(renderSegment)}
      </Text>
      {openLink && <TermSheet {...openLink} onClose={() => setOpenLink(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
