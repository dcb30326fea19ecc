import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { DieSetupFields } from '../../components/dieFields/DieSetupFields';
import { LiveCombinedFactor } from '../../components/dieFields/LiveCombinedFactor';
import { StationField } from '../../components/dieFields/StationField';
import { Column, Row } from '../../components/Flex';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import {
  createDieFormSchema,
  getDieFormValues,
  getEmptyDieForm,
} from '../../domain/forms/dieForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { excludeById } from '../../utils/recordLists';

export const DieFormScreen = observer(function DieFormScreen({
  route,
  navigation,
}: ScreenProps<'DieForm'>): ReactNode {
  const { records, dies } = useAppStore();
  const die = records.activeDies.find(({ id }) => id === route.params.dieId);
  const otherDies = excludeById(records.activeDies, die?.id);
  const form = useForm({
    resolver: zodResolver(createDieFormSchema(otherDies)),
    defaultValues: die
      ? getDieFormValues(die)
      : getEmptyDieForm(records.stations),
  });
  const { closeSavedForm } = useDiscardGuard(form.formState.isDirty);

  const submitDie = useFormSubmit(form, async (setup) => {
    if (die) {
      await dies.updateDie(die.id, setup);
      closeSavedForm(`${setup.code} saved`);
    } else {
      const dieId = await dies.createDie(setup);
      closeSavedForm(`${setup.code} added`, () =>
        navigation.replace('DieDetail', { dieId }),
      );
    }
  });

  return (
    <FormProvider {...form}>
      <StackLayout
        title={die ? 'Edit die' : 'New die'}
        footer={
          <Row gap="md">
            <Column fill>
              <LiveCombinedFactor />
            </Column>
            <Column fill>
              <ActionButton label="Save die" onPress={submitDie} />
            </Column>
          </Row>
        }
      >
        <ScrollBody>
          <FieldRow>
            <TextField
              form={form}
              name="code"
              nextName="nominalStrokes"
              label="Code"
              autoCapitalize="characters"
            />
            <StationField isLocked={die && dies.isStationLocked(die.id)} />
          </FieldRow>
          <DieSetupFields />
          {die && records.countReadings(die.id) > 0 && (
            <Notice
              tone="neutral"
              icon="information-circle-outline"
              title="Earlier readings keep their factor"
              message="If you are correcting a mistake, delete those readings afterwards and enter the counter again."
            />
          )}
        </ScrollBody>
      </StackLayout>
    </FormProvider>
  );
});
