import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../../constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, layout } from './Layout';
import { useIsRowStacked } from './RowContent';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactNode {
  // Large text needs the room, or the action would be out of view.
  const isCompact = useIsRowStacked();
  return (
    <Column gap="md" style={[layout.centered, styles.container, !isCompact && styles.padded]}>
      <IconTile icon={icon} color={color} size={isCompact ? 48 : 96} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSubdued" isCentered style={!isCompact && styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  padded: { paddingVertical: SPACING.xl },
  message: { paddingHorizontal: SPACING.xl },
  action: { minWidth: 180, maxWidth: '100%', paddingTop: SPACING.sm },
});
