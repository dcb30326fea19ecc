import { z } from 'zod';
import { fieldSchemas } from '../fieldSchemas';
import { createIntegerInput } from './inputSchemas';

export const counterInputSchema = createIntegerInput(
  'Counter',
  fieldSchemas.counter,
);

export const readingFormSchema = z.object({
  counter: counterInputSchema,
  /** The counter already had this value when the die was installed. */
  isInitialValue: z.boolean(),
  /** Null means the moment of saving. */
  time: z.date().nullable(),
});

export type ReadingFormOutput = z.output<typeof readingFormSchema>;
export type ReadingFormValues = z.input<typeof readingFormSchema>;

export const EMPTY_READING_FORM: ReadingFormValues = {
  counter: '',
  isInitialValue: false,
  time: null,
};
