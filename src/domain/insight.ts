import dayjs from 'dayjs';
import { meanBy, minBy, sumBy } from 'lodash-es';
import { groupByKey } from '../utils/recordLists';
import { DAY_HOURS } from '../utils/timeUnits';
import type { Change, ChangeReason, Die, Station } from './records';

export const INSIGHT_PERIODS = [30, 90, 365] as const;

const BREAKAGE_REASONS: ChangeReason[] = ['broken', 'crack'];

export type PeriodDays = (typeof INSIGHT_PERIODS)[number];

/** Means over the changes that installed a new die. */
interface AverageLife {
  achievedPct: number;
  achievedEq: number;
  nominalStrokes: number;
}

export interface ChangeTotals {
  changeCount: number;
  downtimeMin: number;
  /** Null when no change installed a new die. */
  averageLife: AverageLife | null;
}

export interface StationInsight extends ChangeTotals {
  station: Station;
  breakagePct: number;
  changesPer1000Hours: number;
}

export interface Insight {
  totals: ChangeTotals;
  /** The stations with a change in the period, in the order given. */
  stations: StationInsight[];
  lowestLife: StationInsight | undefined;
}

interface InsightInput {
  changes: readonly Change[];
  stations: readonly Station[];
  findDie: (dieId: string) => Die | undefined;
  periodDays: PeriodDays;
  now: Date;
}

interface DieChange {
  change: Change;
  die: Die;
}

export function getPeriodStart(periodDays: PeriodDays, now: Date): string {
  return dayjs(now)
    .subtract(periodDays * DAY_HOURS, 'hour')
    .toISOString();
}

function calculateAverageLife(dieChanges: DieChange[]): AverageLife | null {
  const replacements = dieChanges.filter(
    ({ change }) => change.newDieId !== null,
  );
  if (replacements.length === 0) {
    return null;
  }
  return {
    achievedPct: meanBy(replacements, ({ change }) => change.achievedPct),
    achievedEq: meanBy(replacements, ({ change }) => change.achievedEq),
    nominalStrokes: meanBy(replacements, ({ die }) => die.nominalStrokes),
  };
}

function calculateTotals(dieChanges: DieChange[]): ChangeTotals {
  return {
    changeCount: dieChanges.length,
    downtimeMin: sumBy(dieChanges, ({ change }) => change.downtimeMin),
    averageLife: calculateAverageLife(dieChanges),
  };
}

function calculateStationInsight(
  station: Station,
  dieChanges: DieChange[],
  periodDays: PeriodDays,
): StationInsight {
  const breakageCount = dieChanges.filter(({ change }) =>
    BREAKAGE_REASONS.includes(change.reason),
  ).length;
  const productionHours =
    (periodDays * DAY_HOURS * station.utilisationPct) / 100;
  return {
    ...calculateTotals(dieChanges),
    station,
    breakagePct: (breakageCount * 100) / dieChanges.length,
    changesPer1000Hours: (dieChanges.length * 1_000) / productionHours,
  };
}

export function calculateInsight({
  changes,
  stations,
  findDie,
  periodDays,
  now,
}: InsightInput): Insight {
  const periodStart = getPeriodStart(periodDays, now);
  const periodEnd = now.toISOString();
  const dieChanges = changes
    .filter(
      ({ changedAt }) => changedAt >= periodStart && changedAt <= periodEnd,
    )
    .flatMap((change) => {
      const die = findDie(change.dieId);
      return die ? [{ change, die }] : [];
    });

  const groups = groupByKey(dieChanges, ({ die }) => die.stationId);
  const stationInsights = stations.flatMap((station) => {
    const group = groups.get(station.id);
    return group ? [calculateStationInsight(station, group, periodDays)] : [];
  });

  return {
    totals: calculateTotals(dieChanges),
    stations: stationInsights,
    lowestLife: minBy(stationInsights, (row) => row.averageLife?.achievedPct),
  };
}
