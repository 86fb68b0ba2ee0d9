"""Records from a phone that had not received another user's change."""

from datetime import timedelta

import pytest

from tests.support.documents import recover_assignment
from tests.support.operations import (
    build_assignment_delete,
    build_close,
    build_hold,
    build_recovery,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.sync import (
    list_alert_recipients,
    list_flag_kinds,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)

ARRIVAL_ORDERS = pytest.mark.parametrize("order_pushes", [list, reversed])


@pytest.fixture
def released_tow_id(agent_client, assignment_id):
    hook = build_tow_event(assignment_id)
    push_accepted(agent_client, hook, build_vehicle_release(assignment_id))
    return hook["record_id"]


@ARRIVAL_ORDERS
@pytest.mark.parametrize(
    ("release_age_minutes", "expected_kinds"), [(10, ["disputed_release"]), (30, [])]
)
def test_release_of_an_old_tow_is_flagged_if_it_followed_a_newer_hook(
    frozen_time,
    manager_client,
    agent_client,
    assignment_id,
    released_tow_id,
    advance_time,
    order_pushes,
    release_age_minutes,
    expected_kinds,
):
    advance_time(timedelta(hours=1))
    hook_time = frozen_time - timedelta(minutes=20)
    hook = build_tow_event(assignment_id, at=hook_time.isoformat(), clock_offset_ms=0)
    release = build_vehicle_release(
        assignment_id,
        tow_id=released_tow_id,
        at=(frozen_time - timedelta(hours=1, minutes=release_age_minutes)).isoformat(),
        clock_offset_ms=3_600_000,
    )

    for push in order_pushes([(agent_client, hook), (manager_client, release)]):
        push_accepted(*push)

    assert list_flag_kinds(manager_client, assignment_id) == expected_kinds


@pytest.mark.usefixtures("released_tow_id")
def test_hook_after_the_users_own_release_is_not_flagged(agent_client, assignment_id):
    push_accepted(agent_client, build_tow_event(assignment_id))

    assert list_flag_kinds(agent_client, assignment_id) == []


@ARRIVAL_ORDERS
@pytest.mark.usefixtures("released_tow_id")
def test_hold_alerts_a_user_whose_recovery_an_earlier_release_rejected(
    manager_client, other_manager_client, other_manager, assignment_id, order_pushes
):
    pushes = [
        (other_manager_client, build_recovery(assignment_id)),
        (manager_client, build_hold(assignment_id)),
    ]

    for push in order_pushes(pushes):
        push_operations(*push)

    recipients = list_alert_recipients(pull_changes(manager_client))
    assert recipients.count((other_manager.id, "on_hold")) == 1


def test_close_after_a_recovery_alerts_the_author_of_another_tow(
    manager_client, agent_client, other_manager_client, other_manager, assignment_id
):
    recover_assignment(agent_client, assignment_id)
    push_accepted(other_manager_client, build_tow_event(assignment_id))

    body = push_accepted(manager_client, build_close(assignment_id, version=2))

    assert list_alert_recipients(body) == [(other_manager.id, "closed")]


def test_second_recovery_after_a_release_is_flagged(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)
    push_accepted(agent_client, build_vehicle_release(assignment_id))

    push_rejected(agent_client, build_recovery(assignment_id))

    assert "rejected_recovery" in list_flag_kinds(agent_client, assignment_id)


def test_managers_hook_restores_a_deleted_assignment(
    manager_client, other_manager_client, assignment_id
):
    push_accepted(manager_client, build_assignment_delete(assignment_id))

    push_accepted(other_manager_client, build_tow_event(assignment_id))

    assert "restored_assignment" in list_flag_kinds(manager_client, assignment_id)


def test_foreign_managers_hook_restores_nothing(
    manager_client, foreign_manager_client, assignment_id
):
    push_accepted(manager_client, build_assignment_delete(assignment_id))

    push_rejected(foreign_manager_client, build_tow_event(assignment_id))

    assert pull_changes(manager_client)["assignments"] == []
