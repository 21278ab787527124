import { callEndpoint } from '../../services/Api/callEndpoint';
import { updateById } from '../../utils/collections';
import { enqueueRequests } from '../Requests/pendingRequests';
import { selectSettings } from '../Settings/settingsSlice';
import { updateVault } from '../Vault/updateVault';
import { encryptPassFiles } from './passFiles';
import { getRevocationId, hasPassEnded, selectPassById } from './passSelectors';

const getOwnerArguments = (pass) => ({
  id: pass.serverPassId,
  authorization: `Bearer ${pass.ownerSecret}`,
});

const updatePass = (passId, changes) =>
  updateVault((records) => ({ ...records, passes: updateById(records.passes, passId, changes) }));

/** Queues a revocation for each of `passes` that has not ended. Revoking is idempotent. */
export const enqueueRevocations =
  (passes) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      enqueueRequests(
        passes
          .filter((pass) => !hasPassEnded(pass, clock.getNow()))
          .map((pass) => ({
            id: getRevocationId(pass),
            endpointName: 'revokePass',
            endpointArguments: getOwnerArguments(pass),
          })),
      ),
    );

const uploadPass =
  ({ renterName, expiresAt }, files, signal) =>
  (dispatch, getState, { createFormPart }) => {
    const form = new FormData();
    form.append('renterName', renterName);
    form.append('expiresAt', expiresAt);
    form.append('installId', selectSettings(getState()).installId);
    files.forEach((bytes, index) => form.append('files', createFormPart(bytes, `${index}.bin`)));
    return dispatch(callEndpoint('createPass', { newPassRequest: form }, { signal }));
  };

/** Watermarks, encrypts and uploads a pass, and returns its id. */
export const createPass =
  (values, { signal, onProgress }) =>
  async (dispatch, getState, { cipher, crypto, encoding, clock }) => {
    const key = cipher.createKey();
    const files = await dispatch(encryptPassFiles(values, key, { signal, onProgress }));
    onProgress({ isUploading: true });
    const { serverPassId, ownerSecret } = await dispatch(uploadPass(values, files, signal));

    const pass = {
      ...values,
      id: crypto.createId(),
      serverPassId,
      ownerSecret,
      key: encoding.encodeHex(key),
      viewCount: 0,
      lastViewedAt: null,
      revokedAt: null,
      createdAt: clock.getNow().toISOString(),
    };
    try {
      await dispatch(updateVault((records) => ({ ...records, passes: [...records.passes, pass] })));
    } catch (error) {
      await dispatch(enqueueRevocations([pass]));
      throw error;
    }
    return pass.id;
  };

export const revokePass =
  (passId) =>
  async (dispatch, getState, { clock }) => {
    await dispatch(enqueueRevocations([selectPassById(getState(), passId)]));
    await dispatch(updatePass(passId, { revokedAt: clock.getNow().toISOString() }));
  };

export const removePass = (passId) =>
  updateVault((records) => ({
    ...records,
    passes: records.passes.filter(({ id }) => id !== passId),
  }));

export const refreshPassActivity = (passId) => async (dispatch, getState) => {
  const pass = selectPassById(getState(), passId);
  /** @type {import('../../services/Api/generatedTypes').GetPassActivityApiResponse} */
  const { viewCount, lastViewedAt } = await dispatch(
    callEndpoint('getPassActivity', getOwnerArguments(pass)),
  );
  if (viewCount !== pass.viewCount) await dispatch(updatePass(passId, { viewCount, lastViewedAt }));
};
