import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.sm },
});
