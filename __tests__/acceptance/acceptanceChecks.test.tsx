import { screen, within } from '@testing-library/react-native';
import {
  createDie,
  createMixedLine,
  createNote,
  createReading,
  getTimestamp,
} from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import {
  addReading,
  fillFields,
  getControl,
  listRowCodes,
  pressControls,
} from '../../test/userActions';

const DIE_A1 = createDie({ tonnage: 80 });
const LINE_AT_400_000 = {
  dies: [DIE_A1],
  readings: [createReading({ counter: 400_000, wearFactor: 0.64 })],
};

async function recordChange(code: string) {
  await pressControls(new RegExp(`^${code},`), 'Record change', 'Worn');
  await fillFields({ Setter: 'J. Doe', Downtime: '25' });
  await pressControls('Save change');
}

describe('1. empty start', () => {
  it('shows "No dies yet" on Pulse', async () => {
    await renderApp();

    expect(screen.getByText('No dies yet')).toBeOnTheScreen();
  });

  it('shows an empty Archive', async () => {
    await renderApp();

    await pressControls('Archive');

    expect(screen.getByText('The Archive is empty')).toBeOnTheScreen();
  });
});

it('2. shows a combined factor of 0.64 for a new die', async () => {
  await renderApp({});

  await pressControls('Add a die', '3');
  await fillFields({
    Code: 'A1',
    'Nominal strokes': '500,000',
    'Working tonnage': '80',
    'Rated tonnage': '100',
    'Die hardness': '60',
    'Wire hardness': '20',
    'Operating temperature': '50',
  });
  await pressControls('Save die');

  expect(
    screen.getByText('Each stroke counts as 0.64 nominal strokes.'),
  ).toBeOnTheScreen();
});

it('3. leaves 381,250 strokes after readings of 0 and 400,000', async () => {
  await renderApp({ dies: [DIE_A1] });

  await pressControls(/^A1,/);
  await addReading('0');
  await addReading('400,000');

  expect(screen.getByText('256,000 of 500,000 eq. strokes')).toBeOnTheScreen();
  expect(screen.getByText('51% used')).toBeOnTheScreen();
  expect(screen.getByText('Healthy')).toBeOnTheScreen();
  expect(screen.getByText('381,250')).toBeOnTheScreen();
});

it('4. doubles the wear factor at 160 °C', async () => {
  await renderApp(LINE_AT_400_000);

  await pressControls(/^A1,/, 'Edit');
  await fillFields({ 'Operating temperature': '160' });
  await pressControls('Save die');
  await addReading('450,000');

  expect(screen.getByText('×1.28')).toBeOnTheScreen();
  expect(screen.getByText('140,625')).toBeOnTheScreen();
});

it('5. lists a critical die first, under the danger banner', async () => {
  await renderApp({
    dies: [createDie({ nominalStrokes: 30_000 }), createDie({ code: 'B2' })],
    readings: [
      createReading(),
      createReading({ dieId: 'B2', counter: 460_000 }),
    ],
  });

  expect(listRowCodes()).toEqual(['B2', 'A1']);
  expect(screen.getByText('Line in danger zone')).toBeOnTheScreen();
});

it('6. makes 5,000 strokes critical with two hours left in the shift', async () => {
  await renderApp({
    dies: [createDie({ nominalStrokes: 10_000 })],
    readings: [createReading({ counter: 5_000 })],
  });

  expect(
    getControl(/^A1, Critical, 5,000 strokes left, This shift/),
  ).toBeOnTheScreen();
});

describe('7. changeover', () => {
  it('activates a new die at 0 strokes', async () => {
    await renderApp(createMixedLine());

    await recordChange('C1');

    expect(getControl(/^C2, Healthy, 500,000 strokes left/)).toBeOnTheScreen();
  });

  it('retires the old die with its achieved life', async () => {
    await renderApp(createMixedLine());

    await recordChange('C1');
    await pressControls('Archive');

    expect(getControl(/^C1, Retired, 92% achieved, Worn/)).toBeOnTheScreen();
  });
});

it('8. saves nothing when the rollover confirmation is cancelled', async () => {
  const { storage } = await renderApp(LINE_AT_400_000);
  const storedValues = new Map(storage.values);

  await pressControls(/^A1,/);
  await addReading('1,000');
  expect(screen.getByText('Counter rollover?')).toBeOnTheScreen();
  await pressControls('Cancel');

  expect(storage.values).toEqual(storedValues);
});

it('9. lists only watch dies under the Watch filter', async () => {
  await renderApp(createMixedLine());

  await pressControls('Archive', 'Watch, 1 die');

  expect(listRowCodes()).toEqual(['W1']);
});

describe('10. floor note', () => {
  beforeEach(async () => {
    await renderApp({
      notes: [createNote({ createdAt: getTimestamp('05:00') })],
    });
    await pressControls('Notes');
    await fillFields({ Note: 'Lube pump B noisy' });
    await pressControls('Save note');
  });

  it('lists the note first', () => {
    expect(screen.getAllByTestId('note-row')[0]).toHaveTextContent(
      /^Lube pump B noisy/,
    );
  });

  it('shows 1 on the Pulse badge', async () => {
    await pressControls('Back');

    expect(
      within(getControl('Notes, 1 this shift')).getByText('1'),
    ).toBeOnTheScreen();
  });
});

it('11. compares two stations in Insight', async () => {
  await renderApp(createMixedLine());

  await recordChange('C1');
  await recordChange('W1');
  await pressControls('Insight');

  expect(
    screen.getByLabelText(/^Heading, Avg life 93%, Changes 2,/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Trimming, Avg life 75%, Changes 1,/),
  ).toBeOnTheScreen();
});

it('12. refuses a corrupted backup and keeps the data', async () => {
  const { storage, backupFiles } = await renderApp(createMixedLine());
  const storedValues = new Map(storage.values);
  backupFiles.pickedText = '{"schemaVersion":1,"stations":[{"id":';

  await pressControls('Settings', 'Import backup');

  expect(screen.getByText('Backup not readable')).toBeOnTheScreen();
  expect(storage.values).toEqual(storedValues);
});
