import { accounts, expect, test } from './support';

test('the signed-in app reaches the API of its stack', async ({ page, signIn, stack }) => {
  const profileResponse = page.waitForResponse(`${stack.apiUrl}/me`, { timeout: 0 });

  await signIn(accounts.manager);

  expect((await profileResponse).status()).toBe(200);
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
