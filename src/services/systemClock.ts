import { AppState } from 'react-native';
import type { Clock } from '../types/PlatformAdapters';
import { MINUTE_MS } from '../utils/timeUnits';

export const systemClock: Clock = {
  getNow: () => new Date(),

  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;
    const scheduleTick = (): void => {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    };
    scheduleTick();

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  },
};
