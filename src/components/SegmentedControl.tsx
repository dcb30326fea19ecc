import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/useAppTheme';
import { borderWidth, radius, spacing } from '../theme/tokens';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few short options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="label"
              align="center"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {option.label}
            </Typography>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isNarrow ? 'auto' : 0,
    borderRadius: radius.segment,
    borderWidth: borderWidth.thin,
    borderColor: colors.surfaceMuted,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    borderColor: colors.borderStrong,
  },
}));
