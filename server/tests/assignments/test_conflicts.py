import pytest

from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_close,
    build_hold,
    build_hold_release,
    build_photo,
    build_recovery_operations,
)
from tests.support.sync import (
    get_note_values,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


def test_stale_edit_is_kept_as_a_note(
    manager_client, agent_client, agent, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    body = push_operations(
        agent_client, build_assignment_update(assignment_id, notes="Gate code")
    )

    [assignment] = body["assignments"]
    [note] = assignment["timeline_notes"]
    assert list_results(body) == ["conflict"]
    assert (assignment["status"], assignment["notes"]) == ("OnHold", "")
    assert (note["kind"], note["by"]) == ("conflict", agent.id)
    assert get_note_values(note) == {"notes": "Gate code"}


@pytest.mark.parametrize(
    ("device_id", "expected_result"), [("phone", "ok"), ("tablet", "conflict")]
)
def test_only_another_device_causes_a_conflict(
    manager_client, assignment_id, device_id, expected_result
):
    push_accepted(
        manager_client,
        build_assignment_update(assignment_id, make="Kia"),
        device_id="phone",
    )

    body = push_operations(
        manager_client,
        build_assignment_update(assignment_id, model="Soul"),
        device_id=device_id,
    )

    assert list_results(body) == [expected_result]


def test_edit_of_the_current_version_is_applied(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    body = push_accepted(
        agent_client, build_assignment_update(assignment_id, 2, notes="Seen")
    )

    assert body["assignments"][0]["notes"] == "Seen"


def test_appended_evidence_causes_no_conflict(
    manager_client, agent_client, assignment_id
):
    push_accepted(
        agent_client, build_attempt(assignment_id), build_photo(assignment_id)
    )

    body = push_operations(
        manager_client, build_assignment_update(assignment_id, make="Kia")
    )

    assert list_results(body) == ["ok"]


@pytest.mark.parametrize(
    ("build_change", "expected_status"),
    [(build_hold, "OnHold"), (build_close, "Closed")],
)
def test_stale_hold_or_close_is_applied(
    manager_client, agent_client, assignment_id, build_change, expected_status
):
    push_accepted(agent_client, build_attempt(assignment_id, result="asset_located"))

    body = push_accepted(manager_client, build_change(assignment_id))

    assert body["assignments"][0]["status"] == expected_status


def test_stale_hold_does_not_apply_its_field_edits(
    manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, build_assignment_update(assignment_id, notes="Agent"))

    body = push_operations(manager_client, build_hold(assignment_id, notes="Manager"))

    [assignment] = body["assignments"]
    assert list_results(body) == ["conflict"]
    assert (assignment["status"], assignment["notes"]) == ("OnHold", "Agent")
    assert get_note_values(assignment["timeline_notes"][-1]) == {"notes": "Manager"}


def test_close_conflicts_with_an_unseen_recovery(
    manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, *build_recovery_operations(assignment_id))

    body = push_operations(manager_client, build_close(assignment_id))

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["status"] == "Recovered"


def test_stale_close_is_applied_if_the_recovery_was_seen(
    manager_client, agent_client, assignment_id
):
    push_accepted(
        agent_client,
        *build_recovery_operations(assignment_id),
        build_assignment_update(assignment_id, notes="In row 4"),
    )

    body = push_operations(manager_client, build_close(assignment_id, version=2))

    assert list_results(body) == ["ok"]


def test_release_conflicts_with_a_later_second_hold(manager_client, assignment_id):
    push_accepted(manager_client, build_hold(assignment_id))
    push_accepted(manager_client, build_hold(assignment_id), device_id="tablet")

    body = push_operations(manager_client, build_hold_release(assignment_id, version=2))

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["status"] == "OnHold"


def test_closed_is_checked_before_the_version(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_close(assignment_id))

    error = push_rejected(
        agent_client, build_assignment_update(assignment_id, notes="Late")
    )

    assert error["code"] == "assignment_closed"
