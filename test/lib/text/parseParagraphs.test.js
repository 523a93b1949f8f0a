import { parseParagraphs } from '@/lib/text/parseParagraphs';

import { parseSentences } from './processText';

const getSentenceTexts = (body) => parseSentences(body).map(({ text }) => text);
const getWords = (body) => parseSentences(body).flatMap(({ words }) => words);
const getParagraphTexts = (body) =>
  parseParagraphs(body).map(({ sentences }) => sentences.map(({ text }) => text).join(' '));

test.each([
  ['a title', 'Ask Dr. Vale or Mrs. Patel.'],
  ['initials', 'It is with J. R. Okafor.'],
  ['a time before a weekday', 'Come at 9 a.m. Friday.'],
  ['an abbreviation before lower case', 'Bring pens, paper etc. with you.'],
  ['an abbreviation before a number', 'I live at No. 7 from Jan. 5.'],
  ['a saint', 'It is near St. Pancras.'],
  ['a decimal point', 'It costs £2.50 today.'],
  ['an email address', 'Write to Maria.Okafor@example.org today.'],
  ['a web address', 'See https://example.org/Help?topic=Speech for more.'],
  ['a quoted question', '“Is that all?” she asked.'],
  ['a quotation attributed by name', '"Stop!" Maria said.'],
  ['an ellipsis before lower case', 'Well... maybe.'],
  ['a list number', '1. Ring the surgery'],
])('the mark of %s does not end a sentence', (_, body) => {
  expect(getSentenceTexts(body)).toEqual([body]);
});

test.each([
  ['a closing quotation mark', ['He said “go.”', 'She went.']],
  ['a time', ['Come at 9 a.m.', 'Bring the letter.']],
  ['a single capital', ['Take vitamin D.', 'It helps.']],
  ['a street', ['I live on High St.', 'The door is red.']],
  ['a drive', ['I live at 12 Elm Dr.', 'My postcode is LS6 2AB.']],
  ['a spelled name', ['It is spelt L E E.', 'Call me Sam.']],
  ['a name that is also an abbreviation', ['This is Jan.', 'Sam is away.']],
  ['lower-case chat', ['hi.', 'are you there??', 'ring me']],
  ['an emoji that follows the mark', ['Thanks! 🙂', 'See you.']],
  ['a mark of another script', ['كيف حالك؟', 'नमस्ते।', 'Hello.']],
])('a sentence ends after %s', (_, sentences) => {
  expect(getSentenceTexts(sentences.join(' '))).toEqual(sentences);
});

test('a sentence ends at a full stop with no space after it', () => {
  expect(getSentenceTexts('She went.Then I left.')).toEqual(['She went.', 'Then I left.']);
});

test.each([
  ['lines with no sentence-ending mark', ['Maria', 'Birmingham', 'cappuccino']],
  ['an address with abbreviations', ['Dr. J. Vale', '12 St. John’s Rd.', 'Leeds']],
  ['numbered lines', ['Shopping:', '1. Milk', '2. Eggs. Large ones.', '3) Bread']],
  ['bulleted sentences', ['• Say my name.', '• Ask for Sam.']],
  ['dashed sentences', ['- Say my name.', '- Ask for Sam.']],
  ['labelled lines', ['From: Sam', 'Subject: Are you free?']],
  ['chat messages', ['[09:30, 08/01/2027] Sam: coming', '[09:31, 08/01/2027] Me: yes. soon']],
])('each item in %s is a paragraph', (_, items) => {
  expect(getParagraphTexts(items.join('\n'))).toEqual(items);
});

test.each([
  ['prose', 'I would like\nto book.', 'I would like to book.'],
  ['prose that ends in an abbreviation', 'Ring the\ndesk at 9 a.m.', 'Ring the desk at 9 a.m.'],
  ['prose with a dash at a line start', 'It was\n– oddly – late.', 'It was – oddly – late.'],
  ['a bulleted item', '• Led a team across\nthree sites', '• Led a team across three sites'],
  ['a hyphenated word', 'An appoint-\nment.', 'An appointment.'],
  ['a word with a soft hyphen', 'An appoint\u00ad\nment.', 'An appointment.'],
  ['a compound', 'It is well-\nknown.', 'It is well-known.'],
  ['a double-barrelled name', 'Ask Smith-\nJones.', 'Ask Smith-Jones.'],
])('a line break inside %s is only wrapping', (_, body, expected) => {
  expect(getParagraphTexts(body)).toEqual([expected]);
});

test.each(['\r', '\r\n', '\v', '\f', '\u0085', '\u2028'])('%j is a line break', (lineBreak) => {
  expect(getParagraphTexts(`tea${lineBreak}coffee`)).toEqual(['tea', 'coffee']);
});

test.each(['\n\n', '\r\n \t\r\n\r\n', '\u2029'])('%j separates paragraphs', (separator) => {
  expect(getParagraphTexts(`One.${separator}Two.`)).toEqual(['One.', 'Two.']);
});

test('a line of marks ends a paragraph and stays with it', () => {
  expect(getParagraphTexts('One.\n---\nTwo.')).toEqual(['One. ---', 'Two.']);
});

test.each([
  ['a BOM', '\ufeffZoë’s first café.'],
  ['no-break spaces and tabs', ' Zoë’s\u00a0first\t café. '],
  ['zero-width characters', 'Zo\u200bë’s fi\u200drst \u200ecafé.'],
  ['a soft hyphen', 'Zoë’s first ca\u00adfé.'],
  ['combining accents', 'Zoe\u0308’s first cafe\u0301.'],
  ['a ligature', 'Zoë’s \ufb01rst café.'],
  ['styled letters', 'Zoë’s 𝐟𝐢𝐫ｓｔ café.'],
])('text with %s parses like clean text', (_, body) => {
  expect(parseParagraphs(body)).toEqual(parseParagraphs('Zoë’s first café.'));
});

test('a dash, an ellipsis or a comma separates words without a space', () => {
  expect(getWords('Tea—not coffee…milk,please.')).toEqual([
    'Tea—',
    'not',
    'coffee…',
    'milk,',
    'please.',
  ]);
});

test('marks and emoji stay attached to a neighbouring word', () => {
  expect(getWords('• Well – thanks . . . 👩‍⚕️')).toEqual(['• Well –', 'thanks . . . 👩‍⚕️']);
});

test('an opening bracket stays with the word that follows it', () => {
  expect(getWords('I am [ your name ].')).toEqual(['I', 'am', '[ your', 'name ].']);
});

test('markup stays text', () => {
  const body = 'Say <b>hello</b> and {"go": 1}.';
  expect(getSentenceTexts(body)).toEqual([body]);
});

test.each(['', ' \n 🙂 … ', '\ufeff\u200b', '& @'])('%j has no paragraphs', (body) => {
  expect(parseParagraphs(body)).toEqual([]);
});

test('parsing does not load the syllable table', () => {
  const loadTable = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('@/lib/text/syllables/syllableTable', loadTable);
    require('@/lib/text/parseParagraphs').parseParagraphs('A recipe.');
  });
  expect(loadTable).not.toHaveBeenCalled();
});
