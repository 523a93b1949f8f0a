// Runs the Kotlin that needs no Android class on the real C++, through JNI, over a fake of Oboe.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { compile } from '../core/compile.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const TEST_DIRECTORY = 'test/android-shell';
const REQUIREMENTS = 'Put kotlinc 2.1 or later and JDK 17 or later on PATH.';

const getKotlinPaths = (moduleName, classNames) =>
  classNames.map((className) => {
    const packagePath = `app/andante/${moduleName.replace('-', '')}`;
    return `modules/${moduleName}/android/src/main/java/${packagePath}/${className}.kt`;
  });

const KOTLIN_SOURCES = [
  ...getKotlinPaths('delay-engine', [
    'AudioSystem',
    'OboeBridge',
    'OutputLatencyFilter',
    'Scheduler',
    'StreamController',
    'StreamOptions',
    'StreamSession',
  ]),
  ...getKotlinPaths('install-marker', ['MarkerDirectory']),
  ...getKotlinPaths('streak-widget', ['Snapshot']),
];

const listFiles = (directory, extension) =>
  readdirSync(join(ROOT, directory), { recursive: true })
    .filter((file) => file.endsWith(extension))
    .map((file) => join(directory, file));

/** Returns the command's stdout and stderr, or throws with them if it fails. */
function runCommand(command, args) {
  const { stdout, stderr, status, error } = spawnSync(command, args, {
    cwd: ROOT,
    encoding: 'utf8',
  });
  if (error?.code === 'ENOENT') throw new Error(`"${command}" was not found. ${REQUIREMENTS}`);
  if (error) throw error;
  if (status !== 0) throw new Error(`${stdout}${stderr}"${command}" failed.`);
  return stdout + stderr;
}

function findJniIncludeDirectory() {
  const properties = runCommand('java', ['-XshowSettings:properties', '-version']);
  const [, javaHome] = properties.match(/java\.home = (.+)/);
  const directory = join(javaHome, 'include');
  if (!existsSync(join(directory, 'jni.h'))) {
    throw new Error(`${javaHome} has no JNI headers. ${REQUIREMENTS}`);
  }
  return directory;
}

/** Resolves with the directory that holds the library. */
async function compileLibrary() {
  const jniDirectory = findJniIncludeDirectory();
  const includeDirectories = [
    `${TEST_DIRECTORY}/fake-oboe`,
    jniDirectory,
    join(jniDirectory, process.platform),
  ];
  const library = await compile(
    process.platform === 'darwin' ? 'libdelay-engine.dylib' : 'libdelay-engine.so',
    ['modules/delay-engine/android/src', TEST_DIRECTORY].flatMap((path) => listFiles(path, '.cpp')),
    ['-O1', '-fPIC', '-shared', ...includeDirectories.map((directory) => `-I${directory}`)],
  );
  return dirname(library);
}

try {
  const outputDirectory = await compileLibrary();
  const jar = join(outputDirectory, 'tests.jar');
  const sources = [...KOTLIN_SOURCES, ...listFiles(TEST_DIRECTORY, '.kt')];
  process.stdout.write(runCommand('kotlinc', [...sources, '-include-runtime', '-d', jar]));

  const report = runCommand('java', [
    '-Xcheck:jni',
    '--enable-native-access=ALL-UNNAMED',
    `-XX:ErrorFile=${join(outputDirectory, 'crash.log')}`,
    `-Djava.library.path=${outputDirectory}`,
    '-jar',
    jar,
  ]);
  process.stdout.write(report);
  // -Xcheck:jni reports some misuse without changing the exit status.
  if (/WARNING in native method|WARNING: JNI/.test(report)) {
    throw new Error('-Xcheck:jni reported a warning.');
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
