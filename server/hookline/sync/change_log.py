"""List which aggregates changed for a user, in commit order."""

from functools import cache
from typing import NamedTuple

from sqlalchemy import (
    CompoundSelect,
    Select,
    bindparam,
    func,
    literal,
    or_,
    select,
    union_all,
)

from hookline.assignments.access import select_visible_assignments
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.database.column_types import UtcDateTime
from hookline.hold_alerts.access import select_visible_hold_alerts
from hookline.hold_alerts.models import HoldAlert
from hookline.run_lists.access import select_visible_run_lists
from hookline.run_lists.models import RunList
from hookline.sync.change_sets import AggregateKey
from hookline.sync.models import Tombstone
from hookline.sync.retention import get_retention_cutoff
from hookline.timeline.models import TimelineNote
from hookline.users.access import create_parameterized_user, get_user_parameters
from hookline.users.models import User, UserRole

# Selects change_sequence, table name and record id.
ChangeSelect = Select[int, str, str]

RETENTION_CUTOFF = bindparam("retention_cutoff", type_=UtcDateTime)


class Change(NamedTuple):
    sequence: int
    key: AggregateKey


def list_changes(user: User, since: int, until: int, *, limit: int) -> list[Change]:
    """Return the first `limit` changes in `since` < change_sequence <= `until`."""
    parameters = {
        **get_user_parameters(user),
        "since": since,
        "until": until,
        "retention_cutoff": get_retention_cutoff(),
    }
    statement = build_changes_statement(user.role, limit, has_tombstones=since > 0)
    rows = db.session.connection().execute(statement, parameters)
    return [
        Change(sequence, AggregateKey(table, record_id))
        for sequence, table, record_id in rows
    ]


@cache
def build_changes_statement(
    role: UserRole, limit: int, *, has_tombstones: bool
) -> CompoundSelect[int, str, str]:
    user = create_parameterized_user(role)
    sources = [
        select_assignment_changes(user),
        select_flagged_archive_changes(user),
        select_run_list_changes(user),
        select_hold_alert_changes(user),
    ]
    if has_tombstones:
        sources.append(select_tombstone_changes(user))
    pages = []
    for source in sources:
        sequence = source.selected_columns.change_sequence
        pages.append(
            source.where(sequence > bindparam("since"), sequence <= bindparam("until"))
            .order_by(sequence)
            .limit(limit)
        )
    return union_all(*pages).order_by("change_sequence").limit(limit)


def select_assignment_changes(user: User) -> ChangeSelect:
    return (
        select_visible_assignments(user)
        .where(
            or_(Assignment.closed_at.is_(None), Assignment.closed_at > RETENTION_CUTOFF)
        )
        .with_only_columns(
            Assignment.change_sequence, literal("assignments"), Assignment.id
        )
    )


def select_flagged_archive_changes(user: User) -> ChangeSelect:
    """A flag stays on phones until it is resolved, however old its assignment is.

    As a condition of `select_assignment_changes`, it would read every archived row.
    """
    flagged_ids = select(TimelineNote.assignment_id).where(
        TimelineNote.company_id == user.company_id,
        TimelineNote.is_flagged,
        or_(
            TimelineNote.resolved_at.is_(None),
            TimelineNote.resolved_at > RETENTION_CUTOFF,
        ),
    )
    return (
        select_visible_assignments(user)
        .where(Assignment.closed_at <= RETENTION_CUTOFF, Assignment.id.in_(flagged_ids))
        .with_only_columns(
            Assignment.change_sequence, literal("assignments"), Assignment.id
        )
    )


def select_run_list_changes(user: User) -> ChangeSelect:
    return (
        select_visible_run_lists(user)
        .where(
            or_(
                RunList.date >= func.date(RETENTION_CUTOFF),
                RunList.updated_at > RETENTION_CUTOFF,
            )
        )
        .with_only_columns(RunList.change_sequence, literal("run_lists"), RunList.id)
    )


def select_hold_alert_changes(user: User) -> ChangeSelect:
    return (
        select_visible_hold_alerts(user)
        .where(
            or_(
                HoldAlert.acknowledged_at.is_(None),
                HoldAlert.updated_at > RETENTION_CUTOFF,
            )
        )
        .with_only_columns(
            HoldAlert.change_sequence, literal("hold_alerts"), HoldAlert.id
        )
    )


def select_tombstone_changes(user: User) -> ChangeSelect:
    statement = select(
        Tombstone.change_sequence, Tombstone.table, Tombstone.record_id
    ).where(Tombstone.company_id == user.company_id)
    if user.role == "manager":
        return statement.where(Tombstone.is_deletion)
    return statement.where(Tombstone.agent_id == user.id)
