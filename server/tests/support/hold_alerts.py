"""Requests about hold alerts."""

from tests.support.sync import list_ids, pull_changes


def send_alert_receipt(client, alert_ids=None):
    """Report `alert_ids` as stored, by default every alert that `client` pulls."""
    alert_ids = alert_ids or list_ids(pull_changes(client)["hold_alerts"])
    response = client.post("/hold-alerts/receipts", json={"alert_ids": alert_ids})
    assert response.status_code == 204, response.text
