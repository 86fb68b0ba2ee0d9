from unittest.mock import ANY

import pytest

from hookline import limits
from hookline.models.columns import generate_id
from tests.support.operations import (
    build_assignment_delete,
    build_assignment_update,
    build_close,
    build_delete,
    build_hold,
    build_recovery_operations,
    build_retry,
    build_run_list,
    build_run_list_update,
)
from tests.support.sync import (
    create_assignment,
    pull_changes,
    push_accepted,
    push_rejected,
)


@pytest.fixture
def assignment_ids(manager_client, agent):
    return [create_assignment(manager_client, agent) for _ in range(3)]


@pytest.fixture
def run_list(agent_client, assignment_ids):
    operation = build_run_list(assignment_ids)
    push_accepted(agent_client, operation)
    return operation


def list_stops(body, field="position"):
    [run_list] = body["run_lists"]
    return [(stop["assignment_id"], stop[field]) for stop in run_list["stops"]]


def build_update(run_list, **changes):
    return build_run_list_update(run_list["record_id"], **changes)


def build_move(run_list, assignment_id, position):
    move = {"assignment_id": assignment_id, "position": position}
    return build_update(run_list, moves=[move])


@pytest.mark.parametrize(
    ("moved_index", "position", "expected_indexes"),
    [(2, 1, [2, 0, 1]), (0, 2, [1, 0, 2]), (0, 200, [1, 2, 0])],
)
def test_move_renumbers_the_positions(
    agent_client, assignment_ids, run_list, moved_index, position, expected_indexes
):
    move = build_move(run_list, assignment_ids[moved_index], position)

    body = push_accepted(agent_client, move)

    assert list_stops(body) == [
        (assignment_ids[index], expected_position)
        for expected_position, index in enumerate(expected_indexes, start=1)
    ]


def test_move_keeps_a_stop_that_another_phone_added(
    agent_client, assignment_ids, assignment_id, run_list
):
    addition = build_update(run_list, added_assignment_ids=[assignment_id])
    push_accepted(agent_client, addition, device_id="other-device")

    body = push_accepted(agent_client, build_move(run_list, assignment_ids[2], 1))

    assert list_stops(body)[3] == (assignment_id, 4)


def test_move_does_not_restore_a_removed_stop(agent_client, assignment_ids, run_list):
    first_id, second_id, removed_id = assignment_ids
    removal = build_update(run_list, removed_assignment_ids=[removed_id])

    body = push_accepted(agent_client, removal, build_move(run_list, removed_id, 1))

    assert list_stops(body) == [(first_id, 1), (second_id, 2)]


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "East side"},
        {"date": "2027-02-01"},
        {"selected_at": "2027-01-08T03:15:00Z"},
    ],
)
def test_update_changes_only_its_fields(agent_client, run_list, changes):
    [before] = pull_changes(agent_client)["run_lists"]

    body = push_accepted(agent_client, build_update(run_list, **changes))

    assert body["run_lists"] == [before | changes | {"change_sequence": ANY}]


def test_stop_can_be_removed_and_added_in_one_batch(
    agent_client, assignment_ids, run_list
):
    body = push_accepted(
        agent_client,
        build_update(run_list, removed_assignment_ids=assignment_ids),
        build_update(run_list, added_assignment_ids=assignment_ids),
    )

    assert len(list_stops(body)) == 3


def test_adding_a_listed_stop_leaves_it_in_position(
    agent_client, assignment_ids, run_list
):
    addition = build_update(run_list, added_assignment_ids=assignment_ids[:1])

    body = push_accepted(agent_client, addition)

    assert list(dict(list_stops(body))) == assignment_ids


def test_addition_past_the_limit_is_rejected(
    monkeypatch, agent_client, assignment_id, run_list
):
    monkeypatch.setattr(limits, "MAX_STOPS_PER_RUN_LIST", 3)
    addition = build_update(run_list, added_assignment_ids=[assignment_id])

    assert push_rejected(agent_client, addition)["code"] == "limit_exceeded"


def test_update_with_a_whole_list_requires_an_upgrade(agent_client, run_list):
    error = push_rejected(agent_client, build_update(run_list, **run_list["payload"]))

    assert error["code"] == "upgrade_required"


def test_repeated_creation_keeps_later_changes(agent_client, assignment_ids, run_list):
    removal = build_update(run_list, removed_assignment_ids=assignment_ids)

    body = push_accepted(agent_client, removal, build_retry(run_list))

    assert list_stops(body) == []


def test_assignment_appears_once(agent_client, assignment_id):
    body = push_accepted(agent_client, build_run_list([assignment_id, assignment_id]))

    assert list_stops(body) == [(assignment_id, 1)]


def test_stops_can_be_carried_to_a_new_list(agent_client, run_list):
    body = push_accepted(
        agent_client, build_run_list(stops=run_list["payload"]["stops"])
    )

    assert len(list_stops(body)) == 3


def test_stops_that_may_not_be_added_are_dropped(
    manager_client,
    agent_client,
    foreign_manager_client,
    other_agent,
    assignment_ids,
    assignment_id,
):
    held_id, closed_id, recovered_id = assignment_ids
    push_accepted(
        manager_client,
        build_hold(held_id),
        build_close(closed_id),
        *build_recovery_operations(recovered_id),
    )
    invisible_ids = [
        create_assignment(manager_client, other_agent),
        create_assignment(foreign_manager_client),
        generate_id(),
    ]

    body = push_accepted(
        agent_client, build_run_list([*assignment_ids, *invisible_ids, assignment_id])
    )

    assert list_stops(body) == [(assignment_id, 1)]


def test_update_keeps_stored_stops_of_any_status(
    manager_client, agent_client, assignment_ids, run_list
):
    held_id, closed_id, open_id = assignment_ids
    push_accepted(manager_client, build_hold(held_id), build_close(closed_id))

    body = push_accepted(agent_client, build_update(run_list, name="East side"))

    assert list_stops(body, "done") == [
        (held_id, False),
        (closed_id, True),
        (open_id, False),
    ]


def test_recovery_response_has_the_stop_done(agent_client, assignment_ids, run_list):
    body = push_accepted(agent_client, *build_recovery_operations(assignment_ids[0]))

    assert list_stops(body, "done")[0] == (assignment_ids[0], True)


def test_reassigned_and_deleted_assignments_leave_the_list(
    manager_client, agent_client, assignment_ids, run_list
):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(
        manager_client,
        build_assignment_update(assignment_ids[0], agent_id=None),
        build_assignment_delete(assignment_ids[1]),
    )

    assert list_stops(pull_changes(agent_client, cursor)) == [(assignment_ids[2], 1)]


def test_deletion_sends_managers_a_tombstone(manager_client, agent_client, run_list):
    cursor = pull_changes(manager_client)["cursor"]

    push_accepted(agent_client, build_delete(run_list))

    assert pull_changes(manager_client, cursor)["tombstones"] == [
        {"table": "run_lists", "record_id": run_list["record_id"]}
    ]


@pytest.mark.parametrize("build_change", [build_retry, build_update])
def test_deleted_list_stays_deleted(agent_client, run_list, build_change):
    push_accepted(agent_client, build_delete(run_list), device_id="other-device")

    push_accepted(agent_client, build_change(run_list, name="East side"))

    assert pull_changes(agent_client)["run_lists"] == []


def test_update_of_a_list_that_never_arrived_is_rejected(agent_client):
    update = build_run_list_update(generate_id(), name="East side")

    assert push_rejected(agent_client, update)["code"] == "not_found"


@pytest.mark.parametrize("build_change", [build_update, build_delete])
@pytest.mark.parametrize("client_name", ["manager_client", "other_agent_client"])
def test_only_its_agent_changes_a_list(request, run_list, build_change, client_name):
    error = push_rejected(request.getfixturevalue(client_name), build_change(run_list))

    assert error["code"] == "not_found"


END_POINT = {"name": "North lot", "lat": 33.68, "lng": -112.1}


@pytest.mark.parametrize(
    ("changes", "expected_end_point"),
    [({"name": "Renamed"}, END_POINT), ({"end_point": None}, None)],
)
def test_end_point_stays_until_it_is_cleared(agent_client, changes, expected_end_point):
    creation = build_run_list()
    run_list_id = creation["record_id"]
    push_accepted(
        agent_client, creation, build_run_list_update(run_list_id, end_point=END_POINT)
    )

    body = push_accepted(agent_client, build_run_list_update(run_list_id, **changes))

    assert body["run_lists"][0]["end_point"] == expected_end_point
