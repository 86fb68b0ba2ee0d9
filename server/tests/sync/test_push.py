import pytest

from hookline import limits
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    build_assignment,
    build_assignment_update,
    build_attempt,
    build_hold,
    build_hold_release,
    build_phone_confirmation,
    build_police_notification,
    build_recovery_operations,
    build_retry,
    build_tow_event,
    build_vin_verification,
)
from tests.support.sync import (
    fetch_assignment,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


def test_one_batch_takes_a_new_assignment_to_closed(manager_client):
    creation = build_assignment()
    assignment_id = creation["record_id"]

    body = push_accepted(
        manager_client,
        creation,
        build_attempt(assignment_id, result="asset_located"),
        *build_recovery_operations(assignment_id),
        build_assignment_update(assignment_id, status="Closed"),
    )

    events = body["assignments"][0]["status_events"]
    statuses = [event["to_status"] for event in events]
    assert statuses == ["Located", "Recovered", "Closed"]


def test_repeated_operation_is_applied_once(agent_client, assignment_id):
    edit = build_assignment_update(assignment_id, notes="First")
    push_accepted(
        agent_client, edit, build_assignment_update(assignment_id, notes="Second")
    )

    body = push_accepted(agent_client, edit)

    assert body["assignments"][0]["notes"] == "Second"


def test_operation_repeated_within_a_batch_is_applied_once(
    manager_client, assignment_id
):
    hold = build_hold(assignment_id)

    assert push_accepted(manager_client, hold, hold)["assignments"][0]["version"] == 2


def test_overlapping_retries_are_applied_once(
    app, manager, manager_client, assignment_id
):
    hold = build_hold(assignment_id)
    clients = [create_signed_in_client(app, manager) for _ in range(4)]

    run_concurrently(lambda client: push_accepted(client, hold), clients)

    assert fetch_assignment(manager_client, assignment_id)["version"] == 2


def test_repeat_of_a_rejected_operation_gets_the_stored_error(
    manager_client, assignment_id
):
    release = build_hold_release(assignment_id)
    first_error = push_rejected(manager_client, release)
    push_accepted(manager_client, build_hold(assignment_id))

    assert push_rejected(manager_client, release) == first_error


def test_creates_sent_again_under_new_ids_add_nothing(manager_client):
    creation = build_assignment()
    assignment_id = creation["record_id"]
    operations = [
        creation,
        build_attempt(assignment_id, result="asset_located"),
        build_phone_confirmation(assignment_id),
        build_vin_verification(assignment_id),
        build_tow_event(assignment_id),
        *build_recovery_operations(assignment_id),
        build_police_notification(assignment_id),
    ]
    expected = push_accepted(manager_client, *operations)["assignments"]

    body = push_accepted(manager_client, *map(build_retry, operations))

    assert body["assignments"] == expected


def test_invalid_operation_does_not_stop_its_batch(agent_client, assignment_id):
    body = push_operations(
        agent_client,
        build_attempt(assignment_id, note="First"),
        build_attempt(assignment_id, note="x" * (limits.MAX_NOTE_LENGTH + 1)),
        build_attempt(assignment_id, note="Third"),
    )

    assert list_results(body) == ["ok", "rejected", "ok"]
    attempts = body["assignments"][0]["attempts"]
    assert [attempt["note"] for attempt in attempts] == ["First", "Third"]


def test_response_has_the_aggregate_of_an_invalid_operation(
    agent_client, assignment_id
):
    body = push_operations(agent_client, build_attempt(assignment_id, result="unknown"))

    assert body["assignments"] == [fetch_assignment(agent_client, assignment_id)]


def test_response_has_a_tombstone_for_an_invisible_aggregate(
    other_agent_client, assignment_id
):
    body = push_operations(other_agent_client, build_attempt(assignment_id))

    assert body["assignments"] == []
    assert body["tombstones"] == [{"table": "assignments", "record_id": assignment_id}]


@pytest.mark.parametrize("version", [None, 0, 7])
def test_version_is_ignored_on_evidence(agent_client, assignment_id, version):
    body = push_operations(
        agent_client, build_attempt(assignment_id) | {"version": version}
    )

    assert list_results(body) == ["ok"]


def test_oversized_batch_is_rejected(agent_client, assignment_id):
    operations = [build_attempt(assignment_id)] * (limits.MAX_OPERATIONS_PER_BATCH + 1)

    response = agent_client.post(
        "/sync/ops", json={"device_id": "phone", "operations": operations}
    )

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["operations"]
