import { detectFileKind } from '../../services/Files/detectFileKind';
import { assertPackageSize } from '../../services/Package/packageFormat';
import { AppError } from '../../utils/AppError';
import { routeDeferred } from './routingSlice';

/**
 * Copies the files at `sourceUris`, which other apps lend only briefly, and defers the screen that
 * opens them. That screen deletes the copies.
 */
export const receiveFiles =
  (sourceUris) =>
  async (dispatch, getState, { fileSystem, temporaryFiles }) => {
    if (sourceUris.length === 0) return;
    const uris = sourceUris.map(() => temporaryFiles.createUri('incoming'));
    try {
      for (const [index, sourceUri] of sourceUris.entries()) {
        assertPackageSize(await fileSystem.getFileSize(sourceUri));
        await fileSystem.copyFile(sourceUri, uris[index]);
      }
      const isPackage =
        uris.length === 1 && (await detectFileKind(fileSystem, uris[0])) === 'package';
      dispatch(
        routeDeferred(
          isPackage
            ? { name: 'ImportPackage', params: { uri: uris[0] } }
            : { name: 'AddDocument', params: { uris } },
        ),
      );
    } catch (error) {
      await Promise.all(uris.map((uri) => fileSystem.deleteFile(uri)));
      const { code, details } =
        error instanceof AppError ? error : { code: 'incoming_file_unreadable' };
      dispatch(routeDeferred({ name: 'AddDocument', params: { error: { code, details } } }));
    }
  };

/** Receives the files in the system's share sheet payload, if there is one. */
export const receiveSharedFiles =
  () =>
  (dispatch, getState, { sharing, mutexes }) =>
    mutexes.incomingFiles.runExclusive(async () => {
      const uris = sharing.getSharedUris();
      if (uris.length === 0) return;
      await dispatch(receiveFiles(uris));
      sharing.clearSharedUris();
    });

/** Receives a file from "Open with". iOS first copies it into the Inbox directory. */
export const receiveOpenedFile =
  (uri) =>
  async (dispatch, getState, { fileSystem }) => {
    await dispatch(receiveFiles([uri]));
    await fileSystem.deleteDirectory(`${fileSystem.documentDirectory}/Inbox`);
  };
