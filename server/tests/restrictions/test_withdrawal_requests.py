"""Holds, restrictions and closes that arrive outside the sync queue."""

from contextlib import contextmanager

import pytest

from hookline.assignments.creation import create_assignments
from hookline.assignments.initial_holds import Hold
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.withdrawal_requests import Close, withdraw_assignment
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from tests.support.operations import VALID_VIN, build_assignment, build_tow_event
from tests.support.restrictions import get_restriction_state
from tests.support.sync import (
    create_assignment,
    list_alert_recipients,
    pull_changes,
    push_accepted,
)


@pytest.fixture
def begin_change(app, manager):
    @contextmanager
    def begin_context(**options):
        with (
            app.app_context(),
            begin_company_transaction(manager.company_id) as transaction,
        ):
            yield ChangeContext(transaction, manager, **options)

    return begin_context


@pytest.fixture
def apply_request(begin_change):
    def apply_to_assignment(assignment_id, request, **options):
        with begin_change(**options) as context:
            withdraw_assignment(
                context, db.session.get(Assignment, assignment_id), request
            )

    return apply_to_assignment


def build_payloads(count):
    return {
        generate_id(): AssignmentPayload(**build_assignment(vin=VALID_VIN)["payload"])
        for _ in range(count)
    }


@pytest.mark.parametrize(
    ("withdrawal", "expected_state", "expected_reason"),
    [
        (Hold(), ["OnHold"], "on_hold"),
        (Hold(restriction_kind="tribal_land"), ["OnHold", "tribal_land"], "on_hold"),
        (Close("paid"), ["Closed"], "closed"),
        (Close("bankruptcy"), ["Closed", "bankruptcy"], "closed"),
    ],
)
def test_request_applied_twice_has_one_effect(
    apply_request,
    agent,
    agent_client,
    assignment_id,
    withdrawal,
    expected_state,
    expected_reason,
):
    apply_request(assignment_id, withdrawal)
    apply_request(assignment_id, withdrawal)

    assert get_restriction_state(agent_client, assignment_id) == expected_state
    assert list_alert_recipients(pull_changes(agent_client)) == [
        (agent.id, expected_reason)
    ]


def test_automatic_hold_alerts_its_nominal_author(
    apply_request, manager, manager_client
):
    assignment_id = create_assignment(manager_client)
    push_accepted(manager_client, build_tow_event(assignment_id))

    apply_request(assignment_id, Hold(), is_automatic=True)

    assert list_alert_recipients(pull_changes(manager_client)) == [
        (manager.id, "on_hold")
    ]


def test_new_assignment_with_a_hold_was_never_open(begin_change):
    payloads = build_payloads(2)
    held_id, open_id = payloads

    with begin_change() as context:
        create_assignments(context, payloads, {held_id: Hold("STOP", "other_legal")})
        held = db.session.get(Assignment, held_id)

        assert [revision.status for revision in held.revisions] == ["OnHold"]
        assert (held.status_events[0].note, held.child_count) == ("STOP", 2)
        assert db.session.get(Assignment, open_id).status == "Open"


def test_new_restriction_applies_to_its_batch_and_to_stored_assignments(
    begin_change, manager_client
):
    stored_id = create_assignment(manager_client, vin=VALID_VIN)
    payloads = build_payloads(2)
    first_id, last_id = payloads

    with begin_change() as context:
        create_assignments(context, payloads, {last_id: Hold("", "bankruptcy")})

    for assignment_id in (stored_id, first_id, last_id):
        assert get_restriction_state(manager_client, assignment_id) == [
            "OnHold",
            "bankruptcy",
        ]
