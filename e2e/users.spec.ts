import { expect, test } from './support';
import { openMailedLink, signOut, submitSignInForm } from './support/auth';

test('an invited driver accepts, sets a password and signs in', async ({
  page,
  signIn,
  createFleet,
  gateway,
}) => {
  const fleet = await createFleet();
  const invitee = { email: `invitee-${fleet.id}@example.com`, password: 'a first long passphrase' };
  await signIn(fleet.manager, 'users');
  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Robin Okafor');
  await page.getByLabel('Email', { exact: true }).fill(invitee.email);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByRole('button', { name: 'Robin Okafor' })).toContainText('Invited');

  await openMailedLink(page, await gateway.waitForMail(invitee.email));
  await page.getByRole('button', { name: 'Accept invite' }).click();
  await page.getByLabel('New password').fill(invitee.password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await signOut(page);
  await submitSignInForm(page, invitee);

  await expect(page.getByRole('tab', { name: 'My card' })).toBeVisible();
});

test('a duplicate email is refused beside its field', async ({ page, signIn, createFleet }) => {
  const { manager, driver } = await createFleet();
  await signIn(manager, 'users');
  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Robin Okafor');
  await page.getByLabel('Email', { exact: true }).fill(` ${driver.email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send invite' }).click();

  await expect(page.getByRole('alert')).toContainText('already');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Robin Okafor');
});

test('a manager assigns a spare card', async ({ page, signIn, createFleet, devApi }) => {
  const fleet = await createFleet();
  const card = await (await devApi.post('/dev/cards', { data: { fleetId: fleet.id } })).json();
  await signIn(fleet.manager, 'users');
  await page.getByRole('button', { name: fleet.driver.email }).click();
  await page.getByLabel('Assigned card').selectOption(card.id);
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: fleet.driver.email })).toContainText(card.last4);
});

test('a deactivated driver loses access', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
}) => {
  const { manager, driver } = await createFleet();
  const driverApi = await createApiClient(driver);
  await signIn(manager, 'users');
  await page.getByRole('button', { name: driver.email }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Deactivate', exact: true }).click();

  await expect(page.getByRole('button', { name: driver.email })).toContainText('Deactivated');
  expect((await driverApi.get('/me')).status()).toBe(401);
});

test('the last manager cannot be deactivated', async ({ page, signIn, createFleet }) => {
  const { manager } = await createFleet();
  await signIn(manager, 'users');
  await page.getByRole('button', { name: manager.email }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Deactivate', exact: true }).click();

  await expect(page.getByText('Your fleet needs an active manager.')).toBeVisible();
});
