"""Each operation of a batch sees the accepted ones before it, and no rejected one."""

from unittest.mock import Mock

import pytest

from hookline.api.errors import ForbiddenError
from hookline.assignments import updates
from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_delete,
    build_hold,
    build_phone_confirmation,
    build_photo,
    build_recovery_operations,
    build_run_list,
)
from tests.support.sync import (
    create_assignment,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
)


def test_hold_voids_a_confirmation_of_the_same_batch(manager_client, assignment_id):
    other_id = create_assignment(manager_client)

    body = push_accepted(
        manager_client,
        build_hold(other_id),
        build_phone_confirmation(assignment_id),
        build_hold(assignment_id),
    )

    assert body["assignments"][1]["assignment_confirmations"][0]["voided_at"]


def test_attempt_can_name_a_photo_of_the_same_batch(agent_client, assignment_id):
    operations = []
    for photo in (build_photo(assignment_id), build_photo(assignment_id)):
        operations += [photo, build_attempt(assignment_id, photo_id=photo["record_id"])]

    assert list_results(push_operations(agent_client, *operations)) == ["ok"] * 4


def test_attempt_cannot_name_a_photo_deleted_in_the_same_batch(
    agent_client, assignment_id
):
    photo = build_photo(assignment_id)

    body = push_operations(
        agent_client,
        photo,
        build_attempt(assignment_id, photo_id=photo["record_id"]),
        build_delete(photo),
        build_attempt(assignment_id, photo_id=photo["record_id"]),
    )

    assert list_results(body) == ["ok", "ok", "ok", "rejected"]


def test_recovery_completes_a_stop_of_the_same_batch(agent_client, assignment_id):
    *evidence, recovery = build_recovery_operations(assignment_id)

    body = push_accepted(
        agent_client, *evidence, build_run_list([assignment_id]), recovery
    )

    assert body["run_lists"][0]["stops"][0]["done"]


def test_two_reassignments_in_a_batch_remove_the_stop_once(
    manager_client, agent_client, agent, other_agent, assignment_id
):
    kept_id = create_assignment(manager_client, agent)
    push_accepted(agent_client, build_run_list([assignment_id, kept_id]))

    body = push_accepted(
        manager_client,
        build_assignment_update(assignment_id, agent_id=other_agent.id),
        build_assignment_update(assignment_id, agent_id=None),
    )

    [stop] = body["run_lists"][0]["stops"]
    assert (stop["assignment_id"], stop["position"]) == (kept_id, 1)


def test_reassignments_in_a_batch_leave_no_gap_in_a_run_list(
    manager_client, agent_client, agent
):
    assignment_ids = [create_assignment(manager_client, agent) for _ in range(6)]
    push_accepted(agent_client, build_run_list(assignment_ids))
    updates = [
        build_assignment_update(assignment_ids[index], agent_id=None)
        for index in (1, 4, 2)
    ]

    [run_list] = push_accepted(manager_client, *updates)["run_lists"]

    assert {stop["position"]: stop["assignment_id"] for stop in run_list["stops"]} == {
        1: assignment_ids[0],
        2: assignment_ids[3],
        3: assignment_ids[5],
    }


@pytest.fixture
def rejected_hold(monkeypatch, assignment_id):
    """A hold whose handler raises after writing the status, its event and the alert."""
    monkeypatch.setattr(
        updates, "increment_version", Mock(side_effect=ForbiddenError("injected"))
    )
    return build_hold(assignment_id)


def test_rejected_operation_leaves_nothing_to_pull(manager_client, rejected_hold):
    pull_before = pull_changes(manager_client)

    push_operations(manager_client, rejected_hold)

    pull_after = pull_changes(manager_client)
    assert pull_after == pull_before | {"server_time": pull_after["server_time"]}


def test_operation_does_not_see_the_writes_of_a_rejected_one(
    manager_client, assignment_id, rejected_hold
):
    attempt = build_attempt(assignment_id, result="asset_located")

    body = push_operations(manager_client, rejected_hold, attempt)

    [event] = body["assignments"][0]["status_events"]
    assert (event["from_status"], event["to_status"]) == ("Open", "Located")
