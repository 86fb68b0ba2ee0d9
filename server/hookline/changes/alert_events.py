"""A hold alert's record, and the socket events that deliver new ones."""

from collections import defaultdict
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select

from hookline.api.schema_types import ResponseSchema
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import SESSION_IDLE_TIMEOUT, UserSession
from hookline.models.hold_alerts import HoldAlert, HoldAlertReason

# Built once, because it delays each hold.
LIVE_SESSIONS_STATEMENT = select(UserSession.user_id, UserSession.id).where(
    UserSession.company_id == bindparam("company_id"),
    UserSession.user_id.in_(bindparam("user_ids")),
    UserSession.revoked_at.is_(None),
    UserSession.last_seen_at > bindparam("idle_cutoff"),
)


class HoldAlertRecord(ResponseSchema):
    id: str
    agent_id: str
    assignment_id: str
    reason: HoldAlertReason
    case_number: str
    asset_summary: str
    plate: str | None
    note: str
    created_at: datetime
    stored_at: datetime | None
    acknowledged_at: datetime | None
    acknowledgement_received_at: datetime | None
    superseded_at: datetime | None
    sms_sent_at: datetime | None
    sms_failed_at: datetime | None
    manager_sms_sent_at: datetime | None
    change_sequence: int


class AlertEvent(NamedTuple):
    session_ids: list[str]
    alerts: list[HoldAlertRecord]


def create_alert_events(company_id: str, alerts: list[HoldAlert]) -> list[AlertEvent]:
    """Return one event for each recipient of `alerts`.

    It names their live sessions, because the socket of an ended one may still be open.
    """
    if not alerts:
        return []
    parameters = {
        "company_id": company_id,
        "user_ids": list({alert.agent_id for alert in alerts}),
        "idle_cutoff": get_current_time() - SESSION_IDLE_TIMEOUT,
    }
    session_ids_by_user_id = defaultdict(list)
    for user_id, session_id in db.session.execute(LIVE_SESSIONS_STATEMENT, parameters):
        session_ids_by_user_id[user_id].append(session_id)
    records = list(map(HoldAlertRecord.model_validate, alerts))
    return [
        AlertEvent(session_ids, [row for row in records if row.agent_id == user_id])
        for user_id, session_ids in session_ids_by_user_id.items()
    ]
