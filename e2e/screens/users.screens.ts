import { accounts, expect, test } from '../support';

test('user list', async ({ page, signIn, capture }) => {
  await signIn(accounts.manager, 'users');
  await expect(page.getByText('(you)')).toBeAttached();
  await capture('list');

  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();
  await capture('add-invalid');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search users').fill('zzz');
  await expect(page.getByText('No matching users')).toBeVisible();
  await capture('list-no-match');
});

test('only user', async ({ page, signIn, capture }) => {
  await signIn(accounts.emptyFleetManager, 'users');
  await expect(page.getByText('No users besides you')).toBeVisible();
  await capture('list-empty');
});

test('unloaded list', async ({ page, signIn, capture, network }) => {
  await network.stall('/users');
  await signIn(accounts.manager, 'users');
  await expect(page.getByRole('button', { name: 'Add user' })).toBeVisible();
  await capture('list-loading');

  await network.setOffline(true);
  await capture('list-offline');

  await network.restore();
  await network.fail('/users');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('list-error');
});

test('invited user', async ({ page, signIn, capture, createFleet, createApiClient }) => {
  const fleet = await createFleet();
  const name = 'Alexandria Montgomery-Featherstonehaugh';
  const email = `alexandria.${fleet.id}@example.com`;
  const api = await createApiClient(fleet.manager);
  await api.post('/users', { data: { name, email, role: 'manager', cardId: null, active: true } });
  await signIn(fleet.manager, 'users');
  await expect(page.getByText(name)).toBeVisible();
  await capture('list-long-name');

  await page.getByText(name).click();
  await expect(page.getByRole('button', { name: 'Resend invite' })).toBeVisible();
  await capture('edit');

  await page.getByRole('switch', { name: 'Active' }).click();
  await capture('edit-access', page.getByText('Assigned card'));
  await page.getByRole('button', { name: 'Save changes' }).click();
  await capture('edit-deactivate');
});
