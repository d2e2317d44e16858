import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { RowContent } from '../ui/RowContent';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useLockReason } from './useLockReason';

export function LockedState({ title }: { title: string }): ReactNode {
  return <EmptyState title={title} {...useLockReason()} />;
}

/** Replaces the screen of content that is not installed. */
export function LockedScreen({ header, title }: { header: ReactNode; title: string }): ReactNode {
  return (
    <Screen header={header}>
      <ScrollArea>
        <LockedState title={title} />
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
        <RowContent leading={<IconTile icon={icon} />}>
          <Text color="textSubdued">{message}</Text>
        </RowContent>
      </Row>
    </Sheet>
  );
}
