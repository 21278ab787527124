import { splitPhrases } from './splitPhrases';

/** Words that may stand around a date label without changing its meaning. */
export const FILLER_WORDS =
  splitPhrases(`a, an, the, this, that, these, your, you, you're, our, its,
  it, of, on, at, in, for, and, or, as, by, is, are, be, will, shall, has, was, which, with, after,
  remain, remains, runs, hereby, now, new, current, only, automatically, both, day, days, dates, time,
  times, hours, hrs, hr, inclusive, including, included, incl, standard, std, local, daylight,
  eastern, central, mountain, pacific, atlantic, gmt, bst, utc, est, edt, cst, cdt, mst, mdt, pst,
  pdt, ast, ist, aest, aedt, awst, nzst, et, ct, pt, jamaica time, jamaican time,
  motor, vehicle, car, auto, automobile, private, commercial,
  comprehensive, package, temporary, section, details, information, particulars, purpose, purposes,
  relevant, law, laws, act, regulations, ordinance, enactment, dd, mm, mmm, yy, yyyy, dd mm yyyy,
  mm dd yyyy, monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed,
  thu, thur, thurs, fri, sat, sun, mo day yr, mo day year, month day year, day month year,
  year month day, yr mo day, y m d, d m y, m d y, y a m d j, t, on or before, on or after,
  no later than, last day of, the end of, end of day`);
