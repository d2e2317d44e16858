import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { PracticeSet } from '../../schemas/progress';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ResumeSetRow({ set, onPress }: { set: PracticeSet; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const position = { number: set.outcomes.length + 1, totalCount: set.items.length };
  return (
    <ListRow
      title={t('home.continuePractice')}
      subtitle={t('question.progress', position)}
      leading={<IconTile icon="play" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
