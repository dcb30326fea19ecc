import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/TextField';
import { useFormField } from '../../components/form/useFormField';
import { SecondaryText, Typography } from '../../components/Typography';
import type { ShiftPatternFormValues } from '../../domain/forms/shiftForm';
import type { Shift } from '../../domain/records';
import { getWallClockInstant } from '../../domain/shiftCalendar';
import { formatShiftRange, parseMinuteOfDay } from '../../domain/shiftPattern';
import { spacing } from '../../theme/tokens';
import { formatClockTime } from '../../utils/timeFormat';

// The time picker needs a date. No time zone changes its offset on this one.
const PICKER_DATE = new Date(2025, 0, 15);

interface ShiftCardProps {
  index: number;
  /** Undefined while the typed length is invalid. */
  shift: Shift | undefined;
  onRemove?: () => void;
}

export function ShiftCard({
  index,
  shift,
  onRemove,
}: ShiftCardProps): ReactNode {
  const form = useFormContext<ShiftPatternFormValues>();
  const { field, error, frameRef } = useFormField(
    form,
    `shifts.${index}.start`,
  );
  const start = String(field.value);

  return (
    <Card>
      <Row>
        <Row fill wrap align="baseline">
          <Typography variant="heading">Shift {index + 1}</Typography>
          {shift && <SecondaryText>{formatShiftRange(shift)}</SecondaryText>}
        </Row>
        {onRemove && (
          <IconButton
            label={`Remove shift ${index + 1}`}
            icon="trash-outline"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      <DateTimeField
        ref={frameRef}
        label="Start"
        error={error}
        valueText={start}
        mode="time"
        initialValue={getWallClockInstant(PICKER_DATE, parseMinuteOfDay(start))}
        onConfirm={(time) => field.onChange(formatClockTime(time))}
      />
      <FieldRow>
        <NumberField
          form={form}
          name={`shifts.${index}.hours`}
          nextName={`shifts.${index}.minutes`}
          label="Length"
          kind="integer"
          unit="h"
        />
        <NumberField
          form={form}
          name={`shifts.${index}.minutes`}
          label="Plus minutes"
          kind="integer"
          unit="min"
        />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({ removeButton: { margin: -spacing.md } });
