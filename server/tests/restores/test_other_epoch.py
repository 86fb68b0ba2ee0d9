from datetime import timedelta

import pytest

from hookline.models.columns import generate_id
from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    build_alert_acknowledgement,
    build_assignment,
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_clearance,
    build_close,
    build_hold,
    build_hold_release,
    build_recovery_operations,
    build_restriction,
    build_tow_event,
)
from tests.support.restores import build_resend, start_company_epoch
from tests.support.sync import (
    fetch_assignment,
    get_note_values,
    list_flag_kinds,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)

pytestmark = pytest.mark.usefixtures("epoch")


def build_resent_tow(assignment_id):
    tow = [build_tow_event(assignment_id), *build_recovery_operations(assignment_id)]
    return [build_resend(operation) for operation in tow]


def test_release_conflicts_with_a_hold_that_reused_its_version(
    manager_client, other_manager_client, assignment_id, epoch
):
    push_accepted(other_manager_client, build_hold(assignment_id) | {"epoch": epoch})

    body = push_operations(manager_client, build_hold_release(assignment_id, version=2))

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["status"] == "OnHold"


def test_resent_hold_outlasts_its_resent_release(manager_client, assignment_id):
    operations = [build_hold(assignment_id), build_hold_release(assignment_id, 2)]

    body = push_operations(manager_client, *map(build_resend, operations))

    assert list_results(body) == ["ok", "conflict"]
    assert body["assignments"][0]["status"] == "OnHold"


def test_operation_in_the_backup_is_not_applied_again(
    app, company, manager_client, assignment_id, epoch
):
    hold = build_hold(assignment_id) | {"epoch": epoch}
    release = build_hold_release(assignment_id, 2) | {"epoch": epoch}
    push_accepted(manager_client, hold, release)
    start_company_epoch(app, company)

    body = push_accepted(manager_client, build_resend(hold), build_resend(release))

    assert body["assignments"][0]["status"] == "Open"


def test_edit_becomes_a_conflict_note(manager_client, assignment_id):
    push_operations(manager_client, build_assignment_update(assignment_id, plate="A1"))

    assignment = fetch_assignment(manager_client, assignment_id)
    [note] = assignment["timeline_notes"]
    assert (note["kind"], get_note_values(note)) == ("conflict", {"plate": "A1"})
    assert assignment["plate"] is None


def test_update_without_a_rule_becomes_a_conflict_note(manager_client, assignment_id):
    restriction = build_restriction(assignment_id)
    clearance = build_clearance(
        assignment_id, restriction["record_id"], version=2, scope="assignment"
    )

    body = push_operations(manager_client, restriction, clearance)

    [assignment] = body["assignments"]
    assert list_results(body) == ["ok", "conflict"]
    assert assignment["assignment_restrictions"][0]["cleared_at"] is None
    assert "authority" in get_note_values(assignment["timeline_notes"][0])


def test_agent_cannot_hold(agent_client, assignment_id):
    assert push_rejected(agent_client, build_hold(assignment_id))["code"] == "forbidden"


def test_operation_applies_under_its_id_once_its_assignment_is_back(
    manager_client, agent_client, agent
):
    creation = build_assignment(agent_id=agent.id)
    attempt = build_attempt(creation["record_id"])
    assert push_rejected(agent_client, attempt)["code"] == "missing_after_restore"
    push_accepted(manager_client, creation)

    body = push_accepted(agent_client, attempt)

    assert len(body["assignments"][0]["attempts"]) == 1


def test_foreign_assignment_reads_as_missing(foreign_manager_client, assignment_id):
    hold = build_hold(assignment_id) | {"epoch": generate_id()}

    error = push_rejected(foreign_manager_client, hold)

    assert error["code"] == "missing_after_restore"


def test_creation_of_an_order_that_was_added_back_is_ok(
    manager_client, other_manager_client, epoch
):
    creation = build_assignment()
    push_accepted(other_manager_client, creation | {"epoch": epoch})

    assert list_results(push_operations(manager_client, creation)) == ["ok"]


def test_acknowledgement_of_a_lost_alert_is_ok(agent_client):
    body = push_operations(agent_client, build_alert_acknowledgement(generate_id()))

    assert list_results(body) == ["ok"]


def test_accepted_deletion_applies(manager_client, assignment_id):
    deletion = build_resend(build_assignment_delete(assignment_id))

    assert push_accepted(manager_client, deletion)["assignments"] == []


@pytest.mark.parametrize(
    ("previous_result", "expected_status"), [(None, "OnHold"), ("conflict", "Open")]
)
def test_other_deletion_conflicts(
    manager_client, assignment_id, previous_result, expected_status
):
    deletion = build_resend(build_assignment_delete(assignment_id), previous_result)

    body = push_operations(manager_client, deletion)

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["status"] == expected_status


def test_close_that_had_conflicted_conflicts_again(manager_client, assignment_id):
    close = build_resend(build_close(assignment_id), "conflict")

    assert push_operations(manager_client, close)["assignments"][0]["status"] == "Open"


@pytest.mark.parametrize(
    ("build_stop", "expected_status"),
    [
        (build_hold, "OnHold"),
        (build_assignment_delete, "OnHold"),
        (build_close, "Recovered"),
    ],
)
def test_stop_of_a_recovered_order_is_flagged(
    manager_client, agent_client, assignment_id, build_stop, expected_status
):
    push_accepted(agent_client, *build_resent_tow(assignment_id))

    body = push_operations(manager_client, build_stop(assignment_id, version=9))

    assert body["assignments"][0]["status"] == expected_status
    assert list_flag_kinds(manager_client, assignment_id) == ["unseen_recovery"]


def test_tow_resent_after_its_close_is_stored_without_a_flag(
    manager_client, agent_client, assignment_id
):
    close = build_assignment_update(assignment_id, version=2, status="Closed")
    push_accepted(manager_client, build_resend(close))

    body = push_accepted(agent_client, *build_resent_tow(assignment_id))

    [assignment] = body["assignments"]
    assert (assignment["status"], bool(assignment["recovery"])) == ("Closed", True)
    assert list_flag_kinds(manager_client, assignment_id) == []


def test_tow_resent_after_a_hold_is_stored_and_flagged(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    body = push_accepted(agent_client, *build_resent_tow(assignment_id))

    [assignment] = body["assignments"]
    assert (assignment["status"], bool(assignment["recovery"])) == ("OnHold", True)
    assert "unseen_recovery" in list_flag_kinds(manager_client, assignment_id)


def test_recovery_that_was_never_accepted_is_rejected_by_a_hold(
    manager_client, agent_client, assignment_id
):
    *evidence, recovery = build_recovery_operations(assignment_id)
    push_accepted(agent_client, *evidence)
    push_accepted(manager_client, build_hold(assignment_id))

    assert push_rejected(agent_client, recovery)["code"] == "assignment_on_hold"


def test_previous_result_does_not_pass_a_hold_7_days_after_the_restore(
    app, agent, manager_client, assignment_id, advance_time
):
    push_accepted(manager_client, build_hold(assignment_id))
    advance_time(timedelta(days=7))

    client = create_signed_in_client(app, agent)
    body = push_operations(client, *build_resent_tow(assignment_id))

    assert body["results"][-1]["error"]["code"] == "assignment_on_hold"
