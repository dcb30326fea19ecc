import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HistoryStatusView } from '../../components/HistoryStatusView';
import { TabLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MessageView } from '../../components/MessageView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type Insight, INSIGHT_PERIODS } from '../../domain/insight';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFocusedValue } from '../../hooks/useRetainedValue';
import { columnWidths } from '../../theme/tokens';
import { formatDayAndTime } from '../../utils/timeFormat';
import { InsightReport } from './InsightReport';
import { formatAverageLife, hasComparableLives } from './stationMetrics';

const PERIOD_OPTIONS = INSIGHT_PERIODS.map((days) => ({
  value: days,
  label: `${days} days`,
}));

function formatFinding({ lowestLife, stations }: Insight): string {
  if (!lowestLife) {
    return 'Die life and changes, station by station';
  }
  const { name } = lowestLife.station;
  return hasComparableLives(stations)
    ? `${name} gets the least life from its dies`
    : `${name} gets ${formatAverageLife(lowestLife)} of nominal life from its dies`;
}

const InsightEmptyMessage = observer(function InsightEmptyMessage(): ReactNode {
  const { insight, records, clock } = useAppStore();
  if (records.historyStatus !== 'ready') {
    return <HistoryStatusView />;
  }
  return insight.latestChange ? (
    <MessageView
      icon="calendar-outline"
      title={`No changes in the last ${insight.periodDays} days`}
      message={`Latest change: ${formatDayAndTime(insight.latestChange.changedAt, clock.getNow())}. Choose another period, or record a change on a die’s page.`}
    />
  ) : (
    <MessageView
      icon="bar-chart-outline"
      title="Record changes to see insight."
      message="After a changeover, open the die and tap Record change. Stations are compared here."
    />
  );
});

export const InsightScreen = observer(function InsightScreen(): ReactNode {
  const { insight } = useAppStore();
  const { isWide, scale } = useAppTheme();
  const report = useFocusedValue(() => insight.report);
  const periodSelector = (
    <SegmentedControl
      label="Period"
      options={PERIOD_OPTIONS}
      value={insight.periodDays}
      onChange={(days) => insight.setPeriodDays(days)}
    />
  );

  return (
    <TabLayout
      title="Insight"
      subtitle={formatFinding(report)}
      action={
        isWide && (
          <View style={{ width: columnWidths.periodSelector * scale }}>
            {periodSelector}
          </View>
        )
      }
    >
      <ScrollBody width="full">
        {!isWide && periodSelector}
        {report.totals.changeCount > 0 ? (
          <InsightReport report={report} />
        ) : (
          <InsightEmptyMessage />
        )}
      </ScrollBody>
    </TabLayout>
  );
});
