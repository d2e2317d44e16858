import { debounce } from 'es-toolkit/function/debounce';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { calculateReminderDates } from '../../domain/plan/reminders';
import { countOpenMinutes, createTodayPlan } from '../../domain/plan/todayPlan';
import { useCatalog, useServices, useStores } from '../../hooks/useStores';
import { useStudyDate, useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

/** Keeps the calculation of the plan out of the tap that changed the progress. */
const UPDATE_DELAY_MS = 250;

/** Keeps the scheduled notifications in line with the settings, the study goal and today's plan. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { clock, reminderScheduler } = useServices();
  const { progress, settings, toasts } = useStores();
  const time = useStore(settings, (state) => (state.isReminderEnabled ? state.reminderTime : null));
  const catalog = useCatalog();
  const today = useStudyDate();
  const calendarDate = useToday();

  useEffect(() => {
    function calculateDates(): Date[] {
      if (!time) return [];
      const input = { ...progress.getState(), catalog, today, calendarDate };
      const isTodayDone = countOpenMinutes(createTodayPlan(input)) === 0;
      const { studyGoal } = input;
      return calculateReminderDates({ now: clock.getDate(), time, studyGoal, isTodayDone });
    }

    let scheduledDates: Date[] | undefined;
    function updateReminders(): void {
      const dates = calculateDates();
      if (isEqual(dates, scheduledDates)) return;
      scheduledDates = dates;
      reminderScheduler
        .replaceReminders(dates, t('reminder.notification', { returnObjects: true }))
        .catch((cause) => toasts.showToast({ message: t('reminder.schedulingFailed'), cause }));
    }

    updateReminders();
    const updateLater = debounce(updateReminders, UPDATE_DELAY_MS);
    const unsubscribe = progress.subscribe(updateLater);
    return () => {
      unsubscribe();
      updateLater.cancel();
    };
  }, [calendarDate, catalog, clock, progress, reminderScheduler, t, time, toasts, today]);
}
