import { round } from 'lodash-es';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { StatStrip } from '../../components/StatStrip';
import type { Insight } from '../../domain/insight';
import { createStyleHook } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';
import { formatDecimal, formatInteger } from '../../utils/numberFormat';
import { HOUR_MIN } from '../../utils/timeUnits';
import { AchievedLifeCard } from './AchievedLifeCard';
import { FrequencyCard } from './FrequencyCard';
import { formatAverageLife } from './stationMetrics';
import { StationTable } from './StationTable';

function formatTotalDowntime(downtimeMin: number): string {
  return downtimeMin < 2 * HOUR_MIN
    ? `${downtimeMin} min`
    : `${formatDecimal(round(downtimeMin / HOUR_MIN, 1))} h`;
}

export function InsightReport({ report }: { report: Insight }): ReactNode {
  const styles = useStyles();
  const { totals, stations } = report;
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
      <View style={styles.charts}>
        <AchievedLifeCard rows={stations} style={styles.lifeCard} />
        <FrequencyCard rows={stations} style={styles.frequencyCard} />
      </View>
      <StationTable report={report} />
    </>
  );
}

const useStyles = createStyleHook(({ isWide }) => ({
  charts: { flexDirection: isWide ? 'row' : 'column', gap: spacing.md },
  lifeCard: { flex: isWide ? 4 : undefined },
  frequencyCard: { flex: isWide ? 3 : undefined },
}));
