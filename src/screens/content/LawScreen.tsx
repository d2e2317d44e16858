import type { ReactNode } from 'react';

import { LegalSummaryPreview } from '../../components/content/LegalSummaryPreview';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function LawScreen({ route }: ScreenProps<'Law'>): ReactNode {
  const { law } = route.params;
  const sections = useCatalog().legalSummaries.filter((summary) => summary.law === law);
  return (
    <Screen header={<ScreenHeader title={law} subtitle={sections[0]?.lawTitle} />}>
      <ItemList
        items={sections}
        getKey={({ section }) => section}
        renderItem={(legalSummary) => <LegalSummaryPreview legalSummary={legalSummary} />}
      />
    </Screen>
  );
}
