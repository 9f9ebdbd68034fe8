import { accounts, expect, test } from '../support';

test('inbox', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.manager, 'inbox');
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeVisible();
  await capture('inbox-filled');

  await network.stall('/notifications');
  await page.reload();
  await expect(page.getByText('Get alerts on this phone')).toBeVisible();
  await capture('inbox-loading');

  await network.fail('/notifications');
  await page.reload();
  await expect(page.getByRole('button', { name: /Try again|Retry/ })).toBeVisible();
  await capture('inbox-error');
});

test('empty inbox of a driver', async ({ page, signIn, createFleet, capture }) => {
  await signIn((await createFleet()).driver, 'inbox');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await capture('inbox-empty');
});

test('settings', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.manager, 'notification-settings');
  await expect(page.getByText('Low credit')).toBeVisible();
  await capture('settings-filled');

  await page.evaluate(() => localStorage.setItem('preview.pushPermission', 'blocked'));
  await page.reload();
  await expect(page.getByText('Low credit')).toBeVisible();
  await capture('settings-push-blocked');

  await network.setOffline(true);
  await page.getByRole('switch').first().click();
  await capture('settings-offline');
});
