import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useAppTheme } from '../hooks/useAppTheme';
import { buildChartTheme } from '../theme/chartTheme';
import { spacing } from '../theme/tokens';

interface ChartLayout {
  width: number;
  height: number;
  theme: CartesianChartTheme;
}

interface ChartFrameProps {
  /** What the chart shows, for screen readers. */
  label: string;
  height: number;
  renderChart: (layout: ChartLayout) => ReactNode;
}

/** Measures the width that a chart needs, and supplies its theme. */
export function ChartFrame({
  label,
  height,
  renderChart,
}: ChartFrameProps): ReactNode {
  const theme = buildChartTheme(useAppTheme());
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      {width > 0 && renderChart({ width, height, theme })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that the chart draws around itself.
  frame: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
