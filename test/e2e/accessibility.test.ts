import { findAccessibilityFaults } from '../../dev/screenshots/accessibility';
import { listSceneAreas, loadScenes, SETTLE_DURATION_MS } from '../../dev/screenshots/scene';
import { openTestPreview } from './helpers/openTestPreview';

const AREA_TIMEOUT_MS = 600_000;

test.each(listSceneAreas())(
  'the %s screens have no serious accessibility finding and no page error',
  async (area) => {
    const faults = [];
    for (const scene of await loadScenes(area)) {
      const preview = await openTestPreview({ shop: scene.shop, language: 'vi' });
      await scene.run({
        ...preview,
        async captureScreen(name) {
          await preview.page.waitForTimeout(SETTLE_DURATION_MS);
          const findings = await findAccessibilityFaults(preview.page);
          faults.push(...findings.map((finding) => `${name}: ${finding}`));
        },
      });
      faults.push(...preview.errors);
      await preview.page.context().close();
    }
    expect(faults).toEqual([]);
  },
  AREA_TIMEOUT_MS,
);
