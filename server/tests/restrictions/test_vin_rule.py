"""Bankruptcy and military service apply to every unclosed assignment with the VIN."""

import pytest

from tests.support import operations
from tests.support.operations import VALID_VIN, build_close, build_restriction
from tests.support.restrictions import (
    OTHER_VIN,
    build_current_update,
    build_first_clearance,
    get_restriction_state,
)
from tests.support.sync import (
    create_assignment,
    list_alert_recipients,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)

RESTRICTED = ["OnHold", "bankruptcy"]


@pytest.fixture
def source_id(manager_client):
    return create_assignment(
        manager_client, vin=VALID_VIN, client_name="North Bank", case_number="NB-77"
    )


@pytest.fixture
def sibling_id(manager_client, agent):
    return create_assignment(manager_client, agent, vin=VALID_VIN)


@pytest.fixture
def get_state(manager_client):
    return lambda assignment_id: get_restriction_state(manager_client, assignment_id)


def edit_vin(client, assignment_id, vin):
    return push_accepted(client, build_current_update(client, assignment_id, vin=vin))


@pytest.mark.parametrize(
    ("kind", "expected_state"),
    [
        ("bankruptcy", RESTRICTED),
        ("military_service", ["OnHold", "military_service"]),
        ("tribal_land", ["Open"]),
        ("other_legal", ["Open"]),
    ],
)
def test_kind_decides_whether_the_vin_is_restricted(
    manager_client, get_state, source_id, sibling_id, kind, expected_state
):
    push_accepted(manager_client, build_restriction(source_id, kind))

    assert get_state(sibling_id) == expected_state


@pytest.mark.parametrize(
    ("reason", "expected_state"), [("bankruptcy", RESTRICTED), ("paid", ["Open"])]
)
def test_close_reason_decides_whether_the_vin_is_restricted(
    manager_client, get_state, source_id, sibling_id, reason, expected_state
):
    push_accepted(manager_client, build_close(source_id, close_reason=reason))

    assert get_state(sibling_id) == expected_state


def test_close_that_conflicts_with_a_recovery_still_restricts(
    manager_client, agent_client, get_state, source_id, sibling_id
):
    push_accepted(agent_client, *operations.build_recovery_operations(sibling_id))

    body = push_operations(
        manager_client, build_close(sibling_id, close_reason="bankruptcy")
    )

    assert list_results(body) == ["conflict"]
    assert get_state(source_id) == get_state(sibling_id) == RESTRICTED


def test_restriction_that_arrives_after_a_close_still_applies(
    manager_client, get_state, source_id, sibling_id
):
    push_accepted(manager_client, build_close(source_id), build_restriction(source_id))

    assert get_state(source_id) == ["Closed", "bankruptcy"]
    assert get_state(sibling_id) == RESTRICTED


def test_agent_is_alerted_and_learns_nothing_of_the_source(
    manager_client, agent_client, agent, source_id, sibling_id
):
    push_accepted(manager_client, build_restriction(source_id, note="Chapter 13"))

    page = pull_changes(agent_client)

    assert list_alert_recipients(page) == [(agent.id, "on_hold")]
    assert [text for text in (source_id, "NB-77", "Chapter") if text in str(page)] == []


def test_other_company_and_assignments_without_a_vin_are_unaffected(
    manager_client, foreign_manager_client, get_state, source_id, assignment_id
):
    foreign_id = create_assignment(foreign_manager_client, vin=VALID_VIN)

    push_accepted(
        manager_client,
        build_restriction(source_id),
        build_restriction(create_assignment(manager_client)),
    )

    later_foreign_id = create_assignment(foreign_manager_client, vin=VALID_VIN)
    assert get_state(assignment_id) == ["Open"]
    assert get_restriction_state(foreign_manager_client, foreign_id) == ["Open"]
    assert get_restriction_state(foreign_manager_client, later_foreign_id) == ["Open"]


def test_held_assignment_can_no_longer_be_released(
    manager_client, source_id, sibling_id
):
    push_accepted(
        manager_client, operations.build_hold(sibling_id), build_restriction(source_id)
    )

    error = push_rejected(manager_client, operations.build_hold_release(sibling_id))

    assert error["code"] == "assignment_restricted"


def test_recovered_assignment_is_held(
    manager_client, agent_client, agent, get_state, source_id, sibling_id
):
    push_accepted(agent_client, *operations.build_recovery_operations(sibling_id))

    body = push_accepted(manager_client, build_restriction(source_id))

    assert get_state(sibling_id) == RESTRICTED
    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


def test_closed_assignment_is_unaffected(
    manager_client, get_state, source_id, sibling_id
):
    push_accepted(manager_client, build_close(sibling_id), build_restriction(source_id))

    assert get_state(sibling_id) == ["Closed"]


def test_later_assignment_starts_on_hold(manager_client, get_state, source_id):
    push_accepted(manager_client, build_close(source_id, close_reason="bankruptcy"))

    assert get_state(create_assignment(manager_client, vin=VALID_VIN)) == RESTRICTED


def test_edit_to_the_vin_holds_and_alerts(
    manager_client, agent, get_state, source_id, assignment_id
):
    push_accepted(manager_client, build_restriction(source_id))

    body = edit_vin(manager_client, assignment_id, VALID_VIN)

    assert get_state(assignment_id) == RESTRICTED
    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


def test_edit_to_the_vin_cannot_also_release(manager_client, source_id, assignment_id):
    push_accepted(
        manager_client,
        build_restriction(source_id),
        operations.build_hold(assignment_id),
    )

    error = push_rejected(
        manager_client, operations.build_hold_release(assignment_id, vin=VALID_VIN)
    )

    assert error["code"] == "assignment_restricted"


def test_vin_added_to_a_restricted_assignment_is_restricted(
    manager_client, get_state, assignment_id, sibling_id
):
    push_accepted(manager_client, build_restriction(assignment_id))

    edit_vin(manager_client, assignment_id, VALID_VIN)

    assert get_state(sibling_id) == RESTRICTED


def test_previous_vin_of_a_restricted_assignment_stays_restricted(
    manager_client, get_state, source_id
):
    push_accepted(manager_client, build_restriction(source_id))

    edit_vin(manager_client, source_id, OTHER_VIN)

    assert get_state(create_assignment(manager_client, vin=VALID_VIN)) == RESTRICTED


def test_restored_assignment_is_restricted(
    manager_client, agent_client, get_state, source_id, sibling_id
):
    push_accepted(
        manager_client,
        operations.build_assignment_delete(sibling_id),
        build_restriction(source_id),
    )

    push_accepted(agent_client, operations.build_attempt(sibling_id))

    assert get_state(sibling_id) == RESTRICTED


def test_clearance_from_any_assignment_clears_the_vin(
    manager_client, get_state, source_id, sibling_id
):
    push_accepted(manager_client, build_close(source_id, close_reason="bankruptcy"))

    push_accepted(manager_client, build_first_clearance(manager_client, sibling_id))

    assert get_state(source_id) == ["Closed"]
    assert get_state(sibling_id) == ["OnHold"]
    assert get_state(create_assignment(manager_client, vin=VALID_VIN)) == ["Open"]


def test_assignment_that_has_the_vin_cannot_be_cleared_alone(
    manager_client, source_id, sibling_id
):
    push_accepted(manager_client, build_restriction(source_id))
    clearance = build_first_clearance(manager_client, sibling_id, scope="assignment")

    assert list(push_rejected(manager_client, clearance)["fields"]) == ["scope"]


def test_assignment_with_a_corrected_vin_is_cleared_alone(
    manager_client, get_state, source_id, sibling_id
):
    push_accepted(manager_client, build_restriction(source_id))
    edit_vin(manager_client, sibling_id, OTHER_VIN)

    push_accepted(
        manager_client,
        build_first_clearance(manager_client, sibling_id, scope="assignment"),
    )

    assert get_state(sibling_id) == ["OnHold"]
    assert get_state(source_id) == RESTRICTED


@pytest.mark.parametrize("is_source_closed", [False, True])
def test_clearance_conflicts_with_a_restriction_that_it_has_not_seen(
    manager_client,
    other_manager_client,
    get_state,
    source_id,
    sibling_id,
    is_source_closed,
):
    push_accepted(manager_client, build_restriction(source_id))
    if is_source_closed:
        push_accepted(manager_client, build_close(source_id))
    clearance = build_first_clearance(manager_client, source_id)
    push_accepted(other_manager_client, build_restriction(sibling_id))

    body = push_operations(manager_client, clearance)

    assert list_results(body) == ["conflict"]
    assert "bankruptcy" in get_state(source_id)
