import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/useAppTheme';
import type { TextVariant } from '../theme/textPresets';
import { spacing } from '../theme/tokens';
import { SecondaryText, Typography } from './Typography';

interface LabelledValueProps {
  label: string;
  /** A dash is shown when undefined. */
  value: string | undefined;
  variant?: TextVariant;
}

/** A value under its caption. */
export function LabelledValue({
  label,
  value = '—',
  variant,
}: LabelledValueProps): ReactNode {
  return (
    <View accessible>
      <SecondaryText variant="caption">{label}</SecondaryText>
      <Typography variant={variant}>{value}</Typography>
    </View>
  );
}

/** Labelled values in two columns. */
export function ValueGrid({
  items,
}: {
  items: LabelledValueProps[];
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <View key={item.label} style={styles.cell}>
          <LabelledValue {...item} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ isNarrow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: isNarrow ? spacing.xxs : spacing.sm },
}));
