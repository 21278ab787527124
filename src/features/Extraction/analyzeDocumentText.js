import { readDates } from './dates/readDates';
import { detectDocumentType } from './fields/detectDocumentType';
import { readLabelledFields } from './fields/readLabelledFields';
import { parseDocument } from './text/parseDocument';

/**
 * @param {string} text Rows from `rebuildRows`; pages are separated by an empty line.
 * @param {string} today `YYYY-MM-DD`
 * @returns {{fields: object, alternativeDates: object}} `fields` is the result of
 *   `extractDocumentFields`. `alternativeDates` holds the `issueDate` and `expiryDate` with day and
 *   month exchanged, each `null` if the date is unambiguous or the document proves the order.
 */
export function analyzeDocumentText(text, today) {
  const parsedDocument = parseDocument(text);
  const type = detectDocumentType(parsedDocument);
  const { alternativeDates, ...dates } = readDates(parsedDocument, type, today);
  const { certificateNo, ...vehicle } = readLabelledFields(parsedDocument, today);
  return { fields: { type, certificateNo, ...dates, ...vehicle }, alternativeDates };
}
