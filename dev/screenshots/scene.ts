import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Preview, ShopSetup } from './preview';

export interface SceneContext extends Preview {
  /** Records the screen as it is now, as `<area>-<name>.png`. */
  captureScreen(name: string): Promise<void>;
}

/** A walk through some screens and states, from a new browser context. */
export interface Scene {
  shop: ShopSetup;
  run(context: SceneContext): Promise<void>;
}

/** Long enough for a sheet or a screen to finish its animation. */
export const SETTLE_DURATION_MS = 350;

const SCENE_DIRECTORY = join(__dirname, 'scenes');

/** Each file in `scenes/` is an area and exports its `scenes`. */
export function listSceneAreas(): string[] {
  return readdirSync(SCENE_DIRECTORY).map((fileName) => basename(fileName, '.ts'));
}

export async function loadScenes(area: string): Promise<Scene[]> {
  const { scenes } = await import(join(SCENE_DIRECTORY, `${area}.ts`));
  return scenes;
}
