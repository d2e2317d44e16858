import PlatformPicker from '@react-native-community/datetimepicker';
import { useContext, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ColorSchemeContext, useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { DateTimePickerProps } from '../../services/services';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** Android's picker is a dialog with its own buttons. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  // The library reopens the dialog whenever a prop changes, so it gets the props of the mount.
  const [{ mode, initialValue, minimumDate, onConfirm, onCancel }] = useState(props);
  const [confirmValue] = useState(() => (_event: unknown, date: Date) => onConfirm(date));
  return (
    <PlatformPicker
      mode={mode}
      value={initialValue}
      minimumDate={minimumDate}
      onValueChange={confirmValue}
      onDismiss={onCancel}
    />
  );
}

/** iOS's picker is an inline view, so it sits in a sheet. */
function IosPicker({
  mode,
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t, language } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.save')} onPress={() => onConfirm(value)} />}
    >
      <PlatformPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        locale={language}
        themeVariant={useContext(ColorSchemeContext)}
        accentColor={useColors().primaryText}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
