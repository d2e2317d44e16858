import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { findExtraStep, findNextStep, type AgendaStep } from '../../domain/plan/agenda';
import type { PlanInput } from '../../domain/plan/planInput';
import { findUpcomingExam } from '../../domain/plan/studyGoal';
import type { TodayPlan } from '../../domain/plan/todayPlan';
import type { PracticalExamTask } from '../../domain/practicalExam/practicalExamTasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { TASK_TILES } from '../practicalExam/taskTiles';
import { usePracticalExamLauncher } from '../practicalExam/usePracticalExamLauncher';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { AgendaRow } from './AgendaRow';
import { StepRow } from './StepRow';
import { useStepLauncher } from './useStepLauncher';

const STATUS_TILES = {
  finished: { icon: 'checkmark-done', color: 'success' },
  nothingDue: { icon: 'checkmark', color: 'success' },
  rest: { icon: 'cafe-outline' },
} as const;

function StatusRow({ status }: { status: keyof typeof STATUS_TILES }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...t(`agenda.${status}`, { returnObjects: true })}
      leading={<IconTile {...STATUS_TILES[status]} />}
    />
  );
}

/** Offers more than the plan asks for: its next step or, if it has none, the practice setup. */
function ExtraStudyButton({ input }: { input: PlanInput }): ReactNode {
  const { t } = useTranslation();
  const startStep = useStepLauncher(input);
  const { openSetup } = usePracticeLauncher();
  const step = useMemo(() => findExtraStep(input), [input]);
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t(step ? 'agenda.startExtraStep' : 'agenda.practiseFreely')}
      onPress={step ? () => startStep(step) : openSetup}
    />
  );
}

function PracticalExamButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      label={t('agenda.openPracticalExam')}
      onPress={() => navigation.navigate('PracticalExam')}
    />
  );
}

function WrittenAgenda({ input, steps }: { input: PlanInput; steps: AgendaStep[] }): ReactNode {
  const { t } = useTranslation();
  const startStep = useStepLauncher(input);
  const nextStep = findNextStep(steps);
  return (
    <ListCard>
      {nextStep ? (
        steps.map((step) => <StepRow key={step.kind} step={step} onPress={() => startStep(step)} />)
      ) : (
        <StatusRow status={steps.length > 0 ? 'finished' : 'nothingDue'} />
      )}
      <View style={styles.action}>
        {nextStep ? (
          <Button
            icon="play"
            label={t(nextStep.kind === 'starter' ? 'home.startFirstQuestion' : 'agenda.start')}
            onPress={() => startStep(nextStep)}
          />
        ) : (
          <ExtraStudyButton input={input} />
        )}
      </View>
    </ListCard>
  );
}

function PracticalAgenda({ tasks }: { tasks: PracticalExamTask[] }): ReactNode {
  const { t } = useTranslation();
  const startTask = usePracticalExamLauncher();
  const nextTask = tasks.find(({ isDone }) => !isDone);
  return (
    <ListCard>
      {nextTask ? (
        tasks.map((task) => (
          <AgendaRow
            key={task.kind}
            tile={TASK_TILES[task.kind]}
            title={
              task.kind === 'lesson' ? task.lesson.title : t(`practicalExam.tasks.${task.kind}`)
            }
            detail={task.kind === 'lesson' ? t('agenda.lesson') : undefined}
            minutes={task.minutes}
            isDone={task.isDone}
            onPress={() => startTask(task)}
          />
        ))
      ) : (
        <StatusRow status={tasks.length > 0 ? 'finished' : 'nothingDue'} />
      )}
      <View style={styles.action}>
        {nextTask ? (
          <Button icon="play" label={t('agenda.start')} onPress={() => startTask(nextTask)} />
        ) : (
          <PracticalExamButton />
        )}
      </View>
    </ListCard>
  );
}

function RestDayCard({ input }: { input: PlanInput }): ReactNode {
  const exam = findUpcomingExam(input.studyGoal, input.calendarDate);
  return (
    <ListCard>
      <StatusRow status="rest" />
      <View style={styles.action}>
        {exam?.part === 'practical' ? <PracticalExamButton /> : <ExtraStudyButton input={input} />}
      </View>
    </ListCard>
  );
}

/** Today's steps, and one button for the next. */
export function TodayCard({ input, plan }: { input: PlanInput; plan: TodayPlan }): ReactNode {
  if (plan.kind === 'written') return <WrittenAgenda input={input} steps={plan.steps} />;
  if (plan.kind === 'practical') return <PracticalAgenda tasks={plan.tasks} />;
  return <RestDayCard input={input} />;
}

const styles = StyleSheet.create({ action: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
