"""An assignment that matches a hold only after the hold was placed."""

import pytest

from tests.support import operations
from tests.support.hold_links import ACCOUNT_NUMBER, CLIENT_NAME
from tests.support.spreadsheets import build_csv, create_single_row_table, preview_file
from tests.support.sync import (
    fetch_assignment,
    find_client_id,
    pull_changes,
    push_accepted,
)

SHORT_VIN_SUFFIX = operations.VALID_VIN[-6:]


def test_new_assignment_starts_on_hold(link, create_matching_assignment, agent_client):
    link.place_hold()

    create_matching_assignment()

    page = pull_changes(agent_client)
    [assignment] = page["assignments"]
    assert (assignment["status"], assignment["version"]) == ("OnHold", 1)
    assert assignment["status_events"][0]["clerk_name"] == "Joan Reyes"
    assert page["hold_alerts"] == []


def test_imported_assignment_starts_on_hold(link, manager_client):
    link.place_hold()
    content = build_csv(create_single_row_table({"Account #": "482210"}))

    preview_file(manager_client, content, client_name=CLIENT_NAME).import_rows()

    assert pull_changes(manager_client)["assignments"][0]["status"] == "OnHold"


def test_new_assignment_of_another_client_starts_open(
    link, create_matching_assignment, get_status
):
    link.place_hold()

    assert get_status(create_matching_assignment(client_name="Other Bank")) == "Open"


@pytest.mark.parametrize(
    ("account_or_vin", "field", "initial_value", "matching_value"),
    [
        (ACCOUNT_NUMBER, "client_reference", "77", ACCOUNT_NUMBER),
        (ACCOUNT_NUMBER, "client_name", "Other Bank", CLIENT_NAME),
        (operations.VALID_VIN, "vin", None, operations.VALID_VIN),
    ],
)
def test_edit_that_matches_holds_and_alerts(
    link,
    create_matching_assignment,
    manager_client,
    account_or_vin,
    field,
    initial_value,
    matching_value,
):
    assignment_id = create_matching_assignment(**{field: initial_value})
    link.place_hold(account_or_vin=account_or_vin)
    edit = operations.build_assignment_update(assignment_id, **{field: matching_value})

    body = push_accepted(manager_client, edit)

    assert body["assignments"][0]["status"] == "OnHold"
    assert "on_hold" in [alert["reason"] for alert in body["hold_alerts"]]


def test_release_with_a_matching_edit_stays_on_hold(
    link, create_matching_assignment, manager_client, get_status
):
    assignment_id = create_matching_assignment(client_reference="77")
    push_accepted(manager_client, operations.build_hold(assignment_id))
    link.place_hold()

    push_accepted(
        manager_client,
        operations.build_hold_release(assignment_id, client_reference=ACCOUNT_NUMBER),
    )

    assert get_status(assignment_id) == "OnHold"


def test_merge_that_matches_holds_the_assignment(
    link, create_matching_assignment, manager_client, get_status
):
    assignment_id = create_matching_assignment(client_name="Mesa CU")
    link.place_hold()
    body = {"target_id": find_client_id(manager_client, "Mesa CU")}

    manager_client.post(f"/clients/{link.client_id}/merge", json=body)

    assert get_status(assignment_id) == "OnHold"


def test_restored_assignment_shows_the_hold(
    link, assignment_id, manager_client, agent_client
):
    push_accepted(manager_client, operations.build_assignment_delete(assignment_id))
    link.place_hold()

    push_accepted(agent_client, operations.build_attempt(assignment_id))

    events = fetch_assignment(manager_client, assignment_id)["status_events"]
    assert events[-1]["clerk_name"] == "Joan Reyes"


@pytest.mark.parametrize(
    "build_update", [operations.build_hold_release, operations.build_close]
)
def test_release_or_close_ends_the_hold(
    link,
    assignment_id,
    create_matching_assignment,
    manager_client,
    get_status,
    build_update,
):
    link.place_hold()

    push_accepted(manager_client, build_update(assignment_id, version=2))

    assert get_status(create_matching_assignment()) == "Open"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"client_reference": SHORT_VIN_SUFFIX, "vin": None}, "OnHold"), ({}, "Open")],
    ids=["account", "VIN"],
)
def test_release_of_a_short_vin_match_keeps_the_hold_only_for_the_account(
    link,
    assignment_id,
    create_matching_assignment,
    manager_client,
    get_status,
    fields,
    expected_status,
):
    link.place_hold(account_or_vin=SHORT_VIN_SUFFIX)

    push_accepted(
        manager_client, operations.build_hold_release(assignment_id, version=2)
    )

    assert get_status(create_matching_assignment(**fields)) == expected_status


def test_hold_that_matched_an_account_ignores_a_later_short_vin_match(
    link, create_matching_assignment, get_status
):
    create_matching_assignment(client_reference=SHORT_VIN_SUFFIX, vin=None)

    link.place_hold(account_or_vin=SHORT_VIN_SUFFIX)

    assert get_status(create_matching_assignment()) == "Open"


def test_hold_on_a_closed_assignment_holds_its_successor(
    link, assignment_id, create_matching_assignment, manager_client, get_status
):
    push_accepted(manager_client, operations.build_close(assignment_id))

    link.place_hold()

    assert get_status(create_matching_assignment()) == "OnHold"


@pytest.mark.parametrize("account_or_vin", [ACCOUNT_NUMBER, "482210", SHORT_VIN_SUFFIX])
def test_dismissed_hold_holds_nothing(
    link, create_matching_assignment, manager_client, get_status, account_or_vin
):
    hold = link.place_hold(account_or_vin=account_or_vin)

    manager_client.post(f"/client-holds/{hold['id']}/dismiss")

    assert get_status(create_matching_assignment()) == "Open"


def test_matched_hold_cannot_be_dismissed(link, assignment_id, manager_client):
    hold = link.place_hold()

    assert manager_client.post(f"/client-holds/{hold['id']}/dismiss").status_code == 409


def test_hold_outlives_its_link(
    link, create_matching_assignment, manager_client, get_status
):
    link.place_hold()

    manager_client.delete(f"/hold-links/{link.id}")

    assert get_status(create_matching_assignment()) == "OnHold"
