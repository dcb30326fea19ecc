import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { wearInputSchema } from '../../domain/forms/dieForm';
import { calculateWearFactors } from '../../domain/wearFactors';
import { formatFactor } from '../../utils/numberFormat';
import { LabelledValue } from '../LabelledValue';

/** The combined factor of the conditions typed into the enclosing form. */
export function LiveCombinedFactor(): ReactNode {
  const conditions = wearInputSchema.safeParse(useWatch()).data;
  return (
    <LabelledValue
      label="Combined factor"
      variant="metricValue"
      value={
        conditions && formatFactor(calculateWearFactors(conditions).combined)
      }
    />
  );
}
