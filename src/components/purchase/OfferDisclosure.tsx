import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Who wrote the content, who sells it and which data a purchase sends. */
export function OfferDisclosure(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice {...t('info.disclaimer', { returnObjects: true })} />
      <ButtonRow>
        <Button
          variant="plain"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          variant="plain"
          label={t('imprint.title')}
          onPress={() => navigation.navigate('Imprint')}
        />
      </ButtonRow>
    </>
  );
}
