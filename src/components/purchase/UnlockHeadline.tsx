import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column, layout } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function UnlockHeadline({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="sm" style={[layout.centered, styles.headline]}>
      <Logo size={68} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSubdued" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { paddingVertical: SPACING.sm } });
