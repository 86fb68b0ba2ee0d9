import pytest

from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_close,
    build_hold,
    build_hold_release,
    build_recovery_operations,
)
from tests.support.sync import push_accepted, push_rejected


def set_status(client, assignment_id, status):
    operations_by_status = {
        "Open": [],
        "Located": [build_attempt(assignment_id, result="asset_located")],
        "Recovered": build_recovery_operations(assignment_id),
        "OnHold": [build_hold(assignment_id)],
        "Closed": [build_close(assignment_id)],
    }
    push_accepted(client, *operations_by_status[status])


@pytest.mark.parametrize(
    ("from_status", "to_status"),
    [
        ("Open", "OnHold"),
        ("Located", "OnHold"),
        ("Recovered", "OnHold"),
        ("OnHold", "Open"),
        ("Open", "Closed"),
        ("Located", "Closed"),
        ("Recovered", "Closed"),
        ("OnHold", "Closed"),
    ],
)
def test_allowed_transition_writes_a_status_event(
    manager_client, manager, assignment_id, from_status, to_status
):
    set_status(manager_client, assignment_id, from_status)
    update = build_assignment_update(
        assignment_id,
        status=to_status,
        status_note="Client called",
        close_reason="paid",
    )

    [assignment] = push_accepted(manager_client, update)["assignments"]

    event = assignment["status_events"][-1]
    assert assignment["status"] == to_status
    assert (event["from_status"], event["to_status"]) == (from_status, to_status)
    assert (event["by"], event["note"]) == (manager.id, "Client called")


@pytest.mark.parametrize(
    ("from_status", "to_status"),
    [
        ("Open", "Located"),
        ("Open", "Recovered"),
        ("Located", "Open"),
        ("Recovered", "Open"),
        ("OnHold", "Located"),
        ("OnHold", "Recovered"),
    ],
)
def test_other_transition_is_rejected(
    manager_client, assignment_id, from_status, to_status
):
    set_status(manager_client, assignment_id, from_status)

    error = push_rejected(
        manager_client, build_assignment_update(assignment_id, status=to_status)
    )

    assert error["code"] == "invalid_status_transition"


@pytest.mark.parametrize(
    "changes",
    [{"status": "Open"}, {"status": "OnHold"}, {"status": "Closed"}, {"notes": "Late"}],
)
def test_closed_is_final(manager_client, assignment_id, changes):
    set_status(manager_client, assignment_id, "Closed")

    error = push_rejected(
        manager_client, build_assignment_update(assignment_id, **changes)
    )

    assert error["code"] == "assignment_closed"


def test_closing_without_a_recovery_needs_a_reason(manager_client, assignment_id):
    error = push_rejected(
        manager_client, build_assignment_update(assignment_id, status="Closed")
    )

    assert list(error["fields"]) == ["close_reason"]


def test_closing_stores_reason_and_time(manager_client, assignment_id):
    body = push_accepted(
        manager_client, build_close(assignment_id, close_reason="bankruptcy")
    )

    assert body["assignments"][0]["close_reason"] == "bankruptcy"
    assert body["assignments"][0]["closed_at"] is not None


def test_release_returns_a_recovered_assignment_to_recovered(
    manager_client, assignment_id
):
    set_status(manager_client, assignment_id, "Recovered")

    body = push_accepted(
        manager_client, build_hold(assignment_id), build_hold_release(assignment_id)
    )

    assert body["assignments"][0]["status"] == "Recovered"


@pytest.mark.parametrize(
    ("second_note", "expected_notes"),
    [("", ["Paid"]), ("Paid", ["Paid"]), ("Bankruptcy", ["Paid", "Bankruptcy"])],
)
def test_second_hold_is_recorded_only_with_a_new_note(
    manager_client, assignment_id, second_note, expected_notes
):
    body = push_accepted(
        manager_client,
        build_hold(assignment_id, status_note="Paid"),
        build_hold(assignment_id, status_note=second_note),
    )

    events = body["assignments"][0]["status_events"]
    assert [event["note"] for event in events] == expected_notes
