import type { ReactNode } from 'react';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { ConceptReader } from '../../components/practicalExam/concept/ConceptReader';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findExampleConcept } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function ExampleConceptScreen({ route }: ScreenProps<'ExampleConcept'>): ReactNode {
  const { t } = useTranslation();
  const example = findExampleConcept(useCatalog(), route.params.exampleId);
  if (!example) return <UnavailableContent />;
  return (
    <Screen
      header={<ScreenHeader title={t('practicalExam.examples.single', { trade: example.trade })} />}
    >
      <ScrollArea>
        <ConceptReader concept={example} />
      </ScrollArea>
    </Screen>
  );
}
