import { expect, test } from './support/fixtures';

test('filters, searches and deletes with a touch swipe', async ({
  app,
  page,
}) => {
  const rows = page.getByTestId('archive-row');
  await app.openScenario('demo');
  await app.pressControls('Archive', /^Retired, \d/);
  await page.getByRole('textbox').pressSequentially('hd 203');
  await expect(app.getControl('Retired, 10 dies')).toBeChecked();

  await app.swipeLeft(rows.first());
  await app.pressControls('Delete HD-2039', 'Delete die');

  await expect(rows.first()).toContainText('HD-2038');
  await expect(rows).toHaveCount(9);
});

test('closes a swiped row when another is swiped', async ({ app, page }) => {
  const rows = page.getByTestId('archive-row');
  await app.openScenario('watch');
  await app.pressControls('Archive');

  await app.swipeLeft(rows.first());
  await app.swipeLeft(rows.last());

  await expect(app.getControl('Delete HD-0207')).toBeVisible();
  await expect(app.getControl('Delete HD-0114')).toBeHidden();
});

test('keeps the scroll position through opening a die and switching tabs', async ({
  app,
  page,
}) => {
  const list = page.getByTestId('archive-list');
  await app.openScenario('demo');
  await app.pressControls('Archive', /^Retired, \d/);
  await app.scrollList(list, 3_000);

  // A dispatched click does not scroll the row into view first.
  await page.getByTestId('archive-row').last().dispatchEvent('click');
  await app.pressControls('Back', 'Pulse', 'Archive');

  await expect
    .poll(() => list.evaluate((element) => element.scrollTop))
    .toBe(3_000);
});

test('renders a window of 11,000 dies while scrolling and typing', async ({
  app,
  page,
}) => {
  const rows = page.getByTestId('archive-row');
  await app.openScenario('large');
  await app.pressControls('Archive', /^Retired, 1\d,\d{3} dies/);

  await app.scrollList(page.getByTestId('archive-list'), 15_000);
  await expect.poll(() => rows.count()).toBeLessThan(80);
  await page.getByRole('textbox').pressSequentially('m8 1200');

  await expect(rows.first()).toContainText('M8-1200');
});
