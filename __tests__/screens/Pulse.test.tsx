import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/records';
import {
  createDie,
  createMixedLine,
  createReading,
  getTimestamp,
} from '../../test/factories';
import { PHONE, renderApp, TABLET } from '../../test/renderApp';
import {
  advanceClock,
  fillFields,
  getControl,
  listRowCodes,
  pressControls,
} from '../../test/userActions';

async function saveReading(code, counter) {
  await pressControls(`Reading for ${code}`);
  await fillFields({ Counter: counter });
  await pressControls('Save reading');
}

function renderDie(reading) {
  return renderApp({ dies: [createDie()], readings: [createReading(reading)] });
}

it.each([
  ['Line is healthy', 'a healthy die', {}],
  ['Line needs attention', 'a watch die', { counter: 350_000 }],
  [
    'Line needs attention',
    'an overdue reading',
    { takenAt: getTimestamp('03:59') },
  ],
  [
    'Line needs attention',
    'a reading ahead of the clock',
    { takenAt: getTimestamp('13:00') },
  ],
  ['Line in danger zone', 'a critical die', { counter: 450_000 }],
])(
  'shows the banner "%s" for %s',
  async (expectedTitle, _description, reading) => {
    await renderDie(reading);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

it.each([
  ['06:00', 'Shift 06:00–14:00 · 2 h left'],
  ['13:30', 'Between shifts · 13:30–21:30 starts in 1 h 30 min'],
])('describes a shift from %s at noon', async (start, expectedText) => {
  await renderApp({
    settings: { ...DEFAULT_SETTINGS, shifts: [{ start, lengthMin: 480 }] },
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says "due now" once the run-out time has passed', async () => {
  await renderDie({ counter: 499_000, takenAt: getTimestamp('11:00') });

  expect(screen.getByText('due now')).toBeOnTheScreen();
});

it('does not show a long unread die as plainly healthy', async () => {
  await renderDie({ takenAt: getTimestamp('12:00', '2027-01-01') });

  expect(screen.getByText('Healthy at last reading')).toBeOnTheScreen();
  expect(
    screen.getByText('May be worn out. Read the counter.'),
  ).toBeOnTheScreen();
});

it('sorts again when a shift starts', async () => {
  const { clock } = await renderApp({
    dies: [createDie(), createDie({ code: 'B2', nominalStrokes: 30_000 })],
    readings: [createReading({ counter: 350_000 })],
  });
  expect(listRowCodes()).toEqual(['A1', 'B2']);

  await advanceClock(clock, getTimestamp('14:00'));

  expect(listRowCodes()).toEqual(['B2', 'A1']);
});

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('on a %s', (_name, size) => {
  it('shows every field of a die in its row', async () => {
    const readings = [
      createReading({ counter: 495_000, takenAt: getTimestamp('11:35') }),
    ];
    await renderApp({ dies: [createDie()], readings }, size);

    for (const text of [
      'A1',
      'Heading',
      'Critical',
      '5,000',
      'This shift',
      'about 13:15',
      '25 min ago',
    ]) {
      expect(screen.getByTestId('pulse-row')).toHaveTextContent(text, {
        exact: false,
      });
    }
  });

  it('sorts again when a reading is saved', async () => {
    await renderApp(createMixedLine(), size);

    await saveReading('H1', '499000');

    expect(listRowCodes()).toEqual(['H1', 'C1', 'W1']);
  });

  it('renders no other die’s row when a reading is saved', async () => {
    await renderApp(createMixedLine(), size);
    const earlierProps = getControl(/^W1,/).props;

    await saveReading('H1', '499000');

    // A render would have created a new props object.
    expect(getControl(/^W1,/).props === earlierProps).toBe(true);
  });
});
