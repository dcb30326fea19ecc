import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'lodash-es';
import { createStorage } from '../../test/createTestStore';
import { createDie, createMixedLine, getTimestamp } from '../../test/factories';
import { renderApp, renderStoredApp, TABLET } from '../../test/renderApp';
import {
  addReading,
  advanceClock,
  fillFields,
  flushTasks,
  getControl,
  listRowCodes,
  pressControls,
} from '../../test/userActions';

async function openArchive(line = createMixedLine(), size) {
  const adapters = await renderApp(line, size);
  await pressControls('Archive');
  return adapters;
}

function typeSearch(text) {
  return fillFields({ 'Search code, station or material': text });
}

function listChipNames() {
  return screen
    .getAllByRole('checkbox')
    .map((chip) => chip.props.accessibilityLabel);
}

describe('filters', () => {
  it('combines chips with OR', async () => {
    await openArchive();

    await pressControls(/^Healthy,/, /^Retired,/);

    expect(listRowCodes()).toEqual(['H1', 'R1']);
  });

  it('counts within the station filter', async () => {
    await openArchive();

    await pressControls(/^All stations/, 'Trimming');

    expect(listChipNames()).toEqual([
      'Healthy, 1 die',
      'Watch, 1 die',
      'Critical, 0 dies',
      'Retired, 0 dies',
    ]);
  });

  it('sorts by the chosen order', async () => {
    await openArchive();

    await pressControls(/^Risk first/, 'Code');

    expect(listRowCodes()).toEqual(['C1', 'H1', 'R1', 'W1']);
  });

  it('clears every filter with one tap', async () => {
    await openArchive();
    await typeSearch('trim');
    await pressControls(/^Watch,/);
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();

    await pressControls('Clear');

    expect(listRowCodes()).toEqual(['C1', 'W1', 'H1', 'R1']);
  });

  it('keeps the filters through opening a die, saving and switching tabs', async () => {
    await openArchive();
    await typeSearch('trim');
    await pressControls(/^Risk first/, 'Code', /^W1,/);

    await addReading('376000');
    await pressControls('Back', 'Settings', 'Archive');

    expect(listRowCodes()).toEqual(['H1', 'W1']);
  });

  it('shows only critical dies after a tap on the danger banner', async () => {
    await openArchive();
    await typeSearch('w1');
    await pressControls(/^Watch,/, /^All stations/, 'Trimming');

    await pressControls('Pulse', /^Line in danger zone/);

    expect(listRowCodes()).toEqual(['C1']);
  });
});

describe('live risk', () => {
  it('follows a saved reading', async () => {
    await openArchive();

    await pressControls(/^W1,/);
    await addReading('450000');
    await pressControls('Back');

    expect(listChipNames()).toContain('Critical, 2 dies');
  });

  it('follows a deleted reading', async () => {
    await openArchive();

    await pressControls(
      /^W1,/,
      'Delete latest reading',
      'Delete reading',
      'Back',
    );

    expect(listChipNames()).toContain('Healthy, 2 dies');
  });

  it('follows an edit', async () => {
    await openArchive();

    await pressControls(/^H1,/, 'Edit');
    await fillFields({ 'Nominal strokes': '140000' });
    await pressControls('Save die', 'Back');

    expect(listChipNames()).toContain('Watch, 2 dies');
  });

  it('follows the start of a shift', async () => {
    const { clock } = await openArchive({
      dies: [createDie({ nominalStrokes: 30_000 })],
    });
    await pressControls('Critical, 0 dies');

    await advanceClock(clock, getTimestamp('14:00'));

    expect(listRowCodes()).toEqual(['A1']);
  });
});

describe('rows', () => {
  it('flags an overdue reading under Healthy', async () => {
    await openArchive({
      dies: [createDie({ createdAt: getTimestamp('01:00') })],
    });

    await pressControls(/^Healthy,/);

    expect(screen.getByText('Reading overdue')).toBeOnTheScreen();
  });

  it('shows a retired die’s life, reason and date in the tablet columns', async () => {
    await openArchive(createMixedLine(), TABLET);

    expect(getControl(/^R1,/)).toHaveTextContent(/95% achievedWorn5 Jan/);
  });

  it('names the dependent records for the screen reader’s delete action', async () => {
    await openArchive();

    fireEvent(getControl(/^R1,/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushTasks();

    expect(
      screen.getByText(/^1 reading and 1 change will be deleted/),
    ).toBeOnTheScreen();
  });
});

describe('empty results', () => {
  it('presents no critical dies as good news', async () => {
    await openArchive({ dies: [createDie()] });

    await pressControls(/^Critical,/);

    expect(screen.getByText('No critical dies')).toBeOnTheScreen();
    expect(screen.getByText(/^Good news/)).toBeOnTheScreen();
  });

  it.each([
    ['a reading is overdue', '01:00'],
    ['the clock is behind', '13:00'],
  ])('qualifies no critical dies while %s', async (_description, clockTime) => {
    await openArchive({
      dies: [createDie({ createdAt: getTimestamp(clockTime) })],
    });

    await pressControls(/^Critical,/);

    expect(screen.getByText(/as of the last readings/)).toBeOnTheScreen();
  });

  it('says when the station filter hides a critical die', async () => {
    await openArchive();

    await pressControls(/^Critical,/, /^All stations/, 'Trimming');

    expect(
      screen.getByText('Other stations have 1 critical die.'),
    ).toBeOnTheScreen();
  });

  it('offers the matches that the chips hide', async () => {
    await openArchive();
    await pressControls(/^Watch,/);
    await typeSearch('heading');
    expect(
      screen.getByText('“heading” matches 1 critical die and 1 retired die.'),
    ).toBeOnTheScreen();

    await pressControls('Show all 2 matches');

    expect(listRowCodes()).toEqual(['C1', 'R1']);
  });

  it('does not claim no match while the history is loading', async () => {
    const storage = await createStorage(createMixedLine());
    storage.beforeCall = (_method, keys) =>
      keys[0]?.includes('2027') && new Promise(noop);
    await renderStoredApp(storage);

    await pressControls('Archive');
    await typeSearch('r1');

    expect(screen.getByText('Loading history…')).toBeOnTheScreen();
  });
});
