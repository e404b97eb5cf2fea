// Checks the output of `npm run export:native`: no development code, and bytecode within budget.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BYTECODE_BYTES = 6_000_000;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

  assert.ok(sources.includes('/App.tsx'), 'Source map paths must be relative to the repository root');
  assert.deepStrictEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  );
  assert.ok(bundle.endsWith('.hbc'), `${bundle} is not Hermes bytecode`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `${bundle} has ${size} bytes, over ${MAX_BYTECODE_BYTES}`);
}
