import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const STAY_OFFLINE = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** Playwright launch options for the system's Chromium. */
export function systemChromium({ args = [], ...options } = {}) {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) =>
    NAMES.map((name) => join(dir, name)),
  );
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  }
  return { ...options, executablePath, args: [...STAY_OFFLINE, ...args] };
}
