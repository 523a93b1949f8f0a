import { spawnSync } from 'node:child_process';

import { compile, sourcesIn } from './compile.js';

const MEMORY_CHECKS = ['-fsanitize=address,undefined', '-fno-sanitize-recover=all'];

const QUICK = [{ name: 'quick', sources: sourcesIn('test/core'), flags: MEMORY_CHECKS }];
const SLOW = [
  { name: 'threads', sources: ['test/core/slow/threads.cpp'], flags: ['-fsanitize=thread'] },
  { name: 'long', sources: ['test/core/slow/longTrials.cpp'], flags: MEMORY_CHECKS },
];
const WASM_TEST_ARGUMENTS = ['--test-reporter=tap', 'test/core/wasm.spec.mjs'];

/** Runs a program that prints one line a test, beginning "ok" or "not ok". */
function runTestProgram(program, args = []) {
  const { stdout, status, error } = spawnSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (error) throw error;
  process.stdout.write(stdout);
  const countMatches = (pattern) => stdout.match(pattern)?.length ?? 0;
  return {
    passed: countMatches(/^ok /gm),
    // A sanitizer reports through the exit status alone.
    failed: countMatches(/^not ok /gm) || Number(status !== 0),
  };
}

try {
  const isSlow = process.argv.includes('--slow');
  const results = isSlow ? [] : [runTestProgram(process.execPath, WASM_TEST_ARGUMENTS)];
  for (const { name, sources, flags } of isSlow ? SLOW : QUICK) {
    const allSources = [...sources, 'test/core/support/main.cpp'];
    results.push(runTestProgram(await compile(name, allSources, ['-O2', '-g1', ...flags])));
  }
  const passed = results.reduce((sum, result) => sum + result.passed, 0);
  const failed = results.reduce((sum, result) => sum + result.failed, 0);
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
