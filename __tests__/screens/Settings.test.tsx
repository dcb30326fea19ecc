import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  createDie,
  createMixedLine,
  createReading,
  getTimestamp,
} from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import {
  fillFields,
  getControl,
  pickTime,
  pressControls,
} from '../../test/userActions';

// 10,000 strokes left, and a capacity of 6,000 until the shift ends.
const NEXT_SHIFT_LINE = {
  dies: [createDie({ nominalStrokes: 10_000 })],
  readings: [createReading()],
};

describe('stations', () => {
  it('adds a station with the default rate', async () => {
    await renderApp();

    await pressControls('Settings', /^Stations/, 'Add station');
    await fillFields({ 'Station name': 'Cut-off' });
    await pressControls('Save station');

    expect(getControl('Cut-off, 100 / min · 80% · 0 dies')).toBeOnTheScreen();
  });

  it('shows a changed station on Pulse at once', async () => {
    await renderApp(NEXT_SHIFT_LINE);

    await pressControls('Settings', /^Stations/, /^Heading/);
    await fillFields({ 'Station name': 'Header', Utilisation: '100' });
    await pressControls('Save station', 'Back', 'Pulse');

    expect(
      getControl('A1, Critical, 10,000 strokes left, This shift, Header'),
    ).toBeOnTheScreen();
  });

  it('says how many dies keep a station in use', async () => {
    await renderApp(createMixedLine());

    await pressControls('Settings', /^Stations/, /^Heading/, 'Delete');

    expect(screen.getByText(/used by 2 dies/)).toBeOnTheScreen();
  });

  it('deletes an unused station', async () => {
    await renderApp({});

    await pressControls(
      'Settings',
      /^Stations/,
      /^Heading/,
      'Delete',
      'Delete station',
    );

    expect(screen.getByText('No stations yet')).toBeOnTheScreen();
  });

  it.each([
    ['Apply to all stations', /^Heading, 180 \/ min · 80%/],
    ['New stations only', /^Heading, 100 \/ min · 50%/],
  ])('saves the default rate with "%s"', async (choice, expectedName) => {
    await renderApp({});

    await pressControls('Settings', /^Default rate/);
    await fillFields({ 'Stroke rate': '180' });
    await pressControls('Save defaults', choice, /^Stations/);

    expect(getControl(expectedName)).toBeOnTheScreen();
  });
});

describe('shift pattern', () => {
  beforeEach(async () => {
    await renderApp(NEXT_SHIFT_LINE);
    await pressControls('Settings', /^Shift pattern/);
  });

  it('shows a changed pattern on Pulse at once', async () => {
    await pressControls('Remove shift 2');
    await pickTime(getTimestamp('09:00'), /^Start, 06:00/);
    await pressControls('Save shifts', 'Pulse');

    expect(
      getControl(/^A1, Critical, 10,000 strokes left, This shift/),
    ).toBeOnTheScreen();
  });

  it('adds a shift in the gap', async () => {
    await fillFields({ Length: '4' });
    await pressControls('Add shift', 'Save shifts');

    expect(
      getControl('Shift pattern, 06:00 · 10:00 · 14:00 · 22:00'),
    ).toBeOnTheScreen();
  });

  it('names overlapping shifts', async () => {
    await fillFields({ Length: '9' });
    await pressControls('Save shifts');

    expect(
      screen.getByText('06:00–15:00 overlaps 14:00–22:00.'),
    ).toBeOnTheScreen();
  });

  it('clears both errors when an overlap is resolved', async () => {
    await fillFields({ Length: '9' });
    await pressControls('Save shifts');

    await fillFields({ Length: '7' });

    expect(screen.queryAllByText(/overlaps/)).toEqual([]);
  });

  it('refuses a seventh shift', async () => {
    await pressControls('Add shift', 'Add shift', 'Add shift', 'Add shift');

    expect(
      screen.getByText('A day can have at most 6 shifts.'),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['Dark', { color: '#F4EEE4' }],
  ['Largest', { fontSize: 42 }],
])('applies the display option %s', async (option, expectedStyle) => {
  await renderApp();

  await pressControls('Settings', option);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle(
    expectedStyle,
  );
});

it('shows the version of package.json', async () => {
  await renderApp();

  await pressControls('Settings', /^Privacy and version/);

  expect(screen.getByText(`Headroom ${version}`)).toBeOnTheScreen();
});
