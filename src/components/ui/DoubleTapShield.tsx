import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

export const DOUBLE_TAP_INTERVAL_MS = 350;
/** A second tap is closer than this, which is less than the distance between two controls' centres. */
const DOUBLE_TAP_SLOP = 28;

interface Point {
  x: number;
  y: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

const lastTapStore = createStore<Point | null>(() => null);

/** Returns null for a press by a keyboard or a screen reader, which has no coordinates. */
function getTapPoint(event?: GestureResponderEvent): Point | null {
  if (!event?.nativeEvent.pageX) return null;
  return { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
}

function isSecondTap({ x, y }: Point): boolean {
  const lastTap = lastTapStore.getState();
  if (!lastTap) return false;
  return Math.max(Math.abs(x - lastTap.x), Math.abs(y - lastTap.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Wraps `onPress` so that a tap shows the shield. It also drops a second tap that the UI thread
 * dispatched before the shield was mounted.
 */
export function ignoreSecondTap(onPress: PressHandler): PressHandler {
  return (event) => {
    const point = getTapPoint(event);
    if (point && isSecondTap(point)) return;
    lastTapStore.setState(point, true);
    onPress(event);
  };
}

/**
 * An invisible square over the last tap, which keeps a second tap from whatever the first one
 * revealed, native inputs included. It is the last child of each window: the app and `Overlay`.
 */
export function DoubleTapShield(): ReactNode {
  const lastTap = useStore(lastTapStore);

  // The interval starts after the commit, so that a slow render does not use it up.
  useEffect(() => {
    if (!lastTap) return;
    const timeoutId = setTimeout(() => lastTapStore.setState(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [lastTap]);

  return (
    lastTap && (
      <View collapsable={false} style={[styles.shield, { left: lastTap.x, top: lastTap.y }]} />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
