from typing import get_args

import pytest

from hookline.models.restrictions import RestrictionKind
from tests.support import operations
from tests.support.operations import build_hold_release, build_restriction
from tests.support.restrictions import build_first_clearance, get_restriction_state
from tests.support.sync import list_alert_recipients, push_accepted, push_rejected


@pytest.mark.parametrize("kind", get_args(RestrictionKind))
def test_restriction_holds_and_alerts(
    manager_client, agent_client, agent, assignment_id, kind
):
    body = push_accepted(manager_client, build_restriction(assignment_id, kind))

    assert get_restriction_state(agent_client, assignment_id) == ["OnHold", kind]
    assert list_alert_recipients(body) == [(agent.id, "on_hold")]


def test_repeat_adds_no_second_restriction(manager_client, assignment_id):
    restriction = build_restriction(assignment_id)

    push_accepted(manager_client, restriction, operations.build_retry(restriction))

    assert get_restriction_state(manager_client, assignment_id) == [
        "OnHold",
        "bankruptcy",
    ]


def test_release_is_rejected(manager_client, assignment_id):
    push_accepted(manager_client, build_restriction(assignment_id, "tribal_land"))

    error = push_rejected(manager_client, build_hold_release(assignment_id))

    assert error["code"] == "assignment_restricted"


def test_clearance_records_the_authority_and_keeps_the_hold(
    manager, manager_client, assignment_id
):
    push_accepted(manager_client, build_restriction(assignment_id, "tribal_land"))
    clearance = build_first_clearance(
        manager_client,
        assignment_id,
        scope="assignment",
        authority="Tribal court order",
    )

    [assignment] = push_accepted(manager_client, clearance)["assignments"]

    [restriction] = assignment["assignment_restrictions"]
    assert restriction["authority"] == "Tribal court order"
    assert restriction["cleared_by"] == manager.id
    assert assignment["status"] == "OnHold"


def test_release_succeeds_after_the_clearance(manager_client, assignment_id):
    push_accepted(manager_client, build_restriction(assignment_id))
    clearance = build_first_clearance(manager_client, assignment_id, scope="assignment")

    push_accepted(manager_client, clearance, build_hold_release(assignment_id))

    assert get_restriction_state(manager_client, assignment_id) == ["Open"]


def test_clearance_leaves_another_kind(manager_client, assignment_id):
    push_accepted(
        manager_client,
        build_restriction(assignment_id),
        build_restriction(assignment_id, "other_legal"),
    )

    push_accepted(
        manager_client,
        build_first_clearance(manager_client, assignment_id, scope="assignment"),
    )

    assert get_restriction_state(manager_client, assignment_id) == [
        "OnHold",
        "other_legal",
    ]


def test_clearance_requires_an_authority(manager_client, assignment_id):
    push_accepted(manager_client, build_restriction(assignment_id))
    clearance = build_first_clearance(manager_client, assignment_id, authority=" ")

    assert list(push_rejected(manager_client, clearance)["fields"]) == ["authority"]
