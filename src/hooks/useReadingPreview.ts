import type { DieSnapshot } from '../domain/dieLife';
import {
  counterInputSchema,
  type ReadingFormValues,
} from '../domain/forms/readingForm';
import type { ReadingPreview } from '../domain/readingRules';
import { useAppStore } from './useAppStore';

interface TypedReading {
  /** Null while the typed counter is invalid or lower than the last reading. */
  preview: ReadingPreview | null;
  isLower: boolean;
}

/** Returns the effect that the typed `values` would have on `snapshot`. */
export function useReadingPreview(
  snapshot: DieSnapshot,
  values: ReadingFormValues,
): TypedReading {
  const { life } = useAppStore();
  const counter = counterInputSchema.safeParse(values.counter).data;
  if (counter === undefined) {
    return { preview: null, isLower: false };
  }
  const entry = { counter, segmentStart: values.isInitialValue };
  const preview = life.previewReading(snapshot, entry, values.time);
  return { preview, isLower: preview === null };
}
