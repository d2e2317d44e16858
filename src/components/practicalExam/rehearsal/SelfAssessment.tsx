import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';

import { CRITERIA_BY_FORMAT } from '../../../domain/practicalExam/rehearsal';
import { useStores } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Rehearsal, RehearsalCriterion } from '../../../schemas/practicalExamProgress';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SelectionMark } from '../../ui/SelectionMark';

export function SelfAssessment({ rehearsal }: { rehearsal: Rehearsal }): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();

  function toggleCriterion(criterion: RehearsalCriterion): void {
    const { rehearsals } = progress.getState();
    const updatedRehearsals = rehearsals.map((entry) =>
      entry.id === rehearsal.id
        ? { ...entry, metCriteria: xor(entry.metCriteria, [criterion]) }
        : entry,
    );
    progress.saveValue('rehearsals', updatedRehearsals);
  }

  return (
    <Section title={t('rehearsal.result.selfAssessment')}>
      <ListCard>
        {CRITERIA_BY_FORMAT[rehearsal.format].map((criterion) => {
          const isMet = rehearsal.metCriteria.includes(criterion);
          return (
            <ListRow
              key={criterion}
              role="checkbox"
              aria-checked={isMet}
              title={t(`rehearsal.criteria.${criterion}`)}
              trailing={<SelectionMark shape="checkbox" isChecked={isMet} />}
              onPress={() => toggleCriterion(criterion)}
            />
          );
        })}
      </ListCard>
      <Notice message={t('rehearsal.result.criteriaSource')} />
    </Section>
  );
}
