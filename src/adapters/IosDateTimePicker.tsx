import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeDialog } from '../components/DateTimeDialog';
import { useAppTheme } from '../hooks/useAppTheme';
import type { DateTimePickerProps } from '../types/PlatformAdapters';

// UIDatePicker takes its hour cycle from the locale and has no other setting.
const TWENTY_FOUR_HOUR_LOCALE = 'en-GB';

/** The system's wheel picker inside the app's dialog. */
export function IosDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <DateTimeDialog
      title={title}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        testID="date-time-picker"
        mode={mode}
        value={value}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        display="spinner"
        locale={TWENTY_FOUR_HOUR_LOCALE}
        textColor={colors.textPrimary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </DateTimeDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
