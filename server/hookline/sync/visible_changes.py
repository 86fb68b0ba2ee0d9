"""List which aggregates changed for a user, in commit order."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import (
    Select,
    literal,
    or_,
    select,
    union_all,
)

from hookline.access.visibility import (
    select_synced_assignments,
    select_visible_assignments,
    select_visible_hold_alerts,
    select_visible_run_lists,
)
from hookline.changes.retention import get_retention_cutoff
from hookline.changes.transaction import AggregateKey
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, TimelineNote
from hookline.models.change_log import Tombstone
from hookline.models.hold_alerts import HoldAlert
from hookline.models.run_lists import RunList

# Selects change_sequence, table name and record id.
ChangeSelect = Select[int, str, str]


class VisibleChange(NamedTuple):
    sequence: int
    key: AggregateKey


def list_changes(
    user: User, since: int, until: int, *, limit: int
) -> list[VisibleChange]:
    """Return the first `limit` changes in `since` < change_sequence <= `until`."""
    cutoff = get_retention_cutoff()
    sources = [
        select_assignment_changes(user, cutoff),
        select_flagged_archive_changes(user, cutoff),
        select_run_list_changes(user, cutoff),
        select_hold_alert_changes(user, cutoff),
    ]
    if user.role == "agent":
        sources.append(select_custody_changes(user, cutoff))
    if since > 0:
        sources.append(select_tombstone_changes(user))
    pages = []
    for source in sources:
        sequence = source.selected_columns.change_sequence
        pages.append(
            source.where(sequence.between(since + 1, until))
            .order_by(sequence)
            .limit(limit)
        )
    statement = union_all(*pages).order_by("change_sequence").limit(limit)
    return [
        VisibleChange(sequence, AggregateKey(table, record_id))
        for sequence, table, record_id in db.session.execute(statement)
    ]


def select_assignment_changes(user: User, cutoff: datetime) -> ChangeSelect:
    return (
        select_visible_assignments(user)
        .where(or_(Assignment.closed_at.is_(None), Assignment.closed_at > cutoff))
        .with_only_columns(
            Assignment.change_sequence, literal("assignments"), Assignment.id
        )
    )


def select_custody_changes(user: User, cutoff: datetime) -> ChangeSelect:
    """An agent keeps a reassigned assignment while they have its vehicle.

    As a condition of `select_assignment_changes`, it would defeat the agent's index.
    """
    return (
        select_synced_assignments(user)
        .where(
            Assignment.custodian_id == user.id,
            Assignment.agent_id.is_distinct_from(user.id),
            or_(Assignment.closed_at.is_(None), Assignment.closed_at > cutoff),
        )
        .with_only_columns(
            Assignment.change_sequence, literal("assignments"), Assignment.id
        )
    )


def select_flagged_archive_changes(user: User, cutoff: datetime) -> ChangeSelect:
    """A flag stays on phones until it is resolved, however old its assignment is.

    As a condition of `select_assignment_changes`, it would read every archived row.
    """
    flagged_ids = select(TimelineNote.assignment_id).where(
        TimelineNote.company_id == user.company_id,
        TimelineNote.is_flagged,
        or_(
            TimelineNote.resolved_at.is_(None),
            TimelineNote.resolved_at > cutoff,
        ),
    )
    return (
        select_visible_assignments(user)
        .where(Assignment.closed_at <= cutoff, Assignment.id.in_(flagged_ids))
        .with_only_columns(
            Assignment.change_sequence, literal("assignments"), Assignment.id
        )
    )


def select_run_list_changes(user: User, cutoff: datetime) -> ChangeSelect:
    return (
        select_visible_run_lists(user)
        .where(
            or_(
                RunList.date >= cutoff.date(),
                RunList.updated_at > cutoff,
            )
        )
        .with_only_columns(RunList.change_sequence, literal("run_lists"), RunList.id)
    )


def select_hold_alert_changes(user: User, cutoff: datetime) -> ChangeSelect:
    return (
        select_visible_hold_alerts(user)
        .where(
            or_(
                HoldAlert.acknowledged_at.is_(None) & HoldAlert.superseded_at.is_(None),
                HoldAlert.updated_at > cutoff,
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
