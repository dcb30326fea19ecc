import { useNavigation } from '@react-navigation/native';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { EventTimeError } from '../domain/eventTime';
import { useGuardedAction } from './useGuardedAction';

/** Shows the errors of `form` and resolves to null, or resolves to its output. */
async function validateForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Promise<Output | null> {
  let validOutput: Output | null = null;
  await form.handleSubmit((output) => {
    validOutput = output;
  })();
  return validOutput;
}

/**
 * Returns the submit handler of `form`. `save` runs after handleSubmit has
 * finished, so it may reset the form. When it fails, the typed values stay, and
 * an EventTimeError is shown under `timeField`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<void>,
  timeField?: FieldPath<Values>,
): () => Promise<void> {
  const navigation = useNavigation();
  const runAction = useGuardedAction();

  const submitForm = async (): Promise<void> => {
    // A saved form still receives taps during its closing transition.
    const output = navigation.isFocused() ? await validateForm(form) : null;
    if (output === null) {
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
  };

  return () => runAction(submitForm);
}
