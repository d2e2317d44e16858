import type { ReactNode } from 'react';

import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';
import { OptionCard } from './OptionCard';

interface SelectableOptionProps {
  text: string;
  shape: 'checkbox' | 'radio';
  digit?: string;
  isChosen: boolean;
  onPress(): void;
}

export function SelectableOption({
  text,
  shape,
  digit,
  isChosen,
  onPress,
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
        onPress,
      }}
    >
      <Text>{text}</Text>
    </OptionCard>
  );
}
