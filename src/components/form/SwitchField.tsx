import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Column, Row } from '../Flex';
import { TouchTarget } from '../TouchTarget';
import { SecondaryText, Typography } from '../Typography';
import { type FieldBinding, useFormField } from './useFormField';

interface SwitchFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, boolean> {
  label: string;
  description: string;
}

/** A switch whose whole row is the touch target, for gloved hands. */
export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  description,
}: SwitchFieldProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const { field } = useFormField(form, name);
  const isOn: boolean = field.value;

  return (
    <TouchTarget
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => field.onChange(!isOn)}
    >
      <Row gap="md">
        <Column fill>
          <Typography variant="bodyStrong">{label}</Typography>
          <SecondaryText>{description}</SecondaryText>
        </Column>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </TouchTarget>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: sizes.field,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
