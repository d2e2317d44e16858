import type { ReactNode } from 'react';

import { useOperatorMail } from '../../hooks/useOperatorMail';
import { useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { insertBreakPoints } from '../../utils/breakPoints';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function OperatorCard(): ReactNode {
  const { t } = useTranslation();
  const composeMail = useOperatorMail();
  const { name, address, email } = useServices().configuration.operator;
  return (
    <ListCard>
      <ListRow title={name} subtitle={address} leading={<IconTile icon="business-outline" />} />
      <ListRow
        title={t('imprint.email')}
        subtitle={insertBreakPoints(email)}
        leading={<IconTile icon="mail-outline" />}
        onPress={() => composeMail('Vierfeld', '')}
      />
    </ListCard>
  );
}
