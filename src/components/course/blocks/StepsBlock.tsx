import type { ReactNode } from 'react';

import type { BlockProps } from './blockProps';
import { DiagramCard } from './DiagramCard';
import { DiagramList, NumberMarker } from './DiagramList';

export function StepsBlock({ block, color }: BlockProps<'steps'>): ReactNode {
  return (
    <DiagramCard title={block.title}>
      <DiagramList
        items={block.items}
        color={color}
        isSequence
        renderMarker={(index) => <NumberMarker index={index} color={color} />}
      />
    </DiagramCard>
  );
}
