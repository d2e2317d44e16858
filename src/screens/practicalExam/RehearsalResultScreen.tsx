import type { ReactNode } from 'react';

import { PhaseTimeList } from '../../components/practicalExam/rehearsal/PhaseTimeList';
import { RehearsalSummaryCard } from '../../components/practicalExam/rehearsal/RehearsalSummaryCard';
import { SelfAssessment } from '../../components/practicalExam/rehearsal/SelfAssessment';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { mergeRehearsals } from '../../domain/practicalExam/rehearsal';
import { useFormatter } from '../../hooks/useFormatter';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { Rehearsal } from '../../schemas/practicalExamProgress';
import { toLocalDate } from '../../utils/localDate';

export function RehearsalResultScreen({
  navigation,
  route,
}: ScreenProps<'RehearsalResult'>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { progress, toasts } = useStores();
  const { rehearsalId } = route.params;
  const rehearsals = useProgress((state) => state.rehearsals);
  const rehearsal = useRetainedValue(rehearsals.find(({ id }) => id === rehearsalId) ?? null);
  if (!rehearsal) return null;

  function restoreRehearsal(deletedRehearsal: Rehearsal): void {
    progress.saveValue(
      'rehearsals',
      mergeRehearsals(progress.getState().rehearsals, [deletedRehearsal]),
    );
  }

  function deleteRehearsal(deletedRehearsal: Rehearsal): void {
    progress.saveValue(
      'rehearsals',
      rehearsals.filter(({ id }) => id !== deletedRehearsal.id),
    );
    navigation.goBack();
    toasts.showToast({
      message: t('rehearsal.result.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreRehearsal(deletedRehearsal) },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('rehearsal.result.title')}
          subtitle={formatFullDate(toLocalDate(new Date(rehearsal.finishedAt)))}
        />
      }
      footer={<Button label={t('rehearsal.result.done')} onPress={navigation.goBack} />}
    >
      <ScrollArea>
        <RehearsalSummaryCard rehearsal={rehearsal} />
        <Section title={t('rehearsal.result.phases')}>
          <PhaseTimeList phases={rehearsal.phases} />
        </Section>
        <SelfAssessment rehearsal={rehearsal} />
        <Button
          label={t('rehearsal.result.delete')}
          icon="trash-outline"
          variant="destructive"
          onPress={() => deleteRehearsal(rehearsal)}
        />
      </ScrollArea>
    </Screen>
  );
}
