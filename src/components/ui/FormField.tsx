import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

/** An input with its label above and its error below. */
export function FormField({ error, ...props }: TextBoxProps & { error: string | null }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text aria-hidden variant="smallStrong" color="textSubdued">
        {props.label}
      </Text>
      <TextBox {...props} tone={error ? 'error' : 'neutral'} style={styles.input} />
      {error !== null && (
        <Text variant="small" color="error">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: BUTTON_HEIGHT } });
