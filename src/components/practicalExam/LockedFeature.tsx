import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { UnavailableContent } from '../content/UnavailableContent';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';

interface LockedFeatureProps {
  title: string;
  /** What the feature holds. */
  message: string;
  icon: IconName;
  color?: ColorName;
}

/** Replaces a screen that needs the purchase, the download or the update. */
export function LockedFeature({ title, ...description }: LockedFeatureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') return <UnavailableContent />;
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t(`missingContent.${access}.action`)}
          onPress={() => navigation.navigate('Unlock')}
        />
      }
    >
      <ScrollArea>
        <EmptyState {...description} title={t(`missingContent.${access}.title`)} />
      </ScrollArea>
    </Screen>
  );
}
