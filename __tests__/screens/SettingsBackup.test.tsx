import { screen } from '@testing-library/react-native';
import { noop } from 'lodash-es';
import { createMixedLine } from '../../test/factories';
import backupV1 from '../../test/fixtures/backup-v1.json';
import { renderApp } from '../../test/renderApp';
import {
  getControl,
  listRowCodes,
  pressControls,
} from '../../test/userActions';

let storage;
let backupFiles;

beforeEach(async () => {
  ({ storage, backupFiles } = await renderApp(createMixedLine()));
  backupFiles.pickedText = JSON.stringify(backupV1);
  await pressControls('Settings');
});

describe('export', () => {
  it.each([
    [/^Export backup/, 'sharedFile'],
    ['Save to a file', 'savedFile'],
  ])('delivers a dated file through %s', async (name, destination) => {
    await pressControls(name);

    expect(backupFiles[destination].name).toBe(
      'headroom-backup-2027-01-12-1200.json',
    );
  });

  it.each([
    ['completed', 'Last: Today 12:00'],
    ['cancelled', 'Never exported'],
  ])('after a %s export shows "%s"', async (outcome, expectedText) => {
    backupFiles.outcome = outcome;

    await pressControls(/^Export backup/);

    expect(getControl(`Export backup, ${expectedText}`)).toBeOnTheScreen();
  });

  it('reports a failure of the share sheet', async () => {
    backupFiles.shareFile = () => Promise.reject(new Error('Injected failure'));

    await pressControls(/^Export backup/);

    expect(screen.getByText(/^Could not export the backup/)).toBeOnTheScreen();
  });

  it('stays usable when the share sheet never answers', async () => {
    backupFiles.shareFile = () => new Promise(noop);

    await pressControls(/^Export backup/, 'Close', 'Save to a file');

    expect(screen.getByText('Backup exported')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows the backup’s date and counts beside the current ones', async () => {
    await pressControls('Import backup');

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /12 Jan 2027 at 10:20.*BackupNowStations62Dies124/,
    );
  });

  it('keeps the records on cancel', async () => {
    await pressControls('Import backup', 'Cancel', 'Pulse');

    expect(listRowCodes()).toEqual(['C1', 'W1', 'H1']);
  });

  it('replaces the records after the confirmation', async () => {
    await pressControls('Import backup', 'Replace all data', 'Archive');

    expect(screen.getByText('6 active · 6 retired')).toBeOnTheScreen();
  });

  it('shows progress while it writes', async () => {
    storage.beforeCall = () => new Promise(noop);

    await pressControls('Import backup', 'Replace all data');

    expect(
      screen.getByRole('progressbar', { name: 'Restoring backup' }),
    ).toBeOnTheScreen();
  });
});

describe('erase', () => {
  it('names the record counts', async () => {
    await pressControls('Erase all data');

    expect(
      screen.getByText(/^2 stations, 4 dies, 4 readings, 1 change and 0 notes/),
    ).toBeOnTheScreen();
  });

  it('exports first on request, and then asks again', async () => {
    await pressControls(
      'Erase all data',
      'Export a backup first',
      'Erase everything',
    );

    expect(JSON.parse(backupFiles.savedFile.chunks.join('')).dies).toHaveLength(
      4,
    );
  });

  it('leaves empty storage', async () => {
    await pressControls('Dark', 'Erase all data', 'Erase everything');

    expect(storage.values.size).toBe(0);
  });

  it('deletes the cached copy of the latest export', async () => {
    await pressControls(/^Export backup/, 'Erase all data', 'Erase everything');

    expect(backupFiles.sharedFile).toBeUndefined();
  });
});
