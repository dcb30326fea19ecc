import { screen } from '@testing-library/react-native';
import { createNote, getTimestamp } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { fillFields, getControl, pressControls } from '../../test/userActions';

beforeEach(async () => {
  await renderApp({
    notes: [
      createNote({ author: 'M. Varga', createdAt: getTimestamp('05:55') }),
    ],
  });
  await pressControls('Notes');
});

it('groups the notes by this shift and earlier', async () => {
  await fillFields({ Note: 'Pump noisy' });
  await pressControls('Save note');

  const texts = screen.getAllByText(
    /^(This shift|Earlier|Pump noisy|Coil changed)$/,
  );
  expect(texts.map((text) => text.props.children)).toEqual([
    'This shift',
    'Pump noisy',
    'Earlier',
    'Coil changed',
  ]);
});

it('shows the latest note on Pulse with its recent author', async () => {
  await fillFields({ Note: '<b>Pump</b> 🔧' });
  await pressControls('M. Varga', 'Save note', 'Back');

  expect(getControl('<b>Pump</b> 🔧, M. Varga · 12:00')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await fillFields({ Note: '🔧'.repeat(280) });

  expect(screen.getByText('280 / 280')).toBeOnTheScreen();
});

it('refuses 281 characters without cutting the text', async () => {
  await fillFields({ Note: 'x'.repeat(281) });
  await pressControls('Save note');

  expect(screen.getByText('Use at most 280 characters.')).toBeOnTheScreen();
  expect(screen.getByText('281 / 280')).toBeOnTheScreen();
});

it('deletes a note after a confirmation', async () => {
  await pressControls(/^Delete note,/, 'Delete note');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
