// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export type UpdateAlertsApiResponse = /** status 200  */ AlertStatus;
export type UpdateAlertsApiArg = {
  authorization: string;
  alertStateRequest: AlertStateRequest;
};
export type ListAlertMessagesApiResponse = /** status 200  */ AlertMessage[];
export type ListAlertMessagesApiArg = {
  authorization: string;
};
export type AcknowledgeAlertMessageApiResponse = unknown;
export type AcknowledgeAlertMessageApiArg = {
  id: string;
  authorization: string;
};
export type FetchCertificateApiResponse = /** status 200  */ Certificate;
export type FetchCertificateApiArg = {
  certificateQueryRequest: CertificateQueryRequest;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type CreatePassApiResponse = /** status 201  */ CreatedPass;
export type CreatePassApiArg = {
  newPassRequest: NewPassRequest;
};
export type GetPassApiResponse = /** status 200  */ Pass;
export type GetPassApiArg = {
  id: string;
};
export type RevokePassApiResponse = unknown;
export type RevokePassApiArg = {
  id: string;
  authorization: string;
};
export type GetPassActivityApiResponse = /** status 200  */ PassActivity;
export type GetPassActivityApiArg = {
  id: string;
  authorization: string;
};
export type GetPassFileApiResponse = /** status 200  */ Blob;
export type GetPassFileApiArg = {
  id: string;
  index: number;
};
export type LookupTicketsApiResponse = /** status 200  */ Ticket[];
export type LookupTicketsApiArg = {
  licenceRequest: LicenceRequest;
};
export type AlertStatus = {
  lastSuccessfulCheckAt: string | null;
};
export type Error = {
  /** Stable identifier that clients branch on. */
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: any;
  };
};
export type AlertStateRequest = {
  /** 9 digits; separators are ignored. */
  licenceNo?: string | null;
  dob?: string | null;
  /** 10 digits; separators are ignored. */
  controlNo?: string | null;
  originalIssueDate?: string | null;
  alertsOn: boolean;
  /** Added to the baseline: these tickets never alert. */
  knownTicketNos?: string[] | null;
};
export type AlertMessage = {
  id: string;
  createdAt: string;
};
export type Certificate = {
  pdfBase64: string;
  expiryDate: string;
  certificateNo: string;
};
export type CertificateType = 'fitness' | 'registration';
export type CertificateQueryRequest = {
  type: CertificateType;
  certificateNo: string;
  chassisNo?: string | null;
  mvId?: string | null;
};
export type BrokerEnum = 'up' | 'down';
export type Health = {
  /** Always `up`; otherwise the response is 503. */
  database: string;
  broker: BrokerEnum;
};
export type CreatedPass = {
  serverPassId: string;
  /** Returned once; the server stores its hash. */
  ownerSecret: string;
};
export type NewPassRequest = {
  renterName: string;
  /** Between 1 hour and 90 days from now. */
  expiresAt: string;
  installId: string;
  /** Ciphertext of the manifest, then of at most 40 pages; at most 20971520 bytes in total. */
  files: Blob[];
};
export type Pass = {
  expiresAt: string;
  fileCount: number;
};
export type PassActivity = {
  viewCount: number;
  lastViewedAt: string | null;
};
export type TicketStatus = 'outstanding' | 'paid' | 'court' | 'warrant' | 'other';
export type Ticket = {
  ticketNo: string;
  offence: string;
  fineJmd: string;
  demeritPoints: number;
  courtDate: string | null;
  status: TicketStatus;
  /** The portal's own word. */
  statusText: string;
  paymentDueDate: string | null;
  courtLocation: string | null;
  issueDate: string | null;
};
export type LicenceRequest = {
  /** 9 digits; separators are ignored. */
  licenceNo: string;
  dob: string;
  /** 10 digits; separators are ignored. */
  controlNo?: string | null;
  originalIssueDate?: string | null;
};
