// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateAlerts: build.mutation({
      query: (queryArg) => ({
        url: `/alerts`,
        method: 'PUT',
        body: queryArg.alertStateRequest,
        headers: {
          Authorization: queryArg.authorization,
        },
      }),
    }),
    listAlertMessages: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/messages`,
        method: 'GET',
        headers: {
          Authorization: queryArg.authorization,
        },
      }),
    }),
    acknowledgeAlertMessage: build.mutation({
      query: (queryArg) => ({
        url: `/alerts/messages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          Authorization: queryArg.authorization,
        },
      }),
    }),
    fetchCertificate: build.mutation({
      query: (queryArg) => ({
        url: `/certificates/fetch`,
        method: 'POST',
        body: queryArg.certificateQueryRequest,
      }),
    }),
    getHealth: build.mutation({
      query: () => ({ url: `/health`, method: 'GET' }),
    }),
    createPass: build.mutation({
      query: (queryArg) => ({
        url: `/passes`,
        method: 'POST',
        body: queryArg.newPassRequest,
      }),
    }),
    getPass: build.mutation({
      query: (queryArg) => ({
        url: `/passes/${encodeURIComponent(String(queryArg.id))}`,
        method: 'GET',
      }),
    }),
    revokePass: build.mutation({
      query: (queryArg) => ({
        url: `/passes/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          Authorization: queryArg.authorization,
        },
      }),
    }),
    getPassActivity: build.mutation({
      query: (queryArg) => ({
        url: `/passes/${encodeURIComponent(String(queryArg.id))}/activity`,
        method: 'GET',
        headers: {
          Authorization: queryArg.authorization,
        },
      }),
    }),
    getPassFile: build.mutation({
      query: (queryArg) => ({
        url: `/passes/${encodeURIComponent(String(queryArg.id))}/files/${encodeURIComponent(String(queryArg.index))}`,
        method: 'GET',
      }),
    }),
    lookupTickets: build.mutation({
      query: (queryArg) => ({
        url: `/tickets/lookup`,
        method: 'POST',
        body: queryArg.licenceRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
