import secrets

import pytest

from hookline import limits
from tests.access.stored_state import describe_state
from tests.support.hold_links import HOLD_FIELDS, HoldLinkDriver
from tests.support.sync import list_ids


def list_links(manager_client, client_id):
    return manager_client.get(f"/clients/{client_id}/hold-links").json["hold_links"]


def test_token_is_neither_stored_nor_listed(app, link, manager_client):
    assert link.token not in str(describe_state(app))
    assert link.token not in str(list_links(manager_client, link.client_id))


def test_link_shows_its_last_use(link, manager_client):
    hold = link.place_hold()

    [record] = list_links(manager_client, link.client_id)
    assert record["last_used_at"] == hold["created_at"]


def test_link_token_is_no_session(link):
    assert link.api_client.get("/sync").status_code == 401


@pytest.mark.parametrize("fixture_name", ["anonymous_client", "manager_client"])
def test_request_without_a_link_token_gets_401(request, link, fixture_name):
    client = request.getfixturevalue(fixture_name)

    assert client.post("/holds", json=HOLD_FIELDS).status_code == 401
    assert client.get(f"/holds/{link.place_hold()['id']}").status_code == 401


def test_link_cannot_read_the_hold_of_another_client(link, manager_client):
    other_link = HoldLinkDriver(manager_client, "Other Bank")

    assert other_link.fetch_hold(link.place_hold())["code"] == "not_found"


def test_revoked_link_gets_401_with_the_office_phone(link, manager_client):
    manager_client.patch("/company", json={"office_phone": "+14805550100"})
    manager_client.delete(f"/hold-links/{link.id}")

    response = link.request_hold()

    assert response.status_code == 401
    assert "+14805550100" in response.json["message"]


def test_revocation_leaves_the_other_links(link, manager_client):
    new_link = HoldLinkDriver(manager_client)

    manager_client.delete(f"/hold-links/{link.id}")

    assert list_ids(list_links(manager_client, link.client_id)) == [new_link.id]


def test_link_past_the_limit_is_rejected(link, manager_client):
    for _ in range(limits.MAX_HOLD_LINKS_PER_CLIENT):
        response = manager_client.post(f"/clients/{link.client_id}/hold-links")

    assert response.json["code"] == "limit_exceeded"


def test_link_works_after_its_creator_is_deactivated(
    link, assignment_id, manager, other_manager_client
):
    response = other_manager_client.post(f"/team/{manager.id}/deactivate", json={})

    assert response.status_code == 200
    assert link.place_hold()["state"] == "waiting_for_agent"


@pytest.mark.parametrize("changes", [{"name": "Renamed Bank"}, {"active": False}])
def test_link_works_after_its_client_changes(
    link, assignment_id, manager_client, changes
):
    response = manager_client.patch(f"/clients/{link.client_id}", json=changes)

    assert response.status_code == 200
    assert link.place_hold()["state"] == "waiting_for_agent"


def test_links_of_both_clients_work_after_a_merge(link, assignment_id, manager_client):
    target_link = HoldLinkDriver(manager_client, "Mesa CU")

    manager_client.post(
        f"/clients/{link.client_id}/merge", json={"target_id": target_link.client_id}
    )

    assert link.place_hold()["state"] == "waiting_for_agent"
    assert target_link.place_hold()["state"] == "waiting_for_agent"


def test_link_works_after_the_secret_key_changes(link, create_app_variant):
    variant = create_app_variant(secret_key=secrets.token_urlsafe())

    assert variant.test_client().get(link.page_url).status_code == 200
