import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { DieFormValues } from '../../domain/forms/dieForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { type StationForm, useStationForm } from '../../hooks/useStationForm';
import { STATION_LOCKED_MESSAGE } from '../../stores/DieStore';
import { ActionButton } from '../ActionButton';
import { Card } from '../Card';
import { SelectField } from '../form/SelectField';
import { useFormField } from '../form/useFormField';
import { OptionSheet } from '../OptionSheet';
import { StationFormFields } from '../StationFields';

interface NewStationCardProps {
  form: StationForm;
  onCreated: (stationId: string) => void;
}

function NewStationCard({ form, onCreated }: NewStationCardProps): ReactNode {
  const { stations } = useAppStore();
  const submitStation = useFormSubmit(form, async (fields) => {
    onCreated(await stations.createStation(fields));
    form.reset();
  });
  return (
    <Card title="New station">
      <StationFormFields form={form} />
      <ActionButton label="Add station" icon="add" onPress={submitStation} />
    </Card>
  );
}

/** Picks the die's station, or creates one without leaving the form. */
export const StationField = observer(function StationField({
  isLocked = false,
}: {
  isLocked?: boolean;
}): ReactNode {
  const { stations } = useAppStore();
  const dieForm = useFormContext<DieFormValues>();
  const { field, error, frameRef } = useFormField(dieForm, 'stationId');
  // Held here, so that closing the sheet keeps what was typed in it.
  const stationForm = useStationForm();
  const options = stations.sortedStations.map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  const renderPicker = (closePicker: () => void): ReactNode => (
    <OptionSheet
      title="Station"
      options={options}
      value={field.value}
      onSelect={field.onChange}
      onClose={closePicker}
      afterOptions={
        <NewStationCard
          form={stationForm}
          onCreated={(stationId) => {
            field.onChange(stationId);
            closePicker();
          }}
        />
      }
    />
  );

  return (
    <SelectField
      ref={frameRef}
      label="Station"
      valueText={
        options.find(({ value }) => value === field.value)?.label ?? ''
      }
      placeholder={options.length === 0 ? 'Add a station' : undefined}
      hint={isLocked ? STATION_LOCKED_MESSAGE : undefined}
      error={error}
      isDisabled={isLocked}
      renderPicker={renderPicker}
    />
  );
});
