/** Words that CMUdict lacks or gives only in an American form. The splits are model-labelled. */
const BRITISH_WORDS = `
  a·lu·min·i·um eve·ning eve·nings have·n't weren't la·bo·ra·tory rasp·berry rasp·berries vege·ta·ble vege·ta·bles
  wednes·day wednes·days wi·fi
`;

const BRITISH_TOPONYMS = `
  aln·wick bices·ter ed·in·bu·rgh glouces·ter glouces·ter·shire her·e·ford her·e·ford·shire
  leices·ter leices·ter·shire leomin·ster mar·yle·bone salis·bu·ry towces·ter worces·ter
  worces·ter·shire
`;

const CELTIC_NAMES = `
  ai·ne aoi·fe caoi·mhe cia·ra cia·ran deir·dre eo·ghan eo·in grain·ne ieu·an niamh oi·sin
  ro·i·sin ruai·ri saoir·se sian si·nead sio·bhan
`;

const IRREGULAR_SPLITS = new Map(
  `${BRITISH_WORDS}${BRITISH_TOPONYMS}${CELTIC_NAMES}`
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
