// Writes src/content/licences.json: the open-source work that ships on a phone, by licence.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BUILD_TOOLS = ['@bacons/apple-targets', 'expo-build-properties'];
const FONT_LICENCE = 'node_modules/@expo-google-fonts/mona-sans/LICENSE_FONT';

// For each licence, an installed copy whose terms name no holder, and where in it they stand.
const TERMS = {
  MIT: ['node_modules/react/LICENSE', /Permission is hereby.*/s],
  'Apache-2.0': ['node_modules/@playwright/test/LICENSE', /Apache License.*(?=END OF TERMS)/s],
  'BSD-3-Clause': ['node_modules/@sinonjs/fake-timers/LICENSE', /Redistribution and use.*/s],
  ISC: ['node_modules/semver/LICENSE', /Permission to use.*/s],
  '0BSD': ['node_modules/tslib/LICENSE.txt', /Permission to use.*/s],
  'OFL-1.1': [FONT_LICENCE, /SIL OPEN FONT LICENSE.*/s],
};

const read = (...path) => readFileSync(join(...path), 'utf8');
const copyrightIn = (file) =>
  (read(file).match(/(?<=^[ *]*)Copyright (?!License|Holder).*/gm) ?? []).join(' ').trim();

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright The Android Open Source Project';
const SQUARE = 'Copyright Square, Inc.';

// Fonts, and what Gradle and CocoaPods fetch. Boost asks for no notice in compiled code.
const OUTSIDE_NPM = {
  MIT: {
    Brotli: 'Copyright (c) the Brotli Authors.',
    fast_float: 'Copyright (c) 2021 The fast_float authors',
    fmt: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    Fresco: META,
    Hermes: META,
    'Infer annotations': META,
    Ionicons: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    Pika: '',
    Yoga: META,
  },
  'Apache-2.0': {
    AndroidX: ANDROID,
    'Apache Commons Codec and IO': 'Copyright The Apache Software Foundation',
    BlurView: 'Copyright 2025 Dmytro Saviuk',
    fbjni: META,
    folly: META,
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
  'BSD-3-Clause': {
    'double-conversion': 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    glog: 'Copyright (c) 2008, Google Inc. All rights reserved.',
    SocketRocket: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    Zstandard: META,
  },
  'OFL-1.1': { 'Mona Sans': copyrightIn(FONT_LICENCE) },
};

const run = (...args) =>
  execFileSync(process.execPath, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function bundledFiles() {
  const output = mkdtempSync(join(tmpdir(), 'andante-licences-'));
  const flags = '--platform android --platform ios --source-maps'.split(' ');
  try {
    run('scripts/expo.js', 'export', ...flags, '--output-dir', output);
    return readdirSync(output, { recursive: true })
      .filter((file) => file.endsWith('.map'))
      .sort()
      .flatMap((file) => JSON.parse(read(output, file)).sources)
      .map((source) => source.replace(/^\//, ''));
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

// A native module is linked into the app even when no JavaScript imports it.
function linkedFolders(platform) {
  const modules = run('node_modules/expo/bin/autolinking', 'search', '--json', '-p', platform);
  return Object.values(JSON.parse(modules))
    .map(({ path }) => path)
    .filter((path) => path.includes('node_modules'));
}

function describePackage(folder, bundled) {
  const { name, license } = JSON.parse(read(folder, 'package.json'));
  const licences = String(license).split(' AND ');
  if (!licences.every((licence) => licence in TERMS)) {
    throw new Error(`${name} is under ${license}. Check that it may ship, then add it to TERMS.`);
  }
  const named = (pattern) =>
    readdirSync(folder).flatMap((file) => (pattern.test(file) ? join(folder, file) : []));
  // A package with no licence file has its notice in the README or at the head of its code.
  const code = bundled.filter((file) => file.startsWith(`${folder}/`));
  const notice = [...named(/^licen[cs]e(\.|$)/i), ...named(/^readme/i), ...code].find(copyrightIn);
  return { name, licence: licences[0], copyright: notice ? copyrightIn(notice) : '' };
}

function plainTerms(file, extent) {
  const [terms] = read(file).match(extent);
  return terms
    .replace(/^-+$/gm, '')
    .replace(/(?<=\n\n)[A-Z &]{1,30}\n/g, '$&\n') // A heading is a paragraph of its own.
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

console.log('Bundling the app for Android and iOS to see what ships.');
const bundled = bundledFiles();
const { dependencies } = JSON.parse(read('package.json'));
const folders = new Set([
  ...bundled.flatMap((file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...['android', 'apple'].flatMap(linkedFolders),
]);

const notices = structuredClone(OUTSIDE_NPM);
for (const folder of folders) {
  const { name, licence, copyright } = describePackage(folder, bundled);
  if (BUILD_TOOLS.includes(name)) continue;
  notices[licence] ??= {};
  notices[licence][name] ||= copyright;
}

const entries = Object.keys(TERMS)
  .filter((licence) => licence in notices)
  .map((licence) => ({
    licence,
    text: plainTerms(...TERMS[licence]),
    packages: Object.entries(notices[licence])
      .map(([name, copyright]) => ({ name, copyright }))
      .sort((a, b) => a.name.localeCompare(b.name, 'en')),
  }));

writeFileSync('src/content/licences.json', `${JSON.stringify(entries, null, 2)}\n`);
for (const { licence, packages } of entries) console.log(`${licence}: ${packages.length}`);
