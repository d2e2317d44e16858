import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import type { LessonSection } from '../../schemas/course';
import { CitationChips } from '../content/CitationChips';
import { Column } from '../ui/Layout';
import { BlockView } from './blocks/BlockView';

export function LessonSectionView({
  section,
  color,
}: {
  section: LessonSection;
  color: ColorName;
}): ReactNode {
  return (
    <Column gap="sm">
      <Column testID="lesson-blocks" gap="lg">
        {section.blocks.map((block, index) => (
          <BlockView key={index} block={block} color={color} />
        ))}
      </Column>
      <CitationChips citations={section.legalRefs} />
    </Column>
  );
}
