import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { findExtraStep, findNextStep, type AgendaStep } from '../../domain/plan/agenda';
import type { PlanInput } from '../../domain/plan/planInput';
import { findUpcomingExam } from '../../domain/plan/studyGoal';
import type { TodayPlan } from '../../domain/plan/todayPlan';
import type { PracticalExamTask } from '../../domain/practicalExam/practicalExamTasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useTranslation } from '../../hooks/useTranslation';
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

interface StatusCardProps {
  status: keyof typeof STATUS_TILES;
  /** A button for studying all the same. */
  children: ReactNode;
}

function StatusCard({ status, children }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        {...t(`agenda.${status}`, { returnObjects: true })}
        leading={<IconTile {...STATUS_TILES[status]} />}
      />
      <View style={styles.action}>{children}</View>
    </ListCard>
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
      icon={step ? 'add' : 'albums-outline'}
      label={t(step ? 'agenda.startExtraStep' : 'practice.open')}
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
  const startStep = useStepLauncher(input);
  if (!findNextStep(steps)) {
    return (
      <StatusCard status={steps.length > 0 ? 'finished' : 'nothingDue'}>
        <ExtraStudyButton input={input} />
      </StatusCard>
    );
  }
  return (
    <ListCard>
      {steps.map((step) => (
        <StepRow key={step.kind} step={step} onPress={() => startStep(step)} />
      ))}
    </ListCard>
  );
}

function PracticalAgenda({ tasks }: { tasks: PracticalExamTask[] }): ReactNode {
  const { t } = useTranslation();
  const startTask = usePracticalExamLauncher();
  if (tasks.every(({ isDone }) => isDone)) {
    return (
      <StatusCard status={tasks.length > 0 ? 'finished' : 'nothingDue'}>
        <PracticalExamButton />
      </StatusCard>
    );
  }
  return (
    <ListCard>
      {tasks.map((task) => (
        <AgendaRow
          key={task.kind}
          tile={TASK_TILES[task.kind]}
          title={task.kind === 'lesson' ? task.lesson.title : t(`practicalExam.tasks.${task.kind}`)}
          detail={task.kind === 'lesson' ? t('agenda.lesson') : undefined}
          minutes={task.minutes}
          isDone={task.isDone}
          onPress={() => startTask(task)}
        />
      ))}
    </ListCard>
  );
}

function RestDayCard({ input }: { input: PlanInput }): ReactNode {
  const exam = findUpcomingExam(input.studyGoal, input.calendarDate);
  return (
    <StatusCard status="rest">
      {exam?.part === 'practical' ? <PracticalExamButton /> : <ExtraStudyButton input={input} />}
    </StatusCard>
  );
}

export function TodayCard({ input, plan }: { input: PlanInput; plan: TodayPlan }): ReactNode {
  if (plan.kind === 'written') return <WrittenAgenda input={input} steps={plan.steps} />;
  if (plan.kind === 'practical') return <PracticalAgenda tasks={plan.tasks} />;
  return <RestDayCard input={input} />;
}

const styles = StyleSheet.create({ action: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
