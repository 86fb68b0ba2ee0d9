import pytest

from tests.support.operations import (
    DEVICE_TIME,
    build_assignment_update,
    build_close,
    build_hold,
    build_hold_release,
    build_recovery,
    build_recovery_operations,
    build_retry,
)
from tests.support.sync import (
    create_assignment,
    get_note_values,
    list_flagged_notes,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


def test_recovery_sets_the_status_and_writes_an_event(agent_client, assignment_id):
    operations = build_recovery_operations(assignment_id)

    [assignment] = push_accepted(agent_client, *operations)["assignments"]

    assert assignment["status"] == "Recovered"
    assert assignment["recovery"]["id"] == operations[-1]["record_id"]
    [event] = assignment["status_events"]
    assert event["to_status"] == "Recovered"


def test_gate_names_everything_that_is_missing(agent_client, assignment_id):
    error = push_rejected(agent_client, build_recovery(assignment_id))

    assert error["code"] == "recovery_requirements_missing"
    assert set(error["fields"]) == {"photos", "report_id", "agent_signature_id"}


@pytest.mark.parametrize(
    ("table", "changes", "expected_field"),
    [
        ("photos", {"photo_type": "signature"}, "photos"),
        ("signatures", {"signer_role": "debtor"}, "agent_signature_id"),
        ("condition_reports", {"state": "draft"}, "report_id"),
    ],
)
def test_gate_ignores_evidence_of_the_wrong_kind(
    agent_client, assignment_id, table, changes, expected_field
):
    *evidence, recovery = build_recovery_operations(assignment_id)
    next(item for item in evidence if item["table"] == table)["payload"].update(changes)
    push_accepted(agent_client, *evidence)

    assert list(push_rejected(agent_client, recovery)["fields"]) == [expected_field]


def test_gate_ignores_evidence_of_another_assignment(manager_client, assignment_id):
    *evidence, recovery = build_recovery_operations(create_assignment(manager_client))
    push_accepted(manager_client, *evidence)

    error = push_rejected(
        manager_client, build_retry(recovery, assignment_id=assignment_id)
    )

    assert set(error["fields"]) == {"photos", "report_id", "agent_signature_id"}


@pytest.mark.parametrize(
    ("coordinates", "expected_result"),
    [({"lat": 0, "lng": 0}, "ok"), ({"lat": 33.4}, "rejected"), ({}, "rejected")],
)
def test_recovery_without_location_text_needs_both_coordinates(
    agent_client, assignment_id, coordinates, expected_result
):
    operations = build_recovery_operations(
        assignment_id, location_text="", **coordinates
    )

    body = push_operations(agent_client, *operations)

    assert list_results(body)[-1] == expected_result


@pytest.mark.parametrize(
    ("build_change", "expected_code"),
    [(build_hold, "assignment_on_hold"), (build_close, "assignment_closed")],
)
def test_late_recovery_is_rejected_and_flagged(
    manager_client, agent_client, assignment_id, build_change, expected_code
):
    push_accepted(manager_client, build_change(assignment_id))
    *evidence, recovery = build_recovery_operations(assignment_id)
    push_accepted(agent_client, *evidence)

    error = push_rejected(agent_client, recovery)

    [note] = list_flagged_notes(manager_client, assignment_id)
    assert (error["code"], note["kind"]) == (expected_code, "rejected_recovery")
    assert get_note_values(note) == {
        "recovered_at": DEVICE_TIME,
        "location_text": "Driveway",
        "storage_destination": "North lot",
    }


def test_retry_adds_no_second_note(manager_client, agent_client, assignment_id):
    push_accepted(manager_client, build_hold(assignment_id))
    recovery = build_recovery(assignment_id)

    push_operations(agent_client, recovery, build_retry(recovery))

    assert len(list_flagged_notes(manager_client, assignment_id)) == 1


def test_retry_succeeds_after_the_hold_is_released(
    manager_client, agent_client, assignment_id
):
    operations = build_recovery_operations(assignment_id)
    push_accepted(manager_client, build_hold(assignment_id))
    push_operations(agent_client, *operations)
    push_accepted(manager_client, build_hold_release(assignment_id))

    body = push_accepted(agent_client, build_retry(operations[-1]))

    assert body["assignments"][0]["status"] == "Recovered"


def test_authors_second_recovery_is_rejected_without_a_flag(
    agent_client, assignment_id
):
    push_accepted(agent_client, *build_recovery_operations(assignment_id))

    error = push_rejected(agent_client, build_recovery(assignment_id))

    assert error["code"] == "already_recovered"
    assert list_flagged_notes(agent_client, assignment_id) == []


def test_gate_ignores_the_signature_of_a_former_agent(
    manager_client, agent_client, other_agent, other_agent_client, assignment_id
):
    *evidence, recovery = build_recovery_operations(assignment_id)
    push_accepted(agent_client, *evidence)
    reassignment = build_assignment_update(assignment_id, agent_id=other_agent.id)
    push_accepted(manager_client, reassignment)

    error = push_rejected(other_agent_client, recovery)

    assert list(error["fields"]) == ["agent_signature_id"]


def test_agent_cannot_use_a_managers_signature(
    manager_client, agent_client, assignment_id
):
    *evidence, recovery = build_recovery_operations(assignment_id)
    push_accepted(manager_client, *evidence)

    error = push_rejected(agent_client, recovery)

    assert list(error["fields"]) == ["agent_signature_id"]


def test_manager_may_use_the_assigned_agents_signature(
    manager_client, agent_client, assignment_id
):
    *evidence, recovery = build_recovery_operations(assignment_id)
    push_accepted(agent_client, *evidence)

    body = push_accepted(manager_client, recovery)

    assert body["assignments"][0]["status"] == "Recovered"
