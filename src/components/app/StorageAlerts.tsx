import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

/** Reports a failed write for as long as it lasts, and invalid data until dismissed. */
export function StorageAlerts(): ReactNode {
  const { t } = useTranslation();
  const { storageStatus, flushWrites } = useStores();
  const writeError = useStore(storageStatus, (status) => status.writeError);
  const hasInvalidValue = useStore(storageStatus, (status) => status.hasInvalidValue);
  if (writeError) {
    const action = { label: t('common.retry'), onPress: flushWrites };
    return (
      <Notice
        tone="error"
        isAnnounced
        isPinned
        {...t('storage.writeFailed', { returnObjects: true })}
        action={action}
      />
    );
  }
  if (hasInvalidValue) {
    const action = {
      label: t('common.acknowledge'),
      onPress: () => storageStatus.setState({ hasInvalidValue: false }),
    };
    return (
      <Notice
        tone="warning"
        isAnnounced
        isPinned
        {...t('storage.unreadable', { returnObjects: true })}
        action={action}
      />
    );
  }
  return null;
}
