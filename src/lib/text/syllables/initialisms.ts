import { createWordSet } from '../characters';

/** Initialisms that look pronounceable. They are said letter by letter only in capitals. */
const PRONOUNCEABLE_INITIALISMS = createWordSet(`
  AA AI API ASAP BA CIA CID COO DOB EE ENT ETA EU EV FAQ HIV IBS ICT ICU ID IOU IP
  IV MBA MBE MOT NI OBE OT PO RAC RAF UAE UFO UI UN UV UX VAT VIP`);

/** Initialisms that are no word, so they are said letter by letter in any case. */
const CASELESS_INITIALISMS = createWordSet('uk ok usa ceo diy fyi mri dvla adhd gcse');

/** Vowelless spellings that are said as one syllable, including sounds such as "hmm" and "shh". */
const VOWELLESS_WORD = /^(?:h*m{2,}|hm|sh+|ps+t|[bg]rr+|pf+t|tsk|nth|ng|mc|cwm|([^w])\1{2,})$/i;

const PRONOUNCEABLE_START =
  /^(?:[^AEIOUY]?|[BCFGKPS]L|[BCDFGKPTW]R|[BCDGKPRSTWZ]H|[CPST]HR|CHL|S[CKMNPQTW]|S[CPT]R|SCH|SPL|[DGKT]W|[GK]N|MC.?)[AEIOUY]/;

/** One vowel, then consonants that end no English word: IBM, ATM, but not ASK or END. */
const UNPRONOUNCEABLE_END =
  /^[AEIOU](?!(?:CT|DD|FF|GG|GH|HH|BB|L[FKLM]|MM|MP|N[DKNT]|NCH|PP|PT|R[CKMNRT]|RCH|S[HKS]|TCH|W[LN]|LD|[^S])S?$)[^AEIOUY]{2,}$/;

/** True if the letters of `word` are said one by one, as in GP, DVLA and CVs. */
export function isInitialism(word: string): boolean {
  if (word.length < 2 || word.length > 6 || word === 'Ms' || word === 'Mx') return false;
  if (/^[b-df-hj-np-tv-xz]+$/i.test(word)) return !VOWELLESS_WORD.test(word);
  if (CASELESS_INITIALISMS.has(word.toLowerCase())) return true;
  const capitals = /^[A-Z]{2,5}(?=s?$)/.exec(word)?.[0];
  if (capitals === undefined) return false;
  return (
    PRONOUNCEABLE_INITIALISMS.has(capitals) ||
    !PRONOUNCEABLE_START.test(capitals) ||
    UNPRONOUNCEABLE_END.test(capitals)
  );
}

/** A plural s stays with the last capital: C·Vs. */
export const splitLetters = (initialism: string) => initialism.match(/[A-Z]s$|./g) ?? [];
