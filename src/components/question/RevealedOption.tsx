import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { Option } from '../../schemas/question';
import { Icon } from '../ui/Icon';
import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';
import { OptionCard } from './OptionCard';

interface RevealedOptionProps {
  option: Option;
  shape: 'checkbox' | 'radio';
  digit?: string;
  isChosen: boolean;
  isCorrect: boolean;
  ref?: Ref<View>;
}

/** A wrong option that was not chosen; a tap shows why it is wrong. */
function RejectedOption({ option, shape, digit }: RevealedOptionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <OptionCard
      tone="neutral"
      leading={<SelectionMark shape={shape} isChecked={false} digit={digit} />}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textHint" />}
      control={{
        label: isExpanded ? `${option.text} ${option.rationale}` : option.text,
        'aria-expanded': isExpanded,
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      <Text color="textSubdued">{option.text}</Text>
      {isExpanded && <Text variant="small">{option.rationale}</Text>}
    </OptionCard>
  );
}

export function RevealedOption({ ref, ...props }: RevealedOptionProps): ReactNode {
  const { t } = useTranslation();
  const { option, shape, digit, isChosen, isCorrect } = props;
  if (!isChosen && !isCorrect) return <RejectedOption {...props} />;

  const verdict = isCorrect ? 'success' : 'error';
  const chosenLabel = t(isCorrect ? 'question.chosenCorrectly' : 'question.chosenWrongly');
  return (
    <OptionCard
      ref={ref}
      tone={verdict}
      isDashed={!isChosen}
      leading={<SelectionMark shape={shape} isChecked={isChosen} verdict={verdict} digit={digit} />}
    >
      <Text>{option.text}</Text>
      <Text variant="small" color="textSubdued">
        <Text variant="smallStrong" color={verdict}>
          {isChosen ? chosenLabel : t('question.missed')}
        </Text>
        {option.rationale !== null && ` · ${option.rationale}`}
      </Text>
    </OptionCard>
  );
}
