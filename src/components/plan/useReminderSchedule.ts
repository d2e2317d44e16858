import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { calculateReminderDates } from '../../domain/plan/reminders';
import { calculateDailyPlan } from '../../domain/plan/studyPlan';
import { useCatalog, useServices, useStores } from '../../hooks/useStores';
import { useStudyDate, useToday } from '../../hooks/useToday';

/** Keeps the scheduled notifications in line with the settings, the exam date and today's plan. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { clock, reminderScheduler } = useServices();
  const { progress, settings, toasts } = useStores();
  const { isReminderEnabled, reminderTime } = useStore(settings);
  const { questions } = useCatalog();
  const today = useToday();
  // Before 04:00, the finished plan is still yesterday's.
  const hasStudyDayBegun = useStudyDate() === today;
  const examDate = useStore(progress, ({ studyGoal }) => studyGoal.examDate);
  const isTodayDone = useStore(
    progress,
    ({ summary: { questionStates }, studyGoal }) =>
      isReminderEnabled &&
      hasStudyDayBegun &&
      calculateDailyPlan({ questions, questionStates, studyGoal, today }).remainingCount === 0,
  );

  useEffect(() => {
    const dates = isReminderEnabled
      ? calculateReminderDates({ now: clock.getDate(), time: reminderTime, examDate, isTodayDone })
      : [];
    reminderScheduler
      .replaceReminders(dates, t('reminder.notification', { returnObjects: true }))
      .catch(() => toasts.showToast({ message: t('reminder.schedulingFailed') }));
  }, [
    clock,
    examDate,
    isReminderEnabled,
    isTodayDone,
    reminderScheduler,
    reminderTime,
    t,
    toasts,
    today,
  ]);
}
