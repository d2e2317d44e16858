import { memo, type ReactNode } from 'react';

import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';
import { OptionCard } from './OptionCard';

interface SelectableOptionProps {
  value: string;
  text: string;
  shape: 'checkbox' | 'radio';
  digit?: string;
  isChosen: boolean;
  onSelect(value: string): void;
}

export const SelectableOption = memo(function SelectableOption({
  value,
  text,
  shape,
  digit,
  isChosen,
  onSelect,
}: SelectableOptionProps): ReactNode {
  return (
    <OptionCard
      tone={isChosen ? 'primary' : 'neutral'}
      leading={<SelectionMark shape={shape} isChecked={isChosen} digit={digit} />}
      control={{
        role: shape,
        label: digit ? `${digit}. ${text}` : text,
        accessibilityLanguage: 'de',
        'aria-checked': isChosen,
        onPress: () => onSelect(value),
      }}
    >
      <Text>{text}</Text>
    </OptionCard>
  );
});
