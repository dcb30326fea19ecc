import { createTestStore, exportRecords } from '../../test/createTestStore';
import {
  createChangeRequest,
  createDieSetup,
  createMixedLine,
  getTimestamp,
} from '../../test/factories';

const FINAL_COUNTER = { counter: 462_500, segmentStart: false };

async function recordChange(overrides) {
  const context = await createTestStore(createMixedLine());
  context.clock.setNow(getTimestamp('13:00'));
  await context.store.changes.recordChange(createChangeRequest(overrides));
  const [change] = context.store.records.history.listChanges('C1');
  return { ...context, change };
}

it('includes the final counter in the achieved life', async () => {
  const { change } = await recordChange({ finalCounter: FINAL_COUNTER });

  expect(change).toMatchObject({ achievedEq: 462_500, achievedPct: 92.5 });
});

it('retires the old die and creates the new one at the time of the change', async () => {
  const { store, change } = await recordChange({
    time: new Date('2027-01-12T11:30:00Z'),
  });

  expect(store.dies.findDie('C1').retiredAt).toBe('2027-01-12T11:30:00.000Z');
  expect(store.dies.findDie(change.newDieId).createdAt).toBe(
    '2027-01-12T11:30:00.000Z',
  );
});

it('lets the replacement reuse the outgoing code', async () => {
  const { store, change } = await recordChange({
    newDie: createDieSetup({ code: 'C1' }),
  });

  expect(store.dies.findDie(change.newDieId)).toMatchObject({
    code: 'C1',
    status: 'active',
  });
});

it('keeps newDieId when the replacement is deleted', async () => {
  const { store, change } = await recordChange();

  await store.dies.deleteDie(change.newDieId);

  expect(store.records.history.listChanges('C1')).toEqual([change]);
});

it('refuses a reading from before the replacement was installed', async () => {
  const { store, change } = await recordChange();
  const time = new Date(getTimestamp('12:00'));

  await expect(
    store.readings.addReading(change.newDieId, FINAL_COUNTER, time),
  ).rejects.toThrow('before the die’s installation');
});

describe('undoChange', () => {
  it('restores the records from before the change', async () => {
    const context = await createTestStore(createMixedLine());
    const expectedRecords = await exportRecords(context);
    await context.store.changes.recordChange(createChangeRequest());

    await context.store.changes.undoChange(context.store.insight.latestChange);

    expect(await exportRecords(context)).toEqual(expectedRecords);
  });

  it('keeps the final counter as a reading', async () => {
    const { store, change } = await recordChange({
      finalCounter: FINAL_COUNTER,
    });

    await store.changes.undoChange(change);

    expect(store.life.getSnapshot('C1').life.remaining).toBe(37_500);
  });

  it('removes a replacement that was retired unused', async () => {
    const { store, change } = await recordChange();
    await store.dies.retireDie(change.newDieId);

    await store.changes.undoChange(change);

    expect(store.dies.findDie(change.newDieId)).toBeUndefined();
  });

  it('refuses once the replacement has a reading', async () => {
    const { store, change } = await recordChange();
    await store.readings.addReading(change.newDieId, FINAL_COUNTER, null);

    await expect(store.changes.undoChange(change)).rejects.toThrow(
      'already has a reading or a change',
    );
  });

  it('refuses while another active die has the old code', async () => {
    const { store, change } = await recordChange();
    await store.dies.createDie(createDieSetup({ code: 'c1' }));

    await expect(store.changes.undoChange(change)).rejects.toThrow(
      'An active die already has the code C1.',
    );
  });

  it('refuses a change that is not the die’s latest', async () => {
    const { store, change } = await recordChange({ newDie: null });
    await store.changes.recordChange(createChangeRequest());

    await expect(store.changes.undoChange(change)).rejects.toThrow(
      'Only a die’s latest change',
    );
  });
});
