import { randomUUID } from 'node:crypto';

import { accounts, expect, test } from './support';
import {
  getComposer,
  interceptChatSocket,
  openWaitingChat,
  sendMessage,
  sendReply,
  signInToConsole,
} from './support/chat';

test('a conversation survives a server restart with no message lost or doubled', async ({
  page,
  context,
  stack,
  signIn,
  createFleet,
  apiProcess,
}) => {
  test.slow();
  const socketControl = await interceptChatSocket(page);
  const question = `<b>Lee</b> was declined ${randomUUID()}`;
  await signIn((await createFleet()).manager, 'chat');
  await sendMessage(page, question);
  await expect(page.getByText("You're in the queue")).toBeVisible();

  const consolePage = await context.newPage();
  await signInToConsole(consolePage, stack.apiUrl);
  await openWaitingChat(consolePage, question);
  await consolePage.getByRole('button', { name: 'Join chat' }).click();
  await expect(page.getByText(`${accounts.agent.name} joined the chat`)).toBeVisible();
  await consolePage.getByLabel('Reply').fill('Let me');
  await expect(page.getByLabel(`${accounts.agent.name} is typing`)).toBeVisible();
  await sendReply(consolePage, 'Before the restart');
  await expect(page.getByText('Before the restart')).toBeVisible();
  await getComposer(page).fill('After the restart');
  await expect(consolePage.getByText('is typing…')).toBeVisible();

  await apiProcess.stop();
  await expect(page.getByText('Connection lost. Reconnecting…')).toBeVisible();
  await expect(getComposer(page)).not.toBeEditable();
  await consolePage.getByLabel('Reply').fill('Typed during the restart');
  await consolePage.getByLabel('Reply').press('Enter');
  await expect(consolePage.getByText("We couldn't reach Netgallon")).toBeVisible();

  // The app cannot connect until both replies are stored, so it misses their events.
  socketControl.isDropping = true;
  await apiProcess.start();
  await sendReply(consolePage, 'Typed during the restart');
  await sendReply(consolePage, 'Missed by the app');
  await expect(page.getByText('Missed by the app')).toBeHidden();
  socketControl.isDropping = false;
  await socketControl.close();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const expectedBodies = [
    question,
    'Before the restart',
    'Typed during the restart',
    'Missed by the app',
    'After the restart',
  ];
  await expect(consolePage.locator('.bubble')).toHaveText(expectedBodies);
  await consolePage.getByRole('button', { name: 'Close chat' }).click();
  await expect(page.getByText(`${accounts.agent.name} closed the chat`)).toBeVisible();
  await expect(page.getByTestId('message-body')).toHaveText(expectedBodies.reverse());
});

test('a message that was lost in a drop is sent once by Retry', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
}) => {
  const { manager } = await createFleet();
  const socketControl = await interceptChatSocket(page);
  await signIn(manager, 'chat');
  await expect(getComposer(page)).toBeEditable();
  socketControl.isDropping = true;
  await sendMessage(page, 'Hello');
  await expect(page.getByText('Sending')).toBeVisible();
  socketControl.isDropping = false;
  await socketControl.close();
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(getComposer(page)).toBeEditable();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const history = await (await (await createApiClient(manager)).get('/chat/history')).json();
  expect(history.items).toMatchObject([{ body: 'Hello' }]);
});

test('a reply shows on the Dashboard until it is read', async ({
  page,
  context,
  stack,
  signIn,
  createFleet,
}) => {
  const question = `Question ${randomUUID()}`;
  await signIn((await createFleet()).manager, 'chat');
  await sendMessage(page, question);
  await expect(page.getByText("You're in the queue")).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  const consolePage = await context.newPage();
  await signInToConsole(consolePage, stack.apiUrl);
  await openWaitingChat(consolePage, question);
  await consolePage.getByRole('button', { name: 'Join chat' }).click();
  await sendReply(consolePage, 'Answer');

  await page.getByRole('button', { name: 'Support, 1 unread' }).click({ timeout: 60_000 });
  await expect(page.getByText('Answer', { exact: true })).toBeVisible();
  await expect(getComposer(page)).toBeEditable();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Support', exact: true })).toBeVisible();
});

test('both sides page back to the first message', async ({
  page,
  stack,
  signIn,
  createFleet,
  devApi,
}) => {
  const { manager } = await createFleet();
  const data = { userId: manager.id, messageCount: 70 };
  const thread = await (await devApi.post('/dev/chat/history', { data })).json();

  await signIn(manager, 'chat');
  await page.getByText('Message 70').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await signInToConsole(page, stack.apiUrl);
  await page.goto(`${stack.apiUrl}/console/threads/${thread.id}`);
  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  const expectedBodies = Array.from({ length: 70 }, (_, index) => `Message ${index + 1}`);
  await expect(page.locator('.bubble')).toHaveText(expectedBodies);
});

test('deactivation signs an open chat out', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
}) => {
  const { manager, driver } = await createFleet();
  const managerApi = await createApiClient(manager);
  const promotion = {
    name: driver.name,
    email: driver.email,
    role: 'manager',
    cardId: null,
    active: true,
  };
  await expect(await managerApi.put(`/users/${driver.id}`, { data: promotion })).toBeOK();
  await signIn(driver, 'chat');
  await expect(getComposer(page)).toBeEditable();

  await managerApi.put(`/users/${driver.id}`, { data: { ...promotion, active: false } });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test("an agent moves a flagged station to a reporter's position", async ({
  page,
  stack,
  devApi,
}) => {
  const name = `Prairie Fuel ${randomUUID()}`;
  await devApi.post('/dev/flagged-stations', { data: { name } });
  await signInToConsole(page, stack.apiUrl);
  await page.getByRole('link', { name: 'Flagged stations' }).click();
  const station = page.getByRole('article', { name });

  await station.getByRole('button', { name: 'Use this position' }).first().click();
  await station.getByRole('button', { name: 'Save location' }).click();

  await expect(page.getByText(`${name} is now at 41.0062, -90.0041.`)).toBeVisible();
  await expect(station).toBeHidden();
});
