import outlines from '@/content/outlines.json';

const PLACEHOLDER_PATTERN = /\[[a-z][a-z ,’]*\]/g;

const sentenceOutlines = outlines.slice(0, -1);
const listOutline = outlines.at(-1);

test('there are four outlines, in a fixed order', () => {
  expect(outlines).toEqual([
    { id: 'my-details', title: 'My details', body: expect.any(String) },
    { id: 'calling-the-doctor', title: 'Calling the doctor', body: expect.any(String) },
    { id: 'an-interview', title: 'An interview', body: expect.any(String) },
    { id: 'words-i-find-hard', title: 'Words I find hard', body: expect.any(String) },
  ]);
});

describe.each(outlines)('the outline $id', ({ body }) => {
  test('has placeholders in square brackets', () => {
    expect(body).toMatch(PLACEHOLDER_PATTERN);
  });

  test('has no square bracket outside a placeholder', () => {
    expect(body.replace(PLACEHOLDER_PATTERN, '')).not.toMatch(/[[\]]/);
  });
});

test.each(sentenceOutlines)('the outline $id has one sentence a line', ({ body }) => {
  expect(body.split('\n').filter((line) => !/^[A-Z][^.?!]+[.?]$/.test(line))).toEqual([]);
});

// A paragraph is parsed as a list only if it has no sentence-ending mark.
test('the list outline has no sentence-ending mark', () => {
  expect(listOutline.body).not.toMatch(/[.?!]/);
});

test('the list outline has one placeholder a line, and nothing else', () => {
  expect(listOutline.body.split('\n')).toEqual(listOutline.body.match(PLACEHOLDER_PATTERN));
});
