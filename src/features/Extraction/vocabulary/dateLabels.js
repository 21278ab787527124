import { expandPhrases, splitPhrases } from './splitPhrases';

const DATE_TEMPLATES = `* date, * dt, * date and time, * date time, * time and date, date of *,
  date of the *, dt of *, date and time of *, date time of *, time and date of *`;
const NOUN_TEMPLATES = `*, ${DATE_TEMPLATES}`;

/** Labels that introduce a date, by the role of that date. */
export const DATE_LABELS = {
  expiry: [
    ...expandPhrases(NOUN_TEMPLATES, 'expiry, expiration, expire, expires, expired, expiring, exp'),
    ...expandPhrases(DATE_TEMPLATES, 'end, ending, termination, finish'),
    ...expandPhrases(
      '* to, * until, * till, * til, * through, * thru, * up to, * up until',
      `valid, validity, good, effective, in force, in effect, covered, insured, active, paid up, fit,
      roadworthy, licensed`,
    ),
    ...expandPhrases(
      '* after, * beyond',
      'not valid, not be valid, no longer valid, invalid, void, no cover, no coverage, not be used',
    ),
    ...expandPhrases('*, * to be valid, * to have effect, * to be in force', 'cease, ceases'),
    ...splitPhrases(`ends, ending, will end, shall end, terminate, terminates, terminating, lapses,
      will lapse, date expired, date expires, last day of cover, last valid day,
      date d'expiration, date d'echeance, valable jusqu'au, vencimiento, fecha de vencimiento,
      vence, runs out, run out, tarikh tamat, tarikh luput`),
  ],
  until: splitPhrases('until, till, til, through, thru, up to, up until, end, hasta, hingga'),
  to: splitPhrases('to, to date, and before'),
  renewal: [
    ...expandPhrases(DATE_TEMPLATES, 'renewal, next renewal'),
    ...splitPhrases(`renewal due, renewal due date, next renewal, due for renewal, renew by, renews,
      renew before, renew on or before, renewable on`),
  ],
  nextInspection: expandPhrases(
    'next *, next * due, next * date, next * due date, date of next *, * due, * due date',
    'inspection, test, examination, fitness',
  ),
  start: [
    ...expandPhrases(NOUN_TEMPLATES, 'effective, eff, commencement, commencing, inception, start'),
    ...expandPhrases(DATE_TEMPLATES, 'starting, begin, operative, commence'),
    ...expandPhrases('* from', 'valid, validity, in force, operative, covered, insured'),
    ...splitPhrases(`commence, commences, commenced, starts, starting, started, begins, began,
      beginning, with effect from, wef, takes effect, date d'entree en vigueur, date d'effet,
      date de prise d'effet, tarikh mula, tarikh berkuatkuasa`),
  ],
  from: splitPhrases('from, from date, between, desde, dari'),
  issue: [
    ...expandPhrases(NOUN_TEMPLATES, 'issue, issued, issuance, iss'),
    ...splitPhrases('date issued, issuing date'),
  ],
  period: splitPhrases(`period, periods, term, duration, tenure, effective dates, policy dates,
    cover dates, coverage dates, dates of cover, dates of coverage, vigencia, tempoh`),
  validity: splitPhrases('valid, validity, validity date, in force'),
  unspecified: splitPhrases('date, dt'),
  unrelated: [
    ...expandPhrases(
      DATE_TEMPLATES,
      `birth, print, printing, due, payment, receipt, invoice, proposal, quote, quotation, purchase,
      registration, reg, regn, first registration, manufacture, inspection, test, examination,
      transaction, statement, notice, process, loss, accident, claim, cancellation, endorsement,
      change, cheque, signature, application, transfer, import, retroactive, mailing`,
    ),
    ...splitPhrases(`dob, born, printed, date printed, generated, prepared, processed, signed, dated,
      due, paid, date paid, pay by, payable by, received, sent, mailed, since, revised, rev, edition,
      updated, amended, cancelled, canceled, purchased, first registered, date first registered,
      inspected, tested, examined, prior to, before`),
  ],
};

/** Labels whose value is the time of day at which cover ends. */
export const EXPIRY_TIME_LABELS = expandPhrases('* time, time of *', 'expiry, expiration, end');
