import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const BYTES_PER_MB = 1_000_000;
const MAX_ANDROID_SIZE_MB = 8;

/** Dependencies, the app, and Metro's virtual modules. */
const RELEASE_SOURCE_PREFIXES = [
  '/node_modules/',
  '/index.ts',
  '/app/',
  '/app?',
  '/src/',
  '\0',
  '__prelude__',
];

/** React Native ships the Hermes compiler for Linux on x86-64 only. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function isReleaseSource(source) {
  const isTest = /\.test\.tsx?$/.test(source);
  return !isTest && RELEASE_SOURCE_PREFIXES.some((prefix) => source.startsWith(prefix));
}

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
        readSources().filter((source) => !isReleaseSource(source)),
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
