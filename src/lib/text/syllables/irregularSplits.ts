/** Words that CMUdict lacks or gives only in an American form. The splits are model-labelled. */
const BRITISH_WORDS = `
  a·lu·min·i·um aren't eve·ning eve·nings g·mail have·n't la·bo·ra·tory rasp·berry rasp·berries
  sole·ly vege·ta·ble vege·ta·bles wednes·day wednes·days weren't wi·fi
`;

const BRITISH_TOPONYMS = `
  aln·wick bices·ter ed·in·bu·rgh glouces·ter glouces·ter·shire her·e·ford her·e·ford·shire
  leices·ter leices·ter·shire leomin·ster mar·yle·bone salis·bu·ry towces·ter worces·ter
  worces·ter·shire
`;

const PERSONAL_NAMES = `
  ai·ne aoi·fe ay·se caoi·mhe cia·ra cia·ran deir·dre e·ze eo·ghan eo·in grain·ne ieu·an kwa·me
  leod maeve niamh oi·sin ro·i·sin ruai·ri saoir·se sian si·nead sio·bhan u·che
`;

const IRREGULAR_SPLITS = new Map(
  `${BRITISH_WORDS}${BRITISH_TOPONYMS}${PERSONAL_NAMES}`
    .trim()
    .split(/\s+/)
    .map((split) => [split.replaceAll('·', ''), split]),
);

/** Returns the index at which each syllable after the first begins, or null for a regular word. */
export function findIrregularBoundaries(word: string): number[] | null {
  const split = IRREGULAR_SPLITS.get(word);
  if (split === undefined) return null;
  return [...split.matchAll(/·/g)].map((separator, count) => separator.index - count);
}
