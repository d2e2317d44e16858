import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isChecked: boolean;
  verdict?: 'success' | 'error';
  /** Shown in place of the check mark. */
  digit?: string;
}

export function SelectionMark({ shape, isChecked, verdict, digit }: SelectionMarkProps): ReactNode {
  const colors = useColors();
  const borderColor = colors[verdict ?? (isChecked ? 'primary' : 'controlBorder')];
  const checkedColor = verdict ? 'surface' : 'onPrimary';
  return (
    <View
      style={[
        layout.centered,
        styles.mark,
        styles[shape],
        { borderColor },
        isChecked && { backgroundColor: borderColor },
      ]}
    >
      {digit ? (
        <Text variant="caption" color={isChecked ? checkedColor : 'text'} allowFontScaling={false}>
          {digit}
        </Text>
      ) : (
        isChecked && (
          <Icon
            name={verdict === 'error' ? 'close' : 'checkmark-sharp'}
            color={checkedColor}
            size={16}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderWidth: 1.5 },
  checkbox: { borderRadius: RADIUS.mark },
  radio: { borderRadius: RADIUS.full },
});
