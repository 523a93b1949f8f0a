import type { Script } from './script';

export const COUNT_IN_BEATS = 3;
const REST_BEATS = 2;

export interface Place {
  sentence: number;
  /** The syllable or word within the sentence. */
  unit: number;
  /** Empty beats still to pass before the unit lights. */
  wait: number;
}

export const sentenceStart = (sentence: number): Place => ({ sentence, unit: 0, wait: 0 });

export const BEGINNING = sentenceStart(0);

/** Where the next beat lands, or null past the end of a script that does not loop. */
export function nextPlace(
  place: Place,
  script: Script,
  { loops, breathes }: { loops: boolean; breathes: boolean },
): Place | null {
  if (place.wait > 0) return { ...place, wait: place.wait - 1 };
  if (script[place.sentence]?.units[place.unit + 1]) return { ...place, unit: place.unit + 1 };
  const sentence = (place.sentence + 1) % script.length;
  if (sentence === 0 && !loops) return null;
  return { sentence, unit: 0, wait: breathes ? REST_BEATS : 0 };
}

/** The start of this sentence, or of the one before when this one has barely begun. */
export function sentenceBack({ sentence, unit }: Place): Place {
  return sentenceStart(unit > 1 ? sentence : Math.max(0, sentence - 1));
}

export function shareDone({ sentence, unit }: Place, script: Script): number {
  const unitsIn = (part: Script) => part.reduce((sum, { units }) => sum + units.length, 0);
  return (unitsIn(script.slice(0, sentence)) + unit) / unitsIn(script);
}
