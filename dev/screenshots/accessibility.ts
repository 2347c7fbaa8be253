import type axe from 'axe-core';
import type { Page } from 'playwright-core';

import { SETTLE_DURATION_MS } from './scene';

type AxeWindow = Window & { axe?: typeof axe };

// These rules are about a browser's keyboard focus, which a phone's screen reader does not use.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Describes the serious and critical findings of axe-core that outlast any running animation. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  if ((await runAxe(page)).length === 0) return [];
  // A toast has too little contrast while it fades.
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return runAxe(page);
}

async function runAxe(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const rules = Object.fromEntries(BROWSER_ONLY_RULES.map((id) => [id, { enabled: false }]));
  const results = await page.evaluate(
    (options) => (window as AxeWindow).axe?.run(document.body, options),
    {
      rules,
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'],
      resultTypes: ['violations'],
    } satisfies axe.RunOptions,
  );
  return (results?.violations ?? [])
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}
