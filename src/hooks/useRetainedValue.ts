import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';

/** Calls `getValue` while `isLive`, and otherwise returns its last result. */
export function useRetainedValue<Value extends object>(
  isLive: boolean,
  getValue: () => Value,
): Value {
  const lastValue = useRef<Value>(null);
  if (isLive || lastValue.current === null) {
    lastValue.current = getValue();
  }
  return lastValue.current;
}

/** Retains the value while unfocused, so a hidden tab adds no work to a save. */
export function useFocusedValue<Value extends object>(
  getValue: () => Value,
): Value {
  return useRetainedValue(useIsFocused(), getValue);
}
