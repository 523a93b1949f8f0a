import { requireNativeModule } from 'expo';

import { expo as app } from '../../app.json';
import { streakWidget } from '../../modules/streak-widget';
import { captures, filesIn, readSources } from './sources';

jest.mock('expo', () => {
  const native = { publish: jest.fn() };
  return { requireNativeModule: () => native };
});

const { publish } = requireNativeModule('StreakWidget');
const ANDROID = 'modules/streak-widget/android';
const kotlin = readSources(ANDROID, '.kt');
const xml = readSources(ANDROID, '.xml');
const swift = readSources('targets/widget', '.swift');

const SNAPSHOT = {
  streakDays: 3,
  todayMinutes: 12,
  updatedAt: '2027-01-07T09:30:00.000Z',
  lastPracticeDate: '2027-01-07',
};

test('the snapshot reaches the native side whole', async () => {
  await streakWidget.update(SNAPSHOT);

  expect(JSON.parse(publish.mock.lastCall[0])).toEqual(SNAPSHOT);
});

test('a failed write rejects', async () => {
  publish.mockRejectedValueOnce(new Error('disk full'));

  await expect(streakWidget.update(SNAPSHOT)).rejects.toThrow('disk full');
});

test('both widgets read the fields that the app writes', () => {
  const written = captures(readSources('src/types', 'widget.ts'), /^ {2}(\w+):/gm);
  const shown = written.filter((field) => field !== 'updatedAt');
  const [decoded] = captures(swift, /struct Snapshot: Decodable \{(.*?)\n\n/gs);

  expect(captures(kotlin, /fields\.\w+\("(\w+)"\)/g)).toEqual(shown);
  expect(captures(decoded, /let (\w+):/g)).toEqual(shown);
});

test("the iOS widget reads the file that the app writes, in the app's group", () => {
  const both = swift + readSources('modules/streak-widget/ios', '.swift');

  expect(captures(both, /let snapshotPath = "(.+)"/g)).toHaveLength(1);
  expect(captures(both, /let appGroup = "(.+)"/g)).toEqual(
    app.ios.entitlements['com.apple.security.application-groups'],
  );
});

test('the Android widget has each resource that it names, and no spare one', () => {
  const asFiles = filesIn(`${ANDROID}/src/main/res`, '')
    .join('\n')
    .matchAll(/res\/(drawable|layout|xml)[\w-]*\/(\w+)/g);
  const inFiles = [...xml.matchAll(/<(\w+) name="(\w+)"/g), ...xml.matchAll(/@\+(id)\/(\w+)/g)];
  const named = [...xml.matchAll(/@(\w+)\/(\w+)/g), ...kotlin.matchAll(/[ (]R\.(\w+)\.(\w+)/g)];
  const resources = (matches) => new Set(matches.map(([, kind, name]) => `${kind}/${name}`));

  expect(resources(named)).toEqual(resources([...asFiles, ...inFiles]));
});

describe.each([
  ['Android', kotlin + xml],
  ['iOS', swift],
])('the %s widget', (_, source) => {
  test('opens Home', () => {
    expect(captures(source, /"(\w+:\/\/\w+)"/g)).toEqual([`${app.scheme}://home`]);
  });

  test('tells an onlooker nothing of what is practised', () => {
    expect(source).not.toMatch(/stutter|stammer|speech|fluen|therap/i);
  });
});
