import { useState, type ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

/** Calls `onDiscard` after a confirmation. */
export function DiscardSimulationButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSubdued"
        label={t('paused.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          {...t('paused.discardDialog', { returnObjects: true })}
          isDestructive
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
