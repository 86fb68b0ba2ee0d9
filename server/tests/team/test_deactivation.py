import pytest

from hookline.team import reassignment
from tests.support.accounts import get_sync_status, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.operations import build_close, build_hold, build_run_list
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
)


def deactivate_user(client, user, **body):
    return client.post(f"/team/{user.id}/deactivate", json=body)


def test_deactivation_ends_access(app, manager_client, agent, agent_client):
    deactivate_user(manager_client, agent)

    assert get_sync_status(agent_client) == 401
    assert sign_in(app, agent.username).status_code == 403


def test_rejected_token_names_the_deactivation(manager_client, agent, agent_client):
    deactivate_user(manager_client, agent)

    error = agent_client.get("/sync").json

    assert (error["code"], list(error["fields"])) == ("unauthenticated", ["active"])


def test_token_that_was_signed_out_names_no_deactivation(agent_client):
    agent_client.post("/auth/logout")

    assert agent_client.get("/sync").json["fields"] == {}


def test_deactivation_syncs(manager_client, agent):
    cursor = pull_changes(manager_client)["cursor"]

    deactivate_user(manager_client, agent)

    [user] = pull_changes(manager_client, cursor)["users"]
    assert (user["id"], user["active"]) == (agent.id, False)


def test_reactivation_allows_sign_in(app, manager_client, agent):
    deactivate_user(manager_client, agent)

    manager_client.post(f"/team/{agent.id}/reactivate")

    assert sign_in(app, agent.username).status_code == 200


def test_reactivation_restores_no_session(manager_client, agent, agent_client):
    deactivate_user(manager_client, agent)

    response = manager_client.post(f"/team/{agent.id}/reactivate")

    assert response.json["active"] is True
    assert get_sync_status(agent_client) == 401


def test_assignments_stay_unless_reassignment_is_requested(
    manager_client, agent, assignment_id
):
    deactivate_user(manager_client, agent)

    assert fetch_assignment(manager_client, assignment_id)["agent_id"] == agent.id


def test_reassignment_moves_unfinished_assignments_in_batches(
    manager_client, agent, other_agent, other_agent_client, monkeypatch
):
    monkeypatch.setattr(reassignment, "REASSIGNMENT_BATCH_SIZE", 2)
    closed_id, *moved_ids = (create_assignment(manager_client, agent) for _ in range(4))
    push_accepted(manager_client, build_close(closed_id), build_hold(moved_ids[0]))

    response = deactivate_user(
        manager_client, agent, reassignment={"agent_id": other_agent.id}
    )

    assignments = pull_changes(other_agent_client)["assignments"]
    assert response.json["reassigned_count"] == 3
    assert {assignment["id"] for assignment in assignments} == set(moved_ids)


def test_unassignment_adds_a_timeline_note(manager_client, agent, assignment_id):
    deactivate_user(manager_client, agent, reassignment={"agent_id": None})

    assignment = fetch_assignment(manager_client, assignment_id)
    [note] = assignment["timeline_notes"]
    assert (assignment["agent_id"], assignment["version"]) == (None, 2)
    assert [entry["field"] for entry in note["entries"]] == ["agent_id"]


def test_reactivated_agent_pulls_the_reassignment(
    app, manager_client, agent, agent_client
):
    assignment_ids = sorted(create_assignment(manager_client, agent) for _ in range(3))
    push_accepted(agent_client, build_run_list(assignment_ids))
    cursor = pull_changes(agent_client)["cursor"]

    deactivate_user(manager_client, agent, reassignment={"agent_id": None})
    manager_client.post(f"/team/{agent.id}/reactivate")

    body = pull_changes(create_signed_in_client(app, agent), cursor)
    assert sorted(item["record_id"] for item in body["tombstones"]) == assignment_ids
    assert [alert["reason"] for alert in body["hold_alerts"]] == ["reassigned"] * 3
    assert body["run_lists"][0]["stops"] == []


def test_repeated_call_reassigns_what_remains(manager_client, agent, assignment_id):
    deactivate_user(manager_client, agent)

    response = deactivate_user(manager_client, agent, reassignment={"agent_id": None})

    assert response.json["reassigned_count"] == 1


@pytest.mark.parametrize("target_kind", ["same", "inactive", "manager", "foreign"])
def test_invalid_target_leaves_the_agent_active(
    app, company, manager, manager_client, agent, agent_client, target_kind
):
    target = {
        "same": agent,
        "inactive": create_user_fixture(app, company, active=False),
        "manager": manager,
        "foreign": create_user_fixture(app, create_company_fixture(app)),
    }[target_kind]

    response = deactivate_user(
        manager_client, agent, reassignment={"agent_id": target.id}
    )

    assert list(response.json["fields"]) == ["agent_id"]
    assert get_sync_status(agent_client) == 200


def test_last_active_manager_cannot_be_deactivated(
    app, company, manager, manager_client
):
    create_user_fixture(app, company, "manager", active=False)

    response = deactivate_user(manager_client, manager)

    assert (response.status_code, response.json["code"]) == (409, "last_active_manager")


def test_concurrent_mutual_deactivation_leaves_one_active_manager(
    app, company, manager, manager_client
):
    second_manager = create_user_fixture(app, company, "manager")
    second_client = create_signed_in_client(app, second_manager)

    run_concurrently(
        lambda arguments: deactivate_user(*arguments),
        [(manager_client, second_manager), (second_client, manager)],
    )

    assert sorted(map(get_sync_status, [manager_client, second_client])) == [200, 401]
