import { AppState } from 'react-native';
import { systemClock } from '../../src/services/systemClock';

function subscribeListener() {
  jest.useFakeTimers({ now: new Date('2027-01-12T11:00:45Z') });
  const listener = jest.fn();
  return { listener, unsubscribe: systemClock.subscribe(listener) };
}

it.each([
  [14_999, 0],
  [15_000, 1],
  [75_000, 2],
])('%i ms after second 45 has ticked %i times', (elapsedMs, expectedCount) => {
  const { listener } = subscribeListener();

  jest.advanceTimersByTime(elapsedMs);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('ticks when the app returns to the foreground', () => {
  const { listener } = subscribeListener();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  handleStateChange('background');
  handleStateChange('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops ticking after unsubscribing', () => {
  const { listener, unsubscribe } = subscribeListener();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
