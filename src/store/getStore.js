import { configureStore, weakMapMemoize } from '@reduxjs/toolkit';

import { clockReducer } from '../features/Clock/clockSlice';
import { deviceReducer } from '../features/Device/deviceSlice';
import { lockReducer } from '../features/Lock/lockSlice';
import { pendingRequestIdsReducer } from '../features/Requests/pendingRequests';
import { routingReducer } from '../features/Routing/routingSlice';
import { settingsReducer } from '../features/Settings/settingsSlice';
import { recordsReducer } from '../features/Vault/recordsSlice';
import { baseApi } from '../services/Api/baseApi';
import { createServices } from '../services/createServices';
import { createListeners } from './listeners';

// Memoised, because the app and its background task must not open the same files twice.
export const getServices = weakMapMemoize(createServices);

export const getStore = weakMapMemoize((adapters) => {
  const services = getServices(adapters);
  return configureStore({
    reducer: {
      records: recordsReducer,
      lock: lockReducer,
      settings: settingsReducer,
      device: deviceReducer,
      clock: clockReducer,
      routing: routingReducer,
      pendingRequestIds: pendingRequestIdsReducer,
      [baseApi.reducerPath]: baseApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse a fleet's records on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(services))
        .concat(baseApi.middleware),
    devTools: false,
  });
});
