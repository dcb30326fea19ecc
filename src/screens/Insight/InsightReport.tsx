import { round } from 'lodash-es';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { StatStrip } from '../../components/StatStrip';
import type { Insight } from '../../domain/insight';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';
import { formatDecimal, formatInteger } from '../../utils/numberFormat';
import { HOUR_MIN } from '../../utils/timeUnits';
import { AchievedLifeCard } from './AchievedLifeCard';
import { FrequencyCard } from './FrequencyCard';
import { formatAverageLife, hasLongNames } from './stationMetrics';
import { StationTable } from './StationTable';

function formatTotalDowntime(downtimeMin: number): string {
  return downtimeMin < 2 * HOUR_MIN
    ? `${downtimeMin} min`
    : `${formatDecimal(round(downtimeMin / HOUR_MIN, 1))} h`;
}

export function InsightReport({ report }: { report: Insight }): ReactNode {
  const { totals, stations } = report;
  const isSideBySide = useAppTheme().isWide && !hasLongNames(stations);
  return (
    <>
      <ListCard>
        <StatStrip
          stats={[
            { label: 'Average life', value: formatAverageLife(totals) },
            { label: 'Changes', value: formatInteger(totals.changeCount) },
            {
              label: 'Downtime',
              value: formatTotalDowntime(totals.downtimeMin),
            },
          ]}
        />
      </ListCard>
      <View style={[styles.charts, isSideBySide && styles.sideBySide]}>
        <AchievedLifeCard
          rows={stations}
          style={isSideBySide && styles.lifeCard}
        />
        <FrequencyCard
          rows={stations}
          style={isSideBySide && styles.frequencyCard}
        />
      </View>
      <StationTable report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  charts: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  lifeCard: { flex: 4 },
  frequencyCard: { flex: 3 },
});
