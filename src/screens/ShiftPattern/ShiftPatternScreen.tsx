import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'lodash-es';
import { type ReactNode, useEffect } from 'react';
import {
  FormProvider,
  useFieldArray,
  useForm,
  useWatch,
} from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import {
  getShiftFormValues,
  shiftInputSchema,
  shiftPatternFormSchema,
} from '../../domain/forms/shiftForm';
import { LIMITS } from '../../domain/limits';
import { suggestShift } from '../../domain/shiftPattern';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { DayTimeline } from './DayTimeline';
import { ShiftCard } from './ShiftCard';

export function ShiftPatternScreen(): ReactNode {
  const { shifts, feedback } = useAppStore();
  const form = useForm({
    resolver: zodResolver(shiftPatternFormSchema),
    defaultValues: { shifts: shifts.pattern.map(getShiftFormValues) },
  });
  const { control, trigger, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'shifts' });
  const { closeSavedForm } = useDiscardGuard(formState.isDirty);
  const typedShifts = useWatch({ control, name: 'shifts' });
  const parsedShifts = typedShifts.map(
    (values) => shiftInputSchema.safeParse(values).data,
  );

  // Editing one shift can resolve the overlap that is shown on another.
  useEffect(() => {
    if (formState.isSubmitted) {
      trigger();
    }
  }, [typedShifts, formState.isSubmitted, trigger]);

  const addShift = (): void => {
    if (fields.length < LIMITS.shifts) {
      append(getShiftFormValues(suggestShift(compact(parsedShifts))));
    } else {
      feedback.showMessage(
        'No more shifts',
        `A day can have at most ${LIMITS.shifts} shifts.`,
      );
    }
  };

  const submitPattern = useFormSubmit(form, async (output) => {
    await shifts.savePattern(output.shifts);
    closeSavedForm('Shift pattern saved');
  });

  return (
    <FormProvider {...form}>
      <StackLayout
        title="Shift pattern"
        footer={
          <ButtonRow>
            <ActionButton
              label="Add shift"
              icon="add"
              variant="outline"
              onPress={addShift}
            />
            <ActionButton label="Save shifts" onPress={submitPattern} />
          </ButtonRow>
        }
      >
        <ScrollBody>
          <DayTimeline shifts={compact(parsedShifts)} />
          {fields.map(({ id }, index) => (
            <ShiftCard
              key={id}
              index={index}
              shift={parsedShifts[index]}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
        </ScrollBody>
      </StackLayout>
    </FormProvider>
  );
}
