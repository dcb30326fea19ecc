import { zodResolver } from '@hookform/resolvers/zod';
import { upperFirst } from 'lodash-es';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { EventTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { NumberField } from '../../components/form/TextField';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { Typography } from '../../components/Typography';
import { formatLastReading } from '../../data/lifeLabels';
import { listReadingSequence } from '../../domain/dieOrder';
import {
  EMPTY_READING_FORM,
  readingFormSchema,
  type ReadingFormOutput,
} from '../../domain/forms/readingForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useCounterConfirmation } from '../../hooks/useCounterConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { PreviewCard } from './PreviewCard';

export const ReadingEntryScreen = observer(function ReadingEntryScreen({
  route,
  navigation,
}: ScreenProps<'ReadingEntry'>): ReactNode {
  const { life, readings, clock, feedback } = useAppStore();
  const [dieId, setDieId] = useState(route.params.dieId);
  const [sequence] = useState(() =>
    route.params.isSequence
      ? listReadingSequence(life.snapshots, dieId)
      : [dieId],
  );
  const dieIndex = sequence.indexOf(dieId);
  const nextDieId = sequence[dieIndex + 1];
  const hasSeveralDies = sequence.length > 1;
  const snapshot = life.getSnapshot(dieId);
  const savedText = `Reading saved for ${snapshot.die.code}`;

  // One form serves every die, so the number pad stays open between them.
  const form = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: EMPTY_READING_FORM,
  });

  const { confirmDiscard, closeSavedForm } = useDiscardGuard(
    form.formState.isDirty,
  );
  const confirmCounter = useCounterConfirmation();
  // One guard for all three buttons, so none acts while another is saving.
  const runAction = useGuardedAction();

  const showDie = (id: string): void => {
    setDieId(id);
    form.reset(EMPTY_READING_FORM, { keepFieldsRef: true });
    form.setFocus('counter');
  };

  const saveReading = async (
    output: ReadingFormOutput,
    followingDieId?: string,
  ): Promise<void> => {
    const typedEntry = {
      counter: output.counter,
      segmentStart: output.isInitialValue,
    };
    const entry = await confirmCounter(snapshot, typedEntry, output.time);
    if (!entry) {
      form.setFocus('counter');
      return;
    }
    await readings.addReading(dieId, entry, output.time);
    if (followingDieId === undefined) {
      closeSavedForm(savedText);
    } else {
      feedback.showSuccess(savedText);
      showDie(followingDieId);
    }
  };
  const submitAndClose = useFormSubmit(form, saveReading, 'time');
  const submitAndContinue = useFormSubmit(
    form,
    (output) => saveReading(output, nextDieId),
    'time',
  );

  const skipDie = async (): Promise<void> => {
    if (nextDieId === undefined) {
      navigation.goBack();
    } else if (await confirmDiscard()) {
      showDie(nextDieId);
    }
  };

  return (
    <SheetLayout
      title="Add reading"
      subtitle={
        <>
          <Typography variant="bodyStrong">{snapshot.die.code}</Typography>
          {' · '}
          {joinDetails(
            snapshot.station.name,
            hasSeveralDies && `${dieIndex + 1} of ${sequence.length}`,
          )}
        </>
      }
      onClose={navigation.goBack}
      action={
        hasSeveralDies && (
          <ActionButton
            label="Skip"
            variant="plain"
            size="small"
            onPress={() => runAction(skipDie)}
          />
        )
      }
      footer={
        <ButtonRow>
          {nextDieId !== undefined && (
            <ActionButton
              label="Save, next die"
              variant="outline"
              onPress={() => runAction(submitAndContinue)}
            />
          )}
          <ActionButton
            label="Save reading"
            onPress={() => runAction(submitAndClose)}
          />
        </ButtonRow>
      }
    >
      <NumberField
        form={form}
        name="counter"
        label="Counter"
        kind="integer"
        variant="counter"
        hint={upperFirst(formatLastReading(snapshot.readings, clock.getNow()))}
        autoFocus
      />
      <PreviewCard snapshot={snapshot} values={form.watch()} />
      {snapshot.readings.length === 0 && (
        <SwitchField
          form={form}
          name="isInitialValue"
          label="The counter already showed this when the die went in"
          description="For a counter that is never reset."
        />
      )}
      <EventTimeField form={form} name="time" />
    </SheetLayout>
  );
});
