import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { cutText } from './cutText.js';
import { DESK } from './settings.js';

const SMALL_PHONE = { width: 320, height: 640 };

export const DISPLAYS = {
  'at 320 pt': { viewport: SMALL_PHONE },
  'at 320 pt with text at 150 %': { viewport: SMALL_PHONE, textScale: 1.5 },
  'on a desk': { viewport: DESK },
};

async function seriousProblems(page, options) {
  // Legacy mode runs in the page itself, where the default opens another page for every check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...options })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Runs in the page: the text and controls that reach past a side, other than in a strip made to scroll. */
function stickingOut() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir], [role], button, input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isShown = element.checkVisibility({ visibilityProperty: true });
      return isShown && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

export async function settled(tab) {
  const { page } = tab;
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await tab.untilStill();
}

async function switchTheme(page, colorScheme) {
  const heading = page.getByRole('heading').first();
  const ink = await heading.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme });
  await expect(heading).not.toHaveCSS('color', ink);
}

/** Notes what overflows, what text is cut off and what axe-core finds in either theme, without ending the test. */
export async function inspect(tab, name) {
  const { page } = tab;
  await settled(tab);
  expect.soft(await page.evaluate(stickingOut), `Overflow on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(cutText), `Cut text on ${name}`).toEqual([]);
  // Larger text changes no role or colour, and axe-core takes most of the time.
  if (tab.device.textScale > 1) return;

  expect.soft(await seriousProblems(page), `Problems on ${name}`).toEqual([]);

  await switchTheme(page, 'dark');
  const colourRules = { runOnly: ['color-contrast', 'link-in-text-block'] };
  expect.soft(await seriousProblems(page, colourRules), `Problems on ${name}, dark`).toEqual([]);
  await switchTheme(page, 'light');
}
