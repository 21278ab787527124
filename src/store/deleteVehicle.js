import { enqueueRevocations } from '../features/Passes/passThunks';
import { selectRecords } from '../features/Vault/recordsSlice';
import { updateVault } from '../features/Vault/updateVault';

/** Deletes a vehicle with its documents and passes. The passes are revoked first. */
export const deleteVehicle = (vehicleId) => async (dispatch, getState) => {
  const isRetained = (record) => record.vehicleId !== vehicleId;
  await dispatch(
    enqueueRevocations(selectRecords(getState()).passes.filter((pass) => !isRetained(pass))),
  );
  await dispatch(
    updateVault((records) => ({
      ...records,
      vehicles: records.vehicles.filter(({ id }) => id !== vehicleId),
      documents: records.documents.filter(isRetained),
      passes: records.passes.filter(isRetained),
    })),
  );
};
