import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { StationFormFields } from '../../components/StationFields';
import type { Station } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useStationForm } from '../../hooks/useStationForm';
import type { ScreenProps } from '../../navigation/routes';

export function StationFormScreen({
  route,
  navigation,
}: ScreenProps<'StationForm'>): ReactNode {
  const { stations, records, feedback } = useAppStore();
  const [station] = useState(() =>
    stations.findStation(route.params.stationId),
  );
  const form = useStationForm(station);
  const { closeSavedForm } = useDiscardGuard(form.formState.isDirty);
  const runAction = useGuardedAction();

  const submitStation = useFormSubmit(form, async (fields) => {
    await (station
      ? stations.updateStation(station.id, fields)
      : stations.createStation(fields));
    closeSavedForm('Station saved');
  });

  const deleteStation = async ({ id, name }: Station): Promise<void> => {
    await records.requireHistory();
    const conflict = stations.findDeleteConflict(id);
    if (conflict) {
      return feedback.showMessage(`${name} is in use`, conflict);
    }
    const isConfirmed = await feedback.requestConfirmation({
      title: `Delete ${name}?`,
      message: 'No die uses this station, so no other record goes with it.',
      confirmLabel: 'Delete station',
    });
    if (isConfirmed) {
      await stations.deleteStation(id);
      closeSavedForm('Station deleted');
    }
  };

  return (
    <SheetLayout
      title={station ? 'Edit station' : 'New station'}
      onClose={navigation.goBack}
      footer={
        <ButtonRow>
          {station && (
            <ActionButton
              label="Delete"
              icon="trash-outline"
              variant="subtleDanger"
              onPress={() => runAction(() => deleteStation(station))}
            />
          )}
          <ActionButton label="Save station" onPress={submitStation} />
        </ButtonRow>
      }
    >
      <StationFormFields form={form} />
    </SheetLayout>
  );
}
