import { countBy } from 'es-toolkit/array/countBy';
import type { ReactNode } from 'react';

import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function LegalReferenceScreen({ navigation }: ScreenProps<'LegalReference'>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { laws, legalSummaries, legalReferenceDate, fullCounts } = useCatalog();
  const installedCounts = countBy(legalSummaries, ({ law }) => law);
  const lockedCount = fullCounts.legalSummaries - legalSummaries.length;
  const subtitle = t('legal.date', { date: formatFullDate(legalReferenceDate) });
  return (
    <Screen header={<ScreenHeader title={t('legal.title')} subtitle={subtitle} />}>
      <ScrollArea>
        <ListCard>
          {laws.map(({ law, title, sections }) => {
            const count = sections.length - (installedCounts[law] ?? 0);
            const unit = sections[0]?.section.startsWith('Art.') ? 'articles' : 'sections';
            return (
              <ListRow
                key={law}
                title={`${law} · ${t(`legal.${unit}`, { count: sections.length })}`}
                subtitle={title}
                lockLabel={count > 0 ? t('common.locked', { count }) : undefined}
                leading={<IconTile text="§" />}
                onPress={() => navigation.navigate('Law', { law })}
              />
            );
          })}
        </ListCard>
        {lockedCount > 0 && (
          <MissingContentNotice title={t('lockedContent.moreSections', { count: lockedCount })} />
        )}
      </ScrollArea>
    </Screen>
  );
}
