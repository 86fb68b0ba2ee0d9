"""Reopening gives a closed account exactly one new assignment."""

import pytest

from hookline.models.columns import generate_id
from tests.support import lots
from tests.support.concurrency import run_concurrently
from tests.support.hold_links import HoldLinkDriver
from tests.support.operations import (
    DEVICE_TIME,
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_hold,
    build_restriction,
)
from tests.support.reopening import (
    close_and_reopen,
    close_assignment,
    reopen_assignment,
    request_successor,
)
from tests.support.restores import start_company_epoch
from tests.support.spreadsheets import PREVIEW_DEFAULTS, load_statuses
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_alert_recipients,
    push_accepted,
)


def test_successor_is_open_and_leaves_the_closed_assignment_unchanged(
    manager_client, assignment_id
):
    appointment = build_assignment_update(assignment_id, appointment_at=DEVICE_TIME)
    push_accepted(manager_client, appointment)
    close_assignment(manager_client, assignment_id)
    closed = fetch_assignment(manager_client, assignment_id)

    successor = reopen_assignment(manager_client, assignment_id)

    expected_values = {
        "previous_assignment_id": assignment_id,
        "case_number": "A-1-C2",
        "client_reference": "A-1",
        "status": "Open",
        "vin": closed["vin"],
        "agent_id": None,
        "appointment_at": None,
    }
    assert {field: successor[field] for field in expected_values} == expected_values
    assert fetch_assignment(manager_client, assignment_id) == closed


def test_unclosed_assignment_is_rejected(manager_client, assignment_id):
    response = request_successor(manager_client, assignment_id)

    assert response.json["code"] == "invalid_status_transition"


def test_repeat_after_the_successor_has_closed_creates_nothing(
    app, manager_client, assignment_id
):
    successor_id = close_and_reopen(manager_client, assignment_id)["id"]
    close_assignment(manager_client, successor_id)

    reopen_assignment(manager_client, assignment_id, id=successor_id)

    assert load_statuses(app) == {"A-1": "Closed", "A-1-C2": "Closed"}


def test_two_managers_get_the_same_successor(
    manager_client, other_manager_client, assignment_id
):
    close_assignment(manager_client, assignment_id)

    first, second = run_concurrently(
        lambda client: reopen_assignment(client, assignment_id),
        [manager_client, other_manager_client],
    )

    assert first["id"] == second["id"]


def test_unclosed_assignment_of_the_account_is_returned(manager_client, assignment_id):
    match_id = create_assignment(
        manager_client,
        client_name=PREVIEW_DEFAULTS["client_name"],
        client_reference="A-1",
    )

    assert close_and_reopen(manager_client, assignment_id)["id"] == match_id


def test_same_reference_of_another_client_only_takes_a_suffix(
    manager_client, assignment_id
):
    create_assignment(
        manager_client,
        client_name="Other Bank",
        case_number="A-1-C2",
        client_reference="A-1",
    )

    assert close_and_reopen(manager_client, assignment_id)["case_number"] == "A-1-C3"


def test_reopening_an_early_assignment_extends_the_chain(manager_client, assignment_id):
    second_id = close_and_reopen(manager_client, assignment_id)["id"]
    close_assignment(manager_client, second_id)

    third = reopen_assignment(manager_client, assignment_id)

    assert third["previous_assignment_id"] == second_id


def test_deleted_successor_is_replaced(manager_client, assignment_id):
    deleted_id = close_and_reopen(manager_client, assignment_id)["id"]
    push_accepted(manager_client, build_assignment_delete(deleted_id))

    successor = reopen_assignment(manager_client, assignment_id)

    assert successor["case_number"] == "A-1-C2"
    assert successor["previous_assignment_id"] == assignment_id


def test_vehicle_in_a_lot_prevents_it(manager_client, agent_client, assignment_id):
    tow_id = lots.recover_vehicle(agent_client, assignment_id)
    lot_id = lots.create_lot(manager_client)
    push_accepted(agent_client, lots.build_custody_event(assignment_id, tow_id, lot_id))
    close_assignment(manager_client, assignment_id)

    response = request_successor(manager_client, assignment_id)

    assert (response.status_code, response.json["code"]) == (409, "vehicle_in_lot")


def test_unknown_agent_is_rejected(manager_client, assignment_id):
    close_assignment(manager_client, assignment_id)

    response = request_successor(manager_client, assignment_id, agent_id=generate_id())

    assert response.json["fields"].keys() == {"agent_id"}


def test_hold_link_finds_the_successor(app, manager_client, assignment_id):
    close_and_reopen(manager_client, assignment_id)

    link = HoldLinkDriver(manager_client, PREVIEW_DEFAULTS["client_name"])
    link.place_hold(account_or_vin="A-1")

    assert load_statuses(app) == {"A-1": "Closed", "A-1-C2": "OnHold"}


@pytest.mark.parametrize(
    "build_stop",
    [build_hold, lambda assignment_id: build_restriction(assignment_id, "other_legal")],
)
def test_late_stop_of_the_closed_assignment_holds_the_successor(
    app, manager_client, other_manager_client, other_agent, assignment_id, build_stop
):
    close_and_reopen(manager_client, assignment_id, agent_id=other_agent.id)

    body = push_accepted(other_manager_client, build_stop(assignment_id))

    assert load_statuses(app) == {"A-1": "Closed", "A-1-C2": "OnHold"}
    assert list_alert_recipients(body) == [(other_agent.id, "on_hold")]


def test_hold_from_before_a_restore_holds_the_successor(
    app, company, manager_client, other_manager_client, assignment_id
):
    close_and_reopen(manager_client, assignment_id)
    start_company_epoch(app, company)

    push_accepted(other_manager_client, build_hold(assignment_id))

    assert load_statuses(app) == {"A-1": "Closed", "A-1-C2": "OnHold"}


def test_new_agent_reads_each_predecessor_only_through_the_successor(
    manager_client, agent_client, other_agent, other_agent_client, assignment_id
):
    push_accepted(agent_client, build_attempt(assignment_id, note="Gate locked"))
    second_id = close_and_reopen(manager_client, assignment_id)["id"]
    third = close_and_reopen(manager_client, second_id, agent_id=other_agent.id)

    second, first, missing = (
        other_agent_client.get(f"/assignments/{third['id']}/predecessor?depth={depth}")
        for depth in (1, 2, 3)
    )

    assert second.json["id"] == second_id
    assert first.json["attempts"][0]["note"] == "Gate locked"
    assert missing.status_code == 404
    assert other_agent_client.get(f"/assignments/{assignment_id}").status_code == 404
