"""Every operation that a phone may push."""

from typing import Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from hookline.api.schema_types import RecordId, RequestSchema
from hookline.assignments.child_schemas import EvidencePayload
from hookline.assignments.schemas import AssignmentChanges, AssignmentPayload
from hookline.attempts.schemas import AttemptPayload
from hookline.condition_reports.schemas import ConditionReportPayload
from hookline.confirmations.schemas import PhoneConfirmationPayload
from hookline.hold_alerts.schemas import HoldAlertAcknowledgementPayload
from hookline.photos.schemas import PhotoCaptionPayload, PhotoPayload
from hookline.police_notifications.schemas import PoliceNotificationPayload
from hookline.recoveries.schemas import RecoveryPayload
from hookline.run_lists.schemas import RunListPayload
from hookline.signatures.schemas import SignaturePayload
from hookline.timeline.schemas import FlagResolutionPayload
from hookline.tow_events.schemas import TowEventPayload
from hookline.vin_verifications.schemas import VinVerificationPayload


class Operation(RequestSchema):
    id: RecordId
    record_id: RecordId


class CreateAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["create"]
    payload: AssignmentPayload


class UpdateAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["update"]
    version: int = Field(ge=0, description="The version shown when the form opened")
    payload: AssignmentChanges


class DeleteAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["delete"]


class ResolveFlagOperation(Operation):
    table: Literal["timeline_notes"]
    op: Literal["update"]
    payload: FlagResolutionPayload


class CreateAttemptOperation(Operation):
    table: Literal["attempts"]
    op: Literal["create"]
    payload: AttemptPayload


class DeleteAttemptOperation(Operation):
    table: Literal["attempts"]
    op: Literal["delete"]
    payload: EvidencePayload


class CreatePhotoOperation(Operation):
    table: Literal["photos"]
    op: Literal["create"]
    payload: PhotoPayload


class UpdatePhotoOperation(Operation):
    table: Literal["photos"]
    op: Literal["update"]
    payload: PhotoCaptionPayload


class DeletePhotoOperation(Operation):
    table: Literal["photos"]
    op: Literal["delete"]
    payload: EvidencePayload


class SaveConditionReportOperation(Operation):
    table: Literal["condition_reports"]
    op: Literal["create", "update"]
    payload: ConditionReportPayload


class DeleteConditionReportOperation(Operation):
    table: Literal["condition_reports"]
    op: Literal["delete"]
    payload: EvidencePayload


class CreateSignatureOperation(Operation):
    table: Literal["signatures"]
    op: Literal["create"]
    payload: SignaturePayload


class CreateRecoveryOperation(Operation):
    table: Literal["recoveries"]
    op: Literal["create"]
    payload: RecoveryPayload


class CreatePhoneConfirmationOperation(Operation):
    table: Literal["assignment_confirmations"]
    op: Literal["create"]
    payload: PhoneConfirmationPayload


class CreateTowEventOperation(Operation):
    table: Literal["tow_events"]
    op: Literal["create"]
    payload: TowEventPayload


class CreateVinVerificationOperation(Operation):
    table: Literal["vin_verifications"]
    op: Literal["create"]
    payload: VinVerificationPayload


class CreatePoliceNotificationOperation(Operation):
    table: Literal["police_notifications"]
    op: Literal["create"]
    payload: PoliceNotificationPayload


class AcknowledgeHoldAlertOperation(Operation):
    table: Literal["hold_alerts"]
    op: Literal["update"]
    payload: HoldAlertAcknowledgementPayload


class SaveRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["create", "update"]
    payload: RunListPayload


class DeleteRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["delete"]


EvidenceOperation = (
    CreateAttemptOperation
    | CreatePhotoOperation
    | SaveConditionReportOperation
    | CreateSignatureOperation
    | CreateRecoveryOperation
    | CreatePhoneConfirmationOperation
    | CreateTowEventOperation
    | CreateVinVerificationOperation
    | CreatePoliceNotificationOperation
)

SyncOperation = TypeAliasType(
    "SyncOperation",
    CreateAssignmentOperation
    | UpdateAssignmentOperation
    | DeleteAssignmentOperation
    | ResolveFlagOperation
    | CreateAttemptOperation
    | DeleteAttemptOperation
    | CreatePhotoOperation
    | UpdatePhotoOperation
    | DeletePhotoOperation
    | SaveConditionReportOperation
    | DeleteConditionReportOperation
    | CreateSignatureOperation
    | CreateRecoveryOperation
    | CreatePhoneConfirmationOperation
    | CreateTowEventOperation
    | CreateVinVerificationOperation
    | CreatePoliceNotificationOperation
    | AcknowledgeHoldAlertOperation
    | SaveRunListOperation
    | DeleteRunListOperation,
)
