import type { Page } from '@playwright/test';

import { accounts, expect, test } from './support';
import { openMailedLink, requestSignInLink, signOut, submitSignInForm } from './support/auth';

const getSelectedTab = (page: Page) => page.getByRole('tab', { selected: true }).last();
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

for (const [role, tabName] of [
  ['manager', 'Dashboard'],
  ['driver', 'Finder'],
] as const) {
  test(`a ${role} signs in with a password and opens on the ${tabName}`, async ({ page }) => {
    await page.goto('/');
    await submitSignInForm(page, accounts[role]);

    await expect(getSelectedTab(page)).toHaveAccessibleName(tabName);
  });
}

test('a wrong password is refused inline', async ({ page, createFleet }) => {
  const { driver } = await createFleet();
  await page.goto('/');
  await submitSignInForm(page, { ...driver, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText("don't match");
});

test('a user with no fleet is told to ask for an invite', async ({ page }) => {
  await page.goto('/');
  await submitSignInForm(page, accounts.noFleetUser);

  await expect(page.getByText('Ask your fleet manager for an invite.')).toBeVisible();
});

test('a link is kept across sign-in', async ({ page }) => {
  await page.goto('/settings');
  await submitSignInForm(page, accounts.manager);

  await expect(page.getByLabel('Company name')).toBeVisible();
});

test('a mailed sign-in link works once', async ({ page, createFleet, gateway }) => {
  const { driver } = await createFleet();
  await requestSignInLink(page, driver.email);
  const mail = await gateway.waitForMail(driver.email, /Sign in/);

  await openMailedLink(page, mail);
  await expect(getSelectedTab(page)).toHaveAccessibleName('Finder');

  await signOut(page);
  await openMailedLink(page, mail);
  await expect(page.getByRole('heading', { name: 'You need a new link' })).toBeVisible();
});

test('a changed password replaces the old one', async ({ page, signIn, createFleet }) => {
  const { driver } = await createFleet();
  const password = 'a new long passphrase';
  await signIn(driver, 'account');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(driver.password);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();

  await signOut(page);
  await submitSignInForm(page, { ...driver, password });

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

test('a revoked session returns to sign-in with a message', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
}) => {
  const { manager } = await createFleet();
  await signIn(manager, 'account');
  await expect(getSelectedTab(page)).toHaveAccessibleName('Account');

  const otherPhone = await createApiClient(manager);
  const data = { currentPassword: manager.password, password: 'a new long passphrase' };
  await expect(await otherPhone.put('/me/password', { data })).toBeOK();

  // The next poll of an unread count receives the 401.
  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible({
    timeout: 90_000,
  });
});

test('an unreachable server does not sign the user out', async ({ page, signIn, network }) => {
  await network.fail(/./);
  await signIn(accounts.manager, 'settings');
  await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();

  await network.restore();
  await page.getByRole('button', { name: 'Try again' }).last().click();

  await expect(page.getByLabel('Company name')).toBeVisible();
});

test("a manager's cache is gone when a driver signs in on the same phone", async ({
  page,
  signIn,
  createFleet,
}) => {
  const { manager, driver } = await createFleet();
  await signIn(manager);
  await expect.poll(() => readStorage(page)).toContain('creditLimit');

  await signOut(page);
  await submitSignInForm(page, driver);
  await expect(getSelectedTab(page)).toHaveAccessibleName('Finder');

  expect(await readStorage(page)).not.toMatch(new RegExp(`creditLimit|${manager.id}`));
});
