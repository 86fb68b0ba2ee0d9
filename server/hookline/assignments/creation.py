"""Create assignments, singly or in bulk."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime

from sqlalchemy import insert, select

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.assignments.addresses import NewAddress, insert_addresses
from hookline.assignments.client_lookup import find_or_create_clients
from hookline.assignments.inheritance import (
    inherit_records,
    list_inherited_addresses,
    list_inherited_holds,
)
from hookline.assignments.initial_holds import Hold, NewAssignment, hold_new_assignments
from hookline.assignments.schemas import AssignmentPayload, CreateAssignmentOperation
from hookline.assignments.validation import (
    validate_agent_id,
    validate_case_number,
    validate_coordinates,
)
from hookline.changes.operations import DuplicateIdError
from hookline.changes.transaction import AggregateKey, ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import Assignment, AssignmentRevision
from hookline.models.bulk_inserts import encode_rows, insert_rows


def apply_create(context: ChangeContext, operation: CreateAssignmentOperation) -> None:
    require_manager(context.user)
    if not is_repeated_creation(context, operation.record_id):
        create_assignment(context, operation.record_id, operation.payload)


def is_repeated_creation(context: ChangeContext, assignment_id: str) -> bool:
    """Raises `DuplicateIdError` if `assignment_id` belongs to any other record."""
    stored_assignment = db.session.get(Assignment, assignment_id)
    if stored_assignment is not None:
        if stored_assignment.revisions[0].created_by != context.user.id:
            raise DuplicateIdError("assignments", assignment_id)
        return True
    # The primary address takes the assignment's id.
    if db.session.get(AssignmentAddress, assignment_id):
        raise DuplicateIdError("assignments", assignment_id)
    return False


def create_assignment(
    context: ChangeContext, assignment_id: str, payload: AssignmentPayload
) -> None:
    validate_coordinates(payload.lat, payload.lng)
    validate_case_number(context.user, payload.case_number, assignment_id)
    validate_agent_id(context.user, payload.agent_id)
    predecessor_id = payload.previous_assignment_id
    # A restore may have lost the predecessor too.
    if predecessor_id and db.session.get(Assignment, predecessor_id):
        predecessor = get_visible_assignment(context.user, predecessor_id)
        insert_successor(context, assignment_id, payload, predecessor)
    else:
        payload = payload.model_copy(update={"previous_assignment_id": None})
        create_assignments(context, {assignment_id: payload})


def insert_successor(
    context: ChangeContext,
    successor_id: str,
    payload: AssignmentPayload,
    predecessor: Assignment,
) -> None:
    holds = list_inherited_holds(predecessor)
    create_assignments(
        context,
        {successor_id: payload},
        {successor_id: holds[0]} if holds else None,
        {successor_id: list_inherited_addresses(predecessor, payload)},
    )
    inherit_records(context, predecessor, db.session.get_one(Assignment, successor_id))


def create_assignments(
    context: ChangeContext,
    payloads_by_id: Mapping[str, AssignmentPayload],
    holds_by_id: Mapping[str, Hold] | None = None,
    addresses_by_id: Mapping[str, Sequence[NewAddress]] | None = None,
    confirmed_active_at_by_id: Mapping[str, datetime] | None = None,
) -> None:
    """Insert assignments. The caller has checked case numbers and agents.

    `addresses_by_id` lists the primary address first, and defaults to the payload's.
    No ORM objects are built, because they would double an import's lock time.
    """
    if not payloads_by_id:
        return
    now = get_current_time()
    client_names = dict.fromkeys(row.client_name for row in payloads_by_id.values())
    clients_by_name = find_or_create_clients(context, client_names)
    addresses_by_id = {
        assignment_id: (addresses_by_id or {}).get(assignment_id)
        or [NewAddress(payload.address, "home", payload.lat, payload.lng)]
        for assignment_id, payload in payloads_by_id.items()
    }
    confirmed_times = confirmed_active_at_by_id or {}
    rows = []
    assignments = []
    for assignment_id, payload in payloads_by_id.items():
        client = clients_by_name[payload.client_name]
        reference = payload.client_reference or payload.case_number
        assignments.append(
            NewAssignment(assignment_id, client.id, reference, payload.vin)
        )
        rows.append(
            {
                **payload.model_dump(exclude={"address", "lat", "lng"}),
                "id": assignment_id,
                "client_id": client.id,
                "client_name": client.name,
                "client_reference": reference,
                "client_confirmed_active_at": confirmed_times.get(assignment_id),
                # The primary address is not counted.
                "child_count": len(addresses_by_id[assignment_id]) - 1,
                "change_sequence": context.transaction.allocate_sequence(
                    AggregateKey("assignments", assignment_id), payload.agent_id
                ),
            }
        )
    db.session.flush()
    insert_rows(
        encode_rows(Assignment, rows),
        company_id=context.user.company_id,
        created_at=now,
        updated_at=now,
        updated_by=context.user.id,
        updated_by_device_id=context.device_id,
    )
    insert_addresses(context, addresses_by_id, now)
    hold_new_assignments(context, assignments, holds_by_id or {})
    record_first_revisions(payloads_by_id.keys())


def record_first_revisions(assignment_ids: Collection[str]) -> None:
    first_revisions = select(
        Assignment.id.label("assignment_id"),
        Assignment.version,
        Assignment.company_id,
        Assignment.updated_by_device_id.label("device_id"),
        Assignment.updated_by.label("created_by"),
        Assignment.created_at,
        Assignment.agent_id,
        Assignment.status,
    ).where(Assignment.id.in_(assignment_ids))
    db.session.execute(
        insert(AssignmentRevision).from_select(
            first_revisions.selected_columns.keys(), first_revisions
        )
    )
