/** Short names for the generated types of the sync protocol. */
import type { components } from "@/lib/api/schema";

export type Schemas = components["schemas"];

export type Company = Schemas["CompanyRecord"];
export type User = Schemas["UserRecord"];
export type Client = Schemas["ClientRecord"];
export type ClientHold = Schemas["ClientHoldRecord"];
export type Assignment = Schemas["AssignmentAggregate"];
export type AssignmentStatus = Assignment["status"];
export type AssignmentType = Assignment["assignment_type"];
export type AssetType = Assignment["asset_type"];
export type CloseReason = NonNullable<Assignment["close_reason"]>;
export type AssignmentAddress = Schemas["AddressRecord"];
export type AddressType = AssignmentAddress["address_type"];
export type BadAddressReason = NonNullable<AssignmentAddress["bad_reason"]>;
export type StatusEvent = Schemas["StatusEventRecord"];
export type TimelineNote = Schemas["TimelineNoteRecord"];
export type Attachment = Schemas["AttachmentRecord"];
export type Contact = Schemas["ContactRecord"];
export type Attempt = Schemas["AttemptRecord"];
export type Photo = Schemas["PhotoRecord"];
export type ConditionReport = Schemas["ConditionReportRecord"];
export type DamageItem = Schemas["DamageItemRecord"];
export type Signature = Schemas["SignatureRecord"];
export type VoidedRecovery = Schemas["VoidedRecoveryRecord"];
export type Recovery = Schemas["RecoveryRecord"];
export type AssignmentConfirmation = Schemas["AssignmentConfirmationRecord"];
export type TowEvent = Schemas["TowEventRecord"];
export type VinVerification = Schemas["VinVerificationRecord"];
export type PoliceNotification = Schemas["PoliceNotificationRecord"];
export type PoliceAgency = Schemas["PoliceAgencyRecord"];
export type JurisdictionRule = Schemas["JurisdictionRuleRecord"];
export type TowJurisdiction = Schemas["TowJurisdictionRecord"];
export type Notice = Schemas["NoticeRecord"];
export type NoticeEvent = Schemas["NoticeEventRecord"];
export type Restriction = Schemas["RestrictionRecord"];
export type RestrictionKind = Restriction["kind"];
export type Zone = Schemas["ZoneRecord"];
export type StorageLot = Schemas["StorageLotRecord"];
export type CustodyEvent = Schemas["CustodyEventRecord"];
export type PropertyInventory = Schemas["PropertyInventoryRecord"];
export type PropertyItem = Schemas["PropertyItemRecord"];
export type PropertyDisposition = Schemas["PropertyDispositionRecord"];
export type ReleaseAuthorization = Schemas["ReleaseAuthorizationRecord"];
export type Handover = Schemas["HandoverRecord"];
export type RunList = Schemas["RunListAggregate"];
export type RunListChanges = Schemas["RunListChanges"];
export type EndPoint = Schemas["EndPoint"];
export type RunStop = Schemas["RunStopRecord"];
export type HoldAlert = Schemas["HoldAlertRecord"];

export type SyncOperation = Schemas["SyncOperation"];
export type ErrorResponse = Schemas["ErrorResponse"];
export type ErrorCode = ErrorResponse["code"];

type WithoutId<Operation> = Operation extends unknown
  ? Omit<Operation, "id">
  : never;

/** A change as a screen describes it; the queue gives it its id. */
export type OperationInput = WithoutId<SyncOperation>;

export type CreationInput<Table extends OperationInput["table"]> = Extract<
  OperationInput,
  { table: Table; op: "create" }
>;

/** The server's error, or `network_error` when no valid answer arrived. */
export type RequestFailure = Omit<ErrorResponse, "code"> & {
  code: ErrorResponse["code"] | "network_error";
};

/** Named as in the `fields` of the server's `recovery_requirements_missing`. */
export type RecoveryRequirement = "photos" | "report_id" | "agent_signature_id";
