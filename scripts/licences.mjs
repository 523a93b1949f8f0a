// Writes src/content/licences.json: the open-source work that ships on each platform, by licence.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { format } from 'prettier';

const BUILD_TOOLS = ['@bacons/apple-targets', 'expo-build-properties'];
const FONT_LICENCE = 'node_modules/@expo-google-fonts/mona-sans/LICENSE_FONT';

// For each licence, an installed copy whose terms name no holder, and where in it they stand.
const TERMS = {
  MIT: ['node_modules/react/LICENSE', /Permission is hereby.*/s],
  'Apache-2.0': ['node_modules/@playwright/test/LICENSE', /Apache License.*(?=END OF TERMS)/s],
  'BSD-2-Clause': ['node_modules/espree/LICENSE', /Redistribution and use.*/s],
  'BSD-3-Clause': ['node_modules/@sinonjs/fake-timers/LICENSE', /Redistribution and use.*/s],
  ISC: ['node_modules/semver/LICENSE', /Permission to use.*/s],
  '0BSD': ['node_modules/tslib/LICENSE.txt', /Permission to use.*/s],
  'OFL-1.1': [FONT_LICENCE, /SIL OPEN FONT LICENSE.*/s],
};

const readText = (...path) => readFileSync(join(...path), 'utf8');
const findCopyright = (file) =>
  (readText(file).match(/(?<=^[ *]*)Copyright (?!License|Holder).*/gm) ?? []).join(' ').trim();

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright The Android Open Source Project';
const SQUARE = 'Copyright Square, Inc.';

// Fonts, data, and what Gradle and CocoaPods fetch. Boost requires no notice in compiled code.
const NOTICES_OUTSIDE_NPM = {
  shared: {
    MIT: {
      fast_float: 'Copyright (c) 2021 The fast_float authors',
      fmt: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
      Hermes: META,
      Ionicons: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
      Yoga: META,
    },
    'Apache-2.0': { folly: META },
    'BSD-2-Clause': {
      // The source of the syllable table.
      'CMU Pronouncing Dictionary (CMUdict)':
        'Copyright (C) 1993-2015 Carnegie Mellon University. All rights reserved.',
    },
    'BSD-3-Clause': {
      'double-conversion': 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
      glog: 'Copyright (c) 2008, Google Inc. All rights reserved.',
    },
    'OFL-1.1': { 'Mona Sans': findCopyright(FONT_LICENCE) },
  },
  android: {
    MIT: {
      Brotli: 'Copyright (c) the Brotli Authors.',
      Fresco: META,
      'Infer annotations': META,
      Pika: '',
    },
    'Apache-2.0': {
      AndroidX: ANDROID,
      'Apache Commons Codec and IO': 'Copyright The Apache Software Foundation',
      BlurView: 'Copyright 2025 Dmytro Saviuk',
      fbjni: META,
      Gson: 'Copyright Google Inc.',
      Guava: 'Copyright The Guava Authors',
      'javax.inject': 'Copyright The JSR-330 Expert Group',
      'JSR 305 annotations': '',
      Kotlin: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.',
      'Material Components for Android': ANDROID,
      Oboe: ANDROID,
      OkHttp: SQUARE,
      Okio: SQUARE,
      SoLoader: META,
      'zstd-kmp': SQUARE,
    },
    'BSD-3-Clause': { Zstandard: META },
  },
  ios: {
    'BSD-3-Clause': {
      SocketRocket: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    },
  },
};

const runNode = (...args) =>
  execFileSync(process.execPath, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function listBundledFiles(platform) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'andante-licences-'));
  const flags = ['--platform', platform, '--source-maps', '--no-bytecode'];
  try {
    runNode('scripts/expo.js', 'export', ...flags, '--output-dir', outputDirectory);
    return readdirSync(outputDirectory, { recursive: true })
      .filter((file) => file.endsWith('.map'))
      .sort()
      .flatMap((file) => JSON.parse(readText(outputDirectory, file)).sources)
      .map((source) => source.replace(/^\//, ''));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

// A native module is linked into the app even when no JavaScript imports it.
function listLinkedDirectories(platform) {
  const modules = runNode('node_modules/expo/bin/autolinking', 'search', '--json', '-p', platform);
  return Object.values(JSON.parse(modules))
    .map(({ path }) => path)
    .filter((path) => path.includes('node_modules'));
}

function describePackage(directory, bundledFiles) {
  const { name, license } = JSON.parse(readText(directory, 'package.json'));
  const licences = String(license).split(' AND ');
  if (!licences.every((licence) => licence in TERMS)) {
    throw new Error(`${name} is under ${license}. Check that it may ship, then add it to TERMS.`);
  }
  const findFiles = (pattern) =>
    readdirSync(directory).flatMap((file) => (pattern.test(file) ? join(directory, file) : []));
  // A package with no licence file has its notice in the README or at the head of its code.
  const code = bundledFiles.filter((file) => file.startsWith(`${directory}/`));
  const notice = [...findFiles(/^licen[cs]e(\.|$)/i), ...findFiles(/^readme/i), ...code].find(
    findCopyright,
  );
  return { name, licence: licences[0], copyright: notice ? findCopyright(notice) : '' };
}

function extractTerms(file, extent) {
  const [terms] = readText(file).match(extent);
  return terms
    .replace(/^-+$/gm, '')
    .replace(/(?<=\n\n)[A-Z &]{1,30}\n/g, '$&\n') // A heading is a paragraph of its own.
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function listNpmNotices(platform) {
  const bundledFiles = listBundledFiles(platform);
  const { dependencies } = JSON.parse(readText('package.json'));
  const directories = new Set([
    ...bundledFiles.flatMap((file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...listLinkedDirectories(platform),
  ]);
  return [...directories]
    .map((directory) => describePackage(directory, bundledFiles))
    .filter(({ name }) => !BUILD_TOOLS.includes(name));
}

const flattenNotices = (noticesByLicence) =>
  Object.entries(noticesByLicence).flatMap(([licence, copyrightsByName]) =>
    Object.entries(copyrightsByName).map(([name, copyright]) => ({ name, licence, copyright })),
  );

const noticesByName = new Map();
for (const platform of ['android', 'ios']) {
  console.log(`Bundling the app for ${platform} to list its packages.`);
  const platformNotices = [
    ...listNpmNotices(platform),
    ...flattenNotices(NOTICES_OUTSIDE_NPM.shared),
    ...flattenNotices(NOTICES_OUTSIDE_NPM[platform]),
  ];
  for (const notice of platformNotices) {
    const merged = noticesByName.get(notice.name) ?? { ...notice, platforms: new Set() };
    merged.platforms.add(platform);
    noticesByName.set(notice.name, merged);
  }
}

const notices = [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const entries = Object.keys(TERMS)
  .map((licence) => ({
    licence,
    text: extractTerms(...TERMS[licence]),
    packages: notices
      .filter((notice) => notice.licence === licence)
      .map(({ name, copyright, platforms }) => ({ name, copyright, platforms: [...platforms] })),
  }))
  .filter(({ packages }) => packages.length > 0);

writeFileSync(
  'src/content/licences.json',
  await format(JSON.stringify(entries, null, 2), { parser: 'json' }),
);
for (const { licence, packages } of entries) console.log(`${licence}: ${packages.length}`);
