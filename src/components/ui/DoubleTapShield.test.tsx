import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { DOUBLE_TAP_INTERVAL_MS, DoubleTapShield } from './DoubleTapShield';
import { Text } from './Text';
import { Touchable } from './Touchable';

const onPress = jest.fn();
const onRender = jest.fn();

function tapControl(label, pageY = 100) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 100, pageY } });
}

function advanceInterval() {
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
}

beforeEach(() => {
  render(
    <>
      <Profiler id="controls" onRender={onRender}>
        <Touchable label="first" onPress={onPress} />
        <Touchable label="second" onPress={onPress} />
        <Touchable label="stepper" isRepeatable onPress={onPress} />
        <Text aria-label="link" onPress={onPress} />
      </Profiler>
      <DoubleTapShield />
    </>,
  );
  advanceInterval();
});

test.each(['first', 'second', 'link'])('a second tap nearby does not press "%s"', (label) => {
  tapControl('first');
  tapControl(label, 110);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a quick tap on an adjacent control counts', () => {
  tapControl('first');
  tapControl('second', 144);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a quick tap on the first pixel beside the shield counts', () => {
  tapControl('first');
  tapControl('second', 128);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap after the interval counts', () => {
  tapControl('first');
  advanceInterval();
  tapControl('first');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('every tap on a repeatable control counts', () => {
  tapControl('stepper');
  tapControl('stepper');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('the shield re-renders no control', () => {
  onRender.mockClear();
  tapControl('first');
  advanceInterval();
  expect(onRender).not.toHaveBeenCalled();
});
