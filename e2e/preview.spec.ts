import { expect } from '@playwright/test';

import { test } from './fixtures';

test('keeps the sample data when the page loads again without the dataset parameter', async ({
  page,
}) => {
  const clientsTab = page.getByRole('tab', { name: 'Clients' });
  await page.goto('/?dataset=demo');
  await clientsTab.waitFor();

  await page.goto('/');
  await clientsTab.click();

  await expect(page.getByText('9 / 10')).toBeVisible();
});
