import pytest

from tests.support.accounts import send_invitation
from tests.support.operations import build_close, build_hold
from tests.support.sync import create_assignment, pull_changes, push_accepted


def get_members_by_id(client):
    return {member["id"]: member for member in client.get("/team").json["members"]}


def update_member(client, user, **fields):
    details = {name: getattr(user, name) for name in ("display_name", "email", "phone")}
    return client.put(f"/team/{user.id}", json=details | fields)


def test_team_lists_only_the_managers_company(
    manager, agent, manager_client, foreign_manager_client
):
    assert set(get_members_by_id(manager_client)) == {manager.id, agent.id}


def test_last_sync_time_is_null_until_the_first_sign_in(
    manager_client, agent, agent_client, other_agent
):
    members = get_members_by_id(manager_client)

    assert members[agent.id]["last_sync_at"].endswith("Z")
    assert members[other_agent.id]["last_sync_at"] is None


def test_assignment_count_covers_unfinished_work(manager_client, agent, other_agent):
    _, held_id, closed_id = (create_assignment(manager_client, agent) for _ in range(3))
    push_accepted(manager_client, build_hold(held_id), build_close(closed_id))

    members = get_members_by_id(manager_client)

    assert members[agent.id]["active_assignment_count"] == 2
    assert members[other_agent.id]["active_assignment_count"] == 0


def test_user_pulls_the_edited_details(manager_client, agent, agent_client):
    cursor = pull_changes(agent_client)["cursor"]

    update_member(manager_client, agent, display_name="Zoë 🚚", phone="602 555 0142")

    [user] = pull_changes(agent_client, cursor)["users"]
    assert (user["display_name"], user["phone"]) == ("Zoë 🚚", "+16025550142")


@pytest.mark.parametrize("field", ["email", "phone"])
def test_contact_detail_of_another_member_is_rejected(
    manager_client, manager, agent, field
):
    response = update_member(manager_client, agent, **{field: getattr(manager, field)})

    assert (response.status_code, list(response.json["fields"])) == (409, [field])


@pytest.mark.usefixtures("sent_messages")
@pytest.mark.parametrize("field", ["email", "phone"])
def test_contact_detail_of_an_invitation_is_rejected(manager_client, agent, field):
    invitation = send_invitation(manager_client).json

    response = update_member(manager_client, agent, **{field: invitation[field]})

    assert (response.status_code, list(response.json["fields"])) == (409, [field])


def test_patch_changes_only_the_given_details(manager_client, agent):
    user = update_member(manager_client, agent, phone="602 555 0142").json

    response = manager_client.patch(f"/team/{agent.id}", json={"display_name": "Kim"})

    assert response.json == user | {"display_name": "Kim"}


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("anonymous_client", 401), ("agent_client", 403), ("foreign_manager_client", 404)],
)
def test_only_the_companys_managers_change_a_member(
    request, agent, client_name, expected_status
):
    client = request.getfixturevalue(client_name)

    responses = [
        update_member(client, agent),
        client.post(f"/team/{agent.id}/deactivate", json={}),
        client.post(f"/team/{agent.id}/reactivate"),
    ]

    assert {response.status_code for response in responses} == {expected_status}
