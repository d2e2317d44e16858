import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ComponentType, type ReactNode } from 'react';

import { useStableCallback } from '../../../hooks/useStableCallback';
import { useTranslation } from '../../../hooks/useTranslation';
import { moveItem } from '../../../utils/moveItem';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Column, layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export interface ItemFieldsProps<Item> {
  item: Item;
  onChange(changes: Partial<Item>): void;
}

interface ListEditorProps<Item> {
  items: Item[];
  emptyItem: Item;
  maxCount: number;
  addLabel: string;
  getTitle(number: number): string;
  ItemFields: ComponentType<ItemFieldsProps<Item>>;
  onChange(items: Item[]): void;
}

/** Gives `onChange` a constant identity, so that a keystroke skips the other items' memoised fields. */
function StableItemFields<Item>({
  ItemFields,
  item,
  onChange,
}: ItemFieldsProps<Item> & Pick<ListEditorProps<Item>, 'ItemFields'>): ReactNode {
  return <ItemFields item={item} onChange={useStableCallback(onChange)} />;
}

/** One card per item, which can be moved up or removed. Removing a filled item asks first. */
export function ListEditor<Item>(props: ListEditorProps<Item>): ReactNode {
  const { items, emptyItem, maxCount, addLabel, getTitle, ItemFields, onChange } = props;
  const { t } = useTranslation();
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  // Items have no IDs. A new key keeps a card's focus and errors from passing to another item.
  const [orderRevision, setOrderRevision] = useState(0);

  function reorderItems(nextItems: Item[]): void {
    setOrderRevision(orderRevision + 1);
    onChange(nextItems);
  }

  function updateItem(itemIndex: number, changes: Partial<Item>): void {
    onChange(items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item)));
  }

  function removeItem(itemIndex: number): void {
    setRemovalIndex(null);
    reorderItems(items.filter((_, index) => index !== itemIndex));
  }

  return (
    <>
      {items.map((item, index) => {
        const title = getTitle(index + 1);
        return (
          <Card key={`${orderRevision}:${index}`}>
            <Row gap="xs">
              <Text role="heading" variant="stem" style={layout.flexible}>
                {title}
              </Text>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  color="textSubdued"
                  label={t('concept.items.moveUp', { title })}
                  onPress={() => reorderItems(moveItem(items, index, index - 1))}
                />
              )}
              <IconButton
                icon="trash-outline"
                color="textSubdued"
                label={t('concept.items.remove', { title })}
                onPress={() =>
                  isEqual(item, emptyItem) ? removeItem(index) : setRemovalIndex(index)
                }
              />
            </Row>
            <StableItemFields
              ItemFields={ItemFields}
              item={item}
              onChange={(changes) => updateItem(index, changes)}
            />
          </Card>
        );
      })}
      <Column gap="xs">
        <Button
          label={addLabel}
          icon="add"
          variant="secondary"
          isDisabled={items.length >= maxCount}
          onPress={() => onChange([...items, emptyItem])}
        />
        <Text variant="small" color="textHint" isCentered>
          {t('concept.items.count', { itemCount: items.length, maxCount })}
        </Text>
      </Column>
      {removalIndex !== null && (
        <Dialog
          title={t('concept.items.confirmRemoval', { title: getTitle(removalIndex + 1) })}
          message={t('concept.items.removalMessage')}
          confirmLabel={t('concept.items.confirm')}
          isDestructive
          onConfirm={() => removeItem(removalIndex)}
          onCancel={() => setRemovalIndex(null)}
        />
      )}
    </>
  );
}
