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

test('keeps the scroll position through opening a die and switching tabs', async ({
  app,
  page,
}) => {
  const list = page.getByTestId('archive-list');
  const getOffset = () => list.evaluate((element) => element.scrollTop);
  await app.openScenario('demo');
  await app.pressControls('Archive', /^Retired, \d/);
  await app.scrollList(list, 3_000);
  const expectedOffset = await getOffset();

  await page.mouse.click(200, 500);
  await app.pressControls('Back', 'Pulse', 'Archive');

  await expect.poll(getOffset).toBe(expectedOffset);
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
