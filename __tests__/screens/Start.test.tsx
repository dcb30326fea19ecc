import { screen } from '@testing-library/react-native';
import { noop } from 'lodash-es';
import { NOW } from '../../test/factories';
import backupV1 from '../../test/fixtures/backup-v1.json';
import { InMemoryStorage } from '../../test/InMemoryStorage';
import { renderApp, renderStoredApp } from '../../test/renderApp';
import {
  advanceClock,
  listRowCodes,
  pressControls,
} from '../../test/userActions';

it('keeps the splash while Pulse has no data', async () => {
  const storage = new InMemoryStorage();
  storage.beforeCall = () => new Promise(noop);

  const { hideSplash } = await renderStoredApp(storage);

  expect(hideSplash).not.toHaveBeenCalled();
});

it('hides the splash once Pulse has its data', async () => {
  const { hideSplash } = await renderApp();

  expect(hideSplash).toHaveBeenCalled();
});

it('recovers from a render error on retry', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(noop);
  const { clock } = await renderApp();
  await advanceClock(clock, 'not a time');
  await advanceClock(clock, NOW);

  await pressControls('Try again');

  expect(screen.getByText('No dies yet')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

describe('with unreadable storage', () => {
  const renderDamagedApp = () =>
    renderStoredApp(new InMemoryStorage([['manifest', '{']]));

  it('leaves the stored value untouched after a retry', async () => {
    const { storage } = await renderDamagedApp();

    await pressControls('Try again');

    expect(screen.getByText('Records not readable')).toBeOnTheScreen();
    expect([...storage.values]).toEqual([['manifest', '{']]);
  });

  it('recovers by importing a backup', async () => {
    const { backupFiles } = await renderDamagedApp();
    backupFiles.pickedText = JSON.stringify(backupV1);

    await pressControls('Import backup', 'Replace all data');

    expect(listRowCodes()).toHaveLength(6);
  });

  it('recovers by erasing', async () => {
    await renderDamagedApp();

    await pressControls('Erase all data', 'Erase everything');

    expect(screen.getByText('No dies yet')).toBeOnTheScreen();
  });
});
