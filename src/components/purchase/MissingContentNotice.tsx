import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  locked: 'lock-closed-outline',
  downloadNeeded: 'cloud-download-outline',
  updateNeeded: 'cloud-download-outline',
} as const;

/** Offers the purchase, the download or the update that brings the content named by `title`. */
export function MissingContentNotice({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') return null;
  return (
    <ListCard>
      <ListRow
        title={title ?? t(`missingContent.${access}.title`)}
        subtitle={t(`missingContent.${access}.action`)}
        leading={<IconTile icon={ICONS[access]} />}
        onPress={() => navigation.navigate('Unlock')}
      />
    </ListCard>
  );
}
