import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import type { AppTheme } from './appTheme';

export function buildChartTheme({
  colors,
  text,
}: AppTheme): CartesianChartTheme {
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.textPrimary,
    mutedText: colors.textSecondary,
    series: [colors.accent, colors.chartNominalBar],
    typography: {
      fontFamily: text.caption.fontFamily,
      axisLabelSize: text.caption.fontSize,
    },
  };
}
