import pytest

from tests.support.operations import (
    build_attempt,
    build_delete,
    build_recovery_operations,
    build_run_list,
    build_tow_event,
)
from tests.support.sync import push_accepted


@pytest.fixture
def run_list(agent_client, assignment_id):
    operation = build_run_list([assignment_id])
    push_accepted(agent_client, operation)
    return operation


def test_each_kind_of_visit_stores_its_list(agent_client, assignment_id, run_list):
    run_list_id = run_list["record_id"]

    body = push_accepted(
        agent_client,
        build_attempt(assignment_id, run_list_id=run_list_id),
        build_tow_event(assignment_id, run_list_id=run_list_id),
        *build_recovery_operations(assignment_id, run_list_id=run_list_id),
    )

    [record] = body["assignments"]
    visits = [*record["attempts"], *record["tow_events"], record["recovery"]]
    assert [visit["run_list_id"] for visit in visits] == [run_list_id] * 3


def test_visit_on_a_deleted_list_is_stored(agent_client, assignment_id, run_list):
    attempt = build_attempt(assignment_id, run_list_id=run_list["record_id"])

    body = push_accepted(agent_client, build_delete(run_list), attempt)

    assert len(body["assignments"][0]["attempts"]) == 1
