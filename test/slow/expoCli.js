import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT } from '../native/sources';

/** Jest's own variables would make Babel and Metro build for a test. */
export function runExpo(args, cwd = ROOT) {
  const env = { ...process.env, CI: '1', NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  execFileSync(process.execPath, [join(ROOT, 'scripts/expo.js'), ...args], {
    cwd,
    env,
    stdio: 'pipe',
  });
}
