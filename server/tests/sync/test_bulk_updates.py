"""A batch of status changes or reassignments equals its operations sent singly."""

import pytest

from hookline.models.columns import generate_id
from tests.support.operations import (
    build_assignment_update,
    build_close,
    build_hold,
    build_hold_release,
    build_phone_confirmation,
    build_run_list,
)
from tests.support.statements import record_statements
from tests.support.sync import (
    create_assignment,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
)


@pytest.fixture
def create_listed_assignments(manager_client, agent_client, agent):
    def create_confirmed_stops(count):
        ids = [create_assignment(manager_client, agent) for _ in range(count)]
        confirmations = map(build_phone_confirmation, ids)
        push_accepted(agent_client, build_run_list(ids), *confirmations)
        return ids

    return create_confirmed_stops


@pytest.fixture(params=["hold", "close", "reassignment"])
def build_update(request, other_agent):
    return {
        "hold": build_hold,
        "close": build_close,
        "reassignment": lambda key: build_assignment_update(
            key, agent_id=other_agent.id
        ),
    }[request.param]


def list_effects(client, assignment_ids):
    body = pull_changes(client)
    assignments_by_id = {row["id"]: row for row in body["assignments"]}
    stops = [stop for run_list in body["run_lists"] for stop in run_list["stops"]]

    def describe_assignment(row):
        return (
            [row[field] for field in ("status", "agent_id", "version")],
            [event["to_status"] for event in row["status_events"]],
            [note["entries"] for note in row["timeline_notes"]],
            [bool(item["voided_at"]) for item in row["assignment_confirmations"]],
            [
                (alert["agent_id"], alert["reason"])
                for alert in body["hold_alerts"]
                if alert["assignment_id"] == row["id"]
            ],
            [
                (stop["position"], stop["done"])
                for stop in stops
                if stop["assignment_id"] == row["id"]
            ],
        )

    return [describe_assignment(assignments_by_id[key]) for key in assignment_ids]


def test_batch_has_the_effects_of_single_pushes(
    manager_client, create_listed_assignments, build_update
):
    single_ids, batch_ids = create_listed_assignments(4), create_listed_assignments(4)
    for assignment_id in single_ids[:3]:
        push_accepted(manager_client, build_update(assignment_id))

    push_accepted(manager_client, *map(build_update, batch_ids[:3]))

    expected_effects = list_effects(manager_client, single_ids)
    assert list_effects(manager_client, batch_ids) == expected_effects


def test_query_count_does_not_grow_with_the_batch(
    app, manager_client, create_listed_assignments, build_update
):
    def count_queries(operation_count):
        operations = list(map(build_update, create_listed_assignments(operation_count)))
        with record_statements(app) as statements:
            push_accepted(manager_client, *operations)
        return sum(statement.startswith("SELECT") for statement in statements)

    assert count_queries(3) == count_queries(6)


def test_rejection_does_not_affect_the_other_operations(
    manager_client, create_listed_assignments
):
    first_id, open_id, last_id = create_listed_assignments(3)

    body = push_operations(
        manager_client,
        build_hold(first_id),
        build_hold_release(open_id),
        build_hold(last_id),
    )

    assert list_results(body) == ["ok", "rejected", "ok"]
    assert [row["assignment_id"] for row in body["hold_alerts"]] == [first_id, last_id]
    assert [len(row["status_events"]) for row in body["assignments"]] == [0, 1, 1]


def test_unknown_assignment_is_rejected_alone(
    manager_client, create_listed_assignments
):
    ids = [generate_id(), *create_listed_assignments(2)]

    body = push_operations(manager_client, *map(build_hold, ids))

    assert list_results(body) == ["rejected", "ok", "ok"]


def test_stale_release_conflicts_alone(
    manager_client, other_manager_client, create_listed_assignments
):
    ids = create_listed_assignments(3)
    push_accepted(manager_client, *map(build_hold, ids))
    push_accepted(other_manager_client, build_hold(ids[1], 2))

    body = push_operations(manager_client, *(build_hold_release(key, 2) for key in ids))

    assert list_results(body) == ["ok", "conflict", "ok"]
    assert [row["assignment_id"] for row in body["hold_alerts"]] == [ids[0], ids[2]]
