import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';

async function swipeGymNote(page: Page, distance: number): Promise<void> {
  await page.goto('/?dataset=demo');
  await page.getByRole('tab', { name: 'Notes' }).click();
  const box = await page.getByRole('button', { name: /^Gym/ }).boundingBox();
  if (!box) throw new Error('note title=Gym has no bounding box');
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + distance, centerY, { steps: 10 });
  await page.mouse.up();
}

test('marks a note done on a swipe to the right, without opening it', async ({ page }) => {
  await swipeGymNote(page, 140);

  await expect(page.getByText('Note done')).toBeVisible();
  await expect(page.getByText('4 open')).toBeVisible();
});

test('deletes a note on a swipe to the left', async ({ page }) => {
  await swipeGymNote(page, -140);

  await expect(page.getByText('Note deleted')).toBeVisible();
});
