import { getButton, getVisibleText, openApp, openMoreItem, openTab } from './support/app';
import { expect, test } from './support/fixtures';

test('Demo: /?demo shows the sample season, and a reload does not add it again', async ({ page }) => {
  await openApp(page, undefined, { url: '/?demo' });
  await expect(getButton(page, /Iron City.*13–8/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Coach');
  await expect(getButton(page, /^Northgate.*6–4/)).toHaveCount(1);
  await openMoreItem(page, 'Contacts');
  await expect(getVisibleText(page, '12 contacts')).toBeVisible();
});
