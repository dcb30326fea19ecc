import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { ActionButton } from '../ActionButton';

interface NameSuggestionsProps {
  names: string[];
  onSelect: (name: string) => void;
}

/** Recently used names, each one tap away. */
export function NameSuggestions({
  names,
  onSelect,
}: NameSuggestionsProps): ReactNode {
  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {names.map((name) => (
        <ActionButton
          key={name}
          label={name}
          variant="subtle"
          size="small"
          onPress={() => onSelect(name)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { maxWidth: '100%', borderRadius: radius.full },
});
