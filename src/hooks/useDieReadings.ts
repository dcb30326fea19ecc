import { useCallback, useEffect, useState } from 'react';
import type { Die, Reading } from '../domain/records';
import type { LoadStatus } from '../stores/RecordStore';
import { useAppStore } from './useAppStore';

interface ReadingsResult {
  status: LoadStatus;
  readings: readonly Reading[];
}

export interface DieReadings extends ReadingsResult {
  reloadReadings: () => void;
}

/** Returns an active die's readings from memory, and loads a retired die's. */
export function useDieReadings(die: Die): DieReadings {
  const { records } = useAppStore();
  const [loaded, setLoaded] = useState<ReadingsResult>({
    status: 'loading',
    readings: [],
  });

  const reloadReadings = useCallback(() => {
    if (die.status === 'retired') {
      records.loadReadings([die.id]).then(
        (result) =>
          setLoaded({ status: 'ready', readings: result.get(die.id) ?? [] }),
        () => setLoaded({ status: 'failed', readings: [] }),
      );
    }
  }, [die, records]);
  useEffect(reloadReadings, [reloadReadings]);

  const readings = records.readingsByDieId.get(die.id);
  return readings
    ? { status: 'ready', readings, reloadReadings }
    : { ...loaded, reloadReadings };
}
