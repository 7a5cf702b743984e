import { expect } from '@playwright/test';

import { test } from './fixtures';

test('keeps the sample data when the page loads again without the dataset parameter', async ({
  page,
}) => {
  const appointmentButton = page.getByRole('button', { name: /Sofia Marchetti/ });
  await page.goto('/?dataset=demo');
  await expect(appointmentButton).toBeVisible();

  await page.goto('/');

  await expect(appointmentButton).toBeVisible();
});
