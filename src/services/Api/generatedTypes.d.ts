// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type BrokerEnum = 'up' | 'down';
export type Health = {
  /** Always `up`; otherwise the response is 503. */
  database: string;
  broker: BrokerEnum;
};
export type Error = {
  /** Stable identifier that clients branch on. */
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: any;
  };
};
