import { times } from 'lodash-es';
import { createTestStore, readStoredRecords } from '../../test/createTestStore';
import {
  createChange,
  createDie,
  createDieSetup,
  createMixedLine,
  createReading,
  createStation,
  NOW,
} from '../../test/factories';

it('deletes a die’s readings and changes with it', async () => {
  const { store, storage } = await createTestStore(createMixedLine());

  await store.dies.deleteDie('R1');

  expect(JSON.stringify([...storage.values])).not.toContain('R1');
});

it('refuses to move a die that has a change to another station', async () => {
  const { store } = await createTestStore({
    ...createMixedLine(),
    changes: [createChange({ dieId: 'C1' })],
  });

  await expect(
    store.dies.updateDie('C1', createDieSetup({ stationId: 'trimming' })),
  ).rejects.toThrow('The station is fixed');
});

it('refuses to return a die to service while its code is in use', async () => {
  const { store } = await createTestStore({
    dies: [createDie(), createDie({ id: 'old', retiredAt: NOW })],
  });

  await expect(store.dies.returnToService('old')).rejects.toThrow(
    'An active die already has the code A1.',
  );
});

it('stores a die whose id is an Object.prototype key', async () => {
  const { storage } = await createTestStore({
    dies: [createDie({ id: '__proto__' })],
    readings: [createReading({ dieId: '__proto__', counter: 7 })],
  });

  expect((await readStoredRecords(storage)).dies).toMatchObject([
    { consumedEq: 7 },
  ]);
});

it('refuses a die whose station no longer exists', async () => {
  const { store } = await createTestStore();

  await expect(store.dies.createDie(createDieSetup())).rejects.toThrow(
    'unknown stationId',
  );
});

describe('limits', () => {
  it('refuses active die number 501', async () => {
    const { store } = await createTestStore({
      dies: times(500, (index) => createDie({ code: `D${index}` })),
    });

    await expect(store.dies.createDie(createDieSetup())).rejects.toThrow(
      '500 active dies',
    );
  });

  it('refuses reading number 4,001 of a die', async () => {
    const { store } = await createTestStore({
      dies: [createDie()],
      readings: times(4_000, () => createReading()),
    });

    await expect(
      store.readings.addReading(
        'A1',
        { counter: 1, segmentStart: false },
        null,
      ),
    ).rejects.toThrow('4,000 readings');
  });

  it('refuses station number 101', async () => {
    const stations = times(100, (index) =>
      createStation({ id: `s${index}`, name: `S${index}` }),
    );
    const { store } = await createTestStore({ stations });

    await expect(store.stations.createStation(createStation())).rejects.toThrow(
      '100 stations',
    );
  });
});
