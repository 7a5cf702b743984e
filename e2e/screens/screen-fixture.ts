import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

import { test as baseTest } from '../fixtures';

type AccessibleName = string | RegExp;

const MIN_TARGET_SIZE = 44;

/** The app's controls. The stand-ins for the phone's own controls are inside `.preview-controls`. */
const CONTROL_SELECTOR =
  ':is(input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):not(.preview-controls *, [aria-hidden=true] *)';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

function createDriver(page: Page, { project }: TestInfo) {
  function locateControl(role: string, name: AccessibleName) {
    return page.getByRole(role, { name, exact: true }).first();
  }

  return {
    openApp: (query = 'dataset=demo') =>
      page.goto(`/?${query}&content=${project.metadata.content}`),
    pressButton: (name: AccessibleName) => locateControl('button', name).click(),
    pressControl: (role: string, name: AccessibleName) => locateControl(role, name).click(),
    openTab: (name: string) => locateControl('tab', name).click(),
    fillField: (name: AccessibleName, value: string) => locateControl('textbox', name).fill(value),

    /** Changes a preview option without a reload. */
    setOption: (name: string, value: string) =>
      page.evaluate(
        (option) => {
          const url = new URL(location.href);
          url.searchParams.set(option.name, option.value);
          history.replaceState(null, '', url);
          dispatchEvent(new PopStateEvent('popstate'));
        },
        { name, value },
      ),

    /** Brings `expectedText` into view, saves a screenshot and checks accessibility. */
    async captureScreen(fileName: string, expectedText: string | RegExp) {
      await page
        .getByText(expectedText)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true })
        .first()
        .scrollIntoViewIfNeeded();
      expect.soft(await listSeriousViolations(page), `axe violations in ${fileName}`).toEqual([]);
      expect.soft(await listSmallControls(page), `small controls in ${fileName}`).toEqual([]);
      await page.screenshot({ path: `screenshots/${project.name}/${fileName}.png` });
    },
  };
}

export const screenTest = baseTest.extend<{ app: ReturnType<typeof createDriver> }>({
  app: ({ page }, runTest, testInfo) => runTest(createDriver(page, testInfo)),
});
