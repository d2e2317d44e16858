import type { ComponentProps, ReactNode } from 'react';

import { splitSegments } from '../../domain/course/richText';
import { useColors } from '../../hooks/useTheme';
import type { RichText } from '../../schemas/richText';
import { Text } from '../ui/Text';

const MATCH_VARIANTS = {
  body: 'bodyStrong',
  bodyStrong: 'bodyStrong',
  small: 'smallStrong',
} as const;

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  richText: RichText;
  prefix?: string;
  variant: keyof typeof MATCH_VARIANTS;
}

export function HighlightedText({ richText, prefix, ...props }: HighlightedTextProps): ReactNode {
  const backgroundColor = useColors().primaryBackground;
  return (
    <Text accessibilityLanguage="de" {...props}>
      {prefix}
      {splitSegments(richText).map(({ text, mark }) =>
        mark ? (
          <Text
            key={mark.start}
            testID="search-match"
            variant={MATCH_VARIANTS[props.variant]}
            color="primaryText"
            style={{ backgroundColor }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
