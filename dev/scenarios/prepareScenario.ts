import { noop } from 'lodash-es';
import type { LineRecords } from '../../src/domain/backupFormat';
import { MANIFEST_KEY } from '../../src/services/storageFormat';
import type { KeyValueStorage } from '../../src/types/KeyValueStorage';
import type { PlatformAdapters } from '../../src/types/PlatformAdapters';
import { seedStorage } from '../../test/seedStorage';
import { createBrowserAdapters } from '../adapters/createBrowserAdapters';
import { buildBusyLine } from './busyLine';
import { buildDemoLine, buildHealthyLine, buildWatchLine } from './demoLines';
import { buildEdgeCaseLine } from './edgeCaseLine';
import type { ScenarioName } from './ScenarioName';

const SLOW_WRITE_MS = 5_000;
const SHORT_HISTORY_DAYS = 10;

interface Scenario {
  seed?: (storage: KeyValueStorage) => Promise<void>;
  injectFault?: (adapters: PlatformAdapters) => void;
}

function createSeeder(
  buildRecords: (now: Date) => LineRecords,
): Scenario['seed'] {
  return (storage) => seedStorage(storage, buildRecords(new Date()));
}

/** Returns a short demo line whose storage has the methods from `getOverrides`. */
function createFaultScenario(
  getOverrides: (storage: KeyValueStorage) => Partial<KeyValueStorage>,
): Scenario {
  return {
    seed: createSeeder((now) => buildDemoLine(now, SHORT_HISTORY_DAYS)),
    injectFault: (adapters) => {
      adapters.storage = {
        ...adapters.storage,
        ...getOverrides(adapters.storage),
      };
    },
  };
}

function createHistoryFault(loadHistory: () => Promise<string>): Scenario {
  return createFaultScenario(({ load }) => ({
    load: (key) => (key.includes('/changes/') ? loadHistory() : load(key)),
  }));
}

function delayWrite(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
}

const SCENARIOS: Record<ScenarioName, Scenario> = {
  demo: { seed: createSeeder((now) => buildDemoLine(now, 365)) },
  empty: {},
  healthy: { seed: createSeeder(buildHealthyLine) },
  watch: { seed: createSeeder(buildWatchLine) },
  'edge-cases': { seed: createSeeder(buildEdgeCaseLine) },
  busy: { seed: createSeeder((now) => buildBusyLine(now, 30)) },
  large: { seed: createSeeder((now) => buildBusyLine(now, 5 * 365)) },
  'slow-storage': createFaultScenario(({ save, setMany }) => ({
    save: (key, value) => delayWrite().then(() => save(key, value)),
    setMany: (entries) => delayWrite().then(() => setMany(entries)),
  })),
  'failing-writes': createFaultScenario(() => ({
    setMany: () => Promise.reject(new Error('Injected write failure')),
  })),
  'history-loading': createHistoryFault(() => new Promise(noop)),
  'history-unreadable': createHistoryFault(async () => '{'),
  unreadable: { seed: (storage) => storage.save(MANIFEST_KEY, '{') },
  'render-error': {
    injectFault: (adapters) => {
      adapters.clock = { ...adapters.clock, getNow: () => new Date(NaN) };
    },
  },
  splash: createFaultScenario(() => ({ load: () => new Promise(noop) })),
};

/** Returns the adapters of the scenario `name`, seeding it on its first use. */
export async function prepareScenario(
  name: string,
  shouldReset: boolean,
): Promise<PlatformAdapters> {
  if (!(name in SCENARIOS)) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const { seed, injectFault } = SCENARIOS[name as ScenarioName];
  const databaseName = `headroom-${name}`;
  const adapters = createBrowserAdapters(databaseName);

  // The marker is outside the database, so "Erase all data" survives a reload.
  if (shouldReset || localStorage.getItem(databaseName) === null) {
    await adapters.storage.clear();
    await seed?.(adapters.storage);
    localStorage.setItem(databaseName, 'seeded');
  }
  injectFault?.(adapters);
  return adapters;
}
