// Schemas that convert typed text before a field's limits apply.
import { z } from 'zod';
import {
  parseDecimalInput,
  type ParsedNumber,
  parseIntegerInput,
} from '../numberInput';

type NumberInputSchema = z.ZodType<number, string>;

function createNumberInput(
  label: string,
  limits: z.ZodNumber,
  parseInput: (text: string) => ParsedNumber,
): NumberInputSchema {
  return z
    .string()
    .trim()
    .min(1, `${label} is required.`)
    .transform((text, context) => {
      const parsed = parseInput(text);
      if ('error' in parsed) {
        context.addIssue(parsed.error);
        return z.NEVER;
      }
      return parsed.value;
    })
    .pipe(limits);
}

export function createIntegerInput(
  label: string,
  limits: z.ZodNumber,
): NumberInputSchema {
  return createNumberInput(label, limits, parseIntegerInput);
}

export function createDecimalInput(
  label: string,
  limits: z.ZodNumber,
): NumberInputSchema {
  return createNumberInput(label, limits, parseDecimalInput);
}

/** Extends `limits` with the message that `findConflict` returns, if any. */
export function createUniqueInput(
  limits: z.ZodString,
  findConflict: (text: string) => string | undefined,
): z.ZodString {
  return limits.superRefine((text, context) => {
    const conflict = findConflict(text);
    if (conflict) {
      context.addIssue(conflict);
    }
  });
}
