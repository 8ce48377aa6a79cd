import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const BYTES_PER_MB = 1_000_000;
const MAX_ANDROID_SIZE_MB = 8;

/** A source that is neither a dependency, nor one of Metro's virtual modules, nor the app. */
const FOREIGN_SOURCE = /^(?!\0|\/(node_modules|app|src)[/?]|\/index\.ts$)|^\/(app|src)\/.*\.test\./;

/** React Native ships the Hermes compiler for Linux on x86-64 only. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

describe('release bundles', () => {
  const outputDirectory = createTemporaryDirectory();
  let fileMetadata;

  function readJson(relativePath) {
    return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  }

  function getSizeMb(relativePaths) {
    const sizes = relativePaths.map((file) => statSync(path.join(outputDirectory, file)).size);
    return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
  }

  before(async () => {
    const args = ['export', '-p', 'android', '-p', 'ios', '--source-maps'];
    if (!hasHermesCompiler) args.push('--no-bytecode');
    await runExpo([...args, '--output-dir', outputDirectory], PROJECT_DIRECTORY);
    ({ fileMetadata } = readJson('metadata.json'));
  });

  for (const platform of ['android', 'ios']) {
    const readSources = () => readJson(`${fileMetadata[platform].bundle}.map`).sources;

    it(`${platform} contains the production entry, the routes and the Expo adapters`, () => {
      const sources = readSources();
      for (const source of [
        '/index.ts',
        '/app/+native-intent.ts',
        '/src/adapters/expoLocation.ts',
      ]) {
        assert.ok(sources.includes(source), `${source} is missing from the source map`);
      }
    });

    it(`${platform} contains nothing from dev/, test/ or any other tooling`, () => {
      assert.deepEqual(
        readSources().filter((source) => FOREIGN_SOURCE.test(source)),
        [],
      );
    });
  }

  it(
    `android bytecode and assets take at most ${MAX_ANDROID_SIZE_MB} MB`,
    { skip: !hasHermesCompiler && `no Hermes compiler for Linux on ${process.arch}` },
    (context) => {
      const { bundle, assets } = fileMetadata.android;
      const bytecodeMb = getSizeMb([bundle]);
      const assetsMb = getSizeMb([...new Set(assets.map((asset) => asset.path))]);
      const summary = `bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`;
      context.diagnostic(summary);
      assert.ok(bytecodeMb + assetsMb <= MAX_ANDROID_SIZE_MB, summary);
    },
  );
});
