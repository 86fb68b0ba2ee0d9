"""Each state of a hold, in the JSON response and on the page."""

import pytest

from tests.support import operations
from tests.support.documents import recover_assignment
from tests.support.restrictions import build_current_update
from tests.support.sync import pull_changes, push_accepted, push_rejected


@pytest.fixture
def assert_state(link, anonymous_client):
    def check_json_and_page(hold, expected_state, *expected_texts):
        assert link.fetch_hold(hold)["state"] == expected_state
        page = anonymous_client.get(f"{link.page_url}&id={hold['id']}").text
        assert [text for text in expected_texts if text not in page] == []

    return check_json_and_page


def acknowledge_alert(client):
    [alert] = pull_changes(client)["hold_alerts"]
    push_accepted(client, operations.build_alert_acknowledgement(alert["id"]))


def test_hold_waits_for_the_agent(link, assignment_id, assert_state):
    assert_state(link.place_hold(), "waiting_for_agent", "Has not acknowledged yet")


def test_acknowledgement_is_shown(link, assignment_id, agent_client, assert_state):
    hold = link.place_hold()

    acknowledge_alert(agent_client)

    assert_state(hold, "acknowledged", "On hold and acknowledged")


def test_acknowledgement_of_an_earlier_hold_counts(
    link, assignment_id, manager_client, agent_client, assert_state
):
    push_accepted(manager_client, operations.build_hold(assignment_id))
    acknowledge_alert(agent_client)

    assert_state(link.place_hold(), "acknowledged")


def test_acknowledgement_of_a_released_hold_does_not_count(
    link, assignment_id, manager_client, agent_client, assert_state
):
    push_accepted(manager_client, operations.build_hold(assignment_id))
    acknowledge_alert(agent_client)
    push_accepted(manager_client, operations.build_hold_release(assignment_id))

    assert_state(link.place_hold(), "waiting_for_agent")


def test_unassigned_order_waits_until_its_former_agent_acknowledges(
    link, assignment_id, manager_client, agent_client, assert_state
):
    unassignment = operations.build_assignment_update(assignment_id, agent_id=None)
    push_accepted(manager_client, unassignment)
    hold = link.place_hold()
    assert_state(hold, "waiting_for_agent")

    acknowledge_alert(agent_client)

    assert_state(hold, "held", "Nobody was assigned")


def test_order_that_starts_on_hold_needs_no_acknowledgement(
    link, create_matching_assignment, assert_state
):
    hold = link.place_hold()

    create_matching_assignment()

    assert_state(hold, "held", "nothing to acknowledge")


def test_hook_that_arrives_after_the_acknowledgement_is_shown(
    link, assignment_id, agent_client, assert_state
):
    hold = link.place_hold()
    acknowledge_alert(agent_client)

    push_accepted(agent_client, operations.build_tow_event(assignment_id))

    assert_state(hold, "on_hook", "already on hook")


def test_rejected_recovery_is_shown_as_on_hook(
    link, assignment_id, agent_client, assert_state
):
    hold = link.place_hold()

    push_rejected(agent_client, operations.build_recovery(assignment_id))

    assert_state(hold, "on_hook")


def test_released_vehicle_is_not_on_hook(
    link, assignment_id, agent_client, assert_state
):
    push_accepted(agent_client, operations.build_tow_event(assignment_id))
    hold = link.place_hold()
    acknowledge_alert(agent_client)

    push_accepted(agent_client, operations.build_vehicle_release(assignment_id))

    assert_state(hold, "acknowledged", "has been released")


def test_recovered_order_is_held(link, assignment_id, agent_client, assert_state):
    recover_assignment(agent_client, assignment_id)

    assert_state(link.place_hold(), "recovered", "already recovered", "On hold.")


def test_recovery_is_shown_after_a_close(
    link, assignment_id, manager_client, agent_client, assert_state
):
    recover_assignment(agent_client, assignment_id)
    push_accepted(
        manager_client,
        build_current_update(manager_client, assignment_id, status="Closed"),
    )

    assert_state(link.place_hold(), "recovered", "already recovered", "Closed.")


def test_closed_order_is_shown(
    link, assignment_id, manager_client, agent_client, assert_state
):
    push_accepted(manager_client, operations.build_close(assignment_id))
    acknowledge_alert(agent_client)

    assert_state(link.place_hold(), "closed", "already closed", "Your hold is kept")


def test_release_is_shown(link, assignment_id, manager_client, assert_state):
    hold = link.place_hold()

    push_accepted(manager_client, operations.build_hold_release(assignment_id, 2))

    assert_state(hold, "released", "has released this hold")


def test_unmatched_hold_is_kept(link, assert_state):
    assert_state(link.place_hold(), "unmatched", "No order matches", "hold is kept")


def test_dismissal_is_shown(link, manager_client, assert_state):
    hold = link.place_hold()

    manager_client.post(f"/client-holds/{hold['id']}/dismiss")

    assert_state(hold, "ended", "has dismissed it")


def test_most_serious_state_of_several_orders_is_shown(
    link, assignment_id, create_matching_assignment, agent_client, assert_state
):
    push_accepted(
        agent_client, operations.build_tow_event(create_matching_assignment(vin=None))
    )

    assert_state(link.place_hold(), "on_hook", "Order 2 of 2")


def test_order_that_moved_to_another_client_is_not_shown(
    link, assignment_id, manager_client
):
    hold = link.place_hold()
    edit = operations.build_assignment_update(assignment_id, 2, client_name="Other")

    push_accepted(manager_client, edit)

    assert link.fetch_hold(hold)["orders"] == []


def test_status_has_no_debtor_agent_or_vehicle_detail(
    link, assignment_id, agent, anonymous_client
):
    hold = link.place_hold()

    text = str(hold) + anonymous_client.get(f"{link.page_url}&id={hold['id']}").text

    order_details = [
        "Whitlock",
        "Main St",
        "F-150",
        operations.VALID_VIN,
        assignment_id,
    ]
    agent_details = [agent.id, agent.display_name, agent.phone]
    assert [value for value in order_details + agent_details if value in text] == []
