"""Pulls and push responses end at a size limit, and the next one has the rest."""

import pytest

from hookline import limits
from tests.support.operations import build_attempt, build_run_list
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_ids,
    pull_changes,
    push_accepted,
    push_operations,
)

LONG_NOTE = "a" * limits.MAX_NOTE_LENGTH


@pytest.fixture
def assignment_ids(manager_client, agent):
    """Three assignments, each of about 18 KB with 4 child records."""
    ids = [create_assignment(manager_client, agent) for _ in range(3)]
    for assignment_id in ids:
        attempts = [build_attempt(assignment_id, note=LONG_NOTE) for _ in range(4)]
        push_accepted(manager_client, *attempts)
    return ids


@pytest.fixture(params=[("MAX_PAGE_BYTES", 45_000), ("MAX_PAGE_CHILD_COUNT", 11)])
def limit_page_to_two_assignments(request, monkeypatch, assignment_ids):
    monkeypatch.setattr(limits, *request.param)


@pytest.mark.usefixtures("limit_page_to_two_assignments")
def test_pull_continues_after_the_limit(agent_client, assignment_ids):
    first_page = pull_changes(agent_client)
    second_page = pull_changes(agent_client, first_page["cursor"])

    assert list_ids(first_page["assignments"]) == assignment_ids[:2]
    assert (first_page["has_more"], first_page["tombstones"]) == (True, [])
    assert list_ids(second_page["assignments"]) == assignment_ids[2:]
    assert not second_page["has_more"]


@pytest.mark.parametrize("limit_name", ["MAX_PAGE_BYTES", "MAX_PAGE_CHILD_COUNT"])
def test_assignment_past_the_limit_arrives_whole_and_alone(
    monkeypatch, agent_client, assignment_ids, limit_name
):
    monkeypatch.setattr(limits, limit_name, 1)

    page = pull_changes(agent_client)

    assert page["assignments"] == [fetch_assignment(agent_client, assignment_ids[0])]


def test_run_lists_count_toward_the_limit(monkeypatch, agent_client):
    push_accepted(agent_client, build_run_list(), build_run_list())
    monkeypatch.setattr(limits, "MAX_PAGE_BYTES", 1)

    page = pull_changes(agent_client)

    assert (len(page["run_lists"]), page["has_more"]) == (1, True)


@pytest.mark.usefixtures("limit_page_to_two_assignments")
def test_push_omits_the_result_of_an_omitted_assignment(agent_client, assignment_ids):
    operations = [build_attempt(assignment_id) for assignment_id in assignment_ids]

    body = push_operations(agent_client, *operations)

    assert list_ids(body["assignments"]) == assignment_ids[:2]
    assert list_ids(body["results"]) == list_ids(operations[:2])
    assert body["tombstones"] == []


@pytest.mark.usefixtures("limit_page_to_two_assignments")
def test_operation_without_a_result_is_applied_once(agent_client, assignment_ids):
    operations = [build_attempt(assignment_id) for assignment_id in assignment_ids]
    push_operations(agent_client, *operations)

    [assignment] = push_accepted(agent_client, operations[2])["assignments"]

    assert list_ids(assignment["attempts"][4:]) == [operations[2]["record_id"]]
