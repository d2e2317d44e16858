import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ColorName } from '../../constants/theme';
import { countFullQuestions } from '../../domain/content/catalog';
import { getOwnershipStatus, type OwnershipStatus } from '../../domain/purchase/purchaseState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const TILES: Record<OwnershipStatus, { icon: IconName; color: ColorName }> = {
  locked: { icon: 'lock-open-outline', color: 'primaryText' },
  pending: { icon: 'time-outline', color: 'warning' },
  downloading: { icon: 'cloud-download-outline', color: 'primaryText' },
  downloadNeeded: { icon: 'cloud-download-outline', color: 'warning' },
  updateNeeded: { icon: 'cloud-download-outline', color: 'primaryText' },
  complete: { icon: 'shield-checkmark-outline', color: 'success' },
};

export function PurchaseStatusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { content, purchase } = useStores();
  const { questions, topics } = useCatalog();
  const access = useContentAccess();
  const isDownloading = useStore(content, ({ download }) => download.status === 'running');
  const status = useStore(purchase, (state) => getOwnershipStatus(access, state, isDownloading));
  const counts = { availableCount: questions.length, fullCount: countFullQuestions(topics) };
  return (
    <ListCard>
      <ListRow
        title={t(`ownership.${status}.title`, counts)}
        subtitle={t(`ownership.${status}.subtitle`, counts)}
        leading={<IconTile {...TILES[status]} />}
        onPress={() => navigation.navigate('Unlock')}
      />
    </ListCard>
  );
}
