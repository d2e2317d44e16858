import type { ReactNode } from 'react';

import { Column, layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { LinkedText } from '../LinkedText';
import type { BlockProps } from './blockProps';

export function ListBlock({ block, color }: BlockProps<'list'>): ReactNode {
  return (
    <Column role="list" gap="sm">
      {block.items.map((item, index) => (
        <Row key={index} role="listitem" gap="md" isTopAligned>
          <Text aria-hidden variant="proseStrong" color={color}>
            •
          </Text>
          <LinkedText variant="prose" richText={item} style={layout.flexible} />
        </Row>
      ))}
    </Column>
  );
}
