import type { ReactNode } from 'react';

import { FIELDS, type Field } from '../../schemas/question';
import { IconTile } from '../ui/IconTile';

export function FieldTile({ field }: { field: Field }): ReactNode {
  if (field === 'CROSS') return <IconTile color={field} icon="git-network-outline" />;
  return <IconTile color={field} text={String(FIELDS.indexOf(field) + 1)} />;
}
