import { zodResolver } from '@hookform/resolvers/zod';
import { upperFirst } from 'lodash-es';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { EventTimeField } from '../../components/form/DateTimeField';
import { FieldRow } from '../../components/form/FieldRow';
import { NameSuggestions } from '../../components/form/NameSuggestions';
import { NumberField, TextField } from '../../components/form/TextField';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ImplausibleIncreaseNotice } from '../../components/wearNotices';
import { formatLastReading } from '../../data/lifeLabels';
import {
  createChangeFormSchema,
  getChangeFormValues,
} from '../../domain/forms/changeForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useCounterConfirmation } from '../../hooks/useCounterConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useReadingPreview } from '../../hooks/useReadingPreview';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount, formatInteger } from '../../utils/numberFormat';
import { excludeById } from '../../utils/recordLists';
import { NewDieCard } from './NewDieCard';
import { OutgoingDieCard } from './OutgoingDieCard';
import { ReasonField } from './ReasonField';

export const ChangeFormScreen = observer(function ChangeFormScreen({
  route,
  navigation,
}: ScreenProps<'ChangeForm'>): ReactNode {
  const { life, dies, changes, records, clock } = useAppStore();
  const { dieId } = route.params;
  // Saving retires the die while the form is still shown.
  const isActive = dies.findDie(dieId)?.status === 'active';
  const snapshot = useRetainedValue(isActive, () => life.getSnapshot(dieId));
  const { die } = snapshot;
  const otherDies = excludeById(records.activeDies, die.id);

  const form = useForm({
    resolver: zodResolver(createChangeFormSchema(otherDies)),
    defaultValues: getChangeFormValues(die, otherDies),
  });
  const { closeSavedForm } = useDiscardGuard(form.formState.isDirty);
  const confirmCounter = useCounterConfirmation();
  const { preview } = useReadingPreview(snapshot, {
    counter: form.watch('finalCounter'),
    time: form.watch('time'),
    isInitialValue: false,
  });

  const submitChange = useFormSubmit(
    form,
    async ({ finalCounter: counter, ...output }) => {
      const typedEntry =
        counter === null ? null : { counter, segmentStart: false };
      const finalCounter =
        typedEntry && (await confirmCounter(snapshot, typedEntry, output.time));
      if (typedEntry && !finalCounter) {
        return;
      }
      await changes.recordChange({ ...output, dieId, finalCounter });
      closeSavedForm('Change recorded', () =>
        navigation.popTo('Tabs', { screen: 'Pulse' }),
      );
    },
    'time',
  );

  return (
    <FormProvider {...form}>
      <StackLayout
        title="Record change"
        footer={<ActionButton label="Save change" onPress={submitChange} />}
      >
        <ScrollBody>
          <OutgoingDieCard
            snapshot={snapshot}
            life={preview?.life ?? snapshot.life}
          />
          <ReasonField />
          <TextField
            form={form}
            name="setter"
            nextName="downtimeMin"
            label="Setter"
            autoCapitalize="words"
          />
          <NameSuggestions
            form={form}
            name="setter"
            suggestions={changes.recentSetters}
          />
          <FieldRow>
            <NumberField
              form={form}
              name="downtimeMin"
              nextName="finalCounter"
              label="Downtime"
              kind="integer"
              unit="min"
            />
            <EventTimeField form={form} name="time" />
          </FieldRow>
          <NumberField
            form={form}
            name="finalCounter"
            label="Final counter (optional)"
            kind="integer"
            hint={
              preview
                ? `Adds ${formatCount(preview.addedStrokes, 'stroke')}, for ${formatInteger(preview.life.usedPct)}% achieved`
                : upperFirst(
                    formatLastReading(snapshot.readings, clock.getNow()),
                  )
            }
          />
          <ImplausibleIncreaseNotice preview={preview} />
          <NewDieCard outgoingDie={die} />
        </ScrollBody>
      </StackLayout>
    </FormProvider>
  );
});
