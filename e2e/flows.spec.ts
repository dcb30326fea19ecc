import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

async function exportFile(app) {
  const download = app.page.waitForEvent('download');
  await app.pressControls(/^Export backup/);
  return (await download).path();
}

async function readRecords(path) {
  return { ...JSON.parse(await readFile(path, 'utf8')), exportedAt: undefined };
}

test('keeps a new user’s first die and readings across a reload', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');
  await app.pressControls('Add a die', /^Station,/);
  await app.fillFields({ 'Station name': 'Heading' });
  await app.pressControls('Add station');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.fillFields({
    Code: 'A1',
    'Nominal strokes': '500,000',
    'Wire hardness': '20',
    'Die hardness': '60',
    'Working tonnage': '80',
    'Rated tonnage': '100',
    'Operating temperature': '50',
  });
  await app.pressControls('Save die');
  for (const counter of ['0', '400,000']) {
    await app.pressControls('Add reading');
    await app.fillFields({ Counter: counter });
    await app.pressControls('Save reading');
  }
  await app.pressControls('Back');
  await expect(page.getByTestId('pulse-row')).toContainText('381,250');

  await page.reload();

  await expect(page.getByTestId('pulse-row')).toContainText('381,250');
});

test('keeps the counter focused from one die to the next', async ({
  app,
  page,
}) => {
  await app.openScenario('watch');

  await app.pressControls('Reading for HD-0114');
  await page.keyboard.type('391000');
  await app.pressControls('Save, next die');

  await expect(app.getText(/2 of 2$/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Counter' })).toBeFocused();
});

test('acts once on a double tap', async ({ app }) => {
  await app.openScenario('demo');
  await app.pressControls('Reading for HD-2041');

  await app.doubleTapControl('Skip');

  await expect(app.getText(/2 of 7$/)).toBeVisible();
});

test('scrolls to the first error of a failed submit', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openScenario('watch');

  await app.pressControls(
    /^HD-0114,/,
    'Record change',
    'Review',
    'Save change',
  );

  await expect(app.getText('Reason is required.')).toBeInViewport();
});

test('carries a critical die’s changeover through to Insight', async ({
  app,
  page,
}) => {
  await app.openScenario('watch');
  await app.pressControls('Reading for HD-0114');
  await app.fillFields({ Counter: '470000' });
  await app.pressControls(
    'Save reading',
    /^HD-0114, Critical/,
    'Record change',
    'Crack',
  );
  await app.fillFields({ Setter: 'J. Doe', Downtime: '25' });

  await app.pressControls('Save change', 'Insight');

  await expect(page.getByTestId('insight-row')).toHaveAccessibleName(
    /^Heading, Avg life 94%, Changes 2, Breakage 50%/,
  );
});

test('restores every record through a real file', async ({ app, page }) => {
  await app.openScenario('demo');
  await app.pressControls(/^Notes/);
  await app.fillFields({ Note: '二号工位 Süd 🔧 "seal"' });
  await app.pressControls('Save note');
  await expect(app.getText('Note saved')).toBeVisible();
  await app.pressControls('Back', 'Settings');
  const backupPath = await exportFile(app);

  await app.pressControls('Erase all data', 'Erase everything');
  await expect(app.getControl('Stations, 0')).toBeVisible();
  await app.importFile(backupPath);
  await app.pressControls('Replace all data');
  await expect(app.getControl('Stations, 5')).toBeVisible();
  await page.reload();
  await app.pressControls('Settings');

  expect(await readRecords(await exportFile(app))).toEqual(
    await readRecords(backupPath),
  );
});
