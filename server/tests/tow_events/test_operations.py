import pytest

from hookline.models.columns import generate_id
from tests.support.operations import (
    build_assignment_delete,
    build_assignment_update,
    build_hold,
    build_phone_confirmation,
    build_police_notification,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_flagged_notes,
    list_ids,
    push_accepted,
    push_rejected,
)


def test_tow_event_references_its_confirmation(agent_client, assignment_id):
    confirmation = build_phone_confirmation(assignment_id)
    confirmation_id = confirmation["record_id"]
    tow_event = build_tow_event(assignment_id, confirmation_id=confirmation_id)

    [assignment] = push_accepted(agent_client, confirmation, tow_event)["assignments"]

    assert assignment["tow_events"][0]["confirmation_id"] == confirmation_id


def test_tow_event_does_not_change_the_status(agent_client, assignment_id):
    body = push_accepted(agent_client, build_tow_event(assignment_id))

    assert body["assignments"][0]["status"] == "Open"


def test_tow_event_on_an_open_assignment_is_not_flagged(agent_client, assignment_id):
    push_accepted(agent_client, build_tow_event(assignment_id))

    assert list_flagged_notes(agent_client, assignment_id) == []


def test_hook_with_an_unknown_confirmation_is_stored_unconfirmed(
    agent_client, assignment_id
):
    hook = build_tow_event(assignment_id, confirmation_id=generate_id())

    [assignment] = push_accepted(agent_client, hook)["assignments"]

    assert assignment["tow_events"][0]["confirmation_id"] is None


def test_hook_drops_the_confirmation_of_another_assignment(
    manager_client, assignment_id
):
    confirmation = build_phone_confirmation(create_assignment(manager_client))
    push_accepted(manager_client, confirmation)
    hook = build_tow_event(assignment_id, confirmation_id=confirmation["record_id"])

    [assignment] = push_accepted(manager_client, hook)["assignments"]

    assert assignment["tow_events"][0]["confirmation_id"] is None


@pytest.mark.parametrize("is_deleted", [False, True])
@pytest.mark.parametrize(
    "build_record", [build_tow_event, build_vehicle_release, build_police_notification]
)
def test_former_agents_tow_record_is_stored(
    manager_client, agent_client, assignment_id, build_record, is_deleted
):
    push_accepted(manager_client, build_assignment_update(assignment_id, agent_id=None))
    if is_deleted:
        push_accepted(manager_client, build_assignment_delete(assignment_id))
    operation = build_record(assignment_id)

    push_accepted(agent_client, operation)

    records = fetch_assignment(manager_client, assignment_id)[operation["table"]]
    assert list_ids(records) == [operation["record_id"]]


@pytest.mark.usefixtures("frozen_time")
def test_records_with_equal_times_keep_their_order(agent_client, assignment_id):
    body = push_accepted(
        agent_client,
        build_tow_event(assignment_id),
        build_police_notification(assignment_id),
        build_vehicle_release(assignment_id),
        build_tow_event(assignment_id),
    )

    [assignment] = body["assignments"]
    assert assignment["police_notifications"][0]["position"] == 2
    assert [
        (event["position"], event["event_type"]) for event in assignment["tow_events"]
    ] == [(1, "hooked"), (3, "released"), (4, "hooked")]


def test_release_needs_a_reason(agent_client, assignment_id):
    error = push_rejected(
        agent_client, build_tow_event(assignment_id, event_type="released")
    )

    assert list(error["fields"]) == ["release_reason"]


def test_release_keeps_both_records(agent_client, assignment_id):
    release = build_tow_event(
        assignment_id, event_type="released", release_reason="Paid"
    )

    body = push_accepted(agent_client, build_tow_event(assignment_id), release)

    events = body["assignments"][0]["tow_events"]
    assert [event["event_type"] for event in events] == ["hooked", "released"]


def test_release_after_a_hold_is_not_flagged(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    push_accepted(
        agent_client,
        build_tow_event(assignment_id, event_type="released", release_reason="Hold"),
    )

    assert list_flagged_notes(manager_client, assignment_id) == []
