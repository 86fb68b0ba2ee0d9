import pytest

from tests.support.operations import (
    DEVICE_TIME,
    build_close,
    build_hold,
    build_phone_confirmation,
    build_tow_event,
)
from tests.support.sync import (
    create_assignment,
    get_note_values,
    list_flagged_notes,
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


def test_confirmation_must_belong_to_the_assignment(manager_client, assignment_id):
    confirmation = build_phone_confirmation(create_assignment(manager_client))
    push_accepted(manager_client, confirmation)

    tow_event = build_tow_event(
        assignment_id, confirmation_id=confirmation["record_id"]
    )

    assert list(push_rejected(manager_client, tow_event)["fields"]) == [
        "confirmation_id"
    ]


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


@pytest.mark.parametrize("build_status_change", [build_hold, build_close])
def test_tow_event_after_a_hold_or_close_is_flagged(
    manager_client, agent_client, assignment_id, build_status_change
):
    push_accepted(manager_client, build_status_change(assignment_id))

    body = push_accepted(
        agent_client, build_tow_event(assignment_id, lat=33.5, lng=-111.75)
    )

    [note] = list_flagged_notes(manager_client, assignment_id)
    assert note["kind"] == "late_tow_event"
    assert note["source_record_id"] == body["assignments"][0]["tow_events"][0]["id"]
    assert get_note_values(note) == {
        "event_type": "hooked",
        "at": DEVICE_TIME,
        "lat": 33.5,
        "lng": -111.75,
    }


def test_release_after_a_hold_is_not_flagged(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    push_accepted(
        agent_client,
        build_tow_event(assignment_id, event_type="released", release_reason="Hold"),
    )

    assert list_flagged_notes(manager_client, assignment_id) == []
