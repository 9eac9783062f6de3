import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const axe = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds wrong with the page as it stands, by all of its rules or by the given ones. */
export async function violations(page: Page, ...rules: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe);
  const options = JSON.stringify({ resultTypes: ['violations'], runOnly: rules.length > 0 ? rules : undefined });
  return page.evaluate(
    `axe.run(${options}).then(({ violations }) => violations.flatMap(({ nodes }) => nodes.map((node) => node.html + node.failureSummary)))`,
  );
}
