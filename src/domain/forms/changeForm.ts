import { z } from 'zod';
import { fieldSchemas } from '../fieldSchemas';
import { CHANGE_REASONS, type Die, type DieSetup } from '../records';
import { suggestNextCode } from '../uniqueness';
import {
  createDieFormSchema,
  type DieFormValues,
  getDieFormValues,
} from './dieForm';
import { createIntegerInput } from './inputSchemas';
import { counterInputSchema, readingFormSchema } from './readingForm';

const changeInputSchema = z.object({
  reason: z
    .enum(CHANGE_REASONS)
    .nullable()
    .pipe(z.enum(CHANGE_REASONS, 'Reason is required.')),
  setter: fieldSchemas.setter,
  downtimeMin: createIntegerInput('Downtime', fieldSchemas.downtime),
  time: readingFormSchema.shape.time,
  finalCounter: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(counterInputSchema.nullable()),
});

type NewDieValues = DieFormValues & { isNewDie: boolean };

export type ChangeFormValues = z.input<typeof changeInputSchema> & NewDieValues;

type ChangeFormOutput = z.output<typeof changeInputSchema> & {
  newDie: DieSetup | null;
};

export function getChangeFormValues(
  outgoingDie: Die,
  otherActiveDies: readonly Die[],
): ChangeFormValues {
  return {
    reason: null,
    setter: '',
    downtimeMin: '',
    time: null,
    finalCounter: '',
    isNewDie: true,
    ...getDieFormValues(outgoingDie),
    code: suggestNextCode(outgoingDie.code, otherActiveDies),
  };
}

/** The die fields are validated only while `isNewDie` is true. */
export function createChangeFormSchema(
  otherActiveDies: readonly Die[],
): z.ZodType<ChangeFormOutput, ChangeFormValues> {
  const newDieSchema = z
    .custom<NewDieValues>()
    .transform((values): DieFormValues | null =>
      values.isNewDie ? values : null,
    )
    .pipe(createDieFormSchema(otherActiveDies).nullable())
    .transform((newDie) => ({ newDie }));
  return z.intersection(changeInputSchema, newDieSchema);
}
