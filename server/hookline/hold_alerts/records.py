"""Load hold alerts for a response."""

from collections.abc import Collection

from hookline.database.rows import build_json_column, fetch_rows
from hookline.hold_alerts.access import select_visible_hold_alerts
from hookline.hold_alerts.models import HoldAlert
from hookline.hold_alerts.schemas import HoldAlertRecord
from hookline.users.models import User


def load_hold_alert_records(
    user: User, alert_ids: Collection[str]
) -> list[HoldAlertRecord]:
    """Return those of `alert_ids` that `user` can see, oldest first."""
    if not alert_ids:
        return []
    rows = fetch_rows(
        select_visible_hold_alerts(user)
        .with_only_columns(build_json_column(HoldAlert, HoldAlertRecord))
        .where(HoldAlert.id.in_(alert_ids))
        .order_by(HoldAlert.created_at)
    )
    return [HoldAlertRecord.model_validate(row) for row in rows]
