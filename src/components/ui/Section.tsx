import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textHint">
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.sm } });
