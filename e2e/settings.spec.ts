import { expect, test } from './support';

test('a manager changes the account settings', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
}) => {
  const { manager } = await createFleet();
  await signIn(manager, 'settings');
  await page.getByLabel('Company name').fill('Juniper Lines');
  await page.getByLabel('Time zone').selectOption({ label: 'Pacific Time' });
  await page.getByLabel('Monthly', { exact: true }).fill('$9,500.50');
  await page.getByRole('checkbox', { name: 'Premium' }).click();
  await page.getByRole('button', { name: 'Save settings' }).click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Juniper Lines').last()).toBeVisible();
  const api = await createApiClient(manager);
  expect(await (await api.get('/fleet')).json()).toMatchObject({
    timeZone: 'America/Los_Angeles',
    defaultMonthly: '9500.50',
    allowedFuels: ['regular', 'midgrade', 'diesel'],
  });
});

test('saving offline shows the toast and sends nothing later', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  network,
}) => {
  const fleet = await createFleet();
  await signIn(fleet.manager, 'settings');
  await page.getByLabel('Company name').fill('Juniper Lines');
  const saveButton = page.getByRole('button', { name: 'Save settings' });

  await network.setOffline(true);
  await expect(saveButton).toBeDisabled();
  await saveButton.click({ force: true });
  await expect(page.getByText("You're offline")).toBeVisible();
  await network.setOffline(false);
  await expect(saveButton).toBeEnabled();

  const api = await createApiClient(fleet.manager);
  expect(await (await api.get('/fleet')).json()).toMatchObject({ name: fleet.name });
});
