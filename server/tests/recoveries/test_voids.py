"""A manager voids a recovery that was marked by mistake."""

import pytest

from hookline import limits
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.lots import LotStay
from tests.support import lots
from tests.support.documents import download_text, recover_assignment
from tests.support.operations import (
    build_assignment_update,
    build_close,
    build_delete,
    build_hold_release,
    build_recovery,
    build_recovery_operations,
    build_recovery_void,
    build_retry,
    build_run_list,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.restores import build_resend, start_company_epoch
from tests.support.restrictions import build_current_update
from tests.support.sync import (
    fetch_assignment,
    get_note_values,
    list_alert_recipients,
    list_flag_kinds,
    list_flagged_notes,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def recovery_operations(agent_client, assignment_id):
    operations = build_recovery_operations(assignment_id)
    push_accepted(agent_client, build_run_list([assignment_id]), *operations)
    return operations


@pytest.fixture
def void(assignment_id, recovery_operations):
    return build_recovery_void(assignment_id, recovery_operations[-1]["record_id"])


def void_and_release_hold(manager_client, void):
    assignment_id = void["payload"]["assignment_id"]
    push_accepted(manager_client, void)
    release = build_current_update(manager_client, assignment_id, status="Open")
    push_accepted(manager_client, release)


def test_void_keeps_the_recovery_and_holds_the_assignment(
    manager, manager_client, assignment_id, void
):
    recovery = fetch_assignment(manager_client, assignment_id)["recovery"]

    [assignment] = push_accepted(manager_client, void)["assignments"]

    [voided_recovery] = assignment["voided_recoveries"]
    assert (assignment["status"], assignment["recovery"]) == ("OnHold", None)
    assert voided_recovery.items() >= (recovery | void["payload"]).items()
    assert voided_recovery["voided_by"] == manager.id


def test_void_alerts_the_author_of_the_recovery(agent, manager_client, void):
    body = push_accepted(manager_client, void)

    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


@pytest.mark.parametrize("was_vehicle_taken", [True, False])
def test_void_applies_at_the_child_limit(
    monkeypatch, manager_client, void, was_vehicle_taken
):
    monkeypatch.setattr(limits, "MAX_CHILDREN_PER_ASSIGNMENT", 0)

    body = push_accepted(
        manager_client, build_retry(void, was_vehicle_taken=was_vehicle_taken)
    )

    [assignment] = body["assignments"]
    assert (assignment["status"], assignment["recovery"]) == ("OnHold", None)


def test_released_hold_leads_to_open(manager_client, assignment_id, void):
    void_and_release_hold(manager_client, void)

    assert fetch_assignment(manager_client, assignment_id)["status"] == "Open"


def test_closed_assignment_stays_closed(manager_client, assignment_id, void):
    close = build_assignment_update(assignment_id, 2, status="Closed")

    [assignment] = push_accepted(manager_client, close, void)["assignments"]

    assert (assignment["status"], assignment["recovery"]) == ("Closed", None)


def test_stop_is_no_longer_done(manager_client, agent_client, void):
    push_accepted(manager_client, void)

    assert pull_changes(agent_client)["run_lists"][0]["stops"][0]["done"] is False


@pytest.mark.parametrize("was_vehicle_taken", [True, False])
def test_custody_continues_only_if_the_vehicle_was_taken(
    app, agent, manager_client, assignment_id, void, was_vehicle_taken
):
    lot_id = lots.create_lot(manager_client)
    check_in = lots.build_custody_event(assignment_id, void["record_id"], lot_id)

    push_accepted(
        manager_client, check_in, build_retry(void, was_vehicle_taken=was_vehicle_taken)
    )

    with app.app_context():
        custodian_id = db.session.get_one(Assignment, assignment_id).custodian_id
        is_in_lot = db.session.get_one(LotStay, assignment_id).ended_at is None
    assert custodian_id == (agent.id if was_vehicle_taken else None)
    assert is_in_lot == was_vehicle_taken


def test_void_resolves_the_flag_of_a_release(
    manager_client, agent_client, assignment_id, void
):
    push_accepted(agent_client, build_vehicle_release(assignment_id))

    void_and_release_hold(manager_client, build_retry(void, was_vehicle_taken=True))

    [flag] = list_flagged_notes(manager_client, assignment_id)
    assert (flag["kind"], bool(flag["resolved_at"])) == ("released_recovery", True)


def test_another_recovery_cannot_use_the_voided_evidence(
    manager_client, agent_client, void, recovery_operations
):
    void_and_release_hold(manager_client, build_retry(void, was_vehicle_taken=True))

    recovery = build_recovery(**recovery_operations[-1]["payload"])
    error = push_rejected(agent_client, recovery)

    assert error["fields"].keys() == {"photos", "report_id", "agent_signature_id"}


def test_new_hook_and_evidence_recover_it_again(
    manager_client, agent_client, assignment_id, void
):
    void_and_release_hold(manager_client, void)
    operations = build_recovery_operations(assignment_id)

    body = push_accepted(agent_client, build_tow_event(assignment_id), *operations)

    [assignment] = body["assignments"]
    assert assignment["status"] == "Recovered"
    assert assignment["recovery"]["id"] == operations[-1]["record_id"]
    assert assignment["recovery"]["position"] == 4


def test_repeat_of_the_voided_recovery_adds_nothing(
    manager_client, agent_client, void, recovery_operations
):
    void_and_release_hold(manager_client, void)

    body = push_accepted(agent_client, build_retry(recovery_operations[-1]))

    assert body["assignments"][0]["status"] == "Open"


def test_repeated_void_leaves_the_next_recovery(
    manager_client, agent_client, assignment_id, void
):
    void_and_release_hold(manager_client, void)
    operations = build_recovery_operations(assignment_id)
    push_accepted(agent_client, build_tow_event(assignment_id), *operations)

    [assignment] = push_accepted(manager_client, build_retry(void))["assignments"]

    assert assignment["status"] == "Recovered"


def test_second_void_with_another_answer_is_kept_as_a_note(
    manager_client, other_manager_client, void
):
    push_accepted(manager_client, void)

    second_void = build_retry(void, was_vehicle_taken=True)
    body = push_operations(other_manager_client, second_void)

    [assignment] = body["assignments"]
    assert list_results(body) == ["conflict"]
    assert assignment["voided_recoveries"][0]["was_vehicle_taken"] is False
    assert get_note_values(assignment["timeline_notes"][-1])["was_vehicle_taken"]


@pytest.mark.parametrize("status", ["Open", "Closed"])
def test_status_change_that_presumes_the_recovery_conflicts(
    manager_client, other_manager_client, assignment_id, void, status
):
    push_accepted(manager_client, void)

    update = build_assignment_update(assignment_id, 2, status=status)
    body = push_operations(other_manager_client, update)

    assert list_results(body) == ["conflict"]


def test_close_from_before_the_voided_recovery_applies_unflagged(
    manager_client, other_manager_client, assignment_id, void
):
    push_accepted(manager_client, void)

    push_accepted(other_manager_client, build_close(assignment_id, version=1))

    assert list_flag_kinds(manager_client, assignment_id) == []


def test_close_that_missed_the_next_recovery_conflicts(
    manager_client, agent_client, assignment_id, void
):
    taken_void = build_retry(void, was_vehicle_taken=True)
    push_accepted(manager_client, taken_void, build_hold_release(assignment_id, 2))
    push_accepted(agent_client, *build_recovery_operations(assignment_id))

    body = push_operations(manager_client, build_close(assignment_id, version=4))

    assert list_results(body) == ["conflict"]


def test_voided_photo_cannot_be_deleted(
    manager_client, agent_client, void, recovery_operations
):
    push_accepted(manager_client, void)

    error = push_rejected(agent_client, build_delete(recovery_operations[0]))

    assert error["code"] == "deletion_not_allowed"


def test_void_needs_a_reason(manager_client, void):
    error = push_rejected(manager_client, build_retry(void, void_reason=" "))

    assert error["fields"].keys() == {"void_reason"}


def test_void_that_is_resent_before_its_recovery_waits_for_it(
    app, company, manager_client, assignment_id
):
    recovery = build_recovery(assignment_id)
    void = build_resend(build_recovery_void(assignment_id, recovery["record_id"]))
    body = {"device_id": "test-device", "operations": [void]}

    epoch = start_company_epoch(app, company)
    response = manager_client.post("/sync/ops", json=body | {"epoch": epoch})

    assert response.json["results"][0]["error"]["code"] == "missing_after_restore"


def test_next_report_omits_the_voided_evidence(
    manager_client, agent_client, assignment_id
):
    recover_assignment(agent_client, assignment_id, photos={"caption": "Wrong truck"})
    recovery_id = fetch_assignment(agent_client, assignment_id)["recovery"]["id"]
    void = build_recovery_void(assignment_id, recovery_id, was_vehicle_taken=True)
    void_and_release_hold(manager_client, void)
    recover_assignment(agent_client, assignment_id, photos={"caption": "Right truck"})

    text = download_text(manager_client, assignment_id)

    assert "Right truck" in text
    assert "Earlier recovery voided" in text
    assert "Wrong" not in text
