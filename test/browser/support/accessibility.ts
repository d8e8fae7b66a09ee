import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe-core finds a serious or critical violation in what `page` shows now. */
export async function expectAccessible(page: Page) {
  // Unlike a script tag, `evaluate` is not subject to the page's Content-Security-Policy.
  await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'], preload: false });
    return results.violations;
  });
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, 'accessibility violations').toEqual([]);
}
