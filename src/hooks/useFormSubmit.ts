import { useNavigation } from '@react-navigation/native';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { EventTimeError } from '../domain/eventTime';
import { useGuardedAction } from './useGuardedAction';

/**
 * Returns the submit handler of `form`. A failed `save` keeps the typed values,
 * and an EventTimeError is shown under `timeField`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<void>,
  timeField?: FieldPath<Values>,
): () => Promise<void> {
  const navigation = useNavigation();
  const runAction = useGuardedAction();

  const submitForm = form.handleSubmit(async (output) => {
    // A saved form still receives taps during its closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    try {
      await save(output);
    } catch (error) {
      if (!timeField || !(error instanceof EventTimeError)) {
        throw error;
      }
      form.setError(
        timeField,
        { message: error.message },
        { shouldFocus: true },
      );
    }
  });

  return () => runAction(submitForm);
}
