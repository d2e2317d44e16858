import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { getVisibleOrder } from '../../domain/question/answerInput';
import { moveItem } from '../../utils/moveItem';
import { DRAG_HANDLE_WIDTH, OrderItem } from './OrderItem';
import type { WidgetProps } from './widgetProps';

/** Settles a drop in about 100 ms. */
const DROP_SPRING = {
  damping: 30,
  mass: 0.2,
  stiffness: 1000,
  overshootClamping: true,
  energyThreshold: 1e-4,
};
/** The list scrolls natively without its gesture handler, which would cancel a fast drag. */
const SCROLL_GESTURE_PROPS = { enabled: false };
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH + SPACING.lg };

/** The drag list must be the screen's scroller, so it also renders the question's `header`. */
export function OrderWidget(props: Required<WidgetProps> & { header: ReactNode }): ReactNode {
  const { question, answer, onAnswerChange, header } = props;
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const keys = getVisibleOrder(question, answer);

  function moveWithoutDrag(fromIndex: number, toIndex: number): void {
    onAnswerChange(moveItem(keys, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(t('question.position', { number: toIndex + 1 }));
  }

  return (
    <DraggableFlatList
      {...SCROLL_GESTURE_PROPS}
      data={keys}
      // Remounting the rows after a drop avoids a flicker. A move by button keeps them, and the focus.
      keyExtractor={(key) => `${dropCount}:${key}`}
      renderItem={({ item: key, drag, isActive }) => (
        <OrderItem
          text={question.options.find((option) => option.key === key)?.text ?? key}
          index={keys.indexOf(key)}
          itemCount={keys.length}
          isDragged={isActive}
          isSelected={key === selectedKey}
          onPress={() => setSelectedKey(key === selectedKey ? null : key)}
          onDragStart={drag}
          onMove={(toIndex) => moveWithoutDrag(keys.indexOf(key), toIndex)}
        />
      )}
      onDragEnd={({ data, from, to }) => {
        if (from === to) return;
        setDropCount(dropCount + 1);
        onAnswerChange(data);
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      // Above the scroll threshold, so that a swipe beside the handles still scrolls.
      activationDistance={20}
      dragHitSlop={DRAG_AREA}
      autoscrollThreshold={-1}
      dragItemOverflow
      animationConfig={DROP_SPRING}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
