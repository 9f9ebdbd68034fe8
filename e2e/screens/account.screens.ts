import { accounts, expect, test } from '../support';

test('manager account', async ({ page, signIn, capture }) => {
  await signIn(accounts.manager, 'account');
  await expect(page.getByText('Drivers, managers and invites')).toBeVisible();
  await capture('manager');

  await capture('manager-end', page.getByText(/^Netgallon \d/));

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});

test('driver account', async ({ page, signIn, capture }) => {
  await signIn(accounts.driver, 'account');
  await expect(page.getByText('Change password')).toBeVisible();
  await capture('driver');

  await page.getByText('Change password').click();
  await page.getByRole('button', { name: 'Save password' }).click();
  await capture('password-invalid');
});

test('access refused', async ({ page, signIn, capture }) => {
  await signIn(accounts.driver, 'users');
  await expect(page.getByText('Access refused')).toBeVisible();
  await capture('access-refused');
});

test('account settings', async ({ page, signIn, capture, network }) => {
  await signIn(accounts.manager, 'settings');
  await expect(page.getByLabel('Company name')).toBeVisible();
  await capture('settings');

  await network.fail('/fleet', { method: 'PUT' });
  await page.getByLabel('Company name').fill('Alder Freight Lines');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('settings-error');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();

  await page.getByLabel('Per purchase').fill('9,999');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await capture('settings-invalid', page.getByText('Default card limits'));
  await capture('settings-end', page.getByText('Fuel types'));

  await network.setOffline(true);
  await page.getByText('Offline · Showing data').last().scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Save settings' }).click({ force: true });
  await capture('settings-offline');
});
