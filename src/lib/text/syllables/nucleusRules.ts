// A score says how likely a letter is to begin a syllable's nucleus. The rules count a syllable from
// `MARGINAL` up. When the table gives another count, the letters with the highest scores are taken.
export const NEVER = 0;
const RARE = 1;
const UNLIKELY = 2;
const POSSIBLE = 3;
export const MARGINAL = 4;
const LIKELY = 5;
const USUAL = 6;
export const CERTAIN = 7;

/**
 * A sticky pattern, tested at the letter's index, and its score. The first match in a list wins.
 * Write `(?<=^a)|(?<=b)`, not `(?<=^a|b)`, whose anchored branch fails to match on Hermes 0.12.
 */
export type NucleusRule = [pattern: RegExp, score: number];

/** For an `e` that follows a consonant. */
export const LETTER_E_RULES: NucleusRule[] = [
  [/(?<=^[^aeiouy]*)e/y, CERTAIN], // the, bed
  [/(?<=som|hom|her|fir|mak|tak|tim|giv)e(?=one|own|out|over|up|af|ab|arm|as$|away)/y, UNLIKELY], // some·one
  [/e[aeiouyY]/y, CERTAIN], // a·gree
  [/(?<=[^aeiouyYlrw]l|[bcdgtv]r)e[sd]?$/y, USUAL], // ta·ble, me·tres
  [/(?<=[td])ed$/y, USUAL], // want·ed
  [/(?<=[sxzcgj]|[cs]h)es$/y, USUAL], // box·es
  [/(?<=[^aeiouyrlc]k|[^aeiouy]w|j|cc|[^o]mb|[au]nd)e$/y, MARGINAL], // Tun·de
  [/(?<=sid|dal|sal|lik|mad|[bcmt]ak)e$/y, UNLIKELY], // lake·side
  [/(?<=^(?![bdr]e).*[aeiou]n?[^aeiouy](?:[aeiou][bkw]|[ai]d|[ae]l|[ou]p))e$/y, MARGINAL], // O·la·mi·de
  [/(?<=[^aeiouy]{2})e[sd]?$/y, POSSIBLE], // taste, Dan·te
  [/e[sd]?$/y, UNLIKELY], // make, hoped
  [/(?<=[^aeiouyYlrw][lr]|ben)e/y, USUAL], // gen·tle·man
  [/e(?:ly|less|ness|ments?$|m[ae]n$|ship|some$|ty$|teen)/y, UNLIKELY], // late·ly
  [/e(?:land|li[fgk]|lines?$|long|load|time|thing|day|ca[sr]|mark|more|room)/y, UNLIKELY], // life·time
  [/e(?:b[eu]rg|bury|by$|ville|ton$|town|mont|field|ford)/y, UNLIKELY], // Wake·field
  [/e(?:shire|side$|[ds]ale|hill|ham$)/y, UNLIKELY], // Aire·dale
  [/e(?:back|ball|berr|board|boat|bod|book|keep|st[oy][nrl]|h(?:ead|old|ous|ow))/y, UNLIKELY], // note·book
  [/e(?:s[bdfglmnvw]|w(?:a[yrt]|ell|h|i[dsf]|o[orm])|f(?:ul|ore$|ish|r))/y, UNLIKELY], // side·ways
  [/(?<=^(?:for|hom|som|lif|tim|fir|hous|hors|whit|ston|saf))e[^nr]/y, UNLIKELY], // life·guard
  [/(?<=^ev)ery/y, POSSIBLE], // ev·ery
  [/e[^aeiouy][aeiouy]/y, LIKELY], // cam·e·ra
  [/e/y, USUAL],
];

/** For a vowel that follows a vowel. Each pattern is tested at the first of the two. */
export const VOWEL_PAIR_RULES: NucleusRule[] = [
  [/.ing(?:s|ly)?$/y, CERTAIN], // go·ing
  [/(?<=[aeiouy].*(?:[cstxg]|sh))(?<!cc|gg)i(?:on|ou|a[lnr]|en|or|um)/y, UNLIKELY], // sta·tion
  [/(?<=[aeiouy].*[cst])ias?$/y, UNLIKELY], // Rus·sia
  [/(?<=ll|[aeiouy][nv])i(?:o[nr]|our|a[mr]|ant|en[tc]|el)/y, POSSIBLE], // mil·lion
  [/(?<=^[cgjqx])i[aou]|(?<=rr)iag/y, UNLIKELY], // Gio·van·ni, Xiang, mar·riage
  [/i[aou]/y, MARGINAL], // pi·a·no
  [/(?<=[aeiouy].*)ie(?:rs?|st)$/y, USUAL], // ear·li·er
  [/(?<!fr)ie(?:t(?![zr])|n[tc]|nne|ll|ls?$|rs?$)/y, MARGINAL], // qui·et
  [/y[aoei](?<!ye(?=[sd]?$))/y, LIKELY], // Ry·an
  [/(?<=[aeiouy].*[^aeiouy])ea[ns]?$/y, LIKELY], // i·de·a
  [/(?<=cr)eat(?!u)|(?<=^p?r)e(?:a(?:li|ct|ff|pp|ss|dj)|in[cfstv]|im|e[mnx].|u[ns])/y, LIKELY], // re·act
  [/(?<=c)o(?:opera|ord|er[cs]|ed|ef)|(?<=^n)aiv/y, LIKELY], // co·or·di·nate
  [/(?<=[cg]|ch)eo[nurf]|eop[al]|(?<=^[jsY])eo/y, UNLIKELY], // George, peo·ple
  [/eo|eu[ms]s?$/y, LIKELY], // vid·e·o
  [/.isms?$|[eu]ists?$|[ao]ic$/y, LIKELY], // he·ro·ic
  [/(?<![shjxY])ua|ual|uo(?![rnY])|(?<=w)ue|ue(?:n[tc]|l$|rs?$)|ui(?:ty|ti[ov]|n|d$)/y, LIKELY], // u·su·al
  [/oe(?:t[ir]|[tmr]s?$|v|x)|oa(?:h?$|li)|aos$/y, LIKELY], // po·em, No·ah
  [/(?<=[aeou])(?:[iu]a|[ie]o|[ei]er)/y, LIKELY], // Mai·a
  [/ee|oo|.y/y, RARE],
  [/ea|ai|ei|ie|oe|oi|au|ou/y, UNLIKELY],
  [/../y, POSSIBLE],
];

/** For any other vowel that follows a consonant or starts the word. */
export const SINGLE_VOWEL_RULES: NucleusRule[] = [
  [/(?<=ic)ally$/y, POSSIBLE], // ba·sic·ally
  [/(?<=bus)iness/y, UNLIKELY], // busi·ness
  [/(?<=[aeiouy][^aeiouy]+)[aiou](?:ll?|[nr])[aeiouy]/y, LIKELY], // fam·i·ly, choc·olate
  [/./y, CERTAIN],
];

/** For `l`, `m` and `n`, which can be a nucleus without a vowel. */
export const CONSONANT_RULES: NucleusRule[] = [
  [/^mc./y, CERTAIN], // Mc·Don·ald
  [/(?<=[aeiouy](?:s|th))ms?$/y, USUAL], // rhy·thm
  [/(?<=[^aeiouy])n't/y, USUAL], // could·n't
  [/^(?:n[dgjkz]|m[bp])[wrh]?[aeiou].+[aeiou]/y, LIKELY], // N·go·zi
  [/(?<=[bcdfgkptz])l(?:ing|ers?$|s?$)/y, POSSIBLE], // set·tl·ing
];
