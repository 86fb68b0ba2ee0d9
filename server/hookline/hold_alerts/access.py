"""Who may read hold alerts."""

from sqlalchemy import Select, select

from hookline.api.errors import NotFoundError
from hookline.database.base import db
from hookline.hold_alerts.models import HoldAlert
from hookline.users.models import User


def select_visible_hold_alerts(user: User) -> Select[HoldAlert]:
    statement = select(HoldAlert).where(HoldAlert.company_id == user.company_id)
    if user.role == "manager":
        return statement
    return statement.where(HoldAlert.agent_id == user.id)


def get_visible_hold_alert(user: User, alert_id: str) -> HoldAlert:
    alert = db.session.scalar(
        select_visible_hold_alerts(user).where(HoldAlert.id == alert_id)
    )
    if alert is None:
        raise NotFoundError("hold_alerts", alert_id)
    return alert
