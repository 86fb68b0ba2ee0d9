import pytest

from hookline.sync import pull
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_signed_in_client, create_user_fixture
from tests.support.operations import build_hold
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_ids,
    pull_changes,
    push_accepted,
)


def change_role(client, user, role, **body):
    return client.put(f"/team/{user.id}/role", json={"role": role, **body})


@pytest.fixture
def other_manager(app, company):
    return create_user_fixture(app, company, "manager")


@pytest.fixture
def other_manager_client(app, other_manager):
    return create_signed_in_client(app, other_manager)


def test_promotion_applies_to_a_live_session(manager_client, agent, agent_client):
    change_role(manager_client, agent, "manager")

    assert agent_client.get("/team").status_code == 200


def test_demoted_manager_loses_access_at_once(
    manager_client, other_manager, other_manager_client, assignment_id
):
    change_role(manager_client, other_manager, "agent")

    assert other_manager_client.get("/team").status_code == 403
    assert pull_changes(other_manager_client)["assignments"] == []


def test_each_phone_of_the_user_is_told_to_sync_in_full(app, manager_client, agent):
    first_client = create_signed_in_client(app, agent)
    second_client = create_signed_in_client(app, agent)
    cursor = pull_changes(second_client)["cursor"]
    change_role(manager_client, agent, "manager")
    pull_changes(first_client)

    assert pull_changes(second_client, cursor)["requires_full_sync"] is True


def test_reverted_role_change_still_requires_a_full_sync(
    manager_client, agent, agent_client
):
    cursor = pull_changes(agent_client)["cursor"]

    change_role(manager_client, agent, "manager")
    change_role(manager_client, agent, "agent")

    assert pull_changes(agent_client, cursor)["requires_full_sync"] is True


def test_full_sync_after_a_role_change_continues_past_its_first_page(
    manager_client, agent, agent_client, monkeypatch
):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 1)
    _, second_id = (create_assignment(manager_client) for _ in range(2))
    change_role(manager_client, agent, "manager")

    second_page = pull_changes(agent_client, pull_changes(agent_client)["cursor"])

    assert list_ids(second_page["assignments"]) == [second_id]


def test_repeated_request_requires_no_second_full_sync(
    manager_client, agent, agent_client
):
    change_role(manager_client, agent, "manager")
    cursor = pull_changes(agent_client)["cursor"]

    assert change_role(manager_client, agent, "manager").status_code == 200
    assert pull_changes(agent_client, cursor)["requires_full_sync"] is False


def test_promotion_can_reassign_the_unfinished_assignments(
    manager_client, agent, other_agent, assignment_id
):
    response = change_role(
        manager_client, agent, "manager", reassignment={"agent_id": other_agent.id}
    )

    assert response.json["reassigned_count"] == 1
    assert fetch_assignment(manager_client, assignment_id)["agent_id"] == other_agent.id


def test_promoted_agent_is_alerted_to_a_hold_of_a_kept_assignment(
    manager_client, agent, agent_client, assignment_id
):
    assert change_role(manager_client, agent, "manager").status_code == 200

    push_accepted(manager_client, build_hold(assignment_id))

    [alert] = pull_changes(agent_client)["hold_alerts"]
    assert alert["agent_id"] == agent.id


def test_last_active_manager_cannot_be_demoted(app, company, manager, manager_client):
    create_user_fixture(app, company, "manager", active=False)

    response = change_role(manager_client, manager, "agent")

    assert (response.status_code, response.json["code"]) == (409, "last_active_manager")


def test_concurrent_mutual_demotion_leaves_one_manager(
    manager, manager_client, other_manager, other_manager_client
):
    run_concurrently(
        lambda arguments: change_role(*arguments, "agent"),
        [(manager_client, other_manager), (other_manager_client, manager)],
    )

    clients = [manager_client, other_manager_client]
    assert sorted(client.get("/team").status_code for client in clients) == [200, 403]
