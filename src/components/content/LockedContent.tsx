import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { layout, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface LockReason {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says why content is not in the installed pack, and how to get it. */
function useLockReason(onLeave?: () => void): LockReason {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') {
    return { icon: 'document-outline', message: t('common.unavailable.message') };
  }
  return {
    icon: access === 'locked' ? 'lock-closed-outline' : 'cloud-download-outline',
    message: t(`lockedContent.${access}`),
    action: {
      label: t(`missingContent.${access}.action`),
      onPress() {
        onLeave?.();
        navigation.navigate('Unlock');
      },
    },
  };
}

/** Replaces the screen of content that is not installed. */
export function LockedScreen({ header, title }: { header: ReactNode; title: string }): ReactNode {
  const lockReason = useLockReason();
  return (
    <Screen header={header}>
      <ScrollArea>
        <EmptyState title={title} {...lockReason} />
      </ScrollArea>
    </Screen>
  );
}

/** Replaces the sheet of content that is not installed. */
export function LockedSheet({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const { icon, message, action } = useLockReason(onClose);
  return (
    <Sheet title={title} onClose={onClose} footer={action && <Button {...action} />}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Text color="textSubdued" style={layout.flexible}>
          {message}
        </Text>
      </Row>
    </Sheet>
  );
}
