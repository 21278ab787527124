const TAB_WIDTH = 8;

const replaceWithSpaces = (match) => ' '.repeat(match.length);

// `0 5/1 2/2 0 2 7`. If only the first digit is detached, it may be a number of its own.
const SPACED_DATE_PATTERN = /(?<![\d/-])\d ?\d ?([/-]) ?\d ?\d ?\1 ?2 ?0 ?\d ?\d(?![\d:./-])/g;
const closeSpacedDate = (date) =>
  /\d \d/.test(date.slice(2).replace(/20 \d\d$/, '')) ? date.replace(/ /g, '') : date;

function expandTabs(line) {
  return line.split('\t').reduce((expanded, part) => {
    const paddedLength = Math.ceil((expanded.length + 2) / TAB_WIDTH) * TAB_WIDTH;
    return expanded + ' '.repeat(paddedLength - expanded.length) + part;
  });
}

/** Returns the lines of `text` without accents, table rules, leaders or typographic variants. */
export const normalizeLines = (text) =>
  text
    .replace(/[°º]/g, 'o')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u00ad\u2010-\u2015\u2212→~]/g, '-')
    .replace(/[\u2044\u2215\\]/g, '/')
    .replace(/[‘’`]/g, "'")
    .replace(/\.{3,}|-{3,}|[_*"\u2500-\u257f]+/g, replaceWithSpaces)
    // A bar inside a number is a misread 1; elsewhere it is a table rule.
    .replace(/(?<=\d[/.-]?)\|(?=[/.-]\d|\d[/.-]\d{4})|(?<=[/.-]\d)\|(?=[/.-])/g, '1')
    .replace(/ \| /g, replaceWithSpaces)
    .replace(/\|/g, '  ')
    .replace(/(?<=\d{4})t0(?=\d)/gi, 'to')
    .replace(SPACED_DATE_PATTERN, closeSpacedDate)
    .split(/\r\n|[\n\r\f\v\u0085\u2028\u2029]/)
    .map((line) => expandTabs(line).trimEnd())
    .filter((line) => line !== '');
