import licences from '@/content/licences.json';
import { dependencies } from '../../package.json';

const BUILD_TOOLS = ['@bacons/apple-targets', 'expo-build-properties'];

const entryOf = (name) =>
  licences.find(({ packages }) => packages.some((listed) => listed.name === name));

describe('the licence list that `npm run licences` writes', () => {
  test('lists every direct dependency that ships, with terms', () => {
    const shipping = Object.keys(dependencies).filter((name) => !BUILD_TOOLS.includes(name));
    expect(shipping.filter((name) => !entryOf(name)?.text)).toEqual([]);
  });

  test.each([
    ['Mona Sans', 'OFL-1.1'],
    ['Ionicons', 'MIT'],
    ['Hermes', 'MIT'],
    ['Oboe', 'Apache-2.0'],
    ['CMU Pronouncing Dictionary (CMUdict)', 'BSD-2-Clause'],
    ['scheduler', 'MIT'],
    ['expo-file-system', 'MIT'],
  ])('lists %s, which package.json does not name, under %s', (name, licence) => {
    expect(entryOf(name)?.licence).toBe(licence);
  });

  test.each([
    ['react', /^Copyright \(c\) Meta Platforms, Inc\. and affiliates\.$/],
    ['fft.js', /^Copyright Fedor Indutny/],
    ['Mona Sans', /^Copyright .* Reserved Font Name "Mona"$/],
  ])('gives the copyright line of %s', (name, line) => {
    expect(entryOf(name).packages).toContainEqual(
      expect.objectContaining({ name, copyright: expect.stringMatching(line) }),
    );
  });

  test.each([
    ['react', ['android', 'ios']],
    ['Oboe', ['android']],
    ['SocketRocket', ['ios']],
  ])('lists %s for %j', (name, platforms) => {
    expect(entryOf(name).packages).toContainEqual(expect.objectContaining({ name, platforms }));
  });

  test('leaves out what never reaches a phone', () => {
    expect(['expo-build-properties', 'jest', 'metro', 'react-native-web'].filter(entryOf)).toEqual(
      [],
    );
  });

  test.each(licences)('gives the terms of $licence as plain paragraphs', ({ text }) => {
    expect(text).toContain('"AS IS"');
    for (const paragraph of text.split('\n\n')) expect(paragraph).toMatch(/^\S+( \S+)*$/);
  });
});
