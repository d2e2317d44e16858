import type { ReactNode } from 'react';

import { LegalSummaryPreview } from '../../components/content/LegalSummaryPreview';
import { PreviewCard } from '../../components/content/PreviewCard';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { IconTile } from '../../components/ui/IconTile';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findLegalSummary } from '../../domain/content/catalog';
import { formatSectionCitation } from '../../domain/content/legalReference';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { LawOutline } from '../../schemas/pack';

export function LawScreen({ navigation, route }: ScreenProps<'Law'>): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { law } = route.params;
  const outline = catalog.laws.find((candidate) => candidate.law === law);
  if (!outline) return <UnavailableContent />;

  function renderSection({ section, title }: LawOutline['sections'][number]): ReactNode {
    const citation = formatSectionCitation({ section, law });
    const legalSummary = findLegalSummary(catalog, citation);
    if (legalSummary) return <LegalSummaryPreview legalSummary={legalSummary} />;
    return (
      <PreviewCard
        caption={`${citation} · ${t('course.statuses.locked')}`}
        captionColor="textHint"
        text={title}
        leading={<IconTile icon="lock-closed" color="textHint" />}
        onPress={() => navigation.navigate('LegalSection', { citation })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={law} subtitle={outline.title} />}>
      <ItemList
        items={outline.sections}
        getKey={({ section }) => section}
        renderItem={renderSection}
      />
    </Screen>
  );
}
