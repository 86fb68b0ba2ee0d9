"""Every operation that a phone may push, with its handler."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar, get_args

from pydantic import BaseModel, ValidationError

from hookline import run_lists
from hookline.api.errors import InvalidFieldsError, convert_validation_error
from hookline.api.schema_types import RecordId
from hookline.assignments import address_operations as addresses
from hookline.assignments import contacts, creation, deletion, timeline, updates
from hookline.assignments import restriction_operations as restrictions
from hookline.assignments.reinstated_holds import (
    ReinstateHoldOperation,
    create_reinstated_hold,
)
from hookline.assignments.schemas import (
    CreateAssignmentOperation,
    DeleteAssignmentOperation,
    UpdateAssignmentOperation,
)
from hookline.changes.operations import Conflict, Operation
from hookline.changes.transaction import ChangeContext
from hookline.evidence import attempts, photos, signatures
from hookline.evidence import condition_reports as reports
from hookline.hold_alerts import acknowledgement
from hookline.lots import (
    custody_events,
    handovers,
    property_dispositions,
    property_items,
)
from hookline.lots import release_authorizations as authorizations
from hookline.models.change_log import INITIAL_EPOCH
from hookline.towing import (
    confirmations,
    incidents,
    jurisdictions,
    notices,
    police_notifications,
    recoveries,
    tow_events,
    tow_requests,
    vin_verifications,
    voided_recoveries,
)

OperationType = TypeVar("OperationType", bound=Operation)


class OperationEnvelope(BaseModel):
    """An operation of which only the id has been validated.

    The rest is validated per operation, so an invalid one does not fail its batch.
    """

    id: RecordId
    table: object = None
    op: object = None
    record_id: object = None
    version: object = None
    payload: object = None
    epoch: object = INITIAL_EPOCH
    previous_result: object = None


@dataclass(frozen=True)
class Handler:
    schema: type[Operation]
    apply_envelope: Callable[[ChangeContext, OperationEnvelope], Conflict | None]

    def list_allowed_values(self, field: str) -> tuple[str, ...]:
        return get_args(self.schema.model_fields[field].annotation)


def bind_schema(
    schema: type[OperationType],
    apply_operation: Callable[[ChangeContext, OperationType], Conflict | None],
) -> Handler:
    return Handler(
        schema,
        lambda context, envelope: apply_operation(
            context, parse_operation(schema, envelope)
        ),
    )


HANDLERS = [
    bind_schema(CreateAssignmentOperation, creation.apply_create),
    bind_schema(UpdateAssignmentOperation, updates.apply_update),
    bind_schema(DeleteAssignmentOperation, deletion.apply_delete),
    bind_schema(
        restrictions.CreateRestrictionOperation, restrictions.create_restriction
    ),
    bind_schema(restrictions.ClearRestrictionOperation, restrictions.clear_restriction),
    bind_schema(addresses.CreateAddressOperation, addresses.create_address),
    bind_schema(addresses.UpdateAddressOperation, addresses.update_address),
    bind_schema(addresses.DeleteAddressOperation, addresses.delete_address),
    bind_schema(ReinstateHoldOperation, create_reinstated_hold),
    bind_schema(contacts.CreateContactOperation, contacts.create_contact),
    bind_schema(contacts.UpdateContactOperation, contacts.update_contact),
    bind_schema(contacts.DeleteContactOperation, contacts.delete_contact),
    bind_schema(timeline.ResolveFlagOperation, timeline.resolve_flag),
    bind_schema(attempts.CreateAttemptOperation, attempts.create_attempt),
    bind_schema(attempts.DeleteAttemptOperation, attempts.delete_attempt),
    bind_schema(photos.CreatePhotoOperation, photos.create_photo),
    bind_schema(photos.UpdatePhotoOperation, photos.update_caption),
    bind_schema(photos.DeletePhotoOperation, photos.delete_photo),
    bind_schema(photos.WithdrawPhotoOperation, photos.withdraw_photo),
    bind_schema(reports.SaveConditionReportOperation, reports.save_report),
    bind_schema(reports.DeleteConditionReportOperation, reports.delete_report),
    bind_schema(signatures.CreateSignatureOperation, signatures.create_signature),
    bind_schema(recoveries.CreateRecoveryOperation, recoveries.create_recovery),
    bind_schema(
        voided_recoveries.VoidRecoveryOperation, voided_recoveries.void_recovery
    ),
    bind_schema(
        confirmations.CreatePhoneConfirmationOperation,
        confirmations.create_phone_confirmation,
    ),
    bind_schema(
        jurisdictions.CreateTowJurisdictionOperation, jurisdictions.correct_jurisdiction
    ),
    bind_schema(notices.CreateNoticeEventOperation, notices.create_notice_event),
    bind_schema(tow_events.CreateTowEventOperation, tow_events.create_tow_event),
    bind_schema(tow_requests.CreateTowRequestOperation, tow_requests.create_request),
    bind_schema(tow_requests.UpdateTowRequestOperation, tow_requests.update_request),
    bind_schema(incidents.CreateIncidentOperation, incidents.create_incident),
    bind_schema(incidents.ResolveIncidentOperation, incidents.resolve_incident),
    bind_schema(
        vin_verifications.CreateVinVerificationOperation,
        vin_verifications.create_vin_verification,
    ),
    bind_schema(
        police_notifications.CreatePoliceNotificationOperation,
        police_notifications.create_police_notification,
    ),
    bind_schema(
        acknowledgement.AcknowledgeHoldAlertOperation, acknowledgement.acknowledge_alert
    ),
    bind_schema(
        custody_events.CreateCustodyEventOperation, custody_events.create_custody_event
    ),
    bind_schema(
        property_items.CreatePropertyInventoryOperation, property_items.create_inventory
    ),
    bind_schema(property_items.CreatePropertyItemOperation, property_items.create_item),
    bind_schema(property_items.UpdatePropertyItemOperation, property_items.update_item),
    bind_schema(
        property_dispositions.CreatePropertyDispositionOperation,
        property_dispositions.create_disposition,
    ),
    bind_schema(
        authorizations.CreateReleaseAuthorizationOperation,
        authorizations.create_authorization,
    ),
    bind_schema(
        authorizations.RevokeReleaseAuthorizationOperation,
        authorizations.revoke_authorization,
    ),
    bind_schema(handovers.CreateHandoverOperation, handovers.create_handover),
    bind_schema(run_lists.CreateRunListOperation, run_lists.create_run_list),
    bind_schema(run_lists.UpdateRunListOperation, run_lists.update_run_list),
    bind_schema(run_lists.DeleteRunListOperation, run_lists.delete_run_list),
]


def get_handler(envelope: OperationEnvelope) -> Handler:
    table_handlers = [
        handler
        for handler in HANDLERS
        if envelope.table in handler.list_allowed_values("table")
    ]
    if not table_handlers:
        raise InvalidFieldsError({"table": "must name a table that has operations"})
    for handler in table_handlers:
        if envelope.op in handler.list_allowed_values("op"):
            return handler
    raise InvalidFieldsError({"op": f"must name an operation of {envelope.table}"})


def parse_operation(
    schema: type[OperationType], envelope: OperationEnvelope
) -> OperationType:
    """Validate `envelope`, naming invalid fields as the app's forms do."""
    try:
        return schema.model_validate(dict(envelope))
    except ValidationError as error:
        fields = convert_validation_error(error).body.fields
        raise InvalidFieldsError(
            {name.removeprefix("payload."): reason for name, reason in fields.items()}
        ) from error
