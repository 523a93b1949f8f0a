import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WASM_PATH = join(PROJECT_ROOT, 'dev/public/core.wasm');
/** The custom section of the binary that holds `hashBuildInputs()` as of its build. */
export const HASH_SECTION_NAME = 'source-hash';

const CORE_DIRECTORY = 'modules/delay-engine/cpp';

const SOURCE_PATHS = [
  'dev/wasm/exports.cpp',
  ...readdirSync(join(PROJECT_ROOT, CORE_DIRECTORY))
    .filter((name) => /\.(h|cpp)$/.test(name))
    .sort()
    .map((name) => `${CORE_DIRECTORY}/${name}`),
];

export const COMPILER_ARGUMENTS = [
  '--target=wasm32-wasi',
  '-mexec-model=reactor',
  '-std=c++17',
  '-O2',
  '-Wall',
  '-Wextra',
  '-fno-exceptions',
  '-fno-rtti',
  '-Wl,--strip-all',
  `-I${CORE_DIRECTORY}`,
  ...SOURCE_PATHS.filter((path) => path.endsWith('.cpp')),
];

/** SHA-256 of the compiler's arguments and the sources, whatever their line endings. */
export function hashBuildInputs() {
  const hash = createHash('sha256').update(COMPILER_ARGUMENTS.join(' '));
  for (const path of SOURCE_PATHS) {
    hash.update(readFileSync(join(PROJECT_ROOT, path), 'utf8').replaceAll('\r\n', '\n'));
  }
  return hash.digest('hex');
}
