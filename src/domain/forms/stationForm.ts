import { z } from 'zod';
import { fieldSchemas } from '../fieldSchemas';
import { formatDecimalInput } from '../numberInput';
import type { Station } from '../records';
import { findStationNameConflict } from '../uniqueness';
import { createDecimalInput, createUniqueInput } from './inputSchemas';

export const rateFormSchema = z.object({
  strokesPerMin: createDecimalInput('Stroke rate', fieldSchemas.strokesPerMin),
  utilisationPct: createDecimalInput('Utilisation', fieldSchemas.utilisation),
});

export type RateFormValues = z.input<typeof rateFormSchema>;
export type StationRate = z.output<typeof rateFormSchema>;
export type StationFormValues = RateFormValues & { name: string };
export type StationFields = StationRate & { name: string };

export function createStationFormSchema(
  otherStations: readonly Station[],
): z.ZodType<StationFields, StationFormValues> {
  return rateFormSchema.extend({
    name: createUniqueInput(fieldSchemas.stationName, (name) =>
      findStationNameConflict(name, otherStations),
    ),
  });
}

export function getRateFormValues(rate: StationRate): RateFormValues {
  return {
    strokesPerMin: formatDecimalInput(rate.strokesPerMin),
    utilisationPct: formatDecimalInput(rate.utilisationPct),
  };
}
