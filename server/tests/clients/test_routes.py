import pytest

from hookline.clients import assignment_names
from hookline.clients.merging import CLIENT_OWNED_MODELS
from hookline.database import Base
from tests.support.operations import build_assignment_update, build_close
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    find_client_id,
    pull_changes,
    push_accepted,
)

CLIENT_NAME = "Mesa Credit Union"


@pytest.fixture
def client_id(manager_client, assignment_id):
    return find_client_id(manager_client, CLIENT_NAME)


def create_client(manager_client, name, **fields):
    return manager_client.post("/clients", json={"name": name} | fields).json["id"]


def edit_client(manager_client, client_id, **changes):
    return manager_client.patch(f"/clients/{client_id}", json=changes)


def merge_client(manager_client, client_id, target_id):
    return manager_client.post(
        f"/clients/{client_id}/merge", json={"target_id": target_id}
    )


def resolve_name(manager_client, name):
    assignment_id = create_assignment(manager_client, client_name=name)
    assignment = fetch_assignment(manager_client, assignment_id)
    return assignment["client_id"], assignment["client_name"]


def test_edit_keeps_the_fields_that_it_omits(manager_client, client_id):
    edit_client(
        manager_client, client_id, phone="(602) 555-0188", email="Desk@Example.com"
    )

    record = edit_client(manager_client, client_id, active=False).json

    assert (record["phone"], record["email"]) == ("+16025550188", "desk@example.com")
    assert pull_changes(manager_client)["clients"] == [record]


@pytest.mark.parametrize(
    "changes", [{"name": " "}, {"phone": "555"}, {"email": "desk"}]
)
def test_invalid_field_is_named(manager_client, client_id, changes):
    response = edit_client(manager_client, client_id, **changes)

    assert (response.status_code, response.json["fields"].keys()) == (
        422,
        changes.keys(),
    )


def test_name_of_another_client_is_rejected(manager_client, client_id):
    other_id = create_client(manager_client, "North Bank")

    responses = [
        manager_client.post("/clients", json={"name": CLIENT_NAME.upper()}),
        edit_client(manager_client, other_id, name=CLIENT_NAME.upper()),
    ]

    assert [response.json["code"] for response in responses] == ["duplicate_value"] * 2


@pytest.mark.parametrize("name", ["Mesa CU", CLIENT_NAME.upper()])
def test_rename_reaches_every_assignment_on_the_agents_phone(
    monkeypatch, manager_client, agent_client, agent, client_id, name
):
    monkeypatch.setattr(assignment_names, "RENAME_BATCH_SIZE", 2)
    create_assignment(manager_client, agent)
    push_accepted(manager_client, build_close(create_assignment(manager_client, agent)))
    cursor = pull_changes(agent_client)["cursor"]

    edit_client(manager_client, client_id, name=name)

    assignments = pull_changes(agent_client, cursor)["assignments"]
    assert [assignment["client_name"] for assignment in assignments] == [name] * 3


def test_rename_conflicts_with_no_queued_edit(
    manager_client, agent_client, assignment_id, client_id
):
    edit_client(manager_client, client_id, name="Mesa CU")

    body = push_accepted(
        agent_client, build_assignment_update(assignment_id, notes="Dog")
    )

    assert body["assignments"][0]["notes"] == "Dog"


@pytest.mark.parametrize(
    "names", [["Mesa CU"], ["Mesa CU", CLIENT_NAME], ["A", "B", "a"]]
)
def test_every_former_name_finds_the_renamed_client(manager_client, client_id, names):
    for name in names:
        edit_client(manager_client, client_id, name=name)

    results = {resolve_name(manager_client, name) for name in [CLIENT_NAME, *names]}

    assert results == {(client_id, names[-1])}


def test_merge_moves_open_and_closed_assignments(manager_client, client_id):
    push_accepted(manager_client, build_close(create_assignment(manager_client)))
    target_id = create_client(manager_client, "North Bank")
    cursor = pull_changes(manager_client)["cursor"]

    merge_client(manager_client, client_id, target_id)

    assignments = pull_changes(manager_client, cursor)["assignments"]
    assert [(row["client_id"], row["client_name"]) for row in assignments] == [
        (target_id, "North Bank")
    ] * 2


def test_name_finds_the_survivor_of_two_merges(manager_client, client_id):
    second_id = create_client(manager_client, "North Bank")
    third_id = create_client(manager_client, "South Bank")

    merge_client(manager_client, client_id, second_id)
    merge_client(manager_client, second_id, third_id)

    assert resolve_name(manager_client, CLIENT_NAME) == (third_id, "South Bank")


def test_merge_fills_only_the_details_that_the_survivor_lacks(manager_client):
    source_id = create_client(
        manager_client, "A", address="1 Elm St", phone="6025550188"
    )
    target_id = create_client(manager_client, "B", address="2 Oak St")

    record = merge_client(manager_client, source_id, target_id).json

    assert (record["address"], record["phone"]) == ("2 Oak St", "+16025550188")


@pytest.mark.parametrize("field", ["gets_hook_emails", "gets_report_emails"])
def test_merge_keeps_an_opt_in_of_the_source(manager_client, field):
    source_id = create_client(manager_client, "A", email="desk@example.com")
    edit_client(manager_client, source_id, **{field: True})
    target_id = create_client(manager_client, "B")

    record = merge_client(manager_client, source_id, target_id).json

    assert record[field] is True


def test_repeated_merge_returns_the_same_survivor(manager_client, client_id):
    target_id = create_client(manager_client, "North Bank")
    expected_record = merge_client(manager_client, client_id, target_id).json

    assert merge_client(manager_client, client_id, target_id).json == expected_record


def test_merged_client_cannot_be_edited_or_be_a_target(manager_client, client_id):
    target_id = create_client(manager_client, "North Bank")
    merge_client(manager_client, client_id, target_id)

    assert edit_client(manager_client, client_id, active=False).status_code == 404
    assert merge_client(manager_client, target_id, client_id).status_code == 404


def test_client_cannot_be_merged_into_itself(manager_client, client_id):
    response = merge_client(manager_client, client_id, client_id)

    assert list(response.json["fields"]) == ["target_id"]


def test_merge_moves_every_table_that_has_a_client_id():
    tables = {
        name for name, table in Base.metadata.tables.items() if "client_id" in table.c
    }

    assert tables == {
        "assignments",
        "client_updates",
        *(model.__tablename__ for model in CLIENT_OWNED_MODELS),
    }
