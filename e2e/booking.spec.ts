import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the day strip shows the week of a booking that was made from another screen', async ({
  page,
}) => {
  await page.goto('/?dataset=demo');
  await page.getByRole('button', { name: 'Sofia Marchetti' }).click();
  await page.getByRole('button', { name: 'Rebook' }).click();
  await page.getByRole('button', { name: 'Tue 23 Feb, 10:00' }).click();
  await page.getByRole('button', { name: 'Save appointment' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('radio', { name: 'Tuesday 23 February' })).toBeInViewport();
});

test('a booked and completed appointment is still there after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue without account' }).click();
  await page.getByRole('button', { name: 'Book at 14:00' }).click();
  await page.getByRole('button', { name: 'New client' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mei Tanaka');
  await page.getByRole('button', { name: 'Save client' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('button', { name: 'New service' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Blow-dry');
  await page.getByRole('textbox', { name: 'Price' }).fill('40');
  await page.getByRole('button', { name: 'Save service' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save appointment' }).click();
  await page.getByRole('button', { name: 'Mei Tanaka, 14:00' }).click();
  await page.getByRole('button', { name: 'Complete' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Mei Tanaka, 14:00–15:00, Blow-dry, £40, Completed' }),
  ).toBeVisible();
});
