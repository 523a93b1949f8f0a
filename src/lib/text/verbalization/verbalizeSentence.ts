import { capitalize, separateMarks, startsWithLowerCase } from '../characters';
import { ABBREVIATION_RULES, LETTER_RULES } from './abbreviationRules';
import { DATE_TIME_RULES } from './dateTimeRules';
import { ADDRESS_RULES, IDENTIFIER_RULES } from './identifierRules';
import { QUANTITY_RULES } from './quantityRules';
import { applyRule, type RewriteRule } from './rewriteRule';

const NUMBER_SYMBOL_RULES: RewriteRule[] = [
  { pattern: /(\d)\ufe0f?\u20e3/g, rewrite: ([, keycapDigit = '']) => keycapDigit },
  { pattern: /(?<=^|[ (£$€])\.(\d+)/g, rewrite: ([, fraction]) => `0.${fraction}` },
  { pattern: /[#№] ?(?=\d)/g, rewrite: () => 'number' },
  { pattern: /(?:−|(?<=[A-Za-z=:] |\()-)(?=[£$€]?\d)/g, rewrite: () => 'minus ' },
  { pattern: /(?<=\d ?)[x×](?= ?[£$€]?\d)/g, rewrite: () => 'times ' },
];

const SYMBOL_RULES: RewriteRule[] = [
  { pattern: /&amp;|&+/g, rewrite: () => 'and' },
  { pattern: /@(?= ?\w)/g, rewrite: () => 'at' },
  { pattern: /(?<=\w[ +]?)\+|\+(?=\w)/g, rewrite: () => 'plus' },
  { pattern: /(?<=\w ?)=(?= ?\w)/g, rewrite: () => 'equals' },
];

/** Rules run in this order, from specific to general, on sentences that match their `trigger`. */
const RULE_GROUPS: { trigger: RegExp; rules: RewriteRule[] }[] = [
  { trigger: /\w\.[a-z]{2}|:\/\//i, rules: ADDRESS_RULES },
  { trigger: /[a-z]/i, rules: ABBREVIATION_RULES },
  {
    trigger: /[\d¼-¾⅓-⅞]/,
    rules: [...NUMBER_SYMBOL_RULES, ...IDENTIFIER_RULES, ...DATE_TIME_RULES, ...QUANTITY_RULES],
  },
  { trigger: /[&@+=]/, rules: SYMBOL_RULES },
  { trigger: /[A-Z]{2}|[Ww]/, rules: LETTER_RULES },
];

/** Rewrites the numbers, symbols and abbreviations of `sentence` as a British speaker says them. */
export function verbalizeSentence(sentence: string): string {
  const spoken = RULE_GROUPS.reduce(
    (text, { trigger, rules }) => (trigger.test(text) ? rules.reduce(applyRule, text) : text),
    sentence,
  );
  if (spoken === sentence || startsWithLowerCase(separateMarks(sentence).core)) return spoken;
  const { leadingMarks, core, trailingMarks } = separateMarks(spoken);
  return leadingMarks + capitalize(core) + trailingMarks;
}
