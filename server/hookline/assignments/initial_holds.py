"""Decide which new assignments start OnHold, however they are created."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from sqlalchemy import func, insert, select, update

from hookline.assignments.client_holds import apply_initial_client_holds
from hookline.assignments.restrictions import (
    find_restricted_vins,
    get_restricted_vin,
    propagate_restrictions,
)
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.assignments import Assignment, StatusEvent
from hookline.models.restrictions import AssignmentRestriction, RestrictionKind


class Hold(NamedTuple):
    note: str = ""
    restriction_kind: RestrictionKind | None = None


class NewAssignment(NamedTuple):
    id: str
    client_id: str
    client_reference: str
    vin: str | None


class NewRestriction(NamedTuple):
    assignment_id: str
    kind: RestrictionKind
    vin: str | None
    note: str
    is_inherited: bool


def hold_new_assignments(
    context: ChangeContext,
    assignments: Sequence[NewAssignment],
    holds_by_id: Mapping[str, Hold],
) -> None:
    """Hold the `assignments` in `holds_by_id`, or with a restricted VIN or client hold.

    Call between their INSERT and their first revision, so that none was ever Open.
    """
    insert_requested_restrictions(context, assignments, holds_by_id)
    inheriting_ids = insert_inherited_restrictions(context, assignments, holds_by_id)
    automatic_notes_by_id = dict.fromkeys(inheriting_ids, "")
    requested_notes_by_id = {key: hold.note for key, hold in holds_by_id.items()}
    notes_by_id = automatic_notes_by_id | requested_notes_by_id
    if notes_by_id:
        store_holds(context, notes_by_id, holds_by_id)
    apply_initial_client_holds(context, assignments)


def store_holds(
    context: ChangeContext,
    notes_by_id: Mapping[str, str],
    holds_by_id: Mapping[str, Hold],
) -> None:
    events = [
        {
            "company_id": context.user.company_id,
            "assignment_id": assignment_id,
            "from_status": "Open",
            "to_status": "OnHold",
            "by": context.user.id,
            "note": note,
            "is_automatic": assignment_id not in holds_by_id,
        }
        for assignment_id, note in notes_by_id.items()
    ]
    db.session.execute(insert(StatusEvent), events)
    restriction_count = select(func.count()).where(
        AssignmentRestriction.company_id == Assignment.company_id,
        AssignmentRestriction.assignment_id == Assignment.id,
    )
    db.session.connection().execute(
        update(Assignment)
        .where(Assignment.id.in_(notes_by_id))
        .values(
            status="OnHold",
            child_count=Assignment.child_count
            + restriction_count.scalar_subquery()
            + 1,
        )
    )


def insert_requested_restrictions(
    context: ChangeContext,
    assignments: Sequence[NewAssignment],
    holds_by_id: Mapping[str, Hold],
) -> None:
    vins_by_id = {assignment.id: assignment.vin for assignment in assignments}
    restrictions = []
    kinds_by_vin = defaultdict(list)
    for assignment_id, (note, kind) in holds_by_id.items():
        if kind is None:
            continue
        vin = get_restricted_vin(kind, vins_by_id[assignment_id])
        restrictions.append(
            NewRestriction(assignment_id, kind, vin, note, is_inherited=False)
        )
        if vin:
            kinds_by_vin[vin].append(kind)
    insert_restrictions(context, restrictions)
    if kinds_by_vin:
        propagate_restrictions(context, kinds_by_vin, except_ids=vins_by_id.keys())


def insert_inherited_restrictions(
    context: ChangeContext,
    assignments: Sequence[NewAssignment],
    holds_by_id: Mapping[str, Hold],
) -> list[str]:
    """Return the ids of the assignments whose VIN is restricted."""
    vins_by_id = {row.id: row.vin for row in assignments if row.vin}
    if not vins_by_id:
        return []
    kinds_by_vin = find_restricted_vins(
        context.user.company_id, set(vins_by_id.values())
    )
    restrictions = [
        NewRestriction(assignment_id, kind, vin, note="", is_inherited=True)
        for assignment_id, vin in vins_by_id.items()
        for kind in kinds_by_vin.get(vin, ())
        if kind != holds_by_id.get(assignment_id, Hold()).restriction_kind
    ]
    insert_restrictions(context, restrictions)
    return [restriction.assignment_id for restriction in restrictions]


def insert_restrictions(
    context: ChangeContext, restrictions: Sequence[NewRestriction]
) -> None:
    if not restrictions:
        return
    author = {"company_id": context.user.company_id, "created_by": context.user.id}
    db.session.execute(
        insert(AssignmentRestriction).execution_options(render_nulls=True),
        [restriction._asdict() | author for restriction in restrictions],
    )
