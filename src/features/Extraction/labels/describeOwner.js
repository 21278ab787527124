import {
  endsSentence,
  findAlignedCell,
  getRowsAbove,
  getTokensAfter,
  getTokensBefore,
  hasRole,
  isDate,
  isDateLabel,
  isFieldLabel,
  isLabel,
  isNumericWord,
  isSubject,
  isWord,
  takeUntil,
} from '../text/navigation';

const MAX_QUALIFIER_TOKEN_COUNT = 10;
const MAX_HEADING_TOKEN_COUNT = 6;
const MAX_HEADING_DISTANCE = 5;
const DOCUMENT_TYPES = ['insurance', 'fitness', 'registration'];

/** Returns the subjects in the phrase that ends at `anchor`: `Driver's licence` expiry. */
function getSubjectsBefore(anchor) {
  const clause = takeUntil(
    getTokensBefore(anchor).slice(0, MAX_QUALIFIER_TOKEN_COUNT),
    (token) =>
      token.cell !== anchor.cell ||
      isDate(token) ||
      isFieldLabel(token) ||
      isNumericWord(token) ||
      endsSentence(token),
  );
  const nearestIndex = clause.findIndex(isSubject);
  return nearestIndex === -1 ? [] : takeUntil(clause.slice(nearestIndex), isWord).filter(isSubject);
}

/** Returns the subjects that complete `label`: expiry `of licence`. */
function getSubjectsAfter(label) {
  const following = takeUntil(getTokensAfter(label), (token) => token.cell !== label.cell);
  const phrase = takeUntil(following, (token) => isLabel(token) || isDate(token));
  const qualifiesNextLabel =
    isLabel(following[phrase.length]) && !/^(?:of|for)$/i.test(phrase[0]?.text ?? '');
  return qualifiesNextLabel ? [] : phrase.filter(isSubject);
}

const isHeading = (cell) =>
  cell.tokens.length <= MAX_HEADING_TOKEN_COUNT &&
  cell.tokens.filter(isWord).length <= 2 &&
  !cell.tokens.some((token) => isDate(token) || isNumericWord(token)) &&
  !cell.tokens.slice(1).some(({ gapBefore }) => gapBefore.includes(':'));

/** Returns the subjects of a table row's first cell: `Licence    01/02/2026    01/02/2031`. */
function getRowHeaderSubjects(date) {
  const [firstCell, secondCell] = date.row.cells;
  const isRowHeader =
    firstCell !== date.cell &&
    firstCell.tokens.every((token) => isSubject(token) || token.kind === 'filler') &&
    !secondCell.tokens[0].gapBefore.includes(':') &&
    !date.row.tokens.slice(0, date.index).some(isLabel);
  return isRowHeader ? firstCell.tokens.filter(isSubject) : [];
}

/** Returns the subjects to the left of `anchor`: `Licence No. 123    Expires`. */
const getRowSubjects = (anchor) =>
  takeUntil(getTokensBefore(anchor).slice(0, MAX_QUALIFIER_TOKEN_COUNT), endsSentence).filter(
    (token) => isSubject(token) && token.cell.tokens.indexOf(token) < 3,
  );

const endsSection = (token) => isDateLabel(token) && hasRole(token, 'expiry', 'to', 'until');

/** Returns the subjects of the nearest heading. A heading covers only the first expiry under it. */
function getHeadingSubjects(anchor) {
  for (const row of getRowsAbove(anchor.row, MAX_HEADING_DISTANCE)) {
    const cell = row.cells.length === 1 ? row.cells[0] : findAlignedCell(anchor.cell, row);
    if (row.tokens.some(endsSection)) break;
    const hasValue = row.cells[cell?.index + 1]?.tokens.some(
      (token) => isWord(token) || isDate(token),
    );
    if (!cell || hasValue || !isHeading(cell)) continue;
    const subjects = cell.tokens.filter(isSubject);
    const isFieldName = cell.tokens.some(isLabel);
    const isSectionTitle = /details|information|particulars/i.test(cell.tokens.at(-1).text);
    if (isSectionTitle || (subjects.length > 0 && !isFieldName)) return subjects;
  }
  return [];
}

/** Detects a caption such as `Alarm Expiry Date`, whose first words are not in the lexicon. */
function hasUnknownQualifier(anchor) {
  const preceding = getTokensBefore(anchor).filter(({ cell }) => cell === anchor.cell);
  const words = preceding.filter(isWord);
  const isUppercase = ({ text }) => text === text.toUpperCase();
  return (
    words.length <= 3 &&
    words.some((word) => word.text.length > 3 && isUppercase(word) === isUppercase(anchor)) &&
    preceding.every((token) => token.kind === 'filler' || (isWord(token) && !isNumericWord(token)))
  );
}

/**
 * Decides what `date` belongs to, on a document of `type`.
 *
 * @returns {object} `isForeign`: its caption names something else. `isDoubtful`: its surroundings
 *   do. `isOwn`: its caption names this document. `isSecondary`: it names a bundled cover.
 */
export function describeOwner(date, label, type) {
  const anchor = label ?? date;
  const namesOtherType = (subject) =>
    type !== null && subject.role !== type && hasRole(subject, ...DOCUMENT_TYPES);
  const namesOtherThing = (subject) => hasRole(subject, 'previous', 'unrelated');

  const captionSubjects = [
    ...getSubjectsBefore(anchor),
    ...(label ? getSubjectsAfter(label) : []),
    ...getRowHeaderSubjects(date),
  ];
  // On a document of no known type, such as a permit, the heading names the document itself.
  const headingSubjects = type === null ? [] : getHeadingSubjects(anchor);
  const rowSubjects = type === null ? [] : getRowSubjects(anchor);
  const namesThisType = (subjects) => subjects.some((subject) => hasRole(subject, type));
  const namesAnother = (subjects) =>
    subjects.some(namesOtherThing) || (subjects.some(namesOtherType) && !namesThisType(subjects));

  return {
    isForeign:
      namesAnother(captionSubjects) ||
      headingSubjects.some((subject) => hasRole(subject, 'previous')),
    isDoubtful:
      namesAnother(headingSubjects) ||
      rowSubjects.some(namesOtherThing) ||
      hasUnknownQualifier(anchor),
    isOwn: captionSubjects.some((subject) => hasRole(subject, 'document', ...DOCUMENT_TYPES)),
    isSecondary: captionSubjects.some((subject) => hasRole(subject, 'secondaryCover')),
  };
}
