from datetime import timedelta

import pytest

from hookline.towing.tow_requests import expire_tow_requests
from tests.support import operations
from tests.support.addresses import build_address
from tests.support.factories import create_signed_in_client, create_user_fixture
from tests.support.hold_links import HoldLinkDriver
from tests.support.images import create_jpeg, upload_photo
from tests.support.restores import build_resend, start_company_epoch
from tests.support.restrictions import build_current_update
from tests.support.spreadsheets import PREVIEW_DEFAULTS, import_table
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_alert_recipients,
    list_flag_kinds,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)
from tests.support.tow_requests import build_request_action, build_tow_request


@pytest.fixture
def get_state(manager_client, assignment_id):
    def fetch_state():
        """Return the agent's id, followed by the state of each request."""
        assignment = fetch_assignment(manager_client, assignment_id)
        states = [row["state"] for row in assignment["tow_requests"]]
        return [assignment["agent_id"], *states]

    return fetch_state


def list_alerts(client):
    return sorted(list_alert_recipients(pull_changes(client)))


@pytest.mark.usefixtures("tow_request")
def test_spotter_pulls_the_driver_without_an_alert(
    agent_client, other_agent, update_assignment
):
    cursor = pull_changes(agent_client)["cursor"]

    update_assignment(agent_id=other_agent.id)

    page = pull_changes(agent_client, cursor)
    [request] = page["assignments"][0]["tow_requests"]
    assert (request["state"], request["driver_id"]) == ("dispatched", other_agent.id)
    assert page["hold_alerts"] == page["tombstones"] == []


def test_spotter_pulls_the_acceptance(
    agent_client, other_agent_client, dispatched_request
):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(
        other_agent_client, build_request_action(dispatched_request, "accept")
    )

    [assignment] = pull_changes(agent_client, cursor)["assignments"]
    assert assignment["tow_requests"][0]["state"] == "accepted"


@pytest.mark.parametrize("actions", [["decline"], ["accept", "decline"]])
def test_decline_returns_the_assignment_without_an_alert(
    agent, manager_client, other_agent_client, dispatched_request, get_state, actions
):
    updates = [build_request_action(dispatched_request, action) for action in actions]

    body = push_accepted(other_agent_client, *updates)

    assert get_state() == [agent.id, "requested"]
    assert body["assignments"] == list_alerts(manager_client) == []


def test_decline_unassigns_when_the_spotter_is_deactivated(
    agent, manager_client, other_agent_client, dispatched_request, get_state
):
    manager_client.post(f"/team/{agent.id}/deactivate", json={})

    push_accepted(
        other_agent_client, build_request_action(dispatched_request, "decline")
    )

    assert get_state() == [None, "requested"]


@pytest.mark.parametrize("author", ["agent_client", "manager_client"])
def test_cancellation_returns_the_assignment_and_alerts_the_driver(
    request, agent, other_agent, manager_client, dispatched_request, get_state, author
):
    cancellation = build_request_action(dispatched_request, "cancel")

    push_accepted(request.getfixturevalue(author), cancellation)

    assert get_state() == [agent.id, "canceled"]
    assert list_alerts(manager_client) == [(other_agent.id, "reassigned")]


def test_driver_cannot_cancel(other_agent_client, dispatched_request):
    cancellation = build_request_action(dispatched_request, "cancel")

    assert push_rejected(other_agent_client, cancellation)["code"] == "forbidden"


@pytest.mark.usefixtures("tow_request")
def test_second_request_is_superseded(agent, agent_client, assignment_id, get_state):
    push_accepted(agent_client, build_tow_request(assignment_id), device_id="tablet")

    assert get_state() == [agent.id, "requested", "superseded"]


@pytest.mark.parametrize("changes", [{"status": "OnHold"}, {"agent_id": None}])
def test_request_after_a_withdrawal_is_superseded(
    agent_client, assignment_id, update_assignment, get_state, changes
):
    update_assignment(**changes)

    push_accepted(agent_client, build_tow_request(assignment_id))

    assert get_state()[1:] == ["superseded"]


@pytest.mark.usefixtures("tow_request")
def test_unassigning_the_spotter_alerts_them_and_ends_the_request(
    agent, update_assignment, get_state
):
    body = update_assignment(agent_id=None)

    assert get_state() == [None, "superseded"]
    assert list_alert_recipients(body) == [(agent.id, "reassigned")]


@pytest.mark.usefixtures("tow_request")
def test_second_managers_driver_conflicts(
    app, company, other_agent, other_manager_client, assignment_id, update_assignment
):
    third_agent = create_user_fixture(app, company)
    choice = build_current_update(
        other_manager_client, assignment_id, agent_id=third_agent.id
    )
    update_assignment(agent_id=other_agent.id)

    body = push_operations(other_manager_client, choice)

    assert list_results(body) == ["conflict"]
    assert body["assignments"][0]["tow_requests"][0]["driver_id"] == other_agent.id


def test_driver_chosen_before_a_cancellation_conflicts(
    agent, other_agent, agent_client, manager_client, tow_request, get_state
):
    assignment_id = tow_request["payload"]["assignment_id"]
    choice = build_current_update(
        manager_client, assignment_id, agent_id=other_agent.id
    )
    push_accepted(agent_client, build_request_action(tow_request, "cancel"))

    assert list_results(push_operations(manager_client, choice)) == ["conflict"]
    assert get_state() == [agent.id, "canceled"]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_replaced_drivers_answer_changes_nothing(
    app,
    company,
    other_agent_client,
    dispatched_request,
    update_assignment,
    get_state,
    action,
):
    third_agent = create_user_fixture(app, company)
    update_assignment(agent_id=third_agent.id)

    push_accepted(other_agent_client, build_request_action(dispatched_request, action))

    assert get_state() == [third_agent.id, "dispatched"]


@pytest.mark.usefixtures("dispatched_request")
def test_change_of_driver_alerts_only_the_first_driver(
    app, company, other_agent, update_assignment
):
    body = update_assignment(agent_id=create_user_fixture(app, company).id)

    assert list_alert_recipients(body) == [(other_agent.id, "reassigned")]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answer_after_a_hold_changes_nothing(
    other_agent,
    other_agent_client,
    dispatched_request,
    update_assignment,
    get_state,
    action,
):
    update_assignment(status="OnHold")

    push_accepted(other_agent_client, build_request_action(dispatched_request, action))

    assert get_state() == [other_agent.id, "superseded"]


def stop_by_hold(client, assignment):
    push_accepted(client, operations.build_hold(assignment["id"]))


def stop_by_close(client, assignment):
    push_accepted(client, operations.build_close(assignment["id"]))


def stop_by_restriction(client, assignment):
    push_accepted(client, operations.build_restriction(assignment["id"]))


def stop_by_shared_vin(client, assignment):
    other_id = create_assignment(client, vin=assignment["vin"])
    push_accepted(client, operations.build_restriction(other_id))


def stop_by_file(client, assignment):
    account = {
        "client_name": PREVIEW_DEFAULTS["client_name"],
        "client_reference": "A-1",
    }
    push_accepted(client, build_current_update(client, assignment["id"], **account))
    import_table(client, {"Status": ["STOP"]})


def stop_by_hold_link(client, assignment):
    HoldLinkDriver(client).place_hold(account_or_vin=assignment["client_reference"])


@pytest.mark.parametrize(
    ("stop_assignment", "expected_reason"),
    [
        (stop_by_hold, "on_hold"),
        (stop_by_close, "closed"),
        (stop_by_restriction, "on_hold"),
        (stop_by_shared_vin, "on_hold"),
        (stop_by_file, "on_hold"),
        (stop_by_hold_link, "on_hold"),
    ],
)
@pytest.mark.usefixtures("dispatched_request")
def test_stop_alerts_the_spotter_and_the_driver(
    agent,
    other_agent,
    manager_client,
    update_assignment,
    stop_assignment,
    expected_reason,
):
    [assignment] = update_assignment(vin=operations.VALID_VIN)["assignments"]

    stop_assignment(manager_client, assignment)

    assert list_alerts(manager_client) == sorted(
        [(agent.id, expected_reason), (other_agent.id, expected_reason)]
    )


@pytest.mark.usefixtures("dispatched_request")
def test_deletion_is_rejected(manager_client, assignment_id):
    deletion = operations.build_assignment_delete(assignment_id)

    assert push_rejected(manager_client, deletion)["code"] == "deletion_not_allowed"


@pytest.mark.parametrize("is_hooked", [False, True])
@pytest.mark.usefixtures("dispatched_request")
def test_spotters_queued_evidence_is_accepted(
    agent_client, other_agent_client, manager_client, assignment_id, is_hooked
):
    if is_hooked:
        push_accepted(other_agent_client, operations.build_tow_event(assignment_id))
    photo = operations.build_photo(assignment_id)
    caption = {"assignment_id": assignment_id, "caption": "Rear"}
    attempt = operations.build_attempt(assignment_id)

    push_accepted(
        agent_client,
        photo,
        operations.build_operation("photos", "update", photo["record_id"], caption),
        attempt,
        operations.build_delete(attempt),
        operations.build_report(assignment_id),
        build_address(assignment_id),
    )

    response = upload_photo(agent_client, photo["record_id"], create_jpeg())
    assert response.status_code == 200
    assert list_flag_kinds(manager_client, assignment_id) == []


@pytest.mark.usefixtures("dispatched_request")
def test_spotters_evidence_is_rejected_7_days_after_the_request_ended(
    app, agent, other_agent_client, assignment_id, advance_time
):
    push_accepted(other_agent_client, operations.build_tow_event(assignment_id))
    advance_time(timedelta(days=7))
    agent_client = create_signed_in_client(app, agent)

    error = push_rejected(agent_client, operations.build_photo(assignment_id))

    assert error["code"] == "not_found"


@pytest.mark.usefixtures("dispatched_request")
def test_spotters_phone_confirmation_is_void(agent_client, assignment_id):
    confirmation = operations.build_phone_confirmation(assignment_id)

    [assignment] = push_accepted(agent_client, confirmation)["assignments"]

    assert assignment["assignment_confirmations"][0]["voided_at"] is not None


@pytest.mark.usefixtures("dispatched_request")
def test_drivers_hook_ends_the_spotters_access(
    agent_client, other_agent, other_agent_client, assignment_id, get_state
):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(other_agent_client, operations.build_tow_event(assignment_id))

    page = pull_changes(agent_client, cursor)
    assert get_state() == [other_agent.id, "completed"]
    assert page["tombstones"] == [{"table": "assignments", "record_id": assignment_id}]
    assert page["hold_alerts"] == []


@pytest.mark.parametrize("has_hook", [False, True])
@pytest.mark.usefixtures("dispatched_request")
def test_spotters_offline_recovery_is_accepted_and_alerts_the_driver(
    agent, other_agent, agent_client, manager_client, assignment_id, get_state, has_hook
):
    if has_hook:
        push_accepted(agent_client, operations.build_tow_event(assignment_id))

    push_accepted(agent_client, *operations.build_recovery_operations(assignment_id))

    assert get_state() == [agent.id, "completed"]
    assert list_alerts(manager_client) == [(other_agent.id, "reassigned")]


@pytest.mark.parametrize(("hours", "expected_count"), [(11, 1), (12, 0)])
@pytest.mark.usefixtures("dispatched_request")
def test_spotters_access_expires_after_12_hours(
    app, agent, advance_time, hours, expected_count
):
    advance_time(timedelta(hours=hours))
    agent_client = create_signed_in_client(app, agent)

    with app.app_context():
        expire_tow_requests()

    assert len(pull_changes(agent_client)["assignments"]) == expected_count


def test_request_resent_after_a_restore_is_superseded(
    app, company, agent_client, assignment_id, get_state
):
    start_company_epoch(app, company)

    push_accepted(agent_client, build_resend(build_tow_request(assignment_id)))

    assert get_state()[1:] == ["superseded"]


def test_cancellation_from_before_a_restore_reassigns_nothing(
    app, company, other_agent, agent_client, dispatched_request, get_state
):
    start_company_epoch(app, company)

    push_accepted(agent_client, build_request_action(dispatched_request, "cancel"))

    assert get_state() == [other_agent.id, "dispatched"]
