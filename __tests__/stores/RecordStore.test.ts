import {
  createStorage,
  createTestStore,
  readStoredRecords,
  startStore,
} from '../../test/createTestStore';
import {
  createChangeRequest,
  createMixedLine,
  createNote,
} from '../../test/factories';

const ENTRY = { counter: 470_000, segmentStart: false };
const CORE_KEYS = [
  'manifest',
  'seed/settings',
  'seed/stations',
  'seed/activeDies',
  'seed/readings/C1',
];

function recordCalls(storage) {
  const calls = [];
  storage.beforeCall = (method, keys) => calls.push({ method, keys });
  return calls;
}

describe.each([
  ['missing', (values, key) => values.delete(key)],
  ['truncated', (values, key) => values.set(key, values.get(key).slice(0, -5))],
  [
    'newer',
    (values, key) => values.set(key, values.get(key).replace(':1,', ':2,')),
  ],
])('with a %s document', (_description, damageDocument) => {
  it.each(CORE_KEYS)('fails to start on %s', async (key) => {
    const storage = await createStorage(createMixedLine());
    damageDocument(storage.values, key);

    const { store } = await startStore(storage);

    expect(store.records.status).toBe('failed');
  });
});

it('starts with default preferences when they are unreadable', async () => {
  const storage = await createStorage(createMixedLine());
  storage.values.set('preferences', '{');

  const { store } = await startStore(storage);

  expect(store.records.status).toBe('ready');
});

it('reads no history at start', async () => {
  const storage = await createStorage(createMixedLine());
  const calls = recordCalls(storage);

  await startStore(storage);

  expect(
    calls.flatMap(({ keys }) => keys).filter((key) => /2027|R1/.test(key)),
  ).toEqual([]);
});

it('writes only the die’s own document for a reading', async () => {
  const { store, storage } = await createTestStore(createMixedLine());
  const calls = recordCalls(storage);

  await store.readings.addReading('C1', ENTRY, null);

  expect(calls).toEqual([{ method: 'setMany', keys: ['seed/readings/C1'] }]);
});

it('keeps both of two concurrent readings', async () => {
  const { store } = await createTestStore(createMixedLine());

  await Promise.all([
    store.readings.addReading('C1', ENTRY, null),
    store.readings.addReading('C1', ENTRY, null),
  ]);

  expect(store.records.getReadings('C1')).toHaveLength(3);
});

it('keeps a month’s records when an action precedes the history load', async () => {
  const { store, storage } = await startStore(
    await createStorage(createMixedLine()),
  );

  await store.changes.recordChange(createChangeRequest());

  expect((await readStoredRecords(storage)).changes).toHaveLength(2);
});

it('refuses a month above 1.5 MiB of UTF-8 before writing it', async () => {
  const notes = Array.from({ length: 1_800 }, () =>
    createNote({ text: '工'.repeat(280) }),
  );
  const { store, storage } = await createTestStore();

  const transaction = store.records.runTransaction(() => ({
    notes: new Map([['2027-01', notes]]),
  }));

  await expect(transaction).rejects.toThrow(
    'more records than this device can store',
  );
  expect(storage.values.size).toBe(0);
});

describe('with unreadable history', () => {
  const MONTH_KEY = 'seed/changes/2027-01';

  async function startWithDamagedMonth() {
    const storage = await createStorage(createMixedLine());
    const intactText = storage.values.get(MONTH_KEY);
    storage.values.set(MONTH_KEY, '{');
    const { store } = await startStore(storage);
    await store.records.loadHistory();
    return { store, storage, intactText };
  }

  it('still saves readings', async () => {
    const { store } = await startWithDamagedMonth();

    await store.readings.addReading('C1', ENTRY, null);

    expect(store.life.getSnapshot('C1').life.remaining).toBe(30_000);
  });

  it('refuses a change rather than overwrite the month', async () => {
    const { store, storage } = await startWithDamagedMonth();

    await expect(
      store.changes.recordChange(createChangeRequest()),
    ).rejects.toThrow('The history could not be read');
    expect(storage.values.get(MONTH_KEY)).toBe('{');
  });

  it('loads the history on a later attempt', async () => {
    const { store, storage, intactText } = await startWithDamagedMonth();
    storage.values.set(MONTH_KEY, intactText);

    await store.records.loadHistory();

    expect(store.archive.retiredCount).toBe(1);
  });
});
