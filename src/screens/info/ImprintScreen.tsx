import type { ReactNode } from 'react';

import { OperatorCard } from '../../components/info/OperatorCard';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { useTranslation } from '../../hooks/useTranslation';

export function ImprintScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('imprint.title')} />}>
      <ScrollArea>
        <Section title={t('imprint.provider')}>
          <OperatorCard />
        </Section>
        <Notice {...t('info.disclaimer', { returnObjects: true })} />
      </ScrollArea>
    </Screen>
  );
}
