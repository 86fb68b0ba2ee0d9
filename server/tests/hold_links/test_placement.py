import pytest

from hookline.hold_links.placement import DEDUPLICATION_WINDOW
from tests.support.concurrency import run_concurrently
from tests.support.hold_links import HoldLinkDriver
from tests.support.operations import (
    VALID_VIN,
    build_close,
    build_hold,
    build_hold_release,
)
from tests.support.sync import (
    fetch_assignment,
    list_alert_recipients,
    list_ids,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
)


def test_hold_alerts_the_agent(link, assignment_id, agent, agent_client):
    link.place_hold()

    page = pull_changes(agent_client)
    assert page["assignments"][0]["status"] == "OnHold"
    assert list_alert_recipients(page) == [(agent.id, "on_hold")]
    assert page["hold_alerts"][0]["note"] == "Paid in full"


def test_history_names_each_clerk_and_no_author(link, assignment_id, manager_client):
    link.place_hold()
    link.place_hold(clerk_name="Omar Diaz")

    events = fetch_assignment(manager_client, assignment_id)["status_events"]
    assert [event["clerk_name"] for event in events] == ["Joan Reyes", "Omar Diaz"]
    assert all(event["is_automatic"] for event in events)


@pytest.mark.parametrize(
    ("account_or_vin", "expected_status"),
    [
        ("00482210", "OnHold"),
        ("482210", "OnHold"),
        (" 0048 – 2210\u200b", "OnHold"),
        ("Acct. no. #0048-2210", "OnHold"),
        ("oo48-22Io", "OnHold"),
        (f"VIN: {VALID_VIN.lower()}", "OnHold"),
        ("IHG CM826 33A OO4352", "OnHold"),
        (VALID_VIN[-8:], "OnHold"),
        (VALID_VIN[-6:], "OnHold"),
        (f"VIN {VALID_VIN[-6:]}", "OnHold"),
        (VALID_VIN[-6:].lstrip("0"), "Open"),
        ("0048-221", "Open"),
        ("0048-2201", "Open"),
        ("0048-22100", "Open"),
        ("4%", "Open"),
        ("0", "Open"),
    ],
)
def test_typed_identifier_matches_existing_and_later_assignments(
    link, create_matching_assignment, get_status, account_or_vin, expected_status
):
    existing_id = create_matching_assignment()

    link.place_hold(account_or_vin=account_or_vin)

    assert get_status(existing_id) == expected_status
    assert get_status(create_matching_assignment()) == expected_status


def test_every_unclosed_match_is_held(link, create_matching_assignment, get_status):
    assignment_ids = [create_matching_assignment(vin=None) for _ in range(2)]

    link.place_hold()

    assert list(map(get_status, assignment_ids)) == ["OnHold", "OnHold"]


def test_six_digits_hold_both_the_account_and_the_vin_that_they_match(
    link, assignment_id, create_matching_assignment, get_status
):
    other_id = create_matching_assignment(client_reference=VALID_VIN[-6:], vin=None)

    hold = link.place_hold(account_or_vin=VALID_VIN[-6:])

    assert len(hold["orders"]) == 2
    assert [get_status(assignment_id), get_status(other_id)] == ["OnHold", "OnHold"]


def test_short_vin_suffix_of_a_closed_assignment_is_unmatched(
    link, assignment_id, manager_client
):
    push_accepted(manager_client, build_close(assignment_id))

    assert link.place_hold(account_or_vin=VALID_VIN[-6:])["state"] == "unmatched"


def test_bankruptcy_reason_holds_no_assignment_of_another_client(
    link, assignment_id, create_matching_assignment, get_status
):
    other_id = create_matching_assignment(client_name="Other Bank")

    hold = link.place_hold(account_or_vin=VALID_VIN, reason="Bankruptcy")

    assert len(hold["orders"]) == 1
    assert get_status(other_id) == "Open"


def test_link_holds_no_assignment_of_another_company(
    assignment_id, foreign_manager_client, get_status
):
    hold = HoldLinkDriver(foreign_manager_client).place_hold()

    assert (hold["state"], get_status(assignment_id)) == ("unmatched", "Open")


def test_concurrent_repeats_place_one_hold(link, assignment_id, manager_client):
    holds = run_concurrently(lambda _: link.place_hold(), range(3))

    page = pull_changes(manager_client)
    assert list_ids(holds) == list_ids(page["client_holds"]) * 3
    assert page["assignments"][0]["version"] == 2


def test_repeat_after_the_window_is_a_new_hold(link, advance_time):
    first_hold = link.place_hold()
    advance_time(DEDUPLICATION_WINDOW)

    assert link.place_hold()["id"] != first_hold["id"]


def test_repeat_after_a_release_holds_again(
    link, assignment_id, manager_client, get_status
):
    link.place_hold()
    push_accepted(manager_client, build_hold_release(assignment_id, version=2))

    link.place_hold()

    assert get_status(assignment_id) == "OnHold"


def test_release_queued_before_the_hold_conflicts(link, assignment_id, manager_client):
    push_accepted(manager_client, build_hold(assignment_id))
    link.place_hold()

    body = push_operations(manager_client, build_hold_release(assignment_id, version=2))

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["status"] == "OnHold"


@pytest.mark.parametrize("field", ["account_or_vin", "reason", "clerk_name"])
@pytest.mark.parametrize("value", [" ", "--", None])
def test_empty_field_is_named_and_stores_nothing(link, manager_client, field, value):
    response = link.request_hold(**{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert pull_changes(manager_client)["client_holds"] == []
