import { createFakeFileSharer, type FakeFileSharer } from '../../test/fakes/device';

/** Records what is shared. A file also downloads, and a text goes to the console. */
export function createBrowserFileSharer(): FakeFileSharer {
  const recorder = createFakeFileSharer();
  return {
    ...recorder,
    async shareText(text) {
      await recorder.shareText(text);
      console.info(text);
    },
    async shareFile(file) {
      await recorder.shareFile(file);
      Object.assign(document.createElement('a'), { href: file.uri, download: file.title }).click();
    },
  };
}
