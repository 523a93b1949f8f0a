import { speakSentences } from './processText';

const CASES_BY_KIND = {
  numbers: [
    ['I have 105.', 'I have one hundred and five.'],
    ['I have 1,000,005.', 'I have one million and five.'],
    ['I have 100,000.', 'I have one hundred thousand.'],
    ['I have 25000.', 'I have twenty-five thousand.'],
    ['12 came.', 'Twelve came.'],
    ['It is 0.5 or .05.', 'It is nought point five or nought point oh five.'],
    ['It is the 101st.', 'It is the one hundred and first.'],
    ['Add 1½ or 3/4.', 'Add one and a half or three quarters.'],
    ['Open 9–5.', 'Open nine to five.'],
    ['Use v1.2.3 now.', 'Use v one point two point three now.'],
  ],
  units: [
    ['Up 12.5%.', 'Up twelve point five per cent.'],
    ['I am 5’11" tall.', 'I am five foot eleven tall.'],
    ['It is -5°C.', 'It is minus five degrees Celsius.'],
    ['Take 500mg in 1 hr.', 'Take five hundred milligrams in one hour.'],
  ],
  money: [
    ['Pay £17 or £1.', 'Pay seventeen pounds or one pound.'],
    ['Pay £2.50.', 'Pay two pounds fifty.'],
    ['Pay £0.99 or 50p.', 'Pay ninety-nine pence or fifty pence.'],
    ['Pay $1,200.00 or 20€.', 'Pay one thousand two hundred dollars or twenty euros.'],
    ['Pay £30k or £2.5 million.', 'Pay thirty thousand pounds or two point five million pounds.'],
  ],
  times: [
    ['At 9:30 or 09:05.', 'At nine thirty or nine oh five.'],
    ['At 9:00 or 14:00.', 'At nine o’clock or fourteen hundred.'],
    ['Come at 9.30.', 'Come at nine thirty.'],
    ['Open 9am-5.30 PM.', 'Open nine a.m. to five thirty p.m.'],
  ],
  dates: [
    ['Born 04/03/1985.', 'Born the fourth of March nineteen eighty-five.'],
    ['Born 03/14/85.', 'Born the fourteenth of March eighty-five.'],
    ['Due 2027-03-14.', 'Due the fourteenth of March twenty twenty-seven.'],
    ['On Sat 5 Jan.', 'On Saturday the fifth of January.'],
    ['On the 3rd of May.', 'On the third of May.'],
    ['On March 3.', 'On March the third.'],
    ['On 3/4.', 'On the third of April.'],
    ['Only 5 may go.', 'Only five may go.'],
  ],
  years: [
    ['In 1900 or 1905.', 'In nineteen hundred or nineteen oh five.'],
    ['In 2005 or 2027.', 'In two thousand and five or twenty twenty-seven.'],
    ['In the 1990s.', 'In the nineteen nineties.'],
  ],
  'phone numbers and codes': [
    ['Ring 01632 960123.', 'Ring oh one six three two nine six oh one two three.'],
    ['Ring (020) 7946-0123.', 'Ring oh two oh seven nine four six oh one two three.'],
    ['On +44 (0)20 7946 0123.', 'On plus four four two oh seven nine four six oh one two three.'],
    ['On 01632 960123 9am.', 'On oh one six three two nine six oh one two three nine a.m.'],
    ['Ring 101 or 999.', 'Ring one oh one or nine nine nine.'],
    ['Sort code 12-34-56.', 'Sort code one two three four five six.'],
    ['Flight BA2490.', 'Flight BA two four nine oh.'],
  ],
  addresses: [
    ['It is SW1A 2AA.', 'It is S double-U one A two A A.'],
    ['It is se154ab.', 'It is S E fifteen four A B.'],
    ['At 4 Park Dr, by High St.', 'At four Park Drive, by High Street.'],
    ['At 12 St. John’s Rd.', 'At twelve Saint John’s Road.'],
    ['Use jo_b@example.co.uk.', 'Use jo underscore b at example dot co dot uk.'],
    ['See https://example.org/help.', 'See example dot org slash help.'],
  ],
  'abbreviations and symbols': [
    ['Ask Dr. Vale.', 'Ask Doctor Vale.'],
    ['Mr & Mrs Patel.', 'Mister and Missus Patel.'],
    ['Meet @ No. 5.', 'Meet at Number five.'],
    ['So 2+2=4.', 'So two plus two equals four.'],
    ['I sat 3 exams.', 'I sat three exams.'],
  ],
};

const getSpokenText = (body) =>
  speakSentences(body)
    .map(({ text }) => text)
    .join(' ');

describe.each(Object.entries(CASES_BY_KIND))('%s', (_, cases) => {
  test.each(cases)('"%s" is said as "%s"', (body, expected) => {
    expect(getSpokenText(body)).toBe(expected);
  });
});

test('an accented name that starts like an abbreviation is not expanded', () => {
  const body = 'Stéphane Wójcik met Drāgan.';
  expect(getSpokenText(body)).toBe(body);
});

test('a number too large for a cardinal is said digit by digit', () => {
  expect(getSpokenText(`1${'0'.repeat(20)}`)).toBe(`One${' oh'.repeat(20)}`);
});
