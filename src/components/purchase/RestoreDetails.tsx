import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Entitlement } from '../../schemas/purchase';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function CopyableRow({ name, value }: { name: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useStores();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    toasts.showToast({ message: t('restore.copied', { name }) });
  }

  return (
    <ListRow
      title={name}
      subtitle={value}
      accessibilityHint={t('common.copy')}
      trailing={<Icon name="copy-outline" color="primaryText" />}
      onPress={copyValue}
    />
  );
}

export function RestoreDetails({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('restore.detailsTitle')}>
      <ListCard>
        <CopyableRow name={t('restore.orderId')} value={entitlement.orderId} />
        <CopyableRow name={t('restore.code')} value={entitlement.restoreCode} />
      </ListCard>
      <Text variant="small" color="textHint">
        {t('restore.detailsNote')}
      </Text>
    </Section>
  );
}
