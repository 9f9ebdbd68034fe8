import path from 'node:path';

import type { Page } from '@playwright/test';

import { accounts, expect, test } from '../support';
import { openWaitingChat, sendMessage, sendReply, signInToConsole } from '../support/chat';
import { SCREENSHOT_DIRECTORY } from '../support/screenshots';

const QUESTION = 'Our last invoice looks higher than usual. Can we go through it together?';

async function captureDesktop(page: Page, name: string): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}.1280-${colorScheme}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'console', fileName) });
  }
}

test('sign-in', async ({ page, stack, capture }) => {
  await page.goto(`${stack.apiUrl}/console/`);
  await captureDesktop(page, 'sign-in');
  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password').fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');
});

test('queue and thread', async ({ page, stack, signIn, network, capture }) => {
  await signIn(accounts.otherFleetManager, 'chat');
  await sendMessage(page, QUESTION);
  await expect(page.getByText("You're in the queue")).toBeVisible();

  await signInToConsole(page, stack.apiUrl);
  await captureDesktop(page, 'queue');
  await openWaitingChat(page, QUESTION);
  await captureDesktop(page, 'thread-waiting');
  await page.getByRole('button', { name: 'Join chat' }).click();
  await sendReply(page, 'Of course. Which line would you like to start with?');
  await expect(page.locator('.from-agent').last()).toBeVisible();
  await capture('thread-active');
  await captureDesktop(page, 'thread-active');
  await page.getByRole('button', { name: 'Close chat' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await network.setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await captureDesktop(page, 'thread-closed-offline');
});

test('flagged stations', async ({ page, stack, devApi, capture }) => {
  await signInToConsole(page, stack.apiUrl);
  await page.getByRole('link', { name: 'Flagged stations' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Flagged stations');
  await captureDesktop(page, 'stations-empty');
  await devApi.post('/dev/flagged-stations', { data: { name: 'Prairie Travel Plaza' } });
  await page.reload();
  const station = page.getByRole('article').last();
  await capture('stations');
  await station.getByLabel('Longitude').fill('90.0041');
  await station.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureDesktop(page, 'stations-refused');
  await station.getByRole('button', { name: 'Dismiss reports' }).click();
  await expect(page.getByRole('status')).toBeVisible();
});
