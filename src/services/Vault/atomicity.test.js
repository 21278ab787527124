import { createKeyValueFileSystem } from '../../../dev/keyValueFileSystem';
import { buildDocument, buildOriginal, buildPage } from '../../../test/factories';
import { launchApp, launchWithVehicle, listFileUris } from '../../../test/launchApp';
import { readAllFiles } from '../../../test/packages';
import { addDocument, deleteDocument, editDocument } from '../../features/Documents/documentThunks';
import { deleteVehicle } from '../../store/deleteVehicle';

const FILE_OPERATIONS = ['listNames', 'writeFile', 'moveFile', 'deleteFile'];

const CHANGES = {
  save: ({ vehicles }) =>
    addDocument(
      buildDocument({
        vehicleId: vehicles[0].id,
        pages: [buildPage('a'), buildPage('b')],
        original: buildOriginal(),
      }),
    ),
  edit: ({ documents }) =>
    editDocument(documents[0].id, {
      expiryDate: '2030-01-01',
      pages: [documents[0].pages[1], buildPage('c')],
    }),
  'document delete': ({ documents }) => deleteDocument(documents[0].id),
  'vehicle delete': ({ vehicles }) => deleteVehicle(vehicles[0].id),
};

// Each says whether an operation fails, from its name and how many followed the first failure.
const FAULTS = {
  'one failed operation': (name, laterCount) => laterCount === 0,
  'a full disk': (name) => name === 'writeFile',
  'a killed process': () => true,
};

/** Makes operations fail from `faultIndex` on. Returns a function that counts the operations. */
function injectFault(fileSystem, isFailing, faultIndex) {
  let operationCount = 0;
  for (const name of FILE_OPERATIONS) {
    const runOperation = fileSystem[name];
    fileSystem[name] = async (uri, argument) => {
      const laterCount = operationCount++ - faultIndex;
      if (laterCount < 0 || !isFailing(name, laterCount)) return runOperation(uri, argument);
      // A failed write leaves a partial file.
      if (name === 'writeFile' && laterCount === 0)
        await runOperation(uri, argument.subarray(0, 5));
      throw new Error(`injected failure in ${name}`);
    };
  }
  return () => operationCount;
}

const readState = async (app) => ({
  plates: app.getRecords().vehicles.map(({ plate }) => plate),
  expiryDates: app.getRecords().documents.map(({ expiryDate }) => expiryDate),
  fileContents: await readAllFiles(app),
  blobCount: listFileUris(app.phone, 'documents/vault/blobs').length,
});

/** Runs a change with the fault at `faultIndex`, then reopens the vault on a healthy disk. */
async function runFaultyChange(createChange, isFailing, faultIndex) {
  const app = await launchWithVehicle({ documents: [{ pages: [buildPage('1'), buildPage('2')] }] });
  const oldState = await readState(app);
  const countOperations = injectFault(app.phone.fileSystem, isFailing, faultIndex);
  const [{ status }] = await Promise.allSettled([app.dispatch(createChange(app.getRecords()))]);
  const reopenedApp = await launchApp({
    ...app.phone,
    fileSystem: createKeyValueFileSystem(app.phone.files),
  });
  return {
    oldState,
    reopenedState: await readState(reopenedApp),
    isSaved: status === 'fulfilled',
    operationCount: countOperations(),
  };
}

describe.each(Object.entries(CHANGES))('a %s', (changeName, createChange) => {
  test.each(Object.entries(FAULTS))(
    'with %s at each file operation reopens in the new state if it succeeded, else in the old',
    async (faultName, isFailing) => {
      const { reopenedState: newState, operationCount } = await runFaultyChange(
        createChange,
        isFailing,
        Infinity,
      );
      expect(operationCount).toBeGreaterThan(8);

      for (let faultIndex = 0; faultIndex < operationCount; faultIndex += 1) {
        const { oldState, reopenedState, isSaved } = await runFaultyChange(
          createChange,
          isFailing,
          faultIndex,
        );

        expect({ faultIndex, ...reopenedState }).toEqual({
          faultIndex,
          ...(isSaved ? newState : oldState),
        });
      }
    },
  );
});
