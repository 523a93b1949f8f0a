// Compiles the audio core to dev/public/core.wasm. docs/audio-engine.md lists the packages needed.
import { spawnSync } from 'node:child_process';
import { appendFileSync, chmodSync, statSync } from 'node:fs';

import {
  COMPILER_ARGUMENTS,
  HASH_SECTION_NAME,
  hashBuildInputs,
  PROJECT_ROOT,
  WASM_PATH,
} from '../dev/wasm/buildInputs.mjs';

const CUSTOM_SECTION_ID = 0;

/** Each length takes one byte, so `name` and `content` must total under 127 ASCII characters. */
function encodeCustomSection(name, content) {
  const header = [CUSTOM_SECTION_ID, 1 + name.length + content.length, name.length];
  return Buffer.concat([Buffer.from(header), Buffer.from(name + content)]);
}

const { status } = spawnSync('clang++', [...COMPILER_ARGUMENTS, '-o', WASM_PATH], {
  cwd: PROJECT_ROOT,
  stdio: 'inherit',
});
if (status !== 0) {
  console.error('clang++ failed or is missing. docs/audio-engine.md lists the packages needed.');
  process.exit(1);
}

appendFileSync(WASM_PATH, encodeCustomSection(HASH_SECTION_NAME, hashBuildInputs()));
// The linker marks its output as executable.
chmodSync(WASM_PATH, 0o644);
console.log(`Wrote ${statSync(WASM_PATH).size} bytes to ${WASM_PATH}`);
