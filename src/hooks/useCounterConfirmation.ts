import type { DieSnapshot } from '../domain/dieLife';
import { type CounterEntry, findRolloverStrokes } from '../domain/readingRules';
import { formatCount, formatInteger } from '../utils/numberFormat';
import { useAppStore } from './useAppStore';

type CounterConfirmer = (
  snapshot: DieSnapshot,
  entry: CounterEntry,
  time: Date | null,
) => Promise<CounterEntry | null>;

/**
 * Returns a function that asks about a rollover when `entry` is lower than the
 * last reading. It resolves to the entry to save, or to null on cancel.
 */
export function useCounterConfirmation(): CounterConfirmer {
  const { feedback, clock } = useAppStore();

  return async ({ station, readings }, entry, time) => {
    const { counter } = entry;
    const previous = readings.at(-1);
    if (!previous || counter >= previous.counter) {
      return entry;
    }

    const strokes = findRolloverStrokes(
      station,
      previous,
      counter,
      time ?? clock.getNow(),
    );
    const restart: CounterEntry = { counter, segmentStart: true };
    const counterText = formatInteger(counter);
    const paragraphs = [
      `${counterText} is lower than the last reading of ${formatInteger(previous.counter)}. Check what you typed.`,
      strokes === null
        ? `Confirming continues from ${counterText}. No strokes are added.`
        : `If the counter ran past its maximum, the die made ${formatCount(strokes, 'stroke')}. If it was reset, no strokes are added.`,
      'If the last reading was a typing error, cancel and delete it on the die’s page.',
    ];

    return feedback.requestChoice<CounterEntry>({
      title: 'Counter rollover?',
      message: paragraphs.join('\n\n'),
      choices:
        strokes === null
          ? [{ label: 'Confirm rollover', value: restart, variant: 'outline' }]
          : [
              {
                label: `Count ${formatCount(strokes, 'stroke')}`,
                value: { ...restart, rolloverStrokes: strokes },
                variant: 'primary',
              },
              {
                label: 'Confirm without strokes',
                value: restart,
                variant: 'outline',
              },
            ],
    });
  };
}
