import type { Preview } from './preview';

/** A toast that is fading out fails the contrast check, so a scene waits for it before a capture. */
export async function waitUntilToastIsGone(
  { page }: Pick<Preview, 'page'>,
  text: string | RegExp,
): Promise<void> {
  const toast = page.getByText(text);
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}
