"""A batch shares its statements, and each operation still sees the earlier ones."""

from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_delete,
    build_hold,
    build_phone_confirmation,
    build_photo,
    build_recovery_operations,
    build_run_list,
)
from tests.support.statements import record_statements
from tests.support.sync import (
    create_assignment,
    list_results,
    push_accepted,
    push_operations,
)


def test_holds_take_as_many_statements_for_ten_as_for_two(app, manager_client, agent):
    statement_counts = []
    for hold_count in (2, 10):
        holds = [
            build_hold(create_assignment(manager_client, agent))
            for _ in range(hold_count)
        ]
        with record_statements(app) as statements:
            push_accepted(manager_client, *holds)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_hold_voids_a_confirmation_of_the_same_batch(manager_client, assignment_id):
    other_id = create_assignment(manager_client)

    body = push_accepted(
        manager_client,
        build_hold(other_id),
        build_phone_confirmation(assignment_id),
        build_hold(assignment_id),
    )

    assert body["assignments"][1]["assignment_confirmations"][0]["voided_at"]


def test_attempt_can_name_a_photo_of_the_same_batch(agent_client, assignment_id):
    operations = []
    for photo in (build_photo(assignment_id), build_photo(assignment_id)):
        operations += [photo, build_attempt(assignment_id, photo_id=photo["record_id"])]

    assert list_results(push_operations(agent_client, *operations)) == ["ok"] * 4


def test_attempt_cannot_name_a_photo_deleted_in_the_same_batch(
    agent_client, assignment_id
):
    photo = build_photo(assignment_id)

    body = push_operations(
        agent_client,
        photo,
        build_attempt(assignment_id, photo_id=photo["record_id"]),
        build_delete(photo),
        build_attempt(assignment_id, photo_id=photo["record_id"]),
    )

    assert list_results(body) == ["ok", "ok", "ok", "rejected"]


def test_recovery_completes_a_stop_of_the_same_batch(agent_client, assignment_id):
    *evidence, recovery = build_recovery_operations(assignment_id)

    body = push_accepted(
        agent_client, *evidence, build_run_list([assignment_id]), recovery
    )

    assert body["run_lists"][0]["stops"][0]["done"]


def test_two_reassignments_in_a_batch_remove_the_stop_once(
    manager_client, agent_client, agent, other_agent, assignment_id
):
    kept_id = create_assignment(manager_client, agent)
    push_accepted(agent_client, build_run_list([assignment_id, kept_id]))

    body = push_accepted(
        manager_client,
        build_assignment_update(assignment_id, agent_id=other_agent.id),
        build_assignment_update(assignment_id, agent_id=None),
    )

    [stop] = body["run_lists"][0]["stops"]
    assert (stop["assignment_id"], stop["position"]) == (kept_id, 1)


def test_reassignments_in_a_batch_leave_no_gap_in_a_run_list(
    manager_client, agent_client, agent
):
    assignment_ids = [create_assignment(manager_client, agent) for _ in range(6)]
    push_accepted(agent_client, build_run_list(assignment_ids))
    updates = [
        build_assignment_update(assignment_ids[index], agent_id=None)
        for index in (1, 4, 2)
    ]

    [run_list] = push_accepted(manager_client, *updates)["run_lists"]

    assert {stop["position"]: stop["assignment_id"] for stop in run_list["stops"]} == {
        1: assignment_ids[0],
        2: assignment_ids[3],
        3: assignment_ids[5],
    }
