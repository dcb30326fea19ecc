import { screen } from '@testing-library/react-native';
import {
  createDie,
  createMixedLine,
  createReading,
} from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { listRowCodes, pressControls } from '../../test/userActions';

it.each([
  [{ lubeGrade: 1, temperatureC: 80 }, 'Lubrication costs it the most life.'],
  [{ tonnage: 300 }, /the model’s limit: the four factors multiply to ×9.00/],
  [{ lubeGrade: 2, temperatureC: 75 }, '×1.50'],
])('explains the factors of %j', async (setup, expectedText) => {
  await renderApp({ dies: [createDie(setup)] });

  await pressControls(/^A1,/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the full reading history', async () => {
  const readings = [1_111, 2_000, 3_000, 4_000].map((counter) =>
    createReading({ counter }),
  );
  await renderApp({ dies: [createDie()], readings });

  await pressControls(/^A1,/, 'All 4 readings');

  expect(screen.getByText('1,111')).toBeOnTheScreen();
});

describe('on the mixed line', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(createMixedLine()));
    await pressControls(/^C1,/);
  });

  it('recalculates after the latest reading is deleted', async () => {
    await pressControls('Delete latest reading', 'Delete reading');

    expect(screen.getByText('0% used')).toBeOnTheScreen();
  });

  it('takes a retired die off Pulse', async () => {
    await pressControls('Retire', 'Retire die', 'Back');

    expect(listRowCodes()).toEqual(['W1', 'H1']);
  });

  it('returns a retired die to service with its readings', async () => {
    await pressControls('Retire', 'Retire die', 'Return to service');

    expect(screen.getByText('40,000')).toBeOnTheScreen();
  });

  it('returns to the list after the die is deleted', async () => {
    await pressControls('Delete', 'Delete die');

    expect(listRowCodes()).toEqual(['W1', 'H1']);
  });

  it('links a die and its predecessor both ways', async () => {
    await pressControls('Replaced R1', 'Replaced by C1');

    expect(screen.getByRole('heading', { name: 'C1' })).toBeOnTheScreen();
  });

  it('loads a retired die’s readings when it is opened', async () => {
    await pressControls('Replaced R1');

    expect(screen.getByText('+475,000')).toBeOnTheScreen();
  });

  it('offers no edit on a replaced die', async () => {
    await pressControls('Replaced R1');

    expect(
      screen.queryAllByLabelText(
        /Edit|Add reading|Record change|latest|Return to/,
      ),
    ).toEqual([]);
  });

  it('reports a missing readings document instead of no readings', async () => {
    storage.values.delete('seed/readings/R1');

    await pressControls('Replaced R1');

    expect(
      screen.getByText('The readings could not be read.'),
    ).toBeOnTheScreen();
  });
});
