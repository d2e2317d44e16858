import type { ReactNode } from 'react';

import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SelectionMark } from '../../ui/SelectionMark';
import { Text } from '../../ui/Text';

interface RadioListProps<Value extends string> {
  label: string;
  values: readonly Value[];
  texts: Record<Value, { title: string; description: string }>;
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** A single choice among values that each need a description. */
export function RadioList<Value extends string>(props: RadioListProps<Value>): ReactNode {
  const { label, values, texts, selectedValue, onSelect } = props;
  return (
    <Column gap="xs">
      <Text aria-hidden variant="smallStrong" color="textSubdued">
        {label}
      </Text>
      <ListCard role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            title={texts[value].title}
            subtitle={texts[value].description}
            trailing={<SelectionMark shape="radio" isChecked={value === selectedValue} />}
            onPress={() => onSelect(value)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
