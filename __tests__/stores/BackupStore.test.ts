import fc from 'fast-check';
import { cloneDeep, set, sortBy } from 'lodash-es';
import { UnreadableBackupError } from '../../src/domain/backupFormat';
import { LIMITS } from '../../src/domain/limits';
import { DEFAULT_SETTINGS } from '../../src/domain/records';
import {
  dieArbitrary,
  shiftsArbitrary,
  timeArbitrary,
} from '../../test/arbitraries';
import {
  createTestStore,
  exportRecords,
  importRecords,
  readStoredRecords,
  startStore,
} from '../../test/createTestStore';
import {
  createChange,
  createMixedLine,
  createNote,
  createReading,
  createStation,
} from '../../test/factories';
import backupV1 from '../../test/fixtures/backup-v1.json';
import storageV1 from '../../test/fixtures/storage-v1.json';
import { InMemoryStorage } from '../../test/InMemoryStorage';

function sortRecords(backup) {
  const collections = ['dies', 'readings', 'changes', 'notes'].map((name) => [
    name,
    sortBy(backup[name], 'id'),
  ]);
  return { ...backup, ...Object.fromEntries(collections) };
}

describe('version 1 fixtures', () => {
  const expectedRecords = sortRecords({
    ...backupV1,
    dies: backupV1.dies.map((die) => ({
      ...die,
      consumedEq: expect.closeTo(die.consumedEq, 6),
    })),
  });

  it('imports the backup whole', async () => {
    const context = await createTestStore();
    context.clock.setNow(backupV1.exportedAt);

    await importRecords(context, JSON.stringify(backupV1));

    expect(sortRecords(await exportRecords(context))).toEqual(expectedRecords);
  });

  it('opens the storage snapshot whole', async () => {
    const context = await startStore(
      new InMemoryStorage(Object.entries(storageV1)),
    );
    context.clock.setNow(backupV1.exportedAt);

    expect(sortRecords(await exportRecords(context))).toEqual(expectedRecords);
  });

  it('opens the preferences of the storage snapshot', async () => {
    const { store } = await startStore(
      new InMemoryStorage(Object.entries(storageV1)),
    );

    expect(store.preferences.values).toEqual({
      appearance: 'dark',
      textSize: 'large',
      lastExportAt: '2027-01-12T09:20:00.000Z',
    });
  });
});

it('restores every record after export, erase and import', async () => {
  const text = fc
    .string({ unit: 'binary', maxLength: 12 })
    .map((value) => `<${value}>`);
  const timestamp = timeArbitrary.map((time) => time.toISOString());
  const dieSpecs = fc.array(
    fc.record({
      die: dieArbitrary,
      text,
      timestamp,
      isRetired: fc.boolean(),
      counters: fc.array(fc.nat()),
    }),
  );

  const property = fc.asyncProperty(
    text,
    shiftsArbitrary,
    dieSpecs,
    async (name, shifts, specs) => {
      const line = {
        settings: { ...DEFAULT_SETTINGS, shifts },
        stations: [createStation({ name })],
        dies: specs.map((spec, index) => ({
          ...spec.die,
          id: `d${index}`,
          code: `${index}${spec.text}`,
          material: spec.text,
          ...(spec.isRetired && {
            status: 'retired',
            retiredAt: spec.timestamp,
          }),
        })),
        readings: specs.flatMap(({ counters }, index) =>
          counters.map((counter) =>
            createReading({
              dieId: `d${index}`,
              counter,
              segmentStart: true,
              rolloverStrokes: counter,
            }),
          ),
        ),
        changes: specs.map((spec, index) =>
          createChange({
            dieId: `d${index}`,
            setter: spec.text,
            changedAt: spec.timestamp,
          }),
        ),
        notes: specs.map((spec) =>
          createNote({
            text: spec.text,
            author: spec.text,
            createdAt: spec.timestamp,
          }),
        ),
      };
      const context = await createTestStore(line);

      await context.store.backup.exportRecords('shareFile');
      const fileText = Buffer.from(
        context.backupFiles.getSharedText(),
      ).toString();
      await context.store.backup.eraseAll();
      await importRecords(context, fileText);

      expect(
        sortRecords(await readStoredRecords(context.storage)),
      ).toMatchObject(sortRecords(line));
    },
  );
  await fc.assert(property, { numRuns: 60 });
});

it('refuses a mutated backup without a write, or imports it so that it restarts', async () => {
  const json = JSON.stringify(backupV1);
  const listPaths = (value, path) =>
    value && typeof value === 'object'
      ? [
          path,
          ...Object.keys(value)
            .slice(0, Array.isArray(value) ? 3 : 99)
            .flatMap((key) => listPaths(value[key], [...path, key])),
        ]
      : [path];
  const valueMutation = fc
    .tuple(
      fc.constantFrom(...listPaths(backupV1, [])),
      fc.oneof(
        fc.jsonValue(),
        fc.integer(),
        fc.constantFrom(undefined, '', 'CO-1', 'retired', 0),
      ),
    )
    .map(([path, value]) =>
      JSON.stringify(set(cloneDeep(backupV1), path, value)),
    );
  const textMutation = fc
    .tuple(fc.nat(json.length), fc.nat(5), fc.string({ maxLength: 2 }))
    .map(
      ([index, length, text]) =>
        json.slice(0, index) + text + json.slice(index + length),
    );

  const property = fc.asyncProperty(
    fc.oneof(valueMutation, textMutation),
    async (text) => {
      const context = await createTestStore(createMixedLine());
      const storedValues = new Map(context.storage.values);

      const error = await importRecords(context, text).catch((cause) => cause);

      if (error) {
        expect(error).toBeInstanceOf(UnreadableBackupError);
        expect(context.storage.values).toEqual(storedValues);
      } else {
        expect(await readStoredRecords(context.storage)).toEqual(
          await exportRecords(context),
        );
      }
    },
  );
  await fc.assert(property, { numRuns: 400 });
});

it('removes the replaced generation after an import', async () => {
  const context = await createTestStore(createMixedLine());

  await importRecords(context, JSON.stringify(backupV1));

  expect(
    [...context.storage.values.keys()].filter((key) => key.startsWith('seed/')),
  ).toEqual([]);
});

it('keeps the display preferences through an import', async () => {
  const context = await createTestStore();
  await context.store.preferences.savePreferences({ appearance: 'dark' });

  await importRecords(context, JSON.stringify(backupV1));

  expect(
    (await startStore(context.storage)).store.preferences.values.appearance,
  ).toBe('dark');
});

it('refuses a backup whose month would exceed the document limit', async () => {
  const notes = Array.from({ length: 5_000 }, () =>
    createNote({ text: 'x'.repeat(280) }),
  );

  await expect(
    importRecords(
      await createTestStore(),
      JSON.stringify({ ...backupV1, notes }),
    ),
  ).rejects.toBeInstanceOf(UnreadableBackupError);
});

it('names the retired die whose damaged readings prevent an export', async () => {
  const context = await createTestStore(createMixedLine());
  context.storage.values.delete('seed/readings/R1');

  await expect(exportRecords(context)).rejects.toThrow(
    'the retired die R1 are damaged',
  );
});

it('refuses to export a file that import would refuse for its size', async () => {
  const context = await createTestStore(createMixedLine());
  const replacedLimit = jest.replaceProperty(LIMITS, 'backupBytes', 1_000);

  await expect(exportRecords(context)).rejects.toThrow('that can be imported');
  replacedLimit.restore();
});
