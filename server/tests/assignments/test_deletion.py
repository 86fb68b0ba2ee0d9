import pytest

from tests.support.operations import (
    build_assignment,
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_hold,
    build_photo,
    build_police_notification,
    build_report,
    build_retry,
    build_tow_event,
    build_vin_verification,
)
from tests.support.sync import (
    create_assignment,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)


def test_deletion_frees_the_case_number(manager_client):
    assignment_id = create_assignment(manager_client, case_number="AB-1")

    body = push_operations(
        manager_client,
        build_assignment_delete(assignment_id),
        build_assignment(case_number="AB-1"),
    )

    assert list_results(body) == ["ok", "ok"]


def test_agent_cannot_delete_an_assignment(agent_client, assignment_id):
    error = push_rejected(agent_client, build_assignment_delete(assignment_id))

    assert error["code"] == "forbidden"


@pytest.mark.parametrize(
    "build_earlier_operation",
    [
        build_hold,
        build_attempt,
        build_photo,
        build_report,
        build_tow_event,
        build_vin_verification,
        build_police_notification,
    ],
)
def test_only_an_open_assignment_without_evidence_can_be_deleted(
    manager_client, assignment_id, build_earlier_operation
):
    push_accepted(manager_client, build_earlier_operation(assignment_id))

    error = push_rejected(manager_client, build_assignment_delete(assignment_id))

    assert error["code"] == "deletion_not_allowed"


@pytest.mark.parametrize("version", [1, None])
def test_deletion_conflicts_with_an_unseen_edit(
    manager_client, agent_client, assignment_id, version
):
    push_accepted(agent_client, build_assignment_update(assignment_id, notes="Gate 4"))

    body = push_operations(
        manager_client, build_assignment_delete(assignment_id, version)
    )

    assert list_results(body) == ["conflict"]
    [assignment] = body["assignments"]
    [note] = [row for row in assignment["timeline_notes"] if row["kind"] == "conflict"]
    assert assignment["notes"] == "Gate 4"
    assert [entry["field"] for entry in note["entries"]] == ["is_deleted"]
    assert body["hold_alerts"] == []


@pytest.mark.parametrize("version", [1, None])
def test_deletion_does_not_conflict_with_an_edit_from_its_own_device(
    manager_client, assignment_id, version
):
    body = push_operations(
        manager_client,
        build_assignment_update(assignment_id, notes="Gate 4"),
        build_assignment_delete(assignment_id, version),
    )

    assert list_results(body) == ["ok", "ok"]


def test_second_deletion_adds_nothing(manager_client, assignment_id):
    deletion = build_assignment_delete(assignment_id)

    body = push_accepted(manager_client, deletion, build_retry(deletion))

    assert len(body["hold_alerts"]) == 1


def test_deleted_assignment_is_not_found_later_in_the_batch(
    manager_client, assignment_id
):
    body = push_operations(
        manager_client,
        build_assignment_delete(assignment_id),
        build_hold(assignment_id),
    )

    assert body["results"][1]["error"]["code"] == "not_found"


def test_offline_work_restores_the_assignment_on_hold_and_flagged(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_assignment_delete(assignment_id))
    cursor = pull_changes(manager_client)["cursor"]

    push_accepted(
        agent_client, build_attempt(assignment_id), build_photo(assignment_id)
    )

    [assignment] = pull_changes(manager_client, cursor)["assignments"]
    [note] = assignment["timeline_notes"]
    assert (assignment["status"], len(assignment["attempts"])) == ("OnHold", 1)
    assert (note["kind"], note["is_flagged"]) == ("restored_assignment", True)


@pytest.mark.parametrize(
    ("case_number", "expected_case_number"),
    [("AB-1", "AB-1-R1"), ("X" * 64, "X" * 61 + "-R1")],
)
def test_restored_assignment_gets_a_suffix_if_its_number_was_reused(
    manager_client, agent_client, agent, case_number, expected_case_number
):
    assignment_id = create_assignment(manager_client, agent, case_number=case_number)
    push_accepted(
        manager_client,
        build_assignment_delete(assignment_id),
        build_assignment(case_number=case_number),
    )

    body = push_accepted(agent_client, build_attempt(assignment_id))

    assert body["assignments"][0]["case_number"] == expected_case_number


def test_other_agent_cannot_restore_an_assignment(
    manager_client, other_agent_client, assignment_id
):
    push_accepted(manager_client, build_assignment_delete(assignment_id))

    push_rejected(other_agent_client, build_attempt(assignment_id))

    assert pull_changes(manager_client)["assignments"] == []
