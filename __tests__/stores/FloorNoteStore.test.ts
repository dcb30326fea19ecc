import { times } from 'lodash-es';
import { DEFAULT_SETTINGS } from '../../src/domain/records';
import {
  createStorage,
  createTestStore,
  startStore,
} from '../../test/createTestStore';
import { createNote, getTimestamp } from '../../test/factories';

/** Returns the notes at `clockTime`, with one note from 13:55 and no history loaded. */
async function getNotesAt(clockTime, settings = DEFAULT_SETTINGS) {
  const notes = [createNote({ createdAt: getTimestamp('13:55') })];
  const { store, clock } = await startStore(
    await createStorage({ notes, settings }),
  );
  clock.setNow(getTimestamp(clockTime));
  return store.notes;
}

it.each([
  ['13:59', 1],
  ['14:00', 0],
])('at %s counts %i notes for the badge', async (clockTime, expectedCount) => {
  expect((await getNotesAt(clockTime)).shiftNoteCount).toBe(expectedCount);
});

it('counts from the most recent shift start while between shifts', async () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    shifts: [{ start: '06:00', lengthMin: 480 }],
  };

  expect((await getNotesAt('20:00', settings)).shiftNoteCount).toBe(1);
});

it.each([
  ['21:59', 'Coil changed'],
  ['22:00', undefined],
])('at %s hands over the note %s', async (clockTime, expectedText) => {
  expect((await getNotesAt(clockTime)).handoverNote?.text).toBe(expectedText);
});

it('lists more than the recent notes once the history is loaded', async () => {
  const { store } = await createTestStore({
    notes: times(150, () => createNote()),
  });

  expect(store.notes.allNotes).toHaveLength(150);
});
