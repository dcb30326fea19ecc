// The limits of each field, shared by the forms, storage and backup import.
import { z } from 'zod';
import { formatInteger } from '../utils/numberFormat';
import { DAY_MIN } from '../utils/timeUnits';
import { LIMITS } from './limits';

function createRangeSchema(
  min: number,
  max: number,
  unit: string,
): z.ZodNumber {
  const range = `${formatInteger(min)} to ${formatInteger(max)}`;
  const error = `Enter ${range.replace('-', '−')}${unit}.`;
  return z.number(error).min(min, error).max(max, error);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

const tonnageError = 'Enter more than 0 and at most 5,000 t.';
const nameSchema = createTextSchema(LIMITS.nameLength);

export const fieldSchemas = {
  id: z.string().min(1).max(LIMITS.idLength),
  code: createTextSchema(LIMITS.codeLength).min(1, 'Code is required.'),
  stationName: nameSchema.min(1, 'Station name is required.'),
  material: nameSchema,
  setter: nameSchema.min(1, 'Setter is required.'),
  author: nameSchema,
  noteText: createTextSchema(LIMITS.noteLength).min(1, 'Write a note first.'),
  nominalStrokes: createRangeSchema(1_000, 50_000_000, ' strokes').int(),
  tonnage: z.number(tonnageError).gt(0, tonnageError).max(5_000, tonnageError),
  hardness: createRangeSchema(20, 70, ' HRC'),
  lubeGrade: z.literal([1, 2, 3, 4, 5]),
  temperature: createRangeSchema(-20, 300, ' °C'),
  counter: createRangeSchema(0, 9_999_999_999, '').int(),
  downtime: createRangeSchema(0, DAY_MIN, ' minutes').int(),
  strokesPerMin: createRangeSchema(1, 2_000, ' strokes per minute'),
  utilisation: createRangeSchema(1, 100, '%'),
  shiftStart: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  shiftLength: createRangeSchema(1, DAY_MIN, ' minutes').int(),
};
