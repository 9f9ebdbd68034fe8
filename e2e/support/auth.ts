import type { Page } from '@playwright/test';

import type { Credentials } from './accounts';

export async function submitSignInForm(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function requestSignInLink(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
}

/** Follows a mailed link through the server's page into the app. */
export async function openMailedLink(page: Page, mail: { links: string[] }): Promise<void> {
  await page.goto(mail.links[0] ?? '');
  await page.getByRole('link', { name: /Open/ }).click();
}
