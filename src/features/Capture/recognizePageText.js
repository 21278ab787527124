import { logError } from '../../utils/logError';
import { rebuildRows } from '../Extraction/rebuildRows';

/** Returns the text of the JPEG in `bytes`, or an empty string if OCR fails. */
export async function recognizePageText({ ocr, temporaryFiles }, bytes) {
  try {
    return rebuildRows(
      await temporaryFiles.withTemporaryFile({ bytes, extension: 'jpg' }, ocr.recognizeText),
    );
  } catch (error) {
    logError(error);
    return '';
  }
}
