import type { PreviewServer } from '../../../dev/screenshots/previewServer';

export default async function tearDownChromiumTests(): Promise<void> {
  await (globalThis as { previewServer?: PreviewServer }).previewServer?.stop();
}
