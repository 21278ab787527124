import moment from 'moment';

import { repairDigits } from '../text/ocrConfusions';

// Cover "to midnight" of a date includes the whole of that date.
const END_OF_DAY = '23:59';

const HOUR = '(\\d[\\doil]?|[oil]\\d|[oil]{2}(?=:\\d\\d))';
const MINUTE = '([\\do][\\doil])';
const MERIDIEM = '([ap])\\.? ?m\\b|in the (morning|afternoon|evening)';
const HOURS_SUFFIX = ' ?(?:hours|hrs?|h)\\b';

const SPELLINGS = [
  { source: 'one minute (?:past|after) midnight', readTime: () => '00:01' },
  {
    source: '(?:12(?:[:.]00)? ?)?(?:mid[ -]?night|mn\\b(?<=[\\d ]mn))',
    readTime: () => END_OF_DAY,
  },
  { source: "(?:12(?:[:.]00)? ?)?(?:o'clock )?(?:noon|mid-?day)\\b", readTime: () => '12:00' },
  {
    source: `${HOUR}(?:[:.]? ?${MINUTE})?(?::\\d\\d)? {0,8}(?:o'clock )?(?:${MERIDIEM})`,
    readTime: parseClockTime,
  },
  { source: `${HOUR}:${MINUTE}(?::\\d\\d)?(?:${HOURS_SUFFIX}|(?!\\d))`, readTime: parseClockTime },
  { source: '(?<=(?:from|to|at|:) )(\\d\\d)\\.?(\\d\\d)(?= on )', readTime: parseClockTime },
  { source: `(\\d\\d)\\.?${MINUTE}${HOURS_SUFFIX}`, readTime: parseClockTime },
  { source: '(\\d\\d)(?:h|\\.(?<=at ...)|\\.(?=59)(?<=23.))(\\d\\d)\\b', readTime: parseClockTime },
].map(({ source, readTime }) => ({ source, readTime, pattern: new RegExp(source, 'iy') }));

const TIME_PATTERN = new RegExp(
  `(?<![a-su-z\\d]|\\d[:.])(?:${SPELLINGS.map(({ source }) => source).join('|')})`,
  'gi',
);

function parseClockTime([, hourText, minuteText = '00', meridiemLetter, dayPart]) {
  const clock = repairDigits(`${hourText.padStart(2, '0')}:${minuteText}`);
  if (clock === '24:00') return END_OF_DAY;
  const meridiem = meridiemLetter ?? (dayPart && (/morning/i.test(dayPart) ? 'a' : 'p'));
  // Some insurers add AM or PM to a 24-hour time.
  const isTwelveHour = meridiem && clock >= '01' && clock < '13';
  const time = isTwelveHour
    ? moment.utc(`${clock} ${meridiem}m`, 'hh:mm a', true)
    : moment.utc(clock, 'HH:mm', true);
  return time.isValid() ? time.format('HH:mm') : null;
}

function readTimeAt(line, index) {
  for (const { pattern, readTime } of SPELLINGS) {
    pattern.lastIndex = index;
    const match = pattern.exec(line);
    if (match) return readTime(match);
  }
  return null;
}

/** Returns the times of day in `line`. `time` is `HH:mm`, or `null` if no such time exists. */
export const findTimes = (line) =>
  Array.from(line.matchAll(TIME_PATTERN), ({ 0: text, index }) => ({
    kind: 'time',
    start: index,
    end: index + text.length,
    time: readTimeAt(line, index),
  }));
