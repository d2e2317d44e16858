import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/Section';

export function DiagramCard({
  title,
  children,
}: {
  title: string | null;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      {title !== null && <SectionLabel>{title}</SectionLabel>}
      {children}
    </Card>
  );
}
