import {
  type RefObject,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type ControllerRenderProps,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollIntoViewContext } from '../layout/ScrollBody';

/** Names a field of `form` whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

interface FormField<Values extends FieldValues> {
  field: ControllerRenderProps<Values, FieldPath<Values>>;
  error: string | undefined;
  frameRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  scrollToField: () => void;
}

/** Connects a field to its form. Focusing it also scrolls its error into view. */
export function useFormField<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>,
): FormField<Values> {
  const { field, fieldState } = useController({ control: form.control, name });
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const scrollToField = useCallback(
    () => scrollIntoView(frameRef.current),
    [scrollIntoView],
  );

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollToField();
    },
  }));

  const error = fieldState.error?.message;
  return { field, error, frameRef, inputRef, scrollToField };
}
