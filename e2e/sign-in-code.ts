import type { Page } from '@playwright/test';

import { API_BASE_URL } from './servers';

/** Reads the code that the dev server would have emailed to `email`. */
export async function fetchSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${API_BASE_URL}/dev/last-code`, { params: { email } });
  return (await response.json()).code;
}
