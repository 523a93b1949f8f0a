const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028]/g;
const PARAGRAPH_SEPARATOR = /\u2029/g;
const SOFT_HYPHEN = /\u00ad(?: ?\n ?)?/g;
const HORIZONTAL_SPACE = /[^\S\n]+/g;

/** Control codes, zero-width spaces, direction marks, fillers, the BOM and image placeholders. */
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u034f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\ufffc]/g;

/** Zero-width joiners shape emoji, Persian and Indic scripts, and mean nothing after Latin text. */
const REDUNDANT_JOINER = /(^|[\n -\u024f])[\u200c\u200d]+/g;

/** Ligatures, full-width letters and digits, and mathematical alphabets used as bold text. */
const STYLED_ALPHANUMERIC =
  /[℃℉\ufb00-\ufb06\uff10-\uff19\uff21-\uff3a\uff41-\uff5a\u{1d400}-\u{1d7ff}]+/gu;

/** Returns `body` in NFC, with `\n` and single spaces as its only whitespace. */
export function normalizeText(body: string): string {
  return body
    .replace(LINE_BREAK, '\n')
    .replace(PARAGRAPH_SEPARATOR, '\n\n')
    .replace(INVISIBLE, '')
    .replace(REDUNDANT_JOINER, '$1')
    .replace(HORIZONTAL_SPACE, ' ')
    .replace(SOFT_HYPHEN, '')
    .replace(STYLED_ALPHANUMERIC, (styled) => styled.normalize('NFKC'))
    .normalize('NFC');
}
