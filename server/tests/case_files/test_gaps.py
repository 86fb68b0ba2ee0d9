from datetime import timedelta

import pytest

from hookline.models.accounts import Company
from tests.support.documents import recover_assignment
from tests.support.operations import build_phone_confirmation, build_vehicle_release


def test_hook_without_any_other_record(case):
    case.hook_vehicle(location_text="", clock_offset_ms=None)

    assert case.list_gaps() == [
        "No confirmation that the order was active is recorded for the hook.",
        "The VIN on the vehicle was not checked.",
        "The hook's time is from the phone's clock, which could not be verified.",
        "The place of the hook was not recorded.",
        "Neither a completed recovery nor a release of the vehicle is recorded.",
        "No police notification is recorded.",
    ]


def test_released_tow_needs_no_recovery_or_police_call(case):
    case.verify_vin()
    case.hook_vehicle(confirmation_id=case.confirm_assignment())
    case.push_as_agent(build_vehicle_release(case.id))

    assert case.list_gaps() == []


def test_recovery_without_a_hook(case, agent_client):
    recover_assignment(agent_client, case.id)

    assert "No hook was recorded" in case.list_gaps()[0]


def test_photos_that_have_not_been_uploaded(case, agent_client):
    recover_assignment(agent_client, case.id)

    assert "Photos still to arrive from the agent's phone: 4 of 4." in case.list_gaps()


def test_phone_confirmation_is_not_the_servers(case):
    confirmation = build_phone_confirmation(case.id)
    case.push_as_agent(confirmation)
    case.hook_vehicle(confirmation_id=confirmation["record_id"])

    assert "by phone. Our server gave none." in case.list_gaps()[0]


def test_expired_confirmation(case):
    confirmation_id = case.confirm_assignment()
    case.advance_clock(timedelta(minutes=12))
    case.hook_vehicle(confirmation_id=confirmation_id)

    assert "over 15 minutes old" in case.list_gaps()[0]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({}, "The VIN was matched only after the hook."),
        ({"vin": None}, "The order has no VIN, so none could be matched."),
    ],
)
def test_vin_gaps(case, changes, expected):
    case.update_assignment(colour="Red", **changes)
    case.hook_vehicle()
    case.verify_vin()

    assert expected in case.list_gaps()


def test_offline_hook_before_a_hold_is_a_gap_and_no_contradiction(case):
    hook = case.build_hook()
    case.update_assignment(status="OnHold")
    case.push_as_agent(hook)

    assert "Only the phone's clock shows" in " ".join(case.list_gaps())
    assert case.list_contradictions() == []


def test_hook_resent_after_a_restore_is_not_said_to_precede_the_hold(
    case, company, frozen_time
):
    hook = case.build_hook()
    case.update_row(Company, company.id, restored_at=frozen_time + timedelta(minutes=8))
    case.update_assignment(status="OnHold")
    case.push_as_agent(hook)

    text = " ".join(case.list_gaps())
    assert "a hold may be older than the time shown" in text
    assert "came first" not in text


def test_unacknowledged_hold(case, agent):
    case.update_assignment(status="OnHold")

    assert case.list_gaps() == [
        f"{agent.display_name} did not acknowledge the stop alert of "
        "Jan 8, 2027, 12:05 PM UTC."
    ]
