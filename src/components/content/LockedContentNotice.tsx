import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countLockedQuestions } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useStores';
import type { Topic } from '../../schemas/pack';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Leads to Unlock if `topics` (by default all) have locked questions. */
export function LockedContentNotice({ topics }: { topics?: Topic[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const lockedCount = countLockedQuestions(catalog, topics ?? catalog.topics);
  if (lockedCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={t('unlock.moreQuestions', { count: lockedCount })}
        subtitle={t('unlock.action')}
        leading={<IconTile icon="lock-closed-outline" />}
        onPress={() => navigation.navigate('Unlock')}
      />
    </ListCard>
  );
}
