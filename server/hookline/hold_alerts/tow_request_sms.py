"""Text a driver who has not answered, and a spotter whose phone is disconnected."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.hold_alerts.messages import (
    compose_driver_message,
    compose_spotter_message,
    send_message,
)
from hookline.hold_alerts.sms_escalation import (
    CLAIM_DURATION,
    DISCONNECTED_SESSION_AGE,
    ESCALATION_DELAY,
    build_unclaimed_condition,
)
from hookline.job_queue import enqueue_job
from hookline.models.accounts import User, UserSession
from hookline.models.tow_requests import OPEN_STATES, TowRequest

TOW_REQUEST_SCAN_INTERVAL = timedelta(seconds=5)


def scan_tow_requests() -> None:
    expires_at = get_current_time() + CLAIM_DURATION
    for request, _, _ in db.session.execute(_select_due_requests()).all():
        enqueue_job(
            send_tow_request_sms, request.company_id, request.id, expires_at=expires_at
        )


def send_tow_request_sms(company_id: str, request_id: str) -> None:
    """A failed message keeps the claim, and a scan queues it again after that."""
    with begin_company_transaction(company_id):
        statement = _select_due_requests().where(TowRequest.id == request_id)
        row = db.session.execute(statement).one_or_none()
        if row is None:
            return
        request, is_driver_due, is_spotter_due = row
        request.sms_attempted_at = claimed_at = get_current_time()
        assignment = request.assignment
        driver = db.session.get_one(User, request.driver_id)
        spotter = db.session.get_one(User, request.created_by)

    is_driver_sent = is_driver_due and send_message(
        driver, compose_driver_message(assignment, spotter)
    )
    is_spotter_sent = is_spotter_due and send_message(
        spotter, compose_spotter_message(assignment, driver)
    )
    with begin_company_transaction(company_id) as transaction:
        db.session.expire_all()
        # A change of driver has cleared the claim, and needs its own messages.
        if request.sms_attempted_at != claimed_at:
            return
        if is_driver_sent:
            request.driver_sms_sent_at = get_current_time()
            transaction.mark_changed(assignment)
        if is_spotter_sent:
            request.spotter_sms_sent_at = get_current_time()
        if (is_driver_sent, is_spotter_sent) == (is_driver_due, is_spotter_due):
            request.sms_attempted_at = None


def _select_due_requests() -> Select[TowRequest, bool, bool]:
    """Each row also says whether the driver's and the spotter's message is due."""
    is_driver_due = (
        (TowRequest.state == "dispatched")
        & TowRequest.driver_sms_sent_at.is_(None)
        & or_(
            TowRequest.updated_at <= get_current_time() - ESCALATION_DELAY,
            _build_disconnected_condition(TowRequest.driver_id),
        )
    )
    is_spotter_disconnected = _build_disconnected_condition(TowRequest.created_by)
    is_spotter_due = TowRequest.spotter_sms_sent_at.is_(None) & is_spotter_disconnected
    return select(TowRequest, is_driver_due, is_spotter_due).where(
        TowRequest.state.in_(OPEN_STATES),
        TowRequest.driver_id.is_not(None),
        build_unclaimed_condition(TowRequest.sms_attempted_at),
        is_driver_due | is_spotter_due,
    )


def _build_disconnected_condition(
    user_id: InstrumentedAttribute[str | None],
) -> ColumnElement[bool]:
    """True if no phone of the user is connected, or has been since the last change."""
    cutoff = get_current_time() - DISCONNECTED_SESSION_AGE
    recent_sessions = select(UserSession).where(
        UserSession.company_id == TowRequest.company_id,
        UserSession.user_id == user_id,
        UserSession.revoked_at.is_(None),
        or_(
            UserSession.last_seen_at > cutoff,
            UserSession.last_seen_at > TowRequest.updated_at,
        ),
    )
    return ~recent_sessions.exists()
