import { callEndpoint } from '../../services/Api/callEndpoint';
import { AppError } from '../../utils/AppError';
import { analyzePages } from '../Capture/analyzePages';
import { readPdf } from '../Capture/readPdf';

function rejectPassword() {
  throw new AppError('portal_unavailable', 'portal returned a password-protected PDF');
}

/**
 * Fetches and renders a certificate. Returns `{document, extractedFields}` and stores nothing.
 *
 * @param {import('../../services/Api/generatedTypes').CertificateQueryRequest} query
 */
export const fetchCertificate =
  (query, { signal, onProgress }) =>
  async (dispatch, getState, { encoding }) => {
    const { pdfBase64, expiryDate, certificateNo } = await dispatch(
      callEndpoint('fetchCertificate', { certificateQueryRequest: query }, { signal }),
    );
    const { pages, original } = await dispatch(
      readPdf(encoding.decodeBase64(pdfBase64), {
        signal,
        onProgress,
        requestPassword: rejectPassword,
      }),
    );
    const { fields } = dispatch(analyzePages(pages));
    const document = {
      type: query.type,
      title: null,
      certificateNo,
      issueDate: fields.issueDate && fields.issueDate <= expiryDate ? fields.issueDate : null,
      expiryDate,
      expiryTime: null,
      isShownToOfficer: true,
      source: 'portal',
      pages,
      original,
    };
    return { document, extractedFields: fields };
  };
