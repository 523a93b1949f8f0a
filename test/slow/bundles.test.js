import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NATIVE_MODULES } from '../native/sources';
import { runExpo } from './expoCli';

const BYTECODE_BUDGET = 5_000_000;
// Hermes has no compiler for Arm Linux.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const testBytecode = hasHermesCompiler ? test : test.skip;

let output;

const readJson = (file) => JSON.parse(readFileSync(join(output, file), 'utf8'));

beforeAll(() => {
  output = mkdtempSync(join(tmpdir(), 'andante-bundles-'));
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const format = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(['export', ...platforms, ...format, '--source-maps', '--output-dir', output]);
});

afterAll(() => rmSync(output, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const bundle = () => readJson('metadata.json').fileMetadata[platform].bundle;
  const sources = () => readJson(`${bundle()}.map`).sources;

  test('holds the app and its real services', () => {
    const adapters = NATIVE_MODULES.map((name) => `/modules/${name}/index.ts`);

    expect(sources()).toEqual(expect.arrayContaining(['/src/App.tsx', ...adapters]));
  });

  test('holds no stand-in, test or benchmark', () => {
    expect(sources().filter((file) => /^\/(dev|test|bench)\//.test(file))).toEqual([]);
  });

  testBytecode('is under 5 MB of bytecode', () => {
    expect(bundle()).toMatch(/\.hbc$/);
    expect(statSync(join(output, bundle())).size).toBeLessThan(BYTECODE_BUDGET);
  });
});
