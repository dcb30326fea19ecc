import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAdapters, useAppStore } from '../../hooks/useAppStore';
import type { DateTimePickerProps } from '../../types/PlatformAdapters';
import { formatClockTime, formatDayAndTime } from '../../utils/timeFormat';
import { SelectField } from './SelectField';
import { type FieldBinding, useFormField } from './useFormField';

type DateTimeFieldProps = Omit<
  ComponentProps<typeof SelectField>,
  'renderPicker'
> &
  Pick<DateTimePickerProps, 'mode' | 'initialValue' | 'onConfirm'>;

/** A field that opens the platform's date and time picker. */
export function DateTimeField({
  mode,
  initialValue,
  onConfirm,
  ...selectProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const renderPicker = (closePicker: () => void): ReactNode => (
    <DateTimePicker
      title={selectProps.label}
      mode={mode}
      initialValue={initialValue}
      onCancel={closePicker}
      onConfirm={(value) => {
        onConfirm(value);
        closePicker();
      }}
    />
  );
  return (
    <SelectField
      icon="time-outline"
      renderPicker={renderPicker}
      {...selectProps}
    />
  );
}

/** The time of a reading or a change. A null value means the moment of saving. */
export const EventTimeField = observer(function EventTimeField<
  Values extends FieldValues,
  Output,
>({ form, name }: FieldBinding<Values, Output, Date | null>): ReactNode {
  const now = useAppStore().clock.getNow();
  const { field, error, frameRef } = useFormField(form, name);
  const time: Date | null = field.value;

  return (
    <DateTimeField
      ref={frameRef}
      label="Time"
      error={error}
      valueText={
        time ? formatDayAndTime(time, now) : `Now · ${formatClockTime(now)}`
      }
      mode="datetime"
      initialValue={time ?? now}
      onConfirm={field.onChange}
    />
  );
});
