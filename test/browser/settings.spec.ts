import { expect, test } from './support/fixtures';

/** One minute of reading. */
const MAX_WORD_COUNT = 200;

test('Settings stays within its word limit, and stores the choice of gauges', async ({ app, page }) => {
  await app.pressControl('Settings');
  await app.pressControl('Overlay gauges');
  await page.getByRole('switch', { name: 'Track map' }).click();
  await app.pressControl('Done');
  await app.reloadPage();
  await expect(app.getControl('Overlay gauges')).toContainText('8 of 9 on');
  expect((await page.locator('body').innerText()).match(/\w\S*/g).length).toBeLessThanOrEqual(MAX_WORD_COUNT);
});
