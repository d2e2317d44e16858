import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<TouchableProps> {
  title: string;
  subtitle?: string;
  /** Shown with a lock after the subtitle. */
  lockLabel?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  lockLabel,
  leading,
  trailing,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const chevron = props.onPress && <Icon name="chevron-forward" color="textHint" size={18} />;
  const content = (
    <RowContent leading={leading} trailing={trailing === undefined ? chevron : trailing}>
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.details}>
        {subtitle !== undefined && (
          <Text variant="small" color="textSubdued">
            {subtitle}
          </Text>
        )}
        {lockLabel !== undefined && (
          <Row gap="xs" style={styles.lock}>
            <Icon name="lock-closed" color="textHint" size={12} />
            <Text variant="small" color="textHint">
              {lockLabel}
            </Text>
          </Row>
        )}
      </View>
      {children}
    </RowContent>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, lockLabel].filter(Boolean).join(', ')}
      {...props}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  lock: { maxWidth: '100%' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
