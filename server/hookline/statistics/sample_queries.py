"""Select each figure's samples: the records that it counts, with a value each.

A figure and its list of assignments read the same statement, so they cannot disagree.
Every statement takes the parameters `company_id`, `start_time` and `end_time`.
"""

from datetime import datetime
from typing import TypeVarTuple

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SelectBase,
    bindparam,
    case,
    exists,
    func,
    literal,
    null,
    or_,
    select,
    text,
    union_all,
)
from sqlalchemy.orm import aliased
from sqlalchemy.sql import SQLColumnExpression

from hookline import limits
from hookline.clock import get_current_time
from hookline.models.assignments import Assignment
from hookline.models.client_updates import (
    ClientUpdate,
    build_on_time_condition,
    build_scored_condition,
)
from hookline.models.columns import UUID_TYPE, UtcDateTime
from hookline.models.evidence import Attempt
from hookline.models.hold_alerts import HoldAlert
from hookline.models.towing import Recovery, TowEvent, VoidedRecovery

Columns = TypeVarTuple("Columns")
TimeExpression = SQLColumnExpression[datetime | None]
VisitModel = type[Attempt | Recovery | TowEvent]
SampleSelect = Select[str, str, str, str | None, datetime | None, int | None]

COMPANY_ID = bindparam("company_id", type_=UUID_TYPE)
START_TIME = bindparam("start_time", type_=UtcDateTime)
END_TIME = bindparam("end_time", type_=UtcDateTime)

# The rule of Dispatch and the archive. It needs an outer join on HAS_RECOVERY.
ATTRIBUTED_AGENT_ID = func.coalesce(Recovery.created_by, Assignment.agent_id)
HAS_RECOVERY = Recovery.assignment_id == Assignment.id
DEVICE_TIMES: dict[VisitModel, TimeExpression] = {
    Attempt: Attempt.at,
    Recovery: Recovery.recovered_at,
    TowEvent: func.timestampadd(
        text("MICROSECOND"),
        func.coalesce(TowEvent.clock_offset_ms, 0) * 1000,
        TowEvent.at,
        type_=UtcDateTime,
    ),
}


def add_days(time: TimeExpression, day_count: int) -> TimeExpression:
    return func.timestampadd(text("DAY"), day_count, time, type_=UtcDateTime)


def build_duration_seconds(
    start_time: TimeExpression, end_time: TimeExpression
) -> ColumnElement[int]:
    return func.timestampdiff(text("SECOND"), start_time, end_time, type_=Integer)


def build_visit_time(model: VisitModel) -> TimeExpression:
    """Replace an implausible device time by `received_at`, as Dispatch's chart does."""
    device_time = DEVICE_TIMES[model]
    earliest_time = add_days(model.received_at, -limits.MAX_DEVICE_TIME_AGE_DAYS)
    is_plausible = device_time.between(earliest_time, model.received_at)
    return case((is_plausible, device_time), else_=model.received_at)


def build_visit_delay_seconds(model: VisitModel) -> ColumnElement[int]:
    """Measure to `received_at` if the visit's time precedes its assignment."""
    time = build_visit_time(model)
    end_time = case((time >= Assignment.created_at, time), else_=model.received_at)
    return build_duration_seconds(Assignment.created_at, end_time)


def select_samples(
    *,
    sample_id: SQLColumnExpression[str] = Assignment.id,
    agent_id: SQLColumnExpression[str | None],
    occurred_at: TimeExpression,
    value: SQLColumnExpression[int | None],
) -> SampleSelect:
    """The caller's first table must be the one whose index has the time window."""
    return (
        select(
            sample_id.label("id"),
            Assignment.id.label("assignment_id"),
            Assignment.client_id.label("client_id"),
            agent_id.label("agent_id"),
            occurred_at.label("occurred_at"),
            value.label("value"),
        )
        .prefix_with("STRAIGHT_JOIN")
        .where(Assignment.company_id == COMPANY_ID, Assignment.deleted_at.is_(None))
        .where(occurred_at >= START_TIME, occurred_at < END_TIME)
    )


def use_time_index(
    statement: Select[*Columns], model: type[Recovery | TowEvent]
) -> Select[*Columns]:
    """Add conditions that the window implies, and that the index alone evaluates."""
    return statement.with_hint(
        model, f"FORCE INDEX (ix_{model.__tablename__}_time)"
    ).where(
        model.company_id == COMPANY_ID,
        model.received_at >= START_TIME,
        model.received_at < add_days(END_TIME, limits.MAX_DEVICE_TIME_AGE_DAYS),
        or_(model.received_at < END_TIME, DEVICE_TIMES[model] < END_TIME),
    )


def select_visit_samples(
    model: type[Recovery | TowEvent], value: SQLColumnExpression[int]
) -> SampleSelect:
    statement = select_samples(
        sample_id=model.id,
        agent_id=model.created_by,
        occurred_at=build_visit_time(model),
        value=value,
    )
    return use_time_index(statement.join_from(model, Assignment), model)


def select_received() -> SampleSelect:
    return select_samples(
        agent_id=ATTRIBUTED_AGENT_ID,
        occurred_at=Assignment.created_at,
        value=literal(1),
    ).outerjoin_from(Assignment, Recovery, HAS_RECOVERY)


def select_recovered() -> SampleSelect:
    return select_visit_samples(Recovery, literal(1))


def select_recovery_authors() -> Select[str]:
    """Select only the `agent_id` of `select_recovered`, which needs no join.

    An assignment with a recovery cannot be deleted.
    """
    time = build_visit_time(Recovery)
    statement = select(Recovery.created_by.label("agent_id"))
    return use_time_index(statement, Recovery).where(
        time >= START_TIME, time < END_TIME
    )


def select_outcomes() -> SelectBase:
    unrecovered = (
        select_samples(
            agent_id=Assignment.agent_id,
            occurred_at=Assignment.closed_at,
            value=literal(0),
        )
        .outerjoin_from(Assignment, Recovery, HAS_RECOVERY)
        .where(Recovery.id.is_(None))
    )
    return union_all(select_recovered(), unrecovered)


def select_recovery_durations() -> SampleSelect:
    return select_visit_samples(Recovery, build_visit_delay_seconds(Recovery))


def select_first_visit_durations() -> SampleSelect:
    """An assignment without a visit has a NULL value, under its assignee."""
    candidates = union_all(
        *(
            select_samples(
                agent_id=model.created_by,
                occurred_at=Assignment.created_at,
                value=build_visit_delay_seconds(model),
            ).join_from(Assignment, model)
            for model in DEVICE_TIMES
        ),
        select_samples(
            agent_id=Assignment.agent_id,
            occurred_at=Assignment.created_at,
            value=null(),
        ),
    ).subquery()
    position = func.row_number().over(
        partition_by=candidates.c.id,
        order_by=[
            candidates.c.value.is_(None),
            candidates.c.value,
            candidates.c.agent_id,
        ],
    )
    ranked = select(candidates, position.label("position")).subquery()
    return select(ranked).where(ranked.c.position == 1)


def select_due_updates() -> SampleSelect:
    return (
        select_samples(
            sample_id=ClientUpdate.id,
            agent_id=ATTRIBUTED_AGENT_ID,
            occurred_at=ClientUpdate.due_at,
            value=build_on_time_condition().cast(Integer),
        )
        .join_from(ClientUpdate, Assignment)
        .outerjoin(Recovery, HAS_RECOVERY)
        .where(build_scored_condition(get_current_time()))
    )


def build_tow_start_condition(model: type[Recovery | TowEvent]) -> ColumnElement[bool]:
    """Match a record that does not continue the tow of a stored hook."""
    hook = aliased(TowEvent)
    return ~exists().where(
        hook.id == model.tow_id,
        hook.id != model.id,
        hook.assignment_id == model.assignment_id,
    )


def select_tows() -> SelectBase:
    was_not_taken = exists().where(
        VoidedRecovery.company_id == TowEvent.company_id,
        VoidedRecovery.assignment_id == TowEvent.assignment_id,
        TowEvent.id.in_([VoidedRecovery.id, VoidedRecovery.tow_id]),
        ~VoidedRecovery.was_vehicle_taken,
    )
    is_confirmed = TowEvent.confirmation_id.is_not(None)
    return union_all(
        select_visit_samples(TowEvent, is_confirmed.cast(Integer)).where(
            TowEvent.event_type == "hooked",
            build_tow_start_condition(TowEvent),
            ~was_not_taken,
        ),
        select_visit_samples(Recovery, literal(0)).where(
            build_tow_start_condition(Recovery)
        ),
    )


def select_acknowledgement_durations() -> SampleSelect:
    # Release 1.0.0 stored only the device's time.
    device_time = func.least(HoldAlert.acknowledged_at, HoldAlert.updated_at)
    end_time = func.coalesce(
        HoldAlert.acknowledgement_received_at,
        func.greatest(device_time, HoldAlert.created_at),
    )
    return (
        select_samples(
            sample_id=HoldAlert.id,
            agent_id=HoldAlert.agent_id,
            occurred_at=HoldAlert.created_at,
            value=build_duration_seconds(HoldAlert.created_at, end_time),
        )
        .join_from(HoldAlert, Assignment)
        .where(HoldAlert.reason == "on_hold")
    )
