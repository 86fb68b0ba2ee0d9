"""List which aggregates changed for a user, in commit order.

It selects ids only. The aggregates are then loaded through the visibility queries.
"""

from functools import cache
from typing import NamedTuple

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    bindparam,
    func,
    literal,
    or_,
    select,
    union_all,
)

from hookline.changes.retention import get_retention_cutoff
from hookline.changes.transaction import AggregateKey, AggregateRoot
from hookline.database import db
from hookline.models.accounts import User, UserRole
from hookline.models.assignments import Assignment, TimelineNote
from hookline.models.change_log import Tombstone
from hookline.models.columns import UUID_TYPE, UtcDateTime
from hookline.models.hold_alerts import HoldAlert
from hookline.models.hold_links import ClientHold
from hookline.models.incidents import Incident
from hookline.models.lots import LotStay
from hookline.models.run_lists import RunList

# Selects change_sequence, table name and record id.
ChangeSelect = Select[int, str, str]

COMPANY_ID = bindparam("company_id", type_=UUID_TYPE)
USER_ID = bindparam("user_id", type_=UUID_TYPE)
CUTOFF = bindparam("retention_cutoff", type_=UtcDateTime)

IS_NOT_DELETED = Assignment.deleted_at.is_(None)
IS_NOT_ARCHIVED = or_(Assignment.closed_at.is_(None), Assignment.closed_at > CUTOFF)
# A flag stays on phones until it is resolved, however old its assignment is.
IS_ARCHIVED_WITH_FLAG = (Assignment.closed_at <= CUTOFF) & Assignment.id.in_(
    select(TimelineNote.assignment_id).where(
        TimelineNote.company_id == COMPANY_ID,
        TimelineNote.is_flagged,
        or_(TimelineNote.resolved_at.is_(None), TimelineNote.resolved_at > CUTOFF),
    )
)
# So does an incident, and a vehicle or property in a lot. All then stay for the
# retention period, so that every phone learns of their end.
IS_ARCHIVED_IN_LOT = (Assignment.closed_at <= CUTOFF) & Assignment.id.in_(
    select(LotStay.assignment_id).where(
        LotStay.company_id == COMPANY_ID,
        or_(LotStay.ended_at.is_(None), LotStay.ended_at > CUTOFF),
    )
)
IS_ARCHIVED_WITH_INCIDENT = (Assignment.closed_at <= CUTOFF) & Assignment.id.in_(
    select(Incident.assignment_id).where(
        Incident.company_id == COMPANY_ID,
        or_(Incident.resolved_at.is_(None), Incident.resolved_at > CUTOFF),
    )
)
IS_RETAINED_RUN_LIST = or_(
    RunList.date >= func.date(CUTOFF), RunList.updated_at > CUTOFF
)
IS_RETAINED_ALERT = or_(
    HoldAlert.acknowledged_at.is_(None) & HoldAlert.superseded_at.is_(None),
    HoldAlert.updated_at > CUTOFF,
)
IS_RETAINED_CLIENT_HOLD = or_(
    ClientHold.seen_at.is_(None),
    (func.json_length(ClientHold.assignment_ids) == 0)
    & ClientHold.dismissed_at.is_(None),
    ClientHold.updated_at > CUTOFF,
)


class VisibleChange(NamedTuple):
    sequence: int
    key: AggregateKey


def list_changes(
    user: User, since: int, until: int, *, limit: int
) -> list[VisibleChange]:
    """Return the first `limit` changes in `since` < change_sequence <= `until`."""
    statement = build_changes_statement(user.role, limit, has_tombstones=since > 0)
    parameters = {
        "company_id": user.company_id,
        "user_id": user.id,
        "retention_cutoff": get_retention_cutoff(),
        "since": since,
        "until": until,
    }
    rows = db.session.connection().execute(statement, parameters)
    return [
        VisibleChange(sequence, AggregateKey(table, record_id))
        for sequence, table, record_id in rows
    ]


@cache
def build_changes_statement(
    role: UserRole, limit: int, *, has_tombstones: bool
) -> CompoundSelect[int, str, str]:
    """Cached because building it takes longer than running it, and delays each hold."""
    # Combined into one condition, the assignment sources would use no index.
    sources = [
        select_changes(role, Assignment, IS_NOT_DELETED & IS_NOT_ARCHIVED),
        select_changes(role, Assignment, IS_NOT_DELETED & IS_ARCHIVED_WITH_FLAG),
        select_changes(role, Assignment, IS_ARCHIVED_IN_LOT & ~IS_ARCHIVED_WITH_FLAG),
        select_changes(
            role,
            Assignment,
            IS_ARCHIVED_WITH_INCIDENT & ~IS_ARCHIVED_IN_LOT & ~IS_ARCHIVED_WITH_FLAG,
        ),
        select_changes(role, RunList, IS_RETAINED_RUN_LIST),
        select_changes(role, HoldAlert, IS_RETAINED_ALERT),
    ]
    if role == "agent":
        sources += [select_custody_changes(), select_spotter_changes()]
    else:
        sources.append(
            select_company_changes(ClientHold).where(IS_RETAINED_CLIENT_HOLD)
        )
    if has_tombstones:
        sources.append(select_tombstone_changes(role))
    pages = []
    for source in sources:
        sequence = source.selected_columns.change_sequence
        pages.append(
            source.where(sequence > bindparam("since"), sequence <= bindparam("until"))
            .order_by(sequence)
            .limit(limit)
        )
    return union_all(*pages).order_by("change_sequence").limit(limit)


def select_company_changes(model: type[AggregateRoot | ClientHold]) -> ChangeSelect:
    statement = select(model.change_sequence, literal(model.__tablename__), model.id)
    return statement.where(model.company_id == COMPANY_ID)


def select_changes(
    role: UserRole, model: type[AggregateRoot], condition: ColumnElement[bool]
) -> ChangeSelect:
    statement = select_company_changes(model).where(condition)
    if role == "manager":
        return statement
    return statement.where(model.agent_id == USER_ID)


def select_custody_changes() -> ChangeSelect:
    """An agent keeps a reassigned assignment while they have its vehicle."""
    return select_company_changes(Assignment).where(
        Assignment.custodian_id == USER_ID,
        Assignment.agent_id.is_distinct_from(USER_ID),
        IS_NOT_DELETED,
        IS_NOT_ARCHIVED,
    )


def select_spotter_changes() -> ChangeSelect:
    """A spotter keeps a reassigned assignment while their tow request is open."""
    return select_company_changes(Assignment).where(
        Assignment.spotter_id == USER_ID, Assignment.agent_id.is_distinct_from(USER_ID)
    )


def select_tombstone_changes(role: UserRole) -> ChangeSelect:
    statement = select(
        Tombstone.change_sequence, Tombstone.table, Tombstone.record_id
    ).where(Tombstone.company_id == COMPANY_ID)
    if role == "manager":
        return statement.where(Tombstone.is_deletion)
    return statement.where(Tombstone.agent_id == USER_ID)
