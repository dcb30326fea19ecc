import { buildBusyLine } from '../../dev/scenarios/busyLine';
import {
  createStorage,
  createTestStore,
  exportRecords,
  importRecords,
  readStoredRecords,
  startStore,
} from '../../test/createTestStore';
import {
  createChange,
  createChangeRequest,
  createDie,
  createDieSetup,
  createMixedLine,
  createNote,
  createStation,
  NOW,
} from '../../test/factories';

const RATE = { strokesPerMin: 120, utilisationPct: 70 };
const ENTRY = { counter: 470_000, segmentStart: false };
const NOTE = createNote();
const UNDOABLE_CHANGE = createChange({ dieId: 'OLD', newDieId: 'NEW' });

const line = { ...createMixedLine(), notes: [NOTE] };
line.stations.push(createStation({ id: 'unused', name: 'Unused' }));
line.changes.push(UNDOABLE_CHANGE);
line.dies.push(
  createDie({ code: 'OLD', retiredAt: NOW }),
  createDie({ code: 'NEW' }),
  createDie({ code: 'SPARE', retiredAt: NOW }),
);

let backupText;

beforeAll(async () => {
  // More than 200 dies, so that the import takes several batches.
  const source = await createTestStore(buildBusyLine(new Date(NOW), 45));
  backupText = JSON.stringify(await exportRecords(source));
});

const ACTIONS = {
  createDie: ({ store }) => store.dies.createDie(createDieSetup()),
  updateDie: ({ store }) => store.dies.updateDie('H1', createDieSetup()),
  retireDie: ({ store }) => store.dies.retireDie('C1'),
  returnToService: ({ store }) => store.dies.returnToService('SPARE'),
  deleteActiveDie: ({ store }) => store.dies.deleteDie('C1'),
  deleteRetiredDie: ({ store }) => store.dies.deleteDie('R1'),
  addReading: ({ store }) => store.readings.addReading('C1', ENTRY, null),
  deleteLatestReading: ({ store }) =>
    store.readings.deleteLatestReading(line.readings[0]),
  recordReplacement: ({ store }) =>
    store.changes.recordChange(createChangeRequest({ finalCounter: ENTRY })),
  recordRefit: ({ store }) =>
    store.changes.recordChange(createChangeRequest({ newDie: null })),
  undoChange: ({ store }) => store.changes.undoChange(UNDOABLE_CHANGE),
  addNote: ({ store }) => store.notes.addNote({ text: 'New coil', author: '' }),
  deleteNote: ({ store }) => store.notes.deleteNote(NOTE),
  createStation: ({ store }) =>
    store.stations.createStation({ name: 'Cut-off', ...RATE }),
  updateStation: ({ store }) =>
    store.stations.updateStation('heading', { name: 'Header', ...RATE }),
  deleteStation: ({ store }) => store.stations.deleteStation('unused'),
  saveDefaultRate: ({ store }) =>
    store.stations.saveDefaultRate(RATE, 'allStations'),
  savePattern: ({ store }) =>
    store.shifts.savePattern([{ start: '07:00', lengthMin: 600 }]),
  importBackup: (context) => importRecords(context, backupText),
  eraseAll: ({ store }) => store.backup.eraseAll(),
};

/** Runs `action` with the storage calls for which `shouldFail(index)` is true failing. */
async function runWithFaults(initialLine, action, shouldFail) {
  const context = await startStore(await createStorage(initialLine));
  let callCount = 0;
  context.storage.beforeCall = () => {
    if (shouldFail(callCount++)) {
      throw new Error('Injected storage failure');
    }
  };
  const [{ status }] = await Promise.allSettled([action(context)]);
  context.storage.beforeCall = undefined;
  return {
    callCount,
    status,
    stored: await readStoredRecords(context.storage),
    inMemory: await exportRecords(context),
  };
}

describe.each([
  ['one storage call fails', (faultIndex) => (index) => index === faultIndex],
  [
    'every call fails from one on, as in a crash',
    (faultIndex) => (index) => index >= faultIndex,
  ],
])('when %s', (_description, createFault) => {
  it.each([
    ...Object.entries(ACTIONS).map(([name, action]) => [name, action, line]),
    ['createStation on a fresh install', ACTIONS.createStation, undefined],
    ['importBackup on a fresh install', ACTIONS.importBackup, undefined],
  ])(
    '%s leaves wholly the old or the new state',
    async (_name, action, initialLine) => {
      const oldState = await readStoredRecords(
        await createStorage(initialLine),
      );
      const { stored: newState, callCount } = await runWithFaults(
        initialLine,
        action,
        () => false,
      );
      expect(newState).not.toEqual(oldState);

      for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
        const { status, stored, inMemory } = await runWithFaults(
          initialLine,
          action,
          createFault(faultIndex),
        );

        expect(stored).toEqual(status === 'fulfilled' ? newState : oldState);
        expect(inMemory).toEqual(stored);
      }
    },
  );
});
