import { expect } from '@playwright/test';

import { test } from './fixtures';

test("shows a note's reminder at its time and opens the note from it", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue without account' }).click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the supplier');
  await page.getByRole('switch', { name: 'Date and time' }).click();
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('button', { name: 'Call the supplier, 13:00, reminder on' }).waitFor();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.clock.setSystemTime('2027-01-12T12:30:00Z');
  await page.getByRole('alert', { name: 'Notification' }).getByText('Call the supplier').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the supplier');
});
