import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/ChartFrame';
import { Row } from '../../components/Flex';
import { SecondaryText } from '../../components/Typography';
import type { ConsumptionStep } from '../../domain/consumption';
import { CRITICAL_PCT, WATCH_PCT } from '../../domain/dieLife';
import type { Die } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import {
  borderWidth,
  chartHeights,
  opacity,
  spacing,
} from '../../theme/tokens';
import { formatCompact } from '../../utils/numberFormat';
import { formatDayAndTime } from '../../utils/timeFormat';

const MAX_POINT_COUNT = 100;

type ChartPoint = { time: Date; usedPct: number };

/** Returns the installation and an even sample of `steps` that ends with the last. */
function listChartPoints(die: Die, steps: ConsumptionStep[]): ChartPoint[] {
  const stride = Math.ceil(steps.length / MAX_POINT_COUNT);
  const points = steps
    .filter((_step, index) => (steps.length - 1 - index) % stride === 0)
    .map(({ reading, cumulativeEq }) => ({
      time: new Date(reading.takenAt),
      usedPct: (cumulativeEq * 100) / die.nominalStrokes,
    }));
  // A first reading may be dated before the die was entered.
  const startMs = Math.min(
    Date.parse(die.createdAt),
    ...points.map(({ time }) => time.getTime()),
  );
  return [{ time: new Date(startMs), usedPct: 0 }, ...points];
}

export const LifeChartCard = observer(function LifeChartCard({
  die,
  steps,
}: {
  die: Die;
  steps: ConsumptionStep[];
}): ReactNode {
  const now = useAppStore().clock.getNow();
  const { colors } = useAppTheme();
  const points = listChartPoints(die, steps);
  const [startText, endText] = [points[0], points.at(-1)].map(
    (point) => point && formatDayAndTime(point.time, now),
  );
  const maxPct = Math.max(100, ...points.map(({ usedPct }) => usedPct));
  const thresholdStyle = {
    strokeWidth: borderWidth.thin,
    strokeDasharray: [spacing.xs, spacing.xs],
  };

  return (
    <Card title="Life used over time">
      <ChartFrame
        label={`Life used from ${startText} to ${endText}`}
        height={chartHeights.line}
        renderChart={(layout) => (
          <LineChart
            {...layout}
            data={points}
            xKey="time"
            yKey="usedPct"
            yDomain={[0, maxPct]}
            area
            areaFill={{
              fromOpacity: opacity.chartArea,
              toOpacity: opacity.chartArea,
            }}
            showDots={false}
            showHorizontalGridLines
            labelStrategy="hide"
            formatYLabel={(pct) => `${formatCompact(pct)}%`}
            referenceLines={[
              { y: WATCH_PCT, color: colors.watch, ...thresholdStyle },
              { y: CRITICAL_PCT, color: colors.critical, ...thresholdStyle },
            ]}
          />
        )}
      />
      <Row aria-hidden justify="space-between" align="flex-start">
        <SecondaryText variant="caption">{startText}</SecondaryText>
        <SecondaryText variant="caption" align="right">
          {endText}
        </SecondaryText>
      </Row>
    </Card>
  );
});
