import { screen } from '@testing-library/react-native';
import { createMixedLine } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import {
  fillFields,
  getControl,
  listRowCodes,
  pressControls,
  pressTwice,
} from '../../test/userActions';

let storage;

function listStoredChanges() {
  const { data } = JSON.parse(storage.values.get('seed/changes/2027-01'));
  return data.filter(({ dieId }) => dieId === 'C1');
}

// Five taps, counting the one that focuses the field.
beforeEach(async () => {
  ({ storage } = await renderApp(createMixedLine()));
  await pressControls(/^C1,/, 'Record change', 'Worn', 'J. Doe');
  await fillFields({ Downtime: '25' });
});

it('completes a changeover with a final counter in seven taps', async () => {
  await fillFields({ 'Final counter (optional)': '495000' });
  await pressControls('Save change');

  expect(listStoredChanges()).toMatchObject([{ achievedPct: 99 }]);
});

it('shows the achieved life while the final counter is typed', async () => {
  await fillFields({ 'Final counter (optional)': '495000' });

  expect(
    screen.getByText('Heading · achieved 99% of nominal'),
  ).toBeOnTheScreen();
});

it('keeps the counter of a refitted die', async () => {
  await pressControls('New die installed', 'Save change');

  expect(getControl(/^C1, Critical, 40,000 strokes left/)).toBeOnTheScreen();
});

it('creates the new die with an edited set-up', async () => {
  await pressControls('Review');
  await fillFields({ 'Nominal strokes': '650,000' });
  await pressControls('Save change');

  expect(getControl(/^C2, Healthy, 650,000 strokes left/)).toBeOnTheScreen();
});

it('refuses the code of another active die', async () => {
  await fillFields({ 'New die code': 'w1' });
  await pressControls('Save change');

  expect(
    screen.getByText('An active die already has the code w1.'),
  ).toBeOnTheScreen();
});

it('records nothing when a lower final counter is cancelled', async () => {
  await fillFields({ 'Final counter (optional)': '5' });
  await pressControls('Save change', 'Cancel');

  expect(listStoredChanges()).toEqual([]);
});

it('records one change on a double tap', async () => {
  await pressControls('New die installed');
  await pressTwice('Save change');

  expect(listStoredChanges()).toHaveLength(1);
});

it('leaves the old die active when the write fails', async () => {
  storage.failWrites();

  await pressControls('Save change', 'Back', 'Discard', 'Back');

  expect(listRowCodes()).toEqual(['C1', 'W1', 'H1']);
});

it('questions a first reading that the new die cannot have reached', async () => {
  await pressControls('Save change', 'Reading for C2');

  await fillFields({ Counter: '460500' });

  expect(screen.getByText('Check the digits')).toBeOnTheScreen();
});

it('can be undone from the old die', async () => {
  await pressControls('Save change', /^C2,/, 'Replaced C1');

  await pressControls('Undo latest change', 'Undo change', 'Back');

  expect(listRowCodes()).toEqual(['C1', 'W1', 'H1']);
});
