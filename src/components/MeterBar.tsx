import { clamp } from 'lodash-es';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import type { ColorRole } from '../theme/palettes';
import { barHeights, radius } from '../theme/tokens';

export interface MeterBarProps {
  pct: number;
  color?: ColorRole;
  size?: keyof typeof barHeights;
}

/** A decorative bar. The figure that it draws must also appear as text. */
export function MeterBar({
  pct,
  color = 'accent',
  size = 'thick',
  children,
}: PropsWithChildren<MeterBarProps>): ReactNode {
  const { colors } = useAppTheme();
  const trackStyle = {
    height: barHeights[size],
    backgroundColor: colors.surfaceMuted,
  };
  const fillStyle: ViewStyle = {
    width: `${clamp(pct, 0, 100)}%`,
    backgroundColor: colors[color],
  };
  return (
    <View aria-hidden style={[styles.track, trackStyle]}>
      <View style={fillStyle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
