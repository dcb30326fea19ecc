import type { ReactNode } from 'react';
import type { FieldValues, PathValue } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { ActionButton } from '../ActionButton';
import type { FieldBinding } from './useFormField';

/** Recently used names. A tap puts one into the field `name`. */
export function NameSuggestions<Values extends FieldValues, Output>({
  form,
  name,
  suggestions,
}: FieldBinding<Values, Output, string> & {
  suggestions: string[];
}): ReactNode {
  const selectName = (suggestion: string): void =>
    form.setValue(name, suggestion as PathValue<Values, typeof name>, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    suggestions.length > 0 && (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.list}
      >
        {suggestions.map((suggestion) => (
          <ActionButton
            key={suggestion}
            label={suggestion}
            variant="subtle"
            size="small"
            onPress={() => selectName(suggestion)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  list: { gap: spacing.sm },
  chip: { borderRadius: radius.full },
});
