export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

/** Opens the app alone on the simulated phone, unless the path's own query says otherwise. */
export async function visit(page, path) {
  const [pathname, own] = path.split('?');
  const query = new URLSearchParams({
    audio: 'simulated',
    route: 'wired',
    panel: '0',
    ...Object.fromEntries(new URLSearchParams(own)),
  });
  await page.goto(`${pathname}?${query}`);
  await page.getByRole('heading').first().waitFor();
}

const shown = (page, text) => page.getByText(text).first().waitFor();

async function say(page, voice) {
  await shown(page, /00:(?!00)/);
  await page.evaluate((name) => window.standIns.say(name), voice);
  await page.getByTestId('onset-verdict').waitFor();
}

/** Every screen and its main states: where to go, what to press, and what to wait for. */
export const SCENES = {
  home: { path: '/?log=week', until: 'days' },
  'daf-blocked': { path: '/daf?route=bluetooth' },
  'daf-running': { path: '/daf', presses: ['Start'], until: /00:(?!0[01])/ },
  'daf-denied': { path: '/daf?mic=denied' },
  'daf-floor': {
    path: '/daf?latency=90',
    presses: ['Calibrate for accuracy', 'Measure', 'Continue', 'Save'],
  },
  'daf-help': { path: '/daf', presses: ['About DAF'] },
  calibration: { path: '/calibration' },
  'calibration-failed': {
    path: '/calibration?latency=900',
    presses: ['Measure'],
    until: 'not heard',
  },
  'calibration-measured': { path: '/calibration', presses: ['Measure'], until: 'volume down' },
  'calibration-tuning': { path: '/calibration', presses: ['Measure', 'Continue'], until: 'by ear' },
  paced: {
    path: '/paced',
    presses: [/^Exercise:/, /^On the phone/, 'Next sentence', 'Start'],
    until: /00:(?!0[0-2])/,
  },
  'paced-sets': { path: '/paced', presses: [/^Exercise:/] },
  'onset-list': { path: '/onset' },
  'onset-gentle': { path: '/onset/quiet-sigh', act: (page) => say(page, 'sigh') },
  'onset-sudden': {
    path: '/onset?unlocked=1',
    act: (page) =>
      page
        .getByTestId('exercise-12')
        .click()
        .then(() => say(page, 'ba')),
  },
  'read-list': { path: '/read' },
  reader: { path: '/read/left-on-the-train', presses: ['Start'], until: /00:(?!0[0-2])/ },
  'reader-daf': {
    path: '/read/ferry-in-the-fog?unlocked=1',
    act: (page) => page.getByRole('switch').click(),
  },
  log: { path: '/log?log=week', until: 'Clear all' },
  'log-empty': { path: '/log', until: 'No sessions yet' },
  'log-entry': {
    path: '/log?log=week',
    act: (page) => page.getByTestId('log-entry').first().click(),
  },
  'log-clear': { path: '/log?log=week', presses: ['Clear all'] },
  settings: {
    path: '/',
    act: (page) => page.getByRole('tab', { name: 'Settings' }).click(),
  },
  about: { path: '/about' },
  unlock: { path: '/unlock', until: 'Buy for' },
  'unlock-unreachable': { path: '/unlock?store=unavailable', until: 'Store not reachable' },
  missing: { path: '/read/no-such-text' },
};

export async function stage(page, { path, presses = [], act, until }) {
  await visit(page, path);
  await press(page, ...presses);
  await act?.(page);
  if (until) await shown(page, until);
}
