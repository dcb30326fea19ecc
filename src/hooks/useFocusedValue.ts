import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Calls `getValue` only while the screen is focused, and otherwise returns its
 * last result. A hidden tab therefore adds no work to saving a record.
 */
export function useFocusedValue<Value extends object>(
  getValue: () => Value,
): Value {
  const isFocused = useIsFocused();
  const lastValue = useRef<Value>(null);
  if (isFocused || lastValue.current === null) {
    lastValue.current = getValue();
  }
  return lastValue.current;
}
