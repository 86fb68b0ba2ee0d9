from datetime import timedelta

import pytest

from hookline.case_files.tows import list_tows
from hookline.models.assignments import Assignment
from tests.support.documents import recover_assignment
from tests.support.hold_alerts import send_alert_receipt
from tests.support.incidents import build_incident
from tests.support.operations import (
    build_alert_acknowledgement,
    build_assignment_delete,
    build_hold,
    build_recovery,
    build_restriction,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.restrictions import OTHER_VIN, build_first_clearance
from tests.support.sync import pull_changes, push_rejected

HOUR_MS = 3_600_000
TAKEN_ON_HOLD = "The vehicle was taken after the order was put on hold"
POSSIBLY_TAKEN_ON_HOLD = "The vehicle may have been taken after the order was put on"


def test_hook_during_an_undelivered_hold(case):
    case.update_assignment(status="OnHold")
    case.hook_vehicle()

    assert case.list_contradictions() == [
        f"{TAKEN_ON_HOLD} on Jan 8, 2027, 12:05 PM UTC. Nothing shows that the alert "
        "reached the agent first. No release is recorded."
    ]


def test_hook_during_a_delivered_hold(case, agent_client):
    case.update_assignment(status="OnHold")
    send_alert_receipt(agent_client)
    case.hook_vehicle()

    assert "The alert had reached the agent's phone." in case.list_contradictions()[0]


def test_backdated_acknowledgement_does_not_count_as_before_the_hook(
    case, agent_client
):
    case.update_assignment(status="OnHold")
    case.hook_vehicle()
    [alert] = pull_changes(agent_client)["hold_alerts"]
    case.push_as_agent(build_alert_acknowledgement(alert["id"]))

    assert "Nothing shows that the alert" in case.list_contradictions()[0]


def test_offline_hook_during_an_earlier_of_two_lifted_holds(case):
    case.update_assignment(status="OnHold")
    hook = case.build_hook()
    for status in ("Open", "OnHold", "Open"):
        case.update_assignment(status=status)
    case.push_as_agent(hook)

    [text] = case.list_contradictions()
    assert text.startswith(f"{TAKEN_ON_HOLD} on Jan 8, 2027, 12:05 PM")


def test_slow_phone_clock_does_not_move_a_hook_before_the_hold(case):
    case.update_assignment(status="OnHold")
    case.hook_vehicle(at="2027-01-08T11:10:00Z", clock_offset_ms=HOUR_MS)

    assert case.list_contradictions()[0].startswith(TAKEN_ON_HOLD)


@pytest.mark.parametrize("clock_offset_ms", [None, HOUR_MS, -(10**15), 10**15])
def test_order_of_hook_and_hold_is_unknown_without_a_valid_offset(
    case, clock_offset_ms
):
    hook = case.build_hook(clock_offset_ms=clock_offset_ms)
    case.update_assignment(status="OnHold")
    case.push_as_agent(hook)

    assert case.list_contradictions()[0].startswith(POSSIBLY_TAKEN_ON_HOLD)


def test_order_of_hook_and_hold_is_unknown_within_the_clock_tolerance(case):
    case.update_assignment(status="OnHold")
    case.hook_vehicle(at="2027-01-08T12:04:30Z")

    assert case.list_contradictions()[0].startswith(POSSIBLY_TAKEN_ON_HOLD)


def test_hook_after_a_lifted_hold_contradicts_nothing(case):
    case.update_assignment(status="OnHold")
    case.update_assignment(status="Open")
    case.hook_vehicle()

    assert case.list_contradictions() == []


def test_recovery_without_a_hook_after_a_lifted_hold_contradicts_nothing(
    case, agent_client
):
    case.update_assignment(status="OnHold")
    case.update_assignment(status="Open")
    fields = {"recovered_at": case.advance_clock(), "clock_offset_ms": 0}
    recover_assignment(agent_client, case.id, recoveries=fields)

    assert case.list_contradictions() == []


def test_hold_after_the_hook_contradicts_nothing(case):
    case.hook_vehicle(confirmation_id=case.confirm_assignment())
    case.update_assignment(status="OnHold")

    assert case.list_contradictions() == []


def test_hook_after_a_close(case):
    case.update_assignment(status="Closed", close_reason="paid")
    case.hook_vehicle()

    assert "was taken after the order was closed" in case.list_contradictions()[0]


def test_hook_after_a_deletion(case):
    case.push_as_manager(build_assignment_delete(case.id))
    case.push_as_agent(case.build_hook())

    expected = (
        "was taken after the order was deleted by our office on Jan 8, 2027, 12:05"
    )
    assert expected in case.list_contradictions()[0]


def test_hook_after_a_reassignment(case, other_agent):
    case.update_assignment(agent_id=other_agent.id)
    case.hook_vehicle()

    assert case.list_contradictions() == [
        "The order was reassigned before this agent's tow reached our server."
    ]


def test_confirmation_voided_before_the_hook(case):
    confirmation_id = case.confirm_assignment()
    case.update_assignment(status="OnHold")
    case.update_assignment(status="Open")
    case.hook_vehicle(confirmation_id=confirmation_id)

    assert case.list_contradictions() == [
        "The confirmation became void on Jan 8, 2027, 12:10 PM UTC, which was before "
        "the hook."
    ]


def test_hook_after_the_server_answered_on_hold(case):
    case.update_assignment(status="OnHold")
    case.confirm_assignment()
    case.hook_vehicle()

    assert "was that the order was on hold" in case.list_contradictions()[-1]


def test_restriction_cleared_only_after_the_hook(case, manager_client):
    case.push_as_manager(build_restriction(case.id))
    case.hook_vehicle()
    case.push_as_manager(build_first_clearance(manager_client, case.id))

    expected = "A restriction (bankruptcy) was in force at the hook."
    assert expected in case.list_contradictions()


@pytest.mark.parametrize(("stop_minute", "expected_count"), [(1, 1), (30, 0)])
def test_stop_in_a_client_file_counts_only_before_the_hook(
    case, frozen_time, stop_minute, expected_count
):
    case.hook_vehicle()
    stopped_at = frozen_time + timedelta(minutes=stop_minute)
    case.update_row(Assignment, case.id, client_confirmed_hold_at=stopped_at)

    assert len(case.list_contradictions()) == expected_count


def test_vin_mismatch(case):
    case.verify_vin(observed_vin=OTHER_VIN)
    case.hook_vehicle()

    assert case.list_contradictions() == [
        "The VIN read from the vehicle does not match the VIN on the order."
    ]


def test_later_matching_reading_replaces_a_mistyped_one(case):
    case.verify_vin(observed_vin="004353")
    case.verify_vin(observed_vin="004352")
    case.hook_vehicle()

    assert case.list_contradictions() == []


def test_vin_edit_after_the_hook_invalidates_the_match(case):
    case.verify_vin()
    case.hook_vehicle()
    case.update_assignment(vin=OTHER_VIN)

    assert case.list_contradictions() == [
        "The VIN read from the vehicle does not match the VIN on the order.",
        "The order's VIN was changed, and the tow began under the old one.",
    ]


def test_each_tow_is_judged_by_its_own_vin_reading(case):
    case.verify_vin(observed_vin=OTHER_VIN)
    tow_id = case.hook_vehicle()
    case.push_as_agent(build_vehicle_release(case.id, tow_id=tow_id))
    case.verify_vin()
    case.hook_vehicle()

    assert [text[:6] for text in case.list_contradictions()] == ["Tow 1:"]


def test_two_unreleased_tows(case):
    case.hook_vehicle()
    case.push_as_manager(build_tow_event(case.id))

    assert "More than one tow is recorded" in case.list_contradictions()[0]


def test_rejected_recovery_counts_as_a_tow(case, agent_client):
    case.update_assignment(status="OnHold")
    fields = {"recovered_at": case.advance_clock(), "clock_offset_ms": 0}
    push_rejected(agent_client, build_recovery(case.id, **fields))

    hold_text, rejection_text = case.list_contradictions()
    assert hold_text.startswith(TAKEN_ON_HOLD)
    assert "a recovery that our server did not accept" in rejection_text


@pytest.mark.parametrize(
    ("build_operation", "expected"),
    [
        (build_hold, "without knowing of the recovery"),
        (build_vehicle_release, "as recovered, and also as released"),
    ],
)
def test_flag_after_a_recovery(case, agent_client, build_operation, expected):
    recover_assignment(agent_client, case.id)
    case.push_as_manager(build_operation(case.id))

    [text] = case.list_contradictions()
    assert expected in text


def test_objection_to_a_tow_that_was_not_released(case):
    case.push_as_agent(build_incident(case.id, incident_type="objection"))
    case.hook_vehicle()

    assert "An objection or threat is recorded" in case.list_contradictions()[0]


@pytest.mark.parametrize(
    ("was_vehicle_taken", "expected_ending", "expected_tow_count"),
    [(False, "was not taken.", 0), (True, "was taken.", 1)],
)
def test_voided_recovery_is_a_tow_only_if_the_vehicle_was_taken(
    case, was_vehicle_taken, expected_ending, expected_tow_count
):
    case.void_new_recovery(was_vehicle_taken=was_vehicle_taken)

    [text] = case.list_contradictions()
    assert text.endswith(expected_ending)
    assert len(list_tows(case.load_source().assignment)) == expected_tow_count
