import { createAction } from '@reduxjs/toolkit';

import { EMPTY_RECORDS } from '../../services/Vault/createVault';

export const recordsChanged = createAction('records/changed');

// Not createSlice: Immer would traverse and freeze every record of a fleet on each unlock.
export const recordsReducer = (records = EMPTY_RECORDS, action) =>
  recordsChanged.match(action) ? action.payload : records;

export const selectRecords = (state) => state.records;
