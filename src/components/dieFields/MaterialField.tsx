import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { MIN_SCALE_HRC, WIRE_MATERIALS } from '../../data/wireMaterials';
import type { DieFormValues } from '../../domain/forms/dieForm';
import { createSearchKey } from '../../domain/textKeys';
import { ActionButton } from '../ActionButton';
import { InputBox } from '../form/InputBox';
import { SelectField } from '../form/SelectField';
import { useFormField } from '../form/useFormField';
import { OptionSheet } from '../OptionSheet';
import { SecondaryText } from '../Typography';

/** Picks a material, which prefills the wire hardness, or takes free text. */
export function MaterialField(): ReactNode {
  const form = useFormContext<DieFormValues>();
  const { field, error, frameRef } = useFormField(form, 'material');
  const [typedText, setTypedText] = useState('');
  const customName = typedText.trim();

  const options = WIRE_MATERIALS.filter(({ name }) =>
    createSearchKey(name).includes(createSearchKey(typedText)),
  ).map((material) => ({
    value: material,
    label: material.name,
    detail: `${material.hardnessHRC} HRC`,
  }));

  const renderPicker = (closePicker: () => void): ReactNode => {
    const selectCustomName = (): void => {
      if (customName !== '') {
        field.onChange(customName);
        setTypedText('');
        closePicker();
      }
    };
    return (
      <OptionSheet
        title="Wire material"
        options={options}
        value={WIRE_MATERIALS.find(({ name }) => name === field.value)}
        onSelect={({ name, hardnessHRC }) => {
          field.onChange(name);
          form.setValue('wireHardnessHRC', String(hardnessHRC), {
            shouldDirty: true,
            shouldValidate: true,
          });
          setTypedText('');
        }}
        onClose={closePicker}
        beforeOptions={
          <>
            <InputBox
              label="Search or type a material"
              placeholder="Search or type"
              icon="search-outline"
              returnKeyType="done"
              value={typedText}
              onChangeText={setTypedText}
              onSubmitEditing={selectCustomName}
            />
            {customName !== '' && (
              <ActionButton
                label={`Use “${customName}”`}
                onPress={selectCustomName}
              />
            )}
            <SecondaryText>
              Annealed wire is softer than the HRC scale can measure, so it
              counts as {MIN_SCALE_HRC} HRC.
            </SecondaryText>
          </>
        }
      />
    );
  };

  return (
    <SelectField
      ref={frameRef}
      label="Wire material"
      valueText={String(field.value)}
      placeholder="Choose or type"
      error={error}
      renderPicker={renderPicker}
    />
  );
}
