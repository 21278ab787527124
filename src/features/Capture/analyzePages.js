import { getJamaicaDate } from '../../utils/jamaicaTime';
import { analyzeDocumentText } from '../Extraction/analyzeDocumentText';

/** Returns `{fields, alternativeDates}` for the text of `pages`. Stored pages have no text. */
export const analyzePages =
  (pages) =>
  (dispatch, getState, { clock }) =>
    analyzeDocumentText(
      pages.map((page) => page.text ?? '').join('\n\n'),
      getJamaicaDate(clock.getNow()),
    );
