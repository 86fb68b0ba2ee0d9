import pytest

from tests.support.operations import (
    DEVICE_TIME,
    build_alert_acknowledgement,
    build_assignment_delete,
    build_assignment_update,
    build_close,
    build_hold,
    build_hold_release,
    build_recovery_operations,
)
from tests.support.sync import (
    create_assignment,
    pull_changes,
    push_accepted,
    push_rejected,
)


@pytest.fixture
def alert_id(manager_client, assignment_id):
    [alert] = push_accepted(manager_client, build_hold(assignment_id))["hold_alerts"]
    return alert["id"]


@pytest.mark.parametrize(
    "expected_reason", ["on_hold", "closed", "deleted", "reassigned"]
)
def test_withdrawal_alerts_the_agent(
    manager_client, agent_client, assignment_id, expected_reason
):
    operations_by_reason = {
        "on_hold": build_hold(assignment_id),
        "closed": build_close(assignment_id),
        "deleted": build_assignment_delete(assignment_id),
        "reassigned": build_assignment_update(assignment_id, agent_id=None),
    }
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(manager_client, operations_by_reason[expected_reason])

    [alert] = pull_changes(agent_client, cursor)["hold_alerts"]
    assert (alert["reason"], alert["assignment_id"]) == (expected_reason, assignment_id)


def test_alert_copies_what_it_shows(manager_client, agent):
    assignment_id = create_assignment(
        manager_client, agent, case_number="AB-1", plate="XYZ123"
    )

    body = push_accepted(manager_client, build_hold(assignment_id, status_note="Paid"))

    expected = {
        "case_number": "AB-1",
        "asset_summary": "2019 Ford F-150",
        "plate": "XYZ123",
        "note": "Paid",
    }
    assert expected.items() <= body["hold_alerts"][0].items()


def test_hold_with_reassignment_alerts_only_the_former_agent(
    manager_client, agent, other_agent, assignment_id
):
    body = push_accepted(
        manager_client, build_hold(assignment_id, agent_id=other_agent.id)
    )

    assert [alert["agent_id"] for alert in body["hold_alerts"]] == [agent.id]


def test_unassigned_assignment_causes_no_alert(manager_client):
    body = push_accepted(manager_client, build_hold(create_assignment(manager_client)))

    assert body["hold_alerts"] == []


def test_closing_a_recovered_assignment_causes_no_alert(manager_client, assignment_id):
    body = push_accepted(
        manager_client,
        *build_recovery_operations(assignment_id),
        build_close(assignment_id),
    )

    assert body["hold_alerts"] == []


def test_second_hold_causes_no_alert(manager_client, assignment_id, alert_id):
    assert push_accepted(manager_client, build_hold(assignment_id))["hold_alerts"] == []


def test_hold_release_supersedes_the_alert(manager_client, assignment_id, alert_id):
    body = push_accepted(manager_client, build_hold_release(assignment_id))

    [alert] = body["hold_alerts"]
    assert alert["id"] == alert_id
    assert alert["superseded_at"] is not None


def test_undone_reassignment_supersedes_only_the_first_agents_alert(
    manager_client, agent, other_agent, assignment_id
):
    body = push_accepted(
        manager_client,
        build_assignment_update(assignment_id, agent_id=other_agent.id),
        build_assignment_update(assignment_id, agent_id=agent.id),
    )

    assert {
        alert["agent_id"]: bool(alert["superseded_at"]) for alert in body["hold_alerts"]
    } == {agent.id: True, other_agent.id: False}


@pytest.mark.usefixtures("alert_id")
def test_hold_release_keeps_the_alert_of_a_former_agent(manager_client, assignment_id):
    push_accepted(manager_client, build_assignment_update(assignment_id, agent_id=None))

    body = push_accepted(manager_client, build_hold_release(assignment_id))

    assert body["hold_alerts"] == []


def test_acknowledgement_after_reassignment_reaches_managers(
    manager_client, agent_client, assignment_id, alert_id
):
    push_accepted(manager_client, build_assignment_update(assignment_id, agent_id=None))
    cursor = pull_changes(manager_client)["cursor"]

    push_accepted(agent_client, build_alert_acknowledgement(alert_id))

    [alert] = pull_changes(manager_client, cursor)["hold_alerts"]
    assert alert["acknowledged_at"] == DEVICE_TIME


def test_second_acknowledgement_keeps_the_first_time(agent_client, alert_id):
    body = push_accepted(
        agent_client,
        build_alert_acknowledgement(alert_id),
        build_alert_acknowledgement(alert_id, "2030-01-01T00:00:00Z"),
    )

    assert body["hold_alerts"][0]["acknowledged_at"] == DEVICE_TIME


@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [
        ("manager_client", "forbidden"),
        ("other_agent_client", "not_found"),
        ("foreign_manager_client", "not_found"),
    ],
)
def test_only_its_agent_acknowledges_an_alert(
    request, alert_id, client_name, expected_code
):
    error = push_rejected(
        request.getfixturevalue(client_name), build_alert_acknowledgement(alert_id)
    )

    assert error["code"] == expected_code
