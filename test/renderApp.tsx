import { render } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { DateTimePickerProps } from '../src/types/PlatformAdapters';
import { createFakeAdapters, createStorage } from './createTestStore';
import type { LineOverrides } from './factories';
import type { InMemoryStorage } from './InMemoryStorage';
import { flushTasks } from './userActions';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Confirms the timestamp that a test types into "Picked time". */
function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Picked time"
      onChangeText={(text) => onConfirm(new Date(text))}
    />
  );
}

export async function renderStoredApp(storage: InMemoryStorage, size = PHONE) {
  jest.useFakeTimers();
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const metrics = {
    frame: { x: 0, y: 0, ...size },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
  const adapters = {
    ...createFakeAdapters(storage),
    DateTimePicker: FakeDateTimePicker,
    hideSplash: jest.fn(),
  };
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
  await flushTasks();
  return adapters;
}

/** Renders the whole app on `line` or, without one, as a fresh install. */
export async function renderApp(line?: LineOverrides, size = PHONE) {
  return renderStoredApp(await createStorage(line), size);
}
