import type { ReactNode } from 'react';

import { LockedFeature } from '../../components/practicalExam/LockedFeature';
import { RehearsalIntroduction } from '../../components/practicalExam/rehearsal/RehearsalIntroduction';
import { RehearsalRow } from '../../components/practicalExam/rehearsal/RehearsalRow';
import { TASK_TILES } from '../../components/practicalExam/taskTiles';
import { usePracticalExamLauncher } from '../../components/practicalExam/usePracticalExamLauncher';
import { Button } from '../../components/ui/Button';
import { ItemList } from '../../components/ui/ItemList';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function RehearsalsScreen({ navigation }: ScreenProps<'Rehearsals'>): ReactNode {
  const { t } = useTranslation();
  const openActivity = usePracticalExamLauncher();
  const isLocked = useContentAccess() === 'locked';
  const concept = useProgress(({ concepts }) => concepts[0]);
  const rehearsals = useProgress((progress) => progress.rehearsals);
  const hasPhases = concept !== undefined && concept.phases.length > 0;
  const title = t('rehearsal.title');
  if (isLocked && rehearsals.length === 0) {
    return (
      <LockedFeature
        {...TASK_TILES.rehearsal}
        title={title}
        {...t('rehearsal.locked', { returnObjects: true })}
      />
    );
  }

  function renderMainAction(): ReactNode {
    if (isLocked) {
      return (
        <Button
          label={t('missingContent.locked.action')}
          onPress={() => navigation.navigate('Unlock')}
        />
      );
    }
    if (!hasPhases) {
      return (
        <Button
          label={t('rehearsal.openConcept')}
          onPress={() => openActivity({ kind: 'concept' })}
        />
      );
    }
    return (
      <Button
        label={t('rehearsal.start')}
        icon="play"
        onPress={() => navigation.navigate('RehearsalTimer', { conceptId: concept.id })}
      />
    );
  }

  const listHeader = (
    <>
      <RehearsalIntroduction concept={concept} isFirstRun={rehearsals.length === 0} />
      {!isLocked && !hasPhases && (
        <Notice tone="primary" {...t('rehearsal.noPhases', { returnObjects: true })} />
      )}
      <Section title={t('rehearsal.history')}>
        {rehearsals.length === 0 && (
          <Notice icon="time-outline" message={t('rehearsal.emptyHistory')} />
        )}
      </Section>
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={renderMainAction()}>
      <ItemList
        header={listHeader}
        items={[...rehearsals].reverse()}
        getKey={({ id }) => id}
        renderItem={(rehearsal) => <RehearsalRow rehearsal={rehearsal} />}
      />
    </Screen>
  );
}
