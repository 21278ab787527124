import { updateVault } from '../Vault/updateVault';
import { MAX_PLATE_LENGTH } from '../Vehicles/plates';
import { assertPlateAvailable } from '../Vehicles/saveVehicle';
import { copyDocuments } from './copyDocuments';

/** Returns `plate`, or a valid variant of it that is not in `takenPlates`. */
export function proposeUniquePlate(plate, takenPlates) {
  let candidate = plate;
  for (let suffix = 2; takenPlates.includes(candidate); suffix += 1) {
    candidate = `${plate.slice(0, MAX_PLATE_LENGTH - String(suffix).length)}${suffix}`;
  }
  return candidate;
}

/** Adds the vehicle in a transfer package under `plate`, with new ids, and returns its id. */
export const importVehicle =
  (contents, plate, options) =>
  async (dispatch, getState, { crypto, clock, fileSystem }) => {
    const createdAt = clock.getNow().toISOString();
    const vehicle = {
      ...contents.manifest.vehicles[0],
      id: crypto.createId(),
      plate,
      createdAt,
      updatedAt: createdAt,
    };
    const documents = contents.manifest.documents.map((document) => ({
      ...document,
      id: crypto.createId(),
      vehicleId: vehicle.id,
      source: 'import',
      createdAt,
    }));

    await dispatch(
      updateVault(async (records, writeFile) => {
        assertPlateAvailable(records.vehicles, vehicle);
        const copies = await copyDocuments(
          fileSystem,
          { contents, documents, writeFile, getFileId: () => crypto.createId() },
          options,
        );
        return {
          ...records,
          vehicles: [...records.vehicles, vehicle],
          documents: [...records.documents, ...copies],
        };
      }),
    );
    return vehicle.id;
  };
