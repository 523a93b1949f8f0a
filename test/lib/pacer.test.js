import * as fc from 'fast-check';

import { TEXTS } from '@/content/catalogue';
import { StreamClock } from '@/lib/audio/StreamClock';
import { convertBundledText } from '@/lib/content/bundledContent';
import { createBeat, getNextBeat } from '@/lib/pace/beat';
import { buildWordSentences } from '@/lib/pace/pacerSentences';
import { buildReaderBlocks } from '@/lib/pace/readerBlocks';
import { TapRateMeter } from '@/lib/pace/TapRateMeter';
import { parseParagraphs } from '@/lib/text/parseParagraphs';

const SEEDED = { seed: 3, numRuns: 200 };
const RATES = fc.integer({ min: 40, max: 200 });

test('1,200 intervals at 120 take 600 s, however late each timer is', () => {
  const delays = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1 });
  const property = fc.property(delays, (delaysMs) => {
    let beat = createBeat(0, 120);
    for (let index = 0; index < 1200; index++) {
      beat = getNextBeat(beat, beat.endMs + delaysMs[index % delaysMs.length], 120);
    }
    expect(beat.startMs).toBe(600000);
  });
  fc.assert(property, SEEDED);
});

test('a stall of any length gives no burst', () => {
  const property = fc.property(RATES, fc.nat(6000), (rate, stallMs) => {
    const beat = createBeat(0, rate);
    const now = beat.endMs + stallMs;
    expect(getNextBeat(beat, now, rate).endMs - now).toBeGreaterThan((0.66 * 60000) / rate);
  });
  fc.assert(property, SEEDED);
});

test('a timer that fires early starts no beat', () => {
  expect(getNextBeat(createBeat(0, 120), 499, 120)).toBeNull();
});

describe('the tap rate', () => {
  function measureRate(tapTimesMs) {
    const meter = new TapRateMeter();
    tapTimesMs.forEach((timeMs) => meter.addTap(timeMs));
    return meter.getRatePerMinute();
  }

  test.each([
    ['is unknown after two taps', [0, 600], null],
    ['is the mean of even taps', [0, 600, 1200, 1800], 100],
    ['excludes a short block', [0, 600, 1200, 3000, 3600], 100],
    ['excludes a long block on the first syllable', [0, 9000, 9600, 10200], 100],
  ])('%s', (_name, tapTimesMs, expectedRate) => {
    expect(measureRate(tapTimesMs)).toBe(expectedRate);
  });
});

describe('the stream clock', () => {
  function createClock() {
    const clock = new StreamClock();
    [7, 0, 31].forEach((deliveryDelayMs, index) => {
      const position = { frame: 4800 * index, sampleRate: 48000, outputLatencyMs: 20 };
      clock.push(position, 1000 + 100 * index + deliveryDelayMs);
    });
    return clock;
  }

  test('schedules early by the output latency, whatever the delivery jitter', () => {
    expect(createClock().getAudibleFrame(2000, 1300)).toBe(48 * 980);
  });

  test('averages a latency that alternates between two values', () => {
    const clock = new StreamClock();
    for (const outputLatencyMs of [14, 18, 14, 18]) {
      clock.push({ frame: 0, sampleRate: 48000, outputLatencyMs }, 0);
    }
    expect(clock.getAudibleFrame(1000, 0)).toBe(48 * (1000 - 16));
  });

  test('follows a 50 ms underrun within 30 positions', () => {
    const clock = createClock();
    for (let index = 0; index < 30; index++) {
      clock.push(
        { frame: 14400 + 1584 * index, sampleRate: 48000, outputLatencyMs: 20 },
        1350 + 33 * index,
      );
    }
    expect(clock.getAudibleFrame(3000, 2400)).toBe(48 * (2000 - 50 - 20));
  });

  test('gives the current frame for a time that it can no longer meet', () => {
    expect(createClock().getAudibleFrame(1300, 1300)).toBe(48 * 300);
  });
});

describe('the Reader’s text', () => {
  test('has the words and paragraphs of each bundled text', () => {
    for (const text of TEXTS) {
      const paragraphs = convertBundledText(text).paragraphs.map(({ sentences }) =>
        sentences.flatMap(({ words }) => words),
      );
      expect(paragraphs).toEqual(text.body.split('\n\n').map((paragraph) => paragraph.split(' ')));
    }
  });

  test('is split into bounded blocks even without punctuation', () => {
    const paragraphs = parseParagraphs('word '.repeat(250));
    const blocks = buildReaderBlocks(paragraphs, buildWordSentences(paragraphs));
    expect(blocks.map(({ wordCount }) => wordCount)).toEqual([100, 100, 50]);
  });
});
