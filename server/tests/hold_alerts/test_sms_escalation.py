from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.server.message_senders import InMemoryMessageSender
from hookline.hold_alerts.sms_escalation import scan_hold_alerts
from hookline.messaging.senders import DeliveryError
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_signed_in_client
from tests.support.hold_alerts import send_alert_receipt
from tests.support.operations import (
    build_alert_acknowledgement,
    build_assignment,
    build_hold,
    build_hold_release,
    build_tow_event,
)
from tests.support.sync import create_assignment, pull_changes, push_accepted


@pytest.fixture
def hold_assignment(app, manager_client, agent):
    def create_held_assignment(assignee=agent, has_receipt=True, **fields):
        assignment_id = create_assignment(manager_client, assignee, **fields)
        push_accepted(
            manager_client, build_hold(assignment_id, status_note="Whitlock paid")
        )
        if has_receipt:
            send_alert_receipt(create_signed_in_client(app, assignee))

    return create_held_assignment


@pytest.fixture
def run_scan_after(app, advance_time, sent_messages):
    def run_scan(seconds):
        advance_time(timedelta(seconds=seconds))
        scan_in_app_context(app)

    return run_scan


def scan_in_app_context(app):
    with app.app_context():
        scan_hold_alerts()


def test_message_names_the_case_and_vehicle_and_no_debtor(
    agent, hold_assignment, run_scan_after, sent_messages
):
    hold_assignment(case_number="AZ-1042", plate="7KX204")

    run_scan_after(30)

    [message] = sent_messages
    assert (message.channel, message.recipient) == ("mobile", agent.phone)
    assert message.body.splitlines() == [
        "Hookline: DO NOT RECOVER",
        "AZ-1042, 2019 Ford F-150, plate 7KX204 (on hold)",
        "Open the app before your next hook.",
    ]


@pytest.mark.parametrize(
    ("seconds", "expected_count"), [(15, 0), (30, 1), (23 * 3600, 1), (25 * 3600, 0)]
)
@pytest.mark.usefixtures("frozen_time")
def test_stored_alert_is_sent_between_30_seconds_and_24_hours(
    hold_assignment, run_scan_after, sent_messages, seconds, expected_count
):
    hold_assignment()

    run_scan_after(seconds)

    assert len(sent_messages) == expected_count


@pytest.mark.parametrize(("seconds", "expected_count"), [(4, 0), (5, 1)])
@pytest.mark.usefixtures("frozen_time", "agent_client")
def test_alert_without_a_receipt_is_sent_after_5_seconds(
    hold_assignment, run_scan_after, sent_messages, seconds, expected_count
):
    hold_assignment(has_receipt=False)

    run_scan_after(seconds)

    assert len(sent_messages) == expected_count


@pytest.mark.parametrize(("idle_seconds", "expected_count"), [(89, 0), (90, 1)])
@pytest.mark.usefixtures("frozen_time", "agent_client")
def test_alert_is_sent_at_once_after_90_seconds_without_a_request(
    hold_assignment, run_scan_after, sent_messages, idle_seconds, expected_count
):
    run_scan_after(idle_seconds)
    hold_assignment(has_receipt=False)

    run_scan_after(0)

    assert len(sent_messages) == expected_count


@pytest.mark.usefixtures("frozen_time")
def test_alert_is_sent_at_once_after_sign_out(
    agent_client, hold_assignment, run_scan_after, sent_messages
):
    agent_client.post("/auth/logout")
    hold_assignment(has_receipt=False)

    run_scan_after(0)

    assert len(sent_messages) == 1


@pytest.mark.usefixtures("frozen_time")
def test_alerts_within_5_seconds_of_a_message_share_the_next(
    hold_assignment, run_scan_after, sent_messages
):
    for _ in range(6):
        hold_assignment(has_receipt=False)
        run_scan_after(1)

    assert [message.body.count("(on hold)") for message in sent_messages] == [1, 5]


def test_acknowledged_alert_is_not_sent(
    agent_client, hold_assignment, run_scan_after, sent_messages
):
    hold_assignment()
    [alert] = pull_changes(agent_client)["hold_alerts"]
    push_accepted(agent_client, build_alert_acknowledgement(alert["id"]))

    run_scan_after(30)

    assert sent_messages == []


def test_later_scan_does_not_repeat_the_message(
    hold_assignment, run_scan_after, sent_messages
):
    hold_assignment()

    run_scan_after(30)
    run_scan_after(300)

    assert len(sent_messages) == 1


def test_concurrent_workers_send_one_message(
    app, hold_assignment, advance_time, sent_messages
):
    hold_assignment()
    advance_time(timedelta(seconds=30))

    run_concurrently(scan_in_app_context, [app] * 6)

    assert len(sent_messages) == 1


def test_each_agent_gets_one_message_for_the_whole_batch(
    agent, other_agent, hold_assignment, run_scan_after, sent_messages
):
    hold_assignment(case_number="FIRST")
    hold_assignment(other_agent, case_number="OTHER")
    run_scan_after(15)
    hold_assignment(case_number="SECOND")

    run_scan_after(15)

    bodies = {message.recipient: message.body for message in sent_messages}
    assert len(sent_messages) == 2
    assert "FIRST" in bodies[agent.phone]
    assert "SECOND" in bodies[agent.phone]
    assert "OTHER" not in bodies[agent.phone]


def test_long_batch_is_counted_within_five_sms_segments(
    manager_client, agent, run_scan_after, sent_messages
):
    creations = [build_assignment(agent_id=agent.id) for _ in range(30)]
    push_accepted(manager_client, *creations)
    push_accepted(manager_client, *(build_hold(op["record_id"]) for op in creations))

    run_scan_after(30)

    [message] = sent_messages
    assert len(message.body) <= 5 * 153
    assert f"and {30 - message.body.count('(on hold)')} more" in message.body


@pytest.mark.usefixtures("frozen_time")
def test_failed_message_is_sent_again_after_a_minute(
    hold_assignment, run_scan_after, sent_messages
):
    hold_assignment()
    with patch.object(InMemoryMessageSender, "send_sms", side_effect=DeliveryError):
        run_scan_after(30)

    run_scan_after(61)

    assert len(sent_messages) == 1


def test_send_time_syncs(agent_client, hold_assignment, run_scan_after):
    hold_assignment()
    cursor = pull_changes(agent_client)["cursor"]

    run_scan_after(30)

    [alert] = pull_changes(agent_client, cursor)["hold_alerts"]
    assert alert["sms_sent_at"] is not None


def test_failure_reaches_managers(manager_client, hold_assignment, run_scan_after):
    hold_assignment()
    cursor = pull_changes(manager_client)["cursor"]

    with patch.object(InMemoryMessageSender, "send_sms", side_effect=DeliveryError):
        run_scan_after(30)

    [alert] = pull_changes(manager_client, cursor)["hold_alerts"]
    assert alert["sms_failed_at"] is not None


def test_message_tells_the_custodian_to_call(
    manager_client, agent_client, assignment_id, run_scan_after, sent_messages
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    push_accepted(manager_client, build_hold(assignment_id))

    run_scan_after(30)

    assert "(on hold). You have it: call the office now." in sent_messages[0].body


def test_released_hold_is_not_sent(
    manager_client, assignment_id, run_scan_after, sent_messages
):
    push_accepted(
        manager_client, build_hold(assignment_id), build_hold_release(assignment_id)
    )

    run_scan_after(32)

    assert sent_messages == []


def test_release_follows_a_sent_message_once(
    manager_client, agent, run_scan_after, sent_messages
):
    assignment_id = create_assignment(manager_client, agent, case_number="AZ-1042")
    push_accepted(manager_client, build_hold(assignment_id))
    run_scan_after(30)
    push_accepted(manager_client, build_hold_release(assignment_id))

    run_scan_after(3)
    _, release_message = sent_messages
    run_scan_after(300)

    assert len(sent_messages) == 2
    assert release_message.body.splitlines() == [
        "Hookline: no longer stopped",
        "AZ-1042, 2019 Ford F-150",
        "Open the app before your next hook.",
    ]


def test_release_follows_a_message_that_may_have_been_delivered(
    manager_client, assignment_id, run_scan_after, sent_messages
):
    push_accepted(manager_client, build_hold(assignment_id))
    with patch.object(InMemoryMessageSender, "send_sms", side_effect=DeliveryError):
        run_scan_after(30)
    push_accepted(manager_client, build_hold_release(assignment_id))

    run_scan_after(61)

    [message] = sent_messages
    assert message.body.startswith("Hookline: no longer stopped")


def test_release_is_not_sent_after_another_hold(
    manager_client, assignment_id, run_scan_after, sent_messages
):
    push_accepted(manager_client, build_hold(assignment_id))
    run_scan_after(30)
    push_accepted(
        manager_client, build_hold_release(assignment_id), build_hold(assignment_id)
    )

    run_scan_after(30)

    headings = [message.body.splitlines()[0] for message in sent_messages]
    assert headings == ["Hookline: DO NOT RECOVER"] * 2


@pytest.mark.usefixtures("frozen_time")
def test_new_hold_does_not_overtake_a_release_that_is_being_sent(
    manager_client, assignment_id, run_scan_after, message_sender, sent_messages
):
    push_accepted(manager_client, build_hold(assignment_id))
    run_scan_after(0)
    push_accepted(manager_client, build_hold_release(assignment_id))

    def hold_during_send(recipient, body):
        del message_sender.send_sms
        push_accepted(manager_client, build_hold(assignment_id))
        run_scan_after(10)
        message_sender.send_sms(recipient, body)

    message_sender.send_sms = hold_during_send
    run_scan_after(1)
    run_scan_after(1)

    assert [message.body.splitlines()[0] for message in sent_messages] == [
        "Hookline: DO NOT RECOVER",
        "Hookline: no longer stopped",
        "Hookline: DO NOT RECOVER",
    ]
