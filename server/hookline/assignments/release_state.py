"""Whether a stored vehicle may be handed over under an authorization."""

from datetime import date
from typing import Literal

from hookline.assignments.children import find_child
from hookline.assignments.lot_state import find_lot_placement
from hookline.models.assignments import Assignment
from hookline.models.releases import ReleaseAuthorization

AuthorizationState = Literal[
    "valid", "revoked", "held", "replaced", "expired", "other_epoch"
]
ReleaseState = Literal[AuthorizationState, "missing", "not_stored", "handed_over"]


def count_holds(assignment: Assignment) -> int:
    """Count each hold, restriction and revocation, including those that have ended.

    The count only grows, so it orders them against an authorization without a clock.
    An undone check-in counts too, since a client's hold finds only a stored vehicle.
    """
    return (
        sum(event.to_status == "OnHold" for event in assignment.status_events)
        + len(assignment.assignment_restrictions)
        + sum(note.kind == "hold_after_close" for note in assignment.timeline_notes)
        + sum(row.revoked_at is not None for row in assignment.release_authorizations)
        + sum(row.event_type == "reversal" for row in assignment.custody_events)
    )


def has_unheld_authorization(assignment: Assignment) -> bool:
    """Return whether an authorization has no later hold or restore to invalidate it."""
    known_counts = [
        row.known_hold_count
        for row in assignment.release_authorizations
        if not row.is_from_other_epoch
    ]
    return bool(known_counts) and count_holds(assignment) in known_counts


def is_handed_over(assignment: Assignment) -> bool:
    return bool(assignment.handovers) and find_lot_placement(assignment) is None


def get_release_state(
    assignment: Assignment, authorization_id: str, local_date: date
) -> ReleaseState:
    """`local_date` is the day of the handover, in the company's time zone."""
    if is_handed_over(assignment):
        return "handed_over"
    placement = find_lot_placement(assignment)
    if placement is None or placement.status != "stored":
        return "not_stored"
    authorization = find_child(assignment.release_authorizations, authorization_id)
    if authorization is None or authorization.tow_id != placement.event.tow_id:
        return "missing"
    return get_authorization_state(authorization, local_date)


def get_authorization_state(
    authorization: ReleaseAuthorization, local_date: date
) -> AuthorizationState:
    assignment = authorization.assignment
    hold_count = count_holds(assignment)
    if authorization.revoked_at is not None:
        return "revoked"
    if authorization.known_hold_count < hold_count:
        return "held"
    if any(
        row.position > authorization.position
        and row.tow_id == authorization.tow_id
        and row.known_hold_count == hold_count
        for row in assignment.release_authorizations
    ):
        return "replaced"
    if authorization.expires_on < local_date:
        return "expired"
    return "other_epoch" if authorization.is_from_other_epoch else "valid"
