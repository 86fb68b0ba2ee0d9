"""Pulls keep a Closed assignment while a lot has its vehicle or property."""

from datetime import timedelta

import pytest

from tests.support.lots import build_custody_event, build_return_operations
from tests.support.operations import (
    build_close,
    build_flag_resolution,
    build_vehicle_release,
)
from tests.support.sync import list_ids, pull_changes, push_accepted

PAST_RETENTION = timedelta(days=40)


@pytest.fixture(autouse=True)
def close_assignment(manager_client, assignment_id, tow_id):
    push_accepted(manager_client, build_close(assignment_id, version=2))


def pull_assignment_ids(client, since=0):
    return list_ids(pull_changes(client, since)["assignments"])


def test_recovery_without_a_check_in_is_not_kept(sign_in_after, manager):
    assert pull_assignment_ids(sign_in_after(manager, PAST_RETENTION)) == []


@pytest.mark.parametrize("event_type", ["check_in", "transfer"])
def test_vehicle_in_a_lot_or_between_lots_is_kept(
    sign_in_after, manager, manager_client, assignment_id, tow_id, lot_id, event_type
):
    event = build_custody_event(assignment_id, tow_id, lot_id, event_type=event_type)
    push_accepted(manager_client, event)

    client = sign_in_after(manager, PAST_RETENTION)

    assert pull_assignment_ids(client) == [assignment_id]


def test_released_vehicle_is_not_kept(
    sign_in_after, manager, manager_client, assignment_id, tow_id, lot_id
):
    body = push_accepted(
        manager_client,
        build_custody_event(assignment_id, tow_id, lot_id),
        build_vehicle_release(assignment_id, tow_id=tow_id),
    )
    [flag] = body["assignments"][0]["timeline_notes"]
    push_accepted(manager_client, build_flag_resolution(flag))

    assert pull_assignment_ids(sign_in_after(manager, PAST_RETENTION)) == []


def test_flagged_assignment_with_property_is_sent_once(
    sign_in_after, manager, agent_client, assignment_id, item_id
):
    push_accepted(agent_client, build_vehicle_release(assignment_id))

    client = sign_in_after(manager, PAST_RETENTION)

    assert pull_assignment_ids(client) == [assignment_id]


def test_another_phone_learns_of_a_late_return(
    sign_in_after, manager, assignment_id, item_id
):
    client = sign_in_after(manager, PAST_RETENTION)
    page = pull_changes(client)

    push_accepted(client, *build_return_operations(assignment_id, [item_id]))

    assert list_ids(page["assignments"]) == [assignment_id]
    assert pull_assignment_ids(client, page["cursor"]) == [assignment_id]


def test_returned_property_is_not_kept(
    sign_in_after, manager, manager_client, assignment_id, item_id
):
    push_accepted(manager_client, *build_return_operations(assignment_id, [item_id]))

    assert pull_assignment_ids(sign_in_after(manager, PAST_RETENTION)) == []
