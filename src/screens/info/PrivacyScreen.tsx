import type { ReactNode } from 'react';

import { OperatorCard } from '../../components/info/OperatorCard';
import { PointSection } from '../../components/ui/PointSection';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { useTranslation } from '../../hooks/useTranslation';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const cards = t('privacy.cards', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollArea>
        <PointSection icon="phone-portrait-outline" {...cards.device} />
        <PointSection icon="card-outline" {...cards.purchase} />
        <PointSection icon="share-outline" {...cards.sharing} />
        <PointSection icon="shield-checkmark-outline" {...cards.rights} />
        <Section title={t('privacy.controller')}>
          <OperatorCard />
        </Section>
      </ScrollArea>
    </Screen>
  );
}
