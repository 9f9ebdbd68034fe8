import { expect, type Locator, type Page } from '@playwright/test';

import { accounts } from './accounts';

const DESKTOP = { width: 1280, height: 800 };

export async function signInToConsole(page: Page, apiUrl: string): Promise<void> {
  await page.setViewportSize(DESKTOP);
  await page.goto(`${apiUrl}/console/`);
  await page.getByLabel('Email').fill(accounts.agent.email);
  await page.getByLabel('Password').fill(accounts.agent.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('navigation', { name: 'Queue' })).toBeVisible();
}

/** Opens the waiting chat whose last message is `lastBody`. */
export async function openWaitingChat(consolePage: Page, lastBody: string): Promise<void> {
  const waiting = consolePage.getByRole('region', { name: 'Waiting' });
  await waiting.getByRole('link').filter({ hasText: lastBody }).last().click();
  await expect(consolePage.getByRole('button', { name: 'Join chat' })).toBeVisible();
}

export async function sendReply(consolePage: Page, body: string): Promise<void> {
  const input = consolePage.getByLabel('Reply');
  await input.fill(body);
  await input.press('Enter');
  await expect(input).toHaveValue('');
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Relays the page's chat socket, and drops what the page sends while `isDropping` is set. */
export async function interceptChatSocket(page: Page) {
  const socketControl = { isDropping: false, close: () => Promise.resolve() };
  await page.routeWebSocket(/\/chat\/\?EIO/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => socketControl.isDropping || server.send(frame));
    socketControl.close = () => socket.close();
  });
  return socketControl;
}
