const { execFile } = require('node:child_process');
const { mkdirSync, readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { basename, join, resolve } = require('node:path');
const { promisify } = require('node:util');

const ROOT = resolve(__dirname, '../..');
const CORE = 'modules/delay-engine/cpp';
const COMMON_FLAGS = ['-std=c++17', '-Wall', '-Wextra', '-pthread', `-I${CORE}`, '-Itest/core'];

async function runCompiler(args) {
  const [compiler, ...ownArgs] = (process.env.CXX || 'c++').trim().split(/\s+/);
  try {
    const { stderr } = await promisify(execFile)(compiler, [...ownArgs, ...args], { cwd: ROOT });
    process.stderr.write(stderr);
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(
      `No C++ compiler was found as "${compiler}". Install g++ or clang++, or name one in CXX.`,
    );
  }
}

/** The C++ files directly inside a folder, which is given from the project's root. */
const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder))
    .filter((file) => file.endsWith('.cpp'))
    .map((file) => join(folder, file));

/** Builds a program from the sources and the core, and resolves with its path. */
async function compile(name, sources, flags) {
  const folder = join(ROOT, '.cache/core', name);
  mkdirSync(folder, { recursive: true });
  const waiting = [...sources, ...sourcesIn(CORE)];
  const objectOf = (source) => join(folder, `${basename(source)}.o`);
  const objects = waiting.map(objectOf);

  async function compileWaiting() {
    while (waiting.length > 0) {
      const source = waiting.shift();
      await runCompiler([...COMMON_FLAGS, ...flags, '-c', source, '-o', objectOf(source)]);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, compileWaiting));

  const program = join(folder, name);
  await runCompiler(['-pthread', ...flags, ...objects, '-o', program]);
  return program;
}

module.exports = { compile, sourcesIn };
