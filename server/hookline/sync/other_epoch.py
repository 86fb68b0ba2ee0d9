"""Apply an operation that was made before the database's last restore.

By default a create applies, and any other operation becomes a conflict note, because
what its user saw may no longer be the stored state.
"""

from dataclasses import replace

from hookline import run_lists
from hookline.access.visibility import find_deleted_assignment, get_visible_assignment
from hookline.api.errors import ApiError, NotFoundError
from hookline.assignments import address_operations, contacts, other_epoch, timeline
from hookline.assignments.children import require_child_capacity
from hookline.assignments.schemas import (
    CreateAssignmentOperation,
    DeleteAssignmentOperation,
    EvidenceOperation,
    UpdateAssignmentOperation,
)
from hookline.changes.operations import Conflict, Operation
from hookline.changes.retention import is_recently_restored
from hookline.changes.transaction import ChangeContext
from hookline.evidence import attempts, photos
from hookline.evidence import condition_reports as reports
from hookline.hold_alerts import acknowledgement
from hookline.lots import property_items, release_authorizations
from hookline.sync.handlers import (
    OperationEnvelope,
    bind_schema,
    get_handler,
    parse_operation,
)
from hookline.towing import incidents, tow_requests

# Updates and deletions that apply as usual. None of them can make an order active.
APPLIED_SCHEMAS: set[type[Operation]] = {
    acknowledgement.AcknowledgeHoldAlertOperation,
    address_operations.DeleteAddressOperation,
    address_operations.UpdateAddressOperation,
    attempts.DeleteAttemptOperation,
    contacts.DeleteContactOperation,
    contacts.UpdateContactOperation,
    incidents.ResolveIncidentOperation,
    photos.DeletePhotoOperation,
    photos.UpdatePhotoOperation,
    property_items.UpdatePropertyItemOperation,
    release_authorizations.RevokeReleaseAuthorizationOperation,
    reports.DeleteConditionReportOperation,
    reports.SaveConditionReportOperation,
    run_lists.DeleteRunListOperation,
    run_lists.UpdateRunListOperation,
    timeline.ResolveFlagOperation,
}

REPLACEMENT_HANDLERS = {
    handler.schema: handler
    for handler in [
        bind_schema(CreateAssignmentOperation, other_epoch.apply_create),
        bind_schema(UpdateAssignmentOperation, other_epoch.apply_update),
        bind_schema(DeleteAssignmentOperation, other_epoch.apply_delete),
        bind_schema(tow_requests.UpdateTowRequestOperation, tow_requests.ignore_update),
    ]
}

# The server generates their ids, so no phone can bring a lost row back.
SERVER_CREATED_TABLES = ("hold_alerts", "timeline_notes")


def apply_from_other_epoch(
    context: ChangeContext, envelope: OperationEnvelope
) -> Conflict | None:
    was_accepted = envelope.previous_result == "ok" and is_recently_restored(
        context.user.company_id
    )
    try:
        return run_handler(replace(context, was_accepted=was_accepted), envelope)
    except NotFoundError as error:
        if error.table in SERVER_CREATED_TABLES:
            return None
        if find_deleted_assignment(context.user, error.record_id):
            raise
        raise ApiError("missing_after_restore", str(error)) from error
    except ApiError as error:
        if error.body.code != "vehicle_not_towed":
            raise
        raise ApiError("missing_after_restore", str(error)) from error


def run_handler(context: ChangeContext, envelope: OperationEnvelope) -> Conflict | None:
    handler = get_handler(envelope)
    if replacement := REPLACEMENT_HANDLERS.get(handler.schema):
        return replacement.apply_envelope(context, envelope)
    if envelope.op == "create" or handler.schema in APPLIED_SCHEMAS:
        return handler.apply_envelope(context, envelope)
    return store_as_conflict(context, parse_operation(handler.schema, envelope))


def store_as_conflict(context: ChangeContext, operation: Operation) -> Conflict:
    """Keep the values in a note of the operation's assignment, if it has one."""
    if not isinstance(operation, EvidenceOperation):
        return "conflict"
    assignment = get_visible_assignment(context.user, operation.payload.assignment_id)
    require_child_capacity(assignment)
    entries = [
        entry
        for entry in timeline.list_payload_entries(operation.payload)
        if not isinstance(entry["value"], dict)
    ]
    source = (operation.table, operation.record_id)
    timeline.add_note(context, assignment, "conflict", entries, source=source)
    return "conflict"
