import { accounts, expect, test } from '../support';
import { openMailedLink, requestSignInLink, submitSignInForm } from '../support/auth';

test('sign-in', async ({ page, capture, createFleet, network }) => {
  const { driver } = await createFleet();
  await page.goto('/');
  await expect(page.getByLabel('Password')).toBeVisible();
  await capture('sign-in');

  await submitSignInForm(page, { ...driver, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');

  await network.fail('/auth/login');
  await submitSignInForm(page, driver);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('sign-in-error');

  await requestSignInLink(page, driver.email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture('link-sent');
});

test('links', async ({ page, capture, network }) => {
  await page.goto('/sign-in-link?token=expired');
  await expect(page.getByRole('heading', { name: 'You need a new link' })).toBeVisible();
  await capture('link-expired');

  await network.stall('/auth/magic/verify');
  await page.goto('/sign-in-link?token=pending');
  await expect(page.getByText('Signing in with your link')).toBeVisible();
  await capture('link-verifying');

  await page.goto('/invite?token=pending');
  await expect(page.getByRole('button', { name: 'Accept invite' })).toBeVisible();
  await capture('invite');
});

test('first password', async ({ page, capture, createFleet, createApiClient, gateway }) => {
  const fleet = await createFleet();
  const email = `invitee-${fleet.id.slice(0, 8)}@example.com`;
  const data = { name: 'Robin Okafor', email, role: 'driver', cardId: null, active: true };
  await (await createApiClient(fleet.manager)).post('/users', { data });
  await openMailedLink(page, await gateway.waitForMail(email));
  await page.getByRole('button', { name: 'Accept invite' }).click();
  await expect(page.getByLabel('New password')).toBeVisible();
  await capture('first-password');
});

test('no fleet', async ({ page, signIn, capture }) => {
  await signIn(accounts.noFleetUser);
  await expect(page.getByText('Ask your fleet manager')).toBeVisible();
  await capture('no-fleet');
});

test('expired session', async ({ page, signIn, capture, network }) => {
  await network.refuse('/me', 'Your session has ended.', { status: 401 });
  await signIn(accounts.driver);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await capture('session-expired');
});
