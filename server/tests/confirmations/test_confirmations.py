import pytest

from hookline.models.columns import generate_id
from tests.support.operations import (
    build_assignment_delete,
    build_assignment_update,
    build_close,
    build_hold,
    build_phone_confirmation,
    build_recovery_operations,
    build_tow_event,
)
from tests.support.sync import create_assignment, fetch_assignment, push_accepted


def request_confirmation(client, assignment_id, confirmation_id=None):
    return client.post(
        f"/assignments/{assignment_id}/confirmations",
        json={"id": confirmation_id or generate_id()},
    )


def list_confirmations(client, assignment_id):
    return fetch_assignment(client, assignment_id)["assignment_confirmations"]


def test_open_assignment_is_confirmed_active(agent_client, assignment_id):
    body = request_confirmation(agent_client, assignment_id).json

    confirmation = body["confirmation"]
    assert (confirmation["method"], confirmation["result"]) == ("server", "active")
    assert body["assignment"]["assignment_confirmations"] == [confirmation]


@pytest.mark.parametrize("expected_result", ["on_hold", "closed", "recovered"])
def test_result_follows_the_status(
    manager_client, agent_client, assignment_id, expected_result
):
    operations_by_result = {
        "on_hold": [build_hold(assignment_id)],
        "closed": [build_close(assignment_id)],
        "recovered": build_recovery_operations(assignment_id),
    }
    push_accepted(manager_client, *operations_by_result[expected_result])

    response = request_confirmation(agent_client, assignment_id)

    assert response.json["confirmation"]["result"] == expected_result


def test_repeated_id_returns_the_stored_result(agent_client, assignment_id):
    expected = request_confirmation(agent_client, assignment_id).json

    response = request_confirmation(
        agent_client, assignment_id, expected["confirmation"]["id"]
    )

    assert response.json == expected


def test_id_cannot_be_reused_on_another_assignment(manager_client, assignment_id):
    confirmation_id = generate_id()
    request_confirmation(manager_client, assignment_id, confirmation_id)

    response = request_confirmation(
        manager_client, create_assignment(manager_client), confirmation_id
    )

    assert response.json["code"] == "duplicate_id"


def test_former_agent_gets_404_and_is_recorded(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_assignment_update(assignment_id, agent_id=None))

    response = request_confirmation(agent_client, assignment_id)

    [confirmation] = list_confirmations(manager_client, assignment_id)
    assert (response.status_code, confirmation["result"]) == (404, "reassigned")


@pytest.mark.parametrize(
    "client_name", ["other_agent_client", "foreign_manager_client"]
)
def test_never_assigned_user_gets_404_and_no_record(
    request, client_name, manager_client, assignment_id
):
    response = request_confirmation(request.getfixturevalue(client_name), assignment_id)

    assert response.status_code == 404
    assert list_confirmations(manager_client, assignment_id) == []


def test_deleted_assignment_is_not_found(manager_client, agent_client, assignment_id):
    push_accepted(manager_client, build_assignment_delete(assignment_id))

    assert request_confirmation(agent_client, assignment_id).status_code == 404


def test_malformed_assignment_id_is_not_found(agent_client):
    assert request_confirmation(agent_client, "é🚚").status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_is_void"),
    [
        ({"status": "OnHold"}, True),
        ({"status": "Closed", "close_reason": "paid"}, True),
        ({"agent_id": None}, True),
        ({"notes": "Gate code"}, False),
    ],
)
def test_hold_close_and_reassignment_void_a_confirmation(
    manager_client, agent_client, assignment_id, changes, expected_is_void
):
    request_confirmation(agent_client, assignment_id)

    push_accepted(manager_client, build_assignment_update(assignment_id, **changes))

    [confirmation] = list_confirmations(manager_client, assignment_id)
    assert (confirmation["voided_at"] is not None) is expected_is_void


def test_phone_confirmation_records_the_contact(agent_client, assignment_id):
    push_accepted(
        agent_client, build_phone_confirmation(assignment_id, contact_name="Lena")
    )

    [confirmation] = list_confirmations(agent_client, assignment_id)
    assert (confirmation["method"], confirmation["contact_name"]) == ("phone", "Lena")
    assert confirmation["voided_at"] is None


def test_phone_confirmation_after_a_hold_is_void(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    push_accepted(agent_client, build_phone_confirmation(assignment_id))

    assert list_confirmations(agent_client, assignment_id)[0]["voided_at"] is not None


def test_tow_event_drops_a_confirmation_that_is_not_active(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))
    confirmation_id = generate_id()
    request_confirmation(agent_client, assignment_id, confirmation_id)

    body = push_accepted(
        agent_client, build_tow_event(assignment_id, confirmation_id=confirmation_id)
    )

    assert body["assignments"][0]["tow_events"][0]["confirmation_id"] is None
