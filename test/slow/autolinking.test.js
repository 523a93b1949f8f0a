import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo as app } from '../../app.json';
import { captures, NATIVE_MODULES, ROOT } from '../native/sources';

function autolink(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

test.each(['android', 'apple'])('each of our modules is linked for %s', (platform) => {
  const linked = autolink('resolve', platform).modules.map(({ packageName }) => packageName);

  expect(NATIVE_MODULES).toContain('delay-engine');
  expect(linked).toEqual(expect.arrayContaining(NATIVE_MODULES));
});

// What Gradle fetches from Maven is beyond this check: docs/phones.md has the one for a real build.
test('no linked package brings an Android permission that is not accounted for', () => {
  const expoModules = autolink('resolve', 'android').modules.flatMap(({ projects }) => projects);
  const libraries = Object.values(autolink('react-native-config', 'android').dependencies);
  const manifests = [...expoModules, ...libraries.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
  const asked = captures(manifests.join(), /<uses-permission[^>]*android:name="([^"]+)"/g);
  const unblocked = asked.filter((name) => !app.android.blockedPermissions.includes(name));
  const wanted = /\.(MODIFY_AUDIO_SETTINGS|RECORD_AUDIO|VIBRATE)$/;

  // The release manifest removes the one that is left.
  expect(unblocked.filter((name) => !wanted.test(name))).toEqual(['android.permission.INTERNET']);
});
