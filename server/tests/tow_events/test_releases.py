"""A release ends its tow, and the recovery that belongs to it."""

import pytest

from tests.support.documents import recover_assignment
from tests.support.operations import (
    build_flag_resolution,
    build_hold,
    build_hold_release,
    build_recovery_operations,
    build_retry,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.sync import (
    list_flag_kinds,
    list_flagged_notes,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture(params=["with_hook", "without_hook"])
def released_recovery(request, manager_client, agent_client, assignment_id):
    """A recovery that a hold rejected. Its vehicle and the hold were then released."""
    tow_id = None
    if request.param == "with_hook":
        hook = build_tow_event(assignment_id)
        push_accepted(agent_client, hook)
        tow_id = hook["record_id"]
    *evidence, recovery = build_recovery_operations(assignment_id, tow_id=tow_id)
    push_accepted(manager_client, build_hold(assignment_id))
    push_operations(agent_client, *evidence, recovery)
    push_accepted(
        manager_client,
        build_vehicle_release(assignment_id, tow_id=tow_id or recovery["record_id"]),
        build_hold_release(assignment_id),
    )
    return recovery


def test_retry_of_a_released_recovery_is_rejected(agent_client, released_recovery):
    body = push_operations(
        agent_client, build_retry(released_recovery), build_retry(released_recovery)
    )

    assert body["assignments"][0]["status"] == "Open"
    assert {item["error"]["code"] for item in body["results"]} == {"vehicle_released"}


def test_new_hook_does_not_revive_a_released_recovery(
    agent_client, assignment_id, released_recovery
):
    push_accepted(agent_client, build_tow_event(assignment_id))

    error = push_rejected(agent_client, build_retry(released_recovery))

    assert error["code"] == "vehicle_released"


def test_recovery_after_a_release_needs_a_new_hook(agent_client, assignment_id):
    *evidence, recovery = build_recovery_operations(assignment_id)
    hook, release = build_tow_event(assignment_id), build_vehicle_release(assignment_id)
    push_accepted(agent_client, *evidence, hook, release)

    assert push_rejected(agent_client, recovery)["code"] == "vehicle_released"


def test_recovery_of_a_new_hook_is_accepted(agent_client, assignment_id):
    new_hook = build_tow_event(assignment_id)

    body = push_accepted(
        agent_client,
        build_tow_event(assignment_id),
        build_vehicle_release(assignment_id),
        new_hook,
        *build_recovery_operations(assignment_id, tow_id=new_hook["record_id"]),
    )

    assert body["assignments"][0]["status"] == "Recovered"


def test_late_release_does_not_end_a_newer_tow(
    manager_client, agent_client, assignment_id
):
    hook, new_hook = build_tow_event(assignment_id), build_tow_event(assignment_id)
    push_accepted(agent_client, hook, build_vehicle_release(assignment_id), new_hook)

    push_accepted(
        manager_client, build_vehicle_release(assignment_id, tow_id=hook["record_id"])
    )

    body = push_accepted(agent_client, *build_recovery_operations(assignment_id))
    assert body["assignments"][0]["recovery"]["tow_id"] == new_hook["record_id"]


def test_release_after_an_accepted_recovery_is_flagged(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)

    push_accepted(agent_client, build_vehicle_release(assignment_id))

    assert list_flag_kinds(agent_client, assignment_id) == ["released_recovery"]


def test_return_to_recovered_after_a_release_is_flagged_again(
    manager_client, agent_client, assignment_id
):
    recover_assignment(agent_client, assignment_id)
    push_accepted(manager_client, build_hold(assignment_id, version=2))
    push_accepted(agent_client, build_vehicle_release(assignment_id))
    [note] = list_flagged_notes(manager_client, assignment_id)

    push_accepted(
        manager_client,
        build_flag_resolution(note),
        build_hold_release(assignment_id, version=3),
    )

    assert list_flag_kinds(agent_client, assignment_id) == ["released_recovery"] * 2
