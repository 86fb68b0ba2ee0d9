from datetime import timedelta

import pytest

from hookline.hold_alerts.manager_escalation import scan_overdue_alerts
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_user_fixture
from tests.support.operations import (
    build_alert_acknowledgement,
    build_assignment_delete,
    build_assignment_update,
    build_hold,
    build_hold_release,
    build_run_list,
)
from tests.support.shifts import report_shift
from tests.support.sync import create_assignment, pull_changes, push_accepted

# 7 AM on January 8 in the company's time zone.
pytestmark = pytest.mark.usefixtures("frozen_time")


@pytest.fixture
def run_scan_after(app, advance_time, sent_messages):
    def run_scan(seconds):
        advance_time(timedelta(seconds=seconds))
        scan_in_app_context(app)

    return run_scan


@pytest.fixture
def alert_id(frozen_time, manager_client, agent_client, assignment_id):
    """The alert of an agent who is on shift."""
    report_shift(agent_client)
    body = push_accepted(manager_client, build_hold(assignment_id))
    return body["hold_alerts"][0]["id"]


def scan_in_app_context(app):
    with app.app_context():
        scan_overdue_alerts()


def list_recipients(messages):
    return [message.recipient for message in messages]


def test_message_names_the_agent_and_vehicle_and_no_debtor(
    manager_client, agent, agent_client, run_scan_after, sent_messages
):
    report_shift(agent_client)
    assignment_id = create_assignment(manager_client, agent, case_number="AZ-1042")
    push_accepted(manager_client, build_hold(assignment_id, status_note="Doe paid"))

    run_scan_after(120)

    [message] = sent_messages
    assert message.body.splitlines() == [
        "Hookline: NOT ACKNOWLEDGED",
        f"{agent.display_name} {agent.phone}: AZ-1042, 2019 Ford F-150 (on hold)",
        "Call them before they hook.",
    ]


@pytest.mark.parametrize(("seconds", "expected_count"), [(119, 0), (120, 1)])
@pytest.mark.usefixtures("alert_id")
def test_message_is_due_after_2_minutes(
    run_scan_after, sent_messages, seconds, expected_count
):
    run_scan_after(seconds)

    assert len(sent_messages) == expected_count


@pytest.mark.usefixtures("alert_id", "foreign_manager_client")
def test_each_active_manager_of_the_company_gets_one_message(
    app, company, manager, other_manager, run_scan_after, sent_messages
):
    create_user_fixture(app, company, "manager", active=False)

    run_scan_after(120)
    run_scan_after(120)

    assert sorted(list_recipients(sent_messages)) == [
        manager.phone,
        other_manager.phone,
    ]


def test_bulk_hold_of_two_agents_is_one_message(
    manager_client,
    agent,
    agent_client,
    other_agent,
    other_agent_client,
    run_scan_after,
    sent_messages,
):
    report_shift(agent_client)
    report_shift(other_agent_client)
    for assignee in (agent, other_agent, agent):
        assignment_id = create_assignment(manager_client, assignee)
        push_accepted(manager_client, build_hold(assignment_id))
        run_scan_after(10)

    run_scan_after(90)
    run_scan_after(120)

    [message] = sent_messages
    _, first_line, second_line, _ = message.body.splitlines()
    assert first_line.startswith(agent.display_name)
    assert first_line.endswith("(on hold) and 1 more")
    assert second_line.startswith(other_agent.display_name)


def test_acknowledged_alert_is_not_escalated(
    agent_client, alert_id, run_scan_after, sent_messages
):
    push_accepted(agent_client, build_alert_acknowledgement(alert_id))

    run_scan_after(120)

    assert sent_messages == []


@pytest.mark.usefixtures("alert_id")
def test_released_hold_is_not_escalated(
    manager_client, assignment_id, run_scan_after, sent_messages
):
    push_accepted(manager_client, build_hold_release(assignment_id))

    run_scan_after(120)

    assert sent_messages == []


def test_alert_off_shift_and_off_the_list_is_not_escalated(
    manager_client, agent, agent_client, assignment_id, run_scan_after, sent_messages
):
    listed_id = create_assignment(manager_client, agent)
    push_accepted(agent_client, build_run_list([listed_id]))
    push_accepted(manager_client, build_hold(assignment_id))

    run_scan_after(120)

    assert sent_messages == []


@pytest.mark.parametrize(
    "build_withdrawal",
    [
        build_hold,
        build_assignment_delete,
        lambda assignment_id: build_assignment_update(assignment_id, agent_id=None),
    ],
    ids=["hold", "deletion", "reassignment"],
)
@pytest.mark.parametrize(
    ("date", "expected_count"), [("2027-01-08", 1), ("2027-01-06", 0)]
)
def test_stop_on_tonights_list_is_escalated_off_shift(
    manager_client,
    agent_client,
    assignment_id,
    run_scan_after,
    sent_messages,
    build_withdrawal,
    date,
    expected_count,
):
    push_accepted(agent_client, build_run_list([assignment_id], date=date))
    push_accepted(manager_client, build_withdrawal(assignment_id))

    run_scan_after(120)

    assert len(sent_messages) == expected_count


@pytest.mark.usefixtures("alert_id")
def test_only_the_failed_message_is_sent_again(
    manager, other_manager, run_scan_after, message_sender, sent_messages
):
    message_sender.undeliverable_recipients.add(other_manager.phone)
    run_scan_after(120)
    message_sender.undeliverable_recipients.clear()

    run_scan_after(61)

    assert list_recipients(sent_messages) == [manager.phone, other_manager.phone]


def test_acknowledgement_ends_the_retries(
    manager, agent_client, alert_id, run_scan_after, message_sender, sent_messages
):
    message_sender.undeliverable_recipients.add(manager.phone)
    run_scan_after(120)
    message_sender.undeliverable_recipients.clear()
    push_accepted(agent_client, build_alert_acknowledgement(alert_id))

    run_scan_after(61)

    assert sent_messages == []


@pytest.mark.usefixtures("alert_id")
def test_concurrent_workers_send_one_message(app, advance_time, sent_messages):
    advance_time(timedelta(minutes=2))

    run_concurrently(scan_in_app_context, [app] * 6)

    assert len(sent_messages) == 1


@pytest.mark.usefixtures("alert_id")
def test_send_time_syncs(manager_client, run_scan_after):
    cursor = pull_changes(manager_client)["cursor"]

    run_scan_after(120)

    [alert] = pull_changes(manager_client, cursor)["hold_alerts"]
    assert alert["manager_sms_sent_at"] is not None
