import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../ui/Button';
import { useSurfaceStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { layout } from '../ui/Layout';
import { RowContent } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const DRAG_HANDLE_WIDTH = 56;
const ROW_GAP = SPACING.sm;

interface OrderItemProps {
  text: string;
  index: number;
  itemCount: number;
  isDragged: boolean;
  /** A selected item shows the buttons that move it without dragging. */
  isSelected: boolean;
  onPress(): void;
  onHandlePress(pageY: number): void;
  /** The touch has ended, was cancelled, or has become the list's pan gesture. */
  onHandleRelease(): void;
  onMove(toIndex: number): void;
  onHeightChange(height: number): void;
}

export function OrderItem(props: OrderItemProps): ReactNode {
  const { text, index, itemCount, isDragged, isSelected, onMove } = props;
  const { t } = useTranslation();
  const surface = useSurfaceStyle(isDragged || isSelected ? 'primary' : 'neutral');
  return (
    <View
      onLayout={({ nativeEvent }) => props.onHeightChange(nativeEvent.layout.height + ROW_GAP)}
      style={[surface, styles.card]}
    >
      <View style={styles.row}>
        <Touchable
          label={`${index + 1}. ${text}`}
          aria-expanded={isSelected}
          onPress={props.onPress}
          style={styles.body}
        >
          <RowContent leading={<IconTile text={String(index + 1)} size={36} />}>
            <Text>{text}</Text>
          </RowContent>
        </Touchable>
        <View
          aria-hidden
          testID={`drag-handle-${index}`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => props.onHandlePress(nativeEvent.pageY)}
          onResponderTerminationRequest={() => false}
          onResponderRelease={props.onHandleRelease}
          onResponderTerminate={props.onHandleRelease}
          style={[layout.centered, handleStyle]}
        >
          <Icon name="reorder-two" color="textHint" size={24} />
        </View>
      </View>
      {isSelected && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="arrow-up"
              label={t('question.moveUp')}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <Button
              variant="secondary"
              icon="arrow-down"
              label={t('question.moveDown')}
              isDisabled={index === itemCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

/** `touchAction` keeps the browser preview from scrolling during a drag; phones ignore it. */
const handleStyle: ViewStyle & { touchAction: 'none' } = {
  width: DRAG_HANDLE_WIDTH,
  touchAction: 'none',
};

const styles = StyleSheet.create({
  card: { marginBottom: ROW_GAP, borderRadius: RADIUS.option },
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  actions: { padding: SPACING.md, paddingTop: 0 },
});
