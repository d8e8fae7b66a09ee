import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe-core finds a serious or critical violation within `selector`, as `page` shows it now. */
export async function expectAccessible(page: Page, selector = 'html') {
  // Unlike a script tag, `evaluate` is not subject to the page's Content-Security-Policy.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(async (scope) => {
    const results = await window.axe.run(scope, { resultTypes: ['violations'], preload: false });
    return results.violations;
  }, selector);
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, 'accessibility violations').toEqual([]);
}
