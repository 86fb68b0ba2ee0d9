"""The route with which a phone reports that it has stored hold alerts."""

from http import HTTPStatus

from flask import Response
from pydantic import Field

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.access.visibility import select_visible_hold_alerts
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.hold_alerts import HoldAlert

blueprint = create_authenticated_blueprint("hold_alerts")


class AlertReceiptRequest(RequestSchema):
    alert_ids: list[RecordId] = Field(max_length=limits.MAX_ALERTS_PER_RECEIPT)


@blueprint.post("/hold-alerts/receipts", responses={204: None})
def record_alert_receipt(body: AlertReceiptRequest) -> Response:
    """Set `stored_at` of the caller's unacknowledged alerts. Other ids are ignored."""
    user = get_current_user()
    received_at = get_current_time()
    # A notification would make each phone pull a second time for every hold.
    with begin_company_transaction(user.company_id, should_notify=False) as transaction:
        alerts = db.session.scalars(
            select_visible_hold_alerts(user)
            .filter_by(agent_id=user.id, stored_at=None, acknowledged_at=None)
            .where(HoldAlert.id.in_(body.alert_ids))
        )
        for alert in alerts:
            alert.stored_at = received_at
            transaction.mark_changed(alert)
    return Response(status=HTTPStatus.NO_CONTENT)
