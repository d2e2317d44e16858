import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ItemList } from './ItemList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 80 } } };

function createList(items) {
  return <ItemList items={items} getKey={String} renderItem={(item) => <Text>{item}</Text>} />;
}

test.each([[['a', 'b']], [['b', 'c']], [['d']], [[]]])(
  'a layout event that arrives after the items shrink to %j is ignored',
  (remainingItems) => {
    render(createList(['a', 'b', 'c']));
    const lastCell = screen.UNSAFE_root.find(
      ({ type, props }) => type === 'View' && props.index === 2,
    );
    const { onLayout } = lastCell.props;
    screen.rerender(createList(remainingItems));

    act(() => onLayout(LAYOUT_EVENT));

    const texts = screen.queryAllByText(/./).map(({ props }) => props.children);
    expect(texts.sort()).toEqual(remainingItems);
  },
);
