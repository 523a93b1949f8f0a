import { screen } from '@testing-library/react-native';

import { encodeValue } from '@/lib/storage/serialization';

import {
  advanceTime,
  button,
  launch,
  openTab,
  practise,
  press,
  pressAfterGuard,
  tap,
  typeInto,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const TITLE = 'Calling the surgery';
const BODY = 'Hello, I’m Maria. Could I come at 9:30?';

function seedText(id, fields) {
  const text = { id, updatedAt: '2027-03-01T10:00:00.000Z', title: TITLE, body: BODY, ...fields };
  mockStorage.values.set(`text/${id}`, encodeValue(text));
}

function launchText(state, fields) {
  seedText('call', fields);
  return launch('texts/call', state);
}

function expectSentences(...expected) {
  const sentences = screen.getAllByTestId('text-sentence');
  expect(sentences).toHaveLength(expected.length);
  sentences.forEach((sentence, index) => expect(sentence).toHaveTextContent(expected[index]));
}

describe('writing a text', () => {
  test('Save opens it in spoken syllables', async () => {
    await launch();
    await press('My texts', 'New text');
    await typeInto('Text', BODY);
    await press('Save');
    expectSentences('Hel·lo, I’m Ma·ri·a.', 'Could I come at nine thir·ty?');
  });

  test('it is listed after a restart', async () => {
    const app = await launch('texts/new');
    await typeInto('Title', TITLE);
    await typeInto('Text', BODY);
    await press('Save');
    await app.kill();
    await launch('texts');
    expect(button(`${TITLE}, 2 sentences`)).toBeOnTheScreen();
  });

  test('a blank title becomes its first words', async () => {
    await launch('texts/new');
    await typeInto('Text', BODY);
    await press('Save');
    expect(screen.getByRole('heading', { name: 'Hello, I’m Maria' })).toBeOnTheScreen();
  });

  test('an outline opens with its gaps', async () => {
    await launch('texts');
    await press('My details');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(/My name is \[your name\]/);
  });

  test('leaving the editor keeps the typing', async () => {
    await launch('texts');
    await press('New text');
    await typeInto('Text', 'Half a sen');
    await press('Back', 'New text');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Half a sen');
  });

  test('another text can be started without losing a draft', async () => {
    await launch('texts');
    await press('New text');
    await typeInto('Text', 'Half a sen');
    await press('Back', 'New text', 'Keep this draft and start another');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
    expect(mockStorage.keysUnder('text-draft/')).toHaveLength(1);
  });

  test('a kill keeps the typing', async () => {
    const app = await launch('texts/new');
    await typeInto('Text', 'Half a sen');
    await app.kill();
    await launch('texts');
    await press('Half a sen, Unsaved draft');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Half a sen');
  });

  test('a full disk keeps it in the editor until Save succeeds', async () => {
    await launch('texts/new');
    mockStorage.failsAt = (operation) => operation === 'write';
    await typeInto('Text', 'Maria');
    await press('Save');
    expect(screen.getByText('The text could not be stored')).toBeOnTheScreen();
    mockStorage.clearFailures();
    await pressAfterGuard('Save');
    expectSentences('Ma·ri·a');
  });

  test.each([
    ['no words', ' \n 🙂 … ', 'There are no words to practise'],
    ['20,001 characters', `${'word '.repeat(4000)}x`, 'The text is too long'],
  ])('%s is refused at once, and kept', async (_name, body, expectedMessage) => {
    await launch('texts/new');
    await typeInto('Text', body);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByLabelText('Text').props.value).toBe(body);
    expect(mockStorage.keysUnder('text/')).toEqual([]);
  });

  test('a 201st text is refused before any typing', async () => {
    for (let index = 0; index < 200; index++) seedText(`text-${index}`);
    await launch('texts/new');
    expect(screen.getByText('You already have 200 texts')).toBeOnTheScreen();
  });
});

describe('a saved text', () => {
  test('can be edited', async () => {
    await launchText();
    await press('Edit');
    await typeInto('Text', 'Good morning.');
    await press('Save');
    expectSentences(/^Good morn?·n?ing\.$/);
    expect([...mockStorage.values.keys()]).toEqual(['text/call']);
  });

  test('is unchanged by a discarded edit', async () => {
    await launchText();
    await press('Edit');
    await typeInto('Text', 'Good morning.');
    await press('Discard draft', 'Discard');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(BODY);
  });

  test('can be deleted', async () => {
    await launchText();
    await press('Delete');
    expect(screen.getByRole('heading', { name: 'My texts' })).toBeOnTheScreen();
    expect(mockStorage.values.size).toBe(0);
  });

  test('comes back on Undo', async () => {
    await launchText();
    const storedText = mockStorage.values.get('text/call');
    await press('Delete', 'Undo');
    expect(mockStorage.values.get('text/call')).toBe(storedText);
  });

  test('shows markup as text', async () => {
    await launchText({ unlocked: true }, { body: 'Say <b>hello</b> now.' });
    await press(/^Read aloud/);
    expect(screen.getByLabelText('Say <b>hello</b> now.')).toBeOnTheScreen();
  });
});

test('a corrected split applies to other texts after a restart', async () => {
  seedText('other', { body: 'Ask MARIA!' });
  const app = await launchText();
  await tap(screen.getByText('Ma·ri·a.'));
  await press('Split before a, letter 5', 'Save');
  await app.kill();
  await launch('texts/other');
  expectSentences('Ask MA·RIA!');
});

describe('practising an own text', () => {
  test('Paced speech is free, and paces its syllables', async () => {
    await launchText();
    await press(/^Paced speech/, 'Start');
    expect(screen.getByTestId('active-syllable')).toHaveTextContent('Hel');
  });

  test('the set picker offers it', async () => {
    seedText('call');
    await launch('paced');
    await press(/^Exercise:/, TITLE);
    expect(button(`Exercise: ${TITLE}, 1 of 2`)).toBeOnTheScreen();
  });

  test('the Reader shows its numbers as typed', async () => {
    await launchText({ unlocked: true, settings: { readWpm: 120 } });
    await press(/^Read aloud/, 'Start');
    await advanceTime(3500);
    expect(screen.getByTestId('active-word')).toHaveTextContent('9:30?');
  });

  test('easy onset coaches a light contact only for a line that starts with a stop', async () => {
    await launchText({ unlocked: true });
    await press(/^Easy onset/);
    expect(screen.queryByText(/light contact/)).toBeNull();
    await pressAfterGuard('Next prompt');
    expect(screen.getByText(/light contact/)).toBeOnTheScreen();
  });

  test.each(['read/call', 'onset/call'])(
    'the link %s opens Unlock on the free tier',
    async (path) => {
      seedText('call');
      await launch(path);
      expect(screen.getByText('Unlock everything')).toBeOnTheScreen();
    },
  );

  test('a purchase goes on to the tool that was tapped', async () => {
    await launchText();
    await press(/^Read aloud, locked/);
    await advanceTime(500);
    await press(/^Buy/);
    await advanceTime(500);
    expect(screen.getByText('Your own text')).toBeOnTheScreen();
  });

  test('the log keeps its title after it is deleted', async () => {
    await launchText();
    await press(/^Paced speech/);
    await practise(10000);
    await press('Back', 'Delete', 'Back');
    await openTab('Log');
    expect(screen.getByTestId('log-entry')).toHaveTextContent(new RegExp(TITLE));
  });
});

test.each([
  ['read', []],
  ['onset', []],
  ['paced', [/^Exercise:/]],
])('My texts can be reached from %s', async (path, openers) => {
  await launch(path);
  await press(...openers, /^My texts/);
  expect(button('New text')).toBeOnTheScreen();
});
