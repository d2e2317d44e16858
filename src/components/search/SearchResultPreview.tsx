import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LegalSummaryPreview } from '../content/LegalSummaryPreview';
import { PreviewCard } from '../content/PreviewCard';
import { QuestionPreview } from '../content/QuestionPreview';
import { IconTile } from '../ui/IconTile';

export function SearchResultPreview({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (result.kind === 'question') return <QuestionPreview question={result.question} />;
  if (result.kind === 'law') return <LegalSummaryPreview legalSummary={result.legalSummary} />;
  const { id, field, title } = result.topic;
  return (
    <PreviewCard
      caption={t('topics.summary')}
      captionColor={field}
      text={title}
      leading={<IconTile icon="bulb-outline" color={field} />}
      onPress={() => navigation.navigate('Topic', { topicId: id })}
    />
  );
}
