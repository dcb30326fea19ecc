import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SecondaryText, Typography } from '../../components/Typography';
import type { Insight, StationInsight } from '../../domain/insight';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { borderWidth, spacing } from '../../theme/tokens';
import {
  AVERAGE_LIFE_METRIC,
  hasComparableLives,
  hasLongNames,
  STATION_METRICS,
} from './stationMetrics';

/**
 * A long name gets a line of its own on a phone. On a narrow screen each value
 * carries its label, in two columns.
 */
export function StationTable({ report }: { report: Insight }): ReactNode {
  const { isWide, isNarrow } = useAppTheme();
  const styles = useStyles();
  const { stations, lowestLife } = report;
  const isStacked = !isWide && (isNarrow || hasLongNames(stations));
  const rowStyle = [styles.row, !isStacked && styles.inlineRow];

  const renderRow = (row: StationInsight): ReactNode => (
    <View
      key={row.station.id}
      testID="insight-row"
      accessible
      role="group"
      aria-label={[
        row.station.name,
        ...STATION_METRICS.map(
          ({ label, formatValue }) => `${label} ${formatValue(row)}`,
        ),
      ].join(', ')}
      style={rowStyle}
    >
      <Typography variant="label" style={!isStacked && styles.name}>
        {row.station.name}
      </Typography>
      <View style={[styles.metrics, !isStacked && styles.inlineMetrics]}>
        {STATION_METRICS.map((metric) => {
          const isLowest =
            hasComparableLives(stations) &&
            row === lowestLife &&
            metric === AVERAGE_LIFE_METRIC;
          return (
            <View
              key={metric.label}
              style={[styles.cell, { flexGrow: metric.widthRatio }]}
            >
              {isNarrow && (
                <SecondaryText variant="caption">{metric.label}</SecondaryText>
              )}
              <Typography
                variant={isLowest ? 'label' : 'bodySmall'}
                color={isLowest ? 'criticalText' : 'textPrimary'}
              >
                {metric.formatValue(row)}
              </Typography>
            </View>
          );
        })}
      </View>
    </View>
  );

  return (
    <Card title="Stations side by side">
      <View>
        {!isNarrow && (
          <View aria-hidden style={[rowStyle, styles.header]}>
            {!isStacked && (
              <SecondaryText variant="captionStrong" style={styles.name}>
                Station
              </SecondaryText>
            )}
            <View style={[styles.metrics, !isStacked && styles.inlineMetrics]}>
              {STATION_METRICS.map(({ label, widthRatio }) => (
                <View
                  key={label}
                  style={[styles.cell, { flexGrow: widthRatio }]}
                >
                  <SecondaryText variant="captionStrong" numberOfLines={1}>
                    {label}
                  </SecondaryText>
                </View>
              ))}
            </View>
          </View>
        )}
        {stations.map(renderRow)}
      </View>
      <SecondaryText variant="caption">
        Average life counts only changes that installed a new die. Changes and
        downtime count refits too. Breakage is the share of changes for a broken
        or cracked die. Production hours are the period’s days × 24 × the
        station’s utilisation.
      </SecondaryText>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow, isWide }) => ({
  row: {
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidth.thin,
    borderColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingTop: 0 },
  name: { flex: isWide ? 2.4 : 1.1 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  inlineMetrics: { flex: 4 },
  cell: isNarrow
    ? { minWidth: '50%' }
    : { flexBasis: 0, alignItems: 'flex-end' },
}));
