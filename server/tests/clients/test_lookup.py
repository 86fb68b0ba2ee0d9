"""An assignment names its client, which the server finds or creates."""

import pytest

from hookline.assignments.client_lookup import find_client, find_unclosed_assignments
from tests.support import operations
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    find_client_id,
    pull_changes,
    push_accepted,
    push_rejected,
)


def list_client_names(api_client, since=0):
    return sorted(row["name"] for row in pull_changes(api_client, since)["clients"])


def test_first_assignment_creates_its_client(manager_client, agent_client):
    assignment_id = create_assignment(manager_client, client_name="North Bank")

    client_id = fetch_assignment(manager_client, assignment_id)["client_id"]
    assert client_id == find_client_id(agent_client, "North Bank")


@pytest.mark.parametrize("name", ["Crédito Sur", " CRÉDITO SUR ", "credito sur"])
def test_another_spelling_finds_the_same_client(manager_client, name):
    create_assignment(manager_client, client_name="Crédito Sur")

    assignment_id = create_assignment(manager_client, client_name=name)

    assert (
        fetch_assignment(manager_client, assignment_id)["client_name"] == "Crédito Sur"
    )
    assert list_client_names(manager_client) == ["Crédito Sur"]


def test_each_company_has_its_own_client(manager_client, foreign_manager_client):
    create_assignment(manager_client, client_name="North Bank")
    create_assignment(foreign_manager_client, client_name="north bank")

    assert list_client_names(foreign_manager_client) == ["north bank"]


def test_pull_has_only_the_clients_that_changed(manager_client, assignment_id):
    cursor = pull_changes(manager_client)["cursor"]

    create_assignment(manager_client, client_name="North Bank")

    assert list_client_names(manager_client, cursor) == ["North Bank"]


def test_edit_moves_the_assignment_to_the_named_client(manager_client, assignment_id):
    edit = operations.build_assignment_update(assignment_id, client_name="North Bank")

    [assignment] = push_accepted(manager_client, edit)["assignments"]

    assert assignment["client_id"] == find_client_id(manager_client, "North Bank")


def test_rejected_edit_creates_no_client(manager_client, assignment_id):
    edit = operations.build_assignment_update(
        assignment_id, client_name="North Bank", lat=33.4
    )

    push_rejected(manager_client, edit)

    assert list_client_names(manager_client) == ["Mesa Credit Union"]


@pytest.mark.parametrize(
    ("fields", "expected_reference"),
    [
        ({}, "A-1"),
        ({"client_reference": " "}, "A-1"),
        ({"client_reference": "77"}, "77"),
    ],
)
def test_reference_defaults_to_the_case_number(
    manager_client, fields, expected_reference
):
    assignment_id = create_assignment(manager_client, case_number="A-1", **fields)

    assignment = fetch_assignment(manager_client, assignment_id)
    assert assignment["client_reference"] == expected_reference


@pytest.mark.parametrize(
    ("changes", "expected_reference"), [({}, "A-1"), ({"client_reference": ""}, "A-2")]
)
def test_new_case_number_replaces_only_an_emptied_reference(
    manager_client, changes, expected_reference
):
    assignment_id = create_assignment(manager_client, case_number="A-1")
    edit = operations.build_assignment_update(
        assignment_id, case_number="A-2", **changes
    )

    [assignment] = push_accepted(manager_client, edit)["assignments"]

    assert assignment["client_reference"] == expected_reference


def test_reference_finds_only_the_unclosed_assignments_of_its_client(
    app, company, manager_client
):
    first_id, second_id, closed_id, deleted_id = (
        create_assignment(
            manager_client, client_name="North Bank", client_reference="AB-7"
        )
        for _ in range(4)
    )
    create_assignment(manager_client, client_name="South Bank", client_reference="AB-7")
    push_accepted(
        manager_client,
        operations.build_close(closed_id),
        operations.build_assignment_delete(deleted_id),
    )

    with app.app_context():
        matches = find_unclosed_assignments(
            find_client(company.id, "North Bank"), "ab-7"
        )

    assert {assignment.id for assignment in matches} == {first_id, second_id}
