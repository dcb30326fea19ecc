import type { ReactNode } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import type { RateFormValues } from '../domain/forms/stationForm';
import type { StationForm } from '../hooks/useStationForm';
import { FieldRow } from './form/FieldRow';
import { NumberField, TextField } from './form/TextField';
import { SecondaryText } from './Typography';

/** The stroke rate and utilisation of the enclosing form. */
export function RateFields(): ReactNode {
  const form = useFormContext<RateFormValues>();
  return (
    <>
      <FieldRow>
        <NumberField
          form={form}
          name="strokesPerMin"
          nextName="utilisationPct"
          label="Stroke rate"
          kind="decimal"
          unit="/ min"
        />
        <NumberField
          form={form}
          name="utilisationPct"
          label="Utilisation"
          kind="decimal"
          unit="%"
        />
      </FieldRow>
      <SecondaryText>
        Utilisation is the share of a shift that the press runs. With the rate,
        it decides which shift a die runs out in.
      </SecondaryText>
    </>
  );
}

/** A station's name, stroke rate and utilisation. */
export function StationFormFields({ form }: { form: StationForm }): ReactNode {
  return (
    <FormProvider {...form}>
      <TextField
        form={form}
        name="name"
        nextName="strokesPerMin"
        label="Station name"
      />
      <RateFields />
    </FormProvider>
  );
}
