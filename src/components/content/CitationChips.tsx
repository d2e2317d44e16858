import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLegalSummary } from '../../domain/content/catalog';
import { formatSectionCitation } from '../../domain/content/legalReference';
import { useCatalog } from '../../hooks/useStores';
import { Sheet } from '../ui/Sheet';
import { LegalSummaryText } from './LegalSummaryText';
import { LinkChip } from './LinkChip';
import { LockedSheet } from './LockedContent';

function CitationSheet({ citation, onClose }: { citation: string; onClose(): void }): ReactNode {
  const legalSummary = findLegalSummary(useCatalog(), citation);
  if (!legalSummary) return <LockedSheet title={citation} onClose={onClose} />;
  return (
    <Sheet title={formatSectionCitation(legalSummary)} onClose={onClose}>
      <LegalSummaryText legalSummary={legalSummary} />
    </Sheet>
  );
}

interface CitationChipsProps {
  citations: string[];
  isCentered?: boolean;
  /** Further `LinkChip`s. */
  children?: ReactNode;
}

/** Each chip opens the summary of its section in a sheet. */
export function CitationChips({ citations, isCentered, children }: CitationChipsProps): ReactNode {
  const [openCitation, setOpenCitation] = useState<string | null>(null);
  if (citations.length === 0 && !children) return null;
  return (
    <View style={[styles.chips, isCentered && styles.centered]}>
      {citations.map((citation) => (
        <LinkChip key={citation} label={citation} onPress={() => setOpenCitation(citation)} />
      ))}
      {children}
      {openCitation !== null && (
        <CitationSheet citation={openCitation} onClose={() => setOpenCitation(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  centered: { justifyContent: 'center' },
});
