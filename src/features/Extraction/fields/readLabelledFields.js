import {
  getCellText,
  getRowsBelow,
  getTokensBefore,
  hasRole,
  isFieldLabel,
  isLowercaseWord,
} from '../text/navigation';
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

/** Detects a cell such as `No. F0000001` beside or under the title of a certificate. */
function isNumberOfTitle({ text, cell, row, start }) {
  const isNumberSign = start === cell.start && /^(?:no|#)$/i.test(text);
  if (!isNumberSign || getCellText(cell).split(' ').length > 2) return false;
  const titleCell = row.cells[cell.index - 1] ?? row.previous?.cells[0];
  return titleCell !== undefined && /certificate|cover note/i.test(getCellText(titleCell));
}

// `Registration` and `Vehicle` are labels only when a value follows.
function getFieldRole(token) {
  if (isFieldLabel(token)) return token.role;
  if (isNumberOfTitle(token)) return 'certificateNo';
  const isCaption = token.gapAfter.includes(':') || token.cell.tokens.at(-1) === token;
  if (!isCaption || token.cell.tokens.indexOf(token) > 1) return undefined;
  if (/^(?:registration|reg|rego)$/i.test(token.text)) return 'plate';
  return /^(?:vehicle|car)$/i.test(token.text) ? 'description' : undefined;
}

/** Detects `Previous Plate No.`, and a label word inside a sentence. */
function isDisqualified(token) {
  const qualifiers = getTokensBefore(token)
    .slice(0, 2)
    .filter(({ cell }) => cell === token.cell);
  const mayBeProse = /^[a-z]/.test(token.text) && !token.gapAfter.includes(':');
  return qualifiers.some(
    (other) => hasRole(other, 'previous') || (mayBeProse && isLowercaseWord(other)),
  );
}

/** Returns the text of each cell from the row of `label` to the end of a short table under it. */
const listNearbyTexts = ({ row }) =>
  [row, ...getRowsBelow(row, 2)].flatMap(({ cells }) => cells.map(getCellText));

// A VIN and `2015 TOYOTA AXIO` are recognisable even where columns are only one space apart.
const findVin = (text) => VIN_PATTERN.exec(text)?.[0];

function findDatedDescription(text, today) {
  const description = parseDescription(text, today);
  return description?.year ? description : null;
}

/** Returns the certificate number and the vehicle's details from a parsed text. */
export function readLabelledFields({ tokens }, today) {
  const labels = tokens.filter((token) => getFieldRole(token) && !isDisqualified(token));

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
    readField('description', findDatedDescription, listNearbyTexts);

  return {
    certificateNo: readField('certificateNo', parseCertificateNo),
    plate: readField('plate', parsePlate),
    chassisNo:
      readField('chassisNo', parseChassisNo) ?? readField('chassisNo', findVin, listNearbyTexts),
    mvId: readField('mvId', parseMvId),
    make:
      readField('make', parseKnownMake) ?? description?.make ?? readField('make', parseUnknownMake),
    model: readField('model', parseModel) ?? description?.model ?? null,
    year: readField('year', parseYear) ?? description?.year ?? null,
    colour: readField('colour', parseColour),
  };
}
