import type { ReactNode } from 'react';

import type { Block } from '../../../schemas/course';
import { Callout } from '../../content/Callout';
import { LinkedText } from '../LinkedText';
import type { BlockProps } from './blockProps';
import { CycleBlock } from './CycleBlock';
import { ListBlock } from './ListBlock';
import { MatrixBlock } from './MatrixBlock';
import { PyramidBlock } from './PyramidBlock';
import { StepsBlock } from './StepsBlock';
import { TableBlock } from './TableBlock';
import { TimelineBlock } from './TimelineBlock';

export function BlockView({ block, color }: BlockProps<Block['kind']>): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <LinkedText variant="prose" richText={block.text} />;
    case 'list':
      return <ListBlock block={block} color={color} />;
    case 'callout':
      return (
        <Callout kind={block.tone} color={color}>
          <LinkedText variant="prose" richText={block.text} />
        </Callout>
      );
    case 'table':
      return <TableBlock block={block} color={color} />;
    case 'steps':
      return <StepsBlock block={block} color={color} />;
    case 'cycle':
      return <CycleBlock block={block} color={color} />;
    case 'pyramid':
      return <PyramidBlock block={block} color={color} />;
    case 'matrix':
      return <MatrixBlock block={block} color={color} />;
    case 'timeline':
      return <TimelineBlock block={block} color={color} />;
  }
}
