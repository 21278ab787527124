import { MONTH_SOURCES } from '../values/datePatterns';
import { findDates } from '../values/findDates';
import { ORDINAL_SOURCE } from '../vocabulary/numberWords';

const DAY = `(?:\\d{1,2}(?:st|nd|rd|th)?|${ORDINAL_SOURCE})`;
const MONTH = `(?:${MONTH_SOURCES.join('|')})`;
const AFTER_PREPOSITION = '(?<=(?:\\b(?:to|on|of|the|from|until|till|through|expires|date)|[-:]) )';
// The first part of a date, at the end of a cell. A number alone counts only after a preposition.
const DATE_HEADS = [
  `${AFTER_PREPOSITION}(?:${DAY}(?: day)?(?: of)?|\\d{1,4}[/-](?:\\d{1,2}[/-])?)`,
  `\\b${DAY}(?: day)?(?: of)?[ -]${MONTH}[,-]?`,
  `\\b${MONTH}(?: ${DAY},?)?`,
];
const DATE_HEAD_PATTERN = new RegExp(`(?:${DATE_HEADS.join('|')})(?= {2}|$)`, 'gi');
const DAY_PATTERN = /^\d{1,2}$/;
const YEAR_PATTERN = /^\d{4}$/;
const CELL_START_PATTERN = /(?<=^ ?| {2})\S/g;
const MAX_LINE_LENGTH = 400;
const MAX_DATE_LENGTH = 40;

/** Returns the range of `nextLine` that completes the date begun by the match `head`. */
function findDateTail(head, nextLine) {
  const cellStart = head.input.lastIndexOf('  ', head.index);
  for (const { index } of nextLine.matchAll(CELL_START_PATTERN)) {
    if (index < cellStart - 2 || index > head.index + head[0].length) continue;
    const [date] = findDates(`${head[0]} ${nextLine.slice(index, index + MAX_DATE_LENGTH)}`);
    const tailLength = date?.start === 0 ? date.end - head[0].length - 1 : 0;
    if (tailLength > 0 && !date.isMonthOnly) return { start: index, end: index + tailLength };
  }
  return null;
}

/** Returns the date whose day, month and year are the three `lines`, or `null`. */
function joinStackedDate(lines) {
  const parts = lines.map((line) => line.trim());
  const isStack = DAY_PATTERN.test(parts[0]) && YEAR_PATTERN.test(parts[2]);
  return isStack && findDates(parts.join(' '))[0]?.start === 0 ? parts.join(' ') : null;
}

/** Moves the second part of each date that wraps onto the next line up beside its first part. */
export function joinWrappedDates(originalLines) {
  const lines = [...originalLines];
  for (let index = 0; index + 1 < lines.length; index += 1) {
    const stackedDate = joinStackedDate(lines.slice(index, index + 3));
    if (stackedDate) lines.splice(index, 3, stackedDate, '', '');

    const [line, nextLine] = [lines[index], lines[index + 1]];
    if (Math.max(line.length, nextLine.length) > MAX_LINE_LENGTH || !/\d/.test(nextLine)) continue;
    for (const head of line.matchAll(DATE_HEAD_PATTERN)) {
      const range = findDateTail(head, nextLine);
      if (!range) continue;
      const tail = nextLine.slice(range.start, range.end);
      const headEnd = head.index + head[0].length;
      lines[index] = `${line.slice(0, headEnd)} ${tail}${line.slice(headEnd)}`;
      lines[index + 1] =
        nextLine.slice(0, range.start).padEnd(range.end) + nextLine.slice(range.end);
      break;
    }
  }
  return lines;
}
