import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { DateTimeDialog } from '../../src/components/DateTimeDialog';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import { radius, sizes, spacing } from '../../src/theme/tokens';
import type { DateTimePickerProps } from '../../src/types/PlatformAdapters';

export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, text, isDark } = useAppTheme();
  const initialTime = dayjs(initialValue);
  const isTimeOnly = mode === 'time';
  const [value, setValue] = useState(
    initialTime.format(isTimeOnly ? 'HH:mm' : 'YYYY-MM-DDTHH:mm'),
  );

  const confirmValue = (): void => {
    const datePrefix = isTimeOnly ? initialTime.format('YYYY-MM-DDT') : '';
    onConfirm(value === '' ? initialValue : new Date(datePrefix + value));
  };
  const inputStyle = {
    minHeight: sizes.field,
    padding: `0 ${spacing.sm}px`,
    border: `1px solid ${colors.borderStrong}`,
    borderRadius: radius.control,
    background: colors.surface,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    font: `${text.bodySmall.fontSize}px ${text.body.fontFamily}`,
  };

  return (
    <DateTimeDialog title={title} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        aria-label={isTimeOnly ? 'Time of day' : 'Date and time'}
        type={isTimeOnly ? 'time' : 'datetime-local'}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={inputStyle}
      />
    </DateTimeDialog>
  );
}
