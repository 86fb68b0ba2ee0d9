import pytest

from tests.support.factories import create_user_fixture
from tests.support.operations import (
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_hold,
    build_recovery_operations,
    build_run_list,
)
from tests.support.statements import record_statements
from tests.support.sync import create_assignment, list_ids, pull_changes, push_accepted


def test_first_pull_has_company_and_users(agent_client, company, agent, manager):
    body = pull_changes(agent_client)

    assert body["company"]["id"] == company.id
    assert set(list_ids(body["users"])) == {agent.id, manager.id}


def test_later_pull_has_only_the_changed_aggregate(
    manager_client, agent, assignment_id
):
    create_assignment(manager_client, agent)
    cursor = pull_changes(manager_client)["cursor"]
    push_accepted(manager_client, build_attempt(assignment_id))

    body = pull_changes(manager_client, cursor)

    assert list_ids(body["assignments"]) == [assignment_id]
    assert (body["company"], body["users"]) == (None, [])


def test_new_user_reaches_an_idle_agent(app, company, agent_client):
    cursor = pull_changes(agent_client)["cursor"]
    new_user = create_user_fixture(app, company)

    assert list_ids(pull_changes(agent_client, cursor)["users"]) == [new_user.id]


@pytest.mark.parametrize(
    "client_name", ["other_agent_client", "foreign_manager_client"]
)
def test_pull_omits_records_of_others(
    request, client_name, manager_client, agent_client, assignment_id
):
    client = request.getfixturevalue(client_name)
    push_accepted(agent_client, build_run_list([assignment_id]))
    push_accepted(manager_client, build_hold(assignment_id))

    body = pull_changes(client)

    assert body["assignments"] == body["run_lists"] == body["hold_alerts"] == []


def test_manager_receives_run_lists_and_hold_alerts(
    manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, build_run_list([assignment_id]))
    push_accepted(manager_client, build_hold(assignment_id))

    body = pull_changes(manager_client)

    assert (len(body["run_lists"]), len(body["hold_alerts"])) == (1, 1)


def test_changes_for_other_agents_keep_a_pull_idle(
    app, manager_client, agent_client, other_agent, assignment_id
):
    cursor = pull_changes(agent_client)["cursor"]
    create_assignment(manager_client, other_agent)

    with record_statements(app) as statements:
        body = pull_changes(agent_client, cursor)

    assert body["cursor"] == cursor
    assert len(statements) == 1, "expected only the authentication statement"


def test_statement_count_does_not_grow_with_the_page(app, manager_client, agent):
    statement_counts = []
    for assignment_count in (2, 4):
        for _ in range(assignment_count):
            assignment_id = create_assignment(manager_client, agent)
            push_accepted(manager_client, *build_recovery_operations(assignment_id))
        with record_statements(app) as statements:
            pull_changes(manager_client)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize("since", [1_000, 10**30])
def test_cursor_past_the_counter_requires_full_sync(agent_client, since):
    assert pull_changes(agent_client, since)["requires_full_sync"] is True


@pytest.mark.parametrize("since", ["-1", "abc", "1.5"])
def test_malformed_cursor_is_rejected(agent_client, since):
    response = agent_client.get("/sync", query_string={"since": since})

    assert (response.status_code, list(response.json["fields"])) == (422, ["since"])


def test_reassignment_sends_a_tombstone_to_the_former_agent_only(
    manager_client, agent_client, other_agent, assignment_id
):
    cursor = pull_changes(manager_client)["cursor"]

    push_accepted(
        manager_client, build_assignment_update(assignment_id, agent_id=other_agent.id)
    )

    assert pull_changes(agent_client, cursor)["tombstones"] == [
        {"table": "assignments", "record_id": assignment_id}
    ]
    assert pull_changes(manager_client, cursor)["tombstones"] == []


def test_reverted_reassignment_sends_no_tombstone(
    manager_client, agent_client, agent, assignment_id
):
    cursor = pull_changes(agent_client)["cursor"]
    push_accepted(
        manager_client,
        build_assignment_update(assignment_id, agent_id=None),
        build_assignment_update(assignment_id, agent_id=agent.id),
    )

    body = pull_changes(agent_client, cursor)

    assert (list_ids(body["assignments"]), body["tombstones"]) == ([assignment_id], [])


@pytest.mark.parametrize("client_name", ["manager_client", "agent_client"])
def test_deletion_sends_a_tombstone(
    request, client_name, manager_client, assignment_id
):
    client = request.getfixturevalue(client_name)
    cursor = pull_changes(client)["cursor"]

    push_accepted(manager_client, build_assignment_delete(assignment_id))

    assert pull_changes(client, cursor)["tombstones"] == [
        {"table": "assignments", "record_id": assignment_id}
    ]
