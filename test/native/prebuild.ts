import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

/** Generates the native project of `platform` in a temporary copy, and returns a file reader. */
export async function runPrebuild(platform, mapsKey = '') {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(directory, 'node_modules'), 'junction');

  await runExpo(['prebuild', '--no-install', '--platform', platform], directory, {
    GOOGLE_MAPS_ANDROID_API_KEY: mapsKey,
  });
  return (relativePath) => readFileSync(path.join(directory, platform, relativePath));
}
