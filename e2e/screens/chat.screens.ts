import { accounts, expect, test } from '../support';
import {
  getComposer,
  interceptChatSocket,
  openWaitingChat,
  sendMessage,
  sendReply,
  signInToConsole,
} from '../support/chat';

const QUESTION = 'Card 4821 was declined at the pump in Millbrook. Can you take a look?';

test('past conversation and unread badges', async ({ page, signIn, network, capture }) => {
  await network.respond('/chat/unread-count', { count: 1 });
  await signIn(accounts.manager);
  await capture('badge-dashboard', page.getByRole('button', { name: 'Support, 1 unread' }));
  await page.getByRole('tab', { name: 'Account' }).click();
  const supportRow = page.getByRole('button', { name: 'Support chat, 1 unread' });
  await capture('badge-account', supportRow);
  await supportRow.click();
  await expect(page.getByText('closed the chat')).toBeVisible();
  await capture('closed');
  await network.setOffline(true);
  await expect(page.getByText('Offline · Chat is paused')).toBeVisible();
  await capture('offline');
});

test('loading', async ({ page, signIn, network, capture }) => {
  await network.stall('/chat/history');
  await signIn(accounts.manager, 'chat');
  await expect(getComposer(page)).toBeVisible();
  await capture('loading');
});

test('error', async ({ page, signIn, network, capture }) => {
  await network.fail('/chat/history');
  await signIn(accounts.manager, 'chat');
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await capture('error');
});

test('live conversation', async ({ page, context, stack, signIn, createFleet, capture }) => {
  const socketControl = await interceptChatSocket(page);
  await signIn((await createFleet()).manager, 'chat');
  await expect(getComposer(page)).toBeEditable();
  await capture('empty');
  await getComposer(page).fill(QUESTION.repeat(30));
  await capture('draft-too-long');
  await sendMessage(page, QUESTION);
  await expect(page.getByText("You're in the queue")).toBeVisible();
  await capture('waiting');

  const consolePage = await context.newPage();
  await signInToConsole(consolePage, stack.apiUrl);
  await openWaitingChat(consolePage, QUESTION);
  await consolePage.getByRole('button', { name: 'Join chat' }).click();
  await sendReply(consolePage, 'Sure. One moment while I check that card.');
  const typing = consolePage.getByLabel('Reply').pressSequentially('It reached its daily limit.', {
    delay: 400,
  });
  await expect(page.getByLabel(/is typing/)).toBeVisible();
  await capture('agent-typing');
  await typing;

  socketControl.isDropping = true;
  await sendMessage(page, 'Thanks. The driver is still at the station.');
  await capture('sending');
  await socketControl.close();
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture('reconnecting-failed');
});
