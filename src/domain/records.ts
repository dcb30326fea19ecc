// The records. The numerous kinds have compiled schemas, which parse faster.
import { z } from 'zod';
import { fieldSchemas } from './fieldSchemas';
import { LIMITS } from './limits';
import { timestampSchema } from './timestampSchema';
import { MAX_WEAR_FACTOR, MIN_WEAR_FACTOR } from './wearFactors';

/** The version of the stored documents and of the backup file. */
export const SCHEMA_VERSION = 1;

export const CHANGE_REASONS = [
  'worn',
  'broken',
  'crack',
  'productChange',
  'preventive',
  'other',
] as const;

export const stationSchema = z.object({
  id: fieldSchemas.id,
  name: fieldSchemas.stationName,
  strokesPerMin: fieldSchemas.strokesPerMin,
  utilisationPct: fieldSchemas.utilisation,
  createdAt: timestampSchema,
});

const dieSetupSchema = z.object({
  code: fieldSchemas.code,
  stationId: fieldSchemas.id,
  material: fieldSchemas.material,
  wireHardnessHRC: fieldSchemas.hardness,
  nominalStrokes: fieldSchemas.nominalStrokes,
  tonnage: fieldSchemas.tonnage,
  ratedTonnage: fieldSchemas.tonnage,
  dieHardnessHRC: fieldSchemas.hardness,
  lubeGrade: fieldSchemas.lubeGrade,
  temperatureC: fieldSchemas.temperature,
});

const activeDieFields = z.object({
  id: fieldSchemas.id,
  ...dieSetupSchema.shape,
  status: z.literal('active'),
  createdAt: timestampSchema,
  retiredAt: z.null(),
});

const retiredDieFields = activeDieFields.extend({
  status: z.literal('retired'),
  retiredAt: timestampSchema,
});

export const activeDieSchema = z.compile(activeDieFields);

export const dieSchema = z.compile(
  z.discriminatedUnion('status', [activeDieFields, retiredDieFields]),
);

/** A stored retired die carries totals, so lists need not load its readings. */
export const storedRetiredDieSchema = z.compile(
  retiredDieFields.extend({
    consumedEq: z.number().min(0),
    readingCount: z.int().min(0),
  }),
);

export const readingSchema = z.compile(
  z.object({
    id: fieldSchemas.id,
    dieId: fieldSchemas.id,
    counter: fieldSchemas.counter,
    takenAt: timestampSchema,
    wearFactor: z.number().min(MIN_WEAR_FACTOR).max(MAX_WEAR_FACTOR),
    segmentStart: z.boolean(),
    rolloverStrokes: fieldSchemas.counter.optional(),
  }),
);

export const changeSchema = z.compile(
  z.object({
    id: fieldSchemas.id,
    dieId: fieldSchemas.id,
    newDieId: fieldSchemas.id.nullable(),
    reason: z.enum(CHANGE_REASONS),
    setter: fieldSchemas.setter,
    downtimeMin: fieldSchemas.downtime,
    achievedEq: z.number().min(0),
    achievedPct: z.number().min(0),
    changedAt: timestampSchema,
  }),
);

export const noteSchema = z.compile(
  z.object({
    id: fieldSchemas.id,
    text: fieldSchemas.noteText,
    author: fieldSchemas.author.nullish().transform((author) => author ?? ''),
    createdAt: timestampSchema,
  }),
);

const shiftSchema = z.object({
  start: fieldSchemas.shiftStart,
  lengthMin: fieldSchemas.shiftLength,
});

export const settingsSchema = z.object({
  shifts: z.array(shiftSchema).min(1).max(LIMITS.shifts),
  defaultStrokesPerMin: fieldSchemas.strokesPerMin,
  defaultUtilisationPct: fieldSchemas.utilisation,
  schemaVersion: z.literal(SCHEMA_VERSION),
});

export type Station = z.infer<typeof stationSchema>;
export type DieSetup = z.infer<typeof dieSetupSchema>;
export type Die = z.infer<typeof dieSchema>;
export type RetiredDie = z.infer<typeof storedRetiredDieSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeReason = Change['reason'];
export type FloorNote = z.infer<typeof noteSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type LineSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: LineSettings = {
  shifts: [
    { start: '06:00', lengthMin: 480 },
    { start: '14:00', lengthMin: 480 },
    { start: '22:00', lengthMin: 480 },
  ],
  defaultStrokesPerMin: 100,
  defaultUtilisationPct: 80,
  schemaVersion: SCHEMA_VERSION,
};
