import { listDocumentFiles } from '../../services/Vault/createVault';
import { AppError } from '../../utils/AppError';
import { selectSettings } from '../Settings/settingsSlice';
import { formatPlate } from '../Vehicles/plates';
import { selectVehicleById } from '../Vehicles/vehicleSelectors';
import { getInlineDocumentName } from './documentTypes';

/**
 * Decrypts `file` and returns `{bytes, isAltered}`. `bytes` is null if its GCM tag fails, whatever
 * the integrity setting; the SHA-256 is compared only while that setting is on.
 */
export const readCheckedFile =
  (file) =>
  async (dispatch, getState, { vault, crypto }) => {
    try {
      const bytes = await vault.readFile(file.id);
      const { integrityOn } = selectSettings(getState());
      return {
        bytes,
        isAltered: integrityOn && (await crypto.computeSha256(bytes)) !== file.sha256,
      };
    } catch (error) {
      if (error.code === 'decryption_failed') return { bytes: null, isAltered: true };
      throw new AppError('page_unreadable', `file ${file.id} is unreadable`, { cause: error });
    }
  };

/** @returns {Promise<'intact' | 'altered'>} */
export const checkDocumentIntegrity = (document) => async (dispatch) => {
  for (const file of listDocumentFiles(document)) {
    const { isAltered } = await dispatch(readCheckedFile(file));
    if (isAltered) return 'altered';
  }
  return 'intact';
};

/** Decrypts `file` of `document`, or rejects with an error that names the document. */
export const readDocumentFile =
  (document, file) =>
  (dispatch, getState, { vault }) =>
    vault.readFile(file.id).catch((cause) => {
      const { plate } = selectVehicleById(getState(), document.vehicleId);
      throw new AppError('document_unreadable', `file ${file.id} is unreadable`, {
        details: { name: getInlineDocumentName(document), plate: formatPlate(plate) },
        cause,
      });
    });
