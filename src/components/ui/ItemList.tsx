import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layout } from './Layout';

interface ItemListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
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
