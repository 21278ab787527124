import { openPackage } from '../../services/Package/openPackage';
import { writePackage } from '../../services/Package/writePackage';
import { listDocumentFiles } from '../../services/Vault/createVault';
import { throwIfCancelled } from '../../utils/throwIfCancelled';
import { readDocumentFile } from '../Documents/documentFiles';
import { selectVehicleDocuments } from '../Documents/documentSelectors';
import { runSystemScreen } from '../Lock/runSystemScreen';
import { selectVehicleById } from '../Vehicles/vehicleSelectors';
import { readPackageContents, verifyPackageFiles } from './packageContents';

/**
 * Writes `manifest` and its documents' files to a package, reads it back, and returns its URI. The
 * file stays until the next export or launch, because the receiving app may read it late.
 */
export const exportPackage =
  ({ kind, fileName, secret, manifest }, { signal, onProgress }) =>
  async (dispatch, getState, services) => {
    const { fileSystem, temporaryFiles, crypto, clock } = services;
    const outputDirectory = `${temporaryFiles.directory}/export`;
    const uri = `${outputDirectory}/${fileName}`;
    const entries = manifest.documents.flatMap((document) =>
      listDocumentFiles(document).map((file) => ({ document, file })),
    );

    function readFile(file, fileIndex) {
      throwIfCancelled(signal);
      onProgress({ current: fileIndex + 1, total: entries.length });
      return dispatch(readDocumentFile(entries[fileIndex].document, file));
    }

    await fileSystem.deleteDirectory(outputDirectory);
    try {
      const key = await writePackage(services, {
        uri,
        kind,
        secret,
        readFile,
        manifest: { ...manifest, createdAt: clock.getNow().toISOString() },
        files: entries.map((entry) => entry.file),
      });
      const contents = await readPackageContents(await openPackage(services, uri), key);
      await verifyPackageFiles(crypto, contents, { signal, onProgress });
      return uri;
    } catch (error) {
      await fileSystem.deleteFile(uri);
      throw error;
    }
  };

/** Leaves out an original that would give a buyer the seller's password or a removed page. */
const removePrivateOriginal = (document) =>
  document.original?.password || document.original?.hasRemovedPages
    ? { ...document, original: null }
    : document;

export const exportVehicle =
  ({ vehicleId, documentIds, pin }, options) =>
  (dispatch, getState) => {
    const vehicle = selectVehicleById(getState(), vehicleId);
    const documents = selectVehicleDocuments(getState(), vehicleId)
      .filter(({ id }) => documentIds.includes(id))
      .map(removePrivateOriginal);
    const manifest = { vehicles: [vehicle], documents };
    return dispatch(
      exportPackage(
        { kind: 'transfer', fileName: 'vehicle-papers.criss', secret: pin, manifest },
        options,
      ),
    );
  };

export const sharePackage =
  (uri) =>
  (dispatch, getState, { sharing }) =>
    dispatch(runSystemScreen(() => sharing.shareFile(uri)));
