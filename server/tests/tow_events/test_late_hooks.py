"""A hook is flagged when a hold, close or reassignment may have been in force."""

from datetime import timedelta

import pytest

from hookline.models.columns import generate_id
from tests.support.operations import (
    DEVICE_TIME,
    build_assignment_update,
    build_hold,
    build_hold_release,
    build_recovery_operations,
    build_tow_event,
)
from tests.support.sync import (
    get_note_values,
    list_alert_recipients,
    list_flag_kinds,
    list_flagged_notes,
    push_accepted,
)

pytestmark = pytest.mark.usefixtures("frozen_time")


@pytest.fixture
def released_id(manager_client, assignment_id, advance_time):
    """An assignment that was OnHold from 60 to 30 minutes ago."""
    for build_change in (build_hold, build_hold_release):
        push_accepted(manager_client, build_change(assignment_id))
        advance_time(timedelta(minutes=30))
    return assignment_id


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"status": "OnHold"}, "on_hold"),
        ({"status": "Closed", "close_reason": "paid"}, "closed"),
        ({"agent_id": None}, "reassigned"),
    ],
)
def test_hook_during_a_withdrawal_is_flagged(
    manager_client, agent_client, assignment_id, changes, expected_reason
):
    push_accepted(manager_client, build_assignment_update(assignment_id, **changes))
    hook = build_tow_event(assignment_id, lat=33.5, lng=-111.75)

    push_accepted(agent_client, hook)

    [note] = list_flagged_notes(manager_client, assignment_id)
    assert note["kind"] == "late_tow_event"
    assert note["source_record_id"] == hook["record_id"]
    assert get_note_values(note) == {
        "event_type": "hooked",
        "at": DEVICE_TIME,
        "lat": 33.5,
        "lng": -111.75,
        "withdrawal_reason": expected_reason,
        "withdrawal_started_at": "2027-01-08T12:00:00Z",
    }


@pytest.mark.parametrize("offset_hours", [-5, 0, 5])
@pytest.mark.parametrize(
    ("age_minutes", "expected_kinds"),
    [(45, ["late_tow_event"]), (29.5, ["late_tow_event"]), (28, [])],
)
def test_released_hold_flags_a_hook_by_its_server_time(
    agent_client, released_id, frozen_time, offset_hours, age_minutes, expected_kinds
):
    device_time = frozen_time - timedelta(hours=offset_hours, minutes=age_minutes)
    hook = build_tow_event(
        released_id,
        at=device_time.isoformat(),
        clock_offset_ms=offset_hours * 3_600_000,
    )

    push_accepted(agent_client, hook)

    assert list_flag_kinds(agent_client, released_id) == expected_kinds


@pytest.mark.parametrize(
    "clock_offset_ms", [None, 3_600_000, 10**15], ids=["unknown", "wrong", "maximum"]
)
def test_released_hold_flags_a_hook_without_a_usable_offset(
    agent_client, released_id, frozen_time, clock_offset_ms
):
    hook = build_tow_event(
        released_id, at=frozen_time.isoformat(), clock_offset_ms=clock_offset_ms
    )

    push_accepted(agent_client, hook)

    [note] = list_flagged_notes(agent_client, released_id)
    assert get_note_values(note)["withdrawal_ended_at"] == "2027-01-08T11:30:00Z"


@pytest.mark.parametrize(
    ("age_minutes", "expected_kinds"), [(45, ["late_tow_event"]), (28, [])]
)
def test_released_hold_flags_a_recovery_without_a_hook_by_its_server_time(
    agent_client, released_id, frozen_time, age_minutes, expected_kinds
):
    device_time = frozen_time - timedelta(hours=1, minutes=age_minutes)
    operations = build_recovery_operations(
        released_id, recovered_at=device_time.isoformat(), clock_offset_ms=3_600_000
    )

    push_accepted(agent_client, *operations)

    assert list_flag_kinds(agent_client, released_id) == expected_kinds


def test_hook_that_the_server_confirmed_after_the_release_is_not_flagged(
    agent_client, released_id
):
    confirmation_id = generate_id()
    agent_client.post(
        f"/assignments/{released_id}/confirmations", json={"id": confirmation_id}
    )

    push_accepted(
        agent_client, build_tow_event(released_id, confirmation_id=confirmation_id)
    )

    assert list_flag_kinds(agent_client, released_id) == []


def test_hook_during_an_undone_reassignment_is_flagged(
    manager_client, agent_client, agent, assignment_id
):
    push_accepted(
        manager_client,
        build_assignment_update(assignment_id, agent_id=None),
        build_assignment_update(assignment_id, agent_id=agent.id),
    )

    push_accepted(agent_client, build_tow_event(assignment_id))

    assert list_flag_kinds(agent_client, assignment_id) == ["late_tow_event"]


def test_new_agents_hook_is_not_flagged(
    manager_client, other_agent_client, other_agent, assignment_id
):
    push_accepted(
        manager_client, build_assignment_update(assignment_id, agent_id=other_agent.id)
    )

    push_accepted(other_agent_client, build_tow_event(assignment_id))

    assert list_flag_kinds(manager_client, assignment_id) == []


def test_manager_whose_hook_arrives_during_a_hold_is_alerted(
    manager_client, other_manager_client, other_manager, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    body = push_accepted(other_manager_client, build_tow_event(assignment_id))

    assert list_alert_recipients(body) == [(other_manager.id, "on_hold")]


def test_alerted_agents_hook_causes_no_second_alert(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    body = push_accepted(agent_client, build_tow_event(assignment_id))

    assert body["hold_alerts"] == []
