import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { REASON_LABELS } from '../../data/labels';
import type { ChangeFormValues } from '../../domain/forms/changeForm';
import { CHANGE_REASONS } from '../../domain/records';
import { createStyleHook } from '../../hooks/useAppTheme';
import { borderWidth, radius, sizes, spacing } from '../../theme/tokens';

export function ReasonField(): ReactNode {
  const styles = useStyles();
  const form = useFormContext<ChangeFormValues>();
  const { field, error, frameRef } = useFormField(form, 'reason');

  return (
    <FieldFrame ref={frameRef} label="Reason" error={error}>
      <View role="radiogroup" aria-label="Reason" style={styles.grid}>
        {CHANGE_REASONS.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <TouchTarget
              key={reason}
              role="radio"
              label={REASON_LABELS[reason]}
              aria-checked={isSelected}
              onPress={() => field.onChange(reason)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Typography
                variant="label"
                align="center"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
              >
                {REASON_LABELS[reason]}
              </Typography>
            </TouchTarget>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: isNarrow ? '40%' : '30%',
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: borderWidth.thin,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
