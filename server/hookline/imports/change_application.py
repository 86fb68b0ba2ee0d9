"""Apply previewed changes to assignments, which may have changed since the preview."""

from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlalchemy.orm import selectinload

from hookline.access.visibility import select_visible_assignments
from hookline.assignments.addresses import add_address, has_address_capacity
from hookline.assignments.children import has_child_capacity
from hookline.assignments.initial_holds import Hold
from hookline.assignments.updates import update_assignment
from hookline.assignments.withdrawal_requests import Close, withdraw_assignment
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.imports.addresses import ADDRESS_ADAPTER, is_known_address
from hookline.imports.field_edits import CHANGES_ADAPTER
from hookline.imports.reopening import apply_reopening
from hookline.imports.schemas import ImportRowStatus
from hookline.imports.statuses import list_withdrawals
from hookline.models.assignments import Assignment, AssignmentRevision
from hookline.models.columns import generate_id
from hookline.models.imports import (
    ChangeBlocker,
    ImportChange,
    JsonObject,
    SpreadsheetImport,
)

MISSING_CLOSE = Close("cancelled_by_client", "No longer in the client's file")
RELEASE_NOTE = "Active in the client's file"


def parse_withdrawals(statuses: list[JsonObject]) -> list[Hold | Close]:
    return list_withdrawals(list(map(ImportRowStatus.model_validate, statuses)))


def apply_changes(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    changes: Sequence[ImportChange],
) -> None:
    assignments = db.session.scalars(
        select_visible_assignments(context.user)
        .where(Assignment.id.in_([change.assignment_id for change in changes]))
        .options(
            selectinload(Assignment.assignment_addresses),
            selectinload(Assignment.assignment_confirmations),
            selectinload(Assignment.assignment_restrictions),
            selectinload(Assignment.recovery),
            selectinload(Assignment.tow_events),
        )
    )
    assignments_by_id = {row.id: row for row in assignments}
    for change in changes:
        assignment = assignments_by_id.get(change.assignment_id or "")
        if assignment and change.kind == "reopening":
            change.blocker = apply_reopening(
                context, spreadsheet_import, change, assignment
            )
        elif assignment is None or is_blocked_by_close(assignment, change):
            change.blocker = "changed_since_upload"
        else:
            change.blocker = apply_change(
                context, spreadsheet_import, change, assignment
            )
    db.session.execute(
        update(ImportChange)
        .filter_by(import_id=spreadsheet_import.id, blocker=None)
        .where(ImportChange.number.in_([change.number for change in changes]))
        .values(is_applied=True)
    )


def is_blocked_by_close(assignment: Assignment, change: ImportChange) -> bool:
    """A stop still applies to a vehicle that has reached a lot."""
    return assignment.status == "Closed" and not (
        change.kind == "stop" and assignment.custody_events
    )


def apply_change(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    change: ImportChange,
    assignment: Assignment,
) -> ChangeBlocker | None:
    """Return the reason for which `change` was not applied, if any."""
    if change.kind == "stop":
        withdrawals = parse_withdrawals(change.statuses)
        return apply_stop(context, spreadsheet_import, assignment, withdrawals)
    if change.kind in ("details", "vehicle"):
        return apply_edits(context, change, assignment)
    if change.kind == "second_address":
        return apply_address(context, change, assignment)
    if change.kind == "release" and assignment.active_restrictions:
        return "restricted"
    if is_changed_since_upload(spreadsheet_import, assignment):
        return "changed_since_upload"
    if change.kind == "missing":
        withdraw_assignment(context, assignment, MISSING_CLOSE)
    else:
        update_assignment(
            context, assignment, {"status": "Open", "status_note": RELEASE_NOTE}
        )
    return None


def apply_stop(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    assignment: Assignment,
    withdrawals: Sequence[Hold | Close],
) -> ChangeBlocker | None:
    blocker: ChangeBlocker | None = None
    recovery = assignment.recovery
    for request in withdrawals:
        if (
            isinstance(request, Close)
            and recovery is not None
            and recovery.received_at >= spreadsheet_import.uploaded_at
        ):
            # A close after a recovery alerts nobody, and this one may be wrongful.
            request, blocker = Hold(request.note), "recovered_since_upload"
        is_plain_hold = isinstance(request, Hold) and request.restriction_kind is None
        if not (is_plain_hold and assignment.status == "OnHold"):
            withdraw_assignment(context, assignment, request)
    return blocker


def apply_edits(
    context: ChangeContext, change: ImportChange, assignment: Assignment
) -> ChangeBlocker | None:
    if not has_child_capacity(assignment):
        return "history_full"
    if any(
        getattr(assignment, str(edit["field"])) != edit["previous_value"]
        for edit in change.edits
    ):
        return "changed_since_upload"
    values = {edit["field"]: edit["value"] for edit in change.edits}
    update_assignment(context, assignment, CHANGES_ADAPTER.validate_python(values))
    return None


def apply_address(
    context: ChangeContext, change: ImportChange, assignment: Assignment
) -> ChangeBlocker | None:
    values = {edit["field"]: edit["value"] for edit in change.edits}
    address = ADDRESS_ADAPTER.validate_python(values)
    known_texts = [row.address_text for row in assignment.assignment_addresses]
    if is_known_address(address.address_text, known_texts):
        return None
    if not has_child_capacity(assignment):
        return "history_full"
    if not has_address_capacity(assignment):
        return "unsupported"
    add_address(context, assignment, generate_id(), address)
    return None


def is_changed_since_upload(
    spreadsheet_import: SpreadsheetImport, assignment: Assignment
) -> bool:
    """Any revision counts, because a second hold leaves no other record."""
    uploaded_at = spreadsheet_import.uploaded_at
    held_at = assignment.client_confirmed_hold_at
    if held_at is not None and held_at >= uploaded_at:
        return True
    revision_count = db.session.execute(
        select(func.count()).where(
            AssignmentRevision.assignment_id == assignment.id,
            AssignmentRevision.created_at >= uploaded_at,
        )
    ).scalar_one()
    # The import's own edits precede its releases, and each made one revision.
    own_edit_count = db.session.execute(
        select(func.count()).where(
            ImportChange.import_id == spreadsheet_import.id,
            ImportChange.assignment_id == assignment.id,
            ImportChange.kind.in_(["details", "vehicle"]),
            ImportChange.is_selected,
            ImportChange.blocker.is_(None),
        )
    ).scalar_one()
    return revision_count > own_edit_count
