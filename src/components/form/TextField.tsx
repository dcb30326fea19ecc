import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { groupTypedDigits } from '../../domain/numberInput';
import { SecondaryText } from '../Typography';
import { FieldFrame } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { type FieldBinding, useFormField } from './useFormField';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The iOS number pads have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output, string>, InputBoxProps {
  hint?: string;
  isLabelHidden?: boolean;
  /** Returns the text to keep after an edit from `previousText` to `text`. */
  formatEdit?: (previousText: string, text: string) => string;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Values>;
}

/** A text input bound to a form field. */
export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  isLabelHidden,
  formatEdit,
  nextName,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, error, frameRef, inputRef, scrollToField } = useFormField(
    form,
    name,
  );
  const returnKeyProps: TextInputProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done' };

  return (
    <FieldFrame
      ref={frameRef}
      label={isLabelHidden ? undefined : inputProps.label}
      hint={hint}
      error={error}
    >
      <InputBox
        ref={inputRef}
        value={field.value}
        onChangeText={(text) =>
          field.onChange(formatEdit?.(form.getValues(name), text) ?? text)
        }
        onKeyboardShown={scrollToField}
        isInvalid={error !== undefined}
        accessibilityHint={error ?? hint}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** A TextField with a number pad and a unit. Its value stays the typed text. */
export function NumberField<Values extends FieldValues, Output>({
  kind,
  unit,
  ...fieldProps
}: TextFieldProps<Values, Output> & {
  kind: keyof typeof KEYBOARD_TYPES;
  unit?: string;
}): ReactNode {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPES[kind]}
      formatEdit={kind === 'integer' ? groupTypedDigits : undefined}
      trailing={unit !== undefined && <SecondaryText>{unit}</SecondaryText>}
      {...fieldProps}
    />
  );
}
