from datetime import datetime, timedelta

import pytest

from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    DEVICE_TIME,
    build_attempt,
    build_close,
    build_delete,
    build_hold,
    build_photo,
)
from tests.support.sync import (
    create_assignment,
    get_note_values,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.mark.parametrize(
    ("result", "expected_status"), [("asset_located", "Located"), ("refused", "Open")]
)
def test_only_asset_located_changes_the_status(
    agent_client, assignment_id, result, expected_status
):
    body = push_accepted(agent_client, build_attempt(assignment_id, result=result))

    assert body["assignments"][0]["status"] == expected_status


@pytest.mark.parametrize(
    ("build_change", "expected_status"),
    [(build_hold, "OnHold"), (build_close, "Closed")],
)
def test_attempt_after_a_hold_or_close_is_stored_without_a_transition(
    manager_client, agent_client, assignment_id, build_change, expected_status
):
    push_accepted(manager_client, build_change(assignment_id))

    body = push_accepted(
        agent_client, build_attempt(assignment_id, result="asset_located")
    )

    [assignment] = body["assignments"]
    assert (assignment["status"], len(assignment["attempts"])) == (expected_status, 1)


def test_attempts_keep_device_time_and_arrival_order(agent_client, assignment_id):
    device_times = ["2031-05-01T00:00:00Z", "1970-01-01T00:00:00Z"]

    body = push_accepted(
        agent_client, *[build_attempt(assignment_id, at=at) for at in device_times]
    )

    assert [
        attempt["at"] for attempt in body["assignments"][0]["attempts"]
    ] == device_times


@pytest.mark.parametrize("offset_days", [-1, 1])
def test_device_time_and_server_time_are_both_stored(
    frozen_time, agent_client, assignment_id, offset_days
):
    device_time = frozen_time + timedelta(days=offset_days)

    body = push_accepted(
        agent_client, build_attempt(assignment_id, at=device_time.isoformat())
    )

    [attempt] = body["assignments"][0]["attempts"]
    assert datetime.fromisoformat(attempt["at"]) == device_time
    assert datetime.fromisoformat(attempt["received_at"]) == frozen_time


def test_author_comes_from_the_session(agent_client, agent, other_agent, assignment_id):
    body = push_accepted(
        agent_client, build_attempt(assignment_id, agent_id=other_agent.id)
    )

    assert body["assignments"][0]["attempts"][0]["agent_id"] == agent.id


def test_photo_must_belong_to_the_assignment(manager_client, assignment_id):
    photo = build_photo(create_assignment(manager_client))
    push_accepted(manager_client, photo)

    error = push_rejected(
        manager_client, build_attempt(assignment_id, photo_id=photo["record_id"])
    )

    assert list(error["fields"]) == ["photo_id"]


def test_deleted_attempt_becomes_a_note(agent_client, assignment_id):
    attempt = build_attempt(assignment_id, result="refused", note="In garage")

    body = push_accepted(agent_client, attempt, build_delete(attempt))

    [assignment] = body["assignments"]
    [note] = assignment["timeline_notes"]
    assert (assignment["attempts"], note["kind"]) == ([], "deleted_attempt")
    assert get_note_values(note) == {
        "result": "refused",
        "note": "In garage",
        "at": DEVICE_TIME,
    }


def test_deletion_keeps_the_status(agent_client, assignment_id):
    attempt = build_attempt(assignment_id, result="asset_located")

    body = push_accepted(agent_client, attempt, build_delete(attempt))

    assert body["assignments"][0]["status"] == "Located"


def test_second_deletion_adds_no_note(agent_client, assignment_id):
    attempt = build_attempt(assignment_id)

    body = push_accepted(
        agent_client, attempt, build_delete(attempt), build_delete(attempt)
    )

    assert len(body["assignments"][0]["timeline_notes"]) == 1


@pytest.mark.parametrize(
    ("age_hours", "expected_result"), [(23, "ok"), (24, "rejected")]
)
def test_attempt_can_be_deleted_for_24_hours(
    app, agent, agent_client, assignment_id, advance_time, age_hours, expected_result
):
    attempt = build_attempt(assignment_id)
    push_accepted(agent_client, attempt)
    advance_time(timedelta(hours=age_hours))

    body = push_operations(create_signed_in_client(app, agent), build_delete(attempt))

    assert list_results(body) == [expected_result]


def test_only_the_author_deletes_an_attempt(
    manager_client, agent_client, assignment_id
):
    attempt = build_attempt(assignment_id)
    push_accepted(manager_client, attempt)

    assert push_rejected(agent_client, build_delete(attempt))["code"] == "forbidden"


def test_located_event_names_its_attempt(agent_client, assignment_id):
    attempt = build_attempt(assignment_id, result="asset_located")

    [assignment] = push_accepted(agent_client, attempt)["assignments"]

    assert assignment["status_events"][0]["attempt_id"] == attempt["record_id"]
