import { useContext, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { getVisibleOrder } from '../../domain/question/answerInput';
import { useTranslation } from '../../hooks/useTranslation';
import { moveItem } from '../../utils/moveItem';
import { layout } from '../ui/Layout';
import { DRAG_HANDLE_WIDTH, OrderItem } from './OrderItem';
import { useHandleDrag } from './useHandleDrag';
import { useQuestion } from './useQuestion';
import { AnswerChangeContext, AnswerContext, type TaskProps } from './widgetProps';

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

interface OrderRow {
  key: string;
  revision: number;
}

/** The drag list must be the screen's scroller, so it also renders `header` and `footer`. */
export function OrderWidget({ header, footer, onScrollOffsetChange }: TaskProps): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion();
  const onAnswerChange = useContext(AnswerChangeContext);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [revision, setRevision] = useState(0);
  const heightsByKey = useRef(new Map<string, number>());
  const keys = getVisibleOrder(question, useContext(AnswerContext));

  // The list clears its drag state only when the keys in `data` change, and a row holds its last
  // translation until it is laid out again. So every drag ends with new keys, even without a move.
  function resetRows(): void {
    setRevision((previousRevision) => previousRevision + 1);
  }

  const { listRef, viewportRef, setListState, pressHandle, releaseHandle, stopTracking } =
    useHandleDrag<OrderRow>(resetRows);

  function getRowHeights(): number[] {
    return keys.map((key) => heightsByKey.current.get(key) ?? 0);
  }

  function moveWithoutDrag(fromIndex: number, toIndex: number): void {
    onAnswerChange?.(moveItem(keys, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(t('question.position', { number: toIndex + 1 }));
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.container}>
      <DraggableFlatList
        {...SCROLL_GESTURE_PROPS}
        ref={listRef}
        data={keys.map((key) => ({ key, revision }))}
        keyExtractor={(row) => `${row.revision}:${row.key}`}
        renderItem={({ item: { key }, drag, isActive }) => (
          <OrderItem
            text={question.options.find((option) => option.key === key)?.text ?? key}
            index={keys.indexOf(key)}
            itemCount={keys.length}
            isDragged={isActive}
            isSelected={key === selectedKey}
            onPress={() => setSelectedKey(key === selectedKey ? null : key)}
            onHandlePress={(pageY) =>
              pressHandle({ pageY, rowHeights: getRowHeights(), startDrag: drag })
            }
            onHeightChange={(height) => heightsByKey.current.set(key, height)}
            onHandleRelease={releaseHandle}
            onMove={(toIndex) => moveWithoutDrag(keys.indexOf(key), toIndex)}
          />
        )}
        onDragEnd={({ data, from, to }) => {
          stopTracking();
          resetRows();
          if (from !== to) onAnswerChange?.(data.map(({ key }) => key));
        }}
        onAnimValInit={setListState}
        onScrollOffsetChange={onScrollOffsetChange}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View>{footer}</View>}
        // Above the scroll threshold, so that a swipe beside the handles still scrolls.
        activationDistance={20}
        dragHitSlop={DRAG_AREA}
        autoscrollThreshold={-1}
        dragItemOverflow
        animationConfig={DROP_SPRING}
        containerStyle={layout.flexible}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
