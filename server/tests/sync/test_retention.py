from datetime import timedelta

import pytest

from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    build_alert_acknowledgement,
    build_close,
    build_flag_resolution,
    build_hold,
    build_run_list,
    build_tow_event,
)
from tests.support.sync import (
    create_assignment,
    list_flagged_notes,
    list_ids,
    pull_changes,
    push_accepted,
)


@pytest.fixture
def archived_id(manager_client, assignment_id, advance_time):
    """An assignment closed 31 days ago. Every earlier session has expired."""
    push_accepted(manager_client, build_close(assignment_id))
    advance_time(timedelta(days=31))
    return assignment_id


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_closed_assignment_is_pulled_for_30_days(
    manager_client, assignment_id, advance_time, age_days, expected_count, app, manager
):
    push_accepted(manager_client, build_close(assignment_id))
    advance_time(timedelta(days=age_days))

    body = pull_changes(create_signed_in_client(app, manager))

    assert len(body["assignments"]) == expected_count


def test_first_pull_omits_old_run_lists(app, agent, agent_client, advance_time):
    future_list = build_run_list(date="2999-01-01")
    push_accepted(agent_client, build_run_list(date="2020-01-01"), future_list)
    advance_time(timedelta(days=31))

    body = pull_changes(create_signed_in_client(app, agent))

    assert list_ids(body["run_lists"]) == [future_list["record_id"]]


def test_first_pull_omits_old_alerts_only_if_acknowledged(
    app, agent, manager_client, agent_client, advance_time
):
    holds = [build_hold(create_assignment(manager_client, agent)) for _ in range(2)]
    first_id, second_id = list_ids(push_accepted(manager_client, *holds)["hold_alerts"])
    push_accepted(agent_client, build_alert_acknowledgement(first_id))
    advance_time(timedelta(days=31))

    body = pull_changes(create_signed_in_client(app, agent))

    assert list_ids(body["hold_alerts"]) == [second_id]


def test_flag_on_an_archived_assignment_reaches_managers(
    app, manager, agent, archived_id
):
    client = create_signed_in_client(app, manager)
    cursor = pull_changes(client)["cursor"]

    push_accepted(create_signed_in_client(app, agent), build_tow_event(archived_id))

    assert list_ids(pull_changes(client, cursor)["assignments"]) == [archived_id]


def test_assignment_is_pulled_while_a_flag_is_unresolved(
    app, manager, agent, archived_id, advance_time
):
    push_accepted(create_signed_in_client(app, agent), build_tow_event(archived_id))
    advance_time(timedelta(days=365))

    body = pull_changes(create_signed_in_client(app, manager))

    assert list_ids(body["assignments"]) == [archived_id]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_flag_resolution_is_pulled_for_30_days(
    app, manager, archived_id, advance_time, age_days, expected_count
):
    client = create_signed_in_client(app, manager)
    push_accepted(client, build_tow_event(archived_id))
    [note] = list_flagged_notes(client, archived_id)
    push_accepted(client, build_flag_resolution(note))
    advance_time(timedelta(days=age_days))

    body = pull_changes(create_signed_in_client(app, manager))

    assert len(body["assignments"]) == expected_count
