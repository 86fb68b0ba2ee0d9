"""Apply the holds from clients' links, also to assignments that match only later."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Protocol

from pydantic import Field
from sqlalchemy import select

from hookline.api.schema_types import ResponseSchema
from hookline.assignments.children import has_child_capacity
from hookline.assignments.match_keys import (
    can_be_short_vin_suffix,
    compute_assignment_keys,
    compute_short_vin_key,
)
from hookline.assignments.release_state import has_unheld_authorization
from hookline.assignments.revisions import increment_version
from hookline.assignments.status_transitions import add_status_event, transition_status
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.hold_links import ClientHold


class ClientHoldRecord(ResponseSchema):
    id: str
    client_id: str
    account_or_vin: str
    reason: str
    clerk_name: str
    assignment_ids: list[str]
    closed_assignment_id: str | None
    is_pending: bool = Field(description="It has held nothing, and is not dismissed")
    created_at: datetime
    seen_at: datetime | None
    change_sequence: int


class AssignmentIdentifiers(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def client_id(self) -> str: ...
    @property
    def client_reference(self) -> str: ...
    @property
    def vin(self) -> str | None: ...


def is_hold_effective(hold: ClientHold) -> bool:
    """A match does not end it, because the account's next vehicle may follow."""
    return hold.is_pending or any(
        db.session.get_one(Assignment, assignment_id).status == "OnHold"
        for assignment_id in hold.assignment_ids
    )


def is_ambiguous(hold: ClientHold) -> bool:
    """Return whether it can still mean either an account or a short VIN suffix."""
    assignments = (db.session.get_one(Assignment, key) for key in hold.assignment_ids)
    return can_be_short_vin_suffix(hold.account_or_vin) and not any(
        hold.match_key in compute_assignment_keys(row.client_reference, row.vin)
        for row in assignments
    )


def select_matching_ids(
    hold: ClientHold, exact_ids: list[str], short_vin_ids: list[str]
) -> list[str]:
    if not is_ambiguous(hold):
        return exact_ids if is_hold_effective(hold) else []
    if is_hold_effective(hold):
        return list(dict.fromkeys(exact_ids + short_vin_ids))
    # The release of a vehicle that matched by chance must not end an account's hold.
    return exact_ids if hold.dismissed_at is None else []


def find_new_matches(
    company_id: str, assignments: Sequence[AssignmentIdentifiers]
) -> list[tuple[ClientHold, str]]:
    """Pair each effective hold with the ids of the `assignments` it has yet to hold."""
    client_holds = select(ClientHold).where(
        ClientHold.company_id == company_id,
        ClientHold.client_id.in_({row.client_id for row in assignments}),
    )
    if not db.session.scalar(select(client_holds.exists())):
        return []
    ids_by_key = defaultdict(list)
    ids_by_short_vin_key = defaultdict(list)
    for row in assignments:
        for match_key in compute_assignment_keys(row.client_reference, row.vin):
            ids_by_key[row.client_id, match_key].append(row.id)
        if short_vin_key := compute_short_vin_key(row.vin):
            ids_by_short_vin_key[row.client_id, short_vin_key].append(row.id)
    match_keys = {match_key for _, match_key in [*ids_by_key, *ids_by_short_vin_key]}
    holds = db.session.scalars(
        client_holds.where(ClientHold.match_key.in_(match_keys)).order_by(
            ClientHold.created_at
        )
    )
    return [
        (hold, assignment_id)
        for hold in holds.all()
        for assignment_id in select_matching_ids(
            hold,
            ids_by_key[hold.client_id, hold.match_key],
            ids_by_short_vin_key[hold.client_id, hold.match_key],
        )
        if assignment_id not in hold.assignment_ids
    ]


def apply_client_hold(
    context: ChangeContext, hold: ClientHold, assignment: Assignment
) -> None:
    """An assignment that is already held gets a version too, so a release conflicts."""
    clerk_context = create_clerk_context(context, hold)
    if (
        assignment.status != "OnHold"
        or has_child_capacity(assignment)
        or has_unheld_authorization(assignment)
    ):
        transition_status(clerk_context, assignment, "OnHold", hold.reason)
    increment_version(clerk_context, assignment)
    record_match(context, hold, assignment)


def apply_earlier_holds(
    context: ChangeContext, assignments: Sequence[AssignmentIdentifiers]
) -> None:
    """Call after the client, reference or VIN of `assignments` has changed."""
    for hold, assignment_id in find_new_matches(context.user.company_id, assignments):
        assignment = db.session.get_one(Assignment, assignment_id)
        if assignment.status != "Closed":
            apply_client_hold(context, hold, assignment)


def apply_initial_client_holds(
    context: ChangeContext, assignments: Sequence[AssignmentIdentifiers]
) -> None:
    """Hold new or restored `assignments`. No phone has them, so nobody is alerted."""
    for hold, assignment_id in find_new_matches(context.user.company_id, assignments):
        assignment = db.session.get_one(Assignment, assignment_id)
        clerk_context = create_clerk_context(context, hold)
        add_status_event(clerk_context, assignment, "OnHold", hold.reason)
        assignment.status = "OnHold"
        record_match(context, hold, assignment)
    db.session.flush()


def create_clerk_context(context: ChangeContext, hold: ClientHold) -> ChangeContext:
    return ChangeContext(
        context.transaction, context.user, is_automatic=True, clerk_name=hold.clerk_name
    )


def record_match(
    context: ChangeContext, hold: ClientHold, assignment: Assignment
) -> None:
    hold.assignment_ids = [*hold.assignment_ids, assignment.id]
    context.transaction.mark_changed(hold)
