import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { LANGUAGES, type Language } from '../../src/domain/language';
import { findAccessibilityFaults } from './accessibility';
import { launchBrowser } from './browser';
import { openPreview } from './preview';
import { startPreviewServer } from './previewServer';
import { listSceneAreas, loadScenes, SETTLE_DURATION_MS, type Scene } from './scene';

const OUTPUT_DIRECTORY = 'screenshots';
/** The last size is the one that scenes run at. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Returns the page errors and accessibility faults that the scene met. */
async function captureScene(
  browser: Browser,
  url: string,
  area: string,
  scene: Scene,
  language: Language,
): Promise<string[]> {
  const preview = await openPreview(browser, url, { language, shop: scene.shop });
  const { page, errors } = preview;

  async function captureScreen(name: string): Promise<void> {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${language}-${viewport.width}`, `${area}-${name}.png`),
      });
    }
    errors.push(...(await findAccessibilityFaults(page)).map((fault) => `${name}: ${fault}`));
  }

  try {
    await scene.run({ ...preview, captureScreen });
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, 'failures', `${area}.png`) });
  }
  await page.context().close();
  return errors;
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string' } },
  });
  const areas = positionals.length > 0 ? positionals : listSceneAreas();
  const languages = LANGUAGES.filter((language) => (values.language ?? language) === language);

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const area of areas) {
      for (const scene of await loadScenes(area)) {
        const faults = await Promise.all(
          languages.map((language) => captureScene(browser, server.url, area, scene, language)),
        );
        for (const fault of new Set(faults.flat())) {
          console.error(`${area}: ${fault}`);
          process.exitCode = 1;
        }
      }
      console.log(`Wrote ${OUTPUT_DIRECTORY}/*/${area}-*.png`);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
