import type { ApiSchemas } from '@/src/services/api/apiClient';

export type Shipment = ApiSchemas['ShipmentSummary'];
export type ShipmentDetail = ApiSchemas['ShipmentDetail'];
export type ShipmentLogger = ApiSchemas['ShipmentLogger'];
export type ShipmentPage = ApiSchemas['ShipmentPage'];
export type RemoteSession = ApiSchemas['SessionSummary'];
export type RemoteSessionDetail = ApiSchemas['SessionDetail'];
export type RemoteFile = ApiSchemas['UploadSummary'];
