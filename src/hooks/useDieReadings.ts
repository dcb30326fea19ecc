import { useCallback, useEffect, useState } from 'react';
import type { Reading } from '../domain/records';
import type { LoadStatus } from '../stores/RecordStore';
import { useAppStore } from './useAppStore';

interface ReadingsResult {
  status: LoadStatus;
  readings: readonly Reading[];
}

interface DieReadings extends ReadingsResult {
  reloadReadings: () => void;
}

/** Returns an active die's readings from memory, and loads a retired die's. */
export function useDieReadings(dieId: string): DieReadings {
  const { records } = useAppStore();
  const retiredDie = records.history.findRetiredDie(dieId);
  const [loaded, setLoaded] = useState<ReadingsResult>({
    status: 'loading',
    readings: [],
  });

  const reloadReadings = useCallback(() => {
    if (retiredDie) {
      records.loadReadings([dieId]).then(
        (result) =>
          setLoaded({ status: 'ready', readings: result.get(dieId) ?? [] }),
        () => setLoaded({ status: 'failed', readings: [] }),
      );
    }
  }, [dieId, retiredDie, records]);
  useEffect(reloadReadings, [reloadReadings]);

  const readings = records.readingsByDieId.get(dieId);
  return readings
    ? { status: 'ready', readings, reloadReadings }
    : { ...loaded, reloadReadings };
}
