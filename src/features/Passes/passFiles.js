import {
  BYTES_PER_MEGABYTE,
  MAX_PASS_MEGABYTES,
  MAX_PASS_PAGE_COUNT,
} from '../../constants/limits';
import { i18n } from '../../locales/i18n';
import { AppError } from '../../utils/AppError';
import { formatInstantDate } from '../../utils/formatDates';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { readDocumentFile } from '../Documents/documentFiles';
import { selectDocumentById } from '../Documents/documentSelectors';
import { getDocumentName } from '../Documents/documentTypes';
import { selectVehicleById } from '../Vehicles/vehicleSelectors';
import { getPassFileLabel, PASS_FORMAT_VERSION } from './passFormat';

/** Returns the documents of a pass, and `{document, page}` for each of their pages. */
function selectPassContents(state, { documentIds }) {
  const documents = documentIds.map((id) => selectDocumentById(state, id));
  const entries = documents.flatMap((document) =>
    document.pages.map((page) => ({ document, page })),
  );
  if (entries.length > MAX_PASS_PAGE_COUNT) {
    throw new AppError(
      'pass_too_many_pages',
      `pageCount must be at most ${MAX_PASS_PAGE_COUNT}, received ${entries.length}`,
    );
  }
  return { documents, entries };
}

function createManifest(
  { renterName, expiresAt },
  { plate, make, model, year, colour },
  documents,
) {
  const allPages = documents.flatMap((document) => document.pages);
  return {
    formatVersion: PASS_FORMAT_VERSION,
    renterName,
    expiresAt,
    vehicle: { plate, make, model, year, colour },
    documents: documents.map((document) => ({
      type: document.type,
      title: getDocumentName(document),
      expiryDate: document.expiryDate,
      expiryTime: document.expiryTime,
      pages: document.pages.map((page) => ({
        fileIndex: allPages.indexOf(page) + 1,
        width: page.width,
        height: page.height,
      })),
    })),
  };
}

const watermarkPage =
  (sendRequest, { document, page }, { renterName, expiresAt }) =>
  async (dispatch, getState, { encoding }) => {
    const { base64 } = await sendRequest('watermarkPage', {
      base64: encoding.encodeBase64(await dispatch(readDocumentFile(document, page))),
      text: `${renterName} · ${i18n.t('passes.until', { date: formatInstantDate(expiresAt) })}`,
    });
    return encoding.decodeBase64(base64);
  };

/** Returns the first page of the pass that `values` describe, as the renter will see it. */
export const createPassPreview =
  (values) =>
  async (dispatch, getState, { renderer }) => {
    const [entry] = selectPassContents(getState(), values).entries;
    const bytes = await renderer.runSession((sendRequest) =>
      dispatch(watermarkPage(sendRequest, entry, values)),
    );
    return { ...entry.page, bytes };
  };

/** Returns the manifest and the watermarked pages of a pass, each encrypted with `key`. */
export const encryptPassFiles =
  (values, key, { signal, onProgress }) =>
  async (dispatch, getState, { renderer, cipher, encoding }) => {
    const { documents, entries } = selectPassContents(getState(), values);
    const manifest = createManifest(
      values,
      selectVehicleById(getState(), values.vehicleId),
      documents,
    );
    const files = [];
    let byteCount = 0;

    async function addFile(plaintext) {
      files.push(
        await cipher.encryptBytes(
          key,
          plaintext,
          encoding.encodeUtf8(getPassFileLabel(files.length)),
        ),
      );
      byteCount += files.at(-1).length;
      if (byteCount > MAX_PASS_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new AppError(
          'pass_too_large',
          `pass must be at most ${MAX_PASS_MEGABYTES} MB, reached ${byteCount} bytes`,
        );
      }
    }

    await addFile(encoding.encodeUtf8(JSON.stringify(manifest)));
    await renderer.runSession(async (sendRequest) => {
      for (const [index, entry] of entries.entries()) {
        onProgress({ current: index + 1, total: entries.length });
        await addFile(await dispatch(watermarkPage(sendRequest, entry, values)));
        throwIfCancelled(signal);
      }
    });
    return files;
  };
