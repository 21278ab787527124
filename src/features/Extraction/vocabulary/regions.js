const US_STATE_CODES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
const US_STATE_NAMES = `alabama|alaska|arizona|arkansas|california|colorado|connecticut|delaware|\
florida|georgia|hawaii|idaho|illinois|indiana|iowa|kansas|kentucky|louisiana|maine|maryland|\
massachusetts|michigan|minnesota|mississippi|missouri|montana|nebraska|nevada|new hampshire|\
new jersey|new mexico|new york|carolina|dakota|ohio|oklahoma|oregon|pennsylvania|rhode island|\
tennessee|texas|utah|vermont|virginia|washington|wisconsin|wyoming`;

/** Marks of a document from the United States, where numeric dates are month first. */
export const MONTH_FIRST_MARKERS = [
  new RegExp(`[A-Za-z]{3},? (?:${US_STATE_CODES}),? {1,2}\\d{5}(?:-\\d{4})?(?![\\w/-])`),
  new RegExp(
    `\\b(?:state of (?:${US_STATE_NAMES})|(?:${US_STATE_NAMES}),? (?:\\d{5}\\b|state|auto|insurance|liability|motor|personal|department|dmv|proof|evidence|vehicle|registration|certificate))`,
    'i',
  ),
  /\b(?:naic|acord|uninsured motorists?|financial responsibility|declarations page|policy declarations|insurance (?:identification|id) card)\b/i,
];

/** Wording that is usual in the United States. Several of these together count as a marker. */
export const AMERICAN_TERMS = [
  new RegExp(`[A-Za-z]{3}, (?:${US_STATE_CODES})\\b`),
  /\bauto(?:mobile)?\b/i,
  /\bcoverages?\b/i,
  /\bdeclarations\b/i,
  /\bdeductibles?\b/i,
  /\bexpiration\b/i,
  /\bnamed insured/i,
  /\bpolicy period\b/i,
  /\bstandard time\b/i,
  /\b12:01 ?a\.?m/i,
];

/** Marks of a document from Jamaica or another country where numeric dates are day first. */
export const DAY_FIRST_MARKERS = [
  /\b(?:jamaica(?!,? (?:ny|new york|plain|ave))|trn|mvid|island traffic|cover note|index mark|third.party risks)\b/i,
  /[£₹€]|\bJ\$|\b(?:jmd|irdai?|idv|gstin|abn|period of (?:insurance|cover))\b/i,
];
