import { analyzeDocumentText } from './analyzeDocumentText';

/**
 * @param {string} text Rows from `rebuildRows`; pages are separated by an empty line.
 * @param {string} today `YYYY-MM-DD`
 * @returns {object} `type`, `certificateNo`, `issueDate`, `expiryDate`, `expiryTime`, `plate`,
 *   `chassisNo`, `mvId`, `make`, `model`, `year` and `colour`, each `null` when not found.
 */
export const extractDocumentFields = (text, today) => analyzeDocumentText(text, today).fields;
