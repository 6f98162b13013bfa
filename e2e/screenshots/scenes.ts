import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { anonymousApi, signInToDemoCollege } from '../support/members';
import type { Scene } from '../support/scene';

const SCENES_DIRECTORY = path.join(__dirname, '../screens');

const loadModule = createRequire(__filename);

export function loadScenes(): { moduleName: string; scene: Scene }[] {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const scenes: Scene[] = loadModule(path.join(SCENES_DIRECTORY, fileName)).scenes;
    return scenes.map((scene) => ({ moduleName: path.parse(fileName).name, scene }));
  });
}

/** Returns the scene's path, with its record looked up in the demo college. */
export async function resolvePath(scene: Scene): Promise<string> {
  if (typeof scene.path === 'string') return scene.path;
  if (scene.role === 'signedOut' || scene.role === 'newAccount') return scene.path(anonymousApi);
  return scene.path((await signInToDemoCollege(scene.role)).api);
}
