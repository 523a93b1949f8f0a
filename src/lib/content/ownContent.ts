import { toSetId } from '@/content/catalogue';
import type { OnsetContent, OnsetPrompt, PacedContent, ReaderContent } from '@/types/content';
import type { SyllableCorrections, WrittenSentence } from '@/types/practiceText';

import type { OwnText } from '../schemas';
import { buildSpokenSentences } from '../text/buildSpokenSentences';
import { parseParagraphs } from '../text/parseParagraphs';

const CAPTION = 'Your own text';
const DEFAULT_COACHING = 'Let a little air out first, then ease your voice into the first word.';
const LIGHT_CONTACT_COACHING =
  'Use a light contact: let your lips or tongue barely touch for the first sound, and keep the air moving.';

/** Initial spellings of p, t, k, b, d, g, ch and j, except those such as "ph", "th" and "kn". */
const STOP_CONSONANT = /^(?:[bdjq]|p(?![hns])|t(?!h(?!om|ai|ames))|k(?!n)|g(?!n)|c(?![eiy]))/;

function buildPrompt(sentence: WrittenSentence): OnsetPrompt {
  // The spoken form, so that "2" starts with t.
  const [spoken] = buildSpokenSentences([{ sentences: [sentence] }], {});
  const letters = (spoken?.text ?? '')
    .normalize('NFD')
    .replace(/^\P{L}+/u, '')
    .toLowerCase();
  const coaching = STOP_CONSONANT.test(letters) ? LIGHT_CONTACT_COACHING : DEFAULT_COACHING;
  return { text: sentence.text, spokenLabel: sentence.text, coaching };
}

export function convertOwnText({ id, title, body }: OwnText): ReaderContent {
  return {
    id,
    ownTextId: id,
    title,
    free: false,
    caption: CAPTION,
    paragraphs: parseParagraphs(body),
  };
}

export function convertOwnTextToSet(text: OwnText, corrections: SyllableCorrections): PacedContent {
  const sentences = buildSpokenSentences(parseParagraphs(text.body), corrections);
  return { id: toSetId(text.id), ownTextId: text.id, title: text.title, free: true, sentences };
}

export function convertOwnTextToExercise({ id, title, body }: OwnText): OnsetContent {
  const prompts = parseParagraphs(body).flatMap(({ sentences }) => sentences.map(buildPrompt));
  return { id, ownTextId: id, title, free: false, caption: CAPTION, stage: 'sentence', prompts };
}
