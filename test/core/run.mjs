import { spawnSync } from 'node:child_process';

import { compile, sourcesIn } from './compile.js';

const MEMORY_CHECKS = ['-fsanitize=address,undefined', '-fno-sanitize-recover=all'];

const QUICK = [{ name: 'quick', sources: sourcesIn('test/core'), flags: MEMORY_CHECKS }];
const SLOW = [
  { name: 'threads', sources: ['test/core/slow/threads.cpp'], flags: ['-fsanitize=thread'] },
  { name: 'long', sources: ['test/core/slow/longTrials.cpp'], flags: MEMORY_CHECKS },
];

async function runSuite({ name, sources, flags }) {
  const withMain = [...sources, 'test/core/support/main.cpp'];
  const program = await compile(name, withMain, ['-O1', '-g1', ...flags]);
  const { stdout, status, error } = spawnSync(program, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (error) throw error;
  process.stdout.write(stdout);
  const count = (pattern) => stdout.match(pattern)?.length ?? 0;
  // A sanitizer reports through the exit status alone.
  return { passed: count(/^ok /gm), failed: count(/^FAILED /gm) || Number(status !== 0) };
}

try {
  let passed = 0;
  let failed = 0;
  for (const suite of process.argv.includes('--slow') ? SLOW : QUICK) {
    const result = await runSuite(suite);
    passed += result.passed;
    failed += result.failed;
  }
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
