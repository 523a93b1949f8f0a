import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** The folders in modules/ that hold native code. */
export const NATIVE_MODULES = readdirSync(join(ROOT, 'modules')).filter((name) =>
  ['android', 'ios'].some((platform) => existsSync(join(ROOT, 'modules', name, platform))),
);

export const readSource = (file) => readFileSync(join(ROOT, file), 'utf8');

export const filesIn = (folder, ending) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(ending) && !/(^|\/)(build|\.cxx)\//.test(file))
    .map((file) => join(folder, file));

export const readSources = (folder, ending) => filesIn(folder, ending).map(readSource).join('\n');

/** The first group of every match, sorted and without repeats. */
export const captures = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
