import type { ReactNode } from 'react';

import { ExamDateRow } from '../../components/plan/ExamDateRow';
import { ConceptList } from '../../components/practicalExam/concept/ConceptList';
import { CurrentConceptCard } from '../../components/practicalExam/concept/CurrentConceptCard';
import { ReadingSection, TrainingSection } from '../../components/practicalExam/HubSections';
import { PracticalExamHeader } from '../../components/practicalExam/PracticalExamHeader';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { ListCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function PracticalExamScreen(): ReactNode {
  const { t } = useTranslation();
  const concepts = useProgress((progress) => progress.concepts);
  const isLocked = useContentAccess() === 'locked';
  return (
    <Screen header={<PracticalExamHeader />}>
      <ScrollArea>
        <CurrentConceptCard concept={concepts[0]} />
        {!isLocked && <MissingContentNotice />}
        <TrainingSection />
        <ReadingSection />
        {concepts.length > 0 && <ConceptList concepts={concepts} />}
        <Section title={t('practicalExam.date')}>
          <ListCard>
            <ExamDateRow part="practical" />
          </ListCard>
        </Section>
      </ScrollArea>
    </Screen>
  );
}
