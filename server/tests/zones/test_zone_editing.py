import pytest

from hookline import limits
from tests.support.zones import MESA_ZONE, create_zone


def fetch_zones(client):
    return client.get("/zones").json["zones"]


def test_repeated_creation_returns_the_same_zone(manager_client):
    assert create_zone(manager_client) == create_zone(manager_client)


def test_name_of_another_zone_is_rejected(manager_client):
    create_zone(manager_client)

    response = manager_client.post("/zones", json=MESA_ZONE | {"name": "EAST valley"})

    assert (response.status_code, list(response.json["fields"])) == (409, ["name"])


def test_rename_to_the_name_of_another_zone_is_rejected(manager_client):
    create_zone(manager_client, name="North")
    zone_id = create_zone(manager_client)

    response = manager_client.patch(f"/zones/{zone_id}", json={"name": "North"})

    assert response.json["code"] == "duplicate_value"


def test_edits_of_two_managers_both_stay(manager_client, other_manager_client, agent):
    url = f"/zones/{create_zone(manager_client)}"

    manager_client.patch(url, json={"radius_miles": 12})
    other_manager_client.patch(url, json={"agent_id": agent.id})

    [zone] = fetch_zones(manager_client)
    assert (zone["radius_miles"], zone["agent_id"]) == (12, agent.id)


def test_edit_does_not_restore_a_deleted_zone(manager_client, other_manager_client):
    url = f"/zones/{create_zone(manager_client)}"
    other_manager_client.delete(url)

    response = manager_client.patch(url, json={"name": "Mesa"})

    assert (response.status_code, fetch_zones(manager_client)) == (404, [])


def test_manager_is_rejected_as_the_default_agent(manager_client, manager):
    response = manager_client.post("/zones", json=MESA_ZONE | {"agent_id": manager.id})

    assert list(response.json["fields"]) == ["agent_id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("lat", 91), ("radius_miles", 0), ("radius_miles", 201)],
)
def test_invalid_value_is_rejected(manager_client, field, value):
    response = manager_client.post("/zones", json=MESA_ZONE | {field: value})

    assert list(response.json["fields"]) == [field]


def test_zone_past_the_limit_is_rejected(manager_client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_ZONE_COUNT", 1)
    create_zone(manager_client, name="North")

    response = manager_client.post("/zones", json=MESA_ZONE)

    assert response.json["code"] == "limit_exceeded"
