import type { ReactNode } from 'react';

import type { ConceptStep } from '../../../domain/practicalExam/conceptSteps';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ConceptDraft } from '../../../schemas/practicalExamProgress';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { getConceptEntries, getPhaseTitle, type ConceptEntry } from './conceptEntries';

function NumberedItem({ index, children }: { index: number; children: ReactNode }): ReactNode {
  return (
    <Row gap="md" isTopAligned>
      <IconTile text={String(index + 1)} size={36} />
      <Column gap="xs" isFlexible>
        {children}
      </Column>
    </Row>
  );
}

function WorkStepDetail({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Text color="textSubdued">
      <Text variant="bodyStrong" color="primaryText">
        {label}
      </Text>{' '}
      {text}
    </Text>
  );
}

function EntryView({ entry }: { entry: ConceptEntry }): ReactNode {
  const { t } = useTranslation();
  if (entry.kind === 'workSteps') {
    return entry.workSteps.map(({ what, how, why }, index) => (
      <NumberedItem key={index} index={index}>
        <Text variant="bodyStrong">{what}</Text>
        <WorkStepDetail label={t('concept.fields.how')} text={how} />
        <WorkStepDetail label={t('concept.fields.why')} text={why} />
      </NumberedItem>
    ));
  }
  if (entry.kind === 'phases') {
    return entry.phases.map(({ title, minutes, notes }, index) => (
      <NumberedItem key={index} index={index}>
        <Column>
          <Text variant="bodyStrong">{getPhaseTitle(title, index, t)}</Text>
          <Text variant="smallStrong" color="primaryText">
            {t('practicalExam.minutes', { count: minutes })}
          </Text>
        </Column>
        {notes !== '' && <Text color="textSubdued">{notes}</Text>}
      </NumberedItem>
    ));
  }
  const isObjective = entry.kind === 'objective';
  return (
    <Column gap="xs">
      <Text variant="smallStrong" color={isObjective ? 'primaryText' : 'textHint'}>
        {entry.label}
      </Text>
      <Text variant={isObjective ? 'bodyStrong' : 'body'}>{entry.text}</Text>
    </Column>
  );
}

/** The read-only content of one step. */
export function ConceptEntryList({
  concept,
  step,
}: {
  concept: ConceptDraft;
  step: ConceptStep;
}): ReactNode {
  const { t } = useTranslation();
  const entries = getConceptEntries(concept, step, t);
  if (entries.length === 0) return <Text color="textHint">{t('concept.incomplete')}</Text>;
  return (
    <Column gap="lg">
      {entries.map((entry, index) => (
        <EntryView key={index} entry={entry} />
      ))}
    </Column>
  );
}
