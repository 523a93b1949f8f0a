import type { Place } from './place';
import type { Script } from './script';

/** A screen reader cannot keep up with single units above this rate. */
const UNIT_BY_UNIT_UP_TO = 80;

/** What a screen reader says on this beat, if anything. */
export function narration(place: Place, script: Script, perMinute: number): string | undefined {
  const sentence = script[place.sentence];
  if (place.wait > 0) return undefined;
  if (perMinute <= UNIT_BY_UNIT_UP_TO) return sentence?.units[place.unit]?.trim();
  return place.unit === 0 ? sentence?.text : undefined;
}
