import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { test } from './fixtures';
import { API_BASE_URL } from './servers';
import { fetchSignInCode } from './sign-in-code';

async function completeSignIn(page: Page, email: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(page, email));
}

/** Ends in More. Resolves to the new account's address. */
async function backUpDemoData(page: Page): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/?dataset=demo');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign in to back up' }).click();
  await completeSignIn(page, email);
  await page.getByText('No backup yet').waitFor();
  await page.getByRole('button', { name: 'Back up now' }).click();
  await page.getByRole('button', { name: 'Backed up today' }).waitFor();
  return email;
}

async function downloadSnapshot(page: Page) {
  const token = await page.evaluate(() => localStorage.getItem('apiToken'));
  const response = await page.request.get(`${API_BASE_URL}/backup`, {
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
  return response.json();
}

test('a new browser profile restores the same data and its reminders', async ({
  page,
  browser,
}) => {
  const email = await backUpDemoData(page);
  const originalSnapshot = await downloadSnapshot(page);

  const newPage = await browser.newPage();
  await newPage.clock.setSystemTime('2027-01-12T12:00:00Z');
  await newPage.goto('/');
  await newPage.getByRole('button', { name: 'Sign in or register' }).click();
  await completeSignIn(newPage, email);
  await newPage.getByRole('button', { name: 'Restore this backup' }).click();
  await newPage.getByRole('button', { name: 'Restore', exact: true }).click();
  await newPage.getByRole('tab', { name: 'More' }).click();

  // A backup from the new profile shows everything that its database holds.
  await newPage.getByRole('button', { name: 'Back up now' }).click();
  await newPage.getByRole('button', { name: 'Backed up today, 12:0' }).waitFor();
  expect(await downloadSnapshot(newPage)).toEqual({
    ...originalSnapshot,
    updatedAt: expect.stringContaining('T12:0'),
  });

  await newPage.clock.setSystemTime('2027-01-12T13:30:00Z');
  await expect(
    newPage.getByRole('alert', { name: 'Notification' }).getByText('Hannah Okafor'),
  ).toBeVisible();
  await newPage.close();
});

test('an offline backup shows "No connection" and changes nothing', async ({ page, context }) => {
  await backUpDemoData(page);
  await page.clock.setSystemTime('2027-01-12T12:00:00Z');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Back up now' }).click();

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('Backed up today, 11:3')).toBeVisible();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('9 / 10', { exact: true })).toBeVisible();
});
