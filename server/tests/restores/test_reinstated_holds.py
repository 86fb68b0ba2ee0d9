from datetime import timedelta

import pytest

from tests.support.factories import create_signed_in_client
from tests.support.operations import build_hold_release
from tests.support.restores import build_reinstated_hold
from tests.support.sync import (
    list_alert_recipients,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def build_operation(assignment_id, epoch):
    return lambda **fields: (
        build_reinstated_hold(assignment_id, **fields) | {"epoch": epoch}
    )


def test_agent_hold_is_automatic_and_alerts_them(agent, agent_client, build_operation):
    body = push_accepted(agent_client, build_operation(note="Paid"))

    [event] = body["assignments"][0]["status_events"]
    assert (event["to_status"], event["note"]) == ("OnHold", "Paid")
    assert event["is_automatic"]
    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


def test_second_phone_changes_nothing(
    manager_client, other_manager_client, build_operation
):
    fields = {"restriction_kinds": ["bankruptcy"]}
    first = push_accepted(manager_client, build_operation(**fields))

    second = push_accepted(other_manager_client, build_operation(**fields))

    assert second["assignments"] == first["assignments"]


def test_manager_adds_a_restriction_to_a_reinstated_hold(
    agent_client, manager_client, build_operation
):
    push_accepted(agent_client, build_operation())

    operation = build_operation(restriction_kinds=["bankruptcy"])
    [assignment] = push_accepted(manager_client, operation)["assignments"]

    assert assignment["assignment_restrictions"][0]["kind"] == "bankruptcy"


def test_earlier_release_from_the_same_phone_conflicts(
    manager_client, assignment_id, epoch, build_operation
):
    release = build_hold_release(assignment_id) | {"epoch": epoch}

    body = push_operations(manager_client, build_operation(), release)

    assert list_results(body) == ["ok", "conflict"]


def test_agent_cannot_restrict(agent_client, build_operation):
    operation = build_operation(restriction_kinds=["bankruptcy"])

    assert push_rejected(agent_client, operation)["code"] == "forbidden"


def test_other_agent_cannot_hold(other_agent_client, build_operation):
    assert push_rejected(other_agent_client, build_operation())["code"] == "not_found"


def test_agent_cannot_hold_7_days_after_the_restore(
    app, agent, build_operation, advance_time
):
    advance_time(timedelta(days=7))

    client = create_signed_in_client(app, agent)

    assert push_rejected(client, build_operation())["code"] == "forbidden"
