from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.server.message_senders import InMemoryMessageSender
from hookline.hold_alerts.tow_request_sms import scan_tow_requests
from hookline.messaging.senders import DeliveryError
from tests.support.factories import create_user_fixture
from tests.support.sync import fetch_assignment, push_accepted
from tests.support.tow_requests import build_request_action

pytestmark = pytest.mark.usefixtures("frozen_time", "dispatched_request")


@pytest.fixture
def scan_after(app, time_machine, sent_messages):
    def run_scan(seconds):
        """Return the recipients so far. No phone is seen while the time passes."""
        time_machine.shift(timedelta(seconds=seconds))
        with app.app_context():
            scan_tow_requests()
        return [message.recipient for message in sent_messages]

    return run_scan


def test_disconnected_driver_is_texted_at_once(
    agent, other_agent, manager_client, assignment_id, scan_after, sent_messages
):
    assert scan_after(0) == [other_agent.phone]

    assignment = fetch_assignment(manager_client, assignment_id)
    assert assignment["tow_requests"][0]["driver_sms_sent_at"] is not None
    assert sent_messages[0].body.splitlines() == [
        "Hookline: truck needed",
        f"{assignment['case_number']}, 2019 Ford F-150",
        f"{agent.display_name} {agent.phone} found it.",
        "Open the app to accept or decline.",
    ]


@pytest.mark.usefixtures("other_agent_client")
def test_connected_driver_is_texted_once_after_30_seconds(other_agent, scan_after):
    recipients = [scan_after(29), scan_after(1), scan_after(30)]

    assert recipients == [[], [other_agent.phone], [other_agent.phone]]


def test_after_an_acceptance_only_a_disconnected_spotter_is_texted(
    agent, other_agent_client, dispatched_request, scan_after
):
    push_accepted(
        other_agent_client, build_request_action(dispatched_request, "accept")
    )

    assert [scan_after(60), scan_after(30)] == [[], [agent.phone]]


def test_next_driver_gets_a_message_too(
    app, company, other_agent, update_assignment, scan_after
):
    scan_after(0)
    third_agent = create_user_fixture(app, company)

    update_assignment(agent_id=third_agent.id)

    assert scan_after(0) == [other_agent.phone, third_agent.phone]


def test_held_assignment_causes_no_request_message(update_assignment, scan_after):
    update_assignment(status="OnHold")

    assert scan_after(120) == []


def test_failed_message_is_sent_after_its_claim_expires(other_agent, scan_after):
    with patch.object(InMemoryMessageSender, "send_sms", side_effect=DeliveryError):
        scan_after(0)

    assert [scan_after(5), scan_after(56)] == [[], [other_agent.phone]]
