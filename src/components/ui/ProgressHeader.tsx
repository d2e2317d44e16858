import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { BackButton } from './ScreenHeader';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface ProgressHeaderProps {
  title: string;
  /** From 0 to 1. Omitted for a single item. */
  fraction?: number;
  kind?: 'back' | 'close';
  /** Shown opposite the back or close button. */
  accessory?: ReactNode;
}

/** The header of a sequence of pages, cards or questions. */
export function ProgressHeader({
  title,
  fraction,
  kind = 'close',
  accessory,
}: ProgressHeaderProps): ReactNode {
  'use memo';
  return (
    <Row gap="md">
      <BackButton kind={kind} />
      <Column gap="xs" isFlexible>
        <Text
          variant="smallStrong"
          color="textSubdued"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {fraction !== undefined && <ProgressBar fraction={fraction} />}
      </Column>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ accessory: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' } });
