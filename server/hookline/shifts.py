"""Store what an agent's phone reports during a shift, and list it for managers.

Phones send durations instead of times, because their clocks may be wrong.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Annotated

from flask import Response
from pydantic import Field
from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.dialects.mysql import insert

from hookline.access.authentication import get_current_session, get_current_user
from hookline.access.blueprints import (
    create_authenticated_blueprint,
    create_manager_blueprint,
)
from hookline.access.sessions import LiveSession
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    Latitude,
    Longitude,
    RecordId,
    RequestSchema,
    ResponseSchema,
)
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import SESSION_IDLE_TIMEOUT, User, UserSession
from hookline.models.shifts import Shift

# A phone reports every 30 seconds.
REPORT_TIMEOUT = timedelta(seconds=90)
POSITION_PURGE_INTERVAL = timedelta(minutes=1)
MAX_DURATION_MS = 365 * 24 * 60 * 60 * 1000

DurationMs = Annotated[int, Field(ge=0, le=MAX_DURATION_MS)]

# Built once, because each phone on shift runs it twice a minute.
LOCK_SHIFT_STATEMENT = (
    select(Shift).where(Shift.user_id == bindparam("user_id")).with_for_update()
)

blueprint = create_authenticated_blueprint("shift")
manager_blueprint = create_manager_blueprint("shifts")


class PositionReport(RequestSchema):
    lat: Latitude
    lng: Longitude
    age_ms: DurationMs


class ShiftReport(RequestSchema):
    """`remaining_ms` runs to the idle timeout of the phone's session.

    `can_alert` is whether a hold would reach the agent now. A null `position` keeps the
    stored one.
    """

    id: RecordId
    age_ms: DurationMs
    remaining_ms: DurationMs
    has_ended: bool
    can_alert: bool
    position: PositionReport | None


class ShiftReportResponse(ResponseSchema):
    """`is_active` is false once the shift has ended or a later one has replaced it."""

    is_active: bool


class ShiftPosition(ResponseSchema):
    lat: float
    lng: float
    located_at: datetime


class ShiftRecord(ResponseSchema):
    agent_id: str
    started_at: datetime
    reported_at: datetime
    is_reachable: bool
    can_alert: bool
    position: ShiftPosition | None


class ShiftsResponse(ResponseSchema):
    shifts: list[ShiftRecord]
    server_time: datetime


@blueprint.put("/shift", responses={200: ShiftReportResponse})
def report_shift(body: ShiftReport) -> Response:
    """Start, continue or end the caller's shift, and store its latest position."""
    is_active = store_shift_report(get_current_session(), body)
    return create_json_response(ShiftReportResponse(is_active=is_active))


@manager_blueprint.get("/shifts", responses={200: ShiftsResponse})
def list_shifts() -> Response:
    """List the company's agents who are on shift, each with their latest position."""
    shifts = db.session.scalars(
        select_active_shifts().where(Shift.company_id == get_current_user().company_id)
    )
    records = [
        ShiftRecord(
            agent_id=shift.user_id,
            started_at=shift.started_at,
            reported_at=shift.reported_at,
            is_reachable=is_reachable(shift),
            can_alert=shift.can_alert,
            position=ShiftPosition.model_validate(shift) if shift.located_at else None,
        )
        for shift in shifts
    ]
    return create_json_response(
        ShiftsResponse(shifts=records, server_time=get_current_time())
    )


def select_active_shifts() -> Select[Shift]:
    now = get_current_time()
    return (
        select(Shift)
        .join(UserSession, UserSession.id == Shift.session_id)
        .join(User, User.id == Shift.user_id)
        .where(
            ~Shift.has_ended,
            Shift.expires_at > now,
            UserSession.revoked_at.is_(None),
            UserSession.last_seen_at > now - SESSION_IDLE_TIMEOUT,
            User.active,
            User.role == "agent",
        )
    )


def list_on_shift_user_ids(user_ids: Iterable[str]) -> set[str]:
    shifts = select_active_shifts().where(Shift.user_id.in_(user_ids))
    return set(db.session.scalars(shifts.with_only_columns(Shift.user_id)))


def is_reachable(shift: Shift) -> bool:
    return shift.can_alert and get_current_time() - shift.reported_at < REPORT_TIMEOUT


def store_shift_report(session: LiveSession, report: ShiftReport) -> bool:
    """Return whether the shift is active. Of a user's shifts, the last started wins."""
    if session.user.role != "agent":
        return False
    now = get_current_time()
    started_at = now - timedelta(milliseconds=report.age_ms)
    with begin_transaction():
        shift = _lock_shift(session, report.id, started_at)
        if shift.shift_id != report.id:
            if started_at < shift.started_at:
                return False
            shift.shift_id = report.id
            shift.session_id = session.id
            shift.started_at = started_at
            shift.has_ended = False
            _erase_position(shift)
        if report.has_ended or shift.has_ended or shift.session_id != session.id:
            shift.has_ended = True
            _erase_position(shift)
            return False
        shift.reported_at = now
        shift.expires_at = now + timedelta(milliseconds=report.remaining_ms)
        shift.can_alert = report.can_alert
        if position := report.position:
            located_at = now - timedelta(milliseconds=position.age_ms)
            if shift.located_at is None or located_at >= shift.located_at:
                shift.lat, shift.lng = position.lat, position.lng
                shift.located_at = located_at
    return True


def erase_off_shift_positions() -> None:
    """Call it in a transaction that ends sessions or changes a role."""
    user_ids = db.session.scalars(
        select(Shift.user_id).where(
            Shift.located_at.is_not(None),
            Shift.user_id.not_in(
                select_active_shifts().with_only_columns(Shift.user_id)
            ),
        )
    ).all()
    db.session.execute(
        update(Shift)
        .where(Shift.user_id.in_(user_ids))
        .values(lat=None, lng=None, located_at=None)
    )


def purge_off_shift_positions() -> None:
    """Cover the shifts that expire without a request."""
    with begin_transaction():
        erase_off_shift_positions()


def _lock_shift(session: LiveSession, shift_id: str, started_at: datetime) -> Shift:
    """Return the user's row under a lock, after inserting it if there is none."""
    user = session.user
    if shift := db.session.scalar(LOCK_SHIFT_STATEMENT, {"user_id": user.id}):
        return shift
    db.session.execute(
        insert(Shift)
        .values(
            user_id=user.id,
            company_id=user.company_id,
            shift_id=shift_id,
            session_id=session.id,
            started_at=started_at,
        )
        .on_duplicate_key_update(user_id=user.id)
    )
    return db.session.scalars(LOCK_SHIFT_STATEMENT, {"user_id": user.id}).one()


def _erase_position(shift: Shift) -> None:
    shift.lat = shift.lng = shift.located_at = None
