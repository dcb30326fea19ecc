import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook, useAppTheme } from '../hooks/useAppTheme';
import { borderWidth, spacing } from '../theme/tokens';
import { SecondaryText, Typography } from './Typography';

interface StatStripProps {
  stats: { label: string; value: string }[];
  style?: StyleProp<ViewStyle>;
}

/** A few figures side by side, each above its label. */
export function StatStrip({ stats, style }: StatStripProps): ReactNode {
  const { isNarrow } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.strip, style]}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Typography variant={isNarrow ? 'dieCode' : 'metricValue'}>
            {value}
          </Typography>
          <SecondaryText variant="caption">{label}</SecondaryText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  strip: { flexDirection: 'row' },
  cell: {
    flex: 1,
    justifyContent: isNarrow ? 'flex-start' : 'center',
    paddingLeft: isNarrow ? spacing.md : spacing.lg,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  divided: { borderLeftWidth: borderWidth.thin, borderColor: colors.border },
}));
