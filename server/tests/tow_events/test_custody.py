"""Whoever has the vehicle is alerted, and keeps the assignment."""

import pytest

from tests.support.documents import recover_assignment
from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_close,
    build_hold,
    build_recovery,
    build_recovery_operations,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.sync import (
    list_alert_recipients,
    list_flag_kinds,
    list_ids,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def reassignment(assignment_id, other_agent):
    return build_assignment_update(assignment_id, version=2, agent_id=other_agent.id)


@pytest.fixture
def towed_id(manager_client, agent_client, assignment_id, reassignment):
    """An assignment that was reassigned while `agent` had its vehicle on hook."""
    push_accepted(agent_client, build_tow_event(assignment_id))
    push_accepted(manager_client, reassignment)
    return assignment_id


def test_hold_after_a_recovery_alerts_its_author(
    manager_client, agent_client, agent, assignment_id
):
    recover_assignment(agent_client, assignment_id)

    body = push_accepted(manager_client, build_hold(assignment_id))

    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


@pytest.mark.parametrize(
    ("build_change", "version", "expected_kinds"),
    [
        (build_hold, 1, ["unseen_recovery"]),
        (build_close, 1, ["unseen_recovery"]),
        (build_hold, 2, []),
    ],
)
def test_recovery_is_flagged_if_the_withdrawing_manager_had_not_seen_it(
    manager_client, agent_client, assignment_id, build_change, version, expected_kinds
):
    recover_assignment(agent_client, assignment_id)

    push_operations(manager_client, build_change(assignment_id, version))

    assert list_flag_kinds(manager_client, assignment_id) == expected_kinds


@pytest.mark.parametrize(
    ("build_change", "expected_reason"),
    [(build_hold, "on_hold"), (build_close, "closed")],
)
def test_withdrawal_alerts_another_manager_who_has_the_vehicle(
    manager_client,
    other_manager_client,
    other_manager,
    assignment_id,
    build_change,
    expected_reason,
):
    push_accepted(other_manager_client, build_tow_event(assignment_id))

    body = push_accepted(manager_client, build_change(assignment_id))

    assert (other_manager.id, expected_reason) in list_alert_recipients(body)


def test_hold_does_not_alert_its_author(manager_client, agent, assignment_id):
    body = push_accepted(
        manager_client, build_tow_event(assignment_id), build_hold(assignment_id)
    )

    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


def test_close_after_a_recovery_alerts_nobody(
    manager_client, agent_client, assignment_id
):
    recover_assignment(agent_client, assignment_id)

    body = push_accepted(manager_client, build_close(assignment_id, version=2))

    assert body["hold_alerts"] == []


def test_hold_alerts_the_former_agent_who_has_the_vehicle(
    manager_client, agent, towed_id
):
    body = push_accepted(manager_client, build_hold(towed_id))

    assert (agent.id, "on_hold") in list_alert_recipients(body)


@pytest.mark.parametrize(
    "build_operations",
    [
        pytest.param(lambda record_id: [build_tow_event(record_id)], id="hook"),
        pytest.param(build_recovery_operations, id="recovery"),
        pytest.param(lambda record_id: [build_recovery(record_id)], id="rejected"),
    ],
)
def test_custodian_keeps_a_reassigned_assignment(
    manager_client, agent_client, assignment_id, reassignment, build_operations
):
    push_operations(agent_client, *build_operations(assignment_id))
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(manager_client, reassignment)

    page = pull_changes(agent_client, cursor)
    assert (list_ids(page["assignments"]), page["tombstones"]) == ([assignment_id], [])


@pytest.mark.parametrize("build_record", [build_tow_event, build_recovery])
def test_former_agent_who_reports_a_tow_gets_the_assignment_back(
    manager_client, agent_client, assignment_id, reassignment, build_record
):
    push_accepted(manager_client, reassignment)

    push_operations(agent_client, build_record(assignment_id))

    assert list_ids(pull_changes(agent_client)["assignments"]) == [assignment_id]


def test_custodian_pulls_later_changes(manager_client, agent_client, towed_id):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(manager_client, build_assignment_update(towed_id, colour="Red"))

    [assignment] = pull_changes(agent_client, cursor)["assignments"]
    assert assignment["colour"] == "Red"


def test_custody_allows_no_other_work(agent_client, towed_id):
    assert push_rejected(agent_client, build_attempt(towed_id))["code"] == "not_found"


@pytest.mark.parametrize(
    "build_operations",
    [lambda record_id: [build_vehicle_release(record_id)], build_recovery_operations],
    ids=["release", "recovery"],
)
def test_end_of_the_tow_removes_the_assignment_from_the_former_agent(
    agent_client, other_agent_client, towed_id, build_operations
):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(other_agent_client, *build_operations(towed_id))

    assert pull_changes(agent_client, cursor)["tombstones"] == [
        {"table": "assignments", "record_id": towed_id}
    ]


def test_close_after_a_recovery_ends_the_custody(
    manager_client, agent_client, assignment_id, reassignment
):
    recover_assignment(agent_client, assignment_id)

    push_accepted(manager_client, reassignment, build_close(assignment_id, version=2))

    assert pull_changes(agent_client)["assignments"] == []
