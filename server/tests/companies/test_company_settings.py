import pytest

from tests.support.sync import pull_changes

COMPANY_SETTINGS = {
    "name": "Saguaro Recovery",
    "office_phone": "+16025550100",
    "address": "12 Yard Rd, Mesa, AZ",
    "licence_number": "RA-1042",
    "time_zone": "America/Phoenix",
    "storage_lots": ["North lot", "South lot"],
    "police_deadline_minutes": 120,
    "report_footer_text": "Licensed and bonded",
}


def update_company(client, **fields):
    return client.put("/company", json=COMPANY_SETTINGS | fields)


def test_agent_pulls_the_changed_settings(manager_client, agent_client):
    cursor = pull_changes(agent_client)["cursor"]

    update_company(manager_client)

    company = pull_changes(agent_client, cursor)["company"]
    assert {name: company[name] for name in COMPANY_SETTINGS} == COMPANY_SETTINGS


def test_office_phone_can_be_cleared(manager_client):
    update_company(manager_client)

    response = update_company(manager_client, office_phone=None)

    assert response.json["office_phone"] is None


def test_repeated_storage_lot_is_stored_once(manager_client):
    response = update_company(manager_client, storage_lots=["B", "A", " B "])

    assert response.json["storage_lots"] == ["B", "A"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("office_phone", "555"),
        ("time_zone", "Arizona"),
        ("time_zone", "America"),
        ("time_zone", "localtime"),
        ("storage_lots", [f"Lot {index}" for index in range(51)]),
        ("police_deadline_minutes", 0),
        ("report_footer_text", "a" * 501),
    ],
)
def test_invalid_value_names_its_field(manager_client, field, value):
    response = update_company(manager_client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_agent_cannot_change_the_settings(agent_client):
    assert update_company(agent_client).status_code == 403


def test_id_in_the_body_cannot_select_another_company(
    company, manager_client, foreign_manager_client
):
    update_company(foreign_manager_client, id=company.id)

    assert pull_changes(manager_client)["company"]["name"] == company.name


def test_patch_changes_only_the_given_settings(manager_client):
    company = update_company(manager_client).json

    response = manager_client.patch("/company", json={"office_phone": None})

    assert response.json == company | {"office_phone": None}


@pytest.mark.parametrize(("field", "value"), [("name", None), ("storage_lots", [])])
def test_invalid_patch_names_its_field(manager_client, field, value):
    response = manager_client.patch("/company", json={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
