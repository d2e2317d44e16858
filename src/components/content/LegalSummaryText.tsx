import type { ReactNode } from 'react';

import { splitSummaryParagraphs } from '../../domain/content/summaryParagraphs';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { LegalSummary } from '../../schemas/pack';
import { Column, Divider } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Callout } from './Callout';

/** Introduces the optional last part of a summary. */
const TRAP_SEPARATOR = ' Prüfungsfalle: ';

export function LegalSummaryText({ legalSummary }: { legalSummary: LegalSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { legalReferenceDate } = useCatalog();
  const [rule = '', trap] = legalSummary.summary.split(TRAP_SEPARATOR);
  return (
    <Column gap="md">
      <Column>
        <Text variant="stem">{legalSummary.title}</Text>
        <Text variant="small" color="textSubdued">
          {legalSummary.lawTitle}
        </Text>
      </Column>
      {splitSummaryParagraphs(rule).map((paragraph) => (
        <Text key={paragraph} accessibilityLanguage="de">
          {paragraph}
        </Text>
      ))}
      {trap !== undefined && (
        <Callout kind="trap">
          <Text accessibilityLanguage="de">{trap}</Text>
        </Callout>
      )}
      <Divider />
      <Text variant="small" color="textHint">
        {t('legal.summaryNote', { date: formatFullDate(legalReferenceDate) })}
      </Text>
    </Column>
  );
}
