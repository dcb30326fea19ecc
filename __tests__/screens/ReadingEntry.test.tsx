import { screen } from '@testing-library/react-native';
import { times } from 'lodash-es';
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
  pressTwice,
} from '../../test/userActions';

/** Opens the sheet from Pulse for a die that was read at 04:00, and types `counter`. */
async function typeCounter(counter, previousCounter = 300_000) {
  const adapters = await renderApp({
    dies: [createDie({ nominalStrokes: 2_000_000 })],
    readings: [
      createReading({
        counter: previousCounter,
        takenAt: getTimestamp('04:00'),
      }),
    ],
  });
  await pressControls('Reading for A1');
  await fillFields({ Counter: counter });
  return adapters;
}

it('previews the strokes added, the strokes left and the risk', async () => {
  await typeCounter('1 404 600', 1_390_000);

  for (const text of ['14,600 strokes', '595,400', 'Watch']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('questions an implausible increase', async () => {
  await typeCounter('900000');

  expect(screen.getByText('Check the digits')).toBeOnTheScreen();
});

it('does not block an implausible increase', async () => {
  await typeCounter('900000');

  await pressControls('Save reading');

  expect(getControl(/^A1, Healthy, 1,100,000/)).toBeOnTheScreen();
});

it('adds no strokes for a confirmed rollover', async () => {
  await typeCounter('1000');

  await pressControls('Save reading', 'Confirm rollover');

  expect(screen.getByTestId('pulse-row')).toHaveTextContent(
    /1,700,000.*just now/,
  );
});

it('counts the strokes past the counter’s maximum on request', async () => {
  await typeCounter('14000', 990_000);

  await pressControls('Save reading', 'Count 24,000 strokes');

  expect(getControl(/^A1, Healthy, 986,000/)).toBeOnTheScreen();
});

it('adds nothing for a first value that the counter already showed', async () => {
  await renderApp({ dies: [createDie()] });

  await pressControls('Reading for A1', /^The counter already showed/);
  await fillFields({ Counter: '48200000' });
  await pressControls('Save reading');

  expect(screen.getByTestId('pulse-row')).toHaveTextContent(
    /500,000.*just now/,
  );
});

it('saves a picked time', async () => {
  await typeCounter('310000');

  await pickTime(getTimestamp('09:00'));
  await pressControls('Save reading');

  expect(screen.getByText('Read 3 h ago')).toBeOnTheScreen();
});

it('refuses a time before the latest reading', async () => {
  await typeCounter('310000');

  await pickTime(getTimestamp('03:00'));
  await pressControls('Save reading');

  expect(
    screen.getByText(/before the latest reading of 300,000 \(Today 04:00\)/),
  ).toBeOnTheScreen();
});

it('saves once on a double tap', async () => {
  const { storage } = await typeCounter('310000');

  await pressTwice('Save reading');

  expect(JSON.parse(storage.values.get('seed/readings/A1')).data).toHaveLength(
    2,
  );
});

it('keeps the typed value when the write fails', async () => {
  const { storage } = await typeCounter('310000');
  storage.failWrites();

  await pressControls('Save reading');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Counter')).toHaveDisplayValue('310000');
});

describe('sequence', () => {
  it('asks before skipping a typed value', async () => {
    await renderApp(createMixedLine());
    await pressControls('Reading for C1');
    await fillFields({ Counter: '1' });

    await pressControls('Skip');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('visits the other dies by station and code, wrapping around', async () => {
    await renderApp(createMixedLine());
    await pressControls('Reading for H1');

    for (const subtitle of [
      'H1 · Trimming · 1 of 3',
      'W1 · Trimming · 2 of 3',
      'C1 · Heading · 3 of 3',
    ]) {
      expect(screen.getByText(subtitle)).toBeOnTheScreen();
      await pressControls('Skip');
    }
  });

  it('takes 13 taps for twelve readings', async () => {
    const { storage } = await renderApp({
      dies: times(12, (index) => createDie({ code: `D${index}` })),
    });

    for (const name of [
      'Reading for D0',
      ...times(11, () => 'Save, next die'),
    ]) {
      await pressControls(name);
      await fillFields({ Counter: '1234' });
    }
    await pressControls('Save reading');

    expect(
      [...storage.values.values()].filter((text) =>
        text.includes('"counter":1234'),
      ),
    ).toHaveLength(12);
  });
});
