import pytest

from tests.support.lots import create_lot
from tests.support.sync import pull_changes

MESA_ADDRESS = "905 S Dry Wash Rd, Mesa, AZ 85204"


def pull_company(client):
    return pull_changes(client)["company"]


def replace_lots(client, labels):
    settings = pull_company(client) | {"storage_lots": labels}
    return client.put("/company", json=settings).json


def test_agent_pulls_a_new_lot_with_its_coordinates(manager_client, agent_client):
    cursor = pull_changes(agent_client)["cursor"]

    create_lot(manager_client, address=MESA_ADDRESS, phone="480 555 0100", hours="8-5")

    [lot] = pull_changes(agent_client, cursor)["company"]["lots"]
    assert (lot["phone"], lot["hours"]) == ("+14805550100", "8-5")
    assert (lot["lat"], lot["lng"]) == pytest.approx((33.4, -111.8), abs=0.1)


def test_changed_address_replaces_the_coordinates(manager_client):
    lot_id = create_lot(manager_client, address=MESA_ADDRESS)

    lot = manager_client.patch(f"/storage-lots/{lot_id}", json={"address": ""}).json

    assert (lot["lat"], lot["lng"]) == (None, None)


def test_lots_of_two_managers_both_stay(manager_client, other_manager_client):
    create_lot(manager_client, "North lot", address=MESA_ADDRESS)

    create_lot(other_manager_client, "Harbor lot")

    assert pull_company(manager_client)["storage_lots"] == [
        f"North lot, {MESA_ADDRESS}",
        "Harbor lot",
    ]


def test_two_changes_to_one_lot_both_apply(manager_client, lot_id):
    manager_client.patch(f"/storage-lots/{lot_id}", json={"name": "East lot"})

    lot = manager_client.patch(f"/storage-lots/{lot_id}", json={"hours": "8-5"}).json

    assert (lot["name"], lot["hours"]) == ("East lot", "8-5")


def test_repeated_name_is_rejected(manager_client, lot_id):
    response = manager_client.post("/storage-lots", json={"name": "MAIN LOT"})

    assert (response.status_code, list(response.json["fields"])) == (409, ["name"])
    assert pull_company(manager_client)["storage_lots"] == ["Main lot"]


def test_removed_lot_keeps_its_record(manager_client, lot_id):
    manager_client.patch(f"/storage-lots/{lot_id}", json={"active": False})

    company = pull_company(manager_client)
    assert company["storage_lots"] == []
    assert [lot["id"] for lot in company["lots"]] == [lot_id]


def test_added_lot_past_the_limit_is_rejected(manager_client):
    replace_lots(manager_client, [f"Lot {index}" for index in range(50)])

    response = manager_client.post("/storage-lots", json={"name": "Overflow lot"})

    assert response.json["code"] == "limit_exceeded"


def test_replaced_list_keeps_the_records_that_it_names(manager_client):
    create_lot(manager_client, "Old lot")
    lot_id = create_lot(manager_client, address=MESA_ADDRESS, hours="8-5")
    labels = ["New lot", f"Main lot, {MESA_ADDRESS}"]

    company = replace_lots(manager_client, labels)

    assert company["storage_lots"] == labels
    assert (company["lots"][1]["id"], company["lots"][1]["hours"]) == (lot_id, "8-5")
    assert pull_company(manager_client) == company


@pytest.mark.parametrize(
    ("label", "expected_name", "expected_address"),
    [
        ("South lot", "South lot", ""),
        (f"East lot, {MESA_ADDRESS}", "East lot", MESA_ADDRESS),
        (MESA_ADDRESS, MESA_ADDRESS, MESA_ADDRESS),
    ],
)
def test_listed_text_is_split(manager_client, label, expected_name, expected_address):
    [lot] = replace_lots(manager_client, [label])["lots"]

    assert (lot["name"], lot["address"]) == (expected_name, expected_address)
    assert lot["label"] == label
