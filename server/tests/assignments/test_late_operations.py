import pytest

from tests.support.operations import (
    DEVICE_TIME,
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_flag_resolution,
    build_recovery_operations,
    build_report,
    build_retry,
)
from tests.support.sync import (
    fetch_assignment,
    get_note_values,
    list_flagged_notes,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def reassigned_id(manager_client, assignment_id):
    push_accepted(manager_client, build_assignment_update(assignment_id, agent_id=None))
    return assignment_id


def test_former_agents_work_is_rejected_and_flagged(
    manager_client, agent_client, agent, reassigned_id
):
    error = push_rejected(
        agent_client, build_attempt(reassigned_id, note="Dog in yard")
    )

    [note] = list_flagged_notes(manager_client, reassigned_id)
    assert error["code"] == "not_found"
    assert (note["kind"], note["source_table"], note["by"]) == (
        "former_agent_operation",
        "attempts",
        agent.id,
    )
    assert get_note_values(note) == {
        "result": "no_contact",
        "note": "Dog in yard",
        "at": DEVICE_TIME,
    }


def test_former_agent_does_not_receive_the_assignment(agent_client, reassigned_id):
    body = push_operations(agent_client, build_attempt(reassigned_id))

    assert body["assignments"] == []


def test_retry_adds_no_second_note(manager_client, agent_client, reassigned_id):
    operations = [
        build_attempt(reassigned_id),
        build_assignment_update(reassigned_id, notes="Late"),
    ]

    push_operations(agent_client, *operations, *map(build_retry, operations))

    assert len(list_flagged_notes(manager_client, reassigned_id)) == 2


def test_drafts_of_one_report_share_a_note(manager_client, agent_client, reassigned_id):
    draft = build_report(reassigned_id, odometer=1)

    push_operations(agent_client, draft, build_retry(draft, odometer=2))

    [note] = list_flagged_notes(manager_client, reassigned_id)
    assert get_note_values(note)["odometer"] == 2


def test_retry_succeeds_after_reassignment_to_the_former_agent(
    manager_client, agent_client, agent, reassigned_id
):
    operations = build_recovery_operations(reassigned_id)
    push_operations(agent_client, *operations)
    push_accepted(
        manager_client, build_assignment_update(reassigned_id, agent_id=agent.id)
    )

    body = push_accepted(agent_client, *map(build_retry, operations))

    assert body["assignments"][0]["status"] == "Recovered"


def test_never_assigned_agent_causes_no_note(
    manager_client, other_agent_client, assignment_id
):
    push_rejected(other_agent_client, build_attempt(assignment_id))

    assert list_flagged_notes(manager_client, assignment_id) == []


def test_former_agents_work_on_a_deleted_assignment_is_flagged(
    manager_client, agent_client, reassigned_id
):
    push_accepted(manager_client, build_assignment_delete(reassigned_id))

    push_rejected(agent_client, build_attempt(reassigned_id))

    kinds = [note["kind"] for note in list_flagged_notes(manager_client, reassigned_id)]
    assert kinds == ["restored_assignment", "former_agent_operation"]


def test_new_content_after_a_resolution_gets_a_new_flag(
    manager_client, agent_client, reassigned_id
):
    draft = build_report(reassigned_id, odometer=1)
    push_rejected(agent_client, draft)
    [first_note] = list_flagged_notes(manager_client, reassigned_id)
    push_accepted(manager_client, build_flag_resolution(first_note))

    push_rejected(agent_client, build_retry(draft, odometer=2))

    resolved_note, new_note = list_flagged_notes(manager_client, reassigned_id)
    assert resolved_note["entries"] == first_note["entries"]
    assert (get_note_values(new_note)["odometer"], new_note["resolved_at"]) == (2, None)


def test_unresolved_flag_prevents_deletion(manager_client, agent_client, reassigned_id):
    push_rejected(agent_client, build_attempt(reassigned_id))

    error = push_rejected(manager_client, build_assignment_delete(reassigned_id))

    assert error["code"] == "deletion_not_allowed"


def test_resolved_flag_allows_deletion(manager_client, agent_client, reassigned_id):
    push_rejected(agent_client, build_attempt(reassigned_id))
    [note] = list_flagged_notes(manager_client, reassigned_id)

    body = push_operations(
        manager_client,
        build_flag_resolution(note),
        build_assignment_delete(reassigned_id),
    )

    assert list_results(body) == ["ok", "ok"]


def test_hold_of_a_restored_assignment_is_automatic(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_assignment_delete(assignment_id))

    push_accepted(agent_client, build_attempt(assignment_id))

    [event] = fetch_assignment(manager_client, assignment_id)["status_events"]
    assert (event["to_status"], event["is_automatic"]) == ("OnHold", True)
