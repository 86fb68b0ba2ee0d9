"""Place a restriction, and extend it to every assignment with the same VIN."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import replace

from sqlalchemy import Select, select

from hookline.assignments.children import add_child
from hookline.assignments.late_holds import flag_hold_after_handover
from hookline.assignments.lot_state import find_lot_placement
from hookline.assignments.revisions import increment_version
from hookline.assignments.status_transitions import transition_status
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.columns import generate_id
from hookline.models.restrictions import (
    VIN_RESTRICTION_KINDS,
    AssignmentRestriction,
    RestrictionKind,
)

KindsByVin = Mapping[str, Collection[RestrictionKind]]


def get_restricted_vin(kind: RestrictionKind, vin: str | None) -> str | None:
    return vin if kind in VIN_RESTRICTION_KINDS else None


def select_vin_restrictions(
    company_id: str, vins: Collection[str]
) -> Select[AssignmentRestriction]:
    return (
        select(AssignmentRestriction)
        .filter_by(company_id=company_id, cleared_at=None)
        .where(AssignmentRestriction.vin.in_(vins))
    )


def find_restricted_vins(company_id: str, vins: Collection[str]) -> KindsByVin:
    rows = db.session.execute(
        select_vin_restrictions(company_id, vins)
        .with_only_columns(AssignmentRestriction.vin, AssignmentRestriction.kind)
        .distinct()
    )
    kinds_by_vin = defaultdict(list)
    for row in rows:
        kinds_by_vin[row.vin].append(row.kind)
    return dict(kinds_by_vin)


def place_restriction(
    context: ChangeContext,
    assignment: Assignment,
    kind: RestrictionKind,
    note: str = "",
    *,
    restriction_id: str | None = None,
) -> None:
    """Hold the assignment unless it is Closed. The caller increments its version."""
    vin = get_restricted_vin(kind, assignment.vin)
    restriction = AssignmentRestriction(
        id=restriction_id or generate_id(),
        kind=kind,
        vin=vin,
        is_inherited=False,
        note=note,
    )
    add_restriction(context, assignment, restriction)
    if assignment.status != "Closed":
        transition_status(context, assignment, "OnHold", note)
    else:
        flag_hold_after_handover(context, assignment, note)
    if vin:
        propagate_restrictions(context, {vin: [kind]}, except_ids=[assignment.id])


def propagate_restrictions(
    context: ChangeContext, kinds_by_vin: KindsByVin, *, except_ids: Collection[str]
) -> None:
    """Extend new restrictions to the other assignments with their VINs.

    One that is already restricted also gets a version, so that a clearance made
    without knowledge of the new restriction conflicts.
    """
    assignments = db.session.scalars(
        select(Assignment)
        .filter_by(company_id=context.user.company_id, deleted_at=None)
        .where(Assignment.vin.in_(kinds_by_vin), Assignment.id.not_in(except_ids))
    )
    for assignment in assignments.all():
        is_current = assignment.status != "Closed" or find_lot_placement(assignment)
        if assignment.vin and is_current:
            inherit_restrictions(context, assignment, kinds_by_vin[assignment.vin])
        if assignment.active_restrictions:
            increment_version(context, assignment)


def apply_vin_restrictions(context: ChangeContext, assignment: Assignment) -> None:
    """Call after a restoration or an edit of `vin`, and then increment the version.

    The assignment's own restrictions extend to its new VIN. The previous VIN stays
    restricted, because either of the two can be the mistyped one.
    """
    vin = assignment.vin
    if vin is None:
        return
    own_rows = [row for row in assignment.active_restrictions if not row.is_inherited]
    for kind in VIN_RESTRICTION_KINDS:
        restricted_vins = {row.vin for row in own_rows if row.kind == kind}
        if restricted_vins and vin not in restricted_vins:
            place_restriction(context, assignment, kind)
    if kinds := find_restricted_vins(assignment.company_id, [vin]).get(vin):
        inherit_restrictions(context, assignment, kinds)


def inherit_restrictions(
    context: ChangeContext, assignment: Assignment, kinds: Collection[RestrictionKind]
) -> None:
    vin = assignment.vin
    known_kinds = {row.kind for row in assignment.active_restrictions if row.vin == vin}
    for kind in sorted(set(kinds) - known_kinds):
        restriction = AssignmentRestriction(kind=kind, vin=vin, is_inherited=True)
        add_restriction(context, assignment, restriction)
    if assignment.status not in WITHDRAWN_STATUSES:
        transition_status(replace(context, is_automatic=True), assignment, "OnHold")


def add_restriction(
    context: ChangeContext, assignment: Assignment, restriction: AssignmentRestriction
) -> None:
    restriction.created_by = context.user.id
    restriction.received_at = get_current_time()
    add_child(context, assignment, restriction)
