import { z } from 'zod';
import { formatInteger } from '../../utils/numberFormat';
import { fieldSchemas } from '../fieldSchemas';
import { formatDecimalInput } from '../numberInput';
import type { Die, DieSetup, Station } from '../records';
import { findCodeConflict } from '../uniqueness';
import {
  createDecimalInput,
  createIntegerInput,
  createUniqueInput,
} from './inputSchemas';

export const loadInputSchema = z.object({
  tonnage: createDecimalInput('Working tonnage', fieldSchemas.tonnage),
  ratedTonnage: createDecimalInput('Rated tonnage', fieldSchemas.tonnage),
});

export const wearInputSchema = loadInputSchema.extend({
  wireHardnessHRC: createDecimalInput('Wire hardness', fieldSchemas.hardness),
  dieHardnessHRC: createDecimalInput('Die hardness', fieldSchemas.hardness),
  lubeGrade: fieldSchemas.lubeGrade,
  temperatureC: createDecimalInput('Temperature', fieldSchemas.temperature),
});

const dieInputSchema = wearInputSchema.extend({
  code: fieldSchemas.code,
  stationId: z.string().min(1, 'Station is required.'),
  material: fieldSchemas.material,
  nominalStrokes: createIntegerInput(
    'Nominal strokes',
    fieldSchemas.nominalStrokes,
  ),
});

export type DieFormValues = z.input<typeof dieInputSchema>;

/** Preselects the station when `stations` has exactly one. */
export function getEmptyDieForm(stations: readonly Station[]): DieFormValues {
  const onlyStation = stations.length === 1 ? stations[0] : undefined;
  return {
    code: '',
    stationId: onlyStation?.id ?? '',
    nominalStrokes: '',
    material: '',
    wireHardnessHRC: '',
    dieHardnessHRC: '',
    tonnage: '',
    ratedTonnage: '',
    lubeGrade: 3,
    temperatureC: '',
  };
}

export function createDieFormSchema(
  otherActiveDies: readonly Die[],
): typeof dieInputSchema {
  return dieInputSchema.extend({
    code: createUniqueInput(fieldSchemas.code, (code) =>
      findCodeConflict(code, otherActiveDies),
    ),
  });
}

export function getDieFormValues(setup: DieSetup): DieFormValues {
  return {
    code: setup.code,
    stationId: setup.stationId,
    nominalStrokes: formatInteger(setup.nominalStrokes),
    material: setup.material,
    wireHardnessHRC: formatDecimalInput(setup.wireHardnessHRC),
    dieHardnessHRC: formatDecimalInput(setup.dieHardnessHRC),
    tonnage: formatDecimalInput(setup.tonnage),
    ratedTonnage: formatDecimalInput(setup.ratedTonnage),
    lubeGrade: setup.lubeGrade,
    temperatureC: formatDecimalInput(setup.temperatureC),
  };
}
