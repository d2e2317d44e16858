import { clamp } from 'es-toolkit/math/clamp';
import { sum } from 'es-toolkit/math/sum';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State, type FlatList } from 'react-native-gesture-handler';

type ListState = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

/** The list scrolls while the finger is this close to its top or bottom edge. */
const SCROLL_ZONE_HEIGHT = 64;
const MAX_SCROLL_PER_FRAME = 10;

interface HandleTouch {
  pageY: number;
  /** Of all rows, in display order. */
  rowHeights: number[];
  startDrag(): void;
}

interface HandleDrag<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** For a view with the list's bounds. */
  viewportRef: RefObject<View | null>;
  setListState(listState: ListState): void;
  pressHandle(touch: HandleTouch): void;
  releaseHandle(): void;
  stopTracking(): void;
}

/** Returns this frame's scroll distance for a touch that began `startY` below the list's top. */
function getScrollStep(list: ListState, startY: number): number {
  const translation = list.touchTranslate.get();
  if (translation < 0 && list.spacerIndexAnim.get() === 0) return 0;
  const touchY = startY + translation;
  const edgeDistance = translation < 0 ? touchY : list.containerSize.get() - touchY;
  const speedRatio = clamp(1 - edgeDistance / SCROLL_ZONE_HEIGHT, 0, 1);
  return Math.sign(translation) * speedRatio * MAX_SCROLL_PER_FRAME;
}

/** Targets the first or last index while the dragged row is beyond all other rows. */
function clampDropIndex(list: ListState, rowHeights: number[]): void {
  const index = list.activeIndexAnim.get();
  const translation = list.hoverAnim.value;
  if (-translation > sum(rowHeights.slice(0, index))) list.spacerIndexAnim.set(0);
  if (translation > sum(rowHeights.slice(index + 1)))
    list.spacerIndexAnim.set(rowHeights.length - 1);
}

/**
 * Tracks a touch on a drag handle frame by frame, because react-native-draggable-flatlist 4.0.3
 * - resets and measures its rows asynchronously after a drop, which discards a drag begun before;
 * - never ends a drag whose touch is cancelled before its pan activates (`onCancel` reports that);
 * - updates the drop index only while two rows overlap, which a fast drag past an end skips;
 * - scrolls by the row's position, so that merely holding a row near an edge moves it.
 */
export function useHandleDrag<Item>(onCancel: () => void): HandleDrag<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const viewportRef = useRef<View>(null);
  const listStateRef = useRef<ListState>(null);
  const isHandlePressed = useRef(false);
  const startY = useRef(0);
  const frameId = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  function scrollNearEdge(list: ListState): void {
    const step = getScrollStep(list, startY.current);
    const maxOffset = list.scrollViewSize.get() - list.containerSize.get();
    if (step === 0 || maxOffset <= 0) return;
    const offset = clamp(list.scrollOffset.get() + step, 0, maxOffset);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function trackTouch(list: ListState, touch: HandleTouch): void {
    const isDropping = list.disabled.get();
    if (isDropping) return;
    // An activated pan takes the touch from the handle.
    const isPanning = list.panGestureState.get() === State.ACTIVE;
    if (!isPanning && !isHandlePressed.current) return onCancel();
    const hasDraggedRow = list.activeCellSize.get() > 0;
    if (!hasDraggedRow) {
      touch.startDrag();
    } else if (isPanning) {
      clampDropIndex(list, touch.rowHeights);
      scrollNearEdge(list);
    }
    frameId.current = requestAnimationFrame(() => trackTouch(list, touch));
  }

  function stopTracking(): void {
    cancelAnimationFrame(frameId.current);
  }

  return {
    listRef,
    viewportRef,
    stopTracking,
    setListState(listState) {
      listStateRef.current = listState;
    },
    pressHandle(touch) {
      const list = listStateRef.current;
      if (!list) return;
      stopTracking();
      isHandlePressed.current = true;
      viewportRef.current?.measure((_x, _y, _width, _height, _pageX, listTop) => {
        startY.current = touch.pageY - listTop;
      });
      // The list keeps the translation of a pan that dragged no row.
      list.touchTranslate.set(0);
      trackTouch(list, touch);
    },
    releaseHandle() {
      isHandlePressed.current = false;
    },
  };
}
