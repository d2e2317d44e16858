import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layout } from './Layout';

interface ItemListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/**
 * Passes a layout event to the cell's current handler, and drops it after an unmount. The handler of
 * a removed index would throw: https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}

/** The virtualised counterpart of `ScrollArea`, for lists that can be long. */
export function ItemList<Item>(props: ItemListProps<Item>): ReactNode {
  const { items, getKey, renderItem, header, footer } = props;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[layout.contentColumn, styles.item]}>{renderItem(item, index)}</View>
      )}
      CellRendererComponent={Cell}
      ListHeaderComponent={<View style={[layout.contentColumn, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={[layout.contentColumn, styles.footer]}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.xs },
  item: { paddingVertical: SPACING.xs },
  footer: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xxl },
});
