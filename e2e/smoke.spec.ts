import { accounts, expect, test } from './support';

test('opens the app signed in as a seeded manager', async ({ page, signIn }) => {
  await signIn(accounts.manager);

  await expect(page.getByRole('tab').first()).toBeVisible();
});

test('the worker delivers mail to the gateway', async ({ createFleet, devApi, gateway }) => {
  const { driver } = await createFleet();

  await devApi.post('/auth/magic', { data: { email: driver.email } });

  const mail = await gateway.waitForMail(driver.email, /Sign in/);
  expect(mail.links[0]).toContain('sign-in-link');
});

test('a session survives an API restart', async ({ createApiClient, apiProcess }) => {
  const api = await createApiClient(accounts.driver);

  await apiProcess.restart();

  expect(await (await api.get('/me')).json()).toMatchObject({ email: accounts.driver.email });
});
