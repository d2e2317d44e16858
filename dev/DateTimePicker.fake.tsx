import { useContext, useState, type ReactNode } from 'react';

import { Button } from '../src/components/ui/Button';
import { Sheet } from '../src/components/ui/Sheet';
import { FONTS, RADIUS, SPACING } from '../src/constants/theme';
import { useTranslation } from '../src/hooks/useTranslation';
import { toLocalDate } from '../src/utils/localDate';
import { ColorSchemeContext, useColors } from '../src/hooks/useTheme';
import type { DateTimePickerProps } from '../src/services/services';

/** The browser's own date or time input, in place of the platform's picker. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, initialValue, minimumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [parts, setParts] = useState({
    date: toLocalDate(initialValue),
    time: initialValue.toTimeString().slice(0, 5),
  });
  const [isValid, setIsValid] = useState(true);
  const saveButton = (
    <Button
      label={t('common.save')}
      isDisabled={!isValid}
      onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
    />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={saveButton}>
      <input
        type={mode}
        aria-label={title}
        required
        value={parts[mode]}
        min={minimumDate && toLocalDate(minimumDate)}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => {
          setParts({ ...parts, [mode]: target.value });
          setIsValid(target.validity.valid);
        }}
        style={{
          colorScheme: useContext(ColorSchemeContext),
          padding: SPACING.lg,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: RADIUS.option,
          background: colors.background,
          color: colors.text,
          font: `17px ${FONTS.semiBold}`,
        }}
      />
    </Sheet>
  );
}
