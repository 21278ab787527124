import { findAlignedCell, getCellText, hasRole, isFieldLabel } from '../text/navigation';
import { listValueTexts } from './listValueTexts';
import {
  parseCertificateNo,
  parseChassisNo,
  parseColour,
  parseDescription,
  parseKnownMake,
  parseModel,
  parseMvId,
  parsePlate,
  parseUnknownMake,
  parseYear,
} from './parseValues';

const MAX_VALUE_LENGTH = 80;
const VIN_PATTERN = /\b(?=\d*[A-Z])[A-HJ-NPR-Z\d]{13}\d{4}\b/;

// `Registration` and `Vehicle` are labels only when a value follows.
function getFieldRole(token) {
  if (isFieldLabel(token)) return token.role;
  const isCaption = token.gapAfter.includes(':') || token.cell.tokens.at(-1) === token;
  if (!isCaption || token.cell.tokens.indexOf(token) > 1) return undefined;
  if (/^(?:registration|reg|rego)$/i.test(token.text)) return 'plate';
  return /^(?:vehicle|car)$/i.test(token.text) ? 'description' : undefined;
}

/** Returns the row under a header whose columns are only one space apart. */
function listTextsUnderHeader(label) {
  const isHeader = label.cell.tokens.filter(isFieldLabel).length > 1;
  const cell = isHeader && label.row.next && findAlignedCell(label.cell, label.row.next);
  return cell && !cell.tokens.some(isFieldLabel) ? [getCellText(cell)] : [];
}

/** Returns the certificate number and the vehicle's details from a parsed text. */
export function readLabelledFields({ tokens }, today) {
  const labels = tokens.filter((token) => {
    const qualifiers = token.row.tokens.slice(Math.max(0, token.index - 2), token.index);
    const isPrevious = (other) => other.cell === token.cell && hasRole(other, 'previous');
    return getFieldRole(token) && !qualifiers.some(isPrevious);
  });

  function readField(role, parseValue, listTexts = listValueTexts) {
    for (const label of labels.filter((token) => getFieldRole(token) === role)) {
      for (const text of listTexts(label)) {
        const value = parseValue(text.slice(0, MAX_VALUE_LENGTH), today);
        if (value) return value;
      }
    }
    return null;
  }

  const description =
    readField('description', parseDescription) ??
    readField('make', parseDescription) ??
    readField('description', parseDescription, listTextsUnderHeader);

  return {
    certificateNo: readField('certificateNo', parseCertificateNo),
    plate: readField('plate', parsePlate),
    chassisNo:
      readField('chassisNo', parseChassisNo) ??
      readField('chassisNo', (text) => VIN_PATTERN.exec(text)?.[0], listTextsUnderHeader),
    mvId: readField('mvId', parseMvId),
    make:
      readField('make', parseKnownMake) ?? description?.make ?? readField('make', parseUnknownMake),
    model: readField('model', parseModel) ?? description?.model ?? null,
    year: readField('year', parseYear) ?? description?.year ?? null,
    colour: readField('colour', parseColour),
  };
}
