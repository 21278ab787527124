import { AppError } from '../../utils/AppError';
import { updateById } from '../../utils/collections';
import { createDocumentRecord } from '../Documents/documentRecords';
import { updateVault } from '../Vault/updateVault';

export function assertPlateAvailable(vehicles, { id, plate }) {
  if (vehicles.some((vehicle) => vehicle.plate === plate && vehicle.id !== id)) {
    throw new AppError('plate_taken', `plate of vehicle ${id} belongs to another vehicle`);
  }
}

/** Adds a vehicle, together with `documentValues` if given, and returns its id. */
export const addVehicle = (values, documentValues) => async (dispatch, getState, services) => {
  const createdAt = services.clock.getNow().toISOString();
  const vehicle = { ...values, id: services.crypto.createId(), createdAt, updatedAt: createdAt };
  await dispatch(
    updateVault(async (records, writeFile) => {
      assertPlateAvailable(records.vehicles, vehicle);
      const documents = [...records.documents];
      if (documentValues) {
        documents.push(
          await createDocumentRecord(
            services,
            { ...documentValues, vehicleId: vehicle.id },
            writeFile,
          ),
        );
      }
      return { ...records, vehicles: [...records.vehicles, vehicle], documents };
    }),
  );
  return vehicle.id;
};

export const editVehicle =
  (id, values) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      updateVault((records) => {
        assertPlateAvailable(records.vehicles, { id, plate: values.plate });
        const changes = { ...values, updatedAt: clock.getNow().toISOString() };
        return { ...records, vehicles: updateById(records.vehicles, id, changes) };
      }),
    );
