"""Which rule a tow gets, and which notices follow from it."""

from datetime import datetime, timedelta

import pytest

from hookline.towing.late_hooks import MAX_CLOCK_OFFSET_MS
from tests.support.factories import create_signed_in_client
from tests.support.lots import build_disposition, build_property_item, recover_vehicle
from tests.support.notices import (
    ARIZONA,
    CALIFORNIA,
    RULE,
    build_state_correction,
    confirm_rule,
    fetch_notices,
    hook_vehicle,
)
from tests.support.operations import build_police_notification, build_vehicle_release
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
)

pytestmark = pytest.mark.usefixtures("frozen_time")

# For a hook on Thursday, January 7 at 7:15 PM Pacific Time.
DUE_TIMES = {
    "police": "2027-01-09T03:15:00Z",
    "seizure": "2027-01-11T03:15:00Z",
    "inventory": "2027-01-11T03:15:00Z",
}


@pytest.fixture
def fetch_due_times(manager_client, assignment_id):
    return lambda: {
        notice_type: notice["due_at"]
        for notice_type, notice in fetch_notices(manager_client, assignment_id).items()
        if not notice["canceled_at"]
    }


def test_hook_schedules_the_notices_of_its_state(tow_id, fetch_due_times):
    assert fetch_due_times() == DUE_TIMES


def test_state_without_a_rule_has_no_notices(
    manager_client, assignment_id, fetch_due_times
):
    confirm_rule(manager_client)

    hook_vehicle(manager_client, assignment_id, **ARIZONA)

    assert fetch_due_times() == {}


def test_tow_without_a_state_takes_that_of_the_address(manager_client, assignment_id):
    confirm_rule(manager_client, "AZ")

    recover_vehicle(manager_client, assignment_id)

    [row] = fetch_assignment(manager_client, assignment_id)["tow_jurisdictions"]
    assert row.items() >= ARIZONA.items()


def test_tow_with_an_unreadable_address_takes_the_company_state(manager_client):
    confirm_rule(manager_client)
    assignment_id = create_assignment(manager_client, address="Behind the feed store")
    manager_client.patch("/company", json={"address": "9 Yard Rd, Needles, CA 92363"})

    recover_vehicle(manager_client, assignment_id)

    assert fetch_notices(manager_client, assignment_id).keys() == DUE_TIMES.keys()


def test_new_rule_does_not_change_an_earlier_tow(
    manager_client, assignment_id, fetch_due_times
):
    hook_vehicle(manager_client, assignment_id)
    confirm_rule(manager_client, "AZ")
    confirm_rule(manager_client, "CA")

    recover_vehicle(manager_client, assignment_id)

    assert fetch_due_times() == {}


def test_edited_rule_does_not_change_an_earlier_tow(
    manager_client, tow_id, fetch_due_times
):
    confirm_rule(manager_client, seizure_notice_hours=1, inventory_notice_hours=None)

    assert fetch_due_times() == DUE_TIMES


def test_manager_applies_an_edited_rule_to_a_tow(
    manager_client, assignment_id, tow_id, fetch_due_times
):
    confirm_rule(manager_client, seizure_notice_hours=1, inventory_notice_hours=None)

    push_accepted(
        manager_client, build_state_correction(assignment_id, tow_id, CALIFORNIA)
    )

    assert fetch_due_times() == {
        "police": DUE_TIMES["police"],
        "seizure": "2027-01-08T04:15:00Z",
    }


@pytest.mark.parametrize(
    ("localities", "expected"), [([ARIZONA], {}), ([ARIZONA, CALIFORNIA], DUE_TIMES)]
)
def test_last_correction_decides_the_notices(
    manager_client, assignment_id, tow_id, fetch_due_times, localities, expected
):
    push_accepted(
        manager_client,
        *(build_state_correction(assignment_id, tow_id, row) for row in localities),
    )

    assert fetch_due_times() == expected


def test_release_from_the_hook_cancels_the_notices(
    agent_client, assignment_id, tow_id, fetch_due_times
):
    push_accepted(agent_client, build_vehicle_release(assignment_id))

    assert fetch_due_times() == {}


def test_release_after_the_recovery_keeps_the_notices(
    agent_client, assignment_id, tow_id, fetch_due_times
):
    recover_vehicle(agent_client, assignment_id)

    push_accepted(agent_client, build_vehicle_release(assignment_id))

    assert fetch_due_times() == DUE_TIMES


def test_clock_offset_corrects_the_time_of_the_hook(
    manager_client, assignment_id, fetch_due_times
):
    confirm_rule(manager_client)

    hook_vehicle(
        manager_client,
        assignment_id,
        at="2027-01-08T02:15:00Z",
        clock_offset_ms=3_600_000,
    )

    assert fetch_due_times() == DUE_TIMES


@pytest.mark.parametrize(
    "fields",
    [
        {"at": "9998-01-01T00:00:00Z"},
        {"at": "1970-01-01T00:00:00Z"},
        {"clock_offset_ms": -MAX_CLOCK_OFFSET_MS},
    ],
    ids=str,
)
def test_deadline_of_a_hook_with_a_wrong_clock_runs_from_its_receipt(
    frozen_time, manager_client, assignment_id, fetch_due_times, fields
):
    confirm_rule(manager_client, has_weekend_extension=False)

    hook_vehicle(manager_client, assignment_id, **fields)

    due_at = datetime.fromisoformat(fetch_due_times()["seizure"])
    assert due_at == frozen_time + timedelta(hours=48)


@pytest.mark.parametrize(
    ("retention_days", "elapsed_days", "expected"),
    [(90, 61, "rejected"), (90, 91, "ok"), (30, 31, "ok")],
)
def test_property_is_kept_for_the_days_of_the_rule(
    app,
    advance_time,
    manager,
    manager_client,
    assignment_id,
    retention_days,
    elapsed_days,
    expected,
):
    confirm_rule(manager_client, property_retention_days=retention_days)
    hook_vehicle(manager_client, assignment_id)
    item = build_property_item(assignment_id)
    push_accepted(manager_client, item)
    advance_time(timedelta(days=elapsed_days))

    disposal = build_disposition(assignment_id, [item["record_id"]], "disposed")
    body = push_operations(create_signed_in_client(app, manager), disposal)

    assert list_results(body) == [expected]


def test_edits_of_two_managers_both_stay(
    manager_client, other_manager_client, agent_client
):
    confirm_rule(manager_client)
    changes = [{"licence_number": "RA 1"}, {"police_deadline_minutes": None}]

    manager_client.patch("/jurisdiction-rules/CA", json=changes[0])
    other_manager_client.patch("/jurisdiction-rules/CA", json=changes[1])

    [rule] = pull_changes(agent_client)["company"]["jurisdiction_rules"]
    assert rule.items() >= (RULE | changes[0] | changes[1]).items()


def test_removed_rule_leaves_phones(manager_client, agent_client):
    confirm_rule(manager_client)
    cursor = pull_changes(agent_client)["cursor"]

    manager_client.delete("/jurisdiction-rules/CA")

    company = pull_changes(agent_client, cursor)["company"]
    assert company["jurisdiction_rules"] == []


def test_latest_number_of_an_agency_reaches_every_agent(
    agent_client, other_agent_client, assignment_id
):
    hook_vehicle(agent_client, assignment_id, lat=34.84812, lng=-114.61413)
    calls = [("Needles PD", "+17605550101"), ("needles pd", "+17605550102")]

    for agency, phone in calls:
        push_accepted(
            agent_client,
            build_police_notification(assignment_id, agency=agency, agency_phone=phone),
        )

    assert pull_changes(other_agent_client)["company"]["police_agencies"] == [
        {
            "name": "Needles PD",
            "phone": "+17605550102",
            "address": "",
            "lat": 34.8,
            "lng": -114.6,
        }
    ]
