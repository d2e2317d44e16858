import { createContext, memo, useContext, useState, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import type { Option } from '../../schemas/question';
import { Icon } from '../ui/Icon';
import { Column, layout } from '../ui/Layout';
import { SelectionMark } from '../ui/SelectionMark';
import { HyphenatorContext, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OptionCard, useOptionStyle } from './OptionCard';

/** Passes the string around its `Text`, which then need not re-render for the next question. */
const OptionTextContext = createContext('');

function OptionText(): string {
  const hyphenateText = useContext(HyphenatorContext);
  return hyphenateText(useContext(OptionTextContext));
}

interface ChoiceOptionProps {
  option: Option;
  shape: 'checkbox' | 'radio';
  digit?: string;
  isChosen: boolean;
  /** Omitted in the solution. */
  onSelect?(key: string): void;
  /** The solution's comment on an option that is chosen or correct. */
  verdict?: { tone: 'success' | 'error'; label: string };
  /** Attached only to an option with `verdict`. */
  ref?: Ref<View>;
}

/** One component for the input and the solution, so that Check and Next reuse its views. */
export const ChoiceOption = memo(function ChoiceOption({
  ref,
  ...props
}: ChoiceOptionProps): ReactNode {
  'use memo';
  const { option, shape, digit, isChosen, onSelect, verdict } = props;
  const { key, text, rationale } = option;
  const [expandedOption, setExpandedOption] = useState<Option | null>(null);
  if (expandedOption && expandedOption !== option) setExpandedOption(null);
  const style = useOptionStyle(isChosen ? 'primary' : 'neutral');
  const mark = (
    <SelectionMark shape={shape} isChecked={isChosen} verdict={verdict?.tone} digit={digit} />
  );
  const optionText = (
    <OptionTextContext value={text}>
      <Text color={onSelect ? 'text' : 'textSubdued'} style={layout.flexible}>
        <OptionText />
      </Text>
    </OptionTextContext>
  );

  if (onSelect) {
    return (
      <Touchable
        role={shape}
        label={digit ? `${digit}. ${text}` : text}
        accessibilityLanguage="de"
        aria-checked={isChosen}
        onPress={() => onSelect(key)}
        style={style}
      >
        {mark}
        {optionText}
      </Touchable>
    );
  }

  if (verdict) {
    return (
      <OptionCard ref={ref} tone={verdict.tone} isDashed={!isChosen} leading={mark}>
        <Text>{text}</Text>
        <Text variant="small" color="textSubdued">
          <Text variant="smallStrong" color={verdict.tone}>
            {verdict.label}
          </Text>
          {rationale !== null && ` · ${rationale}`}
        </Text>
      </OptionCard>
    );
  }

  // A wrong option that was not chosen; a tap shows why it is wrong.
  const isExpanded = expandedOption === option;
  return (
    <Touchable
      label={isExpanded ? `${text} ${rationale}` : text}
      accessibilityLanguage="de"
      aria-expanded={isExpanded}
      onPress={() => setExpandedOption(isExpanded ? null : option)}
      style={style}
    >
      {mark}
      {isExpanded ? (
        <Column gap="xs" isFlexible>
          <Text color="textSubdued">{text}</Text>
          <Text variant="small">{rationale}</Text>
        </Column>
      ) : (
        optionText
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textHint" />
    </Touchable>
  );
});
