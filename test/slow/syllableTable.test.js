import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getPercentage, hasExpectedCount } from '../lib/text/accuracy';
import { readSyllableCounts } from '../lib/text/cmudict';

const outputDirectory = mkdtempSync(join(tmpdir(), 'andante-syllables-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('syllable counts agree with CMUdict for 99% of its words', () => {
  expect(getPercentage([...readSyllableCounts()], hasExpectedCount)).toBeGreaterThanOrEqual(99);
});

test('the committed syllable table matches the current rules', () => {
  const outputPath = join(outputDirectory, 'syllableTable.ts');
  execFileSync(process.execPath, ['scripts/buildSyllableTable.mjs', outputPath]);
  const readEntries = (path) => readFileSync(path, 'utf8').split(' ');
  expect(readEntries('src/lib/text/syllables/syllableTable.ts')).toEqual(readEntries(outputPath));
});
