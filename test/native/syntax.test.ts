import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { listSourceFiles } from './localModules';

function findErrorLines(language, sources) {
  // Node 24 runs out of memory when it optimises the Swift grammar.
  const args = ['--liftoff-only', require.resolve('./findSyntaxErrors.js')];
  return JSON.parse(execFileSync(process.execPath, args, { input: JSON.stringify({ language, sources }) }));
}

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('%s', (language, extension) => {
  test('the parser rejects an unclosed class and accepts every source under modules/', () => {
    const files = listSourceFiles(extension);
    const sources = files.map((file) => readFileSync(file, 'utf8'));

    const [controlLines, ...errorLines] = findErrorLines(language, ['class Broken { (', ...sources]);

    expect(controlLines).not.toEqual([]);
    expect(files.flatMap((file, index) => errorLines[index].map((line) => `${file}:${line}`))).toEqual([]);
  });
});
