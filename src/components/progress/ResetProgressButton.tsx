import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function ResetProgressButton(): ReactNode {
  const { t } = useTranslation();
  const { progress, toasts } = useStores();
  const [step, setStep] = useState<'idle' | 'confirming' | 'resetting'>('idle');

  async function resetProgress(): Promise<void> {
    setStep('resetting');
    try {
      await progress.resetProgress();
      toasts.showToast({ message: t('statistics.reset.done') });
    } catch (cause) {
      toasts.showToast({ message: t('statistics.reset.failed'), cause });
    }
    setStep('idle');
  }

  return (
    <View>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('statistics.reset.action')}
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <Dialog
          title={t('statistics.reset.title')}
          message={t('statistics.reset.message')}
          confirmLabel={t('statistics.reset.confirm')}
          isDestructive
          isBusy={step === 'resetting'}
          onConfirm={resetProgress}
          onCancel={() => setStep('idle')}
        />
      )}
    </View>
  );
}
