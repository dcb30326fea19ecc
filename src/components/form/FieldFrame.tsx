import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { borderWidth, radius, sizes, spacing } from '../../theme/tokens';
import { SecondaryText, Typography } from '../Typography';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  ref,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label !== undefined && <Typography variant="label">{label}</Typography>}
      {children}
      {error !== undefined ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          color="criticalText"
        >
          {error}
        </Typography>
      ) : (
        hint !== undefined && <SecondaryText>{hint}</SecondaryText>
      )}
    </View>
  );
}

/** Returns the style of the bordered box that text and select fields share. */
export function useFieldBoxStyle(
  state: 'idle' | 'focused' | 'invalid' | 'disabled',
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.idle, styles[state]];
}

const useStyles = createStyleHook(({ colors }) => {
  // The padding gives way to the thicker border, so the content does not move.
  const emphasis = {
    borderWidth: borderWidth.thick,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  };
  return {
    frame: { gap: spacing.xs + spacing.xxs },
    idle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.field,
      paddingHorizontal: spacing.md + borderWidth.thin,
      paddingVertical: borderWidth.thin,
      borderWidth: borderWidth.thin,
      borderRadius: radius.control,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focused: { ...emphasis, borderColor: colors.primary },
    invalid: { ...emphasis, borderColor: colors.critical },
    disabled: {
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
  };
});
