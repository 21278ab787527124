// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.mutation({
      query: () => ({ url: `/health`, method: 'GET' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
