import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NATIVE_MODULES } from '../native/sources';
import { runExpo } from './expoCli';

const BYTECODE_BUDGET = 5_500_000;
// Hermes has no compiler for Arm Linux.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const testBytecode = hasHermesCompiler ? test : test.skip;

let output;

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

function exportBundle(platform, flags = []) {
  runExpo(['export', '--platform', platform, '--output-dir', output, ...flags]);
  return join(output, readJson(join(output, 'metadata.json')).fileMetadata[platform].bundle);
}

beforeEach(() => {
  output = mkdtempSync(join(tmpdir(), 'andante-bundle-'));
});

afterEach(() => rmSync(output, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the app and its real services, and no stand-in, test or benchmark', () => {
    const format = hasHermesCompiler ? [] : ['--no-bytecode'];
    const { sources } = readJson(`${exportBundle(platform, ['--source-maps', ...format])}.map`);
    const adapters = NATIVE_MODULES.map((name) => `/modules/${name}/index.ts`);

    expect(sources).toEqual(expect.arrayContaining(['/src/App.tsx', ...adapters]));
    expect(sources.filter((file) => /^\/(dev|test|bench)\//.test(file))).toEqual([]);
  });

  // Exported again, since a source map moves the debug tables out and flatters the size.
  testBytecode('is under 5.5 MB of bytecode', () => {
    const bundle = exportBundle(platform);

    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(bundle).size).toBeLessThan(BYTECODE_BUDGET);
  });
});
