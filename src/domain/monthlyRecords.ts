// History is partitioned by UTC month, so an action rewrites only one month.
import { groupByKey } from '../utils/recordLists';
import { sortByKey } from '../utils/sorting';
import type { Change, FloorNote, RetiredDie } from './records';

type HistoryRecord = RetiredDie | Change | FloorNote;

/** Maps "YYYY-MM" to that month's items, oldest first. */
export type MonthMap<Item> = ReadonlyMap<string, readonly Item[]>;

function getTimestamp(record: HistoryRecord): string {
  if ('retiredAt' in record) {
    return record.retiredAt;
  }
  return 'changedAt' in record ? record.changedAt : record.createdAt;
}

export function getMonth(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM'.length);
}

function getRecordMonth(record: HistoryRecord): string {
  return getMonth(getTimestamp(record));
}

export function partitionByMonth<Item extends HistoryRecord>(
  records: readonly Item[],
): MonthMap<Item> {
  return groupByKey(sortByKey(records, getTimestamp), getRecordMonth);
}

/** Returns the one month that changes when `record` joins `months`. */
export function addToMonths<Item extends HistoryRecord>(
  months: MonthMap<Item>,
  record: Item,
): MonthMap<Item> {
  const siblings = months.get(getRecordMonth(record)) ?? [];
  return partitionByMonth([...siblings, record]);
}

/** Returns the months that change when `records` leave `months`. */
export function removeFromMonths<Item extends HistoryRecord>(
  months: MonthMap<Item>,
  records: readonly Item[],
): MonthMap<Item> {
  const removedIds = new Set(records.map((record) => record.id));
  return new Map(
    records.map(getRecordMonth).map((month) => {
      const siblings = months.get(month) ?? [];
      return [month, siblings.filter(({ id }) => !removedIds.has(id))];
    }),
  );
}

function listMonthsFrom<Item>(
  months: MonthMap<Item>,
  firstMonth: string,
): (readonly Item[])[] {
  return sortByKey([...months], ([month]) => month)
    .filter(([month]) => month >= firstMonth)
    .map(([, items]) => items);
}

export function listOldestFirst<Item>(
  months: MonthMap<Item>,
  firstMonth = '',
): Item[] {
  return ([] as Item[]).concat(...listMonthsFrom(months, firstMonth));
}

export function listNewestFirst<Item>(
  months: MonthMap<Item>,
  maxCount = Infinity,
): Item[] {
  const newestItems: Item[] = [];
  for (const items of listMonthsFrom(months, '').reverse()) {
    if (newestItems.length >= maxCount) {
      break;
    }
    newestItems.push(...items.slice().reverse());
  }
  return newestItems.slice(0, maxCount);
}
