import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Says before Check why an input will not count as the user expects. */
export function InputHint({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" color="warning" size={16} />
      <Text variant="small" color="warning">
        {text}
      </Text>
    </Row>
  );
}
