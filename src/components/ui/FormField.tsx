import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

/** The character count appears from this fraction of `maxLength`. */
const LENGTH_WARNING_RATIO = 0.8;

interface FormFieldProps extends TextBoxProps {
  /** Shown opposite the label. */
  labelAccessory?: ReactNode;
  error?: string | null;
}

/** An input with its label above, and its error and length limit below. */
export function FormField({ labelAccessory, error = null, ...props }: FormFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value = '', maxLength = Infinity } = props;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row isSpread>
        <Text aria-hidden variant="smallStrong" color="textSubdued">
          {props.label}
        </Text>
        {labelAccessory}
      </Row>
      <TextBox
        {...props}
        tone={error ? 'error' : 'neutral'}
        style={[!props.multiline && styles.singleLine, props.style]}
      />
      {error !== null && (
        <Text variant="small" color="error">
          {error}
        </Text>
      )}
      {value.length >= maxLength * LENGTH_WARNING_RATIO && (
        <Text variant="small" color={value.length < maxLength ? 'textHint' : 'warning'} isTabular>
          {t('input.characterCount', { length: value.length, maxLength })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ singleLine: { minHeight: BUTTON_HEIGHT } });
