import { startPreviewServer } from '../../../dev/screenshots/previewServer';

export default async function setUpChromiumTests(): Promise<void> {
  const previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = previewServer.url;
  Object.assign(globalThis, { previewServer });
}
