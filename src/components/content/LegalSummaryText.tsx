import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import type { LegalSummary } from '../../schemas/pack';
import { Column, Divider } from '../ui/Layout';
import { Text } from '../ui/Text';

export function LegalSummaryText({ legalSummary }: { legalSummary: LegalSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { legalReferenceDate } = useCatalog();
  return (
    <Column gap="md">
      <Column>
        <Text variant="stem">{legalSummary.title}</Text>
        <Text variant="small" color="textSubdued">
          {legalSummary.lawTitle}
        </Text>
      </Column>
      <Text accessibilityLanguage="de">{legalSummary.summary}</Text>
      <Divider />
      <Text variant="small" color="textHint">
        {t('legal.summaryNote', { date: formatFullDate(legalReferenceDate) })}
      </Text>
    </Column>
  );
}
