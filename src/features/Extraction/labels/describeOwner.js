import { getTokensBefore, hasRole, isNumericWord, isWord } from '../text/navigation';
import {
  getColumnTitleSubjects,
  getHeadingSubjects,
  getItemSubjectsAbove,
  getRowCaptions,
  getRowTitleSubjects,
  getSubjectsAfter,
  getSubjectsBefore,
} from './findSubjects';

const DOCUMENT_TYPES = ['insurance', 'fitness', 'registration'];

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

function namesAnother(subjects, type) {
  const roles = subjects.map(({ role }) => role);
  const hasAnyRole = (...candidates) => candidates.some((role) => roles.includes(role));
  return (
    hasAnyRole('previous', 'otherPaper', 'transaction', 'unrelated') ||
    (hasAnyRole('licence') && type !== 'registration') ||
    (hasAnyRole(...DOCUMENT_TYPES) && type !== null && !hasAnyRole(type))
  );
}

/**
 * Decides what `value` belongs to, on a document of `type`.
 *
 * @returns {object} `isForeign`: its caption names something else. `isDoubtful`: its surroundings
 *   name something else that expires. `isQualified`: unknown or unrelated words may qualify its
 *   label. `isOwn`: its caption names this document. `isSecondary`: it names a bundled cover.
 */
export function describeOwner(value, label, type) {
  const anchor = label ?? value;
  const { adjacent, distant } = getSubjectsBefore(anchor);
  const caption = [
    ...adjacent,
    ...(label ? getSubjectsAfter(label) : []),
    ...getRowTitleSubjects(value),
    ...getColumnTitleSubjects(value),
  ];
  const heading = getHeadingSubjects(anchor);
  const nearby = [
    // A plate beside an expiry date does not own it.
    ...getRowCaptions(anchor).filter((token) => !hasRole(token, 'registration')),
    ...getItemSubjectsAbove(anchor).filter((subject) => hasRole(subject, 'licence', 'transaction')),
  ];
  const surroundings = [
    distant.filter((subject) => !hasRole(subject, 'previous')),
    heading,
    nearby,
  ];
  // On a document of no known type, such as a licence, the surroundings name the document itself.
  const hasOwnExpiry = (subject) =>
    hasRole(subject, 'previous', 'transaction') ||
    (type !== null && hasRole(subject, 'licence', 'otherPaper'));
  const namesDocument = (subject) => hasRole(subject, 'document', ...DOCUMENT_TYPES);

  return {
    isForeign:
      namesAnother(caption, type) || heading.some((subject) => hasRole(subject, 'previous')),
    isDoubtful: namesAnother(surroundings.flat().filter(hasOwnExpiry), type),
    isQualified:
      hasUnknownQualifier(anchor) ||
      [distant, heading, nearby].some((subjects) => namesAnother(subjects, type)),
    isOwn:
      caption.some(namesDocument) || (distant.some(namesDocument) && !namesAnother(distant, type)),
    isSecondary: caption.some((subject) => hasRole(subject, 'secondaryCover')),
  };
}
