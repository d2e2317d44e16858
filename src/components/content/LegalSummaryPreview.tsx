import type { ReactNode } from 'react';

import { formatSectionCitation } from '../../domain/content/legalReference';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LegalSummary } from '../../schemas/pack';
import { IconTile } from '../ui/IconTile';
import { PreviewCard } from './PreviewCard';

export function LegalSummaryPreview({ legalSummary }: { legalSummary: LegalSummary }): ReactNode {
  const navigation = useAppNavigation();
  const citation = formatSectionCitation(legalSummary);
  return (
    <PreviewCard
      caption={citation}
      text={legalSummary.title}
      leading={<IconTile text="§" />}
      onPress={() => navigation.navigate('LegalSection', { citation })}
    />
  );
}
