import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CRITICAL_PCT, WATCH_PCT } from '../domain/dieLife';
import { createStyleHook } from '../hooks/useAppTheme';
import { type DisplayState, stateAppearance } from '../theme/stateAppearance';
import { borderWidth } from '../theme/tokens';
import { MeterBar, type MeterBarProps } from './MeterBar';

interface LifeBarProps extends Omit<MeterBarProps, 'color'> {
  state: DisplayState;
}

/** Used life, with tick marks at the Watch and Critical thresholds. */
export function LifeBar({ state, ...barProps }: LifeBarProps): ReactNode {
  const styles = useStyles();
  return (
    <MeterBar color={stateAppearance[state].solid} {...barProps}>
      {[WATCH_PCT, CRITICAL_PCT].map((pct) => (
        <View key={pct} style={[styles.tick, { left: `${pct}%` }]} />
      ))}
    </MeterBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tick: {
    position: 'absolute',
    height: '100%',
    width: borderWidth.thick,
    backgroundColor: colors.surface,
  },
}));
