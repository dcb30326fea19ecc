import { without } from 'lodash-es';
import { z } from 'zod';
import { HOUR_MIN } from '../../utils/timeUnits';
import { fieldSchemas } from '../fieldSchemas';
import type { Shift } from '../records';
import { findShiftConflict } from '../shiftPattern';
import { createIntegerInput } from './inputSchemas';

export const shiftInputSchema = z
  .object({
    start: fieldSchemas.shiftStart,
    hours: createIntegerInput('Length', z.number()),
    minutes: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createIntegerInput('Minutes', z.number())),
  })
  .transform(({ start, hours, minutes }, context): Shift => {
    const lengthMin = hours * HOUR_MIN + minutes;
    if (!z.validate(fieldSchemas.shiftLength, lengthMin)) {
      const message = 'A shift lasts from 1 minute to 24 hours.';
      context.addIssue({ code: 'custom', path: ['hours'], message });
    }
    return { start, lengthMin };
  });

/** The pattern is one form: moving adjacent shifts singly would always overlap. */
export const shiftPatternFormSchema = z.object({
  shifts: z.array(shiftInputSchema).transform((shifts, context) => {
    shifts.forEach((shift, index) => {
      const message = findShiftConflict(shift, without(shifts, shift));
      if (message) {
        context.addIssue({ code: 'custom', path: [index, 'start'], message });
      }
    });
    return shifts;
  }),
});

type ShiftFormValues = z.input<typeof shiftInputSchema>;
export type ShiftPatternFormValues = z.input<typeof shiftPatternFormSchema>;

export function getShiftFormValues(shift: Shift): ShiftFormValues {
  return {
    start: shift.start,
    hours: String(Math.floor(shift.lengthMin / HOUR_MIN)),
    minutes: String(shift.lengthMin % HOUR_MIN),
  };
}
