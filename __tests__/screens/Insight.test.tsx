import { screen } from '@testing-library/react-native';
import {
  createChange,
  createDie,
  createMixedLine,
  getTimestamp,
} from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { pressControls } from '../../test/userActions';

it('shows an older change only in a longer period', async () => {
  await renderApp({
    dies: [createDie()],
    changes: [createChange({ changedAt: getTimestamp('08:00', '2026-11-20') })],
  });
  await pressControls('Insight');
  expect(screen.getByText('No changes in the last 30 days')).toBeOnTheScreen();

  await pressControls('90 days');

  expect(screen.getByTestId('insight-row')).toHaveAccessibleName(
    'Heading, Avg life —, Changes 1, Breakage 0%, Downtime 25 min',
  );
});

it('names the station with the lowest life', async () => {
  const line = createMixedLine();
  line.changes.push(
    createChange({ dieId: 'W1', newDieId: 'H1', achievedPct: 60 }),
  );
  await renderApp(line);

  await pressControls('Insight');

  expect(
    screen.getByText('Trimming gets the least life from its dies'),
  ).toBeOnTheScreen();
});

it.each([
  ['the die is deleted', ['Delete', 'Delete die']],
  ['the change is undone', ['Undo latest change', 'Undo change', 'Back']],
])('is empty again after %s', async (_description, controlNames) => {
  await renderApp({ dies: [createDie()], changes: [createChange()] });

  await pressControls('Insight', 'Pulse', /^A1,/, ...controlNames, 'Insight');

  expect(screen.getByText('Record changes to see insight.')).toBeOnTheScreen();
});
