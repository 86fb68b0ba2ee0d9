import pytest

from hookline.models.columns import generate_id
from tests.support.lots import build_custody_event, recover_vehicle
from tests.support.operations import (
    build_assignment_update,
    build_close,
    build_hold,
    build_recovery,
    build_retry,
)
from tests.support.sync import fetch_assignment, push_accepted, push_rejected


def list_event_types(client, assignment_id):
    events = fetch_assignment(client, assignment_id)["custody_events"]
    return [event["event_type"] for event in events]


def test_agent_checks_in_their_recovery_after_the_close(
    manager_client, agent_client, assignment_id, tow_id, lot_id
):
    push_accepted(manager_client, build_close(assignment_id, version=2))
    fields = {"space": "B4", "key_count": 2}

    body = push_accepted(
        agent_client, build_custody_event(assignment_id, tow_id, lot_id, **fields)
    )

    [event] = body["assignments"][0]["custody_events"]
    assert fields.items() <= event.items()


def test_events_of_one_batch_keep_their_order(
    manager_client, assignment_id, tow_id, lot_id, frozen_time
):
    event_types = ["check_in", "move", "transfer", "check_in", "move"]
    events = [
        build_custody_event(assignment_id, tow_id, lot_id, event_type=event_type)
        for event_type in event_types
    ]

    push_accepted(manager_client, *events)

    assert list_event_types(manager_client, assignment_id) == event_types


def test_retried_check_in_is_stored_once(agent_client, assignment_id, tow_id, lot_id):
    check_in = build_custody_event(assignment_id, tow_id, lot_id)

    push_accepted(agent_client, check_in, build_retry(check_in))

    assert list_event_types(agent_client, assignment_id) == ["check_in"]


@pytest.mark.parametrize("event_type", ["move", "transfer"])
def test_agent_only_checks_in(agent_client, assignment_id, tow_id, lot_id, event_type):
    event = build_custody_event(assignment_id, tow_id, lot_id, event_type=event_type)

    assert push_rejected(agent_client, event)["code"] == "forbidden"


def test_agent_cannot_check_in_the_recovery_of_another_user(
    manager_client, agent_client, assignment_id, lot_id
):
    tow_id = recover_vehicle(manager_client, assignment_id)

    check_in = build_custody_event(assignment_id, tow_id, lot_id)

    assert push_rejected(agent_client, check_in)["code"] == "forbidden"


def test_vehicle_that_was_never_towed_is_rejected(
    manager_client, assignment_id, lot_id
):
    check_in = build_custody_event(assignment_id, generate_id(), lot_id)

    assert push_rejected(manager_client, check_in)["code"] == "vehicle_not_towed"


@pytest.mark.parametrize(
    "build_withdrawal",
    [build_hold, lambda record_id: build_assignment_update(record_id, agent_id=None)],
)
def test_check_in_is_stored_although_its_recovery_was_rejected(
    manager_client, agent_client, assignment_id, lot_id, build_withdrawal
):
    push_accepted(manager_client, build_withdrawal(assignment_id))
    recovery = build_recovery(assignment_id)
    push_rejected(agent_client, recovery)

    push_accepted(
        agent_client, build_custody_event(assignment_id, recovery["record_id"], lot_id)
    )

    assert list_event_types(manager_client, assignment_id) == ["check_in"]


def test_queued_check_in_is_stored_after_its_lot_was_removed(
    manager_client, agent_client, assignment_id, tow_id, lot_id
):
    manager_client.patch(f"/storage-lots/{lot_id}", json={"active": False})

    push_accepted(agent_client, build_custody_event(assignment_id, tow_id, lot_id))

    assert list_event_types(manager_client, assignment_id) == ["check_in"]
