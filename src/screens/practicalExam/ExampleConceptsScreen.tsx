import type { ReactNode } from 'react';

import { LockedFeature } from '../../components/practicalExam/LockedFeature';
import { ListCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { EXAM_FORMATS, type ExamFormat } from '../../schemas/practicalExam';

const TRADE_ICONS: Record<string, IconName> = {
  Metall: 'construct-outline',
  Büro: 'briefcase-outline',
  Einzelhandel: 'storefront-outline',
  IT: 'desktop-outline',
  Küche: 'restaurant-outline',
  Logistik: 'cube-outline',
};

export function ExampleConceptsScreen({ navigation }: ScreenProps<'ExampleConcepts'>): ReactNode {
  const { t } = useTranslation();
  const { exampleConcepts } = useCatalog();
  const title = t('practicalExam.examples.title');
  if (exampleConcepts.length === 0) {
    return (
      <LockedFeature
        icon="documents-outline"
        title={title}
        {...t('practicalExam.examples.locked', { returnObjects: true })}
      />
    );
  }

  function renderSection(format: ExamFormat): ReactNode {
    const examples = exampleConcepts.filter((example) => example.format === format);
    if (examples.length === 0) return null;
    return (
      <Section key={format} title={t(`practicalExam.formats.${format}.title`)}>
        <ListCard>
          {examples.map((example) => (
            <ListRow
              key={example.id}
              title={example.title}
              subtitle={`${example.trade} · ${t(`practicalExam.methods.${example.method}.title`)}`}
              leading={<IconTile icon={TRADE_ICONS[example.trade] ?? 'document-text-outline'} />}
              onPress={() => navigation.navigate('ExampleConcept', { exampleId: example.id })}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={t('practicalExam.examples.description')} />}
    >
      <ScrollArea>
        {EXAM_FORMATS.map(renderSection)}
        <Notice message={t('practicalExam.examples.readOnly')} />
      </ScrollArea>
    </Screen>
  );
}
