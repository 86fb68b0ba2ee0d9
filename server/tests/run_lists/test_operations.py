import pytest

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
    build_stops,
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


def test_reorder_renumbers_the_positions(agent_client, assignment_ids, run_list):
    first_id, second_id, third_id = assignment_ids
    run_list["payload"]["stops"][2]["position"] = -(10**30)

    body = push_accepted(agent_client, build_retry(run_list))

    assert list_stops(body) == [(third_id, 1), (first_id, 2), (second_id, 3)]


def test_save_replaces_the_list(agent_client, assignment_ids, run_list):
    changes = {"name": "East side", "date": "2027-02-01"}
    stops = build_stops(assignment_ids[2:])

    body = push_accepted(agent_client, build_retry(run_list, stops=stops, **changes))

    assert changes.items() <= body["run_lists"][0].items()
    assert list_stops(body) == [(assignment_ids[2], 1)]


def test_stop_can_be_removed_and_added_in_one_batch(agent_client, run_list):
    body = push_accepted(
        agent_client, build_retry(run_list, stops=[]), build_retry(run_list)
    )

    assert len(list_stops(body)) == 3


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


def test_save_keeps_stored_stops_of_any_status(
    manager_client, agent_client, assignment_ids, run_list
):
    held_id, closed_id, open_id = assignment_ids
    push_accepted(manager_client, build_hold(held_id), build_close(closed_id))

    body = push_accepted(agent_client, build_retry(run_list))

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


def test_save_after_deletion_recreates_the_list(agent_client, run_list):
    body = push_accepted(agent_client, build_delete(run_list), build_retry(run_list))

    assert (len(list_stops(body)), body["tombstones"]) == (3, [])


@pytest.mark.parametrize("build_change", [build_retry, build_delete])
@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [("manager_client", "forbidden"), ("other_agent_client", "not_found")],
)
def test_only_its_agent_changes_a_list(
    request, run_list, build_change, client_name, expected_code
):
    error = push_rejected(request.getfixturevalue(client_name), build_change(run_list))

    assert error["code"] == expected_code
