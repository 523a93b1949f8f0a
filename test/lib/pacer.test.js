import * as fc from 'fast-check';

import { TEXTS } from '@/content/catalogue';
import { beatAt, nextBeat } from '@/lib/pace/pacer';
import { BEGINNING, nextPlace } from '@/lib/pace/place';
import { paragraphsOf, syllableScript, wordScript } from '@/lib/pace/script';

const SEEDED = { seed: 3, numRuns: 200 };
const rates = fc.integer({ min: 8, max: 40 }).map((fives) => fives * 5);

test('rate changes, pauses and timer jitter skip and repeat no syllable', () => {
  const script = syllableScript([['a', 'b ', 'c'], ['d'], ['e ', 'f']]);
  const wakings = fc.array(
    fc.record({ rate: rates, lateMs: fc.integer({ min: -30, max: 4000 }), paused: fc.boolean() }),
    { maxLength: 60, size: 'max' },
  );
  const property = fc.property(wakings, fc.boolean(), (steps, breathes) => {
    let [beat, place, said] = [beatAt(0, 120), BEGINNING, 'a'];
    for (const { rate, lateMs, paused } of steps) {
      const now = beat.endsAt + lateMs;
      const next = nextBeat(beat, now, rate);
      expect(next === null).toBe(lateMs < 0);
      if (!next) continue;
      expect(next.endsAt - next.at).toBeCloseTo(60000 / rate);
      place = nextPlace(place, script, { loops: true, breathes });
      if (place.wait === 0) said += script[place.sentence].units[place.unit].trim();
      beat = paused ? beatAt(now + 5000, rate) : next;
    }
    expect(said).toBe('abcdef'.repeat(11).slice(0, said.length));
  });
  fc.assert(property, SEEDED);
});

test('1,200 intervals at 120 take 600 s, however late each timer is', () => {
  const lateness = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1 });
  const property = fc.property(lateness, (lateMs) => {
    let beat = beatAt(0, 120);
    for (let count = 0; count < 1200; count++) {
      beat = nextBeat(beat, beat.endsAt + lateMs[count % lateMs.length], 120);
    }
    expect(beat.at).toBe(600000);
  });
  fc.assert(property, SEEDED);
});

test('a stall of any length gives no burst', () => {
  const property = fc.property(rates, fc.nat(6000), (rate, stallMs) => {
    const beat = beatAt(0, rate);
    const now = beat.endsAt + stallMs;
    expect(nextBeat(beat, now, rate).endsAt - now).toBeGreaterThan((0.66 * 60000) / rate);
  });
  fc.assert(property, SEEDED);
});

test('the Reader’s words and paragraphs are those of each text', () => {
  for (const text of TEXTS) {
    const script = wordScript(text);
    const paragraphs = paragraphsOf(script).map((sentences) =>
      sentences.flatMap((index) => script[index].units.map((word) => word.trim())),
    );
    expect(paragraphs).toEqual(text.body.split('\n\n').map((paragraph) => paragraph.split(' ')));
  }
});
