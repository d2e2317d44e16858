import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ColorName } from '../../constants/theme';
import { countFullQuestions } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useStores } from '../../hooks/useStores';
import { isPurchasePending } from '../../store/purchaseStore';
import { ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const TILES = {
  free: { icon: 'lock-open-outline', color: 'primaryText' },
  pending: { icon: 'time-outline', color: 'warning' },
  downloading: { icon: 'cloud-download-outline', color: 'primaryText' },
  downloadNeeded: { icon: 'cloud-download-outline', color: 'warning' },
  full: { icon: 'shield-checkmark-outline', color: 'success' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function useOwnershipStatus(): keyof typeof TILES {
  const { content, entitlements, purchase } = useStores();
  const { tier } = useCatalog();
  const isUnlocked = useStore(entitlements, ({ entitlement }) => entitlement !== null);
  const isDownloading = useStore(content, ({ download }) => download.status === 'running');
  const isPending = useStore(
    purchase,
    ({ status }) => isPurchasePending(status) || status === 'verifying',
  );
  if (tier === 'FULL') return 'full';
  if (isUnlocked) return isDownloading ? 'downloading' : 'downloadNeeded';
  return isPending ? 'pending' : 'free';
}

export function PurchaseStatusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { questions, topics } = useCatalog();
  const status = useOwnershipStatus();
  const counts = { availableCount: questions.length, fullCount: countFullQuestions(topics) };
  return (
    <ListCard>
      <ListRow
        title={t(`home.purchase.${status}.title`, counts)}
        subtitle={t(`home.purchase.${status}.subtitle`, counts)}
        leading={<IconTile {...TILES[status]} />}
        onPress={() => navigation.navigate('Unlock')}
      />
    </ListCard>
  );
}
