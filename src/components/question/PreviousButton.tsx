import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';

export function PreviousButton(props: { isDisabled: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="chevron-back"
      isIconOnly
      label={t('common.previous')}
      {...props}
    />
  );
}
