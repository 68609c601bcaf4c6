// Checks the production export in dist/bundles: no module from dev/ or test/, and the size budgets.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist/bundles';
const MAX_BUNDLE_BYTES = 4_500_000;
const MAX_ASSET_BYTES = 2_000_000;

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function getFileSize(fileName) {
  return fs.statSync(path.join(EXPORT_DIRECTORY, fileName)).size;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    projectSources.includes('/src/App.tsx'),
    `The ${platform} source map lacks /src/App.tsx`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );

  const bundleBytes = getFileSize(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getFileSize(asset.path), 0);
  console.log(`${platform}: bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);
  assert.ok(
    bundleBytes < MAX_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
  assert.ok(assetBytes < MAX_ASSET_BYTES, `The ${platform} assets exceed ${MAX_ASSET_BYTES} bytes`);
}
