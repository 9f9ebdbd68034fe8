import { expect, test } from '../support';

test('gateway mail page', async ({ page, stack, createFleet, devApi, gateway, capture }) => {
  const { driver } = await createFleet();
  await devApi.post('/auth/magic', { data: { email: driver.email } });
  await gateway.waitForMail(driver.email);

  await page.goto(stack.gatewayUrl);

  await expect(page.getByText(driver.email)).toBeVisible();
  await capture('mail');
});
