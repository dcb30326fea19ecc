import type { ChangeTotals, StationInsight } from '../../domain/insight';
import { roundDown } from '../../domain/tolerance';
import { formatInteger } from '../../utils/numberFormat';

const MAX_INLINE_NAME_LENGTH = 9;

interface StationMetric {
  label: string;
  widthRatio: number;
  formatValue: (row: StationInsight) => string;
}

export function formatAverageLife({ averageLife }: ChangeTotals): string {
  return averageLife
    ? `${formatInteger(roundDown(averageLife.achievedPct))}%`
    : '—';
}

export const AVERAGE_LIFE_METRIC: StationMetric = {
  label: 'Avg life',
  widthRatio: 0.85,
  formatValue: formatAverageLife,
};

export const STATION_METRICS: StationMetric[] = [
  AVERAGE_LIFE_METRIC,
  {
    label: 'Changes',
    widthRatio: 1,
    formatValue: (row) => formatInteger(row.changeCount),
  },
  {
    label: 'Breakage',
    widthRatio: 1.05,
    formatValue: (row) => `${formatInteger(row.breakagePct)}%`,
  },
  {
    label: 'Downtime',
    widthRatio: 1.25,
    formatValue: (row) => `${formatInteger(row.downtimeMin)} min`,
  },
];

export function hasComparableLives(rows: StationInsight[]): boolean {
  return rows.filter((row) => row.averageLife).length > 1;
}

/** Whether a name is too long to stand beside its figures on a phone. */
export function hasLongNames(rows: StationInsight[]): boolean {
  return rows.some(
    ({ station }) => station.name.length > MAX_INLINE_NAME_LENGTH,
  );
}
