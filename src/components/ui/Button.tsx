import { createContext, useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const PALETTES: Record<ButtonVariant | 'disabled', { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'text', fill: 'surfaceRaised' },
  destructive: { text: 'error', fill: 'errorBackground' },
  plain: { text: 'primaryText' },
  disabled: { text: 'textHint', fill: 'surfaceRaised' },
};

/** Buttons grow only in a row. In a column, Yoga would stretch them to the available height. */
const IsInRowContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows only `icon`; the screen reader still says `label`. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  'use memo';
  const { label, onPress, variant = 'primary', icon, isIconOnly, isDisabled, isBusy } = props;
  const colors = useColors();
  const handlePress = useStableCallback(() => onPress());
  const isGrowing = useContext(IsInRowContext) && !isIconOnly;
  const { text, fill } = PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isGrowing && styles.buttonInRow,
        isGrowing && { flexGrow: variant === 'primary' ? 6 : 1 },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} size={18} />}
      {!isIconOnly && (
        <Text variant="button" color={text} isCentered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  buttonInRow: { paddingHorizontal: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
