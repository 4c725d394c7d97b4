import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { test as base, expect } from '../support/fixtures';
import { measureLayout, waitForStableLayout } from './page-scripts';

// The defaults come last in both lists, so each test continues with them after an audit.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const AUDIT_TIMEOUT_MS = 60_000;

/** Words from library defaults, browser messages and failed lookups that do not exist in German. */
const ENGLISH_WORDS =
  /(?<![\p{L}-])(the|and|of|to|you|your|is|not|back|close|cancel|loading|error|failed|invalid|required|expected|search|next|done|submit|retry|bottom|sheet|undefined|NaN|object)(?![\p{L}-])/giu;

async function findDefects(page: Page) {
  const { text, overflowingElements, undersizedControls } = await page.evaluate(measureLayout);
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return [
    ...overflowingElements.map((label) => `horizontal overflow: ${label}`),
    ...undersizedControls.map((label) => `touch target under 44 points: ${label}`),
    ...(text.match(ENGLISH_WORDS) ?? []).map((word) => `English word: ${word}`),
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 200)}`)),
  ];
}

type AuditScreen = (stateName: string, expectedElement: Locator) => Promise<void>;

/**
 * `auditScreen` waits for `expectedElement`, then checks the screen in each viewport and color scheme.
 * It also saves screenshots when SCREENSHOT_DIR is set.
 */
export const test = base.extend<{ auditScreen: AuditScreen }>({
  auditScreen: ({ page }, provide, testInfo) =>
    provide(async (stateName, expectedElement) => {
      testInfo.setTimeout(testInfo.timeout + AUDIT_TIMEOUT_MS);
      await expect(expectedElement.first()).toBeVisible();
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(waitForStableLayout);
          const variantName = `${stateName}.${viewport.width}.${colorScheme}`;
          if (process.env.SCREENSHOT_DIR)
            await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${variantName}.png`) });
          expect.soft(await findDefects(page), variantName).toEqual([]);
        }
      }
    }),
});
