import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../utils/collections';

export const selectVehicles = (state) => state.records.vehicles;

export const selectVehicleById = (state, vehicleId) =>
  selectVehicles(state).find(({ id }) => id === vehicleId);

export const selectVehiclesByPlate = createSelector([selectVehicles], (vehicles) =>
  [...vehicles].sort((first, second) => compareStrings(first.plate, second.plate)),
);

export const selectPlates = createSelector([selectVehicles], (vehicles) =>
  vehicles.map(({ plate }) => plate),
);
