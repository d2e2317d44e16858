import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Linking } from 'react-native';
import { useStore } from 'zustand';

import { haveExamDatesPassed } from '../../domain/plan/studyGoal';
import { useFormatter } from '../../hooks/useFormatter';
import { useProgress, useServices, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

function ReminderTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { clock, DateTimePicker } = useServices();
  const { settings } = useStores();
  const { hour, minute } = useStore(settings, (state) => state.reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = new Date(clock.getDate().setHours(hour, minute, 0, 0));
  return (
    <>
      <ListRow
        title={t('reminder.time')}
        subtitle={formatTime(time)}
        leading={<IconTile icon="time-outline" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('reminder.time')}
          initialValue={time}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            settings.updateSettings({
              reminderTime: { hour: date.getHours(), minute: date.getMinutes() },
            });
          }}
        />
      )}
    </>
  );
}

export function ReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { settings } = useStores();
  const isEnabled = useStore(settings, (state) => state.isReminderEnabled);
  const today = useToday();
  const isPaused = useProgress(({ studyGoal }) => haveExamDatesPassed(studyGoal, today));
  const [isDenied, setIsDenied] = useState(false);

  // The permission can be granted or withdrawn in the system settings at any time.
  useEffect(() => {
    if (!isEnabled && !isDenied) return;
    const readPermission = async (): Promise<void> =>
      setIsDenied(!(await reminderScheduler.hasPermission()));
    void readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [isDenied, isEnabled, reminderScheduler]);

  async function setReminderEnabled(shouldEnable: boolean): Promise<void> {
    const text = t('reminder.notification', { returnObjects: true });
    const isGranted = shouldEnable && (await reminderScheduler.requestPermission(text));
    setIsDenied(shouldEnable && !isGranted);
    settings.updateSettings({ isReminderEnabled: isGranted });
  }

  const isActive = isEnabled && !isDenied;
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title={t('reminder.title')}
          subtitle={t(isPaused ? 'reminder.paused' : 'reminder.description')}
          isOn={isActive}
          onChange={setReminderEnabled}
        />
        {isActive && <ReminderTimeRow />}
      </ListCard>
      {isDenied && (
        <Notice
          tone="warning"
          isAnnounced
          {...t('reminder.denied', { returnObjects: true })}
          action={{
            label: t('reminder.openSystemSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
    </>
  );
}
