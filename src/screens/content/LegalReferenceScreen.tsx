import { groupBy } from 'es-toolkit/array/groupBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedContentNotice } from '../../components/content/LockedContentNotice';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function LegalReferenceScreen({ navigation }: ScreenProps<'LegalReference'>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { legalSummaries, legalReferenceDate } = useCatalog();
  const subtitle = t('legal.date', { date: formatFullDate(legalReferenceDate) });
  return (
    <Screen header={<ScreenHeader title={t('legal.title')} subtitle={subtitle} />}>
      <ScrollArea>
        <ListCard>
          {Object.entries(groupBy(legalSummaries, ({ law }) => law)).map(([law, sections]) => (
            <ListRow
              key={law}
              title={`${law} · ${t('legal.sections', { count: sections.length })}`}
              subtitle={sections[0]?.lawTitle}
              leading={<IconTile text="§" />}
              onPress={() => navigation.navigate('Law', { law })}
            />
          ))}
        </ListCard>
        <LockedContentNotice />
      </ScrollArea>
    </Screen>
  );
}
