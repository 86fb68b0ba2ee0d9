from datetime import datetime

import pytest

from tests.support.hold_alerts import send_alert_receipt
from tests.support.operations import build_alert_acknowledgement, build_hold
from tests.support.sync import pull_changes, push_accepted


@pytest.fixture
def alert_id(frozen_time, manager_client, assignment_id):
    body = push_accepted(manager_client, build_hold(assignment_id))
    return body["hold_alerts"][0]["id"]


def test_receipt_time_reaches_managers(
    frozen_time, manager_client, agent_client, alert_id
):
    cursor = pull_changes(manager_client)["cursor"]

    send_alert_receipt(agent_client, [alert_id])

    [alert] = pull_changes(manager_client, cursor)["hold_alerts"]
    assert datetime.fromisoformat(alert["stored_at"]) == frozen_time


def test_repeated_receipt_changes_nothing(alert_id, manager_client, agent_client):
    send_alert_receipt(agent_client, [alert_id])
    cursor = pull_changes(manager_client)["cursor"]

    send_alert_receipt(agent_client, [alert_id])

    assert pull_changes(manager_client, cursor)["hold_alerts"] == []


def test_receipt_after_the_acknowledgement_is_ignored(alert_id, agent_client):
    push_accepted(agent_client, build_alert_acknowledgement(alert_id))

    send_alert_receipt(agent_client, [alert_id])

    assert pull_changes(agent_client)["hold_alerts"][0]["stored_at"] is None


@pytest.mark.parametrize(
    "client_name", ["manager_client", "other_agent_client", "foreign_manager_client"]
)
def test_receipt_of_another_user_is_ignored(
    request, alert_id, agent_client, client_name
):
    send_alert_receipt(request.getfixturevalue(client_name), [alert_id])

    assert pull_changes(agent_client)["hold_alerts"][0]["stored_at"] is None


def test_acknowledgement_has_the_servers_time_too(frozen_time, agent_client, alert_id):
    body = push_accepted(agent_client, build_alert_acknowledgement(alert_id))

    [alert] = body["hold_alerts"]
    assert datetime.fromisoformat(alert["acknowledgement_received_at"]) == frozen_time
