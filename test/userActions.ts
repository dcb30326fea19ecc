import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeClock } from './FakeClock';

// Longer than the history load and a dialog's delay, shorter than a toast.
const FLUSH_DURATION_MS = 450;

/** Runs pending promises and short timers, and then those that effects start. */
export async function flushTasks() {
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

export function getControl(name: string | RegExp) {
  return screen.getByRole(/button|tab|radio|checkbox|switch/, { name });
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushTasks();
  }
}

export async function pressTwice(name: string) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await flushTasks();
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getAllByLabelText(label)[0], text);
  }
  await flushTasks();
}

export async function pickTime(timestamp: string, fieldName = /^Time,/) {
  await pressControls(fieldName);
  await fillFields({ 'Picked time': timestamp });
}

export async function advanceClock(clock: FakeClock, timestamp: string) {
  act(() => clock.setNow(timestamp));
  await flushTasks();
}

/** Adds a reading from Die detail. */
export async function addReading(counter: string) {
  await pressControls('Add reading');
  await fillFields({ Counter: counter });
  await pressControls('Save reading');
}

/** Returns the codes of the visible die rows, in order. */
export function listRowCodes() {
  return screen
    .queryAllByLabelText(/^[^,]+, (Healthy|Watch|Critical|Retired)/)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
