import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Preferences } from '../../domain/preferences';
import { useAppStore } from '../../hooks/useAppStore';
import { spacing } from '../../theme/tokens';
import { SettingsGroup } from './SettingsGroup';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TEXT_SIZE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
] as const;

function ChoiceRow<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <View style={styles.row}>
      <FieldFrame label={props.label}>
        <SegmentedControl {...props} />
      </FieldFrame>
    </View>
  );
}

export const DisplayGroup = observer(function DisplayGroup(): ReactNode {
  const { preferences, feedback } = useAppStore();
  const saveValues = (values: Partial<Preferences>): Promise<void> =>
    preferences
      .savePreferences(values)
      .catch((error) => feedback.showError(error));

  return (
    <SettingsGroup title="Display">
      <ChoiceRow
        label="Theme"
        options={APPEARANCE_OPTIONS}
        value={preferences.values.appearance}
        onChange={(appearance) => saveValues({ appearance })}
      />
      <ChoiceRow
        label="Text size"
        options={TEXT_SIZE_OPTIONS}
        value={preferences.values.textSize}
        onChange={(textSize) => saveValues({ textSize })}
      />
    </SettingsGroup>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
