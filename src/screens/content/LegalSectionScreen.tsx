import type { ReactNode } from 'react';

import { LegalSummaryText } from '../../components/content/LegalSummaryText';
import { LockedScreen } from '../../components/content/LockedContent';
import { QuestionPreview } from '../../components/content/QuestionPreview';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { findCitingQuestions, findLegalSummary } from '../../domain/content/catalog';
import { findSectionTitle, formatSectionCitation } from '../../domain/content/legalReference';
import { hasFullPack } from '../../domain/purchase/contentAccess';
import { useContentAccess } from '../../hooks/useContentAccess';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function LegalSectionScreen({ route }: ScreenProps<'LegalSection'>): ReactNode {
  const { t } = useTranslation();
  const { startUnsolvedFirst } = usePracticeLauncher();
  const catalog = useCatalog();
  const hasLockedQuestions = !hasFullPack(useContentAccess());
  const { citation } = route.params;
  const legalSummary = findLegalSummary(catalog, citation);
  if (!legalSummary) {
    const title = findSectionTitle(catalog.laws, citation) ?? t('common.unavailable.title');
    return <LockedScreen header={<ScreenHeader title={citation} />} title={title} />;
  }
  const questions = findCitingQuestions(catalog, legalSummary);

  const listHeader = (
    <>
      <Card>
        <LegalSummaryText legalSummary={legalSummary} />
      </Card>
      {(questions.length > 0 || hasLockedQuestions) && (
        <Section title={t('legal.citingQuestions')} />
      )}
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={formatSectionCitation(legalSummary)} />}
      footer={
        questions.length > 0 && (
          <Button
            label={t('practice.practiseCount', { count: questions.length })}
            onPress={() => startUnsolvedFirst(questions)}
          />
        )
      }
    >
      <ItemList
        items={questions}
        getKey={(question) => question.id}
        header={listHeader}
        footer={hasLockedQuestions && <MissingContentNotice title={t('legal.onlyFreeQuestions')} />}
        renderItem={(question) => <QuestionPreview question={question} />}
      />
    </Screen>
  );
}
